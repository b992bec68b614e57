import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { withdrawSchema } from '../../../../../domain/tasks/schemas.js';
import Field from '../../../../components/forms/Field';
import useDiscardGuard from '../../../../components/forms/useDiscardGuard';
import Sheet from '../../../../components/overlays/Sheet';
import Button from '../../../../components/ui/Button';
import Notice from '../../../../components/ui/Notice';
import { countWords } from '../../../../components/ui/words';
import { useBulkChange } from '../../../../services/bulk.service';
import { setTicked } from '../../../../stores/board';
import { showToast } from '../../../../stores/toasts';
import Refusals from './Refusals';

/** Sends `changes` in turn, and gives the refusals. Trying again leaves out the tasks that have had their answer. */
function useAnswers() {
  const bulk = useBulkChange();
  const [answers] = useState(() => new Map());
  return useMutation({
    async mutationFn(changes) {
      for (const change of changes) {
        const tasks = change.tasks.filter(({ id }) => !answers.has(id));
        if (tasks.length === 0) continue;
        const { results } = await bulk.mutateAsync({ ...change, tasks });
        for (const result of results) answers.set(result.id, result);
      }
      return new Map([...answers].filter(([, { ok }]) => !ok));
    },
  });
}

/**
 * Asks for one change to `tasks`, and says how it went: they are `outcome`, such as "withdrawn". `changes` are bodies
 * for `POST /tasks/bulk`; there are none until the dispatcher has chosen. Refused tasks stay ticked.
 */
export default function BulkSheet({ tasks, verb, outcome, changes, variant, withNote, onClose, children }) {
  const send = useAnswers();
  const [typed, setTyped] = useState('');
  const { data: note, error } = withdrawSchema.shape.note.safeParse(typed);
  const { close, discardDialog } = useDiscardGuard(typed.trim() !== '', onClose);
  const summary = (refused) =>
    `${countWords(tasks.length - refused.size, 'task is', 'tasks are')} ${outcome}.`;

  function onSuccess(refused) {
    setTicked(
      tasks.map(({ id }) => id).filter((id) => !refused.has(id)),
      false,
    );
    if (refused.size > 0) return;
    showToast(summary(refused), { tone: 'success' });
    onClose();
  }

  const title = `${verb} ${countWords(tasks.length, 'task')}`;
  if (send.data?.size > 0) {
    const done = <Button variant="secondary" title="Done" onPress={onClose} />;
    return (
      <Sheet key="refusals" title={title} footer={done} onClose={onClose}>
        <Notice tone="success" message={send.data.size < tasks.length && summary(send.data)} />
        <Refusals tasks={tasks} refused={send.data} />
      </Sheet>
    );
  }
  // Ticking a whole group makes it easy to take a stop from a driver who is on the way to it.
  const started = tasks.filter(({ status }) => status === 'in_progress').length;
  const footer = (
    <>
      <Notice
        tone="danger"
        message={send.error && (Object.values(send.error.fields ?? {})[0] ?? send.error.message)}
      />
      <Button
        {...{ title, variant }}
        disabled={!changes || Boolean(error)}
        loading={send.isPending}
        onPress={() =>
          send.mutate(
            changes.map((change) => ({ ...change, ...(note && { note }) })),
            { onSuccess },
          )
        }
      />
    </>
  );
  return (
    <Sheet title={title} footer={footer} holdsInput={typed !== '' || send.isPending} onClose={close}>
      <Notice
        tone="warning"
        message={started > 0 && `${countWords(started, 'task is', 'tasks are')} in progress.`}
      />
      {children}
      {withNote && (
        <Field label="Note (optional)" value={typed} onChange={setTyped} error={error?.issues[0].message} />
      )}
      {discardDialog}
    </Sheet>
  );
}
