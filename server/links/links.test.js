import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { etaRange } from '../../domain/links/etaRange.js';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../clock.js';
import { onBothDatabases, suiteServer } from '../test/harness.js';
import { NEEDS_POPPLER, textOf } from '../test/poppler.js';
import { proofOf, upload } from '../test/proofFixtures.js';
import { endLinks } from './ending.js';
import { linkClient } from './links.fixture.js';
import { delivery } from './replies.js';

const logged = [];
const overrides = { logLevel: 'trace', logStream: { write: (line) => logged.push(line) } };

const act = async (client, { id }, action, body) =>
  client.post(`/tasks/${id}/${action}`, { version: (await client.get(`/tasks/${id}`)).version, ...body });

async function assertShows(link, expected) {
  const shown = await link.get('/link');
  assert.deepEqual(delivery.parse(shown), shown);
  assert.deepEqual(shown, { ...shown, ...expected });
  return shown;
}

function suite(server) {
  const linkTo = (task, maker) => linkClient(server, maker, task.id);
  const exported = (...tasks) => server.app.links.urlsOf(server.app.db, tasks);
  async function assertEnded(link) {
    await server.guest.refused('not_found', 'GET', `/track/${link.token}`);
    for (const path of ['/link', '/link/photos/1', '/link/receipt'])
      await link.refused('unauthenticated', 'GET', path);
  }
  function move(driver, lat = 53.33) {
    server.clock.advance(30 * SECOND);
    const fix = { lat, lng: -6.26, at: toIso(server.clock.now()) };
    return driver.post('/positions', { positions: [{ ...fix, accuracyM: 5 }] }).then(() => fix);
  }

  test(
    'a customer follows their delivery to its receipt, and learns nothing else',
    NEEDS_POPPLER,
    async () => {
      const org = await server.createOrg();
      const { admin } = org;
      const driver = await org.addDriver({ phone: '+353 1 555 0199' });
      const noise = sharp(randomBytes(320 * 320 * 3), { raw: { width: 320, height: 320, channels: 3 } });
      const logoKey = await upload(admin, await noise.png().toBuffer());
      await admin.patch('/org', { name: 'Acme', contactLine: 'Ring the mill', logoKey });
      await driver.patch('/me', { sharingLocation: true });
      const other = await org.taskFor(driver, 'in_progress', { customerName: 'Secret neighbour' });
      let task = await org.addTask({
        customerPhone: '+353 1 555 0100',
        instructions: 'Secret door code',
        costs: [{ label: 'Secret cost', amountMinor: 500, currency: 'EUR' }],
        stock: [{ sku: 'A1', description: 'Flour', expectedQty: 2 }],
      });
      const link = await linkTo(task, admin);
      assert.equal(link.url, `${server.url}/delivery#${link.token}`);
      assert.deepEqual(await server.guest.get(`/track/${link.token}`), {
        ...{ orgName: 'Acme', contactLine: 'Ring the mill', hasLogo: true, timeZone: 'UTC' },
        ...{ status: 'draft', stage: 'booked', windowStart: task.windowStart, windowEnd: task.windowEnd },
        ...{ eta: null, etaRange: null, stopsBefore: null, position: null, map: null, proof: null },
      });
      const logo = await link.request('GET', '/link/logo');
      assert.equal(logo.headers.get('content-type'), 'image/jpeg');
      assert.ok(logo.body.length < 40_000, 'a logo of 300 KB is made light');

      await act(admin, task, 'reassign', { assigneeId: driver.id, note: 'Secret note' });
      await act(driver, task, 'accept');
      await assertShows(link, { stage: 'planned', stopsBefore: 1, eta: null });
      await move(driver);
      const { eta, etaRange: range } = await assertShows(link, { stopsBefore: 1 });
      assert.ok(range.from < eta && eta < range.to, `${eta} is not within ${JSON.stringify(range)}`);

      await act(driver, other, 'fail', { reason: 'refused' });
      task = await act(driver, task, 'start');
      await move(driver);
      await assertShows(link, { stage: 'on_the_way', stopsBefore: 0, position: null });
      server.clock.advance(5 * MINUTE);
      for (let fixes = 0; fixes < 4; fixes++) await move(driver, task.lat);
      await assertShows(link, { stage: 'arrived', eta: null, stopsBefore: null });
      await link.refused('not_found', 'GET', '/link/receipt');

      const delivered = [{ stockLineId: task.stock[0].id, deliveredQty: 1, reason: 'Torn' }];
      const pod = await driver.post(
        '/pods',
        await proofOf(driver, task, { signerName: 'Pat', note: 'Secret remark', delivered }),
      );
      const added = await upload(driver);
      await driver.post(`/pods/${pod.id}/additions`, { note: 'Secret afterthought' });
      await driver.post(`/pods/${pod.id}/additions`, { photoKey: added });
      const photos = ['/link/photos/1', '/link/photos/2'];
      const proof = {
        capturedAt: pod.capturedAt,
        signerName: 'Pat',
        result: 'part',
        photos,
        receipt: '/link/receipt',
      };
      const shown = await assertShows(link, { status: 'completed', stage: 'delivered', proof });
      assert.deepEqual(await link.get(photos[1]), await admin.get(`/media/${added}`));
      for (const number of [0, 3, 'length']) await link.refused('not_found', 'GET', `/link/photos/${number}`);
      const receipt = textOf(await link.get('/link/receipt?copy=full'));
      assert.match(receipt, /Customer’s copy/);
      assert.doesNotMatch(receipt + JSON.stringify(shown), /Secret|555 01/);
    },
  );

  test('the van shows only with the setting, on the driver’s one task in progress, while they share', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    await driver.patch('/me', { sharingLocation: true });
    const task = await org.taskFor(driver, 'accepted');
    const link = await linkTo(task, driver);
    async function assertHidden() {
      await assertShows(link, { position: null, map: null });
      await link.refused('not_found', 'GET', '/link/streets?zoom=12');
    }
    assert.equal((await org.admin.patch('/org', { linksShowVan: true })).linksShowVan, true);
    await move(driver);
    await assertHidden();
    server.clock.advance(SECOND);
    await act(driver, task, 'start');
    await assertHidden();

    const { map } = await assertShows(link, { position: await move(driver) });
    assert.deepEqual([map.distanceKm, map.van.x], [2.2, 0.5]);
    assert.ok(map.van.y > 0.7 && map.van.y < 0.92, `${map.van.y}`);
    await org.admin.patch('/org', { linksShowVan: false });
    await assertHidden();
    await org.admin.patch('/org', { linksShowVan: true });

    const second = await org.taskFor(driver, 'in_progress');
    await assertHidden();
    await act(driver, second, 'fail', { reason: 'refused' });
    await assertShows(link, { position: await move(driver) });
    server.clock.advance(11 * MINUTE);
    await assertHidden();
    await assertShows(link, { position: await move(driver) });
    await driver.patch('/me', { sharingLocation: false });
    await assertHidden();
    await assertShows(link, { stage: 'on_the_way', eta: null, etaRange: null });
  });

  test('a delivery that goes wrong says so, and a proof shows only once accepted', async () => {
    const org = await server.createOrg();
    const { admin } = org;
    const driver = await org.addDriver();
    const task = await org.taskFor(driver);
    const link = await linkTo(task, admin);
    const sendAgain = () => act(admin, task, 'reassign', { assigneeId: driver.id });
    await act(driver, task, 'reject', { reason: 'out_of_area' });
    await assertShows(link, { stage: 'rearranging' });
    await sendAgain();
    await act(admin, task, 'withdraw');
    await assertShows(link, { stage: 'withdrawn', stopsBefore: null });
    await sendAgain();
    for (const action of ['accept', 'start', 'fail']) await act(driver, task, action, { reason: 'refused' });
    await assertShows(link, { status: 'failed', stage: 'failed', proof: null });

    await sendAgain();
    const accepted = await act(driver, task, 'accept');
    const send = async (signerName) => driver.post('/pods', await proofOf(driver, accepted, { signerName }));
    const [wrong, right] = [await send('Wrong'), await send('Right')];
    await admin.post(`/pods/${wrong.id}/review`, { decision: 'set_aside' });
    await assertShows(link, { stage: 'visited', proof: null });
    for (const path of ['/link/photos/1', '/link/receipt']) await link.refused('not_found', 'GET', path);
    await admin.post(`/pods/${right.id}/review`, { decision: 'accept' });
    assert.equal((await link.get('/link')).proof.signerName, 'Right');
  });

  test('once a task’s links are ended, exports carry none until a person makes another', async () => {
    const org = await server.createOrg();
    const { admin } = org;
    const [task, other] = [await org.addTask(), await org.addTask()];
    const [first, others] = [await linkTo(task, admin), await linkTo(other, admin)];
    assert.deepEqual(await exported(task, other), [first.url, others.url]);

    const end = () => admin.delete(`/tasks/${task.id}/link`, undefined, { 'idempotency-key': 'end' });
    assert.deepEqual(await end(), {});
    assert.deepEqual(await exported(task, other), [null, others.url]);
    const second = await linkTo(task, admin);
    await end();
    assert.deepEqual(await exported(task), [second.url]);
    await server.restart();
    await assertEnded(first);
    await assertShows(second, { stage: 'booked' });
    await assertShows(others, { stage: 'booked' });

    await server.app.write((trx) => endLinks(trx, task.id, { forGood: true }));
    await admin.delete(`/tasks/${task.id}/link`);
    await assertEnded(second);
    assert.deepEqual(await exported(task), [null]);
    await admin.refused('invalid_transition', 'POST', `/tasks/${task.id}/link`);
  });

  test('a token with any one character changed opens nothing, and an offer gives a driver none', async () => {
    const org = await server.createOrg();
    const group = await org.admin.post('/groups', { name: 'North' });
    const task = await org.addTask({ groupId: group.id });
    const { token } = await linkTo(task, org.admin);
    for (const [index, character] of [...token].entries()) {
      const changed = [...token].with(index, character === 'B' ? 'C' : 'B').join('');
      assert.equal(await server.app.links.taskOf(changed), null);
    }
    const driver = await org.addDriver({ groupIds: [group.id] });
    await driver.refused('not_found', 'POST', `/tasks/${task.id}/link`);
  });

  test('no link is indexed, cached, stored or logged', async () => {
    const org = await server.createOrg();
    const path = `/tasks/${(await org.addTask()).id}/link`;
    const make = () => org.admin.post(path, undefined, { 'idempotency-key': 'make' });
    const { token } = await make();
    assert.equal((await make()).token, token);
    for (const address of ['/delivery', `/track/${token}`, '/track/none']) {
      const { headers } = await server.guest.request('GET', address);
      assert.match(headers.get('x-robots-tag'), /noindex/);
      if (address !== '/delivery') assert.equal(headers.get('cache-control'), 'no-store');
    }
    for (const tail of ['/', '%', '?a', 'x'.repeat(300)])
      for (const method of ['GET', 'POST', 'OPTIONS'])
        await server.guest.request(method, `/track/${token}${tail}`);
    await server.guest.get('/link', undefined, { authorization: `Bearer ${token}` });
    assert.match(logged.join(), /\/track\/:token/);
    assert.ok(!logged.join().includes(token));
    const remembered = await server.app.db.selectFrom('idempotency_keys').selectAll().execute();
    assert.ok(remembered.length > 0 && !JSON.stringify(remembered).includes(token));
  });

  test('a link ends 7 days after its task', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    const [done, underWay] = [
      await org.taskFor(driver, 'in_progress'),
      await org.taskFor(driver, 'in_progress'),
    ];
    await driver.post('/pods', await proofOf(driver, done));
    const withdrawn = await act(org.admin, await org.taskFor(driver), 'withdraw');
    const [expiring, draft] = [await org.taskFor(driver), await org.addTask()];
    const linksTo = (...tasks) => Promise.all(tasks.map((task) => linkTo(task, org.admin)));
    const [over, [expired, forgotten, open]] = [
      await linksTo(done, withdrawn),
      await linksTo(expiring, draft, underWay),
    ];

    server.clock.advance(7 * DAY - HOUR);
    for (const link of over) await link.get('/link');
    server.clock.advance(2 * HOUR);
    for (const link of over) await assertEnded(link);
    await org.admin.refused('invalid_transition', 'POST', `/tasks/${done.id}/link`);
    assert.deepEqual(await exported(withdrawn), [null]);
    await assertShows(expired, { stage: 'missed' });
    server.clock.advance(2 * DAY);
    for (const link of [expired, forgotten]) await assertEnded(link);
    await assertShows(open, { stage: 'on_the_way' });
  });
}

