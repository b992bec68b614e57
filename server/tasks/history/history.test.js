import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { Kysely } from 'kysely';
import { canReadTask } from '../../../domain/accounts/access.js';
import { taskMatcher, taskSearchText } from '../../../domain/tasks/filters.js';
import { FINISHED_STATUSES, PRIORITIES } from '../../../domain/tasks/statuses.js';
import { DAY, HOUR, MINUTE, SECOND, toIso, toMs } from '../../clock.js';
import { loadConfig } from '../../config.js';
import { migrate } from '../../db/migrate.js';
import { postgresDialect } from '../../db/postgres.js';
import { sqliteDialect } from '../../db/sqlite.js';
import { openStore } from '../../db/store.js';
import { createStorage, NEEDS_POSTGRES } from '../../test/harness.js';
import { HISTORY, listTasks, TASKS } from '../lists.js';
import { toRow, writeTask } from '../rows.js';
import { runsOfText, searchRow } from '../searchIndex.js';
import { candidateSlots } from './candidates.js';
import { indexHistory } from './indexer.js';
import { addSlot, addStored, blockOf, emptySet, slotAt, SLOTS_A_BLOCK, slotsIn, toStored } from './slots.js';
import { clausesOf, termsOf } from './terms.js';

const sample = (arbitrary, numRuns, seed = 7) => fc.sample(arbitrary, { seed, numRuns, unbiased: true });
const oneOf = (values) => fc.constantFrom(...values);
const rarely = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, arbitrary);
const steps = (min, max, size) => fc.integer({ min, max }).map((count) => count * size);

const START = Date.UTC(2026, 0);
const DRIVERS = ['ann', 'bob', 'cy'];
const WORDS = ['Müller', '100%', 'a_b\\c', '東京商店', 'Corner', 'Bakery', 'Mill', 'Lane', 'Miller', '🚚'];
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
    status: oneOf(FINISHED_STATUSES),
    priority: oneOf(PRIORITIES),
    assigneeId: oneOf([...DRIVERS, null]),
    place,
    // Some share a slot, and some a millisecond.
    end: fc.oneof(
      time,
      steps(0, 20, 10 * SECOND).map((ms) => START + ms),
    ),
    early: oneOf([0, 0, 0, 35 * MINUTE, 3 * HOUR, -2 * DAY, 40 * DAY, 25_000 * DAY]),
    length: oneOf([0, HOUR, 3 * DAY, 30 * DAY]),
  })
  .map(({ place: point, end, early, length, ...fields }) => ({
    ...{ ...fields, ...point, address: 'Depot', attempt: 1, needsAction: false, groupId: null },
    windowStart: toIso(end - early),
    windowEnd: toIso(end - early + length),
    finishedAt: toIso(end),
  }));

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

test('an entry that matches a query has a term of each of its clauses', () => {
  const entries = sample(finishedTask, 300).map((task) => {
    const terms = termsOf({ ...toRow(task), driverId: task.assigneeId });
    return { task, terms: new Set([...terms, ...runsOfText(taskSearchText(task))]) };
  });
  for (const query of sample(anyQuery, 400)) {
    const [matches, clauses] = [taskMatcher(query), clausesOf(query, query.assigneeId)];
    for (const { task, terms } of entries) {
      if (!matches(task)) continue;
      const block = blockOf(slotAt(toMs(task.finishedAt)));
      const holds = (clause) => clause.terms.filter((term) => terms.has(term)).some(clause.countsIn(block));
      if (!clauses.every(holds)) assert.fail(JSON.stringify({ query, task }));
    }
  }
});

test('a set of slots is stored whole, as a list or as a bitmap', () => {
  for (const size of [1, 4095, 4096, SLOTS_A_BLOCK]) {
    const slots = Array.from({ length: size }, (_, at) => SLOTS_A_BLOCK - 1 - ((at * 13) % SLOTS_A_BLOCK));
    const [set, read] = [emptySet(), emptySet()];
    for (const slot of slots) addSlot(set, slot);
    addStored(read, toStored(set));
    assert.deepEqual(
      slotsIn(read),
      slots.sort((a, b) => b - a),
    );
  }
});

/** Writes tasks as the release with migrations 001 to 006 did. */
async function writeOldDatabase(config, tasks) {
  const db = new Kysely({ dialect: await (config.databaseUrl ? postgresDialect : sqliteDialect)(config) });
  await migrate(db, { upTo: 6 });
  const bounds = { longestWindowMs: 30 * DAY, furthestFinishMs: 25_000 * DAY };
  const rows = tasks.map(toRow);
  const tables = {
    orgs: ['firm', 'other'].map((id) => ({ id, name: id, timeZone: 'UTC', createdAt: 0, ...bounds })),
    tasks: rows,
    task_search: rows.map(searchRow),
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
    items.push(...page.items.map((json) => JSON.parse(json)));
    cursor = page.next;
  } while (cursor);
  return items;
}

async function assertAnswers(db, tasks, queries) {
  for (const [index, query] of queries.entries()) {
    const user = index % 3 === 2 ? DRIVER : DISPATCHER;
    const expected = tasks.filter((task) => canReadTask(user, task)).filter(taskMatcher(query));
    assert.deepEqual(
      await everyPage(db, HISTORY, user, query),
      expected.sort(newestFirst),
      JSON.stringify(query),
    );
  }
}

async function slotsToRead(db, query) {
  const span = { earliest: -Infinity, latest: Infinity, size: 100 };
  const batches = await candidateSlots(db, 'firm', clausesOf(query), span);
  if (!batches) return Infinity;
  let count = 0;
  for await (const slots of batches) count += slots.length;
  return count;
}

for (const database of ['SQLite', 'PostgreSQL']) {
  describe(`History’s index, on ${database}`, database === 'SQLite' ? {} : NEEDS_POSTGRES, () => {
    test('a database of migrations 001 to 006 opens whole, and answers alike before and after indexing', async (t) => {
      const storage = await createStorage(database);
      const config = loadConfig(storage.env);
      const [old, later] = [sample(finishedTask, 400), sample(finishedTask, 40, 8)];
      await writeOldDatabase(config, old);
      const store = await openStore(config);
      t.after(() => store.close().then(storage.remove));
      const db = store.longReads;
      const queries = [{}, { q: 'depot' }, ...sample(anyQuery, 60)].map((query) => ({
        timeZone: 'UTC',
        ...query,
      }));

      const found = await everyPage(db, TASKS, DISPATCHER, { q: 'depot' });
      assert.deepEqual(
        new Set(found.map(({ id }) => id)),
        new Set(old.filter(({ orgId }) => orgId === 'firm').map(({ id }) => id)),
      );
      await assertAnswers(db, old, queries.slice(0, 15));
      assert.equal(await slotsToRead(db, { q: 'nobody' }), Infinity);

      await indexHistory(store);
      await assertAnswers(db, old, queries);
      for (const query of [{ q: 'nobody' }, { near: { lat: 40, lng: 40 }, maxKm: 50 }])
        assert.equal(await slotsToRead(db, query), 0);

      await Promise.all(later.map((task) => store.write((trx) => writeTask(trx, null, task, START))));
      await assertAnswers(db, [...old, ...later], queries.slice(0, 15));
      await indexHistory(store, { atLeast: 1 });
      await assertAnswers(db, [...old, ...later], queries.slice(0, 30));
      assert.equal(await slotsToRead(db, { q: 'nobody' }), 0);
    });
  });
}
