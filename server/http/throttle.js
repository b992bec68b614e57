import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';

const KEYS_HELD = 50_000;

/**
 * `app.throttle({max, timeWindow, keyGenerator?})` gives `count(request, reply)`, which refuses with 429 past
 * the limit, and `refund(request)`, which takes one count back. The default key is the caller's address.
 */
export async function addThrottles(app) {
  await app.register(rateLimit, { global: false });

  app.decorate('throttle', (options) => {
    if (!app.config.rateLimits) return { count() {}, refund() {} };
    const newLimiter = () => app.createRateLimit({ cache: KEYS_HELD, ...options });
    let limiter = newLimiter();
    return {
      async count(request, reply) {
        const { isExceeded, ttl, ttlInSeconds, timeWindow } = await limiter(request);
        if (!isExceeded) return;
        // The library counts by the system's clock. Once that is set back, a window would last until it had caught up.
        if (ttl > timeWindow + MINUTE) {
          limiter = newLimiter();
          return;
        }
        reply.header('retry-after', Math.max(1, ttlInSeconds));
        throw new Refusal('rate_limited');
      },
      refund: (request) => limiter(request, { refund: true }),
    };
  });
}
