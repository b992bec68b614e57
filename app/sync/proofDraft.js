// A proof while the driver is making it. The app may be killed at any await, so every step keeps one order:
// a file is kept before the stored draft names it, and deleted only once the stored draft no longer does.
import { deliveredLines, quantityDifferences } from '../../domain/proofs/quantities.js';
import { missingFromProof } from '../../domain/proofs/requirements.js';
import { fileUri, keepFile } from '../device/files';
import { newId } from '../device/ids';
import { storePhoto } from '../device/photos';
import { isSignature } from '../device/signatureInk';
import { serverNow, serverNowIso } from './clock';
import { proofShelves } from './proofShelves';
import { discardFiles, uploadAhead } from './uploads';

export const NO_ROOM_FOR_PHOTO = 'This device has no room for that photo. Free some space and take it again.';

const SIGNATURE_NOT_KEPT =
  'The signature could not be saved. Check that the device has free space, then submit again.';

const RECENT_POSITION_MS = 120_000;

const shrinkingByAccount = new WeakMap();

const placeOf = (fix) => ({
  lat: fix?.lat ?? null,
  lng: fix?.lng ?? null,
  accuracyM: fix?.accuracyM ?? null,
});

const linesOf = ({ task, quantities }) => deliveredLines(task.stock, Object.values(quantities));

export const hasWork = ({ photos, strokes, quantities, signerName, note }) =>
  Boolean(photos.length || strokes.length || Object.keys(quantities).length || signerName || note);

/** Where the goods were photographed, if that is known: the driver may press Submit back in the van. */
export function capturePoint({ photos }, position) {
  const recent = position && serverNow() - position.at <= RECENT_POSITION_MS ? position : null;
  return photos.findLast(({ lat }) => lat !== null) ?? recent;
}

/** When the last photo or the signature was taken, however much later Submit is pressed. */
function captureTime({ photos, strokes, signedAt }) {
  const times = photos.map(({ takenAt }) => takenAt).concat(isSignature(strokes) ? signedAt : []);
  return times.sort().at(-1);
}

export const isSubmitted = (draft, actions) => actions.some(({ payload }) => payload.draftId === draft.id);

/** What stands between a draft and Submit, as sentences by field or stock line id. */
export function missingFromDraft(draft) {
  const { task, photos, strokes, signerName } = draft;
  const signature = isSignature(strokes);
  const missing = missingFromProof(task, { photoCount: photos.length, signature, signerName });
  if (strokes.length > 0 && !signature) missing.signatureKey = 'Get a full signature: a dot is not enough';
  for (const line of quantityDifferences(linesOf(draft))) {
    if (!line.reason) missing[line.stockLineId] = 'Say why the quantity differs';
  }
  return missing;
}

