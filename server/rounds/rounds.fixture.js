import { toIso } from '../clock.js';
import { proofOf } from '../test/proofFixtures.js';

export const DEPOT = { lat: 53.3, lng: -6.3 };

export const idsOf = (tasks) => tasks.map(({ id }) => id);
export const stopsOf = (round) => round.stops.map(({ taskId }) => taskId);

/** An organisation with a depot, two dispatchers and two drivers, and what tests do with its rounds. */
export async function createFirm(server, options) {
  const org = await server.createOrg(options);
  const { admin } = org;
  const [ann, bob, dispatcher] = await Promise.all([
    org.addDriver(),
    org.addDriver(),
    org.addUser('dispatcher'),
  ]);
  await admin.patch('/org', { depot: { address: 'The Yard', ...DEPOT } });
  let made = 0;

  const task = ({ id }) => admin.get(`/tasks/${id}`);
  const draft = (driver, tasks, more) =>
    admin.post('/rounds', {
      driverId: driver.id,
      startAt: toIso(server.clock.now()),
      taskIds: idsOf(tasks),
      ...more,
    });
  const send = ({ id, version }) => admin.post(`/rounds/${id}/send`, { version });

  /** Takes the task, as it is now, through these actions. */
  async function act(client, which, actions, body) {
    let now = await task(which);
    for (const action of actions.split(' ')) {
      if (action === 'prove') return client.post('/pods', await proofOf(client, now));
      const reason = { reject: 'out_of_area', fail: 'refused' }[action];
      now = await client.post(`/tasks/${now.id}/${action}`, { version: now.version, reason, ...body });
    }
    return now;
  }

  return {
    ...{ org, admin, dispatcher, ann, bob, task, draft, send, act },
    round: ({ id }) => admin.get(`/rounds/${id}`),
    sent: (...parts) => draft(...parts).then(send),
    change: ({ id, version }, fields) => admin.patch(`/rounds/${id}`, { version, ...fields }),
    addTasks: (count, fields) =>
      Promise.all(
        Array.from({ length: count }, () => {
          made += 1;
          return org.addTask({
            title: `Stop ${made}`,
            lat: 53.3 + made / 100,
            lng: -6.3 + (made % 3) / 50,
            ...fields,
          });
        }),
      ),
  };
}

/** Opens a driver's socket. Each call of the result gives the `pushes`, `messages` and `rounds` since the last. */
export async function listenTo(driver) {
  const socket = await driver.socket();
  async function take(type) {
    const frames = await socket.received(type);
    return Promise.all(frames.map(() => socket.next(type)));
  }
  return async () => ({
    pushes: await take('push'),
    messages: (await take('message.new')).map(({ text }) => text),
    rounds: await take('round.updated'),
    tasks: await take('task.updated'),
  });
}
