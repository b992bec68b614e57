export const THREADS_KEY = ['threads'];
export const messagesKey = (threadId) => ['messages', threadId];

/** A thread has two sides: its driver, and all the dispatchers together. */
export const isFromOwnSide = ({ senderId, threadId }, { userId }) =>
  (senderId === threadId) === (userId === threadId);

/** A request already under way may predate the news, so it starts again. */
export async function refetchAfresh(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const newestFirst = (a, b) => b.sentAt.localeCompare(a.sentAt);

function withMessage(thread, message) {
  if (!thread || thread.pages.some((page) => page.items.some(({ id }) => id === message.id)))
    return undefined;
  const [newest, ...older] = thread.pages;
  return { ...thread, pages: [{ ...newest, items: [message, ...newest.items].sort(newestFirst) }, ...older] };
}

/** Takes a Message from the socket or from a reply, whichever comes first. */
export function receiveMessage(queryClient, message) {
  const key = messagesKey(message.threadId);
  const { isInvalidated, fetchStatus } = queryClient.getQueryState(key) ?? {};
  queryClient.setQueryData(key, (thread) => withMessage(thread, message));
  if (isInvalidated || fetchStatus === 'fetching') refetchAfresh(queryClient, key);
  refetchAfresh(queryClient, THREADS_KEY);
}
