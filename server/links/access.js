import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { makeScopePublic } from '../http/access.js';
import { bearerOf } from '../http/bearer.js';

const ENDED = 'This link has ended, or is not complete.';

export const byLink = (request) => request.user.id;

/** All of a firm's customers take one user's turn, so that a crowd of them never holds up its board. */
export const asCustomers = (reply) => ({ ...callerOf(reply), userId: 'customers' });

/**
 * Opens this scope's routes to customers' links, and to nobody else. `request.user` is then the link,
 * whose role is `customer`, and `request.task` its stored Task.
 */
export function admitLinks(scope) {
  makeScopePublic(scope);
  scope.decorateRequest('task', null);
  const perLink = scope.throttle({ max: 120, timeWindow: MINUTE, keyGenerator: byLink });
  // Only these count by address: a mobile network puts many customers behind one.
  const misses = scope.throttle({ max: 30, timeWindow: MINUTE });

  scope.addHook('onRequest', async (request, reply) => {
    const inPath = request.params.token;
    const task = await scope.links.taskOf(inPath ?? bearerOf(request));
    if (!task) {
      await misses.count(request, reply);
      throw new Refusal(inPath === undefined ? 'unauthenticated' : 'not_found', ENDED);
    }
    request.task = task;
    request.user = { id: `link ${task.id}`, role: 'customer', orgId: task.orgId };
    await perLink.count(request, reply);
  });
}
