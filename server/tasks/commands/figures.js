// Reports add up a few columns of `assignments`, which are History's own rows, and so read no task.
import { figuresOf } from '../../../domain/reports/figures.js';
import { isFinished } from '../../../domain/tasks/statuses.js';
import { placeholdersFor, prepared } from '../../db/queries.js';
import { FIGURE_COLUMNS, figureColumns } from '../../reports/rows.js';
import { assignmentTask, toTask } from '../rows.js';

export const endedAttempts = (db) =>
  db
    .selectFrom('assignments')
    .select(['id', 'taskId', 'finishedAt', 'endedAt', ...FIGURE_COLUMNS, assignmentTask.as('task')])
    .where('endedAt', 'is not', null)
    .orderBy('attempt');

const selectOfTask = prepared((db, $) => endedAttempts(db).where('taskId', '=', $.id));
const update = prepared((db, $) =>
  db.updateTable('assignments').set(placeholdersFor(FIGURE_COLUMNS)).where('id', '=', $.id),
);

/** Writes the figures of a task's `endedAttempts`, where they have changed. */
export async function countAttempts(trx, task, rows) {
  for (const [index, figures] of figuresOf(rows.map(toTask), task.costs).entries()) {
    const row = rows[index];
    const columns = figureColumns(figures, row.finishedAt ?? row.endedAt);
    if (FIGURE_COLUMNS.some((name) => columns[name] !== row[name]))
      await update(trx, { ...columns, id: row.id });
  }
}

export const recount = async (trx, task) => countAttempts(trx, task, (await selectOfTask(trx, task)).rows);

export async function followInFigures(trx, before, task) {
  const hasDriversCost = [before, task].some((each) => each?.costs.some(({ addedBy }) => addedBy));
  if (isFinished(task) || hasDriversCost) await recount(trx, task);
}
