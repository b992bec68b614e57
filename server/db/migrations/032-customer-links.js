import { tableWithId, zero } from '../columns.js';

export async function up(db) {
  await db.schema.alterTable('orgs').addColumn('linksShowVan', 'integer', zero).execute();

  // Its id is a task's. `salt` goes into the next link; with none, the task can never have another.
  // It is `remade` once somebody has asked for that link.
  await tableWithId(db, 'ended_links')
    .addColumn('salt', 'text')
    .addColumn('remade', 'integer', zero)
    .execute();
}
