import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moved } from '../../domain/tracking/journeys.fixture.js';
import { DAY, HOUR, MINUTE, toIso, toMs } from '../clock.js';
import { onBothDatabases } from '../test/harness.js';
import { proofOf } from '../test/proofFixtures.js';

// With no map, each step north is a drive of 10 minutes.
const spot = (steps) => moved({ lat: 53, lng: -7 }, (steps * 5000) / 1.3);

onBothDatabases('a live day', (server) => {
  const now = () => server.clock.now();

  /** At 08:00, a driver has been sent a round of three stops. The second is due by 08:35. */
  async function morning() {
    server.clock.advance(DAY - (now() % DAY) + 8 * HOUR);
    const startMs = now();
    const org = await server.createOrg({ timeZone: 'UTC' });
    const driver = await org.addDriver({ displayName: 'Ann' });
    await driver.patch('/me', { sharingLocation: true });
    const tasks = [];
    for (const [index, dueMinutes] of [300, 35, 300].entries())
      tasks.push(
        await org.addTask({
          ...spot(index + 1),
          title: `Stop ${index + 1}`,
          windowEnd: toIso(startMs + dueMinutes * MINUTE),
        }),
      );
    const taskIds = tasks.map(({ id }) => id);
    const plan = { driverId: driver.id, startAt: toIso(startMs), start: spot(0), end: spot(0), taskIds };
    const { id, version } = await org.admin.post('/rounds', plan);
    const round = await org.admin.post(`/rounds/${id}/send`, { version });
    const current = (index) => driver.get(`/tasks/${taskIds[index]}`);
    const until = (minutes) => server.clock.advance(Math.max(0, startMs + minutes * MINUTE - now()));
    return {
      ...{ org, driver, round, taskIds, current, until },
      accept: () => driver.post(`/rounds/${id}/accept`, { version: round.version }),
      act: async (index, action, body) =>
        driver.post(`/tasks/${taskIds[index]}/${action}`, {
          version: (await current(index)).version,
          ...body,
        }),
      minutesOf: (time) => time && Math.floor((toMs(time) - startMs) / MINUTE + 0.1),
      /** The driver stands there from one minute of the day to another. */
      stand(steps, from, to = from) {
        until(to);
        const times = Array.from({ length: to - from + 1 }, (_, ago) => toIso(now() - ago * MINUTE));
        return driver.post('/positions', { positions: times.map((at) => ({ ...spot(steps), at })) });
      },
    };
  }

  /** On PostgreSQL, a second server. */
  async function anotherServer(t) {
    if (server.database === 'SQLite') return server;
    const peer = await server.startPeer();
    t.after(() => peer.close());
    return peer;
  }

  test('board and driver are sent one estimate after each move, action and reorder, and nobody else is', async (t) => {
    const { org, driver, round, taskIds, accept, act, current, stand, minutesOf } = await morning();
    const outsiders = [await org.addDriver(), (await server.createOrg()).admin];
    const desk = org.admin.on(await anotherServer(t));
    const [board, phone, ...others] = await Promise.all(
      [desk, driver, ...outsiders].map((each) => each.socket()),
    );
    const summary = ({ items, drivers: [{ done, behindMinutes, finishAt } = {}] }) =>
      [
        ...items.map(({ taskId, eta }) => `${taskIds.indexOf(taskId) + 1} at ${minutesOf(eta)}`),
        `${done} done`,
        `${behindMinutes > 4 ? 'behind' : 'on time'} until ${minutesOf(finishAt)}`,
      ].join(', ');
    async function allSee(expected) {
      for (const reader of [desk, driver]) assert.equal(summary(await reader.get('/estimates')), expected);
      for (const socket of [board, phone])
        await socket.next('estimates.updated', (news) => summary(news) === expected);
    }

    await accept();
    await act(0, 'start');
    await stand(0, 0);
    await allSee('1 at 10, 2 at 25, 3 at 40, 0 done, on time until 75');
    await stand(1, 10, 15);
    await driver.post('/pods', await proofOf(driver, await current(0), { capturedAt: toIso(now()) }));
    await stand(1.5, 32);
    await allSee('2 at 37, 3 at 52, 1 done, behind until 87');
    await desk.patch(`/rounds/${round.id}`, { version: round.version, taskIds: [taskIds[2], taskIds[1]] });
    await allSee('3 at 47, 2 at 62, 1 done, behind until 87');
    const { eta, stopsBefore, risk } = await server.app.estimates.ofTask({ owner: org.id }, await current(1));
    assert.deepEqual([minutesOf(eta), stopsBefore, risk], [62, 1, 'at_risk']);

    for (const socket of others) assert.deepEqual(await socket.received('estimates.updated'), []);
    await board.next('exceptions.updated');
    for (const socket of [phone, ...others])
      assert.deepEqual(await socket.received('exceptions.updated'), []);
    await desk.patch(`/rounds/${round.id}`, { version: round.version + 1, driverId: outsiders[0].id });
    await phone.next('estimates.updated', (news) => summary(news) === '1 done, on time until null');
    assert.deepEqual((await others[0].next('estimates.updated')).driverIds, [outsiders[0].id]);
  });

  test('each exception comes once, on any server, is acknowledged for all and ends when it is mended', async (t) => {
    const { org, accept, act, stand, until, taskIds } = await morning();
    const colleague = (await org.addUser('dispatcher', { displayName: 'Dee' })).on(await anotherServer(t));
    async function standing(...expected) {
      const [{ items }, theirs] = await Promise.all(
        [org.admin, colleague].map((each) => each.get('/exceptions')),
      );
      assert.deepEqual(theirs.items, items);
      const words = items.map(({ kind, reason, taskTitle }) =>
        [kind, reason, taskTitle].filter(Boolean).join(' '),
      );
      assert.deepEqual(words.sort(), expected);
      return items[0];
    }

    await standing();
    until(6);
    assert.equal((await standing('round_waiting not_accepted')).driverName, 'Ann');
    await accept();
    await stand(0, 7, 17);
    await standing('round_waiting not_begun', 'will_miss Stop 2');
    await act(0, 'start');
    const { id } = await standing('will_miss Stop 2');

    const board = await org.admin.socket();
    const acknowledge = async (who) => (await who.post('/exceptions/acknowledge', { ids: [id] })).items;
    assert.deepEqual(await acknowledge((await server.createOrg()).admin), []);
    const [acknowledged] = await acknowledge(colleague);
    assert.equal(acknowledged.acknowledgedByName, 'Dee');
    assert.deepEqual(await acknowledge(org.admin), [acknowledged]);
    await board.next('exceptions.updated', (news) => news.acknowledged[0]?.id === id);
    await act(0, 'fail', { reason: 'refused' });
    await board.next('exceptions.updated', ({ raised }) => raised.some(({ kind }) => kind === 'failed'));
    await stand(1.5, 21);
    await board.next('exceptions.updated', ({ ended }) => ended.includes(id));
    await standing('failed refused Stop 1');
    await org.admin.post(`/tasks/${taskIds[0]}/withdraw`, await org.admin.get(`/tasks/${taskIds[0]}`));
    await standing();

    await stand(1.5, 22, 32);
    assert.deepEqual(await standing('will_miss Stop 2'), acknowledged);
    await stand(1.5, 33, 37);
    await standing('late Stop 2', 'stopped');
    until(48);
    const silence = await standing('late Stop 2', 'silent no_contact');
    await server.restart();
    assert.deepEqual(await standing('late Stop 2', 'silent no_contact'), silence);
    await act(1, 'start');
    await stand(2, 50, 52);
    await standing();
    until(63);
    assert.notEqual((await standing('silent no_contact')).id, silence.id);
  });
});
