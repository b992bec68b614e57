import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../stores/session';
import { writerOfOne } from './repeatable.service';

const REQUESTS = {
  create: (api, body, options) => api.post('/tasks', body, options),
  edit: (api, { id, ...body }, options) => api.patch(`/tasks/${id}`, body, options),
  reassign: (api, { id, ...body }, options) => api.post(`/tasks/${id}/reassign`, body, options),
  place: (api, { id, ...body }, options) => api.post(`/tasks/${id}/place`, body, options),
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

function useTaskWrite(kind, afterEarlier) {
  const account = useAccount();
  const [write] = useState(() => taskWriter(account, kind));
  return useMutation({ mutationFn: (body) => write(body, afterEarlier) });
}

export const useEditTask = () => useTaskWrite('edit');
export const useReassignTask = () => useTaskWrite('reassign');
export const useWithdrawTask = () => useTaskWrite('withdraw');
// A place is one in the rounds as they were, so once an earlier try has changed them, that try stands.
export const usePlaceTask = () => useTaskWrite('place', (task) => task);

/** The drivers to whose day a task adds least. They stay as they are while shown, unless refetched. */
export function useSuggestions({ id }, { enabled }) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['suggestions', id],
    queryFn: async ({ signal }) => (await api.get(`/tasks/${id}/suggestions`, { signal })).items,
    staleTime: 'static',
    gcTime: 0,
    enabled,
  });
}
