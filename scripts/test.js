// `npm test [part...]`: installs what is missing, then runs every part, or those named.
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { buildWebIfStale } from './build-web.js';
import { expo } from './expo.js';
import { installIfMissing } from './install.js';
import { allEnded, ROOMY_HEAP, ROOT, run } from './run.js';

const testsIn = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true })
      .filter((name) => name.endsWith('.test.js'))
      .map((name) => path.join(folder, name)),
  );

const nodeTests = (files, atOnce, env) =>
  run(process.execPath, ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`, ...files], {
    env,
  });

const CORES = availableParallelism();

async function withPostgres(work) {
  if (process.env.TEST_DATABASE_URL) return work({});
  const { startPostgres } = await import('../server/test/postgres.js');
  const postgres = await startPostgres();
  if (postgres) return work({ TEST_DATABASE_URL: postgres.url }).finally(postgres.stop);
  const missing = 'PostgreSQL is not installed and TEST_DATABASE_URL is not set';
  if (process.env.REQUIRE_POSTGRES) throw new Error(`${missing}.`);
  await work({});
  console.log(`${missing}, so its tests were skipped.`);
}

function exportBundle(platform) {
  const output = mkdtempSync(path.join(tmpdir(), 'dispatch-bundle-'));
  // Hermes' compiler ships no Linux build for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  return expo(['export', '--platform', platform, '--output-dir', output, ...bytecode]).finally(() =>
    rmSync(output, { recursive: true, force: true }),
  );
}

const PARTS = {
  lint: () =>
    allEnded([
      run('npx', ['eslint', '--max-warnings=0', '.'], { env: ROOMY_HEAP }),
      run('npx', ['prettier', '--check', '--log-level=warn', '**/*.js']),
    ]),

  server: () => withPostgres((env) => nodeTests(testsIn('domain', 'server'), CORES, env)),

  phone: () => run('npx', ['jest', `--maxWorkers=${CORES}`], { cwd: path.join(ROOT, 'app') }),

  bundles: () => allEnded(['ios', 'android'].map(exportBundle)),

  async browser() {
    await (await import('./chromium.js')).installChromiumIfMissing();
    await buildWebIfStale();
    await nodeTests(testsIn('e2e'), Math.max(2, CORES - 1));
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS);
if (!chosen.every((name) => name in PARTS)) {
  console.error(`Usage: npm test [part...]\nThe parts are: ${Object.keys(PARTS).join(', ')}.`);
  process.exit(chosen.includes('--help') ? 0 : 2);
}

await installIfMissing(ROOT, chosen.includes('browser') ? buildWebIfStale : undefined).catch(
  ({ message }) => {
    console.error(message);
    process.exit(1);
  },
);
const results = [];
for (const name of chosen) {
  console.log(`\n== ${name} ==`);
  const began = Date.now();
  const outcome = await PARTS[name]().then(
    () => 'passed',
    (error) => `FAILED: ${error.message}`,
  );
  if (outcome !== 'passed') process.exitCode = 1;
  results.push(`${name}: ${outcome} (${Math.round((Date.now() - began) / 1000)} s)`);
}
console.log(`\n${results.join('\n')}`);
