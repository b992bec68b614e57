import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_BULK_TASKS } from '../../domain/tasks/schemas.js';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';
import { roundKeys } from '../sync/rounds/cache';
import { taskKeys } from '../sync/tasks/cache';

/**
 * Gives `change({action, tasks, ...})`, for any number of tasks. After a lost reply the socket may already have raised
 * their versions, so a try is known by its tasks' ids alone: the next one then moves nothing a second day on.
 */
export function bulkChanger({ api, live }) {
  const unanswered = new Map();

  return async ({ tasks, ...change }) => {
    const name = JSON.stringify([change, tasks.map(({ id }) => id).sort()]);
    if (!unanswered.has(name))
      unanswered.set(name, { key: newId(), listed: tasks.map(({ id, version }) => ({ id, version })) });
    const { key, listed } = unanswered.get(name);
    const results = [];
    try {
      for (let at = 0; at < listed.length; at += MAX_BULK_TASKS) {
        const body = { ...change, tasks: listed.slice(at, at + MAX_BULK_TASKS) };
        results.push(...(await api.post('/tasks/bulk', body, { idempotencyKey: `${key}.${at}` })).results);
      }
    } catch (error) {
      if (!error.transient) unanswered.delete(name);
      throw error;
    }
    unanswered.delete(name);
    // The reply holds no tasks, and the socket that brings them may be down.
    [taskKeys.lists, taskKeys.ones, roundKeys.all].forEach((queryKey) => live.refetch(queryKey));
    return { results };
  };
}

export function useBulkChange() {
  const account = useAccount();
  const [change] = useState(() => bulkChanger(account));
  return useMutation({ mutationFn: (body) => change(body) });
}
