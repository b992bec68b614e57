import { DateTime } from 'luxon';
import { dayIn } from '../../days.js';
import { TIME_FIELDS } from '../fields.js';
import { dayInWords, isAmbiguous, resolveDay } from './dates.js';
import { isFilled, quoted } from './text.js';
import { DAY_S, HOUR_S, NOON_S, parseSpan } from './times.js';

const END_OF_DAY_S = DAY_S - 60;
const LONGEST_NIGHT_S = 16 * HOUR_S;
const SMALL_HOURS_S = 6 * HOUR_S;
const REMEMBERED = 5000;

export const ORDER_IN_WORDS = { dmy: 'day first', mdy: 'month first' };
const SECOND_WINDOW = 'It has a second window. Only the first is used.';

const instants = new Map();

/** `{iso, isOdd}` of a time on a zone's wall clock. It is odd in the hour that summer time skips or repeats. */
function instantOf(day, { seconds, offset }, zone) {
  const wallMs = Date.parse(day) + seconds * 1000;
  if (offset !== undefined) return { iso: new Date(wallMs - offset * 60_000).toISOString() };
  // Remembered, because Intl is slow.
  const key = `${zone} ${wallMs}`;
  if (!instants.has(key)) {
    if (instants.size >= REMEMBERED) instants.clear();
    const wall = DateTime.fromMillis(wallMs, { zone: 'utc' }).toObject();
    const time = DateTime.fromObject(wall, { zone });
    const isOdd = time.hour !== wall.hour || time.getPossibleOffsets().length > 1;
    instants.set(key, { iso: time.toJSDate().toISOString(), isOdd });
  }
  return instants.get(key);
}

/** Every written day among a line's values. */
export const daysIn = (values) =>
  TIME_FIELDS.filter((field) => isFilled(values[field]))
    .map((field) => parseSpan(values[field], field === 'date'))
    .flatMap((span) => [span?.start?.day, span?.end?.day])
    .filter(Boolean);

/** A cell's span, whose moments know their `field` and have their `day` resolved. Null if it is wrong. */
function readSpan(field, cell, reading, say) {
  if (!isFilled(cell)) return {};
  const span = parseSpan(cell, field === 'date');
  const example = { date: 'a date such as 2030-01-31', window: 'a window such as 09:00-12:00' }[field];
  if (!span) return say.error(field, `${quoted(cell)} is not ${example ?? 'a time such as 09:00'}.`);
  if (span.hasMore) say.check(field, SECOND_WINDOW);

  const read = {};
  for (const side of ['start', 'end'].filter((each) => span[each])) {
    const written = span[side].day;
    const day = written && resolveDay(written, reading);
    const order = written?.pair && reading.dateOrder ? `, read ${ORDER_IN_WORDS[reading.dateOrder]}` : '';
    if (day === null) return say.error(field, `${quoted(cell)} is no day of the calendar${order}.`);
    if (written && isAmbiguous(written) && !reading.dateOrder)
      say.check(field, `${quoted(cell)} may have the day or the month first.`);
    read[side] = { ...span[side], field, day };
  }
  return read;
}

/** The end's seconds from the start's midnight, where the end has no day of its own. */
function endAfter(start, end, say) {
  if (end.seconds === 0) return DAY_S;
  if (end.seconds >= start.seconds) {
    if (start.isBare && end.isBare && end.seconds <= SMALL_HOURS_S)
      say.check(end.field, 'This window is read as before dawn. For the afternoon, write 14:00 or 2 pm.');
    return end.seconds;
  }
  if (end.isBare && start.seconds <= NOON_S && end.seconds + NOON_S > start.seconds) {
    say.check(end.field, 'The window would end before it starts, so its end is read as after noon.');
    return end.seconds + NOON_S;
  }
  const length = end.seconds + DAY_S - start.seconds;
  if (length > LONGEST_NIGHT_S) return end.seconds;
  if (length > NOON_S)
    say.check(end.field, 'The window ends on the next day. Are its start and end swapped?');
  else say.note('The window ends on the next day.');
  return end.seconds + DAY_S;
}

/**
 * `{day, windowStart, windowEnd, stated, isUndated}` of an order, or as much as can be read. `stated` has the ends
 * whose time the file gives. The others are the day's.
 */
export function readWindow(values, reading, say) {
  if (isFilled(values.secondWindow)) say.check('secondWindow', SECOND_WINDOW);
  const [date, from, to, both] = TIME_FIELDS.map((field) => readSpan(field, values[field], reading, say));
  if (!date || !from || !to || !both)
    return {
      day: date && (date.start?.day ?? reading.date),
      isUndated: Boolean(date) && ![date, from, to, both].some((span) => span?.start?.day),
    };

  // Exports give a plain day the time 00:00.
  const start = from.start ?? both.start ?? (date.start?.seconds ? date.start : {});
  const end = to.end ?? to.start ?? both.end ?? from.end ?? date.end ?? {};
  const named = start.day ?? date.start?.day ?? end.day;
  const day = named ?? reading.date;
  if (date.start && date.start.day !== day)
    say.check(
      start.field,
      `The window is on ${dayInWords(day)}, but the date is ${dayInWords(date.start.day)}.`,
    );

  const first = { seconds: 0, ...start };
  const last = { seconds: END_OF_DAY_S, ...end };
  if (!end.day) last.seconds = endAfter(first, last, say);
  const [opens, closes] = [
    instantOf(day, first, reading.timeZone),
    instantOf(end.day ?? day, last, reading.timeZone),
  ];
  const odd = (opens.isOdd && start.seconds && start) || (closes.isOdd && end.seconds && end);
  if (odd) say.check(odd.field, 'The clocks change in that hour. Check the window.');
  if (closes.iso < opens.iso) {
    say.error(end.field ?? start.field, 'The window ends before it starts.');
    return { day, isUndated: !named };
  }
  return {
    day: dayIn(reading.timeZone, opens.iso),
    windowStart: opens.iso,
    windowEnd: closes.iso,
    stated: {
      ...('seconds' in start && { windowStart: opens.iso }),
      ...(end.field && { windowEnd: closes.iso }),
    },
    isUndated: !named,
  };
}
