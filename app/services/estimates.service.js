import { useQuery } from '@tanstack/react-query';
import { clearPositions, showEstimates, usePositions } from '../stores/positions';
import { useAccount } from '../stores/session';

const ESTIMATES_KEY = ['estimates'];
// The server renews every estimate within a minute, so after this long it is out of reach.
const BELIEVED_MS = 120_000;
const followed = new WeakSet();

/** A frame replaces all that is known of its `driverIds`. */
function withNews(known, { driverIds, items, drivers }) {
  const renewed = new Set(driverIds);
  const ofOthers = ({ driverId }) => !renewed.has(driverId);
  return {
    items: known.items.filter(ofOthers).concat(items),
    drivers: known.drivers.filter(ofOthers).concat(drivers),
  };
}

const withoutTimes = ({ items, drivers }) => ({
  items: items.map((item) => ({ ...item, eta: null, leaveAt: null })),
  drivers: drivers.map((progress) => ({ ...progress, behindMinutes: null, finishAt: null })),
});

/** Feeds the store until the account closes. */
function followEstimates({ socket, live, queryClient, onClose }) {
  let timer;
  socket.on('estimates.updated', (news) => live.patch(ESTIMATES_KEY, (known) => withNews(known, news)));
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type !== 'success' || query.queryKey[0] !== ESTIMATES_KEY[0]) return;
    const { data } = query.state;
    showEstimates(data);
    clearTimeout(timer);
    timer = setTimeout(() => showEstimates(withoutTimes(data)), BELIEVED_MS);
  });
  onClose(() => {
    clearTimeout(timer);
    clearPositions();
  });
}

/** Keeps the server's estimates in the positions store, and redraws no caller. A driver gets their own. */
export function useEstimateFeed() {
  const account = useAccount();
  useQuery({
    queryKey: ESTIMATES_KEY,
    queryFn({ signal }) {
      if (!followed.has(account)) followEstimates(account);
      followed.add(account);
      return account.api.get('/estimates', { signal });
    },
    notifyOnChangeProps: [],
    structuralSharing: false,
    gcTime: Infinity,
    staleTime: Infinity,
  });
}

export const useEstimate = (taskId) => usePositions(({ estimates }) => estimates.get(taskId));
export const useProgress = (driverId) => usePositions(({ progress }) => progress.get(driverId));
