// A driver's stored days never overlap. Each is a day of the organisation's zone, or the part of one that a sealed day
// of an earlier zone leaves. A day is sealed once retention has taken some of its fixes.
import { dayBounds, dayIn } from '../../../domain/days.js';
import { MAX_AHEAD_MS } from '../../../domain/tracking/fix.js';
import { CONTEXT_MS } from '../../../domain/tracking/log.js';
import { isOnShift } from '../../../domain/tracking/shift.js';
import { lockOrg, orgRow } from '../../accounts/orgs.js';
import { bulkInsert } from '../../db/bulk.js';
import { newId } from '../../db/ids.js';
import { lockMarkers } from '../../tracking/markers.js';
import { periodsBetween, periodStart } from '../../tracking/shifts.js';
import { hasOtherBasis, sharers } from './queries.js';

const insertDays = bulkInsert('driver_days', ['id', 'orgId', 'userId', 'startsAt', 'endsAt', 'changes']);

/** After an upgrade, a change of zone or a new map, has every day measured again whose fixes are all still there. */
export async function startAfresh(trx, orgId, mapId) {
  const org = await lockOrg(trx, orgId);
  if (!hasOtherBasis(org, mapId)) return;
  const drivers = sharers(trx).select('users.id').where('orgId', '=', orgId);
  const ids = (await drivers.execute()).map(({ id }) => id);
  await lockMarkers(trx, ids);
  await trx.updateTable('markers').set({ changedFrom: 0 }).where('userId', 'in', drivers).execute();
  await trx.deleteFrom('driver_days').where('orgId', '=', orgId).where('sealed', '=', 0).execute();
  await trx
    .updateTable('orgs')
    .set({ daysZone: org.timeZone, daysMapId: mapId })
    .where('id', '=', orgId)
    .execute();
}

/** The `[startsAt, endsAt]` of the days from one time to another, less what the `known` ones, in order, cover. */
function* missingDays(known, from, to, dayAround) {
  for (let at = from; at <= to;) {
    const next = known.find(({ endsAt }) => endsAt >= at);
    const isKnown = next?.startsAt <= at;
    const endsAt = isKnown ? next.endsAt : Math.min(dayAround(at).to, (next?.startsAt ?? Infinity) - 1);
    if (!isKnown) yield [at, endsAt];
    at = endsAt + 1;
  }
}

/** When a driver first shared their location, and when an attempt of theirs last ended. */
const careerOf = (trx, userId) =>
  trx
    .selectNoFrom(({ selectFrom, fn }) => [
      selectFrom('sharing_periods')
        .select(fn.min(periodStart('startedAt')).as('at'))
        .where('userId', '=', userId)
        .as('beganAt'),
      selectFrom('assignments')
        .select(fn.max('endedAt').as('at'))
        .where('driverId', '=', userId)
        .as('endedAt'),
    ])
    .executeTakeFirst();

/** Makes a driver's days due, from where their log has changed. */
export async function noteChanges(trx, { id: userId, orgId }) {
  const { changedFrom, newestAt } = (await lockMarkers(trx, [userId])).get(userId);
  const now = trx.now();
  if (changedFrom === null || changedFrom > now + MAX_AHEAD_MS) return;
  const own = (query) => query.where('userId', '=', userId);
  const { daysZone } = await orgRow(trx, orgId);
  const dayAround = (at) => dayBounds(daysZone, dayIn(daysZone, at));
  const periods = await periodsBetween(trx, userId, now, now);
  // A shift runs on into tomorrow even if no fix comes.
  const nextChange = isOnShift(periods) ? dayAround(now).to + 1 : null;
  await own(trx.updateTable('markers').set({ changedFrom: nextChange })).execute();

  const { beganAt, endedAt } = await careerOf(trx, userId);
  if (beganAt === null) return;
  const { from } = dayAround(Math.max(changedFrom - CONTEXT_MS, beganAt));
  const to = Math.max(newestAt, periods.working.length > 0 ? now : Math.min(endedAt, now));
  const known = await own(trx.updateTable('driver_days'))
    .set('changes', (eb) => eb('changes', '+', 1))
    .where('endsAt', '>=', from)
    .returning(['startsAt', 'endsAt'])
    .execute();
  known.sort((a, b) => a.endsAt - b.endsAt);
  const added = [...missingDays(known, from, to, dayAround)].map((day) => [
    newId(),
    orgId,
    userId,
    ...day,
    1,
  ]);
  await insertDays(trx, added.flat());
}

/** Stores what was measured of a due `day`, unless a later measurement was quicker. */
export async function saveDay(trx, day, { shifts, ...distance }) {
  const stillDue = trx.updateTable('driver_days').where('id', '=', day.id).where('counted', '<', day.changes);
  await stillDue
    .set(distance)
    .where((eb) => eb('sealed', '=', 0).or('metres', '<', distance.metres))
    .execute();
  await stillDue.set({ counted: day.changes, shifts: JSON.stringify(shifts) }).execute();
}

/** Call in the write that deletes a driver's fixes from before `cutoff`. */
export const sealDays = (trx, userId, cutoff) =>
  trx
    .updateTable('driver_days')
    .set({ sealed: 1 })
    .where('userId', '=', userId)
    .where('firstFixAt', '<', cutoff)
    .where('sealed', '=', 0)
    .execute();