/** Everything that can be done to the draft of one task. */
export function draftEditor(account, taskId) {
  const { drafts } = proofShelves(account);
  const shrinking = shrinkingByAccount.get(account) ?? new Map();
  shrinkingByAccount.set(account, shrinking);

  // A draft that the queue already holds counts as gone.
  function current() {
    const draft = drafts.get(taskId);
    return draft && !isSubmitted(draft, account.queue.actions()) ? draft : null;
  }
  const photoById = (id) => current()?.photos.find((photo) => photo.id === id);

  /** Resolves to whether the change is on the disk. */
  async function change(changesFor) {
    const draft = current();
    if (!draft) return false;
    return drafts.put(taskId, { ...draft, ...changesFor(draft) });
  }

  const updatePhoto = (id, changes) =>
    change(({ photos }) => ({
      photos: photos.map((photo) => (photo.id === id ? { ...photo, ...changes } : photo)),
    }));

  async function shrink({ id, file: original }) {
    // If this fails, the original goes up instead and the server shrinks it.
    const small = await storePhoto(await fileUri(original)).catch(() => null);
    if (small && photoById(id)?.file !== original) return discardFiles(account, [small.file]);
    const saved = small && (await updatePhoto(id, { ...small, original: false }));
    if (photoById(id)) uploadAhead(account, photoById(id).file);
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
    updatePhoto,

    /** Starts the draft, or shows it a newer task. Once signed, only the steps of the signer's task move on. */
    follow({ pendingActions, refusals, ...task }) {
      const draft = drafts.get(taskId);
      // One that is being submitted must not be written over: the queue may yet fail to store it.
      if (draft && !current()) return;
      if (draft && isSignature(draft.strokes)) {
        if (task.attempt === draft.task.attempt)
          change(() => ({ task: { ...draft.task, steps: task.steps } }));
        return;
      }
      const blank = { id: newId(), photos: [], quantities: {}, strokes: [], signerName: '', note: '' };
      drafts.put(taskId, { ...(draft ?? blank), task });
    },

    /** Picks up whatever a restart or a lost connection interrupted. */
    resume: () => current()?.photos.forEach(prepare),

    update: (changes) =>
      change(() => ({ ...changes, ...(changes.strokes && { recounted: false, signedAt: serverNowIso() }) })),

    setQuantity: (stockLineId, entry) =>
      change(({ quantities, strokes }) => ({
        quantities: { ...quantities, [stockLineId]: { ...entry, stockLineId } },
        ...(entry.deliveredQty !== quantities[stockLineId]?.deliveredQty && {
          recounted: isSignature(strokes),
        }),
      })),

    /** Resolves once the picture is safe. Shrinking, judging, locating and uploading follow by themselves. */
    async addPhoto(picture, { replacedId, locating }) {
      const takenAt = serverNowIso();
      const file = await keepFile(picture, 'jpg').catch(() => Promise.reject(new Error(NO_ROOM_FOR_PHOTO)));
      const replaced = photoById(replacedId);
      const photo = {
        id: newId(),
        file,
        original: true,
        takenAt,
        caption: replaced?.caption,
        ...placeOf(null),
      };
      const saved = await change(({ photos }) => ({
        photos: replaced ? photos.map((old) => (old === replaced ? photo : old)) : [...photos, photo],
      }));
      prepare(photo);
      locating.then((fix) => account.closed || updatePhoto(photo.id, placeOf(fix)));
      if (saved && replaced) discardFiles(account, [replaced.file]);
    },

    async removePhoto(id) {
      const removed = photoById(id);
      const saved = await change(({ photos }) => ({ photos: photos.filter((photo) => photo !== removed) }));
      if (saved && removed) await discardFiles(account, [removed.file]);
    },

    async discard() {
      const draft = current();
      if (!draft) return;
      await drafts.drop(taskId);
      await discardFiles(
        account,
        draft.photos.map(({ file }) => file),
      );
    },

    /** Hands the draft to the queue, which from then on owns its files. Needs no connection. */
    async submit({ storeSignature, position }) {
      const signatureFile = isSignature(current().strokes)
        ? await storeSignature().catch(() => Promise.reject(new Error(SIGNATURE_NOT_KEPT)))
        : undefined;
      await Promise.allSettled([...shrinking.values()]);
      const draft = current();
      if (!draft) return;
      const { task, photos, signerName, note } = draft;
      await account.queue.add('proof', {
        draftId: draft.id,
        taskId,
        taskTitle: task.title,
        attempt: task.attempt,
        version: task.confirmedVersion ?? task.version,
        capturedAt: captureTime(draft),
        ...placeOf(capturePoint(draft, position)),
        photos: photos.map(({ id, original, kept, ...photo }) => photo),
        delivered: linesOf(draft).map(({ stockLineId, deliveredQty, reason }) => ({
          stockLineId,
          deliveredQty,
          reason,
        })),
        doneSteps: task.steps.filter(({ done }) => done).map(({ id, doneAt }) => ({ id, doneAt })),
        signatureFile,
        signerName,
        note,
      });
      if (drafts.get(taskId)?.id === draft.id) await drafts.drop(taskId);
    },
  };
}
