// How the address that is typed relates to a search match, and to the pin.
import { foldText } from '../../../../domain/text';

const wordsOf = (text) =>
  foldText(text)
    .split(/[\s,،.;:/()'"#-]+/)
    .filter(Boolean);

const hasEveryWord = (text, of) => wordsOf(of).every((word) => wordsOf(text).includes(word));

/** Whether each typed word begins a word of its own in the address. */
function completes(address, typed) {
  const left = wordsOf(address);
  return wordsOf(typed)
    .sort((a, b) => b.length - a.length)
    .every((word) => {
      const index = left.findIndex((other) => other.startsWith(word));
      return index >= 0 && left.splice(index, 1);
    });
}

/** `[start, end]` of the longest run of pieces that the address completes. */
function completedRun(address, pieces) {
  const runs = pieces.map((_, start) => {
    let end = start;
    while (end < pieces.length && completes(address, pieces.slice(start, end + 1).join(''))) end += 1;
    return [start, end];
  });
  return runs.reduce((best, run) => (run[1] - run[0] > best[1] - best[0] ? run : best), [0, 0]);
}

/** A match replaces the words that it completes and no others, so "Flat 3" is never lost. */
export function addressAfterPicking(typed, { address, approximate }) {
  if (completes(address, typed)) return address;
  const [door] = address.split(',');
  if (approximate || hasEveryWord(typed, door)) return typed;
  const pieces = typed.match(/[^\s,]+[\s,]*/g);
  const [start, end] = completedRun(address, pieces);
  const kept = (part) => part.join('').replace(/[\s,]+$/, '');
  return [kept(pieces.slice(0, start)), address, kept(pieces.slice(end))].filter(Boolean).join(', ');
}

/** Adding a flat number is harmless; changing a word may mean another place, and the driver follows the pin. */
export const leftPinBehind = ({ address, pinnedAddress }) => !hasEveryWord(address, pinnedAddress);
