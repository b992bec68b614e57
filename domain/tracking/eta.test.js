import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findArrival, presence } from './arrival.js';
import { canEstimate } from './eta.js';
import { isStale, silenceReason } from './freshness.js';
import {
  badFixes,
  between,
  check,
  DEPOT,
  drifts,
  drives,
  fixAt,
  logOf,
  moved,
  parked,
  START,
  withBadFix,
} from './journeys.fixture.js';
import { lateByMs, punctuality, riskOf } from './punctuality.js';

const MINUTE = 60_000;
const iso = (minutes) => new Date(START + minutes * MINUTE).toISOString();
const task = { ...DEPOT, status: 'accepted', approximate: false, arrivedAt: null, windowEnd: iso(60) };
const rowAt = (metres, more) => ({ ...moved(DEPOT, metres), at: iso(0), sharing: true, ...more });
const after = (minutes) => START + minutes * MINUTE;
const attempt = { ...DEPOT, acceptedAt: after(-60), startedAt: after(-30), endedAt: null, proofs: [] };
const arrival = (fixes, changes, log) => findArrival({ ...attempt, ...changes }, logOf(fixes, log));
const fiveMinutes = parked(DEPOT, START, Array(11).fill([0, 0]));

test('a dwell is an arrival from its first fix, whatever bad fix interrupts it', () => {
  check(drifts(3), fc.nat(), badFixes, (wander, position, makeBad) => {
    const approach = fixAt(moved(DEPOT, 400), START - 30_000);
    const fixes = [approach, ...withBadFix(parked(DEPOT, START, wander), position, makeBad)];
    assert.equal(arrival(fixes), START);
    assert.equal(arrival(fixes, { approximate: true }), null);
  });
});

test('driving past is no arrival', () => {
  check(drives, fc.nat(), (fixes, position) => {
    assert.equal(arrival(fixes, fixes[position % fixes.length]), null);
  });
});

test('inaccurate fixes and outliers at the address fake no arrival', () => {
  check(drifts(6), between(101, 3000), (wander, accuracyM) => {
    const elsewhere = parked(moved(DEPOT, 6000), START, wander);
    for (const accuracy of [accuracyM, 5]) {
      const fixes = elsewhere.flatMap((fix) => [fix, fixAt(DEPOT, fix.at + 15_000, accuracy)]);
      assert.equal(arrival(fixes), null);
    }
  });
});

test('time at the address before the task was accepted does not count', () => {
  assert.equal(arrival(fiveMinutes, { acceptedAt: after(1), startedAt: after(2) }), after(1));
});

test('a stay counts, from its start, only if the task was in progress during part of it', () => {
  const leaving = [...fiveMinutes, fixAt(moved(DEPOT, 300), after(5.5))];
  for (const minutes of [4, 5.2]) assert.equal(arrival(leaving, { startedAt: after(minutes) }), START);
  for (const startedAt of [null, after(5.6), after(30)]) assert.equal(arrival(leaving, { startedAt }), null);
  assert.equal(arrival(fiveMinutes, { startedAt: after(30) }), null);
  assert.equal(arrival(leaving, { endedAt: after(0.5) }), START);
  assert.equal(arrival(leaving, { endedAt: after(-1) }), null);
});

test('a fix at the address and then silence is an arrival once the proof, or the next fix, is there too', () => {
  const [door, away] = [fixAt(DEPOT, START), moved(DEPOT, 900)];
  assert.equal(arrival([door]), null);
  assert.equal(arrival([door, fixAt(DEPOT, after(45))]), START);
  assert.equal(arrival([door, fixAt(away, after(45))]), null);
  const proofs = [fixAt(DEPOT, after(20))];
  assert.equal(arrival([door], { proofs }), START);
  assert.equal(arrival([door, fixAt(away, after(25))], { proofs, startedAt: after(10) }), START);
  assert.equal(arrival([door, fixAt(away, after(5))], { proofs }), null);
  assert.equal(arrival([door], { proofs: [fixAt(away, after(20))] }), null);
});

test('a van left at the address overnight arrives in the morning', () => {
  const shifts = [
    { from: after(-999), to: after(-800) },
    { from: START, to: Infinity },
  ];
  const fixes = [fixAt(DEPOT, after(-801)), ...fiveMinutes];
  assert.equal(arrival(fixes, { acceptedAt: after(-900), startedAt: after(1) }, { shifts }), START);
});

test('a pause ends a stay, so passing the address before it does not date the arrival', () => {
  const shifts = [
    { from: after(-60), to: after(-19.9) },
    { from: START, to: Infinity },
  ];
  const [passing, proofs] = [fixAt(DEPOT, after(-20)), [fixAt(DEPOT, after(5))]];
  assert.equal(arrival([passing, ...fiveMinutes], { proofs }, { shifts }), START);
  assert.equal(arrival([passing], { proofs }, { shifts }), null);
});

