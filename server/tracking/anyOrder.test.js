import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DEPOT, moved } from '../../domain/tracking/journeys.fixture.js';
import { lateByMs } from '../../domain/tracking/punctuality.js';
import { HOUR, MINUTE, toIso, toMs } from '../clock.js';
import { signInAgain } from '../test/fixtures.js';
import { onBothDatabases } from '../test/harness.js';
import { proofOf } from '../test/proofFixtures.js';
import { fixesBetween } from './fixes.js';

// One driver's day. Times are minutes into it, and places are kilometres north of the depot.
const TASKS = {
  quick: { km: 2, windowEnd: 10 },
  nextDoor: { km: 2.06, windowEnd: 10 },
  basement: { km: 24, windowEnd: 25 },
  absent: { km: 27, windowEnd: 60 },
};

// The actions of one lane reach the server in order, as a phone's queue sends them.
const LANES = {
  sharing: { 0: 'share', 11: 'pause', 30: 'share' },
  quick: { 1: 'accept', 2: 'start', 6.6: 'prove' },
  nextDoor: { 1: 'accept', 31: 'start', 32: 'fail' },
  basement: { 1: 'accept', 36: 'start', 44: 'prove' },
  absent: { 47: 'accept', 52.1: 'start', 52.2: 'fail' },
};

/** A `[minute, km]` for each half minute of a steady drive, both ends included. */
const leg = (from, to, fromKm, toKm = fromKm) =>
  Array.from({ length: 2 * (to - from) + 1 }, (_, step) => [
    from + step / 2,
    fromKm + ((toKm - fromKm) * step) / (2 * (to - from)),
  ]);

const ON_SHIFT = [
  leg(2, 6, 0, 2),
  leg(6.5, 10, 2),
  [
    [4.1, 300],
    [4.2, 300],
  ],
  leg(31, 35, 22, 24),
  leg(48, 50, 26, 27),
  leg(50.5, 52, 27),
].flat();
const OFF_SHIFT = [leg(12, 14, 3, 5), leg(45, 46, 24, 25), leg(53, 54, 27, 28)].flat();
const FIXES = {
  van: [...ON_SHIFT, ...OFF_SHIFT].sort(([a], [b]) => a - b),
  depot: [...leg(2, 8, 0), ...leg(33, 41, 0)],
};

const EXPECTED = {
  quick: { arrived: [6, 6], late: 0 },
  nextDoor: { arrived: [null], late: 22 },
  basement: { arrived: [35, 35], late: 10 },
  absent: { arrived: [50, 50], late: 0 },
  distanceKm: 5,
  stored: ON_SHIFT.length + FIXES.depot.length,
};

const ACTIONS = Object.entries(LANES).flatMap(([lane, actions]) =>
  Object.entries(actions).map(([minute, action]) => ({ lane, action, minute: Number(minute) })),
);
const byMinute = (a, b) => a.minute - b.minute;
const shuffled = (items) => fc.shuffledSubarray(items, { minLength: items.length });
const batchOf = (phone, fixes) => ({ phone, fixes, minute: fixes[0][0] });

/** One phone's fixes in batches: oldest first, newest first or anyhow. */
const batchesOf = (phone) =>
  fc
    .tuple(
      fc.oneof(fc.constantFrom(FIXES[phone], FIXES[phone].toReversed()), shuffled(FIXES[phone])),
      fc.infiniteStream(fc.integer({ min: 1, max: 15 })),
    )
    .map(([fixes, sizes]) => {
      const [left, batches] = [[...fixes], []];
      while (left.length > 0) batches.push(batchOf(phone, left.splice(0, sizes.next().value)));
      return batches;
    });

const deliveries = fc
  .tuple(batchesOf('van'), batchesOf('depot'))
  .chain((batches) => shuffled([...batches.flat(), ...ACTIONS]));

