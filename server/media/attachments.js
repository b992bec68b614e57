import { canReadEvidence, canReadThread } from '../../domain/accounts/access.js';
import { Refusal } from '../../domain/errors.js';
import { prepared } from '../db/queries.js';
import { readTask } from '../tasks/rows.js';
import { createFileStore } from './files.js';
import { dropUploads } from './uploads.js';

const mediaMissing = (keys) =>
  new Refusal('media_missing', undefined, {
    fields: Object.fromEntries(keys.map((key) => [key, 'Upload this file again.'])),
  });

/**
 * Ties the actor's own uploads to a task, a thread or their organisation, and gives their rows by key.
 * The update locks each row, so the sweep either took it already or never will.
 */
export async function attachMedia(trx, { actor, keys, taskId, threadId, orgId }) {
  const rows = await trx
    .updateTable('media')
    .set({ unattachedSince: null })
    .where('id', 'in', keys)
    .where('uploaderId', '=', actor.id)
    .returningAll()
    .execute();
  const uploads = new Map(rows.map((row) => [row.id, row]));
  // The phone discards its copy on our reply, so a file that is damaged or gone must be sent again now.
  const { isWhole } = createFileStore(trx.dataDir);
  const missing = keys.filter((key) => !uploads.has(key) || !isWhole(uploads.get(key)));
  if (missing.length > 0) throw mediaMissing(missing);

  const [holder, holderId] = Object.entries({ task: taskId, thread: threadId, org: orgId }).find(
    ([, id]) => id,
  );
  await trx
    .insertInto('attachments')
    .values(rows.map(({ id }) => ({ mediaId: id, holder, holderId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return uploads;
}

/** Unties the uploads of a `{holderId, mediaId?}`, and deletes those that nothing else holds. */
export async function detachMedia(trx, attachment) {
  const rows = await trx
    .deleteFrom('attachments')
    .where((eb) => eb.and(attachment))
    .returning('mediaId')
    .execute();
  const keys = rows.map(({ mediaId }) => mediaId);
  if (keys.length > 0) await dropUploads(trx, (eb) => eb('id', 'in', keys));
}

const uploadByKey = prepared((db, $) =>
  db.selectFrom('media').selectAll().where('id', '=', $.key).where('orgId', '=', $.orgId),
);
const holdersOf = prepared((db, $) => db.selectFrom('attachments').selectAll().where('mediaId', '=', $.key));

/** The upload's row, if it is a logo, or the user sent it or may read the thread, or the task's evidence, that holds it. */
export async function readableUpload(db, user, key) {
  const [upload] = (await uploadByKey(db, { key, orgId: user.orgId })).rows;
  if (!upload || upload.uploaderId === user.id) return upload;
  for (const { holder, holderId } of (await holdersOf(db, { key })).rows) {
    if (holder === 'org') return upload;
    const allowed =
      holder === 'task'
        ? canReadEvidence(user, await readTask(db, holderId))
        : canReadThread(user, { id: holderId, orgId: upload.orgId });
    if (allowed) return upload;
  }
  return undefined;
}
