import { setTimeout as sleep } from 'node:timers/promises';
import { callerOf } from '../heavy/callers.js';
import { createTurns } from '../heavy/turns.js';

const LONGEST_LIVE_BATCH = 100;

/**
 * Gives `writeBatch(reply, count, job)`, which is `reply.write(job)` for that many fixes. A backlog needs the one
 * writer, so its batches go singly, and each leaves the writer to others for as long as it held it.
 */
export function createBatchWriter() {
  const inTurn = createTurns({ atOnce: 1, mostWaiting: 100 });

  return function writeBatch(reply, count, job) {
    if (count <= LONGEST_LIVE_BATCH) return reply.write(job);
    return inTurn(callerOf(reply), async () => {
      let heldMs = 0;
      const result = await reply.write((trx) => {
        const start = performance.now();
        return job(trx).finally(() => (heldMs = performance.now() - start));
      });
      await sleep(heldMs);
      return result;
    });
  };
}
