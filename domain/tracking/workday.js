// Where a driver's working day begins and ends. Days are those of the device that asks.
import { holdsTask } from '../accounts/access.js';
import { sentRoundsOf } from '../rounds/order.js';
import { isActive, isOpen } from '../tasks/statuses.js';

export const PAUSE_REASONS = ['later_day', 'skipped_stop'];

const IDLE_AFTER_MS = 2 * 3_600_000;
const REMIND_AHEAD_MS = 30 * 60_000;
const MORNING_HOUR = 8;

const atHour = (time, hour) => new Date(time).setHours(hour, 0, 0, 0);

const actionTimes = ({ status, acceptedAt, startedAt, finishedAt, steps }) =>
  [acceptedAt, startedAt, status !== 'expired' && finishedAt, ...steps.map((step) => step.doneAt)]
    .filter(Boolean)
    .map(Date.parse);

/** Why a driver with accepted tasks has still finished for the day: one of PAUSE_REASONS, or null. */
export function reasonToPause(driver, tasks, nowMs) {
  const own = tasks.filter((task) => holdsTask(driver, task));
  if (!own.some(isActive) || own.some((task) => task.status === 'in_progress')) return null;
  const due = own.filter((task) => isOpen(task) && Date.parse(task.windowStart) < atHour(nowMs, 24));
  if (due.length === 0) return 'later_day';
  const idle = own.flatMap(actionTimes).every((at) => nowMs - at >= IDLE_AFTER_MS);
  return idle && due.every((task) => Date.parse(task.windowEnd) < nowMs) ? 'skipped_stop' : null;
}

// A window from midnight into the afternoon means "any time that day", and nobody sets out at midnight for it.
function beginsAt({ windowStart, windowEnd }) {
  const start = Date.parse(windowStart);
  const anyTime = start === atHour(start, 0) && Date.parse(windowEnd) >= atHour(start, 12);
  return anyTime ? atHour(start, MORNING_HOUR) : start;
}

/** `{task, round?, at}` for the first task or round of each day on which the driver has started none, soonest first. */
export function dayReminders(driver, tasks, nowMs, rounds = []) {
  const own = tasks.filter((task) => holdsTask(driver, task));
  const settledDays = new Set(own.filter((task) => task.startedAt).map((task) => atHour(task.startedAt, 0)));
  const placeOf = sentRoundsOf(rounds);
  const starts = own.filter(isOpen).map((task) => {
    const round = placeOf(task)?.round;
    return { task, round, startMs: round ? Date.parse(round.startAt) : beginsAt(task) };
  });
  const reminders = [];
  for (const { startMs, ...work } of starts.sort((a, b) => a.startMs - b.startMs)) {
    const day = atHour(startMs, 0);
    if (!settledDays.has(day)) reminders.push({ ...work, at: startMs - REMIND_AHEAD_MS });
    settledDays.add(day);
  }
  return reminders.filter(({ at }) => at > nowMs);
}
