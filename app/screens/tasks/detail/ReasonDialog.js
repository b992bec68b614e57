import { useState } from 'react';
import { sentencesByField } from '../../../../domain/errors';
import Dialog from '../../../components/overlays/Dialog';
import Field from '../../../components/forms/Field';
import Notice from '../../../components/ui/Notice';
import Select from '../../../components/forms/Select';
import useFinishTask from '../../../components/tasks/useFinishTask';
import useDiscardGuard from '../../../components/forms/useDiscardGuard';
import { formHasWork } from '../../../sync/proofs/formDraft';

/**
 * Asks why a task is rejected or failed; `values` is a form's draft. `onSubmit({reason, note})` may throw
 * a sentence for the driver, and `outcome` is what they are told if it does not.
 */
export default function ReasonDialog({
  task,
  reasons,
  schema,
  confirmTitle,
  outcome,
  values,
  incomplete,
  onChange,
  onSubmit,
  onDiscard,
  onClose,
  children,
  ...dialog
}) {
  const { reason, note } = values;
  const finish = useFinishTask(task);
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const { data, error } = schema.safeParse({ version: task.version, reason, note });
  const noteError = sentencesByField(error?.issues ?? []).note;
  const { close, discardDialog } = useDiscardGuard(formHasWork(values), () => {
    onClose();
    onDiscard?.();
  });
  const needsText = reason === 'other';

  async function submit() {
    setSending(true);
    try {
      await onSubmit({ reason: data.reason, note: data.note });
      onClose();
      finish(outcome, 'neutral');
    } catch (failure) {
      setRefusal({ values, message: failure.message });
    }
    setSending(false);
  }

  return (
    <Dialog
      holdsInput
      tone="danger"
      confirm={{ title: confirmTitle, disabled: !data || incomplete, loading: sending, onPress: submit }}
      onClose={close}
      {...dialog}
    >
      <Notice tone="danger" message={refusal?.values === values && refusal.message} />
      <Select
        label="Reason"
        placeholder="Choose a reason"
        options={Object.entries(reasons).map(([value, label]) => ({ value, label }))}
        value={reason}
        onChange={(chosen) => onChange({ reason: chosen })}
      />
      {children}
      <Field
        label={needsText ? 'What happened' : 'Note (optional)'}
        multiline
        value={note}
        onChange={(text) => onChange({ note: text })}
        hint={needsText && '5–200 characters.'}
        error={note ? noteError : undefined}
      />
      {discardDialog}
    </Dialog>
  );
}
