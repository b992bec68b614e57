import { isDispatcher } from '../../domain/accounts/access.js';
import { SECOND } from '../clock.js';
import { paced } from './paced.js';
import { rowsOfDrivers, rowsWithoutFix } from './rows.js';
import { driversConcerned } from './shifts.js';

// Less than the time between commits of fixes, so that each commit goes out at once.
const SEND_EVERY_MS = 30;
const CONTACT_EVERY_MS = 15 * SECOND;

/**
 * Sends `position.update` to this server's boards. The bus only says whose row changed and the database says
 * how it reads, so events that overtake each other between servers cannot move a marker back.
 */
export function feedBoards(app) {
  const { bus, hub } = app;
  let changedByOrg = new Map();

  async function send(orgId, { userIds, leaving }) {
    const rows = await rowsOfDrivers(app, [...userIds]);
    for (const row of rows) leaving.delete(row.userId);
    for (const userId of leaving) rows.push({ userId, removed: true });
    if (rows.length > 0) hub.toDispatchers(orgId, 'position.update', rows);
  }

  const sendSoon = paced(app, SEND_EVERY_MS, async () => {
    const due = changedByOrg;
    changedByOrg = new Map();
    for (const [orgId, changed] of due) await send(orgId, changed);
  });

  function note(orgId, userIds, { mayLeave = false } = {}) {
    if (!hub.hasDispatchers(orgId)) return;
    if (!changedByOrg.has(orgId)) changedByOrg.set(orgId, { userIds: new Set(), leaving: new Set() });
    const changed = changedByOrg.get(orgId);
    for (const id of userIds) {
      changed.userIds.add(id);
      if (mayLeave) changed.leaving.add(id);
    }
    sendSoon();
  }

  bus.on('positions.changed', (byOrg) => Object.keys(byOrg).forEach((orgId) => note(orgId, byOrg[orgId])));
  bus.on('user.changed', ({ user }) => note(user.orgId, [user.id]));
  bus.on('task.changed', (change) => {
    const drivers = driversConcerned(change);
    const [first, second] = drivers;
    if (first !== second) note(change.task.orgId, drivers, { mayLeave: true });
  });

  // Without this a board could not tell a phone that has lost GPS from one that has lost the network.
  app.every(CONTACT_EVERY_MS, async () => {
    const watched = new Set(
      [...hub.all].filter(({ user }) => isDispatcher(user)).map(({ user }) => user.orgId),
    );
    for (const orgId of watched) {
      const rows = await rowsWithoutFix(app, orgId, app.clock.now() - 2 * CONTACT_EVERY_MS);
      note(
        orgId,
        rows.map((row) => row.userId),
      );
    }
  });
}
