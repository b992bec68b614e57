import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { after, before, describe, test } from 'node:test';
import { failureOf } from '../../domain/proofs/outcomes.js';
import { DAY, SECOND, toIso } from '../clock.js';
import { loadConfig } from '../config.js';
import { withStore } from '../db/store.js';
import { createClient } from './client.js';
import { runCommand } from './command.js';
import { createStorage, NEEDS_POSTGRES } from './harness.js';
import { NEEDS_POPPLER } from './poppler.js';
import { proofOf } from './proofFixtures.js';
import { assertKept, assertRepliesKept, clientsOf, filesOf } from './releases/replies.js';
import { RELEASES, upgradeFrom } from './releases/stored.js';

const columnsOf = async ({ db }) =>
  (await db.introspection.getTables())
    .flatMap((table) => table.columns.map((column) => `${table.name} ${JSON.stringify(column)}`))
    .sort();

// The tests share one server and go from reading to writing, so their order matters.
function upgradeSuite(release, database) {
  let server, record, clients, admin, ben, zoe;
  before(async () => {
    server = await upgradeFrom(release, database);
    record = server.record;
    clients = clientsOf(server, record);
    ({ admin, ben, zoe } = clients);
  });
  after(() => server?.stop());

  const list = async (path) => (await admin.get(path)).items;
  const task = (name) => admin.get(`/tasks/${record.tasks[name]}`);
  const repliesTo = (start) => record.replies.filter(({ path }) => path.startsWith(start));

  test('every list, search, record and file is as the release gave it, after housekeeping', async () => {
    await server.app.runHousekeeping();
    await assertRepliesKept(clients, record.replies);
    const { stdout } = await runCommand(['demo-requests', '--json'], server.env);
    assertKept(JSON.parse(stdout), record.demoRequests, 'demo requests');
  });

  test('reports count the old work and trails', async () => {
    const [drivers, history] = [await list('/reports/drivers'), await list('/history')];
    assert.equal((await list('/reports/tasks')).length, history.length);
    assert.ok((await list('/reports/costs')).length > 0 && (await list('/reports/stock')).length > 0);
    for (const { driverId, completed } of drivers)
      assert.equal(completed, (await list(`/history?status=completed&assigneeId=${driverId}`)).length);
    const driven = (await list('/reports/shifts')).filter(({ distanceKm }) => distanceKm > 0);
    assert.ok(driven.length > 0);
    for (const { driverId, from, to, distanceKm } of driven)
      assert.equal(
        distanceKm,
        (await admin.get(`/users/${driverId}/trail?from=${from}&to=${to}`)).distanceKm,
      );
  });

  test('the database has the columns of a new one', async (t) => {
    const empty = await createStorage(database);
    t.after(empty.remove);
    assert.deepEqual(await columnsOf(server.app), await withStore(loadConfig(empty.env), columnsOf));
  });

  test('its proofs and failed attempts are listed by their own times', async () => {
    const failed = (await admin.get('/history?status=failed')).items.map(failureOf);
    assert.ok(failed.length > 0);
    for (const { id, capturedAt, flags } of [...failed, ...repliesTo('/pods/').map(({ body }) => body)]) {
      const { items } = await admin.get(`/outcomes?from=${capturedAt}&to=${capturedAt}&flag=${flags}`);
      assert.ok(
        items.some((item) => item.id === id),
        id,
      );
    }
  });

  test('each proof’s receipt has its facts and pictures', NEEDS_POPPLER, async () => {
    for (const { body: pod } of repliesTo('/pods/')) {
      const input = await admin.get(`/pods/${pod.id}/pdf`);
      const text = spawnSync('pdftotext', ['-', '-'], { input, encoding: 'utf8' }).stdout;
      const facts = [
        [pod.task.title, pod.task.customerName, pod.driverName, pod.signerName, pod.note],
        pod.photos.map(({ sha256, caption }) => [sha256, caption]),
        pod.additions.map(({ sha256, note }) => [sha256, note]),
        pod.delivered.map(({ sku, reason }) => [sku, reason]),
        pod.costs.map(({ label }) => label),
      ];
      for (const fact of facts.flat(2).filter(Boolean)) assert.ok(text.includes(fact), `No “${fact}”`);
      const pictures = input.toString('latin1').match(/\/Subtype \/Image/g);
      assert.ok(pictures.length >= filesOf(pod).length, `A picture of “${pod.task.title}” is missing`);
    }
  });

  test('a repeated Idempotency-Key gets its first reply and changes nothing', async () => {
    for (const { as, path, body, key, reply } of record.writes) {
      assertKept(await clients[as].post(path, body, { 'idempotency-key': key }), reply, path);
    }
    await assertRepliesKept(clients, [...repliesTo('/activity'), ...repliesTo('/threads')]);
  });

  test('passwords and an open invitation work, and ended sign-ins stay ended', async () => {
    const guest = createClient(server);
    const { password, inviteToken, endedTokens } = record;
    const signedIn = await guest.post('/auth/login', { email: ben.user.email, password });
    assert.equal((await createClient(server, signedIn).get('/me')).id, ben.id);
    const { user } = await guest.post('/auth/invite', { inviteToken, password });
    assert.equal(user.displayName, 'Ivy Invited');
    for (const token of endedTokens) {
      await createClient(server, { token }).refused('unauthenticated', 'GET', '/me');
    }
    assert.equal((await guest.get('/server-info')).setupNeeded, false);
  });

  test('a stored fix is known as a repeat, a pause still holds, and the trail goes on', async () => {
    const send = async (driver, fix) => (await driver.post('/positions', { positions: [fix] })).stored;
    for (const driver of [ben, zoe]) {
      const trail = () => list(`/users/${driver.id}/trail?raw=true`);
      const fixes = await trail();
      const next = { ...fixes.at(-1), at: toIso(server.clock.now() - SECOND) };
      assert.equal(await send(driver, fixes.at(-1)), 0);
      assert.equal(await send(driver, fixes[0]), 0);
      assert.equal(await send(driver, { ...next, at: record.pausedAt }), 0);
      assert.equal(await send(driver, next), 1);
      assert.deepEqual(await trail(), [...fixes, next]);
    }
  });

  test('the firm gains the starter forms, and its old tasks and proofs have none', async () => {
    const names = (await list('/forms')).map(({ name }) => name);
    assert.deepEqual(names, ['Left in a safe place', 'Chilled goods', 'Van check']);
    const [pod] = await list(`/tasks/${record.tasks.sugar}/pods`);
    assert.deepEqual([(await task('sugar')).form, pod.form, pod.answers], [null, null, []]);
  });

  test('a thread goes on from its read marks', async () => {
    await clients.dispatcher.post('/messages', { threadId: ben.id, text: 'After the upgrade' });
    const [{ unread, lastMessage }] = (await ben.get('/threads')).items;
    assert.deepEqual([unread, lastMessage.text], [2, 'After the upgrade']);
  });

  test('an old upload proves a task as it stood before an old edit', async () => {
    const edited = await task('almonds');
    const seen = { version: edited.version - 1, photoKeys: [record.unattachedKey] };
    const pod = await ben.post('/pods', await proofOf(ben, edited, seen));
    assert.deepEqual([pod.reviewReason, pod.delivered[0].expectedQty], ['stock_edited', 4]);
  });

  test('open work can be finished, and joins the old in History’s search', async () => {
    const titles = async () => (await list('/history?q=deliver&status=completed')).map(({ title }) => title);
    const earlier = await titles();
    const act = (person, { id, version }, action, body) =>
      person.post(`/tasks/${id}/${action}`, { version, ...body });

    const sentAgain = await act(admin, await task('eggs'), 'reassign', { assigneeId: zoe.id });
    for (const open of [sentAgain, await task('cocoa')]) {
      const started = await act(zoe, await act(zoe, open, 'accept'), 'start');
      await zoe.post('/pods', await proofOf(zoe, started));
    }
    const [waiting] = await list(`/tasks/${record.tasks.sugar}/pods`);
    await admin.post(`/pods/${waiting.id}/review`, { decision: 'accept' });

    const added = ['Deliver eggs', 'Deliver cocoa', 'Deliver sugar'];
    assert.deepEqual((await titles()).sort(), [...earlier, ...added].sort());
  });

  test('weeks later old tasks have expired and old fixes are gone, but no attached file', async () => {
    server.clock.advance(40 * DAY);
    await server.app.runHousekeeping();
    const login = { email: admin.user.email, password: record.password };
    admin = createClient(server, await createClient(server).post('/auth/login', login));

    assert.equal((await task('oats')).status, 'expired');
    assert.deepEqual(await list(repliesTo(`/users/${ben.id}/trail`)[0].path), []);
    const attached = repliesTo('/media/').filter(({ as }) => as === 'admin');
    await assertRepliesKept({ admin }, attached);
  });
}

for (const release of RELEASES) {
  describe(`data of ${release}, on SQLite`, () => upgradeSuite(release, 'SQLite'));
  describe(`data of ${release}, on PostgreSQL`, NEEDS_POSTGRES, () => upgradeSuite(release, 'PostgreSQL'));
}
