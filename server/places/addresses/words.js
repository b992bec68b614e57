import { foldText } from '../../../domain/text.js';

/** Folded runs of letters or of digits, so that "4bis", "4 Bis" and "4-bis" are the same two words. */
export const wordsOf = (text) => foldText(text).match(/\d+|[\p{L}\p{M}]+/gu) ?? [];

export const isNumber = (word) => /^\d/.test(word);

/** The words of a query, each `{word, open}`. An open word also matches longer words that start with it. */
export const termsOf = (words) =>
  words.map((word, index) => ({ word, open: index === words.length - 1 || !isNumber(word) }));

/** Sorts after every word that starts with `prefix`, bytewise and in JavaScript alike. */
export const afterPrefix = (prefix) => `${prefix}\uffff`;
