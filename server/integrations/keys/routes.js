import { randomUUID } from 'node:crypto';
import { pageQuery } from '../../../domain/fields.js';
import { apiKeySchema } from '../../../domain/integrations/schemas.js';
import { ADMINS } from '../../http/access.js';
import { commandRoutes } from '../../http/commandRoutes.js';
import { pageOf } from '../../http/replies.js';
import * as replies from '../replies.js';
import { addKey, assertOwnKey, revokeKey } from './commands.js';
import { KEY_PREFIX } from './principal.js';
import { listKeys } from './queries.js';

export default async function apiKeyRoutes(app) {
  app.get(
    '/api-keys',
    {
      config: ADMINS,
      schema: {
        summary: 'The organisation’s API keys',
        querystring: pageQuery,
        response: pageOf(replies.apiKey),
      },
    },
    ({ user, query }) => listKeys(app.db, user.orgId, query),
  );

  app.post(
    '/api-keys',
    {
      config: ADMINS,
      schema: {
        summary: 'Make an API key, which is shown once',
        body: apiKeySchema,
        response: { 201: replies.newApiKey },
      },
    },
    ({ user, body, headers }, reply) => {
      // So a repeat of the request gives the same text, although none is stored.
      const salt = headers['idempotency-key'] || randomUUID();
      const textOf = (id) => KEY_PREFIX + app.tokens.seal(`key ${id} ${salt}`).toString('hex', 0, 24);
      return reply.code(201).write(
        (trx) => addKey(trx, user, { ...body, textOf }),
        async (trx, added) => {
          await assertOwnKey(trx, user, added.id);
          return { ...added, key: textOf(added.id) };
        },
      );
    },
  );

  commandRoutes(app, { config: ADMINS })('DELETE /api-keys/:id', revokeKey, { summary: 'Revoke an API key' });
}
