import { taskKeys } from '../tasks/cache';

export const ME_KEY = ['me'];
export const directoryKey = (kind) => ['directory', kind];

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
