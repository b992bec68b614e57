import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm, distanceM, wrapLongitude } from '../places/distance.js';
import { byTime } from './fix.js';
import {
  badFixes,
  between,
  check,
  DEPOT,
  drifts,
  drive,
  drives,
  fixAt,
  logOf,
  moved,
  parked,
  START,
  withBadFix,
} from './journeys.fixture.js';
import { advanceMarker, NO_MARKER } from './marker.js';
import { sample } from './sampler.js';
import { buildTrail } from './trail.js';

const trailOf = (fixes, more) => buildTrail(logOf(fixes, more));
const twoKm = (first, bearing = 0) => drive(Array(10).fill({ seconds: 30, kmh: 24, bearing }), first);
const summary = (trail) => [
  trail.distanceKm.toFixed(1),
  trail.stops.length,
  ...trail.gaps.map((gap) => gap.break),
];
const lengthKm = (fixes) => fixes.slice(1).reduce((km, fix, index) => km + distanceKm(fixes[index], fix), 0);

test('a clean drive keeps every fix and its whole length', () => {
  check(drives, (fixes) => {
    const trail = trailOf(fixes);
    assert.deepEqual([trail.fixes, trail.stops, trail.gaps], [fixes, [], []]);
    assert.ok(Math.abs(trail.distanceKm - lengthKm(fixes)) < 1e-9);
  });
});

test('a bad fix changes nothing in a trail, which ends where the marker stands', () => {
  check(drives, fc.nat(), badFixes, (fixes, position, makeBad) => {
    const raw = withBadFix(fixes, position, makeBad);
    const trail = trailOf(raw);
    assert.deepEqual(trail, trailOf(fixes));
    assert.equal(trail.fixes.at(-1), raw.reduce(advanceMarker, NO_MARKER).fix);
  });
});

test('standing still is one stop and adds no distance, whatever bad fix falls inside it', () => {
  check(drives, drifts(8, 500), fc.nat(), badFixes, (fixes, wander, position, makeBad) => {
    const place = moved(fixes.at(-1), 300);
    const stay = parked(place, fixes.at(-1).at + 30_000, wander);
    const { stops, distanceKm: km } = trailOf([...fixes, ...withBadFix(stay, position, makeBad)]);
    assert.deepEqual(
      stops.map(({ from, to }) => [from, to]),
      [[stay[0].at, stay.at(-1).at]],
    );
    assert.ok(distanceM(stops[0], place) <= 21);
    assert.ok(Math.abs(km - lengthKm(fixes) - 0.3) < 0.11);
  });
});

test('a silence is a gap, and a long one is not taken for a stop', () => {
  check(drives, between(11, 600), (fixes, minutes) => {
    const last = fixes.at(-1);
    const later = drive([{ seconds: 30, kmh: 50, bearing: 0 }], fixAt(last, last.at + minutes * 60_000));
    const { gaps, stops } = trailOf([...fixes, ...later]);
    assert.deepEqual([gaps, stops], [[{ from: last.at, to: later[0].at }], []]);
  });
});

test('time off shift is a break: no distance and no stop', () => {
  const before = twoKm();
  for (const [metres, minutes] of [
    [20_000, 30],
    [0, 5],
  ]) {
    const [pausedAt, resumedAt] = [before.at(-1).at, before.at(-1).at + minutes * 60_000];
    const unheard = fixAt(moved(before.at(-1), 300), pausedAt + 30_000);
    const fixes = [...before, unheard, ...twoKm(fixAt(moved(before.at(-1), metres), resumedAt))];
    const shifts = [
      { from: START, to: pausedAt },
      { from: resumedAt, to: Infinity },
    ];
    assert.deepEqual(summary(trailOf(fixes, { shifts })), ['4.0', 0, 'off_shift']);
  }
});

test('a run of fixes at 0,0 or any other far place adds no distance, wherever it falls', () => {
  for (const place of [{ lat: 0, lng: 0 }, moved(DEPOT, 400_000)]) {
    for (const step of [-1, 0, 4, 8, 10]) {
      const wrong = [1, 2, 3, 4].map((n) => fixAt(place, START + step * 30_000 + n * 5000));
      assert.equal(trailOf([...twoKm(), ...wrong].sort(byTime)).distanceKm.toFixed(1), '2.0');
    }
  }
});

