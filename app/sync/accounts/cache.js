import { KEPT_OFFLINE } from '../core/cache';
import { taskKeys } from '../tasks/cache';
import { userWithPending } from '../tasks/overlay';

export const ME_KEY = ['me'];
export const directoryKey = (kind) => ['directory', kind];

export const meQuery = ({ api }) => ({
  queryKey: ME_KEY,
  queryFn: ({ signal }) => api.get('/me', { signal }),
  ...KEPT_OFFLINE,
});

/** The signed-in User with queued settings laid over it, if this device has a copy. */
export function knownUser({ queryClient, queue }) {
  const user = queryClient.getQueryData(ME_KEY);
  return user && userWithPending(user, queue.actions());
}

export function followAccounts({ socket, queue, live, queryClient }) {
  function receiveMe(user) {
    const before = queryClient.getQueryData(ME_KEY);
    live.patch(ME_KEY, () => user);
    if (before && String(before.groupIds) !== String(user.groupIds)) live.refetch(taskKeys.all);
  }

  socket.on('me.updated', receiveMe);
  socket.on('directory.changed', ({ kind }) => live.refetch(directoryKey(kind)));
  queue.on('delivered', ({ kind }, reply) => kind === 'settings' && receiveMe(reply));
}
