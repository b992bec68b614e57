import { hasCode } from '../../../domain/proofs/scans';
import { isOpen, STATUS_LABELS } from '../../../domain/tasks/statuses';
import { useOwnStops } from '../../services/ownStops.service';
import { formatWindow } from '../tasks/formatting';
import { countWords } from '../ui/words';

/** "stop 4, Heron Bakery" */
export const nameStop = ({ number, task }) =>
  number ? `stop ${number}, ${task.customerName}` : task.customerName;

/** Gives `whose(code, ownTasks)`: the scanner's answer to a parcel of another of the driver's tasks, or null. */
export default function useWhoseParcel() {
  const stops = useOwnStops();
  return (code, ownTasks) => {
    const [owner, ...others] = stops.filter(
      ({ id, task }) => hasCode(task, code) && !ownTasks.some((own) => own.id === id),
    );
    if (!owner) return null;
    const { task } = owner;
    const more = others.filter((other) => isOpen(other.task)).length;
    const where = `${task.address} · ${isOpen(task) ? formatWindow(task) : STATUS_LABELS[task.status]}`;
    return {
      tone: 'danger',
      title: `This is for ${nameStop(owner)}`,
      message: more ? `${where}\nOr for ${countWords(more, 'other stop')}` : where,
    };
  };
}
