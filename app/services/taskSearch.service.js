import { useQuery } from '@tanstack/react-query';
import { subDays } from 'date-fns/subDays';
import { useAccount } from '../stores/session';
import { startOfToday, taskKeys } from '../sync/tasks/cache';

const SHORTEST_SEARCH = 3;
const MOST_MATCHES = 100;
export const RECENT_DAYS = 30;

function useFirstMatches(query, enabled) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...taskKeys.list(query), 'first'],
    queryFn: async ({ signal }) =>
      (await api.get('/tasks', { params: { ...query, limit: MOST_MATCHES }, signal })).items,
    gcTime: 0,
    enabled,
  });
}

/**
 * The tasks of any day that `q` finds, kept live. `reach` is `all`; `recent` where there are so many that older ones
 * are left out; or `none` where even those are too many.
 */
export function useTaskSearch(q) {
  const overflows = ({ data }) => data?.length >= MOST_MATCHES;
  const all = useFirstMatches({ q }, q.length >= SHORTEST_SEARCH);
  const recent = useFirstMatches(
    { q, from: subDays(startOfToday(), RECENT_DAYS).toISOString() },
    overflows(all),
  );
  const { data, error, isLoading } = overflows(all) ? recent : all;
  if (overflows({ data })) return { reach: 'none' };
  return { data, error, isLoading, reach: overflows(all) ? 'recent' : 'all' };
}
