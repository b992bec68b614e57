import { byStart, roundMatcher } from '../../../domain/rounds/filters.js';
import { KEPT_OFFLINE } from '../core/cache';
import { startOfToday } from '../tasks/cache';

export const roundKeys = {
  all: ['rounds'],
  lists: ['rounds', 'list'],
  list: (query) => ['rounds', 'list', query],
  ones: ['rounds', 'one'],
  one: (id) => ['rounds', 'one', id],
};

/** A driver's rounds have one key whatever the date, so that they still open offline after midnight. */
export const driverRoundsQuery = ({ rounds }) => ({
  queryKey: roundKeys.list({}),
  queryFn: ({ signal }) => rounds.fetchList({ from: startOfToday(), outstanding: true }, signal),
  ...KEPT_OFFLINE,
});

/** The list with a copy (a Round, or `{id, revision, removed}`) worked in; the same list if it is no news. */
function withCopy(list, copy, matches) {
  const known = list.find(({ id }) => id === copy.id);
  const belongs = !copy.removed && matches(copy);
  if (known ? known.revision >= copy.revision : !belongs) return list;
  const others = list.filter((round) => round !== known);
  return belongs ? [...others, copy].sort(byStart) : others;
}

/** Keeps every cached round and list of rounds current, in whatever order copies and replies arrive. */
export function createRoundCache({ api, live, queryClient }) {
  const revisions = new Map();

  return {
    find: (id) =>
      queryClient
        .getQueriesData({ queryKey: roundKeys.lists })
        .flatMap(([, list]) => list ?? [])
        .find((round) => round.id === id),

    /** Shows a Round from a reply or a frame. */
    receive({ skipped, ...copy }) {
      if (revisions.get(copy.id) > copy.revision) return;
      revisions.set(copy.id, copy.revision);
      live.patch(roundKeys.lists, (list, [, , query]) => withCopy(list, copy, roundMatcher(query)));
      live.patch(roundKeys.one(copy.id), (known) => withCopy(known ? [known] : [], copy, Boolean)[0] ?? null);
    },

    fetchList: (params, signal) => api.getAll('/rounds', { params, signal }),

    /** The Round, or null if this user may not see it. */
    fetchOne: (id, signal) => api.find(`/rounds/${encodeURIComponent(id)}`, { signal }),
  };
}

export function followRounds({ socket, queue, rounds, live }) {
  socket.on('round.updated', rounds.receive);
  queue.on('refused', () => live.refetch(roundKeys.all));
}
