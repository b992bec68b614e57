import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useAccount } from '../stores/session';
import { changeSettings } from '../sync/accounts/actions';
import { meQuery } from '../sync/accounts/cache';
import { userWithPending } from '../sync/tasks/overlay';
import { usePendingActions } from './queue.service';

/** The query for the signed-in User; its `data` has queued settings laid over it. */
export function useMe() {
  const actions = usePendingActions();
  const { data, error, isPending, isError, refetch } = useQuery(meQuery(useAccount()));
  const me = useMemo(() => data && userWithPending(data, actions), [data, actions]);
  return { data: me, error, isPending, isError, refetch };
}

/** Gives `change({vehicleId?, sharingLocation?, pushEnabled?})`, which takes effect at once, online or not. */
export function useChangeSettings() {
  const account = useAccount();
  return useCallback((changes) => changeSettings(account, changes), [account]);
}
