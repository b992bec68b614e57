// A clock that ran fast leaves times in the future, and work under way would wait for them. The clock may also have
// been set back by mistake, so nothing that is finished is rewritten and nothing is deleted.
import { redateUsers } from './accounts/clockJumps.js';
import { MINUTE, SECOND } from './clock.js';
import { continueIdsAfter } from './db/ids.js';
import { readState, saveState } from './db/serverState.js';
import { redateTasks } from './tasks/commands.js';
import { forgetFixesAhead, redateTracking } from './tracking/clockJumps.js';

// Servers' clocks may differ by this much, and a fix may be this old when it brings the correction to light.
const TOLERANCE_MS = MINUTE;
// A machine that has lost its time starts long before this.
const EARLIEST_CREDIBLE = Date.UTC(2025, 0);

/** Of work under way, whatever has a time past `after` is dated `to` instead. */
async function redate(trx) {
  const now = trx.now();
  if (now < EARLIEST_CREDIBLE) return true;
  const newest = await trx
    .selectFrom('task_events')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (newest) continueIdsAfter(newest.id);
  const times = { after: now + TOLERANCE_MS, to: now - TOLERANCE_MS };
  const driverIds = [...(await redateUsers(trx, times)), ...(await redateTasks(trx, times))];
  await redateTracking(trx, times, driverIds);
  return true;
}

/** Puts stored times right at the start and after each jump. `app.checkClock()` gives a promise while it is at that. */
export async function watchClock(app) {
  const { clock } = app;
  let seenAt = clock.now();
  let due = true;
  let redating = null;

  function checkClock() {
    const now = clock.now();
    if (now < seenAt - TOLERANCE_MS) {
      app.log.warn({ byMs: seenAt - now }, 'The clock was set back');
      app.contacts.forgetAfter(now);
    }
    due ||= Math.abs(now - seenAt) > TOLERANCE_MS;
    seenAt = now;
    if (!due || redating) return redating;
    due = false;
    redating = app
      .tryWrite(redate)
      .then((done) => (due ||= !done))
      .catch((err) => app.log.error({ err }, 'Stored times were not checked against the clock'))
      .finally(() => (redating = null));
    return redating;
  }

  async function noteTime() {
    await checkClock();
    if (due || clock.now() < EARLIEST_CREDIBLE) return;
    const reached = seenAt;
    await app.tryWrite(async (trx) => {
      await saveState(trx, 'steadyTime', clock.steady.read());
      await forgetFixesAhead(trx, reached);
    });
  }

  const saved = await readState(app.db, 'steadyTime');
  if (saved) clock.steady.resume(saved);
  app.decorate('checkClock', checkClock);
  app.addHook('onRequest', (_request, _reply, done) => {
    if (checkClock()) redating.then(() => done());
    else done();
  });
  app.addHook('onReady', noteTime);
  app.every(SECOND, checkClock);
  app.every(MINUTE, noteTime);
}
