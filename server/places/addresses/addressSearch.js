import { distanceKm } from '../../../domain/places/distance.js';
import { housesNumbered, housesStarting, placeFinder } from './placeQueries.js';
import { IMPORTED } from './places.js';
import { isNumber, wordsOf } from './words.js';

export const MAX_RESULTS = 8;
const MAX_READINGS = 6;
const NUMBER_SUFFIX = /^(\d+|\p{L}|bis?|ter?)$/u;

// Lower is better. The tier decides; what is left untyped and how far away it lies only break its ties.
const TIER = { own: 0, house: 100, similarHouse: 200, roughOwn: 300, street: 400 };

function rankOf(place, terms, near) {
  const words = place.words.trim().split(' ');
  const halfTyped = terms.filter(({ word }) => !words.includes(word)).length;
  const untyped = wordsOf(place.name).filter((word) => !terms.some((term) => word.startsWith(term.word)));
  const remoteness = near ? Math.log2(10 + distanceKm(near, place)) / 4 : 0;
  return 4 * halfTyped + untyped.length + remoteness + (place.city ? 0 : 0.5);
}

const ranked = (places, terms, near) =>
  places
    .map((place) => ({ ...place, rank: rankOf(place, terms, near) }))
    .sort((a, b) => a.rank - b.rank || (a.words < b.words ? -1 : 1));

/** Earlier task addresses of the organisation, spelt as they were then. */
export async function searchOwnAddresses(db, orgId, terms, near) {
  const places = await placeFinder(db, orgId)(terms);
  return ranked(places, terms, near).map(({ name, lat, lng, approximate, rank }) => ({
    address: name,
    lat,
    lng,
    approximate: approximate === 1,
    rank: rank + (approximate ? TIER.roughOwn : TIER.own),
  }));
}

/** Each way to read part of the query as a house number, since a digit may also belong to the street or postcode. */
function numberReadings(terms) {
  const readings = [];
  terms.forEach(({ word }, start) => {
    if (!isNumber(word)) return;
    for (let end = start + 1; end <= Math.min(start + 3, terms.length); end += 1) {
      if (end > start + 1 && !NUMBER_SUFFIX.test(terms[end - 1].word)) break;
      const rest = terms.toSpliced(start, end - start);
      const key = terms
        .slice(start, end)
        .map((term) => term.word)
        .join(' ');
      if (rest.length > 0) readings.push({ key, rest, open: end === terms.length });
    }
  });
  return readings.slice(0, MAX_READINGS);
}

/** Imported addresses. The number goes before or after the street, the way that the user writes it. */
export async function searchImportedAddresses(db, terms, near) {
  const find = placeFinder(db, IMPORTED);
  const numberFirst = isNumber(terms[0].word);
  const results = [];

  function add(street, house, rank) {
    const { number = '', lat, lng } = house ?? street;
    const door = (numberFirst ? `${number} ${street.name}` : `${street.name} ${number}`).trim();
    const town = `${street.postcode} ${street.city}`.trim();
    const address = town ? `${door}, ${town}` : door;
    results.push({
      address,
      door,
      city: street.city,
      lat,
      lng,
      approximate: !number,
      rank: rank + street.rank,
    });
  }

  async function addHousesStarting(streets, prefix) {
    const best = streets.slice(0, MAX_RESULTS / 2);
    for (const street of best) {
      const houses = await housesStarting(db, street, prefix);
      houses.sort((a, b) => (parseInt(a.number, 10) || Infinity) - (parseInt(b.number, 10) || Infinity) || 0);
      houses
        .slice(0, MAX_RESULTS)
        .forEach((house, index) => add(street, house, TIER.similarHouse + index / 2));
    }
  }

  for (const { key, rest, open } of numberReadings(terms)) {
    const streets = ranked(await find(rest), rest, near);
    if (streets.length === 0) continue;
    const byId = new Map(streets.map((street) => [street.id, street]));
    const houses = await housesNumbered(db, streets, key);
    for (const house of houses)
      add(byId.get(house.placeId), house, TIER.house + (house.numberKey === key ? 0 : 2));
    if (open && houses.length < MAX_RESULTS) await addHousesStarting(streets, key);
    if (houses.length === 0) streets.slice(0, 2).forEach((street) => add(street, null, TIER.street));
  }
  await addHousesStarting(ranked(await find(terms), terms, near), '');

  const found = results.filter(({ approximate }) => !approximate);
  return found.length > 0 ? found : results;
}
