import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '../clock.js';
import { commit, imported } from '../imports/imports.fixture.js';
import { startReceiver } from '../integrations/integrations.fixture.js';
import { linkClient } from '../links/links.fixture.js';
import { planned } from '../planning/plans.fixture.js';
import { PASSWORD, taskDetails } from './fixtures.js';
import { formWith, newPhoto, proofOf, upload } from './proofFixtures.js';
import { PRIVATE } from './world.js';

const unique = () => randomUUID().slice(0, 8);
const now = ({ server }) => toIso(server.clock.now());
const newGroup = ({ admin }) => admin.post('/groups', { name: unique() });
const newVehicle = ({ admin }) => admin.post('/vehicles', { registration: unique(), label: 'Van' });
const newForm = () => ({
  name: unique(),
  fields: [
    { kind: 'number', label: 'Cash', required: true, unit: 'EUR', min: 0, max: 500 },
    { kind: 'choice', label: 'Left with', options: ['Customer', 'Neighbour'] },
  ],
});
const newUser = () => ({ email: `${unique()}@example.com`, displayName: 'Pat', role: 'driver' });
const invitation = ({ admin }) => admin.post('/users', newUser());
export const newFix = (world) => ({
  lat: 53.123456,
  lng: -6.654321,
  accuracyM: 5,
  speedKmh: 30,
  at: now(world),
});

const onTask = (actions, more) => async (world) => {
  const { id, version, attempt, steps } = await world.taskAfter(...actions);
  return {
    params: { id, stepId: steps[0].id },
    body: { version, attempt, at: now(world), ...(await more?.(world)) },
  };
};
async function withdrawnTask({ org, admin }) {
  const { id, version } = await org.addTask();
  return admin.post(`/tasks/${id}/withdraw`, { version });
}
const newCost = () => ({ id: unique(), label: 'Toll', amountMinor: 190, currency: 'EUR' });
const onCost = (body) => async (world) => {
  const [{ id }, cost] = [await world.taskAfter('accept'), newCost()];
  await world.driver.post(`/tasks/${id}/costs`, cost);
  return { params: { id, costId: cost.id }, body };
};
const newRound = async (world) => ({
  driverId: world.driver.id,
  startAt: now(world),
  taskIds: [(await world.org.addTask(world.details())).id],
  start: { lat: 53.3, lng: -6.3, address: PRIVATE },
});
const onRound = (state, more) => async (world) => {
  const draft = await world.admin.post('/rounds', await newRound(world));
  const round = state === 'sent' ? await world.admin.post(`/rounds/${draft.id}/send`, draft) : draft;
  return { params: round, body: more && { version: round.version, ...(await more(world)) } };
};
async function newPlan(world) {
  const { driverId, startAt, taskIds } = await newRound(world);
  const endAt = toIso(Date.parse(startAt) + HOUR);
  return { taskIds, drivers: [{ driverId, startAt, endAt, capacity: 5 }], balance: true, seconds: 0.01 };
}
const onPlan = async (world) => ({
  params: { id: (world.planId ??= (await planned(world.admin, await newPlan(world))).id) },
});
const newImport = () => ({
  rows: [
    ['Reference', 'Coordinates', 'Date', 'Window', 'Quantity'],
    [unique(), '53.3, -6.2', 'today', '9-12', 2],
  ],
});
const onImport =
  (body) =>
  async ({ admin }) => ({
    params: { id: (await imported(admin, newImport())).id, line: 2 },
    body,
  });
