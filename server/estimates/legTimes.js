import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { distanceKm } from '../../domain/places/distance.js';
import { straightLeg } from '../../domain/places/legs.js';
import { SECOND } from '../clock.js';

// After this a reply makes do with what is known, and the rest is ready for the next one.
const PATIENCE_MS = 2 * SECOND;
// How far from where it was routed a driver's leg still holds, and how far it is still better than a guess.
const HOLDS_KM = 0.15;
const STANDS_IN_KM = 2;

/**
 * `app.legs`: the `{distanceKm, minutes, basis}` of drives, remembered. A leg between two places is routed once, so a
 * moving driver costs one route at a time however many stops they have.
 */
export function createLegTimes({ roads, maps, bus }) {
  const known = new LRUCache({ maxSize: 100_000, sizeCalculation: () => 1 });
  const queues = new Map();

  const nameOf = (place) => place.userId ?? `${place.lat},${place.lng}`;
  const keyOf = ({ from, to }) => `${nameOf(from)} ${nameOf(to)}`;
  function recall(leg, withinKm) {
    const found = known.get(keyOf(leg));
    const holds = found && found.mapId === maps.current()?.id && distanceKm(found, leg.from) <= withinKm;
    return holds ? found.measured : null;
  }
  const needsRoute = (leg) => roads.covers(leg.from) && roads.covers(leg.to) && !recall(leg, HOLDS_KM);
  const bestKnown = (leg) => recall(leg, STANDS_IN_KM) ?? straightLeg(leg.from, leg.to);

  async function route(orgId, leg) {
    const { from, to } = leg;
    const mapId = maps.current()?.id;
    const measured = await roads.leg({ owner: orgId }, from, to);
    known.set(keyOf(leg), { lat: from.lat, lng: from.lng, mapId, measured });
    return measured;
  }

  // One at a time, which leaves the organisation a router for directions.
  async function workThrough(orgId, waiting) {
    try {
      for (const [key, leg] of waiting) {
        waiting.delete(key);
        await route(orgId, leg);
      }
    } finally {
      queues.delete(orgId);
    }
  }

  bus.on('customers.erased', ({ pins }) => {
    const names = new Set(pins.map(nameOf));
    for (const key of [...known.keys()])
      if (key.split(' ').some((name) => names.has(name))) known.delete(key);
  });

  return {
    /** The leg from each place to the next, however long the routing takes. */
    async along(orgId, places) {
      const legs = [];
      for (const leg of places.slice(1).map((to, index) => ({ from: places[index], to })))
        legs.push(needsRoute(leg) ? await route(orgId, leg) : bestKnown(leg));
      return legs;
    },

    /** Routes each `{from, to}` for a short while, and resolves to a function from one to the best that is known. */
    async measure(orgId, legs) {
      const due = legs.filter(needsRoute);
      if (due.length > 0) {
        if (!queues.has(orgId)) queues.set(orgId, { waiting: new Map() });
        const queue = queues.get(orgId);
        for (const leg of due) queue.waiting.set(keyOf(leg), leg);
        queue.done ??= workThrough(orgId, queue.waiting);
        await Promise.race([queue.done, sleep(PATIENCE_MS, null, { ref: false })]);
      }
      return bestKnown;
    },

    /** Whether a straight line stands in for a leg that has yet to be routed. */
    isGuess: (leg) => !recall(leg, STANDS_IN_KM) && needsRoute(leg),
  };
}
