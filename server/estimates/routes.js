import { z } from 'zod';
import { isDispatcher } from '../../domain/accounts/access.js';
import { SILENCE_LABELS } from '../../domain/tracking/freshness.js';
import { callerOf } from '../heavy/callers.js';
import { basis } from '../places/roads/routes.js';
import { expireDue } from '../tasks/commands.js';
import { estimatesReply } from './estimates.js';
import { feedEstimates } from './feed.js';
import { everyDriverId } from './queries.js';

const maybeTime = z.iso.datetime().nullable();

const estimate = z.object({
  taskId: z.string(),
  driverId: z.string().nullable(),
  eta: maybeTime,
  leaveAt: maybeTime,
  stopsBefore: z.int(),
  risk: z.enum(['at_risk', 'late']).nullable(),
  basis,
  stale: z.boolean(),
});

const progress = z.object({
  driverId: z.string(),
  done: z.int(),
  failed: z.int(),
  total: z.int(),
  behindMinutes: z.int().nullable(),
  finishAt: maybeTime,
  silence: z.enum(Object.keys(SILENCE_LABELS)).nullable(),
  positionAt: maybeTime,
});

const schema = {
  summary: 'When each of today’s open tasks should be reached, and how each driver’s day stands',
  response: {
    200: z.object({
      items: z.array(estimate.meta({ id: 'Estimate' })),
      drivers: z.array(progress.meta({ id: 'Progress' })),
    }),
  },
};

export default async function estimateRoutes(app) {
  feedEstimates(app);
  app.get('/estimates', { schema }, async ({ user }, reply) => {
    await expireDue(app);
    const driverIds = isDispatcher(user) ? await everyDriverId(app.db, user.orgId) : [user.id];
    return estimatesReply(await app.estimates.ofDrivers(callerOf(reply), user.orgId, driverIds));
  });
}
