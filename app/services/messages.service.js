import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../stores/session';
import { isFromOwnSide, messagesQuery, threadsQuery } from '../sync/messages/cache';
import { markRead, seenMessages, threadsWithPending } from '../sync/messages/reads';
import { useInFront } from './appState.service';
import { usePendingActions } from './queue.service';
import { useRepeatableApi } from './repeatable.service';

/** The query for the threads; its `data` has queued reads laid over it. */
export function useThreads() {
  const actions = usePendingActions();
  const { data, error, failureReason, refetch } = useQuery(threadsQuery(useAccount()));
  const threads = useMemo(() => data && threadsWithPending(data, actions), [data, actions]);
  return { data: threads, error, failureReason, refetch };
}

export const useThread = (threadId) => useThreads().data?.find(({ id }) => id === threadId);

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
  const account = useAccount();
  const { userId } = account;
  const actions = usePendingActions();
  const query = useInfiniteQuery(messagesQuery(account, threadId));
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

/** Marks what is `loaded` of a thread read, online or not, while the newest is `onScreen` in front of the user. */
export function useMarkRead(threadId, loaded, onScreen) {
  const account = useAccount();
  const badged = useThread(threadId)?.unread !== 0;
  const seen = useInFront() && onScreen && loaded ? seenMessages(loaded) : [];
  const isNews = (message) => !isFromOwnSide(message, account) && (badged || !message.readAt);
  const position = seen.some(isNews) && seen[0].position;
  useEffect(() => {
    // With no room to store it, the thread stays unread.
    if (position) markRead(account, { threadId, position }).catch(() => {});
  }, [account, threadId, position]);
}

/** Gives `send({text, groupId or onShift})`. It is not queued, since who is on shift changes. */
export function useBroadcast() {
  const repeatable = useRepeatableApi();
  return (message) => repeatable.post('/messages/broadcast', message);
}

/** A thread is named after its other side. */
export const threadTitle = (thread, { role }) =>
  role === 'driver' ? 'Dispatch' : (thread?.driverName ?? 'Messages');
