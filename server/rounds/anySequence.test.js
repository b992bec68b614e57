import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Refusal } from '../../domain/errors.js';
import { straightLeg } from '../../domain/places/legs.js';
import { isOpenStop, layoutOf, openTaskIds, stopKey } from '../../domain/rounds/stops.js';
import { nameOf } from '../../domain/rounds/undo.js';
import { isOpen } from '../../domain/tasks/statuses.js';
import { DAY, toIso } from '../clock.js';
import * as tasks from '../tasks/commands.js';
import { taskDetails } from '../test/fixtures.js';
import { onBothDatabases } from '../test/harness.js';
import * as rounds from './commands.js';
import { createFirm, DEPOT, idsOf } from './rounds.fixture.js';
import { toRound } from './rows.js';

const RUNS = Number(process.env.ROUND_RUNS ?? 8);
const TASKS = 6;

const batch = { id: 'batch', done: true };

async function drive(trx, driver, { id: taskId, status }, ...more) {
  const steps = [tasks.acceptTask, tasks.startTask].slice(
    Math.max(0, ['assigned', 'accepted', 'in_progress'].indexOf(status)),
  );
  for (const step of [...steps, ...more]) await step(trx, driver, { taskId, reason: 'refused' });
}

const arrange = (trx, { office, round, other, some, driver, flag }) =>
  rounds.arrangeRounds(trx, office, {
    rounds: [
      { ...nameOf(round), taskIds: idsOf(some), again: flag ? idsOf(some) : [] },
      ...(other === round ? [] : [{ ...nameOf(other), driverId: driver.id }]),
    ],
  });

/** Each takes a write and what was drawn for it: a task, its holder, some tasks, two rounds, a driver and a flag. */
const MOVES = {
  create: (trx, { office, driver, some }) =>
    rounds.createRound(trx, office, { driverId: driver.id, startAt: toIso(trx.now()), taskIds: idsOf(some) }),
  send: (trx, { office, round }) => rounds.sendRound(trx, office, nameOf(round)),
  sendNew: async (trx, drawn) => MOVES.send(trx, { ...drawn, round: await MOVES.create(trx, drawn) }),
  change: (trx, { office, round, some }) =>
    rounds.changeRound(trx, office, { ...nameOf(round), taskIds: idsOf(some) }),
  handOver: (trx, { office, round, driver }) =>
    rounds.changeRound(trx, office, { ...nameOf(round), driverId: driver.id }),
  arrange,
  arrangeAndUndo: async (trx, drawn) =>
    rounds.arrangeRounds(trx, drawn.office, (await arrange(trx, drawn)).undo),
  discard: (trx, { office, round }) => rounds.discardRound(trx, office, round),
  acceptAll: (trx, { driver, round }) => rounds.acceptRound(trx, driver, nameOf(round)),
  reject: (trx, { holder, task }) =>
    tasks.rejectTask(trx, holder, { taskId: task.id, reason: 'out_of_area' }),
  start: (trx, { holder, task }) => drive(trx, holder, task),
  fail: (trx, { holder, task }) => drive(trx, holder, task, tasks.failTask),
  reassign: (trx, { office, task, driver }) =>
    tasks.reassignTask(trx, office, { taskId: task.id, assigneeId: driver.id }),
  offer: (trx, { office, task, groupId }) => tasks.reassignTask(trx, office, { taskId: task.id, groupId }),
  withdraw: (trx, { office, task }) => tasks.withdrawTask(trx, office, { taskId: task.id }),
  release: (trx, { office, driver }) => tasks.releaseTasks(trx, office, { assigneeId: driver.id }),
  edit: (trx, { office, task }) =>
    tasks.editTask(trx, office, {
      taskId: task.id,
      ...taskDetails(trx.now(), { lat: task.lat + 0.01, load: task.load + 1 }),
    }),
  async expire(trx, { office, task }) {
    await tasks.editTask(trx, office, { taskId: task.id, ...taskDetails(trx.now() - 2 * DAY) });
    await tasks.lockTask(trx, task.id);
  },
  bulk: (trx, { office, some, driver, flag }) =>
    tasks.changeTasks(trx, office, {
      action: flag ? 'move' : 'reassign',
      days: 1,
      assigneeId: driver.id,
      tasks: some.slice(0, 2).map(nameOf),
      batch,
    }),
};

const index = fc.nat(TASKS - 1);
const anyMove = fc.record({
  name: fc.constantFrom(...Object.keys(MOVES), 'sendNew', 'fail'),
  picks: fc.tuple(index, index, index, index),
  some: fc.uniqueArray(index, { maxLength: 4 }),
  flag: fc.boolean(),
});

