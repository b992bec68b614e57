import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCoordinates } from './coordinates.js';
import { formatCoordinates } from './pin.js';
import { readMapLink } from './mapLinks.js';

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
    'geo:0,0?q=47.14,-9.52(Depot)',
    'geo:47.14,-9.52;u=35',
    'google.navigation:q=47.14,-9.52',
    'https://www.google.com/maps/dir/47.10,9.52/47.14,-9.52/@47.12,9.51,13z',
    'https://www.google.com/maps/dir//47.14,+-9.52/',
    'https://www.google.com/maps/dir/A/B/@40.1,-3.2,13z/data=!1m5!2m2!1d1.5!2d2.5!1m5!2m2!1d-9.52!2d47.14',
    'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=47.14%2C-9.52',
    'https://www.google.com/maps/search/47.14,+-9.52?entry=tts',
    'www.google.com/maps/place/X/data=!3d1.5!4d2.5!3d47.14!4d-9.52',
    'https://maps.google.com/?ll=1.5,2.5&q=loc:47.14,-9.52',
    'https://maps.apple.com/?saddr=1.5,2.5&daddr=47.14,-9.52',
    'https://maps.apple.com/place?address=1%20Mill%20Lane&coordinate=47.14,-9.52',
    'https://waze.com/ul?ll=47.14,-9.52&navigate=yes',
    'https://www.waze.com/live-map/directions?from=ll.1.5%2C2.5&to=ll.47.14%2C-9.52',
    'https://www.bing.com/maps?cp=1.5~2.5&rtp=pos.3.5_4.5~pos.47.14_-9.52_Depot',
    'https://share.here.com/l/47.14,-9.52,Depot',
    'https://yandex.com/maps/?ll=-9.52%2C47.14',
    'https://www.openstreetmap.org/?mlat=47.14&mlon=-9.52#map=9/1.5/2.5',
    'https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B47.14%2C-9.52#map=9/3.5/4.5',
    'https://maps.apple.com/?ll=47.14%2C-9.52',
    'google.com/maps/dir/1.5,2.5/47.14,-9.52/@3.5,4.5,13z',
    'Weir Bakery\nhttps://maps.google.com/?q=47.14,-9.52',
    'https://maps.google.com/?q=47.14, -9.52 back door',
    '<https://maps.google.com/?q=47.14,-9.52>',
    'https://maps.apple.com/?q=Weir Bakery&ll=47.14,-9.52',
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
    'geo:0,0',
    '0.0, 0.0',
    '0°N 0°E',
    '4GRC+C9',
    'https://maps.google.com/?q=%E0%A4',
    'https://maps.app.goo.gl/abc',
  ]) {
    assert.equal(read(text), null, text);
  }
});

test('a full Plus Code is its place', () => {
  for (const text of [
    '8FVF4GRC+C9',
    '8fvf4grc+c9 Vaduz',
    'https://plus.codes/8FVF4GRC+C9',
    'https://maps.google.com/?q=8FVF4GRC%2BC9',
  ])
    assert.equal(read(text), '47.14106, 9.52094', text);
});

test('a link that names an address gives that text, and never the middle of its view', () => {
  for (const link of [
    'geo:0,0?q=1+Mill+Lane',
    'geo:0,0?q=1 Mill Lane',
    'geo:47.1,9.5?q=1%20Mill%20Lane',
    'https://www.google.com/maps/dir/47.10,9.52/1+Mill+Lane/@47.12,9.51,13z',
    'https://www.google.com/maps/place/1+Mill+Lane/@47.12,9.51,13z',
    'https://www.google.com/maps/search/?api=1&query=1+Mill+Lane',
    'https://maps.apple.com/?daddr=1+Mill+Lane&sll=47.1,9.5',
  ])
    assert.deepEqual([read(link), readMapLink(link).text], [null, '1 Mill Lane'], link);
});
