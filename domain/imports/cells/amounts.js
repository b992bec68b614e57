import { mayMeanThousands, parseDecimal, plainDigits } from '../../numbers.js';
import { quoted, textOf } from './text.js';

const WITH_UNIT = /^(?:[x×] ?)?(.*\d) ?(?:[\p{L}×][\p{L}.]*[23²³]?)?$/u;
const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const LONGEST_TEXT = 40;
const LONG_AT_THE_DOOR = 240;

function digitsOf(cell) {
  const text = plainDigits(textOf(cell)).replace(/ ?m[23]$/, '');
  return (text.length <= LONGEST_TEXT && WITH_UNIT.exec(text)?.[1]) || '';
}
const lastMark = (digits) => digits.match(/[.,]/g)?.at(-1);

export const isAmount = (cell) => 'value' in parseDecimal(digitsOf(cell));

/** The point or comma that these cells use for decimals, if those that show it agree. */
export function decimalMarkOf(cells) {
  const marks = cells
    .filter((cell) => typeof cell === 'string')
    .map(digitsOf)
    .filter((digits) => /[.,](\d\d?|\d{4,})$|^0[.,]/.test(digits))
    .map(lastMark);
  return new Set(marks).size === 1 ? marks[0] : null;
}

/** A number from 0 up, with or without a unit; or null. Without a known `mark`, "1,250" is marked to check. */
export function readAmount(field, cell, mark, say) {
  const digits = typeof cell === 'number' || EXPONENT.test(cell) ? null : digitsOf(cell);
  const value = digits === null ? Number(textOf(cell).replace(',', '.')) : parseDecimal(digits).value;
  if (!(value >= 0)) return say.error(field, `${quoted(cell)} is not a number from 0 up.`);
  if (!digits || !mayMeanThousands(digits) || mark === lastMark(digits)) return value;
  const thousands = Math.round(value * 1000);
  if (mark) return thousands;
  say.check(field, `${quoted(cell)} is read as ${value}. If it means ${thousands}, write it so.`);
  return value;
}

const MINUTES_IN = { s: 1 / 60, m: 1, h: 60 };

function minutesOf(text, unit) {
  const clock = /^(\d+):(\d\d?)(?::(\d\d?))?$/.exec(text);
  if (clock) return clock[1] * 60 + Number(clock[2]) + (clock[3] ?? 0) / 60;
  // A time of day whose cell has lost its format.
  if (/^0\.\d{4,}$/.test(text) && unit !== 'h') return Math.round(text * 1440);
  if (/^\d+(\.\d+)?$/.test(text)) return text * MINUTES_IN[unit ?? 'm'];
  const [all, hours = 0, minutes = 0, seconds = 0] =
    /^(?:pt)?(?:([\d.]+) ?(?:h|st)[a-z]*\.? ?)?(?:([\d.]+) ?(?:m[a-z]*\.? ?|'|$))?(?:(\d+) ?s[a-z]*\.?)?$/.exec(
      text,
    ) ?? [];
  return /\d/.test(all) ? hours * 60 + Number(minutes) + seconds / 60 : NaN;
}

/** Minutes at the door from `15`, `00:15:00`, `15 min` or `1h30`. `unit` is the one that the column's header names. */
export function readDuration(field, cell, unit, say) {
  const text = textOf(cell).slice(0, LONGEST_TEXT).toLowerCase().replace(',', '.');
  const minutes = Math.round(minutesOf(text, unit) * 100) / 100;
  if (Number.isNaN(minutes)) return say.error(field, `${quoted(cell)} is not a time such as 15 or 00:15:00.`);
  if (minutes > LONG_AT_THE_DOOR)
    say.check(field, `${quoted(cell)} is read as ${minutes} minutes at the door.`);
  return minutes;
}
