import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { distanceKm, distanceM } from '../../../domain/places/distance.js';
import { directionsPath, legsPath } from '../../../domain/places/legs.js';
import { lengthM, pointsOf } from '../../../domain/places/lines.js';
import { eventually } from '../../../e2e/support/eventually.js';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../clock.js';
import { createChance } from '../../demo/chance.js';
import { ON_LINUX, runCommand } from '../../test/command.js';
import { onBothDatabases, suiteServer } from '../../test/harness.js';
import { importMap } from '../map/import/importMap.js';
import { simulateRound } from './drive.fixture.js';
import { NEEDS_VALHALLA, spot, writeBridgeford } from './town.fixture.js';

const [SOUTH, NORTH, ISLAND] = [spot(2, 0), spot(2, 3), spot(32, 20)];
const WITHOUT_VALHALLA = { NODE_OPTIONS: `--import=${new URL('./noValhalla.fixture.js', import.meta.url)}` };

const near = (value, expected, margin) =>
  assert.ok(Math.abs(value - expected) <= margin, `${value} is not within ${margin} of ${expected}`);

async function useBridgeford(server, options) {
  await importMap(server.config, await writeBridgeford(server.config.dataDir, options));
  await server.app.maps.refresh();
}

/** A driver on the way to NORTH. `report(fixes)` sends fixes whose `at` counts from the start of the shift. */
async function onShift(server, fields) {
  const org = await server.createOrg();
  const driver = await org.addDriver();
  await driver.patch('/me', { sharingLocation: true });
  const task = await org.taskFor(driver, 'in_progress', { ...NORTH, ...fields });
  const startMs = server.clock.now() + SECOND;
  async function report(fixes) {
    server.clock.advance(Math.max(0, startMs + fixes.at(-1).at + SECOND - server.clock.now()));
    await driver.post('/positions', {
      positions: fixes.map((fix) => ({ ...fix, at: toIso(startMs + fix.at) })),
    });
  }
  return { org, driver, task, startMs, report, trail: () => org.admin.get(`/users/${driver.id}/trail`) };
}
const fix = (seconds, east, north) => ({ ...spot(east, north), at: seconds * SECOND });

