import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothDatabases } from '../test/harness.js';

const MOST_EDITS = 2000;
const steps = Array.from({ length: 100 }, () => ({ text: 'x'.repeat(500) }));

onBothDatabases('a board that stops reading', (server) => {
  test('is dropped before its backlog grows, and no other board is', async () => {
    const org = await server.createOrg();
    const dispatcher = org.admin;
    let task = await org.taskFor(await org.addDriver(), 'assigned', { steps });
    const [slow, quick] = [await dispatcher.socket(), await dispatcher.socket()];
    slow.raw.pause();

    for (let edits = 0; server.app.hub.all.size === 2; edits += 1) {
      assert.ok(edits < MOST_EDITS, 'The server still holds frames for the slow board');
      task = await dispatcher.patch(`/tasks/${task.id}`, { version: task.version, instructions: `${edits}` });
      await quick.next('task.updated', ({ version }) => version === task.version);
    }

    slow.raw.resume();
    assert.equal(await slow.closed, 1006);
    quick.close();
  });
});
