import Flatbush from 'flatbush';
import { LRUCache } from 'lru-cache';
import { distanceKm } from '../../../domain/places/distance.js';
import { afterPrefix, isNumber, wordsOf } from './words.js';

export const TOWN_RADIUS_KM = 5;
// The spatial index measures in degrees, so its nearest is not always the nearest on the ground.
const NEIGHBOURS = 8;
const TOWNS_PER_WORD = 300;
const NEWLINE = 0x0a;
const SPACE = 0x20;

function firstAtOrAfter({ text, starts }, word) {
  let [low, high] = [0, starts.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    let end = starts[middle];
    while (text[end] > SPACE) end += 1;
    if (text.toString('utf8', starts[middle], end) < word) low = middle + 1;
    else high = middle;
  }
  return low;
}

function townAt(text, start) {
  const [name, address, lat, lng, prominence, codes] = text
    .toString('utf8', start, text.indexOf(NEWLINE, start))
    .split('\t');
  return {
    name: name.split(' '),
    address,
    lat: Number(lat),
    lng: Number(lng),
    prominence: Number(prominence),
    codes,
  };
}

function nearestTown({ text, lineStarts, spots }, point) {
  return Flatbush.from(spots)
    .neighbors(point.lng, point.lat, NEIGHBOURS)
    .map((line) => townAt(text, lineStarts[line]))
    .sort((a, b) => distanceKm(a, point) - distanceKm(b, point))[0];
}

/** The code of the nearest town's country. */
export const countryAround = (index, point) => nearestTown(index, point).codes.split(' ')[0];

/** The name of the nearest town, or '' if none is near. */
export function townAround(index, point) {
  const nearest = nearestTown(index, point);
  return distanceKm(nearest, point) < TOWN_RADIUS_KM ? nearest.address.split(',')[0] : '';
}

function candidates(index, words) {
  const { text, starts } = index;
  const lineStarts = new Set();
  words.forEach((word, position) => {
    if (isNumber(word)) return;
    const first = firstAtOrAfter(index, word);
    const after = firstAtOrAfter(index, position === words.length - 1 ? afterPrefix(word) : `${word} `);
    for (const start of starts.subarray(first, Math.min(after, first + TOWNS_PER_WORD))) {
      lineStarts.add(text.lastIndexOf(NEWLINE, start) + 1);
    }
  });
  return [...lineStarts].map((start) => townAt(text, start));
}

/** How well a town fits the query, or null. It fits when its name is there, or when nothing else is. */
function fit(town, words, near) {
  const last = words.at(-1);
  const isTyped = (word) => words.includes(word) || word.startsWith(last);
  const untyped = town.name.filter((word) => !isTyped(word)).length;
  if (untyped > 0 && words.length > town.name.length) return null;

  const afterName = words[words.lastIndexOf(town.name.at(-1)) + 1];
  const label = [
    ...wordsOf(town.address),
    ...wordsOf(town.codes).filter((code) => code === afterName && !isNumber(code)),
  ];
  const explains = (word) => label.some((own) => own === word || (word === last && own.startsWith(last)));
  const rest = words.filter((word) => !explains(word));
  const named = town.name.every((word) => words.includes(word));
  if (rest.length > 0 && (untyped > 0 || (!named && last.length < 3))) return null;

  // In an address the town comes after the street, which is often named after another town.
  const wordsAfter = words.slice(words.findLastIndex(explains) + 1).filter((word) => !isNumber(word)).length;
  const remoteness = near ? Math.log2(10 + distanceKm(near, town)) : 0;
  const outsideName = words.filter((word) => !town.name.some((own) => own.startsWith(word))).length;
  const unfinished = named ? 0 : 8 + 3 * untyped + 12 * outsideName;
  const rank = 12 * rest.length + 6 * wordsAfter + unfinished + remoteness - town.prominence;
  return { ...town, approximate: true, words: label, rest, named, rank };
}

/**
 * World towns that fit the words, best first. `rest` holds the words that a town does not account for, `named`
 * says that its whole name was typed, and `words` has its state and country too.
 */
export function searchTowns(index, words, near) {
  return candidates(index, words)
    .map((town) => fit(town, words, near))
    .filter(Boolean)
    .sort((a, b) => a.rank - b.rank);
}

const zoneTowns = new LRUCache({
  max: 500,
  memoMethod(timeZone, _stale, { context: index }) {
    const [town] = timeZone.includes('/') ? searchTowns(index, wordsOf(timeZone.split('/').at(-1))) : [];
    return town?.named ? town : false;
  },
});

/** The town that names a time zone, or false. It stands in for where a new organisation works. */
export const townOfTimeZone = (index, timeZone) => zoneTowns.memo(timeZone, { context: index });
