import { isFinished } from '../../../domain/tasks/statuses';
import { useProofs } from '../../services/proofs.service';
import { useAccount } from '../../stores/session';
import Notice from '../ui/Notice';
import { Loading } from '../ui/QueryState';
import FailureRecord from './FailureRecord';
import OtherProofWarning from './OtherProofWarning';
import ProofList from './ProofList';

/** Whatever evidence a task, or one `pastAttempt` of it, has. It draws nothing for a task with none. */
export default function ProofSection({ task, pastAttempt }) {
  const { role } = useAccount();
  const expected = task.proofCount > 0;
  // An attempt in History stands as it was before any late proof.
  const proofs = useProofs(task.id, { revision: task.revision, enabled: expected || isFinished(task) });
  const pods = proofs.data?.filter((pod) => !pastAttempt || pod.attempt === task.attempt);
  const ownInReview = pods?.some((pod) => pod.state === 'review');
  return (
    <>
      {role === 'driver' && task.proofsInReview > 0 && !ownInReview && !isFinished(task) && (
        <OtherProofWarning />
      )}
      <ProofList taskId={task.id} pods={pods} />
      {expected && !pods && !proofs.error && <Loading />}
      {expected && !pods && proofs.error && (
        <Notice
          tone="warning"
          title="The proof could not be loaded"
          message={proofs.error.message}
          action={{ title: 'Try again', onPress: () => proofs.refetch() }}
        />
      )}
      {task.status === 'failed' && <FailureRecord task={task} />}
    </>
  );
}
