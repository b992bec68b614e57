import { dayIn } from '../days.js';
import { isOpen } from '../tasks/statuses.js';

/** Gives a function from a task to `{round, stop, index}`: the sent round of which its attempt is a stop, if any. */
export function sentRoundsOf(rounds) {
  const places = new Map();
  for (const round of rounds.filter(({ state }) => state === 'sent')) {
    for (const [index, stop] of round.stops.entries())
      places.set(stop.taskId, [...(places.get(stop.taskId) ?? []), { round, stop, index }]);
  }
  return ({ id, assigneeId, attempt }) =>
    places
      .get(id)
      ?.find(({ round, stop }) => round.driverId === assigneeId && (stop.attempt ?? attempt) === attempt);
}

function compareKeys(a, b) {
  const at = a.findIndex((part, index) => part !== b[index]);
  return at < 0 ? 0 : a[at] < b[at] ? -1 : 1;
}

/**
 * One driver's tasks in their order: those in progress; then day by day, that day's sent rounds by `startAt` and its
 * other tasks by window; and last the finished ones. `timeZone` is the organisation's, so that every device agrees.
 */
export function inDriversOrder(tasks, { rounds, timeZone }) {
  const placeOf = sentRoundsOf(rounds);
  function keyOf(task) {
    const stage = task.status === 'in_progress' ? 0 : isOpen(task) ? 1 : 2;
    const { round, index } = placeOf(task) ?? {};
    const startMs = Date.parse(round?.startAt ?? task.windowStart);
    return [stage, dayIn(timeZone, startMs), round ? 0 : 1, startMs, (round ?? task).id, index];
  }
  return tasks
    .map((task) => ({ task, key: keyOf(task) }))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({ task }) => task);
}
