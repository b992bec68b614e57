import { goTo } from '../../services/navigation.service';
import { useConnection } from '../../services/socket.service';
import { showToast } from '../../stores/toasts';

const KEPT = 'It is safe on this device, and goes when you are back online.';

/** Gives `finish(outcome, tone)`: says that the driver is done with a task, and returns to the next ones. */
export default function useFinishTask(task) {
  const offline = useConnection().state === 'offline';
  return (title, tone) => {
    showToast(offline ? KEPT : task.title, { title, tone, ...(offline && { icon: 'time-outline' }) });
    goTo('MyTasks');
  };
}
