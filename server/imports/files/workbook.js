import { finished } from 'node:stream/promises';
import { read, SSF } from '@e965/xlsx';
import { fromBufferPromise } from 'yauzl';
import { Refusal } from '../../../domain/errors.js';
import { NOT_CALCULATED } from '../../../domain/imports/cells/text.js';
import { DAY, SECOND } from '../../clock.js';
import { lineCollector, MAX_LINES, tooMuchInside } from './sheets.js';

const MB = 1024 * 1024;
const MAX_UNPACKED_BYTES = 100 * MB;
const READ_AT_ONCE_BYTES = 8 * MB;
const OPTIONS = { dense: true, cellNF: true, cellStyles: true, cellHTML: false, raw: true };

/** What a ZIP unpacks to. Each entry is run through, since yauzl stops at one that is larger than it claims. */
async function unpackedSize(bytes) {
  const zip = await fromBufferPromise(bytes, { lazyEntries: true });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_BYTES) throw tooMuchInside();
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  return size;
}

/** A date cell as ISO text, which no order of day and month can misread. */
function dateText(serial, isFrom1904) {
  const ms = Math.round((serial * DAY) / SECOND) * SECOND;
  if (ms === DAY) return '24:00';
  const origin = isFrom1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const [day, time] = new Date(origin + ms).toISOString().slice(0, 19).replace(/:00$/, '').split('T');
  if (serial < 2) return time;
  return ms % DAY === 0 ? day : `${day} ${time}`;
}

function valueOf({ t: type, v: value, w: shown, z: format, f: formula } = {}, isFrom1904) {
  if (formula && (value === undefined || type === 'z')) return NOT_CALCULATED;
  if (type === 'z') return '';
  if (type === 'e') return shown ?? '#N/A';
  if (type !== 'n' || value === undefined) return value;
  if (format && SSF.is_date(format) && value >= 0 && value < 1e6) return dateText(value, isFrom1904);
  // A format can supply the zero of a postcode or a phone, or the letters of a reference.
  if (Number.isInteger(value) && /^(0\d|\+|\p{L}+-?\d+$)/u.test(shown ?? '')) return shown;
  return Number.isFinite(value) ? Number(value.toPrecision(15)) : '';
}

function sheetsOf(bytes, more) {
  const { SheetNames, Sheets, Workbook } = read(bytes, { ...OPTIONS, ...more });
  return SheetNames.map((name, at) => {
    const { '!data': rows = [], '!merges': merges = [], '!rows': looks = [] } = Sheets[name];
    // A cell that is merged down the page counts for each of its rows.
    for (const { s: first, e: last } of merges)
      for (let row = first.r + 1; row <= Math.min(last.r, rows.length); row++)
        if (rows[row]) rows[row][first.c] = rows[first.r]?.[first.c];

    const { lines, add } = lineCollector();
    for (let row = 0; row < rows.length; row++) {
      const cells = (rows[row] ?? []).map((cell) => valueOf(cell, Workbook?.WBProps?.date1904));
      add(row + 1, cells, looks[row]?.hidden);
    }
    const end = lines.findLastIndex(({ cells }) => cells.length > 0) + 1;
    return { name, hidden: Workbook?.Sheets?.[at]?.Hidden > 0, lines: lines.slice(0, end) };
  });
}

/** The sheets of an XLSX, XLS or ODS file, or of the HTML or XML that some programs save as one. */
export async function sheetsOfWorkbook(bytes, isZip) {
  try {
    const size = isZip ? await unpackedSize(bytes) : bytes.length;
    // Its first rows are enough to refuse a long one.
    if (size > READ_AT_ONCE_BYTES)
      sheetsOf(bytes, { sheetRows: MAX_LINES + 1, cellStyles: false, cellText: false });
    return sheetsOf(bytes);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = /password|encrypt/i.test(error.message)
      ? 'has a password'
      : 'is damaged, or is no workbook';
    throw new Refusal('unsupported_media', `The file ${cause}. Save it again as .xlsx or CSV.`);
  }
}
