import { taskKeys } from './tasks/cache';
import { taskActions } from './tasks/actions';

export const ME_KEY = ['me'];
export const directoryKey = (kind) => ['directory', kind];

/** Carries what the socket and the queue learn into the account's cache. */
export function connectLiveUpdates({ socket, queue, tasks, cache, queryClient }) {
  const refetch = (queryKey) => queryClient.invalidateQueries({ queryKey });

  function receiveMe(user) {
    const before = queryClient.getQueryData(ME_KEY);
    queryClient.setQueryData(ME_KEY, user);
    if (before && String(before.groupIds) !== String(user.groupIds)) refetch(taskKeys.all);
  }

  socket.on('task.updated', tasks.receiveSoon);
  socket.on('me.updated', receiveMe);
  socket.on('directory.changed', ({ kind }) => refetch(directoryKey(kind)));
  // Requests can fail while the socket lives on, and then no reconnection would come to mend them.
  socket.on('pong', cache.refetchFailed);
  socket.on('open', () => {
    queue.flush();
    cache.refetchAll();
  });

  queue.on('delivered', async ({ kind, payload }, reply) => {
    if (kind === 'settings') receiveMe(reply);
    else if (kind in taskActions) tasks.refresh(reply);
    else if (queue.kinds[kind].apply) await catchUp(payload.taskId);
    // Saved before the action goes, or an app killed now would reopen without the action's effect.
    await cache.save();
  });
  queue.on('refused', () => refetch(taskKeys.all));

  // A proof's reply is not the Task that it changed.
  async function catchUp(id) {
    const task = await tasks.fetchOne(id);
    if (task) tasks.refresh(task);
    else refetch(taskKeys.all);
  }
}
