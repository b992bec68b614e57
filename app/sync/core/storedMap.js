import { createStore } from 'zustand/vanilla';

/**
 * An account's stored values under one prefix, held in memory and in step with other tabs.
 * The store's state is `{loaded, items, unsaved}`; `unsaved` means that the last write failed.
 */
export function openStoredMap(account, prefix) {
  const { storage } = account;
  const store = createStore(() => ({ loaded: false, items: {}, unsaved: false }));
  const idOf = (name) => name.slice(prefix.length);

  function show(id, value) {
    const { [id]: _, ...others } = store.getState().items;
    store.setState({ items: value ? { ...others, [id]: value } : others });
  }

  const ready = storage.entries(prefix).then((entries) => {
    const items = Object.fromEntries(entries.map(([name, value]) => [idOf(name), value]));
    store.setState({ loaded: true, items });
  });
  account.onClose(storage.watch(prefix, (name, value) => show(idOf(name), value)));

  return {
    store,
    ready,
    get: (id) => store.getState().items[id],

    /** Shows the value at once, and resolves to whether it reached the disk. */
    async put(id, value) {
      show(id, value);
      const [{ status }] = await Promise.allSettled([storage.set(prefix + id, value)]);
      store.setState({ unsaved: status === 'rejected' });
      return status === 'fulfilled';
    },

    drop(id) {
      show(id, null);
      return storage.remove(prefix + id);
    },
  };
}
