/** Makes OpenStreetMap objects for `writeExtract` out of `[lng, lat]` points. Each call gives its object's id. */
export function createSketch() {
  const nodes = new Map();
  const ways = [];
  const relations = [];

  /** Equal points are one node, so that ways which meet are joined. */
  function node([lon, lat], tags) {
    const key = `${lon.toFixed(7)} ${lat.toFixed(7)}`;
    if (!nodes.has(key)) nodes.set(key, { type: 'node', id: nodes.size + 1, lat, lon, tags: {} });
    Object.assign(nodes.get(key).tags, tags);
    return nodes.get(key).id;
  }

  return {
    node,
    way: (points, tags) =>
      ways.push({ type: 'way', id: ways.length + 1, refs: points.map((point) => node(point)), tags }),
    relation: (members, tags) =>
      relations.push({ type: 'relation', id: relations.length + 1, members, tags }),
    objects: () => [...nodes.values(), ...ways, ...relations],
  };
}
