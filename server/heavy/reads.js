import { READER_THREADS } from '../db/sqliteReaders.js';
import { createTurns } from './turns.js';

const stoppingAt = (signal) => ({
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    signal?.throwIfAborted();
    return result;
  },
});

/**
 * Gives `readInTurn(caller, (db) => result)`, for reads that may walk years of rows. No organisation gets every
 * reader, and a read that nobody waits for ends with the statement that is running.
 */
export function createReadTurns({ longReads }) {
  const inTurn = createTurns({ atOnce: READER_THREADS, eachAtOnce: READER_THREADS - 1, mostWaiting: 2000 });
  return (caller, read) => inTurn(caller, () => read(longReads.withPlugin(stoppingAt(caller.signal))));
}
