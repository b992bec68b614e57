/** The one source of server time, in epoch milliseconds. Only the stand-in and tests move it. */
export function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(ms) {
      offsetMs += ms;
    },
  };
}

export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());
export const toMs = (iso) => (iso == null ? null : Date.parse(iso));
/** The time that a device gave, if it gave one, but never in the future. */
export const notAfter = (iso, nowMs) => Math.min(toMs(iso) ?? nowMs, nowMs);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
