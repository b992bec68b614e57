import { index, required, tableWithId, zero } from '../columns.js';
import { keyText } from '../queries.js';

export async function up(db) {
  const key = keyText(db);
  await tableWithId(db, 'webhooks')
    .addColumn('orgId', key, required)
    .addColumn('url', 'text', required)
    .addColumn('events', 'text')
    .addColumn('withLink', 'integer', zero)
    // Where its admin reached the server. Customers' links begin with it unless PUBLIC_URL is set.
    .addColumn('origin', 'text', required)
    .addColumn('secret', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'webhooks', ['orgId', 'id']).execute();

  await tableWithId(db, 'webhook_deliveries')
    .addColumn('webhookId', key, required)
    .addColumn('taskId', key, required)
    // The task's, which orders its events whatever the clocks of the servers that wrote them.
    .addColumn('revision', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('body', 'text')
    .addColumn('state', 'text', required)
    // 0 for at once.
    .addColumn('dueAt', 'bigint', zero)
    .addColumn('tries', 'integer', zero)
    .addColumn('triedAt', 'bigint')
    .addColumn('status', 'integer')
    .addColumn('problem', 'text')
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'webhook_deliveries', ['webhookId', 'state', 'dueAt', 'id']).execute();
  await index(db, 'webhook_deliveries', ['taskId', 'webhookId', 'state', 'revision', 'id']).execute();
  await index(db, 'webhook_deliveries', ['webhookId', 'id']).execute();
  await index(db, 'webhook_deliveries', ['createdAt']).execute();
}
