import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothDatabases } from '../test/harness.js';

onBothDatabases('what a closed app relies on', (server) => {
  test('the news mark changes with whatever a driver should hear of, and with nothing else', async () => {
    const org = await server.createOrg();
    const { admin } = org;
    const groupId = (await admin.post('/groups', { name: 'North' })).id;
    const [driver, colleague] = [await org.addDriver({ groupIds: [groupId] }), await org.addDriver()];
    const mark = async () => (await driver.post('/positions?news=true', { positions: [] })).news;
    const change = async (what, step, isNews = true) => {
      const before = await mark();
      const result = await step();
      assert.equal((await mark()) !== before, isNews, what);
      return result;
    };
    const write = ({ id }) => admin.post('/messages', { threadId: id, text: 'Call me' });
    const reassign = ({ id, version }, to) =>
      admin.post(`/tasks/${id}/reassign`, { version, assigneeId: to.id });

    let task = await change('assigned', () => org.taskFor(driver));
    task = await change('edited', () =>
      admin.patch(`/tasks/${task.id}`, { version: task.version, instructions: 'Side door' }),
    );
    task = await change('away and back', async () => reassign(await reassign(task, colleague), driver));
    await change('taken away', () => reassign(task, colleague));
    await change('offered', () => org.addTask({ groupId }));
    await change('a message', () => write(driver));
    await change('a setting', () => driver.patch('/me', { pushEnabled: false }));
    await change('another’s task', () => org.taskFor(colleague), false);
    await change('another’s message', () => write(colleague), false);
    assert.deepEqual(await driver.post('/positions', { positions: [] }), { stored: 0, ignored: 0 });
  });

  test('the app’s pause is told from the driver’s own, and never replaces it', async () => {
    const driver = await (await server.createOrg()).addDriver();
    const byApp = { sharingLocation: false, pausedFor: 'later_day' };
    for (const [changes, expected] of [
      [byApp, null],
      [{ sharingLocation: true, pausedFor: 'later_day' }, null],
      [byApp, 'later_day'],
      [{ pushEnabled: false }, 'later_day'],
      [byApp, 'later_day'],
      [{ sharingLocation: true }, null],
      [byApp, 'later_day'],
      [{ sharingLocation: false }, null],
    ]) {
      assert.equal((await driver.patch('/me', changes)).pausedFor, expected, JSON.stringify(changes));
    }
    await driver.refused('validation', 'PATCH', '/me', { sharingLocation: false, pausedFor: 'lunch' });
  });
});
