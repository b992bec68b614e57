import { mayKeep } from '../../domain/tracking/log.js';
import { covers } from '../../domain/tracking/shift.js';
import { buildTrail } from '../../domain/tracking/trail.js';
import { toIso } from '../clock.js';
import { isRepeat } from './fixes.js';

const withIsoTimes = (period) => ({ ...period, from: toIso(period.from), to: toIso(period.to) });

export function trailReply(log, { userId, range, raw }) {
  const { fixes, distanceKm, stops, gaps } = buildTrail(log, range);
  const shown = raw ? log.fixes.filter((fix) => covers([range], fix.at) && mayKeep(log, fix)) : fixes;
  return {
    items: shown
      .filter((fix, index) => index === 0 || !isRepeat(shown[index - 1], fix))
      .map(({ at, lat, lng, accuracyM, speedKmh }) => ({
        userId,
        at: toIso(at),
        lat,
        lng,
        accuracyM,
        speedKmh,
      })),
    distanceKm: Math.round(distanceKm * 1000) / 1000,
    stops: stops.map(withIsoTimes),
    gaps: gaps.map(withIsoTimes),
  };
}

/** The same on a thread. Fixes and reply cross as JSON, which costs the main thread far less than objects. */
export default function trailReplyBytes({ context, slices, request }) {
  const fixes = slices.flatMap((slice) => JSON.parse(slice));
  return Buffer.from(JSON.stringify(trailReply({ ...context, fixes }, request)));
}
