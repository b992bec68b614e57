import { sql } from 'kysely';
import { index, required, tableWithId } from '../columns.js';
import { isPostgres, keyText } from '../queries.js';

// Migration 009 drops all of this but the index of messages.
export async function up(db) {
  const key = keyText(db);

  // PostgreSQL's planner takes no statistics from a partial index, and without them reads the whole table.
  await sql`create index assignments_slot on assignments (("orgId" || ''), ("finishedAt" / 32768))
    ${sql.raw(isPostgres(db) ? '' : 'where "finishedAt" is not null')}`.execute(db);

  await db.schema
    .createTable('history_terms')
    .addColumn('orgId', key, required)
    .addColumn('term', 'integer', required)
    .addColumn('block', 'integer', required)
    .addColumn('slots', isPostgres(db) ? 'bytea' : 'blob', required)
    .addPrimaryKeyConstraint('history_terms_key', ['orgId', 'term', 'block'])
    .execute();

  // What is not in history_terms yet: one slot of a block, or all of it where `slot` is null.
  await tableWithId(db, 'history_backlog')
    .addColumn('orgId', key, required)
    .addColumn('block', 'integer', required)
    .addColumn('slot', 'integer')
    .execute();
  await index(db, 'history_backlog', ['orgId', 'block', 'slot']).execute();

  // The running server indexes these, so an upgrade does not wait for it.
  await sql`insert into history_backlog (id, "orgId", block)
    select "orgId" || ' ' || cast(block as text), "orgId", block from (
      select distinct "orgId", "finishedAt" / 32768 / 65536 as block from assignments where "finishedAt" is not null
    ) as blocks`.execute(db);

  // Unread messages are counted from this alone.
  await index(db, 'messages', ['threadId', 'position', 'senderId']).execute();

  if (isPostgres(db)) {
    await sql`alter table history_terms alter column slots set storage external`.execute(db);
    await sql`analyze assignments`.execute(db);
  }
}
