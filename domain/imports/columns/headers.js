import { foldText } from '../../text.js';
import { textOf } from '../cells/text.js';
import { BILLING, FILLERS, HEADER_WORDS, JOINERS, NOT_FIELDS, PARTIES, SHIPPING } from './words.js';

const LONGEST_HEADER = 80;
const COMPOUND = /^(liefer|versand|zustell|rechnungs|kunden|empfae?nger)(?!ung|schein)(?=[a-z]{2})/;
const NUMBER = /^(n|nr|num|nro|number|numero)$|(nummer|nr)$/;
const UNITS = {
  s: /^(s|secs?|seconds|sek)$/,
  m: /^(mins?|minutes|minuten|minutos)$/,
  h: /^(h|hrs|hours|std)$/,
};
const BRACKETED = /[([].*?[)\]]/g;

// So that Empfänger and Empfaenger are one word.
const plain = (word) => word.replace(/([aou])e/g, '$1');
const listed = (words) => words.trim().split(/\s+/).map(plain);
const among = (words) => {
  const known = new Set(listed(words));
  return (word) => known.has(plain(word));
};
const [isJoiner, isShipping, isBilling, isFiller, isParty] = [
  JOINERS,
  SHIPPING,
  BILLING,
  FILLERS,
  PARTIES,
].map(among);
const unitOf = (word) => Object.keys(UNITS).find((unit) => UNITS[unit].test(word));

const MEANINGS = new Map(listed(NOT_FIELDS).map((gist) => [gist, {}]));
for (const [name, words] of Object.entries(HEADER_WORDS)) {
  const [field, part] = name.split('.');
  listed(words).forEach((word, rank) =>
    MEANINGS.set(word.replace('?', ''), { field, part, rank, isDoubtful: word.endsWith('?') }),
  );
}

const wordsIn = (text) =>
  (
    foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/#|\bn\.?[º°]/gi, ' no '))
      .replace(COMPOUND, '$1 ')
      .match(/\p{L}+/gu) ?? []
  ).map((word) => word.replace(NUMBER, 'no'));

/** What the words mean, with ever more of those left out that only say whose or which it is. */
function meaningOf(words) {
  const lookUp = (some) => MEANINGS.get(plain(some.join('')));
  const without = (some, ...tests) => some.filter((word) => !tests.some((test) => test(word)));
  const joined = without(words, isJoiner);
  const sideless = without(joined, isShipping, isBilling);
  const bare = without(sideless, isFiller, unitOf, (word) => /^(kg|in|en)$/.test(word));
  const meaning = lookUp(words) ?? lookUp(joined) ?? lookUp(sideless) ?? lookUp(bare);
  if (meaning) return meaning;
  // A customer's number or type is not the order's.
  const ofTheParty = lookUp(without(bare, isParty));
  return ['reference', 'status', 'title'].includes(ofTheParty?.field) ? undefined : ofTheParty;
}

/**
 * What a header says of its column: `{field?, part?, rank, isDoubtful, side?, number, unit?}`. `side` is `shipping`
 * or `billing`, and `number` the 2 of "Address 2".
 */
export function readHeader(header) {
  const text = textOf(header);
  if (text.length > LONGEST_HEADER) return {};
  const unbracketed = text.replace(BRACKETED, ' ');
  const ways = [text, unbracketed, unbracketed.split(/[/\n]/)[0], /^\S+\.(\w+)$/.exec(text)?.[1] ?? ''];
  const words = wordsIn(text);
  return {
    ...ways.map((way) => meaningOf(wordsIn(way))).find(Boolean),
    side: (words.some(isBilling) && 'billing') || (words.some(isShipping) && 'shipping') || undefined,
    number: Number(/\d+/.exec(unbracketed)?.[0] ?? 1),
    unit: words.map(unitOf).find(Boolean),
  };
}
