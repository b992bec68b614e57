import { dayIn } from '../days.js';
import { inDriversOrder, sentRoundsOf } from '../rounds/order.js';
import { isOpen } from '../tasks/statuses.js';
import { VISITED_STATUSES } from '../tracking/progress.js';

// Midnight does not cut a round that is about to start, or that was planned to end a short while ago.
const AROUND_A_ROUND_MS = 3 * 3_600_000;

export const isStarted = (task) => task.status === 'in_progress';

export const isCurrentRound = ({ startAt, endAt }, nowMs) =>
  Date.parse(startAt) - AROUND_A_ROUND_MS < nowMs && nowMs < Date.parse(endAt) + AROUND_A_ROUND_MS;

/**
 * Today's work of one driver, from their open tasks, finished attempts, unfinished rounds and position `row`:
 * the open `stops` in their order, those `visited` as they were finished, and tasks that could be done today but
 * are `putOff` to a later day's round. Offers to groups make a day whose `driverId` is null.
 */
export function driversDay({ driverId, tasks, rounds, row, timeZone, depot }, nowMs) {
  const placeOf = sentRoundsOf(rounds);
  const roundOf = (task) => placeOf(task)?.round;
  const today = dayIn(timeZone, nowMs);
  const isByToday = (time) => dayIn(timeZone, time) <= today;
  const current = rounds.filter((round) => isCurrentRound(round, nowMs));
  const isCurrent = (task) => current.includes(roundOf(task));
  const isDue = (task) =>
    isStarted(task) || isCurrent(task) || isByToday(roundOf(task)?.startAt ?? task.windowStart);
  const open = inDriversOrder(tasks.filter(isOpen), { rounds, timeZone });
  const visited = tasks
    .filter(({ status }) => VISITED_STATUSES.includes(status))
    .filter((task) => isCurrent(task) || dayIn(timeZone, task.finishedAt) === today)
    .sort((a, b) => Date.parse(a.finishedAt) - Date.parse(b.finishedAt));
  return {
    driverId,
    row,
    depot,
    nowMs,
    roundOf,
    isByToday,
    stops: open.filter(isDue),
    putOff: open.filter((task) => !isDue(task) && isByToday(task.windowStart)),
    visited,
    lastFinishMs: visited.length > 0 ? Date.parse(visited.at(-1).finishedAt) : -Infinity,
  };
}
