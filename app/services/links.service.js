import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../stores/session';
import { useRepeatableApi } from './repeatable.service';

/** A task's link for its customer, asked for once. It is never kept, since somebody may end it. */
export function useCustomerLink(taskId) {
  const { api } = useAccount();
  const repeatable = useRepeatableApi();
  const path = `/tasks/${taskId}/link`;
  const { mutate, data, error } = useMutation({ mutationFn: () => api.post(path), networkMode: 'always' });
  useEffect(() => mutate(), [mutate, path]);
  return { url: data?.url, error, retry: () => mutate(), end: () => repeatable.delete(path) };
}
