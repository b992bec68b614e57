// The other ways in which a folded word of an address may be written.
import abbreviationsOf from '@mapbox/geocoder-abbreviations';
import { wordsOf } from './words.js';

const COMPOUNDING_LANGUAGES = ['de', 'nl', 'sv', 'da', 'no', 'fi'];
const LANGUAGES = [...COMPOUNDING_LANGUAGES, 'en', 'fr', 'es', 'it', 'pt', 'pl', 'cs', 'ro', 'hu'];
const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST_STEM = 2;
// The second letter of ae, oe, ue and aa, which stand for ä, ö or ø, ü and å.
const STANDS_FOR_ACCENT = /(?<=[ao]|(?<![aeq])u)e|(?<=a)a/g;

const groupsOf = (languages) =>
  languages
    .flatMap((language) => abbreviationsOf(language, true, true))
    .filter(({ regex }) => !regex)
    .map(({ type, tokens }) => ({ type, words: tokens.map((token) => wordsOf(token).join('')) }));

// A list may hold two full words that share an abbreviation, such as Cross and Crescent.
const abbreviates = (short, long) => short.length <= 4 || new RegExp([...short].join('.*')).test(long);

const pairsOf = (groups) =>
  groups
    .flatMap(({ words }) => words.flatMap((one) => words.map((other) => [one, other])))
    .filter(([one, other]) => one && other && one !== other)
    .filter(([one, other]) => abbreviates(one, other) || abbreviates(other, one));

const GROUPS = groupsOf(LANGUAGES);
const ofType = (groups, wanted) => groups.filter(({ type }) => type === wanted);
const wordsOfType = (type) => new Set(ofType(GROUPS, type).flatMap(({ words }) => words));
const PARTICLES = wordsOfType('determiner').add('d').add('l').add('the');
const STREET_TYPES = wordsOfType('way');
const ENDINGS = pairsOf(ofType(groupsOf(COMPOUNDING_LANGUAGES), 'way')).filter((pair) =>
  pair.every((ending) => ending.length > 1),
);
const SYNONYMS = new Map();
for (const [one, other] of pairsOf(GROUPS)) SYNONYMS.set(one, [...(SYNONYMS.get(one) ?? []), other]);

/** "de", "la", "the": people leave them out and mean the same street. */
export const isParticle = (word) => PARTICLES.has(word);

/** Whether the word tells streets apart, as "Mill" does and "Road" does not. */
export const isDistinctive = (word) => !PARTICLES.has(word) && !STREET_TYPES.has(word);

/** The word and all that mean the same: abbreviated or in full, also at the end of a compound, and with ä for ae. */
export function spellingsOf(word) {
  const accented = [...word.matchAll(STANDS_FOR_ACCENT)].map(
    ({ index }) => word.slice(0, index) + word.slice(index + 1),
  );
  const forms = [...new Set([word, word.replace(STANDS_FOR_ACCENT, ''), ...accented])];
  return forms.flatMap((form) => [
    form,
    ...(SYNONYMS.get(form) ?? []),
    ...ENDINGS.filter(([from]) => form.endsWith(from) && form.length >= from.length + SHORTEST_STEM).map(
      ([from, to]) => form.slice(0, -from.length) + to,
    ),
  ]);
}

export const maySlip = (word) => word.length >= 2 && !/\d/.test(word);

/** Everything one slip of the keys away: a letter lost, added or wrong, or two swapped. */
export function slipsOf(word) {
  const letters = [...new Set(/[a-z]/.test(word) ? LATIN_LETTERS : word)];
  const slips = [];
  for (let at = 0; at <= word.length; at += 1) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    for (const letter of letters) slips.push(head + letter + tail, head + letter + tail.slice(1));
    if (tail) slips.push(head + tail.slice(1));
    if (tail.length > 1) slips.push(head + tail[1] + tail[0] + tail.slice(2));
  }
  return slips;
}

export function areOneSlipApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const agreeAfter = (inA, inB) => a.slice(at + inA) === b.slice(at + inB);
  if (a.length !== b.length) return agreeAfter(1, 0) || agreeAfter(0, 1);
  return agreeAfter(1, 1) || (a[at] === b[at + 1] && a[at + 1] === b[at] && agreeAfter(2, 2));
}

/** Whether two lists of words are spellings of one name. */
export const areSameName = (a, b) =>
  spellingsOf(a.join('')).includes(b.join('')) ||
  (a.length === b.length && a.every((word, index) => spellingsOf(word).includes(b[index])));