describe('roads', NEEDS_VALHALLA, () => {
  let log = '';
  const server = suiteServer('SQLite', { logLevel: 'trace', logStream: { write: (line) => (log += line) } });
  let driver;
  const directions = (from, to) => driver.get(directionsPath(from, to));
  before(async () => {
    await useBridgeford(server);
    driver = await (await server.createOrg()).addDriver();
  });

  test('directions go round by the bridge, and take a one-way street only its way', async () => {
    const there = await directions(SOUTH, NORTH);
    assert.equal(there.basis, 'roads');
    near(there.distanceKm, 1.96, 0.03);
    near(lengthM(pointsOf(there.line)) / 1000, there.distanceKm, 0.01);
    near(there.minutes, 6.2, 0.5);
    near(distanceM(pointsOf(there.line).at(-1), NORTH), 0, 1);
    assert.match(
      there.steps.map(({ text }) => text).join(' '),
      /South Bank.*2nd exit.*left onto Long Bridge.*left onto North Bank/,
    );
    near((await directions(NORTH, SOUTH)).distanceKm, 0.51, 0.02);
    assert.equal((await directions(NORTH, NORTH)).distanceKm, 0);
  });

  test('legs are the directions from each place to the next', async () => {
    const { items } = await driver.get(legsPath([SOUTH, NORTH, SOUTH, ISLAND]));
    assert.deepEqual(
      items.map(({ basis }) => basis),
      ['roads', 'roads', 'straight'],
    );
    assert.deepEqual(items[1].line, (await directions(NORTH, SOUTH)).line);
    for (const length of [1, 102])
      await driver.refused('validation', 'GET', legsPath(Array(length).fill(SOUTH)));
  });

  test('a planned round goes by the roads, also once a stop has left it', async () => {
    const org = await server.createOrg();
    const [far, close] = [await org.addTask(NORTH), await org.addTask(spot(4, 0))];
    const socket = await org.admin.socket();
    const kmThrough = async (...places) =>
      (await Promise.all(places.slice(1).map((to, at) => directions(places[at], to)))).reduce(
        (sum, leg) => sum + leg.distanceKm,
        0,
      );
    const ends = { driverId: (await org.addDriver()).id, startAt: far.windowStart, start: SOUTH, end: SOUTH };
    const round = await org.admin.post('/rounds', { ...ends, taskIds: [close.id, far.id] });
    assert.equal(round.basis, 'roads');
    near(round.distanceKm, await kmThrough(SOUTH, close, far, SOUTH), 0.01);

    await org.admin.post('/tasks/bulk', { action: 'move', days: 1, tasks: [close] });
    const shorter = await socket.next(
      'round.updated',
      ({ version, basis }) => version === 2 && basis === 'roads',
    );
    near(shorter.distanceKm, await kmThrough(SOUTH, far, SOUTH), 0.01);
  });

  test('outside the map, far from a road or with no way through, they are straight', async () => {
    for (const to of [{ lat: -33.9, lng: 151.2 }, spot(-4, 0), spot(30, 0), ISLAND]) {
      const reply = await directions(SOUTH, to);
      assert.deepEqual([reply.basis, reply.line.length, reply.steps], ['straight', 2, []]);
      near(reply.distanceKm, 1.3 * distanceKm(SOUTH, to), 0.001);
      near(reply.minutes, 2 * reply.distanceKm, 0.001);
    }
    for (const query of ['from=50,10', 'from=91,10&to=50,10', 'from=50&to=50,10', 'from=1.2.3,4&to=50,10'])
      await driver.refused('validation', 'GET', `/directions?${query}`);
  });

  test('the log names the request and none of its places', async () => {
    const from = { lat: 50.000123, lng: 10.002345 };
    await Promise.all([NORTH, ISLAND].map((to) => directions(from, to)));
    await driver.refused('validation', 'GET', directionsPath(from, { lat: 99, lng: 0 }));
    assert.match(log, /\/directions/);
    assert.doesNotMatch(log, /50\.000123|10\.002345/);
  });

  test('a router that dies is replaced', ON_LINUX, async () => {
    const children = readFileSync(`/proc/self/task/${process.pid}/children`, 'utf8').trim().split(' ');
    const routers = children.filter((pid) =>
      readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes(server.config.dataDir),
    );
    assert.ok(routers.length > 0);
    for (const pid of routers) process.kill(Number(pid), 'SIGKILL');
    await eventually(async () => assert.equal((await directions(SOUTH, NORTH)).basis, 'roads'));
  });

  test('a noisy round is measured along the roads, and its fixes stay as they were sent', async () => {
    const { org, report, trail } = await onShift(server);
    const doors = [SOUTH, NORTH, spot(5, -7), spot(8, 3), spot(3, 0), spot(6, 3), spot(0.2, 0), NORTH];
    const round = await simulateRound({ directions, doors, chance: createChance(5), startMs: 0 });
    await report(round.fixes);
    const { distanceKm: measured, items } = await trail();
    near(measured, round.distanceKm, 0.02 * round.distanceKm);
    const span = `from=${items[0].at}&to=${items.at(-1).at}`;
    assert.equal((await org.admin.get(`/reports/drivers?${span}`)).items[0].distanceKm, measured);
    items.forEach((item, index) => near(distanceM(item, round.fixes[index]), 0, 0.1));
  });

  test('a trail takes a corner, and invents no road across a gap, a pause, a field or a wrong way', async () => {
    async function trailOf(...parts) {
      const shift = await onShift(server);
      for (const fixes of parts) {
        await shift.report(fixes);
        for (const sharingLocation of [false, true]) await shift.driver.patch('/me', { sharingLocation });
      }
      return shift.trail();
    }
    const corner = await trailOf([fix(0, 9, 0), fix(30, 10, 1)]);
    near(corner.distanceKm, 0.203, 0.002);
    const [, [lat, lng, ms]] = corner.roads[0].line;
    near(distanceM({ lat, lng }, spot(10, 0)), 0, 1);
    near(ms, 15_000, 500);
    const turnedAtDoor = await trailOf(
      [7.5, 8.5, 9.4, 8.5, 7.5].map((east, index) => fix(30 * index, east, 0)),
    );
    near(turnedAtDoor.distanceKm, 0.388, 0.002);

    for (const fixes of [
      [fix(0, 9, 0), fix(200, 10, 1)],
      [fix(0, 7, 0), fix(30, 7, 1.5), fix(60, 7, 3)],
      [fix(0, 1, 0.5), fix(30, 1, 2.4)],
      [fix(0, 3, 0), fix(30, 3.2, 0.1), fix(60, 2.9, 0)],
    ]) {
      const trail = await trailOf(fixes);
      assert.deepEqual(trail.roads, []);
      near(trail.distanceKm, lengthM(fixes) / 1000, 0.001);
    }
    const paused = await trailOf([fix(0, 9, 0)], [fix(100, 10, 1)]);
    assert.deepEqual([paused.roads, paused.distanceKm, paused.items.length], [[], 0, 2]);
  });

  test('a new map’s roads take over, and count a roundabout’s exits on the side that its traffic keeps to', async () => {
    const exit = async () => (await directions(SOUTH, spot(5, -7))).steps[1].text;
    assert.match(await exit(), /1st exit/);
    await useBridgeford(server, { keepsLeft: true });
    assert.match(await exit(), /2nd exit/);
  });
});

