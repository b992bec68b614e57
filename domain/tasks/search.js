import { foldText, searchWords } from '../text.js';

// The end of a phone number is the same with and without its country's code.
const LOCAL_DIGITS = 7;

/** The runs of digits in a number. The 0 in "+353 (0)87" is not dialled. */
const digitRuns = (number) => foldText(number).replace('(0)', ' ').match(/\d+/g) ?? [];
const digitsOf = (number) => digitRuns(number ?? '').join('');
const mayBePhone = (typed) => /^[\d\s+()./-]+$/.test(foldText(typed)) && digitsOf(typed).length >= 3;

/** Databases hold its results, so a change here needs a migration. */
export const taskSearchText = ({ title, customerName, address, reference, customerPhone, erasedAt }) =>
  erasedAt
    ? ''
    : foldText([title, customerName, address, reference, digitsOf(customerPhone)].filter(Boolean).join(' '));

function isSamePhone(stored, typed) {
  const [shorter, longer] = [stored, typed]
    .map((digits) => digits.replace(/^0+/, ''))
    .sort((a, b) => a.length - b.length);
  return stored.includes(typed) || (shorter.length >= LOCAL_DIGITS && longer.endsWith(shorter));
}

/** A test for tasks whose phone number is what was typed, however either is written. */
export function phoneMatcher(typed) {
  const phone = mayBePhone(typed) && digitsOf(typed);
  return ({ customerPhone }) =>
    Boolean(phone && customerPhone) && isSamePhone(digitsOf(customerPhone), phone);
}

/** A test for tasks that hold every word typed, or whose phone number it is. */
export function searchMatcher(typed) {
  const words = searchWords(typed);
  const hasPhone = phoneMatcher(typed);
  return (task) => {
    const searched = taskSearchText(task);
    return words.every((word) => searched.includes(word)) || hasPhone(task);
  };
}

/** The runs that a number's last digits were typed in. */
function lastRuns(typed) {
  const spaced = digitRuns(typed).join(' ');
  return searchWords(spaced.match(new RegExp(`(\\d ?){1,${LOCAL_DIGITS}}$`))[0]);
}

/** Words that the `taskSearchText` of every task which matches a query holds, for an index to look up. */
export const indexedWords = ({ q = '', reference = '' }) => [
  ...(mayBePhone(q) ? lastRuns(q) : searchWords(q)),
  ...searchWords(reference),
];
