// The rows of `GET /positions` and `position.update`. One query makes both, so a live board equals a fresh one.
import { MINUTE, toIso } from '../clock.js';
import { prepared } from '../db/queries.js';
import { idList } from '../db/bulk.js';
import { toMarker } from './markers.js';
import { activeTasks } from './shifts.js';

const workingDrivers = (db) =>
  db
    .selectFrom('users')
    .leftJoin('markers', 'markers.userId', 'users.id')
    .select([
      'id',
      'sharingLocation',
      'lastContactAt',
      'marker',
      'heardAt',
      'locationState',
      'locationStateAt',
    ])
    .where(({ exists }) =>
      exists(activeTasks(db).clearSelect().select('assigneeId').whereRef('assigneeId', '=', 'users.id')),
    );

const selectOfOrg = prepared((db, $) => workingDrivers(db).where('orgId', '=', $.orgId).orderBy('id'));
const selectOfDrivers = prepared((db, $) => workingDrivers(db).where('id', 'in', idList(db, $.ids)));
const selectFixless = prepared((db, $) =>
  workingDrivers(db)
    .where('orgId', '=', $.orgId)
    .where('sharingLocation', '=', 1)
    .where('lastContactAt', '>', $.since)
    .where((eb) => eb('fixAt', 'is', null).or('fixAt', '<', eb('lastContactAt', '-', MINUTE))),
);

const rounded = (value) => (value === null ? null : Math.round(value));

function toRow({ contacts }, driver) {
  const sharing = Boolean(driver.sharingLocation);
  const { fix, headingDeg, recentSpeedKmh } = toMarker(sharing && driver.marker);
  // A believable fix outdates whatever trouble the phone reported before it.
  const locationState = fix?.at > driver.locationStateAt ? 'ok' : driver.locationState;
  return {
    userId: driver.id,
    sharing,
    lastContactAt: toIso(contacts.lastAt(driver.id, Math.max(driver.lastContactAt, driver.heardAt))),
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    speedKmh: fix?.speedKmh ?? null,
    at: toIso(fix?.at),
    batteryPct: fix?.batteryPct ?? null,
    headingDeg: rounded(headingDeg),
    recentSpeedKmh: rounded(recentSpeedKmh),
    locationState: sharing ? locationState : null,
  };
}

const read = async (app, select, values) => (await select(app.db, values)).rows.map((row) => toRow(app, row));

export const rowsOfOrg = (app, orgId) => read(app, selectOfOrg, { orgId });

export const rowsOfDrivers = (app, userIds) => read(app, selectOfDrivers, { ids: JSON.stringify(userIds) });

/** The rows of drivers who have been in contact after `since` with no fix to show for it. */
export const rowsWithoutFix = (app, orgId, since) => read(app, selectFixless, { orgId, since });
