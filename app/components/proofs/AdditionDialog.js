import { useAddition } from '../../services/additions.service';
import { formHasWork } from '../../sync/proofs/formDraft';
import useDiscardGuard from '../forms/useDiscardGuard';
import Dialog from '../overlays/Dialog';
import AdditionFields from './AdditionFields';

/** `subject` is `{podId, taskId, taskTitle}`. */
export default function AdditionDialog({ subject, onClose }) {
  const addition = useAddition(subject, onClose);
  const { close, discardDialog } = useDiscardGuard(formHasWork(addition.draft), () => {
    onClose();
    addition.editor.discard();
  });
  return (
    <Dialog
      holdsInput
      visible={addition.loaded}
      icon="add-circle-outline"
      title="Add to the proof"
      message="It is dated and kept beside the proof, which itself cannot change."
      confirm={{ title: 'Add', ...addition.submitting }}
      onClose={close}
    >
      <AdditionFields addition={addition} />
      {discardDialog}
    </Dialog>
  );
}
