import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { NO_VALHALLA, roadsFolder, valhallaProgram } from './valhalla.js';

const NOT_BUILT =
  'The roads of this file could not be prepared. ' +
  'It may have none for cars, need sorting with osmium sort, or be too large for the server’s memory or disk.';
// The builder tells a file's format by its name, and splits names at commas.
const PLAIN_NAME = 'extract.osm.pbf';

/** The path of Valhalla's builder, or null if it is missing or does not run here. */
export async function findBuilder() {
  try {
    const program = valhallaProgram('valhalla_build_tiles');
    await promisify(execFile)(program, ['--version']);
    return program;
  } catch {
    return null;
  }
}

const buildConfig = (folder, drivesOnLeft) => ({
  logging: { type: '' },
  mjolnir: {
    tile_dir: roadsFolder(folder),
    concurrency: 1,
    include_bicycle: false,
    include_pedestrian: false,
    // The side decides how a roundabout's exits are counted. Valhalla takes it from a database of countries, which
    // a region's extract cannot fill. Told to use one that is missing it drives on the left, and else on the right.
    data_processing: { use_admin_db: Boolean(drivesOnLeft) },
  },
});

/** The import's step that makes the road network. Without one the map is still of use, so it refuses nothing. */
export async function buildRoads({ file, folder, scratch, found }) {
  const program = await findBuilder();
  if (!program) return { roads: false, roadsProblem: NO_VALHALLA };

  await symlink(file, path.join(scratch, PLAIN_NAME));
  const config = JSON.stringify(buildConfig(path.resolve(folder), found.drivesOnLeft));
  const builder = spawn(program, ['--inline-config', config, PLAIN_NAME], { cwd: scratch, stdio: 'ignore' });
  // A cancelled import must not leave the builder running.
  const quit = () => process.exit(1);
  process.once('exit', () => builder.kill('SIGKILL')).once('SIGTERM', quit);
  const [code] = await once(builder, 'exit');
  process.off('SIGTERM', quit);
  if (code === 0) return { roads: true };
  await rm(roadsFolder(folder), { recursive: true, force: true });
  return { roads: false, roadsProblem: NOT_BUILT };
}
