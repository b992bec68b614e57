import { FairShares } from './fairShares.js';
import { LeftOut } from './leftOut.js';
import { Neighbours } from './neighbours.js';
import { Placing } from './placing.js';
import { Random } from './random.js';
import { NONE } from './routes.js';
import { Ruin } from './ruin.js';

const BLINK_RATE = 0.01;
// While stops are left out: how often a trial is made around one, puts small stops back first, and heeds priority.
const AIM_RATE = 0.3;
const SMALL_FIRST_RATE = 0.2;
const BY_WORTH_RATE = 0.8;
const OPEN_RATE = 0;
const OR = [4, 2, 2, 1, 2, 1, 1];

/** One plan under way, which `step` improves by taking stops out and putting them back. */
export class Search {
  /** `stops` are those that could be placed, and `isUseful` marks the vehicles that could take one. */
  constructor({ routes, vehicles, stops, isUseful, seed }) {
    const random = new Random(seed);
    const neighbours = new Neighbours(routes, stops);
    this.routes = routes;
    this.stops = stops;
    this.random = random;
    this.shares = new FairShares(vehicles, isUseful);
    this.leftOut = new LeftOut({ routes, vehicles, stops });
    this.ruin = new Ruin({ routes, neighbours, random });
    this.placing = new Placing({ routes, neighbours, random, shares: this.shares });

    const { load, opensAt, closesAt } = routes;
    const keys = (keyOf) => load.map((_, stop) => keyOf(stop));
    const fromDepot = (stop) => Math.min(Number.MAX_SAFE_INTEGER, routes.between(routes.startOf(0), stop));
    this.shuffled = keys(() => 0);
    this.farFirst = keys((stop) => -fromDepot(stop));
    /** Sort keys for putting stops back, each listed as often as it should be drawn. */
    this.orders = [
      this.shuffled,
      keys((stop) => -load[stop]),
      this.farFirst,
      keys(fromDepot),
      keys((stop) => closesAt[stop] - opensAt[stop]),
      keys((stop) => opensAt[stop]),
      keys((stop) => -closesAt[stop]),
    ].flatMap((order, index) => Array(OR[index]).fill(order));

    this.costs = new Float64Array(routes.vehicleCount);
    this.cost = Infinity;
    /** The worth of what is left out, which no step raises. */
    this.missing = Infinity;
    this.meanLength = 0.5;
  }

  costOf(vehicle) {
    const { routes, shares } = this;
    if (routes.length[vehicle] === 0) return shares.idleCost[vehicle];
    return routes.driveMs[vehicle] + shares.costOf(vehicle, routes.workMs(vehicle));
  }

  /** Takes the routes as they stand. */
  recount() {
    this.routes.keep();
    this.missing = this.leftOut.recount();
    this.cost = 0;
    for (let vehicle = 0; vehicle < this.routes.vehicleCount; vehicle++) {
      this.cost += this.costs[vehicle] = this.costOf(vehicle);
    }
  }

  /** Also brings `meanLength` up to date. */
  driveMsPerStop() {
    const { length, driveMs, vehicleCount } = this.routes;
    let used = 0;
    let allMs = 0;
    for (let vehicle = 0; vehicle < vehicleCount; vehicle++) {
      if (length[vehicle] > 0) used += 1;
      allMs += driveMs[vehicle];
    }
    const placed = this.stops.length - this.leftOut.count;
    this.meanLength = placed / used;
    return Math.max(1, allMs / placed);
  }

  /** Places every left-out stop that fits anywhere. */
  fill() {
    const { routes, placing, farFirst } = this;
    const { worth, vehicleOf } = routes;
    const waiting = this.stops.filter((stop) => vehicleOf[stop] === NONE);
    placing.blinkRate = 0;
    for (const stop of waiting.sort((a, b) => worth[b] - worth[a] || farFirst[a] - farFirst[b])) {
      const after = placing.find(stop, Infinity);
      if (after !== NONE) routes.insert(stop, after);
    }
    placing.blinkRate = BLINK_RATE;
    this.recount();
  }

