import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from '../device/network/network';
import { AccountContext, followOtherTabs, restoreSession, useSession } from '../stores/session';
import { sendRevocations } from '../sync/accounts/revocations';
import { sweepStrayFiles } from '../sync/core/uploadSweep';

const REVOKE_EVERY_MS = 15_000;

const signedOutQueries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Tells the server of sign-outs until it has heard of them all. Gives the function that stops it. */
function keepRevoking() {
  const attempt = async () => (await sendRevocations()) && clearInterval(timer);
  const timer = setInterval(attempt, REVOKE_EVERY_MS);
  const stopWatching = onNetworkChange((connected) => connected && attempt());
  attempt();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** Gives its children the account and its cache, and starts them afresh for each account. */
export default function SessionProvider({ children }) {
  const ready = useSession((session) => session.ready);
  const account = useSession((session) => session.account);

  useEffect(() => {
    if (ready) return undefined;
    // A phone that has not been unlocked since it started cannot be read yet; it can once it is in front.
    const restore = () => restoreSession().catch(console.warn);
    restore();
    return AppState.addEventListener('change', restore).remove;
  }, [ready]);

  useEffect(() => {
    if (ready) sweepStrayFiles().catch(console.warn);
  }, [ready]);

  useEffect(() => (ready ? followOtherTabs() : undefined), [ready]);
  useEffect(() => (ready ? keepRevoking() : undefined), [ready, account]);

  if (!ready) return null;
  return (
    <AccountContext key={account && `${account.userId} ${account.role}`} value={account}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
