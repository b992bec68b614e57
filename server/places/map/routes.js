import { createHash } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import fastifyStatic from '@fastify/static';
import { PUBLIC } from '../../http/access.js';
import importRoutes from './importRoutes.js';
import { mapSummary } from './queries.js';
import { OPENSTREETMAP, PMTILES_URL, SHAPES_URL, resolveBasemap } from './source.js';
import { describeTiles, tileRoutes } from './tiles/routes.js';

// The map library fetches these itself, with no token; they hold nothing of any organisation.
const MAP_DATA = { config: PUBLIC, schema: { hide: true } };

async function pack(shapes) {
  const plain = Buffer.from(JSON.stringify(shapes));
  return {
    plain,
    gzipped: await promisify(gzip)(plain),
    etag: `W/"${createHash('sha1').update(plain).digest('hex')}"`,
  };
}

function serveShapes(app, makeShapes) {
  let packing;
  app.get(SHAPES_URL, MAP_DATA, async ({ headers }, reply) => {
    const { plain, gzipped, etag } = await (packing ??= pack(makeShapes()));
    reply
      .headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' })
      .type('application/geo+json');
    if (headers['if-none-match'] === etag) return reply.code(304).send();
    return /\bgzip\b/.test(headers['accept-encoding'])
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : plain;
  });
}

async function serveFile(app, file) {
  await app.register(fastifyStatic, { root: path.dirname(file), serve: false, dotfiles: 'allow' });
  app.get(PMTILES_URL, MAP_DATA, (_request, reply) => reply.sendFile(path.basename(file)));
}

/** The imported streets, unless BASEMAP names others. */
function importedBasemap({ maps, config }) {
  if (config.basemap || !maps.current()) return null;
  const attribution = (config.demo && config.basemapAttribution) || OPENSTREETMAP;
  return { ...describeTiles(maps.current()), attribution };
}

export default async function mapRoutes(app) {
  const { description, shapes, file } = await resolveBasemap(app.config);
  // Signed in only: a tile URL may hold the operator's key.
  app.get(
    '/basemap',
    { schema: { summary: 'What the browser draws under its markers' } },
    async () => importedBasemap(app) ?? description,
  );
  app.get('/map', { schema: { summary: 'What the imported map covers' } }, async () => mapSummary(app));
  app.register(tileRoutes);
  app.register(importRoutes);
  if (shapes) serveShapes(app, shapes);
  if (file) await serveFile(app, file);
}
