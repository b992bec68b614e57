import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plainDigits } from '../../numbers.js';
import { gistOf, onOneLine, quoted, textOf } from './text.js';

const SHORTEST_WITH_COUNTRY = 11;

export const hasLostDigits = (cell) => /^\d([.,]\d+)?e\+\d+$/i.test(cell);
export const lostDigits = (cell) =>
  `A spreadsheet has shortened this to ${quoted(cell)}. Format its column as text, and save it again.`;

const COUNTRY_NAMES = ['en', 'fr', 'de', 'es'].map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);
const COUNTRY_CODES = new Map(
  getCountries().flatMap((code) =>
    [code, ...COUNTRY_NAMES.map((names) => names.of(code))].map((name) => [gistOf(name), code]),
  ),
);

function validNumber(text, country) {
  const number = parsePhoneNumberFromString(text, country);
  return number?.isValid() ? number : undefined;
}

/** A number in a form that is the same however it was written. */
export const dialled = (cell, country) => validNumber(textOf(cell), country)?.number;

/** A number as it is written, unless a spreadsheet took its 0 or its +: then with the code of one of these countries. */
export function readPhone(cell, countries, say) {
  if (hasLostDigits(cell)) return say.check('customerPhone', lostDigits(cell));
  const text = plainDigits(onOneLine(cell, ', ')).replace(/^(\d+)[.,]0+$/, '$1');
  if (!/^[1-9]\d{5,}$/.test(text)) return text;
  const number =
    countries
      .flatMap((country) => COUNTRY_CODES.get(gistOf(country)) ?? [])
      .map((country) => validNumber(text, country) ?? validNumber(`0${text}`, country))
      .find(Boolean) ??
    (text.length >= SHORTEST_WITH_COUNTRY && validNumber(`+${text}`));
  if (!number || number.formatNational().replace(/\D/g, '') === text) return text;
  say.note(`The phone ${text} is read as ${number.number}.`);
  return number.number;
}