const singly = (phone) => FIXES[phone].map((fix) => batchOf(phone, [fix]));
const EVERYDAY_DELIVERIES = [
  [...ACTIONS, ...singly('van'), ...singly('depot')].sort(byMinute),
  [...ACTIONS, ...singly('van'), batchOf('depot', FIXES.depot)],
];

async function beginDay(server) {
  const org = await server.createOrg();
  const van = await org.addDriver();
  const start = server.clock.now() + HOUR;
  const time = (minute) => toIso(start + Math.round(minute * MINUTE));
  const tasks = {};
  for (const [name, { km, windowEnd }] of Object.entries(TASKS))
    tasks[name] = await org.taskFor(van, 'assigned', {
      ...moved(DEPOT, km * 1000),
      windowEnd: time(windowEnd),
    });
  server.clock.advance(HOUR + 55 * MINUTE);
  return { admin: org.admin, phones: { van, depot: await signInAgain(server, van) }, tasks, start, time };
}

async function act({ phones: { van }, tasks, time }, { lane, action, minute }) {
  const [task, at] = [tasks[lane], time(minute)];
  if (!task) await van.patch('/me', { sharingLocation: action === 'share', at });
  else if (action === 'prove') await van.post('/pods', await proofOf(van, task, { capturedAt: at }));
  else
    tasks[lane] = await van.post(`/tasks/${task.id}/${action}`, {
      version: task.version,
      at,
      reason: 'refused',
    });
}

async function deliver(day, delivery) {
  const waiting = ACTIONS.toSorted(byMinute);
  const send = ({ phone, fixes }) =>
    day.phones[phone].post('/positions', {
      positions: fixes.map(([minute, km]) => ({ ...moved(DEPOT, km * 1000), at: day.time(minute) })),
    });
  // The server keeps nothing of a shift that it has not heard of. A phone that has yet to tell it sends those again.
  const shiftUnheard = () => waiting.some(({ action }) => action === 'accept' || action === 'share');
  const turnedAway = [];
  for (const item of delivery) {
    if (item.lane)
      await act(
        day,
        ...waiting.splice(
          waiting.findIndex(({ lane }) => lane === item.lane),
          1,
        ),
      );
    else if ((await send(item)).ignored > 0 && shiftUnheard()) turnedAway.push(item);
    while (turnedAway.length > 0 && !shiftUnheard()) await send(turnedAway.pop());
  }
}

async function outcomeOf(server, { admin, phones: { van }, tasks, start, time }) {
  await server.guest.post('/stand-in/clock', { advanceMs: 2 * HOUR });
  const outcome = {
    distanceKm: (await admin.get(`/users/${van.id}/trail?from=${time(0)}`)).distanceKm,
    stored: (await fixesBetween(server.app.db, van.id, 0, server.clock.now())).length,
  };
  const history = (await admin.get('/history')).items;
  for (const [name, { id }] of Object.entries(tasks)) {
    const events = (await admin.get(`/tasks/${id}/events`)).items.filter(({ type }) => type === 'arrived');
    const times = [history.find((task) => task.id === id).arrivedAt, ...events.map(({ at }) => at)];
    outcome[name] = {
      arrived: times.map((at) => at && (toMs(at) - start) / MINUTE),
      late: lateByMs(await admin.get(`/tasks/${id}`)) / MINUTE,
    };
  }
  return outcome;
}

onBothDatabases('one day', (server) => {
  test('arrival, lateness and distance are the same for any order and batching of fixes and actions', async () => {
    const endsAsExpected = fc.asyncProperty(deliveries, async (delivery) => {
      const day = await beginDay(server);
      await deliver(day, delivery);
      assert.deepEqual(await outcomeOf(server, day), EXPECTED);
    });
    const examples = EVERYDAY_DELIVERIES.map((delivery) => [delivery]);
    const numRuns = Number(process.env.TEST_ORDERS ?? 10);
    await fc.assert(endsAsExpected, { seed: 13, numRuns, examples, endOnFailure: true });
  });
});
