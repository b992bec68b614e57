import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { distanceM } from '../../domain/places/distance.js';
import { MOST_LEGS, directionsPath, isOnMap, legName, legsPath } from '../../domain/places/legs.js';
import { nearestPart, pointsOf } from '../../domain/places/lines.js';
import { useAccount } from '../stores/session';
import { directoryKey } from '../sync/accounts/cache';
import { KEPT_OFFLINE } from '../sync/core/cache';

// Sooner off the road, or near its end.
const ASK_AGAIN_AFTER_M = { usually: 150, sooner: 50 };
const NEAR_THE_END_KM = 0.5;
const OFF_THE_ROAD_M = 50;

/** Whether the server has roads at all these places. Finding out sends none of them. */
export function useHasRoads(...places) {
  const { api } = useAccount();
  const enabled = places.every(Boolean);
  const { data } = useQuery({
    queryKey: [...directoryKey('basemap'), 'summary'],
    queryFn: () => api.get('/map'),
    enabled,
  });
  return enabled && Boolean(data?.roads) && places.every((place) => isOnMap(data, place));
}

/** What is left of directions for a driver now at `place`, and whether they need asking for again. */
function progressAlong(directions, place) {
  const movedM = distanceM(directions.from, place);
  const points = pointsOf(directions.line);
  const { point, after, offM } = nearestPart(movedM > 0 ? points : points.slice(0, 2), place);
  const sooner = offM > OFF_THE_ROAD_M || directions.distanceKm < NEAR_THE_END_KM;
  return {
    road:
      directions.basis === 'roads' ? { ...directions, points: [point, ...points.slice(after + 1)] } : null,
    outdated: movedM > (sooner ? ASK_AGAIN_AFTER_M.sooner : ASK_AGAIN_AFTER_M.usually),
  };
}

/**
 * The `road` ahead of a driver who is at `from`, as directions with `points`; else whether it is `loading`, or the
 * `error`. The last road stays while there is no signal. `from` goes to the server: with none, nothing is sent.
 */
export function useRoad(from, task) {
  const { api } = useAccount();
  const enabled = useHasRoads(from, task);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['directions', enabled && [task.assigneeId, task.lat, task.lng]],
    queryFn: async ({ signal }) => ({ ...(await api.get(directionsPath(from, task), { signal })), from }),
    enabled,
  });
  const progress = useMemo(() => (enabled && data ? progressAlong(data, from) : null), [enabled, data, from]);
  useEffect(() => {
    if (progress?.outdated) refetch({ cancelRefetch: false });
  }, [progress, refetch]);
  return { road: progress?.road ?? null, loading: isLoading, error };
}

function inRequests(places) {
  const count = Math.ceil((places.length - 1) / MOST_LEGS);
  return Array.from({ length: count }, (_, index) =>
    places.slice(index * MOST_LEGS, (index + 1) * MOST_LEGS + 1),
  );
}

async function fetchRoads(api, places, signal) {
  const { items } = await api.get(legsPath(places), { signal });
  const named = items.map((leg, index) => ({ ...leg, name: legName(places[index], places[index + 1]) }));
  return Object.fromEntries(
    named.filter(({ basis }) => basis === 'roads').map(({ name, line }) => [name, line]),
  );
}

const together = (queries) => ({
  roads: Object.assign({}, ...queries.map(({ data }) => data)),
  complete: queries.every(({ data }) => data),
});

/** The roads along some lists of places, as lines by `legName`. Those of an earlier order stay while the next load. */
export function useRoadsAlong(tours) {
  const { api, role } = useAccount();
  const byPath = new Map(tours.flatMap(inRequests).map((places) => [legsPath(places), places]));
  const { roads, complete } = useQueries({
    queries: [...byPath].map(([path, places]) => ({
      queryKey: [...directoryKey('basemap'), path],
      queryFn: ({ signal }) => fetchRoads(api, places, signal),
      staleTime: Infinity,
      // A whole day's roads would crowd a dispatcher's tasks out of the device's cache.
      ...(role === 'driver' && KEPT_OFFLINE),
    })),
    combine: together,
  });
  const [earlier, setEarlier] = useState(roads);
  if (complete && earlier !== roads) setEarlier(roads);
  return useMemo(() => ({ ...earlier, ...roads }), [earlier, roads]);
}
