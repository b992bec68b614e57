import { useQuery } from '@tanstack/react-query';
import { changesOf } from '../../domain/tasks/changes.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { useAccount } from '../stores/session';

const NAME = 'changesRead';
const TASKS_REMEMBERED = 200;

/** The office's changes to a task that its driver has yet to read on this device, and `markRead()`. */
export function useUnreadChanges(task) {
  const { role, storage, queryClient } = useAccount();
  const { data, isPending } = useQuery({ queryKey: [NAME], queryFn: () => storage.get(NAME) });
  const { [task.id]: readVersion = 0, ...others } = data ?? {};
  const shown = role === 'driver' && isOpen(task) && !isPending;
  const unread = shown ? changesOf(task).filter(({ version }) => version > readVersion) : [];

  function markRead() {
    const entries = [...Object.entries(others), [task.id, unread.at(-1).version]];
    const versions = Object.fromEntries(entries.slice(-TASKS_REMEMBERED));
    queryClient.setQueryData([NAME], versions);
    // If this is lost, the changes only show again.
    storage.set(NAME, versions).catch(() => {});
  }

  return { unread, markRead };
}
