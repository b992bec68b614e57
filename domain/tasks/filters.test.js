import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { check, draftTask } from '../rules.fixture.js';
import { taskQueryParams, taskQuerySchema } from './query.js';
import { taskMatcher, wallClock } from './filters.js';

const matches = (query, fields) => taskMatcher(query)(draftTask(fields));

test('the weekday and time of day are those of the window’s start in the given zone', () => {
  const windowStart = '2030-01-07T23:30:00.000Z';
  assert.equal(matches({ weekdays: [1], timeZone: 'Europe/London' }, { windowStart }), true);
  assert.equal(matches({ weekdays: [1], timeZone: 'Europe/Paris' }, { windowStart }), false);
  const night = { timeFrom: '22:00', timeTo: '02:00' };
  assert.equal(matches({ ...night, timeZone: 'Europe/Paris' }, { windowStart }), true);
  assert.equal(matches({ ...night, timeZone: 'Asia/Tokyo' }, { windowStart }), false);
});

test('the device’s clock reads as its named zone does', () => {
  const named = wallClock(Intl.DateTimeFormat().resolvedOptions().timeZone);
  check(fc.integer({ min: 1.6e12, max: 2.2e12 }), (ms) => {
    const iso = new Date(ms).toISOString();
    assert.deepEqual(wallClock()(iso), named(iso));
  });
});

test('search ignores case, accents and word order', () => {
  assert.equal(matches({ q: 'QUAY muller' }), true);
  assert.equal(matches({ q: 'quay miller' }), false);
});

test('search ignores the form of apostrophes, dashes and digits, and the marks of Arabic and Hebrew', () => {
  const spellings = [
    ['O’Brien', "O'Brien"],
    ['O´Brien', 'o`brien'],
    ['Smith–Jones', 'smith-jones'],
    ['مُحَمَّد أَحْـمَد', 'محمد احمد'],
    ['שָׁלוֹם בֶּן־דָּוִד', 'שלום בן-דוד'],
    ['مخبز ٧٣', 'مخبز 73'],
  ];
  for (const pair of spellings)
    for (const [customerName, q] of [pair, pair.toReversed()]) assert.ok(matches({ q }, { customerName }), q);
  assert.equal(matches({ q: 'कम' }, { customerName: 'काम' }), false);
});

test('a task that is shown at 5.0 km passes a 5 km filter', () => {
  const within = (km) => matches({ near: { lat: 0, lng: 0 }, maxKm: 5 }, { lat: km / 111.195, lng: 0 });
  assert.deepEqual([4.9, 5.04, 5.06].map(within), [true, true, false]);
});

test('a working day adds what is outstanding and leaves out what was withdrawn', () => {
  const day = { from: '2030-01-08T00:00:00.000Z', to: '2030-01-08T23:59:59.999Z', outstanding: true };
  assert.equal(matches({ ...day, outstanding: false }, { status: 'assigned' }), false);
  assert.equal(matches(day, { status: 'assigned' }), true);
  assert.equal(matches(day, { status: 'failed', needsAction: true }), true);
  assert.equal(matches(day, { status: 'completed', finishedAt: '2030-01-07T10:00:00.000Z' }), false);
  assert.equal(matches(day, { status: 'completed', finishedAt: '2030-01-08T10:00:00.000Z' }), true);
  assert.equal(matches(day, { windowEnd: day.to, withdrawnAt: day.from }), false);
});

test('a query survives being sent as parameters', () => {
  const query = {
    status: ['assigned', 'offered'],
    weekdays: [1, 7],
    near: { lat: -3.5, lng: 7 },
    maxKm: 2.5,
  };
  assert.deepEqual(taskQuerySchema.parse(taskQueryParams({ ...query, q: '', priority: [] })), {
    ...query,
    limit: 100,
  });
});
