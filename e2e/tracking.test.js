import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openActivity } from './support/board.js';
import { assertAccessible, button, eventually, moveTo, sees, seesNo } from './support/browser.js';
import { installMovableClock, passTime } from './support/clock.js';
import { DEPOT, north } from './support/firm.js';
import { AMBER, drawn } from './support/map.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();
const START = north(DEPOT, 2);
const STEP_MS = 30_000;

async function scene({ sharing = true, accepted = true, ...options } = {}) {
  const firm = await suite.firm();
  const driver = await firm.addDriver('Alex Wheeler', { sharing });
  const task = await firm.addTask({ assigneeId: driver.id });
  if (accepted) await driver.act(task, 'accept');
  const phone = await suite.open(driver, { at: START, prepare: installMovableClock, ...options });
  let steps = 0;
  return {
    firm,
    driver,
    task,
    phone,
    row: async () => (await firm.admin.get('/positions')).items[0],
    trail: () => firm.admin.get(`/users/${driver.id}/trail`),
    /** Half a minute passes, for the phone and the server, and the driver is at `place` or 100 m further north. */
    async driveOn(place = north(START, ++steps / 10), elapsedMs = STEP_MS) {
      await passTime(firm, phone, elapsedMs);
      await moveTo(phone, place);
    },
  };
}

const setOffline = (phone, offline) => phone.context().setOffline(offline);

async function loseSignal(phone) {
  await phone.waitForFunction(() => !Object.keys(localStorage).some((key) => key.includes('|positions:')));
  await setOffline(phone, true);
}

/** Drives on until the phone holds `count` fixes, each taken in before the clock moves again. */
async function driveOffline({ phone, driveOn }, from, count, place) {
  for (let held = from; held <= count; held += 1) {
    await driveOn(place);
    await phone.waitForFunction(
      (least) =>
        Object.keys(localStorage)
          .filter((key) => key.includes('|positions:'))
          .flatMap((key) => JSON.parse(localStorage[key])).length >= least,
      held,
      { polling: 5 },
    );
  }
  await sees(phone, `${count} positions saved to send later`);
}

test('after a dead zone the newest of 240 fixes goes first, and the whole backlog follows', async () => {
  const driving = await scene();
  const { driver, task, phone, row, trail } = driving;
  await driver.act(task, 'start');
  await sees(phone, 'In progress');
  await eventually(async () => assert.ok((await row()).at));
  await loseSignal(phone);
  await driveOffline(driving, 1, 240);
  await assertAccessible(phone);

  const batches = [];
  phone.on('requestfinished', (request) => {
    if (request.url().endsWith('/positions')) batches.push(request.postDataJSON().positions);
  });
  await setOffline(phone, false);
  await seesNo(phone, /positions saved/);
  await eventually(() => assert.equal(batches.flat().length, 240));
  const { items, distanceKm, gaps } = await trail();
  assert.deepEqual([items.length, Math.round(distanceKm), gaps], [241, 24, []]);
  assert.ok(batches[0].length < 10);
  assert.deepEqual([batches[0][0].at, (await row()).at], Array(2).fill(items.at(-1).at));
});

test('one tap pauses sharing, the board says so, and nothing from the pause is stored', async () => {
  const { firm, phone, row, trail, driveOn } = await scene();
  const desk = await suite.open(firm.admin);
  await desk
    .getByText(/^Drivers/)
    .first()
    .click();
  await eventually(async () => assert.ok((await row()).at));
  await button(phone, 'Pause location sharing').click();
  await sees(phone, 'Location not shared');
  await sees(desk, /Sharing off/);
  const before = (await trail()).items.length;

  await driveOn();
  await sees(phone, /2\.1 km/);
  assert.equal((await trail()).items.length, before);
  await button(phone, 'Share location').click();
  await eventually(async () => assert.equal((await trail()).items.length, before + 1));
  await seesNo(desk, /Sharing off/);
  assert.deepEqual(phone.problems, []);
});

