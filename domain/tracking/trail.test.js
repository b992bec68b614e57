import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { distanceKm, distanceM } from '../places/distance.js';
import {
  badFixes,
  between,
  check,
  drifts,
  drive,
  drives,
  fixAt,
  moved,
  parked,
  withBadFix,
} from './journeys.fixture.js';
import { advanceMarker, NO_MARKER } from './marker.js';
import { sample } from './sampler.js';
import { buildTrail } from './trail.js';

const lengthKm = (fixes) => fixes.slice(1).reduce((km, fix, index) => km + distanceKm(fixes[index], fix), 0);

test('a clean drive keeps every fix and its whole length', () => {
  check(drives, (fixes) => {
    const trail = buildTrail(fixes);
    assert.deepEqual([trail.fixes, trail.stops, trail.gaps], [fixes, [], []]);
    assert.ok(Math.abs(trail.distanceKm - lengthKm(fixes)) < 1e-9);
  });
});

test('a bad fix changes nothing in a trail, which ends where the marker stands', () => {
  check(drives, fc.nat(), badFixes, (fixes, position, makeBad) => {
    const raw = withBadFix(fixes, position, makeBad);
    const trail = buildTrail(raw);
    assert.deepEqual(trail, buildTrail(fixes));
    assert.equal(trail.fixes.at(-1), raw.reduce(advanceMarker, NO_MARKER).fix);
  });
});

test('standing still is one stop and adds no distance, whatever bad fix falls inside it', () => {
  check(drives, drifts(8, 500), fc.nat(), badFixes, (fixes, wander, position, makeBad) => {
    const place = moved(fixes.at(-1), 300);
    const stay = parked(place, fixes.at(-1).at + 30_000, wander);
    const { stops, distanceKm: km } = buildTrail([...fixes, ...withBadFix(stay, position, makeBad)]);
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
    const { gaps, stops } = buildTrail([...fixes, ...later]);
    assert.deepEqual([gaps, stops], [[{ from: last.at, to: later[0].at }], []]);
  });
});

test('an empty trail is empty', () => {
  assert.deepEqual(buildTrail([]), { fixes: [], distanceKm: 0, stops: [], gaps: [] });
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
    const [whole, sampled] = [fixes, sample(fixes)].map((some) => buildTrail(some).distanceKm);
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
