import { sql } from 'kysely';
import { FAILED_STANDS_MS } from '../../domain/exceptions/rules.js';
import { toIso } from '../clock.js';
import { idList } from '../db/bulk.js';
import { BY_ID, page, unindexed } from '../db/paging.js';
import { toTask } from '../tasks/rows.js';

const NEWEST_FIRST = { ...BY_ID, direction: 'desc' };

// Nothing about a customer is stored here: the title is the task's own.
const withNames = (db) =>
  db
    .selectFrom('exceptions')
    .selectAll()
    .select(({ selectFrom }) => [
      selectFrom('tasks').select('task').whereRef('tasks.id', '=', 'exceptions.taskId').as('task'),
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'exceptions.driverId')
        .as('driverName'),
    ]);

const toException = (row) => ({
  id: row.id,
  kind: row.kind,
  reason: row.reason,
  driverId: row.driverId,
  driverName: row.driverName,
  taskId: row.taskId,
  taskTitle: row.task && toTask(row).title,
  roundId: row.roundId,
  at: toIso(row.at),
  raisedAt: toIso(row.raisedAt),
  acknowledgedAt: toIso(row.acknowledgedAt),
  acknowledgedByName: row.acknowledgedByName,
});

const standing = (query, orgId) => query.where('endedAt', 'is', null).where('orgId', '=', orgId);

export const listExceptions = (db, { orgId }, query) =>
  page(standing(withNames(db), orgId), query, NEWEST_FIRST, toException);

export async function readExceptions(db, orgId, ids) {
  const rows = await withNames(db)
    .where('id', 'in', idList(db, JSON.stringify(ids)))
    .where('orgId', '=', orgId)
    .execute();
  return rows.map(toException);
}

/** The `{id, key, kind, driverId}` of what stands about these drivers, among whom null is nobody. */
export const standingAbout = (db, orgId, driverIds) =>
  standing(db.selectFrom('exceptions').select(['id', 'key', 'kind', 'driverId']), orgId)
    .where((eb) =>
      eb.or([
        eb('driverId', 'in', idList(db, JSON.stringify(driverIds))),
        ...(driverIds.includes(null) ? [eb('driverId', 'is', null)] : []),
      ]),
    )
    .execute();

/** These drivers' recently failed tasks that have been neither sent out again nor withdrawn. */
export async function openFailures(db, orgId, driverIds, now) {
  const rows = await db
    .selectFrom('tasks')
    .select('task')
    .where('orgId', '=', orgId)
    .where(sql`"needsAction" = 1`)
    .where(unindexed('status'), '=', 'failed')
    .where(unindexed('assigneeId'), 'in', idList(db, JSON.stringify(driverIds)))
    .where(sql`"finishedAt" + 0`, '>', now - FAILED_STANDS_MS)
    .execute();
  return rows.map(toTask).filter((task) => !task.withdrawnAt);
}
