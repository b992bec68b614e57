import { useMemo } from 'react';
import AcceptButton from '../../../components/tasks/AcceptButton';
import { useJustChanged } from '../../../components/ui/useSettled';
import { useDriverTasks } from '../../../services/tasks.service';
import DriverList from './DriverList';

export default function GroupTasks() {
  const { data } = useDriverTasks();
  const offers = useMemo(() => data?.filter((task) => task.status === 'offered') ?? [], [data]);
  // An accepted task cannot be given back, so a card that has just slid under the thumb takes no tap.
  const cardsMoved = useJustChanged(offers.map(({ id }) => id).join());
  return (
    <DriverList
      title="Group tasks"
      scope="group"
      tasks={offers}
      emptyHint="Tasks offered to your groups appear here, and the first to accept gets one."
      cardFooter={(task) => (
        <AcceptButton task={task} aria-label={`Accept ${task.title}`} disabled={cardsMoved} />
      )}
    />
  );
}
