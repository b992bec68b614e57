import { parseCoordinates } from '../../../domain/places/coordinates.js';
import { formatCoordinates } from '../../../domain/places/pin.js';
import { readMapLink } from '../../../domain/places/mapLinks.js';
import { readShortPlusCode } from '../../../domain/places/plusCodes.js';
import { matchNamedPlaces, matchOwnAddresses, matchStreets } from './addressSearch.js';
import { COST } from './costs.js';
import { NAMED, mapAddressesOf } from './mapAddresses.js';
import { placeFinder } from './placeFinder.js';
import { lastUsedPlace } from './placeQueries.js';
import { IMPORTED } from './places.js';
import { readQuery } from './query.js';
import { MAX_RESULTS, bestOf, checkedAgainstTowns, isSure } from './ranking.js';
import { wordsIn } from './tokens.js';
import { loadTownIndex } from './townIndex.js';
import { searchTowns, townAround, townOfTimeZone } from './towns.js';
import { wordingOf } from './wording.js';

const MAX_TOWNS_BESIDE_ADDRESSES = 2;

const pinItem = (point, more) => ({
  address: formatCoordinates(point),
  ...point,
  approximate: false,
  sure: false,
  ...more,
});

function townItem(query, { address, lat, lng, rest }) {
  const isAllTyped = rest.length === 0 && !query.tokens.some(({ role }) => role === 'unit');
  return { address, ...(!isAllTyped && { completed: query.text }), lat, lng, approximate: true, sure: false };
}

function townMatch(town, position) {
  const wholeCost = town.named ? COST.wholeTown : COST.unfinishedTown;
  // The towns come in an order that knows their size, which their distance must not undo.
  const cost = (town.rest.length > 0 ? COST.townOfUnknownStreet : wholeCost) + COST.cutShort * position;
  return { ...town, cost, isTown: true };
}

function findTowns(townIndex, { tokens }, near) {
  const country = wordsIn(tokens.filter(({ role }) => role === 'country'));
  const words = [...wordsIn(tokens.filter(({ role }) => !role)), ...country];
  // Monaco is a town of Monaco, but "USA" does not mean Usa in Japan.
  const isNamesake = (town) => town.name.join() === country.join() && town.words.at(-1) !== country.at(-1);
  return searchTowns(townIndex, words, near).filter((town) => !isNamesake(town));
}

async function findMatches({ db, maps }, org, query, near) {
  const mapDb = await mapAddressesOf(maps);
  const sources = [
    { db: mapDb, scope: IMPORTED, match: matchStreets },
    { db, scope: IMPORTED, match: matchStreets },
    { db: mapDb, scope: NAMED, match: matchNamedPlaces },
    { db, scope: org.id, match: matchOwnAddresses },
  ];
  const find = placeFinder(query);
  const matches = [];
  for (const source of sources.filter((each) => each.db)) {
    const { places, crowded } = await find(source);
    const found = await source.match(query, places, { db: source.db, near });
    matches.push(...(crowded ? found.map((match) => ({ ...match, exact: false })) : found));
  }
  return matches;
}

async function search(app, org, text, view) {
  // A blank search loads the index too: the editor sends one as it opens.
  const townIndex = await loadTownIndex(app.config.dataDir);
  const query = readQuery(text.trim());
  if (query.tokens.length === 0) return [];
  const near = view ?? (await landmarksOf(app, org))[0];
  const towns = findTowns(townIndex, query, near);
  const namedTowns = towns.filter(({ named }) => named);
  const found = (await findMatches(app, org, query, near)).map((match) =>
    checkedAgainstTowns(match, namedTowns),
  );
  if (found.length === 0) return towns.slice(0, MAX_RESULTS).map((town) => townItem(query, town));

  // What explains a whole word less than the best match is no alternative to it.
  const leastCost = Math.min(...found.map(({ cost }) => cost));
  const plausible = found.filter(({ cost }) => cost < leastCost + COST.strayWords);
  const hasDoor = plausible.some(
    ({ approximate, fit, isElsewhere }) => !approximate && !isElsewhere && fit.stray.length === 0,
  );
  const offered = towns.filter(
    ({ rest }) => rest.length === 0 || !(hasDoor || plausible.some(({ exact }) => exact)),
  );
  const matches = [...plausible, ...offered.slice(0, MAX_TOWNS_BESIDE_ADDRESSES).map(townMatch)];
  return bestOf(matches, near).map((match, position) => {
    if (!match.fit) return townItem(query, match);
    const { lat, lng, approximate } = match;
    const nearestTown = match.city || match.isOwn || match.isTown ? '' : townAround(townIndex, match);
    return {
      ...wordingOf(query, match, nearestTown),
      lat,
      lng,
      approximate,
      sure: position === 0 && isSure(match, matches),
      ...(match.isOwn && { isOwn: true }),
    };
  });
}

async function searchLink(app, org, { pin, text, view, beside }) {
  if (pin)
    return [
      pinItem(pin, { sure: true, ...(beside && { completed: `${beside} (${formatCoordinates(pin)})` }) }),
    ];
  if (!text) return view ? [pinItem(view)] : [];
  const items = await geocode(app, org, text, view);
  if (!view || items[0]?.approximate === false) return items;
  return [pinItem(view, { address: text, approximate: true }), ...items].slice(0, MAX_RESULTS);
}

/**
 * Suggestions for what someone of `org` (`{id, timeZone}`) has typed so far, best first:
 * `{address, completed?, lat, lng, approximate, sure, isOwn?}`. Equal ones are ordered by their distance from `near`.
 */
export async function geocode(app, org, typed, near) {
  const link = readMapLink(typed);
  if (link) return searchLink(app, org, link);
  const point = parseCoordinates(typed);
  if (point) return [pinItem(point, { sure: true })];
  const shortCode = readShortPlusCode(typed);
  if (!shortCode) return search(app, org, typed, near);
  const [town] = await search(app, org, shortCode.town, near);
  return town ? [pinItem(shortCode.pointNear(town), { address: `${shortCode.code} ${town.address}` })] : [];
}

/** Places that say roughly where an organisation works: its latest task's, and the town that names its time zone. */
export async function landmarksOf(app, org) {
  const townIndex = await loadTownIndex(app.config.dataDir);
  return [await lastUsedPlace(app.db, org.id), townOfTimeZone(townIndex, org.timeZone)].filter(Boolean);
}
