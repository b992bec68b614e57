import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { additionSchema, PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { useFormRoll } from '../../services/proofsDraft.service';
import Dialog from '../Dialog';
import Field from '../Field';
import Notice from '../Notice';
import PhotoRoll from './PhotoRoll';

/** Stays mounted while closed, so that a stray tap outside loses neither the words nor the photo. */
export default function AdditionDialog({ visible, onAdd, onClose }) {
  const [note, setNote] = useState('');
  const [photos, setPhotos] = useState([]);
  const roll = useFormRoll({ photos, limit: 1, onChange: setPhotos });
  const file = photos[0]?.file;
  const adding = useMutation({
    async mutationFn() {
      const { error } = additionSchema.safeParse({ note, photoKey: file });
      if (error) throw new Error(error.issues[0].message);
      await onAdd({ note, file });
    },
    onSuccess() {
      setNote('');
      setPhotos([]);
      onClose();
    },
  });
  return (
    <Dialog
      visible={visible}
      icon="add-circle-outline"
      title="Add to the proof"
      message="It is dated and kept beside the proof, which itself cannot change."
      confirm={{ title: 'Add', loading: adding.isPending, onPress: () => adding.mutate() }}
      onClose={onClose}
    >
      <Field multiline label="Note" maxLength={PROOF_LIMITS.note} value={note} onChange={setNote} />
      <PhotoRoll roll={roll} />
      <Notice tone="danger" message={adding.error?.message} />
    </Dialog>
  );
}
