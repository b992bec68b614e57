import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { beginSession, currentAccount, endSession, useSession } from '../stores/session';
import { sendRevocations } from '../sync/accounts/revocations';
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

/**
 * Gives `enter(values)`, which signs in with the reply to `ask(post, values)`, in place of whoever was signed in.
 * Leaving the screen or naming another `person` gives the request up, so that its late reply signs nobody in.
 */
function useWayIn(ask, person) {
  const focused = useIsFocused();
  const request = useRef(null);
  useEffect(() => () => request.current?.abort(), [focused, person]);

  return async ({ serverUrl = useSession.getState().serverUrl, ...values }) => {
    const { signal } = (request.current = new AbortController());
    const post = (path, body) => publicApi(serverUrl).post(path, body, { signal });
    const signedIn = await ask(post, values).catch((error) => signal.aborted || Promise.reject(error));
    if (signal.aborted) return;
    await endSession(currentAccount());
    await beginSession(serverUrl, signedIn);
  };
}

const byPassword = (post, { email, password }) => post('/auth/login', { email, password });

// A link works once. If a try whose reply was lost has spent it, the password from that try signs in.
const byLink = (path, tokenName) => (post, values) =>
  post(path, values).catch((refusal) => {
    if (!refusal.fields?.[tokenName]) throw refusal;
    return byPassword(post, values).catch((error) => Promise.reject(error.status === 401 ? refusal : error));
  });

export const useSignIn = (email) => useWayIn(byPassword, email);
export const useSetup = () => useWayIn(byLink('/setup', 'setupToken'));
/** Takes `{serverUrl, inviteToken, email, password}`. */
export const useAcceptInvite = () => useWayIn(byLink('/auth/invite', 'inviteToken'));

export const useInvitePreview = (inviteToken, serverUrl, { enabled = true } = {}) =>
  useQuery({
    queryKey: ['invite', serverUrl, inviteToken],
    queryFn: () => publicApi(serverUrl).post('/auth/invite/preview', { inviteToken }),
    enabled,
  });

export const useRequestDemo = () =>
  useMutation({ mutationFn: (request) => publicApi().post('/demo-requests', request) });

/** Works with no signal too: the server is told once it can be reached. */
export async function signOut() {
  await endSession(currentAccount());
  await sendRevocations();
}
