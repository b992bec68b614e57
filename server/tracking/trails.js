import { fieldRefusal } from '../../domain/errors.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { CONTEXT_MS, mayKeep } from '../../domain/tracking/log.js';
import { covers } from '../../domain/tracking/shift.js';
import { buildTrail, LONGEST_TRAIL_MS } from '../../domain/tracking/trail.js';
import { DAY, toIso, toMs } from '../clock.js';
import { found } from '../http/errors.js';
import { isRepeat } from './fixes.js';
import { readLog } from './log.js';
import { keptFrom } from './retention.js';

function rangeOf(query, now) {
  const from = toMs(query.from) ?? (toMs(query.to) ?? now + MAX_AHEAD_MS) - DAY;
  const to = toMs(query.to) ?? from + DAY;
  if (to < from) throw fieldRefusal('to', 'The end of a trail cannot lie before its start.');
  if (to - from > LONGEST_TRAIL_MS) throw fieldRefusal('to', 'A trail can cover 25 hours at most.');
  return { from, to };
}

const withIsoTimes = (period) => ({ ...period, from: toIso(period.from), to: toIso(period.to) });

/** The reply of `GET /users/:id/trail`. */
export async function readTrail({ db, clock }, orgId, userId, query) {
  const range = rangeOf(query, clock.now());
  const org = await db
    .selectFrom('users')
    .innerJoin('orgs', 'orgs.id', 'users.orgId')
    .select('positionRetentionDays')
    .where('users.id', '=', userId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const earliest = Math.max(range.from - CONTEXT_MS, keptFrom(found(org), clock.now()));
  const log = await readLog(db, userId, earliest, range.to + CONTEXT_MS);
  const { fixes, distanceKm, stops, gaps } = buildTrail(log, range);
  const shown = query.raw ? log.fixes.filter((fix) => covers([range], fix.at) && mayKeep(log, fix)) : fixes;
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
