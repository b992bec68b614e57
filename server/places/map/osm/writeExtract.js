import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import { OBJECTS_IN_BLOCK } from './readExtract.js';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const MEMBER_TYPES = ['node', 'way', 'relation'];

const differences = (numbers) => numbers.map((number, index) => number - (numbers[index - 1] ?? 0));

function encode(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function framed(type, bytes) {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, bytes.length);
    pbf.writeBytesField(3, deflateSync(bytes));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(objects) {
  const strings = new Map([['', 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;

  function writeNodes(nodes, pbf) {
    const tagsOf = ({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0];
    pbf.writePackedSVarint(1, differences(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, differences(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, differences(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    pbf.writePackedVarint(10, nodes.flatMap(tagsOf));
  }
  function writeIdAndTags({ id, tags = {} }, pbf) {
    pbf.writeVarintField(1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
    pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
  }
  function writeWay(way, pbf) {
    writeIdAndTags(way, pbf);
    pbf.writePackedSVarint(8, differences(way.refs));
  }
  function writeRelation(relation, pbf) {
    const roles = relation.members.map(({ role }) => indexOf(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    writeIdAndTags(relation, pbf);
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, differences(relation.members.map(({ ref }) => ref)));
    pbf.writePackedVarint(10, types);
  }

  const group = encode((pbf) => {
    if (objects[0].type === 'node') pbf.writeMessage(2, writeNodes, objects);
    else if (objects[0].type === 'way') for (const way of objects) pbf.writeMessage(3, writeWay, way);
    else for (const relation of objects) pbf.writeMessage(4, writeRelation, relation);
  });
  const table = encode((pbf) => strings.forEach((_index, text) => pbf.writeStringField(1, text)));
  const block = encode((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return framed('OSMData', block);
}

function* blocksOf(objects) {
  const header = encode((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield framed('OSMHeader', header);
  const waiting = [];
  for (const object of objects) {
    const typeChanges = waiting.length > 0 && waiting[0].type !== object.type;
    if (typeChanges || waiting.length === OBJECTS_IN_BLOCK) yield dataBlock(waiting.splice(0));
    waiting.push(object);
  }
  if (waiting.length > 0) yield dataBlock(waiting);
}

/**
 * Writes an `.osm.pbf` of `{type, id, tags?}` objects, in the order given. A node also has `lat` and `lon`,
 * a way `refs`, and a relation `members: [{type, ref, role}]`.
 */
export const writeExtract = (file, objects) => pipeline(blocksOf(objects), createWriteStream(file));
