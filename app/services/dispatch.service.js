import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';
import { useRememberCurrency } from './currency.service';

/** A dispatcher's write: never queued, and its reply or conflict goes straight into the cache. */
function useTaskWrite(request) {
  const { api, tasks } = useAccount();
  const rememberCurrency = useRememberCurrency();
  const unanswered = useRef(null);
  return useMutation({
    mutationFn(body) {
      // If the reply was lost, pressing Save again repeats the key, and so does not make a second task.
      const text = JSON.stringify(body);
      if (unanswered.current?.text !== text) unanswered.current = { text, idempotencyKey: newId() };
      return request(api, body, { idempotencyKey: unanswered.current.idempotencyKey });
    },
    onSuccess(task, { costs }) {
      unanswered.current = null;
      tasks.receive(task);
      if (costs?.length) rememberCurrency(costs[0].currency);
    },
    onError: (error) => error.task && tasks.receive(error.task),
  });
}

export const useCreateTask = () => useTaskWrite((api, body, options) => api.post('/tasks', body, options));

export const useEditTask = () =>
  useTaskWrite((api, { id, ...body }, options) => api.patch(`/tasks/${id}`, body, options));

export const useReassignTask = () =>
  useTaskWrite((api, { id, ...body }, options) => api.post(`/tasks/${id}/reassign`, body, options));

export const useWithdrawTask = () =>
  useTaskWrite((api, { id, ...body }, options) => api.post(`/tasks/${id}/withdraw`, body, options));
