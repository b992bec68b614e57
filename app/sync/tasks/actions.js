import { ERRORS } from '../../../domain/errors.js';
import { RECORD_KIND_LABELS } from '../../../domain/tasks/lateRecords.js';
import {
  accept,
  addCost,
  allows,
  driverCost,
  fail,
  reject,
  start,
  tickStep,
  withCost,
  withoutCost,
} from '../../../domain/tasks/transitions.js';
import { releaseDraft, storedDrafts } from '../proofs/storedDrafts';
import { TapAgain } from '../core/queue';
import { discardFiles, sendWithFiles, uploadIfUsable } from '../core/uploads';

/** The lane shared by everything that a driver does to one task, its proof included. */
export const taskLane = ({ taskId }) => `task:${taskId}`;

/**
 * Sends `request(version)`. After an edit by the dispatcher, a driver who has just tapped reads the change and
 * taps again; an action that waited offline is sent again if it is still legal in the same attempt.
 */
async function sendPastEdits(action, account, request) {
  const { attempt, photos, note } = action.payload;
  // A note and photos would be lost with the tap, so an action that has any counts as having waited.
  const holdsWork = Boolean(note || photos?.length);
  let { version } = action.payload;
  for (;;) {
    try {
      return await request(version);
    } catch (error) {
      if (error.code !== 'stale_version' || !error.task) throw error;
      account.tasks.refresh(error.task);
      if (!action.waited && !holdsWork) throw new TapAgain(error.message);
      const stillLegal = error.task.attempt === attempt && allows(error.task, action.kind);
      if (!stillLegal || error.task.version === version) throw error;
      version = error.task.version;
    }
  }
}

function sendStatus(action, account, more) {
  const { taskId, attempt, at, reason, note, vehicleId } = action.payload;
  const body = { attempt, at, reason, note, vehicleId, ...more };
  return sendPastEdits(action, account, (version) =>
    account.api.post(`/tasks/${taskId}/${action.kind}`, { ...body, version }, { idempotencyKey: action.id }),
  );
}

// To a driver the server denies that a task exists once it is no longer theirs.
const explain = ({ message }) =>
  message === ERRORS.not_found.message
    ? 'The task was reassigned or withdrawn before this arrived.'
    : message;

const statusChange = (apply, verb) => ({
  lane: taskLane,
  explain,
  label: ({ taskTitle }) => `${verb} “${taskTitle}”`,
  apply,
  send: sendStatus,
});

const filesOf = ({ payload }) => payload.photos.map((photo) => photo.file);

const discardPhotos = (action, account) => discardFiles(account, filesOf(action));

async function sendWithPhotos(action, account, send) {
  await releaseDraft(account, action.payload.draftId);
  return sendWithFiles(account, filesOf(action), (keys) => send(keys.filter(Boolean)), uploadIfUsable);
}

/** For `onceRefused`: the conflict stands, and what the driver recorded goes to the office as a LateRecord. */
const forReviewAs =
  (recordKind) =>
  ({ payload, refusal }) => ({
    kind: 'lateRecord',
    payload: { photos: [], ...payload, recordKind, conflict: refusal.message },
  });

const recordLabel = ({ recordKind, taskTitle }) => `${RECORD_KIND_LABELS[recordKind]} for “${taskTitle}”`;

async function sendLateRecord(action, account) {
  const { id, payload } = action;
  const { taskId, recordKind: kind, attempt, at, reason, note, cost, conflict } = payload;
  const body = { id, kind, attempt, at, reason, note, cost };
  const record = await sendWithPhotos(action, account, (photoKeys) =>
    account.api.post(`/tasks/${taskId}/late-records`, { ...body, photoKeys }, { idempotencyKey: id }),
  );
  const { lateRecords } = storedDrafts(account);
  await lateRecords.ready;
  await lateRecords.put(cost?.id ?? id, { label: recordLabel(payload), conflict, record });
  return record;
}

const costChange = (recordKind) => ({
  lane: taskLane,
  explain,
  label: ({ cost, taskTitle }) => `The cost “${cost.label}” on “${taskTitle}”`,
  onceRefused: forReviewAs(recordKind),
});

export const taskActions = {
  accept: statusChange(accept, 'Accept'),
  reject: { ...statusChange(reject, 'Reject'), onceRefused: forReviewAs('rejection') },
  start: statusChange(start, 'Start'),
  fail: {
    ...statusChange(fail, 'Mark failed'),
    send: (action, account) =>
      sendWithPhotos(action, account, (photoKeys) => sendStatus(action, account, { photoKeys })),
    onceRefused: forReviewAs('failure'),
    cleanUp: discardPhotos,
  },
  tickStep: {
    lane: taskLane,
    explain,
    label: ({ taskTitle }) => `A step of “${taskTitle}”`,
    apply: tickStep,
    send: ({ id, payload: { taskId, stepId, text, done, attempt, at } }, { api }) =>
      api.put(`/tasks/${taskId}/steps/${stepId}`, { text, done, attempt, at }, { idempotencyKey: id }),
  },
  addCost: {
    ...costChange('cost'),
    apply: (task, { cost, driverId }) => addCost(task, { ...cost, taskId: task.id, addedBy: driverId }),
    send: ({ id, payload: { taskId, cost, attempt, at } }, { api }) =>
      api.post(`/tasks/${taskId}/costs`, { ...cost, attempt, at }, { idempotencyKey: id }),
  },
  correctCost: {
    ...costChange('cost'),
    apply: (task, { cost }) => withCost(task, { ...driverCost(task, cost.id), ...cost }),
    send: ({ id, payload: { taskId, cost, at } }, { api }) =>
      api.put(`/tasks/${taskId}/costs/${cost.id}`, { ...cost, at }, { idempotencyKey: id }),
  },
  removeCost: {
    ...costChange('cost_removal'),
    apply: (task, { cost }) => withoutCost(task, cost),
    send: ({ id, payload: { taskId, cost } }, { api }) =>
      api.delete(`/tasks/${taskId}/costs/${cost.id}`, { idempotencyKey: id }),
  },
  lateRecord: {
    keptUntilDelivered: true,
    lane: taskLane,
    label: recordLabel,
    send: sendLateRecord,
    cleanUp: discardPhotos,
  },
};
