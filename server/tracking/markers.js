import { advanceMarker, NO_MARKER } from '../../domain/tracking/marker.js';
import { locked, prepared } from '../db/queries.js';
import { bulkInsert, idList } from '../db/bulk.js';

const COLUMNS = ['marker', 'fixAt', 'unfiled', 'newestAt'];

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
      .select(['userId', ...COLUMNS])
      .where('userId', 'in', idList(db, $.ids))
      .orderBy('userId'),
  ),
);

export const toMarker = (json) => (json ? JSON.parse(json) : NO_MARKER);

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

/** Advances the marker in `row` by fixes in time order, and says whether boards would see a difference. */
export function moveMarker({ row, fixes }) {
  const before = toMarker(row.marker);
  const after = fixes.reduce(advanceMarker, before);
  if (after !== before) Object.assign(row, { marker: JSON.stringify(after), fixAt: after.fix.at });
  return after.fix !== before.fix;
}

export function saveMarkers(trx, rows, heardAt) {
  const values = [];
  for (const row of rows) values.push(row.userId, row.marker, row.fixAt, row.unfiled, row.newestAt, heardAt);
  return upsertRows(trx, values);
}

export async function saveLocationState(trx, user, locationState, now) {
  await upsertStates(trx, [user.id, locationState, now]);
  publishChanged(trx, [user]);
}
