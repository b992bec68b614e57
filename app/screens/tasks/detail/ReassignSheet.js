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
import {
  useEditTask,
  usePlaceTask,
  useReassignTask,
  useSuggestions,
} from '../../../services/dispatch.service';
import { serverNow } from '../../../sync/core/clock';
import { comingWindow, expiresAtOnce, readWindow } from '../editor/taskForm';
import WindowFields from '../editor/WindowFields';
import NearestDrivers from './NearestDrivers';
import SuggestedDrivers from './SuggestedDrivers';

const SUGGESTION_OUTDATED =
  'This task or that round has just changed. Choose again from the new suggestions.';

const resolver = resolverOf((values) => {
  const body = { ...recipientBody(values.recipient), note: values.note };
  const { error } = reassignSchema.safeParse({ ...body, version: 0 });
  const { assigneeId, note } = sentencesByField(error?.issues ?? []);
  const { times, errors } = values.newWindow ? readWindow(values) : {};
  const { id, place } = values.recipient;
  return {
    data: { body, times, place: !times && place?.driverId === id && place },
    errors: { ...errors, recipient: assigneeId, note },
  };
});

function announceSent({ title, status, lastEvent: { recipientName } }) {
  showToast(`“${title}” is ${[status, recipientName].filter(Boolean).join(' to ')}.`, { tone: 'success' });
}

function OpenReassignSheet({ task, onClose }) {
  const edit = useEditTask();
  const reassign = useReassignTask();
  const placing = usePlaceTask();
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
  // Suggestions are for the window that the task has now.
  const suggestions = useSuggestions(task, { enabled: !newWindow.value });
  const { close, discardDialog } = useDiscardGuard(dirtyFields.note, onClose);
  const reason = uncompletedReason(task);
  const verb = task.status === 'draft' ? 'Send out' : 'Reassign';

  async function suggestAgain() {
    await suggestions.refetch();
    form.resetField('recipient');
    setRefusal(SUGGESTION_OUTDATED);
  }

  const submit = form.handleSubmit(async ({ body, times, place }) => {
    const { id } = task;
    try {
      const { version } = times ? await edit.mutateAsync({ id, version: task.version, ...times }) : task;
      const sending = place
        ? placing.mutateAsync({ id, version, note: body.note, ...place })
        : reassign.mutateAsync({ id, version, ...body });
      announceSent(await sending);
    } catch (error) {
      return place && error.code === 'stale_version' ? suggestAgain() : setRefusal(dispatcherSentence(error));
    }
    onClose();
  });

  const choose = (id, place) => recipient.onChange({ field: 'assigneeId', id, place });
  const nearest = <NearestDrivers task={task} chosenId={recipient.value.id} onChoose={choose} />;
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
      {newWindow.value ? (
        nearest
      ) : (
        <SuggestedDrivers
          query={suggestions}
          recipient={recipient.value}
          onChoose={choose}
          otherwise={nearest}
        />
      )}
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
