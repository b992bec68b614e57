export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const LONGEST_DOUBT_MS = 7 * DAY;

/**
 * Follows the system's clock, but never back, and forward at twice the pace of real time at most. So it catches up
 * with a jump, or with downtime, in as long again; or at once when that has stood for LONGEST_DOUBT_MS.
 */
function createSteadyTime() {
  let state, readAt;
  function resume(saved) {
    state = saved;
    readAt = performance.now();
  }
  function read() {
    const [now, elapsedMs] = [Date.now(), performance.now() - readAt];
    const reach = state.ms + 2 * elapsedMs;
    const doubtedMs = state.doubtedMs + elapsedMs;
    const believed = now <= reach + 2 * MINUTE || doubtedMs > LONGEST_DOUBT_MS;
    resume(believed ? { ms: Math.max(state.ms, now), doubtedMs: 0 } : { ms: reach, doubtedMs });
    return state;
  }
  resume({ ms: Date.now(), doubtedMs: 0 });
  return { read, resume };
}

/** The one source of server time, in epoch milliseconds. Only the stand-in and tests move it. */
export function createClock() {
  let offsetMs = 0;
  const steady = createSteadyTime();
  return {
    now: () => Date.now() + offsetMs,
    /** The time for whatever is deleted by age, which a system clock that jumps ahead must not bring forward. */
    steadyNow: () => Math.min(Math.floor(steady.read().ms), Date.now()) + offsetMs,
    steady,
    advance(ms) {
      offsetMs += ms;
    },
  };
}

export const toIso = (ms) => (ms == null ? null : new Date(ms).toISOString());
export const toMs = (iso) => (iso == null ? null : Date.parse(iso));
/** The time that a device gave, if it gave one, but never in the future. */
export const notAfter = (iso, nowMs) => Math.min(toMs(iso) ?? nowMs, nowMs);
