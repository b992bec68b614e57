import { plainDigits } from './numbers.js';

const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const OTHER_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Accents, then Hebrew's points and Arabic's vowel signs. In other scripts a mark makes another letter.
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
// The soft hyphen, Arabic's stretching line, and the direction marks that come with pasted text.
const LAYOUT_SIGNS = /[\u00ad\u061c\u0640\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/**
 * Text as a search compares it: no case, no accents or vowel marks, and punctuation and digits as on a plain keyboard.
 * Databases hold its results, so a change here needs a migration.
 */
export function foldText(text) {
  if (!/[^ -~]|`/.test(text)) return text.toLowerCase();
  return plainDigits(text.replace(/[‘’‚‛ʻʼʹ′`´׳]/g, "'").normalize('NFKD'))
    .toLowerCase()
    .replace(/[“”„‟«»״]/g, '"')
    .replace(/[‐‒–—―−־]/g, '-')
    .replace(OPTIONAL_MARKS, '')
    .replace(LAYOUT_SIGNS, '')
    .replace(OTHER_LETTERS, (letter) => PLAIN_LETTERS[letter]);
}

export const searchWords = (typed) => foldText(typed).split(/\s+/).filter(Boolean);

/** At most `most` characters, and never half of one. */
export function shorten(text, most) {
  const characters = [...text];
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : text;
}
