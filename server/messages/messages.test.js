import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, toIso } from '../clock.js';
import * as replies from '../http/replies.js';
import { onBothDatabases } from '../test/harness.js';

const unreadOf = async (client, driver) =>
  (await client.get('/threads')).items.find(({ id }) => id === driver.id).unread;

onBothDatabases('messages', (server) => {
  test('a message arrives at once, and its read tick goes back to the sender', async () => {
    const org = await server.createOrg();
    const [driver, other] = [await org.addDriver(), await org.addDriver()];
    const [board, phone, bystander] = await Promise.all(
      [org.admin, driver, other].map((each) => each.socket()),
    );
    const task = await org.taskFor(driver);
    const body = { threadId: driver.id, text: '<b>Hello</b> 🚚', taskId: task.id };
    const message = await org.admin.post('/messages', body, { 'idempotency-key': 'm1' });
    replies.message.strict().parse(message);
    assert.deepEqual([message.text, message.taskTitle, message.clientId], [body.text, task.title, 'm1']);
    assert.deepEqual(await phone.next('message.new'), message);
    assert.deepEqual(
      (await org.admin.get('/threads')).items.map((thread) => thread.lastMessage),
      [message, null],
    );

    await org.admin.post(`/threads/${driver.id}/read`);
    assert.equal(await unreadOf(driver, driver), 1);
    await driver.post(`/threads/${driver.id}/read`);
    const { readAt } = await board.next('message.read');
    assert.deepEqual((await driver.get(`/threads/${driver.id}/messages`)).items, [{ ...message, readAt }]);
    assert.equal(await unreadOf(driver, driver), 0);
    assert.deepEqual(await bystander.received('message.new'), []);
  });

  test('each dispatcher has their own unread count, and pages run newest first', async () => {
    const org = await server.createOrg();
    const [driver, dispatcher] = [await org.addDriver(), await org.addUser('dispatcher')];
    for (const text of ['one', 'two', 'three']) await driver.post('/messages', { threadId: driver.id, text });
    await dispatcher.post(`/threads/${driver.id}/read`);
    assert.deepEqual([await unreadOf(org.admin, driver), await unreadOf(dispatcher, driver)], [3, 0]);

    const first = await dispatcher.get(`/threads/${driver.id}/messages?limit=2`);
    const second = await dispatcher.get(`/threads/${driver.id}/messages?limit=2&cursor=${first.next}`);
    assert.deepEqual(
      [...first.items, ...second.items].map(({ text }) => text),
      ['three', 'two', 'one'],
    );
    assert.equal(second.next, null);
  });

  test('a read reaches only as far as it says, and a late one takes nothing back', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    for (const text of ['one', 'two', 'three'])
      await org.admin.post('/messages', { threadId: driver.id, text });
    for (const upTo of [2, 1]) await driver.post(`/threads/${driver.id}/read`, { upTo });
    const { items } = await driver.get(`/threads/${driver.id}/messages`);
    assert.deepEqual(
      items.filter(({ readAt }) => readAt).map(({ position }) => position),
      [2, 1],
    );
    assert.equal(await unreadOf(driver, driver), 1);

    await driver.post(`/threads/${driver.id}/read`, { upTo: 99 });
    await org.admin.post('/messages', { threadId: driver.id, text: 'four' });
    assert.equal(await unreadOf(driver, driver), 1);
  });

  test('a message keeps the time at which it was written, unless that lies ahead', async () => {
    const driver = await (await server.createOrg()).addDriver();
    const write = (at) => driver.post('/messages', { threadId: driver.id, text: 'Hi', at });
    const earlier = toIso(server.clock.now() - HOUR);
    assert.equal((await write(earlier)).writtenAt, earlier);
    for (const at of [undefined, toIso(server.clock.now() + HOUR)]) {
      const { writtenAt, sentAt } = await write(at);
      assert.equal(writtenAt, sentAt);
    }
  });

  test('a former driver’s thread stays listed, if anything was written in it', async () => {
    const org = await server.createOrg();
    const [left, promoted, silent] = [await org.addDriver(), await org.addDriver(), await org.addDriver()];
    for (const { id } of [left, promoted]) await org.admin.post('/messages', { threadId: id, text: 'Hi' });
    for (const { id } of [left, silent]) await org.admin.patch(`/users/${id}`, { active: false });
    await org.admin.patch(`/users/${promoted.id}`, { role: 'dispatcher' });
    const { items } = await org.admin.get('/threads');
    assert.deepEqual(
      items.map(({ id, active }) => [id, active]),
      [
        [promoted.id, false],
        [left.id, false],
      ],
    );
  });

  test('a new or promoted dispatcher starts with nothing unread, and ticks only what they open', async () => {
    const org = await server.createOrg();
    const [driver, promoted] = [await org.addDriver(), await org.addDriver()];
    const ticks = async () =>
      (await driver.get(`/threads/${driver.id}/messages`)).items.map(({ readAt }) => Boolean(readAt));
    await driver.post('/messages', { threadId: driver.id, text: 'Old' });
    const joined = await org.addUser('dispatcher');
    await org.admin.patch(`/users/${promoted.id}`, { role: 'dispatcher' });
    await driver.post('/messages', { threadId: driver.id, text: 'New' });
    assert.deepEqual(
      await Promise.all([org.admin, joined, promoted].map((each) => unreadOf(each, driver))),
      [2, 1, 1],
    );
    assert.deepEqual(await ticks(), [false, false]);
    await joined.post(`/threads/${driver.id}/read`);
    assert.deepEqual(await ticks(), [true, true]);
  });

  test('a thread belongs to its driver and their dispatchers, and links only their tasks', async () => {
    const org = await server.createOrg();
    const [driver, other] = [await org.addDriver(), await org.addDriver()];
    for (const stranger of [other, (await server.createOrg()).admin]) {
      assert.deepEqual((await stranger.get(`/threads?driverId=${driver.id}`)).items, []);
      await stranger.refused('not_found', 'GET', `/threads/${driver.id}/messages`);
      await stranger.refused('not_found', 'POST', `/threads/${driver.id}/read`);
      await stranger.refused('not_found', 'POST', '/messages', { threadId: driver.id, text: 'Hi' });
    }
    assert.deepEqual((await org.admin.get(`/threads?driverId=${driver.id}`)).items, [
      {
        id: driver.id,
        driverId: driver.id,
        driverName: 'A driver',
        active: true,
        unread: 0,
        lastMessage: null,
      },
    ]);
    const task = await org.taskFor(driver);
    await other.refused('validation', 'POST', '/messages', {
      threadId: other.id,
      text: 'Hi',
      taskId: task.id,
    });
    await org.admin.post(`/tasks/${task.id}/withdraw`, { version: task.version });
    await driver.post('/messages', { threadId: driver.id, text: 'Written offline', taskId: task.id });
  });
});
