import { z } from 'zod';
import { point } from '../../../domain/fields.js';
import { callerOf } from '../../heavy/callers.js';

export const basis = z.enum(['roads', 'straight']);

const schema = {
  summary: 'The drive from one place to another',
  querystring: z.object({ from: point, to: point }),
  response: {
    200: z.object({
      distanceKm: z.number(),
      minutes: z.number(),
      basis,
      line: z.array(z.array(z.number()).length(2)),
      steps: z.array(z.object({ text: z.string(), distanceKm: z.number() })),
    }),
  },
};

export default async function roadRoutes(app) {
  app.get('/directions', { schema }, ({ query }, reply) =>
    app.roads.directions(callerOf(reply), query.from, query.to),
  );
}
