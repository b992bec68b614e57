import { DWELL_MS, findArrival, isAtSite } from '../../domain/tracking/arrival.js';
import { STALE_AFTER_MS } from '../../domain/tracking/freshness.js';
import { SECOND } from '../clock.js';
import { recordArrival } from '../tasks/commands.js';
import { fixesBetween } from './fixes.js';

// The furthest that the other end of a dwell can lie from one of its fixes.
const REACH_MS = DWELL_MS + STALE_AFTER_MS;
const LOOK_EVERY_MS = 5 * SECOND;

/** Whether these fixes could complete a dwell at the site that the last look did not see. */
export const deservesLook = (site, fixes) =>
  fixes.some((fix) => isAtSite(site, fix) && !(Math.abs(fix.at - site.lookedAt) < LOOK_EVERY_MS));

/** Judges from the stored fixes, so that backlogs, restarts and other servers' fixes all count. */
export async function lookForArrival(trx, { user, fixes }, site) {
  const near = fixes.filter((fix) => isAtSite(site, fix));
  site.lookedAt = near.at(-1).at;
  const around = await fixesBetween(trx, user.id, near[0].at - REACH_MS, site.lookedAt + REACH_MS);
  if (findArrival(site, around) !== null) await recordArrival(trx, user, { taskId: site.id, fixes: around });
}
