import { useState } from 'react';
import { sentencesByField } from '../../../domain/errors';
import Dialog from '../../components/Dialog';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Select from '../../components/Select';
import useDiscardGuard from '../../components/useDiscardGuard';

/** Asks why a task is rejected or failed. `onSubmit({reason, note})` may throw a sentence for the driver. */
export default function ReasonDialog({
  task,
  reasons,
  schema,
  confirmTitle,
  onSubmit,
  onClose,
  hasPhotos,
  children,
  ...dialog
}) {
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const { data, error } = schema.safeParse({ version: task.version, reason, note });
  const noteError = sentencesByField(error?.issues ?? []).note;
  const { close, question } = useDiscardGuard(Boolean(note.trim() || hasPhotos), onClose);
  const needsText = reason === 'other';

  async function submit() {
    setSending(true);
    try {
      await onSubmit({ reason: data.reason, note: data.note });
    } catch (failure) {
      setRefusal(failure.message);
    }
    setSending(false);
  }

  return (
    <Dialog
      holdsInput
      tone="danger"
      confirm={{ title: confirmTitle, disabled: !data, loading: sending, onPress: submit }}
      onClose={close}
      {...dialog}
    >
      <Select
        label="Reason"
        placeholder="Choose a reason"
        options={Object.entries(reasons).map(([value, label]) => ({ value, label }))}
        value={reason}
        onChange={setReason}
      />
      <Field
        label={needsText ? 'What happened' : 'Note (optional)'}
        multiline
        value={note}
        onChange={setNote}
        hint={needsText && '5–200 characters.'}
        error={note ? noteError : undefined}
      />
      {children}
      <Notice tone="danger" message={refusal} />
      {question}
    </Dialog>
  );
}
