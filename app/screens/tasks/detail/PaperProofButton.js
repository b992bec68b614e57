import { allows } from '../../../../domain/tasks/transitions';
import Button from '../../../components/ui/Button';
import { goTo } from '../../../services/navigation.service';

export default function PaperProofButton({ task }) {
  const wentOutBefore = task.attempt > (task.status === 'offered' ? 1 : 0);
  if (!allows(task, 'completeFromPaper') || !(task.assigneeId || wentOutBefore)) return null;
  return (
    <Button
      dense
      variant="quiet"
      icon="document-text-outline"
      title="Complete from paper"
      onPress={() => goTo('PaperProof', { taskId: task.id })}
    />
  );
}
