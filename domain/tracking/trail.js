import { distanceM } from '../places/distance.js';
import { believable } from './believable.js';
import { STALE_AFTER_MS } from './freshness.js';
import { covers } from './shift.js';

export const LONGEST_TRAIL_MS = 24 * 3_600_000;
export const GAP_MS = 3 * 60_000;
const SHORTEST_STOP_MS = 3 * 60_000;
const STOP_RADIUS_M = 50;
// Keeps the work linear however densely a client sends.
const STOP_SEARCH_STEP_MS = 10_000;

/** The run of fixes from `first` that stay around their own centre, with no long silence between them. */
function clusterFrom(fixes, first) {
  const centre = { lat: fixes[first].lat, lng: fixes[first].lng };
  let last = first;
  for (; last + 1 < fixes.length; last += 1) {
    const next = fixes[last + 1];
    if (next.at - fixes[last].at > STALE_AFTER_MS) break;
    if (distanceM(centre, next) > STOP_RADIUS_M + (next.accuracyM ?? 0)) break;
    const count = last - first + 2;
    centre.lat += (next.lat - centre.lat) / count;
    centre.lng += (next.lng - centre.lng) / count;
  }
  return { centre, last };
}

/**
 * What raw fixes in time order say about a journey: the believable `fixes`, `distanceKm`, `stops` and
 * `gaps`. A gap counts as the straight line across it, and the receiver's wander during a stop as nothing.
 * Fixes outside `range` only help to judge those at its ends.
 */
export function buildTrail(rawFixes, range = { from: 0, to: null }) {
  const fixes = believable(rawFixes).filter((fix) => covers([range], fix.at));
  const stops = [];
  let metres = 0;
  let searchedAt = -Infinity;

  for (let index = 0; index < fixes.length; index += 1) {
    const fix = fixes[index];
    if (index > 0) metres += distanceM(fixes[index - 1], fix);
    if (fix.at - searchedAt < STOP_SEARCH_STEP_MS) continue;
    searchedAt = fix.at;
    const { centre, last } = clusterFrom(fixes, index);
    if (fixes[last].at - fix.at < SHORTEST_STOP_MS) continue;
    stops.push({ ...centre, from: fix.at, to: fixes[last].at });
    metres += distanceM(fix, centre) + distanceM(centre, fixes[last]);
    index = last;
  }

  const gaps = fixes
    .slice(1)
    .map((fix, index) => ({ from: fixes[index].at, to: fix.at }))
    .filter(({ from, to }) => to - from > GAP_MS);

  return { fixes, distanceKm: metres / 1000, stops, gaps };
}
