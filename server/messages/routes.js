import { canReadTask, canReadThread, isDispatcher } from '../../domain/access.js';
import { fieldRefusal } from '../../domain/errors.js';
import { pageQuery } from '../../domain/schemas/fields.js';
import { messageSchema } from '../../domain/schemas/messages.js';
import { lockUser } from '../accounts/users.js';
import { toIso } from '../clock.js';
import { page } from '../db/paging.js';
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

function threadsOf(db, user) {
  const readUpTo = (eb) =>
    eb
      .selectFrom('thread_reads')
      .select('thread_reads.position')
      .where('userId', '=', user.id)
      .whereRef('thread_reads.threadId', '=', 'users.id');
  const inThread = (eb) => eb.selectFrom('messages').whereRef('messages.threadId', '=', 'users.id');
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'lastMessageAt'])
    .select((eb) => [
      inThread(eb).select('messages.id').whereRef('position', '=', 'users.messageCount').as('lastId'),
      inThread(eb)
        .select(eb.fn.countAll().as('count'))
        .where('position', '>', eb.fn.coalesce(readUpTo(eb), eb.lit(0)))
        .where(fromOtherSide(user))
        .as('unread'),
    ])
    .where('orgId', '=', user.orgId)
    .where('role', '=', 'driver')
    .where('active', '=', 1)
    .$if(!isDispatcher(user), (query) => query.where('id', '=', user.id));
}

export default async function messageRoutes(app) {
  const { db } = app;

  app.get(
    '/threads',
    {
      schema: {
        summary: 'Threads, the latest first',
        querystring: pageQuery,
        response: replies.pageOf(replies.thread),
      },
    },
    async ({ user, query }) => {
      const { items, next } = await page(
        threadsOf(app.longReads, user),
        query,
        LATEST_THREAD_FIRST,
        (row) => row,
      );
      const lastIds = items.map((row) => row.lastId ?? '');
      const rows =
        items.length > 0
          ? await db.selectFrom('messages').selectAll().where('id', 'in', lastIds).execute()
          : [];
      const lastMessages = new Map(rows.map((row) => [row.threadId, toMessage(row)]));
      const toThread = ({ id, displayName, unread }) => ({
        id,
        driverId: id,
        driverName: displayName,
        unread,
        lastMessage: lastMessages.get(id) ?? null,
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
