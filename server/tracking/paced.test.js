import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { paced } from './paced.js';

test('an urgent run skips the pause, but still waits for the run before it', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const finishers = [];
  const soon = paced({ addHook() {} }, 100, () => new Promise((resolve) => finishers.push(resolve)));
  async function runsAfter(step) {
    step();
    await nextTurn();
    return finishers.length;
  }

  assert.equal(await runsAfter(soon), 1);
  assert.equal(await runsAfter(() => soon({ urgent: true })), 1);
  assert.equal(await runsAfter(finishers[0]), 2);
  assert.equal(await runsAfter(finishers[1]), 2);
  assert.equal(await runsAfter(soon), 2);
  assert.equal(await runsAfter(() => t.mock.timers.tick(100)), 3);
});
