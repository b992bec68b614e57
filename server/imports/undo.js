// The stage `undoing`. Its place and its counts are stored with each write.
import { wasAccepted } from '../../domain/imports/matching.js';
import { discardRound } from '../rounds/commands.js';
import { editRounds } from '../rounds/edits.js';
import { readLockedRound } from '../rounds/rows.js';
import { lockTask, placeInDraft, withdrawTask } from '../tasks/commands.js';
import { tellWhenDone } from '../tasks/news.js';
import { ROWS_AT_ONCE } from './commit.js';
import { rowsOf, saveRecord } from './rows.js';
import { endStage } from './stages.js';

const createdBy = (db, importId) =>
  rowsOf(db, importId).where((eb) => eb.and({ committed: 1, state: 'ready', outcome: 'created' }));

/** Gives the last line that it reached, or nothing at the end. */
async function withdrawSome(trx, actor, record) {
  const undo = { ...record.undo };
  const rows = await createdBy(trx, record.id)
    .select(['line', 'taskId'])
    .where('line', '>', undo.line)
    .orderBy('line')
    .limit(ROWS_AT_ONCE)
    .execute();
  const news = [];
  await editRounds(trx, async () => {
    for (const { line, taskId } of rows) {
      undo.line = line;
      const task = await lockTask(trx, taskId);
      if (task.withdrawnAt) continue;
      undo[wasAccepted(task) ? 'kept' : 'withdrawn'] += 1;
      if (wasAccepted(task)) continue;
      if (task.draftRoundId) await placeInDraft(trx, actor, { taskId });
      await withdrawTask(trx, actor, { taskId, note: 'Its import was undone.' }, news);
    }
  });
  await saveRecord(trx, record, { undo });
  await tellWhenDone(trx, actor, { id: record.id, news, done: rows.length === 0 });
  return rows.at(-1)?.line;
}

export async function undoRows({ app, record, actor, step, report }) {
  const { last } = await createdBy(app.db, record.id)
    .select((eb) => eb.fn.max('line').as('last'))
    .executeTakeFirst();
  for (let line; (line = await step((trx, latest) => withdrawSome(trx, actor, latest)));) report(line / last);
  await step(async (trx, latest) => {
    for (const { id } of latest.rounds.filter(({ isNew }) => isNew))
      if ((await readLockedRound(trx, id))?.stops.length === 0) await discardRound(trx, actor, { id });
    await endStage(trx, latest);
  });
}
