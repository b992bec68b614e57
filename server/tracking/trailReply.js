import { waypointsOf } from '../../domain/tracking/drives.js';
import { mayKeep } from '../../domain/tracking/log.js';
import { covers, partsWithin } from '../../domain/tracking/shift.js';
import { buildTrail, drivesOf } from '../../domain/tracking/trail.js';
import { toIso } from '../clock.js';
import { isRepeat } from './fixes.js';

const withIsoTimes = (period) => ({ ...period, from: toIso(period.from), to: toIso(period.to) });

/** What the fixes alone say, with the waypoints of each of its `drives`. */
export function draftTrail(log, { userId, range, raw }) {
  const { fixes, distanceKm, stops, gaps } = buildTrail(log, range);
  const shown = raw ? log.fixes.filter((fix) => covers([range], fix.at) && mayKeep(log, fix)) : fixes;
  const items = shown
    .filter((fix, index) => index === 0 || !isRepeat(shown[index - 1], fix))
    .map(({ at, lat, lng, accuracyM, speedKmh }) => ({
      userId,
      at: toIso(at),
      lat,
      lng,
      accuracyM,
      speedKmh,
    }));
  const drives = drivesOf({ fixes, stops, gaps }).map(waypointsOf);
  return { itemBytes: Buffer.from(JSON.stringify(items)), distanceKm, stops, gaps, drives };
}

/** What reports keep of a trail, and its `drives`. */
function outlineTrail(log, { range }) {
  const trail = buildTrail(log, range);
  return {
    distanceKm: trail.distanceKm,
    drives: drivesOf(trail).map(waypointsOf),
    firstFixAt: trail.fixes[0]?.at ?? null,
    lastFixAt: trail.fixes.at(-1)?.at ?? null,
    shifts: partsWithin(log.shifts, range.from, range.to + 1),
  };
}

export const draftFor = (log, request) => (request.outline ? outlineTrail : draftTrail)(log, request);

/** The same on a thread. Fixes cross as JSON, which costs the main thread far less than objects. */
export default function draftLongTrail({ context, slices, request }) {
  return draftFor({ ...context, fixes: slices.flatMap((slice) => JSON.parse(slice)) }, request);
}

export const metresOf = (distanceKm, addedM) => Math.round(distanceKm * 1000 + addedM);

/** A draft and what `followRoads` made of its drives, as the bytes of the reply. */
export function trailReply({ itemBytes, distanceKm, stops, gaps }, { stretches, addedM }) {
  const rest = JSON.stringify({
    distanceKm: metresOf(distanceKm, addedM) / 1000,
    stops: stops.map(withIsoTimes),
    gaps: gaps.map(withIsoTimes),
    roads: stretches.map(withIsoTimes),
  });
  return Buffer.concat([Buffer.from('{"items":'), itemBytes, Buffer.from(`,${rest.slice(1)}`)]);
}
