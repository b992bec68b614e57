// A task that a late proof completed shared its attempt number with the driver who had it last, so one History
// entry opened as the other. The completion takes the next number, as it does from now on.
const sharedCompletions = (db) =>
  db
    .selectFrom('assignments as done')
    .innerJoin('assignments as other', 'other.taskId', 'done.taskId')
    .select(['done.id', 'done.taskId'])
    .distinct()
    .where('done.status', '=', 'completed')
    .where('done.attempt', '>', 1)
    .whereRef('other.attempt', '=', 'done.attempt')
    .whereRef('other.id', '<>', 'done.id')
    .execute();

async function renumber(db, { id, taskId }) {
  const row = await db.selectFrom('tasks').select('task').where('id', '=', taskId).executeTakeFirst();
  const before = JSON.parse(row.task);
  const { provenAttempt } = await db
    .selectFrom('assignments')
    .select((eb) => eb.fn.max('attempt').as('provenAttempt'))
    .where('taskId', '=', taskId)
    .where('driverId', '=', before.assigneeId)
    .where('attempt', '<', before.attempt)
    .executeTakeFirst();
  const attempt = before.attempt + 1;
  const lastEvent =
    before.lastEvent.type === 'completed' ? { ...before.lastEvent, attempt } : before.lastEvent;
  const task = JSON.stringify({
    ...before,
    attempt,
    provenAttempt: provenAttempt ?? before.attempt,
    lastEvent,
    revision: before.revision + 1,
  });
  await db.updateTable('tasks').set({ task }).where('id', '=', taskId).execute();
  await db
    .updateTable('assignments')
    .set({ id: `${taskId} ${attempt} ${before.assigneeId}`, attempt, task: null })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('task_events')
    .set({ attempt })
    .where('taskId', '=', taskId)
    .where('type', 'in', ['completed', 'proof_accepted'])
    .execute();
}

export async function up(db) {
  for (const completion of await sharedCompletions(db)) await renumber(db, completion);
}
