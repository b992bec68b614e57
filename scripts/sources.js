import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { ROOT } from './run.js';

const NOT_SOURCE = /^(node_modules|test|android|ios|\..*|.*\.test\.js)$/;

async function filesIn(folder) {
  const entries = (await fs.readdir(folder, { withFileTypes: true })).filter(
    ({ name }) => !NOT_SOURCE.test(name),
  );
  const nested = entries.map((entry) => {
    const file = path.join(folder, entry.name);
    return entry.isDirectory() ? filesIn(file) : file;
  });
  return (await Promise.all(nested)).flat().sort();
}

async function hashOfSources() {
  const hash = createHash('sha256');
  const sources = [...(await filesIn(path.join(ROOT, 'app'))), ...(await filesIn(path.join(ROOT, 'domain')))];
  for (const file of [...sources, path.join(ROOT, 'package-lock.json')]) {
    hash.update(path.relative(ROOT, file)).update(await fs.readFile(file));
  }
  return hash.digest('hex');
}

/** Calls `build(hash)` unless the file `stamp` says that it has succeeded on these very sources of the app. */
export async function buildIfStale(stamp, build) {
  const hash = await hashOfSources();
  if (existsSync(stamp) && (await fs.readFile(stamp, 'utf8')) === hash) return;
  await build(hash);
  await fs.writeFile(stamp, hash);
}
