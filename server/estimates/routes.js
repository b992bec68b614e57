import { z } from 'zod';
import { callerOf } from '../heavy/callers.js';
import { basis } from '../places/roads/routes.js';
import { expireDue } from '../tasks/commands.js';
import { createEstimates } from './queries.js';

const estimate = z.object({
  taskId: z.string(),
  eta: z.iso.datetime().nullable(),
  stopsBefore: z.int(),
  risk: z.enum(['at_risk', 'late']).nullable(),
  basis,
});

const schema = {
  summary: 'When each of today’s open tasks should be reached',
  response: { 200: z.object({ items: z.array(estimate.meta({ id: 'Estimate' })) }) },
};

export default async function estimateRoutes(app) {
  const readEstimates = createEstimates(app);
  app.get('/estimates', { schema }, async ({ user }, reply) => {
    await expireDue(app);
    return { items: await readEstimates(callerOf(reply), user), drivers: [] };
  });
}
