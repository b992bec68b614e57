// Every receiver is started here, on loopback. The harness allows 127.0.0.1 and no other name for it.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Webhook } from 'standardwebhooks';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../clock.js';
import { loadConfig } from '../../config.js';
import { createTask } from '../../tasks/commands.js';
import { spawnServer } from '../../test/command.js';
import { taskDetails } from '../../test/fixtures.js';
import { NEEDS_POSTGRES, onBothDatabases, suiteServer } from '../../test/harness.js';
import { eventually } from '../../test/mixedLoad.js';
import { proofOf } from '../../test/proofFixtures.js';
import { NEVER, startReceiver } from '../integrations.fixture.js';
import * as replies from '../replies.js';

const typesOf = (requests) => requests.map(({ type }) => type.replace('task.', ''));
const edit = (client, { id, version }) => client.patch(`/tasks/${id}`, { version, title: `Edit ${version}` });

/** A receiver, and a webhook to it. */
async function listen(t, admin, { answer, ...settings } = {}) {
  const receiver = await startReceiver(answer);
  t.after(receiver.close);
  const webhook = replies.newWebhook.parse(await admin.post('/webhooks', { url: receiver.url, ...settings }));
  const path = `/webhooks/${webhook.id}`;
  const deliveries = async (query = '') =>
    (await admin.get(`${path}/deliveries${query}`)).items
      .map((item) => replies.delivery.parse(item))
      .reverse();
  const delivery = (fits) => eventually('a delivery', async () => (await deliveries()).find(fits));
  return Object.assign(receiver, {
    id: webhook.id,
    secret: webhook.secret,
    path,
    deliveries,
    delivery,
    took: (count) => eventually(`${count} webhooks`, () => receiver.taken.length >= count && receiver.taken),
    async tested() {
      const { id } = await admin.post(`${path}/test`);
      return delivery((each) => each.id === id && each.state !== 'waiting');
    },
  });
}

