import { MINUTE } from '../clock.js';

/** `app.every(ms, job)` repeats a job while the server is up. Runs never overlap, and closing waits for one. */
export function addPeriodicJobs(app) {
  const jobs = [];

  const start = (job) =>
    (job.running ??= Promise.resolve()
      .then(job.run)
      .catch((err) => app.log.error({ err }, 'A periodic job failed'))
      .finally(() => (job.running = null)));

  app.decorate('every', (ms, run) => {
    const job = { ms, run, running: null, timer: setInterval(() => start(job), ms).unref() };
    jobs.push(job);
  });

  /** For after the clock has jumped. Quicker jobs, such as heartbeats, follow real time and are left alone. */
  app.decorate('runHousekeeping', async () => {
    for (const job of jobs.filter(({ ms }) => ms >= MINUTE)) {
      await job.running;
      await start(job);
    }
  });

  app.addHook('onClose', async () => {
    for (const job of jobs) clearInterval(job.timer);
    await Promise.all(jobs.map((job) => job.running));
  });
}
