import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { ACTIVE_STATUSES, isActive } from '../../domain/tasks/statuses.js';
import { AFTERMATH_MS } from '../../domain/tracking/arrival.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { isOnShift, openPeriods } from '../../domain/tracking/shift.js';
import { idList } from '../db/bulk.js';
import { prepared } from '../db/queries.js';
import { assignmentTask, tasksWithStatus, toTask } from '../tasks/rows.js';
import { watchSites } from './sites.js';

const HELD = 50_000;

const selectOpenSharing = prepared((db, $) =>
  db
    .selectFrom('sharing_periods')
    .select(['userId', 'startedAt'])
    .where('userId', 'in', idList(db, $.ids))
    .where('endedAt', 'is', null),
);

export const activeTasks = (db) => tasksWithStatus(db, ACTIVE_STATUSES);
const selectActiveTasks = prepared((db, $) => activeTasks(db).where('assigneeId', 'in', idList(db, $.ids)));

/** The start of a row of `sharing_periods` or `assignments`. clockJumps.js sets `countsFrom`. */
export const periodStart = (column) => sql`coalesce("countsFrom", ${sql.ref(column)})`;

const periodsIn = (table, owner, start) =>
  prepared((db, $) => {
    const own = db
      .selectFrom(table)
      .select([periodStart(start).as('from'), 'endedAt as to'])
      .where(owner, '=', $.userId)
      .where(periodStart(start), '<=', $.to);
    // As two halves, each of which an index answers.
    return own.where('endedAt', '>=', $.from).unionAll(own.where('endedAt', 'is', null));
  });
const selectSharing = periodsIn('sharing_periods', 'userId', 'startedAt');
const selectWorking = periodsIn('assignments', 'driverId', 'acceptedAt');

const selectEnded = prepared((db, $) =>
  db
    .selectFrom('assignments')
    .select([assignmentTask.as('task'), 'endedAt'])
    .where('driverId', 'in', idList(db, $.ids))
    .where('endedAt', '>=', $.since),
);

/** The drivers whom a change to a task puts to work, keeps at work or takes off it. */
export const driversConcerned = ({ task, before }) =>
  [before, task].filter((side) => side && isActive(side)).map((side) => side.assigneeId);

/** Each of these drivers' open periods, as `isOnShift` takes them, with a `watch` on the sites of their tasks. */
export async function readOpenShifts(trx, userIds) {
  const ids = JSON.stringify(userIds);
  const watchedFrom = trx.now() - AFTERMATH_MS;
  const sharing = (await selectOpenSharing(trx, { ids })).rows;
  const active = (await selectActiveTasks(trx, { ids })).rows;
  const ended = (await selectEnded(trx, { ids, since: watchedFrom - AFTERMATH_MS })).rows;
  const sharingSince = new Map(sharing.map((period) => [period.userId, period.startedAt]));
  const tasksOf = new Map(userIds.map((id) => [id, []]));
  for (const row of [...active, ...ended]) {
    const task = toTask(row);
    tasksOf.get(task.assigneeId).push({ ...task, endedAt: row.endedAt });
  }
  function shiftOf(id) {
    const held = tasksOf.get(id).filter((task) => !task.endedAt);
    return {
      ...openPeriods({ id, sharingLocation: sharingSince.has(id) }, held, sharingSince.get(id)),
      watch: watchSites(tasksOf.get(id), watchedFrom),
    };
  }
  return new Map(userIds.map((id) => [id, shiftOf(id)]));
}

/** A driver's periods of sharing and of work that reach into a time. */
export const periodsBetween = async (db, userId, from, to) => ({
  sharing: (await selectSharing(db, { userId, from, to })).rows,
  working: (await selectWorking(db, { userId, from, to })).rows,
});

/** Those of a driver's fixes, in time order, that fall in a shift, open or ended. */
export async function keepOnShift(trx, userId, fixes) {
  const { sharing, working } = await periodsBetween(trx, userId, fixes[0].at, fixes.at(-1).at);
  // A period that ended while the clock ran fast is over, though its end seems still to come.
  const isCredible = ({ to }) => to === null || to <= trx.now() + MAX_AHEAD_MS;
  const periods = { sharing: sharing.filter(isCredible), working: working.filter(isCredible) };
  return fixes.filter((fix) => isOnShift(periods, fix.at));
}

/**
 * Gives `readOpenShifts` with a memory, for locked rows of `markers` by id. Whatever changes a shift stamps that
 * row, so the memory is right even beside a change in the same commit or on another server.
 */
export function holdOpenShifts(bus) {
  const held = new LRUCache({ max: HELD });
  bus.on('customers.erased', ({ driverIds }) => driverIds.forEach((id) => held.delete(id)));

  return async (trx, rows) => {
    const shifts = new Map();
    const outdated = [];
    for (const { userId, shiftStamp } of rows.values()) {
      const shift = held.get(userId);
      if (shift?.stamp === shiftStamp) shifts.set(userId, shift);
      else outdated.push(userId);
    }
    if (outdated.length === 0) return shifts;
    for (const [id, shift] of await readOpenShifts(trx, outdated)) {
      shift.stamp = rows.get(id).shiftStamp;
      shifts.set(id, shift);
      held.set(id, shift);
    }
    return shifts;
  };
}
