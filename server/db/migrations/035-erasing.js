import { sql } from 'kysely';
import { index } from '../columns.js';
import { prepareSearchForErasing } from './009-trigram-search.js';

export async function up(db) {
  await db.schema.alterTable('orgs').addColumn('customerRetentionDays', 'integer').execute();
  await db.schema.alterTable('tasks').addColumn('erasedAt', 'bigint').execute();

  await index(db, 'tasks', ['orgId', 'erasedAt', 'id'])
    .where(sql`"erasedAt" is not null`)
    .execute();
  await index(db, 'tasks', ['orgId', 'finishedAt', 'needsAction'])
    .where(sql`"finishedAt" is not null and "erasedAt" is null`)
    .execute();
  await index(db, 'messages', ['taskId'])
    .where(sql`"taskId" is not null`)
    .execute();
  await index(db, 'attachments', ['holderId']).execute();
  await prepareSearchForErasing(db);
}
