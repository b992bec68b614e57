/** `app.every(ms, job)` repeats a job while the server is up. Runs never overlap, and closing waits for one. */
export function addPeriodicJobs(app) {
  const jobs = [];

  app.decorate('every', (ms, run) => {
    const job = { running: null };
    job.timer = setInterval(() => {
      job.running ??= Promise.resolve()
        .then(run)
        .catch((err) => app.log.error({ err }, 'A periodic job failed'))
        .finally(() => (job.running = null));
    }, ms).unref();
    jobs.push(job);
  });

  app.addHook('onClose', async () => {
    for (const job of jobs) clearInterval(job.timer);
    await Promise.all(jobs.map((job) => job.running));
  });
}
