import { z } from 'zod';
import { text } from '../../../domain/fields.js';
import { orgRow } from '../../accounts/orgs.js';
import { DISPATCHERS } from '../../http/access.js';

const suggestion = z.object({
  address: z.string(),
  completed: z.string().optional(),
  lat: z.number(),
  lng: z.number(),
  approximate: z.boolean(),
  sure: z.boolean(),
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
      // Loaded on first use, to keep the start short.
      const { geocode } = await import('./geocode.js');
      const found = await geocode(app, await orgRow(app.db, user.orgId), query.q);
      return { items: found.map(({ isOwn, ...item }) => item) };
    },
  );
}
