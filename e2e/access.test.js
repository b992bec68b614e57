import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, button, eventually, field, sees, seesNo, text } from './support/browser.js';
import { PASSWORD } from './support/firm.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const entryOf = (page) => page.evaluate(() => globalThis.navigation.currentEntry.index);
const reachesEntry = (page, index) => eventually(async () => assert.equal(await entryOf(page), index));

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('Acceptance 11: demo request', async () => {
  const page = await suite.open((await suite.firm()).anyone);
  await button(page, 'Request a demo').waitFor();
  await assertAccessible(page);
  await button(page, 'Request a demo').click();
  await fill(page, {
    Name: 'Pat Lee',
    Company: 'Lee Haulage',
    'Fleet size': '10001',
    'E-mail': 'pat@lee',
    Country: 'Ireland',
  });
  await button(page, 'Send request').click();
  await sees(page, 'Enter an e-mail address such as name@example.com.');
  await sees(page, 'Fleet size must be a whole number from 1 to 10000.');
  await assertAccessible(page);

  await fill(page, { 'Fleet size': '12', 'E-mail': 'pat@lee.example' });
  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await sees(page, 'Cannot reach the server');
  assert.equal(await field(page, 'Company').inputValue(), 'Lee Haulage');

  await page.context().setOffline(false);
  await button(page, 'Send request').click();
  await sees(page, 'Request received');
});

test('a link survives a wrong password and signing in; then Back, reload and signing out work', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id, instructions: 'Use the side door' });
  const page = await suite.open(firm.anyone, { path: `tasks/${task.id}` });

  await fill(page, { 'E-mail': ` ${driver.email.toUpperCase()} `, Password: 'not this one' });
  await button(page, 'Sign in').click();
  await sees(page, 'Wrong e-mail or password.');
  assert.equal(await field(page, 'Password').inputValue(), 'not this one');
  await assertAccessible(page);

  await field(page, 'Password').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await sees(page, 'Use the side door');
  await page.waitForURL(`**/app/tasks/${task.id}`);

  await button(page, 'Back').click();
  await button(page, 'Open menu').click();
  await assertAccessible(page);
  await button(page, 'History').click();
  await page.waitForURL('**/app/history');
  await page.goBack();
  await page.waitForURL('**/app/my-tasks');
  await button(page, 'Open menu').click();
  await button(page, 'Settings').click();
  await page.waitForURL('**/app/settings');
  await page.reload();
  await sees(page, 'Location sharing');
  await eventually(async () => assert.equal(await page.title(), 'Settings · Driver Dispatch'));
  await assertAccessible(page);

  await button(page, 'Sign out').click();
  await assertAccessible(page);
  await button(page, 'Yes, sign out').click();
  await page.waitForURL('**/app/welcome');
});

test('an invitation is taken once, and a phone’s browser offers the app', async () => {
  const { admin, anyone } = await suite.firm();
  const { inviteUrl } = await admin.post('/users', {
    email: `sam@${admin.orgId}.example`,
    displayName: 'Sam Rivers',
    role: 'driver',
  });
  const page = await suite.open(anyone, {
    path: inviteUrl,
    userAgent: 'Mozilla/5.0 (Linux; Android 14) Mobile',
  });
  await button(page, 'Open in the app').waitFor();
  assert.equal(page.url(), inviteUrl);
  await field(page, 'Password').fill('short');
  await button(page, 'Join').click();
  await sees(page, 'Use 8 characters or more.');
  await assertAccessible(page);

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
  await sees(page, 'No tasks yet');
  await page.waitForURL('**/app/my-tasks');
  assert.deepEqual(page.problems, []);

  await page.goto(inviteUrl);
  await page.getByRole('alert').filter({ hasText: 'link' }).waitFor();
});

test('joining by a link with its token in the query ends the sign-in that was there, in every tab', async () => {
  const firm = await suite.firm();
  const first = await firm.addDriver('Alex Wheeler');
  const { inviteToken } = await firm.admin.post('/users', {
    email: `sam@${first.orgId}.example`,
    displayName: 'Sam Rivers',
    role: 'driver',
  });
  const other = await suite.open(first);
  await sees(other, 'Hello, Alex');
  const page = await other.context().newPage();
  await page.goto(`invite?token=${inviteToken}`);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Join').click();
  for (const tab of [page, other]) await sees(tab, 'Hello, Sam');
  await eventually(() => assert.rejects(first.get('/me'), { code: 'unauthenticated' }));

  await button(page, 'Open menu').click();
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await button(other, 'Request a demo').waitFor();
});

test('on a phone a sheet opens on screen, and Back closes it and not the page', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  await firm.addTask({ assigneeId: driver.id });
  const page = await suite.open(driver);
  const dialog = page.getByRole('dialog');
  await sees(page, 'Harbour Bakery');
  const start = await entryOf(page);

  await button(page, /^Filter/).tap();
  assert.deepEqual(await dialog.boundingBox(), { x: 0, y: 0, ...page.viewportSize() });
  await reachesEntry(page, start + 1);
  await page.goBack();
  await dialog.waitFor({ state: 'detached' });
  assert.match(page.url(), /my-tasks$/);

  // One that is closed by its own button leaves no step behind for Back.
  await button(page, /Harbour Bakery/).tap();
  await button(page, 'Reject').tap();
  await reachesEntry(page, start + 2);
  await button(page, 'Cancel').tap();
  await reachesEntry(page, start + 1);
  await page.goBack();
  await page.waitForURL('**/app/my-tasks');
  assert.deepEqual(page.problems, []);
});

test('Back asks before it drops what was typed, in a sheet and on a screen', async () => {
  const page = await suite.open((await suite.firm()).admin);
  const back = () => page.evaluate(() => globalThis.history.back());
  await button(page, 'New task').click();
  await field(page, 'Title').fill('Deliver flour');
  await back();
  await button(page, 'Keep editing').click();
  await field(page, 'Title').fill('Deliver sugar');
  await page.waitForURL('**/app/editor');
  await back();
  await button(page, 'Discard').click();
  await page.waitForURL('**/app/board');

  await button(page, 'Admin').click();
  await button(page, 'Invite someone').click();
  await field(page, 'Name').fill('Sam');
  await back();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Name').inputValue(), 'Sam');
  await back();
  await button(page, 'Discard').click();
  await seesNo(page, 'Create invitation');
  assert.match(page.url(), /admin$/);
  assert.deepEqual(page.problems, []);
});

test('two Backs close a dialog and the sheet under it, and closing both at once leaves no step behind', async () => {
  const firm = await suite.firm();
  await firm.addGroup('Night');
  const page = await suite.open(firm.admin);
  await button(page, 'Admin').click();
  await text(page, 'Groups').click();
  await text(page, 'Night').waitFor();
  const start = await entryOf(page);
  const closings = [
    async () => {
      await page.goBack();
      await seesNo(page, 'Delete Night?');
      await sees(page, 'Edit group');
      await page.goBack();
    },
    () => page.evaluate(() => globalThis.history.go(-2)),
    () => button(page, 'Delete').click(),
  ];
  for (const close of closings) {
    await text(page, 'Night').click();
    await button(page, 'Delete group').click();
    await reachesEntry(page, start + 2);
    await close();
    await seesNo(page, 'Edit group');
    await reachesEntry(page, start);
    assert.match(page.url(), /admin/);
  }
  assert.deepEqual(page.problems, []);
});
