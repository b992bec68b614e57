import { createThreads } from '../heavy/threads.js';

export const PLANS_AT_ONCE = 3;
export const ORDERS_AT_ONCE = 1;
// Starting a thread and laying out a problem may take this long before they eat into the search's time.
const SETTING_UP_MS = 200;

/** Gives `search(input, signal)`, which runs `solverThread.js`. */
export function createSolver(app) {
  const count = PLANS_AT_ONCE + ORDERS_AT_ONCE;
  const run = createThreads(app, new URL('./solverThread.js', import.meta.url), { count, heapMb: 128 });
  return (input, signal) =>
    run(
      { ...input, latestAt: performance.timeOrigin + performance.now() + input.ms + SETTING_UP_MS },
      signal,
    );
}
