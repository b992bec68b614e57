import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { Kysely } from 'kysely';
import { canReadTask } from '../../domain/accounts/access.js';
import { byWindow, taskMatcher } from '../../domain/tasks/filters.js';
import { FINISHED_STATUSES, PRIORITIES } from '../../domain/tasks/statuses.js';
import { DAY, HOUR, MINUTE, SECOND, toIso, toMs } from '../clock.js';
import { loadConfig } from '../config.js';
import { migrate } from '../db/migrate.js';
import { rebuildSearchIndex } from '../db/migrations/009-trigram-search.js';
import { postgresDialect } from '../db/postgres.js';
import { sqliteDialect } from '../db/sqlite.js';
import { openStore } from '../db/store.js';
import { createStorage, NEEDS_POSTGRES } from '../test/harness.js';
import { HISTORY, listTasks, TASKS } from './lists.js';
import { toRow, toTask, writeTask } from './rows.js';
import { FEW_MATCHES, searchCandidates } from './searchIndex.js';

const sample = (arbitrary, numRuns, seed = 7) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });
const oneOf = (values) => fc.constantFrom(...values);
const rarely = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, arbitrary);
const steps = (min, max, size) => fc.integer({ min, max }).map((count) => count * size);

const START = Date.UTC(2026, 0);
const DRIVERS = ['ann', 'bob', 'cy'];
const WORDS = [
  ...['Müller', 'Miller', 'Mill', 'Straße', 'Corner', 'Bakery', '東京商店', 'Пекарня', '🚚', '🚚🚲🚚x'],
  ...['100%', 'a_b\\c', '"Joe"', "O'Neil", '[a]*?', 'NOT', 'a:b^(c'],
];
const PHONES = ['087 123 4567', '+353 (0)87 123-4567', '01/2345'];
const ZONES = ['UTC', 'America/St_Johns', 'Asia/Kathmandu', 'Pacific/Auckland', 'Europe/Dublin'];
const CENTRES = [
  { lat: 53.35, lng: -6.26 },
  { lat: 0, lng: 0 },
  { lat: -16.8, lng: 180 },
  { lat: 89.7, lng: 10 },
];

const place = fc
  .tuple(oneOf(CENTRES), steps(-100, 100, 0.001), steps(-100, 100, 0.001))
  .map(([{ lat, lng }, north, east]) => ({ lat: lat + north, lng: ((lng + east + 540) % 360) - 180 }));
const time = steps(0, 300 * 24 * 12, 5 * MINUTE).map((ms) => START + ms);

const finishedTask = fc
  .record({
    id: fc.uuid(),
    orgId: oneOf(['firm', 'firm', 'firm', 'other']),
    title: fc.subarray(WORDS, { maxLength: 4 }).map((words) => words.join(' ')),
    customerName: steps(1000, 1200, 1).map(String),
    customerPhone: oneOf([...PHONES, null]),
    status: oneOf(FINISHED_STATUSES),
    priority: oneOf(PRIORITIES),
    assigneeId: oneOf([...DRIVERS, null]),
    place,
    // Some share a millisecond.
    end: fc.oneof(
      time,
      steps(0, 20, 10 * SECOND).map((ms) => START + ms),
    ),
    early: oneOf([0, 0, 0, 35 * MINUTE, 3 * HOUR, -2 * DAY, 2 * DAY, 2 * DAY + 1, 40 * DAY, 25_000 * DAY]),
    length: oneOf([0, HOUR, 2 * DAY, 3 * DAY, 30 * DAY]),
  })
  .map(({ place: point, end, early, length, ...fields }) => ({
    ...{ ...fields, ...point, address: 'Depot', attempt: 1, needsAction: false, groupId: null },
    windowStart: toIso(end - early),
    windowEnd: toIso(end - early + length),
    finishedAt: toIso(end),
    ...(!fields.assigneeId && { status: 'expired' }),
  }))
  .map((task) => toTask({ task: JSON.stringify({ ...task, stock: [] }) }));

