import { KEPT_OFFLINE } from '../core/cache';
import { withItem } from '../core/liveQueries';

const PAGE_SIZE = 40;

export const threadPath = (threadId) => `/threads/${encodeURIComponent(threadId)}`;
export const THREADS_KEY = ['threads'];
export const MESSAGES_KEY = ['messages'];
export const messagesKey = (threadId) => [...MESSAGES_KEY, threadId];

export const threadsQuery = ({ api }) => ({
  queryKey: THREADS_KEY,
  queryFn: ({ signal }) => api.getAll('/threads', { signal }),
  ...KEPT_OFFLINE,
});

export const messagesQuery = ({ api }, threadId) => ({
  queryKey: messagesKey(threadId),
  queryFn: ({ pageParam: cursor, signal }) =>
    api.get(`${threadPath(threadId)}/messages`, { params: { cursor, limit: PAGE_SIZE }, signal }),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  ...KEPT_OFFLINE,
});

/** A thread has two sides: its driver, and all the dispatchers together. */
export const isFromOwnSide = ({ senderId, threadId }, { userId }) =>
  (senderId === threadId) === (userId === threadId);

const newestFirst = (a, b) => (b?.sentAt ?? '').localeCompare(a?.sentAt ?? '');

// A copy that an earlier release stored has no position.
const lastPositionFirst = (a, b) => (b.position ?? 0) - (a.position ?? 0);

const latestRequests = new Map();

/** Brings one row of the list of threads up to date. In a large firm the whole list takes several requests. */
export async function refetchThread({ api, live, userId }, driverId) {
  const row = `${userId} ${driverId}`;
  const request = api.get('/threads', { params: { driverId } }).catch(() => null);
  latestRequests.set(row, request);
  const thread = (await request)?.items[0];
  if (latestRequests.get(row) !== request) return;
  if (!thread) return live.refetch(THREADS_KEY);
  live.patch(THREADS_KEY, (threads) =>
    withItem(threads, thread).sort((a, b) => newestFirst(a.lastMessage, b.lastMessage)),
  );
}

function withMessage(thread, message) {
  if (thread.pages.some((page) => page.items.some(({ id }) => id === message.id))) return thread;
  const [newest, ...older] = thread.pages;
  return {
    ...thread,
    pages: [{ ...newest, items: [message, ...newest.items].sort(lastPositionFirst) }, ...older],
  };
}

/** Takes a Message from the socket or from a reply, whichever comes first. */
export function receiveMessage(account, message) {
  account.live.patch(messagesKey(message.threadId), (thread) => withMessage(thread, message));
  refetchThread(account, message.threadId);
}

export function followMessages(account) {
  const { socket, live } = account;
  socket.on('message.new', (message) => receiveMessage(account, message));
  socket.on('message.read', ({ threadId }) => live.refetch(messagesKey(threadId)));
  socket.on('thread.read', ({ threadId }) => refetchThread(account, threadId));
  socket.on('directory.changed', ({ kind }) => kind === 'users' && live.refetch(THREADS_KEY));
}
