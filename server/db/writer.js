import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isDeadlock, isLocked, isOutage } from './failures.js';

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');

// PostgreSQL slows down past 64 savepoints in one transaction.
const GROUP_SIZE = 60;

const LOCK_WAIT_MS = 10_000;
const BRIEF_LOCK_WAIT_MS = 50;
const LOCK_RETRY_MS = 10;

/**
 * The path of every write. Jobs that wait together share one synced commit, each inside its own savepoint,
 * so one that throws undoes only itself.
 *
 * A job is `async (trx) => result`. It uses `trx` for every query (the outer handle would wait for ever on
 * SQLite), awaits nothing but the database, and may run twice after a deadlock between servers.
 * `trx.publish(topic, data)` reaches the bus of every server after the commit, before the caller resumes.
 * `trx.now()` is the server's time, and `trx.dataDir` the folder of the files that rows refer to.
 */
export function createWriter(db, bus, clock, { dataDir, lockWaitMs = LOCK_WAIT_MS }) {
  const waiting = [];
  let draining = null;
  let failedCommits = 0;

  async function runJob(trx, job) {
    const events = [];
    trx.now = () => clock.now();
    trx.dataDir = dataDir;
    trx.publish = (topic, data) => events.push([topic, data]);
    await trx.executeQuery(SAVEPOINT);
    let outcome;
    try {
      outcome = { result: await job.run(trx), events };
    } catch (error) {
      if (isOutage(error) && !isDeadlock(error)) throw error;
      await trx.executeQuery(UNDO);
      outcome = { error, events: [] };
    }
    await trx.executeQuery(RELEASE);
    return outcome;
  }

  async function commit(group) {
    const outcomes = [];
    const events = await db.transaction().execute(async (trx) => {
      for (const job of group) {
        const outcome = await runJob(trx, job);
        if (outcome.error && isDeadlock(outcome.error)) {
          // Committing what is done frees the locks that the other server waits for.
          waiting.unshift(...group.splice(outcomes.length));
          break;
        }
        outcomes.push(outcome);
      }
      const published = outcomes.flatMap((outcome) => outcome.events);
      await bus.relay(trx, published);
      return published;
    });
    bus.deliver(events);
    outcomes.forEach(({ error, result }, index) =>
      error ? group[index].reject(error) : group[index].resolve(result),
    );
  }

  /** SQLite's own wait for a lock would stop the thread, and every read and socket with it. */
  async function waitForLock(group, error) {
    for (const job of [...group, ...waiting.splice(0)]) {
      const waitedMs = performance.now() - job.queuedAt;
      if (waitedMs >= lockWaitMs) failedCommits += 1;
      if (waitedMs < job.patienceMs) waiting.push(job);
      else job.reject(error);
    }
    await sleep(LOCK_RETRY_MS);
  }

  function giveUp(group, error) {
    failedCommits += 1;
    for (const job of group) job.reject(error);
  }

  async function drain() {
    do {
      await nextTurn();
      const group = waiting.splice(0, GROUP_SIZE);
      await commit(group).catch((error) => (isLocked(error) ? waitForLock : giveUp)(group, error));
    } while (waiting.length > 0);
    draining = null;
  }

  const enqueue = (run, patienceMs) =>
    new Promise((resolve, reject) => {
      waiting.push({ run, resolve, reject, patienceMs, queuedAt: performance.now() });
      draining ??= drain();
    });

  return {
    write: (run) => enqueue(run, lockWaitMs),
    /** For a write that a read can do without. Resolves to undefined, and soon, if storage is full or locked. */
    tryWrite: (run) =>
      enqueue(run, BRIEF_LOCK_WAIT_MS).catch((error) => {
        if (!isOutage(error)) throw error;
      }),
    failedCommits: () => failedCommits,
    async idle() {
      while (draining) await draining;
    },
  };
}
