import { isFailure } from '../../../domain/proofs/outcomes.js';
import { orgRow } from '../../accounts/orgs.js';
import { toMs } from '../../clock.js';
import { findVehicle } from '../../fleet/queries.js';
import { asBuffer, createThreads } from '../../heavy/threads.js';
import { createTurns } from '../../heavy/turns.js';
import { createFileStore } from '../../media/files.js';
import { toEvent } from '../../tasks/rows.js';

/**
 * A failed attempt has its own events. A driver who has lost the task gets their attempt up to `lastSeen`, the Task
 * as they last had it, and their own acts.
 */
export async function timelineOf(db, record, lastSeen) {
  const knownToAuthor = (eb) => eb('at', '<=', toMs(lastSeen.updatedAt)).or('actorId', '=', record.driverId);
  const rows = await db
    .selectFrom('task_events')
    .selectAll()
    .where('taskId', '=', record.taskId)
    .$if(Boolean(lastSeen) || isFailure(record), (all) => all.where('attempt', '=', record.attempt))
    .$if(Boolean(lastSeen), (all) => all.where(knownToAuthor))
    .orderBy('at')
    .orderBy('id')
    .execute();
  return rows.map(toEvent);
}

export const uploadOf = (db, key) =>
  db.selectFrom('media').selectAll().where('id', '=', key).executeTakeFirst();

/** Every picture of a Pod or a failure, as `{name, upload, addedAt?}`, named as on its receipt. */
export function picturesOf(db, { photos, signatureKey, additions }) {
  const named = [
    ...photos.map(({ key }, index) => [`photo-${index + 1}`, key]),
    ['signature', signatureKey],
    ...additions.map(({ photoKey, at }, index) => [`addition-${index + 1}`, photoKey, at]),
  ];
  return Promise.all(
    named
      .filter(([, key]) => key)
      .map(async ([name, key, addedAt]) => ({ name, addedAt, upload: await uploadOf(db, key) })),
  );
}

/** What a Pod has with it, and a failure has to look up. */
const withDetails = async (db, failure, pictures) => ({
  ...failure,
  vehicle: await findVehicle(db, failure.task.orgId, failure.task.vehicleId),
  photos: pictures.map(({ upload }) => ({ ...upload, key: upload.id })),
});

/**
 * Gives `receiptOf(record, {orgId, copy, lastSeen?}, caller)`: the PDF of a Pod or a failure, as the `full` or the
 * `customer` copy. PDFs are drawn one at a time, on a thread of their own.
 */
export function createReceipts(app) {
  const { db } = app;
  const store = createFileStore(app.config.dataDir);
  const inTurn = createTurns({ atOnce: 1, mostWaiting: 500 });
  const render = createThreads(app, new URL('./render.js', import.meta.url), { count: 1, heapMb: 256 });

  async function pathsOf(pictures) {
    const paths = {};
    for (const { upload } of pictures) if (await store.read(upload)) paths[upload.id] = store.pathOf(upload);
    return paths;
  }

  // The thumbnail is sharp enough at a logo's size, and keeps every receipt small.
  async function logoOf({ logoKey }) {
    const upload = logoKey && (await uploadOf(db, logoKey));
    return upload && (await store.readThumb(upload)) && { ...upload, file: store.pathOf(upload, 'thumb') };
  }

  return (record, { orgId, copy, lastSeen }, caller) =>
    inTurn(caller, async () => {
      const [org, pictures] = [await orgRow(db, orgId), await picturesOf(db, record)];
      const receipt = {
        record: isFailure(record) ? await withDetails(db, record, pictures) : record,
        copy,
        org,
        logo: await logoOf(org),
        events: await timelineOf(db, record, lastSeen),
        files: await pathsOf(pictures),
      };
      return asBuffer(await render(receipt, caller.signal));
    });
}
