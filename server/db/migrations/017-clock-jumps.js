import { sql } from 'kysely';
import { index, required, tableWithId } from '../columns.js';

export async function up(db) {
  // What the server notes about itself, as JSON.
  await tableWithId(db, 'server_state').addColumn('value', 'text', required).execute();

  // Fixes that lay in the future when the clock was set back.
  await sql`create table positions_ahead as select * from positions where 1 = 0`.execute(db);
  await index(db, 'positions_ahead', ['userId', 'at']).execute();

  // FTS5 leaves this behind when migration 009 drops the table of 002.
  await db.schema.dropTable('task_search_content').ifExists().execute();
}
