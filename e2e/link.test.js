import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { NEEDS_VALHALLA } from '../server/places/roads/town.fixture.js';
import { proofOf, upload } from '../server/test/proofFixtures.js';
import { assertAccessible, button, field, sees } from './support/browser.js';
import { uploadBridgeford } from './support/roads.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

test(
  'a customer follows a shared link to the receipt, until the office ends it',
  NEEDS_VALHALLA,
  async () => {
    const firm = await suite.firm();
    const { admin } = firm;
    const spot = await uploadBridgeford(admin);
    await admin.patch('/org', {
      name: 'Weir <b>Mill</b>',
      contactLine: 'Ring the mill',
      logoKey: await upload(admin),
    });
    const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
    const tasks = [];
    for (const east of [3, 4, 6, 7])
      tasks.push(await driver.act(await firm.addTask({ assigneeId: driver.id, ...spot(east, 3) }), 'accept'));
    const task = tasks.pop();
    const report = () =>
      driver.post('/positions', {
        positions: [{ ...spot(2, 0), accuracyM: 5, at: new Date().toISOString() }],
      });

    const permissions = ['clipboard-read', 'clipboard-write'];
    const phone = await suite.open(driver, { path: `tasks/${task.id}`, at: spot(2, 0), permissions });
    await button(phone, 'Share link').click();
    await button(phone, 'Copy link').click();
    await sees(phone, 'Copied');
    const url = await phone.evaluate(() => navigator.clipboard.readText());
    assert.equal(await button(phone, 'End link').count(), 0);
    await button(phone, 'Close').click();

    await report();
    const asked = [];
    async function prepare(page) {
      page.on('request', (request) => asked.push(request.url()));
      await page.clock.install();
    }
    const page = await suite.open(firm.anyone, { path: url, prepare, viewport: { width: 320, height: 640 } });
    const wait = () => page.clock.fastForward('01:00');
    await sees(page, 'Weir <b>Mill</b>');
    await sees(page, '3 stops before yours');
    await sees(page, /^\d+:\d\d\s?–\s?\d+:\d\d$/);
    await page.locator('#logo').waitFor();

    const desk = await suite.open(admin, { path: 'admin' });
    await desk.getByText('Customer links').click();
    await field(desk, 'Show the van').click();
    await sees(phone, 'A customer with a link also sees where you are');
    await button(phone, 'Keep sharing').click();
    for (const earlier of tasks) await admin.act(earlier, 'withdraw');
    const started = await driver.act(task, 'start');
    await report();
    await wait();
    await sees(page, 'Yours is the next stop');
    await sees(page, '0.6 km away');
    await page.locator('#streets').waitFor();
    const streets = await page.locator('#streets').evaluate(async (image) => {
      await image.decode();
      return (await fetch(image.src)).text();
    });
    assert.match(streets, />South Bank</);
    await assertAccessible(page);

    await driver.post('/pods', await proofOf(driver, started, { signerName: 'Pat Baker' }));
    await wait();
    await sees(page, 'Pat Baker');
    assert.equal(await page.locator('#map').isVisible(), false);
    await page.getByRole('img', { name: 'Photo 1' }).click();
    await page.getByRole('dialog').getByRole('img').waitFor();
    await button(page, 'Close').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      button(page, 'Download the receipt').click(),
    ]);
    assert.match(await readFile(await download.path(), 'latin1'), /^%PDF/);
    await assertAccessible(page);
    assert.equal(await page.evaluate(() => globalThis.document.documentElement.scrollWidth), 320);
    assert.deepEqual(page.problems, []);
    assert.ok(!asked.join().includes(new URL(url).hash.slice(1)));

    await page.context().setOffline(true);
    await wait();
    await sees(page, 'Cannot update just now.');
    await desk.goto(`tasks/${task.id}`);
    await button(desk, 'Share link').click();
    await button(desk, 'End link').click();
    await button(desk, 'End links').click();
    await sees(desk, 'The link has ended.');
    await page.context().setOffline(false);
    await sees(page, 'This link does not work');
    assert.doesNotMatch(await page.locator('body').innerText(), /Pat Baker|Mill|receipt/);
  },
);
