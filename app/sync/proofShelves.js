import { createStore } from 'zustand/vanilla';
import { discardFiles } from './uploads';

/**
 * An account's stored values under one prefix, held in memory and in step with other tabs.
 * The store's state is `{loaded, items, unsaved}`; `unsaved` means that the last write failed.
 */
function openShelf(account, prefix) {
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

const opened = new WeakMap();

/**
 * By task id: `drafts` of proofs, and `reviews`, the proofs that went to review and the driver has yet to hear of.
 * By `formName`: the drafts of other `forms` with photos.
 */
export function proofShelves(account) {
  if (!opened.has(account)) {
    opened.set(account, {
      drafts: openShelf(account, 'proofDraft:'),
      forms: openShelf(account, 'formDraft:'),
      reviews: openShelf(account, 'proofReview:'),
    });
  }
  return opened.get(account);
}

/** The draft, or null: one that the queue already holds counts as gone. */
export const unsubmitted = (draft, actions) =>
  draft && !actions.some(({ payload }) => payload.draftId === draft.id) ? draft : null;

/**
 * Forgets a draft that the queue holds, and leaves its files. Its action calls this again before it is sent:
 * an app killed in the middle of Submit leaves the draft behind, and its files are about to go.
 */
export async function releaseDraft(account, draftId) {
  const { drafts, forms } = proofShelves(account);
  for (const shelf of [drafts, forms]) {
    await shelf.ready;
    const [name] = Object.entries(shelf.store.getState().items).find(([, { id }]) => id === draftId) ?? [];
    if (name) await shelf.drop(name);
  }
}

/** Deletes a draft that the driver has given up, and then its photos. */
export async function discardDraft(account, shelf, name) {
  const draft = unsubmitted(shelf.get(name), account.queue.actions());
  if (!draft) return;
  await shelf.drop(name);
  await discardFiles(
    account,
    draft.photos.map(({ file }) => file),
  );
}
