import { codeKey } from './barcodes.js';

export const TICK_MS = 250;
// Well over the 500 ms for which expo-camera holds back a reading that has not changed.
const TICKS_UNTIL_GONE = 5;

/**
 * Tells a parcel that stays in view from the next one with the same code. Time passes in ticks and not by the
 * clock, so a stalled app does not take its own silence for a parcel that left. A reader that gives only
 * `oneCodeAtATime` says nothing about a label's other codes while it reads one.
 */
export function createSightings({ oneCodeAtATime }) {
  const ticksUnseen = new Map();
  let sawAny = false;
  return {
    /** Whether this reading begins a sighting. */
    see(code) {
      const isNew = !ticksUnseen.has(codeKey(code));
      ticksUnseen.set(codeKey(code), 0);
      sawAny = true;
      return isNew;
    },

    inView: (code) => ticksUnseen.has(codeKey(code)),

    tick() {
      const blind = oneCodeAtATime && sawAny;
      sawAny = false;
      if (blind) return;
      for (const [key, ticks] of ticksUnseen) {
        if (ticks + 1 < TICKS_UNTIL_GONE) ticksUnseen.set(key, ticks + 1);
        else ticksUnseen.delete(key);
      }
    },
  };
}
