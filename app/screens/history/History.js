import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isDispatcher } from '../../../domain/access';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/Field';
import List from '../../components/List';
import Notice from '../../components/Notice';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import FilterBar from '../../components/task/FilterBar';
import FilterSheet from '../../components/task/FilterSheet';
import { formatMoment } from '../../components/task/formatting';
import { uncompletedReason } from '../../components/task/outcome';
import TaskCard from '../../components/task/TaskCard';
import useSettled from '../../components/task/useSettled';
import useTaskFiltering from '../../components/task/useTaskFiltering';
import Text from '../../components/Text';
import { space, statusLooks } from '../../constants/theme';
import { goTo } from '../../navigation/routes';
import { useUsers } from '../../services/directory.service';
import { useHistory } from '../../services/history.service';
import { useOwnPosition } from '../../services/location.service';
import { useBoard } from '../../stores/board';
import { clearFilters } from '../../stores/filters';
import { useAccount } from '../../stores/session';

const keyOf = ({ id, attempt }) => `${id} ${attempt}`;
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
  const mapCentre = useBoard((board) => board.mapCentre);
  const { position } = useOwnPosition();
  const { query, filtered, distanceTo, bar, sheet } = useTaskFiltering(
    'history',
    dispatching ? mapCentre : position,
  );
  const [typed, setTyped] = useState('');
  const q = useSettled(typed).trim();
  const history = useHistory({ ...query, q });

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
      <View style={styles.tools}>
        <Field
          label="Search history"
          hideLabel
          icon="search-outline"
          placeholder="Customer, address or title"
          returnKeyType="search"
          autoCorrect={false}
          maxLength={200}
          value={typed}
          onChange={setTyped}
        />
        <FilterBar {...bar} />
      </View>
      <QueryState query={history}>
        {(entries) => (
          <List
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
      <FilterSheet {...sheet} originName={dispatching ? 'the centre of the board’s map' : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space.gutter, gap: space.xs },
});
