import { dialled } from './phones.js';
import { gistOf, isNo, isYes, oneOf, quoted, textOf, wordsOf } from './text.js';

const PRIORITY_WORDS = {
  high: oneOf(`high highest urgent rush express critical important asap yes true x haute haut elevee urgente oui
    hoch dringend eilig ja alta alto si`),
  normal: oneOf(
    'normal medium standard regular default none no false 0 normale moyenne non mittel nein media',
  ),
  low: oneOf('low lowest basse bas faible niedrig tief gering baja bajo'),
};

export const readPriority = (cell, say) =>
  Object.keys(PRIORITY_WORDS).find((priority) => PRIORITY_WORDS[priority](cell)) ??
  say.check('priority', `${quoted(cell)} is not low, normal or high. Confirm to take it as normal.`);

export function readSignatureRule(cell, say) {
  if (isYes(cell) || isNo(cell)) return isYes(cell);
  return say.check('requiresSignature', `${quoted(cell)} is neither yes nor no. Confirm to take it as no.`);
}

const isNobody = oneOf('unassigned none nobody tbc tbd nonaffecte aucun keiner offen sinasignar ninguno');
const inAnyOrder = (name) => wordsOf(name).sort().join(' ');

/**
 * Gives `readDriver(cell, say)`: the id of the one among `drivers` whom a cell names, by their name, e-mail, phone or
 * van, or by a first or last name that no other has.
 */
export function driverReader(drivers, country) {
  const known = drivers.map(({ id, displayName, email, phone, registration, label }) => ({
    id,
    name: inAnyOrder(displayName),
    others: [id, email, phone, phone && dialled(phone, country), registration, label]
      .filter(Boolean)
      .map(gistOf),
    words: wordsOf(displayName),
  }));
  return (cell, say) => {
    if (isNobody(cell)) return null;
    const [name, gist] = [inAnyOrder(cell), gistOf(cell)];
    const phone = /\d{2}/.test(textOf(cell)) && gistOf(dialled(cell, country));
    const found = [
      (driver) => driver.name === name,
      (driver) => driver.others.includes(gist) || driver.others.includes(phone),
      (driver) => driver.words.includes(gist),
    ]
      .map((fits) => known.filter(fits))
      .find((fitting) => fitting.length > 0);
    if (found?.length === 1) return found[0].id;
    const fault = found
      ? `${quoted(cell)} fits ${found.length} drivers`
      : `No driver is called ${quoted(cell)}`;
    return say.check('driver', `${fault}. Confirm to import it without one.`);
  };
}
