import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dayIn } from '../days.js';
import { check } from '../rules.fixture.js';
import { inDriversOrder } from './order.js';
import { visitTo, walkStops } from './schedule.js';

const at = (time) => `2030-01-${time}:00.000Z`;
const task = (id, opens, more) => ({
  id,
  status: 'accepted',
  assigneeId: 'ann',
  attempt: 1,
  windowStart: at(opens),
  ...more,
});
const round = (id, starts, taskIds, more) => ({
  id,
  state: 'sent',
  driverId: 'ann',
  startAt: at(starts),
  stops: taskIds.map((taskId) => ({ taskId, attempt: 1 })),
  ...more,
});
const orderOf = (tasks, rounds, timeZone = 'UTC') =>
  inDriversOrder(tasks, { rounds, timeZone }).map(({ id }) => id);

test('in progress, then each day’s rounds and other tasks, then what is finished, however they come', () => {
  const tasks = [
    task('started', '08T15:00', { status: 'in_progress' }),
    task('yesterday', '06T09:00'),
    task('morning 1', '07T11:00'),
    task('morning 2', '07T08:00', { status: 'assigned' }),
    task('afternoon', '07T07:00'),
    task('loose 1', '07T06:00'),
    task('loose 2', '07T18:00'),
    task('tomorrow', '07T05:00'),
    task('done', '07T04:00', { status: 'completed' }),
  ];
  const rounds = [
    round('c', '07T08:00', ['done', 'morning 1', 'morning 2']),
    round('b', '07T13:00', ['afternoon', 'started']),
    round('a', '08T08:00', ['tomorrow']),
  ];
  const shuffled = (list) => fc.shuffledSubarray(list, { minLength: list.length });
  check(shuffled(tasks), shuffled(rounds), (someTasks, someRounds) => {
    assert.deepEqual(
      orderOf(someTasks, someRounds),
      tasks.map(({ id }) => id),
    );
  });
});

test('a draft, another driver’s round and an earlier attempt order nothing', () => {
  const tasks = [task('early', '07T08:00'), task('late', '07T09:00')];
  const lateFirst = (more) => [round('a', '07T07:00', ['late'], more)];
  assert.deepEqual(orderOf(tasks, lateFirst()), ['late', 'early']);
  for (const more of [{ state: 'draft' }, { driverId: 'bob' }, { stops: [{ taskId: 'late', attempt: 0 }] }])
    assert.deepEqual(orderOf(tasks, lateFirst(more)), ['early', 'late']);
});

test('days are those of the organisation', () => {
  const tasks = [task('loose', '07T22:00'), task('stop', '08T01:00')];
  const rounds = [round('a', '08T01:00', ['stop'])];
  assert.deepEqual(orderOf(tasks, rounds, 'Europe/Dublin'), ['loose', 'stop']);
  assert.deepEqual(orderOf(tasks, rounds, 'Pacific/Auckland'), ['stop', 'loose']);
  assert.equal(dayIn('Asia/Kathmandu', at('07T18:14')), '2030-01-07');
  assert.equal(dayIn('Asia/Kathmandu', at('07T18:15')), '2030-01-08');
});

test('a walk drives, waits for the window and stays at the door', () => {
  const start = Date.parse(at('07T08:00'));
  const times = walkStops(start, [
    visitTo({ windowStart: at('07T07:00'), serviceMinutes: 5 }, 10),
    visitTo({ windowStart: at('07T09:00'), serviceMinutes: 12 }, 20),
    { driveMinutes: 7.5 },
  ]);
  assert.deepEqual(
    times.map((each) => Object.values(each).map((ms) => (ms - start) / 60_000)),
    [
      [10, 10, 15],
      [35, 60, 72],
      [79.5, 79.5, 79.5],
    ],
  );
});
