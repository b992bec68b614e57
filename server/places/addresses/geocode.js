import { LRUCache } from 'lru-cache';
import { formatCoordinates, parseCoordinates } from '../../../domain/places/coordinates.js';
import { distanceKm, distanceM } from '../../../domain/places/distance.js';
import { MAX_RESULTS, searchImportedAddresses, searchOwnAddresses } from './addressSearch.js';
import { lastUsedPlace } from './placeQueries.js';
import { searchTowns } from './towns.js';
import { isNumber, termsOf, wordsOf } from './words.js';

const MAX_WORDS = 16;
const MAX_TOWNS_BESIDE_ADDRESSES = 2;
const SAME_DOOR_M = 200;
const TOWN_RADIUS_KM = 5;

/** The town that names a time zone stands in for where a new organisation works. */
const zoneTowns = new LRUCache({
  max: 500,
  memoMethod(timeZone, _stale, { context: townIndex }) {
    const [town] = timeZone.includes('/') ? searchTowns(townIndex, wordsOf(timeZone.split('/').at(-1))) : [];
    return town?.named ? town : false;
  },
});

const spelling = (text) => wordsOf(text).sort().join();

function best(results) {
  const kept = [];
  for (const result of results.sort((a, b) => a.rank - b.rank)) {
    const spellings = [result.address, result.door ?? result.address].map(spelling);
    const repeats = (other) =>
      distanceM(other, result) < SAME_DOOR_M && other.spellings.some((text) => spellings.includes(text));
    if (!kept.some(repeats)) kept.push({ ...result, spellings });
    if (kept.length === MAX_RESULTS) break;
  }
  return kept;
}

/** Address files often lack the town, postcode or country that people type. Look near the town without them. */
async function searchAround(db, town) {
  const numbers = town.rest.filter(isNumber);
  const words = town.rest.filter((word) => !(numbers.indexOf(word) > 0 && word.length >= 4));
  if (words.every(isNumber)) return [];
  const inTown = ({ city }) => !city || wordsOf(city).some((word) => town.name.includes(word));
  const results = await searchImportedAddresses(db, termsOf(words), town);
  return results.filter((result) => inTown(result) && distanceKm(result, town) < TOWN_RADIUS_KM);
}

async function search({ db, townIndex }, org, words) {
  const near = (await lastUsedPlace(db, org.id)) ?? zoneTowns.memo(org.timeZone, { context: townIndex });
  const terms = termsOf(words);
  const [own, imported] = await Promise.all([
    searchOwnAddresses(db, org.id, terms, near),
    searchImportedAddresses(db, terms, near),
  ]);
  const towns = searchTowns(townIndex, words, near);
  const addresses = [...own, ...imported];
  const [town] = towns;
  if (town?.named && addresses.every(({ approximate }) => approximate)) {
    addresses.push(...(await searchAround(db, town)));
  }
  if (addresses.length === 0) return towns;

  const found = best(addresses);
  const isExact = found.some(({ approximate }) => !approximate);
  const offered = towns
    .filter(({ rest }) => !isExact || rest.length === 0)
    .slice(0, MAX_TOWNS_BESIDE_ADDRESSES);
  const meansTown =
    town?.named && town.rest.length === 0 && !wordsOf(found[0].door ?? found[0].address).includes(words[0]);
  return meansTown ? [town, ...found] : [...found.slice(0, MAX_RESULTS - offered.length), ...offered];
}

/** Suggestions for what someone of `org` (`{id, timeZone}`) has typed so far, best first. */
export async function geocode(sources, org, typed) {
  const point = parseCoordinates(typed);
  if (point) return [{ address: formatCoordinates(point), ...point, approximate: false }];
  const words = wordsOf(typed).slice(0, MAX_WORDS);
  if (words.length === 0) return [];
  return (await search(sources, org, words))
    .slice(0, MAX_RESULTS)
    .map(({ address, lat, lng, approximate }) => ({ address, lat, lng, approximate }));
}
