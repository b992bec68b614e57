import { ERRORS, Refusal } from '../../domain/errors.js';
import { HOUR, SECOND } from '../clock.js';
import { isOutage } from '../db/failures.js';
import { claimJob, failJob, finishJob, forgetOldJobs, releaseJob, renewClaim, retryJob } from './commands.js';
import { nextDueId } from './queries.js';

const LOOK_EVERY_MS = 2 * SECOND;
const RENEW_EVERY_MS = SECOND;
const INTERRUPTED = 'The server stopped each time that it worked on this.';

/** `app.jobs`: runs the stored jobs of the kinds that features `handle`. Any server may take any job. */
export function createJobs(app) {
  const handlers = new Map();
  let closing = false;

  // An outage is reported elsewhere, and the next look tries again.
  const logFailure = (err) => isOutage(err) || app.log.error({ err }, 'A job failed');

  /** Runs a job once, and gives the write that records how that went. */
  async function attempt({ run, maxAttempts }, work) {
    const { job, stopper } = work;
    if (job.attempts > maxAttempts) return (trx) => failJob(trx, job, INTERRUPTED);
    try {
      const report = (progress) => void (work.progress = progress);
      const result = await run(job, { signal: stopper.signal, report });
      return (trx) => finishJob(trx, job, result);
    } catch (error) {
      if (stopper.signal.aborted) return (trx) => releaseJob(trx, job);
      const { status, message } = error instanceof Refusal ? error : ERRORS.internal;
      if (!(error instanceof Refusal)) logFailure(error);
      const record = status >= 500 && job.attempts < maxAttempts ? retryJob : failJob;
      return (trx) => record(trx, job, message);
    }
  }

  function start(handler, job) {
    const work = { job, stopper: new AbortController(), progress: null };
    handler.running.add(work);
    work.ended = attempt(handler, work)
      .then(app.write)
      .catch(logFailure)
      .finally(() => {
        handler.running.delete(work);
        look(handler);
      });
  }

  async function startDue(handler) {
    const { kind, running, atOnce, eachAtOnce } = handler;
    while (!closing && running.size < atOnce) {
      const jobs = [...running].map(({ job }) => job);
      const isBusy = (orgId) => jobs.filter((job) => job.orgId === orgId).length >= eachAtOnce;
      const id = await nextDueId(app.db, {
        kind,
        nowMs: app.clock.now(),
        exceptIds: jobs.map((job) => job.id),
        exceptOrgIds: jobs.map((job) => job.orgId).filter(isBusy),
      });
      if (!id) return;
      const job = await app.write((trx) => claimJob(trx, id));
      if (job) start(handler, job);
    }
  }

  /** One look at a time, and at most one waiting behind it. */
  function look(handler) {
    if (handler.lookWaits) return handler.looking;
    handler.lookWaits = true;
    return (handler.looking = handler.looking.then(() => {
      handler.lookWaits = false;
      return startDue(handler).catch(logFailure);
    }));
  }

  const lookAtAll = () => Promise.all([...handlers.values()].map(look));
  const allRunning = () => [...handlers.values()].flatMap(({ running }) => [...running]);

  async function renew({ job, progress, stopper }) {
    if (!(await app.write((trx) => renewClaim(trx, job, progress)))) stopper.abort();
  }

  app.bus.on('job.added', ({ kind }) => handlers.has(kind) && look(handlers.get(kind)));
  app.every(LOOK_EVERY_MS, lookAtAll);
  app.every(RENEW_EVERY_MS, () => Promise.all(allRunning().map(renew)).catch(logFailure));
  app.every(HOUR, () => app.write(forgetOldJobs));
  app.addHook('preClose', async () => {
    closing = true;
    await lookAtAll();
    for (const { stopper } of allRunning()) stopper.abort();
    await Promise.all(allRunning().map(({ ended }) => ended));
  });

  return {
    /**
     * `run(job, {signal, report})` resolves to the job's result, and must be safe to repeat. `report(progress)` is
     * stored within a second. A Refusal below 500 fails the job with its sentence; any other error is tried again.
     * A server runs `atOnce` jobs of the kind, of which one organisation has `eachAtOnce` at most.
     */
    handle(kind, run, { atOnce = 1, eachAtOnce = 1, maxAttempts = 5 } = {}) {
      const state = { running: new Set(), looking: Promise.resolve(), lookWaits: false };
      handlers.set(kind, { kind, run, atOnce, eachAtOnce, maxAttempts, ...state });
    },
    /** Starts what is due now, for after the clock has been moved. */
    look: lookAtAll,
  };
}
