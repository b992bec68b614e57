import { fieldRefusal } from '../../domain/errors.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { covers } from '../../domain/tracking/shift.js';
import { buildTrail, LONGEST_TRAIL_MS } from '../../domain/tracking/trail.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { found } from '../http/errors.js';
import { fixesBetween } from './fixes.js';
import { keptFrom } from './retention.js';

// Neighbours on either side, without which an outlier at one end of the range would be believed.
const CONTEXT_MS = 5 * MINUTE;

function rangeOf(query, now) {
  const from = toMs(query.from) ?? (toMs(query.to) ?? now + MAX_AHEAD_MS) - LONGEST_TRAIL_MS;
  const to = toMs(query.to) ?? from + LONGEST_TRAIL_MS;
  if (to < from) throw fieldRefusal('to', 'The end of a trail cannot lie before its start.');
  if (to - from > LONGEST_TRAIL_MS) throw fieldRefusal('to', 'A trail can cover 24 hours at most.');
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
  const raw = await fixesBetween(db, userId, earliest, range.to + CONTEXT_MS);
  const { fixes, distanceKm, stops, gaps } = buildTrail(raw, range);
  const shown = query.raw ? raw.filter((fix) => covers([range], fix.at)) : fixes;
  return {
    items: shown.map((fix) => ({ userId, ...fix, at: toIso(fix.at) })),
    distanceKm: Math.round(distanceKm * 1000) / 1000,
    stops: stops.map(withIsoTimes),
    gaps: gaps.map(withIsoTimes),
  };
}
