import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '../stores/session';

/** The account's PendingActions in order, refused ones included (those have `refusal: {code, message}`). */
export function usePendingActions() {
  const { queue } = useAccount();
  const subscribe = useCallback((redraw) => queue.on('change', redraw), [queue]);
  return useSyncExternalStore(subscribe, queue.actions);
}

/** Those that the user would miss if they were never sent, which a read tick is not. */
export const useUnsentActions = () => usePendingActions().filter(({ kind }) => kind !== 'read');

/** What a screen can say about, and do with, a pending or refused action. */
export function useActionControls() {
  const { labelOf, canDismiss, canRetry, dismiss, retry } = useAccount().queue;
  return { labelOf, canDismiss, canRetry, dismiss, retry };
}
