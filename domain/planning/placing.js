import { NONE } from './routes.js';

const NEAR_STOPS = 24;
// On a route with more stops than this, only the places beside a near stop are tried.
const LONG_ROUTE = 60;
const WIDE_RATE = 0;

/** Finds the cheapest place at which a stop fits. */
export class Placing {
  constructor({ routes, neighbours, shares, random }) {
    this.routes = routes;
    this.neighbours = neighbours;
    this.shares = shares;
    this.random = random;
    /** The chance that a place is overlooked, so that the same stops do not always go back the same way. */
    this.blinkRate = 0.5;
    /** What the place that was last found costs. */
    this.cost = Infinity;
    this.after = NONE;
    this.lookedAt = new Int32Array(routes.vehicleCount);
    this.look = 0;
  }

  /** The node to put it after, or NONE. Far routes are tried only if no near or idle one will do at any cost. */
  find(stop, costLimit) {
    const { routes, neighbours, lookedAt } = this;
    const { vehicleOf, previous, length } = routes;
    const look = (this.look = (this.look + 1) & 0x3fffffff);
    this.cost = costLimit;
    this.after = NONE;

    const first = neighbours.firstOf(stop);
    const last = first + Math.min(NEAR_STOPS, neighbours.count);
    for (let index = first + 1; index < last; index++) {
      const near = neighbours.list[index];
      const vehicle = vehicleOf[near];
      if (vehicle === NONE || lookedAt[vehicle] === look) continue;
      if (length[vehicle] <= LONG_ROUTE || !routes.hasRoom(vehicle, stop)) {
        lookedAt[vehicle] = look;
        this.tryRoute(stop, vehicle);
      } else {
        this.tryPlace(stop, previous[near], near);
        this.tryPlace(stop, near, routes.next[near]);
      }
    }

    const idleCount = routes.listIdle();
    for (let index = 0; index < idleCount; index++) this.tryIdle(stop, routes.idle[index]);

    if (this.after === NONE && (costLimit === Infinity || this.random.fraction() < WIDE_RATE)) {
      for (let vehicle = 0; vehicle < routes.vehicleCount; vehicle++) {
        if (length[vehicle] > 0 && lookedAt[vehicle] !== look) this.tryRoute(stop, vehicle);
      }
    }
    return this.after;
  }

  tryRoute(stop, vehicle) {
    const { routes } = this;
    if (!routes.hasRoom(vehicle, stop)) return;
    const { next, placeOf, earliestLeave, latestArrival, driveOnMs, into, outOf } = routes;
    const row = stop * routes.size;
    const opensAt = routes.opensAt[stop];
    const closesAt = routes.closesAt[stop];
    const serviceMs = routes.serviceMs[stop];
    const doneAt = opensAt + serviceMs;
    const end = routes.endOf(vehicle);
    let leastMs = this.cost;
    let best = NONE;
    let after = end - 1;
    while (after !== end && latestArrival[next[after]] < doneAt) after = next[after];
    for (; after !== end && earliestLeave[after] <= closesAt; after = next[after]) {
      const before = next[after];
      const thereMs = into[row + placeOf[after]];
      const onMs = outOf[row + placeOf[before]];
      const addedMs = thereMs + onMs - driveOnMs[after];
      if (addedMs >= leastMs) continue;
      const arriveAt = earliestLeave[after] + thereMs;
      if (arriveAt > closesAt) continue;
      if ((arriveAt > opensAt ? arriveAt + serviceMs : doneAt) + onMs > latestArrival[before]) continue;
      if (this.random.fraction() < this.blinkRate) continue;
      leastMs = addedMs;
      best = after;
    }
    if (best === NONE) return;
    const workMs = routes.workMs(vehicle);
    const cost =
      leastMs +
      this.shares.costOf(vehicle, workMs + leastMs + serviceMs) -
      this.shares.costOf(vehicle, workMs);
    if (cost >= this.cost) return;
    this.cost = cost;
    this.after = best;
  }

  findIdle(stop) {
    this.cost = Infinity;
    this.after = NONE;
    const idleCount = this.routes.listIdle();
    if (idleCount > 0) this.tryIdle(stop, this.routes.idle[this.random.below(idleCount)]);
    return this.after;
  }

  tryPlace(stop, after, before) {
    const { placeOf, driveOnMs, into, outOf, size } = this.routes;
    const thereMs = into[stop * size + placeOf[after]];
    const onMs = outOf[stop * size + placeOf[before]];
    const addedMs = thereMs + onMs - driveOnMs[after];
    if (addedMs < this.cost && this.isInTime(stop, after, before, thereMs, onMs))
      this.offer(stop, after, addedMs, 0);
  }

  tryIdle(stop, vehicle) {
    const { routes } = this;
    const { placeOf, into, outOf, size } = routes;
    const start = routes.startOf(vehicle);
    const thereMs = into[stop * size + placeOf[start]];
    const onMs = outOf[stop * size + placeOf[start + 1]];
    const saved = this.shares.idleCost[vehicle];
    if (thereMs + onMs - saved >= this.cost || !routes.hasRoom(vehicle, stop)) return;
    if (this.isInTime(stop, start, start + 1, thereMs, onMs)) this.offer(stop, start, thereMs + onMs, saved);
  }

  isInTime(stop, after, before, thereMs, onMs) {
    const { earliestLeave, latestArrival, opensAt, closesAt, serviceMs } = this.routes;
    const arriveAt = earliestLeave[after] + thereMs;
    const beginAt = arriveAt > opensAt[stop] ? arriveAt : opensAt[stop];
    return arriveAt <= closesAt[stop] && beginAt + serviceMs[stop] + onMs <= latestArrival[before];
  }

  offer(stop, after, addedMs, saved) {
    const { routes, shares } = this;
    const vehicle = routes.vehicleOf[after];
    const workMs = routes.workMs(vehicle);
    const unfairness =
      shares.costOf(vehicle, workMs + addedMs + routes.serviceMs[stop]) - shares.costOf(vehicle, workMs);
    const cost = addedMs + unfairness - saved;
    if (cost >= this.cost || this.random.fraction() < this.blinkRate) return;
    this.cost = cost;
    this.after = after;
  }
}
