// Slack induction by string removals (Christiaens and Vanden Berghe, 2020), accepted by simulated annealing.
import { obstacleAlone, reasonFor } from './reasons.js';
import { NONE, Routes } from './routes.js';
import { Search } from './search.js';

// Temperatures, as shares of the driving for one stop.
const HOTTEST = 1;
const COLDEST = 0.03;
// For this share of the time, room for left-out stops is sought at the price of driving.
const PRESS_UNTIL = 0.6;
// The work shrinks as the plan improves, so shares of it are worked out afresh this often, and until then.
const DIVIDE_EVERY = 0.02;
const DIVIDE_UNTIL = 0.8;
const STEPS_BETWEEN_LOOKS = 32;
const CYCLES = 1;
const REHEAT = 1;

/** More steps than this find nothing better. */
const enoughSteps = (stopCount) => 500 * stopCount ** 2 * Math.max(1, stopCount / 50);

function anneal(search, { balance, spent, hottest }) {
  const { routes, stops } = search;
  const best = { next: routes.next.slice(), cost: search.cost, missing: search.missing };
  function keepAsBest() {
    best.next.set(routes.next);
    best.cost = search.cost;
    best.missing = search.missing;
  }

  let dividedAt = -Infinity;
  search.leftOut.press(search.driveMsPerStop());
  for (let steps = 0; ; steps += STEPS_BETWEEN_LOOKS) {
    const share = Math.max(spent(steps), steps / enoughSteps(stops.length));
    if (share >= 1) break;
    if (share > PRESS_UNTIL) search.leftOut.relent();
    if (balance && share < DIVIDE_UNTIL && share > dividedAt + DIVIDE_EVERY) {
      dividedAt = share;
      search.divideWork();
      keepAsBest();
    }
    const t0 = share * CYCLES < 1 ? hottest : hottest * REHEAT;
    const temperature = search.driveMsPerStop() * t0 * (COLDEST / t0) ** ((share * CYCLES) % 1);
    for (let step = 0; step < STEPS_BETWEEN_LOOKS; step++) {
      if (search.step(temperature) && (search.missing < best.missing || search.cost < best.cost))
        keepAsBest();
    }
  }
  routes.lay(routes.listed(best.next));
}

/**
 * Places as many stops as it can, higher priorities first, and then drives the least. problem.js has the shapes.
 * It goes on until `spent(steps)` reaches 1, and reads no clock of its own. `from` are routes to mend and improve.
 */
export function solve(problem, { seed = 1, spent, from }) {
  const routes = new Routes(problem);
  const [allStops, allVehicles] = [[...problem.stops.keys()], [...problem.vehicles.keys()]];
  const fits = (stop, vehicle) => !obstacleAlone(routes, stop, vehicle);
  const stops = Int32Array.from(
    allStops.filter((stop) => allVehicles.some((vehicle) => fits(stop, vehicle))),
  );

  if (stops.length > 0) {
    const isUseful = allVehicles.map((vehicle) => stops.some((stop) => fits(stop, vehicle)));
    const search = new Search({ routes, vehicles: problem.vehicles, stops, isUseful, seed });
    if (from) routes.lay(from.map((route) => route.filter((stop) => stops.includes(stop))));
    search.fill();
    if (problem.balance && !from) search.shareOut();
    anneal(search, { balance: problem.balance, spent, hottest: from ? COLDEST : HOTTEST });
    search.fill();
  }

  const leftOut = allStops.filter((stop) => routes.vehicleOf[stop] === NONE);
  return {
    routes: routes.listed(),
    unplaced: leftOut.map((stop) => ({ stop, reason: reasonFor(routes, stop) })),
  };
}
