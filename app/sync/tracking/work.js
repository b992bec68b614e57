// A driver's settings, tasks and rounds as this device knows them, with or without a screen.
import { matchQuery } from '@tanstack/react-query';
import { knownUser, meQuery } from '../accounts/cache';
import { driverRoundsQuery } from '../rounds/cache';
import { driverTasksQuery } from '../tasks/cache';
import { tasksWithPending } from '../tasks/overlay';

const queriesOf = (account) => [meQuery(account), driverTasksQuery(account), driverRoundsQuery(account)];
const isWorkQuery = (account, query) =>
  queriesOf(account).some(({ queryKey }) => matchQuery({ queryKey, exact: true }, query));

/** `{me, tasks, rounds?}` with queued actions laid over them, or undefined while either of the first two is unknown. */
export function knownWork(account) {
  const { queryClient, queue } = account;
  const me = knownUser(account);
  const listed = queryClient.getQueryData(driverTasksQuery(account).queryKey);
  const rounds = queryClient.getQueryData(driverRoundsQuery(account).queryKey);
  return me && listed && { me, rounds, tasks: tasksWithPending(listed, queue.actions(), queue.kinds) };
}

export async function refreshWork(account) {
  const refresh = (query) => account.queryClient.fetchQuery({ ...query, staleTime: 0 });
  await Promise.all(queriesOf(account).map(refresh));
  // The cache's own timer may never fire in the background.
  await account.cache.save();
}

export const isRefreshingWork = (account) =>
  account.queryClient.isFetching({ predicate: (query) => isWorkQuery(account, query) }) > 0;

/** Calls `listener` at each change, and when a refresh fails. Gives the function that stops it. */
export function onWorkChange(account, listener) {
  const stops = [
    account.queue.on('change', listener),
    account.queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (['success', 'error'].includes(action?.type) && isWorkQuery(account, query)) listener();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
