import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { MAX_COSTS, MAX_STEPS, MAX_STOCK_LINES } from '../../domain/tasks/schemas.js';
import { MAX_BATCH } from '../../domain/tracking/fix.js';
import { ON_LINUX, spawnServer } from './command.js';
import { PASSWORD, taskDetails } from './fixtures.js';
import { suiteServer } from './harness.js';
import { driversOnShift, eventually, startLoad } from './mixedLoad.js';
import { formWith, newPhoto } from './proofFixtures.js';

const MB = 1024 * 1024;
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

describe('limits, on a real server with a 96 MB heap', () => {
  let org, running;
  after(() => running.stop('SIGKILL'));
  const server = suiteServer('SQLite');
  let depot;
  before(async () => {
    org = await server.createOrg();
    depot = await driversOnShift(org, 40);
    await server.close();
    running = await spawnServer({ ...server.storage.env, NODE_OPTIONS: '--max-old-space-size=96' });
    server.url = running.url;
  });

  /** Announces a body and sends none of it. */
  function announce(client, path, bytes, type = 'application/json') {
    const headers = {
      authorization: `Bearer ${client.token}`,
      'content-type': type,
      'content-length': bytes,
    };
    const request = http.request(server.url + path, { method: 'POST', headers, agent: false });
    request.on('error', () => {}).flushHeaders();
    return request;
  }
  const answerTo = async (request) =>
    json((await once(request, 'response'))[0]).finally(() => request.destroy());
  const FORM = 'multipart/form-data; boundary=x';

  test('forty drivers behind one address sign in at once and work, and none is throttled', async () => {
    const signIn = ({ user }) => server.guest.post('/auth/login', { email: user.email, password: PASSWORD });
    await Promise.all(depot.map(signIn));
    const load = startLoad(org.admin, depot);
    await load.stop();
    assert.deepEqual(load.counts, { unanswered: 0, unavailable: 0 });
  });

  test('the largest task and batch that the rules allow fit in a body', async () => {
    const text = (length) => '語'.repeat(length);
    await org.addTask({
      instructions: text(2000),
      steps: times(MAX_STEPS, () => ({ text: text(500) })),
      stock: times(MAX_STOCK_LINES, () => ({ sku: text(64), description: text(200), expectedQty: 1 })),
      costs: times(MAX_COSTS, () => ({ label: text(120), amountMinor: 1, currency: 'EUR' })),
    });
    const fix = { lat: 1 / 3, lng: 1 / 3, accuracyM: 1 / 3, speedKmh: 1 / 3, at: new Date().toISOString() };
    await depot[0].post('/positions', { positions: times(MAX_BATCH, () => fix) });
  });

  test('a body that is too large is refused before it is sent', async () => {
    for (const args of [
      [server.guest, '/auth/login', MB / 8],
      [org.admin, '/tasks', MB + 1],
      [org.admin, '/media', 16 * MB, FORM],
    ]) {
      assert.equal((await answerTo(announce(...args))).code, 'too_large');
    }
  });

  test('a list that is too long is refused by name, however many bad entries it holds', async () => {
    const cases = [MAX_STOCK_LINES + 1, 300_000].flatMap((length) => [
      [org.admin, '/tasks', 'stock', length],
      [depot[0], '/pods', 'delivered', length],
      [depot[0], '/positions', 'positions', Math.max(length, MAX_BATCH + 1)],
    ]);
    for (const [client, path, name, length] of cases) {
      const body = { ...taskDetails(Date.now()), [name]: times(length, () => ({})) };
      assert.ok((await client.refused('validation', 'POST', path, body)).fields[name], path);
    }
  });

  test('one user’s uploads cannot fill the memory, and hold up nobody else', async () => {
    const [greedy, other] = depot.slice(1);
    const photo = formWith(await newPhoto());
    const uploadGives = (status) => async () =>
      (await greedy.request('POST', '/media', photo)).status === status;
    const held = times(5, () => announce(greedy, '/media', 15 * MB, FORM));
    await eventually('a 429', uploadGives(429));
    await other.post('/media', photo);
    for (const request of held) request.destroy();
    await eventually('room again', uploadGives(201));
  });

  test('the images that cost most to decode, sent together, stay under 750 MB', ON_LINUX, async () => {
    const create = { width: 7700, height: 7700, channels: 4, background: 'red' };
    const interlaced = await sharp({ create }).png({ progressive: true, compressionLevel: 1 }).toBuffer();
    await Promise.all(times(3, () => depot[0].post('/media', formWith(interlaced))));
    const [, peakKb] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${running.child.pid}/status`, 'utf8'));
    assert.ok(peakKb < 750 * 1024, `The peak was ${peakKb} KB`);
  });

  test('a flood of requests or frames stops its sender alone', async () => {
    const [noisy, other] = depot.slice(3);
    const socket = await noisy.socket();
    // Each heartbeat starts the count of 5,000 again, and one may fall anywhere in the flood.
    times(2 * 5000 + 1, () => socket.send('unknown'));
    assert.equal(await socket.closed, 4429);

    const statuses = [];
    const flood = async () => {
      while (statuses.length < 6500 && !statuses.includes(429))
        statuses.push((await noisy.request('GET', '/me')).status);
    };
    await Promise.all(times(10, flood));
    assert.ok(statuses.indexOf(429) > 2900);
    await other.get('/me');
  });
});
