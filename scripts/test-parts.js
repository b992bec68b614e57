// The parts of `npm test`. `run(output, files)` prints to the stream `output`, and throws if it fails.
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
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

// One more than there are cores, because these tests also wait.
const NODE_PROCESSES = CORES_A_PART + 1;
// Fixed, so that the same files share a process on every machine.
const SERVER_PROCESSES = 3;

// These move the process's own clock, after which all its ids lie in the future.
const runsLast = (file) => /(clockJumps|erasing)\.test\.js$/.test(file);

async function printInOrder(reports, output) {
  for (const report of reports) for await (const bytes of report) output.write(bytes);
}

/** Deals the files out to a few processes. */
function serverTests(files, { env, output }) {
  const shares = [];
  files
    .toSorted((a, b) => runsLast(a) - runsLast(b))
    .forEach((file, index) => (shares[index % SERVER_PROCESSES] ??= []).push(file));
  const reports = shares.map(() => new PassThrough());
  const runs = shares.map((share, index) =>
    run(process.execPath, ['--test-reporter=spec', 'scripts/test-together.js', ...share], {
      env: { ...ROOMY_HEAP, ...env },
      output: reports[index],
    }).finally(() => reports[index].end()),
  );
  return allEnded([...runs, printInOrder(reports, output)]);
}

function phoneTests(output, files) {
  const screens = files.filter((file) => readFileSync(path.join(ROOT, file), 'utf8').includes("'./harness'"));
  const paths = files.map((file) =>
    screens.includes(file) ? 'test/together.js' : path.relative('app', file),
  );
  // Each load of the app stays behind in its worker.
  const workers = [`--maxWorkers=${CORES_A_PART}`, '--workerIdleMemoryLimit=1200MB'];
  return run('npx', ['jest', ...workers, '--runTestsByPath', ...new Set(paths)], {
    cwd: APP,
    env: { ...ROOMY_HEAP, SCREEN_TESTS: screens.map((file) => path.basename(file)).join() },
    output,
  });
}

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

async function exportBundles(output) {
  const options = ['--output-dir', BUNDLES, '--no-bytecode', '--no-minify'];
  const env = { EXPO_OVERRIDE_METRO_CONFIG: path.join(APP, 'test/build/metro.config.js') };
  await expo(['export', '--platform', 'ios', '--platform', 'android', ...options], { env, output });
  // Hermes' compiler ships no Linux build for Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') return;
  const build = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform];
  const hermesc = path.join(ROOT, 'node_modules/hermes-compiler/hermesc', build, 'hermesc');
  const { fileMetadata } = JSON.parse(readFileSync(path.join(BUNDLES, 'metadata.json')));
  // Expo would also optimise the bytecode, which nothing here runs.
  for (const { bundle } of Object.values(fileMetadata))
    await run(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle], {
      cwd: BUNDLES,
      output,
    });
}

// Server tests often wait, so the two parts that never do come last, and run beside them.
export const PARTS = [
  {
    name: 'browser',
    files: testsIn('e2e'),
    async run(output, files) {
      const { installChromiumIfMissing } = await import('./chromium.js');
      await allEnded([installChromiumIfMissing(output), buildWebIfStale(output)]);
      const options = ['--test', '--test-reporter=spec', `--test-concurrency=${NODE_PROCESSES}`];
      await run(process.execPath, [...options, ...files], { output });
    },
  },
  {
    name: 'phone',
    files: testsIn('app/test'),
    run: phoneTests,
  },
  {
    name: 'server',
    files: testsIn('domain', 'server'),
    run: (output, files) => withPostgres(output, (env) => serverTests(files, { env, output })),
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
