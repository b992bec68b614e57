import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { loadingList } from '../../domain/rounds/loading.js';
import { useAccount } from '../stores/session';
import { forgetLoadsExcept, setLoaded, storedLoads } from '../sync/rounds/loaded';
import { NOT_SAVED } from './proofsDraft.service';
import { useDriverTasks } from './tasks.service';

/** The `loadingList` of these stops, with `setCount(line, count)`. */
export function useLoadingList(stops) {
  const account = useAccount();
  const { loaded, items, unsaved } = useStore(storedLoads(account).store);
  const tasks = useDriverTasks().data;

  useEffect(() => {
    if (tasks)
      forgetLoadsExcept(
        account,
        tasks.map(({ id }) => id),
      );
  }, [account, tasks]);

  return {
    loaded,
    list: useMemo(() => loadingList(stops, Object.assign({}, ...Object.values(items))), [stops, items]),
    warning: unsaved ? NOT_SAVED : null,
    setCount: (line, count) => setLoaded(account, line, count),
  };
}
