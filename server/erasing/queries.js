import { isDispatcher } from '../../domain/accounts/access.js';
import { canBeErased, endedAtOf, isDueForErasing } from '../../domain/erasing/rules.js';
import { MAX_ERASED_AT_ONCE } from '../../domain/erasing/schemas.js';
import { MAX_PAGE } from '../../domain/fields.js';
import { DAY, toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import { page } from '../db/paging.js';
import { found } from '../http/errors.js';
import { jobById } from '../jobs/queries.js';
import { readTasks } from '../planning/queries.js';
import { readable } from '../tasks/guards.js';
import { HISTORY, listTasks, TASKS } from '../tasks/lists.js';
import { readTask, toTask } from '../tasks/rows.js';
import { erasureOf } from './leftovers.js';

export const ERASURE_JOB = 'erasure';

const AS_ERASED = { keys: { erasedAt: 'number', id: 'string' }, direction: 'asc' };

export async function findErasure(db, { orgId }, id) {
  const job = await jobById(db, id);
  const { state, progress, result } = found(job?.orgId === orgId && job.kind === ERASURE_JOB && job);
  return state === 'done'
    ? { id, state, progress: 1, ...result }
    : { id, state: 'working', progress: progress ?? 0 };
}

/** Each task that a search finds, as it is now. History also knows it by the words of its earlier attempts. */
async function* tasksFoundBy(db, user, q) {
  const seen = new Set();
  for (const list of [TASKS, HISTORY]) {
    let cursor;
    do {
      const { items, next } = await listTasks(db, list, user, { q, cursor, limit: MAX_PAGE });
      const ids = items.map(({ id }) => id).filter((id) => !seen.has(id) && seen.add(id));
      yield* await readTasks(db, user.orgId, ids);
      cursor = next;
    } while (cursor);
  }
}

/** Gives a function from a task's id to how many rows of a select have it in `column`. */
async function countsIn(db, rows, column, tasks) {
  const counts = await rows
    .select((eb) => [`${column} as id`, eb.fn.countAll().as('count')])
    .where(column, 'in', idList(db, JSON.stringify(tasks.map(({ id }) => id))))
    .groupBy(column)
    .execute();
  const byId = new Map(counts.map(({ id, count }) => [id, count]));
  return (id) => byId.get(id) ?? 0;
}

async function withWhatGoes(db, tasks) {
  const linked = db.selectFrom('messages');
  const proofs = await countsIn(db, db.selectFrom('pods'), 'taskId', tasks);
  const attached = await countsIn(db, db.selectFrom('attachments'), 'holderId', tasks);
  const messages = await countsIn(db, linked, 'taskId', tasks);
  const sent = await countsIn(db, linked.where('photoKey', 'is not', null), 'taskId', tasks);
  return tasks.map((task) => {
    const { id, title, reference, customerName, customerPhone, address, status } = task;
    return {
      ...{ id, title, reference, customerName, customerPhone, address, status, endedAt: endedAtOf(task) },
      counts: { proofs: proofs(id), pictures: attached(id) + sent(id), messages: messages(id) },
    };
  });
}

export async function previewErasure(db, user, { q, taskId }) {
  const matches = taskId ? [readable(user, await readTask(db, taskId))] : tasksFoundBy(db, user, q);
  const tasks = [];
  let unfinished = 0;
  for await (const task of matches) {
    if (canBeErased(task)) tasks.push(task);
    else if (!task.erasedAt) unfinished += 1;
    if (tasks.length > MAX_ERASED_AT_ONCE) break;
  }
  const items = await withWhatGoes(db, tasks.slice(0, MAX_ERASED_AT_ONCE));
  return { items, more: tasks.length > items.length, unfinished };
}

/** With no period, nothing ended early enough. */
export const keptFrom = (days, nowMs) => (days ? nowMs - days * DAY : 0);

const unerased = (db, orgId) =>
  db
    .selectFrom('tasks')
    .where('orgId', '=', orgId)
    .where('erasedAt', 'is', null)
    .where('needsAction', '=', 0);

const finishedBefore = (db, orgId, beforeMs) => unerased(db, orgId).where('finishedAt', '<', beforeMs);

// No column says when a draft was withdrawn.
async function draftsWithdrawnBefore(db, orgId, beforeMs) {
  const drafts = unerased(db, orgId).select(['id', 'windowStart', 'task']).where('status', '=', 'draft');
  const ids = [];
  let cursor;
  do {
    const { items, next } = await page(drafts, { cursor, limit: MAX_PAGE }, TASKS.order, toTask);
    ids.push(...items.filter((task) => isDueForErasing(task, beforeMs)).map(({ id }) => id));
    cursor = next;
  } while (cursor);
  return ids;
}

/** The ids of some of the tasks that ended before a time and are due for erasing; of none once all have gone. */
export async function someOldTaskIds(db, orgId, beforeMs) {
  const rows = await finishedBefore(db, orgId, beforeMs)
    .select('id')
    .orderBy('finishedAt')
    .limit(MAX_ERASED_AT_ONCE)
    .execute();
  return rows.length > 0 ? rows.map(({ id }) => id) : draftsWithdrawnBefore(db, orgId, beforeMs);
}

export async function countOldTasks(db, orgId, beforeMs) {
  const { count } = await finishedBefore(db, orgId, beforeMs)
    .select(db.fn.countAll().as('count'))
    .executeTakeFirst();
  return count + (await draftsWithdrawnBefore(db, orgId, beforeMs)).length;
}

/** For whoever keeps copies. A driver hears of the tasks that they have held. */
export function listErasedTasks(db, user, query) {
  const held = (eb) =>
    eb.selectFrom('assignments').select('driverId').whereRef('assignments.taskId', '=', 'tasks.id');
  const tasks = db
    .selectFrom('tasks')
    .select(['id', 'erasedAt', 'task'])
    .where('orgId', '=', user.orgId)
    .where('erasedAt', '>', toMs(query.since) ?? 0)
    .$if(!isDispatcher(user), (all) => all.where((eb) => eb(eb.val(user.id), 'in', held(eb))));
  return page(tasks, query, AS_ERASED, (row) => erasureOf(toTask(row)));
}
