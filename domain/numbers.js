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

// Keyboards give a hyphen, a true minus, or a dash that they have corrected it to.
const MINUS = /^\s*[-−–—－]/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$|^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/;

/** A typed number as `{negative, whole, fraction}`, the last two in digits; null if it is none. */
export function splitNumber(typed, { wholeOnly = false } = {}) {
  const negative = MINUS.test(typed);
  const number = plainDigits(typed.replace(negative ? MINUS : /^\s*\+/, '')).replace(/[\s'’]/g, '');
  const plain = number.match(PLAIN);
  const grouped = number.match(GROUPED);
  // "1,234" fits both forms. It can only mean thousands where there are no decimals.
  if (grouped && (!plain || wholeOnly)) {
    const whole = (grouped[1] ?? grouped[3]).replace(/\D/g, '');
    return { negative, whole, fraction: grouped[2] ?? grouped[4] ?? '' };
  }
  return plain && /\d/.test(number) ? { negative, whole: plain[1], fraction: plain[2] ?? '' } : null;
}

/** Reads a number as people type it (`-18`, `3,5`, `1 234.5`). Gives `{value}` or `{error}`. */
export function parseDecimal(typed) {
  const parts = splitNumber(typed);
  if (!parts) return { error: 'Enter a number such as 4, 3.5 or -18.' };
  const size = Number(`0${parts.whole}.${parts.fraction}0`);
  return { value: parts.negative ? 0 - size : size };
}

/** Whether `parseDecimal` takes for a decimal point what may have been meant for thousands, as in `12,500`. */
export const mayMeanThousands = (typed) =>
  splitNumber(typed)?.fraction !== splitNumber(typed, { wholeOnly: true })?.fraction;

export const withOtherSign = (typed) => (MINUS.test(typed) ? typed.replace(MINUS, '') : `-${typed}`);
