import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { HOUR } from '../clock.js';
import { locked } from '../db/queries.js';
import { taskDetails } from '../test/fixtures.js';
import { NEEDS_POSTGRES, runOnPostgres, suiteServer } from '../test/harness.js';

describe('two servers on one PostgreSQL', NEEDS_POSTGRES, () => {
  let peer;
  after(() => peer.close());
  const server = suiteServer('PostgreSQL', { logLevel: 'silent' });
  before(async () => (peer = await server.startPeer()));

  test('tasks too large for one NOTIFY, messages and sign-outs cross over', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    const phone = await driver.on(peer).socket();
    const steps = Array.from({ length: 60 }, () => ({ text: 'é🚚 '.repeat(100).trim() }));
    const task = await org.addTask({ assigneeId: driver.id, steps });
    assert.deepEqual(await phone.next('task.updated'), task);
    await phone.next('push');
    await org.admin.post('/messages', { threadId: driver.id, text: 'Hello' });
    await phone.next('message.new');
    const newsOn = async (each) =>
      (await driver.on(each).post('/positions?news=true', { positions: [] })).news;
    assert.match(await newsOn(peer), /^\S+$/);
    assert.equal(await newsOn(peer), await newsOn(server));
    await driver.post('/auth/logout');
    assert.equal(await phone.closed, 4401);
    await driver.on(peer).refused('unauthenticated', 'GET', '/me');
  });

  test('a race has one winner, a repeat one effect and an expiry one event', async () => {
    const org = await server.createOrg();
    const groupId = (await org.admin.post('/groups', { name: 'North' })).id;
    const drivers = await Promise.all([1, 2, 3, 4].map(() => org.addUser('driver', { groupIds: [groupId] })));
    const onBoth = (...args) =>
      Promise.all([server, peer].map((each) => org.admin.on(each).request(...args)));

    const [first, second] = await onBoth('POST', '/tasks', taskDetails(server.clock.now(), { groupId }), {
      'idempotency-key': 'k',
    });
    assert.deepEqual(first.body, second.body);
    const path = `/tasks/${first.body.id}`;
    const answers = await Promise.all(
      drivers.map((driver, index) =>
        driver.on(index % 2 ? peer : server).request('POST', `${path}/accept`, { version: 1 }),
      ),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409, 409, 409]);

    server.clock.advance(27 * HOUR);
    await onBoth('GET', '/history');
    const { items } = await org.admin.get(`${path}/events`);
    assert.deepEqual(
      items.map(({ type }) => type),
      ['created', 'offered', 'accepted', 'expired'],
    );
  });

  test('writes that deadlock both succeed', async () => {
    const ids = [(await server.createOrg()).id, (await server.createOrg()).id];
    const holds = [];
    const held = ids.map((_, index) => new Promise((resolve) => (holds[index] = resolve)));
    const lockBoth = (each, index) =>
      each.app.write(async (trx) => {
        const lock = (id) => locked(trx, trx.selectFrom('orgs').select('id').where('id', '=', id)).execute();
        await lock(ids[index]);
        holds[index]();
        await Promise.all(held);
        await lock(ids[1 - index]);
      });
    await Promise.all([server, peer].map(lockBoth));
  });

  test('a lost database gives 503 and sends clients away to refetch, then all recovers', async () => {
    const org = await server.createOrg();
    const board = await org.admin.on(peer).socket();
    const { name } = server.storage;
    await runOnPostgres(`alter database ${name} allow_connections false`);
    await runOnPostgres(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    assert.equal(await board.closed, 1012);
    await org.admin.refused('unavailable', 'POST', '/groups', { name: 'North' });
    await server.guest.refused('unavailable', 'GET', '/health');

    const back = new Promise((resolve) => peer.app.bus.on('resync', resolve));
    await runOnPostgres(`alter database ${name} allow_connections true`);
    await back;
    const again = await org.admin.on(peer).socket();
    await org.addTask();
    await again.next('task.updated');
  });
});
