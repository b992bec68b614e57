import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proofOf } from '../server/test/proofFixtures.js';
import { assertAccessible, button, eventually, moveTo, sees, seesNo } from './support/browser.js';
import { NOON_ZONE, installMovableClock, passTime } from './support/clock.js';
import { DEPOT, north } from './support/firm.js';
import { drawn } from './support/map.js';
import { browserSuite } from './support/suite.js';

const MINUTE_MS = 60_000;
const FIRST_ROUND = [179, 136, 255];
const SHOPS = ['Bakery', 'Chemist', 'Dairy', 'Florist', 'Grocer', 'Hatter'];

const suite = browserSuite();

const shopIn = (text) => SHOPS.find((shop) => text.includes(shop));
// A long list reuses its rows, so their order in the page is not the one that is seen.
const fromTheTop = (rows) =>
  rows
    .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
    .map((row) => row.textContent);
const inOrder = (rows, shops) =>
  eventually(async () => assert.deepEqual((await rows.evaluateAll(fromTheTop)).map(shopIn), shops));
const driversStops = (phone) => phone.getByTestId(/^(next-)?stop$/);

async function drawRoundEverything(desk) {
  await button(desk, 'Draw an area').click();
  const { x, y, width, height } = await desk.getByRole('application').boundingBox();
  await desk.mouse.move(x + 5, y + height - 5);
  await desk.mouse.down();
  await desk.mouse.move(x + width - 5, y + 5, { steps: 4 });
  await desk.mouse.up();
}

test('a day with a delay, a reorder while the driver is offline, and a sick driver', async () => {
  const firm = await suite.firm({ timeZone: NOON_ZONE });
  const { admin } = firm;
  await admin.patch('/org', { depot: { address: '1 Depot Lane', ...DEPOT } });
  const alex = await firm.addDriver('Alex Wheeler', { sharing: true });
  const sam = await firm.addDriver('Sam Spare');
  const tasks = {};
  for (const [index, shop] of SHOPS.entries()) {
    const windowEnd = new Date(Date.now() + (index < 3 ? 23 : 180) * MINUTE_MS).toISOString();
    tasks[shop] = await firm.addTask({
      title: shop,
      customerName: shop,
      ...north(DEPOT, index + 1),
      windowEnd,
      load: 2,
    });
  }
  const stored = (shop) => admin.get(`/tasks/${tasks[shop].id}`);
  const desk = await suite.open(admin, { timezoneId: NOON_ZONE });
  const phone = await suite.open(alex, { timezoneId: NOON_ZONE, at: DEPOT, prepare: installMovableClock });
  await phone.evaluate(() => (globalThis.open = () => {}));
  const panel = desk.getByRole('region', { name: 'Detail' });
  const timeline = desk.getByRole('group', { name: 'Timeline' });
  const stops = desk.getByTestId('round-stop');
  const stop = (shop) => stops.filter({ hasText: shop });

  // The round is built from an area, tried in another order, and sent without a task that was withdrawn meanwhile.
  await sees(desk, 'Hatter');
  await drawn(desk, [158, 158, 158], ({ top, bottom }) => bottom - top > 200);
  await drawRoundEverything(desk);
  await button(desk, 'Add to round').click();
  await desk.getByRole('radio', { name: /Alex Wheeler/ }).click();
  await button(desk, 'Make the draft').click();
  await inOrder(stops, SHOPS);
  for (const total of ['15.6 km', '12', 'All met']) await sees(panel, total, { exact: true });
  await drawn(desk, FIRST_ROUND);
  await stop('Hatter').dragTo(stop('Bakery'), { targetPosition: { x: 100, y: 3 } });
  for (const total of ['26.0 km', '3 missed']) await sees(panel, total);
  await button(desk, 'Undo').click();
  await inOrder(stops, SHOPS);
  await admin.act(tasks.Hatter, 'withdraw');
  await sees(stop('Hatter'), 'Will be skipped');
  await assertAccessible(desk);
  assert.equal(await driversStops(phone).count(), 0);
  await button(desk, 'Send to Alex Wheeler').click();
  await sees(panel, 'Hatter: It was withdrawn.');

  // A quarter of an hour is lost at the depot, and the third stop's window with it.
  await button(phone, 'Accept all').click();
  await button(phone, 'Start stop 1').click();
  await moveTo(phone, DEPOT);
  await sees(panel, /^0 of 5 done, on time, finishing about/);
  await passTime(firm, phone, 15 * MINUTE_MS);
  await moveTo(phone, north(DEPOT, 0.2));
  await sees(panel, /^0 of 5 done, 1\d min behind, finishing about/);
  await sees(stop('Dairy'), /^Late by/);
  await timeline.getByRole('button', { name: /^Stop 3, Dairy, Accepted, \d\d:\d\d, late$/ }).waitFor();
  await timeline.getByRole('button', { name: /^Stop 4, Florist, Accepted, \d\d:\d\d$/ }).waitFor();
  await alex.post('/pods', await proofOf(alex, await stored('Bakery')));
  await sees(phone, '1 of 5 done');

  // With no signal the driver starts the stop that was next, while the desk puts two others before it.
  await phone.context().setOffline(true);
  await sees(phone, /^Offline/);
  await button(phone, 'Start stop 2').click();
  await stop('Dairy').getByRole('button').first().press('Alt+ArrowUp');
  await inOrder(stops, ['Bakery', 'Dairy', 'Chemist', 'Florist', 'Grocer']);
  await button(desk, 'Move or take out Grocer').click();
  await desk.getByRole('radio', { name: '3', exact: true }).click();
  await inOrder(stops, ['Bakery', 'Dairy', 'Grocer', 'Chemist', 'Florist']);
  await inOrder(driversStops(phone), ['Chemist', 'Dairy', 'Florist', 'Grocer', 'Bakery']);
  await phone.context().setOffline(false);
  const agreed = ['Chemist', 'Dairy', 'Grocer', 'Florist'];
  await inOrder(stops, ['Bakery', ...agreed]);
  await inOrder(driversStops(phone), [...agreed, 'Bakery']);

  // The driver falls sick, and four clicks hand the round over.
  await button(desk, 'Close detail').click();
  await timeline.getByRole('button', { name: /^Alex Wheeler 1 of 5 done/ }).click();
  await button(desk, 'Hand over').click();
  await desk.getByRole('radio', { name: /Sam Spare/ }).click();
  await button(desk, 'Give to Sam Spare').click();
  await sees(desk, '4 stops handed over to Sam Spare.');
  await seesNo(phone, 'Florist');
  await desk
    .getByTestId('track of Alex Wheeler')
    .getByRole('button', { name: /^Stop 1, Bakery, Completed/ })
    .waitFor();
  const samsTrack = desk.getByTestId('track of Sam Spare');
  await eventually(async () =>
    assert.equal(await samsTrack.getByRole('button', { name: /^Stop/ }).count(), 4),
  );
  for (const shop of agreed) assert.equal((await stored(shop)).assigneeId, sam.id);
  assert.equal((await stored('Bakery')).assigneeId, alex.id);
  assert.deepEqual(desk.problems, []);
});
