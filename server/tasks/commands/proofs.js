// What a stored proof, its review, additions and photo requests do to its task. server/proofs/commands.js stores them.
import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review.js';
import { acceptLateProof, complete, withNeedsAction } from '../../../domain/tasks/transitions.js';
import { toMs } from '../../clock.js';
import { assertRole, DISPATCHERS } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { podRowsOf, readPod, toPod } from '../../proofs/queries.js';
import { attemptOf } from '../../proofs/taskAsSeen.js';
import { lockTask } from './expiry.js';
import { authorOf, clampAt, saveTask } from './save.js';

/** Saves the task with the summary of its proofs that lists show. */
async function saveWithProofs(trx, before, task, ...events) {
  const pods = (await podRowsOf(trx, task.id)).map(toPod);
  const proofsInReview = pods.filter(({ state }) => state === 'review').length;
  const summary = {
    proofCount: pods.length,
    proofsInReview,
    proofFlags: [...new Set(pods.flatMap(({ state, flags }) => (state === 'set_aside' ? [] : flags)))],
  };
  await saveTask(trx, before, withNeedsAction({ ...task, ...summary }), ...events);
}

/** The task as its proof's author left it, completed when the proof was taken. A line added since was not delivered. */
async function completedBy(trx, task, pod) {
  const attempt = await attemptOf(trx, task, pod);
  const at = clampAt(attempt, pod.capturedAt, toMs(pod.receivedAt));
  const delivered = [...task.stock.map(({ id }) => ({ stockLineId: id, deliveredQty: 0 })), ...pod.delivered];
  const ticks = new Map(pod.steps.map(({ id, done, doneAt }) => [id, { done, doneAt }]));
  return {
    ...acceptLateProof(task, { driverId: pod.driverId, vehicleId: pod.vehicle?.id, delivered, at }),
    // Once the task has gone out again, the completion needs a number of its own: every attempt stays as it ended.
    ...(pod.attempt !== task.attempt && {
      attempt: task.attempt + 1,
      provenAttempt: pod.attempt,
      roundId: null,
    }),
    sentAt: attempt.sentAt,
    seenAt: attempt.seenAt,
    acceptedAt: attempt.acceptedAt,
    startedAt: attempt.startedAt,
    arrivedAt: attempt.arrivedAt,
    steps: task.steps.map((step) => ({ ...step, done: false, doneAt: null, ...ticks.get(step.id) })),
  };
}

/** A Pod and its locked task, if `whoActed(pod)` is the actor's id. */
async function podAndTask(trx, actor, podId, whoActed = () => actor.id) {
  const pod = found(await readPod(trx, actor.orgId, podId));
  found(whoActed(pod) === actor.id);
  return { pod, task: await lockTask(trx, pod.taskId) };
}

export async function applyProof(trx, actor, { podId }) {
  const { pod, task } = await podAndTask(trx, actor, podId, ({ driverId }) => driverId);
  if (pod.reviewReason) {
    const note = REVIEW_REASON_LABELS[pod.reviewReason];
    return saveWithProofs(trx, task, task, { type: 'proof_review', actor, note, attempt: pod.attempt });
  }
  const at = clampAt(task, pod.capturedAt, trx.now());
  const completed = complete(task, { delivered: pod.delivered, at });
  return saveWithProofs(trx, task, completed, { type: 'completed', actor, at });
}

export async function applyPaperProof(trx, actor, { podId }) {
  assertRole(actor, DISPATCHERS);
  const { pod, task } = await podAndTask(trx, actor, podId, ({ paper }) => paper?.enteredBy);
  const done = await completedBy(trx, task, pod);
  const note = `From ${pod.driverName}’s paper note: ${pod.paper.reason}`;
  return saveWithProofs(trx, task, done, {
    type: 'completed',
    fromPaper: true,
    actor,
    note,
    at: done.finishedAt,
  });
}

export async function applyProofReview(trx, actor, { podId }) {
  assertRole(actor, DISPATCHERS);
  const { pod, task } = await podAndTask(trx, actor, podId, ({ reviewedBy }) => reviewedBy);
  const decided = { type: `proof_${pod.state}`, actor, at: pod.reviewedAt, attempt: pod.attempt };
  if (pod.state !== 'accepted' || task.status === 'completed')
    return saveWithProofs(trx, task, task, decided);
  const done = await completedBy(trx, task, pod);
  return saveWithProofs(trx, task, done, decided, {
    type: 'completed',
    actor: authorOf(pod),
    at: done.finishedAt,
  });
}

export async function applyProofAddition(trx, actor, { podId }) {
  const { pod, task } = await podAndTask(trx, actor, podId, ({ driverId }) => driverId);
  return saveWithProofs(trx, task, task, {
    type: 'proof_added',
    actor,
    at: pod.additions.at(-1).at,
    attempt: pod.attempt,
  });
}

export async function applyPhotoRequest(trx, actor, { podId }) {
  assertRole(actor, DISPATCHERS);
  const { pod, task } = await podAndTask(trx, actor, podId);
  const { photoRequest, attempt } = pod;
  const type = photoRequest ? 'photo_requested' : 'photo_request_withdrawn';
  return saveWithProofs(trx, task, task, { type, actor, note: photoRequest?.note, attempt });
}
