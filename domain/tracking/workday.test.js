import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayReminders, reasonToPause } from './workday.js';

const driver = { id: 'alex' };
/** Hours from one local midnight: 33 is 09:00 on the next day. */
const at = (hours) => new Date(2030, 0, 15, 0, hours * 60).getTime();
const iso = (hours) => new Date(at(hours)).toISOString();
const task = (status, from, to, more) => ({
  status,
  assigneeId: driver.id,
  windowStart: iso(from),
  windowEnd: iso(to),
  acceptedAt: status === 'assigned' ? null : iso(7),
  steps: [],
  ...more,
});

test('the day is over when only later days’ tasks, or stops skipped two hours ago, are left', () => {
  const tomorrow = task('accepted', 33, 35);
  const skipped = task('accepted', 10, 12);
  const finished = (status, hours) => task(status, 14, 17, { finishedAt: iso(hours) });
  for (const [what, tasks, reason] of [
    ['nothing accepted', [task('assigned', 33, 35)], null],
    ['tomorrow’s alone', [tomorrow, finished('completed', 18)], 'later_day'],
    ['from midnight', [task('accepted', 24, 48)], 'later_day'],
    ['an offer to the group', [tomorrow, task('offered', 18, 20, { assigneeId: null })], 'later_day'],
    ['one still to accept today', [tomorrow, task('assigned', 19, 20)], null],
    ['a window over midnight', [tomorrow, task('accepted', 23, 26)], null],
    ['tomorrow’s, started early', [task('in_progress', 33, 35)], null],
    ['a long job', [skipped, task('in_progress', 8, 9, { startedAt: iso(8) })], null],
    ['skipped, and idle', [skipped, tomorrow, finished('completed', 16)], 'skipped_stop'],
    ['skipped, and lately at work', [skipped, finished('failed', 16.25)], null],
    ['a step ticked lately', [{ ...skipped, steps: [{ doneAt: iso(17) }] }], null],
    ['an expiry is no action', [skipped, finished('expired', 17)], 'skipped_stop'],
    ['skipped, with another to come', [skipped, task('accepted', 20, 21)], null],
  ]) {
    assert.equal(reasonToPause(driver, tasks, at(18)), reason, what);
  }
});

test('each day not yet begun has one reminder, half an hour before its first task', () => {
  const times = (tasks, hours) => dayReminders(driver, tasks, at(hours)).map((reminder) => reminder.at);
  const week = [task('accepted', 14, 15), task('assigned', 9, 10), task('accepted', 29, 40)];
  assert.deepEqual(times(week, 6), [at(8.5), at(28.5)]);
  assert.deepEqual(times(week, 9), [at(28.5)]);
  assert.deepEqual(times([week[0], task('completed', 9, 10, { startedAt: iso(9) })], 11), []);
  assert.deepEqual(times([week[0], task('rejected', 9, 10)], 6), [at(13.5)]);
  assert.deepEqual(times([task('offered', 9, 10, { assigneeId: null })], 6), []);
  assert.deepEqual(times([task('accepted', 24, 48)], 6), [at(31.5)]);

  const round = { state: 'sent', driverId: driver.id, startAt: iso(7), stops: [{ taskId: 'far' }] };
  const [{ at: remindAt }] = dayReminders(driver, [task('accepted', 9, 10, { id: 'far' })], at(6), [round]);
  assert.equal(remindAt, at(6.5));
});
