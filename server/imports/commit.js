// The stage `committing`. A row is marked in the same write as its task, so that nothing is done twice.
import { Refusal } from '../../domain/errors.js';
import { judge } from '../../domain/imports/matching.js';
import { stateOf } from '../../domain/imports/problems.js';
import { lockOrg } from '../accounts/orgs.js';
import { placeholdersFor, prepared } from '../db/queries.js';
import { editRounds } from '../rounds/edits.js';
import { createTask, editTask, lockTask } from '../tasks/commands.js';
import { tellWhenDone } from '../tasks/news.js';
import { candidatesOf, surveyTasks } from './matches.js';
import { joinNextRound } from './rounds.js';
import { rowsOf, saveRows, toRow } from './rows.js';
import { endStage } from './stages.js';
import { supersedeEarlierRows } from './supersede.js';

export const ROWS_AT_ONCE = 25;

const noteImported = prepared((db) =>
  db
    .insertInto('imported_tasks')
    .values(placeholdersFor(['id', 'key', 'importId', 'digests']))
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(placeholdersFor(['key', 'importId', 'digests'])),
    ),
);

const waitingRows = (db, importId) =>
  rowsOf(db, importId).where('committed', '=', 0).where('state', '=', 'ready');

/** Gives the row as it is then. It is judged again, since tasks may have changed after the preview. */
async function commitRow(trx, actor, survey, row, news) {
  const { order } = row;
  const candidates = await candidatesOf(trx, survey, order, lockTask);
  const { outcome, problems, changes = {}, hasNewDriver, ...match } = judge(row, candidates);
  if (stateOf({ ...row, problems }) !== 'ready') return { ...row, outcome, problems, taskId: match.taskId };

  const taskId = match.taskId ?? (await createTask(trx, actor, order.task, news)).id;
  if (Object.keys(changes).length > 0) await editTask(trx, actor, { taskId, ...changes }, news);
  if (outcome !== 'leftAlone') {
    const earlier = candidates.find(({ task }) => task.id === taskId)?.digests;
    const digests = JSON.stringify({ ...earlier, ...order.digests });
    await noteImported(trx, { id: taskId, key: order.key, importId: survey.importId, digests });
  }
  return {
    line: row.line,
    lines: row.lines.map(({ line }) => ({ line })),
    order: { day: order.day, driverId: order.driverId },
    committed: true,
    confirmed: row.confirmed && [],
    outcome,
    taskId,
    roundFor: hasNewDriver ? order.driverId : null,
    problems: problems.filter(({ level }) => level === 'report'),
  };
}

const asRefused = (row) => (error) => {
  if (!(error instanceof Refusal)) throw error;
  const [field] = Object.keys(error.details.fields ?? {});
  return { ...row, problems: [{ level: 'error', field, message: error.message }] };
};

/** Gives how many rows it took. */
async function commitSome(trx, actor, record, survey) {
  // Imports of one organisation take turns, so that each sees the tasks of the other.
  await lockOrg(trx, actor.orgId);
  const stored = await waitingRows(trx, survey.importId)
    .selectAll()
    .orderBy('line')
    .limit(ROWS_AT_ONCE)
    .execute();
  const [rows, news] = [[], []];
  await editRounds(trx, async () => {
    for (const row of stored.map(toRow))
      rows.push(await commitRow(trx, actor, survey, row, news).catch(asRefused(row)));
  });
  await saveRows(trx, record, rows);
  await tellWhenDone(trx, actor, { id: survey.importId, news, done: rows.length === 0 });
  return rows.length;
}

export async function commitRows({ app, record, actor, caller, step, report }) {
  const waiting = await waitingRows(app.db, record.id).select('day').execute();
  const survey = await surveyTasks(app, caller, record, new Set(waiting.map(({ day }) => day)));
  const commitNext = () => step((trx, latest) => commitSome(trx, actor, latest, survey));
  for (let done = ROWS_AT_ONCE; await commitNext(); done += ROWS_AT_ONCE)
    report(Math.min(1, done / waiting.length));
  while (await step((trx, latest) => joinNextRound(trx, actor, latest)));
  await step(supersedeEarlierRows);
  await step(endStage);
}
