import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { messagesKey, refetchThread, threadsQuery } from '../sync/messages/cache';
import { useInFront } from './appState.service';
import { usePendingActions } from './queue.service';
import { useConnection } from './socket.service';

const PAGE_SIZE = 40;
const pathOf = (threadId) => `/threads/${encodeURIComponent(threadId)}`;

export const useThreads = () => useQuery(threadsQuery(useAccount()));

export const useUnreadCount = () => (useThreads().data ?? []).reduce((sum, thread) => sum + thread.unread, 0);

const asMessage = (action, senderId) => ({
  id: action.id,
  clientId: action.id,
  senderId,
  threadId: action.payload.threadId,
  text: action.payload.text,
  file: action.payload.file,
  taskId: action.payload.task?.id,
  taskTitle: action.payload.task?.title,
  sentAt: action.createdAt,
  action,
});

/** A thread's query, and its `messages` newest first. Those still queued lead, each with its `action`. */
export function useMessages(threadId) {
  const { api, userId } = useAccount();
  const actions = usePendingActions();
  const query = useInfiniteQuery({
    queryKey: messagesKey(threadId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`${pathOf(threadId)}/messages`, { params: { cursor, limit: PAGE_SIZE }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...KEPT_OFFLINE,
  });
  const { data } = query;
  const messages = useMemo(() => {
    const sent = data?.pages.flatMap((page) => page.items) ?? [];
    const arrived = new Set(sent.map((message) => message.clientId));
    const queued = actions.filter(
      ({ id, kind, payload }) => kind === 'message' && payload.threadId === threadId && !arrived.has(id),
    );
    return [...queued.map((action) => asMessage(action, userId)).reverse(), ...sent];
  }, [data, actions, threadId, userId]);
  return { query, messages };
}

/** Marks the thread read while it is `onScreen` in front of the user. */
export function useMarkRead(threadId, onScreen) {
  const account = useAccount();
  const thread = useThreads().data?.find(({ id }) => id === threadId);
  const looking = useInFront() && onScreen;
  const { state: connection } = useConnection();
  const newestUnread = looking && thread?.unread > 0 && thread.lastMessage.id;
  useEffect(() => {
    if (!newestUnread || connection === 'offline') return;
    // If this is lost, the thread stays unread and the next connection sends it again.
    account.api.post(`${pathOf(threadId)}/read`).then(
      () => refetchThread(account, threadId),
      () => {},
    );
  }, [account, threadId, newestUnread, connection]);
}

/** A thread is named after its other side. */
export const threadTitle = (thread, { role }) =>
  role === 'driver' ? 'Dispatch' : (thread?.driverName ?? 'Messages');
