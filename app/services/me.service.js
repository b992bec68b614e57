import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { serverNowIso } from '../sync/core/clock';
import { ME_KEY } from '../sync/accounts/cache';
import { userWithPending } from '../sync/tasks/overlay';
import { usePendingActions } from './queue.service';

/** The query for the signed-in User; its `data` has queued settings laid over it. */
export function useMe() {
  const { api } = useAccount();
  const actions = usePendingActions();
  const { data, error, isPending, isError, refetch } = useQuery({
    queryKey: ME_KEY,
    queryFn: ({ signal }) => api.get('/me', { signal }),
    ...KEPT_OFFLINE,
  });
  const me = useMemo(() => data && userWithPending(data, actions), [data, actions]);
  return { data: me, error, isPending, isError, refetch };
}

/** Gives `change({vehicleId?, sharingLocation?, pushEnabled?})`, which takes effect at once, online or not. */
export function useChangeSettings() {
  const { queue } = useAccount();
  return useCallback((changes) => queue.add('settings', { ...changes, at: serverNowIso() }), [queue]);
}
