import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import { before, describe, test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { promisify } from 'node:util';
import { MAX_STEPS } from '../../domain/tasks/schemas.js';
import { HOUR, toIso } from '../clock.js';
import { PAGE_BYTES } from '../db/paging.js';
import { onBothDatabases } from '../test/harness.js';
import { eventually } from '../test/mixedLoad.js';
import { proofOf } from '../test/proofFixtures.js';
import { fileFixes } from '../tracking/fixes.js';
import { readLog } from '../tracking/log.js';
import { draftTrail, trailReply } from '../tracking/trailReply.js';
import { createThreads } from './threads.js';
import { ALWAYS_ADMITTED, createTurns } from './turns.js';

const times = (length, make) => Array.from({ length }, (_, index) => make(index));

describe('turns', () => {
  /** A work is named by its owner's letter, its user's letter and a number, and runs until it is finished. */
  function turnsWith(options) {
    const inTurn = createTurns({ mostWaiting: 100, ...options });
    const [started, running] = [[], []];
    const work = (name) => new Promise((resolve) => started.push(name) && running.push(resolve));
    return {
      started,
      ask: (name, signal) => inTurn({ owner: name[0], userId: name[1], signal }, () => work(name)),
      async finishAll() {
        for (await settled(); running.length > 0; await settled()) running.shift()();
      },
    };
  }

  test('organisations alternate, and so do the users of one', async () => {
    const { ask, started, finishAll } = turnsWith({ atOnce: 1 });
    for (const name of ['Ax1', 'Ax2', 'Ax3', 'Ay1', 'Bz1', 'Bz2']) ask(name);
    await finishAll();
    assert.deepEqual(started, ['Ax1', 'Bz1', 'Ay1', 'Bz2', 'Ax2', 'Ax3']);
  });

  test('one organisation leaves room for another, within the whole', async () => {
    const { ask, started } = turnsWith({ atOnce: 3, eachAtOnce: 2 });
    for (const name of ['Ax1', 'Ay1', 'Aw1', 'Bz1', 'Cv1']) ask(name);
    await settled();
    assert.deepEqual(started, ['Ax1', 'Ay1', 'Bz1']);
  });

  test('a full queue refuses whoever filled it, and abandoned work makes room and never starts', async () => {
    const { ask, started, finishAll } = turnsWith({ atOnce: 1, mostWaiting: ALWAYS_ADMITTED });
    const leaving = new AbortController();
    ask('Ax1');
    const abandoned = times(ALWAYS_ADMITTED, () => assert.rejects(ask('Ax2', leaving.signal), /left/));
    await assert.rejects(ask('Ax3'), { code: 'rate_limited' });
    ask('Bz1');
    leaving.abort(new Error('left'));
    await Promise.all([...abandoned, assert.rejects(ask('Ax4', leaving.signal), /left/)]);
    ask('Ax5');
    await finishAll();
    assert.deepEqual(started, ['Ax1', 'Bz1', 'Ax5']);
  });

  test('work that fails gives up its turn', async () => {
    const inTurn = createTurns({ atOnce: 1, mostWaiting: 1 });
    await assert.rejects(inTurn({}, assert.fail));
    assert.equal(await inTurn({}, () => 'next'), 'next');
  });
});

test('a thread ends when its work is abandoned or outgrows its memory, and the next work runs', async (t) => {
  const app = { addHook: (_, close) => t.after(close), log: console };
  const run = createThreads(app, new URL('./endless.fixture.js', import.meta.url), { count: 1, heapMb: 32 });
  const begun = new Int32Array(new SharedArrayBuffer(4));
  const leaving = new AbortController();
  const spinning = run({ begun }, leaving.signal);
  await eventually('the thread', () => Atomics.load(begun, 0));
  leaving.abort(new Error('left'));
  await assert.rejects(spinning, /left/);
  await assert.rejects(run({ hoard: [] }), { code: 'ERR_WORKER_OUT_OF_MEMORY' });
  assert.equal(await run({}), 'done');
});

onBothDatabases('heavy requests', (server) => {
  let org, neighbour;
  before(async () => ([org, neighbour] = [await server.createOrg(), await server.createOrg()]));

  async function pagesOf(path, limit = 500) {
    const pages = [];
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).next)
      pages.push(await org.admin.get(`${path}limit=${limit}&cursor=${cursor}`));
    return pages;
  }
  const idsIn = (pages) => pages.flatMap(({ items }) => items.map(({ id }) => id));

  test('a firm’s long reads wait for each other, not the neighbour’s, and go when it hangs up', async (t) => {
    const { readInTurn } = server.app;
    const blocking = new AbortController();
    t.after(() => blocking.abort());
    const endless = async (db) => {
      await once(blocking.signal, 'abort');
      await db.selectFrom('orgs').select('id').execute();
    };
    const blocked = times(5, () =>
      assert.rejects(readInTurn({ owner: org.id, signal: blocking.signal }, endless)),
    );
    const { mock } = t.mock.method(server.app, 'readInTurn');

    for (const path of ['/tasks', '/history', '/activity', '/threads']) {
      await neighbour.admin.get(path);
      mock.resetCalls();
      const request = http.get(server.url + path, {
        headers: { authorization: `Bearer ${org.admin.token}` },
      });
      const { result } = await eventually('a waiting read', () => mock.calls[0]);
      request.on('error', () => {}).destroy();
      await assert.rejects(result, /abandoned/);
    }
    blocking.abort();
    await Promise.all(blocked);
    await org.admin.get('/tasks');
  });

  test('pages are bounded in bytes, and together hold everything once', async () => {
    const driver = await org.addDriver();
    const steps = times(MAX_STEPS, () => ({ text: '語'.repeat(500) }));
    const tasks = await Promise.all(times(16, () => org.addTask({ steps })));
    const task = await org.taskFor(driver, 'in_progress', { steps });
    const pods = await Promise.all(times(16, async () => driver.post('/pods', await proofOf(driver, task))));
    for (const [path, items] of [
      ['/tasks?', [...tasks, task]],
      [`/tasks/${task.id}/pods?`, pods],
    ]) {
      const pages = await pagesOf(path);
      assert.equal(pages.length, 2);
      assert.ok(Buffer.byteLength(JSON.stringify(pages[0])) < PAGE_BYTES * 1.01);
      assert.deepEqual(idsIn(pages).sort(), idsIn([{ items }]).sort());
    }
  });

  test('activity between dates is paged newest first', async () => {
    await Promise.all(times(3, () => org.addTask()));
    const [{ items }] = await pagesOf('/activity?');
    const newestFirst = items.toSorted((a, b) => (a.at + a.id < b.at + b.id ? 1 : -1));
    const dated = await pagesOf(`/activity?to=${newestFirst[0].at}&`, 7);
    assert.deepEqual(idsIn(dated), idsIn([{ items: newestFirst }]));
  });

  test('someone who asks for many receipts and leaves gets the next one', async () => {
    const driver = await org.addDriver();
    const pod = await driver.post('/pods', await proofOf(driver, await org.taskFor(driver, 'in_progress')));
    const headers = { authorization: `Bearer ${driver.token}` };
    const requests = times(30, () => http.get(`${server.url}/pods/${pod.id}/pdf`, { headers }));
    await Promise.any(requests.map((request) => once(request, 'response')));
    for (const request of requests) request.on('error', () => {}).destroy();
    assert.equal((await driver.get(`/pods/${pod.id}/pdf`)).toString('latin1', 0, 4), '%PDF');
  });

  test('a backlog sent all at once is kept, and its long trail is whole up to the limit', async () => {
    const driver = await org.addDriver();
    await driver.patch('/me', { sharingLocation: true });
    await org.taskFor(driver, 'accepted');
    const from = server.clock.now();
    server.clock.advance(4 * HOUR);
    const fix = (second) => ({ lat: 53 + second / 1e5, lng: -6, at: toIso(from + second * 1000) });
    const batch = (index) => ({ positions: times(1000, (second) => fix(index * 1000 + second)) });
    await Promise.all(times(11, (index) => driver.post('/positions', batch(index))));

    const range = { from, to: server.clock.now() };
    const log = await readLog(server.app.db, driver.id, from, range.to);
    const trail = await org.admin.get(`/users/${driver.id}/trail`);
    assert.equal(trail.items.length, 11_000);
    const draft = draftTrail(log, { userId: driver.id, range });
    assert.deepEqual(trail, JSON.parse(trailReply(draft, { stretches: [], addedM: 0 })));

    const fixes = times(90_000, (ms) => ({ ...log.fixes[0], at: from + ms }));
    await server.app.write((trx) => fileFixes(trx, [{ row: { userId: driver.id, unfiled: '' }, fixes }]));
    await org.admin.refused('too_large', 'GET', `/users/${driver.id}/trail`);
    await org.admin.get(`/users/${driver.id}/trail?from=${toIso(from + 3 * HOUR)}`);
  });
});

test('a child process never asks for a higher priority than its server has', async () => {
  const lowestServer = `
    import { getPriority, setPriority } from 'node:os';
    import { forkAtLowPriority } from '${import.meta.resolve('./processes.js')}';
    setPriority(19);
    const child = forkAtLowPriority('unused', [], { execArgv: ['-e', 'process.on("message", () => {})'] });
    process.stdout.write(String(getPriority(child.pid)));
    child.kill();`;
  const { stdout } = await promisify(execFile)(process.execPath, ['--input-type=module', '-e', lowestServer]);
  assert.equal(stdout, '19');
});
