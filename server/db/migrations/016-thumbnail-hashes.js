export async function up(db) {
  // Null for uploads that are older than this column.
  await db.schema.alterTable('media').addColumn('thumbSha256', 'text').execute();
}
