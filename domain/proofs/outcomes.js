// An outcome is what came of a visit: a proof, or a failed attempt, whose `state` is `failed`.
import { shareDelivered } from './quantities.js';
import { STATE_LABELS } from './review.js';

export const isFailure = ({ state }) => state === 'failed';

export const failureId = ({ id, attempt }) => `${id}.${attempt}`;

/** A failed attempt, under a Pod's names for what the two share. `task` is as it stood at the failure. */
export const failureOf = (task) => ({
  id: failureId(task),
  taskId: task.id,
  attempt: task.attempt,
  state: 'failed',
  driverId: task.assigneeId,
  capturedAt: task.finishedAt,
  flags: task.failFlags,
  reason: task.failReason,
  note: task.reasonNote,
  photos: [...new Set(task.failPhotoKeys)].map((key) => ({ key })),
  task,
  delivered: [],
  steps: task.steps,
  costs: task.costs,
  additions: [],
});

export const RESULT_LABELS = {
  all: 'Delivered',
  part: 'Part delivered',
  none: 'Nothing delivered',
  review: STATE_LABELS.review,
  set_aside: STATE_LABELS.set_aside,
  failed: 'Not delivered',
};

/** A key of RESULT_LABELS: the state or, once a proof is accepted, how much arrived. */
export const resultOf = ({ state, delivered }) => (state === 'accepted' ? shareDelivered(delivered) : state);
