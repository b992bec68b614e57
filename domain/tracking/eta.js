import { distanceKm } from '../places/distance.js';
import { isActive } from '../tasks/statuses.js';
import { presence } from './arrival.js';
import { silenceReason } from './freshness.js';

// There is no routing server, so roads are taken to be this much longer than the straight line.
const ROAD_FACTOR = 1.3;
const TOWN_SPEED_KMH = 30;
const SLOWEST_KMH = 12;
const FASTEST_KMH = 110;

/**
 * When the driver, whose position row this is, would reach the task by going straight there:
 * `{at, minutes, distanceKm}` with `at` in epoch ms. Null on site, and wherever it would be a guess.
 */
export function estimateArrival(task, row, nowMs) {
  if (!isActive(task) || task.approximate || !row || silenceReason(row, nowMs)) return null;
  if (presence(task, row, nowMs) === 'on_site') return null;
  const km = distanceKm(row, task);
  const kmh = Math.min(FASTEST_KMH, Math.max(SLOWEST_KMH, row.recentSpeedKmh ?? TOWN_SPEED_KMH));
  const driveMs = Math.round(((km * ROAD_FACTOR) / kmh) * 3_600_000);
  return { at: nowMs + driveMs, minutes: Math.ceil(driveMs / 60_000), distanceKm: km };
}
