// A fix or a change of shift only lowers `changedFrom` in the driver's row of `markers`, which it writes anyway.
// Their days are measured later: by an hourly job, by a report that needs them, or before retention takes the fixes.
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_AHEAD_MS } from '../../../domain/tracking/fix.js';
import { CONTEXT_MS } from '../../../domain/tracking/log.js';
import { orgRow } from '../../accounts/orgs.js';
import { HOUR } from '../../clock.js';
import { inBatches } from '../../db/bulk.js';
import { inLanes } from '../../heavy/lanes.js';
import { addJob } from '../../jobs/commands.js';
import { noteChanges, saveDay, startAfresh } from './commands.js';
import { changedDrivers, dueDaysIn, hasOtherBasis, orgsBehind } from './queries.js';

const JOB = 'driver-days';
// Enough for their writes to share commits.
export const LANES = 8;
// The hourly job works a fifth of the time, since it runs beside the live fleet.
const RESTS_PER_WORK = 4;

/** Gives `measureDays(caller, scope, options?)`, which brings a scope's stored days up to date. */
export function createDayMeasurer(app) {
  const mapId = () => app.maps.current()?.id ?? null;

  /** Resolves to how many days are still due, which is none unless it stopped after `patienceMs`. */
  async function measureDays(caller, { orgId, driverId, from = 0, to = Infinity }, options = {}) {
    const { patienceMs = Infinity, gently } = options;
    const deadline = performance.now() + patienceMs;
    const scope = { orgId, driverId, from, to: Math.min(to, app.clock.now() + MAX_AHEAD_MS) };
    const lanes = gently ? 1 : LANES;

    if (hasOtherBasis(await orgRow(app.db, orgId), mapId()))
      await app.write((trx) => startAfresh(trx, orgId, mapId()));
    const drivers = await changedDrivers(app.db, scope.to + CONTEXT_MS)
      .select(['id', 'orgId'])
      .where((eb) => eb.and({ orgId, id: driverId }))
      .execute();
    await inLanes(drivers.values(), lanes, (driver) => app.write((trx) => noteChanges(trx, driver)));

    const due = dueDaysIn(app.db, scope);
    let gaveUp = false;
    async function* daysInTime() {
      for await (const day of inBatches(due.selectAll())) {
        gaveUp = performance.now() > deadline;
        if (gaveUp) return;
        yield day;
      }
    }
    await inLanes(daysInTime(), lanes, async (day) => {
      const start = performance.now();
      const trail = await app.trails.measure(caller, day.userId, { from: day.startsAt, to: day.endsAt });
      if (gently) await sleep(RESTS_PER_WORK * (performance.now() - start), null, { signal: caller.signal });
      await app.write((trx) => saveDay(trx, day, trail));
    });
    return gaveUp ? (await due.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count : 0;
  }

  async function addJobs() {
    const now = app.clock.now();
    // Every server adds the same one.
    const jobOf = (orgId) => ({ id: `${JOB} ${orgId} ${Math.floor(now / HOUR)}`, kind: JOB, orgId });
    const orgIds = await orgsBehind(app.db, now, mapId());
    await Promise.all([...orgIds].map((orgId) => app.tryWrite((trx) => addJob(trx, jobOf(orgId)))));
  }

  app.jobs.handle(JOB, ({ orgId }, { signal }) =>
    measureDays({ owner: orgId, signal }, { orgId }, { gently: true }),
  );
  app.every(HOUR, addJobs);
  app.addHook('onReady', addJobs);
  return measureDays;
}
