import { plainDigits } from '../../numbers.js';
import { parseCoordinates } from '../../places/coordinates.js';
import { pinAt } from '../../places/pin.js';
import { isFilled, quoted, textOf } from './text.js';

const LONGEST_TEXT = 2000;
const PAIR = /^[([]? ?(\S+?)(?: ?[;/|] ?|, | |,(?=[^,]*$))(\S+?) ?[)\]]?$/;
const WELL_KNOWN_POINT = /^point ?\((\S+) (\S+)\)$/i;

/** One axis, as a number or in any way that a pair may be written. NaN if it is neither. */
function degreesOf(cell) {
  const text = plainDigits(textOf(cell)).replace('−', '-').toUpperCase();
  if (/^[+-]?\d+([.,]\d+)?(E[+-]?\d+)? ?°?$/.test(text)) return parseFloat(text.replace(',', '.'));
  const [axis, other] = /[NS]/.test(text) ? ['lat', 'E'] : ['lng', 'N'];
  return (
    parseCoordinates(/^[NSEW]/.test(text) ? `${text} ${other}1.0` : `${text} 1.0${other}`)?.[axis] ?? NaN
  );
}

function pinOf(field, lat, lng, say) {
  if (lat === 0 && lng === 0) return undefined;
  const pin = pinAt(lat, lng) ?? pinAt(lng, lat);
  if (!pin) return say.error(field, `${lat}, ${lng} is no place on the globe.`);
  if (pin.lat !== lat) say.note('Latitude and longitude were swapped.');
  return pin;
}

function readPair(field, cell, say) {
  const text = textOf(cell).slice(0, LONGEST_TEXT);
  const halves = WELL_KNOWN_POINT.exec(text)?.slice(1).reverse() ?? PAIR.exec(text)?.slice(1) ?? [];
  const [lat, lng] = halves.map(degreesOf);
  const pin = parseCoordinates(text);
  if (pin) return pin;
  // "47,14" is one number.
  if (Number.isFinite(lat + lng) && !/^-?[1-9]\d*,\d+$/.test(text)) return pinOf(field, lat, lng, say);
  return say.error(field, `${quoted(cell)} is not a pair of coordinates such as 47.14, 9.52.`);
}

/** The `{lat, lng}` that an order's cells give, if any. */
export function readPin({ lat, lng, coordinates }, say) {
  if (!isFilled(lat) && !isFilled(lng))
    return isFilled(coordinates) ? readPair('coordinates', coordinates, say) : undefined;
  if (!isFilled(lng) && Number.isNaN(degreesOf(lat))) return readPair('lat', lat, say);
  for (const [field, cell, name] of [
    ['lat', lat, 'latitude'],
    ['lng', lng, 'longitude'],
  ]) {
    if (!isFilled(cell)) return say.error(field, `The ${name} is missing.`);
    if (Number.isNaN(degreesOf(cell)))
      return say.error(field, `${quoted(cell)} is not a ${name} in degrees.`);
  }
  return pinOf('lat', degreesOf(lat), degreesOf(lng), say);
}
