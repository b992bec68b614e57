import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';
import {
  digestOf,
  forgetOldReplies,
  packReplies,
  recallOrClaim,
  rememberReply,
} from './rememberedReplies.js';

const MAX_KEY_LENGTH = 255;

// What a retry may change, and passwords, of which no quick hash may be stored. `key` is a photo's, in `photoDetails`.
const NOT_COMPARED = new Set([
  ...['version', 'photoKey', 'photoKeys', 'key', 'signatureKey'],
  ...['password', 'currentPassword'],
]);

/** Of the parsed body, so that the order and spacing of its fields do not count. */
function digestOfBody(body) {
  // The answer to a photo question is one of the `photoKeys`.
  const photoKeys = new Set([body?.photoKeys].flat());
  const isCompared = (name, value) => !NOT_COMPARED.has(name) && !(name === 'value' && photoKeys.has(value));
  return digestOf(JSON.stringify(body ?? {}, (name, value) => (isCompared(name, value) ? value : undefined)));
}

/**
 * `return reply.write(job)`, or `reply.code(201).write(job)`: `app.write` for a signed-in JSON route.
 * The job's result is the reply, stored with its changes under the request's Idempotency-Key.
 * A token is never stored: `addToken(trx, result)` makes the reply from the result, at a repeat too.
 */
export function addIdempotency(app) {
  app.every(MINUTE, () => packReplies(app).then(() => forgetOldReplies(app)));

  app.decorateReply('write', async function (job, addToken) {
    const { headers, user, method, params, body, routeOptions } = this.request;
    const key = headers['idempotency-key'];
    if (!key) return app.write(addToken ? async (trx) => addToken(trx, await job(trx)) : job);
    if (key.length > MAX_KEY_LENGTH) {
      throw new Refusal('validation', `An Idempotency-Key can be ${MAX_KEY_LENGTH} characters at most.`);
    }
    // Not the URL itself: it has many spellings, and can be longer than an index entry.
    const id = [user.id, key, method, routeOptions.url, ...Object.values(params)].join(' ');
    const bodyDigest = digestOfBody(body);
    const firstReply = async (trx) => {
      const first = { id, reply: JSON.stringify(await job(trx)), status: this.statusCode };
      await rememberReply(trx, first);
      return first;
    };
    return app.write(async (trx) => {
      const earlier = await recallOrClaim(trx, id, bodyDigest);
      if (earlier?.bodyDigest && earlier.bodyDigest !== bodyDigest) throw new Refusal('key_reused');
      const { status, reply } = earlier ?? (await firstReply(trx));
      this.code(status).type('application/json; charset=utf-8');
      return addToken ? addToken(trx, JSON.parse(reply)) : reply;
    });
  });
}
