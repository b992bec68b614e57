import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { taskMatcher } from '../../../../domain/tasks/filters';
import EmptyState from '../../../components/ui/EmptyState';
import List, { REFRESH_HINT } from '../../../components/ui/List';
import QueryState from '../../../components/ui/QueryState';
import Row from '../../../components/ui/Row';
import Screen from '../../../components/frame/Screen';
import FilterBar from '../../../components/tasks/FilterBar';
import FilterSheet from '../../../components/tasks/FilterSheet';
import TaskCard from '../../../components/tasks/TaskCard';
import useTaskFiltering from '../../../components/tasks/useTaskFiltering';
import LocationBanner from '../../../components/tracking/LocationBanner';
import { goTo } from '../../../services/navigation.service';
import { useOwnPosition } from '../../../services/location.service';
import { useRefreshStops } from '../../../services/ownStops.service';
import { useDriverTasks } from '../../../services/tasks.service';
import { clearFilters } from '../../../stores/filters';
import ThreadKeeper from '../../messages/ThreadKeeper';

const openTask = (task) => goTo('TaskDetail', { taskId: task.id });

/**
 * One tab of Driver Home. Filters search all its `tasks`. With none in force it lists the `unfiltered` ones,
 * or shows `inPlaceOfCards({notices, filterBar, distanceTo, onRefresh})`.
 */
export default function DriverList({
  title,
  scope,
  tasks,
  unfiltered = tasks,
  inPlaceOfCards,
  emptyHint,
  notices,
  besideFilters,
  cardFooter,
}) {
  const all = useDriverTasks();
  const onRefresh = useRefreshStops();
  const { query, filtered, distanceTo, bar, sheet } = useTaskFiltering(scope, useOwnPosition().position);
  const shown = useMemo(
    () => (filtered ? tasks.filter(taskMatcher(query)) : unfiltered),
    [filtered, tasks, query, unfiltered],
  );
  const filterBar = <FilterBar {...bar} style={styles.filters} />;
  const leading = (
    <>
      <LocationBanner />
      {notices}
    </>
  );

  const empty =
    filtered && tasks.length > 0 ? (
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
        {inPlaceOfCards && !filtered ? (
          inPlaceOfCards({ notices: leading, filterBar, distanceTo, onRefresh })
        ) : (
          <List
            data={shown}
            flush
            onRefresh={onRefresh}
            header={
              <>
                {leading}
                <Row spread wrap gap={0}>
                  {filterBar}
                  {!filtered && besideFilters}
                </Row>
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
        )}
      </QueryState>
      <FilterSheet {...sheet} />
      <ThreadKeeper />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { flexShrink: 1 },
});