const newKey = () => ({ name: unique(), access: 'read' });
/** In place of the earlier ones, since an organisation may have only a few. */
async function newWebhook(world) {
  world.receiver ??= await startReceiver();
  for (const { id } of (await world.admin.get('/webhooks')).items)
    await world.admin.delete(`/webhooks/${id}`);
  return { url: world.receiver.url, events: ['task.restored'], withLink: true };
}
const onWebhook = (body) => async (world) => {
  const { id } = await world.admin.post('/webhooks', await newWebhook(world));
  return { params: { id, deliveryId: (await world.admin.post(`/webhooks/${id}/test`)).id }, body };
};
const ofPodsTask = ({ pod }) => ({ params: { id: pod.taskId }, query: { limit: 5 } });
const page = () => ({ query: { limit: 5, cursor: '' } });
const filters = (world) => ({
  query: {
    ...page().query,
    ...{ status: 'accepted,failed', priority: 'normal', q: PRIVATE, assigneeId: '', from: '', to: '' },
    ...{ weekdays: '1,2,3,4,5,6,7', timeFrom: '00:00', timeTo: '23:59', timeZone: 'Europe/Dublin' },
    ...{ near: `${newFix(world).lat},${newFix(world).lng}`, maxKm: 500, needsAction: '', outstanding: '' },
    ...{ reference: '', roundId: '', finishedFrom: '', finishedTo: '', onTime: '' },
  },
});

const proofFilters = ({ driver }) => ({
  from: '',
  to: '',
  driverId: driver.id,
  flag: '',
  checked: false,
  q: PRIVATE,
});
const unchecking = ({ pod }) => ({ params: pod, body: { checked: false } });
const downloadOf = ({ colleague }) => ({ path: `/exports/proofs?driverId=${colleague.id}` });
const customerOf = ({ server, admin }, { id }) => linkClient(server, admin, id);

/** Points the world's link at a task that is delivered. */
async function afterDelivery(world) {
  const task = await world.taskAfter('accept', 'start');
  await world.driver.post('/pods', await proofOf(world.driver, task));
  world.link = await customerOf(world, task);
  return { params: { number: 1 } };
}

/** Points it at a task whose van shows. */
async function besideTheVan(world) {
  const driver = await world.org.addDriver();
  await world.admin.patch('/org', { linksShowVan: true, logoKey: await upload(world.admin) });
  await driver.patch('/me', { sharingLocation: true });
  world.link = await customerOf(world, await world.org.taskFor(driver, 'in_progress', world.details()));
  await driver.post('/positions', { positions: [newFix(world)] });
  return { query: { zoom: 12 } };
}

const SIGNED_IN = ['admin', 'dispatcher', 'driver', 'former', 'colleague', 'foreignAdmin', 'foreignDriver'];
export const ANYONE = [...SIGNED_IN, 'signedOut', 'deactivated', 'link', 'endedLink'];
const DISPATCH = ['admin', 'dispatcher'];
const READERS = [...DISPATCH, 'driver'];
// These act on the caller's own organisation, whichever it is.
const ANY_ADMIN = ['admin', 'foreignAdmin'];
const ANY_DISPATCH = [...ANY_ADMIN, 'dispatcher'];
const ANY_DRIVER = ['driver', 'former', 'colleague', 'foreignDriver'];

/**
 * Every route: who may succeed with it, and `async (world) => {params, query, body}` for a request that does.
 * Kept apart from the routes' own declarations, so that the two check each other.
 */
