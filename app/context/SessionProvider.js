import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { AccountContext, restoreSession, useSession } from '../stores/session';
import { sweepStrayFiles } from '../sync/core/uploadSweep';

const signedOutQueries = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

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

  if (!ready) return null;
  return (
    <AccountContext key={account && `${account.userId} ${account.role}`} value={account}>
      <QueryClientProvider client={account?.queryClient ?? signedOutQueries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
