// What a driver has put into the Fail form, or an addition to a proof, until the queue has it.
import { newId } from '../../device/storage/ids';
import { draftPhotos } from './draftPhotos';
import { discardDraft, storedDrafts, releaseDraft, unsubmitted } from './storedDrafts';

export const BLANK_FORM = { reason: null, note: '', photos: [] };

export const formHasWork = ({ note, photos }) => Boolean(note.trim() || photos.length);

/** `subject` is `{taskId, taskTitle}` with a `podId` for an addition, or the task's `attempt` for a failure. */
export const formName = ({ podId, taskId, attempt }) =>
  podId ? `add:${podId}` : `fail:${taskId}:${attempt}`;

export function formEditor(account, subject) {
  const { forms } = storedDrafts(account);
  const name = formName(subject);
  const current = () => unsubmitted(forms.get(name), account.queue.actions());

  function change(changesFor) {
    const draft = current() ?? { ...BLANK_FORM, id: newId(), subject };
    return forms.put(name, { ...draft, ...changesFor(draft) });
  }

  const photos = draftPhotos(account, { current, change });

  return {
    photos,
    update: (changes) => change(() => changes),
    discard: () => discardDraft(account, forms, name),

    /** `enqueue({draftId, photos})` hands the draft to the queue, which from then on owns its files. */
    async submit(enqueue) {
      await photos.settled();
      const draft = current();
      if (!draft) return;
      await enqueue({ draftId: draft.id, photos: draft.photos.map(({ file }) => ({ file })) });
      await releaseDraft(account, draft.id);
    },
  };
}
