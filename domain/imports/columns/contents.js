// What a column holds, to judge by its cells.
import { parseCoordinates } from '../../places/coordinates.js';
import { isAmount } from '../cells/amounts.js';
import { textOf } from '../cells/text.js';
import { parseSpan } from '../cells/times.js';

export const mostly = (cells, fits) => cells.filter(fits).length * 2 > cells.length;

export const isDegrees = (cell) => /^-?\d{1,3}[.,]\d{3,}$/.test(cell);
export const isPair = (cell) => Boolean(parseCoordinates(textOf(cell)));
export const isDate = (cell) => Boolean(parseSpan(cell, true)?.start);
export const isTime = (cell) => Boolean(parseSpan(cell, false));
const isPhone = (cell) => /^[+0(][\d ()./-]{7,20}$/.test(cell);
export const isAddress = (cell) => /\p{L}{4}\.?,? \d|\d\p{L}?,? \p{L}{2}/u.test(cell);
export const hasDigit = (cell) => /\d/.test(cell);

/** A cell that no header would be. */
export const isValue = (cell) =>
  hasDigit(cell) && [isAmount, isDate, isTime, isPhone, isPair].some((is) => is(cell));

const isWritten = (is) => (cell) => /\D/.test(cell) && !/^\d+[.,]\d+$/.test(cell) && is(cell);
const isRange = (cell) => Boolean(parseSpan(cell, false)?.end);
const GUESSES = [
  ['coordinates', isPair],
  ['lat', isDegrees],
  ['lng', isDegrees],
  ['window', isWritten(isRange)],
  ['date', isWritten(isDate)],
  ['windowStart', isWritten(isTime)],
  ['windowEnd', isWritten(isTime)],
  ['customerPhone', isPhone],
  ['address', isAddress],
  ['reference', (cell) => /^(?=.*\d)[#\w/-]{3,20}$/.test(cell)],
  ['customerName', (cell) => !hasDigit(cell)],
];

/** A field or null for each column of a file that has no header, from some filled cells of each. */
export function guessFields(samples) {
  const fields = samples.map(() => null);
  for (const [field, fits] of GUESSES) {
    const at = samples.findIndex((cells, column) => !fields[column] && mostly(cells, fits));
    if (at >= 0) fields[at] = field;
  }
  return fields;
}
