import { createHash } from 'node:crypto';
import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { REVIEW_REASON_LABELS, reviewReason, STATE_LABELS } from '../../domain/proofs/review.js';
import { NOTICE_TITLES } from '../../domain/tasks/notices.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { acceptLateProof, complete } from '../../domain/tasks/transitions.js';
import { toIso, toMs } from '../clock.js';
import { newId } from '../db/ids.js';
import { findVehicle } from '../fleet/vehicles.js';
import { found } from '../http/errors.js';
import { attachMedia, mediaMissing } from '../media/attachments.js';
import { insertPod, podRowsOf, readPod, toPod, updatePod, withProofSummary } from './podStore.js';
import { snapshot } from './snapshot.js';
import { attemptOf, taskAsSeen } from './taskAsSeen.js';

const MAX_ADDITIONS = 50;

const fingerprintOf = (driver, proof) =>
  createHash('sha256')
    .update(JSON.stringify([driver.id, proof]))
    .digest('base64url');

const otherDriverOn = (task, pod) =>
  isOpen(task) && task.assigneeId !== pod.driverId ? task.assigneeId : null;

/** The task as its proof's author left it, completed. A line added since was not delivered. */
async function completedBy(trx, task, pod, at) {
  const stood = await attemptOf(trx, task, pod);
  const delivered = [...task.stock.map(({ id }) => ({ stockLineId: id, deliveredQty: 0 })), ...pod.delivered];
  const ticks = new Map(pod.steps.map(({ id, done, doneAt }) => [id, { done, doneAt }]));
  return {
    ...acceptLateProof(task, { driverId: pod.driverId, vehicleId: pod.vehicle?.id, delivered, at }),
    acceptedAt: stood.acceptedAt,
    startedAt: stood.startedAt,
    arrivedAt: stood.arrivedAt,
    steps: task.steps.map((step) => ({ ...step, done: false, doneAt: null, ...ticks.get(step.id) })),
  };
}

