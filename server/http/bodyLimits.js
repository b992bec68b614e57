import { Refusal } from '../../domain/errors.js';

const KB = 1024;
const MB = 1024 * KB;
const PUBLIC_BODY_BYTES = 64 * KB;
const ARRIVING_BYTES_PER_USER = 64 * MB;
// Counted for a body that does not state its length: it may be an upload.
const UNSTATED_BYTES = 4 * MB;

/** Bodies are read into memory, so this bounds how much of it one stranger's request, or one user, can hold. */
export function addBodyLimits(app) {
  app.addHook('onRoute', (route) => {
    if (route.config?.public) route.bodyLimit = PUBLIC_BODY_BYTES;
  });
  if (!app.config.rateLimits) return;

  const arriving = new Map();
  function count(userId, bytes) {
    const total = (arriving.get(userId) ?? 0) + bytes;
    if (total > 0) arriving.set(userId, total);
    else arriving.delete(userId);
  }

  app.addHook('onRequest', async ({ user, headers }, reply) => {
    const bytes = headers['transfer-encoding'] ? UNSTATED_BYTES : Number(headers['content-length']);
    if (!user || !bytes || reply.raw.closed) return;
    if (arriving.get(user.id) >= ARRIVING_BYTES_PER_USER) {
      reply.header('retry-after', 1);
      throw new Refusal('rate_limited');
    }
    count(user.id, bytes);
    reply.raw.once('close', () => count(user.id, -bytes));
  });
}
