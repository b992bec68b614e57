// What can be told of an address from its text alone, before any place is looked up.
import { isNumber, wordsOf } from './words.js';

const MAX_TOKENS = 24;
const LONGEST_WORD = 60;
const LONGEST_COUNTRY_WORDS = 4;
const setOf = (text) => new Set(text.split(/\s+/));

const FLOOR_WORDS =
  setOf(`floor fl flr level etage etg stock stockwerk og obergeschoss ug eg dg piso planta piano
  andar verdieping pietro`);
const UNIT_WORDS =
  setOf(`apt apartment flat unit suite ste room rm building bldg block app appt appartement bat
  batiment bureau bloc whg wohnung top tur stiege zimmer buro apto apartamento puerta depto oficina interno int scala
  bus lokal lgh box postfach bp`);
const NUMBER_SIGNS = setOf('no nr num numero number hausnummer');
const ORDINAL_ENDINGS = setOf('st nd rd th e er ere eme o a de ste');
const NUMBER_SUFFIX = /^(\p{L}|bis?|ter?|quater)$/u;

let countryNames;

function listCountryNames() {
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
  const codes = letters.flatMap((first) => letters.map((second) => first + second));
  const names = ['en', 'de', 'fr', 'es', 'it', 'nl'].flatMap((language) => {
    const regions = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
    return codes.map((code) => wordsOf(regions.of(code) ?? '').join(' '));
  });
  return new Set([...names, 'uk', 'usa']);
}

export const wordsIn = (tokens) => tokens.map(({ word }) => word);
export const mayBePostcode = ({ word }) => isNumber(word) && word.length >= 4;

/** The text from the first of the tokens to the last, as it was typed. */
export function textOf(text, tokens) {
  if (tokens.length === 0) return '';
  const [start, end] = [tokens[0].start, tokens.at(-1).end];
  return (
    /[#("]?$/.exec(text.slice(0, start))[0] + text.slice(start, end) + /^[.)"!]*/.exec(text.slice(end))[0]
  );
}

/** Splits tokens wherever one is missing between them, or a comma stands. */
export function runsOf(tokens) {
  const runs = [];
  for (const token of tokens) {
    const last = runs.at(-1)?.at(-1);
    if (last?.index === token.index - 1 && last.part === token.part) runs.at(-1).push(token);
    else runs.push([token]);
  }
  return runs;
}

const withoutUmlauts = (text) =>
  text
    .normalize()
    .replace(/[äöüø]/gi, '$&e')
    .replace(/å/gi, 'aa');

function split(text) {
  const tokens = [];
  for (const { 0: typed, index: start } of text.matchAll(/\p{N}+|[\p{L}\p{M}\p{Cf}]+/gu)) {
    const speltOut = /[^ -~]/.test(typed) ? wordsOf(withoutUmlauts(typed)) : [];
    wordsOf(typed).forEach((word, position) => {
      const last = tokens.at(-1);
      const gap = text.slice(last?.end ?? 0, start);
      tokens.push({
        word: word.slice(0, LONGEST_WORD),
        speltOut: (speltOut[position] ?? word).slice(0, LONGEST_WORD),
        index: tokens.length,
        part: (last?.part ?? 0) + (/[,;،，\n\t|()]| [-–] (?!\d)/.test(gap) ? 1 : 0),
        gap,
        start,
        end: start + typed.length,
        role: null,
      });
    });
    if (tokens.length >= MAX_TOKENS) break;
  }
  return tokens.slice(0, MAX_TOKENS);
}

/** The tokens that make one number with the first: 12, 12 a, 12 bis, 12-14. */
function numberFrom([first, ...later]) {
  const end = later.findIndex((token) =>
    isNumber(token.word)
      ? !/[-–/+&]/.test(token.gap) || token.word.length > first.word.length + 1
      : token.role || !NUMBER_SUFFIX.test(token.word),
  );
  return [first, ...(end < 0 ? later : later.slice(0, end))];
}

/** Each stretch of the tokens that could be a house number. */
export function numbersAmong(tokens) {
  const numbers = [];
  for (const run of runsOf(tokens)) {
    run.forEach((token, at) => {
      if (isNumber(token.word) && !numbers.at(-1)?.includes(token)) numbers.push(numberFrom(run.slice(at)));
    });
  }
  return numbers;
}

/** "Apt 4b", "Block C", "3rd floor" or "2. Stock", if the word at `at` of this part of the text makes one. */
function unitAround(part, at) {
  const { word, gap } = part[at];
  if (isNumber(word)) return gap.includes('#') ? numberFrom(part.slice(at)) : [];
  if (!FLOOR_WORDS.has(word) && !UNIT_WORDS.has(word)) return [];
  if (FLOOR_WORDS.has(word)) {
    const from = at - (ORDINAL_ENDINGS.has(part[at - 1]?.word) ? 2 : 1);
    const isOrdinal = from === at - 2 || from === 0 || /[.°]/.test(gap);
    if (isOrdinal && from >= 0 && isNumber(part[from].word)) return part.slice(from, at + 1);
  }
  if (!/^(\d+|.)$/.test(part[at + 1]?.word ?? '')) return FLOOR_WORDS.has(word) ? [part[at]] : [];
  let end = at + 2;
  while (['', '-', '/', '.'].includes(part[end]?.gap)) end += 1;
  return part.slice(at, end);
}

function markPart(part) {
  part.forEach((token, at) => {
    const next = part[at + 1];
    if (token.role) return;
    if (next && mayBePostcode(next) && next.gap === '-' && /^[a-z]{1,2}$/.test(token.word))
      token.role = 'sign';
    else if (
      next &&
      isNumber(next.word) &&
      (NUMBER_SIGNS.has(token.word) || (token.word === 'n' && next.gap.includes('°')))
    )
      token.role = 'sign';
    else for (const member of unitAround(part, at)) member.role = 'unit';
  });
}

function markCountry(tokens) {
  countryNames ??= listCountryNames();
  for (let from = Math.max(1, tokens.length - LONGEST_COUNTRY_WORDS); from < tokens.length; from += 1) {
    const tail = tokens.slice(from);
    if (countryNames.has(wordsIn(tail).join(' '))) for (const token of tail) token.role = 'country';
  }
}

/**
 * The words of an address, each with its place in the text and the `part` between commas that it stands in. `role` marks
 * what address data seldom holds: a `unit` or floor, the `country`, or a `sign` as in "Nr. 4" and "D-80331".
 */
export function tokensOf(text) {
  const tokens = split(text);
  runsOf(tokens).forEach(markPart);
  markCountry(tokens);
  // With no other number, "#12" is the house.
  const numbers = tokens.filter(
    (token) => isNumber(token.word) && (token.index === 0 || !mayBePostcode(token)),
  );
  if (numbers.length === 1 && numbers[0].gap.includes('#') && !tokens[numbers[0].index - 1]?.role)
    for (const token of runsOf(tokens.filter(({ role }) => role === 'unit')).find(
      (run) => run[0] === numbers[0],
    ) ?? [])
      token.role = null;
  return tokens;
}
