import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { orgRow } from '../../accounts/orgs.js';
import { DISPATCHERS } from '../../http/access.js';
import { geocode } from './geocode.js';
import { loadTownIndex } from './townIndex.js';

const suggestion = z.object({
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
});

export default async function geocodeRoutes(app) {
  app.get(
    '/geocode',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'Addresses that fit what has been typed so far, best first',
        querystring: z.object({ q: text('The search', 0, 2000).default('') }),
        response: { 200: z.object({ items: z.array(suggestion) }) },
      },
    },
    async ({ user, query }) => {
      // A blank search loads the index too: the editor sends one as it opens.
      const sources = { db: app.db, townIndex: await loadTownIndex(app.config.dataDir) };
      return { items: await geocode(sources, await orgRow(app.db, user.orgId), query.q) };
    },
  );
}
