import iso4217 from 'currency-codes';
import { splitNumber } from './numbers.js';

export const MAX_AMOUNT_MINOR = 999_999_999_999;

const DIGITS = new Map(iso4217.data.map(({ code, digits }) => [code, digits]));

export const CURRENCIES = [...DIGITS.keys()];
export const isCurrency = (code) => DIGITS.has(code);
export const currencyDigits = (code) => DIGITS.get(code);

/** Reads an amount as people type it (`12.50`, `12,50`, `1 234,50`). Gives `{amountMinor}` or `{error}`. */
export function parseAmount(typed, currency) {
  const digits = DIGITS.get(currency);
  if (digits === undefined) return { error: 'Choose a currency first.' };
  const parts = splitNumber(typed, { wholeOnly: digits === 0 });
  if (!parts) return { error: `Enter an amount such as ${amountText(125 * 10 ** digits, currency)}.` };
  if (parts.fraction.length > digits) {
    const allowed = digits === 0 ? 'no decimals' : `${digits} decimals`;
    return { error: `${currency} has ${allowed}. Leave out extra decimals and thousands separators.` };
  }
  const size = Number(parts.whole + parts.fraction.padEnd(digits, '0'));
  if (size > MAX_AMOUNT_MINOR) return { error: 'That amount is too large.' };
  return { amountMinor: parts.negative ? 0 - size : size };
}

/** The bare number, as it would be typed: `12.50`. */
export function amountText(amountMinor, currency) {
  const digits = DIGITS.get(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
}

export const formatMoney = ({ amountMinor, currency }) => `${amountText(amountMinor, currency)} ${currency}`;

export const MIXED_CURRENCIES = 'All costs of a task must be in one currency.';

export const hasOneCurrency = (costs) => costs.every((cost) => cost.currency === costs[0].currency);

/** `{amountMinor, currency}`, or null with no costs. */
export function totalCost(costs) {
  if (costs.length === 0) return null;
  return { amountMinor: costs.reduce((sum, cost) => sum + cost.amountMinor, 0), currency: costs[0].currency };
}
