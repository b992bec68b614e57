import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Refusal } from '../../../domain/errors.js';
import { codePageOf } from '../../../domain/imports/country.js';
import { MAX_FILE_BYTES } from '../../../domain/imports/fields.js';
import { asBuffer } from '../../heavy/threads.js';
import { sheetOfText } from './delimited.js';
import { sheetOfRows, withCells } from './sheets.js';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';
const MARKUP = /^\s*<(\?xml|!doctype|html|table)/i;
const NOT_TEXT = /^%PDF|^\{\\rtf|^\s*(\[\s*)?\{\s*"|(\0[^\0]*){3}/;

/** A file is known by its bytes: many an ".xls" is CSV or HTML. */
async function sheetsOfFile(bytes, country) {
  const signature = bytes.toString('hex', 0, 4);
  if ([ZIP, OLD_OFFICE].includes(signature) || MARKUP.test(bytes.toString('utf8', 0, 200))) {
    const { sheetsOfWorkbook } = await import('./workbook.js');
    return sheetsOfWorkbook(bytes, signature === ZIP);
  }
  // A day's orders have too few accents to tell one code page from another.
  const includeEncodings = ['utf-8', 'utf-16-le', 'utf-16-be', codePageOf(country)];
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: MAX_FILE_BYTES });
  const text = encoding && iconv.decode(bytes, encoding);
  if (text === null || NOT_TEXT.test(text))
    throw new Refusal(
      'unsupported_media',
      'This is no spreadsheet. Save the orders as .xlsx or “CSV UTF-8”.',
    );
  return [sheetOfText(text, 'file')];
}

/** The sheets that hold anything, from a file's `bytes`, pasted `text` or `rows` of cells. */
export async function openSource({ bytes, country, text, rows }) {
  if (bytes) return withCells(await sheetsOfFile(asBuffer(bytes), country), 'file');
  return rows ? withCells([sheetOfRows(rows)], 'rows') : withCells([sheetOfText(text, 'text')], 'text');
}