const from = (phone, ...fixes) => fixes.map((fix) => ({ ...fix, phone }));
const claimedByFirst = { phoneEvents: [{ type: 'claim', phone: 1, at: after(-60) }] };

test('a stay follows the driver from one phone to the next', () => {
  const proofs = [fixAt(DEPOT, after(5))];
  const passing = from(1, fixAt(DEPOT, after(-20)));
  const away = fixAt(moved(DEPOT, 5000), after(-10));
  assert.equal(arrival([...passing, ...from(2, away, ...fiveMinutes)], { proofs }, claimedByFirst), START);
  assert.equal(arrival([...passing, ...from(2, away)], { proofs }, claimedByFirst), null);
  assert.equal(arrival([...passing, ...from(2, ...fiveMinutes)], {}, claimedByFirst), after(-20));
});

test('a phone that was left behind neither makes a stay nor ends one', () => {
  const away = moved(DEPOT, 5000);
  const silentAt = (van, spare) => [
    ...from(2, fixAt(spare, after(-4.1))),
    ...from(1, fixAt(van, after(-4))),
    ...from(2, ...parked(spare, START, Array(11).fill([0, 0]))),
  ];
  assert.equal(arrival(silentAt(away, DEPOT), {}, claimedByFirst), null);
  const proofs = [fixAt(DEPOT, after(9))];
  assert.equal(arrival(silentAt(DEPOT, away), { proofs }, claimedByFirst), after(-4));
  const phoneEvents = [...claimedByFirst.phoneEvents, { type: 'claim', phone: 2, at: after(2) }];
  assert.equal(arrival(silentAt(away, DEPOT), {}, { phoneEvents }), after(2));
});

test('a driver is on site only while a position says so', () => {
  const arrived = { ...task, arrivedAt: iso(-5) };
  assert.equal(presence(arrived, rowAt(150), START), 'on_site');
  assert.equal(presence(arrived, rowAt(900), after(60)), 'left');
  assert.equal(presence(arrived, rowAt(0), after(60)), 'unknown');
  for (const row of [undefined, { sharing: false, at: null }, rowAt(0, { locationState: 'signed_out' })])
    assert.equal(presence(arrived, row, START), 'unknown');
});

test('there is no estimate from a stale position, for an approximate address, or on site', () => {
  check(between(0, 20 * MINUTE), (age) => {
    assert.equal(isStale(rowAt(900), START + age), age > 10 * MINUTE);
    assert.equal(canEstimate(task, rowAt(900), START + age), age <= 10 * MINUTE);
  });
  const arrived = { ...task, arrivedAt: iso(-5) };
  assert.equal(canEstimate({ ...task, approximate: true }, rowAt(900), START), false);
  assert.equal(canEstimate({ ...task, status: 'assigned' }, rowAt(900), START), false);
  assert.equal(canEstimate(task, undefined, START), false);
  assert.equal(canEstimate(arrived, rowAt(150), START), false);
  assert.ok(canEstimate(arrived, rowAt(900), START));
});

test('a task is at risk when the estimate cuts its window fine, and late once that has closed', () => {
  assert.equal(punctuality(task, rowAt(5000), START, iso(55)), null);
  assert.equal(punctuality(task, rowAt(5000), START, iso(56)), 'at_risk');
  assert.equal(punctuality(task, rowAt(5000), after(11), iso(56)), null);
  assert.equal(punctuality(task, undefined, after(61)), 'late');
  assert.equal(punctuality({ ...task, arrivedAt: iso(61) }, undefined, after(61)), 'late');
  assert.equal(punctuality({ ...task, arrivedAt: iso(59) }, undefined, after(61)), null);
  assert.equal(punctuality({ ...task, status: 'completed' }, undefined, after(61)), null);
});

test('lateness stops at the arrival or, with none, at the proof or failure', () => {
  const late = (changes) => lateByMs({ ...task, ...changes }, after(200));
  assert.equal(late({}), 140 * MINUTE);
  assert.equal(late({ arrivedAt: iso(70) }), 10 * MINUTE);
  assert.equal(late({ status: 'completed', arrivedAt: iso(60), finishedAt: iso(90) }), 0);
  assert.equal(late({ status: 'failed', finishedAt: iso(90) }), 30 * MINUTE);
  assert.equal(late({ status: 'completed', finishedAt: iso(50) }), 0);
  assert.equal(late({ status: 'rejected', finishedAt: iso(90) }), null);
});

test('with no estimate, a task whose window is closing is at risk, for a reason', () => {
  for (const [changes, row, reason] of [
    [{ status: 'assigned' }, undefined, 'not_accepted'],
    [{ status: 'offered' }, undefined, 'not_accepted'],
    [{}, rowAt(500), 'no_contact'],
    [{}, { sharing: false }, 'sharing_off'],
    [{ arrivedAt: iso(0) }, rowAt(0), null],
  ]) {
    assert.equal(riskOf({ ...task, ...changes }, row, after(50)), reason);
    assert.equal(riskOf({ ...task, ...changes }, row, after(30)), null);
  }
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
