// A proof while the driver is making it, stored at every change.
import { deliveredLines, quantityErrors, stockChanges } from '../../../domain/proofs/quantities.js';
import { missingFromProof, SIGNER_SENTENCE } from '../../../domain/proofs/requirements.js';
import { MAX_SCANS, withoutLastScan } from '../../../domain/proofs/scans.js';
import { newId } from '../../device/storage/ids';
import { isSignature } from '../../device/signature/ink';
import { serverNow, serverNowIso } from '../core/clock';
import { answersOf, formToAnswer, hasAnswers, missingAnswers, withOtherForm } from '../forms/draftAnswers';
import { draftPhotos } from './draftPhotos';
import { discardDraft, storedDrafts, releaseDraft, unsubmitted } from './storedDrafts';

const SIGNATURE_NOT_KEPT =
  'The signature could not be saved. Check that the device has free space, then submit again.';

const RECENT_POSITION_MS = 120_000;

const placeOf = (fix) => ({
  lat: fix?.lat ?? null,
  lng: fix?.lng ?? null,
  accuracyM: fix?.accuracyM ?? null,
});

/** `signedQuantities` is set once a quantity is touched after signing. */
export function linesOf({ task, quantities, signedQuantities }) {
  const [now, signed] = [quantities, signedQuantities ?? quantities].map((entries) =>
    deliveredLines(task.stock, Object.values(entries)),
  );
  return deliveredLines(
    task.stock,
    now.map((line, index) => ({ ...line, signedQty: signed[index].deliveredQty })),
  );
}

/** What the office has done to the stock since the driver last said that they had seen it. */
export const unseenStockChanges = ({ task, stockSeen = task.stock }) => stockChanges(stockSeen, task.stock);

export function hasWork(draft) {
  const { photos, strokes, quantities, scans, signerName, note } = draft;
  return (
    Boolean(
      photos.length ||
      scans?.length ||
      strokes.length ||
      Object.keys(quantities).length ||
      signerName ||
      note,
    ) || hasAnswers(draft)
  );
}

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

/** What stands between a draft and Submit, as sentences by field or stock line id, in the form's order. */
export function missingFromDraft(draft) {
  const { task, photos, strokes, signerName } = draft;
  const signature = isSignature(strokes);
  const { photoKeys, ...signing } = missingFromProof(task, {
    photoCount: photos.length,
    signature,
    signerName,
  });
  if (strokes.length > 0 && !signature) signing.signatureKey = 'Get a full signature: a dot is not enough';
  // Not the server's rule, which must go on taking proofs that were queued without a name.
  if (signature && !signerName.trim()) signing.signerName = SIGNER_SENTENCE;
  return {
    ...(photoKeys && { photoKeys }),
    ...missingAnswers(draft),
    ...(unseenStockChanges(draft).length > 0 && { stock: 'Check what the office changed' }),
    ...quantityErrors(task.stock, draft.quantities),
    ...signing,
  };
}

/** Everything that can be done to the draft of one task. */
export function draftEditor(account, taskId) {
  const { drafts } = storedDrafts(account);
  const current = () => unsubmitted(drafts.get(taskId), account.queue.actions());

  /** Resolves to whether the change is on the disk. */
  async function change(changesFor) {
    const draft = current();
    if (!draft) return false;
    return drafts.put(taskId, { ...draft, ...changesFor(draft) });
  }

  const roll = draftPhotos(account, { current, change });

  return {
    photos: roll,
    discard: () => discardDraft(account, drafts, taskId),

    /** Starts the draft, or shows it a newer task. Once signed, only the steps of the signer's task move on. */
    follow({ pendingActions, refusals, ...task }) {
      const draft = drafts.get(taskId);
      // One that is being submitted must not be written over: the queue may yet fail to store it.
      if (draft && !current()) return;
      // What was taken on an earlier visit never passes for this one.
      if (draft && hasWork(draft) && task.attempt !== draft.task.attempt) return;
      const form = formToAnswer(draft, task);
      if (draft && isSignature(draft.strokes)) {
        change(() => ({ form, task: { ...draft.task, steps: task.steps } }));
        return;
      }
      const blank = { id: newId(), photos: [], quantities: {}, strokes: [], signerName: '', note: '' };
      drafts.put(taskId, { stockSeen: (draft?.task ?? task).stock, ...(draft ?? blank), task, form });
    },

    /** A signature dates from the stroke that made it one: a stroke added later signs for nothing new. */
    update: (changes) =>
      change(({ strokes }) => {
        const signedAnew = changes.strokes && isSignature(changes.strokes) !== isSignature(strokes);
        return { ...changes, ...(signedAnew && { signedQuantities: null, signedAt: serverNowIso() }) };
      }),

    setQuantity: (stockLineId, entry) =>
      change(({ quantities, signedQuantities, strokes }) => ({
        quantities: { ...quantities, [stockLineId]: { ...entry, stockLineId } },
        signedQuantities: isSignature(strokes) ? (signedQuantities ?? quantities) : null,
      })),

    enter: (fieldId, entry) => change(({ entries }) => ({ entries: { ...entries, [fieldId]: entry } })),
    switchForm: (form) => change((draft) => withOtherForm(draft, form)),

    addScan: (scan) =>
      change(({ scans = [] }) => ({
        scans: [...scans, { ...scan, at: serverNowIso() }].slice(0, MAX_SCANS),
      })),
    removeScan: (code) => change(({ scans }) => ({ scans: withoutLastScan(scans, code) })),

    /** The photo is safe before `locating` says where it was taken. */
    async addPhoto(picture, { replacedId, locating, ...details }) {
      const id = await roll.add(picture, replacedId, { ...placeOf(null), ...details });
      locating.then((fix) => account.closed || roll.update(id, placeOf(fix)));
    },

    /** Hands the draft to the queue, which from then on owns its files. Needs no connection. */
    async submit({ storeSignature, position }) {
      // An edit that arrives while the files are being finished would ask for what this proof lacks.
      const { task, form, strokes } = current();
      const signatureFile = isSignature(strokes)
        ? await storeSignature().catch(() => Promise.reject(new Error(SIGNATURE_NOT_KEPT)))
        : undefined;
      await roll.settled();
      if (!current()) return;
      const draft = { ...current(), task, form };
      const [takenBack] = Object.values(missingFromDraft(draft));
      if (takenBack) throw new Error(`${takenBack}.`);
      const { photos, signerName, note } = draft;
      await account.queue.add('proof', {
        draftId: draft.id,
        taskId,
        taskTitle: task.title,
        attempt: task.attempt,
        version: task.confirmedVersion ?? task.version,
        capturedAt: captureTime(draft),
        ...placeOf(capturePoint(draft, position)),
        photos: photos.map(({ id, original, kept, fieldId, ...photo }) => photo),
        form,
        answers: answersOf(draft),
        delivered: linesOf(draft).map(({ sku, barcode, description, expectedQty, ...line }) => line),
        scans: draft.scans,
        doneSteps: task.steps.filter(({ done }) => done).map(({ id, doneAt }) => ({ id, doneAt })),
        signatureFile,
        signedAt: signatureFile && draft.signedAt,
        signerName,
        note,
      });
      await releaseDraft(account, draft.id);
    },
  };
}
