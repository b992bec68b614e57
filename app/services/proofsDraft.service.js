import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { MAX_PHOTOS } from '../../domain/proofs/requirements.js';
import { reviewReason } from '../../domain/proofs/review.js';
import { allows } from '../../domain/tasks/transitions.js';
import { fileUri, keepFile, removeFile } from '../device/files';
import { storePhoto } from '../device/photos';
import { isSignature } from '../device/signatureInk';
import { useAccount } from '../stores/session';
import { draftEditor, hasWork, isSubmitted, NO_ROOM_FOR_PHOTO } from '../sync/proofDraft';
import { proofShelves } from '../sync/proofShelves';
import { discardFiles, uploadAhead } from '../sync/uploads';
import { captureFix } from './location.service';
import { usePendingActions } from './queue.service';
import { useConnection } from './socket.service';
import { useTask } from './tasks.service';

const NOT_SAVED =
  'This device is full, so your latest changes are not saved. Keep the app open, free some space, then carry on.';

/** Drafts with something in them, whether or not their tasks are still this driver's. */
export function useUnfinishedProofs() {
  const { items } = useStore(proofShelves(useAccount()).drafts.store);
  const actions = usePendingActions();
  return Object.values(items).filter((draft) => hasWork(draft) && !isSubmitted(draft, actions));
}

/** A task's draft, begun if the task can be completed. It outlives the task: `live.data` may be null. */
export function useProofDraft(taskId) {
  const account = useAccount();
  const { drafts } = proofShelves(account);
  const { loaded, items, unsaved } = useStore(drafts.store);
  const actions = usePendingActions();
  const live = useTask(taskId);
  const { state: connection } = useConnection();
  const editor = useMemo(() => draftEditor(account, taskId), [account, taskId]);

  const task = live.data;
  const stored = items[taskId];
  const draft = stored && !isSubmitted(stored, actions) ? stored : null;
  const completable = Boolean(task) && task.assigneeId === account.userId && allows(task, 'complete');
  const signed = stored && isSignature(stored.strokes);

  useEffect(() => {
    if (loaded && completable) editor.follow(task);
  }, [editor, loaded, completable, task, signed]);

  useEffect(() => {
    if (loaded) editor.resume();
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
    loading: !loaded || (completable && !draft),
    reviewAhead:
      draft && task !== undefined && (task ? reviewReason(task, draft.task, account.userId) : 'gone'),
    roll: draft && {
      photos: draft.photos,
      limit: MAX_PHOTOS,
      required: true,
      captioned: true,
      warning: unsaved ? NOT_SAVED : null,
      add: (picture, replacedId) => editor.addPhoto(picture, { replacedId, locating: captureFix() }),
      update: editor.updatePhoto,
      remove: editor.removePhoto,
    },
  };
}

async function storePicture(picture) {
  const original = await keepFile(picture, 'jpg');
  return storePhoto(await fileUri(original)).finally(() => removeFile(original));
}

/** A roll (see PhotoRoll) over a form's own list of `{file}`s. Each is finished before it is listed. */
export function useFormRoll({ photos, limit, onChange }) {
  const account = useAccount();
  const latest = useRef(photos);
  useEffect(() => {
    latest.current = photos;
  });

  function replace(id, replacementsFor) {
    onChange(latest.current.flatMap((photo) => (photo.id === id ? replacementsFor(photo) : photo)));
  }

  return {
    photos,
    limit,
    async add(picture, replacedId) {
      const stored = await storePicture(picture).catch(() => Promise.reject(new Error(NO_ROOM_FOR_PHOTO)));
      const photo = { ...stored, id: stored.file };
      uploadAhead(account, photo.file);
      if (!replacedId) return onChange([...latest.current, photo]);
      replace(replacedId, () => photo);
      discardFiles(account, [replacedId]);
    },
    update: (id, changes) => replace(id, (photo) => ({ ...photo, ...changes })),
    remove(id) {
      replace(id, () => []);
      discardFiles(account, [id]);
    },
  };
}
