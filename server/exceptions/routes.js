import { z } from 'zod';
import { EXCEPTION_KINDS } from '../../domain/exceptions/kinds.js';
import { acknowledgeSchema } from '../../domain/exceptions/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { HOUR } from '../clock.js';
import { everyDriverId } from '../estimates/queries.js';
import { callerOf } from '../heavy/callers.js';
import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { pageOf } from '../http/replies.js';
import { expireDue } from '../tasks/commands.js';
import { acknowledgeExceptions, forgetEndedExceptions } from './commands.js';
import { listExceptions } from './queries.js';
import { reviewDrivers } from './review.js';

const maybeText = z.string().nullable();
const maybeTime = z.iso.datetime().nullable();

const exception = z
  .object({
    id: z.string(),
    kind: z.enum(EXCEPTION_KINDS),
    reason: maybeText,
    driverId: maybeText,
    driverName: maybeText,
    taskId: maybeText,
    taskTitle: maybeText,
    roundId: maybeText,
    at: maybeTime,
    raisedAt: z.iso.datetime(),
    acknowledgedAt: maybeTime,
    acknowledgedByName: maybeText,
  })
  .meta({ id: 'Exception' });

const schema = {
  summary: 'The exceptions that stand now, newest first',
  querystring: pageQuery,
  response: pageOf(exception),
};

export default async function exceptionRoutes(app) {
  app.get('/exceptions', { config: DISPATCHERS, schema }, async ({ user, query }, reply) => {
    const caller = callerOf(reply);
    // Nothing is reviewed while no dispatcher is connected.
    if (!query.cursor) {
      await expireDue(app);
      await reviewDrivers(app, caller, user.orgId, await everyDriverId(app.db, user.orgId));
    }
    return app.readInTurn(caller, (db) => listExceptions(db, user, query));
  });

  const route = commandRoutes(app, { config: DISPATCHERS, result: z.object({ items: z.array(exception) }) });
  route('POST /exceptions/acknowledge', acknowledgeExceptions, {
    summary: 'Acknowledge exceptions, for every dispatcher',
    body: acknowledgeSchema,
  });

  app.every(HOUR, () => app.tryWrite((trx) => forgetEndedExceptions(trx, app.clock.steadyNow())));
}
