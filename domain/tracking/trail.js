import { distanceM, wrapLongitude } from '../places/distance.js';
import { canReach } from './believable.js';
import { STALE_AFTER_MS } from './freshness.js';
import { believedFixes, splitWhere } from './log.js';
import { samePhone } from './phones.js';
import { SAMPLE_EVERY_MS } from './sampler.js';
import { covers } from './shift.js';

// The day on which clocks go back.
export const LONGEST_TRAIL_MS = 25 * 3_600_000;
export const BREAK_REASONS = ['off_shift', 'other_phone', 'jump'];
export const GAP_MS = 3 * 60_000;
const SHORTEST_STOP_MS = 3 * 60_000;
const STOP_RADIUS_M = 50;
// A shorter jump is a receiver catching up on road that was driven.
const LONGEST_JUMP_M = 5000;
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
    centre.lng = wrapLongitude(centre.lng + wrapLongitude(next.lng - centre.lng) / count);
  }
  return { centre, last };
}

/** The length and the stops of an unbroken stretch. The receiver's wander during a stop counts as nothing. */
function measure(fixes) {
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
  return { metres, stops };
}

/** Why no journey joins two neighbouring fixes, or null if one does. */
function breakBetween(shifts, from, to) {
  if (shifts.some((shift) => from.at <= shift.to && shift.to < to.at) && covers(shifts, to.at))
    return 'off_shift';
  if (!samePhone(from, to)) return 'other_phone';
  return distanceM(from, to) > LONGEST_JUMP_M && !canReach(from, to) ? 'jump' : null;
}

/**
 * What a driver's log says about a journey: the believable `fixes`, `distanceKm`, `stops` and `gaps`.
 * A gap counts as the straight line across it, or as nothing if it names the reason for a `break`.
 * Fixes outside `range` only help to judge those at its ends.
 */
export function buildTrail(log, range = { from: 0, to: null }) {
  const fixes = believedFixes(log).filter((fix) => covers([range], fix.at));
  const gaps = fixes.slice(1).flatMap((fix, index) => {
    const gap = { from: fixes[index].at, to: fix.at };
    const reason = breakBetween(log.shifts, fixes[index], fix);
    if (reason) return { ...gap, break: reason };
    return gap.to - gap.from > GAP_MS ? gap : [];
  });
  const stretches = splitWhere(fixes, (from, to) => breakBetween(log.shifts, from, to)).map(measure);
  return {
    fixes,
    distanceKm: stretches.reduce((sum, { metres }) => sum + metres, 0) / 1000,
    stops: stretches.flatMap(({ stops }) => stops),
    gaps,
  };
}

/** A trail's fixes in runs that hold no stop, gap or break. As in `measure`, they reach to a stop's centre. */
export function drivesOf({ fixes, stops, gaps }) {
  const pauses = [...stops, ...gaps].sort((a, b) => b.from - a.from);
  const isPaused = (from, to) => {
    while (pauses.length > 0 && pauses.at(-1).to < to.at) pauses.pop();
    return pauses.length > 0 && pauses.at(-1).from <= from.at;
  };
  const centres = (end, shiftMs) =>
    new Map(stops.map((stop) => [stop[end], { lat: stop.lat, lng: stop.lng, at: stop[end] + shiftMs }]));
  const [reached, left] = [centres('from', SAMPLE_EVERY_MS), centres('to', -SAMPLE_EVERY_MS)];
  return splitWhere(fixes, isPaused)
    .map((run) => [left.get(run[0].at), ...run, reached.get(run.at(-1).at)].filter(Boolean))
    .filter((drive) => drive.length > 1);
}