const clockTime = (minutes) => toIso(minutes * MINUTE).slice(11, 16);
const partOfWord = fc
  .tuple(oneOf([...WORDS, '1100', 'nobody']), fc.nat(1), fc.integer({ min: 1, max: 6 }))
  .map(([word, start, length]) => [...word].slice(start, start + length).join(''));

const anyQuery = fc
  .tuple(
    rarely(fc.record({ status: fc.subarray(FINISHED_STATUSES, { minLength: 1 }) })),
    rarely(fc.record({ priority: fc.subarray(PRIORITIES, { minLength: 1 }) })),
    rarely(fc.record({ assigneeId: oneOf(DRIVERS) })),
    rarely(fc.record({ weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }) })),
    rarely(fc.record({ near: place, maxKm: oneOf([2, 9, 60, 700, 9000, 30_000]) })),
    fc.record({ timeZone: oneOf(ZONES) }),
    fc.record({ q: fc.array(partOfWord, { maxLength: 2 }).map((words) => words.join(' ')) }),
    rarely(
      fc.tuple(steps(0, 287, 5), oneOf([0, 20, 100, 900])).map(([first, length]) => ({
        timeFrom: clockTime(first),
        timeTo: clockTime(first + length),
      })),
    ),
    rarely(
      fc
        .tuple(time, oneOf([-DAY, HOUR, 20 * DAY, 200 * DAY]))
        .map(([from, length]) => ({ from: toIso(from), to: toIso(from + length) })),
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

/** Writes tasks into a database that has had migrations 001 to 008. `edits` were made after they finished. */
async function writeOldDatabase(config, tasks, edits) {
  const db = new Kysely({ dialect: await (config.databaseUrl ? postgresDialect : sqliteDialect)(config) });
  await migrate(db, { upTo: 8 });
  const toOldRow = (task) => ({ ...toRow({ ...task, customerPhone: null }), task: JSON.stringify(task) });
  const rows = tasks.map(toOldRow);
  const tables = {
    orgs: ['firm', 'other'].map((id) => ({ id, name: id, timeZone: 'UTC', createdAt: 0 })),
    tasks: tasks.map((task) => toOldRow({ ...task, ...edits })),
    assignments: rows.map(({ id, assigneeId, groupId, needsAction, expiresAt, ...listed }) => ({
      ...listed,
      ...{ id: `${id} 1 ${assigneeId ?? ''}`, taskId: id, attempt: 1, driverId: assigneeId },
    })),
  };
  for (const [table, values] of Object.entries(tables)) await db.insertInto(table).values(values).execute();
  await db.destroy();
}

const DISPATCHER = { id: 'desk', orgId: 'firm', role: 'dispatcher', groupIds: [] };
const DRIVER = { ...DISPATCHER, id: DRIVERS[0], role: 'driver' };

const newestFirst = (a, b) => toMs(b.finishedAt) - toMs(a.finishedAt) || (a.id < b.id ? 1 : -1);

async function everyPage(db, list, user, query) {
  const items = [];
  let cursor;
  do {
    const page = await listTasks(db, list, user, { ...query, limit: 40, cursor });
    // As a client gets them, without the fields that these sparse tasks lack.
    items.push(...JSON.parse(JSON.stringify(page.items)));
    cursor = page.next;
  } while (cursor);
  return items;
}

async function assertAnswers(db, tasks, queries) {
  for (const [index, query] of queries.entries()) {
    const user = index % 3 === 2 ? DRIVER : DISPATCHER;
    const expected = tasks.filter((task) => canReadTask(user, task)).filter(taskMatcher(query));
    const label = JSON.stringify(query);
    assert.deepEqual(await everyPage(db, HISTORY, user, query), expected.sort(newestFirst), label);
    assert.deepEqual(await everyPage(db, TASKS, user, query), expected.sort(byWindow), label);
  }
}

const ownTasks = (count, fields) =>
  sample(finishedTask, count, 9).map((task) => ({ ...task, orgId: 'firm', ...fields }));

for (const database of ['SQLite', 'PostgreSQL']) {
  async function upgradedStore(t, tasks, edits) {
    const storage = await createStorage(database);
    const config = loadConfig(storage.env);
    await writeOldDatabase(config, tasks, edits);
    const store = await openStore(config);
    t.after(() => store.close().then(storage.remove));
    const save = (before, task) => store.write((trx) => writeTask(trx, before, task, START));
    return { ...store, save };
  }

  describe(`the search index, on ${database}`, database === 'SQLite' ? {} : NEEDS_POSTGRES, () => {
    test('both lists agree with the domain’s rule, for tasks from before the upgrade and after', async (t) => {
      const [old, later] = [sample(finishedTask, 300), sample(finishedTask, 100, 8)];
      const { db, save } = await upgradedStore(t, old);
      await Promise.all(later.map((task) => save(null, task)));
      const searches = ['', 'depot', 'strasse', ...WORDS, ...PHONES].flatMap((q) => [{ q }, { q }]);
      await assertAnswers(db, [...old, ...later], [...searches, ...sample(anyQuery, 80)]);

      const days = sample(time, 20).map((from) => ({ from: toIso(from), to: toIso(from + DAY) }));
      await assertAnswers(db, [...old, ...later], [{ from: days[0].from }, { to: days[0].to }, ...days]);
      for (const query of [{ q: 'nobody' }, { q: 'zq' }, { near: { lat: 40, lng: 40 }, maxKm: 50 }])
        assert.deepEqual(await searchCandidates(db, 'firm', query), []);
    });

    test('History finds an entry as it ended, and the task list as it was last edited', async (t) => {
      const [ended] = ownTasks(1, { status: 'failed', title: 'Flour', priority: 'low' });
      const { db, save } = await upgradedStore(t, [ended], { title: 'Tiles' });
      const renamed = { ...ended, title: 'Tiles' };
      const latest = { ...renamed, priority: 'high' };
      await save(renamed, latest);
      const found = (query) =>
        Promise.all([HISTORY, TASKS].map((list) => everyPage(db, list, DISPATCHER, query)));
      assert.deepEqual(await found({ q: 'flour', priority: ['low'] }), [[ended], []]);
      assert.deepEqual(await found({ q: 'tiles', priority: ['low'] }), [[], []]);
      assert.deepEqual(await found({ q: 'tiles', priority: ['high'] }), [[], [latest]]);

      await save(latest, { ...latest, status: 'completed' });
      assert.deepEqual(
        await searchCandidates(db, 'firm', { priority: ['high'] }),
        [ended.id],
        'no row for a status',
      );
    });

    test('the index follows its rows as they change, and can be rebuilt', async (t) => {
      const [task] = ownTasks(1, { title: 'Flour' });
      const { db, write } = await upgradedStore(t, [task]);
      const found = () => Promise.all(['flour', 'tiles'].map((q) => searchCandidates(db, 'firm', { q })));
      await db.updateTable('task_search').set({ searchText: 'tiles' }).execute();
      assert.deepEqual(await found(), [[], [task.id]]);
      await db.deleteFrom('task_search').execute();
      assert.deepEqual(await found(), [[], []]);
      await write(rebuildSearchIndex);
      assert.deepEqual(await found(), [[task.id], []]);
    });

    test('with too many matches to fetch by id, the lists are walked to the same answers', async (t) => {
      const tasks = ownTasks(60);
      const { db } = await upgradedStore(t, tasks);
      const { id: taskId, orgId, priority, windowStart, lat, lng, searchText } = toRow(tasks[0]);
      const versions = Array(FEW_MATCHES).fill({
        taskId,
        orgId,
        priority,
        windowStart,
        lat,
        lng,
        searchText,
      });
      await db.insertInto('task_search').values(versions).execute();
      const queries = [{ q: 'depot' }, { q: 'd', priority: [priority], near: { lat, lng }, maxKm: 700 }];
      for (const query of queries) assert.equal(await searchCandidates(db, 'firm', query), null);
      await assertAnswers(db, tasks, queries);
    });
  });
}
