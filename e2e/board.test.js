import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { openActivity } from './support/board.js';
import { DESK, PHONE, assertAccessible, button, eventually, field, sees, seesNo } from './support/browser.js';
import { NOON_ZONE } from './support/clock.js';
import { doorstep } from './support/doorstep.js';
import { DEPOT, createFirm, north } from './support/firm.js';
import { AMBER, BLUE, RED, boxOf, drawn } from './support/map.js';
import { startServer } from './support/server.js';
import { setUpFirm } from './support/setUp.js';
import { browserSuite } from './support/suite.js';

const MINUTE_MS = 60_000;
const MONACO = path.join(process.env.TEST_DATA_DIR ?? '', 'places/monaco.pmtiles');

const AT_NOON = { timezoneId: NOON_ZONE };

const suite = browserSuite();
const openBoard = (person, options) => suite.open(person, { ...AT_NOON, ...options });
const advanceClock = async (firm, advanceMs) =>
  Date.parse((await firm.anyone.post('/stand-in/clock', { advanceMs })).now);
const row = (page, title) => page.getByTestId('task-card').filter({ hasText: title }).first();
const counter = (page, name) => page.getByRole('checkbox', { name, exact: true });

/** A driver who has accepted a task. `report([km north of it, seconds on], …)` sends their fixes. */
async function putToWork(firm, fields, name = 'Alex Wheeler') {
  const driver = await firm.addDriver(name, { sharing: true });
  const task = await driver.act(await firm.addTask({ assigneeId: driver.id, ...fields }), 'accept');
  const fixOf = ([km, seconds]) => ({
    ...north(DEPOT, km),
    at: new Date(Date.parse(task.acceptedAt) + seconds * 1000).toISOString(),
    speedKmh: 30,
  });
  return { driver, task, report: (...fixes) => driver.post('/positions', { positions: fixes.map(fixOf) }) };
}

test('a driver moves and a status changes with no reload, and the view stays put', async () => {
  const firm = await suite.firm();
  const title = '<b>Flour</b> & co';
  const { driver, task, report } = await putToWork(firm, {
    title,
    steps: [{ text: 'Load' }, { text: 'Go' }],
  });
  await report([2, 1]);
  const page = await openBoard(firm.admin);
  await row(page, title)
    .getByText(/ETA about/)
    .waitFor();
  const before = await drawn(page, BLUE, ({ top, bottom }) => bottom - top > 200);

  await report([1, 60]);
  const after = await drawn(page, BLUE, ({ top }) => top > before.top + 100);
  assert.equal(after.bottom, before.bottom);

  await driver.act(task, 'start');
  await driver.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
  await row(page, title).getByText('1 of 2').waitFor();
  await counter(page, 'In progress, 1').waitFor();
  await openActivity(page);
  await sees(page, 'Started by Alex Wheeler');
  await sees(page, 'Assigned to Alex Wheeler');
  await assertAccessible(page);

  const pin = await drawn(page, AMBER);
  await page.mouse.click(pin.x, pin.bottom - 15);
  await page.locator('[data-testid=task-card][aria-current]').waitFor();
  await page.mouse.click(pin.x, pin.top + 12);
  await page.locator('[data-testid=driver-row][aria-current]').waitFor();
  await sees(page, '30 km/h');
  await assertAccessible(page);
  assert.deepEqual(page.problems, []);
});

