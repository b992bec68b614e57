import { parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const FEWEST_DIGITS = 7;
const isWhole = (text) => parseDigits(text).length >= FEWEST_DIGITS;

/** The field is free text: it may also hold a name, an extension or a second number. */
function firstNumber(text) {
  const parts = text.split(/[\p{L},;#]+/u);
  const number = parts.find(isWhole) ?? parts.find(parseDigits) ?? '';
  // A slash stands between two numbers, or after an area code.
  const halves = number.split('/');
  return halves.every(isWhole) ? halves[0] : number;
}

/** What to dial for a phone number as someone wrote it, or '' if it has no digits. */
export function numberToDial(text) {
  const written = firstNumber(text).replace(/^\W*00(?=.*\(0\))/, '+');
  // The firm's country is not known, so a national number keeps its digits as they are.
  return parsePhoneNumberFromString(written)?.number ?? parseDigits(written);
}
