import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { createClock } from '../clock.js';
import { loadConfig } from '../config.js';
import { Client } from '../db/postgres.js';
import { startServer } from '../serve.js';
import { addStandInRoutes } from '../stand-in/standIn.js';
import { createClient } from './client.js';
import { createOrg } from './fixtures.js';

const { TEST_DATABASE_URL, TEST_DATABASE_TEMPLATE } = process.env;

/** For `describe` or `test`: skips, and says why, when there is no PostgreSQL. */
export const NEEDS_POSTGRES = { skip: !TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

export async function runOnPostgres(statement) {
  const client = new Client({ connectionString: TEST_DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database: `{env, remove}`. `env` suits `loadConfig` and a spawned command alike. */
export async function createStorage(database, template = 'default') {
  const env = { DATA_DIR: await mkdtemp(path.join(tmpdir(), 'dispatch-test-')), DATABASE_URL: '' };
  const name = `dispatch_test_${randomUUID().replaceAll('-', '')}`;
  if (database === 'PostgreSQL') {
    await runOnPostgres(`create database ${name} template ${template}`);
    env.DATABASE_URL = Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href;
  }
  return {
    env,
    name,
    async remove() {
      if (env.DATABASE_URL) await runOnPostgres(`drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}

/** Fills `server` with a running server, which has the stand-in routes and no rate limits unless `overrides` say. */
async function run(server, storage, overrides) {
  const clock = overrides?.clock ?? createClock();
  const settings = loadConfig({
    ...storage.env,
    PORT: '0',
    RATE_LIMITS: 'off',
    LOG_LEVEL: 'error',
    WEBHOOK_ALLOW: '127.0.0.1',
  });
  const config = { ...settings, cheapPasswords: true, clock, ...overrides };
  const start = async () => Object.assign(server, await startServer(config, addStandInRoutes));
  await start();
  return Object.assign(server, {
    clock,
    config,
    storage,
    guest: createClient(server),
    createOrg: (options) => createOrg(server, options),
    /** Clients follow it to its new port. */
    restart: () => server.close().then(start),
    /** Another server on the same PostgreSQL, folder and clock. The test closes it. */
    startPeer: () => run({}, storage, { ...overrides, clock }),
  });
}

/** Gives the enclosing suite a server of its own, ready once its tests start. */
export function suiteServer(database, overrides) {
  const server = { database };
  before(async () => run(server, await createStorage(database, TEST_DATABASE_TEMPLATE), overrides));
  after(async () => {
    await server.close();
    await server.storage.remove();
  });
  return server;
}

/**
 * Runs a suite on SQLite and on PostgreSQL. `overrides` are fields of the config.
 *
 *     onBothDatabases('tasks', (server) => {
 *       test('a driver accepts', async () => {
 *         const org = await server.createOrg();
 *         const driver = await org.addDriver();
 *         const task = await org.taskFor(driver);
 *         await driver.post(`/tasks/${task.id}/accept`, { version: task.version });
 *       });
 *     });
 */
export function onBothDatabases(name, suite, overrides) {
  describe(`${name}, on SQLite`, () => suite(suiteServer('SQLite', overrides)));
  describe(`${name}, on PostgreSQL`, NEEDS_POSTGRES, () => suite(suiteServer('PostgreSQL', overrides)));
}
