import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayStartIn } from '../days.js';
import { straightLeg } from '../places/legs.js';
import { between, check, logOf } from '../tracking/journeys.fixture.js';
import { describeBriefly, describeProgress } from '../tracking/progress.js';
import { asRound, at, done, estimateAt, minutesOf, standing, started, stop } from './day.fixture.js';
import { itineraryNeedsLog } from './itinerary.js';

const wordsOf = ({ progress }) => describeProgress(progress, (time) => time.slice(11, 16));
const threeStops = (a, b, c) => asRound([stop('a', 10, a), stop('b', 20, b), stop('c', 30, c)]);

test('a later task waits for the roads, doors and windows before it', () => {
  const opening = (minutes, more) => ({ windowStart: at(minutes), ...more });
  const { etas, items, progress } = estimateAt(0, 0, {
    tasks: [
      stop('last', 30, opening(70)),
      stop('opens late', 20, opening(60)),
      stop('not accepted', 90, opening(-20, { status: 'assigned' })),
      stop('next', 10, opening(-10, { serviceMinutes: 8 })),
      stop('at the door', 0, opening(90, started(-9, -3))),
      stop('tomorrow', 5, opening(24 * 60)),
    ],
  });
  assert.deepEqual(etas, ['at the door null', 'not accepted null', 'next 12', 'opens late 30', 'last 75']);
  assert.equal(minutesOf(items[0].leaveAt), 2);
  assert.equal(wordsOf({ progress }), '0 of 5 done, finishing about 09:20');
});

test('a round is behind by what its next visit is, and finishes back at the depot', () => {
  const first = done(0, 10, 15);
  for (const [now, where, second, words] of [
    [17, 12, started(15), '1 of 3 done, on time, finishing about 09:15'],
    [29, 12, started(15), '1 of 3 done, 12 min behind, finishing about 09:27'],
    [29, 20, started(15, 25), '1 of 3 done, on time, finishing about 09:15'],
    [50, 20, started(15, 25), '1 of 3 done, 20 min behind, finishing about 09:35'],
  ])
    assert.equal(wordsOf(estimateAt(now, where, threeStops(first, second))), words);
  assert.equal(describeBriefly(estimateAt(29, 12, threeStops(first)).progress), '1/3 +12 min');
  assert.match(wordsOf(estimateAt(-20, 0, threeStops(started(-20)))), /^0 of 3 done, 20 min ahead/);
  const over = threeStops(first, { ...done(15, 25, 30), status: 'failed' }, done(30, 40, 45));
  assert.equal(wordsOf(estimateAt(50, null, over)), '3 of 3 done, 1 failed');
});

test('a driver who is early waits for the window, unless they took the stop out of turn', () => {
  const opensLate = { windowStart: at(100) };
  assert.deepEqual(estimateAt(12, 10, threeStops({ ...opensLate, ...started(0, 10) })).etas, [
    'a null',
    'b 115',
    'c 130',
  ]);
  assert.deepEqual(estimateAt(0, 0, threeStops({}, { ...opensLate, ...started(0) })).etas, [
    'b 20',
    'a 35',
    'c 60',
  ]);
});

test('it follows a driver who goes out of order, by their taps or by where they park', () => {
  assert.deepEqual(estimateAt(32, 30, threeStops(started(0), {}, started(31, 30))).etas, [
    'c null',
    'a 55',
    'b 70',
  ]);
  assert.deepEqual(estimateAt(20, 15, threeStops(started(0, 10), started(15))).etas, [
    'b 25',
    'a 40',
    'c 65',
  ]);
  const parked = (since) =>
    estimateAt(22, 20, { ...threeStops(started(0)), log: logOf(standing(20, since, 22)) });
  assert.ok(itineraryNeedsLog(parked(20).day));
  assert.deepEqual(parked(20).etas, ['b 22', 'a 37', 'c 62']);
  assert.deepEqual(parked(22).etas, ['a 32', 'b 47', 'c 62']);
});

test('a round sets out from its start, and no sooner than planned', () => {
  const assigned = { status: 'assigned' };
  const unaccepted = threeStops(assigned, assigned, assigned);
  assert.deepEqual(estimateAt(-60, null, unaccepted).etas, ['a 10', 'b 25', 'c 40']);
  assert.equal(
    wordsOf(estimateAt(20, null, unaccepted)),
    '0 of 3 done, 20 min behind, finishing about 09:35',
  );
  assert.equal(estimateAt(-5, 8, threeStops()).etas[0], 'a 13');
  const leftEarly = logOf([...standing(0, -20, -13), ...standing(8, -5, -5)]);
  assert.equal(estimateAt(-5, 8, { ...threeStops(), log: leftEarly }).etas[0], 'a -3');

  const afternoon = asRound([stop('z', 12)], { id: 'second', starts: 20 });
  const after = (morning) => ({
    tasks: [...morning.tasks, ...afternoon.tasks],
    rounds: [...morning.rounds, ...afternoon.rounds],
  });
  assert.deepEqual(estimateAt(5, 5, after(asRound([stop('a', 10, started(0))]))).etas, ['a 10', 'z 37']);
  assert.deepEqual(estimateAt(21, 4, after(asRound([stop('a', 10, done(0, 10, 15))]))).etas, ['z 37']);
});

