import { isActive } from '../tasks/statuses.js';
import { presence } from './arrival.js';
import { silenceReason } from './freshness.js';

const SLOWEST_KMH = 12;
const FASTEST_KMH = 110;
const AT_THE_DOOR_MS = 5 * 60_000;

const isStarted = (task) => task.status === 'in_progress';
export const isReporting = (row, nowMs) => Boolean(row) && !silenceReason(row, nowMs);

/** A driver's open tasks in the order of their own list: those in progress, then by window. */
export const inDrivingOrder = (tasks) =>
  [...tasks].sort(
    (a, b) =>
      isStarted(b) - isStarted(a) ||
      Date.parse(a.windowStart) - Date.parse(b.windowStart) ||
      (a.id < b.id ? -1 : 1),
  );

/** Whether a task can have an ETA, given its driver's position row. Not on site, nor where it would be a guess. */
export const canEstimate = (task, row, nowMs) =>
  isActive(task) && !task.approximate && isReporting(row, nowMs) && presence(task, row, nowMs) !== 'on_site';

/** The drives ahead of a driver, each `{from, to}`: from their position row through the tasks that they have accepted. */
export function legsAhead(orderedTasks, row, nowMs) {
  const stops = isReporting(row, nowMs) ? orderedTasks.filter(isActive) : [];
  return stops.map((to, index) => ({
    from: stops[index - 1] ?? (presence(to, row, nowMs) === 'on_site' ? to : row),
    to,
  }));
}

// With no roads to go by, only the driver's own speed tells a motorway from a town.
function minutesOf({ from, basis, minutes, distanceKm }) {
  if (basis === 'roads' || typeof from.recentSpeedKmh !== 'number') return minutes;
  return (distanceKm / Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, from.recentSpeedKmh))) * 60;
}

function departure(task, arrivalMs) {
  const beginsAt = isStarted(task) ? arrivalMs : Math.max(arrivalMs, Date.parse(task.windowStart));
  return Math.max(arrivalMs, (task.arrivedAt ? Date.parse(task.arrivedAt) : beginsAt) + AT_THE_DOOR_MS);
}

/** By task id, `{at, basis}` for the end of each of `legsAhead`, once they have `distanceKm`, `minutes` and `basis`. */
export function estimateArrivals(legs, nowMs) {
  const arrivals = new Map();
  let [leftAt, basis] = [nowMs, 'roads'];
  for (const leg of legs) {
    const at = leftAt + Math.round(minutesOf(leg) * 60_000);
    if (leg.basis !== 'roads') basis = leg.basis;
    arrivals.set(leg.to.id, { at, basis });
    leftAt = departure(leg.to, at);
  }
  return arrivals;
}
