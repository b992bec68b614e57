import { useQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access.js';
import { clearPositions, showPositions, tickPositions } from '../stores/positions';
import { useAccount } from '../stores/session';
import { serverNow } from '../sync/core/clock';
import { useEstimateFeed } from './estimates.service';

const TICK_MS = 1000;
const RETRY_MS = 5000;
const TRAIL_REFRESH_MS = 30_000;
const POSITIONS_KEY = ['positions'];
const followed = new WeakSet();

function withChanges(rows, changes) {
  const next = new Map(rows);
  for (const row of changes) {
    if (row.removed) next.delete(row.userId);
    else next.set(row.userId, row);
  }
  return next;
}

/** Feeds the store until the account closes. */
function followPositions(account) {
  const { socket, live, queryClient, onClose } = account;
  const ticker = setInterval(tickPositions, TICK_MS);
  tickPositions();
  socket.on('position.update', (changes) => live.patch(POSITIONS_KEY, (rows) => withChanges(rows, changes)));
  queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === 'success' && query.queryKey[0] === POSITIONS_KEY[0]) showPositions(query.state.data);
  });
  onClose(() => {
    clearInterval(ticker);
    clearPositions();
  });
}

/** Keeps the positions store live. Its `data` says only that they have loaded, so that a fix redraws no caller. */
export function usePositionFeed() {
  const account = useAccount();
  useEstimateFeed();
  return useQuery({
    queryKey: POSITIONS_KEY,
    async queryFn({ signal }) {
      if (!followed.has(account)) followPositions(account);
      followed.add(account);
      return withChanges([], (await account.api.get('/positions', { signal })).items);
    },
    select: Boolean,
    gcTime: Infinity,
    staleTime: Infinity,
    refetchInterval: ({ state }) => Boolean(state.error) && RETRY_MS,
    enabled: isDispatcher(account),
  });
}

/** `{items, distanceKm, stops, gaps}` between two ISO times, growing while the second is still ahead. */
export function useTrail(driverId, { from, to }) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['trail', driverId, from, to],
    queryFn: ({ signal }) =>
      api.get(`/users/${encodeURIComponent(driverId)}/trail`, { params: { from, to }, signal }),
    staleTime: 0,
    refetchInterval: () => Date.parse(to) > serverNow() && TRAIL_REFRESH_MS,
  });
}
