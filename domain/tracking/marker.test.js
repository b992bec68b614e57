import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceM } from '../places/distance.js';
import { believable } from './believable.js';
import { readFix } from './fix.js';
import {
  badFixes,
  between,
  check,
  DEPOT,
  drifts,
  drive,
  drives,
  fixAt,
  moved,
  parked,
  START,
  withBadFix,
} from './journeys.fixture.js';
import { advanceMarker, NO_MARKER } from './marker.js';
import { sample } from './sampler.js';
import { isOnShift, openPeriods } from './shift.js';

const markerOf = (fixes, from = NO_MARKER) => fixes.reduce(advanceMarker, from);
const shuffled = (fixes) => fc.shuffledSubarray(fixes, { minLength: fixes.length });

test('the sampler records at 30 s or 200 m, whichever comes first, and never sooner', () => {
  check(drives, (fixes) => {
    const kept = sample(fixes);
    assert.equal(kept[0], fixes[0]);
    for (const fix of fixes.slice(1)) {
      const last = kept.findLast((earlier) => earlier.at < fix.at);
      assert.equal(kept.includes(fix), fix.at - last.at >= 30_000 || distanceM(last, fix) >= 200);
    }
  });
});

test('a parked driver keeps reporting, also after the clock is set back', () => {
  const still = Array.from({ length: 61 }, (_, index) => fixAt(DEPOT, START + index * 5000));
  assert.equal(sample(still).length, 11);
  assert.equal(sample(still, fixAt(DEPOT, START + 3_600_000)).length, 11);
});

test('an outlier or a very inaccurate fix never moves the marker', () => {
  check(drives, fc.nat(), badFixes, (fixes, position, makeBad) => {
    let marker = NO_MARKER;
    for (const fix of withBadFix(fixes, position, makeBad)) {
      marker = advanceMarker(marker, fix);
      assert.ok(fixes.includes(marker.fix));
    }
    assert.equal(marker.fix, fixes.at(-1));
  });
});

test('two outliers that disagree do not confirm each other', () => {
  const fixes = [
    fixAt(DEPOT, START),
    fixAt(moved(DEPOT, 9000), START + 5000),
    fixAt(moved(DEPOT, 20_000), START + 10_000),
  ];
  assert.equal(markerOf(fixes).fix, fixes[0]);
});

test('a true jump is followed by the second fix, in either order', () => {
  check(drives, between(1500, 500_000), fc.boolean(), (fixes, metres, reversed) => {
    const last = fixes.at(-1);
    const beyond = drive([{ seconds: 5, kmh: 80, bearing: 0 }], fixAt(moved(last, metres), last.at + 10_000));
    assert.equal(markerOf([...fixes, beyond[0]]).fix, last);
    assert.equal(markerOf([...fixes, ...(reversed ? beyond.toReversed() : beyond)]).fix, beyond[1]);
    assert.deepEqual(believable([...fixes, ...beyond]), [...fixes, ...beyond]);
  });
});

test('in any order and with repeats, the marker only moves forward and ends at the newest fix', () => {
  check(
    drives.chain((fixes) => shuffled([...fixes, ...fixes])),
    (arrivals) => {
      let marker = NO_MARKER;
      for (const fix of arrivals) {
        const before = marker.fix?.at ?? 0;
        marker = advanceMarker(marker, fix);
        assert.equal(marker.fix.at, Math.max(before, fix.at));
      }
    },
  );
});

test('a first fix and one with no accuracy are believed; one worse than 100 m is not', () => {
  assert.ok(markerOf([fixAt(DEPOT, START, null)]).fix);
  assert.ok(markerOf([fixAt(DEPOT, START, 100)]).fix);
  assert.equal(markerOf([fixAt(DEPOT, START, 101)]).fix, null);
});

test('heading and recent speed follow the drive and hold while parked', () => {
  check(between(20, 130), between(1, 358), drifts(5), (kmh, bearing, wander) => {
    const driving = markerOf(drive(Array(5).fill({ seconds: 10, kmh, bearing })));
    assert.ok(Math.abs(driving.headingDeg - bearing) < 1);
    assert.ok(Math.abs(driving.recentSpeedKmh - kmh) < 1);

    const slight = wander.map(([metres, direction]) => [metres / 3, direction]);
    const resting = markerOf(parked(driving.fix, driving.fix.at + 30_000, slight), driving);
    assert.equal(resting.headingDeg, driving.headingDeg);
    assert.equal(resting.recentSpeedKmh, driving.recentSpeedKmh);
  });
});

test('a fix that cannot be true is not read, and an unknown reading does not cost the fix', () => {
  const sent = { ...DEPOT, at: '2026-03-02T09:00:00+01:00' };
  assert.deepEqual(readFix({ ...sent, speedKmh: -3.6 }, START, 7), {
    ...DEPOT,
    at: START,
    accuracyM: null,
    speedKmh: null,
    batteryPct: null,
    phone: 7,
  });
  assert.ok(readFix(sent, START - 120_000));
  assert.equal(readFix(sent, START - 120_001), null);
  for (const wrong of [{ lat: 91 }, { lng: -181 }, { lat: null }, { lat: '51' }, { at: 'noon' }]) {
    assert.equal(readFix({ ...sent, ...wrong }, START), null);
  }
  check(fc.anything(), (anything) => assert.equal(readFix(anything, START), null));
});

test('a shift is where sharing and work overlap', () => {
  const period = fc
    .tuple(between(0, 50), between(0, 50))
    .map(([from, length]) => ({ from, to: from + length }));
  check(period, period, between(0, 100), (sharing, working, at) => {
    const inside = at >= Math.max(sharing.from, working.from) && at <= Math.min(sharing.to, working.to);
    assert.equal(isOnShift({ sharing: [sharing], working: [working] }, at), inside);
  });
  assert.ok(isOnShift({ sharing: [{ from: 1, to: null }], working: [{ from: 2, to: null }] }, START));
});

test('a driver is on shift now only while sharing, with a task of their own under way', () => {
  const task = { assigneeId: 'ann', status: 'accepted', acceptedAt: new Date(START).toISOString() };
  const onShift = (sharingLocation, ...tasks) =>
    isOnShift(openPeriods({ id: 'ann', sharingLocation }, tasks));
  assert.equal(onShift(true, task), true);
  assert.equal(onShift(false, task), false);
  assert.equal(onShift(true, { ...task, assigneeId: 'bo' }, { ...task, status: 'completed' }), false);
});
