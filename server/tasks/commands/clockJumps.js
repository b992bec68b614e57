// Like expiry, these changes have no principal.
import { isFinished } from '../../../domain/tasks/statuses.js';
import { expiredTooSoon, restore } from '../../../domain/tasks/transitions.js';
import { toIso, toMs } from '../../clock.js';
import { readLockedTask, toEvent, writeEvent } from '../rows.js';
import { storeTask } from './store.js';

const TASK_TIMES = ['createdAt', 'sentAt', 'seenAt', 'acceptedAt', 'startedAt', 'arrivedAt', 'withdrawnAt'];
const EVENT_TIMES = ['at', 'receivedAt'];
const RESTORED = { type: 'restored', note: 'It had expired only because the server’s clock was wrong.' };

function noLaterThan(to, record, fields) {
  const late = fields.filter((field) => toMs(record[field]) > to);
  return { ...record, ...Object.fromEntries(late.map((field) => [field, toIso(to)])) };
}

async function redateEvents(trx, { id, orgId }, to) {
  const rows = await trx
    .deleteFrom('task_events')
    .where('taskId', '=', id)
    .where('at', '>', to)
    .returningAll()
    .execute();
  for (const row of rows) await writeEvent(trx, orgId, noLaterThan(to, toEvent(row), EVENT_TIMES));
}

/** The row of the task's driver or group, unless they have gone since. */
const recipientOf = (trx, { assigneeId, groupId }) =>
  (assigneeId
    ? trx.selectFrom('users').where((eb) => eb.and({ id: assigneeId, role: 'driver', active: 1 }))
    : trx.selectFrom('groups').where('id', '=', groupId)
  )
    .select('id')
    .executeTakeFirst();

/** What truly happened after `earliest` keeps its time, and its place before what is redated. */
async function timeToGive(trx, taskId, earliest) {
  const { at } = await trx
    .selectFrom('task_events')
    .select((eb) => eb.fn.max('at').as('at'))
    .where('taskId', '=', taskId)
    .where('at', '<=', trx.now())
    .executeTakeFirst();
  return Math.max(earliest, at);
}

async function redateTask(trx, id, earliest) {
  const before = await readLockedTask(trx, id);
  const comesBack = expiredTooSoon(before, trx.now()) && (await recipientOf(trx, before));
  if (isFinished(before) && !comesBack) return null;
  const to = await timeToGive(trx, id, earliest);
  const task = {
    ...noLaterThan(to, comesBack ? restore(before) : before, TASK_TIMES),
    steps: before.steps.map((step) => noLaterThan(to, step, ['doneAt'])),
    lastEvent: noLaterThan(to, before.lastEvent, EVENT_TIMES),
  };
  // Storing a task that comes back writes its assignment anew, with no end and no entry in History.
  const change = comesBack
    ? trx.deleteFrom('assignments')
    : trx
        .updateTable('assignments')
        .set({ acceptedAt: toMs(task.acceptedAt) })
        .where('endedAt', 'is', null);
  await change.where('taskId', '=', id).where('attempt', '=', task.attempt).execute();
  await redateEvents(trx, task, to);
  return storeTask(trx, before, task, ...(comesBack ? [RESTORED] : []));
}

/**
 * Takes the unfinished tasks with an event past `after` back `to` the present, and with them those that expired
 * before their time. Resolves to the ids of their drivers, whose shifts the caller must have read afresh.
 */
export async function redateTasks(trx, { after, to }) {
  const driverIds = [];
  // By organisation, so that the index of its events by time answers.
  for (const org of await trx.selectFrom('orgs').select('id').execute()) {
    const rows = await trx
      .selectFrom('task_events')
      .select('taskId')
      .distinct()
      .where('orgId', '=', org.id)
      .where('at', '>', after)
      .execute();
    for (const { taskId } of rows) driverIds.push((await redateTask(trx, taskId, to))?.assigneeId);
  }
  return driverIds.filter(Boolean);
}
