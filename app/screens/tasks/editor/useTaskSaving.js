import { useState } from 'react';
import { dispatcherSentence } from '../../../components/tasks/conflict';
import { useRememberCurrency } from '../../../services/currency.service';
import { useAccount } from '../../../stores/session';
import { createTaskSaver } from './taskSaver';

/** Gives `save(details)`, which creates a task, or edits `task`, and sends it to the form's recipient. */
export default function useTaskSaving(form, task) {
  const account = useAccount();
  const rememberCurrency = useRememberCurrency();
  const [saver, setSaver] = useState(() => createTaskSaver(account, task));

  return async function save(details) {
    const unsent = !task || task.status === 'draft';
    try {
      const saved = await saver.save(details, unsent && form.getValues('recipient'));
      if (details.costs.length > 0) rememberCurrency(details.costs[0].currency);
      if (!task) setSaver(createTaskSaver(account));
      return saved;
    } catch (error) {
      if (error.code !== 'stale_version') throw error;
      if (error.task) form.reset(saver.rebase(form.getValues(), error.task), { keepDefaultValues: true });
      throw new Error(dispatcherSentence(error));
    }
  };
}
