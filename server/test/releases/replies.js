// What a release answered about its data, and whether a later one still does.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { DEPOT } from '../../../e2e/support/firm.js';
import { HOUR, SECOND, toIso } from '../../clock.js';
import { createClient } from '../client.js';

const FILTERS = [
  '',
  'q=oven',
  'q=creperie zoe',
  'q=lou',
  'q=gg',
  'q=パン',
  'q=nothing',
  'status=failed,rejected',
  'priority=high',
  'needsAction=true',
  'weekdays=mon',
  `near=${DEPOT.lat},${DEPOT.lng}&maxKm=2`,
];
const ADDRESS_SEARCHES = ['5b rue des fictions', '8 allee imag', 'quai invente'];

export const clientsOf = (server, { people }) =>
  Object.fromEntries(Object.entries(people).map(([as, signIn]) => [as, createClient(server, signIn)]));

export const filesOf = ({ photoKeys, signatureKey, additions }) =>
  [...photoKeys, signatureKey, ...additions.map(({ photoKey }) => photoKey)].filter(Boolean);

async function read(client, path) {
  const body = await client.get(path);
  return Buffer.isBuffer(body) ? { sha256: createHash('sha256').update(body).digest('hex') } : body;
}

/** Reads everything that the working `day` left, and gives `[{as, path, body}]`. */
export async function recordReplies(server, day) {
  const clients = clientsOf(server, day);
  const replies = [];
  async function record(as, path, keep = (body) => body) {
    const body = await read(clients[as], path);
    assert.ok(!body.next, `${path} has a second page`);
    replies.push({ as, path, body: keep(body) });
    return body.items ?? body;
  }

  for (const as of Object.keys(clients)) {
    for (const path of ['/me', '/org', '/groups', '/vehicles', '/threads']) await record(as, path);
    for (const filter of ['admin', 'zoe'].includes(as) ? FILTERS : ['', 'q=flour']) {
      for (const list of ['tasks', 'history']) await record(as, `/${list}?${filter}`);
    }
  }

  const mediaKeys = [];
  for (const id of Object.values(day.tasks)) {
    const task = await record('admin', `/tasks/${id}`);
    await record('admin', `/tasks/${id}/events`);
    for (let attempt = 1; attempt <= task.attempt; attempt++) {
      mediaKeys.push(...(await record('admin', `/tasks/${id}?attempt=${attempt}`)).failPhotoKeys);
    }
    for (const pod of await record('admin', `/tasks/${id}/pods`)) {
      mediaKeys.push(...filesOf(await record('admin', `/pods/${pod.id}`)));
    }
  }
  await record('zoe', `/tasks/${day.tasks.oven}?attempt=2`);
  await record('admin', '/activity?limit=500');
  await record('admin', '/positions');

  const now = server.clock.now();
  for (const { id } of (await record('admin', '/users')).filter(({ role }) => role === 'driver')) {
    await record('admin', `/history?assigneeId=${id}`);
    // Distance and stops are worked out at each request, and may be worked out better.
    const trail = `/users/${id}/trail?raw=true&from=${toIso(now - 12 * HOUR)}&to=${toIso(now)}`;
    await record('admin', trail, ({ items }) => ({ items }));
    mediaKeys.push(...(await record('admin', `/threads/${id}/messages`)).map(({ photoKey }) => photoKey));
  }

  for (const key of mediaKeys.filter(Boolean)) {
    for (const size of ['', '?size=thumb']) await record('admin', `/media/${key}${size}`);
  }
  await record('ben', `/media/${day.unattachedKey}`);

  // Only the best match is stored data: towns from a package may follow it.
  for (const q of ADDRESS_SEARCHES) {
    await record('admin', `/geocode?q=${q}`, ({ items: [best] }) => ({
      items: { 0: best ?? assert.fail(q) },
    }));
  }
  return replies;
}

/** `actual` without the fields that `recorded` lacks. Lists keep their length and order. */
function recordedPart(actual, recorded, field) {
  // It is stored to the second, and asking is itself a contact.
  if (field === 'lastContactAt' && Date.parse(actual) > Date.parse(recorded) - SECOND) return recorded;
  if (!actual || !recorded || typeof recorded !== 'object') return actual;
  if (Array.isArray(recorded)) return actual.map((item, index) => recordedPart(item, recorded[index]));
  return Object.fromEntries(
    Object.entries(recorded).map(([name, value]) => [name, recordedPart(actual[name], value, name)]),
  );
}

/** Every recorded field is still there with its value. New fields are allowed. */
export const assertKept = (actual, recorded, label) =>
  assert.deepEqual({ [label]: recordedPart(actual, recorded) }, { [label]: recorded });

export async function assertRepliesKept(clients, replies) {
  for (const { as, path, body } of replies)
    assertKept(await read(clients[as], path), body, `${path} as ${as}`);
}
