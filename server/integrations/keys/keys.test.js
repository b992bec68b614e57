import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { describe, test } from 'node:test';
import { HOUR } from '../../clock.js';
import { createClient } from '../../test/client.js';
import { taskDetails } from '../../test/fixtures.js';
import { onBothDatabases, suiteServer } from '../../test/harness.js';
import { upload } from '../../test/proofFixtures.js';
import { keyClient } from '../integrations.fixture.js';
import * as replies from '../replies.js';

const ONCE = { 'idempotency-key': 'once' };

onBothDatabases('API keys', (server) => {
  test('a key is stored nowhere, yet a repeat of its request gives the same one', async () => {
    const { admin } = await server.createOrg();
    const make = () => admin.post('/api-keys', { name: 'Accounts', access: 'read' }, ONCE);
    const { key, ...listed } = replies.newApiKey.strict().parse(await make());
    assert.deepEqual(await make(), { key, ...listed });
    assert.deepEqual((await admin.get('/api-keys')).items, [listed]);
    for (const table of ['api_keys', 'idempotency_keys']) {
      const rows = await server.app.db.selectFrom(table).selectAll().execute();
      assert.ok(rows.length > 0 && !JSON.stringify(rows).includes(key.slice(-16)), table);
    }
    const client = createClient(server, { token: key });
    await client.get('/tasks');
    await admin.delete(`/api-keys/${listed.id}`);
    await client.refused('unauthenticated', 'GET', '/tasks');
    await assert.rejects(make, /404/);
  });

  test('its last use is shown, and revoking holds at once: on every server, and for a body on its way', async (t) => {
    const { admin } = await server.createOrg();
    const other = server.database === 'SQLite' ? server : await server.startPeer();
    if (other !== server) t.after(other.close);
    const key = await keyClient(other, admin);
    const lastUse = async () => Date.parse((await admin.get('/api-keys')).items[0].lastUsedAt);
    assert.equal(key.user.lastUsedAt, null);
    for (const laterMs of [0, HOUR]) {
      server.clock.advance(laterMs);
      const from = server.clock.now();
      await key.get('/org');
      assert.ok((await lastUse()) >= from);
    }

    const headers = {
      authorization: `Bearer ${key.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const request = http.request(`${other.url}/tasks`, { method: 'POST', headers });
    await once(request, 'continue');
    await admin.delete(`/api-keys/${key.id}`);
    await key.refused('unauthenticated', 'GET', '/org');
    const [response] = await once(request.end(JSON.stringify(taskDetails(server.clock.now()))), 'response');
    assert.equal(response.resume().statusCode, 401);
  });

  test('it is named as the actor, repeats safely, outlasts its maker and is nobody in the firm', async () => {
    const { admin, addDriver, addUser } = await server.createOrg();
    const [driver, maker] = [await addDriver(), await addUser('admin')];
    const key = await keyClient(server, maker);
    await admin.patch(`/users/${maker.id}`, { active: false });
    const details = taskDetails(server.clock.now(), { assigneeId: driver.id });
    const task = await key.post('/tasks', details, ONCE);
    assert.deepEqual(await key.post('/tasks', details, ONCE), task);
    assert.notEqual((await (await keyClient(server, admin)).post('/tasks', details, ONCE)).id, task.id);
    const paper = { version: task.version, photoKeys: [await upload(key)], reason: 'Scanned note' };
    await key.post(`/tasks/${task.id}/paper-proof`, paper);

    const { items } = await admin.get(`/tasks/${task.id}/events`);
    assert.deepEqual(
      items.map(({ type, actorId, actorName }) => [type, actorId, actorName]),
      ['created', 'assigned', 'completed'].map((type) => [type, key.id, 'Web shop']),
    );
    for (const path of ['/users', '/threads'])
      assert.ok(!(await admin.get(path)).items.some(({ id }) => id === key.id), path);
    await admin.refused('validation', 'POST', '/tasks', { ...details, assigneeId: key.id });
  });
});

describe('API keys, with rate limits', () => {
  const server = suiteServer('SQLite', { rateLimits: true });

  test('a key that asks too often holds up no other, and no person', async () => {
    const { admin } = await server.createOrg();
    const [busy, quiet] = [await keyClient(server, admin), await keyClient(server, admin)];
    const ask = () => server.app.inject({ url: '/org', headers: { authorization: `Bearer ${busy.token}` } });
    let answered = 0;
    while (answered <= 3000 && (await ask()).statusCode === 200) answered += 1;
    assert.equal(answered, 3000);
    await busy.refused('rate_limited', 'GET', '/org');
    await Promise.all([quiet.get('/org'), admin.get('/org')]);
  });
});
