import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { OperatorError } from '../../operatorError.js';
import { fieldsNamed, problem, readRow } from './addressRows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_WITHIN_LINES = 50;
const REQUIRED = ['lat', 'lng', 'street'];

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
  return pipeline(file.stream(), parser, () => {});
}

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
      const fields = fieldsNamed(record);
      const missing = REQUIRED.filter((field) => !fields.includes(field));
      if (missing.length < closest.missing.length) closest = { missing, line: info.lines };
      if (missing.length > 0) continue;
      const twice = fields.find(
        (field, index) => field && field !== 'suffix' && fields.indexOf(field) !== index,
      );
      if (twice) throw problem(info.lines, `two columns could be "${twice}". Remove or rename one.`);
      return { delimiter, fields, line: info.lines, records: info.records };
    }
  }
  const expected = 'Name the columns lat, lng (or lon), number, street, city and postcode.';
  if (closest.line)
    throw problem(closest.line, `the header has no ${closest.missing.join(' or ')} column. ${expected}`);
  throw new OperatorError(`No header in the first ${HEADER_WITHIN_LINES} lines. ${expected}`);
}

export async function* csvRows(file) {
  const header = await findHeader(file);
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
      yield { line, ...readRow(fields, record) };
    }
  } catch (error) {
    throw error instanceof CsvError ? problem(lastLine + 1, 'a quote is opened and never closed.') : error;
  }
}
