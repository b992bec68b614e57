import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothDatabases } from '../test/harness.js';

const logged = [];
const overrides = { logLevel: 'trace', logStream: { write: (line) => logged.push(line) } };

onBothDatabases(
  'requests and frames',
  (server) => {
    test('a malformed request gets our own error, with the server’s time', async () => {
      const { admin } = await server.createOrg();
      const cases = [
        ['/groups', '{"name":', 400, 'validation'],
        ['/groups', '[]', 400, 'validation'],
        ['/groups', 'null', 400, 'validation'],
        ['/groups', '{"name":"a\\u0000b"}', 400, 'validation'],
        ['/groups', 'name=North', 415, 'unsupported_media', 'text/plain'],
        ['/tasks/%00/withdraw', '{"version":1}', 404, 'not_found'],
        ['/tasks/%zz/withdraw', '{}', 400, 'validation'],
        ['/nowhere', '{}', 404, 'not_found'],
      ];
      for (const [url, body, status, code, type = 'application/json'] of cases) {
        const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
        const response = await fetch(server.url + url, { method: 'POST', headers, body });
        assert.deepEqual([response.status, (await response.json()).code], [status, code], `${url} ${body}`);
        assert.ok(response.headers.get('x-dispatch-time') > 0, url);
      }
    });

    test('a long list is gzipped for a client that asks, and reads the same', async () => {
      const org = await server.createOrg();
      for (let count = 0; count < 3; count++) await org.addTask({ instructions: 'Ring twice. '.repeat(150) });
      const read = (encoding) =>
        fetch(`${server.url}/tasks`, {
          headers: { authorization: `Bearer ${org.admin.token}`, 'accept-encoding': encoding },
        });
      const [packed, plain] = [await read('gzip, br'), await read('identity')];
      assert.deepEqual(
        [packed, plain].map(({ headers }) => headers.get('content-encoding')),
        ['gzip', null],
      );
      assert.deepEqual(await packed.json(), await plain.json());
    });

    test('null stands for an optional field left out, except in a PATCH', async () => {
      const org = await server.createOrg({ timeZone: null });
      const driver = await org.addDriver({ groupIds: null });
      const fields = {
        assigneeId: driver.id,
        priority: null,
        stock: null,
        steps: [{ id: null, text: 'Ring' }],
      };
      const { id, version, priority, stock } = await org.addTask(fields);
      assert.deepEqual([priority, stock], ['normal', []]);
      await org.admin.refused('validation', 'PATCH', `/tasks/${id}`, { version, title: null });
      await driver.refused('validation', 'POST', `/tasks/${id}/accept`, { version: null });
      await driver.post(`/tasks/${id}/accept`, { version, at: null, attempt: null });
    });

    test('a browser on another origin may use every method', async () => {
      const asking = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
      const { status, headers } = await server.guest.request('OPTIONS', '/me', undefined, asking);
      assert.equal(status, 204);
      assert.match(headers.get('access-control-allow-methods'), /PATCH/);
    });

    test('a socket ignores frames that it cannot read, and closes on an oversized one', async () => {
      const socket = await (await server.createOrg()).admin.socket();
      for (const frame of ['', 'null', '{', '{"type":"constructor"}', '{"type":"position"}'])
        socket.raw.send(frame);
      socket.send('ping');
      assert.ok(Date.parse((await socket.next('pong')).now));
      socket.send('ping', 'x'.repeat(20_000));
      assert.equal(await socket.closed, 1009);
    });

    test('a socket that stops reading is dropped', async () => {
      const org = await server.createOrg();
      const socket = await org.admin.socket();
      socket.raw.pause();
      for (let sent = 0; server.app.hub.hasDispatchers(org.id); sent++) {
        assert.ok(sent < 200);
        server.app.hub.toDispatchers(org.id, 'filler', 'x'.repeat(1_000_000));
        await server.guest.get('/health');
      }
      socket.raw.terminate();
    });

    test('the log holds no token, password or position', async () => {
      const { admin } = await server.createOrg();
      (await admin.socket()).close();
      await admin.get('/tasks?near=12.34567,76.54321&maxKm=1');
      await server.guest.request('GET', `/app/invite?token=${admin.token}`);
      await server.guest.request('GET', `/nowhere?token=${admin.token}`);
      await server.guest.request('POST', '/auth/login', { email: 'a@example.com', password: 'hunter2!' });
      assert.match(logged.join(), /auth\/login/);
      assert.doesNotMatch(logged.join(), /eyJ|hunter2|12\.34567/);
    });
  },
  overrides,
);
