import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { z as zod } from 'zod';
import { PUBLIC } from '../../../http/access.js';
import { MAX_ZOOM, openTiles } from './tileFile.js';

const upTo = (most) => zod.coerce.number().int().min(0).max(most);
const params = zod.object({
  mapId: zod.string(),
  z: upTo(MAX_ZOOM),
  x: upTo(2 ** MAX_ZOOM),
  y: upTo(2 ** MAX_ZOOM),
});

export const describeTiles = ({ id, bounds }) => ({
  kind: 'vector',
  url: `/basemap/tiles/${id}/{z}/{x}/{y}`,
  streets: true,
  maxZoom: MAX_ZOOM,
  bounds,
});

export async function tileRoutes(app) {
  const tiles = await app.maps.follow({ open: openTiles, close: (opened) => opened.close() });

  app.get(
    '/basemap/tiles/:mapId/:z/:x/:y',
    { config: PUBLIC, schema: { hide: true, params } },
    async ({ params: { mapId, z, x, y }, headers }, reply) => {
      const gzipped = Math.max(x, y) < 2 ** z && tiles()?.read(z, x, y);
      // A page that has not yet heard of a new map gets its tiles too, but must not keep them under the old name.
      if (mapId === app.maps.current()?.id)
        reply.header('cache-control', 'public, max-age=31536000, immutable');
      if (!gzipped) return reply.code(204).send();
      reply.type('application/vnd.mapbox-vector-tile').header('vary', 'accept-encoding');
      if (!/\bgzip\b/.test(headers['accept-encoding'])) return promisify(gunzip)(gzipped);
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  );
}
