import { index } from '../columns.js';

export async function up(db) {
  await index(db, 'task_events', ['orgId', 'at']).execute();
}
