// A browser saves a large file straight to disk only by following a link, and a link cannot carry a sign-in's header.
import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';
import { DISPATCHERS, PEOPLE, PUBLIC } from '../http/access.js';
import { sha256Of } from '../media/files.js';

const LIFE_MS = 2 * MINUTE;

const PATH_SENTENCE = 'Give the path and query of an export or a report, such as /exports/proofs.';
const linkSchema = z.object({
  path: z.string(PATH_SENTENCE).regex(/^\/(exports|reports)\/[!-~]+$/, PATH_SENTENCE),
});

export default async function downloadRoutes(app) {
  app.every(10 * MINUTE, () =>
    app.write((trx) => trx.deleteFrom('download_links').where('expiresAt', '<', trx.now()).execute()),
  );

  app.post(
    '/downloads',
    {
      config: { ...DISPATCHERS, ...PEOPLE },
      schema: {
        summary: 'A path that fetches an export without a token, for two minutes',
        body: linkSchema,
        response: { 201: z.object({ path: z.string() }) },
      },
    },
    async ({ signInId, body: { path } }, reply) => {
      const token = randomBytes(32).toString('base64url');
      const link = { id: sha256Of(token), signInId, path, expiresAt: app.clock.now() + LIFE_MS };
      await app.write((trx) => trx.insertInto('download_links').values(link).execute());
      return reply.code(201).send({ path: `/downloads/${token}` });
    },
  );

  app.get(
    '/downloads/:token',
    { config: PUBLIC, schema: { summary: 'What a download link was made for' } },
    async ({ params, raw }, reply) => {
      const link = await app.db
        .selectFrom('download_links')
        .selectAll()
        .where('id', '=', sha256Of(params.token))
        .where('expiresAt', '>', app.clock.now())
        .executeTakeFirst();
      const user = link && (await app.signIns.userOf(link.signInId));
      if (!user)
        throw new Refusal('not_found', 'This download link has ended. Start the download again in the app.');
      // It goes round again as its maker's own request, and so meets every guard of that route.
      raw.url = link.path;
      raw.headers.authorization = `Bearer ${app.tokens.forSignIn(user, link.signInId)}`;
      reply.hijack();
      app.routing(raw, reply.raw);
    },
  );
}
