import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { eventually } from '../../e2e/support/eventually.js';
import { DAY, HOUR, MINUTE, toIso } from '../clock.js';
import { importMap } from '../places/map/import/importMap.js';
import { NEEDS_VALHALLA, spot, writeBridgeford } from '../places/roads/town.fixture.js';
import { createFirm, DEPOT, idsOf, listenTo, stopsOf } from '../rounds/rounds.fixture.js';
import { onBothDatabases, suiteServer } from '../test/harness.js';
import { planned, whenDone } from './plans.fixture.js';

/** This many minutes' drive north of the depot, by the straight-line rule. */
const north = (minutes) => ({ lat: DEPOT.lat + minutes / 289.1, lng: DEPOT.lng });

/** A firm at 06:00 UTC, with `at(hours)` counting from then. */
async function morning(server, options = { timeZone: 'UTC' }) {
  const dawn = (Math.floor(server.clock.now() / DAY) + 1) * DAY + 6 * HOUR;
  server.clock.advance(dawn - server.clock.now());
  const firm = await createFirm(server, options);
  const at = (hours) => toIso(dawn + hours * HOUR);
  const shift = (driver, more) => ({ driverId: driver.id, startAt: at(1), endAt: at(9), ...more });
  const request = (tasks, drivers, more) => ({ taskIds: idsOf(tasks), drivers, seconds: 60, ...more });
  return {
    ...firm,
    ...{ at, shift, request },
    add: (...all) =>
      Promise.all(
        all.map((fields) => firm.org.addTask({ windowStart: at(0), windowEnd: at(10), ...fields })),
      ),
    plan: (...parts) => planned(firm.admin, request(...parts)),
    apply: ({ id }) => firm.admin.post(`/plans/${id}/apply`),
  };
}

const figuresOf = ({ driverId, startAt, endAt, distanceKm, driveMinutes, basis, stops }) => ({
  ...{ driverId, startAt, endAt, distanceKm, driveMinutes, basis },
  stops: stops.map(({ taskId, lat, lng, arriveAt }) => ({ taskId, lat, lng, arriveAt })),
});

