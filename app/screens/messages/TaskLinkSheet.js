import { useState } from 'react';
import { taskMatcher } from '../../../domain/tasks/filters';
import { isFinished, isOpen, OPEN_STATUSES } from '../../../domain/tasks/statuses';
import EmptyState from '../../components/ui/EmptyState';
import Field from '../../components/forms/Field';
import ListCard from '../../components/ui/ListCard';
import QueryState from '../../components/ui/QueryState';
import Sheet from '../../components/overlays/Sheet';
import StatusPill from '../../components/tasks/StatusPill';
import { useDriverTasks, useTaskList } from '../../services/tasks.service';
import { useAccount } from '../../stores/session';
import { taskKeys } from '../../sync/tasks/cache';

const MOST_SHOWN = 20;

/** What the board has loaded, for when the server cannot be asked. */
function knownOpenTasks({ queryClient }) {
  const copies = queryClient
    .getQueriesData({ queryKey: taskKeys.lists })
    .flatMap(([, list]) => list ?? [])
    .sort((a, b) => a.revision - b.revision);
  const newest = new Map(copies.map((task) => [task.id, task]));
  return newest.size > 0 ? [...newest.values()].filter(isOpen) : undefined;
}

export default function TaskLinkSheet({ driverId, onPick, onClose }) {
  const account = useAccount();
  const driving = account.role === 'driver';
  const own = useDriverTasks();
  const theirs = useTaskList({ assigneeId: driverId, status: OPEN_STATUSES }, { enabled: !driving });
  const query = driving ? own : { ...theirs, data: theirs.data ?? knownOpenTasks(account) };
  const tasks = (query.data ?? [])
    .filter((task) => task.assigneeId === driverId)
    .sort((a, b) => isFinished(a) - isFinished(b));
  const [q, setQ] = useState('');
  const found = tasks.filter(taskMatcher({ q }));
  return (
    <Sheet title="Link a task" onClose={onClose}>
      <QueryState query={query}>
        {tasks.length === 0 && (
          <EmptyState icon="cube-outline" title="No open tasks" hint="There is nothing to link right now." />
        )}
        {tasks.length > MOST_SHOWN && (
          <Field
            hideLabel
            label="Search tasks"
            placeholder="Search"
            icon="search"
            value={q}
            onChange={setQ}
            hint={`${Math.min(found.length, MOST_SHOWN)} of ${tasks.length} tasks shown`}
          />
        )}
        {found.slice(0, MOST_SHOWN).map((task) => (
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
