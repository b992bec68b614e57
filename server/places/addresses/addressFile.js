import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { OperatorError } from '../../operatorError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const MAX_FIELD_LENGTH = 200;
const COLUMN_NAMES = {
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  number: ['number', 'housenumber'],
  street: ['street'],
  city: ['city', 'town'],
  postcode: ['postcode', 'postalcode', 'zip', 'zipcode'],
};
const REQUIRED = ['lat', 'lng', 'street'];
const NO_VALUE = /^(null|n\/a|#n\/a|[-–—])$/i;

const problem = (line, sentence) => new OperatorError(`Line ${line}: ${sentence}`);

async function assertUtf8(file) {
  let line = 0;
  for await (const bytes of createInterface({
    input: createReadStream(file, 'latin1'),
    crlfDelay: Infinity,
  })) {
    line += 1;
    if (!isUtf8(Buffer.from(bytes, 'latin1'))) {
      throw problem(line, 'the text is not UTF-8. Save the file as "CSV UTF-8".');
    }
  }
}

function records(file, options) {
  const parser = parse({
    bom: true,
    relax_quotes: true,
    relax_column_count: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    max_record_size: 100_000,
    ltrim: true,
    ...options,
  });
  return pipeline(createReadStream(file), parser, () => {});
}

const fieldNamed = (title) => {
  const name = title.toLowerCase().replace(/[^a-z0-9]/g, '');
  return Object.keys(COLUMN_NAMES).find((field) => COLUMN_NAMES[field].includes(name));
};

/** The header is the first line that names the required columns, whatever stands above it. */
async function findHeader(file) {
  let closest = { missing: REQUIRED };
  for (const delimiter of DELIMITERS) {
    const top = records(file, {
      delimiter,
      to_line: HEADER_WITHIN_LINES,
      info: true,
      skip_records_with_error: true,
    });
    for await (const { record, info } of top) {
      const fields = record.map(fieldNamed);
      const missing = REQUIRED.filter((field) => !fields.includes(field));
      if (missing.length < closest.missing.length) closest = { missing, line: info.lines };
      if (missing.length > 0) continue;
      const twice = fields.find((field, index) => field && fields.indexOf(field) !== index);
      if (twice) throw problem(info.lines, `two columns could be "${twice}". Remove or rename one.`);
      return { delimiter, fields, line: info.lines, records: info.records };
    }
  }
  const expected = 'Name the columns lat, lng (or lon), number, street, city and postcode.';
  if (closest.line)
    throw problem(closest.line, `the header has no ${closest.missing.join(' or ')} column. ${expected}`);
  throw new OperatorError(`No header in the first ${HEADER_WITHIN_LINES} lines. ${expected}`);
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

/** `{address}`, or `{skipped}` with the reason. */
function readRow(cell) {
  const [lat, lng] = [degrees(cell('lat'), 90), degrees(cell('lng'), 180)];
  if (!cell('lat') || !cell('lng') || (lat === 0 && lng === 0)) return { skipped: 'no coordinates' };
  if (lat === null) return { skipped: `"${cell('lat')}" is not a latitude from -90 to 90` };
  if (lng === null) return { skipped: `"${cell('lng')}" is not a longitude from -180 to 180` };
  const text = {
    street: cell('street'),
    city: cell('city'),
    number: asLabel(cell('number')),
    postcode: asLabel(cell('postcode')),
  };
  if (!text.street) return { skipped: 'no street' };
  const tooLong = Object.keys(text).find((field) => text[field].length > MAX_FIELD_LENGTH);
  if (tooLong) return { skipped: `the ${tooLong} is longer than ${MAX_FIELD_LENGTH} characters` };
  return { address: { lat, lng, ...text } };
}

async function* rows(file, header) {
  const { delimiter, fields } = header;
  let lastLine = header.line;
  const numbered = (record, { lines }) => ({ record, line: (lastLine = lines) });
  try {
    for await (const { record, line } of records(file, {
      delimiter,
      from: header.records + 1,
      on_record: numbered,
    })) {
      if (record.every((text) => !text.trim())) continue;
      if (record.length > fields.length) {
        const fix = `Put quotes around any value that holds "${delimiter}".`;
        throw problem(line, `${record.length} values, but the header has ${fields.length} columns. ${fix}`);
      }
      const cells = fields.map((field, column) => field && cleaned(record[column]));
      yield { line, ...readRow((field) => cells[fields.indexOf(field)] ?? '') };
    }
  } catch (error) {
    throw error instanceof CsvError ? problem(lastLine + 1, 'a quote is opened and never closed.') : error;
  }
}

/**
 * Reads the whole file once before anything is stored, so that a file which cannot be trusted imports nothing.
 * Gives its counts, the first few skipped rows, and `addresses()`, which streams it again.
 */
export async function openAddressFile(file) {
  await assertUtf8(file);
  const header = await findHeader(file);
  const survey = { usable: 0, skipped: 0, examples: [] };
  for await (const { line, skipped } of rows(file, header)) {
    survey[skipped ? 'skipped' : 'usable'] += 1;
    if (skipped && survey.examples.length < 10) survey.examples.push(`Line ${line}: ${skipped}`);
  }
  return {
    ...survey,
    async *addresses() {
      for await (const { address } of rows(file, header)) if (address) yield address;
    },
  };
}
