// A scan is `{code, scanned, at}`: one parcel, read by the camera or, if not `scanned`, typed.
import { groupBy } from '../lists.js';
import { codeKey, lineKey } from './barcodes.js';
import { stockName } from './quantities.js';

export const MAX_SCANS = 1000;
export const MAX_CODE_LENGTH = 500;
export const NOT_IN_STOCK = 'Not in this task’s stock';

export const linesWithCode = (stock, code) => stock.filter((line) => lineKey(line) === codeKey(code));

/** Many firms print the order's number on the label, and nothing else. */
export const isReference = ({ reference }, code) =>
  Boolean(reference) && codeKey(reference) === codeKey(code);

export const hasCode = (task, code) => isReference(task, code) || linesWithCode(task.stock, code).length > 0;

export const hasAnyCode = (task) => Boolean(task.reference) || task.stock.some(lineKey);

const scanKey = ({ code }) => codeKey(code);

const scansOfCode = (scans, code) => scans.filter((scan) => scanKey(scan) === codeKey(code));

export function withoutLastScan(scans, code) {
  const last = scansOfCode(scans, code).at(-1);
  return scans.filter((scan) => scan !== last);
}

const nameOf = (task, line, code) =>
  line ? stockName(line) : isReference(task, code) ? 'Order label' : null;

/** What a code is to a task: its `name` (null if foreign), how many are `counted`, and how many `expected`. */
export function standingOf(task, scans, code) {
  const lines = linesWithCode(task.stock, code);
  const inStock = lines.reduce((sum, line) => sum + line.expectedQty, 0);
  return {
    name: nameOf(task, lines[0], code),
    counted: scansOfCode(scans, code).length,
    expected: lines.length > 0 ? inStock : Number(isReference(task, code)),
  };
}

/**
 * The scans, each with the `stockLineId` that it counts for, or null. They are matched by code alone, so that
 * they follow any edit of the stock. Lines that share a code fill in order, and the last takes what is over.
 */
export function matchScans(stock, scans) {
  const room = new Map(stock.map((line) => [line, line.expectedQty]));
  const linesByCode = groupBy(stock, lineKey);
  return scans.map((scan) => {
    const lines = linesByCode.get(scanKey(scan)) ?? [];
    const line = lines.find((each) => room.get(each) > 0) ?? lines.at(-1);
    if (line) room.set(line, room.get(line) - 1);
    return { ...scan, stockLineId: line?.id ?? null };
  });
}

/** Each of a Pod's `delivered` lines that has a code, with its `scans`. */
export const scansByLine = ({ delivered, scans }) =>
  delivered.filter(lineKey).map((line) => ({
    ...line,
    scans: scans.filter(({ stockLineId }) => stockLineId === line.stockLineId),
  }));

/** The driver counted stock by scanning, and recorded other quantities than they counted. */
export function scansDiffer(pod) {
  if (!pod.scans?.some(({ stockLineId }) => stockLineId)) return false;
  return scansByLine(pod).some(({ scans, deliveredQty }) => scans.length !== deliveredQty);
}

/** "2 scanned, 1 typed" */
export function describeScans(scans) {
  const scanned = scans.filter((scan) => scan.scanned).length;
  const typed = scans.length - scanned;
  return [scanned && `${scanned} scanned`, typed && `${typed} typed`].filter(Boolean).join(', ');
}

/** A Pod's scans for the screen and the receipt, an entry for each code. */
export function scanSummary({ scans = [], delivered, task }) {
  return [...groupBy(scans, scanKey).values()].map((alike) => {
    const [{ code, stockLineId }] = alike;
    const line = delivered.find((each) => each.stockLineId === stockLineId);
    return { code, stockLineId, name: nameOf(task, line, code), words: describeScans(alike) };
  });
}
