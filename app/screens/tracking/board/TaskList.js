import { useCallback, useMemo } from 'react';
import { distanceKm } from '../../../../domain/places/distance.js';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import { selectTask, useBoard } from '../../../stores/board';
import { clearFilters } from '../../../stores/filters';
import NextSteps from './NextSteps';
import SteadyList from './SteadyList';
import TaskRow from './TaskRow';
import { holderName, taskListOf } from './boardModel';

function showAll() {
  clearFilters('board');
  useBoard.setState({ search: '', counter: null });
}

/** `onOpen(task)` follows a press, where the task has no pane of its own to appear in. */
export default function TaskList({ board, onOpen, header }) {
  const { list, tasks, allTasks, names, origin, byDistance, narrowed, filterKey } = board;
  const taskId = useBoard((state) => state.taskId);
  const pickedOn = useBoard((state) => state.pickedOn);
  const items = useMemo(() => taskListOf(tasks), [tasks]);

  // While distances are measured from a driver, that driver stays selected.
  const select = useCallback((task) => selectTask(task.id, 'list', { keepDriver: byDistance }), [byDistance]);
  const press = useCallback(
    (task) => {
      select(task);
      onOpen?.(task);
    },
    [select, onOpen],
  );

  const empty = narrowed ? (
    <EmptyState
      icon="search-outline"
      title="No tasks match"
      hint="The search, a counter or a filter leaves nothing to show."
      action={{ title: 'Show all tasks', onPress: showAll }}
    />
  ) : (
    <NextSteps drivers={board.allDrivers} />
  );

  return (
    <QueryState query={list}>
      <SteadyList
        label="Tasks"
        {...{ items, filterKey, empty, header }}
        newestOf={(id) => allTasks.find((task) => task.id === id)}
        selectedId={taskId}
        revealSelected={pickedOn === 'map'}
        onStep={onOpen ? undefined : select}
        renderRow={(task) => (
          <TaskRow
            task={task}
            recipient={holderName(task, names)}
            distanceKm={byDistance ? distanceKm(origin, task) : undefined}
            selected={task.id === taskId}
            tabIndex={onOpen ? undefined : -1}
            onPress={press}
          />
        )}
      />
    </QueryState>
  );
}
