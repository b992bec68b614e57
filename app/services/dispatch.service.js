import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';

const REQUESTS = {
  create: (api, body, options) => api.post('/tasks', body, options),
  edit: (api, { id, ...body }, options) => api.patch(`/tasks/${id}`, body, options),
  reassign: (api, { id, ...body }, options) => api.post(`/tasks/${id}/reassign`, body, options),
  withdraw: (api, { id, ...body }, options) => api.post(`/tasks/${id}/withdraw`, body, options),
};

/**
 * Gives `write(body, afterEarlier)` for one form. It is never queued, and its reply or conflict goes straight into the
 * cache. Tries share a key until one is answered, so only one takes effect. If that was an earlier one with another
 * body, `afterEarlier(task)` goes on from its result: by default, by making this write as well.
 */
export function taskWriter({ api, tasks }, kind) {
  let idempotencyKey = newId();
  let tried = [];

  const replyTo = (body) =>
    REQUESTS[kind](api, body, { idempotencyKey }).catch((error) => {
      if (error.task) tasks.receive(error.task);
      if (error.code !== 'key_reused') throw error;
    });

  const writeAsWell = (body) => (task) => write({ ...body, version: Math.max(body.version, task.version) });

  async function write(body, afterEarlier = writeAsWell(body)) {
    const earlier = tried;
    tried = [body, ...earlier];
    const own = await replyTo(body);
    let task = own;
    for (const other of earlier) task ??= await replyTo(other);
    [idempotencyKey, tried] = [newId(), []];
    tasks.receive(task);
    return own ?? afterEarlier(task);
  }
  return write;
}

function useTaskWrite(kind) {
  const account = useAccount();
  const [write] = useState(() => taskWriter(account, kind));
  return useMutation({ mutationFn: (body) => write(body) });
}

export const useEditTask = () => useTaskWrite('edit');
export const useReassignTask = () => useTaskWrite('reassign');
export const useWithdrawTask = () => useTaskWrite('withdraw');
