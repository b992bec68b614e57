export async function up(db) {
  await db.schema.alterTable('messages').addColumn('writtenAt', 'bigint').execute();
}
