// `node server/test/releases/write.js` keeps what this checkout stores, in a folder named after its version.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { STATUSES } from '../../../domain/tasks/statuses.js';
import { ROOT, run } from '../../../scripts/run.js';
import { MINUTE } from '../../clock.js';
import { sqliteFile } from '../../db/sqlite.js';
import { startServer } from '../../serve.js';
import { addStandInRoutes } from '../../stand-in/standIn.js';
import { runCommand } from '../command.js';
import { createStorage } from '../harness.js';
import { clientsOf, recordReplies } from './replies.js';
import { configOf, FILES, FOLDER, RELEASES } from './stored.js';
import { ADDRESS_FILE, playWorkingDay } from './workingDay.js';

// Long past, so that a test which leans on the real date fails at once and not years later.
const MORNING = Date.parse('2025-03-11T08:00:00Z');

const { version } = JSON.parse(await readFile(path.join(ROOT, 'package.json')));
const output = path.join(FOLDER, version);

// Ids hold the time too, so the whole process follows this clock.
const realNow = Date.now;
let offsetMs = 0;
Date.now = () => realNow() + offsetMs;
const clock = { now: Date.now, advance: (ms) => (offsetMs += ms) };

async function command(storage, ...args) {
  const { code, stdout, stderr } = await runCommand(args, storage.env);
  assert.equal(code, 0, stderr);
  return stdout;
}

async function writeDevice({ url }, day) {
  const folder = path.join(ROOT, 'app/test/releases', version);
  await run('npx', ['jest', '-i', '--config', 'test/releases/write.config.js'], {
    cwd: path.join(ROOT, 'app'),
    env: { WORKING_DAY: JSON.stringify({ folder, url, offsetMs, people: day.people, tasks: day.tasks }) },
  });
  // The phone's time ran on while it was out of signal.
  clock.advance(10 * MINUTE);
}

async function assertOneOfEverything(server, day) {
  const { db } = server.app;
  for (const { name } of await db.introspection.getTables()) {
    // It has rows only for some days after a wrong clock.
    if (name === 'positions_ahead') continue;
    const row = await db.selectFrom(name).selectAll().executeTakeFirst();
    assert.ok(row, `workingDay.js leaves the table ${name} empty`);
  }
  const { items } = await clientsOf(server, day).admin.get('/tasks');
  assert.deepEqual(new Set(items.map(({ status }) => status)), new Set(STATUSES));
}

async function fill(storage, database) {
  const addresses = path.join(storage.env.DATA_DIR, 'addresses.csv');
  await writeFile(addresses, ADDRESS_FILE);
  await command(storage, 'import-addresses', addresses);

  const server = { ...(await startServer(configOf(storage, clock), addStandInRoutes)), clock };
  try {
    const day = await playWorkingDay(server);
    if (database === 'SQLite') await writeDevice(server, day);
    await assertOneOfEverything(server, day);
    const replies = await recordReplies(server, day);
    const demoRequests = JSON.parse(await command(storage, 'demo-requests', '--json'));
    return { ...day, replies, demoRequests, stoppedAt: clock.now() };
  } finally {
    await server.close();
  }
}

/** Plain statements: no command of psql's own, and no setting that PostgreSQL 15 lacks. */
const dump = (databaseUrl) =>
  execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], {
    maxBuffer: Infinity,
  })
    .toString()
    .replace(/^(\\(un)?restrict|SET transaction_timeout) .*\n/gm, '');

assert.ok(process.env.TEST_DATABASE_URL, 'Set TEST_DATABASE_URL, for a role that may create databases.');
assert.ok(!RELEASES.includes(version), `${output} exists, and what a release wrote is never replaced.`);
clock.advance(MORNING - clock.now());
for (const [database, files] of Object.entries(FILES)) {
  const storage = await createStorage(database);
  const { DATA_DIR, DATABASE_URL } = storage.env;
  try {
    const record = await fill(storage, database);
    const data = DATABASE_URL ? dump(DATABASE_URL) : await readFile(sqliteFile(DATA_DIR));
    await mkdir(output, { recursive: true });
    await writeFile(path.join(output, files.data), gzipSync(data));
    await writeFile(path.join(output, files.record), gzipSync(JSON.stringify(record)));
    await cp(path.join(DATA_DIR, 'media'), path.join(output, 'media'), { recursive: true });
  } finally {
    await storage.remove();
  }
}
