const DIGIT = /\p{Nd}/u;
const SEPARATORS = { '٫': '.', '٬': ' ', '．': '.', '，': ',' };

// Unicode keeps each script's digits together, from zero to nine.
function valueOf(digit) {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/** The text with the digits and number separators of any script as ASCII: `٣٫٥` is `3.5`. */
export const plainDigits = (text) =>
  text.replace(/[^ -~]/gu, (sign) => (DIGIT.test(sign) ? valueOf(sign) : (SEPARATORS[sign] ?? sign)));

const WHOLE = /^(\d+|[1-9]\d{0,2}([\s'’]\d{3})+)$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}([.,]\d{3})+$/;

/** Reads a whole number from 0 to `most` as people type it (`12`, `1 000`, `٣`). Gives `{value}` or `{error}`. */
export function parseWholeNumber(typed, most = Number.MAX_SAFE_INTEGER) {
  const text = plainDigits(typed).trim();
  const value = Number(text.replace(/\D/g, ''));
  if (THOUSANDS_OR_DECIMALS.test(text))
    return { error: `Whole numbers only. Did you mean ${value}? Type it with no separator.` };
  if (!WHOLE.test(text)) return { error: 'Whole numbers only' };
  return value > most ? { error: `At most ${most}` } : { value };
}
