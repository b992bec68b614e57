import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  const key = keyText(db);

  await tableWithId(db, 'messages')
    .addColumn('orgId', key, required)
    .addColumn('threadId', key, required)
    .addColumn('position', 'integer', required)
    .addColumn('senderId', key, required)
    .addColumn('senderName', 'text', required)
    .addColumn('senderRole', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('photoKey', 'text')
    .addColumn('taskId', key)
    .addColumn('taskTitle', 'text')
    .addColumn('clientId', 'text')
    .addColumn('sentAt', 'bigint', required)
    .addColumn('readAt', 'bigint')
    .execute();
  await index(db, 'messages', ['threadId', 'position']).unique().execute();

  // A thread is its driver's row.
  await db.schema.alterTable('users').addColumn('messageCount', 'integer', zero).execute();
  await db.schema.alterTable('users').addColumn('lastMessageAt', 'bigint', zero).execute();

  await db.schema
    .createTable('thread_reads')
    .addColumn('userId', key, required)
    .addColumn('threadId', key, required)
    .addColumn('position', 'integer', required)
    .addPrimaryKeyConstraint('thread_reads_key', ['userId', 'threadId'])
    .execute();
}
