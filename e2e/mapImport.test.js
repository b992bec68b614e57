import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { writeExtract } from '../server/places/map/osm/writeExtract.js';
import { testhaven } from '../server/places/map/town.fixture.js';
import { assertAccessible, button, eventually, sees, seesNo } from './support/browser.js';
import { browserSuite } from './support/suite.js';

// A server of its own: an admin may import a map only while it holds one organisation.
const suite = browserSuite();

const MAIN_ROAD = [0x4b, 0x5c, 0x6e];
const WATER = [0x0a, 0x2b, 0x45];

const isOnTiles = (page, color) =>
  page.locator('canvas.leaflet-tile-loaded').evaluateAll((tiles, wanted) => {
    const [pixel] = new Uint32Array(new Uint8Array([...wanted, 255]).buffer);
    return tiles.some((tile) =>
      new Uint32Array(tile.getContext('2d').getImageData(0, 0, 256, 256).data.buffer).includes(pixel),
    );
  }, color);

test('an admin is led from a blank board to import a map, and the board then shows its streets', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'dispatch-map-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeExtract(path.join(folder, 'town'), testhaven());
  const whole = await readFile(path.join(folder, 'town'));
  const page = await suite.open((await suite.firm()).admin);
  async function choose(buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a map file').click();
    await (await chooser).setFiles({ name: 'town.osm.pbf', mimeType: 'application/octet-stream', buffer });
  }

  await button(page, 'Add streets to this map').click();
  await choose(Buffer.from('<osm version="0.6"/>'));
  await sees(page, /not an OpenStreetMap/);
  await choose(whole.subarray(0, -9));
  await sees(page, /is cut off/);

  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(/offset=0/, loseReply, { times: 1 });
  await page.route(/\/import$/, loseReply, { times: 1 });
  await page.route(/tiles/, (route) => route.abort());
  const tileFailed = page.waitForEvent('requestfailed', (request) => request.url().includes('/tiles/'));
  await choose(whole);
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await page.goBack();
  await sees(page, '© OpenStreetMap contributors', { exact: true });
  await seesNo(page, 'Add streets to this map');
  await tileFailed;
  await page.unrouteAll();
  for (const color of [MAIN_ROAD, WATER])
    await eventually(async () => assert.ok(await isOnTiles(page, color)));

  await page.goForward();
  await sees(page, 'Named streets: 2');
  await assertAccessible(page);
});
