import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isDispatcher } from '../../domain/accounts/access.js';
import { OPEN_STATUSES } from '../../domain/tasks/statuses.js';
import { canEstimate, estimateArrivals, inDrivingOrder, legsAhead } from '../../domain/tracking/eta.js';
import { punctuality } from '../../domain/tracking/punctuality.js';
import { HOUR, toIso, toMs } from '../clock.js';
import { tasksWithStatus, toTask } from '../tasks/rows.js';
import { rowsOfDrivers, rowsOfOrg } from '../tracking/rows.js';

const LONGEST_DAY_MS = 25 * HOUR;

/** `flatMap` in slices, between which positions get their turn. */
async function flatMapInSlices(items, sliceLength, change) {
  const slices = [];
  for (let start = 0; start < items.length; start += sliceLength) {
    if (start > 0) await letOthersRun();
    slices.push(items.slice(start, start + sliceLength).flatMap(change));
  }
  return slices.flat();
}

/** The open tasks that are in progress, or whose window opens by the end of the organisation's day. */
async function dueTasks(db, user, now) {
  const { timeZone } = await db
    .selectFrom('orgs')
    .select('timeZone')
    .where('id', '=', user.orgId)
    .executeTakeFirst();
  const rows = await tasksWithStatus(db, OPEN_STATUSES)
    .where(...(isDispatcher(user) ? ['orgId', '=', user.orgId] : ['assigneeId', '=', user.id]))
    .where((eb) => eb('windowStart', '<', now + LONGEST_DAY_MS).or('status', '=', 'in_progress'))
    .execute();
  const dayOf = new Intl.DateTimeFormat('en', { timeZone }).format;
  const today = dayOf(now);
  const isDue = ({ status, windowStart }) =>
    status === 'in_progress' || toMs(windowStart) <= now || dayOf(toMs(windowStart)) === today;
  return flatMapInSlices(rows, 500, (row) => [toTask(row)].filter(isDue));
}

/** Each driver's tasks in their order. An offer to a group has no driver yet, and stands alone. */
function byDriver(tasks) {
  const lists = new Map();
  for (const task of tasks) {
    const key = task.assigneeId ?? task.id;
    if (!lists.has(key)) lists.set(key, []);
    lists.get(key).push(task);
  }
  return [...lists.values()].map(inDrivingOrder);
}

/** Gives `readEstimates(caller, user)`: the items of `GET /estimates`, from which every ETA comes. */
export function createEstimates(app) {
  return async function readEstimates(caller, user) {
    const now = app.clock.now();
    const tasks = await app.readInTurn(caller, (db) => dueTasks(db, user, now));
    const positions = await (isDispatcher(user) ? rowsOfOrg(app, user.orgId) : rowsOfDrivers(app, [user.id]));
    const rows = new Map(positions.map((row) => [row.userId, row]));
    const days = byDriver(tasks).map((stops) => {
      const row = rows.get(stops[0].assigneeId);
      return { stops, row, legs: legsAhead(stops, row, now) };
    });
    const measured = await app.legs.measure(
      user.orgId,
      days.flatMap(({ legs }) => legs),
    );

    return flatMapInSlices(days, 50, ({ stops, row, legs }) => {
      const arrivals = estimateArrivals(
        legs.map((leg) => ({ ...leg, ...measured(leg) })),
        now,
      );
      return stops.map((task, stopsBefore) => {
        const arrival = arrivals.get(task.id);
        const eta = canEstimate(task, row, now) ? toIso(arrival.at) : null;
        const basis = arrival?.basis ?? (app.roads.covers(task) ? 'roads' : 'straight');
        return { taskId: task.id, eta, stopsBefore, risk: punctuality(task, row, now, eta), basis };
      });
    });
  };
}
