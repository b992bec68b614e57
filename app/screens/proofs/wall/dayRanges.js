// A range is `{first, last}`, two days such as '2030-01-31' in the device's zone. Both count.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatDay } from '../../../components/tasks/formatting';
import { dayAfter, dayOf } from '../../tracking/board/useBoardDay';

export const oneDay = (day) => ({ first: day, last: day });
export const isSameRange = (a, b) => a.first === b.first && a.last === b.last;

export function weekOf(day) {
  const first = dayOf(startOfISOWeek(parseISO(day)));
  return { first, last: dayAfter(first, 6) };
}

function monthOf(day, monthsOn = 0) {
  const date = addMonths(parseISO(day), monthsOn);
  return { first: dayOf(startOfMonth(date)), last: dayOf(endOfMonth(date)) };
}

const isMonth = (range) => isSameRange(range, monthOf(range.first));

export const usualRanges = (today) => ({
  Today: oneDay(today),
  Yesterday: oneDay(dayAfter(today, -1)),
  'Last 7 days': { first: dayAfter(today, -6), last: today },
  'This week': weekOf(today),
  'Last week': weekOf(dayAfter(today, -7)),
  'This month': monthOf(today),
  'Last month': monthOf(today, -1),
});

/** The range of the same length before (-1) or after (1) this one. */
export function rangeBeside(range, step) {
  if (isMonth(range)) return monthOf(range.first, step);
  const days = step * (differenceInCalendarDays(parseISO(range.last), parseISO(range.first)) + 1);
  return { first: dayAfter(range.first, days), last: dayAfter(range.last, days) };
}

export function nameRange(range) {
  if (isMonth(range)) return format(parseISO(range.first), 'MMMM yyyy');
  return [...new Set([range.first, range.last])].map((day) => formatDay(parseISO(day))).join(' – ');
}
