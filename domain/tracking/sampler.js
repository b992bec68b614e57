import { distanceM } from '../places/distance.js';

export const SAMPLE_EVERY_MS = 30_000;
const SAMPLE_EVERY_M = 200;

/** Whether `fix` is worth recording after `last`: every 30 s or 200 m, whichever comes first. */
function isSampleDue(last, fix) {
  if (!last) return true;
  // Measured both ways, so that a clock corrected backwards does not silence the phone.
  if (Math.abs(fix.at - last.at) >= SAMPLE_EVERY_MS) return true;
  return fix.at > last.at && distanceM(last, fix) >= SAMPLE_EVERY_M;
}

/** The fixes to record out of a receiver's stream, given the last one recorded before it. */
export function sample(fixes, last = null) {
  const kept = [];
  for (const fix of fixes) if (isSampleDue(kept[kept.length - 1] ?? last, fix)) kept.push(fix);
  return kept;
}
