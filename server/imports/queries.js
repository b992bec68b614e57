import { OUTCOMES, ROW_STATES } from '../../domain/imports/fields.js';
import { groupBy } from '../../domain/lists.js';
import { toIso } from '../clock.js';
import { narrow, page } from '../db/paging.js';
import { found } from '../http/errors.js';
import { toTask } from '../tasks/rows.js';
import { importedTask } from './replies.js';
import { readRecord, rowsOf, toRecord, toRow } from './rows.js';
import { workOn } from './stages.js';

const NEWEST_FIRST = { keys: { id: 'string' }, direction: 'desc' };
const BY_LINE = { keys: { line: 'number' }, direction: 'asc' };
const UNSKIPPED = ROW_STATES.filter((state) => state !== 'skipped');

export const ownedBy = ({ orgId }, record) => found(record?.orgId === orgId && record);
export const findRecord = async (db, user, id) => ownedBy(user, await readRecord(db, id));

export const readRow = async (db, importId, line) =>
  toRow(found(await rowsOf(db, importId).selectAll().where('line', '=', line).executeTakeFirst()));

async function tallyOf(db, importId) {
  const BY = ['committed', 'state', 'outcome', 'day'];
  const groups = await rowsOf(db, importId)
    .select((eb) => [...BY, eb.fn.countAll().as('count')])
    .groupBy(BY)
    .execute();
  const sum = (some) => some.reduce((total, { count }) => total + Number(count), 0);
  const sums = (some, column, names) =>
    Object.fromEntries(names.map((name) => [name, sum(some.filter((group) => group[column] === name))]));
  const waiting = groups.filter(({ committed, state }) => !committed && state === 'ready');
  const taken = groups.filter(({ state }) => state !== 'skipped');
  const days = [...new Set(taken.map(({ day }) => day).filter(Boolean))].sort();
  const onDay = groupBy(taken, ({ day }) => day);
  return {
    counts: sums(groups, 'state', ROW_STATES),
    waiting: sum(waiting),
    needsAction: taken.some(({ committed }) => !committed),
    expected: sums(waiting, 'outcome', OUTCOMES),
    days,
    busiestDay: days.toSorted((a, b) => sum(onDay.get(b)) - sum(onDay.get(a)))[0] ?? null,
    done: sums(
      groups.filter(({ committed }) => committed),
      'outcome',
      OUTCOMES,
    ),
  };
}

const withLeftAlone = (outcomes) => ({ ...outcomes, unchanged: outcomes.unchanged + outcomes.leftAlone });

export async function importView(db, record) {
  const {
    id,
    name,
    createdAt,
    createdByName,
    revision,
    state,
    sheets,
    settings,
    reading,
    summary = {},
  } = record;
  const { isWorking, progress, problem } = await workOn(db, record);
  const { done, expected, ...tally } = await tallyOf(db, id);
  return {
    id,
    name,
    createdAt: toIso(createdAt),
    createdByName,
    revision,
    state: isWorking ? 'working' : state,
    stage: isWorking ? record.stage : null,
    progress,
    problem,
    sheets,
    sheet: settings.sheet ?? summary.sheet ?? null,
    headerLine: settings.headerLine ?? summary.headerLine ?? 0,
    date: settings.date,
    undated: summary.undated ?? 0,
    dateOrder: reading?.dateOrder ?? null,
    columns: (reading?.columns ?? []).map((column, at) => ({
      ...column,
      samples: summary.samples[at] ?? [],
    })),
    remembered: summary.remembered ?? false,
    questions: summary.questions ?? [],
    ...tally,
    expected: withLeftAlone(expected),
    ...(state !== 'ready' && { ...withLeftAlone(done), roundIds: record.rounds.map((round) => round.id) }),
    ...(record.undo && { withdrawn: record.undo.withdrawn, kept: record.undo.kept }),
  };
}

export async function listImports(db, { orgId }, query) {
  const hasRowsLeft = (eb) =>
    eb.exists(
      rowsOf(eb, eb.ref('imports.id'))
        .select('line')
        .where('committed', '=', 0)
        .where('state', 'in', UNSKIPPED),
    );
  const imports = narrow(db.selectFrom('imports').select(['id', 'record']), [
    ['orgId', '=', orgId],
    query.needsAction && [hasRowsLeft],
  ]);
  const { items: records, next } = await page(imports, query, NEWEST_FIRST, toRecord);
  const items = [];
  for (const record of records) items.push(await importView(db, record));
  return { items, next };
}

/** `task` is the stored task of a committed row. */
export function rowView(
  { importId, line, lines, state, committed, confirmed, leftOut, order, ...row },
  task,
) {
  const isLeftOut = state === 'skipped' && leftOut;
  const problems = isLeftOut ? [{ message: leftOut }] : row.problems.map(({ level, ...problem }) => problem);
  return {
    id: `${importId}.${line}`,
    line,
    lines: lines.map((each) => each.line),
    state,
    confirmed: state === 'ready' && Boolean(confirmed),
    committed,
    task: isLeftOut ? undefined : task ? importedTask.parse(task) : { ...order.task, ...order.pinOfTask },
    driverId: order.driverId ?? null,
    taskId: row.taskId,
    outcome: ['ready', 'check'].includes(state) ? row.outcome : null,
    problems,
    notes: order.notes ?? [],
    cells: order.cells ?? [],
  };
}

/** One page of an import's rows, each as `toItem(row, task?)` gives it. */
export function listRows(db, importId, { state, outcome, since, ...paging }, toItem = rowView) {
  const rows = rowsOf(db, importId)
    .leftJoin('tasks', (join) => join.onRef('tasks.id', '=', 'taskId').on('committed', '=', 1))
    .selectAll('import_rows')
    .select('tasks.task');
  const wanted = narrow(rows, [
    state && ['state', 'in', state],
    outcome && ['outcome', '=', outcome],
    since && ['import_rows.revision', '>', since],
  ]);
  return page(wanted, paging, BY_LINE, ({ task, ...stored }) =>
    toItem(toRow(stored), task && toTask({ task })),
  );
}
