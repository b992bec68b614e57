import { Refusal } from '../../domain/errors.js';
import { createThreads } from '../heavy/threads.js';
import { createTurns } from '../heavy/turns.js';

const THREADS = 2;

/** Gives `read(caller, {kind, ...input})`, which does that kind of work of readerThread.js. */
export function createReader(app) {
  const inTurn = createTurns({ atOnce: THREADS, eachAtOnce: 1, mostWaiting: 20 });
  const run = createThreads(app, new URL('./readerThread.js', import.meta.url), {
    count: THREADS,
    heapMb: 768,
  });
  return async (caller, work) => {
    const result = await inTurn(caller, () => run(work, caller.signal)).catch((error) => {
      if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new Refusal('too_large', 'The file is too much to read at once. Split it, or save it as CSV.');
    });
    if (result.refusal) throw new Refusal(...result.refusal);
    return result;
  };
}
