// How a Task is stored: whole, as JSON, beside the columns that lists filter on.
import { sql } from 'kysely';
import { DEFAULT_SERVICE_MINUTES } from '../../domain/tasks/schemas.js';
import { isFinished, isOpen } from '../../domain/tasks/statuses.js';
import { allows, EXPIRY_GRACE_MS } from '../../domain/tasks/transitions.js';
import { toIso, toMs } from '../clock.js';
import { rememberAddress } from '../places/addresses/places.js';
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

const byId = (db, $) => db.selectFrom('tasks').select('task').where('id', '=', $.id);
const selectTask = prepared(byId);
const selectLockedTask = prepared((db, $) => locked(db, byId(db, $)));
const insertTask = prepared((db) => db.insertInto('tasks').values(placeholdersFor(['id', ...TASK_COLUMNS])));
const updateTask = prepared((db, $) =>
  db.updateTable('tasks').set(placeholdersFor(TASK_COLUMNS)).where('id', '=', $.id),
);
// SQLite rewrites the index of every column that an update names, so these name only what can change.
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
const insertEvent = prepared((db, $) =>
  db
    .insertInto('task_events')
    .values(placeholdersFor(['id', 'orgId', 'taskId', 'attempt', 'type', 'actorId', 'at', 'event']))
    .returning((eb) =>
      eb
        .exists(eb.selectFrom('webhooks').select('webhooks.id').where('webhooks.orgId', '=', $.orgId))
        .as('hasWebhooks'),
    ),
);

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

export const readTask = async (db, id) => (await selectTask(db, { id })).rows.map(toTask)[0];
export const readLockedTask = async (trx, id) => (await selectLockedTask(trx, { id })).rows.map(toTask)[0];

export const tasksWithStatus = (db, statuses) =>
  db.selectFrom('tasks').select('task').where('status', 'in', statuses);
export const offersTo = (db, orgId, groupIds) =>
  tasksWithStatus(db, ['offered']).where('orgId', '=', orgId).where('groupId', 'in', groupIds);

export const toRow = (task) => ({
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
  task: JSON.stringify(task),
});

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
  const row = toRow(task);
  const changed = (...fields) => fields.some((field) => before?.[field] !== task[field]);
  await (before ? updateTask : insertTask)(trx, row);
  await indexTask(trx, before, task);
  if (!task.erasedAt && changed('address', 'lat', 'lng', 'approximate'))
    await rememberAddress(trx, task, now);
  await followAssignment(trx, before, task, row, now);
}

/** The `event` column holds the fields that have no column of their own. */
export function toEventRow(orgId, { id, taskId, attempt, type, actorId, at, ...rest }) {
  return { id, orgId, taskId, attempt, type, actorId, at: toMs(at), event: JSON.stringify(rest) };
}

/** Resolves to whether the organisation has webhooks. Asked in the same statement, that costs a firm with none no query. */
export const writeEvent = async (trx, orgId, event) =>
  Boolean((await insertEvent(trx, toEventRow(orgId, event))).rows[0].hasWebhooks);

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
