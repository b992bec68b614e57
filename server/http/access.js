import { DISPATCH_ROLES, ROLES } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';
import { KEY_PREFIX, principalOfKey } from '../integrations/keys/principal.js';
import { bearerOf } from './bearer.js';

// A route's `config`. With none, a route is open to every signed-in user and API key, and to nobody else.
export const PUBLIC = { public: true };
export const DRIVERS = { roles: ['driver'] };
export const DISPATCHERS = { roles: DISPATCH_ROLES };
export const ADMINS = { roles: ['admin'] };
export const PEOPLE = { noKeys: true };

export function assertRole(principal, { roles = ROLES }) {
  if (!roles.includes(principal.role)) throw new Refusal('forbidden');
}

function assertAdmitted({ user, method, routeOptions: { config } }) {
  if (!user.keyAccess) return assertRole(user, config);
  if (config.noKeys || config.roles?.includes(user.role) === false)
    throw new Refusal('forbidden', 'An API key may not do this.');
  if (user.keyAccess !== 'write' && method !== 'GET' && method !== 'HEAD')
    throw new Refusal('forbidden', 'This API key may only read.');
}

/** Opens every route that a library's plugin goes on to add in this scope. */
export function makeScopePublic(scope) {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, ...PUBLIC };
  });
}

/** Sets `request.user` (a User as it is now, or an API key's principal) and a user's `request.signInId`, before the body is read. */
export function addAccessControl(app) {
  // Counted by user, never by address: a whole depot may share one.
  const perUser = app.throttle({ max: 3000, timeWindow: MINUTE, keyGenerator: (request) => request.user.id });

  app.decorateRequest('user', null);
  app.decorateRequest('signInId', null);

  async function identify(request) {
    const token = bearerOf(request);
    if (token?.startsWith(KEY_PREFIX)) {
      request.user = await principalOfKey(app, token);
      return;
    }
    const signInId = request.signInId ?? app.tokens.readSignIn(token)?.sid;
    request.user = signInId && (await app.signIns.userOf(signInId));
    if (!request.user) throw new Refusal('unauthenticated');
    request.signInId = signInId;
  }

  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public || request.is404) return;
    await identify(request);
    if (request.signInId) app.contacts.touch(request.user.id);
    await perUser.count(request, reply);
    assertAdmitted(request);
  });

  // A body can take minutes to arrive, and its sender may lose their rights meanwhile.
  app.addHook('preValidation', async (request) => {
    if (!request.user || request.body === undefined) return;
    await identify(request);
    assertAdmitted(request);
  });
}
