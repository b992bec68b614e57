import { plainDigits } from '../numbers.js';
import { readMapLink } from './mapLinks.js';
import { pinAt } from './pin.js';
import { readPlusCode } from './plusCodes.js';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?`;
const BETWEEN = String.raw`\s*[,;/]?\s*`;

const LETTERS_AFTER = new RegExp(`^${ANGLE}\\s*([NSEW])${BETWEEN}${ANGLE}\\s*([NSEW])$`);
const LETTERS_BEFORE = new RegExp(`^([NSEW])\\s*${ANGLE}${BETWEEN}([NSEW])\\s*${ANGLE}$`);
// Bare numbers need decimals, or "12, 14" would be a place at sea and not two house numbers.
const BARE_PAIR = /^([+-]?\d{1,3}[.,]\d+)°?(?:\s*[,;/]\s*|\s+)([+-]?\d{1,3}[.,]\d+)°?$/;

const toNumber = (text = '0') => Number(text.replace(',', '.'));

function fromLettered(angles) {
  const axes = {};
  for (const [letter, ...parts] of angles) {
    const [degrees, minutes, seconds] = parts.map((part) => toNumber(part));
    if (degrees < 0 || minutes >= 60 || seconds >= 60) return null;
    const size = degrees + minutes / 60 + seconds / 3600;
    axes['NS'.includes(letter) ? 'lat' : 'lng'] = 'SW'.includes(letter) ? -size : size;
  }
  return pinAt(axes.lat, axes.lng);
}

/** `{lat, lng}` from decimal degrees, degrees with minutes and seconds, a Plus Code or a map link; otherwise null. */
export function parseCoordinates(text) {
  const trimmed = plainDigits(text).trim();
  const link = readMapLink(trimmed);
  if (link) return link.pin ?? (link.text ? null : link.view);
  const coded = readPlusCode(trimmed);
  if (coded) return coded;
  const plain = trimmed
    .toUpperCase()
    .replace(/^[([]\s*|\s*[)\]]$/g, '')
    .replace(/\s+/g, ' ')
    .replace(/−/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');

  const bare = BARE_PAIR.exec(plain);
  if (bare) return pinAt(toNumber(bare[1]), toNumber(bare[2]));
  // Without a degree sign or decimals, "N7 E20" is a pair of roads.
  if (!/[°.]|\d,\d/.test(plain)) return null;
  const before = LETTERS_BEFORE.exec(plain);
  if (before) return fromLettered([before.slice(1, 5), before.slice(5, 9)]);
  const after = LETTERS_AFTER.exec(plain);
  if (!after) return null;
  return fromLettered([
    [after[4], ...after.slice(1, 4)],
    [after[8], ...after.slice(5, 8)],
  ]);
}
