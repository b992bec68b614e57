import { useQuery } from '@tanstack/react-query';

/** Most of the app's script is for signed-in people, so a browser fetches it only then. */
export default function useSignedInScreens(account) {
  return useQuery({
    queryKey: ['screens'],
    queryFn: async () => (await import('./signedInScreens')).stackFor(account),
    enabled: Boolean(account),
    staleTime: 'static',
    structuralSharing: false,
  });
}
