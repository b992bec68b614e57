import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceKm, distanceM } from './distance.js';
import { anyPoint, check } from '../rules.fixture.js';

test('known distances', () => {
  assert.equal(distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 }).toFixed(1), '343.6');
  assert.equal(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }).toFixed(1), '111.2');
  assert.equal(distanceKm({ lat: 10, lng: 20 }, { lat: -10, lng: -160 }).toFixed(0), '20015');
});

test('it is zero to the same point, the same both ways, and never shorter by a detour', () => {
  check(anyPoint, anyPoint, anyPoint, (a, b, c) => {
    assert.equal(distanceM(a, a), 0);
    assert.ok(Math.abs(distanceM(a, b) - distanceM(b, a)) < 1);
    assert.ok(distanceM(a, c) <= distanceM(a, b) + distanceM(b, c) + 1);
  });
});
