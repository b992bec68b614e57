import Fastify from 'fastify';
import { Refusal } from '../domain/errors.js';
import authRoutes from './accounts/authRoutes.js';
import { createContacts } from './accounts/contacts.js';
import meRoutes from './accounts/meRoutes.js';
import orgRoutes from './accounts/orgRoutes.js';
import { createPasswords } from './accounts/passwords.js';
import { createSignIns } from './accounts/signIns.js';
import { createTokens } from './accounts/tokens.js';
import userRoutes from './accounts/userRoutes.js';
import { MINUTE, SECOND } from './clock.js';
import { watchClock } from './clockJumps.js';
import { openStore } from './db/store.js';
import erasingRoutes from './erasing/routes.js';
import { createEstimates } from './estimates/estimates.js';
import { createLegTimes } from './estimates/legTimes.js';
import estimateRoutes from './estimates/routes.js';
import exceptionRoutes from './exceptions/routes.js';
import downloadRoutes from './exports/downloadRoutes.js';
import fleetRoutes from './fleet/routes.js';
import formRoutes from './forms/routes.js';
import { createReadTurns } from './heavy/reads.js';
import { addAccessControl } from './http/access.js';
import { addBodyLimits } from './http/bodyLimits.js';
import { addCompression } from './http/compression.js';
import { sendError } from './http/errors.js';
import { addHeaders, stampTime } from './http/headers.js';
import healthRoute from './http/health.js';
import { addIdempotency } from './http/idempotency.js';
import { addPeriodicJobs } from './http/jobs.js';
import { loggerOptions } from './http/logging.js';
import { addThrottles } from './http/throttle.js';
import { SocketUpgradesOnly } from './http/upgrades.js';
import { addRequestChecks, ZOD_SCHEMAS } from './http/validation.js';
import importRoutes from './imports/routes.js';
import apiKeyRoutes from './integrations/keys/routes.js';
import webhookRoutes from './integrations/webhooks/routes.js';
import { createJobs } from './jobs/runner.js';
import { createLinks } from './links/links.js';
import linkRoutes from './links/routes.js';
import mediaRoutes from './media/routes.js';
import messageRoutes from './messages/routes.js';
import geocodeRoutes from './places/addresses/routes.js';
import { createMaps } from './places/map/currentMap.js';
import mapRoutes from './places/map/routes.js';
import { createRoads } from './places/roads/roads.js';
import roadRoutes from './places/roads/routes.js';
import { createReceipts } from './proofs/receipt/receipts.js';
import planningRoutes from './planning/routes.js';
import proofRoutes from './proofs/routes.js';
import pushService from './push/pushService.js';
import { createHub } from './realtime/hub.js';
import socketRoute from './realtime/socketRoute.js';
import { createDayMeasurer } from './reports/driverDays/measuring.js';
import reportRoutes from './reports/routes.js';
import roundRoutes from './rounds/routes.js';
import taskRoutes from './tasks/routes.js';
import tracking from './tracking/plugin.js';
import { createTrails } from './tracking/trails.js';
import browserApp from './web/browserApp.js';
import { addOpenApi } from './web/openApi.js';

const FEATURES = [
  healthRoute,
  socketRoute,
  authRoutes,
  meRoutes,
  userRoutes,
  orgRoutes,
  fleetRoutes,
  formRoutes,
  taskRoutes,
  roundRoutes,
  messageRoutes,
  pushService,
  tracking,
  mediaRoutes,
  proofRoutes,
  downloadRoutes,
  geocodeRoutes,
  mapRoutes,
  roadRoutes,
  estimateRoutes,
  importRoutes,
  planningRoutes,
  exceptionRoutes,
  reportRoutes,
  apiKeyRoutes,
  webhookRoutes,
  linkRoutes,
  erasingRoutes,
  browserApp,
];

/** What every feature finds on `app`. */
async function addServices(app, config) {
  const store = await openStore(config, app.log);
  // Close hooks run last to first, so the store outlives everything that uses it.
  app.addHook('onClose', store.close);
  app.decorate('config', config);
  app.decorate('clock', store.clock);
  app.decorate('db', store.db);
  app.decorate('longReads', store.longReads);
  app.decorate('readInTurn', createReadTurns(store));
  app.decorate('write', store.write);
  app.decorate('tryWrite', store.tryWrite);
  app.decorate('failedCommits', store.failedCommits);
  app.decorate('bus', store.bus);
  addPeriodicJobs(app);
  app.every(5 * SECOND, store.trimWal);
  app.decorate('hub', createHub(app.bus));
  app.decorate('passwords', createPasswords(app));
  app.decorate('tokens', await createTokens(app));
  app.decorate('signIns', createSignIns(app));
  app.decorate('contacts', createContacts(app));
  app.decorate('jobs', createJobs(app));
  app.decorate('links', createLinks(app));
  app.decorate('receiptOf', createReceipts(app));
  app.decorate('maps', await createMaps(app));
  app.decorate('roads', await createRoads(app));
  app.decorate('trails', createTrails(app));
  app.decorate('measureDays', createDayMeasurer(app));
  app.decorate('legs', createLegTimes(app));
  app.decorate('estimates', createEstimates(app));
  await watchClock(app);
}

/** The whole server, not yet listening. `extend(app)` may add hooks and routes ahead of the features. */
export async function buildApp(config, { https, extend } = {}) {
  const app = Fastify({
    http: { IncomingMessage: SocketUpgradesOnly },
    https: https && { ...https, IncomingMessage: SocketUpgradesOnly },
    logger: loggerOptions(config),
    trustProxy: config.trustProxy,
    frameworkErrors: (error, request, reply) => sendError(error, request, stampTime(reply)),
    schemaController: ZOD_SCHEMAS,
    return503OnClosing: false,
    // Long enough for a photo over a poor mobile link.
    requestTimeout: 5 * MINUTE,
    routerOptions: { maxParamLength: 200 },
  });
  await addServices(app, config);

  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  addRequestChecks(app);
  addIdempotency(app);
  await addHeaders(app);
  await addCompression(app);
  await addThrottles(app);
  await addOpenApi(app);
  await extend?.(app);
  addAccessControl(app);
  addBodyLimits(app);

  for (const feature of FEATURES) app.register(feature);
  return app;
}
