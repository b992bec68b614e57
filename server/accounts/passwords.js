import { randomBytes, timingSafeEqual } from 'node:crypto';
import { THE_SERVER } from '../heavy/callers.js';
import { createThreads } from '../heavy/threads.js';
import { createTurns } from '../heavy/turns.js';
import deriveKey from './passwordThread.js';

const THREADS = 2;

// One of OWASP's equivalent settings: 16 MB for each hash, so a burst of sign-ins stays small.
const COST = [2 ** 14, 8, 5];
// The stand-in holds nothing worth guarding, and tests make many users.
const STAND_IN_COST = [16, 8, 1];

/** Not in Node's own thread pool, where every file read and gzip would wait behind a burst of sign-ins. */
function deriveOnThreads(app) {
  const inTurn = createTurns({ atOnce: THREADS, mostWaiting: 500 });
  const run = createThreads(app, new URL('./passwordThread.js', import.meta.url), {
    count: THREADS,
    heapMb: 32,
  });
  // A hash that has begun is finished: that is quicker than starting another thread.
  return (input, caller) => inTurn(caller, () => run(input));
}

export function createPasswords(app) {
  const [cost, derive] = app.config.cheapPasswords
    ? [STAND_IN_COST, deriveKey]
    : [COST, deriveOnThreads(app)];

  async function hash(password, caller = THE_SERVER) {
    const salt = randomBytes(16).toString('base64url');
    return ['scrypt', cost.join(','), salt, await derive({ password, salt, cost }, caller)].join('$');
  }

  /** Takes as long with no stored hash, so that timing does not tell which e-mails exist. */
  async function matches(password, stored, caller) {
    if (!stored) return hash(password, caller).then(() => false);
    const [, storedCost, salt, expected] = stored.split('$');
    const actual = await derive({ password, salt, cost: storedCost.split(',').map(Number) }, caller);
    return timingSafeEqual(Buffer.from(actual), Buffer.from(expected));
  }

  return { hash, matches };
}
