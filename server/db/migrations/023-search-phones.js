// Search now also finds a customer's phone number.
import { sql } from 'kysely';
import { taskSearchText } from '../../../domain/tasks/search.js';
import { prepared } from '../queries.js';
import { rebuildSearchIndex } from './009-trigram-search.js';
import { inBatches } from '../bulk.js';

// An assignment with no copy of its own tells of the task as it is.
const TASK_IN = {
  tasks: sql`task`,
  assignments: sql`coalesce(assignments.task, (select task from tasks where tasks.id = assignments."taskId"))`,
};

export async function up(db) {
  let changed = false;
  for (const [table, task] of Object.entries(TASK_IN)) {
    const update = prepared((on, $) =>
      on.updateTable(table).set({ searchText: $.searchText }).where('id', '=', $.id),
    );
    const withPhone = db
      .selectFrom(table)
      .select(['id', task.as('task')])
      .where(task, 'like', '%"customerPhone":"%');
    for await (const row of inBatches(withPhone)) {
      await update(db, { id: row.id, searchText: taskSearchText(JSON.parse(row.task)) });
      changed = true;
    }
  }
  if (changed) await rebuildSearchIndex(db);
}
