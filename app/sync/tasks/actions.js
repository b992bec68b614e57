import { ERRORS } from '../../../domain/errors.js';
import { accept, addCost, allows, fail, reject, start, tickStep } from '../../../domain/tasks/transitions.js';
import { releaseDraft } from '../proofs/storedDrafts';
import { TapAgain } from '../core/queue';
import { discardFiles, sendWithFiles } from '../core/uploads';

/** The lane shared by everything that a driver does to one task, its proof included. */
export const taskLane = ({ taskId }) => `task:${taskId}`;

/**
 * Sends `request(version)`. After an edit by the dispatcher, a driver who has just tapped reads the change and
 * taps again; an action that waited offline is sent again if it is still legal in the same attempt.
 */
async function sendPastEdits(action, account, request) {
  const { attempt, photos } = action.payload;
  let { version } = action.payload;
  for (;;) {
    try {
      return await request(version);
    } catch (error) {
      if (error.code !== 'stale_version' || !error.task) throw error;
      account.tasks.refresh(error.task);
      // Photos cannot be taken again once the driver has left, so they count as having waited.
      if (!action.waited && !photos?.length) throw new TapAgain(error.message);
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

export const taskActions = {
  accept: statusChange(accept, 'Accept'),
  reject: statusChange(reject, 'Reject'),
  start: statusChange(start, 'Start'),
  fail: {
    ...statusChange(fail, 'Mark failed'),
    async send(action, account) {
      await releaseDraft(account, action.payload.draftId);
      return sendWithFiles(account, filesOf(action), (photoKeys) =>
        sendStatus(action, account, { photoKeys }),
      );
    },
    cleanUp: (action, account) => discardFiles(account, filesOf(action)),
  },
  tickStep: {
    lane: taskLane,
    explain,
    label: ({ taskTitle }) => `A step of “${taskTitle}”`,
    apply: tickStep,
    send: ({ id, payload: { taskId, stepId, done, attempt, at } }, { api }) =>
      api.put(`/tasks/${taskId}/steps/${stepId}`, { done, attempt, at }, { idempotencyKey: id }),
  },
  addCost: {
    lane: taskLane,
    explain,
    label: ({ cost, taskTitle }) => `The cost “${cost.label}” on “${taskTitle}”`,
    apply: (task, { cost, driverId }) => addCost(task, { ...cost, taskId: task.id, addedBy: driverId }),
    send: ({ id, payload: { taskId, cost, attempt, at } }, { api }) =>
      api.post(`/tasks/${taskId}/costs`, { ...cost, attempt, at }, { idempotencyKey: id }),
  },
};
