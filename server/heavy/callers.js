import { Refusal } from '../../domain/errors.js';
import { createTurns } from './turns.js';

// A refusal, so that it is not logged as a fault. Nobody is left to read it.
const GONE = new Refusal('rate_limited', 'The request was abandoned.');

/** The caller of work that no request waits for. A job that works for a firm passes `{owner: orgId, signal}`. */
export const THE_SERVER = { owner: 'server' };

/** Whose turn a request takes: its organisation's, or signed out its address's. `signal` aborts if it hangs up. */
export function callerOf({ request: { user, ip }, raw: response }) {
  const hangUp = new AbortController();
  if (response.closed) hangUp.abort(GONE);
  else response.once('close', () => response.writableEnded || hangUp.abort(GONE));
  return { owner: user?.orgId ?? ip, userId: user?.id, signal: hangUp.signal };
}

/** A `preHandler` for a route with large replies, which stay in memory until read: each user has `atOnce` under way. */
export function limitDownloads({ atOnce, mostWaiting }) {
  const inTurn = createTurns({ atOnce: Infinity, eachAtOnce: atOnce, mostWaiting });
  return (request, reply, proceed) => {
    const untilSent = () =>
      new Promise((resolve) => {
        reply.raw.once('close', resolve);
        proceed();
      });
    inTurn({ ...callerOf(reply), owner: request.user.id }, untilSent).catch(proceed);
  };
}