onBothDatabases('customers’ links', suite, overrides);

describe('customers’ links, with rate limits', () => {
  const server = suiteServer('SQLite', { rateLimits: true, publicUrl: 'https://dispatch.example' });

  test('wrong tokens and a busy link are slowed, and shut no other customer out', async () => {
    const org = await server.createOrg();
    const newLink = async () => linkClient(server, org.admin, (await org.addTask()).id);
    const [busy, calm] = [await newLink(), await newLink()];
    assert.equal(calm.url, `https://dispatch.example/delivery#${calm.token}`);
    for (let count = 0; count < 30; count++)
      await server.guest.refused('not_found', 'GET', `/track/${count}`);
    await server.guest.refused('rate_limited', 'GET', '/track/30');
    await Promise.all(Array.from({ length: 120 }, () => busy.get('/link')));
    await server.guest.refused('rate_limited', 'GET', `/track/${busy.token}`);
    await calm.get('/link');
  });
});

test('an ETA’s range widens with the time to go, and begins neither in the past nor before the window', () => {
  const at = (clock) => `2030-01-31T${clock}:00.000Z`;
  for (const [eta, leaveAt, windowStart, basis, from, to] of [
    ['10:30', '10:35', '09:00', 'roads', '10:20', '10:40'],
    ['10:30', '10:35', '09:00', 'straight', '10:15', '10:45'],
    ['13:00', '13:05', '09:00', 'roads', '12:25', '13:35'],
    ['10:01', '10:06', '09:00', 'roads', '10:00', '10:10'],
    ['10:30', '12:05', '12:00', 'roads', '12:00', '12:10'],
    ['10:30', '10:35', '12:00', 'roads', '10:20', '10:40'],
  ]) {
    const estimate = { eta: at(eta), leaveAt: at(leaveAt), basis };
    const range = etaRange({ windowStart: at(windowStart) }, estimate, Date.parse(at('10:00')));
    assert.deepEqual(range, { from: at(from), to: at(to) });
  }
});
