import { useQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access';

const screensOf = (account) =>
  isDispatcher(account) ? import('./dispatcherScreens') : import('./driverScreens');

/** Most of the app's script is for signed-in people, so a browser fetches it only then, and only their role's. */
export default function useSignedInScreens(account) {
  return useQuery({
    queryKey: ['screens'],
    queryFn: async () => (await screensOf(account)).stackFor(account),
    enabled: Boolean(account),
    staleTime: 'static',
    structuralSharing: false,
  });
}
