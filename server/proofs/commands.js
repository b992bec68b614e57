import { createHash } from 'node:crypto';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { answersReviewReason } from '../../domain/forms/answers.js';
import { reviewReason, STATE_LABELS } from '../../domain/proofs/review.js';
import { toIso, toMs } from '../clock.js';
import { newId } from '../db/ids.js';
import { findVehicle } from '../fleet/queries.js';
import { formAsSeen } from '../forms/formAsSeen.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { attachMedia } from '../media/attachments.js';
import { applyProof, applyProofAddition, applyProofReview, lockTask } from '../tasks/commands.js';
import { announceDecision, announceReview } from './announcements.js';
import { insertPod, updatePod } from './outcomes/store.js';
import { podRowsOf, readPod, toPod } from './queries.js';
import { snapshot } from './snapshot.js';
import { taskAsSeen } from './taskAsSeen.js';

const MAX_ADDITIONS = 50;

const fingerprintOf = (driver, proof) =>
  createHash('sha256')
    .update(JSON.stringify([driver.id, proof]))
    .digest('base64url');

async function lockPod(trx, user, id) {
  const { taskId } = found(await readPod(trx, user.orgId, id));
  const task = await lockTask(trx, taskId);
  return { task, pod: await readPod(trx, user.orgId, id) };
}

const attach = (trx, actor, task, keys) => attachMedia(trx, { actor, keys, taskId: task.id });

/** Everything that changes a proof. Each runs inside a write and holds the task's lock. */
export const proofCommands = {
  async submit(trx, driver, proof) {
    const task = found(await lockTask(trx, proof.taskId));
    const fingerprint = fingerprintOf(driver, proof);
    const repeat = (await podRowsOf(trx, task.id)).find((row) => row.fingerprint === fingerprint);
    if (repeat) return toPod(repeat);

    const seen = await taskAsSeen(trx, task, driver.id, proof);
    const answered = await formAsSeen(trx, task, seen, proof);
    const pod = snapshot({
      proof,
      seen,
      answered,
      driver,
      vehicle: await findVehicle(trx, task.orgId, seen.vehicleId ?? driver.vehicleId),
      uploads: await attach(trx, driver, task, [...proof.photoKeys, proof.signatureKey].filter(Boolean)),
      reviewReason:
        reviewReason(task, { ...seen, attempt: proof.attempt ?? seen.attempt }, driver.id) ??
        (seen.requiresSignature && !proof.signatureKey ? 'signature_lost' : null) ??
        answersReviewReason(task.form, answered),
      receivedAt: toIso(trx.now()),
    });
    await insertPod(trx, task.orgId, pod, fingerprint);
    await applyProof(trx, driver, { podId: pod.id });
    if (pod.reviewReason) await announceReview(trx, task, pod, driver);
    return pod;
  },

  async review(trx, actor, { podId, decision }) {
    assertRole(actor, DISPATCHERS);
    const { task, pod: waiting } = await lockPod(trx, actor, podId);
    if (waiting.state !== 'review') {
      throw new Refusal(
        'invalid_transition',
        `This proof is already ${STATE_LABELS[waiting.state].toLowerCase()}.`,
      );
    }
    const pod = {
      ...waiting,
      state: decision === 'accept' ? 'accepted' : 'set_aside',
      reviewedAt: toIso(trx.now()),
      reviewedBy: actor.id,
      reviewedByName: actor.displayName,
    };
    await updatePod(trx, task.orgId, pod);
    await applyProofReview(trx, actor, { podId });
    await announceDecision(trx, task, pod, actor);
    return pod;
  },

  async add(trx, actor, { podId, note = null, photoKey = null, at }) {
    const { task, pod: before } = await lockPod(trx, actor, podId);
    found(before.driverId === actor.id);
    if (before.additions.length >= MAX_ADDITIONS) {
      throw fieldRefusal('note', `A proof can have ${MAX_ADDITIONS} additions at most.`);
    }
    const upload = photoKey && (await attach(trx, actor, task, [photoKey])).get(photoKey);
    const now = trx.now();
    const addition = {
      id: newId(),
      note,
      photoKey,
      sha256: upload?.sha256 ?? null,
      at: toIso(Math.min(now, Math.max(toMs(at) ?? now, toMs(before.capturedAt)))),
      receivedAt: toIso(now),
    };
    // The office has not seen this yet.
    const pod = {
      ...before,
      additions: [...before.additions, addition],
      checkedAt: null,
      checkedByName: null,
    };
    await updatePod(trx, task.orgId, pod);
    await applyProofAddition(trx, actor, { podId });
    return pod;
  },
};
