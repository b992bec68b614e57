import { needsActionAnyway } from '../../domain/proofs/review.js';
import { placeholdersFor, prepared } from '../db/queries.js';

const byId = prepared((db, $) =>
  db.selectFrom('pods').select('pod').where('id', '=', $.id).where('orgId', '=', $.orgId),
);
const ofTask = prepared((db, $) =>
  db.selectFrom('pods').select(['fingerprint', 'pod']).where('taskId', '=', $.taskId),
);
const insert = prepared((db) =>
  db.insertInto('pods').values(placeholdersFor(['id', 'orgId', 'taskId', 'driverId', 'fingerprint', 'pod'])),
);

export const toPod = (row) => JSON.parse(row.pod);

export const readPod = async (db, orgId, id) => (await byId(db, { id, orgId })).rows.map(toPod)[0];

export const podRowsOf = async (db, taskId) => (await ofTask(db, { taskId })).rows;

export const insertPod = (trx, pod, orgId, fingerprint) =>
  insert(trx, { ...pod, orgId, fingerprint, pod: JSON.stringify(pod) });

export const updatePod = (trx, pod) =>
  trx
    .updateTable('pods')
    .set({ pod: JSON.stringify(pod) })
    .where('id', '=', pod.id)
    .execute();

/** The task with the summary of its proofs that lists show. */
export async function withProofSummary(trx, task) {
  const pods = (await podRowsOf(trx, task.id)).map(toPod);
  const proofsInReview = pods.filter(({ state }) => state === 'review').length;
  return {
    ...task,
    proofCount: pods.length,
    proofsInReview,
    proofFlags: [...new Set(pods.flatMap(({ state, flags }) => (state === 'set_aside' ? [] : flags)))],
    needsAction: proofsInReview > 0 || needsActionAnyway(task),
  };
}