onBothDatabases('planning', (server) => {
  test('a plan keeps windows, room and hours, changes nothing until it is applied, and is applied once', async () => {
    const { admin, ann, bob, add, at, shift, plan, apply } = await morning(server);
    await admin.patch(`/vehicles/${ann.user.vehicleId}`, { capacity: 10 });
    const tasks = await add(
      { ...north(10), load: 5, windowStart: at(3) },
      { ...north(20), load: 5, windowEnd: at(2) },
      { ...north(-10), load: 4 },
      { ...north(5), load: 11 },
      { ...north(30), windowEnd: at(1.25) },
      north(300),
    );
    const proposal = await plan(tasks, [shift(ann), shift(bob, { capacity: 4, end: north(-10) })]);
    assert.deepEqual([proposal.state, proposal.progress, proposal.basis], ['ready', 1, 'straight']);
    assert.deepEqual(
      proposal.rounds.map((round) => [
        round.driverId,
        round.taskIds,
        Math.round(round.driveMinutes),
        Math.round(round.distanceKm),
      ]),
      [
        [ann.id, [tasks[1].id, tasks[0].id], 40, 20],
        [bob.id, [tasks[2].id], 10, 5],
      ],
    );
    assert.deepEqual(
      proposal.unplaced,
      ['capacity', 'window', 'hours'].map((reason, index) => ({ taskId: tasks[3 + index].id, reason })),
    );
    assert.deepEqual((await admin.get('/rounds')).items, []);

    const [first, second] = await Promise.all([apply(proposal), apply(proposal)]);
    assert.deepEqual(first, second);
    assert.deepEqual(first.rounds.map(figuresOf), proposal.rounds.map(figuresOf));
    assert.deepEqual(
      (await admin.get('/rounds')).items.map((round) => round.state),
      ['draft', 'draft'],
    );
    assert.equal((await admin.get(`/plans/${proposal.id}`)).applied, true);
  });

  test('what changed meanwhile is reported, and left out if the plan no longer holds for it', async () => {
    const { admin, ann, bob, add, shift, plan, apply, act, draft } = await morning(server);
    const tasks = await add(...[1, 2, 3, 4, 5, 6].map(north));
    const [moved, withdrawn, taken, drafted, renamed, untouched] = tasks;
    const [proposal, forBob] = [await plan(tasks, [shift(ann)]), await plan([untouched], [shift(bob)])];
    await admin.patch(`/tasks/${moved.id}`, { version: moved.version, ...north(90) });
    await admin.patch(`/tasks/${renamed.id}`, { version: renamed.version, title: 'Two sacks' });
    await act(admin, withdrawn, 'withdraw');
    await act(admin, taken, 'reassign', { assigneeId: bob.id });
    await draft(bob, [drafted]);

    const { rounds, skipped, edited } = await apply(proposal);
    assert.deepEqual(stopsOf(rounds[0]).sort(), idsOf([renamed, untouched]).sort());
    assert.deepEqual(edited, [renamed.id]);
    assert.deepEqual(Object.fromEntries(skipped.map(({ taskId, code }) => [taskId, code])), {
      [moved.id]: 'stale_version',
      [withdrawn.id]: 'invalid_transition',
      [taken.id]: 'already_taken',
      [drafted.id]: 'stale_version',
    });

    await admin.patch(`/users/${bob.id}`, { active: false });
    const late = await apply(forBob);
    assert.deepEqual([late.rounds, late.skipped[0].message], [[], 'Its driver is no longer active.']);
  });

  test('a plan is sent once, also after it was applied, but for a draft that someone has rearranged', async () => {
    const { admin, ann, bob, add, shift, plan, apply, act, change } = await morning(server);
    const tasks = await add(...[5, 6, -5, -6].map((minutes) => ({ ...north(minutes), load: 1 })));
    const proposal = await plan(
      tasks,
      [ann, bob].map((driver) => shift(driver, { capacity: 2 })),
    );
    const [hers, his] = (await apply(proposal)).rounds;
    const [withdrawn, kept] = stopsOf(hers);
    await act(admin, { id: withdrawn }, 'withdraw');
    await change(his, { taskIds: stopsOf(his).reverse() });

    const send = () => admin.post(`/plans/${proposal.id}/apply`, { send: true });
    const [first, second] = await Promise.all([send(), send()]);
    assert.deepEqual(first, second);
    assert.deepEqual(
      [
        first.rounds.map(({ state }) => state),
        stopsOf(first.rounds[0]),
        first.skipped.map(({ taskId }) => taskId),
      ],
      [['sent', 'draft'], [kept], [withdrawn]],
    );
    assert.equal((await ann.get(`/tasks/${kept}`)).attempt, 1);
  });

  test('a long search shows progress, outlives a restart, and is stopped from any server with its best', async () => {
    const { admin, ann, bob, addTasks, at, shift, request } = await morning(server);
    const tasks = await addTasks(150, { windowEnd: at(100) });
    const shifts = [ann, bob].map((driver) => shift(driver, { endAt: at(100) }));
    const { id } = await admin.post('/plans', request(tasks, shifts, { seconds: 1800, balance: true }));
    await admin.refused('invalid_transition', 'POST', `/plans/${id}/apply`);
    await server.restart();
    await eventually(async () => assert.ok((await admin.get(`/plans/${id}`)).progress > 0));

    const peer = server.database === 'PostgreSQL' ? await server.startPeer() : null;
    await admin.on(peer ?? server).post(`/plans/${id}/stop`);
    await peer?.close();
    const { state, rounds } = await whenDone(admin, { id });
    assert.deepEqual(
      [state, rounds.length, rounds.flatMap(stopsOf).sort()],
      ['ready', 2, idsOf(tasks).sort()],
    );

    server.clock.advance(8 * DAY);
    await server.app.runHousekeeping();
    await admin.refused('not_found', 'GET', `/plans/${id}`);
    assert.deepEqual(await server.app.db.selectFrom('plans').selectAll().execute(), []);
  });

  test('a day begins with its unplanned tasks and the hours that were last planned', async () => {
    const firm = await morning(server, { timeZone: 'Africa/Lagos' });
    const { admin, ann, bob, add, at, shift, request, plan, apply, act } = firm;
    const tasks = await add(north(30), north(1), north(2), { windowStart: at(17), windowEnd: at(20) });
    const [planning, waiting, withdrawn, tomorrows] = tasks;
    await act(admin, withdrawn, 'withdraw');
    const { rounds } = await apply(
      await plan([planning], [shift(ann, { startAt: at(-1), freeAt: at(2), endAt: at(19), capacity: 7 })]),
    );
    assert.equal(rounds[0].startAt, at(2));

    async function setup(date) {
      const { taskIds, drivers } = await admin.get(`/plans/setup?date=${date}`);
      const [hers, his] = [ann, bob].map(({ id }) => drivers.find(({ driverId }) => driverId === id));
      return { taskIds, hers, his };
    }
    const today = await setup('');
    assert.deepEqual(today.taskIds, [waiting.id]);
    assert.ok(Math.abs(Date.parse(today.hers.freeAt) - Date.parse(rounds[0].endAt)) < MINUTE);
    const tomorrow = at(24).slice(0, 10);
    assert.deepEqual(await setup(tomorrow), {
      taskIds: [tomorrows.id],
      hers: { driverId: ann.id, works: true, startAt: at(23), endAt: at(43), capacity: 7, freeAt: null },
      his: { driverId: bob.id, works: false, startAt: at(25), endAt: at(34), capacity: null, freeAt: null },
    });
    await admin.patch(`/vehicles/${ann.user.vehicleId}`, { capacity: 30 });
    assert.equal((await setup(tomorrow)).hers.capacity, 30);

    const stranger = await (await server.createOrg()).addDriver();
    for (const [field, body] of [
      ['drivers.0.driverId', request(tasks, [shift(stranger)])],
      ['drivers.0.endAt', request(tasks, [shift(ann, { endAt: at(0) })])],
      ['drivers', request(tasks, [shift(ann), shift(ann)])],
      ['taskIds', request([waiting, waiting], [shift(ann)])],
      [
        'taskIds',
        request(
          Array.from({ length: 2001 }, (_, id) => ({ id: `${id}` })),
          [shift(ann)],
        ),
      ],
      ['seconds', request(tasks, [shift(ann)], { seconds: 0 })],
    ]) {
      assert.deepEqual(Object.keys((await admin.refused('validation', 'POST', '/plans', body)).fields), [
        field,
      ]);
    }
  });

  test('best order reorders the stops not yet started, from where the driver will be', async () => {
    const { admin, ann, add, draft, send, act, change } = await morning(server);
    const [a, b, c, d, e] = await add(...[10, 20, 30, 40, 50].map(north));
    const bestOf = ({ id }) => admin.get(`/rounds/${id}/best-order`);
    const first = await draft(ann, [b, e, a, c, d], { end: north(60) });
    const forDraft = await bestOf(first);
    assert.deepEqual([forDraft.taskIds, Math.round(forDraft.savedMinutes)], [idsOf([a, b, c, d, e]), 80]);

    const round = await send(await change(first, { end: DEPOT }));
    await act(ann, b, 'accept start fail');
    await act(ann, e, 'accept start');
    const { taskIds, version, isBetter } = await bestOf(round);
    assert.deepEqual([taskIds, isBetter], [idsOf([e, d, c, a]), true]);
    assert.deepEqual(stopsOf(await change({ ...round, version }, { taskIds })), idsOf([b, e, d, c, a]));
    assert.equal((await bestOf(round)).isBetter, false);
  });

  test('best order ends a round later only to keep a window', async () => {
    const { admin, ann, add, at, draft } = await morning(server);
    const bestOf = async (stops, more) =>
      admin.get(`/rounds/${(await draft(ann, stops, { startAt: at(0), ...more })).id}/best-order`);
    const [opensLate, b, c] = await add({ ...north(10), windowStart: at(4) }, north(20), north(30));
    assert.equal((await bestOf([b, c, opensLate], { end: north(40) })).isBetter, false);

    const [closesSoon] = await add({ ...north(40), windowEnd: at(0.7) });
    const saving = await bestOf([b, c, closesSoon], { end: north(50) });
    assert.deepEqual(
      [saving.taskIds[0], saving.missedBefore, saving.missedWindows, Math.round(saving.savedMinutes)],
      [closesSoon.id, 1, 0, -40],
    );
  });

  test('a new task is suggested to the three whom it costs least, and goes to that place', async () => {
    const { org, admin, ann, bob, add, at, sent, act, round } = await morning(server);
    const [cat, dan] = await Promise.all([org.addDriver(), org.addDriver(), org.addDriver()]);
    const [near, tight, far, ...others] = await add(
      { ...north(10), windowEnd: at(0.25) },
      { ...north(16), windowEnd: at(0.5), serviceMinutes: 120 },
      north(40),
      { ...north(5), windowEnd: at(0.25) },
      north(-30),
    );
    const hers = await sent(ann, [near, far]);
    await Promise.all([sent(bob, [tight]), sent(cat, [others[0]]), sent(dan, [others[1]])]);
    // This driver passes the door anyway, but hours too late.
    await sent(await org.addDriver(), await add(north(30)), { startAt: at(5) });
    const [task] = await add({ ...north(20), windowEnd: at(0.75), serviceMinutes: 20 });

    const { items } = await admin.get(`/tasks/${task.id}/suggestions`);
    assert.deepEqual(
      items.map((item) => [
        item.driverId,
        Math.round(item.addedMinutes),
        item.number,
        item.isLate,
        item.makesLate.map(({ taskId }) => taskId),
      ]),
      [
        [ann.id, 0, 2, false, []],
        [bob.id, 8, 1, false, [tight.id]],
        [cat.id, 30, 2, false, []],
      ],
    );

    await act(ann, near, 'accept start fail');
    const heard = await listenTo(ann);
    const body = { version: task.version, ...items[0].place, note: 'On your way' };
    const placed = await admin.post(`/tasks/${task.id}/place`, body);
    assert.deepEqual(
      [placed.assigneeId, placed.roundId, placed.dispatchNote],
      [ann.id, hers.id, 'On your way'],
    );
    assert.deepEqual(stopsOf(await round(hers)), idsOf([near, task, far]));
    assert.equal((await heard()).pushes.length, 1);
    await admin.refused('stale_version', 'POST', `/tasks/${task.id}/place`, { ...body, ...items[1].place });
  });

  test('with time to spare, a window’s last minutes are used only to place a task', async () => {
    const { ann, add, at, shift, plan } = await morning(server);
    const [near, far, justInTime] = await add(
      north(10),
      { ...north(23), windowEnd: at(1.5) },
      { ...north(28), windowEnd: at(1.5) },
    );
    const orderOf = async (tasks, more) =>
      (await plan(tasks, [shift(ann, { end: north(40) })], more)).rounds[0].taskIds;
    assert.deepEqual(await orderOf([near, far]), idsOf([near, far]));
    assert.deepEqual(await orderOf([near, far], { spare: true }), idsOf([far, near]));
    assert.deepEqual(await orderOf([near, justInTime], { spare: true }), idsOf([justInTime, near]));
  });

  test('a suggestion heeds the hours and room that were last planned, also through the night', async () => {
    const { admin, ann, bob, add, at, sent, shift, plan } = await morning(server);
    const [hers, his, task] = await add(north(25), north(-10), { ...north(20), load: 3 });
    await plan([hers], [shift(ann, { startAt: at(-7), endAt: at(0.75), capacity: 2 }), shift(bob)]);
    await Promise.all([sent(ann, [hers], { startAt: at(0) }), sent(bob, [his], { startAt: at(0) })]);
    const { items } = await admin.get(`/tasks/${task.id}/suggestions`);
    assert.deepEqual(
      items.map(({ driverId, overtimeMinutes, overCapacity }) => [driverId, overtimeMinutes, overCapacity]),
      [
        [bob.id, 0, false],
        [ann.id, 15, true],
      ],
    );
  });
});

