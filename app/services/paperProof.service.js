import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { MAX_PHOTOS } from '../../domain/proofs/requirements.js';
import { pickImage } from '../device/camera/imagePicker';
import { storePhoto } from '../device/camera/photos';
import { newId } from '../device/storage/ids';
import { useAccount } from '../stores/session';
import { discardFiles, sendWithFiles } from '../sync/core/uploads';
import { draftPhotos } from '../sync/proofs/draftPhotos';
import { taskKeys } from '../sync/tasks/cache';
import { useUsers } from './directory.service';
import { NOT_A_PHOTO } from './messageDraft.service';
import { useRepeatableApi } from './repeatable.service';
import { useTaskEvents } from './tasks.service';

/** The task's driver, and those who accepted it before; the latest first. */
export function useHolders({ id, assigneeId }) {
  const users = useUsers().data ?? [];
  const accepted = useTaskEvents(id).data?.filter(({ type }) => type === 'accepted') ?? [];
  const ids = new Set([assigneeId, ...accepted.map(({ actorId }) => actorId).reverse()]);
  return [...ids].flatMap((driverId) => users.find((user) => user.id === driverId) ?? []);
}

/** A `roll` (see PhotoRoll), and `picking`, which adds a file to it. It is not stored: the paper can be photographed again. */
export function usePaperPhotos() {
  const account = useAccount();
  const [draft] = useState(() => createStore(() => ({ photos: [] })));
  const editor = draftPhotos(account, {
    current: draft.getState,
    change(changesFor) {
      draft.setState(changesFor);
      return true;
    },
  });
  useEffect(
    () => () =>
      void discardFiles(
        account,
        draft.getState().photos.map(({ file }) => file),
      ),
    [account, draft],
  );

  const picking = useMutation({
    async mutationFn() {
      const stored = await pickImage()
        .then((uri) => uri && storePhoto(uri))
        .catch(() => Promise.reject(new Error(NOT_A_PHOTO)));
      if (stored)
        draft.setState(({ photos }) => ({ photos: [...photos, { id: newId(), file: stored.file }] }));
      editor.resume();
    },
  });

  async function files() {
    await editor.settled();
    return draft.getState().photos.map(({ file }) => file);
  }
  return { roll: { ...editor, photos: useStore(draft).photos, limit: MAX_PHOTOS }, picking, files };
}

/** A mutation of the body of `POST /tasks/:id/paper-proof`, whose photos `files()` gives. */
export function useEnterPaperProof(taskId, files, onSuccess) {
  const account = useAccount();
  const api = useRepeatableApi();
  return useMutation({
    mutationFn: async (body) =>
      sendWithFiles(account, await files(), (photoKeys) =>
        api.post(`/tasks/${taskId}/paper-proof`, { ...body, photoKeys }),
      ),
    onSuccess,
    onSettled: () => void account.live.refetch(taskKeys.one(taskId)),
  });
}
