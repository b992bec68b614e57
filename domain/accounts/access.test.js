import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { canReadTask, lostOffer, ROLES } from './access.js';
import { check, draftTask } from '../rules.fixture.js';
import { STATUSES } from '../tasks/statuses.js';

const ann = { id: 'ann', orgId: 'org', role: 'driver', groupIds: ['vans'] };
const anyTask = fc
  .record({
    status: fc.constantFrom(...STATUSES),
    assigneeId: fc.constantFrom(null, 'ann', 'bob'),
    groupId: fc.constantFrom(null, 'vans', 'bikes'),
  })
  .map(draftTask);

test('nobody reads another organisation’s task, and dispatchers read all of their own', () => {
  check(anyTask, fc.constantFrom(...ROLES), (task, role) => {
    assert.equal(canReadTask({ ...ann, role, orgId: 'other' }, task), false);
    if (role !== 'driver') assert.equal(canReadTask({ ...ann, role }, task), true);
  });
});

test('a driver reads their own task and their group’s open offer, and no other', () => {
  const reads = (fields) => canReadTask(ann, draftTask(fields));
  assert.equal(reads({ status: 'assigned', assigneeId: 'ann' }), true);
  assert.equal(reads({ status: 'offered', groupId: 'vans' }), true);
  assert.equal(reads({ status: 'offered', groupId: 'bikes' }), false);
  assert.equal(reads({ status: 'assigned', assigneeId: 'bob' }), false);
  assert.equal(reads({}), false);
  const taken = { status: 'accepted', groupId: 'vans', assigneeId: 'bob' };
  assert.deepEqual([reads(taken), lostOffer(ann, draftTask(taken))], [false, true]);
});
