import { deviceStorage } from './storage';

const TOLERANCE_MS = 500;

let offsetMs = 0;
let setBackMs = 0;

/** The server's time in epoch milliseconds, as near as this device knows it. */
export const serverNow = () => Date.now() + offsetMs;
export const serverNowIso = () => new Date(serverNow()).toISOString();

/** How far the last correction of over a minute set `serverNow` back. */
export const lastSetBackMs = () => setBackMs;

export async function restoreClock() {
  offsetMs = (await deviceStorage.get('clockOffsetMs')) ?? 0;
}

/** `serverMs` was read at some moment between `askedAtMs` and now, both by the device's clock. */
export function correctClock(serverMs, askedAtMs) {
  const uncertainty = (Date.now() - askedAtMs) / 2;
  const measured = Math.round(serverMs - askedAtMs - uncertainty);
  // Network jitter alone must not move the clock, or stamps would fall out of order.
  if (!(Math.abs(measured - offsetMs) > uncertainty + TOLERANCE_MS)) return;
  if (offsetMs - measured > 60_000) setBackMs = offsetMs - measured;
  offsetMs = measured;
  // If the disk is full, the next reply after a restart measures it again.
  deviceStorage.set('clockOffsetMs', offsetMs).catch(() => {});
}
