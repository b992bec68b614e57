import * as pluscodes from 'pluscodes';

// Node cannot see this CommonJS package's named exports, and the app's bundler sees no default one.
const { decode, expand } = { ...pluscodes, ...pluscodes.default };

const DIGIT = '[2-9CFGHJMPQRVWX]';
const FULL_CODE = new RegExp(`^([2-9C][2-9CFGHJMPQRV]${DIGIT}{6}\\+${DIGIT}{2,7})(?:$|[\\s,])`, 'i');
const SHORT_CODE = new RegExp(`^(${DIGIT}{4}\\+${DIGIT}{2,3})[\\s,]+(.+)`, 'i');

function pointOf(code) {
  const { latitude, longitude } = decode(code);
  return { lat: latitude, lng: longitude };
}

/** `{lat, lng}` of a text that starts with a full Plus Code; otherwise null. */
export function readPlusCode(text) {
  const match = FULL_CODE.exec(text.trim());
  return match && pointOf(match[1].toUpperCase());
}

/** "4GRC+C9 Vaduz" as `{code, town, pointNear(place)}`, since such a code repeats every degree; otherwise null. */
export function readShortPlusCode(text) {
  const match = SHORT_CODE.exec(text.trim());
  if (!match) return null;
  const code = match[1].toUpperCase();
  const pointNear = ({ lat, lng }) => pointOf(expand(code, { latitude: lat, longitude: lng }));
  return { code, town: match[2], pointNear };
}
