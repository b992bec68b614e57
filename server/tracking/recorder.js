import { byTime } from '../../domain/tracking/fix.js';
import { deservesLook, lookForArrival } from './arrivals.js';
import { storeFixes } from './fixes.js';
import { lockMarkers, moveMarker, publishChanged, saveMarkers } from './markers.js';
import { holdOpenShifts, keepOnShift } from './shifts.js';

/**
 * Gives `record(trx, reports)`, the path of every fix. A report is `{user, fixes}`, one for each driver,
 * with at least one fix. Resolves to the number stored: those from a shift that are not repeats.
 */
export function createRecorder(app) {
  const openShifts = holdOpenShifts(app.bus);

  return async function record(trx, sent) {
    const userIds = sent.map(({ user }) => user.id);
    const shifts = await openShifts(trx, userIds);
    const rows = await lockMarkers(trx, userIds);
    const reports = [];
    for (const { user, fixes: unordered } of sent) {
      const fixes = await keepOnShift(trx, user.id, shifts.get(user.id), unordered.toSorted(byTime));
      if (fixes.length > 0) reports.push({ user, row: rows.get(user.id), fixes });
    }

    const stored = await storeFixes(trx, reports);
    const moved = stored > 0 ? reports.filter(moveMarker).map(({ user }) => user) : [];
    await saveMarkers(trx, rows.values(), app.clock.now());
    publishChanged(trx, moved);
    for (const report of reports) {
      for (const site of shifts.get(report.user.id).sites) {
        if (deservesLook(site, report.fixes)) await lookForArrival(trx, report, site);
      }
    }
    return stored;
  };
}
