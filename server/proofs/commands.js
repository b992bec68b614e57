import { createHash } from 'node:crypto';
import { asKeptFor } from '../../domain/erasing/blanks.js';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { answersReviewReason } from '../../domain/forms/answers.js';
import { reviewReason, STATE_LABELS } from '../../domain/proofs/review.js';
import { assertAllows } from '../../domain/tasks/transitions.js';
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { lockUser } from '../accounts/users.js';
import { DAY, toIso, toMs } from '../clock.js';
import { newId } from '../db/ids.js';
import { discardUploads } from '../erasing/leftovers.js';
import { findVehicle } from '../fleet/queries.js';
import { formAsSeen } from '../forms/formAsSeen.js';
import { assertRole, DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import { attachMedia } from '../media/attachments.js';
import {
  applyPaperProof,
  applyPhotoRequest,
  applyProof,
  applyProofAddition,
  applyProofReview,
  lockTask,
} from '../tasks/commands.js';
import { changeable } from '../tasks/guards.js';
import { announceAnswer, announceDecision, announcePhotoRequest, announceReview } from './announcements.js';
import { insertPod, updatePod } from './outcomes/store.js';
import { podRowsOf, readPod, toPod } from './queries.js';
import { snapshot } from './snapshot.js';
import { taskAsSeen, taskOnPaper } from './taskAsSeen.js';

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

/** Gives each key's upload. Of one for an erased task, nothing is kept or known. */
async function attach(trx, actor, task, keys) {
  if (!task.erasedAt) return attachMedia(trx, { actor, keys, taskId: task.id });
  await discardUploads(trx, { actor, keys, task });
  return new Map(keys.map((key) => [key, {}]));
}

function assertRoomForAddition(pod) {
  if (pod.additions.length >= MAX_ADDITIONS)
    throw fieldRefusal('note', `A proof can have ${MAX_ADDITIONS} additions at most.`);
}

/** A mistyped date would file the proof under a day where nobody looks for it. */
function assertPossibleTime(task, deliveredAt, now) {
  if (toMs(deliveredAt) > now + MAX_AHEAD_MS)
    throw fieldRefusal('deliveredAt', 'That time is still to come.');
  if (toMs(deliveredAt) < Math.min(toMs(task.createdAt), toMs(task.windowStart)) - DAY)
    throw fieldRefusal(
      'deliveredAt',
      'That is more than a day before the task was made or due. Check the date.',
    );
}

async function setPhotoRequest(trx, actor, before, photoRequest) {
  const pod = { ...before, photoRequest };
  await updatePod(trx, actor.orgId, pod);
  await applyPhotoRequest(trx, actor, { podId: pod.id });
  announcePhotoRequest(trx, actor.orgId, pod);
  return pod;
}

/** Everything that changes a proof. Each runs inside a write and holds the task's lock. */
export const proofCommands = {
  async submit(trx, driver, proof) {
    const task = found(await lockTask(trx, proof.taskId));
    const fingerprint = fingerprintOf(driver, proof);
    const repeat = (await podRowsOf(trx, task.id)).find((row) => row.fingerprint === fingerprint);
    if (repeat) return toPod(repeat);

    const seen = await taskAsSeen(trx, task, driver.id, proof);
    const answered = await formAsSeen(trx, task, seen, proof);
    const sent = snapshot({
      // Without the task's barcodes, scans would be miscounted.
      proof: task.erasedAt ? { ...proof, scans: [] } : proof,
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
    const pod = asKeptFor(task, sent);
    await insertPod(trx, task.orgId, pod, fingerprint);
    await applyProof(trx, driver, { podId: pod.id });
    if (pod.reviewReason) await announceReview(trx, task, pod, driver);
    return pod;
  },

  async enterFromPaper(trx, actor, input) {
    assertRole(actor, DISPATCHERS);
    const { taskId, driverId, photoKeys, reason, signerName, delivered, deliveredAt } = input;
    const task = changeable(actor, await lockTask(trx, taskId), input);
    assertAllows(task, 'completeFromPaper');
    const seen = await taskOnPaper(trx, task, driverId ?? task.assigneeId, input);
    const driver = await lockUser(trx, task.orgId, driverId ?? task.assigneeId);
    const receivedAt = toIso(trx.now());
    const capturedAt = deliveredAt ?? receivedAt;
    assertPossibleTime(task, capturedAt, trx.now());
    const pod = snapshot({
      proof: {
        photoKeys,
        signerName,
        delivered,
        capturedAt,
        photoDetails: photoKeys.map((key) => ({ key, takenAt: receivedAt, caption: 'Paper note' })),
        doneSteps: [],
      },
      seen,
      driver,
      vehicle: await findVehicle(trx, task.orgId, seen.vehicleId ?? driver.vehicleId),
      uploads: await attach(trx, actor, task, photoKeys),
      paper: { reason, enteredBy: actor.id, enteredByName: actor.displayName },
      receivedAt,
    });
    await insertPod(trx, task.orgId, pod, fingerprintOf(actor, input));
    await applyPaperProof(trx, actor, { podId: pod.id });
    await announceDecision(trx, task, pod, actor);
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

  async askForPhoto(trx, actor, { podId, note = null }) {
    assertRole(actor, DISPATCHERS);
    const { pod } = await lockPod(trx, actor, podId);
    if (pod.task.erasedAt)
      throw new Refusal('invalid_transition', 'This task is erased, so it keeps no photo.');
    if (pod.photoRequest)
      throw new Refusal(
        'invalid_transition',
        `${pod.photoRequest.askedByName} has already asked for another photo.`,
      );
    const { active, role } = await lockUser(trx, actor.orgId, pod.driverId);
    if (!active || role !== 'driver')
      throw new Refusal('invalid_transition', `${pod.driverName} is no longer one of your drivers.`);
    assertRoomForAddition(pod);
    return setPhotoRequest(trx, actor, pod, {
      id: newId(),
      note,
      askedAt: toIso(trx.now()),
      askedBy: actor.id,
      askedByName: actor.displayName,
    });
  },

  async withdrawPhotoRequest(trx, actor, { podId, requestId }) {
    assertRole(actor, DISPATCHERS);
    const { pod } = await lockPod(trx, actor, podId);
    return pod.photoRequest?.id === requestId ? setPhotoRequest(trx, actor, pod, null) : pod;
  },

  /** An answer to a request that is no longer open is kept as a plain addition. */
  async add(trx, actor, { podId, note = null, photoKey = null, requestId = null, at }) {
    const { task, pod: before } = await lockPod(trx, actor, podId);
    found(before.driverId === actor.id);
    assertRoomForAddition(before);
    const request = before.photoRequest?.id === requestId ? before.photoRequest : null;
    const upload = photoKey && (await attach(trx, actor, task, [photoKey])).get(photoKey);
    const now = trx.now();
    const addition = {
      id: newId(),
      note,
      photoKey,
      sha256: upload?.sha256 ?? null,
      at: toIso(Math.min(now, Math.max(toMs(at) ?? now, toMs(before.capturedAt)))),
      receivedAt: toIso(now),
      request,
    };
    // The office has not seen this yet.
    const pod = {
      ...before,
      additions: [...before.additions, asKeptFor(task, addition)],
      ...(request && { photoRequest: null }),
      checkedAt: null,
      checkedByName: null,
    };
    await updatePod(trx, task.orgId, pod);
    await applyProofAddition(trx, actor, { podId });
    if (request) announceAnswer(trx, task.orgId, pod, request);
    return pod;
  },
};
