import { useState } from 'react';
import { photoName } from '../../../domain/forms/wording';
import { useActionControls } from '../../services/queue.service';
import AnswerList from '../answers/AnswerList';
import PhotoViewer from '../media/PhotoViewer';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import Section from '../ui/Section';
import PhotoThumb from './PhotoThumb';

/** A submitted proof that only this device has so far. */
export default function UnsentProof({ action }) {
  const { id, payload, refusal, waited } = action;
  const { retry, canDismiss, dismiss } = useActionControls();
  const lost = canDismiss(action);
  const [shown, setShown] = useState(null);
  const asPod = { ...payload, photoKeys: payload.photos.map(({ file }) => file) };
  return (
    <Section title="Proof of delivery">
      <Notice
        tone={refusal ? 'danger' : 'info'}
        icon={refusal ? undefined : 'time-outline'}
        title={refusal ? 'The server did not take this proof' : 'Saved on this device'}
        message={
          refusal
            ? `${refusal.message}${lost ? '' : ' It is kept on this device.'}`
            : 'It goes as soon as there is a connection. You can drive on.'
        }
        action={
          lost
            ? { title: 'Discard', onPress: () => dismiss(id) }
            : (refusal || waited) && { title: 'Send now', onPress: () => retry(id) }
        }
      />
      <Row wrap>
        {payload.photos.map((photo, index) => (
          <PhotoThumb
            key={photo.file}
            photo={photo}
            number={index + 1}
            name={photoName(asPod, photo.file) ?? undefined}
            size={80}
            onPress={() => setShown(index)}
          />
        ))}
      </Row>
      <AnswerList pod={asPod} />
      {shown !== null && <PhotoViewer photos={payload.photos} start={shown} onClose={() => setShown(null)} />}
    </Section>
  );
}
