import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createClock, DAY, HOUR, toIso, toMs } from '../clock.js';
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

onBothDatabases('a clock that jumps', (server) => {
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

  for (const restarts of [false, true]) {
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
        const read = ({ id }) => org.admin.get(`/tasks/${id}`);
        const say = (driver, text) => driver.post('/messages', { threadId: driver.id, text });
        const signIn = async (password) =>
          (await server.guest.request('POST', '/auth/login', { email: moving.user.email, password })).status;

        let running;
        async function start(env) {
          running = await spawnServer({ ...server.storage.env, ...env });
          server.url = running.url;
        }
        await server.close();
        await start(FAST);
        t.after(() => running.stop().then(server.restart));
        assert.equal(await report(moving, fixAt(Date.now() + AHEAD_MS, 53.4)), 1);
        await act(accepting, 'accept', accepting.task);
        for (const driver of [pausing, resuming]) await share(driver, false);
        await share(resuming, true);
        await say(moving, 'Early');
        assert.equal((await list(org, '/tasks?status=expired')).length, 5);
        await act(org.admin, 'withdraw', await read(withdrawn));
        await Promise.all(Array.from({ length: 10 }, () => signIn('a wrong guess')));
        assert.equal(await signIn(PASSWORD), 429);

        if (restarts) await running.stop().then(() => start());
        else await Promise.all([once(running.child.stdout, 'data'), running.child.kill('SIGUSR2')]);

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

        const tasks = await Promise.all([expiring.task, assigned, offered, withdrawn, overdue].map(read));
        assert.deepEqual(
          tasks.map(({ status, needsAction }) => `${status} ${needsAction}`),
          ['accepted false', 'assigned false', 'offered false', 'expired false', 'expired true'],
        );
        assert.deepEqual((await list(org, '/history')).map(({ id }) => id).sort(), [
          withdrawn.id,
          overdue.id,
        ]);
        assert.equal((await list(org, '/activity'))[0].type, 'restored');

        const started = await act(expiring, 'start', tasks[0]);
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
  }

  test('a clock that was set back by mistake costs no fix', async (t) => {
    const setAhead = ownClock(t);
    const org = await server.createOrg();
    const driver = await driverWith(org, 'in_progress');
    const fix = fixAt(Date.now());
    await report(driver, fix);
    setAhead(-AHEAD_MS);
    await server.app.runHousekeeping();
    assert.equal((await markerOf(org, driver)).at, null);
    setAhead(0);
    assert.equal((await markerOf(org, driver)).at, fix.at);
    assert.match(JSON.stringify(await rawTrail(org, driver, Date.now())), /"lat"/);
  });
});

test('a jump is believed once it has stood for a week', () => {
  const clock = createClock();
  const lagAfter = (doubtedMs) => {
    clock.steady.resume({ ms: Date.now() - 400 * DAY, doubtedMs });
    return Math.floor((clock.now() - clock.steadyNow() + HOUR) / DAY);
  };
  assert.deepEqual([lagAfter(6 * DAY), lagAfter(8 * DAY)], [400, 0]);
});
