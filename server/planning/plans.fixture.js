import assert from 'node:assert/strict';
import { eventually } from '../../e2e/support/eventually.js';

/** The plan once it is no longer working. */
export const whenDone = (client, { id }) =>
  eventually(async () => {
    const plan = await client.get(`/plans/${id}`);
    assert.notEqual(plan.state, 'working');
    return plan;
  });

export const planned = async (client, body) => whenDone(client, await client.post('/plans', body));
