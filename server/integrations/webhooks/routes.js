import { pageQuery } from '../../../domain/fields.js';
import { deliveriesQuery, webhookChangeSchema, webhookSchema } from '../../../domain/integrations/schemas.js';
import { callerOf } from '../../heavy/callers.js';
import { ADMINS } from '../../http/access.js';
import { commandRoutes } from '../../http/commandRoutes.js';
import { originOf } from '../../http/publicUrl.js';
import { created, pageOf } from '../../http/replies.js';
import * as replies from '../replies.js';
import { addWebhook, changeWebhook, deleteWebhook, retryAll, retryDelivery, sendTest } from './commands.js';
import { listDeliveries, listWebhooks, ownWebhookRow } from './queries.js';
import { sendWebhooks } from './sender.js';

export default async function webhookRoutes(app) {
  sendWebhooks(app);

  async function checkAddress({ body: { url } }) {
    if (url) await (await import('./guard.js')).assertPermitted(url, app.config.webhookAllow);
  }

  app.get(
    '/webhooks',
    {
      config: ADMINS,
      schema: {
        summary: 'The organisation’s webhooks',
        querystring: pageQuery,
        response: pageOf(replies.listedWebhook),
      },
    },
    ({ user, query }, reply) => app.readInTurn(callerOf(reply), (db) => listWebhooks(db, user.orgId, query)),
  );

  app.post(
    '/webhooks',
    {
      config: ADMINS,
      preHandler: checkAddress,
      schema: {
        summary: 'Add a webhook, whose secret is shown once',
        body: webhookSchema,
        response: { 201: replies.newWebhook },
      },
    },
    (request, reply) =>
      reply.code(201).write(
        (trx) => addWebhook(trx, request.user, { ...request.body, origin: originOf(request) }),
        async (trx, added) => ({
          ...added,
          secret: (await ownWebhookRow(trx, request.user, added.id)).secret,
        }),
      ),
  );

  app.get(
    '/webhooks/:id/deliveries',
    {
      config: ADMINS,
      schema: {
        summary: 'The last 30 days’ deliveries, newest first',
        querystring: deliveriesQuery,
        response: pageOf(replies.delivery),
      },
    },
    ({ user, params, query }, reply) =>
      app.readInTurn(callerOf(reply), (db) => listDeliveries(db, user, params.id, query)),
  );

  const checkedRoute = commandRoutes(app, {
    config: ADMINS,
    preHandler: checkAddress,
    result: replies.webhook,
  });
  checkedRoute('PATCH /webhooks/:id', changeWebhook, {
    summary: 'Change a webhook',
    body: webhookChangeSchema,
  });

  const route = commandRoutes(app, { config: ADMINS });
  route('DELETE /webhooks/:id', deleteWebhook, { summary: 'Delete a webhook, and whatever it has not sent' });
  route('POST /webhooks/:id/test', sendTest, {
    summary: 'Send a test',
    status: 201,
    response: { 201: created },
  });
  route('POST /webhooks/:id/retry', retryAll, { summary: 'Try every waiting and failed delivery now' });
  route('POST /webhooks/:id/deliveries/:deliveryId/retry', retryDelivery, {
    summary: 'Try one delivery now',
  });
}
