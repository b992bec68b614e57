// Builds the browser app into WEB_DIR (web/), unless it was built from these very sources.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { expo } from './expo.js';
import { ROOT } from './run.js';

const WEB_DIR = path.resolve(process.env.WEB_DIR || path.join(ROOT, 'web'));
const STAMP = path.join(WEB_DIR, '.sources');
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

async function precompress(file) {
  const bytes = await fs.readFile(file);
  const brotli = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, brotli));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

async function listFilesInWorker(name, built) {
  const worker = path.join(WEB_DIR, 'offline-worker.js');
  const files = built.filter((file) => /(index\.html|[.-][0-9a-f]{32}\.\w+)$/.test(file));
  const build = { name, files: files.map((file) => file.replaceAll(path.sep, '/')) };
  await fs.writeFile(worker, `self.BUILD = ${JSON.stringify(build)};\n${await fs.readFile(worker)}`);
}

export async function buildWebIfStale() {
  const sources = await hashOfSources();
  if (existsSync(STAMP) && (await fs.readFile(STAMP, 'utf8')) === sources) return;
  console.log('Building the browser app. The first time takes a minute or two.');
  await expo(['export', '--platform', 'web', '--output-dir', WEB_DIR]);
  const built = await fs.readdir(WEB_DIR, { recursive: true });
  await listFilesInWorker(sources, built);
  await Promise.all(
    built.filter((name) => /\.(js|css|ttf)$/.test(name)).map((name) => precompress(path.join(WEB_DIR, name))),
  );
  await fs.writeFile(STAMP, sources);
}
