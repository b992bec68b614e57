import AcceptButton from '../../../components/tasks/AcceptButton';
import { useJustChanged } from '../../../components/ui/useSettled';
import { useDriverTasks } from '../../../services/tasks.service';
import DriverList from './DriverList';

const offers = (tasks) => tasks.filter((task) => task.status === 'offered');

export default function GroupTasks() {
  const shownIds = offers(useDriverTasks().data ?? []).map(({ id }) => id);
  // An accepted task cannot be given back, so a card that has just slid under the thumb takes no tap.
  const cardsMoved = useJustChanged(shownIds.join());
  return (
    <DriverList
      title="Group tasks"
      scope="group"
      pick={offers}
      emptyHint="Tasks offered to your groups appear here, and the first to accept gets one."
      cardFooter={(task) => (
        <AcceptButton task={task} aria-label={`Accept ${task.title}`} disabled={cardsMoved} />
      )}
    />
  );
}
