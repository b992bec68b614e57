import { asKeptFor } from '../../../domain/erasing/blanks.js';
import { fieldRefusal, Refusal } from '../../../domain/errors.js';
import { failureFlags } from '../../../domain/proofs/failurePhotos.js';
import {
  describeRecord,
  lateRecordsOf,
  RECORD_KIND_LABELS,
  RECORD_STATE_LABELS,
  recordReviewReason,
  recordsInReview,
  wouldFailTask,
} from '../../../domain/tasks/lateRecords.js';
import { NOTICE_TITLES } from '../../../domain/tasks/notices.js';
import {
  acceptLateFailure,
  withCost,
  withNeedsAction,
  withoutCost,
} from '../../../domain/tasks/transitions.js';
import { orgRow, toOrg } from '../../accounts/orgs.js';
import { toIso } from '../../clock.js';
import { newId } from '../../db/ids.js';
import { discardUploads } from '../../erasing/leftovers.js';
import { assertRole, DISPATCHERS } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { attachMedia } from '../../media/attachments.js';
import { postMessage } from '../../messages/commands.js';
import { attemptOf, attemptsHeld } from '../../proofs/taskAsSeen.js';
import { sendPush } from '../../push/pushService.js';
import { readable } from '../guards.js';
import { taskView } from '../views.js';
import { lockTask } from './expiry.js';
import { authorOf, clampAt, saveTask } from './save.js';

const MOST_IN_REVIEW = 100;

const noteOf = (record) => `${RECORD_KIND_LABELS[record.kind]} · ${describeRecord(record)}`;

function newRecord(task, held, driver, input, now) {
  const { id = newId(), kind, reason = null, note = null, photoKeys = [], cost = null, at } = input;
  const record = {
    id,
    taskId: task.id,
    attempt: held.attempt,
    driverId: driver.id,
    driverName: driver.displayName,
    kind,
    reason,
    note,
    photoKeys: [...new Set(photoKeys)],
    cost,
    at: clampAt({ sentAt: held.sentAt }, at, now),
    receivedAt: toIso(now),
    state: 'review',
    reviewedAt: null,
    reviewedByName: null,
  };
  return { ...record, reviewReason: recordReviewReason(task, record) };
}

/** Keeps what the task refused from a driver who holds or once held it, and gives the LateRecord. */
export async function submitLateRecord(trx, driver, { taskId, ...input }) {
  const task = found(await lockTask(trx, taskId));
  const attempts = await attemptsHeld(trx, task, driver.id);
  const held = found(attempts.find(({ attempt }) => attempt === input.attempt) ?? attempts[0]);
  const repeat = lateRecordsOf(task).find(({ id }) => id === input.id);
  if (repeat) return found(repeat.driverId === driver.id && repeat);

  const record = newRecord(task, held, driver, input, trx.now());
  if (record.kind === 'failure') record.flags = failureFlags(toOrg(await orgRow(trx, task.orgId)), record);
  const { cost, photoKeys: keys, attempt } = record;
  if (task.costs.some(({ id, addedBy }) => id === cost?.id && addedBy !== driver.id))
    throw fieldRefusal('cost.id', 'That is the id of somebody else’s cost.');
  if (recordsInReview(task).length >= MOST_IN_REVIEW)
    throw new Refusal('validation', `A task can have ${MOST_IN_REVIEW} records under review at most.`);
  if (task.erasedAt) await discardUploads(trx, { actor: driver, keys, task });
  else if (keys.length > 0) await attachMedia(trx, { actor: driver, keys, taskId });

  // A cost that was added and then corrected, all offline, is one thing to review.
  const isOutdated = (old) =>
    cost && old.state === 'review' && old.driverId === driver.id && old.cost?.id === cost.id;
  const earlier = lateRecordsOf(task).map((old) => (isOutdated(old) ? { ...old, state: 'replaced' } : old));
  const next = withNeedsAction({ ...task, lateRecords: [...earlier, record] });
  await saveTask(trx, task, next, { type: 'record_review', actor: driver, note: noteOf(record), attempt });
  sendPush(
    trx,
    { orgId: task.orgId, dispatchers: true },
    {
      kind: 'record_review',
      taskId,
      title: NOTICE_TITLES.record_review,
      body: `${task.title} · ${record.driverName}`,
    },
  );
  return asKeptFor(task, record);
}

/** The task once a record is accepted, and any event of its own that this makes. */
function takeIn(task, record, now) {
  const { kind, cost, driverId, driverName, attempt } = record;
  if (kind === 'cost_removal') return [withoutCost(task, cost)];
  if (kind === 'cost') {
    const added = { taskId: task.id, addedBy: driverId, addedByName: driverName, attempt };
    return [withCost(task, { ...(task.costs.find(({ id }) => id === cost.id) ?? added), ...cost })];
  }
  if (!wouldFailTask(task, record)) return [task];
  const at = clampAt(task, record.at, now);
  const failed = { type: 'failed', actor: authorOf(record), note: describeRecord(record), at };
  return [acceptLateFailure(task, { ...record, at }), failed];
}

/** `cost` is what to add in place of the record's own figures, as when those are in another currency. */
export async function reviewLateRecord(trx, actor, { taskId, recordId, decision, cost }) {
  assertRole(actor, DISPATCHERS);
  const task = readable(actor, await lockTask(trx, taskId));
  const waiting = found(lateRecordsOf(task).find(({ id }) => id === recordId));
  const stateOf = ({ state }) => RECORD_STATE_LABELS[state].toLowerCase();
  if (waiting.state !== 'review')
    throw new Refusal('invalid_transition', `This is already ${stateOf(waiting)}.`);

  const accepted = decision === 'accept';
  const state = accepted ? 'accepted' : 'set_aside';
  const record = { ...waiting, state, reviewedAt: toIso(trx.now()), reviewedByName: actor.displayName };
  const taken =
    accepted && record.kind === 'cost' ? { ...record, cost: { ...record.cost, ...cost } } : record;
  const [next, ...events] = accepted ? takeIn(task, taken, trx.now()) : [task];
  const lateRecords = task.lateRecords.map((old) => (old === waiting ? record : old));
  const decided = { type: `record_${state}`, actor, note: noteOf(taken), attempt: record.attempt };
  const saved = await saveTask(trx, task, withNeedsAction({ ...next, lateRecords }), decided, ...events);

  const held = await attemptOf(trx, saved, record);
  const text = `What you recorded for “${held.title}” was ${stateOf(record)}. ${noteOf(taken)}`;
  await postMessage(trx, { sender: actor, threadId: record.driverId, text, task: held });
  return taskView(actor, saved);
}
