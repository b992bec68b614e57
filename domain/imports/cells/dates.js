// A written day is `{year?, month, day}`, `{year?, pair}` whose order is open, or `{fromToday}`.
import { foldText } from '../../text.js';

const DAY_MS = 86_400_000;
const NEARBY_MS = 90 * DAY_MS;
const LANGUAGES = ['en', 'fr', 'de', 'de-AT', 'es'];

/** Each name and short name of the first `count` months or weekdays, with its number from 1. */
function namesOf(unit, count, dateOf) {
  const names = new Map();
  for (const language of LANGUAGES)
    for (const length of ['long', 'short']) {
      const { format } = new Intl.DateTimeFormat(language, { [unit]: length, timeZone: 'UTC' });
      for (let at = 0; at < count; at++) names.set(foldText(format(dateOf(at))).replace('.', ''), at + 1);
    }
  return names;
}
const MONTHS = namesOf('month', 12, (at) => Date.UTC(2030, at));
const WEEKDAYS = namesOf('weekday', 7, (at) => at * DAY_MS);
const FROM_TODAY = [/^(today|aujourd'hui|heute|hoy)$/, /^(tomorrow|demain|morgen|manana)$/];

const YEAR_FIRST = /^(\d{4})(?:[-/.] ?(\d\d?)[-/.] ?(\d\d?)\.?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/. ]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d)|\.)?$/;
const BESIDE_A_MONTH = /^(st|nd|rd|th|er|of|the|le|de|del)$/;

const fullYear = (year) => year && Number(year) + (year.length === 2 ? 2000 : 0);

function withMonthName(text) {
  const words = (text.match(/[a-z]+|\d+|:/g) ?? []).filter((word) => !BESIDE_A_MONTH.test(word));
  const numbers = words.filter((word) => /^(\d\d?|\d{4})$/.test(word));
  const month = MONTHS.get(words.find((word) => MONTHS.has(word)));
  if (!month || numbers.length !== words.length - 1 || ![1, 2].includes(numbers.length)) return null;
  const [day, year] = numbers[0].length === 4 ? numbers.toReversed() : numbers;
  return day.length > 2 || year?.length === 1 ? null : { year: fullYear(year), month, day: Number(day) };
}

/** The written day in folded text, or null. */
export function parseDay(text) {
  const fromToday = FROM_TODAY.findIndex((words) => words.test(text));
  if (fromToday >= 0) return { fromToday };
  const [year, month, day] = YEAR_FIRST.exec(text)?.slice(1).filter(Boolean).map(Number) ?? [];
  if (year) return { year, month, day };
  const [, first, , second, last] = YEAR_LAST.exec(text) ?? [];
  if (first) return { year: fullYear(last), pair: [Number(first), Number(second)] };
  const [, word, rest] = /^([a-z]+)[., ]+(.+)$/.exec(text) ?? [];
  return withMonthName(text) ?? (WEEKDAYS.has(word) ? parseDay(rest) : null);
}

/** The day that a spreadsheet counts as `serial`, in this century. */
export function dayOfSerial(serial) {
  const date = new Date(Date.UTC(1899, 11, 30 + serial));
  const year = date.getUTCFullYear();
  return year >= 2000 && year < 2100 ? { year, month: date.getUTCMonth() + 1, day: date.getUTCDate() } : null;
}

export const isAmbiguous = ({ pair }) => Boolean(pair) && pair[0] !== pair[1] && Math.max(...pair) <= 12;

const orderShownBy = ({ pair: [first, second] = [] }) =>
  (first > 12 && second <= 12 && 'dmy') || (second > 12 && first <= 12 && 'mdy') || null;

/** `dmy` or `mdy` if some of the days can be read only so, and none only the other way. */
export function orderOf(days) {
  const orders = new Set(days.map(orderShownBy).filter(Boolean));
  return orders.size === 1 ? [...orders][0] : null;
}

const isoOf = (ms) => new Date(ms).toISOString().slice(0, 10);

function isoIfReal(year, month, day) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = year >= 1970 && year < 2200 && date.getUTCMonth() === month - 1;
  return isReal ? isoOf(date) : null;
}

/**
 * A written day as '2030-01-31', or null if there is none such. One with no year lies near `datedDay`, another day of
 * the file, or else in its year. Without that it lies near the chosen `date`, or else after it.
 */
export function resolveDay(written, { dateOrder, datedDay, date, today }) {
  if ('fromToday' in written) return isoOf(Date.parse(today) + written.fromToday * DAY_MS);
  const { pair = [written.day, written.month] } = written;
  const isMonthFirst = written.pair && (dateOrder ?? orderShownBy(written)) === 'mdy';
  const [day, month] = isMonthFirst ? pair.toReversed() : pair;
  if (written.year) return isoIfReal(written.year, month, day);
  const anchor = datedDay ?? date;
  const days = [-1, 0, 1].map((years) => isoIfReal(parseInt(anchor, 10) + years, month, day));
  const near = days.find((each) => Math.abs(Date.parse(each) - Date.parse(anchor)) <= NEARBY_MS);
  return near ?? (datedDay ? days[1] : days.find((each) => each >= anchor)) ?? null;
}

const IN_WORDS = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
export const dayInWords = (iso) => IN_WORDS.format(Date.parse(iso));
