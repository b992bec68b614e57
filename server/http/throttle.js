import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../../domain/errors.js';

const KEYS_HELD = 50_000;

/**
 * `app.throttle({max, timeWindow, keyGenerator?})` gives `count(request, reply)`, which refuses with 429 past
 * the limit, and `refund(request)`, which takes one count back. The default key is the caller's address.
 */
export async function addThrottles(app) {
  await app.register(rateLimit, { global: false });

  app.decorate('throttle', (options) => {
    if (!app.config.rateLimits) return { count() {}, refund() {} };
    const limiter = app.createRateLimit({ cache: KEYS_HELD, ...options });
    return {
      async count(request, reply) {
        const { isExceeded, ttlInSeconds } = await limiter(request);
        if (!isExceeded) return;
        reply.header('retry-after', Math.max(1, ttlInSeconds));
        throw new Refusal('rate_limited');
      },
      refund: (request) => limiter(request, { refund: true }),
    };
  });
}
