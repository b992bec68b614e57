// Who hears that a proof is under review, how it was decided, and that another photo is wanted or has come.
import { photoRequestNotice, requestForDriver } from '../../domain/proofs/photoRequests.js';
import { STATE_LABELS } from '../../domain/proofs/review.js';
import { NOTICE_TITLES } from '../../domain/tasks/notices.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { toMs } from '../clock.js';
import { postMessage } from '../messages/commands.js';
import { sendPush } from '../push/pushService.js';
import { announce } from '../realtime/hub.js';
import { assignmentsOf } from '../tasks/rows.js';
import { attemptsHeld } from './taskAsSeen.js';

export async function announceReview(trx, task, pod, driver) {
  const { orgId, id: taskId, title } = task;
  const news = { kind: 'proof_review', taskId };
  sendPush(
    trx,
    { orgId, dispatchers: true },
    { ...news, title: NOTICE_TITLES.proof_review, body: `${title} · ${pod.driverName}` },
  );

  const userId = isOpen(task) && task.assigneeId !== pod.driverId ? task.assigneeId : null;
  const groupId = task.status === 'offered' ? task.groupId : null;
  if (!userId && !groupId) return;
  const author = userId ? pod.driverName : 'A driver';
  const text = `${author} has sent a proof of delivery for “${title}”. Check with the dispatcher before you deliver.`;
  sendPush(trx, { orgId, userId, groupId }, { ...news, title: 'This may be delivered already', body: text });
  if (userId) await postMessage(trx, { sender: driver, threadId: userId, text, task });
}

/** The task's last driver and whoever had it while the proof waited, finished or not; never the author. */
async function otherDrivers(trx, task, pod) {
  const meanwhile = (await assignmentsOf(trx, task.id)).filter(
    ({ endedAt }) => endedAt >= toMs(pod.receivedAt),
  );
  const ids = new Set([task.assigneeId, ...meanwhile.map(({ driverId }) => driverId)]);
  return [...ids].filter((id) => id && id !== pod.driverId);
}

function outcomeForOther(pod, { title }, stillOnIt) {
  if (pod.state === 'set_aside')
    return `The earlier proof for “${title}” was set aside.${stillOnIt ? ' The task is still yours.' : ''}`;
  const advice = stillOnIt ? 'Do not deliver it again.' : 'Their proof was accepted.';
  return `“${title}” was already delivered by ${pod.driverName}. ${advice}`;
}

/** `before` is the task as it stood before the decision, or before the office entered the proof. */
export async function announceDecision(trx, before, pod, sender) {
  const tell = (threadId, { title }, text) =>
    postMessage(trx, { sender, threadId, text, task: { id: pod.taskId, title } });
  const decided = STATE_LABELS[pod.state].toLowerCase();
  const { title } = pod.task;
  const news = pod.paper
    ? `The office completed “${title}” from your paper note.`
    : `Your proof for “${title}” was ${decided}.`;
  await tell(pod.driverId, pod.task, news);
  for (const driverId of await otherDrivers(trx, before, pod)) {
    const [lastSeen] = await attemptsHeld(trx, before, driverId);
    const stillOnIt = isOpen(before) && before.assigneeId === driverId;
    await tell(driverId, lastSeen, outcomeForOther(pod, lastSeen, stillOnIt));
  }
}

/** Call when a Pod's request has been made, withdrawn or answered. */
export function announcePhotoRequest(trx, orgId, pod) {
  const driver = { orgId, userId: pod.driverId };
  const request = pod.photoRequest && requestForDriver(pod);
  announce(trx, driver, 'photo_request.updated', { podId: pod.id, request });
  if (request) sendPush(trx, driver, photoRequestNotice(request));
}

export function announceAnswer(trx, orgId, pod, { askedBy }) {
  announcePhotoRequest(trx, orgId, pod);
  const body = `${pod.task.title} · ${pod.driverName}`;
  sendPush(
    trx,
    { orgId, userId: askedBy },
    { kind: 'photo_answer', taskId: pod.taskId, title: NOTICE_TITLES.photo_answer, body },
  );
}
