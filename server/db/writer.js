import { setImmediate as nextTurn } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { isDeadlock, isOutage } from './failures.js';

const SAVEPOINT = CompiledQuery.raw('savepoint job');
const RELEASE = CompiledQuery.raw('release savepoint job');
const UNDO = CompiledQuery.raw('rollback to savepoint job');

// PostgreSQL slows down past 64 savepoints in one transaction.
const GROUP_SIZE = 60;

/**
 * The path of every write. Jobs that wait together share one synced commit, each inside its own savepoint,
 * so one that throws undoes only itself.
 *
 * A job is `async (trx) => result`. It uses `trx` for every query (the outer handle would wait for ever on
 * SQLite), awaits nothing but the database, and may run twice after a deadlock between servers.
 * `trx.publish(topic, data)` reaches the bus of every server after the commit, before the caller resumes.
 * `trx.now()` is the server's time, and `trx.dataDir` the folder of the files that rows refer to.
 */
export function createWriter(db, bus, clock, dataDir) {
  const waiting = [];
  let draining = null;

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

  async function drain() {
    do {
      await nextTurn();
      const group = waiting.splice(0, GROUP_SIZE);
      await commit(group).catch((error) => group.forEach((job) => job.reject(error)));
    } while (waiting.length > 0);
    draining = null;
  }

  return {
    write: (run) =>
      new Promise((resolve, reject) => {
        waiting.push({ run, resolve, reject });
        draining ??= drain();
      }),
    async idle() {
      while (draining) await draining;
    },
  };
}
