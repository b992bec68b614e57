import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { isDispatcher } from '../../domain/accounts/access.js';
import { taskQueryParams } from '../../domain/tasks/query.js';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { taskKeys } from '../sync/tasks/cache';

const PAGE = 50;
// A dispatcher who goes past the first is scrolling or sorting a table.
const LATER_OFFICE_PAGE = 250;

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** Finished attempts that match `query`, newest first, a page at a time. The server does the filtering. */
export function useHistory(query) {
  const account = useAccount();
  const limitAfter = (cursor) => (cursor && isDispatcher(account) ? LATER_OFFICE_PAGE : PAGE);
  const params = taskQueryParams(query);
  return useInfiniteQuery({
    queryKey: [...taskKeys.history, 'list', params],
    queryFn: ({ pageParam, signal }) =>
      account.api.get('/history', {
        params: { ...params, limit: limitAfter(pageParam), cursor: pageParam },
        signal,
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOf,
    placeholderData: keepPreviousData,
    ...(Object.keys(params).length === 0 && KEPT_OFFLINE),
  });
}
