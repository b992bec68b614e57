import { LRUCache } from 'lru-cache';
import { ACTIVE_STATUSES, isActive } from '../../domain/tasks/statuses.js';
import { wasOnShift } from '../../domain/tracking/shift.js';
import { MINUTE, toMs } from '../clock.js';
import { prepared } from '../db/queries.js';
import { toTask } from '../tasks/rows.js';
import { idList } from '../db/bulk.js';

const HELD = 50_000;
// Bounds the life of a shift that was read in a transaction which then failed.
const HELD_FOR_MS = 10 * MINUTE;

const selectOpenSharing = prepared((db, $) =>
  db
    .selectFrom('sharing_periods')
    .select(['userId', 'startedAt'])
    .where('userId', 'in', idList(db, $.ids))
    .where('endedAt', 'is', null),
);

const selectActiveTasks = prepared((db, $) =>
  db
    .selectFrom('tasks')
    .select('task')
    .where('assigneeId', 'in', idList(db, $.ids))
    .where('status', 'in', ACTIVE_STATUSES),
);

const periodsIn = (table, owner, start) =>
  prepared((db, $) => {
    const own = db
      .selectFrom(table)
      .select([`${start} as from`, 'endedAt as to'])
      .where(owner, '=', $.userId)
      .where(start, '<=', $.to);
    // As two halves, each of which an index answers.
    return own.where('endedAt', '>=', $.from).unionAll(own.where('endedAt', 'is', null));
  });
const selectSharing = periodsIn('sharing_periods', 'userId', 'startedAt');
const selectWorking = periodsIn('assignments', 'driverId', 'acceptedAt');

/** The drivers whom a change to a task puts to work, keeps at work or takes off it. */
export const driversConcerned = ({ task, before }) =>
  [before, task].filter((side) => side && isActive(side)).map((side) => side.assigneeId);

/** The open shift of each of these drivers: `since` (Infinity off shift) and the `sites` still to arrive at. */
export async function readOpenShifts(db, userIds) {
  const ids = JSON.stringify(userIds);
  const sharing = (await selectOpenSharing(db, { ids })).rows;
  const sharingSince = new Map(sharing.map((period) => [period.userId, period.startedAt]));
  const shifts = new Map(userIds.map((id) => [id, { since: Infinity, sites: [] }]));
  for (const task of (await selectActiveTasks(db, { ids })).rows.map(toTask)) {
    const shift = shifts.get(task.assigneeId);
    const since = Math.max(toMs(task.acceptedAt), sharingSince.get(task.assigneeId) ?? Infinity);
    shift.since = Math.min(shift.since, since);
    if (!task.arrivedAt && !task.approximate) shift.sites.push({ id: task.id, lat: task.lat, lng: task.lng });
  }
  return shifts;
}

/**
 * Those of a driver's fixes, in time order, that fall in a shift. Only the database can turn a fix away:
 * it may belong to a shift that has ended, or to one that another server has just begun.
 */
export async function keepOnShift(db, userId, openShift, fixes) {
  if (fixes[0].at >= openShift.since) return fixes;
  const span = { userId, from: fixes[0].at, to: fixes.at(-1).at };
  const sharing = (await selectSharing(db, span)).rows;
  const working = (await selectWorking(db, span)).rows;
  return fixes.filter((fix) => wasOnShift({ sharing, working }, fix.at));
}

/** Gives `readOpenShifts` with a memory, which the bus keeps right. */
export function holdOpenShifts(bus) {
  const held = new LRUCache({ max: HELD, ttl: HELD_FOR_MS });
  bus.on('task.changed', (change) => driversConcerned(change).forEach((id) => held.delete(id)));
  bus.on('user.changed', ({ user }) => held.delete(user.id));
  bus.on('resync', () => held.clear());

  return async (trx, userIds) => {
    if (!bus.connected) held.clear();
    const shifts = new Map(userIds.map((id) => [id, held.get(id)]));
    const missing = userIds.filter((id) => !shifts.get(id));
    if (missing.length === 0) return shifts;
    // A change during the read removes its driver's mark, and the answer is then not kept.
    for (const id of missing) held.set(id, false);
    for (const [id, shift] of await readOpenShifts(trx, missing)) {
      shifts.set(id, shift);
      if (held.has(id)) held.set(id, shift);
    }
    return shifts;
  };
}
