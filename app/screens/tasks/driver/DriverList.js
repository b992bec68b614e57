import { useMemo } from 'react';
import { taskMatcher } from '../../../../domain/tasks/filters';
import EmptyState from '../../../components/ui/EmptyState';
import List, { REFRESH_HINT } from '../../../components/ui/List';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/frame/Screen';
import FilterBar from '../../../components/tasks/FilterBar';
import FilterSheet from '../../../components/tasks/FilterSheet';
import TaskCard from '../../../components/tasks/TaskCard';
import useTaskFiltering from '../../../components/tasks/useTaskFiltering';
import LocationBanner from '../../../components/tracking/LocationBanner';
import { goTo } from '../../../services/navigation.service';
import { useOwnPosition } from '../../../services/location.service';
import { useDriverTasks } from '../../../services/tasks.service';
import { clearFilters } from '../../../stores/filters';
import ThreadKeeper from '../../messages/ThreadKeeper';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });

/** One tab of Driver Home. `pick` takes its tasks, in order, from all that the driver can see. */
export default function DriverList({ title, scope, pick, emptyHint, notices, cardFooter }) {
  const all = useDriverTasks();
  const { query, distanceTo, bar, sheet } = useTaskFiltering(scope, useOwnPosition().position);
  const picked = useMemo(() => pick(all.data ?? []), [all.data, pick]);
  const shown = useMemo(() => picked.filter(taskMatcher(query)), [picked, query]);

  const empty =
    picked.length > 0 ? (
      <EmptyState
        icon="options-outline"
        title="No tasks match"
        hint="Your filters hide every task in this list."
        action={{ title: 'Show all tasks', onPress: () => clearFilters(scope) }}
      />
    ) : (
      <EmptyState icon="file-tray-outline" title="No tasks yet" hint={`${emptyHint} ${REFRESH_HINT}`} />
    );

  return (
    <Screen title={title} scroll={false}>
      <QueryState query={all}>
        <List
          data={shown}
          flush
          onRefresh={all.refetch}
          header={
            <>
              <LocationBanner />
              {notices}
              <FilterBar {...bar} />
            </>
          }
          empty={empty}
          renderItem={({ item }) => (
            <TaskCard
              task={item}
              distanceKm={distanceTo(item)}
              onPress={openTask}
              footer={cardFooter?.(item)}
            />
          )}
        />
      </QueryState>
      <FilterSheet {...sheet} />
      <ThreadKeeper />
    </Screen>
  );
}
