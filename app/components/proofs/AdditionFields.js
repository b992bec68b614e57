import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import Field from '../forms/Field';
import Notice from '../ui/Notice';
import PhotoRoll from './PhotoRoll';

/** `addition` is from useAddition. */
export default function AdditionFields({
  addition: { draft, editor, roll, problem },
  startInCamera,
  noteHint,
}) {
  return (
    <>
      <Notice tone="danger" message={problem} />
      <PhotoRoll roll={roll} startInCamera={startInCamera} />
      <Field
        multiline
        label="Note"
        hint={noteHint}
        maxLength={PROOF_LIMITS.note}
        value={draft.note}
        onChange={(note) => editor.update({ note })}
      />
    </>
  );
}
