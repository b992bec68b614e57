// Why a stop is left out. Each vehicle meets an obstacle, and the one that came closest to taking it gives the reason.
const CLOSEST_FIRST = ['window', 'hours', 'capacity', 'unreachable'];

/** What keeps a vehicle from a stop even if it has no other, or null. */
export function obstacleAlone(routes, stop, vehicle) {
  const { opensAt, closesAt, serviceMs } = routes;
  const [start, end] = [routes.startOf(vehicle), routes.endOf(vehicle)];
  const arriveAt = opensAt[start] + routes.between(start, stop);
  const latestBegin = closesAt[end] - routes.between(stop, end) - serviceMs[stop];
  if (arriveAt - latestBegin === Infinity) return 'unreachable';
  if (routes.load[stop] > routes.capacity[vehicle]) return 'capacity';
  if (arriveAt > latestBegin) return 'hours';
  return arriveAt > closesAt[stop] || opensAt[stop] > latestBegin ? 'window' : null;
}

function obstacleBesideOthers(routes, stop, vehicle) {
  const { next, opensAt, closesAt } = routes;
  const [start, end] = [routes.startOf(vehicle), routes.endOf(vehicle)];
  let detourMs = Infinity;
  for (let node = start; node !== end; node = next[node]) {
    const viaMs = routes.between(node, stop) + routes.between(stop, next[node]);
    detourMs = Math.min(detourMs, viaMs - routes.driveOnMs[node]);
  }
  if (detourMs === Infinity) return 'unreachable';
  if (!routes.hasRoom(vehicle, stop)) return 'capacity';
  const workMs = routes.workMs(vehicle) + detourMs + routes.serviceMs[stop];
  return workMs > closesAt[end] - opensAt[start] || closesAt[stop] >= closesAt[end] ? 'hours' : 'window';
}

export function reasonFor(routes, stop) {
  const alone = Array.from({ length: routes.vehicleCount }, (_, vehicle) =>
    obstacleAlone(routes, stop, vehicle),
  );
  const obstacles = alone.includes(null)
    ? alone.map((obstacle, vehicle) => !obstacle && obstacleBesideOthers(routes, stop, vehicle))
    : alone;
  return CLOSEST_FIRST.find((reason) => obstacles.includes(reason));
}
