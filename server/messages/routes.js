import { canReadTask, canReadThread, isDispatcher } from '../../domain/accounts/access.js';
import { fieldRefusal } from '../../domain/errors.js';
import { id, pageQuery } from '../../domain/fields.js';
import { messageSchema } from '../../domain/messages/schemas.js';
import { lockUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { idList } from '../db/bulk.js';
import { narrow, page } from '../db/paging.js';
import { found } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { attachMedia } from '../media/attachments.js';
import { announce } from '../realtime/hub.js';
import { assignmentsOf, readTask, toTask } from '../tasks/rows.js';
import { toMessage } from './messages.js';

const LATEST_THREAD_FIRST = { keys: { lastMessageAt: 'number', id: 'string' }, direction: 'desc' };
const NEWEST_FIRST = { keys: { position: 'number' }, direction: 'desc' };

/** The driver whose thread this is, if the user may read it. Someone who no longer drives keeps their thread. */
const threadOwner = (user, row) =>
  found(row && canReadThread(user, row) && (row.role === 'driver' || row.messageCount > 0) && row);

/** A thread has two sides: its driver, and the dispatchers together. */
const fromOtherSide = (user) => (eb) =>
  eb('messages.senderId', isDispatcher(user) ? '=' : '!=', eb.ref('messages.threadId'));

/** A message written offline may link a task that its driver has since lost. */
async function linkedTask(trx, user, taskId) {
  const task = await readTask(trx, taskId);
  if (task && canReadTask(user, task)) return task;
  const held = (await assignmentsOf(trx, taskId)).find((row) => row.driverId === user.id);
  if (!held) throw fieldRefusal('taskId', 'Choose one of your tasks.');
  return toTask(held);
}

const threadOwners = (db, user, driverId) =>
  narrow(db.selectFrom('users').select(['id', 'displayName', 'lastMessageAt']), [
    ['orgId', '=', user.orgId],
    ['role', '=', 'driver'],
    ['active', '=', 1],
    driverId && ['id', '=', driverId],
    !isDispatcher(user) && ['id', '=', user.id],
  ]);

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

export default async function messageRoutes(app) {
  const { db, longReads } = app;

  app.get(
    '/threads',
    {
      schema: {
        summary: 'Threads, the latest first',
        querystring: pageQuery.extend({ driverId: id.optional() }),
        response: replies.pageOf(replies.thread),
      },
    },
    async ({ user, query }) => {
      const owners = threadOwners(longReads, user, query.driverId);
      const { items, next } = await page(owners, query, LATEST_THREAD_FIRST, (row) => row);
      const rows = await lastMessages(
        longReads,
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
        ...(latest.get(owner.id) ?? { unread: 0, lastMessage: null }),
      });
      return { items: items.map(toThread), next };
    },
  );

  app.get(
    '/threads/:driverId/messages',
    {
      schema: {
        summary: 'A thread, newest first',
        querystring: pageQuery,
        response: replies.pageOf(replies.message),
      },
    },
    async ({ user, params: { driverId }, query }) => {
      threadOwner(
        user,
        await db.selectFrom('users').selectAll().where('id', '=', driverId).executeTakeFirst(),
      );
      return page(
        db.selectFrom('messages').selectAll().where('threadId', '=', driverId),
        query,
        NEWEST_FIRST,
        toMessage,
      );
    },
  );

  app.post(
    '/messages',
    { schema: { summary: 'Send a message', body: messageSchema, response: { 201: replies.message } } },
    ({ user, headers, body: { threadId, text, photoKey, taskId } }, reply) =>
      reply.code(201).write(async (trx) => {
        threadOwner(user, await lockUser(trx, user.orgId, threadId));
        const task = taskId ? await linkedTask(trx, user, taskId) : null;
        if (photoKey) await attachMedia(trx, { actor: user, keys: [photoKey], threadId });
        const clientId = headers['idempotency-key'];
        return app.messages.post(trx, { sender: user, threadId, text, task, photoKey, clientId });
      }),
  );

  app.post(
    '/threads/:driverId/read',
    { schema: { summary: 'Mark a thread read' } },
    ({ user, params }, reply) =>
      reply.write(async (trx) => {
        const { id: threadId, messageCount: position } = threadOwner(
          user,
          await lockUser(trx, user.orgId, params.driverId),
        );
        const mark = { userId: user.id, threadId };
        const earlier = await trx
          .selectFrom('thread_reads')
          .select('position')
          .where((eb) => eb.and(mark))
          .executeTakeFirst();
        if ((earlier?.position ?? 0) === position) return {};
        await trx
          .insertInto('thread_reads')
          .values({ ...mark, position })
          .onConflict((conflict) => conflict.columns(['userId', 'threadId']).doUpdateSet({ position }))
          .execute();
        const readAt = app.clock.now();
        const { numUpdatedRows } = await trx
          .updateTable('messages')
          .set({ readAt })
          .where('threadId', '=', threadId)
          .where('position', '>', earlier?.position ?? 0)
          .where('readAt', 'is', null)
          .where(fromOtherSide(user))
          .executeTakeFirst();
        const senders = isDispatcher(user) ? { userId: threadId } : { orgId: user.orgId, dispatchers: true };
        if (numUpdatedRows) announce(trx, senders, 'message.read', { threadId, readAt: toIso(readAt) });
        announce(trx, { userId: user.id }, 'thread.read', { threadId });
        return {};
      }),
  );
}