onBothDatabases('webhooks', (server) => {
  test('every event of a task arrives signed and in order, arrivals too, and only where it is wanted', async (t) => {
    const [{ admin, addDriver, taskFor }, foreign] = [await server.createOrg(), await server.createOrg()];
    const [all, theirs] = [await listen(t, admin), await listen(t, foreign.admin)];
    const proofs = await listen(t, admin, { events: ['task.completed'], withLink: true });
    const driver = await addDriver();
    await driver.patch('/me', { sharingLocation: true });
    const undone = (trx) =>
      createTask(trx, admin.user, taskDetails(trx.now())).then(() => assert.fail('Undone'));
    await assert.rejects(server.app.write(undone), /Undone/);

    const task = await taskFor(driver, 'in_progress');
    server.clock.advance(2 * MINUTE);
    const fixAt = (ago) => ({
      lat: task.lat,
      lng: task.lng,
      accuracyM: 5,
      at: toIso(server.clock.now() - ago * SECOND),
    });
    await driver.post('/positions', { positions: [90, 60, 30, 0].map(fixAt) });
    await driver.post('/pods', await proofOf(driver, task, { capturedAt: toIso(server.clock.now()) }));

    const taken = await all.took(6);
    assert.deepEqual(typesOf(taken), ['created', 'assigned', 'accepted', 'started', 'arrived', 'completed']);
    const events = (await admin.get(`/tasks/${task.id}/events`)).items;
    assert.deepEqual(
      taken.map(({ raw, headers }) => new Webhook(all.secret).verify(raw, headers).data.event),
      events,
    );
    assert.throws(() => new Webhook(proofs.secret).verify(taken[0].raw, taken[0].headers));
    assert.equal(taken[4].data.task.arrivedAt, events[4].at);
    assert.deepEqual(JSON.parse(taken[5].raw), {
      type: 'task.completed',
      timestamp: events[5].at,
      data: { task: await admin.get(`/tasks/${task.id}`), event: events[5] },
    });

    await Promise.all([proofs.took(1), theirs.tested()]);
    assert.deepEqual([typesOf(proofs.taken), typesOf(theirs.taken)], [['completed'], ['webhook.test']]);
    assert.equal(proofs.taken[0].data.link, (await admin.post(`/tasks/${task.id}/link`)).url);
  });

  test('a refused event holds back its own task alone, ever longer, through a restart and for three days', async (t) => {
    const { admin, addTask } = await server.createOrg();
    const answer = ({ type, data }) => (type === 'task.created' && data.task.reference === 'bad' ? 500 : 204);
    const shop = await listen(t, admin, { answer, withLink: true });
    const task = await edit(admin, await addTask({ reference: 'bad' }));
    const other = await addTask();
    await shop.took(1);

    let first = await shop.delivery(({ nextTryAt, tries }) => nextTryAt && tries > 0);
    const waitMs = () => Date.parse(first.nextTryAt) - Date.parse(first.triedAt);
    const triedAgain = async () =>
      (first = await shop.delivery(({ id, tries }) => id === first.id && tries > first.tries));
    const retry = () => admin.post(`${shop.path}/deliveries/${first.id}/retry`).then(triedAgain);
    for (; first.tries <= 10; await retry()) assert.equal(waitMs(), 5 * SECOND * 2 ** (first.tries - 1));
    assert.equal(waitMs(), HOUR);

    await server.restart();
    server.clock.advance(3 * DAY - 2 * HOUR);
    assert.equal((await triedAgain()).state, 'waiting');
    assert.deepEqual(
      shop.taken.map(({ data }) => data.task.id),
      [other.id],
    );
    server.clock.advance(2 * HOUR);
    assert.equal((await shop.took(2))[1].type, 'task.edited');
    const [failed] = await shop.deliveries('?state=failed');
    assert.deepEqual([failed.id, failed.status, failed.taskTitle], [first.id, 500, task.title]);
    assert.equal(replies.listedWebhook.strict().parse((await admin.get('/webhooks')).items[0]).failed, 1);

    await admin.delete(`/tasks/${task.id}/link`);
    shop.answer = () => 200;
    await admin.post(`${shop.path}/retry`);
    const { headers, data } = (await shop.took(3))[2];
    assert.deepEqual([headers['webhook-id'], data.task.version, data.link], [first.id, 1, null]);
    await server.guest.post('/stand-in/clock', { advanceMs: 28 * DAY });
    assert.deepEqual(await server.app.db.selectFrom('webhook_deliveries').select('id').execute(), []);
  });

  test('a receiver that never answers delays no write and no other; a new address gets what waits', async (t) => {
    const { admin, addTask } = await server.createOrg();
    const [silent, quick] = [await listen(t, admin, { answer: () => NEVER }), await listen(t, admin)];
    await Promise.all(Array.from({ length: 40 }, () => addTask()));
    await quick.took(40);
    await eventually('its share of connections', () => silent.requests.length >= 32);
    await admin.delete(quick.path);

    silent.close();
    await eventually('each to fail', async () => (await silent.deliveries()).every(({ problem }) => problem));
    await admin.patch(silent.path, { url: quick.url });
    await addTask();
    assert.equal((await quick.took(81)).length, 81);
    const left = server.app.db
      .selectFrom('webhook_deliveries')
      .select('body')
      .where('webhookId', 'in', [silent.id, quick.id]);
    await eventually('the bodies, and the deleted webhook’s rows, to go', async () => {
      const rows = await left.execute();
      return rows.length === 41 && rows.every(({ body }) => body === null);
    });
  });
});

onBothDatabases('webhooks through a restart', (server) => {
  test('after kill -9 none is missing, and the one that was on its way keeps its id', async (t) => {
    const { admin, addTask } = await server.createOrg();
    const shop = await listen(t, admin, { answer: () => NEVER });
    await server.close();
    const doomed = await spawnServer({ ...server.storage.env, WEBHOOK_ALLOW: `127.0.0.1:${shop.port}` });
    t.after(() => doomed.stop('SIGKILL'));
    server.url = doomed.url;
    await edit(admin, await edit(admin, await addTask()));
    await eventually('the first try', () => shop.requests.length > 0);
    await doomed.stop('SIGKILL');

    shop.answer = () => 204;
    server.clock.advance(30 * SECOND);
    await server.restart();
    await server.app.jobs.look();
    assert.deepEqual(
      (await shop.took(3)).map(({ data }) => data.task.version),
      [1, 2, 3],
    );
    assert.equal(shop.taken[0].headers['webhook-id'], shop.requests[0].headers['webhook-id']);
  });

  test('nothing waits for the time that a fast clock showed', async (t) => {
    const { admin, addTask } = await server.createOrg();
    const shops = [
      await listen(t, admin, { answer: () => 500 }),
      await listen(t, admin, { answer: () => NEVER }),
    ];
    server.clock.advance(2 * DAY);
    await addTask();
    await shops[0].delivery(({ nextTryAt }) => nextTryAt);
    await server.close();
    for (const shop of shops) shop.answer = () => 204;
    server.clock.advance(Date.now() - server.clock.now());
    await server.restart();
    for (const shop of shops) assert.deepEqual(typesOf(await shop.took(1)), ['created']);
  });
});

