import { sql } from 'kysely';
import { narrow } from '../../db/paging.js';
import { DAY } from '../../clock.js';

const IS_DUE = sql`counted < changes`;

export const hasOtherBasis = (org, mapId) => org.daysZone !== org.timeZone || org.daysMapId !== mapId;

/** The users who have ever shared their location. */
export const sharers = (db) =>
  db
    .selectFrom('users')
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('sharing_periods').select('startedAt').whereRef('sharing_periods.userId', '=', 'users.id'),
      ),
    );

export const changedDrivers = (db, until) =>
  db.selectFrom('users').innerJoin('markers', 'markers.userId', 'users.id').where('changedFrom', '<=', until);

/** The stored days that reach into a scope. */
export const daysIn = (db, { orgId, driverId, from, to }) =>
  narrow(db.selectFrom('driver_days'), [
    ['orgId', '=', orgId],
    ['endsAt', '>=', from],
    ['endsAt', '<=', to + 2 * DAY],
    ['startsAt', '<=', to],
    driverId && ['userId', '=', driverId],
  ]);

export const dueDaysIn = (db, scope) => daysIn(db, scope).where(IS_DUE);

/** The ids of the organisations that have days to measure. */
export async function orgsBehind(db, now, mapId) {
  const orgs = await db
    .selectFrom('orgs')
    .select(['id as orgId', 'timeZone', 'daysZone', 'daysMapId'])
    .where('id', 'in', sharers(db).select('orgId'))
    .execute();
  const changed = await changedDrivers(db, now)
    .select('orgId')
    .union(db.selectFrom('driver_days').select('orgId').where(IS_DUE))
    .execute();
  return new Set([...orgs.filter((org) => hasOtherBasis(org, mapId)), ...changed].map(({ orgId }) => orgId));
}
