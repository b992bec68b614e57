import { useMutation } from '@tanstack/react-query';
import { additionSchema, PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { useFormDraft } from '../../services/formDraft.service';
import { useAddToProof } from '../../services/proofs.service';
import { formHasWork } from '../../sync/proofs/formDraft';
import Dialog from '../overlays/Dialog';
import Field from '../forms/Field';
import Notice from '../ui/Notice';
import useDiscardGuard from '../forms/useDiscardGuard';
import PhotoRoll from './PhotoRoll';

/** `subject` is `{podId, taskId, taskTitle}`. */
export default function AdditionDialog({ subject, onClose }) {
  const { loaded, draft, editor, roll } = useFormDraft(subject, 1);
  const add = useAddToProof(subject);
  const { note, photos } = draft;
  const { close, discardDialog } = useDiscardGuard(formHasWork(draft), () => {
    onClose();
    editor.discard();
  });
  const adding = useMutation({
    async mutationFn() {
      const { error } = additionSchema.safeParse({ note, photoKey: photos[0]?.file });
      if (error) throw new Error(error.issues[0].message);
      await editor.submit((kept) => add({ ...kept, note }));
    },
    onSuccess: onClose,
  });
  const refusal = adding.variables === draft ? adding.error?.message : null;
  return (
    <Dialog
      holdsInput
      visible={loaded}
      icon="add-circle-outline"
      title="Add to the proof"
      message="It is dated and kept beside the proof, which itself cannot change."
      confirm={{ title: 'Add', loading: adding.isPending, onPress: () => adding.mutate(draft) }}
      onClose={close}
    >
      <Notice tone="danger" message={refusal ?? roll.warning} />
      <PhotoRoll roll={roll} />
      <Field
        multiline
        label="Note"
        maxLength={PROOF_LIMITS.note}
        value={note}
        onChange={(text) => editor.update({ note: text })}
      />
      {discardDialog}
    </Dialog>
  );
}