/** How long the next drive of 10 km and the next door are expected to take, after each `[drive, door, break?]`. */
function expectedAfter(calls, apartKm = 10) {
  let now = 0;
  const visited = [[0, 5], ...calls].map(([drive, door, rest = 0], index) => {
    const times = done(now + rest, now + rest + drive, now + rest + drive + door);
    now += rest + drive + door;
    return stop(`done ${index}`, apartKm * index, times);
  });
  const where = apartKm * calls.length;
  const [{ eta, leaveAt }] = estimateAt(now, where, { tasks: [...visited, stop('next', where + 10)] }).items;
  return [minutesOf(eta) - now, minutesOf(leaveAt) - minutesOf(eta)].map(Math.round);
}

test('the pace seen that day sets the drives and the doors, each apart, and one odd call does not', () => {
  const times = (count, call) => Array(count).fill(call);
  assert.deepEqual(expectedAfter([]), [10, 5]);
  assert.deepEqual(expectedAfter(times(8, [13, 5])), [13, 5]);
  assert.deepEqual(expectedAfter(times(8, [7, 9])), [7, 8]);
  assert.deepEqual(expectedAfter(times(8, [10, 5, 30])), [10, 5]);
  assert.deepEqual(expectedAfter([...times(8, [10, 5]), [70, 60]]), [10, 5]);
  assert.deepEqual(expectedAfter(times(8, [3.5, 5]), 0.5), [10, 7]);
});

test('with a stale position there are no times, and it says so', () => {
  const stale = estimateAt(30, 12, { ...threeStops(done(0, 10, 15)), row: { at: at(17) } });
  assert.deepEqual(stale.etas, ['b null', 'c null']);
  assert.ok(stale.items.every((item) => item.stale && !item.leaveAt));
  assert.equal(wordsOf(stale), '1 of 3 done, no position since 08:17');
  assert.equal(
    wordsOf(estimateAt(0, 0, { ...threeStops(), row: { sharing: false, at: null } })),
    '0 of 3 done, sharing off',
  );
});

test('accepting a round takes no times away, until its driver starts or falls silent', () => {
  const { etas } = estimateAt(0, 0, threeStops());
  const none = ['a null', 'b null', 'c null'];
  for (const row of [{ at: null }, { at: null, sharing: false }, { at: at(-900) }]) {
    assert.deepEqual(estimateAt(0, 50, { ...threeStops(), row }).etas, etas);
    assert.deepEqual(estimateAt(0, 50, { ...threeStops(started(0)), row }).etas, none);
  }
  assert.deepEqual(estimateAt(0, 0, { ...threeStops(), row: { at: at(-11) } }).etas, none);
});

test('a driver with no position who takes a round over has to drive there from its start', () => {
  const { tasks, rounds } = asRound([
    stop('a', 10, { ...done(0, 10, 15), assigneeId: 'bob' }),
    stop('b', 20),
  ]);
  assert.deepEqual(estimateAt(30, null, { tasks: [{ ...tasks[1], status: 'assigned' }], rounds }).etas, [
    'b 50',
  ]);
});

test('midnight does not cut a round, but ends the day', () => {
  const night = asRound([stop('a', 10, done(940, 950, 955)), stop('b', 20, { windowStart: at(965) })], {
    starts: 940,
  });
  for (const now of [956, 962])
    assert.match(wordsOf(estimateAt(now, now - 945, night)), /^1 of 2 done, on time/);
  assert.match(wordsOf(estimateAt(1440, 0, night)), /^0 of 1 done/);
  const clocksWentBack = Date.parse('2026-10-25T22:00Z');
  assert.equal(dayStartIn('Europe/Dublin', clocksWentBack), Date.parse('2026-10-24T23:00Z'));
});

test('with no roads, the estimate grows with distance and shrinks with speed', () => {
  const legOf = ({ from, to }) => straightLeg(from, to);
  const itemAt = (metres, recentSpeedKmh) =>
    estimateAt(0, metres / 1000, { tasks: [stop('a', 0)], row: { recentSpeedKmh }, legOf }).items[0];
  check(between(300, 200_000), between(1, 50_000), between(0, 200), (metres, extra, kmh) => {
    assert.ok(itemAt(metres, kmh).eta > at(0));
    assert.ok(itemAt(metres + extra, kmh).eta > itemAt(metres, kmh).eta);
    assert.ok(itemAt(metres, kmh + 10).eta <= itemAt(metres, kmh).eta);
  });
  assert.deepEqual([minutesOf(itemAt(9900).eta), itemAt(9900).basis], [25.7, 'straight']);
});
