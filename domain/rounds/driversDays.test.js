import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countStops } from '../tracking/progress.js';
import { driversDays, driversStops, endedRound, inListOrder, statusesOf } from './driversDays.js';
import { findParcel, loadingList } from './loading.js';

const timeZone = 'Pacific/Auckland';
const at = (day, hour) => new Date(`2030-01-${day}T${hour}:00+13:00`).toISOString();
const task = (id, status, more) => ({
  id,
  status,
  title: id,
  assigneeId: 'ann',
  attempt: 1,
  windowStart: at(10, '09'),
  stock: [],
  ...more,
});
const visited = (id, hour) => task(id, 'completed', { startedAt: at(10, hour), finishedAt: at(10, hour) });
const round = (startAt, taskIds, states = {}) => ({
  id: startAt,
  state: 'sent',
  driverId: 'ann',
  startAt,
  stops: [...taskIds].map((taskId, index) => ({
    taskId,
    number: index + 1,
    attempt: 1,
    state: states[taskId] ?? 'open',
  })),
});
const daysOf = (tasks, rounds) =>
  driversDays(driversStops(tasks, { rounds, timeZone }), { timeZone, today: '2030-01-10' });
const ids = (stops) => stops.map(({ id }) => id).join('');

test('today holds what is overdue, in progress or in no later round, and counts a failure that went out again', () => {
  const rounds = [round(at('09', '23'), 'fab', { f: 'failed' }), round(at(11, '00'), 'cd')];
  const [today, tomorrow, ...others] = daysOf(
    [
      visited('a', '08'),
      task('b', 'accepted'),
      task('c', 'assigned'),
      task('d', 'in_progress'),
      task('x', 'assigned', { windowStart: at(11, '15') }),
      task('y', 'assigned', { windowStart: at(12, '15') }),
    ],
    rounds,
  );
  assert.deepEqual([ids(inListOrder(today)), ids(inListOrder(tomorrow)), others], ['dbya', 'dcx', []]);
  assert.deepEqual(countStops(statusesOf(today)), { done: 2, failed: 1, total: 4 });
});

test('a round has ended from its last stop until the next round is begun', () => {
  const rounds = [round(at(10, '08'), 'ab'), round(at(10, '13'), 'c')];
  const endedWith = (...tasks) => endedRound(daysOf([visited('a', '08'), ...tasks], rounds)[0]);
  assert.equal(endedWith(task('b', 'accepted'), task('c', 'accepted')), undefined);
  assert.equal(endedWith(visited('b', '09'), task('c', 'accepted')), rounds[0]);
  assert.equal(endedWith(visited('b', '09'), task('c', 'in_progress')), undefined);
});

test('the loading list sums by SKU, and a tick never covers what the office adds or swaps', () => {
  const flour = (expectedQty, sku = 'FL') => ({
    stock: [{ id: 'line', sku, description: 'Flour', expectedQty }],
  });
  const listOf = (loaded, ...details) =>
    loadingList(
      details.map((more, index) => ({ task: task(`Order ${index}`, 'accepted', more) })),
      loaded,
    );
  const words = (list) => list.map(({ name, counted, expected }) => `${name} ${counted}/${expected}`);

  const list = listOf({}, flour(2), flour(3, 'fl'), { reference: 'SO-7' });
  assert.deepEqual(words(list), ['Flour 0/5', 'Order 2 0/1']);
  assert.equal(findParcel(list, 'so-7').item.name, 'Order 2');
  const loaded = Object.fromEntries(list[0].lines.map(({ key, expectedQty }) => [key, expectedQty]));
  assert.deepEqual(words(listOf(loaded, flour(1), flour(4), flour(2))), ['Flour 4/7']);
  assert.deepEqual(words(listOf(loaded, flour(2, 'RYE'))), ['Flour 0/2']);
});
