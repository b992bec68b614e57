import { useQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access.js';
import { showEstimates, usePositions } from '../stores/positions';
import { useAccount } from '../stores/session';

const ESTIMATES_KEY = ['estimates'];
// The ETA of a driver who stands still moves on with the clock.
const REFRESH_MS = 30_000;
// News is gathered for this long before asking again. A larger board has more of it, and a dearer answer.
const GATHER_MS = { least: 1000, eachTask: 10, most: 15_000 };

/** Asks for the estimates again after drivers move or tasks change, until the account closes. */
export function followEstimates({ socket, live, onClose }) {
  let timer = null;
  function refetchSoon() {
    const { least, eachTask, most } = GATHER_MS;
    const waitMs = Math.min(most, least + eachTask * usePositions.getState().estimates.size);
    timer ??= setTimeout(() => {
      timer = null;
      live.refetch(ESTIMATES_KEY);
    }, waitMs);
  }
  for (const news of ['position.update', 'task.updated']) socket.on(news, refetchSoon);
  onClose(() => clearTimeout(timer));
}

/** Keeps the server's estimates in the positions store, and redraws no caller. */
export function useEstimateFeed() {
  const account = useAccount();
  useQuery({
    queryKey: ESTIMATES_KEY,
    async queryFn({ signal }) {
      const { items } = await account.api.get('/estimates', { signal });
      if (!account.closed) showEstimates(new Map(items.map((item) => [item.taskId, item])));
      return null;
    },
    notifyOnChangeProps: [],
    staleTime: REFRESH_MS,
    refetchInterval: REFRESH_MS,
    enabled: isDispatcher(account),
  });
}
