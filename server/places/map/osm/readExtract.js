import { open } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { parse } from 'osm-pbf-parser-node';
import Pbf from 'pbf';
import { MAP_EMPTY, MAP_TOO_LARGE, MAX_MAP_BYTES } from '../../../../domain/places/mapFile.js';
import { OperatorError } from '../../../operatorError.js';

// The format's own limits.
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
/** How many objects the common writers put in each block but the last of a type. */
export const OBJECTS_IN_BLOCK = 8000;

export const NOT_AN_EXTRACT =
  'This is not an OpenStreetMap .osm.pbf file. Download the region in the PBF format, and do not zip it.';
const CUT_OFF = 'The file is cut off. Download it again.';
const DAMAGED = 'The file is damaged. Download it again.';
const HISTORY = 'This file holds the map’s whole history. Download the current map instead.';
const FILE_PROBLEMS = { ENOENT: 'There is no such file.', EACCES: 'It may not be read.' };

export const startsLikeExtract = (bytes) => bytes.toString('latin1', 6, 15) === 'OSMHeader';

function orDamaged(decode) {
  try {
    return decode();
  } catch (cause) {
    throw new OperatorError(DAMAGED, { cause });
  }
}

function readSize(field, header, pbf) {
  if (field === 3) header.size = pbf.readVarint();
}

function readBlob(field, blob, pbf) {
  if (field === 1) blob.bytes = pbf.readBytes();
  if (field === 3) blob.bytes = inflateSync(pbf.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
}

async function readAt(handle, { at, size }) {
  const { bytesRead, buffer } = await handle.read(Buffer.alloc(size), 0, size, at);
  if (bytesRead < size) throw new OperatorError(CUT_OFF);
  return buffer;
}

async function unpack(handle, block) {
  const packed = await readAt(handle, block);
  return orDamaged(() => Buffer.from(new Pbf(packed).readFields(readBlob, {}).bytes));
}

/** Walks the blocks' frames alone, so a cut-off file is refused before any work is done on it. */
async function findBlocks(handle) {
  const file = await handle.stat();
  if (file.isDirectory()) throw new OperatorError('That is a folder.');
  if (file.size === 0) throw new OperatorError(MAP_EMPTY);
  if (file.size > MAX_MAP_BYTES) throw new OperatorError(MAP_TOO_LARGE);
  const start = await readAt(handle, { at: 0, size: Math.min(file.size, 32) });
  if (!startsLikeExtract(start)) throw new OperatorError(NOT_AN_EXTRACT);

  const blocks = [];
  let at = 0;
  while (at < file.size) {
    const headerSize = (await readAt(handle, { at, size: 4 })).readUInt32BE();
    if (headerSize > MAX_HEADER_BYTES) throw new OperatorError(DAMAGED);
    const header = await readAt(handle, { at: at + 4, size: headerSize });
    const { size } = orDamaged(() => new Pbf(header).readFields(readSize, {}));
    if (!(size <= MAX_BLOCK_BYTES)) throw new OperatorError(DAMAGED);
    blocks.push({ at: at + 4 + headerSize, size });
    at += 4 + headerSize + size;
  }
  if (at > file.size) throw new OperatorError(CUT_OFF);
  if ((await unpack(handle, blocks[0])).includes('HistoricalInformation')) throw new OperatorError(HISTORY);
  return blocks.slice(1);
}

// The format has no end mark. Relations come last, so a file that ends on a full block of ways had more to come.
const stopsAmongWays = (last) => last.length === OBJECTS_IN_BLOCK && last.at(-1).type === 'way';

/** Runs `work({blocks, objectsIn})` on a checked `.osm.pbf`. Objects are as `writeExtract` takes them. */
export async function withExtract(file, work) {
  const handle = await open(file).catch((error) => {
    throw FILE_PROBLEMS[error.code] ? new OperatorError(FILE_PROBLEMS[error.code]) : error;
  });
  async function objectsIn(block) {
    const bytes = await unpack(handle, block);
    return orDamaged(() => parse(bytes, {}));
  }
  try {
    const blocks = await findBlocks(handle);
    if (blocks.length > 0 && stopsAmongWays(await objectsIn(blocks.at(-1)))) throw new OperatorError(CUT_OFF);
    return await work({ blocks, objectsIn });
  } finally {
    await handle.close();
  }
}
