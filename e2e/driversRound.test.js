import assert from 'node:assert/strict';
import { test } from 'node:test';
import { film, parcel } from './support/barcodes.js';
import { assertAccessible, button, eventually, field, sees } from './support/browser.js';
import { DEPOT } from './support/firm.js';
import { fakeCamera, submitProof, takePhotos } from './support/proof.js';
import { roundOfShops, SACK_CODE, YEAST } from './support/roundOfShops.js';
import { browserSuite } from './support/suite.js';

const cardboard = await parcel();
const sack = await parcel(['EAN13', SACK_CODE], ['QRCode', 'https://carrier.example/7F3K2']);
const camera = fakeCamera();
camera.show(cardboard);
const suite = browserSuite({ browserArgs: camera.browserArgs });

/** Keeps the addresses that the page would open, and counts the frames that it reads. */
function watchPage() {
  Object.assign(globalThis, { opened: [], open: (url) => globalThis.opened.push(url), framesRead: 0 });
  const canvas = globalThis.CanvasRenderingContext2D.prototype;
  const { getImageData } = canvas;
  canvas.getImageData = function (...area) {
    globalThis.framesRead += 1;
    return getImageData.apply(this, area);
  };
}

async function readMoreFrames(page, count) {
  const before = await page.evaluate(() => globalThis.framesRead);
  await page.waitForFunction((goal) => globalThis.framesRead >= goal, before + count);
}

test('with no signal a driver accepts a round, loads it, scans through a reload, and does a stop in five taps', async () => {
  const { admin, driver, tasks } = await roundOfShops(await suite.firm(), 7);
  const prepare = (page) => page.addInitScript(watchPage);
  const page = await suite.open(driver, { serviceWorkers: 'allow', at: DEPOT, prepare });
  await sees(page, 'Today: 7 stops');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes('"stops"')));
  await page.context().setOffline(true);
  await button(page, 'Accept all').click();

  camera.show(sack);
  await button(page, 'Load').click();
  await button(page, 'Scan the load').click();
  await sees(page, 'Flour: 1 of 8');
  await readMoreFrames(page, 5);
  await button(page, 'Done').click();
  await sees(page, '1 of 9 loaded');
  await assertAccessible(page);
  await button(page, 'Stops').click();

  await button(page, 'Start stop 1').click();
  await button(page, 'Complete').click();
  await takePhotos(page);
  camera.show(await parcel(['Code128', YEAST.sku]));
  await button(page, 'Scan parcels').click();
  await sees(page, 'This is for stop 3, Shop 3');
  await button(page, 'Type a code').click();
  await field(page, 'Code under the barcode').fill(SACK_CODE);
  await button(page, 'Add code').click();
  await sees(page, 'Flour: 1 of 3');
  await button(page, 'Done').click();
  camera.show(film([sack, 1], [cardboard, 2]));
  await page.reload();
  await button(page, 'Scan parcels').click();
  await sees(page.getByRole('dialog'), '2 scanned, 1 typed');
  await page.reload();
  await submitProof(page);

  for (const tap of ['Start stop 2', 'Complete', 'Take photo', 'Done', 'Submit proof'])
    await button(page, tap).click();
  await sees(page, '2 of 7 done');
  assert.deepEqual(await page.evaluate(() => globalThis.opened), [
    `https://www.google.com/maps/dir/?api=1&destination=${tasks[1].lat},${tasks[1].lng}`,
  ]);
  await assertAccessible(page);
  const [fifth, step] = await Promise.all(
    [page.getByTestId('stop').nth(4), button(page, 'Start stop 3')].map((each) => each.boundingBox()),
  );
  assert.ok(fifth.y + fifth.height < step.y, 'Five stops are in view below the next');

  await page.context().setOffline(false);
  await eventually(async () => {
    const [pod] = (await admin.get(`/tasks/${tasks[0].id}/pods`)).items;
    assert.deepEqual(
      pod.scans.map(({ code, scanned }) => [code, scanned]),
      [false, true, true].map((scanned) => [SACK_CODE, scanned]),
    );
  });
  await page.goto(`tasks/${tasks[0].id}`);
  await sees(page, 'Flour: 2 scanned, 1 typed');
  assert.deepEqual(
    page.problems.filter((problem) => !problem.includes('ERR_INTERNET_DISCONNECTED')),
    [],
  );
});
