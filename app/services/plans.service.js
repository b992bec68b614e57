import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isUnplanned } from '../../domain/planning/unplanned.js';
import { STATUSES } from '../../domain/tasks/statuses.js';
import { useAccount } from '../stores/session';
import { taskKeys } from '../sync/tasks/cache';
import { useUsers, useVehicles } from './directory.service';
import { useRepeatableApi } from './repeatable.service';
import { useTaskList } from './tasks.service';

const POLL_MS = 400;
/** Names `{date, id}` on the device: the plan that this dispatcher has begun and not yet seen through. */
const KEPT = 'plan';

const keys = {
  setups: ['plans', 'setup'],
  kept: ['plans', 'kept'],
  one: (id) => ['plans', 'one', id],
  outcome: (id) => ['plans', 'outcome', id],
};

const setupQuery = (api, date) => ({
  queryKey: [...keys.setups, date],
  queryFn: ({ signal }) => api.get('/plans/setup', { params: { date }, signal }),
  staleTime: 0,
  gcTime: 0,
});

/** The `query` for what a day's planning begins with, and all of that day's `tasks` by id. Both are kept live. */
export function usePlanSetup(date) {
  const { api, live } = useAccount();
  const query = useQuery(setupQuery(api, date));
  const { from, to } = query.data ?? {};
  const listed = useTaskList({ from, to, status: STATUSES }, { enabled: Boolean(from) }).data;
  const unplannedCount = listed?.filter(isUnplanned).length;
  const [users, vehicles] = [useUsers().data, useVehicles().data];
  useEffect(() => {
    if (unplannedCount !== undefined) live.refetch(keys.setups);
  }, [live, unplannedCount, users, vehicles]);
  return { query, tasks: useMemo(() => new Map(listed?.map((task) => [task.id, task])), [listed]) };
}

/**
 * The `query` for the Plan that was begun here for this day, or null. It outlives a reload until `forget` is called.
 * `drop` also takes it off the screen.
 */
export function useKeptPlan(date) {
  const { api, storage, queryClient } = useAccount();
  const kept = useQuery({
    queryKey: keys.kept,
    queryFn: () => storage.get(KEPT),
    staleTime: 'static',
    gcTime: 0,
  });
  const id = kept.data?.date === date ? kept.data.id : null;
  const query = useQuery({
    queryKey: keys.one(id),
    queryFn: ({ signal }) => api.find(`/plans/${id}`, { signal }),
    refetchInterval: ({ state }) => state.data?.state === 'working' && POLL_MS,
    gcTime: 0,
    enabled: Boolean(id),
  });
  const forget = () => storage.remove(KEPT);
  return {
    query: id ? query : { ...kept, data: kept.isPending ? undefined : null },
    forget,
    drop() {
      queryClient.setQueryData(keys.kept, null);
      forget();
    },
  };
}

/** Takes `requestFor(setup)`, which gives the body of `POST /plans` from the day's setup as it is at that moment. */
export function useBeginPlan(date, onSuccess) {
  const { api, storage, queryClient } = useAccount();
  const repeatable = useRepeatableApi();
  return useMutation({
    async mutationFn(requestFor) {
      const setup = await queryClient.fetchQuery(setupQuery(api, date));
      const { id } = await repeatable.post('/plans', requestFor(setup));
      // On a full device, a reload only means planning again.
      await storage.set(KEPT, { date, id }).catch(() => {});
      queryClient.setQueryData(keys.kept, { date, id });
    },
    onSuccess,
  });
}

export function useStopPlan(id) {
  const { api } = useAccount();
  return useMutation({ mutationFn: () => api.post(`/plans/${id}/stop`) });
}

// The server applies a plan once, and gives every later request the same report.
async function applyPlan({ api, rounds, live }, id, body) {
  const outcome = await api.post(`/plans/${id}/apply`, body);
  outcome.rounds.forEach(rounds.receive);
  // The reply holds no tasks, and the socket that brings them may be down.
  live.refetch(taskKeys.lists);
  return outcome;
}

/** Takes `{send}`. After a lost reply the plan may prove to be applied, so it is read again. */
export function useApplyPlan(id, onApplied) {
  const account = useAccount();
  const { live, queryClient } = account;
  return useMutation({
    mutationFn: (body) => applyPlan(account, id, body),
    onSuccess(outcome) {
      queryClient.setQueryData(keys.outcome(id), outcome);
      live.patch(keys.one(id), (plan) => plan && { ...plan, applied: true });
      onApplied(outcome);
    },
    onError: () => void live.refetch(keys.one(id)),
  });
}

/** The query for the `{rounds, skipped, edited}` of a plan that is applied. */
export function usePlanOutcome(id) {
  const account = useAccount();
  return useQuery({ queryKey: keys.outcome(id), queryFn: () => applyPlan(account, id), staleTime: 'static' });
}
