import Flatbush from 'flatbush';
import { distanceKm } from '../../../../domain/places/distance.js';
import { boxOf, contains } from '../shapes.js';

const MUNICIPALITY = '8';
const REACH_KM = new Map(Object.entries({ city: 15, town: 8, village: 4, hamlet: 1 }));
const CANDIDATES = 24;

function indexOf(boxes) {
  if (boxes.length === 0) return null;
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}

/** Names the town around a point: the municipality that holds it, or else the nearest settlement for its size. */
export function createTownFinder() {
  const areas = [];
  const settlements = [];

  return {
    add({ tags, geometry: { type, coordinates } }) {
      const { name } = tags;
      if (!name) return;
      if (type === 'Point' && REACH_KM.has(tags.place)) {
        settlements.push({ name, lng: coordinates[0], lat: coordinates[1], reach: REACH_KM.get(tags.place) });
      }
      if (
        type === 'MultiPolygon' &&
        tags.boundary === 'administrative' &&
        tags.admin_level === MUNICIPALITY
      ) {
        for (const rings of coordinates) areas.push({ name, rings });
      }
    },
    /** Gives `townAt(lng, lat)`, which is '' in the wilds. */
    finish() {
      const areaIndex = indexOf(areas.map(({ rings }) => boxOf(rings[0])));
      const settlementIndex = indexOf(settlements.map(({ lng, lat }) => [lng, lat, lng, lat]));
      return (lng, lat) => {
        const around = areaIndex
          ?.search(lng, lat, lng, lat)
          .find((i) => contains(areas[i].rings, [lng, lat]));
        if (around !== undefined) return areas[around].name;
        let nearest = { name: '', remoteness: 1 };
        for (const i of settlementIndex?.neighbors(lng, lat, CANDIDATES) ?? []) {
          const remoteness = distanceKm(settlements[i], { lat, lng }) / settlements[i].reach;
          if (remoteness < nearest.remoteness) nearest = { name: settlements[i].name, remoteness };
        }
        return nearest.name;
      };
    },
  };
}
