import { openStoredMap } from '../core/storedMap';

const opened = new WeakMap();

/** What the driver has put in the van, by task id: a count for each line's key. It stays on the device. */
export function storedLoads(account) {
  if (!opened.has(account)) opened.set(account, openStoredMap(account, 'loaded:'));
  return opened.get(account);
}

export function setLoaded(account, { key, stop }, count) {
  const loads = storedLoads(account);
  return loads.put(stop.id, { ...loads.get(stop.id), [key]: count });
}

export async function forgetLoadsExcept(account, taskIds) {
  const { ready, store, drop } = storedLoads(account);
  await ready;
  const gone = Object.keys(store.getState().items).filter((id) => !taskIds.includes(id));
  await Promise.all(gone.map(drop));
}
