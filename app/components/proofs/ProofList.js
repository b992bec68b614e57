import { useUnsentProofs } from '../../services/proofs.service';
import ProofRecord from './ProofRecord';
import UnsentProof from './UnsentProof';

/** A task's proofs, newest first: those still on this device, then `pods`. */
export default function ProofList({ taskId, pods = [] }) {
  // The server's copy can arrive a moment before the queue lets go of its own.
  const unsent = useUnsentProofs().filter(
    ({ payload }) => payload.taskId === taskId && !pods.some((pod) => pod.capturedAt === payload.capturedAt),
  );
  return [
    ...unsent.map((action) => <UnsentProof key={action.id} action={action} />),
    ...[...pods].reverse().map((pod) => <ProofRecord key={pod.id} pod={pod} />),
  ];
}
