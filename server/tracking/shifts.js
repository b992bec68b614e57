import { LRUCache } from 'lru-cache';
import { ACTIVE_STATUSES, isActive } from '../../domain/tasks/statuses.js';
import { isOnShift, openPeriods } from '../../domain/tracking/shift.js';
import { MINUTE } from '../clock.js';
import { prepared } from '../db/queries.js';
import { tasksWithStatus, toTask } from '../tasks/rows.js';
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

export const activeTasks = (db) => tasksWithStatus(db, ACTIVE_STATUSES);
const selectActiveTasks = prepared((db, $) => activeTasks(db).where('assigneeId', 'in', idList(db, $.ids)));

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

const sitesAhead = (tasks) =>
  tasks.filter((task) => !task.arrivedAt && !task.approximate).map(({ id, lat, lng }) => ({ id, lat, lng }));

/** The drivers whom a change to a task puts to work, keeps at work or takes off it. */
export const driversConcerned = ({ task, before }) =>
  [before, task].filter((side) => side && isActive(side)).map((side) => side.assigneeId);

/** Each of these drivers' open periods, as `isOnShift` takes them, with the `sites` still to arrive at. */
export async function readOpenShifts(db, userIds) {
  const ids = JSON.stringify(userIds);
  const sharing = (await selectOpenSharing(db, { ids })).rows;
  const sharingSince = new Map(sharing.map((period) => [period.userId, period.startedAt]));
  const tasksOf = new Map(userIds.map((id) => [id, []]));
  for (const task of (await selectActiveTasks(db, { ids })).rows.map(toTask))
    tasksOf.get(task.assigneeId).push(task);
  const shiftOf = (id) => ({
    ...openPeriods({ id, sharingLocation: sharingSince.has(id) }, tasksOf.get(id), sharingSince.get(id)),
    sites: sitesAhead(tasksOf.get(id)),
  });
  return new Map(userIds.map((id) => [id, shiftOf(id)]));
}

/**
 * Those of a driver's fixes, in time order, that fall in a shift. Only the database can turn a fix away:
 * it may belong to a shift that has ended, or to one that another server has just begun.
 */
export async function keepOnShift(db, userId, openShift, fixes) {
  if (isOnShift(openShift, fixes[0].at)) return fixes;
  const span = { userId, from: fixes[0].at, to: fixes.at(-1).at };
  const sharing = (await selectSharing(db, span)).rows;
  const working = (await selectWorking(db, span)).rows;
  return fixes.filter((fix) => isOnShift({ sharing, working }, fix.at));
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
