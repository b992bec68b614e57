import { setMaxListeners } from 'node:events';
import { DAY, HOUR, SECOND } from '../../clock.js';
import { isOutage } from '../../db/failures.js';
import { dropClaimedJob } from '../../jobs/commands.js';
import { callSender, holdLine, recordTry, sweepDeliveries, WEBHOOK_JOB } from './deliveries.js';
import { dueTaskIds, dueWebhooks, firstWaiting, NO_TASK, webhookRow } from './queries.js';

const POSTS_AT_ONCE = 32;
// Their answers may still be waiting to be stored, and a crash then repeats them.
const TASKS_AT_ONCE = 256;
const RETRIED_FOR_MS = 3 * DAY;
const KEPT_MS = 30 * DAY;

/** Each webhook with something due has a job of its own, so a slow receiver holds up no other. */
export function sendWebhooks(app) {
  const { clock, db } = app;
  const wakers = new Map();
  const wake = ({ id }) => wakers.get(id)?.();

  /** The link is added at each try, so that none is stored, or sent once it has been ended. */
  async function bodyFor({ withLink, origin }, { taskId, body }) {
    if (!withLink || taskId === NO_TASK) return body;
    const message = JSON.parse(body);
    [message.data.link] = await app.links.urlsOf(db, [message.data.task], origin);
    return JSON.stringify(message);
  }

  /** Tries the first delivery that waits for a task, and gives the write that records how that went. */
  async function sendFirst(webhook, taskId, signal) {
    const delivery = await firstWaiting(db, webhook.id, taskId);
    if (!delivery) return () => {};
    if (delivery.dueAt > clock.now()) return (trx) => holdLine(trx, delivery);
    const { post } = await import('./post.js');
    const body = await bodyFor(webhook, delivery);
    const outcome = await post(app.config, webhook, { id: delivery.id, body }, signal);
    const isLast = taskId === NO_TASK || clock.steadyNow() - delivery.createdAt >= RETRIED_FOR_MS;
    return (trx) => recordTry(trx, delivery, { ...outcome, isLast });
  }

  async function sendWhileDue({ id }, signal) {
    const sending = new Map();
    let posting = 0;
    let failure;
    function posted() {
      posting -= 1;
      wake({ id });
    }
    async function send(webhook, taskId) {
      posting += 1;
      await sendFirst(webhook, taskId, signal)
        .finally(posted)
        .then(app.write)
        .catch((error) => (failure = error));
      sending.delete(taskId);
      wake(webhook);
    }
    try {
      while (!failure) {
        signal.throwIfAborted();
        const woken = new Promise((resolve) => wakers.set(id, resolve));
        const webhook = await webhookRow(db, id);
        if (!webhook) return await sweepDeliveries(app, 'webhookId', '=', id);
        const limit = Math.min(POSTS_AT_ONCE - posting, TASKS_AT_ONCE - sending.size);
        const room = { now: clock.now(), except: [...sending.keys()], limit };
        for (const taskId of await dueTaskIds(db, id, room)) sending.set(taskId, send(webhook, taskId));
        if (sending.size === 0 && !failure) return;
        await woken;
      }
      throw failure;
    } finally {
      wakers.delete(id);
      await Promise.all(sending.values());
    }
  }

  async function run(job, { signal }) {
    setMaxListeners(0, signal);
    await sendWhileDue(job, signal);
    await app.write(async (trx) => {
      await dropClaimedJob(trx, job);
      const cameMeanwhile = await dueTaskIds(trx, job.id, { now: trx.now(), limit: 1 });
      if (cameMeanwhile.length > 0) await callSender(trx, job);
    });
  }

  async function startRetries() {
    for (const webhook of await dueWebhooks(db, clock.now())) {
      if (webhook.jobId) wake(webhook);
      else await app.tryWrite((trx) => callSender(trx, webhook));
    }
  }

  app.jobs.handle(WEBHOOK_JOB, run, { atOnce: Infinity, eachAtOnce: Infinity, maxAttempts: Infinity });
  app.bus.on('webhook.due', wake);
  // An outage is reported elsewhere, and the next look tries again.
  app.every(SECOND, () => startRetries().catch((error) => isOutage(error) || Promise.reject(error)));
  app.every(HOUR, () => sweepDeliveries(app, 'createdAt', '<', clock.steadyNow() - KEPT_MS));
}
