import assert from 'node:assert/strict';
import { test } from 'node:test';
import { podSchema } from '../../domain/proofs/schemas.js';
import { DAY } from '../clock.js';
import { proofCommands as proofs } from '../proofs/commands.js';
import { taskDetails } from '../test/fixtures.js';
import { onBothDatabases } from '../test/harness.js';
import { proofOf } from '../test/proofFixtures.js';
import * as commands from './commands.js';
import { saveTask } from './commands/save.js';
import { readTask } from './rows.js';

const byName = { ...commands };

onBothDatabases('task commands', (server) => {
  const run = (name, { user }, input) => server.app.write((trx) => byName[name](trx, user, input));
  const stored = (id) => readTask(server.app.db, id);
  const details = (fields) => taskDetails(server.clock.now(), { steps: [{ text: 'Ring' }], ...fields });

  async function team() {
    const org = await server.createOrg();
    return { org, admin: org.admin, driver: await org.addDriver(), other: await org.addDriver() };
  }

  test('a task lives its whole life with no request', async () => {
    const { admin, driver, other } = await team();
    const { id: taskId, steps } = await run('createTask', admin, details());
    const sendTo = ({ id }) => run('reassignTask', admin, { taskId, assigneeId: id });

    await sendTo(other);
    await run('rejectTask', other, { taskId, reason: 'other', note: 'Too heavy' });
    await sendTo(other);
    await run('releaseTasks', admin, { assigneeId: other.id });
    await sendTo(other);
    for (const name of ['acceptTask', 'startTask']) await run(name, other, { taskId });
    await run('failTask', other, { taskId, reason: 'other', note: 'Road closed' });
    await run('withdrawTask', admin, { taskId });
    await sendTo(other);
    await run('editTask', admin, { taskId, ...taskDetails(server.clock.now() - 2 * DAY) });
    await commands.expireDue(server.app);
    assert.equal((await stored(taskId)).status, 'expired');
    await run('editTask', admin, { taskId, ...taskDetails(server.clock.now()) });

    await sendTo(driver);
    await run('markSeen', driver, { ids: [taskId] });
    assert.ok((await stored(taskId)).seenAt);
    await run('acceptTask', driver, { taskId });
    await run('startTask', driver, { taskId });
    await run('tickTaskStep', driver, { taskId, stepId: steps[0].id, done: true });
    const atDoor = await run('addTaskCost', driver, {
      taskId,
      label: 'Toll',
      amountMinor: 200,
      currency: 'EUR',
    });
    const proof = podSchema.parse(await proofOf(driver, atDoor));
    await server.app.write((trx) => proofs.submit(trx, driver.user, proof));

    const task = await stored(taskId);
    assert.deepEqual(
      [task.status, task.attempt, task.proofCount, task.steps[0].done, task.costs[0].label],
      ['completed', 5, 1, true, 'Toll'],
    );
    assert.equal(
      (await admin.get(`/tasks/${taskId}/events`)).items.map(({ type }) => type).join(' '),
      'created assigned rejected reassigned released assigned accepted started failed withdrawn ' +
        'reassigned edited expired edited reassigned accepted started completed',
    );
  });

  test('each command refuses the wrong role, a stranger and a stale version by itself', async () => {
    const { org, admin, driver, other } = await team();
    const [dispatcher, { admin: stranger }] = [await org.addUser('dispatcher'), await server.createOrg()];
    const task = await org.taskFor(driver, 'accepted');
    const pod = await driver.post('/pods', await proofOf(driver, task));
    const before = await stored(task.id);
    const input = { taskId: task.id, podId: pod.id, ids: [task.id], assigneeId: driver.id, version: 0 };

    const dispatchers = ['editTask', 'reassignTask', 'withdrawTask'];
    const drivers = ['acceptTask', 'rejectTask', 'startTask', 'failTask', 'tickTaskStep', 'addTaskCost'];
    for (const [code, client, names] of [
      ['forbidden', driver, [...dispatchers, 'createTask', 'applyProofReview']],
      ['forbidden', dispatcher, [...drivers, 'markSeen', 'releaseTasks']],
      ['not_found', stranger, [...dispatchers, 'releaseTasks', 'applyProofReview']],
      ['not_found', other, [...drivers, 'applyProof', 'applyProofAddition']],
      ['stale_version', admin, dispatchers],
      ['stale_version', driver, drivers],
    ]) {
      for (const name of names) await assert.rejects(run(name, client, input), { code }, `${name}: ${code}`);
    }
    assert.deepEqual(await stored(task.id), before);
  });

  test('a newly stored field is kept, and reaches no reply, list, error or frame', async () => {
    const { admin, driver } = await team();
    const sockets = [await driver.socket(), await admin.socket()];
    const { id } = await run('createTask', admin, details({ assigneeId: driver.id }));
    await server.app.write(async (trx) => {
      const task = await commands.lockTask(trx, id);
      await saveTask(trx, task, { ...task, margin: 1, steps: [{ ...task.steps[0], margin: 1 }] });
    });

    const url = `/tasks/${id}`;
    const shown = [
      (await driver.refused('stale_version', 'POST', `${url}/accept`, { version: 9 })).task,
      await driver.post(`${url}/reject`, { version: 1, reason: 'other', note: 'Too heavy' }),
    ];
    for (const client of [driver, admin]) {
      shown.push(await client.get(url), await client.get(`${url}?attempt=1`));
      for (const list of ['/tasks', '/history']) shown.push((await client.get(list)).items[0]);
    }
    for (const socket of sockets) shown.push(await socket.next('task.updated', (task) => task.finishedAt));
    shown.push(await admin.patch(url, { version: 2, title: 'Deliver rye' }));

    for (const task of shown) {
      assert.equal(task.steps[0].text, 'Ring');
      assert.doesNotMatch(JSON.stringify(task), /margin/);
    }
    assert.equal((await stored(id)).margin, 1);
  });
});
