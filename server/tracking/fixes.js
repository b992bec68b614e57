// Every fix is stored in one of two places. Writing to `positions` costs a page for each driver in each commit,
// so a driver's newest few fixes stay `unfiled` in their row of `markers`, which is being written anyway.
import { prepared } from '../db/queries.js';
import { bulkInsert, isAmong } from '../db/bulk.js';

const COLUMNS = ['at', 'lat', 'lng', 'accuracyM', 'speedKmh', 'phone'];
// Five to ten fixes: with more, SQLite would spill the row onto a page of its own. The limit differs within
// a commit, so that a fleet which reports in step is not all filed at once.
const longestUnfiled = (placeInCommit) => 310 + (placeInCommit % 7) * 50;

const insert = bulkInsert('positions', ['userId', ...COLUMNS], (conflict) => conflict.doNothing());

const filedBetween = (db, $) =>
  db
    .selectFrom('positions')
    .select(COLUMNS)
    .where('userId', '=', $.userId)
    .where('at', '>=', $.from)
    .where('at', '<=', $.to)
    .orderBy('at')
    .orderBy('phone');
const selectFiled = prepared(filedBetween);
const selectFiledAfter = prepared((db, $) => filedBetween(db, $).limit(1).offset($.count));
const selectUnfiled = prepared((db, $) =>
  db.selectFrom('markers').select('unfiled').where('userId', '=', $.userId),
);

const toValues = ({ at, lat, lng, accuracyM, speedKmh }) => [at, lat, lng, accuracyM, speedKmh];
const toLine = (fix) => `${JSON.stringify(toValues(fix))}\n`;

/** The unfiled fixes of a row of `markers`, oldest first. All are newer than the filed ones, and from one phone. */
export function unfiledFixes({ unfiled }) {
  const [phone, ...fixes] = unfiled
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
  return fixes.map(([at, lat, lng, accuracyM, speedKmh]) => ({ at, lat, lng, accuracyM, speedKmh, phone }));
}

/** Moves each `{row, fixes}` to `positions`, with what its row held. */
export function fileFixes(trx, reports) {
  const values = [];
  for (const { row, fixes } of reports) {
    for (const { at, lat, lng, accuracyM, speedKmh, phone } of unfiledFixes(row).concat(fixes))
      values.push(row.userId, at, lat, lng, accuracyM, speedKmh, phone);
    row.unfiled = '';
  }
  return insert(trx, values);
}

/** A phone that has been signed in anew may send a fix again. */
export const isRepeat = (a, b) =>
  a.at === b.at && (a.phone === b.phone || (a.lat === b.lat && a.lng === b.lng));

async function countNew(trx, { row, fixes }) {
  const byTime = new Map(fixes.map((fix) => [fix.at, fix]));
  const filed = await trx
    .selectFrom('positions')
    .select(COLUMNS)
    .where('userId', '=', row.userId)
    .where((eb) => isAmong(trx, eb.ref('at'), [...byTime.keys()]))
    .execute();
  for (const known of filed.concat(unfiledFixes(row)))
    if (byTime.has(known.at) && isRepeat(known, byTime.get(known.at))) byTime.delete(known.at);
  return byTime.size;
}

/**
 * Stores each `{row, fixes}`: a driver's locked row of `markers`, which the caller then saves, and one phone's
 * fixes in time order. Resolves to how many were not repeats.
 */
export async function storeFixes(trx, reports) {
  const toFile = [];
  let stored = 0;
  for (const [place, report] of reports.entries()) {
    const { row, fixes } = report;
    const allNew = fixes.every((fix, index) => fix.at > (fixes[index - 1]?.at ?? row.newestAt));
    stored += allNew ? fixes.length : await countNew(trx, report);
    row.newestAt = Math.max(row.newestAt, fixes.at(-1).at);
    row.changedFrom = Math.min(row.changedFrom ?? Infinity, fixes[0].at);
    const held = row.unfiled || `${fixes[0].phone}\n`;
    const unfiled = allNew && parseInt(held, 10) === fixes[0].phone && held + fixes.map(toLine).join('');
    if (unfiled && unfiled.length <= longestUnfiled(place)) row.unfiled = unfiled;
    else toFile.push(report);
  }
  await fileFixes(trx, toFile);
  return stored;
}

/** The time of the filed fix that follows the first `count` of a range, if there are so many. */
export const timeAfterFixes = async (db, userId, from, to, count) =>
  (await selectFiledAfter(db, { userId, from, to, count })).rows[0]?.at;

/** A driver's raw fixes in time order, both ends included. */
export async function fixesBetween(db, userId, from, to) {
  // In this order, fixes that are filed between the two reads are seen twice instead of never.
  const unfiled = (await selectUnfiled(db, { userId })).rows.flatMap(unfiledFixes);
  const filed = (await selectFiled(db, { userId, from, to })).rows;
  const after = filed.at(-1)?.at ?? from - 1;
  return filed.concat(unfiled.filter(({ at }) => at > after && at <= to));
}
