import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';
import { serverNowIso } from '../sync/core/clock';
import { knownUser } from '../sync/accounts/cache';
import { taskWithPending } from '../sync/tasks/overlay';

const NEEDS_CONNECTION = 'Accepting a group task needs a connection. Try again when you are online.';

async function acceptOffer({ api, tasks }, { id, version, attempt, revision }) {
  try {
    tasks.receive(await api.post(`/tasks/${id}/accept`, { version, attempt }));
  } catch (error) {
    if (['already_taken', 'not_found'].includes(error.code)) tasks.receive({ id, revision, removed: true });
    if (error.task) tasks.receive(error.task);
    if (error.code === 'unreachable') error.message = NEEDS_CONNECTION;
    throw error;
  }
}

/**
 * What a driver can do to a task as the screen shows it. Each resolves once the action is stored, and throws
 * an error with a `message` for the user (and a `code`, such as `vehicle_required` or `already_taken`).
 */
export function driverActions(account, task) {
  const { queue, tasks, userId } = account;

  function payloadOf(details) {
    const { id: taskId, title: taskTitle, attempt, version } = task;
    return { taskId, taskTitle, attempt, version, driverId: userId, at: serverNowIso(), ...details };
  }

  async function enqueue(kind, details) {
    const payload = payloadOf(details);
    // The shared rule refuses here what the server would, a second tap before the redraw included.
    queue.kinds[kind].apply(
      taskWithPending(tasks.find(task.id) ?? task, queue.actions(), queue.kinds),
      payload,
    );
    await queue.add(kind, payload);
  }

  return {
    accept: () => (task.status === 'offered' ? acceptOffer(account, task) : enqueue('accept')),
    reject: ({ reason, note }) => enqueue('reject', { reason, note }),
    start: () => enqueue('start', { vehicleId: knownUser(account)?.vehicleId }),
    /** `photos` are `{file}`s kept on the device. */
    fail: ({ reason, note, photos = [], draftId }) => enqueue('fail', { reason, note, photos, draftId }),
    /** The same for a task that has moved on: the report goes to the office for review. */
    reportLateFailure: (report) => queue.add('lateRecord', payloadOf({ ...report, recordKind: 'failure' })),
    tickStep: (stepId, done) =>
      enqueue('tickStep', { stepId, done, text: task.steps.find(({ id }) => id === stepId)?.text }),
    addCost: ({ label, amountMinor, currency }) =>
      enqueue('addCost', { cost: { id: newId(), label, amountMinor, currency } }),
    correctCost: ({ id, label, amountMinor, currency }) =>
      enqueue('correctCost', { cost: { id, label, amountMinor, currency } }),
    removeCost: (cost) => enqueue('removeCost', { cost }),
  };
}

/** An accept in each task's own lane, so that its Start cannot overtake it. One that is refused stops no other. */
export const acceptAll = (account, tasks) =>
  Promise.all(tasks.map((task) => driverActions(account, task).accept()));

export const useTaskActions = (task) => driverActions(useAccount(), task);
