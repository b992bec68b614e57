import Screen from '../../../components/frame/Screen';
import BesidePhotos from '../../../components/proofs/BesidePhotos';
import useProofStage from '../../../components/proofs/useProofStage';
import { useTask } from '../../../services/tasks.service';
import TaskPanel from './TaskPanel';

export default function TaskDetail({ route, parts }) {
  const { taskId, attempt } = route.params;
  const task = useTask(taskId, { attempt }).data;
  const proven = task?.status === 'completed' && task.proofCount > 0;
  const stage = useProofStage(proven || attempt === undefined ? task : null);
  return (
    <Screen title={attempt === undefined ? 'Task' : 'Task history'} scroll={false} fullWidth={Boolean(stage)}>
      <BesidePhotos stage={stage}>
        {/* A proof brings a map of its own. */}
        <TaskPanel taskId={taskId} attempt={attempt} parts={parts} showMap={!stage && !proven} />
      </BesidePhotos>
    </Screen>
  );
}
