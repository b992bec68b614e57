import { distanceKm, isWithinKm } from '../places/distance.js';
import { lateByMs } from '../tracking/punctuality.js';
import { searchMatcher } from './search.js';
import { isActive, isOpen } from './statuses.js';

const DAY_NUMBERS = { Mon: 1, Tue: 2, Wed: 3, Thu: 4, Fri: 5, Sat: 6, Sun: 7 };

/** Reads an ISO time as `{weekday (1 is Monday), time ('08:30')}` in a zone, or in the device's without one. */
export function wallClock(timeZone) {
  const options = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  const format = new Intl.DateTimeFormat('en-GB', options);
  return (iso) => {
    const shown = format.format(new Date(iso));
    return { weekday: DAY_NUMBERS[shown.slice(0, 3)], time: shown.slice(-5) };
  };
}

const withinTimeOfDay = (time, from = '00:00', to = '23:59') =>
  from <= to ? time >= from && time <= to : time >= from || time <= to;

function dateRule({ from, to, outstanding, status }) {
  const overlaps = (task) => (!from || task.windowEnd >= from) && (!to || task.windowStart <= to);
  if (!outstanding) return overlaps;
  const overdue = (task) => isOpen(task) && task.windowEnd < from;
  const finishedWithin = (task) => task.finishedAt >= from && (!to || task.finishedAt <= to);
  const shown = (task) => Boolean(status?.length) || !task.withdrawnAt;
  return (task) =>
    task.needsAction ||
    (shown(task) && (overlaps(task) || isActive(task) || overdue(task) || finishedWithin(task)));
}

/**
 * A test for tasks, from a query as `taskQuerySchema` gives it. Weekday and time of day are those of
 * `windowStart`. `outstanding` makes the dates a working day's: it adds whatever is overdue, under way,
 * finished within them or needing action, and leaves out withdrawn tasks unless `status` asks.
 */
export function taskMatcher(query) {
  const { status, priority, assigneeId, q, needsAction, weekdays, timeFrom, timeTo, near, maxKm } = query;
  const rules = [dateRule(query)];
  if (status?.length) rules.push((task) => status.includes(task.status));
  if (priority?.length) rules.push((task) => priority.includes(task.priority));
  if (assigneeId) rules.push((task) => task.assigneeId === assigneeId);
  if (needsAction != null) rules.push((task) => task.needsAction === needsAction);
  if (near && maxKm) rules.push((task) => !task.erasedAt && isWithinKm(distanceKm(near, task), maxKm));
  if (query.finishedFrom) rules.push((task) => task.finishedAt && task.finishedAt >= query.finishedFrom);
  if (query.finishedTo) rules.push((task) => task.finishedAt && task.finishedAt <= query.finishedTo);
  if (query.onTime != null)
    rules.push((task) => task.status === 'completed' && (lateByMs(task) === 0) === query.onTime);
  if (query.reference) rules.push((task) => task.reference === query.reference);
  if (query.roundId) rules.push((task) => [task.roundId, task.draftRoundId].includes(query.roundId));
  if (q) rules.push(searchMatcher(q));
  if (weekdays?.length || timeFrom || timeTo) {
    const read = wallClock(query.timeZone);
    rules.push((task) => {
      const { weekday, time } = read(task.windowStart);
      const onDay = !weekdays?.length || weekdays.includes(weekday);
      return onDay && withinTimeOfDay(time, timeFrom || undefined, timeTo || undefined);
    });
  }
  return (task) => rules.every((rule) => rule(task));
}

const compare = (a, b) => Number(a > b) - Number(a < b);

/** The order of every task list. */
export const byWindow = (a, b) => compare(a.windowStart, b.windowStart) || compare(a.id, b.id);
