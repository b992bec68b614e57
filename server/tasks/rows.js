// How a Task is stored: whole, as JSON, beside the columns that lists filter on.
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { DEFAULT_SERVICE_MINUTES } from '../../domain/tasks/schemas.js';
import { isFinished, isOpen } from '../../domain/tasks/statuses.js';
import { allows, EXPIRY_GRACE_MS } from '../../domain/tasks/transitions.js';
import { toIso, toMs } from '../clock.js';
import { rememberAddress } from '../places/addresses/places.js';
import { idList } from '../db/bulk.js';
import { gatheredInsert, gatherInserts } from '../db/gathering.js';
import { locked, placeholdersFor, prepared } from '../db/queries.js';
import { indexTask, searchedColumns } from './searchIndex.js';

const LISTED = [
  'orgId',
  'status',
  'priority',
  'windowStart',
  'windowEnd',
  'finishedAt',
  'lat',
  'lng',
  'searchText',
  'task',
];
const TASK_COLUMNS = [...LISTED, 'assigneeId', 'groupId', 'needsAction', 'expiresAt'];
const ASSIGNMENT_COLUMNS = [...LISTED, 'taskId', 'attempt', 'driverId', 'acceptedAt', 'endedAt'];
const EVENT_COLUMNS = ['id', 'orgId', 'taskId', 'attempt', 'type', 'actorId', 'at', 'event'];

const byId = (db, $) => db.selectFrom('tasks').select('task').where('id', '=', $.id);
const selectTask = prepared(byId);
const selectLockedTask = prepared((db, $) => locked(db, byId(db, $)));
const selectLockedTasks = prepared((db, $) =>
  locked(
    db,
    db.selectFrom('tasks').select(['id', 'task']).where('id', 'in', idList(db, $.ids)).orderBy('id'),
  ),
);
const insertTask = prepared((db) => db.insertInto('tasks').values(placeholdersFor(['id', ...TASK_COLUMNS])));
// SQLite rewrites the index of every column that an update names, so these name only what changes.
const taskUpdates = new LRUCache({
  max: 200,
  memoMethod: (columns) =>
    prepared((db, $) =>
      db
        .updateTable('tasks')
        .set(placeholdersFor(columns.split(',')))
        .where('id', '=', $.id),
    ),
});
const updateTask = (trx, old, row) =>
  taskUpdates.memo(TASK_COLUMNS.filter((name) => old[name] !== row[name]).join())(trx, row);
const upsertAssignment = (times) =>
  prepared((db) =>
    db
      .insertInto('assignments')
      .values(placeholdersFor(['id', ...ASSIGNMENT_COLUMNS]))
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) =>
          Object.fromEntries([
            ...LISTED.map((name) => [name, eb.ref(`excluded.${name}`)]),
            // A late proof reopens nothing: the shift stays as it was driven.
            ...times.map((name) => [name, eb.fn.coalesce(`assignments.${name}`, `excluded.${name}`)]),
          ]),
        ),
      ),
  );
const upsertOpen = upsertAssignment(['acceptedAt']);
const upsertEnded = upsertAssignment(['acceptedAt', 'endedAt']);
const selectWebhooks = prepared((db, $) =>
  db.selectFrom('webhooks').select('id').where('orgId', '=', $.orgId),
);
const insertEvent = gatheredInsert('task_events', EVENT_COLUMNS);
const insertEdit = gatheredInsert('task_edits', ['taskId', 'version', 'at', 'task']);

// What a write within `withTasksLocked` need not ask again: its tasks' `rows`, and whether it `hasWebhooks`.
const knownByWrite = new WeakMap();

/** The one reader of a stored Task, from `tasks`, `assignments` or `task_edits`. Give a new field its default here. */
export function toTask(row) {
  const task = JSON.parse(row.task);
  task.reference ??= null;
  task.serviceMinutes ??= DEFAULT_SERVICE_MINUTES;
  task.load ??= 0;
  task.formId ??= null;
  task.form ??= null;
  task.failFlags ??= [];
  task.roundId ??= null;
  for (const line of task.stock) line.barcode ??= null;
  return task;
}

const readerBy = (select) => async (db, id) => {
  const row = knownByWrite.get(db)?.rows.get(id) ?? (await select(db, { id })).rows[0];
  return row && toTask(row);
};
export const readTask = readerBy(selectTask);
export const readLockedTask = readerBy(selectLockedTask);

/** Runs `work`, which changes these tasks, with far fewer statements: one locks them all, and inserts are gathered. */
export async function withTasksLocked(trx, ids, work) {
  const { rows } = await selectLockedTasks(trx, { ids: JSON.stringify(ids) });
  knownByWrite.set(trx, { rows: new Map(rows.map((row) => [row.id, row])), hasWebhooks: new Map() });
  return gatherInserts(trx, work).finally(() => knownByWrite.delete(trx));
}