test('no row moves under the pointer, and the keyboard alone works the list', async () => {
  const firm = await suite.firm();
  const { driver } = await putToWork(firm);
  const refused = await firm.addTask({ title: 'Collect crates', assigneeId: driver.id });
  const page = await openBoard(firm.admin);
  await row(page, 'Collect crates').getByText('Not yet seen').waitFor();
  await row(page, 'Collect crates').hover();
  const place = await row(page, 'Collect crates').boundingBox();

  await driver.act(refused, 'reject', { reason: 'out_of_area' });
  await row(page, 'Collect crates').getByText('Rejected').waitFor();
  await button(page, 'Show changes').waitFor();
  assert.deepEqual(await row(page, 'Collect crates').boundingBox(), place);
  await page.mouse.move(700, 20);
  await sees(page, 'Needs action · 1');

  await page.getByLabel(/^Search by/).focus();
  for (const key of ['ArrowDown', 'ArrowDown']) await page.keyboard.press(key);
  const detail = page.getByRole('region', { name: 'Detail' });
  await detail.getByRole('heading', { name: 'Collect crates' }).waitFor();
  await page.keyboard.press('ArrowDown');
  await detail.getByRole('heading', { name: 'Deliver flour' }).waitFor();
  for (const key of ['Enter', 'Tab', 'Enter']) await page.keyboard.press(key);
  await page.getByRole('grid', { name: 'Tasks' }).and(page.locator(':focus')).waitFor();
  await openActivity(page);
  await page.getByRole('group', { name: 'Activity' }).focus();
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await detail.and(page.locator(':focus')).getByRole('heading', { name: 'Collect crates' }).waitFor();
  await page.keyboard.press('Escape');
  await detail.getByRole('heading', { name: 'Activity' }).waitFor();

  await row(page, 'Collect crates').click();
  for (const key of ['ArrowDown', 'Enter']) await page.keyboard.press(key);
  await detail.and(page.locator(':focus')).getByRole('heading', { name: 'Deliver flour' }).waitFor();

  const focused = page.locator(':focus');
  await button(page, 'Message').press('Enter');
  await focused.and(page.getByRole('heading', { name: 'Alex Wheeler' })).waitFor();
  for (const key of ['Shift+Tab', 'Enter']) await page.keyboard.press(key);
  await focused.and(button(page, 'Message')).waitFor();
});

test('a desk shows the day in the drivers’ order, changes ticked tasks together and reaches other days', async () => {
  const firm = await suite.firm({ timeZone: NOON_ZONE });
  const { admin } = firm;
  const sick = await firm.addDriver('Alex Wheeler');
  const stops = [];
  while (stops.length < 15) stops.unshift(await firm.addTask({ title: `Drop ${24 - stops.length}` }));
  const taskIds = stops.map(({ id }) => id);
  const draft = await admin.post('/rounds', { driverId: sick.id, startAt: new Date(), taskIds });
  await admin.post(`/rounds/${draft.id}/send`, { version: draft.version });
  const { driver: well, task: atDoor, report } = await putToWork(firm, {}, 'Bo Other');
  await well.act(atDoor, 'start');
  await advanceClock(firm, 2 * MINUTE_MS);
  await report([0, 1], [0, 80]);
  const spares = [];
  for (const letter of 'ABC') spares.push(await firm.addTask({ title: `Spare ${letter}` }));
  const dayLater = (time) => new Date(Date.parse(time) + 24 * 60 * MINUTE_MS).toISOString();
  await firm.addTask({
    title: 'Piano',
    reference: 'SO-77120',
    customerPhone: '+44 7700 900123',
    windowStart: dayLater(atDoor.windowStart),
    windowEnd: dayLater(atDoor.windowEnd),
  });

  const page = await openBoard(admin);
  const rowsInView = () =>
    page.getByTestId('task-card').evaluateAll((rows) =>
      rows
        .map((each) => ({ box: each.getBoundingClientRect(), words: each.textContent }))
        .filter(({ box }) => box.top > 0 && box.bottom <= innerHeight)
        .sort((a, b) => a.box.top - b.box.top)
        .map(({ words }) => /Drop \d+|Spare \w|Deliver flour|Piano/.exec(words)[0]),
    );
  const lists = (titles) => eventually(async () => assert.deepEqual(await rowsInView(), titles));
  await lists([...spares, ...stops, atDoor].map(({ title }) => title));
  await sees(page, /^0 of 15 done/);
  await counter(page, 'On site, 1').click();
  await lists(['Deliver flour']);
  await counter(page, 'On site, 1').click();
  await row(page, 'Drop 10').click();
  await button(page, 'Close detail').waitFor();
  assert.ok((await page.getByRole('application').first().boundingBox()).width > DESK.width / 2);

  await counter(page, 'Tick all: Alex Wheeler').click();
  await assertAccessible(page);
  await button(page, 'Assign').click();
  await page.getByRole('radio', { name: /Bo Other/ }).click();
  await button(page, 'Assign 15 tasks').click();
  await sees(page, '15 tasks are assigned to Bo Other.');
  const handedOver = await well.get(`/rounds/${draft.id}`);
  assert.deepEqual(
    handedOver.stops.map(({ taskId }) => taskId),
    taskIds,
  );

  // One task is changed under the open sheet, and the first reply is lost.
  await counter(page, 'Tick Spare A').click();
  await counter(page, 'Tick Spare C').click({ modifiers: ['Shift'] });
  await button(page, 'Move day').click();
  await admin.patch(`/tasks/${spares[1].id}`, { version: spares[1].version, priority: 'high' });
  await page.route('**/tasks/bulk', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Move 3 tasks').click();
  await sees(page, 'Cannot reach the server');
  assert.match(page.problems.pop(), /ERR_FAILED/);
  await button(page, 'Move 3 tasks').click();
  await page
    .getByRole('dialog')
    .filter({ hasText: /2 tasks are on.*changed meanwhile.*Spare B/ })
    .waitFor();
  await button(page, 'Done').click();
  await sees(page, '1 ticked');
  assert.equal((await admin.get(`/tasks/${spares[0].id}`)).windowStart, dayLater(spares[0].windowStart));

  for (const sought of ['so-77120', '07700 900123']) {
    await page.getByLabel(/^Search by/).fill(sought);
    await lists(['Piano']);
    await button(page, 'Clear search').click();
    await row(page, 'Spare B').waitFor();
  }
  await button(page, 'Next day, 3 drafts').click();
  await counter(page, 'Draft, 3').waitFor();
  await lists(['Piano', 'Spare A', 'Spare C']);
  await page.getByRole('grid', { name: 'Tasks' }).focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'Space', 'Shift+ArrowDown']) await page.keyboard.press(key);
  await button(page.getByRole('toolbar'), 'Withdraw').click();
  await button(page, 'Withdraw 2 tasks').click();
  await counter(page, 'Draft, 1').click();
  await lists(['Piano']);
  assert.deepEqual(page.problems, []);
});

