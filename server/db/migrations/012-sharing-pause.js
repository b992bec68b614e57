export async function up(db) {
  // Why the app paused a driver's sharing. Null while it is on, or when the driver turned it off.
  await db.schema.alterTable('users').addColumn('pausedFor', 'text').execute();
}
