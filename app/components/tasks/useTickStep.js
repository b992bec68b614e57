import { useTaskActions } from '../../services/taskActions.service';
import { showToast } from '../../stores/toasts';

/** Gives `tick(step, done)`, which says so if it cannot be saved. */
export default function useTickStep(task) {
  const { tickStep } = useTaskActions(task);
  return (step, done) =>
    tickStep(step.id, done).catch(({ message }) => showToast(message, { tone: 'danger' }));
}