test('an arrival in a dead zone is dated from when it happened, and ends the lateness', async () => {
  const driving = await scene({ at: north(DEPOT, 0.4) });
  const { firm, driver, task, phone, row, trail } = driving;
  const { startedAt, version } = await driver.act(task, 'start');
  const windowEnd = new Date(Date.parse(startedAt) + 20 * STEP_MS).toISOString();
  await firm.admin.patch(`/tasks/${task.id}`, { version, windowEnd });
  await eventually(async () => assert.ok((await row()).at));
  await loseSignal(phone);
  await driveOffline(driving, 1, 36, DEPOT);
  const desk = await suite.open(firm.admin, { timezoneId: 'UTC' });
  await sees(desk, /^Late by/);

  await setOffline(phone, false);
  await seesNo(phone, /positions saved/);
  const { at } = (await trail()).items.at(-36);
  await sees(desk, new RegExp(`^On site since .*${at.slice(11, 16)}$`));
  await seesNo(desk, /^Late by/);
  await openActivity(desk);
  await sees(desk, 'Alex Wheeler arrived');
  assert.equal(await desk.getByText('Alex Wheeler arrived').count(), 1);
  assert.equal((await firm.admin.get(`/tasks/${task.id}`)).arrivedAt, at);
});

test('the 20 km driven in a pause are a break in the trail, with no line and no distance', async () => {
  const { firm, driver, task, phone, row, driveOn } = await scene();
  const reaches = (km) =>
    eventually(async () => assert.equal((await row()).lat?.toFixed(4), north(START, km).lat.toFixed(4)));
  const driveTo = (km, minutes) => driveOn(north(START, km), minutes * 60_000);
  await reaches(0);
  await driveTo(2, 2);
  await reaches(2);
  await button(phone, 'Pause location sharing').click();
  await eventually(async () => assert.equal((await row()).sharing, false));
  await driveTo(22, 20);
  await sees(phone, /24\.0 km/);
  await button(phone, 'Share location').click();
  await reaches(22);
  await driveTo(24, 2);
  await reaches(24);

  const span = new URLSearchParams({ from: task.createdAt, to: (await row()).at });
  const desk = await suite.open(firm.admin, { path: `drivers/${driver.id}/trail?${span}` });
  await sees(desk, '4.0 km', { exact: true });
  await sees(desk, /^Not tracked for 2\d min/);
  await seesNo(desk, /^Stop 1/);
  await drawn(desk, AMBER, ({ top, bottom, rows }) => bottom - top > 200 && rows < (bottom - top) / 2);
  assert.deepEqual(desk.problems, []);
});

test('with location denied the driver sees a banner and the board the reason, until it is allowed', async () => {
  const { firm, phone, row } = await scene({ at: undefined });
  const desk = await suite.open(firm.admin);
  await desk
    .getByText(/^Drivers/)
    .first()
    .click();
  await sees(phone, 'Location permission is denied');
  await sees(phone, 'Your location cannot be read');
  await sees(desk, /Location permission denied/);
  await assertAccessible(phone);

  await moveTo(phone, START);
  await phone.context().grantPermissions(['geolocation']);
  await phone.reload();
  await sees(phone, 'Sharing location');
  await eventually(async () => assert.equal((await row()).locationState, 'ok'));
});

test('a shift that is accepted, shared and driven offline arrives whole', async () => {
  const driving = await scene({ sharing: false, accepted: false });
  const { firm, task, phone, trail } = driving;
  await sees(phone, /2\.0 km/);
  await phone.getByText('Harbour Bakery').first().click();
  await button(phone, 'Accept').waitFor();
  await setOffline(phone, true);
  await button(phone, 'Accept').click();
  await sees(phone, 'Share your location with dispatch?');
  await assertAccessible(phone);
  await button(phone, 'Turn on sharing').click();
  await phone.waitForFunction(() => Object.keys(localStorage).some((key) => key.includes('|positions:')));
  await driveOffline(driving, 2, 10);

  await setOffline(phone, false);
  await eventually(async () => assert.equal((await trail()).items.length, 10));
  assert.equal((await firm.admin.get(`/tasks/${task.id}`)).status, 'accepted');
});

test('work for a later day pauses sharing until Start, and rough fixes turn the strip to a warning', async () => {
  const { firm, driver, task, phone } = await scene({ accepted: false });
  const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
  const later = { title: 'Deliver yeast', windowStart: inDays(3), windowEnd: inDays(3.1) };
  await firm.admin.patch(`/tasks/${task.id}`, { version: task.version, ...later });
  await phone.getByText('Deliver yeast').first().click();
  await button(phone, 'Accept').click();
  await sees(phone, 'Until you start a task');
  await eventually(async () => assert.equal((await driver.get('/me')).pausedFor, 'later_day'));
  await assertAccessible(phone);

  await phone.reload();
  await button(phone, 'Start').click();
  await sees(phone, 'Sharing location');
  await phone.context().setGeolocation({ latitude: START.lat, longitude: START.lng, accuracy: 900 });
  await phone.reload();
  await sees(phone, 'Dispatch cannot place you');
  assert.deepEqual(phone.problems, []);
});
