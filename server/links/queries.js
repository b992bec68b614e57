import { idList } from '../db/bulk.js';

export const FIRST_SALT = '';

/** Those of these tasks whose links were ever ended, as a Map of their ids to their salts. */
export async function endedAmong(db, taskIds) {
  const rows = await db
    .selectFrom('ended_links')
    .selectAll()
    .where('id', 'in', idList(db, JSON.stringify(taskIds)))
    .execute();
  return new Map(rows.map(({ id, salt }) => [id, salt]));
}

/** What a task's present link is sealed with, or null if it can have none. */
export async function saltOf(db, taskId) {
  const ended = await endedAmong(db, [taskId]);
  return ended.has(taskId) ? ended.get(taskId) : FIRST_SALT;
}