test('a group’s name finds its task, whose pin comes into view each time it is picked', async () => {
  const firm = await suite.firm();
  const { id: groupId } = await firm.addGroup('Night owls');
  const driver = await firm.addDriver('Alex Wheeler', { groupIds: [groupId] });
  await driver.act(await firm.addTask({ groupId }), 'accept');
  await firm.addTask({ title: 'Collect crates' });
  const page = await openBoard(firm.admin);
  await row(page, 'Collect crates').waitFor();
  await page.getByLabel(/^Search by/).fill('owls');
  await row(page, 'Collect crates').waitFor({ state: 'hidden' });
  await row(page, 'Deliver flour').click();
  await drawn(page, BLUE);
  await eventually(async () => {
    await page.getByRole('application').first().press('Shift+ArrowLeft');
    assert.equal(await boxOf(page, BLUE), null);
  });
  await page.locator('.leaflet-pan-anim').waitFor({ state: 'detached' });
  await row(page, 'Deliver flour').click();
  await drawn(page, BLUE);
});

test('for a new window, Reassign offers the nearest driver on shift first, and none who has signed out', async () => {
  const firm = await suite.firm();
  const gone = await putToWork(firm, {}, 'Gone Gus');
  await gone.report([1, 1]);
  await gone.driver.post('/auth/logout');
  await (await putToWork(firm, {}, 'Far Fiona')).report([9, 1]);
  await (await putToWork(firm, {}, 'Near Noah')).report([2, 1]);
  const ended = new Date(Date.now() - 60_000).toISOString();
  const task = await firm.addTask({ title: 'Collect crates', windowEnd: ended });
  const page = await openBoard(firm.admin, { path: `tasks/${task.id}` });
  await button(page, 'Send out').click();
  const first = page.getByRole('radiogroup', { name: 'Nearest on shift' }).getByRole('radio').first();
  await first.getByText('2.0 km away · 1 open task').click();
  await button(page, 'Send out task').click();
  await sees(page, '“Collect crates” is assigned to Near Noah.');
});

