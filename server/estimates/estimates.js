import { setImmediate as letOthersRun } from 'node:timers/promises';
import { callsOf, estimateDay } from '../../domain/estimates/estimate.js';
import { itineraryNeedsLog } from '../../domain/estimates/itinerary.js';
import { rowsOfDrivers } from '../tracking/rows.js';
import { readDays, readRecentLog } from './queries.js';

const DRIVERS_IN_A_SLICE = 25;

/** The results of `work(slice)` in one list. Between slices, positions get their turn. */
async function inSlices(items, work) {
  const results = [];
  for (let start = 0; start < items.length; start += DRIVERS_IN_A_SLICE) {
    if (start > 0) await letOthersRun();
    results.push(...(await work(items.slice(start, start + DRIVERS_IN_A_SLICE))));
  }
  return results;
}

/** The reply of `GET /estimates`, from the results of `ofDrivers`. */
export const estimatesReply = (estimates) => ({
  items: estimates.flatMap(({ items }) => items),
  drivers: estimates.flatMap(({ progress }) => progress ?? []),
});

/**
 * `app.estimates`, from which every ETA comes. It works from the database and the map alone, so any server gives
 * any reader the same answer.
 */
export function createEstimates(app) {
  async function readCalls(caller, orgId, driverIds, needsLog) {
    const rows = await rowsOfDrivers(app, driverIds);
    return app.readInTurn(caller, async (db) => {
      const now = app.clock.now();
      const days = await readDays(db, { orgId, driverIds, rows, now });
      for (const day of days)
        if (itineraryNeedsLog(day) || needsLog?.(day)) day.log = await readRecentLog(db, day.driverId, now);
      return days.map((day) => ({ day, calls: callsOf(day) }));
    });
  }

  /**
   * `{day, items, progress?, isGuess}` for each of these drivers of one organisation. It is a guess while some of its
   * legs wait to be routed. `needsLog(day)` asks for a driver's recent log in their day.
   */
  async function ofDrivers(caller, orgId, driverIds, needsLog) {
    const read = await inSlices(driverIds, (some) => readCalls(caller, orgId, some, needsLog));
    const legOf = await app.legs.measure(
      orgId,
      read.flatMap(({ calls }) => calls.legs),
    );
    return inSlices(read, (some) =>
      some.map(({ day, calls }) => ({
        day,
        ...estimateDay(day, calls, { legOf, hasRoads: app.roads.covers }),
        isGuess: calls.legs.some(app.legs.isGuess),
      })),
    );
  }

  return {
    ofDrivers,
    /** The task's item of `GET /estimates`, if it has one. */
    async ofTask(caller, { id, orgId, assigneeId }) {
      const [{ items }] = await ofDrivers(caller, orgId, [assigneeId]);
      return items.find(({ taskId }) => taskId === id);
    },
  };
}
