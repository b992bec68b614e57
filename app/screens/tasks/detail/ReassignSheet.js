import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { sentencesByField } from '../../../../domain/errors';
import { reassignSchema } from '../../../../domain/tasks/schemas';
import { isOpen } from '../../../../domain/tasks/statuses';
import { EXPIRY_GRACE_MS } from '../../../../domain/tasks/transitions';
import Button from '../../../components/ui/Button';
import Checkbox from '../../../components/forms/Checkbox';
import FormField from '../../../components/forms/FormField';
import Notice from '../../../components/ui/Notice';
import Sheet from '../../../components/overlays/Sheet';
import { dispatcherSentence } from '../../../components/tasks/conflict';
import { formatMoment, formatWindow } from '../../../components/tasks/formatting';
import { uncompletedReason } from '../../../components/tasks/outcome';
import RecipientField, { NOBODY, recipientBody } from '../../../components/tasks/RecipientField';
import resolverOf from '../../../components/forms/resolverOf';
import useHolderName from '../../../components/tasks/useHolderName';
import Text from '../../../components/ui/Text';
import { showToast } from '../../../stores/toasts';
import useDiscardGuard from '../../../components/forms/useDiscardGuard';
import { useEditTask, useReassignTask } from '../../../services/dispatch.service';
import { serverNow } from '../../../sync/core/clock';
import { comingWindow, expiresAtOnce, readWindow } from '../editor/taskForm';
import WindowFields from '../editor/WindowFields';
import NearestDrivers from './NearestDrivers';

const resolver = resolverOf((values) => {
  const body = { ...recipientBody(values.recipient), note: values.note };
  const { error } = reassignSchema.safeParse({ ...body, version: 0 });
  const { assigneeId, note } = sentencesByField(error?.issues ?? []);
  const { times, errors } = values.newWindow ? readWindow(values) : {};
  return { data: { body, times }, errors: { ...errors, recipient: assigneeId, note } };
});

function announceSent({ title, status, lastEvent: { recipientName } }) {
  showToast(`“${title}” is ${[status, recipientName].filter(Boolean).join(' to ')}.`, { tone: 'success' });
}

function OpenReassignSheet({ task, onClose }) {
  const edit = useEditTask();
  const reassign = useReassignTask();
  const holder = useHolderName(task);
  const [refusal, setRefusal] = useState(null);
  const [openedAt] = useState(serverNow);
  const [endedAtOpening] = useState(Date.parse(task.windowEnd) < openedAt);
  const needsWindow = expiresAtOnce(task.windowEnd, openedAt);
  const form = useForm({
    resolver,
    defaultValues: { recipient: NOBODY, note: '', newWindow: endedAtOpening, ...comingWindow(openedAt) },
  });
  const { isDirty, dirtyFields, isSubmitting } = form.formState;
  const { field: recipient } = useController({ control: form.control, name: 'recipient' });
  const { field: newWindow } = useController({ control: form.control, name: 'newWindow' });
  const { close, discardDialog } = useDiscardGuard(dirtyFields.note, onClose);
  const reason = uncompletedReason(task);
  const verb = task.status === 'draft' ? 'Send out' : 'Reassign';

  const submit = form.handleSubmit(async ({ body, times }) => {
    const { id } = task;
    try {
      const { version } = times ? await edit.mutateAsync({ id, version: task.version, ...times }) : task;
      announceSent(await reassign.mutateAsync({ id, version, ...body }));
    } catch (error) {
      return setRefusal(dispatcherSentence(error));
    }
    onClose();
  });

  const footer = (
    <>
      <Notice tone="danger" message={refusal} />
      <Button title={`${verb} task`} loading={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet title={verb} holdsInput={isDirty} onClose={close} footer={footer}>
      <Text variant="secondary">
        “{task.title}” for {task.customerName}.
        {isOpen(task) && task.assigneeId && ` ${holder} has it now, and is told by message when it moves.`}
        {task.steps.some((step) => step.done) && ' Its steps start afresh.'}
      </Text>
      <Text variant="secondary">Time window: {formatWindow(task)}</Text>
      <Notice tone="neutral" icon="chatbox-ellipses-outline" title={reason && holder} message={reason} />
      <NearestDrivers
        task={task}
        chosenId={recipient.value.id}
        onChoose={(id) => recipient.onChange({ field: 'assigneeId', id })}
      />
      <FormField control={form.control} name="recipient" as={RecipientField} />
      {endedAtOpening &&
        (needsWindow ? (
          <Notice tone="warning" message="Its window ended over 24 hours ago, so it needs a new one." />
        ) : (
          <Checkbox
            label="Its window has ended: give it a new one"
            value={newWindow.value}
            onChange={newWindow.onChange}
          />
        ))}
      {endedAtOpening && !newWindow.value && (
        <Notice
          tone="warning"
          message={`Unless it is started, it expires: ${formatMoment(Date.parse(task.windowEnd) + EXPIRY_GRACE_MS)}.`}
        />
      )}
      {newWindow.value && <WindowFields form={form} />}
      <FormField control={form.control} name="note" label="Note (optional)" multiline />
      {discardDialog}
    </Sheet>
  );
}

/** Gives a task to another driver or group, or sends out a draft. */
export default function ReassignSheet({ task, visible = true, onClose }) {
  return visible && task ? <OpenReassignSheet key={task.id} task={task} onClose={onClose} /> : null;
}
