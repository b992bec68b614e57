import { distanceM } from '../../../domain/places/distance.js';
import { clearOf, clusterMembers, crowdsOf, stacksOf } from './clusters';
import { glideTo, placeAlong } from './glide';

// Clusters that re-formed with every fix would flicker.
const REGROUP_MS = 2000;
const SAME_DOOR_M = 3;

const northFirst = (a, b) => b.lat - a.lat;

/** The members of one kind, grouped into clusters. The selected one always stands alone. */
function createLayer(kind, groupsOf = crowdsOf) {
  let byId = new Map();
  let selectedId = null;
  let grouping = null;
  let movedSinceGrouping = false;

  return {
    get: (id) => byId.get(id),
    all: () => [...byId.values()],
    awaitsRegrouping: () => movedSinceGrouping,
    set(members, { onlyMoved }) {
      const sameMembers = members.length === byId.size && members.every(({ id }) => byId.has(id));
      byId = new Map(members.map((member) => [member.id, member]));
      if (onlyMoved && sameMembers) movedSinceGrouping = true;
      else grouping = null;
    },
    select(id) {
      if (id !== selectedId) grouping = null;
      selectedId = id;
    },
    within(bounds, zoom, now) {
      if (grouping?.zoom !== zoom || (movedSinceGrouping && now - grouping.at >= REGROUP_MS)) {
        const others = this.all().filter(({ id }) => id !== selectedId);
        grouping = { zoom, at: now, search: clusterMembers(others, zoom, groupsOf) };
        movedSinceGrouping = false;
      }
      const { clusters, loneIds } = grouping.search(bounds);
      return {
        clusters: clusters.map((cluster) => ({ ...cluster, kind: `${kind}Cluster`, of: kind })),
        lone: loneIds.map((id) => ({ ...byId.get(id), kind })),
        selected: byId.has(selectedId) ? [{ ...byId.get(selectedId), kind, selected: true }] : [],
      };
    },
  };
}

/**
 * Everything on a map, apart from how it is drawn. Both renderers ask it for a frame.
 *
 * pin: `{id, lat, lng, color, label, detail?, ticked?}`
 * numbered: a pin with its `number` in a round
 * depot: `{id, lat, lng, label}`, where a round starts or ends
 * driver: a pin with `initials, atMs?, headingDeg?, accuracyM?, stale?`
 * line: `{id, points, color, width?, dashed?}`, which with `fromDriverId` starts at that marker
 * stop: `{id, lat, lng, label}`, where a trail stood still
 */
export function createScene() {
  const layers = {
    pin: createLayer('pin'),
    numbered: createLayer('numbered', stacksOf),
    driver: createLayer('driver'),
  };
  const listeners = new Set();
  let glides = new Map();
  let route = { lines: [], stops: [] };
  let rounds = { lines: [], depots: [] };
  const changed = () => listeners.forEach((listener) => listener());

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPins(pins, { onlyMoved } = {}) {
      // An erased task has no place.
      const placed = pins.filter(({ lat }) => lat !== null);
      layers.pin.set(placed, { onlyMoved });
      changed();
    },
    setDrivers(drivers, now) {
      glides = new Map(drivers.map((driver) => [driver.id, glideTo(glides.get(driver.id), driver, now)]));
      layers.driver.set(drivers, { onlyMoved: true });
      changed();
    },
    setRoute(lines, stops) {
      route = { lines, stops };
      changed();
    },
    /** Takes what `drawRounds` gives. With `fadesOthers` the other tasks and drivers step back. */
    setRounds({ numbered, ...rest }) {
      layers.numbered.set(numbered, { onlyMoved: false });
      rounds = rest;
      changed();
    },
    select(pinId, driverId) {
      layers.numbered.select(pinId);
      layers.pin.select(pinId);
      layers.driver.select(driverId);
      changed();
    },
    /** A round's stop, joined by the tasks at its door that are not in the round and lie hidden under it. */
    withHidden(item) {
      if ((item.of ?? item.kind) !== 'numbered') return item;
      const hidden = layers.pin.all().filter((pin) => distanceM(pin, item) < SAME_DOOR_M);
      return hidden.length > 0 ? { of: 'pin', members: [...(item.members ?? [item]), ...hidden] } : item;
    },
    glideOf: (driverId) => glides.get(driverId),
    places: () => [
      ...layers.pin.all(),
      ...layers.numbered.all(),
      ...rounds.depots,
      ...layers.driver.all(),
      ...route.lines.flatMap((line) => line.points),
    ],

    /** Items come bottom first. `redrawInMs` says when the frame goes out of date by itself, if it does. */
    frame(bounds, zoom, now) {
      const pins = layers.pin.within(bounds, Math.round(zoom), now);
      const numbered = layers.numbered.within(bounds, Math.round(zoom), now);
      const drivers = layers.driver.within(bounds, Math.round(zoom), now);
      let redrawInMs = layers.driver.awaitsRegrouping() ? REGROUP_MS : null;
      const gliding = (driver) => {
        const glide = glides.get(driver.id);
        if (now < glide.endsAt) redrawInMs = 0;
        return Object.assign(driver, placeAlong(glide, now));
      };
      const fading = (item) => Object.assign(item, { faded: rounds.fadesOthers && !item.ticked });
      const above = [...drivers.clusters, ...drivers.lone, ...drivers.selected, ...rounds.depots];
      const items = [
        ...pins.lone.sort(northFirst).map(fading),
        ...clearOf(above, pins.clusters, zoom).map(fading),
        ...rounds.depots.map((depot) => ({ ...depot, kind: 'depot' })),
        ...route.stops.map((stop) => ({ ...stop, kind: 'stop' })),
        ...[...drivers.clusters, ...drivers.lone.map(gliding)].map(fading),
        ...pins.selected,
        ...drivers.selected.map(gliding),
        ...[...numbered.lone, ...numbered.clusters].sort(northFirst),
        ...numbered.selected,
      ];
      const lines = [...rounds.lines, ...route.lines].map((line) => {
        const glide = glides.get(line.fromDriverId);
        return glide ? { ...line, points: [placeAlong(glide, now), ...line.points] } : line;
      });
      return { items, lines: lines.filter(({ points }) => points.length > 1), redrawInMs };
    },
  };
}
