/** When a period of sharing or work counts as having begun, if the clock was set back to before its start. */
export async function up(db) {
  for (const table of ['sharing_periods', 'assignments'])
    await db.schema.alterTable(table).addColumn('countsFrom', 'bigint').execute();
}
