import { newUserSchema, userChangeSchema } from '../../domain/accounts/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { BY_ID, page } from '../db/paging.js';
import { ADMINS, DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { changeUser, inviteAgain, inviteUser } from './commands.js';
import { toUser } from './users.js';

export default async function userRoutes(app) {
  // Not `reply.write`, which would store the invitation's token.
  function writeInvitation(command, { user, protocol, host }, input) {
    const publicUrl = app.config.publicUrl ?? `${protocol}://${host}`;
    return app.write((trx) => command(trx, user, { ...input, publicUrl }));
  }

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
    (request, reply) => {
      reply.code(201);
      return writeInvitation(inviteUser, request, request.body);
    },
  );

  commandRoutes(app, { config: ADMINS, result: replies.user })('PATCH /users/:id', changeUser, {
    summary: 'Change or deactivate a user',
    body: userChangeSchema,
  });

  app.post(
    '/users/:id/invite',
    { config: ADMINS, schema: { summary: 'A fresh invitation', response: { 200: replies.invitation } } },
    (request) => writeInvitation(inviteAgain, request, request.params),
  );
}
