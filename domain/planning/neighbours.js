const MOST_NEIGHBOURS = 64;
// How much waiting, and how much lateness, count beside driving when two stops are served one after the other.
const WAIT_WEIGHT = 0.2;
const LATE_WEIGHT = 1;

/** For each stop, those that could best come just before or after it. A stop's list is made when first wanted. */
export class Neighbours {
  constructor(routes, stops) {
    this.routes = routes;
    this.stops = stops;
    this.count = Math.min(MOST_NEIGHBOURS, stops.length);
    this.list = new Int32Array(routes.stopCount * this.count);
    this.isListed = new Uint8Array(routes.stopCount);
    this.gaps = new Float64Array(this.count);
  }

  /** Where the stop's `count` neighbours begin in `list`: itself, and then the nearest first. */
  firstOf(stop) {
    if (!this.isListed[stop]) this.find(stop);
    return stop * this.count;
  }

  find(stop) {
    const { stops, count, list, gaps } = this;
    const { outOf, into, size, opensAt, closesAt, serviceMs } = this.routes;
    const first = stop * count;
    let found = 0;
    const gapOf = (from, to, driveMs) => {
      const ms = serviceMs[from] + driveMs;
      const waitMs = Math.max(0, opensAt[to] - ms - closesAt[from]);
      const lateMs = Math.max(0, opensAt[from] + ms - closesAt[to]);
      return driveMs + WAIT_WEIGHT * waitMs + LATE_WEIGHT * lateMs;
    };
    for (let index = 0; index < stops.length; index++) {
      const other = stops[index];
      const thereMs = outOf[stop * size + other];
      const backMs = into[stop * size + other];
      if (found === count && thereMs >= gaps[count - 1] && backMs >= gaps[count - 1] && other !== stop)
        continue;
      const gap = other === stop ? -1 : Math.min(gapOf(stop, other, thereMs), gapOf(other, stop, backMs));
      if (found === count && !(gap < gaps[count - 1])) continue;
      let rank = found < count ? found++ : count - 1;
      for (; rank > 0 && gaps[rank - 1] > gap; rank--) {
        gaps[rank] = gaps[rank - 1];
        list[first + rank] = list[first + rank - 1];
      }
      gaps[rank] = gap;
      list[first + rank] = other;
    }
    this.isListed[stop] = 1;
  }
}
