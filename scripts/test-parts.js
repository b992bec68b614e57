// The parts of `npm test`, longest first. `run(output, files)` prints to the stream `output`, and throws if it fails.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { buildWebIfStale } from './build-web.js';
import { expo } from './expo.js';
import { allEnded, ROOMY_HEAP, ROOT, run } from './run.js';
import { buildIfStale } from './sources.js';

const APP = path.join(ROOT, 'app');
const BUNDLES = path.join(ROOT, '.cache/bundles');

export const PARTS_AT_ONCE = 2;
const CORES_A_PART = Math.ceil(availableParallelism() / PARTS_AT_ONCE);

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => path.join(folder, name)),
  );

// One file more than there are cores, because these tests also wait.
const nodeTests = (files, options) =>
  run(
    process.execPath,
    ['--test', '--test-reporter=spec', `--test-concurrency=${CORES_A_PART + 1}`, ...files],
    options,
  );

async function withPostgres(output, work) {
  const { withTemplate } = await import('../server/test/template.js');
  if (process.env.TEST_DATABASE_URL) return withTemplate(process.env.TEST_DATABASE_URL, work);
  const { startPostgres } = await import('../server/test/postgres.js');
  const postgres = await startPostgres();
  if (postgres) return withTemplate(postgres.url, work).finally(postgres.stop);
  const missing = 'PostgreSQL is not installed and TEST_DATABASE_URL is not set';
  if (process.env.REQUIRE_POSTGRES) throw new Error(`${missing}.`);
  await work({});
  output.write(`${missing}, so its tests were skipped.\n`);
}

function exportBundles(output) {
  // Hermes' compiler ships no Linux build for Arm.
  const noHermes = process.platform === 'linux' && process.arch !== 'x64';
  const options = ['--output-dir', BUNDLES, ...(noHermes ? ['--no-bytecode', '--no-minify'] : [])];
  const env = { EXPO_OVERRIDE_METRO_CONFIG: path.join(APP, 'test/build/metro.config.js') };
  return expo(['export', '--platform', 'ios', '--platform', 'android', ...options], { env, output });
}

export const PARTS = [
  {
    name: 'browser',
    files: testsIn('e2e'),
    async run(output, files) {
      const { installChromiumIfMissing } = await import('./chromium.js');
      await allEnded([installChromiumIfMissing(output), buildWebIfStale(output)]);
      await nodeTests(files, { output });
    },
  },
  {
    name: 'phone',
    files: testsIn('app/test'),
    run(output, files) {
      const paths = files.map((file) => path.relative('app', file));
      // Each file of screen tests leaves 200 MB behind in its worker.
      const workers = [`--maxWorkers=${CORES_A_PART}`, '--workerIdleMemoryLimit=1200MB'];
      return run('npx', ['jest', ...workers, '--runTestsByPath', ...paths], {
        cwd: APP,
        env: ROOMY_HEAP,
        output,
      });
    },
  },
  {
    name: 'server',
    files: testsIn('domain', 'server'),
    run: (output, files) => withPostgres(output, (env) => nodeTests(files, { env, output })),
  },
  {
    name: 'bundles',
    run: (output) => buildIfStale(path.join(BUNDLES, '.sources'), () => exportBundles(output)),
  },
  {
    name: 'lint',
    // ESLint's cache would miss an import that a change to another file has broken.
    run: (output) =>
      allEnded([
        run('npx', ['eslint', '--max-warnings=0', '.'], { env: ROOMY_HEAP, output }),
        run('npx', ['prettier', '--check', '--cache', '--log-level=warn', '**/*.js'], { output }),
      ]),
  },
];
