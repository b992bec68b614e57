import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { before, test } from 'node:test';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { taskDetails } from './fixtures.js';
import { onBothDatabases } from './harness.js';
import { eventually } from './mixedLoad.js';
import { formWith, newPhoto } from './proofFixtures.js';
import { newFix, pathOf, ROUTES, sampleOf } from './routeSamples.js';
import { createWorld } from './world.js';

const SEED = Number(process.env.MALFORMED_SEED ?? 1);
const PER_ROUTE = Number(process.env.MALFORMED_PER_ROUTE ?? 12);

// Hard to compress, three bytes each, and unlike each other: such text overflows a PostgreSQL index entry.
const denseText = (length, first, span) =>
  Array.from({ length }, (_, index) => String.fromCharCode(first + ((index * index * 7919) % span))).join('');

const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'a\r\nX-Added: 1',
    '%',
    '_',
    '\\',
    '"',
    "' or 1=1 --",
    '../..',
    '\u202e',
    '\u0301',
  ],
  ...[
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '1e999',
    '-1',
    '0',
    '1,1',
    '90,180',
    '1e-320',
    'other',
    'XXX',
    'UTC',
  ],
  ...[
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '1969-12-31T23:59:59Z',
    '2027-02-30T00:00:00Z',
  ],
  ...[
    'x'.repeat(128),
    'x'.repeat(3000),
    '🚚'.repeat(40),
    'a '.repeat(100),
    '\ufdfa'.repeat(200),
    '<img src=x>',
  ],
  ...[denseText(80, 0x4e00, 20_000), denseText(300, 0xac00, 11_000), denseText(300, 0x3300, 88)],
  ...[
    '[]',
    '{}',
    '[null,null]',
    '[1e99,"a"]',
    '[-9007199254740991,"\\ud800"]',
    '[9007199254740991]',
    '"ab"',
  ].map((json) => Buffer.from(json).toString('base64url')),
];
const NUMBERS = [0, -1, 0.5, 90, -180, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const SHAPES = [
  undefined,
  null,
  true,
  [],
  {},
  [null],
  [[]],
  [{}],
  { length: 1e9 },
  { toString: 1, valueOf: 1 },
];

const RAW_BODIES = [
  '{',
  '[',
  'null',
  '"x"',
  '\ufeff{}',
  '{"__proto__":{"a":1}}',
  '{"a":1e999}',
  '['.repeat(9000),
];
const CONTENT_TYPES = [
  'application/json',
  'application/json; charset=utf-16',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];

const logged = [];
const overrides = { logLevel: 'error', logStream: { write: (line) => logged.push(line) } };

function suite(server) {
  const random = xoroshiro128plus(SEED);
  const below = (limit) => unsafeUniformIntDistribution(0, limit - 1, random);
  const pick = (values) => values[below(values.length)];
  let world;
  before(async () => (world = await createWorld(server)));

  /** A copy with one part changed, mostly to an odd value of the same type, which gets further into the server. */
  function spoil(value) {
    const keys = value && typeof value === 'object' ? Object.keys(value) : [];
    if (keys.length > 0 && below(12) > 0) {
      const key = pick(keys);
      return Object.assign(structuredClone(value), { [key]: spoil(value[key]) });
    }
    if (Array.isArray(value) && below(2)) return [...value, ...value];
    const alike = { string: TEXTS, number: NUMBERS }[typeof value];
    if (/^\d{4}-\d\d-\d\dT/.test(value) && below(2))
      return pick(TEXTS.filter((text) => /^\d{4}-/.test(text)));
    return pick(alike && below(4) > 0 ? alike : pick([TEXTS, NUMBERS, SHAPES]));
  }

  function spoilRequest(sample) {
    const names = [...sample.url.matchAll(/:(\w+)|\*/g)].map(([star, name]) => name ?? star);
    const keys = Object.keys(sample.query);
    if (names.length > 0 && (below(6) === 0 || !(sample.body || keys.length))) {
      return {
        ...sample,
        params: { ...sample.params, [pick(names)]: encodeURIComponent(pick(TEXTS).toWellFormed()) },
      };
    }
    if (sample.body) return { ...sample, body: spoil(sample.body) };
    const query = Object.entries({ ...sample.query, [pick(keys)]: pick(TEXTS) });
    return { ...sample, query: below(8) ? query : [...query, ...query] };
  }

  const callerOf = (route) => world[ROUTES[route][0][0] ?? 'admin'];
  const assertNothingFailed = (what) => assert.deepEqual(logged.splice(0), [], what?.slice(0, 1000));

  test('odd bodies, queries and paths never give a 500, nor does reading what they stored', async (t) => {
    const pods = new Set();
    let sent = 0;
    for (const route of Object.keys(ROUTES).filter((each) => each !== 'POST /media')) {
      let sample = await sampleOf(route, world);
      if (!sample.body && !/[:*]|=/.test(sample.url + pathOf(sample))) continue;
      for (let round = 0; round < PER_ROUTE; round++, sent++) {
        const odd = spoilRequest(sample);
        const { status, body } = await callerOf(route).request(odd.method, pathOf(odd), odd.body);
        if (status >= 500) assertNothingFailed(`${odd.method} ${pathOf(odd)} ${JSON.stringify(odd.body)}`);
        if (status >= 300 || odd.method === 'GET') continue;
        if (body.photos) pods.add(body.id);
        sample = await sampleOf(route, world);
      }
    }
    for (const id of pods) await world.admin.get(`/pods/${id}/pdf`);
    for (const path of ['/tasks', '/history', '/activity', '/positions', '/threads', '/geocode'])
      await world.admin.get(`${path}?weekdays=1,2,3&q=a&from=2020-01-01T00:00:00Z`);
    assertNothingFailed();
    t.diagnostic(`${sent} requests, seed ${SEED}`);
  });

  test('nor does any odd text as an address, a search or a time', async () => {
    const { admin, driver } = world;
    for (const text of TEXTS) {
      for (const change of [{ address: text }, { windowStart: text, windowEnd: text }]) {
        await admin.request(
          'POST',
          '/tasks',
          taskDetails(server.clock.now(), { ...change, assigneeId: driver.id }),
        );
      }
      const query = (...names) => new URLSearchParams(names.map((name) => [name, text]));
      for (const path of ['/tasks', '/history', '/geocode'])
        await admin.request('GET', `${path}?${query('q')}`);
      for (const path of ['/history', `/users/${driver.id}/trail`])
        await admin.request('GET', `${path}?${query('from')}`);
      assertNothingFailed(text);
    }
  });

  test('nor do unreadable bodies and damaged uploads', async () => {
    const authorization = `Bearer ${world.driver.token}`;
    for (const url of ['/auth/login', '/media', '/pods']) {
      for (const type of CONTENT_TYPES) {
        const options = { method: 'POST', headers: { authorization, 'content-type': type } };
        for (const body of RAW_BODIES)
          await (await fetch(server.url + url, { ...options, body })).arrayBuffer();
      }
    }
    for (let round = 0; round < PER_ROUTE; round++) {
      const bytes = await newPhoto();
      for (let flips = 1 + below(4); flips > 0; flips--) bytes[below(bytes.length)] = below(256);
      await world.driver.request('POST', '/media', formWith(bytes, { name: pick(TEXTS) }));
    }
    assertNothingFailed();
  });

  test('nor do odd frames, on a socket that goes on working', async () => {
    const socket = await world.driver.socket();
    for (let round = 0; round < 20 * PER_ROUTE; round++) {
      server.clock.advance(1000);
      socket.raw.send(
        JSON.stringify(spoil({ type: 'position', data: { ...newFix(world), batteryPct: 50 } })) ?? '',
      );
      if (round % 20 === 0) await socket.received('pong');
    }
    server.clock.advance(1000);
    const last = newFix(world);
    socket.send('position', last);
    await socket.next('position.ack', ({ at }) => at === last.at);
    socket.raw.send(Buffer.from([0xff, 0xfe]), { binary: false });
    assert.equal(await socket.closed, 1007);
    await world.admin.get(`/users/${world.driver.id}/trail`);
    assertNothingFailed();
  });

  test('nor do requests that no HTTP library would send, or that break off', async () => {
    const signedIn = `Authorization: Bearer ${world.admin.token}\r\n`;
    const upgrade = 'Upgrade: websocket\r\nSec-WebSocket-Version: 13\r\nConnection: upgrade\r\n';
    const key = `Sec-WebSocket-Key: ${'A'.repeat(22)}==\r\n`;
    const json = (length) => `${signedIn}Content-Type: application/json\r\nContent-Length: ${length}\r\n`;
    const long = Array.from({ length: 6000 }, () => below(36).toString(36)).join('');
    const requests = [
      ['GET /ws?token=a&token=b', upgrade + key, '\x81\xff\xff'],
      [`GET /ws?token=${world.admin.token}`, upgrade],
      ['GET /tasks', signedIn + upgrade + key],
      ['GET /%', upgrade + key],
      ['OPTIONS *'],
      ['CONNECT 127.0.0.1:1'],
      ['GET /docs/static/%00'],
      ['GET /docs/static/swagger-ui.css', 'Range: bytes=99999999-\r\nIf-Match: "x"\r\n'],
      [`GET /app/${'a'.repeat(400)}.js`],
      [`PATCH http://${long}/org`, `${json(2)}Idempotency-Key: a\r\n`, '{}'],
      [`PATCH /org#${long}`, `${json(2)}Idempotency-Key: a\r\n`, '{}'],
      ['POST /groups', json(50), '{"name'],
      [
        'POST /media',
        `${signedIn}Content-Type: multipart/form-data; boundary=x\r\nContent-Length: 900\r\n`,
        '--x\r\nContent-Disposition: form-data; name="file"\r\n\r\nabc',
      ],
    ];
    for (const [line, headers = '', body = ''] of requests) {
      for (const breakOff of [true, false]) {
        // Node never exits after resetting a socket that is already shutting down, so this one stays half open.
        const address = { port: new URL(server.url).port, host: '127.0.0.1', allowHalfOpen: breakOff };
        const wire = connect(address).on('error', () => {});
        await once(wire.resume(), 'connect');
        wire.write(`${line} HTTP/1.1\r\nHost: x\r\n${headers}\r\n${body}`, 'latin1');
        await world.admin.patch('/me', {});
        if (breakOff) wire.resetAndDestroy();
        else wire.end();
        await eventually(`the end of ${line}`, () => wire.closed).finally(() => wire.destroy());
      }
      await world.admin.patch('/me', {});
      assertNothingFailed(line);
    }
  });
}

onBothDatabases('malformed input', suite, overrides);
