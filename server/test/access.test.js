import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { buildApp } from '../app.js';
import { imported } from '../imports/imports.fixture.js';
import { keyClient } from '../integrations/integrations.fixture.js';
import { linkClient } from '../links/links.fixture.js';
import { createClient } from './client.js';
import { PASSWORD } from './fixtures.js';
import { onBothDatabases } from './harness.js';
import { upload } from './proofFixtures.js';
import { ANYONE, newFix, pathOf, ROUTES, sampleOf } from './routeSamples.js';
import { createWorld, PRIVATE } from './world.js';

const webDir = mkdtempSync(path.join(tmpdir(), 'dispatch-web-'));
writeFileSync(path.join(webDir, 'index.html'), 'page');
after(() => rmSync(webDir, { recursive: true }));

const logged = [];
const overrides = { webDir, logLevel: 'trace', logStream: { write: (line) => logged.push(line) } };

const KNOWS_THE_TASK = ['admin', 'dispatcher', 'driver'];
// A former holder's own thread names the task that was taken from them, and a customer's receipt names theirs.
const NAMES_THE_TASK_TO = { former: 'GET /threads', link: 'GET /link/receipt' };
const IN_THE_ORG = [...KNOWS_THE_TASK, 'former', 'colleague'];
const EVERY_SOCKET = [...IN_THE_ORG, 'foreignAdmin', 'foreignDriver'];

const LINKS = ['link', 'endedLink'];
const STRANGERS = ['signedOut', 'deactivated', 'revokedKey', ...LINKS];

const OWN_KEYS = ['readKey', 'writeKey'];
const KEYS = [...OWN_KEYS, 'foreignKey', 'revokedKey'];
const NEEDS_A_SIGN_IN = /^\w+ \/(me|auth|downloads)\b/;

/** A key may do what a dispatcher of its organisation may, but for what concerns a sign-in. A read key only reads. */
function keysAllowed(route, people) {
  if (people.includes('signedOut')) return KEYS;
  if (!people.includes('dispatcher') || NEEDS_A_SIGN_IN.test(route)) return [];
  // The sample holds the dispatcher's own upload.
  if (!people.includes('admin')) return [];
  return [
    'writeKey',
    route.startsWith('GET') && 'readKey',
    people.includes('foreignAdmin') && 'foreignKey',
  ].filter(Boolean);
}

/** Who hears each event when a task goes from `former`'s round to `driver`, who then moves, reads and changes a setting. */
const HEARD_BY = {
  'task.updated': [...KNOWS_THE_TASK, 'former'],
  'round.updated': ['admin', 'dispatcher', 'former'],
  'message.new': [...KNOWS_THE_TASK, 'former'],
  'message.read': ['admin', 'dispatcher'],
  'thread.read': ['driver'],
  'me.updated': ['driver'],
  push: ['driver'],
  'position.update': ['admin', 'dispatcher'],
  'position.ack': EVERY_SOCKET,
  pong: EVERY_SOCKET,
  'directory.changed': IN_THE_ORG,
  'outcome.updated': ['admin', 'dispatcher'],
  'import.updated': ['admin', 'dispatcher'],
  'photo_request.updated': ['driver'],
};

// These follow in their own time. Who hears them is checked in estimates/liveDay.test.js and erasing/.
const WORKED_OUT = ['estimates.updated', 'exceptions.updated', 'tasks.erased'];

