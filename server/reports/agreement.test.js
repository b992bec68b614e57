// Seeded days around a change of the clocks. Reports must then say what History, the tasks and the trails say.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayBounds, dayIn } from '../../domain/days.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { DAY, HOUR, MINUTE, toIso, toMs } from '../clock.js';
import { onBothDatabases } from '../test/harness.js';
import { upload } from '../test/proofFixtures.js';
import { createFirm, journey, listAll, moveToDay, sum } from './reports.fixture.js';

const RUNS = Number(process.env.REPORT_RUNS ?? 1);
const ZONES = ['Europe/Dublin', 'America/Santiago', 'Australia/Lord_Howe'];

const pause = ({ clock }, minutes) => clock.advance(minutes * MINUTE);
const someCost = ({ currency, amountMinor }, label) => ({ label, currency, amountMinor });

/** Accepts, starts, pays a toll and drives to the door. The fixes may stay on the phone until the end. */
async function driveTo(visit, driver) {
  const { firm, task, clock, unsent, fixesLate, amountMinor } = visit;
  await firm.act(driver, task, 'accept');
  await firm.act(driver, task, 'start');
  const started = await firm.act(driver, task, 'costs', someCost(visit, 'Toll'));
  pause(visit, 4 + visit.minutes);
  const positions = journey(clock.now(), [0.8 + amountMinor / 2000, 0.7, 0.4, 0, 0, 0, 0]);
  const send = () => driver.post('/positions', { positions });
  if (fixesLate) unsent.push(send);
  else await send();
  return started;
}

const shortBy = ({ task, short }) => ({
  delivered: [{ stockLineId: task.stock[0].id, deliveredQty: 3 - short }],
});
const deliver = async (visit, driver) =>
  visit.firm.prove(driver, await driveTo(visit, driver), shortBy(visit));
const passOn = ({ firm, task, other }) => firm.act(firm.admin, task, 'reassign', { assigneeId: other.id });

async function fail(visit, driver) {
  const seen = await driveTo(visit, driver);
  await visit.firm.act(driver, seen, 'fail', { reason: 'refused' });
  return seen;
}

async function proveLate(visit, seen, meanwhile) {
  const capturedAt = toIso(visit.clock.now());
  pause(visit, visit.minutes);
  await meanwhile?.();
  const pod = await visit.firm.prove(visit.driver, seen, { capturedAt, ...shortBy(visit) });
  await visit.firm.admin.post(`/pods/${pod.id}/review`, { decision: 'accept' });
}

const STORIES = {
  delivered: (visit) => deliver(visit, visit.driver),
  failed: (visit) => fail(visit, visit.driver),
  rejected: ({ firm, driver, task }) => firm.act(driver, task, 'reject', { reason: 'out_of_area' }),
  leftToExpire: ({ firm, driver, task }) => firm.act(driver, task, 'accept'),
  async redelivered(visit) {
    const { id, costs } = await fail(visit, visit.driver);
    pause(visit, 5 * visit.minutes);
    await passOn(visit);
    await deliver(visit, visit.other);
    await visit.firm.admin.put(`/tasks/${id}/costs/${costs[1].id}`, {
      ...someCost(visit, 'Parking'),
      amountMinor: 7,
    });
  },
  async erased(visit) {
    await STORIES.redelivered(visit);
    await visit.firm.admin.post(`/tasks/${visit.task.id}/erase`);
  },
  async takenBack(visit) {
    await driveTo(visit, visit.driver);
    await passOn(visit);
    await deliver(visit, visit.other);
  },
  provedAfterFailing: async (visit) => proveLate(visit, await fail(visit, visit.driver)),
  provedAfterAnotherFailed: async (visit) =>
    proveLate(visit, await driveTo(visit, visit.driver), () =>
      passOn(visit).then(() => fail(visit, visit.other)),
    ),
  async completedByTheOffice(visit) {
    const { admin, act } = visit.firm;
    await driveTo(visit, visit.driver);
    const deliveredAt = toIso(visit.clock.now());
    pause(visit, visit.minutes);
    const paper = {
      photoKeys: [await upload(admin)],
      reason: 'Flat battery',
      deliveredAt,
      ...shortBy(visit),
    };
    await act(admin, visit.task, 'paper-proof', paper);
  },
  async pausedSharing(visit) {
    await visit.driver.patch('/me', { sharingLocation: false });
    await deliver(visit, visit.driver);
    await visit.driver.patch('/me', { sharingLocation: true });
  },
};

