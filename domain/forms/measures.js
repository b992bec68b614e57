// The numbers that a form asks for. One whose unit is a currency code is an amount of money.
import * as z from 'zod';
import { currencyDigits, isCurrency, parseAmount } from '../money.js';
import { mayMeanThousands, parseDecimal } from '../numbers.js';

const LARGEST = 999_999_999_999_999;

export function measure(label) {
  const tooLong = `${label} has too many digits.`;
  return z.number(`${label} must be a number.`).min(-LARGEST, tooLong).max(LARGEST, tooLong);
}

/** Reads what was typed for a number field. Gives `{value}` or `{error}`. */
export function parseMeasure(typed, { unit }) {
  if (isCurrency(unit)) {
    const { amountMinor, error } = parseAmount(typed, unit);
    return error ? { error } : { value: amountMinor / 10 ** currencyDigits(unit) };
  }
  const read = parseDecimal(typed);
  return Math.abs(read.value) > LARGEST ? { error: 'That number has too many digits.' } : read;
}

function figure(value, { unit }) {
  const asMoney = isCurrency(unit) && value.toFixed(currencyDigits(unit));
  return asMoney && Number(asMoney) === value ? asMoney : String(value);
}

export const withUnit = (value, field) => [figure(value, field), field.unit].filter(Boolean).join(' ');

export const isOutOfRange = (value, { min, max }) => value < (min ?? -Infinity) || value > (max ?? Infinity);

/** "0 to 5 °C", "at most 5 °C", or null for a field with no range. */
export function describeRange(field) {
  const { min, max } = field;
  if (min != null && max != null) return `${figure(min, field)} to ${withUnit(max, field)}`;
  if (min != null) return `at least ${withUnit(min, field)}`;
  return max == null ? null : `at most ${withUnit(max, field)}`;
}

/** What a driver should know of a number that they have typed. It never stops them. */
export function doubtAbout(typed, value, field) {
  if (!isCurrency(field.unit) && mayMeanThousands(typed))
    return `Read as ${withUnit(value, field)}. For thousands, leave out the separator.`;
  return (
    isOutOfRange(value, field) &&
    `Should be ${describeRange(field)}. You can still submit: it will be flagged.`
  );
}