test('History pages, measures distance with no map opened, and opens the route driven', async () => {
  const firm = await suite.firm();
  const { driver, task, report } = await putToWork(firm);
  const longAgo = { assigneeId: driver.id, windowStart: '2020-01-06T09:00Z', windowEnd: '2020-01-06T09:00Z' };
  await firm.addTask({ ...longAgo, title: 'The oldest', ...north(DEPOT, 20) });
  await Promise.all(Array.from({ length: 50 }, () => firm.addTask({ ...longAgo, title: 'Routine' })));
  await advanceClock(firm, 3 * MINUTE_MS);
  await report([1, 1], [0.5, 60], [0, 120]);
  await driver.act(task, 'start');
  await driver.act(task, 'fail', { reason: 'customer_absent' });

  const page = await openBoard(firm.admin, { path: 'history' });
  await button(page, 'Filter').click();
  await sees(page, 'from the middle of the latest tasks');
  await page.keyboard.press('Escape');
  await row(page, 'Deliver flour').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 3000);
    assert.ok(await row(page, 'The oldest').isVisible());
  });
  await button(page, 'Filter').click();
  await field(page, 'Maximum distance (km)').fill('5');
  await button(page, 'Show tasks').click();
  await row(page, 'Deliver flour').getByText('0.0 km').click();
  await button(page, 'Route driven').click();
  for (const words of ['1.0 km', 'Started', 'Failed']) await sees(page, words, { exact: true });
  await button(page, 'History').and(page.locator('[aria-current]')).click();
  await field(page, 'Search history').fill('oldest');
  await sees(page, 'No tasks match');
  assert.deepEqual(page.problems, []);
});

test('Route driven is the leg to that task, with its pin though another driver now has it', async () => {
  const firm = await suite.firm();
  const {
    driver,
    task: first,
    report,
  } = await putToWork(firm, { title: 'Collect crates', ...north(DEPOT, 1) });
  const second = await driver.act(await firm.addTask({ assigneeId: driver.id }), 'accept');
  await advanceClock(firm, 10 * MINUTE_MS);
  await report([4, 120], [1, 280], [1, 310], [0.3, 400]);
  for (const [task, minutes] of [
    [first, 5],
    [second, 8],
  ]) {
    const at = new Date(Date.parse(first.acceptedAt) + minutes * MINUTE_MS).toISOString();
    for (const action of ['start', 'fail']) await driver.act(task, action, { at, reason: 'refused' });
  }
  await firm.admin.act(second, 'reassign', { assigneeId: (await firm.addDriver('Bo Other')).id });

  const page = await openBoard(firm.admin, { path: 'history' });
  await row(page, 'Deliver flour').click();
  await button(page, 'Route driven').click();
  await sees(page, '0.7 km', { exact: true });
  await drawn(page, RED);
});

test('the day when clocks go back has 25 hours, and a window over the change says so', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const path = `drivers/${driver.id}/trail?from=2020-10-25T00:45:00Z&to=2020-10-25T01:15:00Z`;
  const page = await suite.open(firm.admin, { path, timezoneId: 'Europe/London' });
  await sees(page, '25 Oct 2020, 01:45 GMT+1 – 01:15 GMT+0');
  const wholeDay = page.waitForResponse(/\/trail\?from=2020-10-24T23.*to=2020-10-25T23/);
  await button(page, 'Show the whole day').click();
  assert.equal((await wholeDay).status(), 200);
});

test('streets come from a tile URL, and the map says when its host fails', async (t) => {
  let tile = await doorstep(256).png().toBuffer();
  const host = createServer((_request, reply) => reply.writeHead(tile ? 200 : 503).end(tile));
  await once(host.listen(0, '127.0.0.1'), 'listening');
  const BASEMAP = `http://127.0.0.1:${host.address().port}/{z}/{x}/{y}.png`;
  const server = await startServer('stand-in', { BASEMAP, BASEMAP_ATTRIBUTION: '© Tiles of our own' });
  t.after(() => server.stop().then(() => host.close().closeAllConnections()));
  const firm = await createFirm(server.url);
  await firm.addTask();
  const page = await openBoard(firm.admin, { viewport: PHONE, path: 'map' });
  await page.locator('img.leaflet-tile-loaded[src$="/14/8529/5974.png"]').waitFor();
  await sees(page, '© Tiles of our own');

  tile = null;
  await button(page, 'Zoom in').click();
  await sees(page, 'The background map could not load');
});

