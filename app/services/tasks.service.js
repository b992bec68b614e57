import { useQueries, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { isOpen } from '../../domain/tasks/statuses.js';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { tasksWithPending, taskWithPending } from '../sync/tasks/overlay';
import { driverTasksQuery, startOfToday, taskKeys } from '../sync/tasks/cache';
import { usePendingActions } from './queue.service';

const SEEN_AT_ONCE = 500;

// Naming the fields keeps a screen from redrawing for those that it never reads.
const withData = ({ error, isPending, isError, isPlaceholderData, refetch }, data) => ({
  data,
  error,
  isPending,
  isError,
  isPlaceholderData,
  refetch,
});

// An unchanged task keeps its identity across refetches, so its row is not redrawn.
function keepUnchanged(before, after) {
  if (!before || before === after) return after;
  const known = new Map(before.map((task) => [task.id, task]));
  // A copy that this device erased by itself keeps its revision.
  const isSame = (old, task) => old?.revision === task.revision && old.erasedAt === task.erasedAt;
  const kept = after.map((task) => (isSame(known.get(task.id), task) ? known.get(task.id) : task));
  // A placeholder passes through here at every render, and a new array would cause the next.
  return kept.length === before.length && kept.every((task, index) => task === before[index]) ? before : kept;
}

function useLiveList(options) {
  const { queue } = useAccount();
  const actions = usePendingActions();
  const list = useQuery({ structuralSharing: keepUnchanged, ...KEPT_OFFLINE, ...options });
  const { data } = list;
  return withData(
    list,
    useMemo(() => data && tasksWithPending(data, actions, queue.kinds), [data, actions, queue]),
  );
}

/**
 * Every task that matches `query` (see `taskMatcher`), by window, kept live. While it loads, the placeholder
 * is the list that was shown before, or else its own first page.
 */
export function useTaskList(query, { enabled = true } = {}) {
  const { tasks } = useAccount();
  const [firstPage, setFirstPage] = useState();
  const onPage = ({ items, next }) => next && setFirstPage((shown) => shown ?? items);
  return useLiveList({
    queryKey: taskKeys.list(query),
    queryFn: ({ signal }) => tasks.fetchList(query, { signal, onPage }),
    placeholderData: useCallback((before) => before ?? firstPage, [firstPage]),
    gcTime: 60_000,
    enabled,
  });
}

/** A driver's open tasks and group offers, with those finished today or still being sent. Empty for a dispatcher. */
export function useDriverTasks() {
  const account = useAccount();
  const list = useLiveList({ ...driverTasksQuery(account), enabled: account.role === 'driver' });
  const { data } = list;
  const today = startOfToday();
  const current = useMemo(
    () => data?.filter((task) => isOpen(task) || task.pendingActions || task.finishedAt >= today),
    [data, today],
  );
  return { ...list, data: current };
}

const attemptQuery = (api, id, attempt) => ({
  queryKey: [...taskKeys.history, 'attempt', id, attempt],
  queryFn: ({ signal }) => api.get(`/tasks/${encodeURIComponent(id)}`, { params: { attempt }, signal }),
});

const whatHasLoaded = (queries) => ({
  data: queries.flatMap(({ data }) => data ?? []),
  isLoading: queries.some(({ isLoading }) => isLoading),
});

/** The Task as it stood in each `{taskId, attempt}`. */
export function useAttempts(attempts) {
  const { api } = useAccount();
  const queries = attempts.map(({ taskId, attempt }) => attemptQuery(api, taskId, attempt));
  return useQueries({ queries, combine: whatHasLoaded });
}

/** One task, kept live; `data` is null once this user may no longer see it. With `attempt`, as it stood then. */
export function useTask(id, { attempt } = {}) {
  const { api, tasks, queue } = useAccount();
  const actions = usePendingActions();
  const live = attempt === undefined;
  const query = useQuery(
    live
      ? {
          queryKey: taskKeys.one(id),
          queryFn: ({ signal }) => tasks.fetchOne(id, signal),
          initialData: () => id && tasks.find(id),
          initialDataUpdatedAt: 0,
          enabled: Boolean(id),
        }
      : attemptQuery(api, id, attempt),
  );
  const { data } = query;
  return withData(
    query,
    useMemo(
      () => (data && live ? taskWithPending(data, actions, queue.kinds) : data),
      [data, live, actions, queue],
    ),
  );
}

/** The task's TaskEvents, oldest first. */
export function useTaskEvents(id, { attempt } = {}) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...taskKeys.events(id), attempt],
    queryFn: ({ signal }) =>
      api.getAll(`/tasks/${encodeURIComponent(id)}/events`, { params: { attempt }, signal }),
    enabled: Boolean(id),
  });
}

/** Tells the board which tasks have reached this driver's app. */
export function useReportSeen(online) {
  const { api } = useAccount();
  const unseen = (useDriverTasks().data ?? [])
    .filter((task) => isOpen(task) && !task.seenAt)
    .slice(0, SEEN_AT_ONCE);
  const ids = unseen.map((task) => task.id).join();
  const attempts = unseen.map((task) => task.attempt).join();
  useEffect(() => {
    // If this is lost, the tasks stay unseen and the next reconnection sends it again.
    if (online && ids) api.post('/tasks/seen', { ids: ids.split(',') }).catch(() => {});
  }, [api, online, ids, attempts]);
}
