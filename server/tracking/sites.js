// Arrivals are judged from the stored log. This spares that read for the many fixes that cannot bring one about.
import { AFTERMATH_MS, DWELL_MS, isAtSite } from '../../domain/tracking/arrival.js';
import { toMs } from '../clock.js';

/** What `mayArrive` needs to know of a driver's tasks, active or with an `endedAt`, to judge fixes after `from`. */
export function watchSites(tasks, from) {
  const started = tasks.filter((task) => task.startedAt && !task.approximate);
  return {
    from: Math.max(from, ...started.map((task) => toMs(task.startedAt))),
    sites: started
      .filter((task) => !task.arrivedAt)
      .map(({ lat, lng, endedAt = Infinity, proofCount }) => ({
        lat,
        lng,
        until: endedAt + AFTERMATH_MS,
        // Where there may be a proof, one fix is enough.
        dwellMs: proofCount > 0 || endedAt < Infinity ? 0 : DWELL_MS,
        enteredAt: -Infinity,
      })),
  };
}

/** Whether fixes that carry straight on from the marker's `previous` one could change an arrival. */
export function mayArrive({ from, sites }, previous, fixes) {
  let possible = fixes[0].at <= from;
  for (const site of sites) {
    const near = fixes.filter((fix) => fix.at <= site.until && isAtSite(site, fix));
    if (near.length === 0) continue;
    if (!previous || !isAtSite(site, previous)) site.enteredAt = near[0].at;
    possible ||= near.at(-1).at - site.enteredAt >= site.dwellMs;
  }
  return possible;
}

/** After any other fixes, a stay may have begun earlier than it seemed. */
export function forgetEntries({ sites }) {
  for (const site of sites) site.enteredAt = -Infinity;
}
