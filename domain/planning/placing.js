import { NONE } from './routes.js';

const NEAR_STOPS = 10;
// On a route with more stops than this, only the places beside a near stop are tried.
const LONG_ROUTE = 50;

/** Finds the cheapest place at which a stop fits. */
export class Placing {
  constructor({ routes, neighbours, shares, random }) {
    this.routes = routes;
    this.neighbours = neighbours;
    this.shares = shares;
    this.random = random;
    /** The chance that a place is overlooked, so that the same stops do not always go back the same way. */
    this.blinkRate = 0;
    /** Whether to try every route, and not only those that the trial has changed or that have a stop near. */
    this.isWide = true;
    /** What the place that was last found costs. */
    this.cost = Infinity;
    this.after = NONE;
    this.lookedAt = new Int32Array(routes.vehicleCount);
    this.look = 0;
  }

  /** The node to put it after, or NONE. With no `costLimit`, it tries every route before it gives up. */
  find(stop, costLimit) {
    const { routes } = this;
    this.look = (this.look + 1) & 0x3fffffff;
    this.cost = costLimit;
    this.after = NONE;

    if (!this.isWide) this.tryNear(stop);
    const idleCount = routes.listIdle();
    for (let index = 0; index < idleCount; index++) this.tryIdle(stop, routes.idle[index]);
    if (this.isWide || this.cost === Infinity) {
      for (let vehicle = 0; vehicle < routes.vehicleCount; vehicle++) {
        if (routes.length[vehicle] > 0 && this.lookedAt[vehicle] !== this.look) this.tryRoute(stop, vehicle);
      }
    }
    return this.after;
  }

  tryNear(stop) {
    const { routes, neighbours, lookedAt, look } = this;
    const { vehicleOf, length } = routes;
    for (let index = 0; index < routes.changedCount; index++) {
      const vehicle = routes.changed[index];
      if (length[vehicle] > 0 && length[vehicle] <= LONG_ROUTE) this.tryRoute(stop, vehicle);
    }
    const first = neighbours.firstOf(stop);
    const last = first + Math.min(NEAR_STOPS, neighbours.count);
    for (let index = first + 1; index < last; index++) {
      const near = neighbours.list[index];
      const vehicle = vehicleOf[near];
      if (vehicle === NONE || lookedAt[vehicle] === look || !routes.hasRoom(vehicle, stop)) continue;
      if (length[vehicle] <= LONG_ROUTE) {
        this.tryRoute(stop, vehicle);
      } else {
        this.tryPlace(stop, routes.previous[near], 0);
        this.tryPlace(stop, near, 0);
      }
    }
  }

  /** As `tryPlace` all along a route. Most of the search's time goes here, so it reads each field once. */
  tryRoute(stop, vehicle) {
    const { routes } = this;
    this.lookedAt[vehicle] = this.look;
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
    if (best !== NONE) this.offer(stop, best, leastMs, 0);
  }

  tryIdle(stop, vehicle) {
    const { routes, shares } = this;
    if (routes.hasRoom(vehicle, stop)) this.tryPlace(stop, routes.startOf(vehicle), shares.idleCost[vehicle]);
  }

  tryPlace(stop, after, saved) {
    const { routes } = this;
    const before = routes.next[after];
    const thereMs = routes.into[stop * routes.size + routes.placeOf[after]];
    const onMs = routes.between(stop, before);
    const addedMs = thereMs + onMs - routes.driveOnMs[after];
    if (addedMs - saved >= this.cost) return;
    const arriveAt = routes.earliestLeave[after] + thereMs;
    const leaveAt = Math.max(arriveAt, routes.opensAt[stop]) + routes.serviceMs[stop];
    if (arriveAt > routes.closesAt[stop] || leaveAt + onMs > routes.latestArrival[before]) return;
    if (this.random.fraction() >= this.blinkRate) this.offer(stop, after, addedMs, saved);
  }

  offer(stop, after, addedMs, saved) {
    const { routes, shares } = this;
    const vehicle = routes.vehicleOf[after];
    const workMs = routes.workMs(vehicle);
    const unfairness =
      shares.costOf(vehicle, workMs + addedMs + routes.serviceMs[stop]) - shares.costOf(vehicle, workMs);
    const cost = addedMs + unfairness - saved;
    if (cost >= this.cost) return;
    this.cost = cost;
    this.after = after;
  }
}
