import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space } from '../../constants/theme';
import { useAdditions } from '../../services/proofs.service';
import Button from '../ui/Button';
import LabelledValue from '../ui/LabelledValue';
import LocalImage from '../media/LocalImage';
import Text from '../ui/Text';
import AdditionDialog from './AdditionDialog';
import Gallery from './Gallery';
import { describeRequest, formatExactly } from './proofWords';
import useProofPhotos from './useProofPhotos';

export default function ProofAdditions({ pod }) {
  const { allowed, unsent, subject } = useAdditions(pod);
  const photos = useProofPhotos([pod]).map((photo) => ({ ...photo, caption: null }));
  const [adding, setAdding] = useState(false);
  return (
    <>
      {pod.additions.map(({ id, note, photoKey, at, request }) => (
        <LabelledValue key={id} icon="add" label={`Added ${formatExactly(at)}`} value={note}>
          {request && <Text variant="caption">{describeRequest(request)}</Text>}
          {photoKey && (
            <Gallery name="Added photo" photos={photos.filter(({ additionId }) => additionId === id)} />
          )}
        </LabelledValue>
      ))}
      {unsent.map(({ id, refusal, payload: { note, file } }) => (
        <LabelledValue
          key={id}
          icon="time-outline"
          label={refusal ? 'Addition not sent' : 'Addition waiting to be sent'}
          value={note || null}
        >
          {file && <LocalImage file={file} label="Unsent photo" style={styles.thumb} />}
          {refusal && <Text variant="caption">{refusal.message}</Text>}
        </LabelledValue>
      ))}
      {allowed && !pod.task.erasedAt && (
        <>
          <Button
            variant="secondary"
            icon="add"
            title="Add a photo or note"
            onPress={() => setAdding(true)}
          />
          {adding && <AdditionDialog subject={subject} onClose={() => setAdding(false)} />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 80, height: 80, marginTop: space.xs, borderRadius: radii.control },
});
