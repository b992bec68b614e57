// How an import and its rows are stored. An import's `state` is where it rests: while it has a `stage`, the job `jobId`
// is at work on it.
import { stateOf } from '../../domain/imports/problems.js';
import { bulkInsert } from '../db/bulk.js';
import { locked } from '../db/queries.js';
import { announce } from '../realtime/hub.js';

const byId = (db, id) => db.selectFrom('imports').select('record').where('id', '=', id);

export const toRecord = (row) => row && JSON.parse(row.record);
export const readRecord = (db, id) => byId(db, id).executeTakeFirst().then(toRecord);
export const lockRecord = (trx, id) => locked(trx, byId(trx, id)).executeTakeFirst().then(toRecord);

const tellDispatchers = (trx, { id, orgId }) =>
  announce(trx, { orgId, dispatchers: true }, 'import.updated', { id });

export async function saveRecord(trx, before, changes) {
  const record = { ...before, ...changes, revision: before.revision + 1 };
  const row = {
    id: record.id,
    orgId: record.orgId,
    createdAt: record.createdAt,
    record: JSON.stringify(record),
  };
  await trx
    .insertInto('imports')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ record: row.record }))
    .execute();
  if (!record.stage) tellDispatchers(trx, record);
}

export const deleteFile = (trx, id) => trx.deleteFrom('import_files').where('id', '=', id).execute();

export async function deleteRecord(trx, record) {
  await trx.deleteFrom('import_rows').where('importId', '=', record.id).execute();
  await deleteFile(trx, record.id);
  await trx.deleteFrom('imports').where('id', '=', record.id).execute();
  tellDispatchers(trx, record);
}

export const rowsOf = (db, importId) => db.selectFrom('import_rows').where('importId', '=', importId);

/** Like `saveRows`, it takes the import as it is locked, and stamps the rows with its next revision. */
export const changeRows = (trx, { id, revision }) =>
  trx
    .updateTable('import_rows')
    .where('importId', '=', id)
    .set({ revision: revision + 1 });

export const decisionsOf = ({ mends, confirmed, skipped }) => ({
  mends: JSON.parse(mends),
  confirmed: JSON.parse(confirmed),
  skipped: skipped === null ? null : Boolean(skipped),
});

/** The one reader of a stored row. Once it is committed, only its task holds anything about the customer. */
export const toRow = ({ entry, ...stored }) => ({
  ...stored,
  ...JSON.parse(entry),
  ...decisionsOf(stored),
  committed: Boolean(stored.committed),
  problems: JSON.parse(stored.problems),
});

const json = (value) => value && JSON.stringify(value);

const COLUMNS = {
  line: (row) => row.line,
  revision: (_row, record) => record.revision + 1,
  state: stateOf,
  committed: (row) => Number(Boolean(row.committed)),
  outcome: (row) => row.outcome,
  day: (row) => row.order.day,
  key: (row) => row.order.key,
  taskId: (row) => row.taskId,
  roundFor: (row) => row.roundFor,
  entry: ({ lines, leftOut, twin, order }) => json({ lines, leftOut, twin, order }),
  problems: (row) => json(row.problems),
  mends: (row) => json(row.mends),
  confirmed: (row) => json(row.confirmed),
  skipped: (row) => (row.skipped == null ? null : Number(row.skipped)),
};
const NAMES = Object.keys(COLUMNS);

const upsertRows = bulkInsert('import_rows', ['importId', ...NAMES], (conflict) =>
  conflict
    .columns(['importId', 'line'])
    .doUpdateSet((eb) =>
      Object.fromEntries(NAMES.slice(1).map((name) => [name, eb.ref(`excluded.${name}`)])),
    ),
);

export const saveRows = (trx, record, rows) =>
  upsertRows(
    trx,
    rows.flatMap((row) => [record.id, ...NAMES.map((name) => COLUMNS[name](row, record))]),
  );
