// What the columns of an address file, or the properties of its features, mean.
import { foldText } from '../../../domain/text.js';
import { OperatorError } from '../../operatorError.js';

const MAX_FIELD_LENGTH = 200;
const PLAIN_TITLES = {
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  number: ['number', 'housenumber'],
  street: ['street'],
  city: ['city', 'town'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
};
// OpenStreetMap's tags, and the French, German and Dutch registers.
const OTHER_TITLES = {
  number: ['addrhousenumber', 'numero', 'hausnummer', 'huisnummer'],
  suffix: [
    'suffix',
    'numbersuffix',
    'housenumbersuffix',
    'rep',
    'suffixe',
    'zusatz',
    'hausnummerzusatz',
    'huisletter',
    'toevoeging',
    'huisnummertoevoeging',
  ],
  street: ['addrstreet', 'nomvoie', 'voienom', 'strasse', 'straat'],
  place: ['addrplace'],
  city: ['addrcity', 'nomcommune', 'communenom', 'ort', 'woonplaats'],
  postcode: ['addrpostcode', 'codepostal', 'plz'],
};
// In North America, a column called "suffix" ends the street's name.
const STREET_SUFFIX =
  /^(st|street|ave?|avenue|rd|road|dr|drive|ln|lane|ct|court|pl|place|blvd|way|cir|hwy|pkwy|trl|[ns][ew])\.?$/i;
// The French register's number for a place that has none.
const NO_NUMBER = '99999';
const NO_VALUE = /^(null|n\/a|#n\/a|[-–—])$/i;

export const problem = (line, sentence) => new OperatorError(`Line ${line}: ${sentence}`);

function fieldAmong(titles, title) {
  const name = foldText(title).replace(/[^a-z0-9]/g, '');
  return Object.keys(titles).find((field) => titles[field].includes(name));
}

/** The field that each title names, if any. */
export function fieldsNamed(titles) {
  const plain = titles.map((title) => fieldAmong(PLAIN_TITLES, title));
  const others = titles.map((title) => fieldAmong(OTHER_TITLES, title));
  return plain.map((field, at) => field ?? (plain.includes(others[at]) ? undefined : others[at]));
}

function cleaned(cell = '') {
  const text = cell
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim()
    .replace(/^"([^"]*)"$/, '$1')
    .normalize();
  return NO_VALUE.test(text) ? '' : text;
}

function degrees(text, limit) {
  const number = text.normalize('NFKC').replace('−', '-').replace(',', '.').replace(/ ?°$/, '');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(number) && Math.abs(number) <= limit
    ? Number(number)
    : null;
}

// A tool that took the column for amounts writes 9490 as 9490.0, 9,490 or 9 490.
const asLabel = (text) =>
  text
    .replace(/^([\d,. ]+)[.,]00?$/, '$1')
    .replace(/^(\d{1,2}[,. ]|\d{3}[,.])\d{3}$/, (whole) => whole.replace(/\D/, ''));

// Some files have the suffix in both columns.
const withSuffix = (text, suffix) =>
  /^\D/.test(suffix) && text.endsWith(suffix) ? text : `${text}${/^\d+$/.test(suffix) ? '-' : ' '}${suffix}`;

/** `{address}`, or `{skipped}` with the reason. */
export function readRow(fields, values) {
  const cells = {};
  fields.forEach((field, at) => {
    if (field) cells[field] = `${cells[field] ?? ''} ${cleaned(values[at])}`.trim();
  });
  const cell = (field) => cells[field] ?? '';
  const [lat, lng] = [degrees(cell('lat'), 90), degrees(cell('lng'), 180)];
  if (!cell('lat') || !cell('lng') || (lat === 0 && lng === 0)) return { skipped: 'no coordinates' };
  if (lat === null) return { skipped: `"${cell('lat')}" is not a latitude from -90 to 90` };
  if (lng === null) return { skipped: `"${cell('lng')}" is not a longitude from -180 to 180` };
  const text = {
    street: cell('street') || cell('place'),
    city: cell('city'),
    number: asLabel(cell('number')),
    postcode: asLabel(cell('postcode')),
  };
  if (!text.street) return { skipped: 'no street' };
  if (text.number === NO_NUMBER) text.number = '';
  const suffixed = STREET_SUFFIX.test(cell('suffix')) ? 'street' : 'number';
  if (text[suffixed] && cell('suffix')) text[suffixed] = withSuffix(text[suffixed], cell('suffix'));
  const tooLong = Object.keys(text).find((field) => text[field].length > MAX_FIELD_LENGTH);
  if (tooLong) return { skipped: `the ${tooLong} is longer than ${MAX_FIELD_LENGTH} characters` };
  return { address: { lat, lng, ...text } };
}