test('a wrong first fix adds no distance, at the start or after a silence', () => {
  const cold = (fixes) => [fixAt(moved(fixes[0], 3000, 90), fixes[0].at - 30_000), ...fixes];
  const later = twoKm(fixAt(twoKm().at(-1), START + 3_600_000));
  assert.equal(trailOf([...cold(twoKm()), ...cold(later)]).distanceKm.toFixed(1), '4.0');
});

test('a drive and a stop on the 180th meridian stay there', () => {
  const wrapped = (fixes) => fixes.map((fix) => ({ ...fix, lng: wrapLongitude(fix.lng) }));
  const taveuni = { lat: -16.8, lng: 180 };
  assert.deepEqual(summary(trailOf(wrapped(twoKm(fixAt(moved(taveuni, 900, 270), START), 90)))), ['2.0', 0]);
  check(drifts(8), (wander) => {
    assert.ok(distanceM(trailOf(wrapped(parked(taveuni, START, wander))).stops[0], taveuni) <= 21);
  });
});

test('of two phones the one that claimed the shift is believed, and the other only in its silence', () => {
  const from = (phone, fixes) => fixes.map((fix) => ({ ...fix, phone }));
  const [van, desk] = [from(1, twoKm()), from(2, parked(DEPOT, START - 1000, Array(20).fill([0, 0])))];
  const claim = (phone) => ({ type: 'claim', phone, at: START - 2000 });
  const trail = (...phoneEvents) => trailOf([...van, ...desk].sort(byTime), { phoneEvents });
  assert.deepEqual(trail(claim(1)).fixes, [...van, ...desk.slice(17)]);
  assert.deepEqual(summary(trail(claim(1))), ['2.0', 0, 'other_phone']);
  assert.deepEqual(trail(claim(2)).fixes, desk);
  const signOut = { type: 'sign_out', phone: 1, at: van.at(-1).at + 1 };
  assert.deepEqual(trail(claim(1), signOut).fixes, [...van, ...desk.slice(11)]);
  assert.deepEqual(trailOf(van, { phoneEvents: [claim(3)] }).fixes, van);
});

test('an empty trail is empty', () => {
  assert.deepEqual(trailOf([]), { fixes: [], distanceKm: 0, stops: [], gaps: [] });
});

const traces = join(process.env.TEST_DATA_DIR ?? '', 'traces');
const skip = !existsSync(traces) && 'TEST_DATA_DIR holds no traces/';

function readTrace(name) {
  const text = readFileSync(join(traces, name), 'utf8');
  const points = name.endsWith('.gpx')
    ? [...text.matchAll(/<trkpt lat="(.+?)" lon="(.+?)".*?<time>(.+?)</gs)].map((match) => match.slice(1))
    : JSON.parse(text).features.map(({ geometry, properties }) => [
        ...geometry.coordinates.toReversed(),
        properties.time,
      ]);
  return points.map(([lat, lng, time]) => ({ lat: Number(lat), lng: Number(lng), at: Date.parse(time) }));
}

// Sampling cuts corners and drops the receiver's own zigzag, which counts most on short, winding trips.
for (const [name, listedKm, sampledTolerance] of [
  ['limerick-bus-304.gpx', 14.2, 0.1],
  ['visnjan-car.gpx', 2.7, 0.1],
  ['envirocar-verden-clean.geojson', 43.0, 0.03],
  ['envirocar-dresden-motorway.geojson', 225.7, 0.03],
]) {
  test(`${name} replays within 3% of ${listedKm} km`, { skip }, (t) => {
    const fixes = readTrace(name);
    const [whole, sampled] = [fixes, sample(fixes)].map((some) => trailOf(some).distanceKm);
    t.diagnostic(`every fix: ${whole.toFixed(2)} km; sampled: ${sampled.toFixed(2)} km`);
    assert.ok(Math.abs(whole / listedKm - 1) < 0.03);
    assert.ok(Math.abs(sampled / listedKm - 1) < sampledTolerance);

    let marker = NO_MARKER;
    fixes.forEach((fix, index) => {
      marker = advanceMarker(marker, fix);
      assert.ok(marker.fix.at >= fixes[Math.max(0, index - 1)].at, `the marker lags at fix ${index}`);
    });
  });
}