test('an open board says when the server is gone, and equals a fresh load once it is back', async (t) => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'dispatch-board-'));
  let server = await startServer('serve', { DATA_DIR });
  t.after(() => server.stop().then(() => rm(DATA_DIR, { recursive: true })));
  const firm = await setUpFirm(server);
  const page = await openBoard(firm.admin);
  await sees(page, 'Add a vehicle');
  const { task, report } = await putToWork(firm);
  await report([0.5, 1]);
  await drawn(page, BLUE);

  await server.stop('SIGKILL');
  await sees(page, /^Offline since/);
  // On another port, so that the board cannot hear of these changes.
  const unheard = await startServer('serve', { DATA_DIR });
  const elsewhere = await createFirm(unheard.url, { adminSignIn: firm.admin });
  await elsewhere.admin.act(task, 'withdraw');
  await elsewhere.addTask({ title: 'Made meanwhile' });
  await unheard.stop();
  server = await startServer('serve', { DATA_DIR, PORT: server.port });

  await row(page, 'Made meanwhile').waitFor();
  await row(page, 'Deliver flour').waitFor({ state: 'detached' });
  await seesNo(page, /^Offline since/);
  await eventually(async () => assert.equal(await boxOf(page, BLUE), null));
});

test(
  'streets come from the operator’s PMTiles file, with credit and no outside request',
  { skip: !existsSync(MONACO) && 'TEST_DATA_DIR has no monaco.pmtiles' },
  async (t) => {
    const server = await startServer('stand-in', { BASEMAP: MONACO });
    t.after(() => server.stop());
    const firm = await createFirm(server.url);
    await firm.addTask();
    const page = await openBoard(firm.admin, { viewport: PHONE, path: 'map' });
    await sees(page, '© OpenStreetMap contributors');
    const colorsIn = (tiles) =>
      Math.max(
        ...tiles.map(
          (tile) =>
            new Set(new Uint32Array(tile.getContext('2d').getImageData(0, 0, 256, 256).data.buffer)).size,
        ),
      );
    await eventually(async () =>
      assert.ok((await page.locator('.leaflet-tile-loaded').evaluateAll(colorsIn)) > 50),
    );
    await assertAccessible(page);
    assert.deepEqual(page.problems, []);
  },
);

test('a position goes stale after ten minutes, and the trail replays with its stop and its gap', async () => {
  const firm = await suite.firm();
  const { driver, task, report } = await putToWork(firm);
  await advanceClock(firm, 16 * MINUTE_MS);
  const parked = [120, 180, 240, 300, 360].map((seconds) => [2, seconds]);
  await report([3, 1], [2.5, 60], ...parked, [1, 900], [0.5, 950]);
  await driver.act(task, 'start', {
    at: new Date(Date.parse(task.acceptedAt) + 5 * MINUTE_MS).toISOString(),
  });
  const page = await openBoard(firm.admin);
  await openActivity(page);
  await sees(page, /^Done offline, received/);
  await page.getByRole('radio', { name: 'Drivers' }).click();
  const driverRow = page.getByTestId('driver-row');
  await driverRow.getByText(/\d+ s ago/).waitFor();

  await advanceClock(firm, 11 * MINUTE_MS);
  // Coming to the front makes the app read the server's clock now, not at its next heartbeat.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await driverRow.getByText('Stale · No contact').waitFor();
  await driverRow.getByText(/1[12] min ago/).waitFor();
  await driverRow.click();
  await sees(page, 'No ETA · No contact');

  await button(page, 'Trail').click();
  for (const words of ['2.5 km', 'Stop 1 · 4 min', 'No positions for 9 min']) await sees(page, words);
  const whole = await drawn(page, AMBER, ({ top, bottom }) => bottom - top > 200);
  await field(page, 'Time').fill('125');
  await sees(page, 'Stopped');
  await field(page, 'Time').fill('330');
  await sees(page, 'No positions', { exact: true });
  await assertAccessible(page);
  await field(page, 'Time').fill('480');
  await button(page, 'Replay').click();
  await eventually(async () => assert.equal(await field(page, 'Time').inputValue(), '500'));
  await drawn(page, AMBER, ({ bottom }) => bottom === whole.bottom);
  assert.deepEqual(page.problems, []);
});
