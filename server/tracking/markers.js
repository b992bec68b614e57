import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { advanceMarker, NO_MARKER } from '../../domain/tracking/marker.js';
import { samePhone } from '../../domain/tracking/phones.js';
import { locked, prepared } from '../db/queries.js';
import { bulkInsert, idList } from '../db/bulk.js';

const COLUMNS = ['marker', 'fixAt', 'unfiled', 'newestAt', 'changedFrom'];

const upsertOf = (columns) =>
  bulkInsert('markers', ['userId', ...columns], (conflict) =>
    conflict
      .column('userId')
      .doUpdateSet((eb) => Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]))),
  );
const upsertRows = upsertOf([...COLUMNS, 'heardAt']);
const upsertStates = upsertOf(['locationState', 'locationStateAt']);
const insertEmpty = bulkInsert('markers', ['userId'], (conflict) => conflict.doNothing());

// The lock makes two servers take turns with a driver, always in the same order.
const selectLocked = prepared((db, $) =>
  locked(
    db,
    db
      .selectFrom('markers')
      .select(['userId', 'shiftStamp', ...COLUMNS])
      .where('userId', 'in', idList(db, $.ids))
      .orderBy('userId'),
  ),
);

const EARLIER_CHANGE = sql`case when excluded."changedFrom" < markers."changedFrom" then excluded."changedFrom"
  else coalesce(markers."changedFrom", excluded."changedFrom") end`;

const upsertStamp = prepared((db, $) =>
  db
    .insertInto('markers')
    .values({ userId: $.userId, shiftStamp: $.stamp, changedFrom: $.changedAt })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ shiftStamp: $.stamp, changedFrom: EARLIER_CHANGE }),
    ),
);
const selectOne = prepared((db, $) =>
  db.selectFrom('markers').select(['marker', 'newestAt']).where('userId', '=', $.userId),
);

/**
 * Has every server read the driver's shift afresh, and reports measure their days again from any `changedAt`.
 * Resolves to `{marker, newestAt}` of their row, locked until the commit.
 */
export async function stampShift(trx, userId, changedAt) {
  await upsertStamp(trx, { userId, changedAt, stamp: randomInt(2 ** 30) });
  return (await selectOne(trx, { userId })).rows[0];
}

export const toMarker = (json) => (json ? JSON.parse(json) : NO_MARKER);
const toColumns = (marker) => ({ marker: JSON.stringify(marker), fixAt: marker.fix?.at ?? 0 });

/** Tells the boards of every server that these users' rows read differently now. */
export function publishChanged(trx, users) {
  const byOrg = {};
  for (const { id, orgId } of users) (byOrg[orgId] ??= []).push(id);
  if (users.length > 0) trx.publish('positions.changed', byOrg);
}

/** These distinct drivers' rows by their ids, locked until the commit. A driver with none gets one. */
export async function lockMarkers(trx, userIds) {
  const { rows } = await selectLocked(trx, { ids: JSON.stringify(userIds) });
  if (rows.length === userIds.length) return new Map(rows.map((row) => [row.userId, row]));
  await insertEmpty(trx, userIds.toSorted());
  return lockMarkers(trx, userIds);
}

/**
 * Advances `marker`, which is the one in `row`, by one phone's fixes in time order. Says whether it `moved`, and
 * whether the fixes `carryOn` from the stored ones: all newer, from the same phone and with no jump.
 */
export function moveMarker(row, marker, fixes, claimant) {
  let after = marker;
  let carryOn = fixes[0].at > row.newestAt && !marker.suspect && samePhone(marker.fix ?? fixes[0], fixes[0]);
  for (const fix of fixes) {
    after = advanceMarker(after, fix, claimant);
    carryOn &&= !after.suspect;
  }
  if (after !== marker) Object.assign(row, toColumns(after));
  return { moved: after.fix !== marker.fix, carryOn };
}

export async function replaceMarker(trx, user, marker) {
  await trx.updateTable('markers').set(toColumns(marker)).where('userId', '=', user.id).execute();
  publishChanged(trx, [user]);
}

export function saveMarkers(trx, rows, heardAt) {
  const values = [];
  for (const row of rows)
    values.push(row.userId, row.marker, row.fixAt, row.unfiled, row.newestAt, row.changedFrom, heardAt);
  return upsertRows(trx, values);
}

export async function saveLocationState(trx, user, locationState, now) {
  await upsertStates(trx, [user.id, locationState, now]);
  publishChanged(trx, [user]);
}
