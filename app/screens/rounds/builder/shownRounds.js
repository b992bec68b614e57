import { useMemo } from 'react';
import { isOpenStop, stopKey } from '../../../../domain/rounds/stops.js';
import { STATUSES, isOpen } from '../../../../domain/tasks/statuses.js';
import { colorOfRound } from '../../../components/rounds/roundColors';
import { asDriven } from '../../../components/rounds/roundDrawing';
import { useRound } from '../../../services/rounds.service';
import { useTaskList } from '../../../services/tasks.service';

const WAITING = ['draft', 'assigned', 'accepted'];

// News of a task and of its round come apart, and for a moment either may be ahead.
function statusOf(stop, round, task) {
  if (round.state === 'draft') return 'draft';
  if (!isOpenStop(stop)) return stop.state;
  if (stop.startedAt) return 'in_progress';
  return task && isOpen(task) ? task.status : 'assigned';
}

function showStop(stop, round, task) {
  const status = statusOf(stop, round, task);
  return {
    ...stop,
    id: stop.taskId,
    key: stopKey(stop),
    roundId: round.id,
    round,
    task,
    status,
    title: task?.title ?? 'A task of another day',
    customerName: task?.customerName,
    movable: WAITING.includes(status),
  };
}

/** A Round with its `color` and `driverName`, and its stops as they are `driven`, each with its task's words and status. */
export const showRound = (round, tasks, { rounds, names }) => ({
  ...round,
  color: colorOfRound(round, rounds),
  driverName: names.get(round.driverId) ?? '…',
  driven: asDriven(round.stops.map((stop) => showStop(stop, round, tasks.get(stop.taskId)))),
});

const byId = (tasks) => new Map(tasks.map((task) => [task.id, task]));

export function useShownRounds({ rounds, names, allTasks }) {
  return useMemo(() => {
    const tasks = byId(allTasks);
    return rounds.map((round) => showRound(round, tasks, { rounds, names }));
  }, [rounds, names, allTasks]);
}

/** One round of any day, as a query. */
export function useShownRound(roundId, { rounds, names, allTasks }) {
  const query = useRound(roundId);
  // A draft keeps a withdrawn task, which comes only when a status is asked for.
  const own = useTaskList({ roundId, status: STATUSES }, { enabled: Boolean(roundId) }).data;
  const round = roundId ? query.data : undefined;
  const data = useMemo(
    () => round && showRound(round, byId([...(own ?? []), ...allTasks]), { rounds, names }),
    [round, own, allTasks, rounds, names],
  );
  return { ...query, data };
}

/** The round that a driver is on or has next, or else their last. */
export function presentRoundOf(driverId, rounds) {
  const own = rounds.filter((round) => round.driverId === driverId);
  const unfinished = own.filter(({ stops }) => stops.some(isOpenStop));
  return unfinished.find(({ state }) => state === 'sent') ?? unfinished[0] ?? own.at(-1);
}

/** A shown round as `drawRounds` takes it. */
export const forMap = (round) => ({ ...round, stops: round.driven });