describe('planning by road', NEEDS_VALHALLA, () => {
  const server = suiteServer('SQLite');

  test('it takes a one-way street its way, leaves out an island, and holds when a table was too hopeful', async (t) => {
    await importMap(server.config, await writeBridgeford(server.config.dataDir));
    await server.app.maps.refresh();
    const { admin, ann, add, at, shift, plan, apply, send } = await morning(server);
    const tasks = await add(spot(2, 3), spot(10, 1.5), spot(32, 20));
    const [northBank, bridge, island] = tasks;
    const shifts = [shift(ann, { start: spot(2, 0), end: spot(2, 0) })];

    const proposal = await plan(tasks, shifts);
    assert.deepEqual([proposal.basis, proposal.rounds[0].taskIds], ['roads', idsOf([bridge, northBank])]);
    assert.deepEqual(proposal.unplaced, [{ taskId: island.id, reason: 'unreachable' }]);
    const { rounds } = await apply(proposal);
    assert.deepEqual(rounds.map(figuresOf), proposal.rounds.map(figuresOf));

    await send(rounds[0]);
    const [onTheWay, tooSoon] = await add(spot(6, 3), { ...spot(3, 3), windowEnd: at(1.05) });
    const [suggestion] = (await admin.get(`/tasks/${onTheWay.id}/suggestions`)).items;
    assert.deepEqual([suggestion.number, Math.round(suggestion.addedMinutes)], [2, 0]);

    t.mock.method(server.app.roads, 'times', async (_caller, from, to) => from.map(() => to.map(() => 30)));
    const mended = await plan([onTheWay, tooSoon], shifts);
    assert.deepEqual(
      [mended.rounds[0].taskIds, mended.unplaced],
      [[onTheWay.id], [{ taskId: tooSoon.id, reason: 'window' }]],
    );
  });
});
