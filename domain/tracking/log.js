// A log is what is stored of one driver over some time: `{fixes, shifts, phoneEvents}`, each in time order.
// Trails and arrivals are worked out from it alone, so the order in which it reached the server cannot matter.
import { believable } from './believable.js';
import { ANY_PHONE, fromLeadingPhone, samePhone } from './phones.js';
import { covers } from './shift.js';

/** Fixes this near to a range help to judge those at its ends, where an outlier would else be believed. */
export const CONTEXT_MS = 5 * 60_000;

/** The list in runs, cut between each two neighbours that are `apart`. */
export function splitWhere(items, apart) {
  const runs = [];
  items.forEach((item, index) => {
    if (index === 0 || apart(items[index - 1], item)) runs.push([]);
    runs.at(-1).push(item);
  });
  return runs;
}

/** False for a fix that was stored before the server heard that its shift had ended. */
export const mayKeep = ({ shifts }, fix) => fix.phone === ANY_PHONE || covers(shifts, fix.at);

export function believedFixes(log) {
  const kept = log.fixes.filter((fix) => mayKeep(log, fix));
  return splitWhere(fromLeadingPhone(kept, log.phoneEvents), (a, b) => !samePhone(a, b)).flatMap(believable);
}
