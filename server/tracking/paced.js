import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Gives `soon()`, which has `job` run at once if it is idle, and otherwise once more for all who asked
 * meanwhile. Runs start at least `ms` apart and never overlap. Closing waits for those asked for.
 */
export function paced(app, ms, job) {
  let wanted = false;
  let running = null;

  async function run() {
    // The other events of the same commit join the first run.
    await Promise.resolve();
    while (wanted) {
      wanted = false;
      await Promise.all([sleep(ms), job().catch((err) => app.log.error({ err }, 'Tracking fell behind'))]);
    }
    running = null;
  }

  app.addHook('onClose', async () => running);

  return function soon() {
    wanted = true;
    running ??= run();
  };
}
