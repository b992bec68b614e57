// Each folder here holds fictional data as the release of that number stored it. write.js adds one.
import { readdirSync, readFileSync } from 'node:fs';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { createClock } from '../../clock.js';
import { loadConfig } from '../../config.js';
import { Client } from '../../db/postgres.js';
import { startServer } from '../../serve.js';
import { createStorage } from '../harness.js';

export const FOLDER = fileURLToPath(new URL('.', import.meta.url));
export const RELEASES = readdirSync(FOLDER).filter((name) => /^\d/.test(name));

export const FILES = {
  SQLite: { data: 'sqlite.db.gz', record: 'sqlite.json.gz' },
  PostgreSQL: { data: 'postgres.sql.gz', record: 'postgres.json.gz' },
};

export const configOf = (storage, clock) => ({
  ...loadConfig({ ...storage.env, PORT: '0', RATE_LIMITS: 'off', LOG_LEVEL: 'error' }),
  clock,
});

async function loadDump(connectionString, dump) {
  const client = new Client({ connectionString });
  await client.connect();
  await client.query(dump.toString()).finally(() => client.end());
}

/** The one reply that an upgrade changes: a task that a reviewed proof completed is dated from the capture. */
function withReviewedFinishes(record) {
  let replies = JSON.stringify(record.replies);
  for (const { body: pod } of record.replies.filter(
    ({ body }) => body.state === 'accepted' && body.reviewedAt,
  ))
    replies = replies.replaceAll(`"finishedAt":"${pod.reviewedAt}"`, `"finishedAt":"${pod.capturedAt}"`);
  return { ...record, replies: JSON.parse(replies) };
}

/** Puts what `release` stored on one of the databases in the storage of `env`, and gives its record. */
export async function storeRelease(release, database, env) {
  const read = (part) => gunzipSync(readFileSync(path.join(FOLDER, release, FILES[database][part])));
  await cp(path.join(FOLDER, release, 'media'), path.join(env.DATA_DIR, 'media'), { recursive: true });
  if (database === 'PostgreSQL') await loadDump(env.DATABASE_URL, read('data'));
  else await writeFile(path.join(env.DATA_DIR, 'dispatch.sqlite'), read('data'));
  return withReviewedFinishes(JSON.parse(read('record')));
}

/** Its clock goes on from where the release stopped, so no token, task or fix ever grows old. */
export async function serveStored(storage, record) {
  const clock = createClock();
  clock.advance(record.stoppedAt - clock.now());
  return { ...(await startServer(configOf(storage, clock))), clock };
}

/** Starts today's server on a copy of what `release` stored, and gives `{app, url, clock, env, record, stop}`. */
export async function upgradeFrom(release, database) {
  const storage = await createStorage(database);
  const { env } = storage;
  try {
    const record = await storeRelease(release, database, env);
    const { app, url, clock, close } = await serveStored(storage, record);
    return { app, url, clock, env, record, stop: () => close().finally(storage.remove) };
  } catch (error) {
    await storage.remove();
    throw error;
  }
}
