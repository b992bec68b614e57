import { Refusal } from '../../domain/errors.js';
import { DAY, HOUR } from '../clock.js';
import { prepared } from '../db/queries.js';

const KEPT_MS = 35 * DAY;
const MAX_KEY_LENGTH = 255;
const SWEEP_BATCH = 2000;

// On PostgreSQL this waits for another server that holds the same key to commit or give up.
const claim = prepared((db, $) =>
  db
    .insertInto('idempotency_keys')
    .values({ id: $.id, createdAt: $.now })
    .onConflict((conflict) => conflict.doNothing()),
);
const remember = prepared((db, $) =>
  db.updateTable('idempotency_keys').set({ status: $.status, reply: $.json }).where('id', '=', $.id),
);
const recall = prepared((db, $) =>
  db.selectFrom('idempotency_keys').select(['status', 'reply']).where('id', '=', $.id),
);

async function forgetOldKeys(app) {
  const old = app.db
    .selectFrom('idempotency_keys')
    .select('id')
    .where('createdAt', '<', app.clock.now() - KEPT_MS)
    .limit(SWEEP_BATCH);
  const { numDeletedRows } = await app.write((trx) =>
    trx.deleteFrom('idempotency_keys').where('id', 'in', old).executeTakeFirst(),
  );
  if (Number(numDeletedRows) === SWEEP_BATCH) await forgetOldKeys(app);
}

/**
 * `return reply.write(job)`, or `reply.code(201).write(job)`: `app.write` for a signed-in JSON route.
 * The job's result is the reply, stored with its changes under the request's Idempotency-Key.
 * A token is never stored: `addToken(trx, result)` makes the reply from the result, at a repeat too.
 */
export function addIdempotency(app) {
  app.every(HOUR, () => forgetOldKeys(app));

  app.decorateReply('write', async function (job, addToken = (_trx, result) => result) {
    const { headers, user, method, params, routeOptions } = this.request;
    const key = headers['idempotency-key'];
    if (!key) return app.write(async (trx) => addToken(trx, await job(trx)));
    if (key.length > MAX_KEY_LENGTH) {
      throw new Refusal('validation', `An Idempotency-Key can be ${MAX_KEY_LENGTH} characters at most.`);
    }
    // Not the URL itself: it has many spellings, and can be longer than an index entry.
    const id = [user.id, key, method, routeOptions.url, ...Object.values(params)].join(' ');
    const once = async (trx) => {
      const { numAffectedRows } = await claim(trx, { id, now: app.clock.now() });
      if (!numAffectedRows) return (await recall(trx, { id })).rows[0];
      const json = JSON.stringify(await job(trx));
      await remember(trx, { id, status: this.statusCode, json });
      return { status: this.statusCode, reply: json };
    };
    return app.write(async (trx) => {
      const { status, reply } = await once(trx);
      this.code(status);
      return addToken(trx, JSON.parse(reply));
    });
  });
}
