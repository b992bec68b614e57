import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../stores/session';

const NAME = 'usualCurrency';

/** The currency of the last cost that this user saved on this device, or ''. */
export function useUsualCurrency() {
  const { storage } = useAccount();
  return useQuery({ queryKey: [NAME], queryFn: () => storage.get(NAME) }).data ?? '';
}

export function useRememberCurrency() {
  const { storage, queryClient } = useAccount();
  return (currency) => {
    queryClient.setQueryData([NAME], currency);
    // Only a convenience: the cost is saved whether or not this is.
    storage.set(NAME, currency).catch(() => {});
  };
}
