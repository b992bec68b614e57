import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { canReadTask } from '../../domain/accounts/access.js';
import { taskQueryParams } from '../../domain/tasks/query.js';
import { byWindow, taskMatcher } from '../../domain/tasks/filters.js';
import { isFinished, PRIORITIES, STATUSES } from '../../domain/tasks/statuses.js';
import { DAY, HOUR, MINUTE, toIso } from '../clock.js';
import { onBothDatabases } from '../test/harness.js';

const PLACES = [
  { lat: 53.35, lng: -6.26 },
  { lat: 53.48, lng: -6.26 },
  { lat: -16.8, lng: 179.99 },
  { lat: -16.8, lng: -179.99 },
];
const CUSTOMERS = ['Müller & Söhne', '100% Cotton', 'a_b\\c', '東京商店', 'Corner Bakery'];
const SEARCHES = [
  'MULLER',
  'söhne mü',
  '%',
  '100%',
  'a_b\\',
  'o_n',
  '東京',
  '東京商',
  'akery lane',
  'nobody',
];
const FATES = [[], ['accept'], ['accept', 'start'], ['reject'], ['accept', 'start', 'fail']];

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 7, numRuns, unbiased: true });
const sometimes = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary, weight: 1 });

async function everyPage(client, path, query) {
  const items = [];
  let cursor = '';
  do {
    const page = await client.get(
      `${path}?${new URLSearchParams({ ...taskQueryParams(query), limit: 9, cursor })}`,
    );
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}

onBothDatabases('task lists', (server) => {
  test('every filter and page agrees with the domain’s rule', async () => {
    const org = await server.createOrg({ timeZone: 'Asia/Kolkata' });
    const group = await org.admin.post('/groups', { name: 'North' });
    const drivers = [await org.addDriver({ groupIds: [group.id] }), await org.addDriver()];
    await (await server.createOrg()).addTask();
    const now = server.clock.now();
    const time = fc.integer({ min: -20, max: 40 }).map((steps) => now + steps * (5 * HOUR + 30 * MINUTE));

    const plans = fc.record({
      start: time,
      length: fc.constantFrom(0, HOUR, 4 * DAY),
      recipient: fc.constantFrom(null, group, ...drivers, ...drivers),
      fate: fc.constantFrom(...FATES),
      place: fc.constantFrom(...PLACES),
      customerName: fc.constantFrom(...CUSTOMERS),
      priority: fc.constantFrom(...PRIORITIES),
    });
    async function create({ start, length, recipient, fate, place, ...fields }) {
      let task = await org.addTask({
        ...fields,
        ...place,
        windowStart: toIso(start),
        windowEnd: toIso(start + length),
        [recipient === group ? 'groupId' : 'assigneeId']: recipient?.id,
      });
      for (const action of task.assigneeId ? fate : []) {
        const body = { version: task.version, reason: 'vehicle_issue' };
        task = (await recipient.request('POST', `/tasks/${task.id}/${action}`, body)).body;
        if (task.code) break;
      }
    }
    await Promise.all(sample(plans, 50).map(create));
    const all = await everyPage(org.admin, '/tasks', {});
    assert.equal(all.length, 50);

    const clockTime = fc.constantFrom('00:00', '06:30', '12:00', '22:15');
    const queries = fc.record({
      status: sometimes(fc.subarray(STATUSES, { minLength: 3 })),
      priority: sometimes(fc.subarray(PRIORITIES, { minLength: 1 })),
      from: fc.option(time.map(toIso), { nil: undefined, freq: 2 }),
      to: sometimes(time.map(toIso)),
      assigneeId: sometimes(fc.constantFrom(...drivers.map(({ id }) => id))),
      q: sometimes(fc.constantFrom(...SEARCHES)),
      needsAction: sometimes(fc.boolean()),
      outstanding: fc.boolean(),
      weekdays: sometimes(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 2 })),
      timeFrom: sometimes(clockTime),
      timeTo: sometimes(clockTime),
      timeZone: sometimes(fc.constantFrom('America/St_Johns', 'Pacific/Auckland')),
      near: fc.constantFrom(...PLACES),
      maxKm: sometimes(fc.constantFrom(5, 20, 30_000)),
    });

    async function check(query, index) {
      const client = [org.admin, drivers[0]][index % 2];
      const expected = (more) =>
        all
          .filter((task) => canReadTask(client.user, task))
          .filter(taskMatcher({ ...query, timeZone: query.timeZone ?? 'Asia/Kolkata', ...more }));
      const label = JSON.stringify(query);
      assert.deepEqual(await everyPage(client, '/tasks', query), expected().sort(byWindow), label);
      const history = await everyPage(client, '/history', query);
      assert.deepEqual(
        history.toSorted(byWindow),
        expected({ outstanding: false }).filter(isFinished),
        label,
      );
      assert.ok(history.every((task, at) => at === 0 || history[at - 1].finishedAt >= task.finishedAt));
    }
    const searches = SEARCHES.flatMap((q) => [{ q }, { q }]);
    await Promise.all([...searches, ...sample(queries, 40)].map(check));
  });

  test('a bad filter or cursor is refused by name, and a blank one ignored', async () => {
    const { admin } = await server.createOrg();
    await admin.get('/tasks?status=&from=&to=');
    for (const [name, value] of Object.entries({
      limit: 501,
      cursor: 'x',
      from: 'today',
      timeZone: 'Mars',
    })) {
      assert.ok((await admin.refused('validation', 'GET', `/tasks?${name}=${value}`)).fields[name]);
    }
  });
});
