import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { reportFileName } from '../../domain/reports/kinds.js';
import { useAccount } from '../stores/session';
import { taskKeys } from '../sync/tasks/cache';
import { useDownloads } from './downloads.service';

const PAGE = 250;
// No frame tells of hours and kilometres.
const RENEW_MS = 60_000;
const MEASURING_RENEW_MS = 1000;

const joined = ({ pages }) => ({ ...pages[0], items: pages.flatMap(({ items }) => items) });

/** `{items, daysToMeasure?}` of one kind of report. While its screen shows, it is renewed whenever History is. */
export function useReport(kind, params) {
  const { api } = useAccount();
  return useInfiniteQuery({
    queryKey: [...taskKeys.history, 'report', kind, params],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.get(`/reports/${kind}`, { params: { ...params, provisional: true, limit: PAGE, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joined,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.pages[0].daysToMeasure ? MEASURING_RENEW_MS : RENEW_MS),
  });
}

/** Its `mutate` takes `{format, links}`. */
export function useReportDownload(kind, params) {
  const downloads = useDownloads();
  return useMutation({
    mutationFn: (options) =>
      downloads.large(
        `/reports/${kind}`,
        { ...params, ...options },
        reportFileName(kind, { first: params.from, last: params.to }, options.format),
      ),
  });
}
