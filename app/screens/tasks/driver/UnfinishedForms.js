import { useState } from 'react';
import { allows } from '../../../../domain/tasks/transitions';
import DiscardDialog from '../../../components/overlays/DiscardDialog';
import PhotoViewer from '../../../components/media/PhotoViewer';
import Notice from '../../../components/ui/Notice';
import AdditionDialog from '../../../components/proofs/AdditionDialog';
import { useFormDraft, useUnfinishedForms } from '../../../services/formDraft.service';
import { useDriverTasks } from '../../../services/tasks.service';
import FailDialog from '../detail/FailDialog';

/** A Fail form whose task has ended or gone to somebody else. It cannot be sent, but it is the driver's to delete. */
function Overtaken({ subject }) {
  const { draft, editor } = useFormDraft(subject);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  return (
    <>
      <Notice
        tone="neutral"
        title="Not marked failed"
        message={`“${subject.taskTitle}” changed before you sent the form. ${draft.note}`.trim()}
        action={draft.photos.length > 0 && { title: 'View photos', onPress: () => setOpened('photos') }}
        onDismiss={() => setOpened('discard')}
      />
      {opened === 'photos' && <PhotoViewer photos={draft.photos} onClose={close} />}
      <DiscardDialog
        visible={opened === 'discard'}
        message="The form and its photos are deleted from this device."
        cancelTitle="Keep"
        onDiscard={editor.discard}
        onKeep={close}
      />
    </>
  );
}

/** Leads back to the Fail forms and additions that a restart interrupted. */
export default function UnfinishedForms() {
  const forms = useUnfinishedForms();
  const tasks = useDriverTasks().data ?? [];
  const [resumed, setResumed] = useState(null);
  const close = () => setResumed(null);
  const failable = ({ taskId, attempt }) =>
    tasks.find((task) => task.id === taskId && task.attempt === attempt && allows(task, 'fail'));
  const failing = resumed && failable(resumed);
  return (
    <>
      {forms.map(({ id, subject }) =>
        subject.podId || failable(subject) ? (
          <Notice
            key={id}
            tone="warning"
            icon="camera-outline"
            title={subject.podId ? 'Not added to the proof yet' : 'Not marked failed yet'}
            message={subject.taskTitle}
            action={{ title: 'Finish', onPress: () => setResumed(subject) }}
          />
        ) : (
          <Overtaken key={id} subject={subject} />
        ),
      )}
      {resumed?.podId && <AdditionDialog subject={resumed} onClose={close} />}
      {failing && <FailDialog task={failing} onClose={close} />}
    </>
  );
}
