import { zero } from '../columns.js';

export async function up(db) {
  const markers = db.schema.alterTable('markers');
  // A driver's newest few fixes, one JSON array a line, on their way to `positions`.
  await markers.addColumn('unfiled', 'text', (column) => column.notNull().defaultTo('')).execute();
  // The time of the driver's newest fix, in either place.
  await markers.addColumn('newestAt', 'bigint', zero).execute();

  const newest = (eb) =>
    eb.selectFrom('positions').select(eb.fn.max('at').as('at')).whereRef('positions.userId', '=', 'users.id');
  await db
    .insertInto('markers')
    .columns(['userId', 'newestAt'])
    .expression(
      db
        .selectFrom('users')
        .select((eb) => ['id', newest(eb).as('newestAt')])
        .where(newest, 'is not', null),
    )
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({ newestAt: eb.ref('excluded.newestAt') })),
    )
    .execute();
}
