import { demoRequestSchema, orgChangeSchema } from '../../domain/accounts/schemas.js';
import { HOUR } from '../clock.js';
import { newId } from '../db/ids.js';
import { ADMINS, PUBLIC } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { changeOrg } from './commands.js';
import { orgRow, toOrg } from './orgs.js';

/** Nobody is signed in to own an Idempotency-Key, so the same details within an hour count as a retry. */
async function storeDemoRequest(trx, details) {
  const earlier = await trx
    .selectFrom('demo_requests')
    .select('id')
    .where((eb) => eb.and(details))
    .where('createdAt', '>', trx.now() - HOUR)
    .executeTakeFirst();
  const row = { ...details, id: newId(), createdAt: trx.now() };
  return earlier ?? trx.insertInto('demo_requests').values(row).returning('id').executeTakeFirst();
}

export default async function orgRoutes(app) {
  const demoRequests = app.throttle({ max: 10, timeWindow: HOUR });

  app.get(
    '/org',
    { schema: { summary: 'The caller’s organisation', response: { 200: replies.org } } },
    async ({ user }) => toOrg(await orgRow(app.db, user.orgId)),
  );

  commandRoutes(app, { config: ADMINS, result: replies.org })('PATCH /org', changeOrg, {
    summary: 'Change the organisation',
    body: orgChangeSchema,
  });

  app.post(
    '/demo-requests',
    {
      config: PUBLIC,
      schema: { summary: 'Ask for a demo', body: demoRequestSchema, response: { 201: replies.created } },
    },
    async (request, reply) => {
      await demoRequests.count(request, reply);
      reply.code(201);
      return app.write((trx) => storeDemoRequest(trx, request.body));
    },
  );
}
