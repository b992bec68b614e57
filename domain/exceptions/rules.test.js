import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asRound, at, done, estimateAt, msAt, standing, started, stop } from '../estimates/day.fixture.js';
import { logOf } from '../tracking/journeys.fixture.js';
import { exceptionsNeedLog, exceptionsOf } from './rules.js';

const twoStops = (a, b) => asRound([stop('a', 10, a), stop('b', 20, b)]);

function foundAt(now, where, work, { raised = false, isGuess } = {}) {
  const stands = () => raised;
  const { day, items } = estimateAt(now, where, work);
  const found = exceptionsOf(day, { items, failures: [], stands, isGuess });
  if (!raised && found.some(({ kind }) => /silent|stopped/.test(kind)))
    assert.ok(exceptionsNeedLog(day, stands));
  return found.map(({ kind, reason, taskId }) => [kind, reason ?? taskId].filter(Boolean).join(' '));
}

test('a window will be missed once the ETA is past it, until it is safe again, and is then late until reached', () => {
  const round = twoStops(started(0), { windowEnd: at(30) });
  assert.deepEqual(foundAt(6, 2, round), []);
  assert.deepEqual(foundAt(8, 2, round), ['will_miss b']);
  assert.deepEqual(foundAt(8, 2, round, { isGuess: true }), []);
  assert.deepEqual(foundAt(8, 4, round, { raised: true }), ['will_miss b']);
  assert.deepEqual(foundAt(8, 9, round, { raised: true }), []);
  assert.deepEqual(foundAt(31, 2, round), ['late b']);
  assert.deepEqual(foundAt(35, 20, twoStops(done(0, 18, 23), { windowEnd: at(30), ...started(23, 33) })), []);
  const untaken = (sentAt) => ({ tasks: [stop('a', 1, { status: 'assigned', windowEnd: at(10), sentAt })] });
  assert.deepEqual(foundAt(0, null, untaken(at(-6))), ['will_miss a']);
  assert.deepEqual(foundAt(0, null, untaken(at(-1))), []);
});

test('a round is waited for shortly before its start, and again shortly after', () => {
  const unaccepted = (sentAt) => twoStops(...Array(2).fill({ status: 'assigned', sentAt }));
  assert.deepEqual(foundAt(-16, null, unaccepted(at(-60))), []);
  assert.deepEqual(foundAt(-14, null, unaccepted(at(-60))), ['round_waiting not_accepted']);
  assert.deepEqual(foundAt(20, null, unaccepted(at(18))), []);
  assert.deepEqual(foundAt(9, 0, twoStops()), []);
  const loading = standing(0, -20, 11);
  assert.deepEqual(foundAt(11, 0, { ...twoStops(), log: logOf(loading) }), ['round_waiting not_begun']);
  assert.deepEqual(foundAt(12, 1, { ...twoStops(), log: logOf([...loading, ...standing(1, 12, 12)]) }), []);
  assert.deepEqual(foundAt(11, 0, twoStops(started(11))), []);
});

test('silence counts on shift, with work to do, once the shift has had time to report', () => {
  const silent = (row, more) => ({ ...twoStops(started(0)), row, log: logOf([]), ...more });
  assert.deepEqual(foundAt(14, 5, silent({ at: at(5) })), []);
  assert.deepEqual(foundAt(16, 5, silent({ at: at(5) })), ['silent no_contact']);
  assert.deepEqual(foundAt(6, 5, silent({ locationState: 'off' })), ['silent off']);
  assert.deepEqual(foundAt(16, 5, silent({ at: null, sharing: false })), []);
  const justResumed = logOf([], { shifts: [{ from: msAt(15), to: Infinity }] });
  assert.deepEqual(foundAt(16, 5, silent({ at: at(-900) }, { log: justResumed })), []);
  assert.deepEqual(foundAt(-30, 5, silent({ at: at(-50) }, twoStops())), []);
});

test('a long stop counts away from stops and the depot, with no window to wait for', () => {
  const stopped = (where, minutes, next) =>
    foundAt(20 + minutes, where, {
      ...twoStops(done(0, 10, 15), { ...started(15), ...next }),
      log: logOf([...standing(where + 1, 19, 19), ...standing(where, 20, 20 + minutes)]),
    });
  assert.deepEqual(stopped(15, 14), []);
  assert.deepEqual(stopped(15, 15), ['stopped']);
  for (const where of [-5, 0.2, 10.2, 19.8]) assert.deepEqual(stopped(where, 30), []);
  for (const next of [{ windowStart: at(90) }, { approximate: true }])
    assert.deepEqual(stopped(15, 30, next), []);
});
