import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../stores/session';
import { writerOfOne } from './repeatable.service';

const REQUESTS = {
  create: (api, body, options) => api.post('/tasks', body, options),
  edit: (api, { id, ...body }, options) => api.patch(`/tasks/${id}`, body, options),
  reassign: (api, { id, ...body }, options) => api.post(`/tasks/${id}/reassign`, body, options),
  withdraw: (api, { id, ...body }, options) => api.post(`/tasks/${id}/withdraw`, body, options),
};

/**
 * Gives `write(body, afterEarlier)` for one form. It is never queued, and its reply or conflict goes straight into the
 * cache. If an earlier try took effect instead, `afterEarlier(task)` goes on from it: by default, with this write as well.
 */
export function taskWriter({ api, tasks }, kind) {
  const send = writerOfOne((body, options) => REQUESTS[kind](api, body, options));
  const writeAsWell = (body) => (task) => write({ ...body, version: Math.max(body.version, task.version) });

  async function write(body, afterEarlier = writeAsWell(body)) {
    const { reply: task, wasEarlier } = await send(body).catch((error) => {
      if (error.task) tasks.receive(error.task);
      throw error;
    });
    tasks.receive(task);
    return wasEarlier ? afterEarlier(task) : task;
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
