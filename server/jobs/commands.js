import { DAY, HOUR, SECOND } from '../clock.js';
import { newId } from '../db/ids.js';
import { toJob } from './queries.js';

const CLAIM_MS = 25 * SECOND;
const FIRST_RETRY_MS = 5 * SECOND;
const LONGEST_RETRY_MS = 6 * HOUR;
const KEPT_MS = 7 * DAY;

/** Stores a job with the change that calls for it. It starts `delayMs` after the commit. Adding an `id` again does nothing. */
export async function addJob(trx, { id = newId(), kind, orgId, input = {}, delayMs = 0 }) {
  const now = trx.now();
  await trx
    .insertInto('jobs')
    .values({
      id,
      kind,
      orgId,
      input: JSON.stringify(input),
      state: 'waiting',
      dueAt: now + delayMs,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  trx.publish('job.added', { kind });
  return id;
}

/** Deletes a job and gives it, for a write that does the job's work itself. */
export const takeJob = (trx, id) =>
  trx.deleteFrom('jobs').where('id', '=', id).returningAll().executeTakeFirst().then(toJob);

/** Deletes a running job, so that its id can be added again. It does nothing once another server has the job. */
export const dropClaimedJob = (trx, { id, claim }) =>
  trx.deleteFrom('jobs').where('id', '=', id).where('claim', '=', claim).execute();

/** Gives the job, or nothing when another server was quicker. */
export const claimJob = (trx, id) =>
  trx
    .updateTable('jobs')
    .set({ state: 'working', claim: newId(), dueAt: trx.now() + CLAIM_MS, progress: null })
    .set('attempts', (eb) => eb('attempts', '+', 1))
    .where('id', '=', id)
    .where('dueAt', '<=', trx.now())
    .returningAll()
    .executeTakeFirst()
    .then(toJob);

/** False when the claim has lapsed and another server has the job. */
async function changeClaimed(trx, { id, claim }, change) {
  const { numUpdatedRows } = await trx
    .updateTable('jobs')
    .set(change)
    .where('id', '=', id)
    .where('claim', '=', claim)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

const end = (trx, job, change) =>
  changeClaimed(trx, job, { ...change, claim: null, dueAt: null, endedAt: trx.now() });
const putBack = (trx, job, change) => changeClaimed(trx, job, { ...change, claim: null, state: 'waiting' });

export const renewClaim = (trx, job, progress) =>
  changeClaimed(trx, job, { dueAt: trx.now() + CLAIM_MS, progress: JSON.stringify(progress) });

export const finishJob = (trx, job, result = null) =>
  end(trx, job, { state: 'done', result: JSON.stringify(result), problem: null });

export const failJob = (trx, job, problem) => end(trx, job, { state: 'failed', problem });

export const retryWaitMs = (attempts) => Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);

export const retryJob = (trx, job, problem) =>
  putBack(trx, job, { dueAt: trx.now() + retryWaitMs(job.attempts), problem });

/** For a server that is stopping: the attempt does not count. */
export const releaseJob = (trx, job) => putBack(trx, job, { dueAt: trx.now(), attempts: job.attempts - 1 });

/** For a clock that was set back: jobs of this kind that would wait until `after` or longer are due now. */
export const redateJobs = (trx, kind, after) =>
  trx
    .updateTable('jobs')
    .set({ dueAt: trx.now() })
    .where('kind', '=', kind)
    .where('dueAt', '>=', after)
    .execute();

export const forgetOldJobs = (trx) =>
  trx
    .deleteFrom('jobs')
    .where('endedAt', '<', trx.now() - KEPT_MS)
    .execute();
