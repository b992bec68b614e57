// The spec's acceptance checks on a task's life. The others sit with their features: proof, messages, accounts.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  button,
  eventually,
  field,
  sees,
  seesNo,
  text,
  withoutRefetching,
} from './support/browser.js';
import { DEPOT, north } from './support/firm.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const HOUR_MS = 3_600_000;
const RED = 'rgb(244, 67, 54)';

const cards = (page) => page.getByTestId('task-card').filter({ visible: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const clocks = (page) => page.getByRole('img', { name: 'Waiting to send' });
const statusOf = async (firm, { id }) => (await firm.admin.get(`/tasks/${id}`)).status;

test('Acceptance 1: group acceptance race', async () => {
  const firm = await suite.firm();
  const { id: groupId } = await firm.addGroup();
  const drivers = await Promise.all(
    ['Ana First', 'Ben Second'].map((name) => firm.addDriver(name, { groupIds: [groupId] })),
  );
  const task = await firm.addTask({ groupId });
  const [first, second] = await Promise.all(
    drivers.map((driver) => suite.open(driver, { path: 'group-tasks', at: DEPOT })),
  );
  await button(second, 'Accept Deliver flour').waitFor();
  await assertAccessible(second);

  // Both tap before either is answered; the second one's request is the slower.
  const slowRequest = new Promise((resolve) => second.route('**/accept', resolve));
  await button(second, 'Accept Deliver flour').click();
  const held = await slowRequest;
  await button(first, 'Accept Deliver flour').click();
  await sees(first, 'is now in My tasks');
  await held.continue();

  await sees(second, 'Already taken', { exact: true });
  await sees(second, 'No tasks yet');
  const { status, assigneeId } = await firm.admin.get(`/tasks/${task.id}`);
  assert.deepEqual([status, assigneeId], ['accepted', drivers[0].id]);
});

test('Acceptance 2: rejection needs a reason', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id });
  const [phone, desk] = await Promise.all([suite.open(driver, { at: DEPOT }), suite.open(firm.admin)]);
  await text(phone, 'Deliver flour').click();
  await button(phone, 'Reject').click();

  const submit = button(phone, 'Reject task');
  assert.ok(await submit.isDisabled());
  await field(phone, 'Reason').selectOption({ label: 'Other' });
  await field(phone, 'What happened').fill('No');
  await sees(phone, 'Describe the reason in 5–200 characters.');
  assert.ok(await submit.isDisabled());
  await field(phone, 'What happened').fill('The bridge is closed');
  await assertAccessible(phone);
  await submit.click();

  await sees(phone, 'Task rejected');
  await button(phone, 'Open menu').click();
  await button(phone, 'History').click();
  const entry = cards(phone).filter({ hasText: 'Other: The bridge is closed' });
  assert.equal(await entry.evaluate((card) => getComputedStyle(card).borderTopColor), RED);
  await assertAccessible(phone);

  await desk
    .getByLabel(/^Needs action\D+1\b/)
    .first()
    .click();
  await sees(desk, 'The bridge is closed');
  assert.equal(await statusOf(firm, task), 'rejected');
});

test('Acceptance 3: reassignment', async () => {
  const firm = await suite.firm();
  const [ana, ben] = await Promise.all([firm.addDriver('Ana First'), firm.addDriver('Ben Second')]);
  const task = await firm.addTask({ assigneeId: ana.id });
  await ana.act(task, 'accept');
  const [phoneA, phoneB, desk] = await Promise.all([
    suite.open(ana, { at: DEPOT }),
    suite.open(ben, { at: DEPOT }),
    suite.open(firm.admin, { path: `tasks/${task.id}` }),
  ]);
  await Promise.all([sees(phoneA, 'Deliver flour'), sees(phoneB, 'No tasks yet'), sees(phoneB, 'Connected')]);
  await sees(desk, 'Created');
  await assertAccessible(desk);

  await button(desk, 'Reassign').click();
  await button(desk, 'Reassign task').click();
  await desk.getByRole('alert').filter({ hasText: 'Choose a driver or a group.' }).waitFor();
  await field(desk.getByRole('dialog'), 'Driver').selectOption({ label: 'Ben Second' });
  await field(desk, 'Note (optional)').fill('Closer to the quay');
  await assertAccessible(desk);

  const push = phoneB.getByRole('button', { name: /reassigned/i });
  await withoutRefetching([phoneA, phoneB], async () => {
    await button(desk, 'Reassign task').click();
    await Promise.all([push.waitFor(), cards(phoneB).waitFor(), sees(phoneA, 'No tasks yet')]);
  });
  await push.click();
  await button(phoneB, 'Accept').waitFor();
  const { items: messages } = await ana.get(`/threads/${ana.id}/messages`);
  assert.match(messages[0].text, /reassigned/);
  await sees(desk, 'Closer to the quay');
});

