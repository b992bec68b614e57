import { useQuery } from '@tanstack/react-query';
import { MAX_PAGE } from '../../domain/fields.js';
import { useAccount } from '../stores/session';
import { useSocketEvent } from './socket.service';

const FEED_KEY = ['activity', 'feed'];
const FEED_LENGTH = MAX_PAGE;

const newestFirst = (a, b) => (a.receivedAt + a.id < b.receivedAt + b.id ? 1 : -1);

function withNewsOf({ id, attempt, startedAt, arrivedAt, lastEvent }, events) {
  // Late fixes can move an arrival, or take it back.
  const outdated = (event) =>
    event.type === 'arrived' && event.taskId === id && event.attempt === attempt && event.at !== arrivedAt;
  const standing = startedAt && events.some(outdated) ? events.filter((event) => !outdated(event)) : events;
  return standing.some((event) => event.id === lastEvent.id)
    ? standing
    : [lastEvent, ...standing].sort(newestFirst).slice(0, FEED_LENGTH);
}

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

  useSocketEvent(
    'task.updated',
    (task) => task.removed || live.patch(FEED_KEY, (events) => withNewsOf(task, events)),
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
