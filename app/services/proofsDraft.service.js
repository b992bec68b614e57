import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { photoFields } from '../../domain/forms/answers.js';
import { MAX_PHOTOS } from '../../domain/proofs/requirements.js';
import { reviewReason } from '../../domain/proofs/review.js';
import { allows } from '../../domain/tasks/transitions.js';
import { isSignature } from '../device/signature/ink';
import { useAccount } from '../stores/session';
import { draftEditor, hasWork } from '../sync/proofs/proofDraft';
import { storedDrafts, unsubmitted } from '../sync/proofs/storedDrafts';
import { captureFix } from './location.service';
import { usePendingActions } from './queue.service';
import { useConnection } from './socket.service';
import { useTask } from './tasks.service';

export const NOT_SAVED =
  'This device is full, so your latest changes are not saved. Keep the app open, free some space, then carry on.';

/** Drafts with something in them, whether or not their tasks are still this driver's. */
export function useUnfinishedProofs() {
  const { items } = useStore(storedDrafts(useAccount()).drafts.store);
  const actions = usePendingActions();
  return Object.values(items).filter((draft) => unsubmitted(draft, actions) && hasWork(draft));
}

/** The editor of the proof that was begun on this visit, or null. */
export function useBegunProof({ id, attempt }) {
  const account = useAccount();
  const begun = useUnfinishedProofs().some(({ task }) => task.id === id && task.attempt === attempt);
  return begun ? draftEditor(account, id) : null;
}

/** A task's draft, begun if the task can be completed. It outlives the task: `live.data` may be null. */
export function useProofDraft(taskId) {
  const account = useAccount();
  const { drafts } = storedDrafts(account);
  const { loaded, items, unsaved } = useStore(drafts.store);
  const actions = usePendingActions();
  const live = useTask(taskId);
  const { state: connection } = useConnection();
  const editor = useMemo(() => draftEditor(account, taskId), [account, taskId]);

  const task = live.data;
  const stored = items[taskId];
  const draft = unsubmitted(stored, actions);
  const completable = Boolean(task) && task.assigneeId === account.userId && allows(task, 'complete');
  const earlierVisit = completable && Boolean(draft) && hasWork(draft) && draft.task.attempt !== task.attempt;
  const signed = stored && isSignature(stored.strokes);

  useEffect(() => {
    if (loaded && completable) editor.follow(task);
  }, [editor, loaded, completable, task, signed, earlierVisit]);

  useEffect(() => {
    if (loaded) editor.photos.resume();
  }, [editor, loaded, connection]);

  useEffect(
    () => () => {
      const left = drafts.get(taskId);
      if (left && !hasWork(left)) editor.discard();
    },
    [drafts, editor, taskId],
  );

  return {
    live,
    draft,
    editor,
    earlierVisit,
    tickable: completable && !earlierVisit ? task : null,
    loading: !loaded || (completable && !draft),
    reviewAhead:
      draft && task !== undefined && (task ? reviewReason(task, draft.task, account.userId) : 'gone'),
    roll: draft && {
      ...editor.photos,
      photos: draft.photos,
      subject: `${draft.task.customerName} · ${draft.task.address}`,
      limit: MAX_PHOTOS,
      shots: photoFields(draft.form),
      required: true,
      captioned: true,
      warning: unsaved ? NOT_SAVED : null,
      add: (picture, replacedId, details) =>
        editor.addPhoto(picture, { ...details, replacedId, locating: captureFix() }),
    },
  };
}
