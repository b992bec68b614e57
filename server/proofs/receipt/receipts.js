import { orgRow } from '../../accounts/orgs.js';
import { MINUTE, toMs } from '../../clock.js';

/** A driver who has lost the task gets their attempt up to `lastSeen`, the Task as they last had it, and their own acts. */
export async function timelineOf(db, pod, lastSeen) {
  const knownToAuthor = (eb) => eb('at', '<=', toMs(lastSeen.updatedAt)).or('actorId', '=', pod.driverId);
  const rows = await db
    .selectFrom('task_events')
    .select('event')
    .where('taskId', '=', pod.taskId)
    .$if(Boolean(lastSeen), (all) => all.where('attempt', '=', pod.attempt).where(knownToAuthor))
    .orderBy('at')
    .orderBy('id')
    .execute();
  return rows.map((row) => JSON.parse(row.event));
}

async function pathsOf(db, files, pod) {
  const keys = [...pod.photoKeys, pod.signatureKey, ...pod.additions.map(({ photoKey }) => photoKey)];
  const uploads = await db.selectFrom('media').selectAll().where('id', 'in', keys.filter(Boolean)).execute();
  return Object.fromEntries(uploads.filter(files.has).map((upload) => [upload.id, files.pathOf(upload)]));
}

/**
 * Gives `receiptOf(pod, {orgId, lastSeen})`. PDFs are drawn one at a time on a thread of their own, which
 * starts with the first and ends when idle, so that live positions never wait for one.
 */
export function createReceipts(app, files) {
  const { db } = app;
  let pool;
  app.addHook('onClose', async () => (await pool)?.destroy());

  const startPool = async () => {
    const { Piscina } = await import('piscina');
    const filename = new URL('./render.js', import.meta.url).href;
    return new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: MINUTE, recordTiming: false });
  };

  return async function receiptOf(pod, { orgId, lastSeen }) {
    const receipt = {
      pod,
      org: await orgRow(db, orgId),
      events: await timelineOf(db, pod, lastSeen),
      files: await pathsOf(db, files, pod),
    };
    const bytes = await (await (pool ??= startPool())).run(receipt);
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  };
}
