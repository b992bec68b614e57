import { canReadTask, isDispatcher } from '../../domain/accounts/access.js';
import { taskView } from './views.js';

/** The drivers who may read a task, as an audience of the hub. */
const driversOf = (task) => ({
  userId: task.takenBack ? null : task.assigneeId,
  groupId: task.status === 'offered' ? task.groupId : null,
});

/** What a frame holds for someone who may no longer read a task or a round. */
export const removal = ({ id, revision }) => ({ id, revision, removed: true });

export function sendTaskFrames({ bus, hub }) {
  bus.on('task.changed', ({ task, before, officeOnly }) => {
    const readers = [...hub.audience({ orgId: task.orgId, dispatchers: true, ...driversOf(task) })];
    const show = (alike) =>
      alike.length > 0 && hub.sendTo(alike, 'task.updated', taskView(alike[0].user, task));
    show(readers.filter(({ user }) => isDispatcher(user)));
    if (officeOnly) return;
    show(readers.filter(({ user }) => !isDispatcher(user)));
    if (!before) return;
    const former = [...hub.audience(driversOf(before))].filter(({ user }) => !canReadTask(user, task));
    hub.sendTo(former, 'task.updated', removal(task));
  });
}
