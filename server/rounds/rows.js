// How a Round is stored: whole, as JSON, beside the columns that lists filter on.
import { isUnderWay, lastsUntil } from '../../domain/rounds/filters.js';
import { toMs } from '../clock.js';
import { locked, placeholdersFor, prepared } from '../db/queries.js';

const COLUMNS = ['driverId', 'state', 'version', 'startAt', 'lastsUntil', 'underWay', 'round'];

const byId = (db, $) => db.selectFrom('rounds').select('round').where('id', '=', $.id);
const selectRound = prepared(byId);
const selectLockedRound = prepared((db, $) => locked(db, byId(db, $)));
const insertRound = prepared((db) =>
  db.insertInto('rounds').values(placeholdersFor(['id', 'orgId', ...COLUMNS])),
);
const updateRound = prepared((db, $) =>
  db.updateTable('rounds').set(placeholdersFor(COLUMNS)).where('id', '=', $.id),
);

/** The one reader of a stored Round. */
export const toRound = (row) => JSON.parse(row.round);

export const readRound = async (db, id) => (await selectRound(db, { id })).rows.map(toRound)[0];
export const readLockedRound = async (trx, id) => (await selectLockedRound(trx, { id })).rows.map(toRound)[0];

export const writeRound = (trx, before, round) =>
  (before ? updateRound : insertRound)(trx, {
    ...round,
    startAt: toMs(round.startAt),
    lastsUntil: lastsUntil(round),
    underWay: Number(isUnderWay(round)),
    round: JSON.stringify(round),
  });

export const deleteRound = (trx, id) => trx.deleteFrom('rounds').where('id', '=', id).execute();
