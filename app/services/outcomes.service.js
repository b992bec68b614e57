import { keepPreviousData, useInfiniteQuery, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { newestFirst, outcomeMatcher } from '../../domain/proofs/filters.js';
import { isFailure } from '../../domain/proofs/outcomes.js';
import { taskQueryParams } from '../../domain/tasks/query.js';
import { useAccount } from '../stores/session';
import { showToast } from '../stores/toasts';
import { serverNowIso } from '../sync/core/clock';
import { proofsKey } from '../sync/proofs/actions';
import { useMe } from './me.service';
import { proofsQuery } from './proofs.service';
import { useSocketEvent } from './socket.service';

const KEY = ['outcomes'];
const PAGE = 300;

const itemsOf = ({ pages }) => newestFirst(pages.flatMap(({ items }) => items));

/** The pages with this copy in them, if they hold the outcome or it belongs there. Only a refetch drops one. */
function withOutcome(data, outcome, filters) {
  const { items: oldest, next } = data.pages.at(-1);
  const known = data.pages.some(({ items }) => items.some(({ id }) => id === outcome.id));
  const loaded = !next || outcome.capturedAt >= oldest.at(-1).capturedAt;
  if (!known && (filters.q || !loaded || !outcomeMatcher(filters)(outcome))) return data;
  const replace = (old) => (old.id !== outcome.id ? old : outcome.removed ? [] : outcome);
  const pages = data.pages.map(({ items, ...page }, index) => ({
    ...page,
    items: known || index > 0 ? items.flatMap(replace) : [outcome, ...items],
  }));
  return { ...data, pages };
}

/** Checks show at once as `unsent`, by id, and are taken back if they fail. One outcome's go in order. */
function useChecks(send) {
  const checkedByName = useMe().data?.displayName;
  const [unsent, setUnsent] = useState({});
  const [lastSent] = useState(() => new Map());

  async function setChecked({ id, customerName }, checked) {
    setUnsent((all) => ({ ...all, [id]: { checkedAt: checked ? serverNowIso() : null, checkedByName } }));
    const sending = Promise.resolve(lastSent.get(id))
      .then(() => send(id, checked))
      .catch(({ message }) =>
        showToast(message, { tone: 'danger', title: `Check not saved: ${customerName}` }),
      );
    lastSent.set(id, sending);
    await sending;
    if (lastSent.get(id) === sending) setUnsent(({ [id]: _, ...others }) => others);
  }
  return { unsent, setChecked };
}

/**
 * The `outcomes` that `filters` choose, newest first, a page at a time and kept live.
 * `newestOf(outcome)` is its present copy, even once it has left the list.
 */
export function useOutcomes(filters) {
  const { api, live } = useAccount();
  const [heard] = useState(() => new Map());
  const query = useInfiniteQuery({
    queryKey: [...KEY, filters],
    queryFn: ({ pageParam, signal }) =>
      api.get('/outcomes', {
        params: { ...taskQueryParams(filters), limit: PAGE, cursor: pageParam },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOf,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });

  function receive(outcome) {
    heard.set(outcome.id, outcome);
    live.patch(KEY, (data, [, itsFilters]) => withOutcome(data, outcome, itsFilters));
  }
  const find = (id) => query.data?.find((outcome) => outcome.id === id);

  useSocketEvent('outcome.updated', (outcome) => {
    receive(outcome);
    if (outcome.kind === 'proof') live.refetch(proofsKey(outcome.taskId));
    if (filters.q && !find(outcome.id)) live.refetch(KEY);
  });

  const { unsent, setChecked } = useChecks(async (id, checked) => {
    const before = heard.get(id);
    const reply = await api.post(`/outcomes/${id}/check`, { checked });
    // Frames come in order, and one that has come meanwhile may be newer than this.
    if (heard.get(id) === before) receive(reply);
  });

  const outcomes = useMemo(
    () =>
      query.data
        ?.map((each) => (unsent[each.id] ? { ...each, ...unsent[each.id] } : each))
        .filter(outcomeMatcher(filters)) ?? [],
    [query.data, unsent, filters],
  );
  const newestOf = (outcome) => ({
    ...outcome,
    ...(find(outcome.id) ?? heard.get(outcome.id)),
    ...unsent[outcome.id],
  });
  return { query, outcomes, newestOf, setChecked };
}

const podQuery = (account, outcome) => ({
  ...proofsQuery(account, outcome.taskId, outcome.id),
  select: (pods) => pods.find(({ id }) => id === outcome.id),
  enabled: !isFailure(outcome),
});

/** The whole Pod of an outcome. Those of its `neighbours` are fetched ahead. */
export function useOutcomePod(outcome, neighbours) {
  const account = useAccount();
  useQueries({ queries: neighbours.map((each) => podQuery(account, each)), combine: () => null });
  return useQuery(podQuery(account, outcome));
}
