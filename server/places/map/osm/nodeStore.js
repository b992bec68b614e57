// Many small arrays, so that growing or sorting one never doubles the memory in use.
const SHARDS = 256;
const NEIGHBOURING_IDS = 4096;
const UNITS = 1e7;

function grow(shard) {
  const size = Math.ceil(shard.count * 1.25) + 256;
  for (const name of ['ids', 'lons', 'lats']) {
    const larger = new shard[name].constructor(size);
    larger.set(shard[name]);
    shard[name] = larger;
  }
}

function sort(shard) {
  const { ids, lons, lats, count } = shard;
  const order = Uint32Array.from({ length: count }, (_, index) => index).sort((a, b) => ids[a] - ids[b]);
  const inOrder = (values) => values.constructor.from(order, (index) => values[index]);
  Object.assign(shard, { ids: inOrder(ids), lons: inOrder(lons), lats: inOrder(lats), sorted: true });
}

/** Where each node is, in 16 bytes a node. They may come in any order. */
export function createNodeStore() {
  const shards = Array.from({ length: SHARDS }, () => ({
    ids: new Float64Array(),
    lons: new Int32Array(),
    lats: new Int32Array(),
    count: 0,
    sorted: true,
  }));
  const shardOf = (id) => shards[Math.floor(id / NEIGHBOURING_IDS) & (SHARDS - 1)];

  return {
    add({ id, lon, lat }) {
      const shard = shardOf(id);
      if (shard.count === shard.ids.length) grow(shard);
      const index = shard.count++;
      if (index > 0 && id < shard.ids[index - 1]) shard.sorted = false;
      shard.ids[index] = id;
      shard.lons[index] = Math.round(lon * UNITS);
      shard.lats[index] = Math.round(lat * UNITS);
    },
    /** `[lng, lat]`, or null for a node that the extract lacks. */
    pointOf(id) {
      const shard = shardOf(id);
      if (!shard.sorted) sort(shard);
      let low = 0;
      let high = shard.count - 1;
      while (low <= high) {
        const middle = (low + high) >>> 1;
        if (shard.ids[middle] < id) low = middle + 1;
        else if (shard.ids[middle] > id) high = middle - 1;
        else return [shard.lons[middle] / UNITS, shard.lats[middle] / UNITS];
      }
      return null;
    },
  };
}
