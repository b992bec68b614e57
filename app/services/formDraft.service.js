import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../stores/session';
import { BLANK_FORM, formEditor, formHasWork, formName } from '../sync/proofs/formDraft';
import { storedDrafts, unsubmitted } from '../sync/proofs/storedDrafts';
import { NOT_SAVED } from './proofsDraft.service';
import { usePendingActions } from './queue.service';

/** Fail forms and additions that hold words or photos, and were neither sent nor discarded. */
export function useUnfinishedForms() {
  const { items } = useStore(storedDrafts(useAccount()).forms.store);
  const actions = usePendingActions();
  return Object.values(items).filter((draft) => unsubmitted(draft, actions) && formHasWork(draft));
}

/** A form that is stored as it is filled in, with a `roll` (see PhotoRoll) of at most `limit` photos. */
export function useFormDraft({ taskId, taskTitle, attempt, podId }, limit) {
  const account = useAccount();
  const { loaded, items, unsaved } = useStore(storedDrafts(account).forms.store);
  const editor = useMemo(
    () => formEditor(account, { taskId, taskTitle, attempt, podId }),
    [account, taskId, taskTitle, attempt, podId],
  );
  const draft = unsubmitted(items[formName({ taskId, attempt, podId })], usePendingActions()) ?? BLANK_FORM;

  useEffect(() => {
    if (loaded) editor.photos.resume();
  }, [editor, loaded]);

  return {
    loaded,
    draft,
    editor,
    roll: { ...editor.photos, photos: draft.photos, limit, warning: unsaved ? NOT_SAVED : null },
  };
}
