import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { proofOf } from '../server/test/proofFixtures.js';
import { assertAccessible, button, eventually, field, sees } from './support/browser.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

// Where it is about noon, so that the test stays within one of the firm's days.
const hoursFromNoon = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursFromNoon < 0 ? '' : '+'}${hoursFromNoon}`;

test('a report’s figures open the tasks behind them, History sorts them, and the report downloads', async () => {
  const firm = await suite.firm({ timeZone });
  const [alex, bo] = [
    await firm.addDriver('Alex Wheeler', { sharing: true }),
    await firm.addDriver('Bo Carter'),
  ];
  async function started(driver, title, fields) {
    const task = await firm.addTask({ title, assigneeId: driver.id, ...fields });
    await driver.act(task, 'accept');
    return driver.act(task, 'start');
  }
  const deliver = async (driver, ...task) =>
    driver.post('/pods', await proofOf(driver, await started(driver, ...task)));
  const fee = (currency) => ({ costs: [{ label: 'Delivery', amountMinor: 1250, currency }] });
  await deliver(alex, 'Deliver flour', { ...fee('EUR'), reference: '00123' });
  await deliver(alex, 'Deliver yeast', {
    ...fee('GBP'),
    windowEnd: new Date(Date.now() - 600_000).toISOString(),
  });
  await bo.act(await started(bo, 'Deliver salt'), 'fail', { reason: 'refused' });

  const page = await suite.open(firm.admin, { path: 'history' });
  const lists = (name, ...goods) =>
    eventually(async () => {
      const table = page.getByRole('grid', { name, exact: true });
      assert.equal(await table.getAttribute('aria-rowcount'), String(goods.length + 1));
      for (const [index, good] of goods.entries())
        assert.ok((await table.locator(`[aria-rowindex="${index + 2}"]`).innerText()).includes(good), good);
    });
  const show = (name) => page.getByRole('radio', { name }).click();
  await lists('Finished tasks', 'salt', 'yeast', 'flour');
  await field(page, 'Driver').selectOption('Alex Wheeler');
  await button(page, 'Sort by Task').click();
  await lists('Finished tasks', 'flour', 'yeast');
  await assertAccessible(page);
  await field(page, 'Search history').fill('flour');

  await button(page, 'Reports').click();
  await button(page, 'Alex Wheeler, Late: 1').click();
  await lists('Finished tasks', 'yeast');
  await sees(page, 'Completed late');
  await page.goBack();
  await deliver(bo, 'Deliver sugar', fee('EUR'));
  await button(page, 'Completed, 3').waitFor();
  await assertAccessible(page);

  await show('Costs');
  await sees(page, 'In all: 25.00 EUR · 12.50 GBP');
  await page.getByRole('cell', { name: '25.00 EUR', exact: true }).click();
  await lists('Tasks', 'flour', 'sugar');
  await button(page, 'Download').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download file').click(),
  ]);
  assert.match(download.suggestedFilename(), /^Tasks [\d-]{10} to [\d-]{10}\.xlsx$/);
  const lines = utils.sheet_to_json(read(await readFile(await download.path())).Sheets.Tasks);
  assert.deepEqual(
    lines.map(({ Reference, Cost }) => [Reference, Cost]),
    [
      ['00123', 12.5],
      [undefined, 12.5],
    ],
  );

  await show('Drivers');
  await button(page, 'Alex Wheeler, Distance: 0.0 km').click();
  await page.getByRole('grid', { name: 'Shifts' }).getByText('Alex Wheeler').click();
  await sees(page, 'Trail of Alex Wheeler');
  assert.deepEqual(page.problems, []);
});
