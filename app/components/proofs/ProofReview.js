import { useState } from 'react';
import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review';
import { useReviewProof } from '../../services/proofs.service';
import { useAccount } from '../../stores/session';
import Button from '../ui/Button';
import Dialog from '../overlays/Dialog';
import Notice from '../ui/Notice';
import Row from '../ui/Row';
import { formatExactly } from './proofWords';

export const UNDER_REVIEW = 'Proof received, under review';

const DECISIONS = {
  accept: {
    icon: 'checkmark-circle-outline',
    tone: 'success',
    title: 'Accept this proof?',
    message: 'The task counts as completed, and any other driver who has it is told. This cannot be undone.',
    verb: 'Accept proof',
  },
  set_aside: {
    icon: 'archive-outline',
    title: 'Set this proof aside?',
    message: 'It stays on record, and the task carries on as it is. This cannot be undone.',
    verb: 'Set aside',
  },
};

/** Why a proof did not complete its task by itself, and the dispatcher's decision on it. */
export default function ProofReview({ pod }) {
  const { role } = useAccount();
  const review = useReviewProof(pod);
  const [decision, setDecision] = useState(null);
  if (!pod.reviewReason) return null;

  const reason = `${REVIEW_REASON_LABELS[pod.reviewReason]}.`;
  if (pod.state !== 'review') {
    const outcome = pod.state === 'accepted' ? 'Accepted' : 'Set aside';
    const message = `${reason} ${outcome} by ${pod.reviewedByName}, ${formatExactly(pod.reviewedAt)}.`;
    return <Notice tone="neutral" message={message} />;
  }
  if (role === 'driver') {
    const message = `${reason} The dispatcher will decide. Do not deliver again.`;
    return <Notice tone="warning" icon="hourglass-outline" title={UNDER_REVIEW} message={message} />;
  }

  function ask(next) {
    review.reset();
    setDecision(next);
  }

  const { verb, ...dialog } = DECISIONS[decision] ?? {};
  return (
    <>
      <Notice tone="warning" title="This proof needs your decision" message={reason} />
      <Row>
        <Button
          compact
          variant="secondary"
          title="Set aside"
          style={{ flex: 1 }}
          onPress={() => ask('set_aside')}
        />
        <Button compact title="Accept proof" style={{ flex: 1 }} onPress={() => ask('accept')} />
      </Row>
      <Dialog
        visible={decision !== null}
        {...dialog}
        confirm={{ title: verb, loading: review.isPending, onPress: () => review.mutate(decision) }}
        onClose={() => setDecision(null)}
      >
        <Notice tone="danger" message={review.error?.message} />
      </Dialog>
    </>
  );
}
