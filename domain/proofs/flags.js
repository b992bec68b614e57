import { answerFlags } from '../forms/answers.js';
import { MAX_AHEAD_MS } from '../tracking/fix.js';
import { changedAfterSigning, quantityDifferences } from './quantities.js';
import { scansDiffer } from './scans.js';

const FAR_CAPTURE_M = 250;
const LATE_UPLOAD_MS = 15 * 60_000;

export const FLAG_LABELS = {
  poor_photo: 'Poor photo',
  photo_missing: 'Photo missing',
  out_of_range: 'Out of range',
  far_capture: 'Far from the address',
  no_location: 'No location',
  short_delivery: 'Short delivery',
  over_delivery: 'Extra delivered',
  scans_differ: 'Scans differ from quantities',
  changed_after_signing: 'Changed after signing',
  late_upload: 'Late upload',
  clock_ahead: 'Dated in the future',
  office_entry: 'Entered by the office',
};

/** A vague fix gets the benefit of the doubt. `distanceM` is null without a fix or an exact address. */
export function isFarCapture({ distanceM, accuracyM }) {
  return distanceM != null && distanceM - (accuracyM ?? 0) > FAR_CAPTURE_M;
}

export function proofFlags(pod) {
  const differences = quantityDifferences(pod.delivered);
  const isAhead = (time) => Date.parse(time) - Date.parse(pod.receivedAt) > MAX_AHEAD_MS;
  const raised = {
    ...Object.fromEntries(answerFlags(pod).map((flag) => [flag, true])),
    poor_photo: pod.photos.some((photo) => photo.quality),
    far_capture: isFarCapture(pod),
    no_location: !pod.paper && pod.lat == null,
    short_delivery: differences.some((line) => line.difference < 0),
    over_delivery: differences.some((line) => line.difference > 0),
    scans_differ: scansDiffer(pod),
    changed_after_signing: pod.delivered.some(changedAfterSigning),
    late_upload: !pod.paper && Date.parse(pod.receivedAt) - Date.parse(pod.capturedAt) > LATE_UPLOAD_MS,
    clock_ahead: [
      pod.capturedAt,
      pod.signedAt,
      ...pod.photos.map((photo) => photo.takenAt),
      ...pod.steps.map((step) => step.doneAt),
    ].some(isAhead),
    office_entry: pod.paper,
  };
  return Object.keys(FLAG_LABELS).filter((flag) => raised[flag]);
}

/** Those of a task's proofs, and of its failure. */
export const taskFlags = ({ proofFlags, failFlags = [] }) => [...new Set([...proofFlags, ...failFlags])];
