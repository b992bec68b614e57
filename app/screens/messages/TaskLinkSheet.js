import { OPEN_STATUSES } from '../../../domain/tasks/statuses';
import EmptyState from '../../components/EmptyState';
import ListCard from '../../components/ListCard';
import QueryState from '../../components/QueryState';
import Sheet from '../../components/Sheet';
import StatusPill from '../../components/task/StatusPill';
import { useDriverTasks, useTaskList } from '../../services/tasks.service';
import { useAccount } from '../../stores/session';

export default function TaskLinkSheet({ driverId, onPick, onClose }) {
  const driving = useAccount().role === 'driver';
  const own = useDriverTasks();
  const theirs = useTaskList({ assigneeId: driverId, status: OPEN_STATUSES }, { enabled: !driving });
  const query = driving ? own : theirs;
  const tasks = query.data?.filter((task) => task.assigneeId === driverId) ?? [];
  return (
    <Sheet title="Link a task" onClose={onClose}>
      <QueryState query={query}>
        {tasks.length === 0 && (
          <EmptyState icon="cube-outline" title="No open tasks" hint="There is nothing to link right now." />
        )}
        {tasks.map((task) => (
          <ListCard
            key={task.id}
            title={task.title}
            detail={task.customerName}
            trailing={<StatusPill status={task.status} />}
            onPress={() => {
              onPick(task);
              onClose();
            }}
          />
        ))}
      </QueryState>
    </Sheet>
  );
}
