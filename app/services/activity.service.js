import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../stores/session';
import { useSocketEvent } from './socket.service';

const FEED_KEY = ['activity', 'feed'];
const FEED_LENGTH = 200;

const newestFirst = (a, b) => (a.receivedAt + a.id < b.receivedAt + b.id ? 1 : -1);

/** The organisation's latest TaskEvents, newest first and kept live. */
export function useActivity() {
  const { api, live } = useAccount();
  const query = useQuery({
    queryKey: FEED_KEY,
    queryFn: async ({ signal }) =>
      (await api.get('/activity', { params: { limit: FEED_LENGTH }, signal })).items,
    // Nothing listens while the feed is out of sight.
    staleTime: 0,
  });

  useSocketEvent('task.updated', ({ lastEvent }) =>
    live.patch(FEED_KEY, (events) =>
      !lastEvent || events.some(({ id }) => id === lastEvent.id)
        ? events
        : [lastEvent, ...events].sort(newestFirst).slice(0, FEED_LENGTH),
    ),
  );
  return query;
}

/** What one driver did between two ISO times, newest first. */
export function useDriverActivity(driverId, { from, to }) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['activity', driverId, from, to],
    queryFn: ({ signal }) => api.getAll('/activity', { params: { actorId: driverId, from, to }, signal }),
    staleTime: 0,
  });
}
