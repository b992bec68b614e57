import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { taskQueryParams } from '../../domain/tasks/query.js';
import { useAccount } from '../stores/session';
import { KEPT_OFFLINE } from '../sync/core/cache';
import { taskKeys } from '../sync/tasks/cache';

const PAGE = 50;

const itemsOf = ({ pages }) => pages.flatMap((page) => page.items);

/** Finished attempts that match `query`, newest first, a page at a time. The server does the filtering. */
export function useHistory(query) {
  const { api } = useAccount();
  const params = taskQueryParams(query);
  return useInfiniteQuery({
    queryKey: [...taskKeys.history, 'list', params],
    queryFn: ({ pageParam, signal }) =>
      api.get('/history', { params: { ...params, limit: PAGE, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: itemsOf,
    placeholderData: keepPreviousData,
    ...(Object.keys(params).length === 0 && KEPT_OFFLINE),
  });
}
