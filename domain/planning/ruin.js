import { rejoin } from './rejoin.js';
import { NONE } from './routes.js';

const USUAL_REMOVED = 10;
const LONGEST_STRING = 10;
const SPLIT_RATE = 0.5;
const SPARE_ONE_MORE_RATE = 0.95;
// How often a long route may lose several strings, the first two gaps are rejoined, and a tail goes to an idle vehicle.
const SAME_ROUTE_RATE = 0.5;
const CROSS_RATE = 0.65;
const IDLE_RATE = 0.1;
const MOST_RETRIED = 12;

/** Takes strings of neighbouring stops out of a few routes, which leaves slack where they can be put back better. */
export class Ruin {
  constructor({ routes, neighbours, random }) {
    this.routes = routes;
    this.neighbours = neighbours;
    this.random = random;
    /** Of the routes in use. No string is longer. */
    this.meanLength = Infinity;
    /** The stops to put back. */
    this.loose = new Int32Array(routes.stopCount);
    this.looseCount = 0;
    /** Those of them that were on no route before. */
    this.retried = new Int32Array(MOST_RETRIED);
    this.retriedCount = 0;
  }

  /** False if what is left breaks a rule, as it can where a detour is quicker than the direct road. */
  around(centre) {
    const { routes, neighbours, random, meanLength } = this;
    const longest = Math.min(LONGEST_STRING, meanLength);
    const strings = 1 + random.below((4 * USUAL_REMOVED) / (1 + longest) - 1);
    const first = neighbours.firstOf(centre);
    this.looseCount = 0;
    this.retriedCount = 0;
    const mayCutTwice = meanLength > 2 * longest && random.fraction() < SAME_ROUTE_RATE;
    let firstGap = NONE;
    let secondGap = NONE;
    for (let index = first, cuts = 0; index < first + neighbours.count && cuts < strings; index++) {
      const stop = neighbours.list[index];
      const vehicle = routes.vehicleOf[stop];
      if (vehicle === NONE || (routes.isChanged[vehicle] && !mayCutTwice)) continue;
      const gap = this.cutString(stop, vehicle, longest);
      if (cuts === 0) firstGap = gap;
      if (cuts === 1) secondGap = gap;
      cuts += 1;
    }
    if (firstGap !== NONE && random.fraction() < CROSS_RATE) {
      const other = secondGap === NONE || random.fraction() < IDLE_RATE ? this.idleStart() : secondGap;
      if (other !== NONE) rejoin(routes, firstGap, other);
    }
    return routes.retimeChanged();
  }

  /** Adds one left-out stop from anywhere, and the nearest others. */
  retryAround(centre, leftOut) {
    const { neighbours } = this;
    const any = leftOut.list[this.random.below(leftOut.count)];
    const first = neighbours.firstOf(centre);
    this.retry(any);
    for (let index = first; index < first + neighbours.count && this.retriedCount < MOST_RETRIED; index++) {
      const stop = neighbours.list[index];
      if (leftOut.has[stop] && stop !== any) this.retry(stop);
    }
  }

  retry(stop) {
    this.loose[this.looseCount++] = this.retried[this.retriedCount++] = stop;
  }

  hasPlacedRetried() {
    for (let index = 0; index < this.retriedCount; index++) {
      if (this.routes.vehicleOf[this.retried[index]] !== NONE) return true;
    }
    return false;
  }

  /** Cuts a string that holds `stop`, now and then sparing its middle. Gives the node before the cut. */
  cutString(stop, vehicle, longest) {
    const { routes, random } = this;
    const { next, previous, stopCount } = routes;
    const length = routes.length[vehicle];
    const taken = 1 + random.below(Math.min(length, longest));
    let spared = 0;
    if (taken > 1 && taken < length && random.fraction() < SPLIT_RATE) {
      do spared += 1;
      while (taken + spared < length && random.fraction() < SPARE_ONE_MORE_RATE);
    }
    const span = taken + spared;

    let ahead = 0;
    for (let node = next[stop]; node < stopCount && ahead < span - 1; node = next[node]) ahead += 1;
    let head = stop;
    for (let back = span - 1 - random.below(ahead + 1); back > 0 && previous[head] < stopCount; back--) {
      head = previous[head];
    }

    const gap = previous[head];
    const sparedFrom = spared > 0 ? 1 + random.below(taken - 1) : 0;
    for (let index = 0, node = head; index < span; index++, node = next[node]) {
      if (index >= sparedFrom && index < sparedFrom + spared) continue;
      routes.takeOut(node);
      this.loose[this.looseCount++] = node;
    }
    routes.markChanged(vehicle);
    return gap;
  }

  idleStart() {
    const { routes } = this;
    const offset = this.random.below(routes.vehicleCount);
    for (let step = 0; step < routes.vehicleCount; step++) {
      const vehicle = (offset + step) % routes.vehicleCount;
      if (routes.length[vehicle] === 0) return routes.startOf(vehicle);
    }
    return NONE;
  }
}