export const ROUTES = {
  'GET /': [ANYONE],
  'GET /app': [ANYONE],
  'GET /app/*': [ANYONE, () => ({ params: { '*': 'tasks' } })],
  'GET /health': [ANYONE],
  'GET /server-info': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /docs/': [ANYONE],
  'GET /docs/json': [ANYONE],
  'GET /docs/yaml': [ANYONE],
  'GET /docs/static/index.html': [ANYONE],
  'GET /docs/static/swagger-initializer.js': [ANYONE],
  'GET /docs/static/*': [ANYONE, () => ({ params: { '*': 'index.css' } })],
  'GET /basemap/shapes.json': [ANYONE],
  'POST /setup': [
    [],
    ({ server }) => ({
      body: {
        ...newUser(),
        setupToken: server.app.tokens.forSetup,
        orgName: 'Two',
        timeZone: 'UTC',
        password: PASSWORD,
      },
    }),
  ],
  'POST /demo-requests': [
    ANYONE,
    () => ({ body: { name: 'Pat', company: 'Zed', fleetSize: 5, email: 'pat@example.com', country: 'IE' } }),
  ],
  'POST /auth/login': [
    ANYONE,
    ({ colleague }) => ({ body: { email: colleague.user.email, password: PASSWORD } }),
  ],
  'POST /auth/invite/preview': [
    ANYONE,
    async (world) => ({ body: { inviteToken: (await invitation(world)).inviteToken } }),
  ],
  'POST /auth/invite': [
    ANYONE,
    async (world) => ({ body: { inviteToken: (await invitation(world)).inviteToken, password: PASSWORD } }),
  ],
  'POST /auth/refresh': [SIGNED_IN],
  'POST /auth/socket-token': [SIGNED_IN],
  'POST /auth/logout': [SIGNED_IN],
  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, (world) => ({ body: { pushEnabled: true, at: now(world) } })],
  'POST /me/password': [SIGNED_IN, () => ({ body: { currentPassword: PASSWORD, password: PASSWORD } })],
  'PUT /me/location': [ANY_DRIVER, () => ({ body: { locationState: 'ok' } })],
  'GET /org': [SIGNED_IN],
  'PATCH /org': [ANY_ADMIN, () => ({ body: { name: 'Acme', timeZone: 'UTC', positionRetentionDays: 90 } })],
  'GET /users': [ANY_DISPATCH, page],
  'POST /users': [ANY_ADMIN, () => ({ body: { ...newUser(), groupIds: [] } })],
  'PATCH /users/:id': [
    ['admin'],
    async (world) => ({
      params: (await invitation(world)).user,
      body: { displayName: 'Sam', role: 'dispatcher', active: true, groupIds: [(await newGroup(world)).id] },
    }),
  ],
  'POST /users/:id/invite': [['admin'], ({ colleague }) => ({ params: colleague })],
  'GET /users/:id/trail': [
    DISPATCH,
    ({ driver }) => ({ params: driver, query: { from: '', to: '', raw: true } }),
  ],
  'GET /groups': [SIGNED_IN, page],
  'POST /groups': [ANY_ADMIN, () => ({ body: { name: unique() } })],
  'PATCH /groups/:id': [
    ['admin'],
    async (world) => ({ params: await newGroup(world), body: { name: unique() } }),
  ],
  'DELETE /groups/:id': [['admin'], async (world) => ({ params: await newGroup(world) })],
  'GET /vehicles': [SIGNED_IN, page],
  'POST /vehicles': [ANY_ADMIN, () => ({ body: { registration: unique(), label: 'Van', active: true } })],
  'PATCH /vehicles/:id': [
    ['admin'],
    async (world) => ({ params: await newVehicle(world), body: { registration: unique(), label: 'Lorry' } }),
  ],
  'GET /forms': [ANY_DISPATCH, page],
  'POST /forms': [ANY_ADMIN, () => ({ body: newForm() })],
  'PATCH /forms/:id': [
    ['admin'],
    async ({ admin }) => ({
      params: await admin.post('/forms', newForm()),
      body: { ...newForm(), active: true },
    }),
  ],
  'GET /tasks': [SIGNED_IN, filters],
  'GET /history': [SIGNED_IN, filters],
  'GET /activity': [
    ANY_DISPATCH,
    ({ driver }) => ({ query: { ...page().query, actorId: driver.id, from: '', to: '' } }),
  ],
  'POST /tasks': [
    ANY_DISPATCH,
    ({ server, details }) => ({
      body: taskDetails(server.clock.now(), {
        ...details(),
        title: 'New',
        address: 'Here',
        customerPhone: '1',
        instructions: 'Knock',
      }),
    }),
  ],
  'GET /tasks/:id': [READERS, (world) => ({ ...ofPodsTask(world), query: { attempt: '' } })],
  'GET /tasks/:id/events': [READERS, ofPodsTask],
  'GET /tasks/:id/pods': [READERS, ofPodsTask],
  'PATCH /tasks/:id': [
    DISPATCH,
    onTask([], ({ server, details }) => taskDetails(server.clock.now(), details())),
  ],
  'POST /tasks/:id/reassign': [
    DISPATCH,
    onTask([], ({ driver }) => ({ assigneeId: driver.id, note: 'Again' })),
  ],
  'POST /tasks/:id/withdraw': [DISPATCH, onTask([], () => ({ note: 'A mistake' }))],
  'POST /tasks/:id/erase': [['admin'], async (world) => ({ params: await withdrawnTask(world) })],
  'POST /erasures': [ANY_ADMIN, () => ({ body: { taskIds: [] } })],
  'GET /erasures/:id': [
    ['admin'],
    async ({ admin }) => ({ params: await admin.post('/erasures', { taskIds: [] }) }),
  ],
  'GET /erasures/preview': [ANY_ADMIN, () => ({ query: { q: PRIVATE, taskId: '' } })],
  'GET /erasures/due': [ANY_ADMIN, () => ({ query: { days: 30 } })],
  'GET /erased-tasks': [SIGNED_IN, () => ({ query: { ...page().query, since: '' } })],
  'POST /tasks/:id/accept': [['driver'], onTask([])],
  'POST /tasks/:id/reject': [['driver'], onTask([], () => ({ reason: 'other', note: 'Too far' }))],
  'POST /tasks/:id/start': [
    ['driver'],
    onTask(['accept'], ({ driver }) => ({ vehicleId: driver.user.vehicleId })),
  ],
  'POST /tasks/:id/fail': [
    ['driver'],
    onTask(['accept', 'start'], async ({ driver }) => ({
      reason: 'damaged',
      photoKeys: [await upload(driver)],
    })),
  ],
  'PUT /tasks/:id/steps/:stepId': [['driver'], onTask(['accept', 'start'], () => ({ done: true }))],
  'POST /tasks/:id/costs': [['driver'], onTask(['accept', 'start'], newCost)],
  'PUT /tasks/:id/costs/:costId': [READERS, onCost({ label: 'Toll', amountMinor: 19, currency: 'EUR' })],
  'DELETE /tasks/:id/costs/:costId': [READERS, onCost()],
  'GET /tasks/:id/late-records': [READERS, ({ pod }) => ({ params: { id: pod.taskId } })],
  'POST /tasks/:id/late-records': [
    ['driver', 'former'],
    async (world) => ({
      params: { id: (await world.taskAfter()).id },
      body: { id: unique(), kind: 'cost', attempt: 1, at: now(world), cost: newCost() },
    }),
  ],
  'POST /tasks/:id/late-records/:recordId/review': [
    DISPATCH,
    async ({ taskAfter, former }) => {
      const { id } = await taskAfter();
      const record = await former.post(`/tasks/${id}/late-records`, { kind: 'cost', cost: newCost() });
      const cost = { label: 'Toll', amountMinor: 19, currency: 'EUR' };
      return { params: { id, recordId: record.id }, body: { decision: 'accept', cost } };
    },
  ],
  'POST /tasks/seen': [ANY_DRIVER, ({ pod }) => ({ body: { ids: [pod.taskId] } })],
  // Another organisation's dispatcher is answered too, with `not_found` for each task.
  'POST /tasks/bulk': [
    ANY_DISPATCH,
    async ({ org }) => ({
      body: { action: 'move', days: 1, tasks: [{ id: (await org.addTask()).id, version: 1 }] },
    }),
  ],
  'GET /rounds': [
    SIGNED_IN,
    (world) => ({
      query: { ...page().query, from: now(world), to: '', driverId: world.driver.id, outstanding: true },
    }),
  ],
  'POST /rounds': [DISPATCH, async (world) => ({ body: await newRound(world) })],
  'GET /rounds/:id': [READERS, onRound('sent')],
  'PATCH /rounds/:id': [DISPATCH, onRound('sent', newRound)],
  'DELETE /rounds/:id': [DISPATCH, onRound('draft')],
  'POST /rounds/:id/send': [DISPATCH, onRound('draft', () => ({}))],
  'POST /rounds/:id/accept': [['driver'], onRound('sent', (world) => ({ at: now(world) }))],
  'POST /rounds/arrange': [
    DISPATCH,
    async (world) => {
      const { id, version, stops } = (await onRound('sent')(world)).params;
      const returns = [{ taskId: stops[0].taskId }];
      return { body: { rounds: [{ id, version, taskIds: [] }, await newRound(world)], returns } };
    },
  ],
  'GET /rounds/:id/best-order': [DISPATCH, onRound('sent')],
  'POST /imports': [ANY_DISPATCH, () => ({ body: { ...newImport(), date: '2030-01-31', name: 'Pasted' } })],
  'GET /imports': [ANY_DISPATCH, () => ({ query: { ...page().query, needsAction: true } })],
  'GET /imports/:id': [DISPATCH, onImport()],
  'PATCH /imports/:id': [DISPATCH, onImport({ date: '2030-01-31', dateOrder: 'dmy', headerLine: 1 })],
  'DELETE /imports/:id': [DISPATCH, onImport()],
  'GET /imports/:id/rows': [
    DISPATCH,
    async (world) => ({
      ...(await onImport()(world)),
      query: { ...page().query, state: 'ready', outcome: '' },
    }),
  ],
  'PATCH /imports/:id/rows/:line': [
    DISPATCH,
    onImport({
      cells: [{ field: 'window', value: '8h-10h' }],
      pin: { lat: 53.3, lng: -6.3 },
      confirmed: true,
    }),
  ],
  'POST /imports/:id/confirm': [DISPATCH, onImport({ lines: [2] })],
  'POST /imports/:id/skip': [DISPATCH, onImport({ lines: [2] })],
  'POST /imports/:id/commit': [DISPATCH, onImport()],
  'POST /imports/:id/undo': [
    DISPATCH,
    async ({ admin }) => ({ params: { id: (await commit(admin, await imported(admin, newImport()))).id } }),
  ],
  'GET /exports/imports/:id': [DISPATCH, onImport()],
  'GET /exports/import-template': [ANY_DISPATCH],
  'GET /reports/:kind': [
    ANY_DISPATCH,
    ({ driver }) => ({
      params: { kind: 'tasks' },
      query: { ...page().query, from: '', to: '', driverId: driver.id, format: 'csv', label: '', sku: '' },
    }),
  ],
  'GET /plans/setup': [ANY_DISPATCH, () => ({ query: { date: '2030-01-31' } })],
  'POST /plans': [DISPATCH, async (world) => ({ body: await newPlan(world) })],
  'GET /plans/:id': [DISPATCH, onPlan],
  'POST /plans/:id/stop': [DISPATCH, onPlan],
  'POST /plans/:id/apply': [DISPATCH, onPlan],
  'GET /tasks/:id/suggestions': [DISPATCH, ({ pod }) => ({ params: { id: pod.taskId } })],
  'POST /tasks/:id/place': [
    DISPATCH,
    onTask([], ({ driver }) => ({ driverId: driver.id, note: 'On your way' })),
  ],
  'POST /messages/broadcast': [ANY_DISPATCH, () => ({ body: { text: 'The bridge is shut', onShift: true } })],
  'GET /threads': [SIGNED_IN, page],
  'GET /threads/:driverId/messages': [
    READERS,
    ({ driver }) => ({ ...page(), params: { driverId: driver.id } }),
  ],
  'POST /threads/:driverId/read': [READERS, ({ driver }) => ({ params: { driverId: driver.id } })],
  'POST /messages': [
    READERS,
    ({ driver, pod }) => ({ body: { threadId: driver.id, text: 'Hi', taskId: pod.taskId } }),
  ],
  'POST /positions': [ANY_DRIVER, (world) => ({ body: { positions: [newFix(world)] } })],
  'GET /positions': [ANY_DISPATCH],
  'POST /media': [SIGNED_IN, async () => ({ body: formWith(await newPhoto()) })],
  'GET /media/:key': [
    READERS,
    ({ pod }) => ({ params: { key: pod.photoKeys[0] }, query: { size: 'thumb' } }),
  ],
  // A former holder may send a proof too, but only of photos that they uploaded.
  'POST /pods': [
    ['driver'],
    async (world) => {
      const task = await world.taskAfter('accept', 'start');
      const proof = await proofOf(world.driver, task, {
        accuracyM: 5,
        signerName: 'Pat',
        note: 'At the door',
      });
      const photoDetails = [
        { key: proof.photoKeys[0], takenAt: now(world), caption: 'Door', ...newFix(world) },
      ];
      const delivered = [{ stockLineId: task.stock[0].id, deliveredQty: 1, reason: 'Torn' }];
      return {
        body: {
          ...proof,
          photoDetails,
          delivered,
          doneSteps: [{ id: task.steps[0].id, doneAt: now(world) }],
        },
      };
    },
  ],
  'GET /pods/:id': [READERS, ({ pod }) => ({ params: pod })],
  'GET /pods/:id/pdf': [READERS, ({ pod }) => ({ params: pod, query: { copy: 'customer' } })],
  'GET /tasks/:id/pdf': [
    DISPATCH,
    async ({ taskAfter, driver }) => {
      const { id, version, attempt } = await taskAfter('accept', 'start');
      await driver.post(`/tasks/${id}/fail`, { version, reason: 'refused' });
      return { params: { id }, query: { attempt, copy: 'full' } };
    },
  ],
  'GET /pods': [ANY_DISPATCH, (world) => ({ query: { ...page().query, ...proofFilters(world) } })],
  'GET /outcomes': [
    ANY_DISPATCH,
    (world) => ({ query: { ...page().query, ...proofFilters(world), kind: 'all', ids: world.pod.id } }),
  ],
  'POST /pods/:id/check': [DISPATCH, unchecking],
  'POST /outcomes/:id/check': [DISPATCH, unchecking],
  'GET /exports/proofs': [ANY_DISPATCH, ({ pod }) => ({ query: { ids: pod.id, copy: 'customer' } })],
  'POST /exports/proofs/preview': [ANY_DISPATCH, ({ pod }) => ({ body: { ids: pod.id, flag: 'any' } })],
  'POST /downloads': [ANY_DISPATCH, (world) => ({ body: downloadOf(world) })],
  'GET /downloads/:token': [
    ANYONE,
    async (world) => ({
      params: { token: (await world.admin.post('/downloads', downloadOf(world))).path.split('/')[2] },
    }),
  ],
  'POST /pods/:id/review': [
    DISPATCH,
    async ({ newPod }) => ({ params: await newPod(), body: { decision: 'accept' } }),
  ],
  'POST /pods/:id/additions': [
    ['driver'],
    (world) => ({ params: world.pod, body: { note: 'Left', requestId: unique(), at: now(world) } }),
  ],
  'POST /pods/:id/photo-requests': [
    DISPATCH,
    async ({ newPod }) => ({ params: await newPod(), body: { note: PRIVATE } }),
  ],
  'DELETE /pods/:id/photo-requests/:requestId': [
    DISPATCH,
    async ({ admin, pod }) => {
      const path = `/pods/${pod.id}`;
      const { photoRequest } = await admin.get(path);
      const { id } = photoRequest ?? (await admin.post(`${path}/photo-requests`, {})).photoRequest;
      return { params: { id: pod.id, requestId: id } };
    },
  ],
  'GET /photo-requests': [ANY_DRIVER, page],
  // An admin may too, but only with photos that they uploaded.
  'POST /tasks/:id/paper-proof': [
    ['dispatcher'],
    onTask([], async (world) => ({
      photoKeys: [await upload(world.dispatcher)],
      reason: 'Flat battery',
      signerName: 'Pat',
      driverId: world.former.id,
      deliveredAt: now(world),
    })),
  ],
  'GET /api-keys': [ANY_ADMIN, page],
  'POST /api-keys': [ANY_ADMIN, () => ({ body: newKey() })],
  'DELETE /api-keys/:id': [
    ['admin'],
    async ({ admin }) => ({ params: await admin.post('/api-keys', newKey()) }),
  ],
  'GET /webhooks': [ANY_ADMIN, page],
  'POST /webhooks': [ANY_ADMIN, async (world) => ({ body: await newWebhook(world) })],
  'PATCH /webhooks/:id': [['admin'], onWebhook({ events: ['task.expired'], withLink: false })],
  'GET /webhooks/:id/deliveries': [
    ['admin'],
    async (world) => ({ ...(await onWebhook()(world)), query: { ...page().query, state: 'delivered' } }),
  ],
  'POST /webhooks/:id/test': [['admin'], onWebhook()],
  'POST /webhooks/:id/retry': [['admin'], onWebhook()],
  'POST /webhooks/:id/deliveries/:deliveryId/retry': [['admin'], onWebhook()],
  'DELETE /webhooks/:id': [['admin'], onWebhook()],
  'POST /tasks/:id/link': [READERS, ofPodsTask],
  'DELETE /tasks/:id/link': [DISPATCH, async ({ taskAfter }) => ({ params: await taskAfter() })],
  'GET /delivery': [ANYONE],
  'GET /delivery/*': [ANYONE, () => ({ params: { '*': 'page.js' } })],
  'GET /track/:token': [ANYONE, ({ link }) => ({ params: { token: link.token } })],
  'GET /link': [['link']],
  'GET /link/photos/:number': [['link'], afterDelivery],
  'GET /link/receipt': [['link'], afterDelivery],
  'GET /link/logo': [['link'], besideTheVan],
  'GET /link/streets': [['link'], besideTheVan],
  'GET /geocode': [ANY_DISPATCH, () => ({ query: { q: '1 Confi' } })],
  'GET /legs': [SIGNED_IN, () => ({ query: { through: '53.3,-6.2;53.4,-6.3;53.3,-6.3' } })],
  'GET /directions': [SIGNED_IN, () => ({ query: { from: '53.3,-6.2', to: '53.4,-6.3' } })],
  'GET /estimates': [SIGNED_IN],
  'GET /exceptions': [ANY_DISPATCH, page],
  'POST /exceptions/acknowledge': [ANY_DISPATCH, () => ({ body: { ids: [randomUUID()] } })],
  'GET /basemap': [SIGNED_IN],
  'GET /basemap/tiles/:mapId/:z/:x/:y': [ANYONE, () => ({ params: { mapId: 'any', z: 1, x: 1, y: 0 } })],
  'GET /map': [SIGNED_IN],
  'GET /map/status': [ANY_ADMIN],
  // Nobody may here, where the server holds several organisations.
  'PUT /map/uploads/:id': [[], () => ({ params: { id: randomUUID() }, query: { size: 9, offset: 0 } })],
  'POST /map/uploads/:id/import': [
    [],
    () => ({ params: { id: randomUUID() }, body: { name: 'a', size: 9 } }),
  ],
};

/** A request to `route` that succeeds for those who may make it, as `{method, url, params, query, body}`. */
export async function sampleOf(route, world) {
  const [method, url] = route.split(' ');
  return { method, url, params: {}, query: {}, ...(await ROUTES[route][1]?.(world)) };
}

export const pathOf = ({ url, params, query }) =>
  `${url.replace(/:(\w+)|\*/g, (star, name) => params[name ?? star])}?${new URLSearchParams(query)}`;
