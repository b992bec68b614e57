import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, button, eventually, PHONE, sees, seesNo, text } from './support/browser.js';
import { DEPOT, north } from './support/firm.js';
import { browserSuite } from './support/suite.js';

const MINUTE_MS = 60_000;
const suite = browserSuite();

/** The browser's notifications, which a headless one does not show, and a tab that can be put in the background. */
const doubleNotifications = (page) =>
  page.addInitScript(() => {
    globalThis.notices = [];
    globalThis.document.hasFocus = () => !globalThis.inBackground;
    globalThis.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(title, { body }) {
        globalThis.notices.push(Object.assign(this, { title, body, close() {} }));
      }
    };
  });

test('exceptions reach a background tab once each, are acknowledged for all, and are mended from their cards', async () => {
  const firm = await suite.firm();
  const { admin } = firm;
  const [alex, bo] = [
    await firm.addDriver('Alex Wheeler', { sharing: true }),
    await firm.addDriver('Bo Carter'),
  ];
  const tasks = [];
  for (const [index, title] of ['Deliver flour', 'Deliver yeast', 'Deliver salt'].entries())
    tasks.push(await firm.addTask({ title, ...north(DEPOT, index + 1), customerPhone: '01632 960123' }));
  const plan = { driverId: alex.id, startAt: new Date().toISOString(), taskIds: tasks.map(({ id }) => id) };
  const draft = await admin.post('/rounds', plan);
  const { id, version } = await admin.post(`/rounds/${draft.id}/send`, { version: draft.version });
  await alex.post(`/rounds/${id}/accept`, { version });

  const desk = await suite.open(admin, { path: 'activity', prepare: doubleNotifications });
  const phone = await suite.open(await firm.addDispatcher(), { viewport: PHONE });
  const hasTitle = (title) =>
    eventually(async () => assert.equal(await desk.title(), `${title} · Driver Dispatch`));
  const notices = () => desk.evaluate(() => globalThis.notices.map(({ title }) => title));
  const activity = desk.getByRole('group', { name: 'Activity' });
  await sees(activity, '3 stops');
  await seesNo(activity, 'Assigned to Alex Wheeler');
  await text(activity, '6 events in this round').click();
  await sees(activity, 'Assigned to Alex Wheeler');
  await button(desk, 'Notify me in other tabs').click();
  await seesNo(desk, 'Notify me in other tabs');
  await desk.getByLabel('History', { exact: true }).click();
  await desk.evaluate(() => (globalThis.inBackground = true));

  await alex.act(tasks[0], 'start');
  await alex.act(tasks[0], 'fail', { reason: 'refused' });
  await hasTitle('(1) History');
  await button(phone, 'Activity, 1 exception').click();
  await button(phone, 'Call customer').waitFor();
  await assertAccessible(phone);
  await button(phone, 'Acknowledge: Stop failed, Deliver flour · Alex Wheeler').click();
  await hasTitle('History');

  await firm.anyone.post('/stand-in/clock', { advanceMs: 11 * MINUTE_MS });
  await hasTitle('(1) History');
  assert.deepEqual(await notices(), ['Stop failed', 'Silent on shift']);
  await desk.evaluate(() => globalThis.notices[1].onclick());
  await text(activity, '1 exception not yet over').click();
  await sees(activity, /^Acknowledged by Dana Desk/);
  await assertAccessible(desk);
  await button(activity, 'Hand over').click();
  await desk.getByRole('radio', { name: /Bo Carter/ }).click();
  await button(desk, 'Give to Bo Carter').click();
  await hasTitle('Tasks');
  assert.equal((await bo.get('/tasks')).items.length, 2);
  await button(activity, 'Send again').click();
  await button(desk, 'Reassign task').waitFor();
  assert.deepEqual(
    [await notices(), desk.problems, phone.problems],
    [['Stop failed', 'Silent on shift'], [], []],
  );
});
