import { KEPT_OFFLINE } from '../core/cache';
import { withItem } from '../core/liveQueries';

export const THREADS_KEY = ['threads'];
export const messagesKey = (threadId) => ['messages', threadId];

export const threadsQuery = ({ api }) => ({
  queryKey: THREADS_KEY,
  queryFn: ({ signal }) => api.getAll('/threads', { signal }),
  ...KEPT_OFFLINE,
});

/** A thread has two sides: its driver, and all the dispatchers together. */
export const isFromOwnSide = ({ senderId, threadId }, { userId }) =>
  (senderId === threadId) === (userId === threadId);

const newestFirst = (a, b) => (b?.sentAt ?? '').localeCompare(a?.sentAt ?? '');

const latestRequests = new Map();

/** Brings one row of the list of threads up to date. In a large firm the whole list takes several requests. */
export async function refetchThread({ api, live }, driverId) {
  const request = api.get('/threads', { params: { driverId } }).catch(() => null);
  latestRequests.set(driverId, request);
  const thread = (await request)?.items[0];
  if (latestRequests.get(driverId) !== request) return;
  if (!thread) return live.refetch(THREADS_KEY);
  live.patch(THREADS_KEY, (threads) =>
    withItem(threads, thread).sort((a, b) => newestFirst(a.lastMessage, b.lastMessage)),
  );
}

function withMessage(thread, message) {
  if (thread.pages.some((page) => page.items.some(({ id }) => id === message.id))) return thread;
  const [newest, ...older] = thread.pages;
  return { ...thread, pages: [{ ...newest, items: [message, ...newest.items].sort(newestFirst) }, ...older] };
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
