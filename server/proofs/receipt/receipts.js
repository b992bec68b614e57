import { orgRow } from '../../accounts/orgs.js';
import { toMs } from '../../clock.js';
import { asBuffer, createThreads } from '../../heavy/threads.js';
import { createTurns } from '../../heavy/turns.js';
import { toEvent } from '../../tasks/rows.js';

/** A driver who has lost the task gets their attempt up to `lastSeen`, the Task as they last had it, and their own acts. */
export async function timelineOf(db, pod, lastSeen) {
  const knownToAuthor = (eb) => eb('at', '<=', toMs(lastSeen.updatedAt)).or('actorId', '=', pod.driverId);
  const rows = await db
    .selectFrom('task_events')
    .selectAll()
    .where('taskId', '=', pod.taskId)
    .$if(Boolean(lastSeen), (all) => all.where('attempt', '=', pod.attempt).where(knownToAuthor))
    .orderBy('at')
    .orderBy('id')
    .execute();
  return rows.map(toEvent);
}

async function pathsOf(db, files, pod) {
  const keys = [...pod.photoKeys, pod.signatureKey, ...pod.additions.map(({ photoKey }) => photoKey)];
  const uploads = await db.selectFrom('media').selectAll().where('id', 'in', keys.filter(Boolean)).execute();
  const paths = {};
  for (const upload of uploads) if (await files.read(upload)) paths[upload.id] = files.pathOf(upload);
  return paths;
}

/** Gives `receiptOf(pod, {orgId, lastSeen}, caller)`. PDFs are drawn one at a time, on a thread of their own. */
export function createReceipts(app, files) {
  const { db } = app;
  const inTurn = createTurns({ atOnce: 1, mostWaiting: 500 });
  const render = createThreads(app, new URL('./render.js', import.meta.url), { count: 1, heapMb: 256 });

  return (pod, { orgId, lastSeen }, caller) =>
    inTurn(caller, async () => {
      const receipt = {
        pod,
        org: await orgRow(db, orgId),
        events: await timelineOf(db, pod, lastSeen),
        files: await pathsOf(db, files, pod),
      };
      return asBuffer(await render(receipt, caller.signal));
    });
}
