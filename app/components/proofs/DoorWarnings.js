import { distanceM } from '../../../domain/places/distance';
import { isFarCapture } from '../../../domain/proofs/flags';
import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review';
import { describeDistance } from '../../../domain/proofs/wording';
import Notice from '../ui/Notice';
import OtherProofWarning from './OtherProofWarning';

const TASK_CHANGES = {
  ...REVIEW_REASON_LABELS,
  gone: 'It is no longer assigned to you',
  stock_edited: 'Its stock was edited after signing; clear the signature to use the new stock',
  signature_edited: 'Its signature rule was edited after signing',
};

/** What the driver should know before submitting. None of it blocks. */
export default function DoorWarnings({ task, place, reviewAhead }) {
  const away = place && !task.approximate ? distanceM(place, task) : null;
  return (
    <>
      {reviewAhead && (
        <Notice
          tone="warning"
          title="Task changed by dispatcher"
          message={`${TASK_CHANGES[reviewAhead]}. If you have delivered, submit: the dispatcher will review your proof.`}
        />
      )}
      {task.proofsInReview > 0 && <OtherProofWarning />}
      {isFarCapture({ distanceM: away, accuracyM: place?.accuracyM }) && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={describeDistance(away)}
          message="Check that this is the right door. You can still submit."
        />
      )}
    </>
  );
}
