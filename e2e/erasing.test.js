import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proofOf } from '../server/test/proofFixtures.js';
import { assertAccessible, button, eventually, field, sees, seesNo } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const keptBy = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('an admin erases a task, then what a search finds, and sets a period; boards and phones follow', async () => {
  const firm = await suite.firm();
  const { admin } = firm;
  const driver = await firm.addDriver();
  async function deliverTo(customerName, title) {
    const task = await firm.addTask({ customerName, title, assigneeId: driver.id });
    await driver.act(task, 'accept');
    await driver.post(
      '/pods',
      await proofOf(driver, await driver.act(task, 'start'), { signerName: customerName }),
    );
    await driver.post('/messages', { threadId: driver.id, taskId: task.id, text: `${customerName} was in` });
    return task;
  }
  const first = await deliverTo('Ann Quill', 'Oak table');
  for (const title of ['Four chairs', 'Lamp']) await deliverTo('Ann Quill', title);
  const namesake = await deliverTo('Joanna Quillan', 'Bookcase');
  const board = await suite.open(await firm.addDispatcher());
  const phone = await suite.open(driver, { path: `messages/${driver.id}` });
  await Promise.all([sees(board, 'Oak table'), sees(phone, 'Ann Quill was in')]);

  const page = await suite.open(admin, { path: `tasks/${first.id}` });
  await button(page, 'Erase').click();
  await sees(page, /1 photo or signature; 1 linked message/);
  await sees(page, /Backups keep what they hold/);
  await button(page, 'Erase customer').click();
  await button(page, 'Erase for good').click();
  await sees(page, `Erased by ${admin.displayName}`);
  await Promise.all([seesNo(board, 'Oak table'), seesNo(phone, 'Oak table')]);
  await board.getByRole('row', { name: /Erased task/ }).click();
  await sees(board, `Erased by ${admin.displayName}`);

  // The driver's app is closed while the rest is erased, and never opens that thread again.
  await eventually(async () => assert.match(await keptBy(phone), /Ann Quill was in/));
  await phone.goto('about:blank');

  await page.goto('admin?section=erasing');
  await sees(page, 'Off. Customers are kept for good.');
  await field(page, 'Search for a customer').fill('ann quill');
  await page.getByRole('checkbox', { name: 'Tick Joanna Quillan, Bookcase' }).click();
  await assertAccessible(page);
  await button(page, 'Erase 2 tasks').click();
  await sees(page, 'For Ann Quill. This cannot be undone.');
  await button(page, 'Erase for good').click();
  await seesNo(page, 'Four chairs');
  assert.equal((await admin.get(`/tasks/${namesake.id}`)).customerName, 'Joanna Quillan');

  await phone.goto('');
  await eventually(async () => assert.doesNotMatch(await keptBy(phone), /Ann Quill|Four chairs/));
  assert.match(await keptBy(phone), /Joanna Quillan was in/);

  await button(page, /Automatic erasing/).click();
  await field(page, 'Days to keep customers').fill('90');
  await button(page, 'Save').click();
  await sees(page, 'No task is that old yet.');
  await button(page, 'Erase automatically').click();
  await sees(page, '90 days after a task has ended');
  assert.deepEqual(
    [page, board, phone].flatMap(({ problems }) => problems),
    [],
  );
});
