// A reply is stored as it is, with its write. Later, replies are compressed together, since those to one user
// mostly repeat each other. That keeps the work out of the write.
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { DAY, HOUR } from '../clock.js';
import { bulkInsert, idList, inBatches } from '../db/bulk.js';
import { newId } from '../db/ids.js';
import { locked, placeholdersFor, prepared } from '../db/queries.js';

const KEPT_MS = 35 * DAY;
const UNPACKED_MS = HOUR;
const MOST_UNPACKED = 1000;
const PACK_SIZE = 128;

const compress = promisify(zlib.brotliCompress);
const decompress = promisify(zlib.brotliDecompress);
const QUICKLY = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 4 } };
const unpack = ({ replies }) => JSON.parse(zlib.brotliDecompressSync(replies));

export const digestOf = (text) => hash('sha256', text, 'base64url').slice(0, 20);

// On PostgreSQL this waits for another server that holds the same key to commit or give up.
const insertKey = prepared((db) =>
  db
    .insertInto('idempotency_keys')
    .values(placeholdersFor(['id', 'bodyDigest', 'createdAt']))
    .onConflict((conflict) => conflict.doNothing()),
);
const selectPack = prepared((db, $) =>
  db
    .selectFrom('packed_keys')
    .innerJoin('reply_packs', 'reply_packs.id', 'packId')
    .select('replies')
    .where('packed_keys.id', '=', $.digest),
);
const insertPackedKeys = bulkInsert('packed_keys', ['id', 'packId'], (conflict) => conflict.doNothing());

export const rememberReply = prepared((db, $) =>
  db
    .updateTable('idempotency_keys')
    .set(placeholdersFor(['status', 'reply']))
    .where('id', '=', $.id),
);

const deleteRows = (trx, table, ids) =>
  trx
    .deleteFrom(table)
    .where('id', 'in', idList(trx, JSON.stringify(ids)))
    .execute();

const lockRows = (trx, table, ids) =>
  locked(
    trx,
    trx
      .selectFrom(table)
      .selectAll()
      .where('id', 'in', idList(trx, JSON.stringify(ids))),
  ).execute();

/** Gives the `{status, reply, bodyDigest}` remembered under `id`, or else holds `id` for `rememberReply`. */
export async function recallOrClaim(trx, id, bodyDigest) {
  const { numAffectedRows } = await insertKey(trx, { id, bodyDigest, createdAt: trx.now() });
  if (!numAffectedRows) {
    const row = await trx.selectFrom('idempotency_keys').selectAll().where('id', '=', id).executeTakeFirst();
    // Another server may have packed it in between.
    return row ?? recallOrClaim(trx, id, bodyDigest);
  }
  const digest = digestOf(id);
  const [pack] = (await selectPack(trx, { digest })).rows;
  if (!pack) return undefined;
  await deleteRows(trx, 'idempotency_keys', [id]);
  return unpack(pack)[digest];
}

async function storePack({ write }, rows) {
  const entries = rows.map(({ id, status, reply, bodyDigest }) => [
    digestOf(id),
    { status, reply, bodyDigest },
  ]);
  const pack = {
    id: newId(),
    lastAt: Math.max(...rows.map((row) => row.createdAt)),
    replies: await compress(JSON.stringify(Object.fromEntries(entries)), QUICKLY),
  };
  await write(async (trx) => {
    // A reply may have been rewritten since it was read.
    const ids = rows.map(({ id }) => id);
    const latest = new Map(
      (await lockRows(trx, 'idempotency_keys', ids)).map(({ id, reply }) => [id, reply]),
    );
    if (rows.some(({ id, reply }) => latest.get(id) !== reply)) return;
    await deleteRows(trx, 'idempotency_keys', ids);
    await trx.insertInto('reply_packs').values(pack).execute();
    await insertPackedKeys(
      trx,
      entries.flatMap(([digest]) => [digest, pack.id]),
    );
  });
}

/** Once many replies wait, or one has waited long, packs them all. An id begins with its user's. */
export async function packReplies(app) {
  const now = app.clock.now();
  const waiting = app.db.selectFrom('idempotency_keys');
  const { count, oldest } = await waiting
    .select(({ fn }) => [fn.countAll().as('count'), fn.min('createdAt').as('oldest')])
    .executeTakeFirst();
  if (count < MOST_UNPACKED && oldest > now - UNPACKED_MS) return;
  let after = '';
  for (let left = count; left > 0 && app.server.listening; left -= PACK_SIZE) {
    const rows = await waiting.selectAll().where('id', '>', after).orderBy('id').limit(PACK_SIZE).execute();
    if (rows.length === 0) return;
    await storePack(app, rows);
    after = rows.at(-1).id;
  }
}

export async function forgetOldReplies({ db, clock, write }) {
  const old = db
    .selectFrom('reply_packs')
    .selectAll()
    .where('lastAt', '<', clock.steadyNow() - KEPT_MS)
    .limit(1);
  for (let pack; (pack = await old.executeTakeFirst());) {
    await write(async (trx) => {
      await deleteRows(trx, 'packed_keys', Object.keys(unpack(pack)));
      await deleteRows(trx, 'reply_packs', [pack.id]);
    });
  }
}

/**
 * Puts `rewrite(reply)` in place of each reply whose JSON it `concerns`. Packs come last, so that a reply which is
 * packed meanwhile is met there.
 */
export async function rewriteReplies({ longReads, write }, { concerns, rewrite }) {
  const rewritten = (json) => (json && concerns(json) ? JSON.stringify(rewrite(JSON.parse(json))) : json);
  const change = (table, { id }, columnsFrom) =>
    write(async (trx) => {
      for (const row of await lockRows(trx, table, [id]))
        await trx.updateTable(table).set(columnsFrom(row)).where('id', '=', id).execute();
    });
  function repack(pack) {
    const entries = unpack(pack);
    for (const entry of Object.values(entries)) entry.reply = rewritten(entry.reply);
    return { replies: zlib.brotliCompressSync(JSON.stringify(entries), QUICKLY) };
  }

  for await (const row of inBatches(longReads.selectFrom('idempotency_keys').selectAll()))
    if (row.reply && concerns(row.reply))
      await change('idempotency_keys', row, ({ reply }) => ({ reply: rewritten(reply) }));
  for await (const pack of inBatches(longReads.selectFrom('reply_packs').selectAll()))
    if (concerns(String(await decompress(pack.replies)))) await change('reply_packs', pack, repack);
}
