import Supercluster from 'supercluster';

const SMALLEST_CROWD = 3;
const BUSY_MAP = 300;
const RADIUS = { quiet: 30, busy: 72 };

/**
 * Groups the members that would overlap at one zoom level. Indexing that level alone keeps
 * regrouping thousands of moving drivers within a frame.
 */
export function groupCrowds(members, zoom) {
  const index = new Supercluster({
    minZoom: zoom,
    maxZoom: zoom,
    minPoints: SMALLEST_CROWD,
    extent: 256,
    radius: members.length > BUSY_MAP ? RADIUS.busy : RADIUS.quiet,
  }).load(
    members.map((member) => ({
      type: 'Feature',
      properties: { member },
      geometry: { type: 'Point', coordinates: [member.lng, member.lat] },
    })),
  );
  const crowds = new Map();

  function crowdOf({ id, geometry }) {
    if (!crowds.has(id)) {
      const inside = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.member);
      const [lng, lat] = geometry.coordinates;
      crowds.set(id, { id: inside[0].id, lat, lng, members: inside, shares: colorShares(inside) });
    }
    return crowds.get(id);
  }

  return (bounds) => {
    const found = { crowds: [], loneIds: [] };
    for (const feature of index.getClusters(bounds, zoom)) {
      if (feature.properties.cluster) found.crowds.push(crowdOf(feature));
      else found.loneIds.push(feature.properties.member.id);
    }
    return found;
  };
}

/** `[color, count]` pairs in a steady order, so that a crowd still shows the statuses within it. */
function colorShares(members) {
  const counts = new Map();
  for (const { color } of members) counts.set(color, (counts.get(color) ?? 0) + 1);
  return [...counts].sort(([a], [b]) => (a < b ? -1 : 1));
}

export const crowdLabel = ({ members: { length } }) =>
  length < 1000 ? String(length) : `${(length / 1000).toFixed(1)}k`;
