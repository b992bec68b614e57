// A scan is `{code, scanned, at}`: one parcel, read by the camera or, if not `scanned`, typed.
import { codeKey, lineKey } from './barcodes.js';
import { stockName } from './quantities.js';

export const MAX_SCANS = 1000;
export const MAX_CODE_LENGTH = 500;

export const linesWithCode = (stock, code) => stock.filter((line) => lineKey(line) === codeKey(code));

export const scansOfCode = (scans, code) => scans.filter((scan) => codeKey(scan.code) === codeKey(code));

/**
 * The scans, each with the `stockLineId` that it counts for, or null. They are matched by code alone, so that
 * they follow any edit of the stock. Lines that share a code fill in order, and the last takes what is over.
 */
export function matchScans(stock, scans) {
  const room = new Map(stock.map((line) => [line, line.expectedQty]));
  return scans.map((scan) => {
    const lines = linesWithCode(stock, scan.code);
    const line = lines.find((each) => room.get(each) > 0) ?? lines.at(-1);
    if (line) room.set(line, room.get(line) - 1);
    return { ...scan, stockLineId: line?.id ?? null };
  });
}

/** "2 scanned, 1 typed" */
export function describeScans(scans) {
  const scanned = scans.filter((scan) => scan.scanned).length;
  const typed = scans.length - scanned;
  return [scanned && `${scanned} scanned`, typed && `${typed} typed`].filter(Boolean).join(', ');
}

/** A Pod's scans for the screen and the receipt, an entry for each code. */
export function scanSummary({ scans = [], delivered }) {
  const lastOfEach = new Map(scans.map((scan) => [codeKey(scan.code), scan]));
  return [...lastOfEach.values()].map(({ code, stockLineId }) => {
    const line = delivered.find((each) => each.stockLineId === stockLineId);
    const words = describeScans(scansOfCode(scans, code));
    return { code, stockLineId, name: line ? stockName(line) : null, words };
  });
}
