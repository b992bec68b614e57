import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';

const SAVE_EVERY_MS = 1_000;
// AsyncStorage is small, and unsent work must always find room in it.
const MAX_SAVED_CHARACTERS = 1_000_000;
const MAX_SAVED_ROWS = 1_000;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Spread into a query's options to keep its data on the device for offline use. */
export const KEPT_OFFLINE = { meta: { persist: true }, gcTime: DAY_MS };

const defaultOptions = {
  queries: {
    // The socket keeps data current and refetches it after a gap; a failed request says more than the OS can.
    networkMode: 'always',
    staleTime: 60_000,
    refetchOnWindowFocus: false,
    retry: (failures, error) => Boolean(error.transient) && failures < 1,
  },
  mutations: { networkMode: 'always' },
  hydrate: { queries: { gcTime: DAY_MS } },
};

const worthSaving = ({ meta, state: { data } }) =>
  Boolean(meta?.persist) && data !== undefined && !(data?.length > MAX_SAVED_ROWS);

/** The saved queries that fit: those on screen first, then the most recent. */
function snapshot(client) {
  const inUse = ({ queryHash }) => Number(client.getQueryCache().get(queryHash).getObserversCount() > 0);
  let room = MAX_SAVED_CHARACTERS;
  const queries = dehydrate(client, { shouldDehydrateQuery: worthSaving })
    .queries.sort((a, b) => inUse(b) - inUse(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ state }) => {
      const size = JSON.stringify(state.data).length;
      if (size > room) return false;
      room -= size;
      return true;
    })
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }));
  return { queries };
}

/** An account's react-query client, restored from the device and saved there as it changes. */
export async function openCache(account) {
  const client = new QueryClient({ defaultOptions });
  // A cache that cannot be read, or saved, costs a refetch and never data.
  hydrate(client, (await account.storage.get('cache').catch(() => null)) ?? {});
  let timer = null;

  async function save() {
    clearTimeout(timer);
    timer = null;
    if (!account.closed) await account.storage.set('cache', snapshot(client)).catch(() => {});
  }

  const stopSaving = client.getQueryCache().subscribe(({ type, action, query }) => {
    const changed = type === 'updated' && action.type === 'success' && query.meta?.persist;
    if (changed) timer ??= setTimeout(save, SAVE_EVERY_MS);
  });
  account.onClose(() => {
    stopSaving();
    clearTimeout(timer);
    client.clear();
  });

  return { client, save, forget: () => account.storage.remove('cache') };
}
