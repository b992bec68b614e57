import { runsOf, textOf, wordsIn } from './tokens.js';
import { wordsOf } from './words.js';

const joined = (pieces) => pieces.filter(Boolean).join(', ');

/** The number goes before or after the street, the way that the user writes it. */
export const doorText = (street, number, numberFirst) =>
  (numberFirst ? `${number} ${street}` : `${street} ${number}`).trim();

export const townText = ({ postcode, city }) => `${postcode} ${city}`.trim();

/** A match's `address`, with the unit or floor that was typed, and `completed`, with every other word that it lacks too. */
export function wordingOf(query, { fit, door, doorAsTyped = door, town, asStored, isStreet }, nearestTown) {
  if (asStored) return { address: asStored };
  const first = Math.min(...fit.name.tokens.map(({ index }) => index));
  const last = Math.max(first, ...[...fit.postcode.tokens, ...fit.town.tokens].map(({ index }) => index));

  function keeping(tokens, doorWords, townWords) {
    const texts = (test) => runsOf(tokens.filter(test)).map((run) => textOf(query.text, run));
    const endsIt = ({ index, role }) => role === 'country' || (last > first && index > last);
    return joined([
      ...texts((token) => token.index < first && !endsIt(token)),
      doorWords,
      ...texts((token) => token.index > first && !endsIt(token)),
      townWords,
      ...texts(endsIt),
    ]);
  }

  // An earlier task's town may end in the state or country that is typed again.
  const repeated = runsOf(fit.unexplained.filter(({ index }) => index > last))
    .filter((run) => ` ${wordsOf(town).join(' ')} `.includes(` ${wordsIn(run).join(' ')} `))
    .flat();
  const kept = fit.unexplained.filter((token) => token.role !== 'sign' && !repeated.includes(token));
  const fullTown = `${town} ${nearestTown}`.trim();
  const address = keeping(
    kept.filter(({ role }) => role === 'unit'),
    door,
    fullTown,
  );
  // Words after the street may be the town, which the user knows better.
  const typedTown = fit.stray.some(({ index }) => index > first) ? town : fullTown;
  // The driver needs the house number, also where the data lacks it.
  const completed = isStreet && fit.number.length > 0 ? query.text : keeping(kept, doorAsTyped, typedTown);
  return completed === address ? { address } : { address, completed };
}
