import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startReceiver } from '../server/integrations/integrations.fixture.js';
import { createClient } from '../server/test/client.js';
import { taskDetails } from '../server/test/fixtures.js';
import { assertAccessible, button, field, sees, seesNo } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('an admin adds a vehicle and a group, invites a driver and sets the organisation up', async () => {
  const { admin } = await suite.firm();
  const page = await suite.open(admin, { path: 'admin?section=vehicles' });

  await sees(page, 'No vehicles yet');
  await button(page, 'Add a vehicle').click();
  await field(page, 'Registration').fill('X');
  await field(page, 'Label').fill('Blue van');
  await button(page, 'Save').click();
  await sees(page, 'Registration must be 2–12 characters.');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await field(page, 'Registration').fill('241-D-77');
  await field(page, 'Capacity (optional)').pressSequentially('12,5');
  await button(page, 'Save').click();
  await button(page, /241-D-77.*Capacity 12.5/).waitFor();

  await choose(page, 'Groups');
  await button(page, 'Add a group').click();
  await field(page, 'Group name').fill('North side');
  await button(page, 'Save').click();
  await sees(page, '0 drivers');

  await choose(page, 'People');
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Sam Rivers');
  await field(page, 'E-mail').fill(`sam@${admin.orgId}.example`);
  await field(page, 'Phone (optional)').fill('087 123 4567');
  await page.getByRole('checkbox', { name: 'North side' }).press('Space');
  await assertAccessible(page);
  await button(page, 'Create invitation').click();
  await sees(page, 'No phone can reach this link');
  assert.match(await field(page, 'Invitation link').inputValue(), /\/app\/invite#token=/);
  await assertAccessible(page);
  await button(page, 'Done').click();
  const people = page.getByRole('grid', { name: 'People' }).locator('[role=row]');
  await people.filter({ hasText: /Sam Rivers.*Driver.*North side.*Invited/ }).waitFor();
  for (const first of [admin.displayName, 'Sam Rivers']) {
    await button(page, 'Sort by Role').click();
    await people.and(page.locator('[aria-rowindex="2"]')).filter({ hasText: first }).waitFor();
  }
  await assertAccessible(page);

  await choose(page, 'Groups');
  await button(page, 'Add a group').click();
  await field(page, 'Group name').fill('Weekend');
  await page.getByRole('checkbox', { name: 'Sam Rivers' }).click();
  await button(page, 'Save').click();
  await button(page, /Weekend.*1 driver/).waitFor();
  await button(page, /North side.*1 driver/).click();
  await page.getByRole('checkbox', { name: 'Sam Rivers', checked: true }).click();
  await button(page, 'Save').click();
  await button(page, /North side.*0 drivers/).waitFor();
  await button(page, /Weekend.*1 driver/).waitFor();

  // The driver is saved but the reply is lost. Unticking them and saving again must undo that.
  await button(page, /North side.*0 drivers/).click();
  await page.getByRole('checkbox', { name: 'Sam Rivers' }).click();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/users/*', loseReply, { times: 1 });
  await button(page, 'Save').click();
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await page.getByRole('checkbox', { name: 'Sam Rivers', checked: true }).click();
  await button(page, 'Save').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const sam = (await admin.get('/users')).items.find(({ role }) => role === 'driver');
  assert.deepEqual([sam.groupIds.length, sam.phone], [1, '087 123 4567']);
  assert.match(page.problems.pop(), /ERR_FAILED/);

  await choose(page, 'General');
  await button(page, /Time zone/).click();
  await field(page, 'Time zone').fill('Europe/Dublin');
  await field(page, 'Days to keep positions').fill('90');
  await button(page, 'Save').click();
  await sees(page, 'Kept for 90 days');
  await button(page, /Depot/).click();
  await field(page, 'Address').fill('The Yard');
  await button(page, 'Save').click();
  await sees(page, 'Pick a match for the address');
  await field(page, 'Coordinates').fill('53.3, -6.3');
  await button(page, 'Save').click();
  await button(page, /Depot.*The Yard/).waitFor();
  const { timeZone, depot } = await admin.get('/org');
  assert.deepEqual([timeZone, depot], ['Europe/Dublin', { address: 'The Yard', lat: 53.3, lng: -6.3 }]);
  assert.deepEqual(page.problems, []);
});

test('deactivating a driver shows their last contact and signs them out at once', async () => {
  const firm = await suite.firm();
  const phone = await suite.open(await firm.addDriver('Alex Wheeler'));
  await sees(phone, 'Connected');
  const desk = await suite.open(firm.admin, { path: 'admin' });

  await desk.getByRole('row', { name: /Alex Wheeler/ }).click();
  await button(desk, 'Deactivate').click();
  await seesNo(desk, 'Never', { exact: true });
  await assertAccessible(desk);
  await button(desk, 'Deactivate now').click();
  await sees(desk, 'Deactivated');
  await sees(phone, 'You were signed out');
});

test('an admin connects a shop, retries what it missed, and disconnects it', async (t) => {
  const receiver = await startReceiver(() => 503);
  t.after(receiver.close);
  const page = await suite.open((await suite.firm()).admin, { path: 'admin?section=keys' });
  const delivery = (words) => page.getByTestId('delivery').filter({ hasText: words });

  await button(page, 'Add a key').click();
  await field(page, 'Name').fill('Web shop');
  await choose(page, /^Read and write/);
  await button(page, 'Create key').click();
  const shop = createClient(suite.server, { token: await field(page, 'API key').inputValue() });
  await button(page, 'Done').click();
  await sees(page, 'Never used');

  await choose(page, 'Webhooks');
  await button(page, 'Add a webhook').click();
  await field(page, 'Address').fill(receiver.url);
  await page.getByRole('switch', { name: 'Every event' }).click();
  await button(page, 'Save').click();
  await sees(page, 'Choose at least one event.');
  await page.getByRole('checkbox', { name: 'Created' }).click();
  await button(page, 'Save').click();
  assert.match(await field(page, 'Signing secret').inputValue(), /^whsec_/);
  await button(page, 'Done').click();

  await button(page, /hook.*Created/).click();
  await button(page, 'Send a test').click();
  await delivery(/Test.*Failed.*answered 503/).waitFor();
  await assertAccessible(page);
  receiver.answer = () => 204;
  await button(page, 'Retry').click();
  await delivery(/Test.*2 tries.*Delivered/).waitFor();
  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Include the customer’s link' }).click();
  await page.getByRole('switch', { name: 'Every event' }).click();
  await button(page, 'Save').click();
  await sees(page, 'Every event, with the customer’s link');
  await shop.post('/tasks', taskDetails(Date.now()));
  await delivery(/Created: Deliver flour.*Delivered/).waitFor();
  await button(page, 'Delete').click();
  await button(page, 'Delete webhook').click();
  await sees(page, 'No webhooks yet');

  await choose(page, 'API keys');
  await button(page, /Web shop.*Used/).click();
  await button(page, 'Revoke key').click();
  await button(page, 'Revoke').click();
  await sees(page, 'No API keys yet');
  await shop.refused('unauthenticated', 'GET', '/tasks');
  assert.deepEqual(page.problems, []);
});
