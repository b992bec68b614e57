import { useState } from 'react';
import { sentencesByField } from '../../../domain/errors';
import { reassignSchema } from '../../../domain/schemas/tasks';
import { isOpen } from '../../../domain/tasks/statuses';
import Button from '../../components/Button';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { dispatcherSentence } from '../../components/task/conflict';
import RecipientField, { NOBODY, recipientBody } from '../../components/task/RecipientField';
import useHolderName from '../../components/task/useHolderName';
import Text from '../../components/Text';
import { showToast } from '../../components/toasts';
import { useReassignTask } from '../../services/dispatch.service';

function OpenReassignSheet({ task, onClose }) {
  const reassign = useReassignTask();
  const holder = useHolderName(task);
  const [recipient, setRecipient] = useState(NOBODY);
  const [note, setNote] = useState('');
  const [errors, setErrors] = useState({});
  const verb = task.status === 'draft' ? 'Send out' : 'Reassign';

  function submit() {
    const { data, error } = reassignSchema.safeParse({
      version: task.version,
      ...recipientBody(recipient),
      note,
    });
    setErrors(sentencesByField(error?.issues ?? []));
    if (error) return;
    const onSuccess = () => {
      showToast(`“${task.title}” is ${data.groupId ? 'offered' : 'assigned'}.`, { tone: 'success' });
      onClose();
    };
    reassign.mutate({ id: task.id, ...data }, { onSuccess });
  }

  const footer = (
    <>
      <Notice tone="danger" message={dispatcherSentence(reassign.error)} />
      <Button title={`${verb} task`} loading={reassign.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet title={verb} onClose={onClose} footer={footer}>
      <Text variant="secondary">
        “{task.title}” for {task.customerName}.
        {isOpen(task) && task.assigneeId && ` ${holder} has it now, and is told by message when it moves.`}
        {task.steps.some((step) => step.done) && ' Its steps start afresh.'}
      </Text>
      <RecipientField
        value={recipient}
        onChange={(chosen) => {
          setRecipient(chosen);
          setErrors({});
        }}
        error={errors.assigneeId}
      />
      <Field label="Note (optional)" multiline value={note} onChange={setNote} error={errors.note} />
    </Sheet>
  );
}

/** Gives a task to another driver or group, or sends out a draft. */
export default function ReassignSheet({ task, visible = true, onClose }) {
  return visible && task ? <OpenReassignSheet key={task.id} task={task} onClose={onClose} /> : null;
}
