import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { serverNow } from '../../sync/core/clock';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "14:05", in the device's time zone like everything here. */
export const formatClock = (time) => format(time, 'HH:mm');

/** "Today", "Mon 11 Jan", or "11 Jan 2026" in another year. */
export function formatDay(time, now = serverNow()) {
  const near = NEAR_DAYS[differenceInCalendarDays(time, now)];
  return near ?? format(time, isSameYear(time, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

export const formatMoment = (time, now) => `${formatDay(time, now)}, ${formatClock(time)}`;

export function formatWindow({ windowStart, windowEnd }, now) {
  const start = formatMoment(windowStart, now);
  if (windowStart === windowEnd) return start;
  if (!isSameDay(windowStart, windowEnd)) return `${start} – ${formatMoment(windowEnd, now)}`;
  // When clocks go back, 01:15 can come after 01:45.
  const [offsetBefore, offsetAfter] = [windowStart, windowEnd].map((time) => format(time, 'O'));
  return offsetBefore === offsetAfter
    ? `${start}–${formatClock(windowEnd)}`
    : `${start} ${offsetBefore} – ${formatClock(windowEnd)} ${offsetAfter}`;
}

/** "09:00–11:00", with the day only if it is not that of `time`. */
export function formatWindowOn(task, time) {
  const ends = [task.windowStart, task.windowEnd];
  return ends.every((end) => isSameDay(end, time))
    ? [...new Set(ends.map(formatClock))].join('–')
    : formatWindow(task);
}

export function formatDistance(km, approximate) {
  if (km === null) return '—';
  return `${approximate ? 'about ' : ''}${km.toFixed(1)} km`;
}

/** "3 of 5", or null for a task with no steps. */
export function stepProgress({ steps }) {
  return steps.length ? `${steps.filter((step) => step.done).length} of ${steps.length}` : null;
}
