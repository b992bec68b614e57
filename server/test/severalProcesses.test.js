import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { DAY, toIso } from '../clock.js';
import { createClient } from './client.js';
import { spawnServer } from './command.js';
import { createOrg, PASSWORD, taskDetails } from './fixtures.js';
import { createStorage } from './harness.js';
import { allPages, driversOnShift, eventually, startLoad } from './mixedLoad.js';
import { findPostgres, startPostgres } from './postgres.js';
import { newPhoto, proofOf, upload } from './proofFixtures.js';

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** Keeps a copy of every task as the app does: frames patch it, and each new connection refetches it. */
function followTasks(dispatcher) {
  const tasks = {};
  const keep = (task) => task.revision < tasks[task.id]?.revision || (tasks[task.id] = task);
  let socket, stopped;

  async function connect() {
    socket = await dispatcher.socket();
    socket.raw.on('message', (bytes) => {
      const { type, data } = JSON.parse(bytes);
      if (type === 'task.updated') keep(data);
    });
    (await allPages(dispatcher, '/tasks')).forEach(keep);
    return true;
  }

  async function follow() {
    while (!stopped) {
      await eventually('a socket', () => connect().catch(() => socket?.close()));
      if (!stopped) await socket.closed;
    }
  }
  const following = follow();

  return {
    tasks,
    async stop() {
      stopped = true;
      socket.close();
      await following;
    },
  };
}

// It restarts PostgreSQL, so it cannot share one with the other tests.
describe(
  'two serve processes on one PostgreSQL',
  { skip: !findPostgres() && 'PostgreSQL is not installed' },
  () => {
    // The board is on one and the drivers on the other. Clients follow a change of `url`.
    const office = {};
    const road = {};
    let postgres, storage, org, board;

    const start = async (server) =>
      Object.assign(server, await spawnServer({ ...storage.env, DATABASE_URL: postgres.url }));
    const onBoth = (client, ...args) =>
      Promise.all([office, road].map((each) => client.on(each).request(...args)));

    before(async () => {
      postgres = await startPostgres();
      storage = await createStorage('SQLite');
      await Promise.all([office, road].map(start));
      const admin = { displayName: 'Ann', email: 'ann@example.com', password: PASSWORD };
      const setup = { ...admin, setupToken: office.setupToken, orgName: 'Acme', timeZone: 'UTC' };
      const [first, second] = await onBoth(createClient(office), 'POST', '/setup', setup);
      assert.deepEqual([first.status, second.status].sort(), [201, 400]);
      org = await createOrg(office, { signedIn: (first.status === 201 ? first : second).body });
      board = await org.admin.socket();
    });
    after(async () => {
      await Promise.all([office, road].map((each) => each.stop?.('SIGKILL')));
      postgres.stop();
      await storage.remove();
    });

    test('statuses, positions, messages and proofs cross over', async () => {
      const driver = (await org.addDriver()).on(road);
      const phone = await driver.socket();
      await driver.patch('/me', { sharingLocation: true });
      const task = await org.taskFor(driver, 'in_progress');
      await phone.next('push', ({ taskId }) => taskId === task.id);
      await board.next('task.updated', ({ status }) => status === 'in_progress');

      const at = toIso(Date.now());
      phone.send('position', { lat: 53.4, lng: -6.3, at });
      await board.next('position.update', (rows) => rows.some((row) => row.at === at));

      await org.admin.post('/messages', { threadId: driver.id, text: 'Gate 2' });
      await phone.next('message.new');
      await driver.post(`/threads/${driver.id}/read`);
      await board.next('message.read');

      const photo = await newPhoto();
      const key = await upload(driver, photo);
      await driver.on(office).post('/pods', await proofOf(driver, task, { photoKeys: [key] }));
      await phone.next('task.updated', ({ status }) => status === 'completed');
      assert.deepEqual(await org.admin.get(`/media/${key}`), photo);
    });

    test('a changed role and a deactivation reach the other’s sockets and requests', async () => {
      const user = (await org.addUser('dispatcher')).on(road);
      const socket = await user.socket();
      await org.admin.patch(`/users/${user.id}`, { role: 'driver' });
      await socket.next('me.updated', ({ role }) => role === 'driver');
      await user.refused('forbidden', 'GET', '/positions');
      await org.admin.patch(`/users/${user.id}`, { active: false });
      assert.equal(await socket.closed, 4401);
      await user.refused('unauthenticated', 'GET', '/me');
    });

    test('a repeat has one effect, a race one winner and an expiry one event', async () => {
      const groupId = (await org.admin.post('/groups', { name: 'North' })).id;
      const rivals = await Promise.all(
        [office, road].map(async (each) => (await org.addUser('driver', { groupIds: [groupId] })).on(each)),
      );
      for (let round = 0; round < 10; round++) {
        const key = { 'idempotency-key': `offer ${round}` };
        const [first, second] = await onBoth(
          org.admin,
          'POST',
          '/tasks',
          taskDetails(Date.now(), { groupId }),
          key,
        );
        assert.deepEqual([first.status, first.body], [201, second.body]);
        const answers = await Promise.all(
          rivals.map((driver) => driver.request('POST', `/tasks/${first.body.id}/accept`, { version: 1 })),
        );
        assert.deepEqual(answers.map(({ body }) => body.code ?? body.status).sort(), [
          'accepted',
          'already_taken',
        ]);

        const overdue = await org.admin.post('/tasks', taskDetails(Date.now() - 2 * DAY, { groupId }));
        await onBoth(org.admin, 'GET', '/history');
        const events = await allPages(org.admin, `/tasks/${overdue.id}/events`);
        assert.equal(events.filter(({ type }) => type === 'expired').length, 1);
      }
    });

    test('through a killed process and a restart of PostgreSQL, clients reconnect and miss nothing', async (t) => {
      const drivers = (await driversOnShift(org, 3)).map((driver) => driver.on(road));
      const watcher = followTasks(org.admin);
      t.after(watcher.stop);
      const load = startLoad(org.admin, drivers);
      t.after(load.stop);
      await load.advance(30);

      const killed = road.stop('SIGKILL');
      road.url = office.url;
      await killed;
      await load.advance(30);
      await start(road);
      await load.advance(30);

      postgres.pause();
      assert.equal(await board.closed, 1012);
      await eventually('a 503', () => load.counts.unavailable > 0);
      for (const { status } of await onBoth(org.admin, 'GET', '/health')) assert.equal(status, 503);
      postgres.resume();
      await load.advance(60);
      await load.stop();

      await load.assertKeptOn(road);
      const stored = byId(await allPages(org.admin, '/tasks'));
      await eventually('the board to catch up', () => isDeepStrictEqual(watcher.tasks, stored));
    });
  },
);
