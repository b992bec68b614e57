// A record is a whole Pod or failure, and an Outcome what a list shows of one. `pods` and `failures` are listed by the same columns.
import { photoTitle } from '../../../domain/forms/wording.js';
import { failureId, failureOf, isFailure } from '../../../domain/proofs/outcomes.js';
import { toIso, toMs } from '../../clock.js';

/** Between commas, so that `like` finds whole ones. */
export const flagsText = (flags) => (flags.length > 0 ? `,${flags},` : null);

export const listedColumns = ({ capturedAt, flags, checkedAt }) => ({
  capturedAt: toMs(capturedAt),
  flags: flagsText(flags),
  checked: checkedAt ? 1 : 0,
});

/** The row holds nothing about the customer: that stays in the attempt's History entry. */
export const failureRow = (task) => ({
  id: failureId(task),
  orgId: task.orgId,
  taskId: task.id,
  attempt: task.attempt,
  driverId: task.assigneeId,
  ...listedColumns({ capturedAt: task.finishedAt, flags: task.failFlags }),
});

export const toFailure = ({ driverName, checkedAt, checkedByName }, task) => ({
  ...failureOf(task),
  driverName,
  checkedAt: toIso(checkedAt),
  checkedByName,
});

/** What a list shows of a Pod or a failure. */
export function toOutcome(record) {
  const { id, taskId, attempt, state, driverId, driverName, capturedAt, flags, note } = record;
  const { title, reference, customerName, address } = record.task;
  const added = record.additions.filter(({ photoKey }) => photoKey);
  return {
    ...{ id, kind: isFailure(record) ? 'failure' : 'proof', state, taskId, attempt },
    ...{ title, reference, customerName, address, driverId, driverName, capturedAt, flags, note },
    reason: record.reason ?? null,
    photos: [
      ...record.photos.map((photo) => ({ key: photo.key, title: photoTitle(record, photo), addedAt: null })),
      ...added.map(({ photoKey, at }) => ({ key: photoKey, title: null, addedAt: at })),
    ],
    photoAskedAt: record.photoRequest?.askedAt ?? null,
    lastAddedAt: record.additions.at(-1)?.at ?? null,
    checkedAt: record.checkedAt,
    checkedByName: record.checkedByName,
  };
}
