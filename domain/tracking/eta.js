import { distanceKm } from '../places/distance.js';
import { isActive, isOpen } from '../tasks/statuses.js';
import { isOnSite } from './arrival.js';
import { isStale } from './freshness.js';

// There is no routing server, so roads are taken to be this much longer than the straight line.
const ROAD_FACTOR = 1.3;
const TOWN_SPEED_KMH = 30;
const SLOWEST_KMH = 12;
const FASTEST_KMH = 110;
const RISK_MARGIN_MS = 5 * 60_000;

/**
 * When the driver, whose position row this is, would reach the task by going straight there:
 * `{at, minutes, distanceKm}` with `at` in epoch ms. Null on site, and wherever it would be a guess.
 */
export function estimateArrival(task, row, nowMs) {
  if (!isActive(task) || task.approximate || !row?.at || isStale(row, nowMs) || isOnSite(task, row))
    return null;
  const km = distanceKm(row, task);
  const kmh = Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, row.recentSpeedKmh ?? TOWN_SPEED_KMH));
  const driveMs = Math.round(((km * ROAD_FACTOR) / kmh) * 3_600_000);
  return { at: nowMs + driveMs, minutes: Math.ceil(driveMs / 60_000), distanceKm: km };
}

/** `late` once the window has closed with no arrival in it, `at_risk` when the estimate cuts it fine, or null. */
export function punctuality(task, row, nowMs) {
  if (!isOpen(task)) return null;
  const windowEnd = Date.parse(task.windowEnd);
  if (task.arrivedAt && Date.parse(task.arrivedAt) <= windowEnd) return null;
  if (nowMs > windowEnd) return 'late';
  const estimate = estimateArrival(task, row, nowMs);
  return estimate && estimate.at > windowEnd - RISK_MARGIN_MS ? 'at_risk' : null;
}
