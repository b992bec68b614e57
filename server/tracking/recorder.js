import { byTime } from '../../domain/tracking/fix.js';
import { deservesLook, lookForArrival } from './arrivals.js';
import { insertFixes } from './fixes.js';
import { moveMarkers } from './markers.js';
import { holdOpenShifts, keepOnShift } from './shifts.js';

/**
 * Gives `record(trx, reports)`, the path of every fix. A report is `{user, fixes}`, one for each driver,
 * with at least one fix. Resolves to the number stored: those from a shift that are not repeats.
 */
export function createRecorder(app) {
  const openShifts = holdOpenShifts(app.bus);

  return async function record(trx, sent) {
    const shifts = await openShifts(
      trx,
      sent.map(({ user }) => user.id),
    );
    const reports = [];
    for (const { user, fixes: unordered } of sent) {
      const fixes = await keepOnShift(trx, user.id, shifts.get(user.id), unordered.toSorted(byTime));
      if (fixes.length > 0) reports.push({ user, fixes });
    }

    const stored = await insertFixes(trx, reports);
    if (stored === 0) return 0;
    await moveMarkers(trx, reports, app.clock.now());
    for (const report of reports) {
      for (const site of shifts.get(report.user.id).sites) {
        if (deservesLook(site, report.fixes)) await lookForArrival(app, trx, report, site);
      }
    }
    return stored;
  };
}
