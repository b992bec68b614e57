import { KEPT_OFFLINE } from '../core/cache';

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

/** A request already under way may predate the news, so it starts again. */
export async function refetchAfresh(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const lastSentAt = ({ lastMessage }) => lastMessage?.sentAt ?? '';

function withThread(threads, thread) {
  const others = threads.filter(({ id }) => id !== thread.id);
  return [thread, ...others].sort((a, b) => lastSentAt(b).localeCompare(lastSentAt(a)));
}

const latestRequests = new Map();

/** Brings one row of the list of threads up to date. In a large firm the whole list takes several requests. */
export async function refetchThread({ api, queryClient }, driverId) {
  const request = Symbol();
  latestRequests.set(driverId, request);
  const isLatest = () => latestRequests.get(driverId) === request;
  // A list that is on its way may predate the news.
  const list = queryClient.getQueryCache().find({ queryKey: THREADS_KEY });
  await list?.promise?.catch(() => {});
  if (!isLatest()) return;
  const page = await api.get('/threads', { params: { driverId } }).catch(() => null);
  if (!isLatest()) return;
  const thread = page?.items.find(({ id }) => id === driverId);
  if (thread && list?.state.data && !list.state.isInvalidated)
    queryClient.setQueryData(THREADS_KEY, withThread(list.state.data, thread));
  else await queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

const newestFirst = (a, b) => b.sentAt.localeCompare(a.sentAt);

function withMessage(thread, message) {
  if (!thread || thread.pages.some((page) => page.items.some(({ id }) => id === message.id)))
    return undefined;
  const [newest, ...older] = thread.pages;
  return { ...thread, pages: [{ ...newest, items: [message, ...newest.items].sort(newestFirst) }, ...older] };
}

/** Takes a Message from the socket or from a reply, whichever comes first. */
export function receiveMessage(account, message) {
  const { queryClient } = account;
  const key = messagesKey(message.threadId);
  const { isInvalidated, fetchStatus } = queryClient.getQueryState(key) ?? {};
  queryClient.setQueryData(key, (thread) => withMessage(thread, message));
  if (isInvalidated || fetchStatus === 'fetching') refetchAfresh(queryClient, key);
  refetchThread(account, message.threadId);
}
