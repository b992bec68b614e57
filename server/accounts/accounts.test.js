import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../clock.js';
import * as replies from '../http/replies.js';
import { createClient, openSocket } from '../test/client.js';
import { PASSWORD } from '../test/fixtures.js';
import { onBothDatabases, suiteServer } from '../test/harness.js';

const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

onBothDatabases('accounts', (server) => {
  const signIn = async (email, password = PASSWORD) =>
    createClient(server, await server.guest.post('/auth/login', { email, password }));

  test('the set-up link works once, and its admin signs in whatever the e-mail’s case', async () => {
    const { guest } = server;
    const setupToken = server.setupUrl.split('/app/setup#token=')[1];
    const body = {
      setupToken,
      orgName: 'Acme',
      timeZone: 'UTC',
      displayName: 'Ann',
      email: 'Ann@Acme.ie',
      password: PASSWORD,
    };
    assert.deepEqual(await guest.get('/server-info'), { setupNeeded: true, demo: null });
    await guest.refused('validation', 'POST', '/setup', { ...body, setupToken: 'guess' });
    const tries = await Promise.all(
      [body, { ...body, email: 'b@acme.ie' }].map((each) => guest.request('POST', '/setup', each)),
    );
    assert.deepEqual(tries.map((each) => each.status).sort(), [201, 400]);

    const { user } = tries.find((each) => each.status === 201).body;
    const { token } = await signIn(`  ${user.email.toUpperCase()} `);
    const { sub, orgId, role, iat, exp } = claimsOf(token);
    assert.deepEqual([sub, orgId, role, (exp - iat) * 1000], [user.id, user.orgId, 'admin', 30 * DAY]);
    replies.user.strict().parse(user);
    assert.deepEqual(
      await guest.refused('unauthenticated', 'POST', '/auth/login', { email: user.email, password: 'wrong' }),
      await guest.refused('unauthenticated', 'POST', '/auth/login', {
        email: 'no@one.ie',
        password: 'wrong',
      }),
    );
  });

  test('an invitation works once, for seven days, and a fresh one replaces it', async () => {
    const { admin } = await server.createOrg();
    const newUser = { email: 'dee@example.com', displayName: 'Dee', role: 'driver' };
    const first = await admin.post('/users', newUser);
    assert.equal(first.inviteUrl, `${server.url}/app/invite#token=${first.inviteToken}`);
    assert.ok(
      (await admin.refused('duplicate', 'POST', '/users', { ...newUser, email: 'DEE@example.com' })).fields
        .email,
    );
    const use = ({ inviteToken }) => ['POST', '/auth/invite', { inviteToken, password: PASSWORD }];

    const second = await admin.post(`/users/${first.user.id}/invite`);
    await server.guest.refused('validation', ...use(first));
    server.clock.advance(7 * DAY + 1);
    await server.guest.refused('validation', ...use(second));

    const third = await admin.post(`/users/${first.user.id}/invite`);
    assert.equal((await server.guest.post('/auth/invite/preview', third)).displayName, 'Dee');
    const { body } = await server.guest.request(...use(third));
    assert.deepEqual([body.user.invited, body.user.sharingLocation], [false, false]);
    await server.guest.refused('validation', ...use(third));
  });

  test('a repeated invitation gives the same user a working link, and no token is stored', async () => {
    const { admin } = await server.createOrg();
    const newUser = { email: 'again@example.com', displayName: 'Dee', role: 'driver' };
    const send = () => admin.post('/users', newUser, { 'idempotency-key': 'invite-1' });
    const [first, second] = [await send(), await send()];
    assert.equal(second.user.id, first.user.id);
    await server.guest.post('/auth/invite/preview', second);
    const stored = JSON.stringify(await server.app.db.selectFrom('idempotency_keys').selectAll().execute());
    for (const { inviteToken } of [first, second]) assert.ok(!stored.includes(inviteToken));
  });

  test('an e-mail can be corrected, which ends an open link', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    const path = `/users/${driver.id}`;
    const link = await org.admin.post(`${path}/invite`);
    await org.admin.refused('duplicate', 'PATCH', path, { email: org.admin.user.email });
    await org.admin.patch(path, { email: driver.user.email });
    await server.guest.post('/auth/invite/preview', link);
    await org.admin.patch(path, { email: 'Right@Example.com' });
    await server.guest.refused('validation', 'POST', '/auth/invite/preview', link);
    assert.equal((await signIn('right@example.com')).id, driver.id);
    await assert.rejects(signIn(driver.user.email));
  });

  test('an admin who has not joined does not count as another', async () => {
    const { admin } = await server.createOrg();
    const { inviteToken } = await admin.post('/users', {
      email: 'second@example.com',
      displayName: 'Sam',
      role: 'admin',
    });
    for (const change of [{ role: 'dispatcher' }, { active: false }])
      await admin.refused('invalid_transition', 'PATCH', `/users/${admin.id}`, change);
    await server.guest.post('/auth/invite', { inviteToken, password: PASSWORD });
    await admin.patch(`/users/${admin.id}`, { role: 'dispatcher' });
  });

  test('changes to a driver’s groups that are made at once all hold', async () => {
    const org = await server.createOrg();
    const [a, b, c] = await Promise.all(
      ['Aa', 'Bb', 'Cc'].map((name) => org.admin.post('/groups', { name })),
    );
    const driver = await org.addDriver({ groupIds: [a.id] });
    const changes = [{ removeGroupIds: [a.id] }, { addGroupIds: [b.id] }, { addGroupIds: [b.id, c.id] }];
    await Promise.all(changes.map((change) => org.admin.patch(`/users/${driver.id}`, change)));
    assert.deepEqual((await driver.get('/me')).groupIds, [b.id, c.id]);
  });

  test('a registration is one vehicle however it is punctuated, and stored twins can still be edited', async () => {
    const { id: orgId, admin } = await server.createOrg();
    const stored = ['AB-123', 'AB123', 'CD-4'].map((registration) => ({
      id: registration,
      orgId,
      registration,
      uniqueKey: registration.toLowerCase(),
      label: '',
      active: 1,
    }));
    await server.app.write((trx) => trx.insertInto('vehicles').values(stored).execute());
    await admin.post('/vehicles', { registration: 'EF-5', label: '' });
    for (const registration of ['ab 123', 'A.B–123', 'CD4', 'EF5'])
      await admin.refused('duplicate', 'POST', '/vehicles', { registration, label: '' });
    await admin.refused('duplicate', 'PATCH', '/vehicles/AB123', { registration: 'CD 4' });
    for (const { id, registration } of stored)
      await admin.patch(`/vehicles/${id}`, { registration, active: false });
  });

  test('signing out ends that sign-in, its refreshed tokens and its sockets, and no other', async () => {
    const driver = await (await server.createOrg()).addDriver();
    const other = await signIn(driver.user.email);
    const refreshed = createClient(server, await driver.post('/auth/refresh'));
    const socket = await driver.socket();
    await driver.post('/auth/logout', undefined, { 'content-type': 'application/json' });
    assert.equal(await socket.closed, 4401);
    await refreshed.refused('unauthenticated', 'GET', '/me');
    assert.equal(await (await driver.socket()).closed, 4401);
    await other.get('/me');
  });

  test('tokens run out unless refreshed; a socket token only opens a socket, for a minute', async () => {
    const { admin } = await server.createOrg();
    const ticket = await admin.post('/auth/socket-token');
    await createClient(server, ticket).refused('unauthenticated', 'GET', '/me');
    const socket = await openSocket(server.url, ticket.token);
    server.clock.advance(MINUTE + 1);
    assert.deepEqual(await socket.received('task.updated'), []);
    assert.equal(await (await openSocket(server.url, ticket.token)).closed, 4401);

    server.clock.advance(29 * DAY);
    const refreshed = createClient(server, await admin.post('/auth/refresh'));
    server.clock.advance(2 * DAY);
    await admin.refused('unauthenticated', 'GET', '/me');
    await refreshed.get('/me');
  });

  test('a new password ends the other sign-ins', async () => {
    const driver = await (await server.createOrg()).addDriver();
    const other = await signIn(driver.user.email);
    const change = { currentPassword: PASSWORD, password: 'another one' };
    await driver.refused('validation', 'POST', '/me/password', { ...change, currentPassword: 'wrong' });
    await driver.post('/me/password', change);
    await other.refused('unauthenticated', 'GET', '/me');
    await driver.get('/me');
    await signIn(driver.user.email, 'another one');
  });

  test('deactivation ends sign-ins and returns open tasks; reactivation lets the driver back', async () => {
    const org = await server.createOrg();
    const driver = await org.addDriver();
    const task = await org.taskFor(driver, 'in_progress');
    const socket = await driver.socket();
    await org.admin.patch(`/users/${driver.id}`, { active: false });
    assert.equal(await socket.closed, 4401);
    await driver.refused('unauthenticated', 'GET', '/me');
    await assert.rejects(signIn(driver.user.email));
    const [returned] = (await org.admin.get('/tasks?needsAction=true')).items;
    assert.deepEqual([returned.id, returned.status, returned.assigneeId], [task.id, 'draft', null]);
    await assert.rejects(org.taskFor(driver));

    await org.admin.patch(`/users/${driver.id}`, { active: true });
    await driver.refused('unauthenticated', 'GET', '/me');
    await signIn(driver.user.email);
  });

  test('a changed role holds at once, on open sockets too, and the last admin stays', async () => {
    const org = await server.createOrg();
    await org.admin.refused('invalid_transition', 'PATCH', `/users/${org.admin.id}`, { role: 'dispatcher' });
    await org.admin.refused('invalid_transition', 'PATCH', `/users/${org.admin.id}`, { active: false });
    const dispatcher = await org.addUser('dispatcher');
    const socket = await dispatcher.socket();
    await dispatcher.refused('forbidden', 'POST', '/groups', { name: 'North' });
    await org.admin.patch(`/users/${dispatcher.id}`, { role: 'driver' });
    assert.equal((await socket.next('me.updated')).role, 'driver');
    await org.addTask();
    assert.deepEqual(await socket.received('task.updated'), []);
    await dispatcher.refused('forbidden', 'GET', '/users');
  });

  test('sharing counts from the change’s own time, held between the last change and now', async () => {
    const driver = await (await server.createOrg()).addDriver();
    server.clock.advance(3 * HOUR);
    const began = server.clock.now() - HOUR;
    await driver.patch('/me', { sharingLocation: true, at: toIso(began) });
    await driver.patch('/me', { sharingLocation: true });
    await driver.patch('/me', { sharingLocation: false, at: toIso(began - HOUR) });
    const periods = server.app.db.selectFrom('sharing_periods').select(['startedAt', 'endedAt']);
    assert.deepEqual(await periods.where('userId', '=', driver.id).execute(), [
      { startedAt: began, endedAt: began },
    ]);
  });

  test('a driver who leaves a group is told that its offers are gone', async () => {
    const org = await server.createOrg();
    const [left, kept] = await Promise.all(
      ['Left', 'Kept'].map((name) => org.admin.post('/groups', { name })),
    );
    const driver = await org.addDriver({ groupIds: [left.id, kept.id] });
    const { id, revision } = await org.addTask({ groupId: left.id });
    await org.addTask({ groupId: kept.id });
    const socket = await driver.socket();
    await org.admin.patch(`/users/${driver.id}`, { groupIds: [kept.id] });
    assert.deepEqual(await socket.received('task.updated'), [{ id, revision, removed: true }]);
  });

  test('a deleted group loses its members and offers; a retired vehicle leaves its drivers', async () => {
    const org = await server.createOrg();
    const group = await org.admin.post('/groups', { name: 'North' });
    await org.admin.refused('duplicate', 'POST', '/groups', { name: 'north' });
    const driver = await org.addDriver({ groupIds: [group.id] });
    const task = await org.addTask({ groupId: group.id });
    await org.admin.delete(`/groups/${group.id}`);
    await org.admin.patch(`/vehicles/${driver.user.vehicleId}`, { active: false });
    const me = await driver.get('/me');
    assert.deepEqual([me.groupIds, me.vehicleId], [[], null]);
    assert.equal((await org.admin.get(`/tasks/${task.id}`)).needsAction, true);
    await driver.refused('validation', 'PATCH', '/me', { vehicleId: driver.user.vehicleId });
    assert.equal((await org.admin.patch('/org', { positionRetentionDays: 30 })).positionRetentionDays, 30);
  });

  test('another organisation’s ids are refused, in paths and in bodies', async () => {
    const [ours, theirs] = [await server.createOrg(), await server.createOrg()];
    const driver = await theirs.addDriver();
    const group = await theirs.admin.post('/groups', { name: 'North' });
    const { vehicleId } = driver.user;
    await ours.admin.refused('not_found', 'PATCH', `/users/${driver.id}`, { active: false });
    await ours.admin.refused('not_found', 'POST', `/users/${driver.id}/invite`);
    await ours.admin.refused('not_found', 'DELETE', `/groups/${group.id}`);
    await ours.admin.refused('not_found', 'PATCH', `/vehicles/${vehicleId}`, { label: 'Mine' });
    await ours.admin.refused('validation', 'PATCH', '/me', { vehicleId });
    await ours.admin.refused('validation', 'PATCH', `/users/${ours.admin.id}`, { groupIds: [group.id] });
    await assert.rejects(ours.addTask({ assigneeId: driver.id }), /assigneeId/);
    await assert.rejects(ours.addTask({ groupId: group.id }), /groupId/);
  });
});

