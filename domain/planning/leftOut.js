import { NONE } from './routes.js';

// How fast a stop's absence makes it dearer, as a multiple of the driving for one stop.
const REGRET_STEP = 2;

const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The stops that are on no route, and which of them the search would most like to trade for a placed one. */
export class LeftOut {
  constructor({ routes, vehicles, stops }) {
    this.routes = routes;
    this.stops = stops;
    this.has = new Uint8Array(routes.stopCount);
    this.list = new Int32Array(stops.length);
    this.count = 0;

    const capacity = sumOf(vehicles, (vehicle) => vehicle.capacity);
    const isShortOfRoom = capacity > 0 && sumOf(stops, (stop) => routes.load[stop]) > capacity;
    const msPerLoad = isShortOfRoom ? sumOf(vehicles, ({ startAt, endAt }) => endAt - startAt) / capacity : 0;
    /** How much of the fleet each stop uses up besides driving, as a time. */
    this.bulk = routes.load.map((load, stop) => routes.serviceMs[stop] + load * msPerLoad);
    /** How much driving it is worth to place each stop instead of another of its priority. */
    this.regret = new Float64Array(routes.stopCount);
    this.regretStep = 0;
  }

  /** Lists them afresh, and gives their worth. */
  recount() {
    const { stops, has, list } = this;
    const { vehicleOf, worth } = this.routes;
    let count = 0;
    let missing = 0;
    for (let index = 0; index < stops.length; index++) {
      const stop = stops[index];
      has[stop] = vehicleOf[stop] === NONE ? 1 : 0;
      if (!has[stop]) continue;
      list[count++] = stop;
      missing += worth[stop];
    }
    this.count = count;
    return missing;
  }

  /** From now on, a stop that has long been left out pushes out others, which may be easier to place again. */
  press(costPerStop) {
    this.regretStep = REGRET_STEP * costPerStop;
  }

  relent() {
    if (this.regretStep > 0) this.regret.fill(0);
    this.regretStep = 0;
  }

  pick(random) {
    const stop = this.list[random.below(this.count)];
    this.regret[stop] += this.regretStep / this.count;
    return stop;
  }
}
