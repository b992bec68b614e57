import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from './coordinates.js';

const read = (text) => {
  const point = parseCoordinates(text);
  return point && formatCoordinates(point);
};

test('reads coordinates as people paste them', () => {
  for (const text of [
    '47.14, -9.52',
    ' (47.14,-9.52) ',
    '47.14 −9.52',
    '47,14; -9,52',
    '47,14, -9,52',
    '47.14° N, 9.52° W',
    '9.52w 47.14n',
    `47°08'24.0"N 9°31'12.0"W`,
    'N 47° 8.4′ W 9° 31.2′',
    'geo:47.14,-9.52',
    'https://www.google.com/maps/place/X/@40.1,-3.2,17z/data=!3d47.14!4d-9.52',
    'https://maps.apple.com/?ll=47.14%2C-9.52',
    'https://www.openstreetmap.org/#map=17/47.14/-9.52',
  ]) {
    assert.equal(read(text), '47.14000, -9.52000', text);
  }
});

test('leaves addresses and impossible places alone', () => {
  for (const text of [
    '',
    '12, 14',
    '47,14',
    'N7 E20',
    '12 High Street',
    '91.0, 9.5',
    '47.1, 181.0',
    '47.1N 9.5S',
    `47°61'N 9°31'E`,
    'https://maps.app.goo.gl/abc',
  ]) {
    assert.equal(read(text), null, text);
  }
});
