import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isDispatcher } from '../../../../domain/accounts/access';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import List from '../../../components/ui/List';
import Notice from '../../../components/ui/Notice';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/frame/Screen';
import FilterSearch from '../../../components/tasks/FilterSearch';
import { formatMoment } from '../../../components/tasks/formatting';
import { uncompletedReason } from '../../../components/tasks/outcome';
import TaskCard from '../../../components/tasks/TaskCard';
import useSettled from '../../../components/ui/useSettled';
import useTaskFiltering from '../../../components/tasks/useTaskFiltering';
import Text from '../../../components/ui/Text';
import { space, statusLooks } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';
import { useUsers } from '../../../services/directory.service';
import { useHistory } from '../../../services/history.service';
import { clearFilters, useFilters } from '../../../stores/filters';
import { useAccount } from '../../../stores/session';
import useOrigin from './useOrigin';

const keyOf = ({ id, attempt, assigneeId }) => `${id} ${attempt} ${assigneeId}`;
const openEntry = ({ id, attempt }) => goTo('TaskDetail', { taskId: id, attempt });

function Entry({ task, distanceKm }) {
  const driver = useUsers().data?.find((user) => user.id === task.assigneeId);
  const reason = uncompletedReason(task);
  return (
    <TaskCard compact task={task} distanceKm={distanceKm} onPress={openEntry}>
      {reason && <Text color={statusLooks[task.status].text}>{reason}</Text>}
      <Text variant="caption">
        {[`Ended: ${formatMoment(task.finishedAt)}`, driver?.displayName].filter(Boolean).join(' · ')}
      </Text>
    </TaskCard>
  );
}

export default function History() {
  const dispatching = isDispatcher(useAccount());
  const { origin, originName } = useOrigin(dispatching);
  const filtering = useTaskFiltering('history', origin);
  const { query, filtered, distanceTo } = filtering;
  const [typed, setTyped] = useState('');
  const q = useSettled(typed).trim();
  const history = useHistory({ ...query, q });

  const list = useRef(null);
  // Not `query`, which also changes as a driver moves.
  const filterKey = JSON.stringify([useFilters('history'), q]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function showEverything() {
    setTyped('');
    clearFilters('history');
  }

  const empty =
    filtered || q ? (
      <EmptyState
        icon="search-outline"
        title="No tasks match"
        hint="Try other words or fewer filters."
        action={{ title: 'Show all tasks', onPress: showEverything }}
      />
    ) : (
      <EmptyState
        icon="time-outline"
        title="No finished tasks yet"
        hint="Completed, rejected, failed and expired tasks appear here."
      />
    );
  const showOlder = () => history.hasNextPage && !history.isFetching && history.fetchNextPage();

  return (
    <Screen title="History" scroll={false}>
      <FilterSearch
        {...{ filtering, originName }}
        label="Search history"
        placeholder="Customer, address, title"
        value={typed}
        onChange={setTyped}
        style={styles.tools}
      />
      <QueryState query={history}>
        {(entries) => (
          <List
            ref={list}
            data={entries}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
              <Entry task={item} distanceKm={dispatching && !query.maxKm ? undefined : distanceTo(item)} />
            )}
            onRefresh={history.refetch}
            onEndReached={showOlder}
            header={
              history.error && (
                <Notice tone="warning" title="This list may be out of date" message={history.error.message} />
              )
            }
            empty={empty}
            footer={
              history.hasNextPage && (
                <Button
                  variant="link"
                  compact
                  title="Show older"
                  loading={history.isFetchingNextPage}
                  onPress={showOlder}
                />
              )
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
