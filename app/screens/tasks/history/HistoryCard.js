import { formatMoment } from '../../../components/tasks/formatting';
import { uncompletedReason } from '../../../components/tasks/outcome';
import TaskCard from '../../../components/tasks/TaskCard';
import Text from '../../../components/ui/Text';
import { statusLooks } from '../../../constants/theme';
import { goTo } from '../../../services/navigation.service';

export const keyOfEntry = ({ id, attempt, assigneeId }) => `${id}.${attempt}.${assigneeId}`;
export const openEntry = ({ id, attempt }) => goTo('TaskDetail', { taskId: id, attempt });

export default function HistoryCard({ task, distanceKm, driverName }) {
  const reason = uncompletedReason(task);
  return (
    <TaskCard compact task={task} distanceKm={distanceKm} onPress={openEntry}>
      {reason && <Text color={statusLooks[task.status].text}>{reason}</Text>}
      <Text variant="caption">
        {[`Ended: ${formatMoment(task.finishedAt)}`, driverName].filter(Boolean).join(' · ')}
      </Text>
    </TaskCard>
  );
}
