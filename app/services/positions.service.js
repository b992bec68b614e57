import { useQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access.js';
import { changePositions, clearPositions, replacePositions, tickPositions } from '../stores/positions';
import { useAccount } from '../stores/session';
import { serverNow } from '../sync/core/clock';

const TICK_MS = 1000;
const RETRY_MS = 5000;
const TRAIL_REFRESH_MS = 30_000;
const feeds = new WeakMap();

/** Feeds the store until the account closes. Gives the function that loads it afresh. */
function openFeed({ api, socket, onClose }) {
  const loadsUnderWay = new Set();
  const ticker = setInterval(tickPositions, TICK_MS);
  tickPositions();
  socket.on('position.update', (data) => {
    const changes = [data].flat();
    changePositions(changes);
    for (const meanwhile of loadsUnderWay) meanwhile.push(changes);
  });
  onClose(() => {
    clearInterval(ticker);
    clearPositions();
  });

  return async function load(signal) {
    // What arrives while the request is under way may be newer than its reply.
    const meanwhile = [];
    loadsUnderWay.add(meanwhile);
    try {
      const { items } = await api.get('/positions', { signal });
      if (!signal.aborted) replacePositions(items.concat(...meanwhile));
      return true;
    } finally {
      loadsUnderWay.delete(meanwhile);
    }
  };
}

/** Keeps the positions store live. Like every query it is refetched at a reconnection, which drops what has gone. */
export function usePositionFeed() {
  const account = useAccount();
  return useQuery({
    queryKey: ['positions'],
    queryFn({ signal }) {
      if (!feeds.has(account)) feeds.set(account, openFeed(account));
      return feeds.get(account)(signal);
    },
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
