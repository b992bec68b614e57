import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, eventually, PHONE, sees } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const TASKS = 60;
const suite = browserSuite();

test('a long list shows its first page early, draws no more rows while it is covered, and wakes up to date', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const add = (_, number) => firm.addTask({ assigneeId: driver.id, title: `Drop ${number}` });
  const tasks = await Promise.all(Array.from({ length: TASKS }, add));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  async function inShortPages(route) {
    const url = route.request().url();
    if (url.includes('cursor=')) await released;
    await route.continue({ url: url.replace('limit=500', 'limit=40') });
  }
  const prepare = (page) => page.route(/\/tasks\?/, inShortPages);
  const page = await suite.open(firm.admin, { viewport: PHONE, prepare });
  const counter = (name) => page.getByRole('checkbox', { name, includeHidden: true });
  const rows = page.getByTestId('task-card');

  await rows.first().waitFor();
  await counter('Assigned, loading').waitFor();
  release();
  await counter(`Assigned, ${TASKS}`).waitFor();

  await button(page, 'New task').click();
  await sees(page, 'Coordinates');
  await driver.act(tasks[0], 'accept');
  await counter('Accepted, 1').waitFor({ state: 'attached' });
  assert.ok((await rows.count()) < TASKS / 2);
  await button(page, 'Back').click();
  await rows.filter({ hasText: 'Accepted' }).waitFor();

  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('textbox').fill('Drop 59');
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await eventually(async () => assert.equal(await rows.count(), 1));
  assert.deepEqual(page.problems, []);
});
