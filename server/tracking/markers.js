import { advanceMarker, NO_MARKER } from '../../domain/tracking/marker.js';
import { locked, prepared } from '../db/queries.js';
import { bulkInsert, idList } from '../db/bulk.js';

const excluded = (eb, columns) =>
  Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)]));

// The lock makes two servers take turns with a driver, always in the same order.
const selectLocked = prepared((db, $) =>
  locked(
    db,
    db
      .selectFrom('markers')
      .select(['userId', 'marker'])
      .where('userId', 'in', idList(db, $.ids))
      .orderBy('userId'),
  ),
);

const MARKER_COLUMNS = ['marker', 'fixAt', 'heardAt'];
const upsertMarkers = bulkInsert('markers', ['userId', ...MARKER_COLUMNS], (conflict) =>
  conflict
    .column('userId')
    .doUpdateSet((eb) => excluded(eb, MARKER_COLUMNS))
    // A driver's very first fixes have no row to lock.
    .whereRef('excluded.fixAt', '>=', 'markers.fixAt'),
);

const STATE_COLUMNS = ['locationState', 'locationStateAt'];
const upsertStates = bulkInsert('markers', ['userId', ...STATE_COLUMNS], (conflict) =>
  conflict.column('userId').doUpdateSet((eb) => excluded(eb, STATE_COLUMNS)),
);

export const toMarker = (json) => (json ? JSON.parse(json) : NO_MARKER);

/** Tells the boards of every server that these users' rows read differently now. */
export function publishChanged(trx, users) {
  const byOrg = {};
  for (const { id, orgId } of users) (byOrg[orgId] ??= []).push(id);
  if (users.length > 0) trx.publish('positions.changed', byOrg);
}

/** Moves the marker of each `{user, fixes}` by its fixes, which are in time order. */
export async function moveMarkers(trx, reports, now) {
  const { rows } = await selectLocked(trx, { ids: JSON.stringify(reports.map(({ user }) => user.id)) });
  const stored = new Map(rows.map((row) => [row.userId, row.marker]));
  const values = [];
  const moved = [];
  for (const { user, fixes } of reports) {
    const before = toMarker(stored.get(user.id));
    const after = fixes.reduce(advanceMarker, before);
    if (after !== before) values.push(user.id, JSON.stringify(after), after.fix.at, now);
    if (after.fix !== before.fix) moved.push(user);
  }
  await upsertMarkers(trx, values);
  publishChanged(trx, moved);
}

export async function saveLocationState(trx, user, locationState, now) {
  await upsertStates(trx, [user.id, locationState, now]);
  publishChanged(trx, [user]);
}
