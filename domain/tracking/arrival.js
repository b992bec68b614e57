import { distanceM } from '../places/distance.js';
import { believable } from './believable.js';
import { STALE_AFTER_MS } from './freshness.js';

const SITE_RADIUS_M = 100;
export const DWELL_MS = 60_000;
// Wider than the way in, so that parking round the corner is not a departure.
const DEPARTURE_RADIUS_M = 250;

export const isAtSite = (task, fix) => !task.approximate && distanceM(task, fix) <= SITE_RADIUS_M;

/** When the first stay of a minute at the task's address began, from raw fixes in time order; or null. */
export function findArrival(task, rawFixes, notBeforeMs = -Infinity) {
  let since = null;
  let previous = null;
  for (const fix of believable(rawFixes)) {
    if (fix.at < notBeforeMs || !isAtSite(task, fix)) since = null;
    else if (since === null || fix.at - previous.at > STALE_AFTER_MS) since = fix.at;
    else if (fix.at - since >= DWELL_MS) return since;
    previous = fix;
  }
  return null;
}

/** Whether the driver, whose position row this is, has arrived and has not been seen to leave. */
export function isOnSite(task, row) {
  if (!task.arrivedAt) return false;
  return !row?.at || distanceM(task, row) <= DEPARTURE_RADIUS_M;
}
