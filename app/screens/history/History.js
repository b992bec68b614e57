import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isDispatcher } from '../../../domain/access';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import FilterSearch from '../../components/task/FilterSearch';
import { formatMoment } from '../../components/task/formatting';
import { uncompletedReason } from '../../components/task/outcome';
import TaskCard from '../../components/task/TaskCard';
import useSettled from '../../components/useSettled';
import useTaskFiltering from '../../components/task/useTaskFiltering';
import Text from '../../components/Text';
import { space, statusLooks } from '../../constants/theme';
import { goTo } from '../../navigation/routes';
import { useUsers } from '../../services/directory.service';
import { useHistory } from '../../services/history.service';
import { clearFilters, useFilters } from '../../stores/filters';
import { useAccount } from '../../stores/session';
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
  const question = JSON.stringify([useFilters('history'), q]);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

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
