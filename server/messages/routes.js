import { id, pageQuery } from '../../domain/fields.js';
import { broadcastSchema, messageSchema, readSchema } from '../../domain/messages/schemas.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { broadcastMessage, sendMessage } from './commands.js';
import { listMessages, listThreads } from './queries.js';
import { markThreadRead } from './reads.js';

export default async function messageRoutes(app) {
  app.get(
    '/threads',
    {
      schema: {
        summary: 'Threads, the latest first',
        querystring: pageQuery.extend({ driverId: id.optional() }),
        response: replies.pageOf(replies.thread),
      },
    },
    ({ user, query }, reply) => app.readInTurn(callerOf(reply), (db) => listThreads(db, user, query)),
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
    ({ user, params, query }) => listMessages(app.db, user, params.driverId, query),
  );

  app.post(
    '/messages',
    { schema: { summary: 'Send a message', body: messageSchema, response: { 201: replies.message } } },
    ({ user, headers, body }, reply) =>
      reply
        .code(201)
        .write((trx) => sendMessage(trx, user, { ...body, clientId: headers['idempotency-key'] })),
  );

  commandRoutes(app, { config: DISPATCHERS })('POST /messages/broadcast', broadcastMessage, {
    summary: 'Send one message to a group, or to everyone on shift',
    body: broadcastSchema,
    status: 201,
  });

  commandRoutes(app)('POST /threads/:driverId/read', markThreadRead, {
    summary: 'Mark a thread read',
    body: readSchema,
  });
}
