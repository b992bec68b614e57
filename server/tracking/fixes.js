// Every fix is stored in one of two places. Writing to `positions` costs a page for each driver in each commit,
// so a driver's newest few fixes stay `unfiled` in their row of `markers`, which is being written anyway.
import { prepared } from '../db/queries.js';
import { bulkInsert } from '../db/bulk.js';

const COLUMNS = ['at', 'lat', 'lng', 'accuracyM', 'speedKmh'];
// Five to ten fixes: with more, SQLite would spill the row onto a page of its own. The limit differs within
// a commit, so that a fleet which reports in step is not all filed at once.
const longestUnfiled = (placeInCommit) => 300 + (placeInCommit % 7) * 50;

const insert = bulkInsert('positions', ['userId', ...COLUMNS], (conflict) => conflict.doNothing());

const selectFiled = prepared((db, $) =>
  db
    .selectFrom('positions')
    .select(COLUMNS)
    .where('userId', '=', $.userId)
    .where('at', '>=', $.from)
    .where('at', '<=', $.to)
    .orderBy('at'),
);
const selectUnfiled = prepared((db, $) =>
  db.selectFrom('markers').select('unfiled').where('userId', '=', $.userId),
);

const toValues = ({ at, lat, lng, accuracyM, speedKmh }) => [at, lat, lng, accuracyM, speedKmh];
const toFix = ([at, lat, lng, accuracyM, speedKmh]) => ({ at, lat, lng, accuracyM, speedKmh });
const toLine = (fix) => `${JSON.stringify(toValues(fix))}\n`;

/** The unfiled fixes of a row of `markers`, oldest first. All are newer than the driver's filed ones. */
export const unfiledFixes = ({ unfiled }) =>
  unfiled
    .split('\n')
    .slice(0, -1)
    .map((line) => toFix(JSON.parse(line)));

/** Moves each `{row, fixes}` to `positions`, with what its row held. Resolves to how many of `fixes` were new. */
export async function fileFixes(trx, reports) {
  const values = [];
  let storedBefore = 0;
  for (const { row, fixes } of reports) {
    const unfiled = unfiledFixes(row);
    storedBefore += unfiled.length;
    row.unfiled = '';
    for (const fix of [...unfiled, ...fixes]) values.push(row.userId, ...toValues(fix));
  }
  return (await insert(trx, values)) - storedBefore;
}

/**
 * Stores each `{row, fixes}`: a driver's locked row of `markers`, which the caller then saves, and their fixes
 * in time order. Resolves to how many were not repeats.
 */
export async function storeFixes(trx, reports) {
  const toFile = [];
  let held = 0;
  for (const [place, report] of reports.entries()) {
    const { row, fixes } = report;
    const allNew = fixes.every((fix, index) => fix.at > (fixes[index - 1]?.at ?? row.newestAt));
    const unfiled = allNew && row.unfiled + fixes.map(toLine).join('');
    row.newestAt = Math.max(row.newestAt, fixes.at(-1).at);
    if (allNew && unfiled.length <= longestUnfiled(place)) {
      row.unfiled = unfiled;
      held += fixes.length;
    } else toFile.push(report);
  }
  return held + (await fileFixes(trx, toFile));
}

/** A driver's raw fixes in time order, both ends included. */
export async function fixesBetween(db, userId, from, to) {
  // In this order, fixes that are filed between the two reads are seen twice instead of never.
  const unfiled = (await selectUnfiled(db, { userId })).rows.flatMap(unfiledFixes);
  const filed = (await selectFiled(db, { userId, from, to })).rows;
  const after = filed.at(-1)?.at ?? from - 1;
  return filed.concat(unfiled.filter(({ at }) => at > after && at <= to));
}
