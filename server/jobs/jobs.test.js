import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Refusal } from '../../domain/errors.js';
import { SECOND } from '../clock.js';
import { onBothDatabases } from '../test/harness.js';
import { eventually } from '../test/mixedLoad.js';
import { addJob, claimJob, finishJob } from './commands.js';
import { jobById } from './queries.js';

onBothDatabases('jobs', (server) => {
  const add = (kind, more) => server.app.write((trx) => addJob(trx, { kind, orgId: 'one', ...more }));
  const read = (id) => jobById(server.app.db, id);
  async function reaches(id, fits) {
    let job;
    await eventually('the job', async () => fits((job = await read(id))));
    return job;
  }
  const ended = (id) => reaches(id, (job) => job.endedAt);
  async function untilStopped(_job, { signal, report }) {
    report({ fraction: 0.5 });
    await once(signal, 'abort');
    signal.throwIfAborted();
  }

  test('a job runs once its change commits, once only, and never if the change is undone', async () => {
    const seen = [];
    server.app.jobs.handle('echo', async ({ input }) => seen.push(input.word));
    const undone = server.app.write(async (trx) => {
      await addJob(trx, { kind: 'echo', orgId: 'one', input: { word: 'never' } });
      throw new Error('undone');
    });
    await assert.rejects(undone);
    const id = await add('echo', { input: { word: 'once' } });
    assert.equal((await ended(id)).result, 1);
    await add('echo', { id, input: { word: 'twice' } });
    await ended(await add('echo', { input: { word: 'last' } }));
    assert.deepEqual(seen, ['once', 'last']);
  });

  test('a passing failure is tried again after 5 s, then 10; a refusal is final', async () => {
    let ranAt;
    async function refuse({ input }) {
      ranAt = server.clock.now();
      throw new Refusal(input.code, 'Not so');
    }
    server.app.jobs.handle('failing', refuse, { maxAttempts: 3 });
    const id = await add('failing', { input: { code: 'unavailable' } });
    for (const [index, waitMs] of [5 * SECOND, 10 * SECOND].entries()) {
      const { dueAt } = await reaches(id, (job) => job.state === 'waiting' && job.attempts === index + 1);
      assert.ok(dueAt >= ranAt + waitMs && dueAt <= server.clock.now() + waitMs);
      server.clock.advance(waitMs);
      await server.app.jobs.look();
    }
    const outcome = ({ state, attempts, problem }) => [state, attempts, problem];
    assert.deepEqual(outcome(await ended(id)), ['failed', 3, 'Not so']);
    const refused = await add('failing', { input: { code: 'validation' } });
    assert.deepEqual(outcome(await ended(refused)), ['failed', 1, 'Not so']);
  });

  test('a dead server’s claim lapses within 30 s, and it can no longer end the job', async () => {
    const id = await add('orphan');
    const lost = await server.app.write((trx) => claimJob(trx, id));
    assert.equal(await server.app.write((trx) => claimJob(trx, id)), undefined);
    server.app.jobs.handle('orphan', async () => 'taken over');
    server.clock.advance(28 * SECOND);
    await server.app.jobs.look();
    assert.equal(await server.app.write((trx) => finishJob(trx, lost, 'too late')), false);
    assert.equal((await ended(id)).result, 'taken over');
  });

  test('one organisation’s jobs leave room for another’s, and a restart takes them all up again', async () => {
    server.app.jobs.handle('long', untilStopped, { atOnce: 2 });
    const ids = [await add('long'), await add('long'), await add('long', { orgId: 'two' })];
    await reaches(ids[2], (job) => job.progress?.fraction === 0.5);
    assert.equal((await read(ids[1])).state, 'waiting');

    await server.restart();
    server.app.jobs.handle('long', async () => 'whole', { maxAttempts: 1 });
    await server.app.jobs.look();
    for (const id of ids) assert.equal((await ended(id)).result, 'whole');
  });
});
