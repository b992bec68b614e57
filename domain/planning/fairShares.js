// Work costs by its square from a little below a fair share, which also draws it to a vehicle that has too little.
const FREE_PART = 0.9;
const STRICTNESS = 5;

/** What it costs that a vehicle has none of the work, or more than others. Work is driving and time at doors. */
export class FairShares {
  constructor(vehicles, isUseful) {
    this.hours = Float64Array.from(vehicles, ({ startAt, endAt }, vehicle) =>
      isUseful[vehicle] ? Math.max(1, endAt - startAt) : 0,
    );
    this.freeMs = new Float64Array(vehicles.length).fill(Infinity);
    /** What a millisecond of driving costs a vehicle that has just its share. */
    this.driveWeight = 1;
    /** So high that no saving of driving is worth leaving a driver with nothing. */
    this.idleCost = new Float64Array(vehicles.length);
  }

  /** Until this is called, nothing costs anything. */
  divide(workMs) {
    const allHours = this.hours.reduce((sum, each) => sum + each, 0);
    this.driveWeight = 1 + 2 * STRICTNESS * (1 / FREE_PART - 1);
    this.hours.forEach((hours, vehicle) => {
      this.freeMs[vehicle] = Math.max(1, (FREE_PART * workMs * hours) / allHours);
      this.idleCost[vehicle] = hours > 0 ? STRICTNESS * workMs * this.hours.length : 0;
    });
  }

  costOf(vehicle, workMs) {
    const freeMs = this.freeMs[vehicle];
    return workMs > freeMs ? (STRICTNESS * (workMs - freeMs) * (workMs - freeMs)) / freeMs : 0;
  }
}
