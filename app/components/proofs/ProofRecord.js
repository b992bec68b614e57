import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FLAG_LABELS } from '../../../domain/proofs/flags';
import {
  changedAfterSigning,
  describeDifference,
  quantityDifferences,
  stockName,
} from '../../../domain/proofs/quantities';
import { STATE_LABELS } from '../../../domain/proofs/review';
import { describeDistance, describePlace } from '../../../domain/proofs/wording';
import { colors, radii, space, statusLooks } from '../../constants/theme';
import { useOfficeParts } from '../../stores/officeParts';
import { PAD_ASPECT_RATIO } from '../../device/signature/ink';
import AnswerList from '../answers/AnswerList';
import Icon from '../ui/Icon';
import LabelledValue from '../ui/LabelledValue';
import TaskMap from '../places/TaskMap';
import RemoteImage from '../media/RemoteImage';
import Notice from '../ui/Notice';
import Pill from '../ui/Pill';
import Row from '../ui/Row';
import Section from '../ui/Section';
import Text from '../ui/Text';
import useIsWide from '../ui/useIsWide';
import useSettled from '../ui/useSettled';
import { PhotosShown } from './BesidePhotos';
import Flags from './Flags';
import Gallery from './Gallery';
import PhotosWanted from './PhotosWanted';
import ProofAdditions from './ProofAdditions';
import ProofReview from './ProofReview';
import ProofScans from './ProofScans';
import { formatExactly } from './proofWords';
import ReceiptButtons from './ReceiptButtons';
import useProofPhotos from './useProofPhotos';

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
  const distance = describeDistance(pod.distanceM);
  // Going from proof to proof, the map is drawn only at a pause, and holds up no photo.
  const { task, lat, lng } = useSettled(pod);
  const pins = [
    {
      id: 'address',
      label: 'Address',
      lat: task.lat,
      lng: task.lng,
      color: statusLooks.assigned.color,
    },
    { id: 'capture', label: 'Captured here', lat, lng, color: statusLooks.completed.color },
  ].filter((pin) => pin.lat != null);
  return (
    <>
      <LabelledValue icon="location-outline" label="Place" value={distance}>
        <Text variant={distance ? 'caption' : 'body'}>{describePlace(pod)}</Text>
      </LabelledValue>
      {pins.length > 0 && <TaskMap pins={pins} height={180} />}
      <Row wrap gap={space.lg}>
        {pins.map(({ id, label, color }) => (
          <Row key={id} gap={space.xs}>
            <Icon name="location" size={16} color={color} />
            <Text variant="caption">{label}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

/** One proof as the server holds it. Given another, it keeps its map, and the parts with a `key` begin afresh. */
export default function ProofRecord({ pod }) {
  const office = useOfficeParts();
  const photos = useProofPhotos([pod]).filter(({ additionId }) => !additionId);
  const photosShown = useContext(PhotosShown);
  const wide = useIsWide();
  const { paper } = pod;
  return (
    <Section
      title="Proof of delivery"
      hint={[pod.driverName, pod.vehicle?.registration].filter(Boolean).join(' · ')}
      // Beside a completed task, "Accepted" would read as the task's status unless there was a review.
      trailing={pod.reviewReason && <Pill label={STATE_LABELS[pod.state]} tone={STATE_TONES[pod.state]} />}
    >
      <ProofReview key={`review ${pod.id}`} pod={pod} />
      {paper && (
        <Notice
          tone="warning"
          icon="document-text-outline"
          title={FLAG_LABELS.office_entry}
          message={`From a paper note, by ${paper.enteredByName}. Reason: ${paper.reason}`}
        />
      )}
      <Flags flags={pod.flags.filter((flag) => flag !== 'office_entry')} />
      {!photosShown && photos.length > 0 && <Gallery photos={photos} firstLarge={wide} />}
      {office ? <office.PhotoRequest key={`request ${pod.id}`} pod={pod} /> : <PhotosWanted podId={pod.id} />}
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
      <LabelledValue
        icon="time-outline"
        label={paper ? 'Delivered' : 'Captured'}
        value={formatExactly(pod.capturedAt)}
      >
        <Text variant="caption">{`${paper ? 'Entered' : 'Received'} ${formatExactly(pod.receivedAt)}`}</Text>
      </LabelledValue>
      <ProofAdditions key={`additions ${pod.id}`} pod={pod} />
      {!pod.task.erasedAt && <Place pod={pod} />}
      <ReceiptButtons key={`receipt ${pod.id}`} outcome={pod} />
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
