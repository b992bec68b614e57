import { FairShares } from './fairShares.js';
import { LeftOut } from './leftOut.js';
import { Neighbours } from './neighbours.js';
import { Placing } from './placing.js';
import { PutBackOrder } from './putBackOrder.js';
import { Random } from './random.js';
import { rejoinSomePair } from './rejoin.js';
import { NONE } from './routes.js';
import { Ruin } from './ruin.js';

const BLINK_RATE = 0.01;
// While stops are left out, this share of the trials is made around one of them.
const AIM_RATE = 0.5;
// With this many stops every trial looks at every route, and with ten times as many one trial in ten does.
const ALWAYS_WIDE_STOPS = 20;

/** One plan under way, which `step` improves by taking stops out and putting them back. */
export class Search {
  /** `stops` are those that could be placed, and `isUseful` marks the vehicles that could take one. */
  constructor({ routes, vehicles, stops, isUseful, seed }) {
    const random = new Random(seed);
    const neighbours = new Neighbours(routes, stops);
    this.routes = routes;
    this.stops = stops;
    this.random = random;
    this.neighbours = neighbours;
    this.shares = new FairShares(vehicles, isUseful);
    this.leftOut = new LeftOut({ routes, vehicles, stops });
    this.ruin = new Ruin({ routes, neighbours, random });
    this.placing = new Placing({ routes, neighbours, random, shares: this.shares });
    this.order = new PutBackOrder({ routes, random, leftOut: this.leftOut });

    this.costs = new Float64Array(routes.vehicleCount);
    this.cost = Infinity;
    /** The worth of what is left out, which no step raises. */
    this.missing = Infinity;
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

  placedCount() {
    return this.stops.length - this.leftOut.count;
  }

  /** What the driving for one stop costs, which is the scale of everything that the search weighs. */
  costPerStop() {
    let allMs = 0;
    for (const ms of this.routes.driveMs) allMs += ms;
    return Math.max(1, allMs / this.placedCount()) * this.shares.driveWeight;
  }

  fitStrings() {
    let used = 0;
    for (const length of this.routes.length) if (length > 0) used += 1;
    this.ruin.meanLength = this.placedCount() / used;
  }

  /** Places every left-out stop that fits anywhere. */
  fill() {
    const { routes, placing } = this;
    const { farFirst } = this.order;
    const { worth, vehicleOf } = routes;
    const waiting = this.stops.filter((stop) => vehicleOf[stop] === NONE);
    placing.blinkRate = 0;
    placing.isWide = true;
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

  /** How much dearer a trial may make the plan and still stand. */
  allowanceAt(temperature) {
    return -temperature * Math.log(this.random.fraction());
  }

  keepTrial() {
    const { routes, costs } = this;
    for (let index = 0; index < routes.changedCount; index++) {
      const vehicle = routes.changed[index];
      const cost = this.costOf(vehicle);
      this.cost += cost - costs[vehicle];
      costs[vehicle] = cost;
    }
    routes.keep();
  }

  savingOfTrial() {
    const { changed, changedCount } = this.routes;
    let saving = 0;
    for (let index = 0; index < changedCount; index++)
      saving += this.costs[changed[index]] - this.costOf(changed[index]);
    return saving;
  }

  /** A trial of each kind. One stands if it places more, or as much at a cost that the `temperature` lets pass. */
  step(temperature) {
    this.tryRejoining(this.allowanceAt(temperature));
    this.tryReplacing(this.allowanceAt(temperature));
  }

  tryRejoining(allowance) {
    if (!rejoinSomePair(this, allowance)) return;
    if (this.routes.retimeChanged() && this.savingOfTrial() + allowance > 0) this.keepTrial();
    else this.routes.undo();
  }

  tryReplacing(allowance) {
    const { routes, ruin, random, stops, leftOut } = this;
    const isAimed = leftOut.count > 0 && random.fraction() < AIM_RATE;
    const centre = isAimed ? leftOut.pick(random) : stops[random.below(stops.length)];
    const isSound = ruin.around(centre);
    if (leftOut.count > 0) ruin.retryAround(centre, leftOut);

    if (isSound && this.putBack(allowance)) {
      this.keepTrial();
      if (ruin.hasPlacedRetried()) this.missing = leftOut.recount();
    } else {
      for (let index = 0; index < ruin.retriedCount; index++) routes.vehicleOf[ruin.retried[index]] = NONE;
      routes.undo();
    }
  }

  /** Whether the trial has left a vehicle idle at a cost, which the next stop that it gets would win back. */
  hasIdledOne() {
    const { changed, changedCount, length } = this.routes;
    for (let index = 0; index < changedCount; index++) {
      if (length[changed[index]] === 0 && this.shares.idleCost[changed[index]] > 0) return true;
    }
    return false;
  }

  /** Gives up as soon as the trial cannot stand. */
  putBack(allowance) {
    const { routes, ruin, placing } = this;
    const { worth } = routes;
    const { regret } = this.leftOut;
    const mayRecover = this.hasIdledOne();
    let budget = allowance + this.savingOfTrial();
    // How much more would be placed than before, if all that is still loose found a place.
    let gain = 0;
    for (let index = 0; index < ruin.retriedCount; index++) {
      gain += worth[ruin.retried[index]];
      budget += regret[ruin.retried[index]];
    }
    this.order.sort(ruin.loose, ruin.looseCount);
    placing.isWide = this.random.below(this.stops.length) < ALWAYS_WIDE_STOPS;
    for (let index = 0; index < ruin.looseCount; index++) {
      const stop = ruin.loose[index];
      const after = placing.find(stop, gain > 0 || mayRecover ? Infinity : budget);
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
