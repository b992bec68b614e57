// How well one place explains what was typed.
import { COST } from './costs.js';
import { isDistinctive, isParticle } from './spellings.js';
import { mayBePostcode, numbersAmong, runsOf } from './tokens.js';
import { isNumber } from './words.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const mayFollow = (token, before) => token.part === before.part && token.index === before.index + 1;

/** How many words lie between two stretches of tokens. A comma counts for more than one. */
export const wordsBetween = (some, others) =>
  Math.min(
    ...some.flatMap((a) => others.map((b) => Math.abs(a.index - b.index) - (a.part === b.part ? 1 : -0.5))),
  );

/** Of the numbers that are left, the house's is the one nearest to the street's name. */
function houseNumberAmong(free, name) {
  // In "Im Stock 4", what looked like a floor has turned out to be the street.
  const units = runsOf(free.filter(({ role }) => role === 'unit'))
    .filter(([first]) => !name.some((token) => token.role === 'unit' && mayFollow(first, token)))
    .flat();
  const plain = free.filter((token) => !units.includes(token));
  const remoteness = (number) =>
    (name.length > 0 ? wordsBetween(number, name) : 0) + (mayBePostcode(number[0]) ? 0.25 : 0);
  const numbers = numbersAmong(plain).filter(
    (number) => !mayBePostcode(number[0]) || number[0].index === 0 || remoteness(number) < 1,
  );
  return numbers.reverse().sort((a, b) => remoteness(a) - remoteness(b))[0] ?? [];
}

/**
 * Compares the query with a place's lists of words: `name`, `town`, `postcode` and `details`. Null if it cannot be meant.
 * Otherwise the `cost`, the tokens of the house `number` if the place `hasDoors`, the tokens that are `unexplained`, and
 * whether the fit is `exact`: the whole name with nothing guessed, and no word left that could mean another place.
 */
export function fitOf(query, { hasDoors, ...words }) {
  let free = query.tokens;
  const take = (tokens) => (free = free.filter((token) => !tokens.includes(token)));
  function find(field = []) {
    const found = query.find(field, free);
    take(found.tokens);
    return found;
  }

  const name = find(words.name);
  const postcode = find(words.postcode);
  const town = find(words.town);
  const number = hasDoors ? houseNumberAmong(free, name.tokens) : [];
  take(number);
  const details = find(words.details);
  const fields = [name, postcode, town, details];

  const stray = free.filter((token) => !token.role && !mayBePostcode(token));
  const isWhole = name.tokens.length > 0 && name.untyped.every(isParticle);
  const isMostlyTyped =
    2 * name.untyped.filter(isDistinctive).length < words.name.filter(isDistinctive).length;
  if (stray.length > 0 && !isWhole && !(hasDoors && isMostlyTyped)) return null;
  if (!isWhole && fields.every(({ tokens }) => tokens.every(({ role }) => role))) return null;
  // A door was typed, and not the business behind it that has a word of the town in its name.
  if (!hasDoors && !isWhole && details.tokens.some(({ word }) => isNumber(word))) return null;

  const hasStrayPostcode = free.some((token) => !token.role && mayBePostcode(token));
  const isOtherPostcode = hasStrayPostcode && postcode.tokens.length === 0 && postcode.untyped.length > 0;
  const hasStrayCountry = free.some(({ role }) => role === 'country');
  const strayRuns = [...runsOf(stray.filter(({ word }) => !isNumber(word))), ...numbersAmong(stray)];
  const cost =
    sum(fields.map((field) => field.cost)) +
    sum(name.untyped.map((word) => (isParticle(word) ? COST.untypedParticle : COST.untypedWord))) +
    sum(strayRuns.map((run) => COST.strayWords + COST.furtherStrayWord * (run.length - 1))) +
    (name.tokens.length === 0 ? COST.untypedName : 0) +
    (hasStrayPostcode ? COST[isOtherPostcode ? 'otherPostcode' : 'uncheckedPostcode'] : 0) +
    (hasStrayCountry ? COST.uncheckedCountry : 0);

  // A stray word may be a town that the data lacks, unless the place's own town or postcode was typed too.
  const isLocated = [town, postcode].some(({ tokens, untyped }) => tokens.length > 0 && untyped.length === 0);
  // Beside the name it may be part of another, as in "Old Mill Lane". A number with no words may be the house.
  const door = [...name.tokens, ...number];
  const mayChangeDoor = (token) =>
    wordsBetween([token], name.tokens) === 0 ||
    (token.gap === '' && wordsBetween([token], number) === 0) ||
    (isNumber(token.word) && (!hasDoors || wordsBetween([token], door) < 2));
  const exact =
    isWhole &&
    runsOf(name.tokens).length === 1 &&
    !fields.some(({ guessed }) => guessed) &&
    !isOtherPostcode &&
    !stray.some(mayChangeDoor) &&
    (isLocated || (stray.length === 0 && !hasStrayPostcode && !hasStrayCountry));

  return { cost, exact, name, postcode, town, details, number, stray, unexplained: free };
}