const upTo = (max) => fc.noBias(fc.integer({ min: 1, max }));
const NAMES = Object.keys(STORIES).flatMap((name) => [name, name]);
const whole = { minLength: NAMES.length, maxLength: NAMES.length };
const days = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  names: fc.shuffledSubarray(NAMES, whole),
  draws: fc.array(
    fc.record({
      ...{ restMinutes: upTo(200), minutes: upTo(60), amountMinor: upTo(999), short: fc.nat(2) },
      ...{ first: fc.nat(1), fixesLate: fc.boolean() },
      currency: fc.constantFrom('EUR', 'JPY'),
      sku: fc.constantFrom('007', '7', 'FLOUR'),
    }),
    whole,
  ),
});

async function play({ clock }, firm, { names, draws }) {
  const [tasks, unsent] = [[], []];
  for (const [index, draw] of draws.entries()) {
    pause({ clock }, draw.restMinutes);
    const [driver, other] = [firm.drivers[draw.first], firm.drivers[1 - draw.first]];
    const task = await firm.addTask({
      assigneeId: driver.id,
      windowEnd: toIso(clock.now() + 30 * MINUTE),
      costs: [someCost(draw, 'Delivery')],
      stock: [{ sku: draw.sku, description: 'Sack', expectedQty: 3 }],
    });
    tasks.push(task);
    await STORIES[names[index]]({ ...draw, clock, firm, task, driver, other, unsent });
    // So that days are stored which later news must undo.
    if (index % 3 === 0) await firm.report('drivers');
  }
  clock.advance(25 * HOUR);
  await firm.report('drivers');
  for (const send of unsent.reverse()) await send();
  return Promise.all(tasks.map(firm.read));
}

const keyOf = (each) => `${each.taskId ?? each.id} ${each.attempt} ${each.status}`;
const isCompleted = ({ status }) => status === 'completed';
const isOnTime = (task) => isCompleted(task) && (task.arrivedAt ?? task.finishedAt) <= task.windowEnd;
const resultsOf = (history) => ({
  completed: history.filter(isCompleted).length,
  onTime: history.filter(isOnTime).length,
  late: history.filter((task) => isCompleted(task) && !isOnTime(task)).length,
  failed: history.filter(({ status }) => status === 'failed').length,
});
const totalsOf = (items) =>
  Object.fromEntries(Object.keys(resultsOf([])).map((name) => [name, sum(items, (item) => item[name])]));

function sumsBy(items, keyFor, field) {
  const sums = {};
  for (const item of items) sums[keyFor(item)] = (sums[keyFor(item)] ?? 0) + item[field];
  return sums;
}
const costSums = (costs) => sumsBy(costs, ({ label, currency }) => `${label} ${currency}`, 'amountMinor');
const stockSums = (stock) =>
  ['expectedQty', 'deliveredQty'].map((field) => sumsBy(stock, ({ sku }) => sku, field));