function assertAgree(state) {
  for (const task of state.tasks) {
    const stopIn = (which) =>
      state.rounds.filter((round) => round.state === which && openTaskIds(round).includes(task.id));
    assert.deepEqual(idsOf(stopIn('draft')), task.draftRoundId ? [task.draftRoundId] : []);
    assert.deepEqual(idsOf(stopIn('sent')), isOpen(task) && task.roundId ? [task.roundId] : []);
    const round = state.rounds.find(({ id }) => id === task.roundId);
    const stop = round?.stops.find((each) => each.taskId === task.id && each.attempt === task.attempt);
    if (task.roundId)
      assert.deepEqual([stop.driverId, stop.state], [task.assigneeId, isOpen(task) ? 'open' : task.status]);
  }
  for (const round of state.rounds) {
    assert.equal(new Set(round.stops.map(stopKey)).size, round.stops.length);
    for (const stop of round.stops.filter(isOpenStop)) {
      const { lat, load, windowEnd } = state.tasks.find(({ id }) => id === stop.taskId);
      assert.deepEqual(
        [stop.driverId, stop.lat, stop.load, stop.windowEnd],
        [round.driverId, lat, load, windowEnd],
      );
    }
    const places = [DEPOT, ...round.stops, DEPOT];
    const km = places.slice(1).reduce((sum, to, at) => sum + straightLeg(places[at], to).distanceKm, 0);
    assert.ok(Math.abs(round.distanceKm - km) < 0.001);
  }
}

function assertFollows(before, after, name) {
  const marked = before.rounds.flatMap(({ id, stops }) =>
    stops.filter(({ skip }) => skip).map(({ taskId }) => id + taskId),
  );
  const toDo = (round) => openTaskIds(round).filter((taskId) => !marked.includes(round.id + taskId));
  const work = (state) => state.rounds.map((round) => [round.id, round.driverId, toDo(round)]);
  // A stop that is long overdue leaves a round that changes hands, and nothing may send it out again.
  const canGoBack = before.tasks.every((task) => !isOpen(task) || task.windowEnd > task.createdAt);
  if (name === 'arrangeAndUndo') return canGoBack && assert.deepEqual(work(after), work(before));
  for (const old of before.rounds) {
    const round = after.rounds.find(({ id }) => id === old.id) ?? { ...old, stops: [] };
    if (name !== 'discard')
      assert.equal(round.version, old.version + Number(layoutOf(round) !== layoutOf(old)), name);
    for (const finished of old.stops.filter((stop) => !isOpenStop(stop))) {
      const { state, lat, driverId } = round.stops.find((stop) => stopKey(stop) === stopKey(finished));
      assert.deepEqual([state, lat, driverId], [finished.state, finished.lat, finished.driverId]);
    }
  }
  if (!['create', 'send', 'sendNew', 'change', 'handOver', 'arrange', 'discard'].includes(name)) return;
  for (const [at, old] of before.tasks.entries()) {
    const staysPut = name === 'create' || (isOpen(old) && old.assigneeId === after.tasks[at].assigneeId);
    if (staysPut) assert.equal(after.tasks[at].version, old.version);
  }
}

onBothDatabases('rounds under any sequence of commands', (server) => {
  test('tasks and stops agree, finished stops stay, versions count changes, and a change can be undone', async () => {
    const { admin, ann, bob } = await createFirm(server);
    const { id: groupId } = await admin.post('/groups', { name: 'North' });
    const drivers = [ann, bob].map(({ user }) => ({ ...user, groupIds: [groupId] }));
    const succeeded = new Set();

    async function play(trx, moves) {
      await trx.deleteFrom('rounds').execute();
      await trx.deleteFrom('tasks').execute();
      const made = [];
      while (made.length < TASKS)
        made.push(
          await tasks.createTask(trx, admin.user, taskDetails(trx.now(), { lng: -6 - made.length / 20 })),
        );
      async function read() {
        const now = [];
        for (const { id } of made) now.push(await tasks.lockTask(trx, id));
        return {
          tasks: now,
          rounds: (await trx.selectFrom('rounds').select('round').orderBy('id', 'desc').execute()).map(
            toRound,
          ),
        };
      }

      let before = await read();
      for (const { picks, some, flag, ...move } of moves) {
        const name = before.rounds.length > 0 ? move.name : 'sendNew';
        const [task, driver] = [before.tasks[picks[0]], drivers[picks[1] % 2]];
        const [round, other] = picks
          .slice(2)
          .map((pick) => before.rounds[pick % Math.min(3, before.rounds.length)]);
        const holder = drivers.find(({ id }) => id === task.assigneeId) ?? driver;
        const drawn = { office: admin.user, groupId, task, driver, holder, round, other, flag };
        try {
          await MOVES[name](trx, { ...drawn, some: some.map((at) => before.tasks[at]) });
          succeeded.add(name);
        } catch (error) {
          if (!(error instanceof Refusal) || error.code === 'validation') throw error;
        }
        const after = await read();
        assertAgree(after);
        assertFollows(before, after, name);
        before = after;
      }
    }

    const days = fc.array(anyMove, { minLength: 30, maxLength: 40 });
    const holds = fc.asyncProperty(days, (moves) => server.app.write((trx) => play(trx, moves)));
    await fc.assert(holds, { seed: 17, numRuns: RUNS, unbiased: true, endOnFailure: true });
    assert.deepEqual([...succeeded].sort(), Object.keys(MOVES).sort());
  });
});
