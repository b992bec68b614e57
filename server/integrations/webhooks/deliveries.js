// A delivery is one event for one webhook. Those of one task wait in line, and only the first is ever sent.
import { TEST_TYPE, webhookTypeOf } from '../../../domain/integrations/schemas.js';
import { HOUR, toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { placeholdersFor, prepared } from '../../db/queries.js';
import { addJob, redateJobs, retryWaitMs } from '../../jobs/commands.js';
import { taskView } from '../../tasks/views.js';
import { NO_TASK, toWebhook, webhookRowsOf } from './queries.js';

export const WEBHOOK_JOB = 'webhook';
const LONGEST_WAIT_MS = HOUR;
const DELETED_AT_ONCE = 500;

/** A webhook has one job at most, under its own id, so one server at a time sends for it. */
export async function callSender(trx, { id, orgId }) {
  await addJob(trx, { id, orgId, kind: WEBHOOK_JOB });
  trx.publish('webhook.due', { id });
}

const insertDelivery = prepared((db) =>
  db.insertInto('webhook_deliveries').values({
    ...placeholdersFor(['id', 'webhookId', 'taskId', 'revision', 'type', 'body', 'createdAt']),
    state: 'waiting',
  }),
);

async function addDelivery(trx, webhook, { id: taskId, revision }, message) {
  const row = { id: newId(), webhookId: webhook.id, taskId, revision, createdAt: trx.now() };
  await insertDelivery(trx, { ...row, type: message.type, body: JSON.stringify(message) });
  await callSender(trx, webhook);
  return { id: row.id };
}

/** In the write that stores `task` and its new TaskEvents. */
export async function addDeliveries(trx, task, events) {
  const view = taskView({ role: 'dispatcher' }, task);
  for (const webhook of await webhookRowsOf(trx, task.orgId)) {
    const wanted = toWebhook(webhook).events;
    for (const event of events) {
      const type = webhookTypeOf(event.type);
      if (wanted && !wanted.includes(type)) continue;
      await addDelivery(trx, webhook, task, { type, timestamp: event.at, data: { task: view, event } });
    }
  }
}

export const addTestDelivery = (trx, webhook) =>
  addDelivery(
    trx,
    webhook,
    { id: NO_TASK, revision: 0 },
    { type: TEST_TYPE, timestamp: toIso(trx.now()), data: {} },
  );

const changeWaiting = (trx) => trx.updateTable('webhook_deliveries').where('state', '=', 'waiting');

/** Those behind `first` take its time, so that a search for what is due never has to pass over them. */
export const holdLine = (trx, { id, webhookId, taskId }) =>
  changeWaiting(trx)
    .set({ dueAt: trx.selectFrom('webhook_deliveries').select('dueAt').where('id', '=', id) })
    .where((eb) => eb.and({ webhookId, taskId }))
    .where('id', '!=', id)
    .execute();

const updateTried = prepared((db, $) =>
  changeWaiting(db)
    .set(placeholdersFor(['state', 'body', 'dueAt', 'tries', 'triedAt', 'status', 'problem']))
    .where('id', '=', $.id),
);

export async function recordTry(trx, delivery, { status, problem, isLast }) {
  const tried = { ...delivery, tries: delivery.tries + 1, triedAt: trx.now(), dueAt: 0, status, problem };
  if (!problem) return updateTried(trx, { ...tried, state: 'delivered', body: null });
  if (isLast) return updateTried(trx, { ...tried, state: 'failed' });
  await updateTried(trx, {
    ...tried,
    dueAt: tried.triedAt + Math.min(retryWaitMs(tried.tries), LONGEST_WAIT_MS),
  });
  return holdLine(trx, delivery);
}

/** Makes due the deliveries that `{webhookId, state, ...}` picks. */
export const makeDue = (trx, columns) =>
  trx
    .updateTable('webhook_deliveries')
    .set({ state: 'waiting', dueAt: 0 })
    .where((eb) => eb.and(columns))
    .execute();

/** For a clock that was set back: no retry waits for the time that it once showed. */
export async function redateDeliveries(trx, { after }) {
  await redateJobs(trx, WEBHOOK_JOB, after);
  await changeWaiting(trx)
    .set({ dueAt: 0 })
    .where('webhookId', 'in', trx.selectFrom('webhooks').select('id'))
    .where('dueAt', '>', after + LONGEST_WAIT_MS)
    .execute();
}

/** For erasing: a body that has not been delivered holds the task as it was. */
export const forgetDeliveriesOf = (trx, taskId) =>
  trx.deleteFrom('webhook_deliveries').where('taskId', '=', taskId).execute();

/** Deletes those that fit a `where`, a few in each write. */
export async function sweepDeliveries({ write }, ...condition) {
  const some = (trx) =>
    trx
      .selectFrom('webhook_deliveries')
      .select('id')
      .where(...condition)
      .limit(DELETED_AT_ONCE);
  const deleteSome = (trx) =>
    trx.deleteFrom('webhook_deliveries').where('id', 'in', some(trx)).executeTakeFirst();
  while ((await write(deleteSome)).numDeletedRows > 0);
}
