import { useState } from 'react';
import { PROOF_LIMITS } from '../../../domain/proofs/schemas';
import { usePhotoRequestChanges } from '../../services/additions.service';
import Field from '../forms/Field';
import useDiscardGuard from '../forms/useDiscardGuard';
import Dialog from '../overlays/Dialog';
import Button from '../ui/Button';
import Chip, { ChipRow } from '../ui/Chip';
import Notice from '../ui/Notice';
import { describeRequest } from './proofWords';

const USUAL_NOTES = ['The house number', 'The label', 'Where it was left', 'A sharper photo'];

function AskDialog({ pod, onClose }) {
  const { ask } = usePhotoRequestChanges(pod);
  const [note, setNote] = useState('');
  const typed = note.trim() !== '' && !USUAL_NOTES.includes(note);
  const { close, discardDialog } = useDiscardGuard(typed, onClose);
  const send = () => !ask.isPending && ask.mutate(note, { onSuccess: onClose });
  return (
    <Dialog
      holdsInput={typed}
      icon="camera-outline"
      title="Ask for another photo"
      message={`${pod.driverName} sees this above their tasks until they answer.`}
      confirm={{ title: 'Ask', loading: ask.isPending, onPress: send }}
      onClose={close}
    >
      <Field
        label="What should it show?"
        maxLength={PROOF_LIMITS.reason}
        value={note}
        onChange={setNote}
        onSubmitEditing={send}
      />
      <ChipRow label="Usual requests">
        {USUAL_NOTES.map((usual) => (
          <Chip key={usual} label={usual} selected={note === usual} onPress={() => setNote(usual)} />
        ))}
      </ChipRow>
      <Notice tone="danger" message={ask.error?.message} />
      {discardDialog}
    </Dialog>
  );
}

function Waiting({ pod }) {
  const { withdraw } = usePhotoRequestChanges(pod);
  return (
    <>
      <Notice
        icon="camera-outline"
        title={`Waiting for another photo from ${pod.driverName}`}
        message={describeRequest(pod.photoRequest)}
        action={{ title: 'Withdraw request', loading: withdraw.isPending, onPress: () => withdraw.mutate() }}
      />
      <Notice tone="danger" message={withdraw.error?.message} />
    </>
  );
}

/** The office's request for another photo, or the way to make one. */
export default function PhotoRequest({ pod }) {
  const [asking, setAsking] = useState(false);
  if (pod.task.erasedAt) return null;
  return (
    <>
      {pod.photoRequest ? (
        <Waiting pod={pod} />
      ) : (
        <Button
          dense
          variant="quiet"
          icon="camera-outline"
          title="Ask for another photo"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <AskDialog pod={pod} onClose={() => setAsking(false)} />}
    </>
  );
}
