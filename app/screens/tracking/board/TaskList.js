import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { distanceKm } from '../../../../domain/places/distance.js';
import { allows } from '../../../../domain/tasks/transitions.js';
import Table from '../../../components/table/Table';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import useHandler from '../../../components/ui/useHandler';
import { space } from '../../../constants/theme';
import { selectTask, setDay, setTicked, useBoard } from '../../../stores/board';
import { clearFilters } from '../../../stores/filters';
import UnfinishedImports from '../../imports/UnfinishedImports';
import DriverGroupHead from './DriverGroupHead';
import NextSteps from './NextSteps';
import TaskRow from './TaskRow';
import { holderName } from './boardModel';
import { TASK_COLUMNS } from './taskColumns';
import { taskGroupsOf } from './taskGroups';
import useOtherDays from './useOtherDays';

function showAll() {
  clearFilters('board');
  useBoard.setState({ search: '', counter: null });
}

function NoTasks({ board, note }) {
  if (board.narrowed) {
    return (
      <EmptyState
        icon="search-outline"
        title="No tasks match"
        hint={note ?? 'The search, a counter or a filter leaves nothing to show.'}
        action={{ title: 'Show all tasks', onPress: showAll }}
      />
    );
  }
  if (board.day.isToday) return <NextSteps drivers={board.allDrivers} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title="No tasks on this day"
      hint="A task shows on the days of its time window."
      action={{ title: 'Back to today', onPress: () => setDay(null) }}
    />
  );
}

/**
 * `onOpen(task)` follows a press, where the task has no pane of its own to appear in. `ticking` adds the tick boxes,
 * and `brief` says that a panel has taken most of the width.
 */
export default function TaskList({ board, onOpen, header, ticking, brief }) {
  const { list, tasks, allTasks, tasksByDriver, stopOf, allDrivers, names, origin, byDistance } = board;
  const taskId = useBoard((state) => state.taskId);
  const pickedOn = useBoard((state) => state.pickedOn);
  const groupBy = useBoard((state) => state.groupBy);
  const searching = useBoard((state) => state.search !== '');
  const ticked = useBoard((state) => state.ticked);
  const counter = useBoard((state) => state.counter);
  const imports = board.imports.length > 0 && (counter === 'action' || !board.narrowed) && (
    <UnfinishedImports files={board.imports} />
  );
  const { tasks: elsewhere, note } = useOtherDays(allTasks);
  const groups = useMemo(
    () => taskGroupsOf(groupBy, { tasks, tasksByDriver, stopOf, allDrivers, names }, elsewhere),
    [groupBy, tasks, tasksByDriver, stopOf, allDrivers, names, elsewhere],
  );

  // While distances are measured from a driver, that driver stays selected.
  const select = (task) => selectTask(task.id, 'list', { keepDriver: byDistance });
  const open = useHandler((task) => {
    select(task);
    onOpen?.(task);
  });
  const card = useCallback((task, facts) => <TaskRow task={task} {...facts} onPress={open} />, [open]);
  const factsOf = (task) => ({
    day: board.day.day,
    recipient: holderName(task, names),
    number: stopOf(task) && stopOf(task).index + 1,
    // It has left its driver's group, and no column names them.
    holder: groupBy === 'driver' && task.needsAction && names.get(task.assigneeId),
    reference: searching && task.reference,
    distanceKm: byDistance && !task.erasedAt ? distanceKm(origin, task) : undefined,
  });

  return (
    <>
      {/* A day that cannot load must leave the way to another. */}
      {header && !list.data && <View style={styles.header}>{header}</View>}
      <QueryState query={list}>
        <Table
          steady
          label="Tasks"
          rowTestID="task-card"
          {...{ groups, card, factsOf }}
          header={
            (header || imports) && (
              <>
                {header}
                {imports}
              </>
            )
          }
          columns={TASK_COLUMNS[groupBy]}
          renderGroup={(group) => group.driverId && <DriverGroupHead {...{ group, board, brief }} />}
          filterKey={JSON.stringify([board.filterKey, groupBy, elsewhere.length])}
          newestOf={(id) => allTasks.find((task) => task.id === id)}
          selectedId={taskId}
          revealSelected={pickedOn === 'map'}
          onStep={select}
          onOpen={open}
          ticked={ticking ? ticked : undefined}
          onTick={setTicked}
          canTick={(task) => allows(task, 'sendOut')}
          nameOf={(task) => task.title}
          empty={imports && counter ? null : <NoTasks board={board} note={note} />}
          footer={note && groups.length > 0 && <Text variant="caption">{note}</Text>}
        />
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