onBothDatabases('estimates', (server) => {
  const minutesTo = ({ eta }) => (Date.parse(eta) - server.clock.now()) / MINUTE;

  test('they cover today’s open tasks in the driver’s order, and a driver reads only their own', async () => {
    const { org, driver, task, report } = await onShift(server);
    const from = (ms) => ({
      windowStart: toIso(server.clock.now() + ms),
      windowEnd: toIso(server.clock.now() + ms + HOUR),
    });
    const overdue = await org.taskFor(driver, 'assigned', from(-2 * HOUR));
    const next = await org.taskFor(driver, 'accepted', SOUTH);
    await org.taskFor(driver, 'accepted', from(DAY + MINUTE));
    await org.addTask();
    const others = await org.taskFor(await org.addDriver(), 'accepted');
    await report([fix(0, 2, 0)]);

    const { items } = await driver.get('/estimates');
    assert.deepEqual(
      items.map(({ taskId, stopsBefore, eta, risk, basis }) => [
        taskId,
        stopsBefore,
        Boolean(eta),
        risk,
        basis,
      ]),
      [
        [task.id, 0, true, null, 'straight'],
        [overdue.id, 1, false, 'late', 'straight'],
        [next.id, 2, true, null, 'straight'],
      ],
    );
    near(minutesTo(items[2]) - minutesTo(items[0]), 5.79, 0.02);
    const all = (await org.admin.get('/estimates')).items.map(({ taskId }) => taskId);
    assert.deepEqual(all.sort(), [task, overdue, next, others].map(({ id }) => id).sort());
  });

  test(
    'road time puts a task across the river at risk, until its driver is over the bridge',
    NEEDS_VALHALLA,
    async () => {
      await useBridgeford(server);
      const { org, report } = await onShift(server, { windowEnd: toIso(server.clock.now() + 10 * MINUTE) });
      const estimate = async () => (await org.admin.get('/estimates')).items[0];
      await report([fix(0, 2, 0)]);
      await eventually(async () => assert.equal((await estimate()).basis, 'roads'));
      assert.equal((await estimate()).risk, 'at_risk');
      near(minutesTo(await estimate()), 6.2, 1);
      await report([fix(90, 4, 3)]);
      await eventually(async () => assert.equal((await estimate()).risk, null));
    },
  );
});

describe('without Valhalla', () => {
  const server = suiteServer('SQLite');

  test('an import gives streets and addresses, directions are straight, and Admin is told why', async () => {
    const file = await writeBridgeford(server.config.dataDir);
    const { code } = await runCommand(['import-map', file], { ...server.storage.env, ...WITHOUT_VALHALLA });
    assert.equal(code, 0);
    const { admin } = await server.createOrg();
    const { map } = await admin.get('/map/status');
    assert.ok(map.streets > 0 && map.addresses > 0 && !map.roads);
    assert.match(map.roadsProblem, /Valhalla/);
    assert.equal((await admin.get(directionsPath(SOUTH, NORTH))).basis, 'straight');
  });
});
