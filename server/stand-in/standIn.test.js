import assert from 'node:assert/strict';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { HOUR } from '../clock.js';
import { createClient } from '../test/client.js';
import { createOrg } from '../test/fixtures.js';
import { startStandIn } from './standIn.js';

describe('the stand-in', () => {
  const demo = { signIns: [{ label: 'Dee', role: 'driver', email: 'dee@example.com', password: 'demo' }] };
  let server, guest, org;
  before(async () => {
    server = await startStandIn({ port: 0, demo });
    guest = createClient(server);
    org = await createOrg(server);
  });
  after(() => server.close());
  const force = (fault) => guest.post('/stand-in/faults', fault);

  test('offers the demo’s sign-ins and refuses proxied requests', async () => {
    assert.deepEqual((await guest.get('/server-info')).demo, demo);
    await guest.refused('forbidden', 'POST', '/stand-in/org', {}, { 'x-forwarded-for': '127.0.0.1' });
  });

  test('a proxied socket is refused and closed', async () => {
    const socket = net.connect(new URL(server.url).port, '127.0.0.1');
    socket.setTimeout(10_000, () => socket.destroy(new Error('The connection stayed open')));
    const head = [
      'GET /ws HTTP/1.1',
      'Host: x',
      'Connection: Upgrade',
      'Upgrade: websocket',
      'Via: 1.1 proxy',
    ];
    socket.write(`${head.join('\r\n')}\r\n\r\n`);
    assert.match(await text(socket), /^HTTP\/1.1 403/);
  });

  test('forces a conflict or a 401 on matching requests, so many times or until cleared', async () => {
    const task = await org.addTask();
    await force({ mode: 'conflict', path: '/withdraw', times: 1 });
    await org.admin.get('/tasks');
    const withdraw = [`/tasks/${task.id}/withdraw`, { version: 1 }];
    assert.deepEqual((await org.admin.refused('stale_version', 'POST', ...withdraw)).task, task);
    await org.admin.post(...withdraw);

    await force({ mode: 'unauthenticated' });
    for (const url of ['/me', '/tasks']) await org.admin.refused('unauthenticated', 'GET', url);
    await force({ mode: 'none' });
    await org.admin.get('/me');
  });

  test('drop-reply commits and cuts the connection; timeout never answers', async () => {
    await force({ mode: 'drop-reply', path: '/groups', times: 1 });
    await assert.rejects(org.admin.post('/groups', { name: 'North' }), /fetch failed/);
    assert.equal((await org.admin.get('/groups')).items.length, 1);

    await force({ mode: 'timeout', path: '/health' });
    await assert.rejects(fetch(`${server.url}/health`, { signal: AbortSignal.timeout(100) }), {
      name: 'TimeoutError',
    });
  });

  test('moving the clock applies due expiries', async () => {
    const task = await org.taskFor(await org.addDriver());
    const board = await org.admin.socket();
    const { now } = await guest.post('/stand-in/clock', { advanceMs: 27 * HOUR });
    assert.ok(now > task.windowEnd);
    assert.equal((await board.next('task.updated')).status, 'expired');
  });
});
