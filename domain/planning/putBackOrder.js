// While stops are left out: how often small stops go first, and how often priority comes before all else.
const SMALL_FIRST_RATE = 0.3;
const BY_WORTH_RATE = 0.8;

/** The first stops to be put back get the best places, so the order is drawn afresh for each trial. */
export class PutBackOrder {
  constructor({ routes, random, leftOut }) {
    this.worth = routes.worth;
    this.random = random;
    this.leftOut = leftOut;

    const { load, opensAt, closesAt } = routes;
    const keys = (keyOf) => load.map((_, stop) => keyOf(stop));
    const narrowFirst = keys((stop) => closesAt[stop] - opensAt[stop]);
    this.shuffled = keys(() => 0);
    this.farFirst = keys(
      (stop) => -Math.min(Number.MAX_SAFE_INTEGER, routes.between(routes.startOf(0), stop)),
    );
    /** Sort keys by stop, each listed as often as it should be drawn. */
    this.orders = [
      ...[this.shuffled, this.farFirst, narrowFirst].flatMap((order) => [order, order, order]),
      keys((stop) => -load[stop]),
      keys((stop) => opensAt[stop]),
      keys((stop) => -closesAt[stop]),
    ];
  }

  /** Sorts the first `count` of `stops` in place. They are few, and the search can afford no garbage. */
  sort(stops, count) {
    const { random, orders, shuffled, leftOut, worth } = this;
    const isSmallFirst = leftOut.count > 0 && random.fraction() < SMALL_FIRST_RATE;
    const byWorth = leftOut.count > 0 && random.fraction() < BY_WORTH_RATE;
    const keys = isSmallFirst ? leftOut.bulk : orders[random.below(orders.length)];
    for (let index = 0; index < count; index++) {
      const stop = stops[index];
      if (keys === shuffled) keys[stop] = random.fraction();
      let rank = index;
      for (; rank > 0; rank--) {
        const other = stops[rank - 1];
        const isAhead =
          byWorth && worth[other] !== worth[stop] ? worth[other] > worth[stop] : keys[other] <= keys[stop];
        if (isAhead) break;
        stops[rank] = other;
      }
      stops[rank] = stop;
    }
  }
}
