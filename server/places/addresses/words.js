import { foldText } from '../../../domain/text.js';

/** Folded runs of letters or of digits, so that "4bis", "4 Bis" and "4-bis" are the same two words. */
export const wordsOf = (text) => foldText(text).match(/\d+|[\p{L}\p{M}]+/gu) ?? [];

export const isNumber = (word) => /^\d/.test(word);

/** Sorts after every word that starts with `prefix`, bytewise and in JavaScript alike. */
export const afterPrefix = (prefix) => `${prefix}\uffff`;
