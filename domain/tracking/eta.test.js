import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findArrival, isOnSite } from './arrival.js';
import { estimateArrival, punctuality } from './eta.js';
import { isStale, silenceReason } from './freshness.js';
import {
  badFixes,
  between,
  check,
  DEPOT,
  drifts,
  drives,
  fixAt,
  moved,
  parked,
  START,
  withBadFix,
} from './journeys.fixture.js';

const MINUTE = 60_000;
const iso = (minutes) => new Date(START + minutes * MINUTE).toISOString();
const task = { ...DEPOT, status: 'accepted', approximate: false, arrivedAt: null, windowEnd: iso(60) };
const rowAt = (metres, more) => ({ ...moved(DEPOT, metres), at: iso(0), sharing: true, ...more });

test('a dwell is an arrival from its first fix, whatever bad fix interrupts it', () => {
  check(drifts(3), fc.nat(), badFixes, (wander, position, makeBad) => {
    const approach = fixAt(moved(DEPOT, 400), START - 30_000);
    const fixes = [approach, ...withBadFix(parked(DEPOT, START, wander), position, makeBad)];
    assert.equal(findArrival(task, fixes), START);
    assert.equal(findArrival({ ...task, approximate: true }, fixes), null);
  });
});

test('driving past is no arrival, nor is passing twice with a silence between', () => {
  check(drives, fc.nat(), (fixes, position) => {
    assert.equal(findArrival({ ...task, ...fixes[position % fixes.length] }, fixes), null);
  });
  assert.equal(findArrival(task, [fixAt(DEPOT, START), fixAt(DEPOT, START + 45 * MINUTE)]), null);
});

test('inaccurate fixes and outliers at the address fake no arrival', () => {
  check(drifts(6), between(101, 3000), (wander, accuracyM) => {
    const elsewhere = parked(moved(DEPOT, 6000), START, wander);
    for (const accuracy of [accuracyM, 5]) {
      const fixes = elsewhere.flatMap((fix) => [fix, fixAt(DEPOT, fix.at + 15_000, accuracy)]);
      assert.equal(findArrival(task, fixes), null);
    }
  });
});

test('time at the address before the task was accepted does not count', () => {
  const stay = parked(DEPOT, START, Array(10).fill([0, 0]));
  assert.equal(findArrival(task, stay, START + MINUTE), START + MINUTE);
});

test('the estimate grows with distance and shrinks with speed', () => {
  check(between(300, 200_000), between(1, 50_000), between(0, 200), (metres, extra, kmh) => {
    const estimate = (distance, recentSpeedKmh) =>
      estimateArrival(task, rowAt(distance, { recentSpeedKmh }), START).at;
    assert.ok(estimate(metres, kmh) > START && Number.isFinite(estimate(metres, kmh)));
    assert.ok(estimate(metres + extra, kmh) > estimate(metres, kmh));
    assert.ok(estimate(metres, kmh + 10) <= estimate(metres, kmh));
  });
  assert.equal(estimateArrival(task, rowAt(9900), START).minutes, 26);
});

test('there is no estimate from a stale position, for an approximate address, or on site', () => {
  check(between(0, 20 * MINUTE), (age) => {
    assert.equal(isStale(rowAt(900), START + age), age > 10 * MINUTE);
    assert.equal(estimateArrival(task, rowAt(900), START + age) === null, age > 10 * MINUTE);
  });
  const arrived = { ...task, arrivedAt: iso(-5) };
  assert.equal(estimateArrival({ ...task, approximate: true }, rowAt(900), START), null);
  assert.equal(estimateArrival({ ...task, status: 'assigned' }, rowAt(900), START), null);
  assert.equal(estimateArrival(task, undefined, START), null);
  assert.equal(estimateArrival(arrived, rowAt(150), START), null);
  assert.ok(!isOnSite(arrived, rowAt(900)) && estimateArrival(arrived, rowAt(900), START));
});

test('a task is at risk when the estimate cuts its window fine, and late once that has closed', () => {
  assert.equal(punctuality(task, rowAt(5000), START), null);
  assert.equal(punctuality(task, rowAt(22_000), START), 'at_risk');
  const after = START + 61 * MINUTE;
  assert.equal(punctuality(task, undefined, after), 'late');
  assert.equal(punctuality({ ...task, arrivedAt: iso(61) }, undefined, after), 'late');
  assert.equal(punctuality({ ...task, arrivedAt: iso(59) }, undefined, after), null);
  assert.equal(punctuality({ ...task, status: 'completed' }, undefined, after), null);
});

test('a silent driver is explained as far as is known', () => {
  const reason = (row) => silenceReason(rowAt(0, row), START + 11 * MINUTE);
  assert.equal(reason({ at: iso(5) }), null);
  assert.equal(reason({ sharing: false, at: null }), 'sharing_off');
  assert.equal(reason({ locationState: 'denied', lastContactAt: iso(10) }), 'denied');
  assert.equal(reason({ locationState: 'ok', lastContactAt: iso(10) }), 'no_fix');
  assert.equal(reason({ at: null, lastContactAt: iso(10) }), 'no_fix');
  assert.equal(reason({ lastContactAt: iso(0) }), 'no_contact');
});
