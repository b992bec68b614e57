import { gap, isClosed, joinLines, lengthOf, stretchesOf, withHoles } from '../shapes.js';
import { createNodeStore } from './nodeStore.js';
import { withExtract } from './readExtract.js';

const AREA_RELATIONS = ['multipolygon', 'boundary'];
// An extract cuts shapes at its edge. One that is still mostly there is closed with a straight line.
const WIDEST_GAP = 0.25;

const isLine = (tags) =>
  tags.area !== 'yes' &&
  Boolean(
    tags.highway ||
    (tags.railway && !tags.building) ||
    tags['addr:interpolation'] ||
    tags.natural === 'coastline' ||
    (tags.waterway && !['riverbank', 'dock'].includes(tags.waterway)),
  );

const ringsOf = (lines) =>
  joinLines(lines)
    .filter((line) => line.length > 2 && gap(line[0], line.at(-1)) <= WIDEST_GAP * lengthOf(line))
    .map((line) => (isClosed(line) ? line : [...line, line[0]]));

function wayGeometry({ refs, tags }, points) {
  return refs[0] !== refs.at(-1) || isLine(tags)
    ? { type: 'MultiLineString', coordinates: stretchesOf(points, Boolean) }
    : { type: 'MultiPolygon', coordinates: ringsOf([points.filter(Boolean)]).map((ring) => [ring]) };
}

function relationGeometry({ members }, lineOf) {
  const rings = (inner) =>
    ringsOf(
      members
        .filter(({ type, role }) => type === 'way' && (role === 'inner') === inner)
        .map(({ ref }) => lineOf(ref))
        .filter((line) => line.length > 1),
    );
  return { type: 'MultiPolygon', coordinates: withHoles(rings(false), rings(true)) };
}

/**
 * Calls `onFeature` with each tagged object of an extract and its GeoJSON `geometry`: a Point, MultiLineString
 * or MultiPolygon. Relations that are no area go to `onRelation`. The file may be in any order.
 */
export const readFeatures = (file, { onFeature, onRelation, progress }) =>
  withExtract(file, async ({ blocks, objectsIn }) => {
    const nodes = createNodeStore();
    const blocksWithWays = new Set();
    const blocksWithAreas = new Set();
    const memberRefs = new Map();
    const isArea = ({ type, tags }) => type === 'relation' && AREA_RELATIONS.includes(tags?.type);

    function emit(object, geometry) {
      if (geometry.coordinates.length > 0) onFeature(Object.assign(object, { geometry }));
    }
    async function pass(chosen, [from, to], visit) {
      for (const [index, block] of chosen.entries()) {
        for (const object of await objectsIn(block)) visit(object, block);
        progress(from + ((to - from) * (index + 1)) / chosen.length);
      }
    }

    await pass(blocks, [0, 0.25], (object, block) => {
      if (object.type === 'node') {
        nodes.add(object);
        if (object.tags) emit(object, { type: 'Point', coordinates: [object.lon, object.lat] });
      } else if (object.type === 'way') blocksWithWays.add(block);
      else if (isArea(object)) {
        blocksWithAreas.add(block);
        for (const { type, ref } of object.members) if (type === 'way') memberRefs.set(ref, null);
      } else if (object.tags) onRelation(object);
    });

    await pass([...blocksWithWays], [0.25, 0.9], (way) => {
      if (way.type !== 'way') return;
      if (memberRefs.has(way.id)) memberRefs.set(way.id, Float64Array.from(way.refs));
      if (way.tags) emit(way, wayGeometry(way, way.refs.map(nodes.pointOf)));
    });

    const lineOf = (id) => Array.from(memberRefs.get(id) ?? [], nodes.pointOf).filter(Boolean);
    await pass([...blocksWithAreas], [0.9, 1], (relation) => {
      if (isArea(relation)) emit(relation, relationGeometry(relation, lineOf));
    });
  });
