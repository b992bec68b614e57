import { isOnMap, straightLeg } from '../../../domain/places/legs.js';
import { createTurns } from '../../heavy/turns.js';
import { createRouters } from './routers.js';
import { NO_VALHALLA } from './valhalla.js';

const ROUTERS = 3;

const placeOf = ({ lat, lng }) => ({ lat, lng });

/** `app.roads`: questions about the imported map's roads. Organisations take turns, and none gets every router. */
export async function createRoads(app) {
  const inTurn = createTurns({ atOnce: ROUTERS, eachAtOnce: ROUTERS - 1, mostWaiting: 2000 });

  async function open({ roads, folder, regions }) {
    app.maps.roadsProblem = null;
    if (!roads) return null;
    const routers = createRouters(folder);
    // The map may have been made on another machine.
    if (await routers.ask('status').catch(() => null)) return { ...routers, regions };
    routers.close();
    app.maps.roadsProblem = NO_VALHALLA;
    return null;
  }
  const current = await app.maps.follow({ open, close: (routers) => routers.close() });
  const covers = (place) => Boolean(current()) && isOnMap(current(), place);

  function logFailure(err) {
    app.log.error({ err }, 'Routing failed');
    return null;
  }
  const ask = (caller, question, input) =>
    inTurn(caller, () => current()?.ask(question, input).catch(logFailure));

  const findRoute = (caller, from, to, withTurns) =>
    covers(from) && covers(to)
      ? ask(caller, 'findRoute', { from: placeOf(from), to: placeOf(to), withTurns })
      : null;

  return {
    covers,
    /** `{distanceKm, minutes, basis}`, which is `straight` wherever the roads give no answer. */
    leg: async (caller, from, to) => (await findRoute(caller, from, to, false)) ?? straightLeg(from, to),
    /** A leg with its `line` and `steps`. */
    directions: async (caller, from, to) =>
      (await findRoute(caller, from, to, true)) ?? {
        ...straightLeg(from, to),
        line: [from, to].map(({ lat, lng }) => [lat, lng]),
        steps: [],
      },
    /** Asked beside another question, it starts a second router for the work that follows. */
    prepare: (caller) => ask(caller, 'status'),
    /** As `findRoadsides` and `findTimes`, for places that it `covers`; or nothing when the roads give no answer. */
    roadsides: (caller, places) => ask(caller, 'findRoadsides', places.map(placeOf)),
    times: (caller, from, to) => ask(caller, 'findTimes', { from: from.map(placeOf), to: to.map(placeOf) }),
    /** At each index, the road from that fix to the next, if there is one. */
    match: async (caller, fixes) =>
      (fixes.some(covers) && (await ask(caller, 'matchDrive', fixes.map(placeOf)))) || [],
  };
}
