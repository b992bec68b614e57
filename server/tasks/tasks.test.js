import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso, toMs } from '../clock.js';
import * as replies from '../http/replies.js';
import { signInAgain, taskDetails } from '../test/fixtures.js';
import { onBothDatabases } from '../test/harness.js';
import { proofOf, upload } from '../test/proofFixtures.js';
import { createTask } from './commands.js';

const LINES = {
  steps: [{ text: 'Ring' }, { text: 'Unload' }],
  stock: [{ sku: 'F1', description: 'Flour', expectedQty: 4 }],
  costs: [{ label: 'Delivery', amountMinor: 1250, currency: 'EUR' }],
};

const act = (client, task, action, body) =>
  client.post(`/tasks/${task.id}/${action}`, { version: task.version, ...body });
const eventTypes = async (client, task) =>
  (await client.get(`/tasks/${task.id}/events`)).items.map((event) => event.type);
const counters = ({ version, revision, attempt }) => [version, revision, attempt];

onBothDatabases('tasks', (server) => {
  async function team() {
    const org = await server.createOrg();
    return { org, admin: org.admin, driver: await org.addDriver(), other: await org.addDriver() };
  }

  test('a window over a year is refused, but a stored one can be worked and corrected', async () => {
    const { admin, driver } = await team();
    const now = server.clock.now();
    const details = taskDetails(now, { windowEnd: toIso(now + 3650 * DAY), assigneeId: driver.id });
    const assertRefused = async (...request) =>
      assert.match((await admin.refused('validation', ...request)).fields.windowEnd, /longer than a year/);
    await assertRefused('POST', '/tasks', details);

    const stored = await server.app.write((trx) => createTask(trx, admin.user, details));
    const url = `/tasks/${stored.id}`;
    const edited = await admin.patch(url, {
      ...details,
      assigneeId: undefined,
      version: 1,
      title: 'Deliver rye',
    });
    const { version } = await act(driver, await act(driver, edited, 'accept'), 'start');
    await assertRefused('PATCH', url, { version, windowEnd: toIso(now + 366 * DAY + 1) });
    await admin.patch(url, { version, windowEnd: toIso(now + 366 * DAY) });
  });

  test('a task goes from draft to failed, with its counters, events and frames', async () => {
    const { org, admin, driver, other } = await team();
    const [board, phone, bystander] = await Promise.all([admin, driver, other].map((each) => each.socket()));
    let task = await org.addTask(LINES);
    replies.task.strict().parse(task);
    assert.deepEqual([task.status, ...counters(task)], ['draft', 1, 1, 0]);

    task = await act(admin, task, 'reassign', { assigneeId: driver.id });
    assert.equal((await phone.next('push')).kind, 'assigned');
    await driver.refused('invalid_transition', 'POST', `/tasks/${task.id}/start`, { version: task.version });
    await driver.post('/tasks/seen', { ids: [task.id, 'unknown'] });
    assert.ok((await admin.get(`/tasks/${task.id}`)).seenAt);
    task = await act(driver, await act(driver, task, 'accept'), 'start');
    assert.deepEqual([task.vehicleId, ...counters(task)], [driver.user.vehicleId, 4, 5, 1]);

    await driver.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
    const toll = { label: 'Toll', amountMinor: 300, currency: 'EUR' };
    await driver.refused('validation', 'POST', `/tasks/${task.id}/costs`, { ...toll, currency: 'GBP' });
    task = await driver.post(`/tasks/${task.id}/costs`, toll);
    assert.deepEqual(
      [task.steps[0].done, task.costs[1].addedBy, ...counters(task)],
      [true, driver.id, 4, 7, 1],
    );

    await driver.refused('validation', 'POST', `/tasks/${task.id}/fail`, {
      version: 4,
      reason: 'other',
      note: 'no',
    });
    task = await act(driver, task, 'fail', { reason: 'refused' });
    assert.deepEqual(await board.next('task.updated', ({ status }) => status === 'failed'), task);
    assert.deepEqual(await eventTypes(admin, task), ['created', 'assigned', 'accepted', 'started', 'failed']);
    assert.equal((await admin.get('/activity')).items[0].type, 'failed');
    assert.equal((await admin.get(`/activity?actorId=${driver.id}&from=${task.createdAt}`)).items.length, 3);
    assert.deepEqual(await bystander.received('task.updated'), []);
    await other.refused('not_found', 'GET', `/tasks/${task.id}`);
    await (await server.createOrg()).admin.refused('not_found', 'GET', `/tasks/${task.id}/events`);
  });

  test('starting needs a vehicle of the organisation', async () => {
    const { org, driver } = await team();
    await driver.patch('/me', { vehicleId: null });
    const task = await org.taskFor(driver, 'accepted');
    const start = (vehicleId) => ['POST', `/tasks/${task.id}/start`, { version: task.version, vehicleId }];
    await driver.refused('vehicle_required', ...start());
    await driver.refused('validation', ...start((await team()).driver.user.vehicleId));
    assert.equal((await driver.request(...start(driver.user.vehicleId))).body.status, 'in_progress');
  });

  test('of 50 simultaneous accepts exactly one wins, and the others lose the card', async () => {
    const { org, admin, other } = await team();
    const groupIds = [(await admin.post('/groups', { name: 'North' })).id];
    const drivers = await Promise.all(Array.from({ length: 50 }, () => org.addUser('driver', { groupIds })));
    const phones = await Promise.all(drivers.slice(0, 2).map((each) => each.socket()));
    const task = await org.addTask({ groupId: groupIds[0] });
    const accept = ['POST', `/tasks/${task.id}/accept`, { version: task.version }];

    const answers = await Promise.all(drivers.map((each) => each.request(...accept)));
    assert.equal(answers.filter(({ status }) => status === 200).length, 1);
    assert.equal(answers.filter(({ body }) => body.code === 'already_taken').length, 49);
    const loser = answers.findIndex(({ status }) => status === 409);
    assert.deepEqual(await phones[loser].next('task.updated', (data) => data.removed), {
      id: task.id,
      revision: 2,
      removed: true,
    });
    assert.deepEqual((await drivers[loser].get('/tasks')).items, []);
    await drivers[loser].refused('already_taken', 'POST', accept[1], { version: 2 });
    await other.refused('not_found', ...accept);
  });

  test('reassigning starts a new attempt, pushes to the new driver and tells the former one', async () => {
    const { org, admin, driver, other } = await team();
    const held = await org.taskFor(driver, 'in_progress', LINES);
    await driver.put(`/tasks/${held.id}/steps/${held.steps[0].id}`, { done: true });
    const [former, next] = [await driver.socket(), await other.socket()];

    const task = await act(admin, held, 'reassign', { assigneeId: other.id, note: 'Closer' });
    assert.equal(task.lastEvent.recipientName, (await other.get('/me')).displayName);
    assert.deepEqual([task.attempt, task.vehicleId, task.steps[0].done], [2, null, false]);
    assert.equal((await next.next('push')).kind, 'reassigned');
    assert.equal((await former.next('task.updated')).removed, true);
    assert.match((await former.next('message.new')).text, /Deliver flour.*reassigned/);
    await driver.refused('not_found', 'GET', `/tasks/${task.id}?attempt=1`);
    await driver.refused('not_found', 'POST', `/tasks/${task.id}/accept`, { version: task.version });

    await driver.patch('/me', { pushEnabled: false });
    const back = await act(admin, task, 'reassign', { assigneeId: driver.id });
    assert.deepEqual(await former.received('push'), []);
    const stale = await driver.refused('stale_version', 'POST', `/tasks/${task.id}/accept`, {
      version: back.version,
      attempt: 1,
    });
    assert.deepEqual(stale.task, back);
  });

  test('a driver who rejected keeps that attempt as it stood, and sees nothing later', async () => {
    const { org, admin, driver, other } = await team();
    const assigned = await org.taskFor(driver);
    await driver.refused('validation', 'POST', `/tasks/${assigned.id}/reject`, { version: 1 });
    const rejected = await act(driver, assigned, 'reject', { reason: 'out_of_area' });
    assert.deepEqual((await admin.get('/tasks?needsAction=true')).items, [rejected]);
    const edited = await admin.patch(`/tasks/${rejected.id}`, {
      version: rejected.version,
      title: 'Something else',
    });
    await act(admin, edited, 'reassign', { assigneeId: other.id });

    assert.deepEqual((await admin.get('/tasks?needsAction=true')).items, []);
    assert.deepEqual((await driver.get('/history?q=flour')).items, [rejected]);
    assert.deepEqual(await driver.get(`/tasks/${rejected.id}?attempt=1`), rejected);
    assert.equal((await driver.get(`/tasks/${rejected.id}/events?attempt=1`)).items.at(-1).type, 'rejected');
    await driver.refused('not_found', 'GET', `/tasks/${rejected.id}`);
    await driver.refused('not_found', 'GET', `/tasks/${rejected.id}?attempt=2`);
    assert.deepEqual((await other.get('/history')).items, []);
  });

  test('editing or withdrawing a rejected or failed task takes it from its former driver', async () => {
    const { org, admin, driver } = await team();
    const edit = ({ id, version }) => admin.patch(`/tasks/${id}`, { version, title: 'Private' });
    const withdraw = (task) => act(admin, task, 'withdraw', { note: 'Private' });
    const rejected = await act(driver, await org.taskFor(driver), 'reject', { reason: 'out_of_area' });
    const failed = await act(driver, await org.taskFor(driver, 'in_progress'), 'fail', { reason: 'refused' });
    const phone = await driver.socket();
    const changed = [await edit(rejected), await withdraw(failed)];
    await edit(changed[1]);

    assert.deepEqual(
      await phone.received('task.updated'),
      changed.map(({ id, revision }) => ({ id, revision, removed: true })),
    );
    assert.deepEqual((await driver.get('/tasks')).items, []);
    assert.deepEqual((await driver.get('/history')).items, [failed, rejected]);
    for (const stood of [rejected, failed]) {
      const url = `/tasks/${stood.id}`;
      for (const tail of ['', '/events']) await driver.refused('not_found', 'GET', url + tail);
      await driver.refused('not_found', 'POST', `${url}/accept`, { version: 1 });
      assert.deepEqual(await driver.get(`${url}?attempt=1`), stood);
    }
    const again = await act(admin, changed[0], 'reassign', { assigneeId: driver.id });
    assert.deepEqual(await driver.get(`/tasks/${again.id}`), again);
  });

  test('an edit unticks a rewritten step, and keeps other progress, a driver’s costs, and what it does not name', async () => {
    const { org, admin, driver } = await team();
    const { id, version, steps, stock } = await org.taskFor(driver, 'accepted', {
      ...LINES,
      priority: 'high',
    });
    for (const step of steps) await driver.put(`/tasks/${id}/steps/${step.id}`, { done: true });
    await driver.post(`/tasks/${id}/costs`, { label: 'Toll', amountMinor: 300, currency: 'EUR' });
    await admin.refused('validation', 'PATCH', `/tasks/${id}`, { version, windowEnd: toIso(0) });

    const edited = await admin.patch(`/tasks/${id}`, {
      version,
      steps: [{ text: 'Park' }, { id: steps[1].id, text: 'Unload gently' }, { text: 'Ring' }],
      stock: [{ ...LINES.stock[0], expectedQty: 9 }],
      costs: [],
    });
    assert.deepEqual(
      edited.steps.slice(1).map((step) => [step.id, step.order, step.done]),
      [
        [steps[1].id, 1, false],
        [steps[0].id, 2, true],
      ],
    );
    await driver.refused('not_found', 'PUT', `/tasks/${id}/steps/${steps[1].id}`, {
      done: true,
      text: 'Unload',
    });
    assert.deepEqual(edited.stock, [{ ...stock[0], expectedQty: 9 }]);
    assert.deepEqual(
      [edited.costs.map((cost) => cost.label), edited.priority, edited.version],
      [['Toll'], 'high', version + 1],
    );
    await driver.refused('stale_version', 'POST', `/tasks/${id}/start`, { version });
  });

  test('an edit of a task that is out tells its driver what changed, and one that changes nothing tells nobody', async () => {
    const { org, admin, other } = await team();
    const groupIds = [(await admin.post('/groups', { name: 'North' })).id];
    const members = [await org.addDriver({ groupIds }), await org.addDriver({ groupIds })];
    let task = await act(members[0], await org.addTask({ ...LINES, groupId: groupIds[0] }), 'accept');
    const [phone, colleague] = await Promise.all(members.map((each) => each.socket()));
    const edit = (changes) => admin.patch(`/tasks/${task.id}`, { version: task.version, ...changes });

    task = await edit({ ...LINES, address: task.address });
    const wordings = server.app.db.selectFrom('task_edits').select('version').where('taskId', '=', task.id);
    assert.deepEqual(await wordings.execute(), []);
    task = await edit({ address: '14 Mill Lane', priority: 'high' });
    task = await edit({ priority: 'low' });
    assert.deepEqual(
      (await phone.received('push')).map(({ kind, taskId, body }) => [kind, taskId, body]),
      [
        ['edited', task.id, 'Deliver flour · Address, Priority'],
        ['edited', task.id, 'Deliver flour · Priority'],
      ],
    );
    assert.deepEqual(await colleague.received('push'), []);
    assert.deepEqual((await members[0].get(`/tasks/${task.id}`)).changes, [
      { detail: 'address', version: 4, was: { address: '12 Mill Lane' } },
      { detail: 'priority', version: 5 },
    ]);

    task = await act(admin, task, 'reassign', { assigneeId: other.id, note: 'Ring first' });
    task = await act(other, task, 'accept');
    assert.deepEqual([task.changes, task.dispatchNote], [[], 'Ring first']);
    assert.equal((await act(admin, task, 'reassign', { assigneeId: other.id })).dispatchNote, null);
  });

  test('withdrawing returns a task to draft and takes it off the board', async () => {
    const { org, admin, driver } = await team();
    const task = await act(admin, await org.taskFor(driver, 'accepted'), 'withdraw');
    assert.equal(task.status, 'draft');
    assert.deepEqual((await admin.get('/tasks?outstanding=true')).items, []);
    assert.deepEqual((await driver.get('/tasks')).items, []);
  });

  test('an action’s time is its own, held between the previous one and now', async () => {
    const { org, driver } = await team();
    let task = await org.taskFor(driver);
    server.clock.advance(HOUR);
    const at = toIso(toMs(task.sentAt) + 10 * MINUTE);
    task = await act(driver, task, 'accept', { at });
    assert.ok(task.lastEvent.at === at && task.lastEvent.receivedAt > at);
    task = await act(driver, task, 'start', { at: toIso(0) });
    assert.equal(task.startedAt, at);
    task = await act(driver, task, 'fail', { reason: 'damaged', at: toIso(server.clock.now() + DAY) });
    assert.ok(task.finishedAt <= task.lastEvent.receivedAt);
  });

  test('expiry is right whenever it is read, and happens once', async () => {
    const { org, admin, driver } = await team();
    const [read, listed] = [await org.taskFor(driver, 'accepted'), await org.taskFor(driver)];
    const underWay = await org.taskFor(driver, 'in_progress');
    server.clock.advance(25 * HOUR);
    assert.deepEqual((await driver.get('/history')).items, []);
    server.clock.advance(2 * HOUR);

    const late = await driver.refused('stale_version', 'POST', `/tasks/${read.id}/start`, {
      version: read.version,
    });
    assert.equal(late.task.status, 'expired');
    assert.equal((await driver.get(`/tasks/${read.id}`)).status, 'expired');
    const lists = await Promise.all(
      [driver, admin, driver].map((each) => each.get('/history?status=expired')),
    );
    for (const { items } of lists)
      assert.deepEqual(
        items.map((task) => task.id),
        [listed.id, read.id],
      );
    assert.deepEqual(await eventTypes(admin, listed), ['created', 'assigned', 'expired']);
    assert.equal((await admin.get(`/tasks/${underWay.id}`)).status, 'in_progress');
  });

  test('a repeat gets the first reply, after a restart too; a refusal is not remembered', async () => {
    const { org, admin, driver } = await team();
    const key = { 'idempotency-key': 'action-1' };
    const create = ['POST', '/tasks', taskDetails(server.clock.now(), { assigneeId: driver.id }), key];
    const [first, second] = await Promise.all([admin.request(...create), admin.request(...create)]);
    assert.deepEqual([second.status, second.body], [201, first.body]);

    const path = `/tasks/${first.body.id}/accept`;
    await driver.refused('stale_version', 'POST', path, { version: 9 }, key);
    const accepted = await driver.post(path, { version: 1 }, key);
    await server.restart();
    assert.deepEqual(await driver.post(path, { version: 1 }, key), accepted);
    assert.deepEqual((await org.admin.get('/tasks')).items, [accepted]);
  });

  test('for 35 days, packed or not, a key gives its reply to the same body and refuses another', async () => {
    const desk = await (await server.createOrg()).addUser('dispatcher');
    const key = { 'idempotency-key': 'order-1' };
    const order = taskDetails(server.clock.now());
    const first = await desk.post('/tasks', order, key);
    const later = async (ms) => {
      server.clock.advance(ms);
      await server.app.runHousekeeping();
      return signInAgain(server, desk);
    };
    const rowsOf = (table) => server.app.db.selectFrom(table).select('id').execute();

    for (const ms of [0, 2 * HOUR, 34 * DAY]) {
      const client = await later(ms);
      const reordered = Object.fromEntries(Object.entries(order).reverse());
      const { status, body } = await client.request('POST', '/tasks', reordered, key);
      assert.deepEqual([status, body], [201, first]);
      await client.refused('key_reused', 'POST', '/tasks', { ...order, title: 'Another order' }, key);
    }
    assert.deepEqual(await rowsOf('idempotency_keys'), []);

    const client = await later(DAY);
    assert.deepEqual([await rowsOf('reply_packs'), await rowsOf('packed_keys')], [[], []]);
    assert.notEqual((await client.post('/tasks', order, key)).id, first.id);
  });

  test('a retry may change its version and its media keys, and nothing else', async () => {
    const { org, driver } = await team();
    const headers = { 'idempotency-key': 'action-2' };
    async function retry(path, body, allowed, ...refused) {
      const first = await driver.post(path, body, headers);
      assert.deepEqual(await driver.post(path, { ...body, ...allowed }, headers), first);
      for (const other of refused)
        await driver.refused('key_reused', 'POST', path, { ...body, ...other }, headers);
    }
    const [failed, proved] = [
      await org.taskFor(driver, 'in_progress'),
      await org.taskFor(driver, 'in_progress'),
    ];
    const [key, newKey] = [await upload(driver), await upload(driver)];
    const report = { version: failed.version, reason: 'damaged', photoKeys: [key] };
    await retry(`/tasks/${failed.id}/fail`, report, { version: 1, photoKeys: [] }, { note: 'Split' });
    const message = { threadId: driver.id, text: 'Look', photoKey: key };
    await retry('/messages', message, { photoKey: newKey }, { at: failed.updatedAt }, { text: 'See' });
    await retry(
      '/pods',
      await proofOf(driver, proved, { photoKeys: [key], photoDetails: [{ key }] }),
      { photoKeys: [newKey], photoDetails: [{ key: newKey }] },
      { note: 'Left next door' },
      { photoDetails: [{ key, caption: 'Dented' }] },
      { signatureLost: true },
    );
  });
});
