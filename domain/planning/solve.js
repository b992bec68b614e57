// Slack induction by string removals (Christiaens and Vanden Berghe, 2020), accepted by simulated annealing.
import { obstacleAlone, reasonFor } from './reasons.js';
import { NONE, Routes } from './routes.js';
import { Search } from './search.js';

// Temperatures, as multiples of the driving for one stop.
const HOTTEST = 2;
const COLDEST = 0.04;
const MOST_COOLINGS = 40;
// For this share of a cooling, room for left-out stops is sought at the price of driving.
const PRESS_UNTIL = 0.6;
// The work shrinks as the plan improves, so its shares are worked out afresh this often in the first cooling.
const DIVIDE_EVERY = 0.02;
const DIVIDE_UNTIL = 0.8;
const STEPS_BETWEEN_LOOKS = 32;

/** Past this many steps, time is better spent on heating up and cooling again. */
const stepsToCool = (stopCount) => 5 * stopCount ** 2 * Math.max(1, stopCount / 100);

function anneal(search, { balance, spent, hottest }) {
  const { routes, stops, leftOut } = search;
  const best = { next: routes.next.slice(), cost: search.cost, missing: search.missing };
  let steps = 0;

  function keepAsBest() {
    best.next.set(routes.next);
    best.cost = search.cost;
    best.missing = search.missing;
  }

  function stepAt(temperature) {
    for (let step = 0; step < STEPS_BETWEEN_LOOKS; step++) {
      search.step(temperature);
      if (search.missing < best.missing || search.cost < best.cost) keepAsBest();
    }
    steps += STEPS_BETWEEN_LOOKS;
  }

  /** Takes `stepsToCool`, or all the time that is left if that is less. */
  function cool(spentBefore, isDividing) {
    const stepsBefore = steps;
    let dividedAt = -Infinity;
    leftOut.press(search.costPerStop());
    for (let share = 0; share < 1;) {
      if (share > PRESS_UNTIL) leftOut.relent();
      if (isDividing && share < DIVIDE_UNTIL && share > dividedAt + DIVIDE_EVERY) {
        dividedAt = share;
        search.divideWork();
        keepAsBest();
      }
      search.fitStrings();
      stepAt(search.costPerStop() * hottest * (COLDEST / hottest) ** share);
      const ofTheTime = (spent(steps) - spentBefore) / (1 - spentBefore);
      share = Math.max(ofTheTime, (steps - stepsBefore) / stepsToCool(stops.length));
    }
  }

  for (let cooling = 0; cooling < MOST_COOLINGS; cooling++) {
    const spentBefore = spent(steps);
    if (spentBefore >= 1) break;
    cool(spentBefore, balance && cooling === 0);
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
