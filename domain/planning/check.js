// Verifies a solution from the problem alone. It shares no code with the solver, so that each tests the other.
const LOAD_TOLERANCE = 1e-9;

/** Drives one route: `{driveMs, doorMs, faults}`. */
export function driveRoute({ stops, vehicles, drives, mostStops = Infinity }, vehicleIndex, route) {
  const vehicle = vehicles[vehicleIndex];
  const faults = [];
  let [place, time, load, driveMs, doorMs] = [vehicle.start, vehicle.startAt, 0, 0, 0];
  function driveTo(next) {
    const ms = drives.ms[place * drives.size + next];
    if (ms === Infinity) faults.push(`has no road from ${place} to ${next}`);
    [place, time, driveMs] = [next, time + ms, driveMs + ms];
  }

  for (const index of route) {
    const stop = stops[index];
    driveTo(index);
    if (time > stop.closesAt) faults.push(`is late at ${index}`);
    time = Math.max(time, stop.opensAt) + stop.serviceMs;
    doorMs += stop.serviceMs;
    load += stop.load;
  }
  if (route.length > 0) {
    driveTo(vehicle.end);
    if (time > vehicle.endAt) faults.push('ends late');
  }
  if (load > vehicle.capacity + LOAD_TOLERANCE) faults.push('is overloaded');
  if (route.length > mostStops) faults.push('has too many stops');
  return { driveMs, doorMs, faults: faults.map((fault) => `Vehicle ${vehicleIndex} ${fault}`) };
}

/** `{driveMs, faults}`, where `faults` has a sentence for each rule that the solution breaks. */
export function checkSolution(problem, { routes, unplaced }) {
  const driven = routes.map((route, vehicle) => driveRoute(problem, vehicle, route));
  const mentions = problem.stops.map(() => 0);
  for (const stop of [...routes.flat(), ...unplaced.map((each) => each.stop)]) mentions[stop] += 1;
  return {
    driveMs: driven.reduce((sum, { driveMs }) => sum + driveMs, 0),
    faults: [
      ...driven.flatMap(({ faults }) => faults),
      ...mentions.flatMap((count, stop) => (count === 1 ? [] : `Stop ${stop} is listed ${count} times`)),
    ],
  };
}
