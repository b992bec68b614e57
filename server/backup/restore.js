import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { OperatorError } from '../operatorError.js';
import { databaseOf, DUMP_NAMES } from './databases.js';
import {
  CHECKSUMS,
  checksumOf,
  COPIES_AT_ONCE,
  fillEmptyFolder,
  ifMissing,
  readMedia,
  syncFolders,
  writeMedia,
} from './folders.js';
import { restoreMap } from './map.js';

// The name becomes a path, so it may only be one that a backup writes.
const LISTED_FILE =
  /^(?<checksum>[0-9a-f]{64}) {2}(?<name>dispatch\.\w+|media\/[0-9a-f]{2}\/[^/\\]+|map\/[0-9a-f-]{36}(\/\w[\w.-]*)+)$/;

const WHERE_TO_RESTORE = {
  SQLite: 'Unset DATABASE_URL',
  PostgreSQL: 'Set DATABASE_URL to an empty database',
};

/** Gives the checked `dump` file and the `media` and `map` entries, `{name, checksum}`, of a whole backup. */
async function openBackup(folder, database) {
  const list = await readFile(path.join(folder, CHECKSUMS), 'utf8').catch(ifMissing(null));
  if (list === null) {
    throw new OperatorError(`${folder} has no ${CHECKSUMS}: it is not a backup, or was never finished.`);
  }
  const damaged = (name) => new OperatorError(`${path.join(folder, name)} is damaged. Use another backup.`);
  const [first, ...files] = list
    .trimEnd()
    .split('\n')
    .map((line) => LISTED_FILE.exec(line)?.groups);
  const kind = Object.keys(DUMP_NAMES).find((each) => DUMP_NAMES[each] === first?.name);
  const [media, map] = ['media/', 'map/'].map((part) => files.filter((file) => file?.name.startsWith(part)));
  if (!kind || media.length + map.length < files.length) throw damaged(CHECKSUMS);
  if (kind !== database.kind) {
    throw new OperatorError(`This is a backup of ${kind}. ${WHERE_TO_RESTORE[kind]} to restore it.`);
  }
  const dump = path.join(folder, first.name);
  if ((await checksumOf(dump).catch(ifMissing(null))) !== first.checksum) throw damaged(first.name);
  return { dump, media, map };
}

/** The database comes last and all at once, so that an interrupted restore leaves none to serve. */
export async function restore(config, folder) {
  const database = databaseOf(config);
  const { dump, media, map } = await openBackup(folder, database);
  await database.assertReadyToFill();

  // One spoilt photo must not keep a firm from everything else.
  const lost = [];
  async function copy({ name, checksum }) {
    const file = await readMedia(folder, name);
    if (file?.checksum === checksum) await writeMedia(config.dataDir, name, file.bytes);
    else lost.push(name);
  }

  let mapIsWhole;
  await fillEmptyFolder(config.dataDir, 'Set DATA_DIR to a new folder to restore into.', async () => {
    await Readable.from(media).forEach(copy, COPIES_AT_ONCE);
    mapIsWhole = await restoreMap(folder, config.dataDir, map);
    await syncFolders(config.dataDir);
    await database.load(dump);
  });
  return { copied: media.length - lost.length, lost: mapIsWhole ? lost : ['the map', ...lost] };
}
