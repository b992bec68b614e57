// A cell is a text or, from a workbook or a program, a number. A blank one is ''.
import { foldText, shorten } from '../../text.js';

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]|(?![\n\t])\p{Cc}/gu;
const MEANS_NOTHING = /^([-–—]+|NULL|null|NaN|nan|[Nn]\/[Aa]|\\N|undefined)$/;
// How exports keep a spreadsheet from reading a number or a formula: ="0123", '0123 and '+41.
const KEPT_AS_TEXT = /^="([^"]*)"$|^'(?=[\d=+\-@])/;
const FORMULA_FAULT = /^#(N\/[AD]|NV|[A-Z¡¿_/0]{3,}[!?])$/;

export const NOT_CALCULATED = '#UNCALCULATED!';

export function cleanCell(cell) {
  if (typeof cell === 'number') return cell;
  const text = String(cell ?? '')
    .toWellFormed()
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(KEPT_AS_TEXT, '$1');
  return MEANS_NOTHING.test(text) ? '' : text;
}

export const isFilled = (cell) => cell !== '' && cell !== undefined;
export const isFormulaFault = (cell) => FORMULA_FAULT.test(cell);

export const textOf = (cell = '') => String(cell);
export const onOneLine = (cell, between = ' ') => textOf(cell).replace(/,? ?\n\s*/g, between);
export const quoted = (cell) => `“${shorten(onOneLine(cell), 60)}”`;

export const wordsOf = (cell) => foldText(textOf(cell)).match(/[\p{L}\p{M}\d]+/gu) ?? [];

/** A cell as it is compared with another: without case, accents or punctuation. */
export const wordingOf = (cell) => wordsOf(cell).join(' ');

/** The same without spaces, to compare it with a known word. */
export const gistOf = (cell) => wordsOf(cell).join('');

/** A test that a cell's gist is one of these, which have spaces between them. */
export function oneOf(gists) {
  const known = new Set(gists.trim().split(/\s+/));
  return (cell) => known.has(gistOf(cell));
}

export const isYes = oneOf('yes y true 1 x required oui vrai ja j wahr si verdadero');
export const isNo = oneOf('no n false 0 non faux nein falsch falso');
