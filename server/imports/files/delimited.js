import { CsvError, parse } from 'csv-parse/sync';
import { fieldRefusal } from '../../../domain/errors.js';
import { readHeader } from '../../../domain/imports/columns/headers.js';
import { LINES_ABOVE_HEADER } from '../../../domain/imports/columns/layout.js';
import { lineCollector } from './sheets.js';

const DELIMITERS = ['\t', ';', '|', ','];
const DECLARED = /^"?sep=(.)"?[,;\t]*(?=[\r\n])/i;
const SAMPLE_LENGTH = 64 * 1024;
const OPTIONS = { relax_quotes: true, relax_column_count: true, record_delimiter: ['\r\n', '\n', '\r'] };

const optionsFor = (delimiter) => ({ ...OPTIONS, delimiter, ltrim: delimiter !== '\t' });

/** The delimiter that gives a line with the most known headers, or else splits the most lines. */
function delimiterOf(text) {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { ...optionsFor(delimiter), to: LINES_ABOVE_HEADER, skip_records_with_error: true };
    const lines = parse(text.slice(0, SAMPLE_LENGTH), options);
    const known = lines.map((cells) => cells.filter((cell) => readHeader(cell).field).length);
    // Under the one header "Address", commas are the addresses' own.
    if (known[0] === 1 && lines.every((cells) => cells.length === 1) && !/[,;|\t]/.test(lines[0][0]))
      return 1.5;
    const most = Math.max(...known);
    return (most > 1 ? most : 0) + lines.filter((cells) => cells.length > 1).length / LINES_ABOVE_HEADER;
  });
  const best = Math.max(...scores);
  return best > 0 ? DELIMITERS[scores.indexOf(best)] : ',';
}

/** The sheet of CSV, TSV or pasted text. A line is a row as a spreadsheet counts it, whatever breaks its cells hold. */
export function sheetOfText(text, field) {
  const cellsOnly = text.replace(DECLARED, '').trimEnd();
  const delimiter = DECLARED.exec(text)?.[1] ?? delimiterOf(cellsOnly);
  const { lines, add } = lineCollector();
  let [line, width] = [0, 0];
  function onRecord(cells) {
    // Exports pad the header to the width of their lines.
    if (line === 0) width = cells.length;
    add(++line, cells);
  }
  try {
    parse(cellsOnly, { ...optionsFor(delimiter), on_record: onRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw fieldRefusal(
      field,
      `A quotation mark on line ${line + 1} is never closed. Remove it, or close it.`,
    );
  }
  return { name: null, delimiter, width, lines };
}
