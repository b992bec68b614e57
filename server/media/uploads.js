import { randomUUID } from 'node:crypto';
import { DAY } from '../clock.js';
import { placeholdersFor, prepared } from '../db/queries.js';
import { sha256Of } from './files.js';
import { takeInImage } from './intake.js';

const UNATTACHED_LIFE_MS = 30 * DAY;
const SWEEP_BATCH = 50;

const claimFile = prepared((db, $) =>
  db
    .insertInto('media_files')
    .values({ id: $.sha256, format: $.format })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ maybeUnused: 0 })),
);
const insertUpload = prepared((db) =>
  db
    .insertInto('media')
    .values(
      placeholdersFor([
        'id',
        'orgId',
        'uploaderId',
        'sha256',
        'thumbSha256',
        'format',
        'width',
        'height',
        'unattachedSince',
      ]),
    ),
);

/** Gives the new key once the image is synced to disk. */
export async function storeUpload({ write, clock }, files, user, bytes, caller) {
  const image = await takeInImage(bytes, caller);
  const upload = {
    ...image,
    id: randomUUID(),
    orgId: user.orgId,
    uploaderId: user.id,
    sha256: sha256Of(image.bytes),
    thumbSha256: sha256Of(image.thumb),
    unattachedSince: clock.now(),
  };
  // The rows come first: from then on no sweep removes a file of this name.
  await write(async (trx) => {
    await claimFile(trx, upload);
    await insertUpload(trx, upload);
  });
  await files.save(upload);
  return upload.id;
}

async function markFiles(trx, deletedUploads) {
  const hashes = deletedUploads.map(({ sha256 }) => sha256);
  if (hashes.length > 0)
    await trx.updateTable('media_files').set({ maybeUnused: 1 }).where('id', 'in', hashes).execute();
}

async function forgetUploads(trx, before) {
  const isOld = (eb) => eb('unattachedSince', '<', before);
  const gone = await trx
    .deleteFrom('media')
    .where('id', 'in', trx.selectFrom('media').select('id').where(isOld).limit(SWEEP_BATCH))
    // PostgreSQL checks this again after waiting for an attach that holds the row.
    .where(isOld)
    .returning('sha256')
    .execute();
  await markFiles(trx, gone);
  return gone.length;
}

/** Deletes those of the `chosen` uploads that nothing holds, and the unused twins that a lost reply left of them. */
export async function dropUploads(trx, chosen) {
  const holders = (eb) => eb.selectFrom('attachments').select('holder').whereRef('mediaId', '=', 'media.id');
  const gone = await trx
    .deleteFrom('media')
    .where(chosen)
    .where((eb) => eb.not(eb.exists(holders(eb))))
    .returning(['sha256', 'uploaderId'])
    .execute();
  for (const twin of gone)
    await trx
      .deleteFrom('media')
      .where((eb) => eb.and(twin))
      .where('unattachedSince', 'is not', null)
      .execute();
  await markFiles(trx, gone);
}

export async function removeUnusedFiles(trx, files) {
  const marked = (eb) => eb('maybeUnused', '=', eb.lit(1));
  const used = (eb) =>
    eb.exists(eb.selectFrom('media').select('media.id').whereRef('sha256', '=', 'media_files.id'));
  const unused = await trx
    .deleteFrom('media_files')
    .where(marked)
    .where((eb) => eb.not(used(eb)))
    .returning(['id as sha256', 'format'])
    .execute();
  unused.forEach(files.remove);
  await trx.updateTable('media_files').set({ maybeUnused: 0 }).where(marked).where(used).execute();
}

/** Keys and files go in separate commits, so that no failure can bring back a key whose file is gone. */
export async function sweepUploads({ write, clock }, files) {
  let forgotten;
  do {
    forgotten = await write((trx) => forgetUploads(trx, clock.steadyNow() - UNATTACHED_LIFE_MS));
    await write((trx) => removeUnusedFiles(trx, files));
  } while (forgotten === SWEEP_BATCH);
  await files.removePartials();
}
