// A write may wait for nothing but the database, and only the write knows which drives a round ends up with.
import { straightLeg } from '../../domain/places/legs.js';
import { driveKey } from '../../domain/rounds/plan.js';

class Unrouted extends Error {
  constructor(drives) {
    super('Some drives have not been routed yet.');
    this.drives = drives;
  }
}

/**
 * Runs `write(legsOf)`, where `legsOf(drives)` gives the leg of each `{from, to}`. If the roads have to be asked
 * first, that undoes the write, which is run again once they have answered.
 */
export async function withLegs({ roads, legs }, orgId, write) {
  const routed = new Map();
  const needsRoute = (drive) =>
    roads.covers(drive.from) && roads.covers(drive.to) && !routed.has(driveKey(drive));

  function legsOf(drives) {
    if (drives.some(needsRoute)) throw new Unrouted(drives.filter(needsRoute));
    return drives.map((drive) => routed.get(driveKey(drive)) ?? straightLeg(drive.from, drive.to));
  }

  for (;;) {
    try {
      return await write(legsOf);
    } catch (error) {
      if (!(error instanceof Unrouted)) throw error;
      for (const drive of error.drives) {
        const [{ distanceKm, minutes, basis }] = await legs.along(orgId, [drive.from, drive.to]);
        routed.set(driveKey(drive), { distanceKm, minutes, basis });
      }
    }
  }
}
