// The photos of a stored draft. The app may be killed at any await, so every step keeps one order:
// a file is kept before the stored draft names it, and deleted only once the stored draft no longer does.
import { fileUri, keepFile } from '../../device/files/files';
import { newId } from '../../device/storage/ids';
import { storePhoto } from '../../device/camera/photos';
import { serverNowIso } from '../core/clock';
import { discardFiles, uploadAhead } from '../core/uploads';

const NO_ROOM_FOR_PHOTO = 'This device has no room for that photo. Free some space and take it again.';

const shrinkingByAccount = new WeakMap();

/** `current()` gives the draft, if any. `change(changesFor)` resolves to whether its changes are on the disk. */
export function draftPhotos(account, { current, change }) {
  const shrinking = shrinkingByAccount.get(account) ?? new Map();
  shrinkingByAccount.set(account, shrinking);

  const byId = (id) => current()?.photos.find((photo) => photo.id === id);

  const update = async (id, changes) =>
    Boolean(byId(id)) &&
    change(({ photos }) => ({
      photos: photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    }));

  async function shrink({ id, file: original }) {
    // If this fails, the original goes up instead and the server shrinks it.
    const small = await storePhoto(await fileUri(original)).catch(() => null);
    // After a sign-out the next sign-in may already hold this draft, and needs the original.
    const wanted = !account.closed && byId(id)?.file === original;
    if (!wanted) return small && discardFiles(account, [small.file]);
    const saved = small && (await update(id, { ...small, original: false }));
    if (byId(id)) uploadAhead(account, byId(id).file);
    if (saved) await discardFiles(account, [original]);
  }

  function prepare(photo) {
    if (!photo.original) return uploadAhead(account, photo.file);
    if (shrinking.has(photo.id)) return;
    // In turn: each decoded camera picture takes some 50 MB.
    const turn = Promise.allSettled([...shrinking.values()]).then(() => shrink(photo));
    shrinking.set(
      photo.id,
      turn.finally(() => shrinking.delete(photo.id)),
    );
  }

  return {
    update,

    /** Picks up whatever a restart or a lost connection interrupted. */
    resume: () => current()?.photos.forEach(prepare),

    /** Resolves once no photo's file will change any more. */
    settled: () => Promise.allSettled([...shrinking.values()]),

    /** Gives the photo's id once the picture is safe. Shrinking, judging and uploading follow by themselves. */
    async add(picture, replacedId, details) {
      const takenAt = serverNowIso();
      const file = await keepFile(picture, 'jpg').catch(() => Promise.reject(new Error(NO_ROOM_FOR_PHOTO)));
      const replaced = byId(replacedId);
      const { caption, fieldId } = replaced ?? {};
      const photo = { id: newId(), file, original: true, takenAt, caption, fieldId, ...details };
      const saved = await change(({ photos }) => ({
        photos: replaced ? photos.map((old) => (old === replaced ? photo : old)) : [...photos, photo],
      }));
      prepare(photo);
      if (saved && replaced) discardFiles(account, [replaced.file]);
      return photo.id;
    },

    async remove(id) {
      const removed = byId(id);
      const saved = await change(({ photos }) => ({ photos: photos.filter((photo) => photo !== removed) }));
      if (saved && removed) await discardFiles(account, [removed.file]);
    },
  };
}
