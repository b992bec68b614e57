import { MAX_PHOTOS } from '../../../../domain/proofs/requirements';
import { failSchema } from '../../../../domain/tasks/schemas';
import { FAIL_REASONS } from '../../../../domain/tasks/reasons';
import Notice from '../../../components/ui/Notice';
import PhotoRoll from '../../../components/proofs/PhotoRoll';
import { useFormDraft } from '../../../services/formDraft.service';
import { useTaskActions } from '../../../services/taskActions.service';
import ReasonDialog from './ReasonDialog';

export default function FailDialog({ task, onClose }) {
  const { fail } = useTaskActions(task);
  const subject = { taskId: task.id, taskTitle: task.title, attempt: task.attempt };
  const { loaded, draft, editor, roll } = useFormDraft(subject, MAX_PHOTOS);
  return (
    <ReasonDialog
      visible={loaded}
      task={task}
      reasons={FAIL_REASONS}
      schema={failSchema}
      title="Why did it fail?"
      message="The task ends here and goes back to the dispatcher."
      confirmTitle="Mark task failed"
      outcome="Marked failed"
      values={draft}
      onChange={editor.update}
      onSubmit={(reason) => editor.submit((kept) => fail({ ...reason, ...kept }))}
      onDiscard={editor.discard}
      onClose={onClose}
    >
      <PhotoRoll roll={roll} />
      <Notice tone="danger" message={roll.warning} />
    </ReasonDialog>
  );
}
