// A clock that ran fast leaves times in the future, and work under way would wait for them. Its correction cannot be
// told from a clock set back by mistake, so what people did keeps its time, and a jump forward undoes the repair.
import { redateUsers } from './accounts/clockJumps.js';
import { DAY, MINUTE, SECOND, toIso } from './clock.js';
import { continueIdsAfter } from './db/ids.js';
import { isPostgres, rowsFrom } from './db/queries.js';
import { readState, saveState } from './db/serverState.js';
import { redateDeliveries } from './integrations/webhooks/deliveries.js';
import { OperatorError } from './operatorError.js';
import { restoreTasks } from './tasks/commands.js';
import { forgetFixesAhead, redateTracking } from './tracking/clockJumps.js';

// Servers' clocks may differ by this much, and a fix may be this old when it brings the correction to light.
const TOLERANCE_MS = MINUTE;
// A machine that has lost its time starts long before this.
const EARLIEST_CREDIBLE = Date.UTC(2025, 0);

export function assertClockIsSet() {
  if (Date.now() >= EARLIEST_CREDIBLE) return;
  throw new OperatorError(`This machine’s clock says ${toIso(Date.now())}. Set it, and start again.`);
}

/** The least and the most by which this machine's clock can be ahead of the database's. */
async function leadOverDatabase(trx) {
  if (!isPostgres(trx)) return { least: 0, most: 0 };
  const askedAt = Date.now();
  const [{ ms }] = await rowsFrom(trx)('select extract(epoch from clock_timestamp())::float8 * 1000 as ms');
  return { least: askedAt - ms, most: Date.now() - ms };
}

async function repair(trx, { jumpedAhead }) {
  const now = trx.now();
  const newest = await trx
    .selectFrom('task_events')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (newest) continueIdsAfter(newest.id);
  // Downtime looks like a jump, so it vouches only for times that the clock had not yet run up to.
  const trueAfter = jumpedAhead ? 0 : ((await readState(trx, 'timeReached')) ?? 0);
  const times = { after: now + TOLERANCE_MS, to: now - TOLERANCE_MS, trueAfter };
  await redateUsers(trx, times);
  await redateDeliveries(trx, times);
  await redateTracking(trx, times, await restoreTasks(trx, times));
}

/** Lets work go on at the start and after each jump. `app.checkClock()` gives a promise while it is at that. */
export async function watchClock(app) {
  const { clock } = app;
  let seen = { at: clock.now(), ticks: performance.now() };
  let jump = { jumpedAhead: false };
  let outOfStep = false;
  let settling = null;

  /** Resolves to true. A server whose clock is known to be slow changes nothing. */
  async function settle(trx, found) {
    const lead = await leadOverDatabase(trx);
    const slow = lead.most < -TOLERANCE_MS || trx.now() < EARLIEST_CREDIBLE;
    const fast = lead.least > TOLERANCE_MS;
    if (!slow && (found || fast || outOfStep)) await repair(trx, found ?? {});
    outOfStep = slow || fast;
    if (outOfStep) app.log.warn({ aheadMs: lead.least }, 'This machine’s clock or the database’s is wrong');
    else await saveState(trx, 'timeReached', seen.at);
    if (!slow) await saveState(trx, 'steadyTime', clock.steady.read());
    return true;
  }

  function checkClock() {
    const before = seen;
    seen = { at: clock.now(), ticks: performance.now() };
    const stepMs = seen.at - before.at - (seen.ticks - before.ticks);
    if (stepMs < -TOLERANCE_MS) {
      app.log.warn({ byMs: Math.round(-stepMs) }, 'The clock was set back');
      app.contacts.forgetAfter(seen.at);
    }
    if (Math.abs(stepMs) > TOLERANCE_MS) jump = { jumpedAhead: stepMs > 0 };
    if (!jump || settling) return settling;
    const found = jump;
    jump = null;
    settling = app
      .tryWrite((trx) => settle(trx, found))
      .then((done) => done || (jump ??= found))
      .catch((err) => app.log.error({ err }, 'Stored times were not checked against the clock'))
      .finally(() => (settling = null));
    return settling;
  }

  async function noteTime() {
    await checkClock();
    if (jump) return;
    await app.tryWrite(async (trx) => {
      await settle(trx);
      await forgetFixesAhead(trx, clock.steadyNow() - DAY);
    });
  }

  const saved = await readState(app.db, 'steadyTime');
  if (saved) clock.steady.resume(saved);
  app.decorate('checkClock', checkClock);
  app.addHook('onRequest', (_request, _reply, done) => {
    if (checkClock()) settling.then(() => done());
    else done();
  });
  app.addHook('onReady', async () => {
    await checkClock();
  });
  app.every(SECOND, checkClock);
  app.every(MINUTE, noteTime);
}
