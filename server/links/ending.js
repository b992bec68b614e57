import { randomBytes } from 'node:crypto';

/** Ends every link to a task. Unless it is `forGood`, a person can make another. */
export function endLinks(trx, taskId, { forGood = false } = {}) {
  const salt = forGood ? null : randomBytes(16).toString('base64url');
  return trx
    .insertInto('ended_links')
    .values({ id: taskId, salt })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({ salt, remade: 0 }).where('ended_links.salt', 'is not', null),
    )
    .execute();
}
