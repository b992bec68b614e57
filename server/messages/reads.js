// How far each user has read each thread.
import { isDispatcher } from '../../domain/accounts/access.js';
import { lockUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { announce } from '../realtime/hub.js';
import { fromOtherSide, threadOwner } from './queries.js';

const moveMark = (conflict) =>
  conflict.columns(['userId', 'threadId']).doUpdateSet((eb) => ({ position: eb.ref('excluded.position') }));

/** Gives the other side its read ticks. */
async function tickMessages(trx, user, threadId, position) {
  const readAt = trx.now();
  const { numUpdatedRows } = await trx
    .updateTable('messages')
    .set({ readAt })
    .where('threadId', '=', threadId)
    .where('position', '<=', position)
    .where('readAt', 'is', null)
    .where(fromOtherSide(user))
    .executeTakeFirst();
  const senders = isDispatcher(user) ? { userId: threadId } : { orgId: user.orgId, dispatchers: true };
  if (numUpdatedRows) announce(trx, senders, 'message.read', { threadId, readAt: toIso(readAt) });
}

export async function markThreadRead(trx, user, { driverId: threadId, upTo = Infinity }) {
  const { messageCount } = threadOwner(user, await lockUser(trx, user.orgId, threadId));
  const position = Math.min(upTo, messageCount);
  await tickMessages(trx, user, threadId, position);
  const mark = { userId: user.id, threadId };
  const earlier = await trx
    .selectFrom('thread_reads')
    .select('position')
    .where((eb) => eb.and(mark))
    .executeTakeFirst();
  if (position <= (earlier?.position ?? 0)) return {};
  await trx
    .insertInto('thread_reads')
    .values({ ...mark, position })
    .onConflict(moveMark)
    .execute();
  announce(trx, { userId: user.id }, 'thread.read', { threadId });
  return {};
}

/** What was written before someone became a dispatcher is not unread for them. It gets no read tick from this. */
export const skipEarlierMessages = (trx, { id }) =>
  trx
    .insertInto('thread_reads')
    .columns(['userId', 'threadId', 'position'])
    .expression(
      trx
        .selectFrom('users as reader')
        .innerJoin('users as owner', 'owner.orgId', 'reader.orgId')
        .select(['reader.id as userId', 'owner.id as threadId', 'owner.messageCount'])
        .where('reader.id', '=', id)
        .where('owner.messageCount', '>', 0),
    )
    .onConflict(moveMark)
    .execute();
