// What a screen shows: the server's data with the pending actions laid over it.
import { Refusal } from '../../../domain/errors.js';

function applyIfLegal(task, { kind, payload }, kinds) {
  if (payload.attempt !== task.attempt) return task;
  try {
    return kinds[kind].apply(task, payload);
  } catch (error) {
    // The server has applied it already, or will refuse it and say why.
    if (error instanceof Refusal) return task;
    throw error;
  }
}

/**
 * A task with queued actions gains `pending`, `pendingActions`, `refusals` (the refused actions) and
 * `confirmedVersion`, the server's version beneath them. Any other task is given back as it is.
 */
export function taskWithPending(task, actions, kinds) {
  const own = actions.filter(({ kind, payload }) => payload.taskId === task.id && kinds[kind]?.apply);
  if (own.length === 0) return task;
  const pendingActions = own.filter((action) => !action.refusal);
  return {
    ...pendingActions.reduce((shown, action) => applyIfLegal(shown, action, kinds), task),
    confirmedVersion: task.version,
    pending: pendingActions.length > 0,
    pendingActions,
    refusals: own.filter((action) => action.refusal),
  };
}

export const tasksWithPending = (tasks, actions, kinds) =>
  actions.length === 0 ? tasks : tasks.map((task) => taskWithPending(task, actions, kinds));

export const userWithPending = (user, actions) =>
  actions
    .filter(({ kind, refusal }) => kind === 'settings' && !refusal)
    .reduce((shown, { payload: { at, ...changes } }) => ({ ...shown, ...changes, pending: true }), user);
