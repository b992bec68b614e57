import { StyleSheet } from 'react-native';
import { photoTitle } from '../../../domain/forms/wording';
import {
  changedAfterSigning,
  describeDifference,
  quantityDifferences,
  stockName,
} from '../../../domain/proofs/quantities';
import { STATE_LABELS } from '../../../domain/proofs/review';
import { describeDistance, describePlace } from '../../../domain/proofs/wording';
import { colors, radii, space, statusLooks } from '../../constants/theme';
import { PAD_ASPECT_RATIO } from '../../device/signature/ink';
import { useFileName } from '../../services/receipts.service';
import AnswerList from '../answers/AnswerList';
import Icon from '../ui/Icon';
import LabelledValue from '../ui/LabelledValue';
import TaskMap from '../places/TaskMap';
import RemoteImage from '../media/RemoteImage';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';
import Flags from './Flags';
import Gallery from './Gallery';
import ProofAdditions from './ProofAdditions';
import ProofReview from './ProofReview';
import ProofScans from './ProofScans';
import { formatExactly } from './proofWords';
import ReceiptButtons from './ReceiptButtons';

const STATE_TONES = { accepted: 'success', review: 'warning', set_aside: 'neutral' };

function Quantities({ delivered }) {
  const differences = quantityDifferences(delivered);
  if (delivered.length === 0) return null;
  return (
    <LabelledValue
      icon="cube-outline"
      label="Quantities"
      value={differences.length ? null : 'All as expected'}
    >
      {differences.map(({ stockLineId, description, sku, deliveredQty, expectedQty, difference, reason }) => (
        <Text key={stockLineId}>
          {`${description || sku}: ${deliveredQty} of ${expectedQty}, `}
          <Text variant="strong" color={colors.accent}>
            {describeDifference(difference)}
          </Text>
          {reason ? ` · ${reason}` : ''}
        </Text>
      ))}
      {delivered.filter(changedAfterSigning).map((line) => (
        <Text key={line.stockLineId} color={colors.accent}>
          {`${stockName(line)}: signed for ${line.signedQty}, then changed to ${line.deliveredQty}`}
        </Text>
      ))}
    </LabelledValue>
  );
}

function Place({ pod }) {
  const located = pod.lat != null;
  const distance = describeDistance(pod.distanceM);
  const pins = [
    {
      id: 'address',
      label: 'Address',
      lat: pod.task.lat,
      lng: pod.task.lng,
      color: statusLooks.assigned.color,
    },
    { id: 'capture', label: 'Captured here', lat: pod.lat, lng: pod.lng, color: statusLooks.completed.color },
  ];
  return (
    <>
      <LabelledValue icon="location-outline" label="Place" value={distance}>
        <Text variant={distance ? 'caption' : 'body'}>{describePlace(pod)}</Text>
      </LabelledValue>
      {located && (
        <>
          <TaskMap pins={pins} height={180} />
          <Row wrap gap={space.lg}>
            {pins.map(({ id, label, color }) => (
              <Row key={id} gap={space.xs}>
                <Icon name="location" size={16} color={color} />
                <Text variant="caption">{label}</Text>
              </Row>
            ))}
          </Row>
        </>
      )}
    </>
  );
}

/** One proof as the server holds it, the same for the dispatcher and its author. */
export default function ProofRecord({ pod }) {
  const name = useFileName(pod);
  const photos = pod.photos.map((photo, index) => ({
    ...photo,
    mediaKey: photo.key,
    fileName: `${name} photo ${index + 1}`,
    caption: photoTitle(pod, photo),
    detail: `${formatExactly(photo.takenAt ?? pod.capturedAt)} · ${describePlace(photo)}`,
  }));
  return (
    <Section
      title="Proof of delivery"
      hint={[pod.driverName, pod.vehicle?.registration].filter(Boolean).join(' · ')}
      // Beside a completed task, "Accepted" would read as the task's status unless there was a review.
      trailing={pod.reviewReason && <Pill label={STATE_LABELS[pod.state]} tone={STATE_TONES[pod.state]} />}
    >
      <ProofReview pod={pod} />
      <Flags flags={pod.flags} />
      <Gallery photos={photos} />
      <AnswerList pod={pod} />
      {pod.signatureKey && (
        <RemoteImage
          mediaKey={pod.signatureKey}
          label="Signature"
          resizeMode="contain"
          style={styles.signature}
        />
      )}
      {pod.signerName && (
        <LabelledValue
          icon="create-outline"
          label={pod.signatureKey ? 'Signed by' : 'Received by'}
          value={pod.signerName}
        >
          {pod.signedAt && <Text variant="caption">{formatExactly(pod.signedAt)}</Text>}
        </LabelledValue>
      )}
      <Quantities delivered={pod.delivered} />
      <ProofScans pod={pod} />
      {pod.note && <LabelledValue icon="document-text-outline" label="Driver’s note" value={pod.note} />}
      <LabelledValue icon="time-outline" label="Captured" value={formatExactly(pod.capturedAt)}>
        <Text variant="caption">{`Received ${formatExactly(pod.receivedAt)}`}</Text>
      </LabelledValue>
      <Place pod={pod} />
      <ProofAdditions pod={pod} />
      <ReceiptButtons outcome={pod} />
    </Section>
  );
}

const styles = StyleSheet.create({
  signature: {
    width: '100%',
    maxWidth: 280,
    aspectRatio: PAD_ASPECT_RATIO,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
});
