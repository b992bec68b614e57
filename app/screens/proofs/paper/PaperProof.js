import { useEffect, useState } from 'react';
import { allows } from '../../../../domain/tasks/transitions';
import Screen from '../../../components/frame/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import { goBack } from '../../../services/navigation.service';
import { useTask } from '../../../services/tasks.service';
import { showToast } from '../../../stores/toasts';
import PaperForm, { TITLE } from './PaperForm';

function obstacleOf(task) {
  if (!task) return { icon: 'search-outline', title: 'Task not found', hint: 'Check the link.' };
  if (task.status === 'completed')
    return {
      icon: 'checkmark-circle-outline',
      title: 'This task is completed',
      hint: 'Its proof is on the task.',
    };
  return {
    icon: 'alert-circle-outline',
    title: 'Its driver reported it as not done',
    hint: 'If it was delivered after all, reassign it to that driver first. Their report then stays on record.',
  };
}

export default function PaperProof({ route }) {
  const query = useTask(route.params.taskId);
  const task = query.data;
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) goBack();
  }, [finished]);

  function finish(pod) {
    showToast(`“${pod.task.title}” is completed.`, { tone: 'success' });
    setFinished(true);
  }

  if (task && allows(task, 'completeFromPaper'))
    return <PaperForm key={task.id} task={task} finished={finished} onFinished={finish} />;
  return (
    <Screen title={TITLE}>
      <QueryState query={query}>
        <EmptyState {...obstacleOf(task)} action={{ title: 'Go back', onPress: goBack }} />
      </QueryState>
    </Screen>
  );
}
