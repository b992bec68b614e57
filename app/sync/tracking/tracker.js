import { LOCATION_STATES } from '../../../domain/tracking/fix.js';
import { sample } from '../../../domain/tracking/sampler.js';
import { readBatteryPct } from '../../device/location/battery';
import { serverNow } from '../core/clock';
import { createEmitter } from '../core/emitter';
import { openAutoPause } from './autoPause';
import { openPositionBuffer } from './buffer';
import { createPositionSender } from './sender';

const SHIFT = 'shift';
const REPORT_TIMEOUT_MS = 4000;

/** A reading as a fix, dated by the server's clock. Some receivers keep a time of their own, ahead of the device's. */
export const stamp = ({ deviceTime, ...reading }) => ({
  ...reading,
  at: Math.round(serverNow() - Math.max(0, Date.now() - deviceTime)),
});

async function openTracker(account) {
  const { api, storage } = account;
  const events = createEmitter();
  const changed = () => events.emit('change');
  const buffer = await openPositionBuffer(storage, changed);
  // `{since, last}` or null. Stored, because a run with no screen may have no task list to tell it.
  let shift = await storage.get(SHIFT);
  let reported = null;

  // If the disk is full, the app works the shift out again when it is next opened.
  const saveShift = () => storage.set(SHIFT, shift).catch(() => {});

  return {
    ...createPositionSender(account, buffer),
    on: events.on,
    isOnShift: () => shift !== null,
    waiting: buffer.size,
    reviewPause: await openAutoPause(account),
    /** The time of the shift's last fix, or of its start. Undefined off shift. */
    silentSince: () => shift?.last?.at ?? shift?.since,

    /** Takes effect before it returns. */
    async setOnShift(onShift) {
      if (onShift === (shift !== null)) return;
      shift = onShift ? { since: serverNow(), last: null } : null;
      changed();
      await saveShift();
    },

    /** Buffers the readings that the sampler picks, and none off shift. Resolves to whether there were any. */
    async record(readings) {
      if (!shift || account.closed) return false;
      // The clock may have been set back since.
      shift.since = Math.min(shift.since, serverNow());
      // A receiver may begin with a place that it remembers from before the shift.
      const fresh = readings.map(stamp).filter(({ at }) => shift.last || at >= shift.since);
      const fixes = sample(fresh, shift.last);
      if (fixes.length === 0) return false;
      shift.last = fixes.at(-1);
      const batteryPct = await readBatteryPct();
      await buffer.add(fixes.map((fix) => ({ ...fix, batteryPct })));
      await saveShift();
      return true;
    },

    /** Tells the board whether the phone can locate itself. Gives the server's `{onShift}`, or null if not sent. */
    async report(state, { always = false } = {}) {
      const locationState = LOCATION_STATES.includes(state) ? state : 'denied';
      if (locationState === reported && !always) return null;
      reported = locationState;
      return api
        .put('/me/location', { locationState }, { timeout: REPORT_TIMEOUT_MS })
        .catch(() => (reported = null));
    },
  };
}

const trackers = new WeakMap();

/** Resolves to the account's one tracker, which the screens and the background task share. Event: `change`. */
export function trackerOf(account) {
  if (!trackers.has(account)) trackers.set(account, openTracker(account));
  return trackers.get(account);
}
