import { linkClient } from '../links/links.fixture.js';
import { proofOf } from './proofFixtures.js';

/** Marks the driver's name, tasks and messages, so that a reply which leaks any of them can be told. */
export const PRIVATE = 'Confidential';

/**
 * An organisation with one of everything. `driver` holds the task of `pod`, which is under review;
 * `former` held it before them; `colleague` never did. `link` is its customer.
 */
export async function createWorld(server) {
  const org = await server.createOrg();
  const { admin } = org;
  const [driver, former, colleague, dispatcher] = await Promise.all([
    org.addDriver({ displayName: PRIVATE }),
    org.addDriver(),
    org.addDriver(),
    org.addUser('dispatcher'),
  ]);
  const details = () => ({
    title: PRIVATE,
    address: `1 ${PRIVATE} Street`,
    steps: [{ text: 'Ring' }],
    stock: [{ sku: 'A1', description: 'Flour', expectedQty: 2 }],
    costs: [{ label: 'Carriage', amountMinor: 500, currency: 'EUR' }],
  });
  const act = (client, task, action, body) =>
    client.post(`/tasks/${task.id}/${action}`, { ...task, ...body });

  /** A task that went from `former` to `driver`, who has taken these steps. */
  async function taskAfter(...actions) {
    let task = await org.taskFor(former, 'accepted', details());
    task = await act(admin, task, 'reassign', { assigneeId: driver.id });
    for (const action of actions) task = await act(driver, task, action);
    return task;
  }

  /** Arrives before its task is started, and so waits for review. */
  async function newPod() {
    return driver.post('/pods', await proofOf(driver, await taskAfter('accept')));
  }

  const pod = await newPod();
  await driver.patch('/me', { sharingLocation: true });
  await driver.post('/messages', { threadId: driver.id, text: PRIVATE });
  const link = await linkClient(server, admin, pod.taskId);
  return { server, org, admin, dispatcher, driver, former, colleague, details, taskAfter, newPod, pod, link };
}
