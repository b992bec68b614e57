import { distanceM } from '../../domain/places/distance.js';
import { proofFlags } from '../../domain/proofs/flags.js';
import { deliveredLines } from '../../domain/proofs/quantities.js';
import { matchScans } from '../../domain/proofs/scans.js';
import { newId } from '../db/ids.js';

export const TASK_FIELDS = [
  'title',
  'reference',
  'customerName',
  'customerPhone',
  'address',
  'lat',
  'lng',
  'approximate',
  'windowStart',
  'windowEnd',
  'instructions',
  'requiresSignature',
  'version',
  'erasedAt',
  'erasedByName',
];

const pick = (source, fields) => Object.fromEntries(fields.map((field) => [field, source[field]]));

/** Half a fix is no fix, and neither is the 0,0 that some devices give for none. */
function fixOf({ lat, lng, accuracyM }) {
  if (lat == null || lng == null || (lat === 0 && lng === 0))
    return { lat: null, lng: null, accuracyM: null };
  return { lat, lng, accuracyM: accuracyM > 0 ? accuracyM : null };
}

function photoOf(key, proof, uploads) {
  const details = proof.photoDetails.find((photo) => photo.key === key);
  return {
    key,
    ...pick(uploads.get(key), ['sha256', 'width', 'height']),
    takenAt: details?.takenAt ?? proof.capturedAt,
    ...fixOf(details ?? proof),
    caption: details?.caption ?? null,
    quality: details?.quality ?? null,
  };
}

// Ticks made offline are refused once the task has moved on, so the proof carries them too.
function stepOf({ id, text, done, doneAt }, doneSteps) {
  const ticked = !done && doneSteps.find((step) => step.id === id);
  return ticked ? { id, text, done: true, doneAt: ticked.doneAt ?? null } : { id, text, done, doneAt };
}

/** A Pod holds its own copy of everything, so that no later change to a task, user or vehicle alters it. */
export function snapshot({
  proof,
  seen,
  answered,
  driver,
  vehicle,
  uploads,
  reviewReason = null,
  paper = null,
  receivedAt,
}) {
  const fix = fixOf(proof);
  const pod = {
    id: newId(),
    taskId: seen.id,
    attempt: seen.attempt,
    state: reviewReason ? 'review' : 'accepted',
    reviewReason,
    reviewedAt: null,
    reviewedBy: null,
    reviewedByName: null,
    checkedAt: null,
    checkedByName: null,
    driverId: driver.id,
    driverName: driver.displayName,
    vehicle: vehicle ? pick(vehicle, ['id', 'registration', 'label']) : null,
    capturedAt: proof.capturedAt,
    receivedAt,
    ...fix,
    distanceM: fix.lat === null || seen.approximate ? null : Math.round(distanceM(fix, seen)),
    photoKeys: proof.photoKeys,
    photos: proof.photoKeys.map((key) => photoOf(key, proof, uploads)),
    signatureKey: proof.signatureKey ?? null,
    signatureSha256: uploads.get(proof.signatureKey)?.sha256 ?? null,
    signerName: proof.signerName ?? null,
    signedAt: (proof.signatureKey && proof.signedAt) ?? null,
    note: proof.note ?? null,
    task: pick(seen, TASK_FIELDS),
    delivered: deliveredLines(seen.stock, proof.delivered),
    scans: matchScans(seen.stock, proof.scans ?? []).map((scan) => ({
      ...scan,
      at: scan.at ?? proof.capturedAt,
    })),
    form: answered?.form ?? null,
    answers: answered?.answers ?? [],
    steps: seen.steps.map((step) => stepOf(step, proof.doneSteps)),
    costs: seen.costs.map((cost) => pick(cost, ['id', 'label', 'amountMinor', 'currency', 'addedByName'])),
    additions: [],
    photoRequest: null,
    paper,
  };
  return { ...pod, flags: proofFlags(pod) };
}
