// Turns the places of each kind of source into matches: `{fit, cost, exact, lat, lng, approximate, door, town}`, with the
// `name` and `numberKey` by which two sources' copies of one door are known.
import { COST } from './costs.js';
import { fitOf, wordsBetween } from './fit.js';
import { housesNumbered, housesStarting } from './placeQueries.js';
import { MAX_RESULTS, remoteness } from './ranking.js';
import { mayBePostcode, numbersAmong, runsOf, textOf, tokensOf, wordsIn } from './tokens.js';
import { doorText, townText } from './wording.js';
import { isNumber, wordsOf } from './words.js';

const STREETS_TO_LIST = 4;
const NEXT_IN_LIST = 0.1;

const keyOf = (tokens) => wordsIn(tokens).join(' ');
const isBeingTyped = (query, number) => number.length === 0 || number.at(-1) === query.tokens.at(-1);

/** What it costs to take this house for the typed number, or null if it is another. */
function numberCost(query, { number, name }, numberKey) {
  const typed = keyOf(number);
  if (typed === numberKey) return 0;
  if (!typed) return COST.untypedWord;
  // Of "4/23 Mill Lane" and "Mühlweg 23/4", the house is the number beside the street.
  const same = number.find(({ word }) => word === numberKey.split(' ')[0]);
  if (same)
    return (
      COST.similarNumber +
      NEXT_IN_LIST * (Math.min(2, wordsBetween([same], name.tokens)) + (same.word === numberKey ? 0 : 1))
    );
  return isBeingTyped(query, number) && numberKey.startsWith(typed) ? COST.longerNumber : null;
}

const isNumberFirst = ({ number, name }) => number[0]?.index < (name.tokens[0]?.index ?? 1);

/** The door with its number as typed, if that says more than the house's: "12a" or "2/12" for 12. */
function doorAsTyped(query, fit, street, numberKey) {
  if (numberKey.startsWith(keyOf(fit.number))) return undefined;
  return doorText(street, textOf(query.text, fit.number), isNumberFirst(fit));
}

const matchAt = ({ lat, lng, approximate }, fit, furtherCost) => ({
  fit,
  lat,
  lng,
  approximate: Boolean(approximate),
  cost: fit.cost + furtherCost,
});

async function housesOf(db, query, streets) {
  const streetsByNumber = new Map();
  for (const { place, fit } of streets)
    for (const word of wordsIn(fit.number).filter(isNumber).slice(0, 2))
      streetsByNumber.set(word, [...(streetsByNumber.get(word) ?? []), place.id]);
  const houses = [];
  for (const [number, ids] of streetsByNumber) houses.push(...(await housesNumbered(db, ids, number)));
  if (houses.length >= MAX_RESULTS) return houses;

  for (const { place, fit } of streets.slice(0, STREETS_TO_LIST)) {
    if (!isBeingTyped(query, fit.number)) continue;
    const listed = (await housesStarting(db, place, keyOf(fit.number)))
      .filter(({ numberKey }) => numberKey && numberKey !== keyOf(fit.number))
      .sort((a, b) => parseInt(a.numberKey, 10) - parseInt(b.numberKey, 10) || 0);
    houses.push(...listed.slice(0, MAX_RESULTS).map((house, position) => ({ ...house, position })));
  }
  return houses;
}

/** Streets of an address file or a map, and their doors. */
export async function matchStreets(query, places, { db, near }) {
  const streets = places
    .map((place) => {
      const [name, town, postcode] = [place.name, place.city, place.postcode].map(wordsOf);
      const fit = fitOf(query, { name, town, postcode, hasDoors: true });
      return fit && { place, name, fit, rank: fit.cost + remoteness(near, place) };
    })
    .filter(Boolean)
    .sort((a, b) => a.rank - b.rank);
  const houses = await housesOf(db, query, streets);

  return streets.flatMap(({ place, name, fit }) => {
    const shared = { name, city: place.city, town: townText(place) };
    const doors = houses
      .filter(({ placeId }) => placeId === place.id)
      .map((house) => {
        const cost = numberCost(query, fit, house.numberKey);
        return {
          ...shared,
          ...matchAt(house, fit, cost + NEXT_IN_LIST * (house.position ?? 0)),
          exact: fit.exact && cost === 0,
          numberKey: house.numberKey,
          door: doorText(place.name, house.number, isNumberFirst(fit)),
          doorAsTyped: doorAsTyped(query, fit, place.name, house.numberKey),
        };
      });
    if (doors.length > 0 && fit.number.length > 0) return doors;
    // With a guessed name, stray words and no door, too little speaks for this street.
    if (fit.name.guessed && fit.stray.length > 0 && fit.town.tokens.length === 0) return [];
    const street = matchAt(place, fit, fit.number.length > 0 ? COST.noSuchDoor : 0);
    return [{ ...shared, ...street, isStreet: true, door: place.name }, ...doors];
  });
}

