import { v7 } from 'uuid';

let earliest = { msecs: 0, seq: 0 };

/** Ids rise with time, so new rows land together at the end of an index. */
export const newId = () =>
  Date.now() > earliest.msecs ? v7() : v7({ msecs: earliest.msecs, seq: earliest.seq++ });

/** Keeps ids rising from one that was made while the clock ran fast. */
export function continueIdsAfter(id) {
  const msecs = parseInt(id.replace('-', '').slice(0, 12), 16) + 1;
  if (msecs > earliest.msecs) earliest = { msecs, seq: 0 };
}
