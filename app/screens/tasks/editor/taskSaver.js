import { recipientBody } from '../../../components/tasks/RecipientField';
import { taskWriter } from '../../../services/dispatch.service';
import { changesTo, rebasedValues, wasEdited } from './formChanges';

/** Saves one form as one task, however many tries that takes. `opened` is the task, unless it is a new one. */
export function createTaskSaver(account, opened) {
  const [create, edit, reassign, withdraw] = ['create', 'edit', 'reassign', 'withdraw'].map((kind) =>
    taskWriter(account, kind),
  );
  // The task as it stood when the form was last filled from it, or saved to it.
  let base = opened;
  let sentTo = null;
  let editUnanswered = false;

  async function saveDetails(details, sending) {
    const changes = changesTo(base, details);
    if (Object.keys(changes).length === 0 && !editUnanswered) return base;
    const goOnFrom = (task) => {
      base = task;
      return saveDetails(details, sending);
    };
    editUnanswered = true;
    base = await edit({ id: base.id, version: base.version, ...changes }, goOnFrom).catch((error) => {
      // A driver who accepts or starts meanwhile raises the version, but that is no conflict.
      const { task } = error;
      const movedOn = task?.version > base.version && !wasEdited(base, task);
      if (!movedOn || (sending && task.attempt !== base.attempt)) throw error;
      return goOnFrom(task);
    });
    editUnanswered = false;
    return base;
  }

  /** Without a `recipient`, the task stays with whoever has it. */
  async function save(details, recipient) {
    if (!base) {
      return create({ ...details, ...recipientBody(recipient) }, (created) => {
        base = created;
        sentTo = created.assigneeId ?? created.groupId;
        return save(details, recipient);
      });
    }
    const sending = recipient && recipient.id !== sentTo;
    const { id, version } = await saveDetails(details, sending);
    return sending
      ? (recipient.id ? reassign : withdraw)({ id, version, ...recipientBody(recipient) })
      : base;
  }

  /** After a conflict with `newer`: the form's next values, with both people's work. */
  function rebase(typed, newer) {
    const values = rebasedValues(typed, base, newer);
    base = newer;
    return values;
  }

  return { save, rebase };
}
