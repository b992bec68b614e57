import { constants } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '../../../domain/errors.js';
import { MAP_TOO_LARGE, MAX_MAP_BYTES } from '../../../domain/places/mapFile.js';
import { ifMissing } from '../../backup/folders.js';
import { HOUR } from '../../clock.js';
import { isOpen, jobById } from '../../jobs/queries.js';
import { mapsFolder } from './folders.js';
import { NOT_AN_EXTRACT, startsLikeExtract } from './osm/readExtract.js';

const uploadsFolder = (dataDir) => path.join(mapsFolder(dataDir), 'uploads');
export const uploadPath = (dataDir, id) => path.join(uploadsFolder(dataDir), `${id}.osm.pbf`);

const incomplete = () => new Refusal('media_missing', 'Part of the file has not arrived. Upload it again.');

/** Parts come in order. One that comes again, after a lost reply, is written over itself. */
export async function storePart(dataDir, { id, size, offset }, bytes) {
  if (size > MAX_MAP_BYTES) throw new Refusal('too_large', MAP_TOO_LARGE);
  if (offset + bytes.length > size)
    throw new Refusal('validation', 'The part runs past the end of the file.');
  if (offset === 0 && !startsLikeExtract(bytes)) throw new Refusal('unsupported_media', NOT_AN_EXTRACT);
  await mkdir(uploadsFolder(dataDir), { recursive: true, mode: 0o700 });
  const file = await open(uploadPath(dataDir, id), constants.O_WRONLY | constants.O_CREAT);
  try {
    if ((await file.stat()).size < offset) throw incomplete();
    const { bytesWritten } = await file.write(bytes, 0, bytes.length, offset);
    if (bytesWritten < bytes.length) throw new Refusal('unavailable');
    await file.datasync();
  } finally {
    await file.close();
  }
}

export async function assertWhole(dataDir, { id, size }) {
  const file = await stat(uploadPath(dataDir, id)).catch(ifMissing(null));
  if (file?.size !== size) throw incomplete();
}

export const removeUpload = (dataDir, id) => rm(uploadPath(dataDir, id), { force: true });

export async function removeAbandonedUploads({ db, clock, config: { dataDir } }) {
  for (const name of await readdir(uploadsFolder(dataDir)).catch(ifMissing([]))) {
    const id = path.basename(name, '.osm.pbf');
    const file = await stat(uploadPath(dataDir, id)).catch(ifMissing(null));
    const idle = file && clock.now() - file.mtimeMs > HOUR;
    if (idle && !isOpen(await jobById(db, id))) await removeUpload(dataDir, id);
  }
}
