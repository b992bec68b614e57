import { distanceM } from '../places/distance.js';
import { isAccurate, judge, NO_BELIEF, speedKmhBetween, TOP_SPEED_KMH } from './believable.js';
import { samePhone, TAKEOVER_MS } from './phones.js';
import { GAP_MS } from './trail.js';

const SHORTEST_STRIDE_M = 15;
const SLOWEST_DRIVE_KMH = 5;
const SPEED_MEMORY_MS = 5 * 60_000;
const RADIANS = Math.PI / 180;

export const NO_MARKER = { ...NO_BELIEF, headingDeg: null, recentSpeedKmh: null };

/** Degrees clockwise from north. */
export function bearingDeg(from, to) {
  const [fromLat, toLat, east] = [from.lat * RADIANS, to.lat * RADIANS, (to.lng - from.lng) * RADIANS];
  const y = Math.sin(east) * Math.cos(toLat);
  const x = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(east);
  return (Math.atan2(y, x) / RADIANS + 360) % 360;
}

// Standing still is left out: a long delivery says nothing about the pace of the next drive.
function blendSpeed(recentKmh, from, to) {
  const elapsed = to.at - from.at;
  const kmh = speedKmhBetween(from, to);
  if (elapsed > GAP_MS || kmh < SLOWEST_DRIVE_KMH || kmh > TOP_SPEED_KMH) return recentKmh;
  if (recentKmh === null) return kmh;
  return kmh + (recentKmh - kmh) * Math.exp(-elapsed / SPEED_MEMORY_MS);
}

const heardAt = ({ fix, suspect, vagueAt }) => Math.max(fix.at, suspect?.at ?? 0, vagueAt ?? 0);

// The rule of `fromLeadingPhone`, without its hindsight.
function takesOver(marker, next, claimant) {
  const silentMs = next.at - heardAt(marker);
  return isAccurate(next) && silentMs > (next.phone === claimant ? -TAKEOVER_MS : TAKEOVER_MS);
}

/**
 * The marker after one more fix, in whatever order fixes arrive. The same object if nothing changed.
 * `claimant`, the phone that last claimed the shift, matters only for a fix from another phone than the marker's.
 */
export function advanceMarker(marker, next, claimant) {
  if (marker.fix && !samePhone(marker.fix, next))
    return takesOver(marker, next, claimant) ? { ...NO_MARKER, fix: next } : marker;
  if (marker.fix && !isAccurate(next))
    return next.at > heardAt(marker) ? { ...marker, vagueAt: next.at } : marker;

  const { fix, suspect, believed } = judge(marker, next);
  if (fix === marker.fix && suspect === marker.suspect) return marker;

  let { fix: from, headingDeg, recentSpeedKmh } = marker;
  for (const to of believed) {
    // A move within the fix's own error would spin a parked driver's arrow.
    if (from && distanceM(from, to) >= Math.max(SHORTEST_STRIDE_M, to.accuracyM ?? 0)) {
      headingDeg = bearingDeg(from, to);
      recentSpeedKmh = blendSpeed(recentSpeedKmh, from, to);
    }
    from = to;
  }
  return { fix, suspect, headingDeg, recentSpeedKmh };
}
