import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expiredTooSoon } from '../../domain/tasks/transitions.js';
import { createClock, DAY, HOUR, toIso, toMs } from '../clock.js';
import { startServer } from '../serve.js';
import { periodsBetween } from '../tracking/shifts.js';
import { ON_LINUX, spawnServer } from './command.js';
import { PASSWORD, taskDetails } from './fixtures.js';
import { onBothDatabases } from './harness.js';
import { proofOf, upload } from './proofFixtures.js';

const AHEAD_MS = 5 * DAY;
const FAST = {
  NODE_OPTIONS: `--import=${new URL('wrongClock.js', import.meta.url)}`,
  CLOCK_AHEAD_MS: AHEAD_MS,
};

const fixAt = (ms, lat = 53.3) => ({ lat, lng: -6.2, at: toIso(ms) });
const report = async (driver, fix) => (await driver.post('/positions', { positions: [fix] })).stored;
const act = (driver, action, { id, version }) => driver.post(`/tasks/${id}/${action}`, { version });
const share = (driver, sharingLocation) => driver.patch('/me', { sharingLocation });

function clockJumps(server) {
  const list = async (org, path) => (await org.admin.get(path)).items;
  const markerOf = async (org, { id }) => (await list(org, '/positions')).find(({ userId }) => userId === id);
  const rawTrail = (org, { id }, around) =>
    org.admin.get(`/users/${id}/trail?raw=true&from=${toIso(around - HOUR)}&to=${toIso(around + HOUR)}`);

  async function driverWith(org, status, fields) {
    const driver = await org.addDriver();
    await share(driver, true);
    return Object.assign(driver, { task: await org.taskFor(driver, status, fields) });
  }

  /** Gives `setAhead(ms)` for the clock of this process. */
  function ownClock(t) {
    const trueNow = Date.now;
    t.after(async () => {
      Date.now = trueNow;
      await server.app.checkClock();
    });
    return (ms) => (Date.now = () => trueNow() + ms);
  }

  for (const restarts of [true, false]) {
    test(
      `work goes on once a fast clock is corrected, ${restarts ? 'with' : 'without'} a restart`,
      ON_LINUX,
      async (t) => {
        const org = await server.createOrg();
        const long = { windowEnd: toIso(Date.now() + 9 * DAY) };
        const [moving, accepting, resuming, pausing, expiring] = await Promise.all([
          ...['accepted', 'assigned', 'accepted', 'accepted'].map((status) => driverWith(org, status, long)),
          driverWith(org, 'accepted'),
        ]);
        const group = await org.admin.post('/groups', { name: 'North' });
        const offered = await org.addTask({ groupId: group.id });
        const [assigned, withdrawn] = [await org.taskFor(expiring), await org.taskFor(expiring)];
        const overdue = await org.taskFor(expiring, 'assigned', taskDetails(Date.now() - 2 * DAY));
        const delivered = await org.taskFor(expiring, 'accepted');
        const read = ({ id }) => org.admin.get(`/tasks/${id}`);
        const say = (driver, text) => driver.post('/messages', { threadId: driver.id, text });
        const signIn = async (password) =>
          (await server.guest.request('POST', '/auth/login', { email: moving.user.email, password })).status;

        const setAhead = ownClock(t);
        const fastNow = Date.now() + AHEAD_MS;
        let child;
        if (restarts) {
          await server.close();
          child = await spawnServer({ ...server.storage.env, ...FAST });
          t.after(() => child.stop());
          server.url = child.url;
        } else setAhead(AHEAD_MS);
        assert.equal(await report(moving, fixAt(fastNow, 53.4)), 1);
        await act(accepting, 'accept', accepting.task);
        for (const driver of [pausing, resuming]) await share(driver, false);
        await share(resuming, true);
        await say(moving, 'Early');
        assert.equal((await list(org, '/tasks?status=expired')).length, 6);
        await expiring.post('/pods', await proofOf(expiring, delivered));
        const sentMeanwhile = await org.taskFor(expiring, 'assigned', taskDetails(fastNow - AHEAD_MS));
        assert.equal((await read(sentMeanwhile)).status, 'expired');
        await act(org.admin, 'withdraw', await read(withdrawn));
        await Promise.all(Array.from({ length: 10 }, () => signIn('a wrong guess')));
        assert.equal(await signIn(PASSWORD), 429);

        if (restarts) await child.stop().then(server.restart);
        else setAhead(0);

        for (const driver of [accepting, moving, resuming, expiring]) {
          const fix = fixAt(Date.now());
          assert.equal(await report(driver, fix), 1);
          assert.equal((await markerOf(org, driver)).at, fix.at);
        }
        for (const row of await list(org, '/positions')) assert.ok(toMs(row.lastContactAt) <= Date.now());
        assert.doesNotMatch(JSON.stringify(await rawTrail(org, moving, Date.now() + AHEAD_MS)), /"lat"/);
        assert.equal(await report(pausing, fixAt(Date.now())), 0);
        await share(pausing, true);
        assert.equal(await report(pausing, fixAt(Date.now())), 1);

        const tasks = await Promise.all(
          [expiring.task, assigned, offered, sentMeanwhile, withdrawn, overdue, delivered].map(read),
        );
        assert.deepEqual(
          tasks.map(({ status, needsAction }) => `${status} ${needsAction}`),
          [
            'accepted false',
            'assigned false',
            'offered false',
            'assigned false',
            'expired false',
            'expired true',
            'expired true',
          ],
        );
        assert.deepEqual((await list(org, '/history')).map(({ id }) => id).sort(), [
          withdrawn.id,
          overdue.id,
          delivered.id,
        ]);
        assert.equal((await list(org, '/activity'))[0].type, 'restored');

        // As the app sends a Start that waited offline, stamped by the fast clock.
        const queuedStart = ({ version }) =>
          expiring.request(
            'POST',
            `/tasks/${expiring.task.id}/start`,
            { version, attempt: 1, at: toIso(fastNow) },
            { 'idempotency-key': 'queued-start' },
          );
        const stale = (await queuedStart(expiring.task)).body;
        const started = (await queuedStart(stale.task)).body;
        assert.ok(toMs(started.startedAt) <= Date.now());
        assert.deepEqual([started.attempt, started.acceptedAt], [1, expiring.task.acceptedAt]);
        assert.equal((await expiring.post('/pods', await proofOf(expiring, started))).state, 'accepted');
        assert.deepEqual((await list(org, `/tasks/${started.id}/events`)).map(({ type }) => type).slice(-5), [
          'accepted',
          'expired',
          'restored',
          'started',
          'completed',
        ]);
        assert.ok(toMs((await act(accepting, 'start', await read(accepting.task))).startedAt) <= Date.now());

        assert.match(JSON.stringify(await rawTrail(org, accepting, Date.now())), /"lat"/);

        await say(pausing, 'Later');
        assert.equal((await list(org, '/threads'))[0].id, pausing.id);
        await say(moving, 'Last');
        assert.equal((await list(org, `/threads/${moving.id}/messages`))[0].text, 'Last');
        assert.equal(await signIn(PASSWORD), 200);
      },
    );

    test(`a jump ahead deletes nothing by age, ${restarts ? 'with' : 'without'} a restart`, async (t) => {
      const setAhead = ownClock(t);
      const org = await server.createOrg();
      await org.admin.patch('/org', { positionRetentionDays: 30 });
      const driver = await driverWith(org, 'in_progress');
      const fix = fixAt(Date.now());
      await report(driver, fix);
      const key = await upload(driver);
      const addGroup = () => org.admin.post('/groups', { name: 'Once' }, { 'idempotency-key': 'group-once' });
      const group = await addGroup();

      if (restarts) await server.close();
      setAhead(60 * DAY);
      if (restarts) {
        Object.assign(server.clock, createClock());
        await server.restart();
      }
      await server.app.runHousekeeping();
      setAhead(0);

      assert.equal((await markerOf(org, driver)).at, fix.at);
      await driver.get(`/media/${key}`);
      assert.deepEqual(await addGroup(), group);
    });

    test(`a clock set back by mistake changes no record, ${restarts ? 'with' : 'without'} a restart`, async (t) => {
      const setAhead = ownClock(t);
      const org = await server.createOrg();
      const driver = await driverWith(org, 'in_progress');
      const fix = fixAt(Date.now());
      await report(driver, fix);
      const records = () =>
        Promise.all([
          org.admin.get(`/tasks/${driver.task.id}`),
          list(org, '/activity'),
          rawTrail(org, driver, toMs(fix.at)).then(({ items }) => items),
          periodsBetween(server.app.db, driver.id, 0, toMs(fix.at)),
        ]);
      async function jumpTo(aheadMs) {
        if (restarts) await server.close();
        setAhead(aheadMs);
        if (restarts) await server.restart();
        await server.app.runHousekeeping();
      }
      const before = await records();

      await jumpTo(-AHEAD_MS);
      // PostgreSQL's own clock shows that this server is slow, so the others' boards keep their markers.
      assert.equal((await markerOf(org, driver)).at, server.database === 'SQLite' ? null : fix.at);
      await jumpTo(0);
      assert.equal((await markerOf(org, driver)).at, fix.at);
      assert.deepEqual(await records(), before);
    });
  }

  test('a task accepted by a fast clock gets its arrival, and keeps it through a slow one', async (t) => {
    const setAhead = ownClock(t);
    const org = await server.createOrg();
    const fields = { lat: 53.3, lng: -6.2, windowEnd: toIso(Date.now() + 9 * DAY) };
    const driver = await driverWith(org, 'assigned', fields);
    const arrivedAt = async () => (await org.admin.get(`/tasks/${driver.task.id}`)).arrivedAt;
    setAhead(AHEAD_MS);
    const accepted = await act(driver, 'accept', driver.task);
    setAhead(0);
    await act(driver, 'start', accepted);
    const stay = [fixAt(Date.now()), fixAt(Date.now() + 70_000)];
    for (const fix of stay) await report(driver, fix);
    assert.equal(await arrivedAt(), stay[0].at);
    setAhead(-AHEAD_MS);
    await report(driver, fixAt(Date.now()));
    assert.equal(await arrivedAt(), stay[0].at);
  });

  test('a machine that has lost its time does not serve', async (t) => {
    t.mock.method(Date, 'now', () => 0, { times: 2 });
    await assert.rejects(startServer(server.config), /clock says 1970/);
  });
}

onBothDatabases('a clock that jumps', clockJumps, { rateLimits: true });

test('a task that ran its course stays expired when the clock is set back', () => {
  const task = { status: 'expired', sentAt: toIso(10 * DAY), windowEnd: toIso(10 * DAY + HOUR) };
  assert.deepEqual(
    [9, 11, 12].map((day) => expiredTooSoon(task, day * DAY)),
    [false, true, false],
  );
});

test('a jump is believed once it has stood for a week', () => {
  const clock = createClock();
  const lagAfter = (doubtedMs) => {
    clock.steady.resume({ ms: Date.now() - 400 * DAY, doubtedMs });
    return Math.floor((clock.now() - clock.steadyNow() + HOUR) / DAY);
  };
  assert.deepEqual([lagAfter(6 * DAY), lagAfter(8 * DAY)], [400, 0]);
});
