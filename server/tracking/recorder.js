import { byTime } from '../../domain/tracking/fix.js';
import { samePhone } from '../../domain/tracking/phones.js';
import { isOnShift } from '../../domain/tracking/shift.js';
import { reviewArrivals } from '../tasks/commands.js';
import { storeFixes } from './fixes.js';
import { lockMarkers, moveMarker, publishChanged, saveMarkers, toMarker } from './markers.js';
import { claimAt } from './phones.js';
import { holdOpenShifts, keepOnShift } from './shifts.js';
import { forgetEntries, mayArrive } from './sites.js';

/**
 * Gives `record(trx, reports)`, the path of every fix. A report is `{user, fixes}`, one for each driver, with at
 * least one fix and all from one phone. Resolves to the number stored: those from a shift that are not repeats.
 */
export function createRecorder(bus) {
  const openShifts = holdOpenShifts(bus);

  return async function record(trx, sent) {
    const userIds = sent.map(({ user }) => user.id);
    const rows = await lockMarkers(trx, userIds);
    const shifts = await openShifts(trx, rows);
    const [reports, movedUsers, toReview] = [[], [], []];
    for (const { user, fixes: unordered } of sent) {
      const [row, shift, sorted] = [rows.get(user.id), shifts.get(user.id), unordered.toSorted(byTime)];
      const fixes = isOnShift(shift, sorted[0].at) ? sorted : await keepOnShift(trx, user.id, sorted);
      if (fixes.length === 0) continue;
      const marker = toMarker(row.marker);
      const contested = marker.fix && !samePhone(marker.fix, fixes[0]);
      const claim = contested ? await claimAt(trx, user.id, fixes.at(-1).at) : null;
      const { moved, carryOn } = moveMarker(row, marker, fixes, claim?.phone);
      const report = { user, row, fixes };
      reports.push(report);
      if (moved) movedUsers.push(user);
      if (!carryOn) forgetEntries(shift.watch);
      if (!carryOn || mayArrive(shift.watch, marker.fix, fixes)) toReview.push(report);
    }

    const stored = await storeFixes(trx, reports);
    await saveMarkers(trx, rows.values(), trx.now());
    publishChanged(trx, movedUsers);
    for (const { user, fixes } of toReview)
      await reviewArrivals(trx, user, { from: fixes[0].at, to: fixes.at(-1).at });
    return stored;
  };
}
