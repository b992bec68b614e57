// At 5% over its share, each further minute of a vehicle's work costs as much as two of driving.
const STRICTNESS = 20;

/** What it costs that a vehicle has none of the work, or more than its share. Work is driving and time at doors. */
export class FairShares {
  constructor(vehicles, isUseful) {
    this.hours = Float64Array.from(vehicles, ({ startAt, endAt }, vehicle) =>
      isUseful[vehicle] ? Math.max(1, endAt - startAt) : 0,
    );
    this.shareMs = new Float64Array(vehicles.length).fill(Infinity);
    /** So high that no saving of driving is worth leaving a driver with nothing. */
    this.idleCost = new Float64Array(vehicles.length);
  }

  /** Until this is called, nothing costs anything. */
  divide(workMs) {
    const allHours = this.hours.reduce((sum, each) => sum + each, 0);
    this.hours.forEach((hours, vehicle) => {
      this.shareMs[vehicle] = Math.max(1, (workMs * hours) / allHours);
      this.idleCost[vehicle] = hours > 0 ? STRICTNESS * workMs * this.hours.length : 0;
    });
  }

  costOf(vehicle, workMs) {
    const shareMs = this.shareMs[vehicle];
    return workMs > shareMs ? (STRICTNESS * (workMs - shareMs) * (workMs - shareMs)) / shareMs : 0;
  }
}
