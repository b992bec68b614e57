// A moment is `{day?, seconds?, offset?}`: a written day, a time of that day, and minutes east of UTC if it names them.
// `isBare` marks an hour that may as well be after noon, such as the 5 of "9-5".
import { foldText } from '../../text.js';
import { dayOfSerial, parseDay } from './dates.js';
import { oneOf, onOneLine } from './text.js';

export const HOUR_S = 3600;
export const NOON_S = 12 * HOUR_S;
export const DAY_S = 24 * HOUR_S;
const SERIAL_OF_1970 = 25_569;
const LONGEST_TEXT = 120;

const CLOCK =
  /^(\d\d?)(?:(?: ?[:h] ?(\d\d?)|[.,]?(\d\d))(?::(\d\d?)(?:\.\d+)?)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hs|hrs?\.?|uhr|heures?|horas?|o'clock)?$/;
const ZONE = /^(.+?) ?(?:(z|utc|gmt)|(utc|gmt)?([+-])(\d\d?):?(\d\d)?)$/;
const isNoon = oneOf('noon midday 12noon midi mittag mediodia');
const isMidnight = oneOf('midnight minuit mitternacht medianoche');

function parseClock(text) {
  const match = CLOCK.exec(text);
  if (!match) return isNoon(text) || isMidnight(text) ? { seconds: isNoon(text) ? NOON_S : 0 } : null;
  const [, hours, afterColon, minutes = afterColon ?? 0, rest = 0, half] = match;
  const hour = half && hours <= 12 ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const seconds = hour * HOUR_S + minutes * 60 + Number(rest);
  if (minutes >= 60 || rest >= 60 || seconds > DAY_S || (half === 'a' && hours > 12)) return null;
  return { seconds, half, isBare: !half && hours < 12 && hours[0] !== '0' && !text.includes('h') };
}

function parseZonedClock(text, isIso) {
  const [, time, utc, named, sign, hours, minutes = 0] = ZONE.exec(text) ?? [];
  // Otherwise "10:00-11:00" would be ten o'clock in Samoa.
  const isZone = utc || named || sign === '+' || (sign && (isIso || /:.*:/.test(time)));
  const clock = parseClock(isZone ? time : text);
  if (!clock || !isZone) return clock;
  return { ...clock, offset: utc ? 0 : Number(`${sign}1`) * (hours * 60 + Number(minutes)) };
}

function fromSerial(serial) {
  const seconds = Math.round(serial * 1440) * 60;
  const day = dayOfSerial(Math.floor(seconds / DAY_S));
  return day && { day, ...(!Number.isInteger(serial) && { seconds: seconds % DAY_S }) };
}

/** A spreadsheet's serial or its fraction of a day, or a program's seconds or milliseconds since 1970. */
function parseCount(text, isDate) {
  if (!/^(0[.,]\d+|\d{5}([.,]\d+)?|\d{10}|\d{13})$/.test(text)) return null;
  const count = Number(text.replace(',', '.'));
  if (count < 1) return isDate ? null : { seconds: Math.round(count * 1440) * 60 };
  // 43200 may be a day in 2018, or noon in seconds.
  if (count < 1e5) return !isDate && count % 900 === 0 ? null : fromSerial(count);
  const moment = fromSerial(SERIAL_OF_1970 + count / DAY_S / (count < 1e10 ? 1 : 1000));
  return moment && { seconds: 0, ...moment, offset: 0 };
}

function* splitsOf(text, between) {
  for (const { 0: gap, index } of text.matchAll(between))
    yield [text.slice(0, index), text.slice(index + gap.length), gap];
}

function parseMoment(text, isDate) {
  const alone = parseCount(text, isDate) ?? (isDate ? null : parseClock(text));
  if (alone) return alone;
  const day = parseDay(text);
  if (day && (isDate || day.year || !day.pair)) return { day };
  for (const [left, right, gap] of splitsOf(text, /,? (?:(?:at|a|a las|um) )?|(?<=\d)t/g))
    for (const [dayText, clockText] of [
      [left, right],
      [right, left],
    ]) {
      const [itsDay, clock] = [parseDay(dayText), parseZonedClock(clockText, gap === 't')];
      // Among times, "8-12" and "8.30" are no days.
      const isDay = itsDay && (isDate || !/^\d+[-. ]+\d+$/.test(dayText));
      if (isDay && clock) return { day: itsDay, ...clock };
    }
  return null;
}

const FROM =
  /^(from|after|between|not before|a partir de|apres|des|de|entre|von|ab|nach|zwischen|desde|despues de|at|um|>=?)( las?)? ?(?=\d|noon|midi)/;
const UNTIL =
  /^(before|by|until|till|to|avant|jusqu'a|bis|vor|antes de|hasta|<=?|-)( las?)? ?(?=\d|noon|midi)/;
const TO = / ?(?:->|[-/~]) ?| (?:to|until|till|and|a|au|et|bis|und|y|hasta)(?: las?)? /g;
const OR = / ?[,;/&+|] ?| (?:and|or|et|ou|und|oder|y|o) | /g;

const isAnyTime =
  oneOf(`any anytime allday asap flexible journee toutelajournee ganztags ganztagig jederzeit egal
  todoeldia cualquierhora`);
const isMorning = oneOf('am morning matin lematin vormittag vormittags morgens manana porlamanana');
const isAfternoon = oneOf('pm afternoon apresmidi lapresmidi nachmittag nachmittags tarde porlatarde');

function parseRange(text, isDate) {
  for (const [left, right] of splitsOf(text.replace(FROM, ''), TO)) {
    const start = parseMoment(left, isDate);
    const end = start && parseMoment(right, start.seconds === undefined);
    if (!end) continue;
    const sharesHalf = start.isBare && end.half === 'p' && start.seconds + NOON_S <= end.seconds;
    return { start: sharesHalf ? { ...start, seconds: start.seconds + NOON_S } : start, end };
  }
  return null;
}

/** `{start?, end?, hasMore?}` from a cell of dates (`isDate`) or of times; null if it cannot be read. */
export function parseSpan(cell, isDate) {
  // A spreadsheet drops the last zero of 8.30.
  const written = typeof cell === 'number' && /^[1-9]\d?\.3$/.test(cell) ? `${cell}0` : cell;
  const text = foldText(onOneLine(written, ', '));
  if (text.length > LONGEST_TEXT) return null;
  if (isAnyTime(text)) return {};
  if (!isDate && isMorning(text)) return { end: { seconds: NOON_S } };
  if (!isDate && isAfternoon(text)) return { start: { seconds: NOON_S } };

  const side = UNTIL.test(text) ? 'end' : 'start';
  const moment = parseMoment(text.replace(side === 'end' ? UNTIL : FROM, '').replace(/ ?-$/, ''), isDate);
  const span = moment ? { [side]: moment } : parseRange(text, isDate);
  if (span) return span;
  for (const [left, right] of splitsOf(text, OR)) {
    const first = parseRange(left, isDate);
    if (first && parseRange(right, false)) return { ...first, hasMore: true };
  }
  return null;
}
