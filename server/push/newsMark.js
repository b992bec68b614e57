import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../domain/tasks/statuses.js';
import { idList } from '../db/bulk.js';
import { prepared } from '../db/queries.js';
import { podsAwaitingPhoto } from '../proofs/queries.js';

// Sending out, editing and taking back each write an event, so counting those spares reading the tasks.
const selectCounts = prepared((db, $) => {
  const eventCounts = db
    .selectFrom('tasks')
    .select((eb) => [
      'id',
      eb
        .selectFrom('task_events')
        .select(eb.fn.countAll().as('count'))
        .whereRef('taskId', '=', 'tasks.id')
        .as('count'),
    ]);
  const own = eventCounts.where('assigneeId', '=', $.id).where('status', 'in', OPEN_STATUSES);
  const offered = eventCounts
    .where('orgId', '=', $.orgId)
    .where('status', '=', 'offered')
    .where('groupId', 'in', idList(db, $.groupIds));
  const messages = db.selectFrom('users').select(['id', 'messageCount as count']).where('id', '=', $.id);
  const rounds = db
    .selectFrom('rounds')
    .select(['id', 'version as count'])
    .where('driverId', '=', $.id)
    .where('underWay', '=', 1);
  const photoRequests = podsAwaitingPhoto(db, $.id).select(['photoRequestId as id', sql`1`.as('count')]);
  return own.unionAll(offered).unionAll(messages).unionAll(rounds).unionAll(photoRequests);
});

/**
 * A short text that changes with a driver's open tasks, offers, rounds, messages, photo requests and settings, so that a
 * phone with no socket knows when to fetch them. No server keeps it, so each gives the same one.
 */
export async function readNewsMark(db, { id, orgId, groupIds, pushEnabled, sharingLocation }) {
  const { rows } = await selectCounts(db, { id, orgId, groupIds: JSON.stringify(groupIds) });
  const counts = rows.map((row) => `${row.id} ${row.count}`).sort();
  return createHash('sha256')
    .update([...counts, pushEnabled, sharingLocation].join())
    .digest('base64url')
    .slice(0, 16);
}
