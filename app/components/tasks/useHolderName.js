import { useGroups, useUsers } from '../../services/directory.service';

/** The name of the driver who has a task or of the group that is offered it. Drivers can name only groups. */
export default function useHolderName({ assigneeId, groupId }) {
  const users = useUsers().data;
  const groups = useGroups().data;
  if (assigneeId) return users?.find((user) => user.id === assigneeId)?.displayName ?? 'A driver';
  return groupId && (groups?.find((group) => group.id === groupId)?.name ?? 'A group');
}