/** Everything that changes a proof. Each runs inside a write and holds the task's lock. */
export function createProofs({ clock, messages, push, tasks }, files) {
  const saveTask = async (trx, before, after, ...events) =>
    tasks.save(trx, before, await withProofSummary(trx, after), ...events);

  /** The phone discards its copy on our reply, so a key whose file has gone from the disk counts as missing. */
  async function attach(trx, actor, task, keys) {
    const uploads = await attachMedia(trx, { actor, keys, taskId: task.id });
    const lost = keys.filter((key) => !files.has(uploads.get(key)));
    if (lost.length > 0) throw mediaMissing(lost);
    return uploads;
  }

  async function lockPod(trx, user, id) {
    const { taskId } = found(await readPod(trx, user.orgId, id));
    const task = await tasks.lock(trx, taskId);
    return { task, pod: await readPod(trx, user.orgId, id) };
  }

  async function announceReview(trx, task, pod, driver) {
    const { orgId, id: taskId, title } = task;
    const news = { kind: 'proof_review', taskId };
    push.send(
      trx,
      { orgId, dispatchers: true },
      { ...news, title: NOTICE_TITLES.proof_review, body: `${title} · ${pod.driverName}` },
    );

    const userId = otherDriverOn(task, pod);
    const groupId = task.status === 'offered' ? task.groupId : null;
    if (!userId && !groupId) return;
    const text = `${pod.driverName} has sent a proof of delivery for “${title}”. Check with the dispatcher before you deliver.`;
    push.send(
      trx,
      { orgId, userId, groupId },
      { ...news, title: 'This may be delivered already', body: text },
    );
    if (userId) await messages.post(trx, { sender: driver, threadId: userId, text, task });
  }

  async function announceDecision(trx, before, pod, sender) {
    const tell = (threadId, text) =>
      messages.post(trx, { sender, threadId, text, task: { id: pod.taskId, title: pod.task.title } });
    await tell(
      pod.driverId,
      `Your proof for “${pod.task.title}” was ${STATE_LABELS[pod.state].toLowerCase()}.`,
    );
    const other = otherDriverOn(before, pod);
    if (!other) return;
    const outcome =
      pod.state === 'accepted'
        ? `“${before.title}” was already delivered by ${pod.driverName}. Do not deliver it again.`
        : `The earlier proof for “${before.title}” was set aside. The task is still yours.`;
    await messages.post(trx, { sender, threadId: other, text: outcome, task: before });
  }

  return {
    async submit(trx, driver, proof) {
      const task = found(await tasks.lock(trx, proof.taskId));
      const fingerprint = fingerprintOf(driver, proof);
      const repeat = (await podRowsOf(trx, task.id)).find((row) => row.fingerprint === fingerprint);
      if (repeat) return toPod(repeat);

      const seen = await taskAsSeen(trx, task, driver.id, proof);
      const pod = snapshot({
        proof,
        seen,
        driver,
        vehicle: await findVehicle(trx, task.orgId, seen.vehicleId ?? driver.vehicleId),
        uploads: await attach(trx, driver, task, [...proof.photoKeys, proof.signatureKey].filter(Boolean)),
        reviewReason:
          reviewReason(task, { ...seen, attempt: proof.attempt ?? seen.attempt }, driver.id) ??
          (seen.requiresSignature && !proof.signatureKey ? 'signature_lost' : null),
        receivedAt: toIso(clock.now()),
      });
      await insertPod(trx, pod, task.orgId, fingerprint);

      if (pod.reviewReason) {
        const note = REVIEW_REASON_LABELS[pod.reviewReason];
        await saveTask(trx, task, task, { type: 'proof_review', actor: driver, note });
        await announceReview(trx, task, pod, driver);
      } else {
        const at = tasks.clampAt(task, pod.capturedAt);
        await saveTask(trx, task, complete(task, { delivered: pod.delivered, at }), {
          type: 'completed',
          actor: driver,
          at,
        });
      }
      return pod;
    },

    async review(trx, actor, id, decision) {
      const { task, pod: waiting } = await lockPod(trx, actor, id);
      if (waiting.state !== 'review') {
        throw new Refusal(
          'invalid_transition',
          `This proof is already ${STATE_LABELS[waiting.state].toLowerCase()}.`,
        );
      }
      const at = toIso(clock.now());
      const state = decision === 'accept' ? 'accepted' : 'set_aside';
      const pod = {
        ...waiting,
        state,
        reviewedAt: at,
        reviewedBy: actor.id,
        reviewedByName: actor.displayName,
      };
      await updatePod(trx, pod);

      const decided = { type: `proof_${state}`, actor, at };
      if (state === 'accepted' && task.status !== 'completed') {
        const completed = { type: 'completed', actor, at, note: `Delivered by ${pod.driverName}` };
        await saveTask(trx, task, await completedBy(trx, task, pod, at), decided, completed);
      } else {
        await saveTask(trx, task, task, decided);
      }
      await announceDecision(trx, task, pod, actor);
      return pod;
    },

    async add(trx, actor, id, { note = null, photoKey = null, at }) {
      const { task, pod: before } = await lockPod(trx, actor, id);
      found(before.driverId === actor.id);
      if (before.additions.length >= MAX_ADDITIONS) {
        throw fieldRefusal('note', `A proof can have ${MAX_ADDITIONS} additions at most.`);
      }
      const upload = photoKey && (await attach(trx, actor, task, [photoKey])).get(photoKey);
      const now = clock.now();
      const addition = {
        id: newId(),
        note,
        photoKey,
        sha256: upload?.sha256 ?? null,
        at: toIso(Math.min(now, Math.max(toMs(at) ?? now, toMs(before.capturedAt)))),
        receivedAt: toIso(now),
      };
      const pod = { ...before, additions: [...before.additions, addition] };
      await updatePod(trx, pod);
      await saveTask(trx, task, task, { type: 'proof_added', actor, at: addition.at });
      return pod;
    },
  };
}
