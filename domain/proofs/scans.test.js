import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanCode, codeKey } from './barcodes.js';
import { matchScans } from './scans.js';
import { createSightings } from './sightings.js';

test('a code is the same however a phone, a browser or a spreadsheet spells it', () => {
  const keys = (...spellings) => new Set(spellings.map((each) => codeKey(cleanCode(each)))).size;
  assert.equal(keys('036000291452', '0036000291452', '36000291452', '0 36000 29145 2'), 1);
  assert.equal(keys('04252614', '042100005264'), 1);
  assert.equal(keys('flr-25', ' FLR-25\n'), 1);
  assert.equal(keys(']C10112345\x1d10AB', '011234510AB'), 1);
  assert.equal(keys('007', '7', 'FLR-25', 'FLR25'), 4);
});

test('scans fill the lines of their barcode, or else their SKU, in order', () => {
  const stock = [
    { id: 'a', sku: 'FL', expectedQty: 1 },
    { id: 'b', sku: 'FL', expectedQty: 1 },
    { id: 'c', sku: 'YE', barcode: '2001234567893', expectedQty: 1 },
  ];
  const scans = ['FL', 'fl', 'FL', 'YE', '2001234567893'].map((code) => ({ code }));
  assert.deepEqual(
    matchScans(stock, scans).map(({ stockLineId }) => stockLineId),
    ['a', 'b', 'b', null, 'c'],
  );
});

/** Each letter is a code read in one tick, and a dot a tick with none. Gives the sightings. */
function sightingsIn(ticks, oneCodeAtATime = false) {
  const sightings = createSightings({ oneCodeAtATime });
  const isNew = (code) => {
    const begins = code !== '.' && sightings.see(code);
    sightings.tick();
    return begins;
  };
  return [...ticks].filter(isNew).join('');
}

test('a code counts again only once it has left the view', () => {
  assert.equal(sightingsIn('AAAAAAAAAAAA'), 'A');
  assert.equal(sightingsIn('A..A.A...ABABAB'), 'AB');
  assert.equal(sightingsIn('AA.....AA'), 'AA');
  assert.equal(sightingsIn('ABBBBBBBBA'), 'ABA');
  assert.equal(sightingsIn('ABBBBBBBBA', true), 'AB');
});
