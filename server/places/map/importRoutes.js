import { z } from 'zod';
import { Refusal } from '../../../domain/errors.js';
import { mapUploadSchema } from '../../../domain/places/mapFile.js';
import { HOUR } from '../../clock.js';
import { ADMINS } from '../../http/access.js';
import { jobById } from '../../jobs/queries.js';
import { queueImport, runImport } from './commands.js';
import { removeUnusedMaps } from './folders.js';
import { holdsOneOrg, MAP_IMPORT, mapStatus } from './queries.js';
import { assertWhole, removeAbandonedUploads, storePart } from './uploads.js';

const MAX_PART_BYTES = 14 * 1024 * 1024;
const SHARED = 'Several organisations share this server’s map. Whoever runs it can use import-map.';

const params = z.object({ id: z.uuid('Name the upload with a new UUID.') });
const bytes = (name) => {
  const rule = `The ${name} must be a number of bytes.`;
  return z.coerce.number(rule).int(rule).min(0, rule);
};

export default async function importRoutes(app) {
  const { dataDir } = app.config;
  app.jobs.handle(MAP_IMPORT, (job, work) => runImport(app, job, work), { maxAttempts: 3 });
  app.every(HOUR, () => removeAbandonedUploads(app));
  app.every(HOUR, () => removeUnusedMaps(dataDir));
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, async (_request, body) => body);

  const forSoleOrg = {
    config: ADMINS,
    async onRequest() {
      if (!(await holdsOneOrg(app.db))) throw new Refusal('forbidden', SHARED);
    },
  };

  app.get(
    '/map/status',
    { config: ADMINS, schema: { summary: 'What the last map held, and how an import is going' } },
    ({ user }) => mapStatus(app, user),
  );

  app.put(
    '/map/uploads/:id',
    {
      ...forSoleOrg,
      bodyLimit: MAX_PART_BYTES,
      schema: {
        summary: 'Upload the next part of an .osm.pbf, as application/octet-stream',
        params,
        querystring: z.object({ size: bytes('size'), offset: bytes('offset') }),
      },
    },
    async ({ params: { id }, query, body }) => {
      if (!Buffer.isBuffer(body))
        throw new Refusal('unsupported_media', 'Send the part as application/octet-stream.');
      await storePart(dataDir, { id, ...query }, body);
      return { received: query.offset + body.length };
    },
  );

  app.post(
    '/map/uploads/:id/import',
    { ...forSoleOrg, schema: { summary: 'Make a whole upload the map', params, body: mapUploadSchema } },
    async ({ user, params: { id }, body }, reply) => {
      if (!(await jobById(app.db, id))) await assertWhole(dataDir, { id, ...body });
      await app.write((trx) => queueImport(trx, user, { id, ...body }));
      return reply.code(202).send(await mapStatus(app, user));
    },
  );
}
