import { applySchema, placementSchema, planSchema, planSetupQuery } from '../../domain/planning/schemas.js';
import { HOUR } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { createThreads } from '../heavy/threads.js';
import { createTurns } from '../heavy/turns.js';
import { DISPATCHERS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import { task as taskReply } from '../http/replies.js';
import { withLegs } from '../rounds/legs.js';
import { findRound } from '../rounds/queries.js';
import { readable } from '../tasks/guards.js';
import { findTask } from '../tasks/queries.js';
import { findBestOrder } from './bestOrder.js';
import { applyPlan, createPlan, forgetOldPlans, placeTask, PLAN_JOB, stopPlan } from './commands.js';
import { makePlan } from './makePlan.js';
import { findPlan, planView } from './queries.js';
import * as replies from './replies.js';
import { planSetup } from './setup.js';
import { suggestDrivers } from './suggestions.js';

const PLANS_AT_ONCE = 3;
const ORDERS_AT_ONCE = 1;

export default async function planningRoutes(app) {
  const search = createThreads(app, new URL('./solverThread.js', import.meta.url), {
    count: PLANS_AT_ONCE + ORDERS_AT_ONCE,
    heapMb: 128,
  });
  const inTurn = createTurns({ atOnce: ORDERS_AT_ONCE, mostWaiting: 100 });
  app.jobs.handle(PLAN_JOB, (job, work) => makePlan(app, search, job, work), {
    atOnce: PLANS_AT_ONCE,
    eachAtOnce: PLANS_AT_ONCE - 1,
    maxAttempts: 3,
  });
  app.every(HOUR, () => app.write(forgetOldPlans));

  const around = (user, write) =>
    withLegs(app, user.orgId, (legsOf) => write({ legsOf, hasRoads: app.roads.covers }));
  const giving = (result) => commandRoutes(app, { config: DISPATCHERS, around, result });
  const read = (url, result, schema, handler) =>
    app.get(url, { config: DISPATCHERS, schema: { ...schema, response: { 200: result } } }, handler);

  read(
    '/plans/setup',
    replies.setup,
    { summary: 'A day’s unplanned tasks, and the drivers’ usual hours', querystring: planSetupQuery },
    ({ user, query }, reply) =>
      app.readInTurn(callerOf(reply), (db) => planSetup(db, user, { ...query, now: app.clock.now() })),
  );
  giving(replies.plan)('POST /plans', createPlan, {
    summary: 'Begin to plan rounds',
    body: planSchema,
    status: 201,
  });
  read(
    '/plans/:id',
    replies.plan,
    { summary: 'A plan’s progress or its proposal' },
    async ({ user, params }) => planView(app.db, await findPlan(app.db, user, params.id)),
  );
  giving(replies.plan)('POST /plans/:id/stop', stopPlan, {
    summary: 'End the search, and keep the best so far',
  });
  giving(replies.applied)('POST /plans/:id/apply', applyPlan, {
    summary: 'Make the proposed rounds, as drafts unless they are to be sent',
    body: applySchema,
  });

  read(
    '/rounds/:id/best-order',
    replies.bestOrder,
    { summary: 'The best order for a round’s stops that are not yet started' },
    async ({ user, params }, reply) => {
      const [caller, round] = [callerOf(reply), await findRound(app.db, user, params.id)];
      return inTurn(caller, () => findBestOrder(app, search, caller, round));
    },
  );

  read(
    '/tasks/:id/suggestions',
    replies.suggestions,
    { summary: 'The three drivers to whose day a task adds least' },
    async ({ user, params }, reply) => ({
      items: await suggestDrivers(app, callerOf(reply), readable(user, await findTask(app, params.id))),
    }),
  );
  giving(taskReply)('POST /tasks/:id/place', placeTask, {
    summary: 'Give a task to a driver, at a place in their round',
    body: placementSchema,
  });
}
