import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { check, draftTask } from '../rules.fixture.js';
import { isFinished, isOpen, STATUSES } from './statuses.js';
import * as transitions from './transitions.js';

const at = '2030-01-07T10:00:00.000Z';
const MOVES = {
  assign: (task) => transitions.sendOut(task, { assigneeId: 'ann' }),
  offer: (task) => transitions.sendOut(task, { groupId: 'vans' }),
  accept: (task) => transitions.accept(task, { driverId: task.assigneeId ?? 'bob', at }),
  reject: (task) => transitions.reject(task, { reason: 'out_of_area', at }),
  start: (task) => transitions.start(task, { vehicleId: 'van', at }),
  complete: (task) => transitions.complete(task, { at }),
  fail: (task) => transitions.fail(task, { reason: 'refused', at }),
  expire: (task) => transitions.expire(task, { at }),
  withdraw: (task) => transitions.withdraw(task, { at }),
  tick: (task) => transitions.tickStep(task, { stepId: 'step', done: true, at }),
};

function tryMove(task, move) {
  try {
    return MOVES[move](task);
  } catch (error) {
    assert.equal(error.code, 'invalid_transition');
    return null;
  }
}

test('drivers and expiry move a task only along the specified paths', () => {
  const paths = STATUSES.flatMap((status) =>
    ['accept', 'reject', 'start', 'complete', 'fail', 'expire']
      .map((move) => tryMove(draftTask({ status }), move))
      .filter(Boolean)
      .map((next) => `${status} > ${next.status}`),
  );
  assert.deepEqual(paths, [
    'assigned > accepted',
    'assigned > rejected',
    'assigned > expired',
    'offered > accepted',
    'offered > expired',
    'accepted > in_progress',
    'accepted > expired',
    'in_progress > completed',
    'in_progress > failed',
  ]);
});

test('any run of moves keeps the counters and the attempt consistent', () => {
  check(fc.array(fc.constantFrom(...Object.keys(MOVES)), { minLength: 20, maxLength: 60 }), (moves) => {
    let task = draftTask();
    for (const move of moves) {
      const before = structuredClone(task);
      const next = tryMove(task, move);
      assert.deepEqual(task, before);
      if (!next) continue;
      assert.notEqual(task.status, 'completed');
      const sentOut = move === 'assign' || move === 'offer';
      assert.equal(next.version, task.version + (move === 'tick' ? 0 : 1));
      assert.equal(next.attempt, task.attempt + Number(sentOut));
      assert.equal(next.finishedAt !== null, isFinished(next));
      assert.equal(next.needsAction, isFinished(next) && next.status !== 'completed' && !next.withdrawnAt);
      if (isOpen(next)) assert.equal(next.assigneeId === null, next.status === 'offered');
      if (sentOut)
        assert.deepEqual(
          [next.steps[0].done, next.stock[0].deliveredQty, next.vehicleId],
          [false, null, null],
        );
      task = next;
    }
  });
});

test('a task cannot start without a vehicle', () => {
  assert.throws(() => transitions.start(draftTask({ status: 'accepted' }), { at }), {
    code: 'vehicle_required',
  });
});

test('a task is due to expire more than 24 hours after its window, unless it has been started', () => {
  const dayAfter = Date.parse('2030-01-08T11:00:00.000Z');
  assert.equal(transitions.isDueToExpire(draftTask({ status: 'accepted' }), dayAfter), false);
  assert.equal(transitions.isDueToExpire(draftTask({ status: 'accepted' }), dayAfter + 1), true);
  assert.equal(transitions.isDueToExpire(draftTask({ status: 'in_progress' }), dayAfter + 1), false);
});

test('a cost is added once, and only in the task’s currency', () => {
  const toll = { id: 'toll', label: 'Toll', amountMinor: 250, currency: 'EUR' };
  const task = transitions.addCost(draftTask({ status: 'in_progress' }), toll);
  assert.deepEqual(transitions.addCost(task, toll).costs, [toll]);
  assert.throws(() => transitions.addCost(task, { ...toll, id: 'other', currency: 'USD' }), /one currency/);
});
