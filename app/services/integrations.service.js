import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../stores/session';
import { useRepeatableApi, writerOfOne } from './repeatable.service';

const PAGE = 20;

// Uses and deliveries come too often to announce, so they are read again while an admin looks at them.
const WATCHED = { staleTime: 0, refetchInterval: 2000 };

function useList(kind) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [kind],
    queryFn: ({ signal }) => api.getAll(`/${kind}`, { signal }),
    ...WATCHED,
  });
}

export const useApiKeys = () => useList('api-keys');
export const useWebhooks = () => useList('webhooks');

/** Newest first, a page at a time. */
export function useDeliveries(webhookId, state) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: ['webhooks', webhookId, state],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/webhooks/${webhookId}/deliveries`, { params: { state, cursor, limit: PAGE }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...WATCHED,
  });
}

/** One sheet's changes to `api-keys` or `webhooks`. `add` resolves to a reply with the secret, which no cache keeps. */
export function useIntegrationChanges(kind) {
  const { api, live } = useAccount();
  const repeatable = useRepeatableApi();
  const [create] = useState(() => writerOfOne((values, options) => api.post(`/${kind}`, values, options)));

  const shown = (request) => request.finally(() => void live.refetch([kind]));
  const remove = (id) => repeatable.delete(`/${kind}/${id}`);

  async function add(values) {
    const { reply, wasEarlier } = await create(values);
    return wasEarlier ? remove(reply.id).then(() => add(values)) : reply;
  }

  return {
    add: (values) => shown(add(values)),
    change: (id, values) => shown(api.patch(`/${kind}/${id}`, values)),
    remove: (id) => shown(remove(id)),
    act: (id, action) => shown(repeatable.post(`/${kind}/${id}/${action}`, {})),
  };
}
