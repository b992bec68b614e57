import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../stores/session';

const PREVIEW_KEY = ['erasing', 'preview'];
const POLL_MS = 500;
// What was searched for is a customer's name.
const NOT_KEPT = { staleTime: 0, gcTime: 0 };

/** What would go with `{taskId}`, or with all that `{q}` finds. */
export function useErasurePreview(params) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...PREVIEW_KEY, params],
    queryFn: ({ signal }) => api.get('/erasures/preview', { params, signal }),
    enabled: Boolean(params.q || params.taskId),
    ...NOT_KEPT,
  });
}

/** Resolves to how many tasks a period of so many days would erase now. */
export function useCountDue() {
  const { api } = useAccount();
  return async (days) => (await api.get('/erasures/due', { params: { days } })).count;
}

/** `erase(taskIds)` resolves to `{erased, skipped}`. Trying again does no harm. */
export function useErasing() {
  const { api, live } = useAccount();
  const [progress, setProgress] = useState(0);
  const { mutateAsync, isPending } = useMutation({
    async mutationFn(taskIds) {
      setProgress(0);
      let erasure = await api.post('/erasures', { taskIds });
      while (erasure.state === 'working') {
        await new Promise((resolve) => setTimeout(resolve, POLL_MS));
        erasure = await api.get(`/erasures/${erasure.id}`);
        setProgress(erasure.progress);
      }
      return erasure;
    },
    onSettled: () => void live.refetch(PREVIEW_KEY),
  });
  return { erase: mutateAsync, isErasing: isPending, progress };
}