async function assertAgreesWithHistory({ admin, report }, tasks, range, driverId = '') {
  const [from, to] = [toIso(range.from), toIso(range.to)];
  const opened = (more) =>
    listAll(admin, '/history', { finishedFrom: from, finishedTo: to, assigneeId: driverId, ...more });
  const reported = (kind, more) => report(kind, { from, to, driverId, ...more });
  const [history, lines, drivers] = await Promise.all([opened(), reported('tasks'), reported('drivers')]);

  assert.deepEqual(lines.map(keyOf), history.map(keyOf).reverse());
  assert.deepEqual(await opened({ onTime: true }), history.filter(isOnTime));
  assert.equal((await opened({ onTime: false })).length, resultsOf(history).late);
  assert.deepEqual(totalsOf(await reported('days')), resultsOf(history));
  assert.deepEqual(totalsOf(drivers), resultsOf(history));
  for (const { driverId: id, arrivals, doorMinutes } of drivers) {
    const visits = history.filter((task) => task.assigneeId === id && task.arrivedAt);
    const minutes = sum(visits, (task) => toMs(task.finishedAt) - toMs(task.arrivedAt)) / MINUTE;
    assert.equal(arrivals, visits.length);
    assert.ok(Math.abs(doorMinutes * arrivals - minutes) <= 0.051 * arrivals, 'Time at the door');
  }

  assert.deepEqual(
    stockSums(await reported('stock')),
    stockSums(history.filter(isCompleted).flatMap(({ stock }) => stock)),
  );
  const countsIn = (entry) => (cost) =>
    cost.addedBy ? cost.attempt === (entry.provenAttempt ?? entry.attempt) : isCompleted(entry);
  const costs = history.flatMap((entry) =>
    tasks.find(({ id }) => id === entry.id).costs.filter(countsIn(entry)),
  );
  assert.deepEqual(costSums(lines.flatMap((line) => line.costs)), costSums(costs));
  const tolls = await reported('tasks', { label: 'toll' });
  const unfinished = tolls.filter(({ status }) => status === 'taken_back').flatMap((line) => line.costs);
  const totals = await reported('costs');
  assert.deepEqual(costSums(totals), costSums([...costs, ...unfinished]));
  assert.deepEqual(
    costSums(tolls.flatMap((line) => line.costs)),
    costSums(totals.filter(({ label }) => label === 'Toll')),
  );
}

async function assertAgreesWithTrails({ admin, report, drivers }, range) {
  const query = { from: toIso(range.from), to: toIso(range.to) };
  const items = await report('drivers', query);
  for (const { id } of drivers) {
    const trail = await admin.get(`/users/${id}/trail?${new URLSearchParams(query)}`);
    assert.equal(items.find(({ driverId }) => driverId === id)?.distanceKm ?? 0, trail.distanceKm);
  }
  return items;
}

async function check(server, drawn) {
  const { timeZone } = drawn;
  moveToDay(server, timeZone, -20 * HOUR, ({ from, to }) => to + 1 - from !== DAY);
  const began = server.clock.now();
  const firm = await createFirm(server, timeZone);
  const tasks = await play(server, firm, drawn);
  const all = { from: began, to: server.clock.now() };

  const [daily, chart] = [[], await firm.report('days')];
  for (let at = began; at < all.to; at = dayBounds(timeZone, dayIn(timeZone, at)).to + 1) {
    const day = dayIn(timeZone, at);
    const { from, to } = dayBounds(timeZone, day);
    await assertAgreesWithHistory(firm, tasks, { from, to });
    daily.push(...(await assertAgreesWithTrails(firm, { from, to })));
    assert.deepEqual(
      await firm.report('days', { from: day, to: day }),
      chart.filter((bar) => bar.day === day),
    );
  }
  await assertAgreesWithHistory(firm, tasks, all, firm.drivers[0].id);
  // From the middle of a drive, through a night.
  const midDrive = toMs(tasks.find(({ arrivedAt }) => arrivedAt).arrivedAt) - 1.2 * MINUTE;
  await assertAgreesWithTrails(firm, { from: midDrive, to: midDrive + DAY });

  assert.deepEqual(tasks.filter(isOpen), []);
  const owed = tasks.flatMap((task) => task.costs.filter(({ addedBy }) => addedBy || isCompleted(task)));
  assert.deepEqual(costSums(await firm.report('costs')), costSums(owed));
  const metres = (items) => sum(items, ({ distanceKm }) => Math.round(distanceKm * 1000));
  assert.equal(metres(await firm.report('drivers')), metres(daily));
  assert.ok(metres(daily) > 10_000 && Object.values(totalsOf(chart)).every((count) => count > 0));
}

onBothDatabases('reports on any days', (server) => {
  test('agree with History, with the costs on the tasks and with the trails', () =>
    fc.assert(
      fc.asyncProperty(days, (drawn) => check(server, drawn)),
      { seed: server.database === 'SQLite' ? 1 : 2, numRuns: RUNS, endOnFailure: true },
    ));
});
