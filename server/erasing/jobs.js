import { orgRow } from '../accounts/orgs.js';
import { HOUR } from '../clock.js';
import { addJob } from '../jobs/commands.js';
import { isOpen, newestJob } from '../jobs/queries.js';
import { eraseFinished, eraseOld } from './commands.js';
import { ERASURE_JOB, keptFrom, someOldTaskIds } from './queries.js';

const OLD_TASKS_JOB = 'erase-old-tasks';
// So many hold up other writes for a moment only.
const TASKS_A_COMMIT = 10;

/** Erases many tasks a few at a time. Run again after a crash, a job passes over those that have gone. */
export function handleErasures(app, clearLeftovers) {
  const { db, clock, jobs, longReads, write } = app;

  /** Resolves to how many of the tasks are then erased. */
  async function inParts(taskIds, erase, { signal, report }) {
    let erased = 0;
    for (let done = 0; done < taskIds.length; done += TASKS_A_COMMIT) {
      signal.throwIfAborted();
      report(done / taskIds.length);
      const tasks = await write((trx) => erase(trx, taskIds.slice(done, done + TASKS_A_COMMIT)));
      erased += tasks.filter(({ erasedAt }) => erasedAt).length;
    }
    return erased;
  }

  async function eraseAsked({ orgId, input: { actor, taskIds: all } }, run) {
    const erased = await inParts(all, (trx, taskIds) => eraseFinished(trx, actor, { taskIds }), run);
    await clearLeftovers(orgId);
    return { erased, skipped: all.length - erased };
  }

  async function oldTaskIds(orgId) {
    const { customerRetentionDays: days } = await orgRow(db, orgId);
    return someOldTaskIds(longReads, orgId, keptFrom(days, clock.steadyNow()));
  }

  async function eraseAllOld({ orgId }, run) {
    const erase = (trx, taskIds) => eraseOld(trx, { orgId, taskIds, nowMs: clock.steadyNow() });
    while (await inParts(await oldTaskIds(orgId), erase, run));
    await clearLeftovers(orgId);
  }

  async function lookForOld() {
    const orgs = await db
      .selectFrom('orgs')
      .select('id')
      .where('customerRetentionDays', 'is not', null)
      .execute();
    for (const { id: orgId } of orgs) {
      const job = { orgId, kind: OLD_TASKS_JOB };
      if (!isOpen(await newestJob(db, job)) && (await oldTaskIds(orgId)).length > 0)
        await write((trx) => addJob(trx, job));
    }
  }

  jobs.handle(ERASURE_JOB, eraseAsked, { atOnce: 2, maxAttempts: Infinity });
  jobs.handle(OLD_TASKS_JOB, eraseAllOld);
  app.every(HOUR, lookForOld);
}
