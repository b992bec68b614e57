import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { originOf } from '../http/publicUrl.js';
import { makeLink, revokeLinks } from './commands.js';
import customerRoutes from './customerRoutes.js';
import pageRoutes from './pageRoutes.js';
import * as replies from './replies.js';

export default async function linkRoutes(app) {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-robots-tag', 'noindex, nofollow');
  });

  app.post(
    '/tasks/:id/link',
    { schema: { summary: 'The link for a task’s customer', response: { 201: replies.link } } },
    (request, reply) =>
      reply.code(201).write(
        (trx) => makeLink(trx, request.user, { taskId: request.params.id }),
        (_trx, made) => app.links.linkOf(made, originOf(request)),
      ),
  );

  commandRoutes(app, { config: DISPATCHERS, idName: 'taskId' })('DELETE /tasks/:id/link', revokeLinks, {
    summary: 'End every link to a task',
  });

  app.register(customerRoutes);
  app.register(pageRoutes);
}
