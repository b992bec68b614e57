// Every write to `pods` and `failures`. Each tells the dispatchers.
import { failureId } from '../../../domain/proofs/outcomes.js';
import { toMs } from '../../clock.js';
import { placeholdersFor, prepared } from '../../db/queries.js';
import { announce } from '../../realtime/hub.js';
import { storedPod } from '../queries.js';
import { readRecord } from './queries.js';
import { failureRow, listedColumns, toOutcome } from './rows.js';

const insertPodRow = prepared((db) =>
  db
    .insertInto('pods')
    .values(
      placeholdersFor(['id', 'orgId', 'taskId', 'driverId', 'fingerprint', 'pod', 'capturedAt', 'flags']),
    ),
);

const tell = (trx, orgId, outcome) => announce(trx, { orgId, dispatchers: true }, 'outcome.updated', outcome);

const columnsOf = (pod) => ({
  ...listedColumns(pod),
  photoRequestId: pod.photoRequest?.id ?? null,
  pod: storedPod(pod),
});

export async function insertPod(trx, orgId, pod, fingerprint) {
  await insertPodRow(trx, { ...pod, ...columnsOf(pod), orgId, fingerprint });
  tell(trx, orgId, toOutcome(pod));
}

export async function updatePod(trx, orgId, pod) {
  await trx.updateTable('pods').set(columnsOf(pod)).where('id', '=', pod.id).execute();
  tell(trx, orgId, toOutcome(pod));
}

export async function updateFailure(trx, orgId, failure) {
  const { id, checkedAt, checkedByName } = failure;
  const columns = { ...listedColumns(failure), checkedAt: toMs(checkedAt), checkedByName };
  await trx.updateTable('failures').set(columns).where('id', '=', id).execute();
  tell(trx, orgId, toOutcome(failure));
}

/** Keeps `failures` in step with History, where a late proof of the same attempt takes its failure's place. */
export async function followFailure(trx, before, task) {
  const [id, { orgId }] = [failureId(task), task];
  if (before?.status === task.status) return;
  if (task.status === 'failed') {
    await trx.insertInto('failures').values(failureRow(task)).execute();
    tell(trx, orgId, toOutcome(await readRecord(trx, orgId, id)));
  } else if (before?.status === 'failed' && !(await readRecord(trx, orgId, failureId(before)))) {
    await trx.deleteFrom('failures').where('id', '=', id).execute();
    tell(trx, orgId, { id, removed: true });
  }
}
