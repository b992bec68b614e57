import { idList } from '../db/bulk.js';

export const FIRST_SALT = '';

const NEVER_ENDED = { salt: FIRST_SALT, remade: 1 };

/** Gives a function from the id of one of these tasks to its row of `ended_links`. */
export async function endingsOf(db, taskIds) {
  const rows = await db
    .selectFrom('ended_links')
    .selectAll()
    .where('id', 'in', idList(db, JSON.stringify(taskIds)))
    .execute();
  return (taskId) => rows.find(({ id }) => id === taskId) ?? NEVER_ENDED;
}

/** What a task's present link is sealed with, or null if it can have none. */
export const saltOf = async (db, taskId) => (await endingsOf(db, [taskId]))(taskId).salt;
