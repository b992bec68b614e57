// What a driver's recent fixes say that their taps do not. A day has its `log` only where somebody asked for it.
import { distanceM } from '../places/distance.js';
import { STALE_AFTER_MS } from '../tracking/freshness.js';
import { believedFixes } from '../tracking/log.js';

export const LOG_SPAN_MS = 90 * 60_000;
const STILL_WITHIN_M = 80;
const DRIVING_KMH = 10;
// A yard, or a parking place round the corner.
const NEARBY_M = 250;
const EARLIEST_DEPARTURE_MS = 30 * 60_000;

const fixesOf = ({ log }) => (log ? believedFixes(log) : []);

export const isNearby = (place, fix) => distanceM(place, fix) <= NEARBY_M;

export const mayBeStill = (row) => (row.speedKmh ?? 0) < DRIVING_KMH;

/** The driver's stay where they are now, `{from, to}` in epoch ms; or null with no fixes. */
export function presentStay(day) {
  const fixes = fixesOf(day);
  const last = fixes.at(-1);
  const before = fixes.findLastIndex(
    (fix, index) =>
      distanceM(fix, last) > STILL_WITHIN_M + (fix.accuracyM ?? 0) + (last.accuracyM ?? 0) ||
      fixes[index + 1]?.at - fix.at > STALE_AFTER_MS,
  );
  return last ? { from: fixes[before + 1].at, to: last.at } : null;
}

export const hasStartedAStop = ({ driverId }, round) =>
  round.stops.some((stop) => stop.driverId === driverId && (stop.startedAt || stop.state === 'completed'));

/** Whether the driver has started one of the round's stops, or has been at its start and driven off. */
export function hasBegun(day, round) {
  if (hasStartedAStop(day, round)) return true;
  const from = Math.max(day.lastFinishMs, Date.parse(round.startAt) - EARLIEST_DEPARTURE_MS);
  const isAtStart = (fix) => round.start && fix.at >= from && isNearby(round.start, fix);
  const fixes = fixesOf(day);
  return fixes.some(isAtStart) && !isAtStart(fixes.at(-1));
}
