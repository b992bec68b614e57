import { photoRule } from '../../../../domain/proofs/failurePhotos';
import { MAX_PHOTOS } from '../../../../domain/proofs/requirements';
import { failSchema } from '../../../../domain/tasks/schemas';
import { FAIL_REASONS } from '../../../../domain/tasks/reasons';
import Notice from '../../../components/ui/Notice';
import PhotoRoll from '../../../components/proofs/PhotoRoll';
import { useOrg } from '../../../services/directory.service';
import { useFormDraft } from '../../../services/formDraft.service';
import { useBegunProof } from '../../../services/proofsDraft.service';
import { useTaskActions } from '../../../services/taskActions.service';
import FailurePhotoPrompt from './FailurePhotoPrompt';
import ReasonDialog from './ReasonDialog';

const IN_TIME = {
  message: 'The task ends here and goes back to the dispatcher.',
  confirmTitle: 'Mark task failed',
  outcome: 'Marked failed',
};
const LATE = {
  message: 'The task has moved on, so the office will review this.',
  confirmTitle: 'Send report',
  outcome: 'Report submitted',
};

/** With `late`, the task moved on before the form was sent, and `task` is what the form remembers of it. */
export default function FailDialog({ task, late, onClose }) {
  const { fail, reportLateFailure } = useTaskActions(task);
  const begunProof = useBegunProof(task);
  const subject = { taskId: task.id, taskTitle: task.title, attempt: task.attempt };
  const { loaded, draft, editor, roll } = useFormDraft(subject, MAX_PHOTOS);
  const { reason, noPhoto, photos } = draft;
  const rule = photoRule(useOrg().data, reason);

  async function submit(report) {
    await editor.submit((kept) => (late ? reportLateFailure : fail)({ ...report, ...kept }));
    await begunProof?.discard();
  }

  return (
    <ReasonDialog
      visible={loaded}
      task={task}
      reasons={FAIL_REASONS}
      schema={failSchema}
      title="Why did it fail?"
      {...(late ? LATE : IN_TIME)}
      values={draft}
      incomplete={rule === 'require' && photos.length === 0 && !noPhoto}
      onChange={editor.update}
      onSubmit={submit}
      onDiscard={editor.discard}
      onClose={onClose}
    >
      {begunProof && (
        <Notice tone="warning" message="This discards the proof that you began, with its photos." />
      )}
      <PhotoRoll roll={roll} />
      {photos.length === 0 && <FailurePhotoPrompt {...{ rule, reason, noPhoto }} onChange={editor.update} />}
      <Notice tone="danger" message={roll.warning} />
    </ReasonDialog>
  );
}
