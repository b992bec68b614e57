import Supercluster from 'supercluster';
import { distanceM, wrapLongitude } from '../../../domain/places/distance.js';
import { project, unproject } from '../../../domain/places/mercator.js';
import { worldSize } from './geometry';
import { CAPSULE } from './markerShapes';

const SMALLEST_CLUSTER = 3;
const BUSY_MAP = 300;
const RADIUS = { hiding: 12, numbered: 24, stacks: 36, quiet: 30, busy: 72 };
const BUILDING_M = 20;
const CLUSTER_WIDTH = 44;
const PIN_CLUSTER_HEIGHT = 30;
// A phone's map may stand half a zoom level further out than the level that was grouped.
const CLUSTER_SPACING = CLUSTER_WIDTH * Math.SQRT2;
/** How far above its place the body of a cluster of pins is. */
export const PIN_CLUSTER_LIFT = 20;
const EVERYWHERE = [-180, -90, 180, 90];

/** Joins groups, each `{lat, lng, members}`, wherever `minPoints` of them lie within `radius` pixels. */
function join(groups, zoom, radius, minPoints) {
  const index = new Supercluster({ minZoom: zoom, maxZoom: zoom, extent: 256, radius, minPoints }).load(
    groups.map((group) => ({
      type: 'Feature',
      properties: { group },
      geometry: { type: 'Point', coordinates: [group.lng, group.lat] },
    })),
  );
  return index.getClusters(EVERYWHERE, zoom).map(({ id, properties, geometry }) => {
    if (!properties.cluster) return properties.group;
    const [lng, lat] = geometry.coordinates;
    return {
      lat,
      lng,
      members: index.getLeaves(id, Infinity).flatMap((leaf) => leaf.properties.group.members),
    };
  });
}

// A cluster stands at the middle of its members, which can put it on top of its neighbour.
function joinOverlapping(clusters, zoom) {
  const joined = join(clusters, zoom, CLUSTER_SPACING, 2);
  return joined.length < clusters.length ? joinOverlapping(joined, zoom) : clusters;
}

const isWithin =
  ([west, south, east, north]) =>
  ({ lat, lng }) =>
    lat >= south && lat <= north && Math.abs(wrapLongitude(lng - (west + east) / 2)) <= (east - west) / 2;

const isLone = (group) => group.members.length === 1;

/** Crowds become clusters, and so do two members of which one would hide the other. */
export function crowdsOf(singles, zoom) {
  const radius = singles.length > BUSY_MAP ? RADIUS.busy : RADIUS.quiet;
  const groups = join(singles, zoom, radius, SMALLEST_CLUSTER);
  const rest = join(groups.filter(isLone), zoom, RADIUS.hiding, 2);
  const several = [...groups, ...rest].filter((group) => !isLone(group));
  return [...rest.filter(isLone), ...joinOverlapping(several, zoom)];
}

/** A round's stops join only where their numbers could not be read. */
export function stacksOf(singles, zoom) {
  const groups = join(singles, zoom, RADIUS.numbered, 2);
  const stacks = groups.filter((group) => !isLone(group));
  return [...groups.filter(isLone), ...join(stacks, zoom, RADIUS.stacks, 2)];
}

/**
 * Groups the members at one zoom level, by `crowdsOf` or `stacksOf`. Indexing that level alone keeps
 * regrouping thousands of moving drivers within a frame.
 */
export function clusterMembers(members, zoom, groupsOf) {
  const singles = members.map((member) => ({ lat: member.lat, lng: member.lng, members: [member] }));
  const groups = groupsOf(singles, zoom);
  const lone = groups.filter(isLone).map((group) => group.members[0]);
  const clusters = groups
    .filter((group) => !isLone(group))
    .map((cluster) => ({
      ...cluster,
      id: cluster.members[0].id,
      shares: colorShares(cluster.members),
      ticked: cluster.members.some(({ ticked }) => ticked),
    }));
  return (bounds) => ({
    clusters: clusters.filter(isWithin(bounds)),
    loneIds: lone.filter(isWithin(bounds)).map(({ id }) => id),
  });
}

/** Whether no zoom would part a cluster's members by much. */
export const isOneBuilding = ({ members }) =>
  members.every((member) => distanceM(member, members[0]) <= BUILDING_M);

// In pixels, the shortest first.
const SIDESTEPS = [0, 0.5, 1, 1.5].flatMap((widths) =>
  Array.from({ length: widths ? 12 : 1 }, (_, hour) => ({
    x: widths * CLUSTER_WIDTH * Math.sin((hour * Math.PI) / 6),
    y: -widths * CLUSTER_WIDTH * Math.cos((hour * Math.PI) / 6),
  })),
);

/** Clusters of pins, each moved out from under the `markers` of drivers and depots where there is room near by. */
export function clearOf(markers, pinClusters, zoom) {
  const scale = worldSize(zoom);
  const taken = markers.filter(({ members }) => members).map(project);
  const lone = markers.filter(({ members }) => !members).map(project);
  const bodyAt = ({ x, y }) => ({ x, y: y - PIN_CLUSTER_LIFT / scale });
  const isFree = (body) =>
    taken.every(({ x, y }) => (x - body.x) ** 2 + (y - body.y) ** 2 >= (CLUSTER_WIDTH / scale) ** 2);
  const isUncovered = (body) =>
    lone.every(
      ({ x, y }) =>
        Math.abs(x - body.x) * scale >= CLUSTER_WIDTH - 1 ||
        Math.abs(y - body.y) * scale >= (PIN_CLUSTER_HEIGHT + CAPSULE.height) / 2,
    );
  return pinClusters.map((cluster) => {
    const home = project(cluster);
    const after = (step) => ({ x: home.x + step.x / scale, y: home.y + step.y / scale });
    const firstStep = (...tests) =>
      SIDESTEPS.find((step) => tests.every((test) => test(bodyAt(after(step)))));
    const point = after(firstStep(isUncovered, isFree) ?? firstStep(isFree) ?? SIDESTEPS[0]);
    taken.push(bodyAt(point));
    return { ...cluster, ...unproject(point) };
  });
}

/** `[color, count]` pairs in a steady order, so that a cluster still shows the statuses within it. */
function colorShares(members) {
  const counts = new Map();
  for (const { color } of members) counts.set(color, (counts.get(color) ?? 0) + 1);
  return [...counts].sort(([a], [b]) => (a < b ? -1 : 1));
}
