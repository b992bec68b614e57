// A delivery is one event for one webhook. Those of one task wait in line, and only the first is ever sent.
import { withoutCustomer } from '../../../domain/erasing/blanks.js';
import { TEST_TYPE, webhookTypeOf } from '../../../domain/integrations/schemas.js';
import { HOUR, toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { locked, placeholdersFor, prepared } from '../../db/queries.js';
import { addJob, redateJobs, retryWaitMs } from '../../jobs/commands.js';
import { taskView } from '../../tasks/views.js';
import { NO_TASK, toWebhook, webhookRowsOf } from './queries.js';

export const WEBHOOK_JOB = 'webhook';
export const SWEEP_JOB = 'webhook-sweep';
const LONGEST_WAIT_MS = HOUR;
const DELETED_AT_ONCE = 500;

/** A webhook has one job at most, under its own id, so one server at a time sends for it. */
export const addSendersJob = (trx, { id, orgId }) => addJob(trx, { id, orgId, kind: WEBHOOK_JOB });

/** Has every server look for what is due now, and not only within a second. */
const callSenders = (trx) => trx.publish('webhooks.due', {});

const insertDelivery = prepared((db) =>
  db.insertInto('webhook_deliveries').values({
    ...placeholdersFor(['id', 'webhookId', 'taskId', 'revision', 'type', 'body', 'createdAt']),
    state: 'waiting',
  }),
);

async function addDelivery(trx, webhook, { id: taskId, revision }, message) {
  const row = { id: newId(), webhookId: webhook.id, taskId, revision, createdAt: trx.now() };
  await insertDelivery(trx, { ...row, type: message.type, body: JSON.stringify(message) });
  callSenders(trx);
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

const updateRefused = prepared((db, $) =>
  changeWaiting(db)
    .set(placeholdersFor(['state', 'dueAt', 'tries', 'triedAt', 'status', 'problem']))
    .where('id', '=', $.id),
);

export async function recordRefusal(trx, delivery, { status, problem, isLast }) {
  const tried = { id: delivery.id, tries: delivery.tries + 1, triedAt: trx.now(), status, problem };
  if (isLast) return updateRefused(trx, { ...tried, state: 'failed', dueAt: 0 });
  const dueAt = tried.triedAt + Math.min(retryWaitMs(tried.tries), LONGEST_WAIT_MS);
  await updateRefused(trx, { ...tried, state: 'waiting', dueAt });
  return holdLine(trx, delivery);
}

/** Takes each `{id, status}` that a receiver has accepted. */
export async function recordDelivered(trx, accepted) {
  for (const status of new Set(accepted.map((each) => each.status))) {
    const ids = accepted.filter((each) => each.status === status).map(({ id }) => id);
    await trx
      .updateTable('webhook_deliveries')
      .set({ state: 'delivered', body: null, dueAt: 0, triedAt: trx.now(), status, problem: null })
      .set('tries', (eb) => eb('tries', '+', 1))
      .where('id', 'in', ids)
      .execute();
  }
}

/** Makes due the deliveries that `{webhookId, state, ...}` picks. */
export function makeDue(trx, columns) {
  callSenders(trx);
  return trx
    .updateTable('webhook_deliveries')
    .set({ state: 'waiting', dueAt: 0 })
    .where((eb) => eb.and(columns))
    .execute();
}

/** For a clock that was set back: no retry waits for the time that it once showed. */
export async function redateDeliveries(trx, { after }) {
  await redateJobs(trx, WEBHOOK_JOB, after);
  await changeWaiting(trx)
    .set({ dueAt: 0 })
    .where('webhookId', 'in', trx.selectFrom('webhooks').select('id'))
    .where('dueAt', '>', after + LONGEST_WAIT_MS)
    .execute();
}

/** For an erased task: its events that have not been delivered still go, but without the customer. */
export async function blankDeliveries(trx, task) {
  const unsent = trx
    .selectFrom('webhook_deliveries')
    .select(['id', 'body'])
    .where('taskId', '=', task.id)
    .where('body', 'is not', null);
  for (const row of await locked(trx, unsent).execute()) {
    const body = JSON.stringify(withoutCustomer(JSON.parse(row.body), task));
    await trx.updateTable('webhook_deliveries').set({ body }).where('id', '=', row.id).execute();
  }
}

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
