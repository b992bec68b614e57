import { z } from 'zod';
import { point } from '../../../domain/fields.js';
import { MOST_LEGS } from '../../../domain/places/legs.js';
import { callerOf } from '../../heavy/callers.js';

export const basis = z.enum(['roads', 'straight']);

const leg = z.object({
  distanceKm: z.number(),
  minutes: z.number(),
  basis,
  line: z.array(z.array(z.number()).length(2)),
});

const directions = {
  summary: 'The drive from one place to another',
  querystring: z.object({ from: point, to: point }),
  response: { 200: leg.extend({ steps: z.array(z.object({ text: z.string(), distanceKm: z.number() })) }) },
};

const THROUGH = `Give 2 to ${MOST_LEGS + 1} points, with semicolons between.`;
const legs = {
  summary: 'The drive from each of several places to the next',
  querystring: z.object({
    through: z
      .string(THROUGH)
      .transform((text) => text.split(';'))
      .pipe(
        z
          .array(point)
          .min(2, THROUGH)
          .max(MOST_LEGS + 1, THROUGH),
      ),
  }),
  response: { 200: z.object({ items: z.array(leg) }) },
};

export default async function roadRoutes(app) {
  app.get('/directions', { schema: directions }, ({ query }, reply) =>
    app.roads.directions(callerOf(reply), query.from, query.to),
  );

  app.get('/legs', { schema: legs }, async ({ query: { through } }, reply) => {
    const caller = callerOf(reply);
    const items = [];
    // One at a time, which leaves the organisation a router for directions.
    for (const [index, to] of through.slice(1).entries())
      items.push(await app.roads.directions(caller, through[index], to));
    return { items };
  });
}
