import { useMutation, useQuery } from '@tanstack/react-query';
import { beginSession, currentAccount, endSession, useSession } from '../stores/session';
import { createApi } from '../sync/core/api';

/** The API for someone who is signed out. */
export const publicApi = (serverUrl = useSession.getState().serverUrl) => createApi({ serverUrl });

/** `{setupNeeded, demo}` */
export function useServerInfo() {
  const serverUrl = useSession((session) => session.serverUrl);
  return useQuery({
    queryKey: ['server-info', serverUrl],
    queryFn: () => publicApi(serverUrl).get('/server-info'),
    enabled: Boolean(serverUrl),
    staleTime: 0,
  });
}

// Each takes the route's body, and optionally the `serverUrl` that an invitation named.
const useWayIn = (path) =>
  useMutation({
    gcTime: 0,
    mutationFn: async ({ serverUrl = useSession.getState().serverUrl, ...body }) =>
      beginSession(serverUrl, await publicApi(serverUrl).post(path, body)),
  });

export const useSignIn = () => useWayIn('/auth/login');
export const useSetup = () => useWayIn('/setup');
export const useAcceptInvite = () => useWayIn('/auth/invite');

export const useInvitePreview = (inviteToken, serverUrl, { enabled = true } = {}) =>
  useQuery({
    queryKey: ['invite', serverUrl, inviteToken],
    queryFn: () => publicApi(serverUrl).post('/auth/invite/preview', { inviteToken }),
    enabled,
  });

export const useRequestDemo = () =>
  useMutation({ mutationFn: (request) => publicApi().post('/demo-requests', request) });

export async function signOut() {
  const account = currentAccount();
  if (!account) return;
  const { serverUrl, token } = account;
  await endSession(account);
  // Signing out works with no signal too; the token is gone from this device either way.
  await createApi({ serverUrl, getToken: () => token })
    .post('/auth/logout')
    .catch(() => {});
}
