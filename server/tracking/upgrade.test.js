import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Kysely } from 'kysely';
import { DEPOT } from '../../domain/tracking/journeys.fixture.js';
import { advanceMarker, NO_MARKER } from '../../domain/tracking/marker.js';
import { loadConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { postgresDialect } from '../db/postgres.js';
import { sqliteDialect } from '../db/sqlite.js';
import { withStore } from '../db/store.js';
import { createStorage, NEEDS_POSTGRES } from '../test/harness.js';
import { fixesBetween, storeFixes } from './fixes.js';
import { lockMarkers, saveMarkers, toMarker } from './markers.js';

const fixAt = (at) => ({ at, ...DEPOT, accuracyM: 8, speedKmh: null });
const OLD_FIXES = [1000, 2000].map(fixAt);
const MARKER = OLD_FIXES.reduce(advanceMarker, NO_MARKER);
// A driver whose fixes were all too inaccurate had no row in `markers`.
const DRIVERS = ['marked', 'unmarked'];

async function writeOldDatabase(config) {
  const db = new Kysely({ dialect: await (config.databaseUrl ? postgresDialect : sqliteDialect)(config) });
  await migrate(db, { upTo: 6 });
  const driver = { orgId: 'firm', role: 'driver', groupIds: '[]', pushEnabled: 1, active: 1, createdAt: 0 };
  const tables = {
    orgs: { id: 'firm', name: 'Firm', timeZone: 'UTC', createdAt: 0 },
    users: DRIVERS.map((id) => ({ ...driver, id, email: `${id}@example.com`, displayName: id })),
    positions: DRIVERS.flatMap((userId) => OLD_FIXES.map((fix) => ({ userId, ...fix }))),
    markers: { userId: 'marked', marker: JSON.stringify(MARKER), fixAt: MARKER.fix.at },
  };
  for (const [table, values] of Object.entries(tables)) await db.insertInto(table).values(values).execute();
  await db.destroy();
}

for (const [database, needs] of Object.entries({ SQLite: {}, PostgreSQL: NEEDS_POSTGRES })) {
  test(`fixes and markers of migrations 001 to 006 open whole, on ${database}`, needs, async (t) => {
    const storage = await createStorage(database);
    t.after(storage.remove);
    const config = loadConfig(storage.env);
    await writeOldDatabase(config);

    await withStore(config, async ({ db, write }) => {
      const storeForBoth = (fix) =>
        write(async (trx) => {
          const rows = [...(await lockMarkers(trx, DRIVERS)).values()];
          assert.deepEqual(
            rows.map((row) => toMarker(row.marker)),
            [MARKER, NO_MARKER],
          );
          const reports = rows.map((row) => ({ row, fixes: [fix] }));
          return storeFixes(trx, reports).finally(() => saveMarkers(trx, rows, 0));
        });
      assert.equal(await storeForBoth(OLD_FIXES[1]), 0);
      assert.equal(await storeForBoth(fixAt(3000)), 2);
      for (const id of DRIVERS) {
        assert.deepEqual(await fixesBetween(db, id, 0, 3000), [...OLD_FIXES, fixAt(3000)]);
      }
    });
  });
}
