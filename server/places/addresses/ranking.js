// Puts the matches of all sources in order, shows each door once, and decides whether the first is sure.
import { distanceKm } from '../../../domain/places/distance.js';
import { CLEAR_LEAD, COST } from './costs.js';
import { areSameName } from './spellings.js';
import { wordsIn } from './tokens.js';
import { TOWN_RADIUS_KM } from './towns.js';
import { isNumber, wordsOf } from './words.js';

export const MAX_RESULTS = 8;
const SAME_DOOR_KM = 0.2;
const SAME_STREET_KM = 2;
const CITY_RADIUS_KM = 30;

/** Too small to outweigh a word, except across the world. */
export const remoteness = (near, place) => (near ? Math.log2(10 + distanceKm(near, place)) / 4 : 0);

/** The world town that the words after the street name, where the match's own data does not explain them. */
function townTypedAfter(match, towns) {
  const { name, town, unexplained } = match.fit;
  const after = unexplained.filter(
    ({ word, role, index }) =>
      !isNumber(word) && (!role || role === 'country') && index > name.tokens[0]?.index,
  );
  if (after.length === 0) return null;
  // If its own town was typed, only a namesake in the typed state or country speaks against it.
  const naming =
    town.tokens.length > 0 && town.untyped.length === 0 ? town.tokens : [...town.tokens, ...after];
  const explained = (candidate) => after.filter(({ word }) => candidate.words.includes(word)).length;
  const isMeant = (candidate) => {
    if (!candidate.name.every((word) => wordsIn(naming).includes(word))) return false;
    const { part } = naming.find(({ word }) => word === candidate.name[0]);
    return (
      explained(candidate) > 0 &&
      after.every((token) => token.part !== part || candidate.words.includes(token.word))
    );
  };
  return towns
    .filter(isMeant)
    .sort((a, b) => explained(b) - explained(a) || distanceKm(a, match) - distanceKm(b, match))[0];
}

/** Address data often lacks the town, state or country that people type. The world's towns say where those lie. */
export function checkedAgainstTowns(match, towns) {
  const typedTown = townTypedAfter(match, towns);
  if (!typedTown) return match;
  const km = distanceKm(typedTown, match);
  if (km > CITY_RADIUS_KM) {
    const isElsewhere = match.fit.postcode.tokens.length === 0;
    return {
      ...match,
      exact: false,
      isElsewhere,
      cost: match.cost + (isElsewhere ? COST.farFromTypedTown : 0),
    };
  }
  const isExplained =
    !match.city && km < TOWN_RADIUS_KM && match.fit.stray.some(({ word }) => typedTown.name.includes(word));
  return { ...match, typedTown, cost: match.cost + (isExplained ? COST.nearTypedTown - COST.strayWords : 0) };
}

const haveSameLabel = (a, b) => (a.numberKey ?? '') === (b.numberKey ?? '') && areSameName(a.name, b.name);
const inSameTown = (a, b) => Boolean(a.city && b.city) && areSameName(wordsOf(a.city), wordsOf(b.city));
const areOnSameStreet = (a, b) =>
  a.city && b.city
    ? inSameTown(a, b) && distanceKm(a, b) < TOWN_RADIUS_KM
    : distanceKm(a, b) < SAME_STREET_KM;

function areSamePlace(a, b) {
  const km = distanceKm(a, b);
  if (km > TOWN_RADIUS_KM || !haveSameLabel(a, b)) return false;
  if (a.isTown || b.isTown) return a.isTown === b.isTown;
  if (a.isStreet && b.isStreet) return areOnSameStreet(a, b);
  // An organisation may have moved its pin to the gate.
  return km < SAME_DOOR_KM || (km < SAME_STREET_KM && a.isOwn !== b.isOwn && inSameTown(a, b));
}

function repeats(match, earlier) {
  if (match.isStreet && earlier.numberKey && areSameName(match.name, earlier.name))
    return areOnSameStreet(match, earlier);
  // Two flats of one house are both worth showing.
  return areSamePlace(earlier, match) && !earlier.addsDetails && !match.addsDetails;
}

/** The best matches in order, each place once. */
export function bestOf(matches, near) {
  const rankOf = (match) =>
    match.cost + remoteness(match.typedTown ?? near, match) + (match.city || match.isTown ? 0 : 0.2);
  const ranked = matches
    .map((match) => ({ match, rank: rankOf(match) + (match.approximate ? 0.1 : 0) }))
    .sort((a, b) => a.rank - b.rank);
  const kept = [];
  for (const { match } of ranked) {
    if (!kept.some((other) => repeats(match, other))) kept.push(match);
    if (kept.length === MAX_RESULTS) break;
  }
  return kept;
}

/** Whether the text could as well mean `other`. */
function isRival(other, best) {
  if (other === best || other.isElsewhere) return false;
  if (other.cost < best.cost + CLEAR_LEAD) {
    const atSameDoor =
      distanceKm(other, best) < SAME_DOOR_KM && haveSameLabel(other.at ?? other, best.at ?? best);
    return !atSameDoor && !areSamePlace(other, best);
  }
  // No data has every door, so a street of this name in another town may be meant although it lacks the number.
  if (!other.fit || other.isOwn || other.fit.cost >= best.fit.cost + CLEAR_LEAD) return false;
  if (!areSameName(other.name, best.name)) return other.fit.exact && other.fit.cost <= best.fit.cost;
  return !inSameTown(other, best) && distanceKm(other, best) > SAME_STREET_KM;
}

/** Whether `best` is a door that the text names exactly, and nothing else fits as well. */
export const isSure = (best, matches) =>
  Boolean(best.exact) && !best.approximate && !matches.some((other) => isRival(other, best));
