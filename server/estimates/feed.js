import { isDispatcher } from '../../domain/accounts/access.js';
import { MINUTE, SECOND } from '../clock.js';
import { reviewDrivers } from '../exceptions/review.js';
import { estimatesReply } from './estimates.js';
import { everyDriverId } from './queries.js';

const TICK_MS = SECOND / 2;
// A move waits longer the more drivers are waiting, so that a large fleet is not routed anew at every fix.
const MOVE_WAITS_MS = { eachDriver: 100, most: 20 * SECOND };
// An action shows at once, unless its driver has just been renewed among a great many stops.
const RESTS_MS = { eachStop: 1, most: 2 * SECOND };
// Time alone makes a driver late or silent.
const SWEEP_MS = 30 * SECOND;
const DRIVERS_IN_A_TICK = 150;

/**
 * Sends `estimates.updated` to this server's sockets, and reviews exceptions while a dispatcher is among them.
 * The bus only says whose day changed. Nothing is worked out for a driver whom nobody here is watching.
 */
export function feedEstimates(app) {
  const { bus, hub } = app;
  // By organisation: when each waiting driver is `due`, when each is `rested` from their last renewal, who was last
  // `shown` with work, and the renewal `running`.
  const firms = new Map();

  function note(orgId, driverIds, { atOnce = false } = {}) {
    const watched = hub.hasDispatchers(orgId)
      ? driverIds
      : driverIds.filter((userId) => hub.audience({ userId }).size > 0);
    if (watched.length === 0) return;
    if (!firms.has(orgId))
      firms.set(orgId, { due: new Map(), rested: new Map(), shown: new Set(), running: null });
    const { due, shown } = firms.get(orgId);
    const { eachDriver, most } = MOVE_WAITS_MS;
    for (const id of watched) {
      if (atOnce) {
        due.set(id, 0);
        shown.add(id);
      } else if (!due.has(id)) due.set(id, performance.now() + Math.min(most, eachDriver * due.size));
    }
  }

  function send(to, estimates) {
    const driverIds = estimates.map(({ day }) => day.driverId);
    hub.sendTo(hub.audience(to), 'estimates.updated', { driverIds, ...estimatesReply(estimates) });
  }

  async function renew(orgId, { rested, shown }, driverIds) {
    const beganAt = performance.now();
    const caller = { owner: orgId };
    const estimates = await (hub.hasDispatchers(orgId)
      ? reviewDrivers(app, caller, orgId, driverIds)
      : app.estimates.ofDrivers(caller, orgId, driverIds));
    const stops = estimates.reduce((sum, { items }) => sum + items.length, 0);
    for (const id of driverIds) rested.set(id, beganAt + Math.min(RESTS_MS.most, RESTS_MS.eachStop * stops));
    const hasWork = ({ items, progress }) => items.length > 0 || Boolean(progress);
    const news = estimates.filter((estimate) => hasWork(estimate) || shown.has(estimate.day.driverId));
    if (news.length > 0) send({ orgId, dispatchers: true }, news);
    for (const estimate of news) {
      const userId = estimate.day.driverId;
      shown[hasWork(estimate) ? 'add' : 'delete'](userId);
      send({ userId }, [estimate]);
      if (estimate.isGuess) note(orgId, [userId]);
    }
  }

  function renewDue(orgId, firm) {
    const now = performance.now();
    const driverIds = [...firm.due]
      .filter(([id, dueAt]) => Math.max(dueAt, firm.rested.get(id) ?? 0) <= now)
      .sort(([, a], [, b]) => a - b)
      .slice(0, DRIVERS_IN_A_TICK)
      .map(([id]) => id);
    if (driverIds.length === 0) return null;
    for (const id of driverIds) firm.due.delete(id);
    return renew(orgId, firm, driverIds)
      .catch((err) => app.log.error({ err }, 'Estimates fell behind'))
      .finally(() => (firm.running = null));
  }

  async function sweep() {
    const users = [...hub.all].map(({ user }) => user);
    const connected = new Set(users.map(({ orgId }) => orgId));
    for (const [orgId, firm] of firms) if (!connected.has(orgId) && !firm.running) firms.delete(orgId);
    for (const { id, orgId } of users) note(orgId, [id]);
    for (const orgId of new Set(users.filter(isDispatcher).map((user) => user.orgId)))
      note(orgId, await everyDriverId(app.db, orgId));
  }

  const holdersOf = (...tasks) =>
    tasks.filter((task) => task?.assigneeId || task?.status === 'offered').map((task) => task.assigneeId);
  const driversOf = (...rounds) =>
    rounds.filter((round) => round?.state === 'sent').map((round) => round.driverId);

  bus.on('task.changed', ({ task, before }) => note(task.orgId, holdersOf(task, before), { atOnce: true }));
  bus.on('round.changed', ({ round, before }) =>
    note(round.orgId, driversOf(round, before), { atOnce: true }),
  );
  bus.on('user.changed', ({ user }) => note(user.orgId, [user.id], { atOnce: true }));
  bus.on('positions.changed', (byOrg) => Object.keys(byOrg).forEach((orgId) => note(orgId, byOrg[orgId])));

  // Close hooks run last to first, and the ticks stop only after this one.
  let closing = false;
  app.addHook('onClose', async () => {
    closing = true;
    await Promise.all([...firms.values()].map(({ running }) => running));
  });
  app.every(TICK_MS, () => {
    if (!closing) for (const [orgId, firm] of firms) firm.running ??= renewDue(orgId, firm);
  });
  app.every(SWEEP_MS, sweep);
  // As housekeeping it also follows a jump of the clock.
  app.every(10 * MINUTE, sweep);
}
