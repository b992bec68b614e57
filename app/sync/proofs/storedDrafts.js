import { openStoredMap } from '../core/storedMap';
import { discardFiles } from '../core/uploads';

const opened = new WeakMap();

/**
 * By task id: `drafts` of proofs, and `reviews`, the proofs that went to review and the driver has yet to hear of.
 * By `formName`: the drafts of other `forms` with photos. `lateRecords` are to late records what `reviews` are to proofs.
 */
export function storedDrafts(account) {
  if (!opened.has(account)) {
    opened.set(account, {
      drafts: openStoredMap(account, 'proofDraft:'),
      forms: openStoredMap(account, 'formDraft:'),
      reviews: openStoredMap(account, 'proofReview:'),
      lateRecords: openStoredMap(account, 'lateRecord:'),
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
  const { drafts, forms } = storedDrafts(account);
  for (const stored of [drafts, forms]) {
    await stored.ready;
    const [name] = Object.entries(stored.store.getState().items).find(([, { id }]) => id === draftId) ?? [];
    if (name) await stored.drop(name);
  }
}

/** Deletes a draft that the driver has given up, and then its photos. */
export async function discardDraft(account, stored, name) {
  const draft = unsubmitted(stored.get(name), account.queue.actions());
  if (!draft) return;
  await stored.drop(name);
  await discardFiles(
    account,
    draft.photos.map(({ file }) => file),
  );
}
