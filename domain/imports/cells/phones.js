import { getCountryForTimezone } from 'countries-and-timezones';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { plainDigits } from '../../numbers.js';
import { onOneLine, quoted, textOf } from './text.js';

const SHORTEST_WITH_COUNTRY = 11;

export const hasLostDigits = (cell) => /^\d([.,]\d+)?e\+\d+$/i.test(cell);
export const lostDigits = (cell) =>
  `A spreadsheet has shortened this to ${quoted(cell)}. Format its column as text, and save it again.`;

/** An organisation is taken to be in the country of its time zone. */
export const countryOf = (timeZone) =>
  getCountryForTimezone(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone)?.id;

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
      .filter((country) => country && isSupportedCountry(country))
      .map((country) => validNumber(text, country) ?? validNumber(`0${text}`, country))
      .find(Boolean) ??
    (text.length >= SHORTEST_WITH_COUNTRY && validNumber(`+${text}`));
  if (!number || number.formatNational().replace(/\D/g, '') === text) return text;
  say.note(`The phone ${text} is read as ${number.number}.`);
  return number.number;
}
