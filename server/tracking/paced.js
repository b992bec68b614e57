/**
 * Gives `soon()`, which has `job` run at once if it is idle, and otherwise once more for all who asked
 * meanwhile. Runs never overlap, and start at least `ms` apart unless one is `urgent`. Closing waits for those asked for.
 */
export function paced(app, ms, job) {
  let wanted = false;
  let running = null;
  let endPause;

  const pause = () =>
    new Promise((resolve) => {
      endPause = resolve;
      setTimeout(resolve, ms);
    });

  async function run() {
    // The other events of the same commit join the first run.
    await Promise.resolve();
    while (wanted) {
      wanted = false;
      await Promise.all([pause(), job().catch((err) => app.log.error({ err }, 'Tracking fell behind'))]);
    }
    running = null;
  }

  app.addHook('onClose', async () => running);

  return function soon({ urgent = false } = {}) {
    wanted = true;
    if (urgent) endPause?.();
    running ??= run();
  };
}
