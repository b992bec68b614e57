import { useQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access.js';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { directoryKey } from '../sync/accounts/cache';

// Each is a react-query result, refetched when the server announces a change.
function useDirectory(kind, method, enabled = true) {
  const { api } = useAccount();
  return useQuery({
    queryKey: directoryKey(kind),
    queryFn: ({ signal }) => api[method](`/${kind}`, { signal }),
    enabled,
    ...KEPT_OFFLINE,
  });
}

// These two never load for a driver, who may not read them.
export const useUsers = () => useDirectory('users', 'getAll', isDispatcher(useAccount()));
export const useForms = () => useDirectory('forms', 'getAll', isDispatcher(useAccount()));

export const useGroups = () => useDirectory('groups', 'getAll');
export const useVehicles = () => useDirectory('vehicles', 'getAll');
export const useOrg = () => useDirectory('org', 'get');
