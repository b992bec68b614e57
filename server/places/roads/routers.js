import { MINUTE, SECOND } from '../../clock.js';
import { forkAtLowPriority } from '../../heavy/processes.js';

const IDLE_MS = 5 * MINUTE;
const LONGEST_ANSWER_MS = 30 * SECOND;

function startRouter(folder) {
  const child = forkAtLowPriority(new URL('./routerProcess.js', import.meta.url), [folder], {
    execArgv: [],
    env: { ...process.env, UV_THREADPOOL_SIZE: '1' },
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let waiting, timer;
  const stop = () => child.kill('SIGKILL');
  function stopAfter(ms) {
    clearTimeout(timer);
    timer = setTimeout(stop, ms).unref();
  }
  child.on('message', ({ answer, failure }) => {
    stopAfter(IDLE_MS);
    if (failure === undefined) waiting.resolve(answer);
    else waiting.reject(new Error(failure));
  });
  child.on('error', (error) => waiting.reject(error));
  child.on('exit', (code, signal) => waiting.reject(new Error(`The router ended (${signal ?? code}).`)));

  return {
    stop,
    isAlive: () => child.connected && !child.killed,
    ask: (message) =>
      new Promise((resolve, reject) => {
        waiting = { resolve, reject };
        stopAfter(LONGEST_ANSWER_MS);
        child.send(message);
      }),
  };
}

/**
 * Valhalla, in processes that start when needed and end when idle. Inside the server it would take the four
 * threads that files and compression use, keep a copy of the roads on each, and never let go of a replaced map.
 * Call `ask` inside a turn: each question under way has a process.
 */
export function createRouters(folder) {
  let routers = [];
  const busy = new Set();
  let closed = false;

  return {
    /** Resolves to null when the roads hold no answer, or have been closed meanwhile. */
    async ask(question, input) {
      routers = routers.filter((each) => each.isAlive());
      if (routers.every((each) => busy.has(each))) routers.push(startRouter(folder));
      const router = routers.find((each) => !busy.has(each));
      busy.add(router);
      try {
        return await router.ask({ question, input });
      } catch (error) {
        if (closed) return null;
        throw error;
      } finally {
        busy.delete(router);
      }
    },
    close() {
      closed = true;
      for (const router of routers) router.stop();
    },
  };
}
