import { isDispatcher } from '../../../domain/accounts/access';
import { failureOf } from '../../../domain/proofs/outcomes';
import { useAccount } from '../../stores/session';
import Section from '../ui/Section';
import Flags from './Flags';
import Gallery from './Gallery';
import ReceiptButtons from './ReceiptButtons';
import useProofPhotos from './useProofPhotos';

/** The evidence of a failed task. Its PDF is the office's. */
export default function FailureRecord({ task }) {
  const failure = failureOf(task);
  const inOffice = isDispatcher(useAccount());
  const photos = useProofPhotos([failure]);
  if (!inOffice && photos.length === 0) return <Flags flags={failure.flags} />;
  return (
    <Section title="Record of the failed attempt">
      <Flags flags={failure.flags} />
      {photos.length > 0 && <Gallery photos={photos} />}
      {inOffice && <ReceiptButtons outcome={failure} />}
    </Section>
  );
}