/** A map's businesses, and its towns, suburbs and hamlets. */
export function matchNamedPlaces(query, places) {
  return places.flatMap((place) => {
    const { street, number, city } = place;
    const [name, town, postcode, details] = [place.name, city, place.postcode, `${street} ${number}`].map(
      wordsOf,
    );
    const fit = fitOf(query, { name, town, postcode, details });
    if (!fit) return [];
    const numberFirst = fit.details.tokens.at(-1)?.index < fit.details.tokens[0]?.index;
    return {
      ...matchAt(place, fit, COST.namedPlace),
      // A stray word may be the street of another branch.
      exact: fit.exact && fit.stray.length === 0,
      isTown: Boolean(place.approximate),
      name,
      city,
      at: street && number ? { name: wordsOf(street), numberKey: wordsOf(number).join(' ') } : null,
      door: street ? `${place.name}, ${doorText(street, number, numberFirst)}` : place.name,
      town: city === place.name ? '' : townText(place),
    };
  });
}

/** The tokens of a task's address: the `street` and `number` of its door, the `town` after them, and other `details`. */
function partsOfAddress(text) {
  const tokens = tokensOf(text);
  const plain = tokens.filter(({ role }) => role !== 'unit' && role !== 'sign');
  const [number = []] = numbersAmong(plain).filter(
    ([first]) => !mayBePostcode(first) || first.part === plain[0].part,
  );
  const runs = runsOf(plain.filter((token) => !number.includes(token)));
  const [street = []] =
    number.length > 0 ? runs.sort((a, b) => wordsBetween(a, number) - wordsBetween(b, number)) : runs;
  const door = tokens.filter((token) => street.includes(token) || number.includes(token));
  const town = plain.filter(({ index }) => index > door.at(-1).index);
  return {
    street,
    number,
    door,
    town,
    details: tokens.filter((token) => !door.includes(token) && !town.includes(token)),
  };
}

/** Earlier task addresses of the organisation, spelt as they were then. */
export function matchOwnAddresses(query, places) {
  return places.flatMap((place) => {
    const { street, number, door, town, details } = partsOfAddress(place.name);
    const [name, numberKey] = [wordsIn(street), keyOf(number)];
    const city = wordsIn(town.filter((token) => !mayBePostcode(token)));
    const postcode = wordsIn(town.filter(mayBePostcode));
    const fit = fitOf(query, {
      name,
      town: city,
      postcode,
      details: wordsIn(details),
      hasDoors: number.length > 0,
    });
    const cost = fit && numberCost(query, fit, numberKey);
    if (cost === null) return [];
    const roughness = place.approximate ? COST.noSuchDoor : 0;
    // With no number, only the whole text will do. With several, the house's may be a later one.
    const namesSameSpot =
      number.length > 0 ? !fit.town.untyped.some(isNumber) : fit.town.untyped.length + fit.stray.length === 0;
    const match = {
      ...matchAt(place, fit, (fit.number.length > 0 ? cost : 0) + roughness + COST.ownAddress),
      exact: fit.exact && cost === 0 && namesSameSpot,
      name,
      numberKey,
      city: city.join(' '),
      door: textOf(place.name, door),
      doorAsTyped: doorAsTyped(query, fit, textOf(place.name, street), numberKey),
      town: runsOf(town)
        .map((run) => textOf(place.name, run))
        .join(', '),
      isOwn: true,
    };
    // Another flat or firm at this door takes its pin, but not its words.
    const bareDoor = {
      ...match,
      fit: {
        ...fit,
        unexplained: query.tokens.filter((token) =>
          [...fit.unexplained, ...fit.details.tokens].includes(token),
        ),
      },
    };
    if (fit.unexplained.length > 0 || match.doorAsTyped) return bareDoor;
    if (fit.details.untyped.length === 0) return { ...match, asStored: place.name };
    const withDetails = {
      ...match,
      asStored: place.name,
      addsDetails: true,
      exact: false,
      cost: match.cost + COST.untypedWord,
    };
    return fit.name.tokens.length > 0 && fit.details.tokens.length === 0
      ? [bareDoor, withDetails]
      : withDetails;
  });
}
