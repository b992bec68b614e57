import { distanceM } from '../../../domain/distance';
import { isFarCapture } from '../../../domain/proofs/flags';
import { REVIEW_REASON_LABELS } from '../../../domain/proofs/review';
import Notice from '../Notice';
import OtherProofWarning from './OtherProofWarning';
import { formatMetres } from './proofWords';

const TASK_CHANGES = {
  ...REVIEW_REASON_LABELS,
  gone: 'It is no longer assigned to you',
  stock_edited: 'Its stock was edited after signing; clear the signature to use the new stock',
  signature_edited: 'Its signature rule was edited after signing',
};

/** What the driver should know before submitting. None of it blocks. */
export default function DoorWarnings({ task, place, reviewAhead }) {
  const unticked = task.steps.filter((step) => !step.done);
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
      {unticked.length > 0 && (
        <Notice
          tone="warning"
          icon="list-outline"
          title={unticked.length === 1 ? '1 step is not ticked' : `${unticked.length} steps are not ticked`}
          message={unticked.length <= 3 && unticked.map((step) => step.text).join(' · ')}
        />
      )}
      {isFarCapture({ distanceM: away, accuracyM: place?.accuracyM }) && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={`${formatMetres(away)} from the address`}
          message="Check that this is the right door. You can still submit."
        />
      )}
    </>
  );
}
