// What erasing does to a task's own tables. server/erasing/commands.js does the rest.
import { withoutCustomer } from '../../../domain/erasing/blanks.js';
import { withNeedsAction } from '../../../domain/tasks/transitions.js';
import { toIso, toMs } from '../../clock.js';
import { ADMINS, assertRole } from '../../http/access.js';
import { readable } from '../guards.js';
import { toEvent, toEventRow, toTask } from '../rows.js';
import { searchedColumns, unindexTask } from '../searchIndex.js';
import { storeTask } from './store.js';

const rowsOf = (trx, table, { id }) => trx.selectFrom(table).selectAll().where('taskId', '=', id).execute();

async function blankPast(trx, blank, { assignments, edits, events }) {
  const copyIn = (row) => row.task && JSON.stringify(withoutCustomer(toTask(row), blank));
  for (const row of assignments) {
    const columns = { ...searchedColumns(blank), task: copyIn(row) };
    await trx.updateTable('assignments').set(columns).where('id', '=', row.id).execute();
  }
  for (const row of edits)
    await trx
      .updateTable('task_edits')
      .set({ task: copyIn(row) })
      .where((eb) => eb.and({ taskId: blank.id, version: row.version }))
      .execute();
  for (const each of events) {
    const { event } = toEventRow(blank.orgId, withoutCustomer(each, blank));
    await trx.updateTable('task_events').set({ event }).where('id', '=', each.id).execute();
  }
}

/**
 * Erases a locked task for an admin or, with no `actor`, for its age. Gives the erased `task`, and what is needed to
 * find its customer elsewhere: its `copies` and `events` as they were, and its `driverIds`.
 */
export async function eraseLockedTask(trx, actor, before) {
  if (actor) {
    assertRole(actor, ADMINS);
    readable(actor, before);
  }
  const assignments = await rowsOf(trx, 'assignments', before);
  const edits = await rowsOf(trx, 'task_edits', before);
  const events = (await rowsOf(trx, 'task_events', before)).map(toEvent);
  const erasedAt = toIso(trx.now());
  const blank = withoutCustomer(before, { erasedAt, erasedByName: actor?.displayName ?? null });

  await blankPast(trx, blank, { assignments, edits, events });
  await unindexTask(trx, before);
  const after = withNeedsAction({ ...blank, version: before.version + 1, draftRoundId: undefined });
  const task = await storeTask(trx, before, after, { type: 'erased', actor });
  await trx
    .updateTable('tasks')
    .set({ erasedAt: toMs(erasedAt) })
    .where('id', '=', task.id)
    .execute();
  return {
    task,
    copies: [before, ...[...assignments, ...edits].filter((row) => row.task).map(toTask)],
    events,
    driverIds: assignments.flatMap(({ driverId }) => driverId ?? []),
  };
}
