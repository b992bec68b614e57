import { sql } from 'kysely';
import { countAttempts, endedAttempts } from '../../tasks/commands/figures.js';
import { toTask } from '../../tasks/rows.js';
import { batchesOf } from '../bulk.js';
import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

const NEW_COLUMNS = {
  assignments: {
    countedAt: 'bigint',
    lateMs: 'bigint',
    doorMs: 'bigint',
    formId: 'text',
    costs: 'text',
    stock: 'text',
  },
  // The earliest time at which a driver's log has changed since `driver_days` heard of it.
  markers: { changedFrom: 'bigint' },
  // The zone and the map that `driver_days` go by. With none yet, the running server fills them in.
  orgs: { daysZone: 'text', daysMapId: 'text' },
};

async function countPastAttempts(db) {
  for await (const tasks of batchesOf(db.selectFrom('tasks').select(['id', 'task']))) {
    const attemptsOf = new Map(tasks.map(({ id }) => [id, []]));
    const rows = await endedAttempts(db)
      .where('taskId', 'in', [...attemptsOf.keys()])
      .execute();
    for (const row of rows) attemptsOf.get(row.taskId).push(row);
    for (const row of tasks) await countAttempts(db, toTask(row), attemptsOf.get(row.id));
  }
}

export async function up(db) {
  for (const [table, columns] of Object.entries(NEW_COLUMNS))
    for (const [name, type] of Object.entries(columns))
      await db.schema.alterTable(table).addColumn(name, type).execute();

  await countPastAttempts(db);
  await index(db, 'assignments', ['orgId', 'countedAt'])
    .where(sql`"countedAt" is not null`)
    .execute();

  // A day is due to be measured while it has more `changes` than were `counted`.
  await tableWithId(db, 'driver_days')
    .addColumn('orgId', keyText(db), required)
    .addColumn('userId', keyText(db), required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('changes', 'integer', required)
    .addColumn('counted', 'integer', zero)
    .addColumn('sealed', 'integer', zero)
    .addColumn('metres', 'bigint', zero)
    .addColumn('firstFixAt', 'bigint')
    .addColumn('lastFixAt', 'bigint')
    .addColumn('shifts', 'text')
    .execute();
  await index(db, 'driver_days', ['orgId', 'endsAt']).execute();
  await index(db, 'driver_days', ['userId', 'endsAt']).execute();
  await index(db, 'driver_days', ['orgId', 'id'])
    .where(sql`counted < changes`)
    .execute();
}
