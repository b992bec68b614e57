import { newUserSchema, userChangeSchema } from '../../domain/accounts/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { BY_ID, page } from '../db/paging.js';
import { ADMINS, DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { originOf, publicUrlOf } from '../http/publicUrl.js';
import * as replies from '../http/replies.js';
import { addUser, changeUser, inviteUser } from './commands.js';
import { toUser } from './users.js';

export default async function userRoutes(app) {
  const newLink = (trx, request, id) =>
    inviteUser(trx, request.user, { id, publicUrl: publicUrlOf(app, originOf(request)) });

  app.get(
    '/users',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'The organisation’s users',
        querystring: pageQuery,
        response: replies.pageOf(replies.user),
      },
    },
    ({ user, query }) =>
      page(app.db.selectFrom('users').selectAll().where('orgId', '=', user.orgId), query, BY_ID, (row) =>
        toUser({ ...row, lastContactAt: app.contacts.lastAt(row.id, row.lastContactAt) }),
      ),
  );

  app.post(
    '/users',
    {
      config: ADMINS,
      schema: { summary: 'Invite a user', body: newUserSchema, response: { 201: replies.invitation } },
    },
    (request, reply) =>
      reply.code(201).write(
        (trx) => addUser(trx, request.user, request.body),
        (trx, { id }) => newLink(trx, request, id),
      ),
  );

  commandRoutes(app, { config: ADMINS, result: replies.user })('PATCH /users/:id', changeUser, {
    summary: 'Change or deactivate a user',
    body: userChangeSchema,
  });

  app.post(
    '/users/:id/invite',
    { config: ADMINS, schema: { summary: 'A fresh invitation', response: { 200: replies.invitation } } },
    (request) => app.write((trx) => newLink(trx, request, request.params.id)),
  );
}
