import { formatWindowOn } from '../../components/tasks/formatting';
import Text from '../../components/ui/Text';
import { tones } from '../../constants/theme';
import { goTo } from '../../services/navigation.service';
import { useTask } from '../../services/tasks.service';
import PlanRow from './PlanRow';

const factsOf = (task) =>
  [task.customerName, formatWindowOn(task, task.windowStart), task.load > 0 && `Load ${task.load}`]
    .filter(Boolean)
    .join(' · ');

/** A task with what a plan says of it. It opens, to be mended. `tasks` are the day's, which it may have left. */
export default function TaskNote({ taskId, message, tone = 'warning', tasks }) {
  const elsewhere = useTask(tasks.has(taskId) ? undefined : taskId).data;
  const task = tasks.get(taskId) ?? elsewhere;
  return (
    <PlanRow title={task?.title ?? '…'} onPress={() => goTo('TaskDetail', { taskId })}>
      {task && <Text variant="caption">{factsOf(task)}</Text>}
      <Text variant="cell" color={tones[tone].text}>
        {message}
      </Text>
    </PlanRow>
  );
}
