import { asStart, asEnd, offRoad } from './findRoute.js';

/** For each place, the minutes between it and its road, or null if no road is near. */
export async function findRoadsides(actor, places) {
  const found = await actor.locate({ locations: places.map(asEnd), costing: 'auto' });
  return found.map(({ edges }, index) => {
    if (!edges?.length) return null;
    const [leg] = offRoad(places[index], { lat: edges[0].correlated_lat, lng: edges[0].correlated_lon });
    return leg?.minutes ?? 0;
  });
}

/** A row for each of `from`, of the seconds to each of `to`, rounded down; null where no road leads. */
export async function findTimes(actor, { from, to }) {
  const request = { sources: from.map(asStart), targets: to.map(asEnd), costing: 'auto', verbose: false };
  return (await actor.matrix(request)).sources_to_targets.durations;
}
