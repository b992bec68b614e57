import { prepared } from '../db/queries.js';
import { bulkInsert } from '../db/bulk.js';

const COLUMNS = ['at', 'lat', 'lng', 'accuracyM', 'speedKmh'];

const insert = bulkInsert('positions', ['userId', ...COLUMNS], (conflict) => conflict.doNothing());

const selectBetween = prepared((db, $) =>
  db
    .selectFrom('positions')
    .select(COLUMNS)
    .where('userId', '=', $.userId)
    .where('at', '>=', $.from)
    .where('at', '<=', $.to)
    .orderBy('at'),
);

/** Stores the fixes of each `{user, fixes}`, and resolves to how many were not repeats. */
export function insertFixes(trx, reports) {
  const values = [];
  for (const { user, fixes } of reports) {
    for (const fix of fixes) values.push(user.id, fix.at, fix.lat, fix.lng, fix.accuracyM, fix.speedKmh);
  }
  return insert(trx, values);
}

/** A driver's raw fixes in time order, both ends included. */
export const fixesBetween = async (db, userId, from, to) =>
  (await selectBetween(db, { userId, from, to })).rows;