describe('rate limits', () => {
  const server = suiteServer('SQLite', { rateLimits: true });
  const tryLogin = (email, password) => server.guest.request('POST', '/auth/login', { email, password });

  test('forty drivers behind one address mistype, sign in and work', async () => {
    const org = await server.createOrg();
    const work = async () => {
      const driver = await org.addDriver();
      assert.equal((await tryLogin(driver.user.email, 'typo')).status, 401);
      assert.equal((await tryLogin(driver.user.email, PASSWORD)).status, 200);
      await driver.get('/tasks');
    };
    await Promise.all(Array.from({ length: 40 }, work));
  });

  test('guessing is stopped alike for a known and an unknown e-mail', async () => {
    const driver = await (await server.createOrg()).addDriver();
    for (const email of [driver.user.email, 'nobody@example.com']) {
      for (let guess = 0; guess < 10; guess++) assert.equal((await tryLogin(email, 'guess')).status, 401);
      const { status, headers, body } = await tryLogin(email, PASSWORD);
      assert.deepEqual([status, body.code, headers.get('retry-after') > 0], [429, 'rate_limited', true]);
    }
  });

  test('a new link and password end a lock-out', async () => {
    const org = await server.createOrg();
    const { id, user } = await org.addDriver();
    for (let guess = 0; guess < 10; guess++) await tryLogin(user.email, 'guess');
    const { inviteToken } = await org.admin.post(`/users/${id}/invite`);
    assert.equal((await tryLogin(user.email, PASSWORD)).status, 429);
    await server.guest.post('/auth/invite', { inviteToken, password: 'a new phrase' });
    assert.equal((await tryLogin(user.email, 'a new phrase')).status, 200);
  });

  test('a password change can be repeated under its key, but not with another password', async () => {
    const user = await (await server.createOrg()).addUser('driver');
    const key = { 'idempotency-key': 'change' };
    const change = { currentPassword: PASSWORD, password: 'a new phrase' };
    for (let tries = 0; tries < 2; tries++) await user.post('/me/password', change, key);
    await user.refused('key_reused', 'POST', '/me/password', { ...change, password: 'another phrase' }, key);
  });

  test('demo requests are checked field by field, stored once, and limited', async () => {
    const request = { name: 'Pat', company: 'Acme', fleetSize: 5, email: 'pat@acme.ie', country: 'Ireland' };
    const { fields } = await server.guest.refused('validation', 'POST', '/demo-requests', {
      ...request,
      email: 'pat',
      fleetSize: 0,
    });
    assert.deepEqual(Object.keys(fields), ['fleetSize', 'email']);
    const first = await server.guest.post('/demo-requests', request);
    assert.notDeepEqual(await server.guest.post('/demo-requests', { ...request, fleetSize: 6 }), first);
    for (let count = 2; count < 10; count++)
      assert.deepEqual(await server.guest.post('/demo-requests', request), first);
    await server.guest.refused('rate_limited', 'POST', '/demo-requests', request);
  });
});
