// Fetches the places that may be meant. The index holds only words as they are stored, so it is asked for every other
// way to write what was typed.
import { countPlaces, hasPlaces, placesByScore, storedWords } from './placeQueries.js';
import { maySlip, slipsOf } from './spellings.js';
import { mayBePostcode } from './tokens.js';
import { afterPrefix, isNumber } from './words.js';

// These caps bound a keystroke's cost. A search that hits one is too vague yet, and the next word narrows it.
const ROWS_TO_SCAN = 4000;
const MOST_SCANS = 6;
const MOST_PLACES = 60;
const MOST_FURTHER_PLACES = 20;
const MOST_MENDED_WORDS = 4;
const LONGEST_MENDED_WORD = 36;
const MOST_PIECES = 6;
// More than all the numbers and unit words of a query together.
const WORD_WEIGHT = 32;

const isWorthFinding = (word) => word.length >= 3 && maySlip(word);

function substringsOf(word) {
  const found = [];
  for (let from = 0; from < word.length; from += 1)
    for (let to = from + 1; to <= word.length; to += 1) found.push(word.slice(from, to));
  return found;
}

/** The fewest stored words that spell `word` when joined, or none. */
function piecesOf(word, stored) {
  const upTo = [[]];
  for (let to = 1; to <= word.length; to += 1) {
    for (let from = 0; from < to; from += 1) {
      const isShorter = upTo[from] && upTo[from].length < (upTo[to]?.length ?? MOST_PIECES + 1) - 1;
      if (isShorter && stored.has(word.slice(from, to))) upTo[to] = [...upTo[from], word.slice(from, to)];
    }
  }
  return upTo[word.length] ?? [];
}

const rangesOf = ({ words, prefix }) => [
  ...(prefix ? [{ from: prefix, to: afterPrefix(prefix) }] : []),
  ...words.map((word) => ({ from: word, to: word })),
];

async function counted(source, term) {
  let count = 0;
  for (const range of rangesOf(term)) count += await countPlaces(source, range);
  return { ...term, count };
}

/** For a word that is not stored: the stored words one slip away, and those that it may be joined from. */
async function mended(source, term, spellings) {
  const [typed, ...others] = spellings;
  const forms = [typed, ...others.filter((form) => form.length >= typed.length - 1).slice(0, 1)];
  const slips = forms.flatMap(slipsOf).filter(isWorthFinding);
  const stored = await storedWords(source, [...slips, ...forms.flatMap(substringsOf)]);
  const words = new Set([
    ...term.words,
    ...slips.filter((slip) => stored.has(slip) && !slip.startsWith(typed)),
  ]);
  const pieces = new Set(
    forms
      .flatMap((form) => piecesOf(form, stored))
      .filter((piece) => isWorthFinding(piece) && !words.has(piece)),
  );
  const terms = [
    { ...term, words: [...words] },
    ...[...pieces].map((piece) => ({ ...term, prefix: null, words: [piece] })),
  ];
  return Promise.all(terms.map((each) => counted(source, each)));
}

/** For each typed word, the stored `words` and the `prefix` that may stand for it, and how many places have them. */
async function termsOf(source, query, wellSpelt) {
  const stored = await storedWords(
    source,
    query.spans.flatMap(({ spellings }) => spellings),
  );
  const terms = [];
  let mendsLeft = MOST_MENDED_WORDS;
  for (const token of query.tokens.toSorted((a, b) => b.word.length - a.word.length)) {
    const { word, role } = token;
    const spans = query.spans.filter(({ tokens }) => tokens.includes(token));
    const alone = spans.find(({ tokens }) => tokens.length === 1);
    if (!alone) continue;
    const isMinor = Boolean(role) || (isNumber(word) && !mayBePostcode(token));
    const prefix = !isNumber(word) || (alone.isLast && !isMinor) ? word : null;
    const spelt = [...new Set(spans.flatMap(({ spellings }) => spellings))].filter((each) =>
      stored.has(each),
    );
    const words = spelt.filter((each) => !prefix || !each.startsWith(prefix));
    const term = await counted(source, { token, words, prefix, weight: isMinor ? 1 : WORD_WEIGHT });
    if (spelt.length > 0 || (alone.isLast && term.count > 0)) wellSpelt.add(token);
    const needsMending =
      !wellSpelt.has(token) && !role && isWorthFinding(word) && word.length <= LONGEST_MENDED_WORD;
    terms.push(...(needsMending && mendsLeft-- > 0 ? await mended(source, term, alone.spellings) : [term]));
  }
  return terms.filter(({ count }) => count > 0);
}

/**
 * Gives `find({db, scope})`, which resolves to the `places` there that have most of the query's words, and to `crowded`
 * if more fit as well than were fetched. A word that one source knows is not taken for a slip in those asked later.
 */
export function placeFinder(query) {
  const wellSpelt = new Set();

  return async function find(source) {
    const terms = (await hasPlaces(source)) ? await termsOf(source, query, wellSpelt) : [];
    let untriedWords = terms.filter(({ weight }) => weight === WORD_WEIGHT).length;
    // Any word may be a firm's, which the right place lacks. So each is tried, from the rarest on.
    const rarestFirst = terms
      .filter(({ token }) => !isNumber(token.word) || mayBePostcode(token) || query.tokens.length === 1)
      .sort((a, b) => a.count - b.count)
      .slice(0, MOST_SCANS);
    const places = new Map();
    let [scanned, bestScore, crowdedScore, isSettled] = [0, 0, -1, false];
    for (const term of rarestFirst) {
      if (term.count > MOST_PLACES && (isSettled || scanned >= ROWS_TO_SCAN)) break;
      const limit = scanned === 0 ? MOST_PLACES : MOST_FURTHER_PLACES;
      for (const range of rangesOf(term)) {
        const rows = await placesByScore(source, range, terms, limit);
        for (const row of rows) places.set(row.id, row);
        const scores = rows.map(({ score }) => score);
        bestScore = Math.max(bestScore, ...scores);
        if (rows.length === limit) crowdedScore = Math.max(crowdedScore, Math.min(...scores));
      }
      scanned += term.count;
      if (term.weight === WORD_WEIGHT) untriedWords -= 1;
      // A place that has not been seen has none of the words that were tried.
      isSettled = Math.floor(bestScore / WORD_WEIGHT) > untriedWords;
    }
    return { places: [...places.values()], crowded: crowdedScore >= bestScore };
  };
}