export const tasksWithStatus = (db, statuses) =>
  db.selectFrom('tasks').select('task').where('status', 'in', statuses);
export const offersTo = (db, orgId, groupIds) =>
  tasksWithStatus(db, ['offered']).where('orgId', '=', orgId).where('groupId', 'in', groupIds);

const listedColumns = (task) => ({
  id: task.id,
  orgId: task.orgId,
  status: task.status,
  priority: task.priority,
  windowStart: toMs(task.windowStart),
  windowEnd: toMs(task.windowEnd),
  finishedAt: toMs(task.finishedAt),
  ...searchedColumns(task),
  assigneeId: task.assigneeId,
  groupId: task.groupId,
  needsAction: Number(task.needsAction),
  expiresAt: allows(task, 'expire') ? toMs(task.windowEnd) + EXPIRY_GRACE_MS : null,
});

export const toRow = (task) => Object.assign(listedColumns(task), { task: JSON.stringify(task) });

const assignmentId = (task) => `${task.id} ${task.attempt} ${task.assigneeId ?? ''}`;

/** Selects an assignment's `task`. A completed one is the task as it is now, and is not stored twice. */
export const assignmentTask = sql`coalesce(assignments.task,
  (select task from tasks where tasks.id = assignments."taskId" and assignments.status = 'completed'))`;

const writeAssignment = (trx, task, row, changes) =>
  (changes.endedAt ? upsertEnded : upsertOpen)(trx, {
    ...row,
    id: assignmentId(task),
    taskId: task.id,
    attempt: task.attempt,
    driverId: task.assigneeId,
    acceptedAt: toMs(task.acceptedAt),
    ...(task.status === 'completed' && { task: null }),
    ...changes,
  });

/** Keeps `assignments` in step: who held which attempt, over which times, and the Task as it stood at the end. */
async function followAssignment(trx, before, task, row, now) {
  const same = before && assignmentId(before) === assignmentId(task);
  if (before?.assigneeId && isOpen(before) && !same) {
    await writeAssignment(trx, before, toRow(before), { endedAt: now });
  }
  // A completed task cannot be edited, so its History entry can follow its proofs.
  if (same && before.status === task.status && task.status !== 'completed') return;
  if (isFinished(task)) {
    // On a task that a late proof took from another driver, `acceptedAt` is that driver's.
    await writeAssignment(trx, task, row, { endedAt: row.finishedAt, ...(!same && { acceptedAt: null }) });
  } else if (task.assigneeId && task.status !== 'in_progress') {
    await writeAssignment(trx, task, row, { task: null });
  }
}

export async function writeTask(trx, before, task, now) {
  const [old, row] = [before && listedColumns(before), toRow(task)];
  const changed = (...fields) => fields.some((field) => before?.[field] !== task[field]);
  await (old ? updateTask(trx, old, row) : insertTask(trx, row));
  knownByWrite.get(trx)?.rows.set(task.id, row);
  await indexTask(trx, old, row);
  if (!task.erasedAt && changed('address', 'lat', 'lng', 'approximate'))
    await rememberAddress(trx, task, now);
  await followAssignment(trx, before, task, row, now);
}

/** Keeps a task as it was before an edit. */
export const writeEdit = (trx, task) =>
  insertEdit(trx, { taskId: task.id, version: task.version, at: trx.now(), task: JSON.stringify(task) });

/** The `event` column holds the fields that have no column of their own. */
export function toEventRow(orgId, { id, taskId, attempt, type, actorId, at, ...rest }) {
  return { id, orgId, taskId, attempt, type, actorId, at: toMs(at), event: JSON.stringify(rest) };
}

/** Resolves to whether the organisation has webhooks. On SQLite a `returning` costs far more than a second query. */
export async function writeEvent(trx, orgId, event) {
  await insertEvent(trx, toEventRow(orgId, event));
  const known = knownByWrite.get(trx)?.hasWebhooks ?? new Map();
  if (!known.has(orgId)) known.set(orgId, (await selectWebhooks(trx, { orgId })).rows.length > 0);
  return known.get(orgId);
}

export function toEvent({ id, taskId, attempt, type, actorId, at, event }) {
  return { id, taskId, attempt, type, actorId, at: toIso(at), ...JSON.parse(event) };
}

/** The rows of `assignments` for one task, the latest first. */
export const assignmentsOf = (db, taskId) =>
  db
    .selectFrom('assignments')
    .select(['id', ...ASSIGNMENT_COLUMNS.filter((name) => name !== 'task'), assignmentTask.as('task')])
    .where('taskId', '=', taskId)
    .orderBy('attempt', 'desc')
    .orderBy('endedAt', 'desc')
    .execute();
