import Screen from '../../../components/frame/Screen';
import TaskPanel from './TaskPanel';

export default function TaskDetail({ route }) {
  const { taskId, attempt } = route.params;
  return (
    <Screen title={attempt === undefined ? 'Task' : 'Task history'} scroll={false}>
      <TaskPanel taskId={taskId} attempt={attempt} />
    </Screen>
  );
}
