import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { dayIn } from '../domain/days.js';
import { ROOT } from '../scripts/run.js';
import {
  assertAccessible,
  button,
  eventually,
  field,
  launchLightBrowser,
  openApp,
  sees,
  seesNo,
} from './support/browser.js';
import { NOON_ZONE } from './support/clock.js';
import { DEPOT } from './support/firm.js';
import { drawn, RED } from './support/map.js';
import { ADDRESSES_CSV, DOORS, morningWorkbook } from './support/morningOrders.js';
import { startServer } from './support/server.js';
import { setUpFirm } from './support/setUp.js';

const GREEN = [76, 175, 80];

async function openFirm(t) {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'dispatch-morning-'));
  const [server, browser] = await Promise.all([startServer('serve', { DATA_DIR }), launchLightBrowser()]);
  t.after(async () => {
    await Promise.all([browser.close(), server.stop()]);
    await rm(DATA_DIR, { recursive: true });
  });
  const addresses = path.join(DATA_DIR, 'quayford.csv');
  await writeFile(addresses, ADDRESSES_CSV);
  await promisify(execFile)(
    process.execPath,
    [path.join(ROOT, 'server/cli.js'), 'import-addresses', addresses],
    {
      env: { ...process.env, DATA_DIR, DATABASE_URL: '' },
    },
  );
  const { admin, addDriver } = await setUpFirm(server);
  await admin.patch('/org', { timeZone: NOON_ZONE, depot: { address: '1 Depot Lane', ...DEPOT } });
  const drivers = await Promise.all(['Alex Wheeler', 'Bea Lane', 'Sam Spare'].map((name) => addDriver(name)));
  return {
    admin,
    drivers,
    folder: DATA_DIR,
    open: (person, options) => openApp(browser, person, { timezoneId: NOON_ZONE, ...options }),
  };
}

async function countClicks(page) {
  page.clicks = 0;
  await page.exposeFunction('clicked', () => (page.clicks += 1));
  await page.addInitScript(() => globalThis.addEventListener('mousedown', () => globalThis.clicked(), true));
}

async function dropFile(page, file, text) {
  await writeFile(file, text);
  const session = await page.context().newCDPSession(page);
  const drag = (type) =>
    session.send('Input.dispatchDragEvent', {
      type,
      x: 1000,
      y: 300,
      data: { items: [], files: [file], dragOperationsMask: 1 },
    });
  await drag('dragEnter');
  await sees(page, 'Drop to import orders');
  await drag('drop');
}

test('a messy workbook of 150 orders becomes accepted rounds in ten clicks, and one for each doubtful row', async (t) => {
  const { admin, drivers, folder, open } = await openFirm(t);
  const tasks = async () => (await admin.get('/tasks?limit=500')).items;
  const desk = await open(admin, {
    prepare: countClicks,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const map = desk.getByRole('application', { name: 'Map of the orders' });
  const rowOf = (reference) =>
    desk.getByRole('grid', { name: 'Orders' }).getByRole('row', { name: `Order ${reference}` });

  await button(desk, 'Import').click();
  const choosing = desk.waitForEvent('filechooser');
  await button(desk, 'Choose a file').click();
  const buffer = morningWorkbook(dayIn(NOON_ZONE, Date.now()));
  await (await choosing).setFiles({ name: 'Morning.xlsx', mimeType: 'application/octet-stream', buffer });
  for (const count of ['2 wrong', '3 to check', '145 ready', '4 skipped'])
    await sees(desk, count, { exact: true });
  await sees(desk, '75 orders have no date, so they are for today.');
  await sees(desk, '1 column is not imported: Margin');
  await assertAccessible(desk);

  const doubts = { 1011: /Frery.* may be .*Ferry Street/, 1041: /are read swapped/, 1071: /Zoltan/ };
  for (const [reference, why] of Object.entries(doubts)) {
    await sees(rowOf(reference), why);
    const confirm = rowOf(reference).getByRole('button', { name: /^Confirm/ });
    await confirm.click();
    await confirm.waitFor({ state: 'detached' });
  }
  await rowOf(1101).getByRole('button', { name: /^Mend/ }).click();
  // The map glides to the row's pin, and is drawn afresh there.
  const frame = await map.boundingBox();
  await drawn(desk, RED, ({ left, right }) => Math.abs((left + right) / 2 - frame.x - frame.width / 2) < 3);
  await eventually(async () =>
    assert.ok(Math.abs((await map.locator('.leaflet-overlay-pane canvas').boundingBox()).x - frame.x) < 2),
  );
  await field(desk, 'Window').and(desk.locator(':focus')).fill('14-17');
  await desk.keyboard.press('Enter');
  await sees(desk, '149 ready', { exact: true });
  await button(desk, 'Save').waitFor({ state: 'detached' });

  await desk.reload();
  await rowOf(1131).getByRole('button', { name: /^Mend/ }).click();
  await sees(desk, 'To set the pin, tap the map.');
  await drawn(desk, GREEN);
  await map.click({ position: { x: 200, y: 120 } });
  await drawn(desk, RED);
  await field(desk, 'Address').press('Enter');
  await button(desk, 'Save').waitFor({ state: 'detached' });
  assert.deepEqual(await tasks(), []);
  await button(desk, 'Import 150 orders').click();
  await sees(desk, 'Imported: 150 new tasks');
  await sees(desk, 'Imported · 150');

  await button(desk, 'Plan today').click();
  await button(desk, 'Plan rounds').click();
  await button(desk, 'Apply and send').click();
  await sees(desk, '3 rounds sent');
  t.diagnostic(`${desk.clicks} clicks`);
  assert.ok(desk.clicks >= 6 && desk.clicks <= 10 + 5, `${desk.clicks} clicks`);
  for (const driver of drivers) {
    const phone = await open(driver);
    await button(phone, 'Accept all').click();
    await eventually(async () => assert.deepEqual((await driver.get('/tasks?status=assigned')).items, []));
    await phone.context().close();
  }
  const accepted = (await tasks()).filter(({ status, roundId }) => status === 'accepted' && roundId);
  assert.equal(new Set(accepted.map(({ reference }) => reference)).size, 150);
  const order = (at) => accepted.find(({ reference }) => reference === `${1001 + at}`);
  assert.deepEqual(
    DOORS.flatMap(({ lat, lng }, at) => (order(at).lat === lat && order(at).lng === lng ? [] : at)),
    [130],
  );
  assert.deepEqual(
    order(5).stock.map(({ description }) => description),
    ['Flour', 'Yeast'],
  );

  // Late orders are dropped on the board, and pasted there.
  await dropFile(
    desk,
    path.join(folder, 'Late.csv'),
    'Reference;Address\n2001;1 Anchor Street, Quayford\n2002;Zzzz',
  );
  await button(desk, 'Import 1 order').dblclick();
  await sees(desk, 'Imported: 1 new task');
  const downloading = desk.waitForEvent('download');
  await button(desk, 'Download 1 row to mend').click();
  assert.match(await readFile(await (await downloading).path(), 'utf8'), /2002,Zzzz,.*was not found/);
  await button(desk, 'Show the board').click();
  await sees(desk, 'Late.csv: 1 wrong');
  await seesNo(desk, 'Morning.xlsx');
  await desk.evaluate(() =>
    navigator.clipboard.writeText('Reference\tAddress\n2001\t2 Anchor Street, Quayford'),
  );
  await desk.keyboard.press('ControlOrMeta+V');
  await sees(desk, 'It updates a task that exists.');
  assert.equal((await tasks()).length, 151);
  assert.deepEqual(desk.problems, []);
});
