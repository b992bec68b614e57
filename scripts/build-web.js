// Builds the browser app into WEB_DIR (web/), unless it was built from these very sources.
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { expo } from './expo.js';
import { ROOT } from './run.js';
import { buildIfStale } from './sources.js';

const WEB_DIR = path.resolve(process.env.WEB_DIR || path.join(ROOT, 'web'));

async function precompress(file) {
  const bytes = await fs.readFile(file);
  // The best quality takes seconds a megabyte, which only the scripts are worth.
  const brotli = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: file.endsWith('.js') ? 11 : 9 } };
  await fs.writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, brotli));
  await fs.writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

async function listFilesInWorker(name, built) {
  const worker = path.join(WEB_DIR, 'offline-worker.js');
  const files = built.filter((file) => /(index\.html|[.-][0-9a-f]{32}\.\w+)$/.test(file));
  const build = { name, files: files.map((file) => file.replaceAll(path.sep, '/')) };
  await fs.writeFile(worker, `self.BUILD = ${JSON.stringify(build)};\n${await fs.readFile(worker)}`);
}

/** See app/device/network/sharedScript.web.js. */
async function postponeSharedScript() {
  const page = path.join(WEB_DIR, 'index.html');
  const html = await fs.readFile(page, 'utf8');
  const [tag, address] = /<script src="([^"]*\/__common-[^"]*)"[^>]*><\/script>/.exec(html);
  const meta = `<meta name="shared-script" content="${address}" />`;
  await fs.writeFile(page, html.replace(tag, '').replace('</head>', `${meta}</head>`));
}

async function buildWeb(sources, output) {
  (output ?? process.stdout).write('Building the browser app. The first time takes a minute or two.\n');
  await expo(['export', '--platform', 'web', '--output-dir', WEB_DIR], { output });
  await postponeSharedScript();
  const built = await fs.readdir(WEB_DIR, { recursive: true });
  await listFilesInWorker(sources, built);
  await Promise.all(
    built
      .filter((name) => /\.(js|css|ttf|wasm)$/.test(name))
      .map((name) => precompress(path.join(WEB_DIR, name))),
  );
}

export const buildWebIfStale = (output) =>
  buildIfStale(path.join(WEB_DIR, '.sources'), (sources) => buildWeb(sources, output));
