/**
 * The messages that someone at the foot of a thread's `pages` has seen, newest first.
 * A copy whose refresh failed can lack some, and what lies beyond that gap does not count.
 */
export function seenMessages({ pages }) {
  const messages = pages.flatMap((page) => page.items);
  const unloaded = pages.at(-1).next ? messages.at(-1).position - 1 : 0;
  return messages.filter(({ position }, index) => position === unloaded + messages.length - index);
}

/** Queues the read, once however often it is asked. */
export const markRead = ({ queue }, { threadId, position }) =>
  queue.add('read', { threadId, upTo: position }, `read-${threadId}-${position}`);

/** The list of threads after a read. If the thread goes on beyond it, only the server knows what is left. */
export const threadsAfterRead = (threads, { threadId, upTo }) =>
  threads.map((thread) =>
    thread.id === threadId && thread.lastMessage?.position <= upTo ? { ...thread, unread: 0 } : thread,
  );

export const threadsWithPending = (threads, actions) =>
  actions
    .filter(({ kind }) => kind === 'read')
    .reduce((shown, { payload }) => threadsAfterRead(shown, payload), threads);
