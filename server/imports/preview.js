// From an import's cells to its rows, each with its pin and with what committing it would do.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { dayIn } from '../../domain/days.js';
import { fieldRefusal } from '../../domain/errors.js';
import { isAboutPlace, STOCK_FIELDS } from '../../domain/imports/fields.js';
import { orgRow, toOrg } from '../accounts/orgs.js';
import { surveyTasks, withVerdict } from './matches.js';
import { checkPin, countryOfWork, findArea, locate } from './places.js';
import { decisionsOf, rowsOf, saveRows } from './rows.js';
import { endStage, overtaken } from './stages.js';

const LOCATING_SHARE = 0.8;

const driversOf = (db, orgId) =>
  db
    .selectFrom('users')
    .leftJoin('vehicles', 'vehicles.id', 'users.vehicleId')
    .select(['users.id', 'displayName', 'email', 'phone', 'registration', 'label'])
    .where((eb) => eb.and({ 'users.orgId': orgId, role: 'driver', 'users.active': 1 }))
    .execute();

async function threadInput(app, { id, orgId, settings }, org) {
  const [{ db, clock }, { timeZone }] = [app, org];
  const file = await db.selectFrom('import_files').select('sheets').where('id', '=', id).executeTakeFirst();
  if (!file) throw overtaken();
  const layouts = await db.selectFrom('import_layouts').selectAll().where('orgId', '=', orgId).execute();
  const worksIn = await countryOfWork(app, org);
  const DECIDED = ['mends', 'confirmed', 'skipped'];
  const decided = await rowsOf(db, id)
    .select(['line', ...DECIDED])
    .where((eb) => eb.or(DECIDED.map((column) => eb(column, 'is not', null))))
    .execute();
  return {
    orgId,
    sheets: file.sheets,
    settings,
    calendar: { timeZone, worksIn, nowMs: clock.now(), today: dayIn(timeZone, clock.now()) },
    layouts: new Map(layouts.map((layout) => [layout.id, JSON.parse(layout.fields)])),
    drivers: await driversOf(db, orgId),
    decisions: new Map(decided.map((row) => [row.line, decisionsOf(row)])),
  };
}

const rememberLayout = (trx, id, { orgId, settings }) =>
  trx
    .insertInto('import_layouts')
    .values({ id, orgId, fields: JSON.stringify(settings.fields) })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((eb) => ({ fields: eb.ref('excluded.fields') })),
    )
    .execute();

const isAnOrder = ({ leftOut, skipped }) => !leftOut || skipped === false;

/** The stage `reading`. Rows are replaced a part at a time, so that a crash loses none of their mends. */
export async function readImport({ app, read, record, caller, step, report }) {
  const org = toOrg(await orgRow(app.db, record.orgId));
  const input = await threadInput(app, record, org);
  const { parts: texts, reading, summary, layoutId } = await read(caller, { kind: 'read', ...input });

  const parts = [];
  for (const text of texts) {
    await nextTurn(undefined, { signal: caller.signal });
    parts.push(JSON.parse(text));
    for (const { order } of parts.at(-1).filter(isAnOrder)) await locate(app, org, record.id, order);
    report((LOCATING_SHARE * parts.length) / texts.length);
  }
  const orders = parts
    .flat()
    .filter(isAnOrder)
    .map(({ order }) => order);
  const area = await findArea(app, org, orders);
  const days = new Set(orders.map(({ day }) => day).filter(Boolean));
  const survey = await surveyTasks(app, caller, { ...record, reading }, days);

  let lastLine = 0;
  const deleteLater = (trx) =>
    trx.deleteFrom('import_rows').where('importId', '=', record.id).where('line', '>', lastLine);
  for (const [at, part] of parts.entries()) {
    const rows = [];
    for (const row of part) {
      checkPin(area, row);
      rows.push(isAnOrder(row) ? await withVerdict(app.db, survey, row) : { ...row, problems: [] });
    }
    await step(async (trx, latest) => {
      await deleteLater(trx).where('line', '<=', rows.at(-1).line).execute();
      await saveRows(trx, latest, rows);
    });
    lastLine = rows.at(-1).line;
    report(LOCATING_SHARE + ((1 - LOCATING_SHARE) * at) / parts.length);
  }
  await step(async (trx, latest) => {
    await deleteLater(trx).execute();
    if (record.settings.fields && layoutId) await rememberLayout(trx, layoutId, record);
    const undated = orders.filter(({ isUndated }) => isUndated).length;
    await endStage(trx, latest, { reading, area, summary: { ...summary, undated } });
  });
}

function withNewMends({ line: first, lines, mends }, { cells = [], pin }) {
  const added = cells.map(({ field, line, value }) => ({
    field,
    value,
    line: (STOCK_FIELDS.includes(field) && line) || first,
  }));
  if (added.some((cell) => !lines.some(({ line }) => line === cell.line)))
    throw fieldRefusal('cells', 'Name only lines of this row.');
  const latest = new Map(
    [...(mends?.cells ?? []), ...added].map((cell) => [`${cell.field} ${cell.line}`, cell]),
  );
  const keepsPin = pin === undefined && !added.some(isAboutPlace);
  return { cells: [...latest.values()], pin: (keepsPin ? mends?.pin : pin) ?? undefined };
}

/** A stored row as a change of `rowMendSchema` leaves it. */
export async function mendedRow(app, caller, record, stored, change) {
  // Phone numbers' data is loaded on this thread only if someone mends a row.
  const { rowReader } = await import('./orders.js');
  const org = toOrg(await orgRow(app.db, record.orgId));
  const row = { ...stored, mends: withNewMends(stored, change), skipped: change.skipped ?? stored.skipped };
  row.order = rowReader(org.id, record.reading, await driversOf(app.db, org.id))(row);
  await locate(app, org, record.id, row.order);
  checkPin(record.area, row);
  const survey = await surveyTasks(app, caller, record, new Set([row.order.day].filter(Boolean)));
  const judged = await withVerdict(app.db, survey, row);
  return change.confirmed === undefined
    ? judged
    : { ...judged, confirmed: change.confirmed ? judged.problems : null };
}
