// Every change that is asked of an import. Each gives only its `{id}`, so that no remembered reply holds a customer.
import { sql } from 'kysely';
import { dayIn } from '../../domain/days.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { orgRow } from '../accounts/orgs.js';
import { isAmong } from '../db/bulk.js';
import { newId } from '../db/ids.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { ownedBy, readRow } from './queries.js';
import { changeRows, deleteFile, deleteRecord, lockRecord, saveRecord, saveRows } from './rows.js';
import { beginStage, workOn } from './stages.js';

const notNow = (sentence) => new Refusal('invalid_transition', sentence);

/** `apply(trx, actor, record, input)` gets the import locked, and knowing whether it `isWorking`. */
const command =
  (apply) =>
  async (trx, actor, { id, ...input }) => {
    assertRole(actor, DISPATCHERS);
    const record = ownedBy(actor, await lockRecord(trx, id));
    await apply(trx, actor, record, { ...input, ...(await workOn(trx, record)) });
    return { id };
  };

export function assertOpen({ state, stage }, { isWorking, problem }) {
  if (state === 'undone') throw notNow('This import was undone. Import the file again.');
  if (isWorking) throw notNow('The import is still at work. Try again in a moment.');
  if (stage === 'reading') throw notNow(`The file has not been read. ${problem}`);
}

function assertNotCommitted({ state }) {
  if (state !== 'ready')
    throw notNow('This import is already committed. Mend or skip the rows that are left, or undo it.');
}

/** `file` is `{sheets, names}`, from the reader's thread. */
export async function createImport(trx, actor, { name, date, file }) {
  assertRole(actor, DISPATCHERS);
  const { timeZone } = await orgRow(trx, actor.orgId);
  const record = {
    id: newId(),
    orgId: actor.orgId,
    name,
    createdAt: trx.now(),
    createdByName: actor.displayName,
    revision: 0,
    state: 'ready',
    sheets: file.names,
    settings: { date: date ?? dayIn(timeZone, trx.now()) },
    rounds: [],
  };
  await trx.insertInto('import_files').values({ id: record.id, sheets: file.sheets }).execute();
  await beginStage(trx, actor, record, 'reading');
  return { id: record.id };
}

function sheetNamed({ sheets }, asked) {
  const name = sheets.find((each) => each === asked) ?? (Number.isInteger(asked) ? sheets[asked] : undefined);
  if (name === undefined)
    throw fieldRefusal('sheet', `The file has no such sheet. It has: ${sheets.join(', ') || 'none'}.`);
  return name;
}

export const changeSettings = command(async (trx, actor, record, { changes }) => {
  assertNotCommitted(record);
  const asked = {
    ...changes,
    ...(changes.sheet !== undefined && { sheet: sheetNamed(record, changes.sheet) }),
  };
  const isNew = (name) => name in asked && asked[name] !== (record.settings[name] ?? record.summary?.[name]);
  const columns = !record.stage && !isNew('sheet') && !isNew('headerLine') && record.reading.columns;
  if (asked.fields && columns && asked.fields.length !== columns.length)
    throw fieldRefusal('fields', `Give a field or null for each of the ${columns.length} columns.`);
  if (isNew('sheet')) await trx.deleteFrom('import_rows').where('importId', '=', record.id).execute();
  const settings = {
    ...record.settings,
    ...(isNew('sheet') && { headerLine: undefined }),
    ...((isNew('sheet') || isNew('headerLine')) && { fields: undefined }),
    ...asked,
  };
  await beginStage(trx, actor, record, 'reading', { settings });
});

/** Stores `row`, which was worked out from `before` outside the write. */
export const saveMend = command(async (trx, _actor, record, { before, row, ...work }) => {
  assertOpen(record, work);
  if (JSON.stringify(await readRow(trx, record.id, row.line)) !== JSON.stringify(before))
    throw new Refusal('stale_version', 'Someone has just changed this row. Look at it and try again.');
  await saveRows(trx, record, [row]);
  await saveRecord(trx, record);
});

const uncommitted = (trx, record, { lines, revision }) =>
  changeRows(trx, record)
    .where('committed', '=', 0)
    .$if(Boolean(lines), (rows) => rows.where(isAmong(trx, sql.ref('line'), lines)))
    .$if(revision !== undefined, (rows) => rows.where('revision', '<=', revision));

const skip = (rows) => rows.where('state', '!=', 'skipped').set({ state: 'skipped', skipped: 1 });

const onRows = (change) =>
  command(async (trx, _actor, record, { lines, revision, ...work }) => {
    assertOpen(record, work);
    await change(uncommitted(trx, record, { lines, revision })).execute();
    await saveRecord(trx, record);
  });

export const skipRows = onRows(skip);
export const confirmRows = onRows((rows) =>
  rows.where('state', '=', 'check').set((eb) => ({ state: 'ready', confirmed: eb.ref('problems') })),
);

export const commitImport = command(async (trx, actor, record, work) => {
  if (record.stage === 'committing' && work.isWorking) return;
  assertOpen(record, work);
  const [question] = record.summary.questions;
  if (question) throw notNow(`Answer this first: ${question.message}`);
  await deleteFile(trx, record.id);
  await beginStage(trx, actor, record, 'committing', {
    state: 'committed',
    summary: { ...record.summary, samples: [] },
  });
});

export const undoImport = command(async (trx, actor, record, { isWorking }) => {
  if (record.state === 'ready') throw notNow('Nothing has been imported yet, so there is nothing to undo.');
  if (record.state === 'undone' && (isWorking || !record.stage)) return;
  await skip(uncommitted(trx, record, {})).execute();
  await beginStage(trx, actor, record, 'undoing', {
    state: 'undone',
    undo: record.undo ?? { line: 0, withdrawn: 0, kept: 0 },
  });
});

export const deleteImport = command(async (trx, _actor, record) => {
  assertNotCommitted(record);
  await deleteRecord(trx, record);
});
