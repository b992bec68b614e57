import { useState } from 'react';
import { dispatcherSentence } from '../../../components/tasks/conflict';
import { recipientBody } from '../../../components/tasks/RecipientField';
import { useCreateTask, useEditTask, useReassignTask } from '../../../services/dispatch.service';
import { changesTo, rebasedValues, wasEdited } from './taskForm';

/** Gives `save(details)`, which creates a task, or edits `task`, and sends it to the form's recipient. */
export default function useTaskSaving(form, task) {
  const create = useCreateTask();
  const edit = useEditTask();
  const reassign = useReassignTask();
  // The task as it stood when the form was last filled from it.
  const [base, setBase] = useState(task);

  async function saveChanges(details, recipient) {
    const changes = changesTo(base, details);
    // A driver who accepts or starts meanwhile raises the version, but that is no conflict.
    let saved = task.version > base.version && !wasEdited(base, task) ? task : base;
    if (Object.keys(changes).length > 0) {
      saved = await edit.mutateAsync({ id: task.id, version: saved.version, ...changes });
      setBase(saved);
    }
    if (Object.keys(recipient).length === 0) return saved;
    return reassign.mutateAsync({ id: task.id, version: saved.version, ...recipient });
  }

  return async function save(details) {
    const recipient = recipientBody(form.getValues('recipient'));
    if (!task) return create.mutateAsync({ ...details, ...recipient });
    try {
      return await saveChanges(details, task.status === 'draft' ? recipient : {});
    } catch (error) {
      if (error.code !== 'stale_version') throw error;
      const newer = error.task ?? task;
      form.reset(rebasedValues(form.getValues(), base, newer), { keepDefaultValues: true });
      setBase(newer);
      throw new Error(dispatcherSentence(error));
    }
  };
}
