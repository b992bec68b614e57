import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { toIso } from '../clock.js';
import { taskDetails } from './fixtures.js';
import { formWith } from './proofFixtures.js';

const RETRY_MS = 25;
const PATIENCE_MS = 60_000;

const noise = () =>
  sharp(randomBytes(96 * 64 * 3), { raw: { width: 96, height: 64, channels: 3 } })
    .jpeg()
    .toBuffer();

/** Repeats `attempt` until it gives something. */
export async function eventually(what, attempt) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(RETRY_MS)) {
    const result = await attempt();
    if (result) return result;
  }
  assert.fail(`Gave up waiting for ${what}`);
}

export async function allPages(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=500&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

/** Holds each acknowledgement against a server, through the API alone. */
async function assertKept(admin, acknowledged) {
  const memo = new Map();
  const cached = (path, read) => memo.get(path) ?? memo.set(path, read(admin, path)).get(path);
  const list = (path) => cached(path, allPages);
  const onlyOne = (items, fits, what) => assert.equal(items.filter(fits).length, 1, `Copies of ${what}`);
  const trailTimes = async (client, path) => new Set((await client.get(path)).items.map(({ at }) => at));

  const checks = {
    async task({ id, title, revision, lastEvent, steps }) {
      const tasks = await list('/tasks');
      onlyOne(tasks, (task) => task.title === title, title);
      const stored = tasks.find((task) => task.id === id);
      assert.ok(stored.revision >= revision && stored.steps[0].done >= steps[0].done, `${title} went back`);
      onlyOne(await list(`/tasks/${id}/events`), ({ type }) => type === lastEvent.type, lastEvent.type);
    },
    message: async ({ threadId, text }) =>
      onlyOne(await list(`/threads/${threadId}/messages`), (message) => message.text === text, text),
    async position({ userId, at }) {
      assert.ok(
        (await cached(`/users/${userId}/trail?raw=true`, trailTimes)).has(at),
        `Lost the fix of ${at}`,
      );
    },
    file: async ({ key, bytes, token }) =>
      assert.deepEqual(
        await admin.get(`/media/${key}`, undefined, { authorization: `Bearer ${token}` }),
        bytes,
      ),
    async proof(pod) {
      assert.deepEqual(await list(`/tasks/${pod.taskId}/pods`), [pod]);
      assert.equal((await list('/tasks')).find(({ id }) => id === pod.taskId).status, 'completed');
    },
  };
  for (const [kind, data] of acknowledged) await checks[kind](data);
}

/** Drivers with sharing on and a task in hand, so that every fix of theirs is recorded. */
export const driversOnShift = (org, count) =>
  Promise.all(
    Array.from({ length: count }, async () => {
      const driver = await org.addDriver();
      await driver.patch('/me', { sharingLocation: true });
      await org.taskFor(driver, 'accepted');
      return driver;
    }),
  );

/**
 * Has each driver work through task after task, with messages, fixes, photos and proofs. As the app does, they
 * repeat under the same key whatever got no answer or a 503. Any other refusal fails the load.
 */
export function startLoad(admin, drivers) {
  const acknowledged = [];
  const progress = new EventEmitter();
  const counts = { unanswered: 0, unavailable: 0 };
  let stopping = false;

  function note(kind, data) {
    acknowledged.push([kind, data]);
    progress.emit('change');
    return data;
  }

  function deliver(client, method, path, body) {
    const headers = { 'idempotency-key': randomUUID() };
    return eventually(`${method} ${path}`, async () => {
      const reply = await client.request(method, path, body, headers).catch(() => null);
      if (reply?.status < 300) return reply.body;
      assert.ok(!reply || reply.status === 503, `${method} ${path} gave ${JSON.stringify(reply?.body)}`);
      counts[reply ? 'unavailable' : 'unanswered'] += 1;
    });
  }

  async function work(driver) {
    let lastFixMs = 0;
    let socket;
    const newFix = () => ({
      lat: 53.4,
      lng: -6.3,
      at: toIso((lastFixMs = Math.max(Date.now(), lastFixMs + 1))),
    });

    async function sendLiveFix() {
      socket ??= await driver.socket().catch(() => null);
      if (!socket) return;
      const fix = newFix();
      socket.send('position', fix);
      const ack = socket.next('position.ack', ({ at }) => at === fix.at).catch(() => null);
      // A fix that could not be stored is never answered; the next one does not wait for it.
      ack.then((data) => data && note('position', { userId: driver.id, ...fix }));
      if ((await Promise.race([ack, socket.closed, sleep(500)])) > 0) socket = null;
    }

    while (!stopping) {
      const details = taskDetails(Date.now(), { title: randomUUID(), steps: [{ text: 'Ring' }] });
      let task = note('task', await deliver(admin, 'POST', '/tasks', { ...details, assigneeId: driver.id }));
      for (const action of ['accept', 'start']) {
        task = note('task', await deliver(driver, 'POST', `/tasks/${task.id}/${action}`, task));
      }
      await sendLiveFix();
      note(
        'task',
        await deliver(driver, 'PUT', `/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true }),
      );
      note('message', await deliver(driver, 'POST', '/messages', { threadId: driver.id, text: task.title }));

      const positions = [newFix(), newFix()];
      await deliver(driver, 'POST', '/positions', { positions });
      for (const fix of positions) note('position', { userId: driver.id, ...fix });

      const bytes = await noise();
      const { key } = await deliver(driver, 'POST', '/media', formWith(bytes));
      note('file', { key, bytes, token: driver.token });
      const proof = { taskId: task.id, photoKeys: [key], capturedAt: toIso(Date.now()) };
      note('proof', await deliver(driver, 'POST', '/pods', proof));
    }
    socket?.close();
  }

  const working = Promise.all(drivers.map(work));
  working.catch(() => (stopping = true));

  return {
    counts,
    acknowledged,
    /** Waits for this many more acknowledgements. */
    async advance(more) {
      const goal = acknowledged.length + more;
      while (acknowledged.length < goal) await Promise.race([once(progress, 'change'), working]);
    },
    /** Lets each driver finish the task in hand. */
    stop() {
      stopping = true;
      return working;
    },
    /** Asserts that `server` has the first `count` acknowledgements, or all, and none of them twice. */
    assertKeptOn: (server, count) => assertKept(admin.on(server), acknowledged.slice(0, count)),
  };
}
