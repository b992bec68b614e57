import { Refusal } from '../../domain/errors.js';
import { MINUTE } from '../clock.js';
import { newId } from '../db/ids.js';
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

/** What a request is remembered by, as `{id, bodyDigest}`; or null if it has no Idempotency-Key. */
function repeatKeyOf({ headers, user, method, params, body, routeOptions }) {
  const key = headers['idempotency-key'];
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    throw new Refusal('validation', `An Idempotency-Key can be ${MAX_KEY_LENGTH} characters at most.`);
  }
  // Not the URL itself: it has many spellings, and can be longer than an index entry.
  const id = [user.id, key, method, routeOptions.url, ...Object.values(params)].join(' ');
  return { id, bodyDigest: digestOfBody(body) };
}

/** Runs `job` unless it has run under this key. Gives the first run's `{status, reply}`, its reply as JSON. */
async function once(trx, { id, bodyDigest }, job, httpReply) {
  const earlier = await recallOrClaim(trx, id, bodyDigest);
  if (earlier?.bodyDigest && earlier.bodyDigest !== bodyDigest) throw new Refusal('key_reused');
  if (earlier) return earlier;
  const first = { id, reply: JSON.stringify(await job(trx)), status: httpReply.statusCode };
  await rememberReply(trx, first);
  return first;
}

export function addIdempotency(app) {
  app.every(MINUTE, () => packReplies(app).then(() => forgetOldReplies(app)));

  /**
   * `return reply.write(job)`, or `reply.code(201).write(job)`: `app.write` for a signed-in JSON route.
   * The job's result is the reply, stored with its changes under the request's Idempotency-Key.
   * A token is never stored: `addToken(trx, result)` makes the reply from the result, at a repeat too.
   */
  app.decorateReply('write', async function (job, addToken) {
    const key = repeatKeyOf(this.request);
    if (!key) return app.write(addToken ? async (trx) => addToken(trx, await job(trx)) : job);
    return app.write(async (trx) => {
      const { status, reply } = await once(trx, key, job, this);
      this.code(status).type('application/json; charset=utf-8');
      return addToken ? addToken(trx, JSON.parse(reply)) : reply;
    });
  });

  /**
   * Commits `job(trx, someItems, {id, done})` for `size` items at a time, and joins the lists that it gives. Each part
   * is remembered by itself, so a repeat carries on where a crash stopped. `id` names the whole, at a repeat too.
   */
  app.decorateReply('writeInParts', async function (items, size, job) {
    const key = repeatKeyOf(this.request);
    const id = key ? digestOf(key.id) : newId();
    const results = [];
    for (let start = 0; start < items.length; start += size) {
      const part = (trx) =>
        job(trx, items.slice(start, start + size), { id, done: start + size >= items.length });
      const remembered = async (trx) =>
        JSON.parse((await once(trx, { ...key, id: `${key.id} ${start}` }, part, this)).reply);
      // Writes that waited for the last part commit now, and not together with the next.
      if (start > 0) await app.write(() => {});
      results.push(...(await app.write(key ? remembered : part)));
    }
    return results;
  });
}