  divideWork() {
    const { routes } = this;
    this.shares.divide(routes.length.reduce((sum, _, vehicle) => sum + routes.workMs(vehicle), 0));
    this.recount();
  }

  /** Begins again, now that a first plan has shown how much work there is to share. */
  shareOut() {
    this.divideWork();
    this.routes.lay([]);
    this.fill();
  }

  sortLoose() {
    const { random, orders, shuffled, leftOut } = this;
    const { loose, looseCount } = this.ruin;
    const { worth } = this.routes;
    const isSmallFirst = leftOut.count > 0 && random.fraction() < SMALL_FIRST_RATE;
    const byWorth = leftOut.count > 0 && random.fraction() < BY_WORTH_RATE;
    const keys = isSmallFirst ? leftOut.bulk : orders[random.below(orders.length)];
    for (let index = 0; index < looseCount; index++) {
      const stop = loose[index];
      if (keys === shuffled) keys[stop] = random.fraction();
      let rank = index;
      for (; rank > 0; rank--) {
        const other = loose[rank - 1];
        if (byWorth && worth[other] !== worth[stop] ? worth[other] > worth[stop] : keys[other] <= keys[stop])
          break;
        loose[rank] = other;
      }
      loose[rank] = stop;
    }
  }

  /** One trial. It stands if it places more, or as much at a cost that the `temperature` lets pass. */
  step(temperature) {
    const { routes, ruin, random, stops, leftOut } = this;
    const isAimed = leftOut.count > 0 && random.fraction() < AIM_RATE;
    const centre = isAimed ? leftOut.pick(random) : stops[random.below(stops.length)];
    const isSound = ruin.around(centre, this.meanLength);
    if (leftOut.count > 0) ruin.retryAround(centre, leftOut);

    if (isSound && this.putBack(-temperature * Math.log(random.fraction()))) {
      for (let index = 0; index < routes.changedCount; index++) {
        const vehicle = routes.changed[index];
        const cost = this.costOf(vehicle);
        this.cost += cost - this.costs[vehicle];
        this.costs[vehicle] = cost;
      }
      routes.keep();
      if (ruin.hasPlacedRetried()) this.missing = leftOut.recount();
      return true;
    }
    for (let index = 0; index < ruin.retriedCount; index++) routes.vehicleOf[ruin.retried[index]] = NONE;
    routes.undo();
    return false;
  }

  /** Gives up as soon as the trial cannot stand. */
  putBack(allowance) {
    const { routes, ruin, placing } = this;
    const { worth } = routes;
    const { regret } = this.leftOut;
    let budget = allowance;
    // The cost of an idle vehicle comes back once it has a stop again.
    let mayRecover = false;
    for (let index = 0; index < routes.changedCount; index++) {
      const vehicle = routes.changed[index];
      const cost = this.costOf(vehicle);
      if (routes.length[vehicle] === 0 && cost > 0) mayRecover = true;
      budget += this.costs[vehicle] - cost;
    }
    // How much more would be placed than before, if all that is still loose found a place.
    let gain = 0;
    for (let index = 0; index < ruin.retriedCount; index++) {
      gain += worth[ruin.retried[index]];
      budget += regret[ruin.retried[index]];
    }
    this.sortLoose();
    for (let index = 0; index < ruin.looseCount; index++) {
      const stop = ruin.loose[index];
      let after = index === 0 && this.random.fraction() < OPEN_RATE ? placing.findIdle(stop) : NONE;
      if (after === NONE) after = placing.find(stop, gain > 0 || mayRecover ? Infinity : budget);
      if (after === NONE) {
        gain -= worth[stop];
        budget -= regret[stop];
        if (gain < 0) return false;
      } else {
        budget -= placing.cost;
        routes.insert(stop, after);
      }
    }
    return gain > 0 || budget > 0;
  }
}
