import Supercluster from 'supercluster';

const SMALLEST_CLUSTER = 3;
const BUSY_MAP = 300;
const RADIUS = { quiet: 30, busy: 72 };

/**
 * Groups the members that would overlap at one zoom level. Indexing that level alone keeps
 * regrouping thousands of moving drivers within a frame.
 */
export function clusterMembers(members, zoom) {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    minPoints: SMALLEST_CLUSTER,
    extent: 256,
    radius: members.length > BUSY_MAP ? RADIUS.busy : RADIUS.quiet,
  }).load(
    members.map((member) => ({
      type: 'Feature',
      properties: { member },
      geometry: { type: 'Point', coordinates: [member.lng, member.lat] },
    })),
  );
  const clusters = new Map();

  function clusterOf({ id, geometry }) {
    if (!clusters.has(id)) {
      const inside = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.member);
      const [lng, lat] = geometry.coordinates;
      clusters.set(id, { id: inside[0].id, lat, lng, members: inside, shares: colorShares(inside) });
    }
    return clusters.get(id);
  }

  return (bounds) => {
    const found = { clusters: [], loneIds: [] };
    for (const feature of index.getClusters(bounds, zoom)) {
      if (feature.properties.cluster) found.clusters.push(clusterOf(feature));
      else found.loneIds.push(feature.properties.member.id);
    }
    return found;
  };
}

/** `[color, count]` pairs in a steady order, so that a cluster still shows the statuses within it. */
function colorShares(members) {
  const counts = new Map();
  for (const { color } of members) counts.set(color, (counts.get(color) ?? 0) + 1);
  return [...counts].sort(([a], [b]) => (a < b ? -1 : 1));
}

export const clusterLabel = ({ members: { length } }) =>
  length < 1000 ? String(length) : `${(length / 1000).toFixed(1)}k`;
