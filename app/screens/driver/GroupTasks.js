import AcceptButton from '../../components/task/AcceptButton';
import DriverList from './DriverList';

const offers = (tasks) => tasks.filter((task) => task.status === 'offered');

const acceptButton = (task) => <AcceptButton task={task} aria-label={`Accept ${task.title}`} />;

export default function GroupTasks() {
  return (
    <DriverList
      title="Group tasks"
      scope="group"
      pick={offers}
      emptyHint="Tasks offered to your groups appear here, and the first to accept gets one."
      cardFooter={acceptButton}
    />
  );
}
