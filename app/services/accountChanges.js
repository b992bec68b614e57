import { useSession } from '../stores/session';

/**
 * For what must outlive the screens, since Android can destroy them and keep the process. Call at module scope.
 * `opened(account)` follows a sign-in or a start; `signedOut(account, {expired})` the end of a sign-in.
 */
export function onAccountChange({ opened, signedOut }) {
  useSession.subscribe(({ ready, account, expired }, { account: before }) => {
    if (!ready || account === before) return;
    if (before) signedOut?.(before, { expired });
    if (account) opened?.(account);
  });
}