test('Acceptance 5: vehicle required', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver('Ana First', { vehicle: false });
  const van = await firm.addVehicle();
  const task = await firm.addTask({ assigneeId: driver.id });
  await driver.act(task, 'accept');
  const phone = await suite.open(driver, { path: `tasks/${task.id}`, at: DEPOT });

  await button(phone, 'Start').click();
  await sees(phone, 'Pick a vehicle first');
  assert.equal(await statusOf(firm, task), 'accepted');
  await button(phone, 'Open Settings').click();
  await field(phone, 'Vehicle').selectOption(van.id);
  await button(phone, 'Back to the task').click();

  await button(phone, 'Start').click();
  await button(phone, 'Complete').waitFor();
  await eventually(async () => {
    const { status, vehicleId } = await firm.admin.get(`/tasks/${task.id}`);
    assert.deepEqual([status, vehicleId], ['in_progress', van.id]);
  });
  assert.deepEqual(phone.problems, []);
});

test('Acceptance 6: weekday and distance filters', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  // In Tokyo each of these mornings is still the day before in UTC, so the device's zone has to decide.
  const mornings = { Monday: '2058-01-07T07:00:00+09:00', Tuesday: '2058-01-08T07:00:00+09:00' };
  for (const [day, time] of Object.entries(mornings)) {
    for (const km of [2, 15]) {
      const place = north(DEPOT, km);
      await firm.addTask({
        title: `${day} at ${km}`,
        ...place,
        windowStart: time,
        windowEnd: time,
        assigneeId: driver.id,
      });
    }
  }
  await firm.addTask({ assigneeId: driver.id, ...north(DEPOT, 40) });
  const phone = await suite.open(driver, { at: DEPOT, timezoneId: 'Asia/Tokyo' });
  await sees(phone, '40.0 km');

  await button(phone, 'Filter').click();
  await checkbox(phone, 'Mon').click();
  await field(phone, 'Maximum distance (km)').fill('5');
  await assertAccessible(phone);
  await button(phone, 'Show tasks').click();

  await eventually(async () => assert.equal(await cards(phone).count(), 1));
  assert.match(await cards(phone).innerText(), /2\.0 km[^]*Monday at 2/);
  await button(phone, 'Clear filters').click();
  await sees(phone, '40.0 km');
});

test('Acceptance 7: offline queue', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({
    assigneeId: driver.id,
    steps: [{ text: 'Ring the bell' }, { text: 'Unload' }],
  });
  await driver.act(task, 'accept');
  await driver.act(task, 'start');
  const path = `tasks/${task.id}`;
  const [phone, desk] = await Promise.all([
    suite.open(driver, { path, at: DEPOT }),
    suite.open(firm.admin, { path }),
  ]);
  await Promise.all([sees(phone, 'Started'), sees(desk, '0 of 2')]);
  await assertAccessible(phone);

  await phone.context().setOffline(true);
  await checkbox(phone, '1. Ring the bell').click();
  await checkbox(phone, '2. Unload').click();
  await sees(phone, '2 of 2');
  await checkbox(phone, '2. Unload').getByLabel('Waiting to send').waitFor();
  await button(phone, 'Message').click();
  await field(phone, 'Message').fill('Both sacks are inside');
  await button(phone, 'Send').click();
  await sees(phone, 'Both sacks are inside');
  await clocks(phone).first().waitFor();
  assert.ok(await text(desk, '0 of 2').isVisible());

  await phone.context().setOffline(false);
  await sees(desk, '2 of 2');
  await button(desk, 'Message').click();
  await sees(desk, 'Both sacks are inside');
  await eventually(async () => assert.equal(await phone.getByLabel('Waiting to send').count(), 0));
});

test('Acceptance 10: location denied', async () => {
  const firm = await suite.firm();
  const { id: groupId } = await firm.addGroup();
  const driver = await firm.addDriver('Ana First', { groupIds: [groupId] });
  await firm.addTask({ groupId });
  const phone = await suite.open(driver, { permissions: [] });

  await phone.getByRole('tab', { name: /Group tasks/ }).click();
  await cards(phone).getByText('—', { exact: true }).waitFor();
  await sees(phone, 'Location permission is denied');
  await assertAccessible(phone);
  await button(phone, 'Filter').click();
  await sees(phone, 'Turn on location to filter by distance.');
  assert.equal(await field(phone, 'Maximum distance (km)').isEditable(), false);
});

// Last, because it moves the clock of this file's server.
test('Acceptance 9: expiry', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id, windowEnd: new Date().toISOString() });
  await driver.act(task, 'accept');
  await firm.anyone.post('/stand-in/clock', { advanceMs: 25 * HOUR_MS });

  const phone = await suite.open(driver, { path: 'history', at: DEPOT });
  await cards(phone).filter({ hasText: 'Expired' }).filter({ hasText: 'Uncompleted' }).click();
  await phone.getByRole('list', { name: 'Timeline' }).getByText('Expired').waitFor();
  assert.equal(await button(phone, 'Start').count(), 0);
  await seesNo(phone, 'Navigate');
  await assertAccessible(phone);
});
