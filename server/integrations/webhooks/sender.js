import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, HOUR, SECOND } from '../../clock.js';
import { isOutage } from '../../db/failures.js';
import { dropClaimedJob } from '../../jobs/commands.js';
import {
  addSendersJob,
  holdLine,
  recordDelivered,
  recordRefusal,
  SWEEP_JOB,
  sweepDeliveries,
  WEBHOOK_JOB,
} from './deliveries.js';
import { dueWebhooks, nextDeliveries, NO_TASK, webhookRow } from './queries.js';

const POSTS_AT_ONCE = 32;
// Their answers may still be waiting to be stored, and a crash then repeats them.
const TASKS_AT_ONCE = 256;
// What happens within this time shares its statements.
const GATHER_MS = 25;
const RETRIED_FOR_MS = 3 * DAY;
const KEPT_MS = 30 * DAY;

/** Gives `add(item)`, which resolves once `handle(items)` has had it, with the others of that moment. */
function gathering(handle) {
  const items = [];
  let handled;
  return (item) => {
    if (items.push(item) === 1) handled = sleep(GATHER_MS).then(() => handle(items.splice(0)));
    return handled;
  };
}

/** Each webhook with something due has a job of its own, so a slow receiver holds up no other. */
export function sendWebhooks(app) {
  const { clock, db } = app;
  const wakers = new Map();
  const wake = ({ id }) => wakers.get(id)?.();
  const storeDelivered = gathering((accepted) => app.write((trx) => recordDelivered(trx, accepted)));
  let closing = false;

  async function startSenders() {
    for (const webhook of await dueWebhooks(db, clock.now())) {
      if (webhook.jobId) wake(webhook);
      else await app.tryWrite((trx) => addSendersJob(trx, webhook));
    }
  }
  // An outage is reported elsewhere, and the next look tries again.
  const look = gathering(
    () => closing || startSenders().catch((error) => closing || isOutage(error) || Promise.reject(error)),
  );

  /** The link is added at each try, so that none is stored, or sent once it has been ended. */
  async function bodyFor({ withLink, origin }, { taskId, body }) {
    if (!withLink || taskId === NO_TASK) return body;
    const message = JSON.parse(body);
    [message.data.link] = await app.links.urlsOf(db, [message.data.task], origin);
    return JSON.stringify(message);
  }

  /** Tries a delivery if its time has come, and gives the function that stores how that went. */
  async function attempt(webhook, delivery, signal) {
    const { id, taskId, dueAt, createdAt } = delivery;
    if (dueAt > clock.now()) return () => app.write((trx) => holdLine(trx, delivery));
    const { post } = await import('./post.js');
    const outcome = await post(app.config, webhook, { id, body: await bodyFor(webhook, delivery) }, signal);
    if (!outcome.problem) return () => storeDelivered({ id, ...outcome });
    const isLast = taskId === NO_TASK || clock.steadyNow() - createdAt >= RETRIED_FOR_MS;
    return () => app.write((trx) => recordRefusal(trx, delivery, { ...outcome, isLast }));
  }

  async function sendWhileDue({ id }, signal) {
    const sending = new Map();
    let posting = 0;
    let failure;
    function posted() {
      posting -= 1;
      wake({ id });
    }
    async function send(webhook, delivery) {
      posting += 1;
      await attempt(webhook, delivery, signal)
        .finally(posted)
        .then((store) => store())
        .catch((error) => (failure = error));
      sending.delete(delivery.taskId);
      wake(webhook);
    }
    try {
      while (!failure) {
        signal.throwIfAborted();
        const woken = new Promise((resolve) => wakers.set(id, resolve));
        const webhook = await webhookRow(db, id);
        if (!webhook) return;
        const limit = Math.min(POSTS_AT_ONCE - posting, TASKS_AT_ONCE - sending.size);
        const room = { now: clock.now(), except: [...sending.keys()], limit };
        for (const delivery of await nextDeliveries(db, id, room))
          sending.set(delivery.taskId, send(webhook, delivery));
        if (sending.size === 0 && !failure) return;
        await Promise.all([woken, sleep(GATHER_MS)]);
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
    await app.write((trx) => dropClaimedJob(trx, job));
    // For what came meanwhile.
    await startSenders();
  }

  app.jobs.handle(WEBHOOK_JOB, run, { atOnce: Infinity, eachAtOnce: Infinity, maxAttempts: Infinity });
  app.jobs.handle(SWEEP_JOB, ({ input }) => sweepDeliveries(app, 'webhookId', '=', input.webhookId));
  app.bus.on('webhooks.due', look);
  app.every(SECOND, look);
  app.every(HOUR, () => sweepDeliveries(app, 'createdAt', '<', clock.steadyNow() - KEPT_MS));
  app.addHook('preClose', async () => void (closing = true));
}
