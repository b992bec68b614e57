import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review';
import { useOfficeParts } from '../../stores/officeParts';
import Notice from '../ui/Notice';
import { formatExactly } from './proofWords';

export const UNDER_REVIEW = 'Proof received, under review';

/** Why a proof did not complete its task by itself, and the dispatcher's decision on it. */
export default function ProofReview({ pod }) {
  const office = useOfficeParts();
  if (!pod.reviewReason) return null;

  const reason = `${REVIEW_REASON_LABELS[pod.reviewReason]}.`;
  if (pod.state !== 'review') {
    const outcome = pod.state === 'accepted' ? 'Accepted' : 'Set aside';
    const message = `${reason} ${outcome} by ${pod.reviewedByName}, ${formatExactly(pod.reviewedAt)}.`;
    return <Notice tone="neutral" message={message} />;
  }
  if (!office) {
    const message = `${reason} The dispatcher will decide. Do not deliver again.`;
    return <Notice tone="warning" icon="hourglass-outline" title={UNDER_REVIEW} message={message} />;
  }

  return <office.ProofDecision pod={pod} reason={reason} />;
}
