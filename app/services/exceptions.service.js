import { useMutation, useQuery } from '@tanstack/react-query';
import { MAX_PAGE } from '../../domain/fields.js';
import { useAccount } from '../stores/session';
import { useSocketEvent } from './socket.service';

const EXCEPTIONS_KEY = ['exceptions'];

export const isWaiting = (exception) => !exception.acknowledgedAt;

function withNews(known, { raised = [], acknowledged = [], ended = [] }) {
  const standing = new Map(known.map((exception) => [exception.id, exception]));
  for (const id of ended) standing.delete(id);
  for (const exception of raised) standing.set(exception.id, exception);
  for (const exception of acknowledged) if (standing.has(exception.id)) standing.set(exception.id, exception);
  return [...standing.values()];
}

/** The exceptions that stand, in no order. `useExceptionFeed` keeps them live. */
export function useExceptions() {
  const { api } = useAccount();
  return useQuery({
    queryKey: EXCEPTIONS_KEY,
    queryFn: ({ signal }) => api.getAll('/exceptions', { signal }),
    staleTime: Infinity,
  });
}

export function useExceptionFeed() {
  const { live } = useAccount();
  useSocketEvent('exceptions.updated', (news) =>
    live.patch(EXCEPTIONS_KEY, (known) => withNews(known, news)),
  );
  return useExceptions();
}

/** A mutation of a list of ids. */
export function useAcknowledge() {
  const { api, live } = useAccount();
  return useMutation({
    async mutationFn(ids) {
      for (let start = 0; start < ids.length; start += MAX_PAGE) {
        const { items } = await api.post('/exceptions/acknowledge', {
          ids: ids.slice(start, start + MAX_PAGE),
        });
        live.patch(EXCEPTIONS_KEY, (known) => withNews(known, { acknowledged: items }));
      }
    },
  });
}
