export const STALE_AFTER_MS = 10 * 60_000;

export const SILENCE_LABELS = {
  sharing_off: 'Sharing off',
  signed_out: 'Signed out',
  no_contact: 'No contact',
  denied: 'Location permission denied',
  off: 'Location switched off',
  approximate: 'Approximate location only',
  no_fix: 'No GPS fix',
};

const isOld = (time, nowMs) => nowMs - Date.parse(time) > STALE_AFTER_MS;

/** Whether a position row holds a fix that is over 10 minutes old. */
export const isStale = (row, nowMs) => Boolean(row?.at) && isOld(row.at, nowMs);

/** Why a row has no fix to rely on, as far as is known: a key of SILENCE_LABELS, or null if it has one. */
export function silenceReason(row, nowMs) {
  if (!row.sharing) return 'sharing_off';
  if (row.locationState && row.locationState !== 'ok') return row.locationState;
  if (row.at && !isStale(row, nowMs)) return null;
  return row.lastContactAt && !isOld(row.lastContactAt, nowMs) ? 'no_fix' : 'no_contact';
}
