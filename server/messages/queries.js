import { canReadThread, isDispatcher } from '../../domain/accounts/access.js';
import { toIso } from '../clock.js';
import { idList } from '../db/bulk.js';
import { narrow, page } from '../db/paging.js';
import { found } from '../http/errors.js';

const LATEST_THREAD_FIRST = { keys: { lastMessageAt: 'number', id: 'string' }, direction: 'desc' };
const NEWEST_FIRST = { keys: { position: 'number' }, direction: 'desc' };

export const toMessage = (row) => ({
  ...row,
  writtenAt: toIso(row.writtenAt ?? row.sentAt),
  sentAt: toIso(row.sentAt),
  readAt: toIso(row.readAt),
});

/** The driver whose thread this is, if the user may read it. Someone who no longer drives keeps their thread. */
export const threadOwner = (user, row) =>
  found(row && canReadThread(user, row) && (row.role === 'driver' || row.messageCount > 0) && row);

/** A thread has two sides: its driver, and the dispatchers together. */
export const fromOtherSide = (user) => (eb) =>
  eb('messages.senderId', isDispatcher(user) ? '=' : '!=', eb.ref('messages.threadId'));

const isListed = (eb) => eb.or([eb.and({ role: 'driver', active: 1 }), eb('messageCount', '>', 0)]);

const threadOwners = (db, user, driverId) =>
  narrow(
    db.selectFrom('users').select(['id', 'displayName', 'role', 'active', 'lastMessageAt']).where(isListed),
    [
      ['orgId', '=', user.orgId],
      driverId && ['id', '=', driverId],
      !isDispatcher(user) && ['id', '=', user.id],
    ],
  );

/** The last message of each of some threads, with the number that the user has `unread`. */
function lastMessages(db, user, threadIds) {
  const readUpTo = (eb) =>
    eb
      .selectFrom('thread_reads')
      .select('thread_reads.position')
      .where('userId', '=', user.id)
      .whereRef('thread_reads.threadId', '=', 'users.id');
  const unread = (eb) =>
    eb
      .selectFrom('messages')
      .select(eb.fn.countAll().as('count'))
      .whereRef('messages.threadId', '=', 'users.id')
      .where('messages.position', '>', eb.fn.coalesce(readUpTo(eb), eb.lit(0)))
      .where(fromOtherSide(user));
  return db
    .selectFrom('users')
    .innerJoin('messages as last', (join) =>
      join.onRef('last.threadId', '=', 'users.id').onRef('last.position', '=', 'users.messageCount'),
    )
    .selectAll('last')
    .select((eb) => unread(eb).as('unread'))
    .where('users.id', 'in', idList(db, JSON.stringify(threadIds)))
    .execute();
}

export async function listThreads(db, user, query) {
  const owners = threadOwners(db, user, query.driverId);
  const { items, next } = await page(owners, query, LATEST_THREAD_FIRST, (row) => row);
  const rows = await lastMessages(
    db,
    user,
    items.map((owner) => owner.id),
  );
  const latest = new Map(
    rows.map(({ unread, ...row }) => [row.threadId, { unread, lastMessage: toMessage(row) }]),
  );
  const toThread = (owner) => ({
    id: owner.id,
    driverId: owner.id,
    driverName: owner.displayName,
    active: Boolean(owner.active) && owner.role === 'driver',
    ...(latest.get(owner.id) ?? { unread: 0, lastMessage: null }),
  });
  return { items: items.map(toThread), next };
}

export async function listMessages(db, user, driverId, query) {
  threadOwner(user, await db.selectFrom('users').selectAll().where('id', '=', driverId).executeTakeFirst());
  const messages = db.selectFrom('messages').selectAll().where('threadId', '=', driverId);
  return page(messages, query, NEWEST_FIRST, toMessage);
}