/** Sockets have no table of the events that they send, so the calls that send one are read from the source. */
function eventsInSource() {
  const root = new URL('..', import.meta.url);
  const sending =
    /(?:\bannounce|connection\.send|\bsendTo|\.toUser|\.toDispatchers|encodeFrame)\((?:[^;']*,)?\s*'([\w.]+)',/g;
  return readdirSync(root, { recursive: true })
    .filter((name) => /^(?!test\b).*(?<!\.test)\.js$/.test(name))
    .flatMap((name) =>
      [...readFileSync(new URL(name, root), 'utf8').matchAll(sending)].map(([, type]) => type),
    );
}

async function registeredRoutes(config) {
  const routes = new Set();
  const app = await buildApp(config, {
    extend: (root) =>
      root.addHook('onRoute', ({ method, url }) => {
        for (const each of [method].flat()) routes.add(`${each.replace('HEAD', 'GET')} ${url}`);
      }),
  });
  await app.ready();
  await app.close();
  return routes;
}

function suite(server) {
  let world, foreign, actors;

  const signIn = async ({ user }) =>
    createClient(server, await server.guest.post('/auth/login', { email: user.email, password: PASSWORD }));

  before(async () => {
    world = await createWorld(server);
    foreign = await server.createOrg();
    // An admin, so that nothing but the deactivation stands in their way.
    const deactivated = await world.org.addUser('admin');
    await world.admin.patch(`/users/${deactivated.id}`, { active: false });
    const revokedKey = await keyClient(server, world.admin);
    await revokedKey.get('/org');
    await world.admin.delete(`/api-keys/${revokedKey.id}`);
    const { id: endedId } = await world.taskAfter();
    const endedLink = await linkClient(server, world.admin, endedId);
    await world.admin.delete(`/tasks/${endedId}/link`);
    actors = {
      ...world,
      admin: await world.org.addUser('admin'),
      foreignAdmin: await foreign.addUser('admin'),
      foreignDriver: await foreign.addDriver(),
      signedOut: server.guest,
      deactivated,
      readKey: await keyClient(server, world.admin, 'read'),
      writeKey: await keyClient(server, world.admin),
      foreignKey: await keyClient(server, foreign.admin),
      revokedKey,
      endedLink,
    };
  });

  test('the walk covers every registered route', async () => {
    const registered = await registeredRoutes(server.config);
    // These are added before any hook can hear of them, or have a walk of their own below.
    for (const route of ['GET /docs', 'GET /ws']) registered.delete(route);
    const walked = Object.keys(ROUTES).filter((route) => registered.has(route) || !route.includes('/docs'));
    assert.deepEqual([...registered].sort(), walked.sort());
  });

  test('each route admits those it is for, refuses the rest and tells them nothing', async () => {
    for (const [route, [people]] of Object.entries(ROUTES)) {
      const allowed = [...people, ...keysAllowed(route, people)];
      let sample = await sampleOf(route, world);
      const isForLinks = people[0] === 'link';
      const callers = isForLinks ? { ...actors, link: world.link } : actors;
      async function call(name) {
        const actor =
          route === 'POST /auth/logout' && allowed.includes(name)
            ? await signIn(actors[name])
            : callers[name];
        const reply = await actor.request(sample.method, pathOf(sample), sample.body);
        const text = Buffer.isBuffer(reply.body) ? String(reply.body) : JSON.stringify(reply.body);
        const what = `${route} as ${name}: ${reply.status} ${text.slice(0, 200)}`;
        if (![...KNOWS_THE_TASK, ...OWN_KEYS].includes(name)) {
          assert.ok(!text.includes(PRIVATE) || NAMES_THE_TASK_TO[name] === route, what);
        }
        assert.match(reply.headers.get('content-security-policy'), /default-src '(self|none)'/, what);
        return { status: reply.status, what };
      }

      // The refused go first: that the same request then succeeds shows that only the caller was wrong.
      for (const name of [...ANYONE, ...KEYS].filter((each) => !allowed.includes(each))) {
        const { status, what } = await call(name);
        const expected = isForLinks || STRANGERS.includes(name) ? [401] : [403, 404];
        const special = {
          'POST /setup': 400,
          'POST /rounds': ['foreignAdmin', 'foreignKey'].includes(name) && 400,
          'POST /plans': ['foreignAdmin', 'foreignKey'].includes(name) && 400,
          'POST /pods': name === 'former' && 409,
          'POST /tasks/:id/paper-proof': ['admin', 'writeKey'].includes(name) && 409,
        }[route];
        assert.ok(special ? status === special : expected.includes(status), what);
      }
      for (const [index, name] of allowed.entries()) {
        if (index > 0 && sample.method !== 'GET') sample = await sampleOf(route, world);
        const { status, what } = await call(name);
        assert.ok(status < 300, what);
      }
    }
  });

  test('no attempt of a task is open to someone who did not finish it', async () => {
    for (const name of ['former', 'colleague', 'foreignAdmin']) {
      for (const tail of ['?attempt=1', '?attempt=2', '/events?attempt=1', '/events?attempt=2']) {
        await actors[name].refused('not_found', 'GET', `/tasks/${world.pod.taskId}${tail}`);
      }
    }
  });

  test('another organisation’s ids are refused in bodies', async () => {
    const { foreignAdmin, foreignDriver } = actors;
    const { vehicleId } = foreignDriver.user;
    const groupId = (await foreignAdmin.post('/groups', { name: 'Theirs' })).id;
    const task = await foreign.taskFor(foreignDriver, 'assigned', world.details());
    const key = await upload(foreignDriver);
    const formId = (await foreignAdmin.get('/forms')).items[0].id;
    const cases = [
      ['PATCH /me', { vehicleId }],
      ['PATCH /org', { defaultFormId: formId }],
      ['PATCH /tasks/:id', { formId }],
      ['PATCH /org', { logoKey: key }],
      ['POST /users', { groupIds: [groupId] }],
      ['PATCH /users/:id', { groupIds: [groupId] }],
      ['POST /tasks', { assigneeId: foreignDriver.id }, { groupId }, { formId }],
      ['POST /tasks/:id/reassign', { assigneeId: foreignDriver.id }, { assigneeId: null, groupId }],
      [
        'POST /tasks/bulk',
        { action: 'reassign', assigneeId: foreignDriver.id },
        { action: 'reassign', groupId },
      ],
      ['POST /rounds', { driverId: foreignDriver.id }, { taskIds: [task.id] }],
      ['PATCH /rounds/:id', { driverId: foreignDriver.id }, { taskIds: [task.id] }],
      ['POST /rounds/arrange', { returns: [{ taskId: task.id }] }],
      ['POST /plans', { taskIds: [task.id] }],
      ['POST /tasks/:id/place', { driverId: foreignDriver.id }],
      ['POST /messages/broadcast', { groupId }],
      ['POST /tasks/:id/start', { vehicleId }],
      ['POST /tasks/:id/fail', { photoKeys: [key] }],
      ['POST /messages', { threadId: foreignDriver.id }, { taskId: task.id }, { photoKey: key }],
      ['POST /pods', { taskId: task.id }, { photoKeys: [key] }, { signatureKey: key }],
      ['POST /pods', { delivered: [{ stockLineId: task.stock[0].id, deliveredQty: 1 }] }],
      ['POST /pods/:id/additions', { photoKey: key }],
    ];
    for (const [route, ...changes] of cases) {
      const sample = await sampleOf(route, world);
      const send = (change) =>
        actors[ROUTES[route][0][0]].request(sample.method, pathOf(sample), { ...sample.body, ...change });
      for (const change of changes) {
        const { body } = await send(change);
        assert.match(
          String(body.code),
          /^(validation|not_found|media_missing)$/,
          `${route} ${Object.keys(change)}`,
        );
      }
      assert.ok((await send()).status < 300, route);
    }
    await world.driver.post('/tasks/seen', { ids: [task.id] });
    assert.deepEqual(await foreignAdmin.get(`/tasks/${task.id}`), task);
  });

  test('each socket event reaches those it is for, and nobody else', async () => {
    assert.deepEqual([...server.app.hub.frameHandlers.keys()].sort(), ['ping', 'position']);
    assert.deepEqual(
      eventsInSource().filter((type) => !HEARD_BY[type] && !WORKED_OUT.includes(type)),
      [],
    );
    const { admin, dispatcher, driver, former } = actors;
    for (const name of ['signedOut', 'deactivated', ...KEYS, ...LINKS])
      assert.equal(await (await actors[name].socket()).closed, 4401);
    const task = await world.org.taskFor(former);
    const round = await admin.post('/rounds', {
      driverId: former.id,
      startAt: task.windowStart,
      taskIds: [task.id],
    });
    await admin.post(`/rounds/${round.id}/send`, round);
    const sockets = await Promise.all(EVERY_SOCKET.map((name) => actors[name].socket()));
    const heard = sockets.map(({ raw }) => {
      const types = new Set();
      raw.on('message', (bytes) => types.add(JSON.parse(bytes).type));
      return types;
    });

    await admin.post(`/tasks/${task.id}/reassign`, { version: task.version, assigneeId: driver.id });
    await dispatcher.post('/messages', { threadId: driver.id, text: 'Hello' });
    await driver.post(`/threads/${driver.id}/read`);
    await driver.patch('/me', { pushEnabled: true });
    await admin.post('/groups', { name: 'North' });
    await imported(admin, { text: 'Address\n1 Probe Lane' });
    await admin.post(`/pods/${world.pod.id}/check`);
    await admin.post(`/pods/${world.pod.id}/photo-requests`, {});
    for (const [index, socket] of sockets.entries()) {
      const accuracyM = EVERY_SOCKET[index] === 'driver' ? 7 : 9;
      socket.send('position', { ...newFix(world), userId: driver.id, accuracyM });
      await socket.next('position.ack');
    }
    await sockets[0].next('position.update', (rows) => rows.some((row) => row.accuracyM === 7));
    await Promise.all(sockets.map((socket) => socket.received('pong')));

    for (const [index, name] of EVERY_SOCKET.entries()) {
      const expected = Object.keys(HEARD_BY).filter((type) => HEARD_BY[type].includes(name));
      assert.deepEqual(
        [...heard[index]].filter((type) => !WORKED_OUT.includes(type)).sort(),
        expected.sort(),
        name,
      );
    }
    assert.deepEqual((await sockets[EVERY_SOCKET.indexOf('former')].next('task.updated')).removed, true);
    const { items } = await admin.get(`/users/${driver.id}/trail?raw=true`);
    assert.ok(!items.some((fix) => fix.accuracyM === 9), 'Somebody else moved the driver');
  });

  test('a changed group holds at once on an open socket', async () => {
    const { admin, org } = world;
    const [left, joined] = await Promise.all(
      ['Left', 'Joined'].map((name) => admin.post('/groups', { name })),
    );
    const driver = await org.addDriver({ groupIds: [left.id] });
    const socket = await driver.socket();
    await admin.patch(`/users/${driver.id}`, { groupIds: [joined.id] });
    const [hidden, offered] = [
      await org.addTask({ groupId: left.id }),
      await org.addTask({ groupId: joined.id }),
    ];
    assert.deepEqual(await socket.received('task.updated'), [offered]);
    await driver.refused('not_found', 'POST', `/tasks/${hidden.id}/accept`, { version: 1 });
  });

  for (const [change, status] of [
    [{ active: false }, 401],
    [{ role: 'driver' }, 403],
  ]) {
    test(`a request whose body is still on its way is judged again after ${JSON.stringify(change)}`, async () => {
      const admin = await world.org.addUser('admin');
      await admin.get('/me');
      const headers = {
        authorization: `Bearer ${admin.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      };
      const request = http.request(`${server.url}/users`, { method: 'POST', headers });
      await once(request, 'continue');
      await world.admin.patch(`/users/${admin.id}`, change);
      const { body } = await sampleOf('POST /users', world);
      const [response] = await once(request.end(JSON.stringify({ ...body, role: 'admin' })), 'response');
      assert.equal(response.resume().statusCode, status);
    });
  }

  test('all of this logged no token, password, address or position', () => {
    const secret = new RegExp(
      `eyJ|ddk_|whsec_|/hook|token=|scrypt|${PASSWORD}|${PRIVATE}|@example|53\\.123456\\b|-6\\.654321`,
    );
    assert.match(logged.join(''), /auth\/invite/);
    assert.equal(
      logged.find((line) => secret.test(line)),
      undefined,
    );
  });
}

onBothDatabases('access', suite, overrides);