describe('webhooks with two servers', NEEDS_POSTGRES, () => {
  const server = suiteServer('PostgreSQL');

  test('each event arrives once and in its task’s order, whichever server wrote it', async (t) => {
    const { admin, addTask } = await server.createOrg();
    const peer = await server.startPeer();
    t.after(peer.close);
    const shop = await listen(t, admin);
    async function work() {
      let task = await addTask();
      for (const each of [peer, server, peer, server]) task = await edit(admin.on(each), task);
      return task.id;
    }
    const ids = await Promise.all(Array.from({ length: 8 }, work));
    await eventually('all to be sent', async () => (await shop.deliveries('?state=waiting')).length === 0);
    for (const id of ids) {
      const versions = shop.requests.flatMap(({ data: { task } }) => (task.id === id ? task.version : []));
      assert.deepEqual(versions, [1, 2, 3, 4, 5]);
    }
  });
});

describe('where a webhook may go', () => {
  const server = suiteServer('SQLite');
  const allow = (WEBHOOK_ALLOW) => (server.config.webhookAllow = loadConfig({ WEBHOOK_ALLOW }).webhookAllow);

  test('a private or plain address is refused on saving and on connecting, unless it is allowed', async (t) => {
    const { admin } = await server.createOrg();
    const shop = await listen(t, admin);
    const at = (start) => `${start}:${shop.port}/hook`;
    const refusals = [
      ['http://127.0.0.1', /https:/],
      ...['https://127.0.0.1', 'https://2130706433', 'https://localhost'].map((start) => [start, /public/]),
    ];
    for (const [start, sentence] of refusals) {
      allow(' LOCALHOST, 127.0.0.1,');
      await admin.patch(shop.path, { url: at(start) });
      allow('');
      for (const route of [
        ['POST', '/webhooks'],
        ['PATCH', shop.path],
      ])
        assert.match((await admin.refused('validation', ...route, { url: at(start) })).fields.url, sentence);
      assert.match((await shop.tested()).problem, sentence);
    }
    for (const hosts of ['localhost', `127.0.0.1:${new URL(server.url).port}`]) {
      allow(hosts);
      await admin.refused('validation', 'POST', '/webhooks', { url: shop.url });
    }
    assert.equal(shop.connections, 0);

    allow('localhost');
    await admin.patch(shop.path, { url: at('http://localhost') });
    assert.equal((await shop.tested()).state, 'delivered');

    assert.throws(() => allow(shop.url), /WEBHOOK_ALLOW must be host names/);
    allow('127.0.0.1');
    for (const odd of [{ url: at('ftp://127.0.0.1') }, { events: ['task.complete'] }, { events: [] }])
      await admin.refused('validation', 'POST', '/webhooks', { url: shop.url, ...odd });
  });

  test('a test says what went wrong, and follows no redirect', async (t) => {
    const { admin } = await server.createOrg();
    const [shop, elsewhere] = [await listen(t, admin), await listen(t, admin)];
    shop.answer = (_request, response) => response.setHeader('location', elsewhere.url) && 307;
    const { state, problem } = await shop.tested();
    assert.deepEqual([state, elsewhere.connections], ['failed', 0]);
    assert.match(problem, /307, and redirects are not followed/);

    shop.answer = (_request, response) => (response.write(Buffer.alloc(100_000)), NEVER);
    assert.equal((await shop.tested()).state, 'delivered');
    shop.answer = (_request, response) => response.destroy() && NEVER;
    assert.match((await shop.tested()).problem, /closed the connection/);
    shop.answer = () => NEVER;
    server.config.webhookPatienceMs = 50;
    assert.match((await shop.tested()).problem, /did not answer in time/);
  });
});
