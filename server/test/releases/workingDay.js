// A fictional firm's morning, played through the API, that leaves one of everything that a server stores.
import sharp from 'sharp';
import { doorstep, FLOUR } from '../../../e2e/support/doorstep.js';
import { DEPOT, north } from '../../../e2e/support/firm.js';
import { DAY, HOUR, MINUTE, SECOND, toIso } from '../../clock.js';
import { createClient } from '../client.js';
import { createOrg, PASSWORD } from '../fixtures.js';
import { upload } from '../proofFixtures.js';

export const ADDRESS_FILE = `lat,lng,number,street,city,postcode
43.7401,7.4211,3,Rue des Fictions,Exempleville,98000
43.7402,7.4213,5b,Rue des Fictions,Exempleville,98000
43.7415,7.4235,8,Allée Imaginée,Exempleville,98000
`;

const LINES = {
  customerPhone: '+44 20 7946 0000',
  instructions: 'Ring twice.\nMind the dog’s bowl; it\'s "full" \\ wet.',
  requiresSignature: true,
  steps: [{ text: 'Ring the bell' }, { text: 'Stack the sacks' }],
  stock: [FLOUR],
  costs: [{ label: 'Carriage', amountMinor: 1250, currency: 'EUR' }],
};

async function hire(server) {
  const guest = createClient(server);
  const signedIn = await guest.post('/setup', {
    setupToken: server.app.tokens.forSetup,
    orgName: 'Fictional Freight',
    timeZone: 'Europe/Monaco',
    displayName: 'Ada Admin',
    email: 'ada@example.com',
    password: PASSWORD,
  });
  const org = await createOrg(server, { signedIn });
  const { admin } = org;
  await admin.patch('/org', { positionRetentionDays: 30 });
  await admin.post('/vehicles', { registration: 'OLD 1', label: 'Retired van', active: false });
  const group = await admin.post('/groups', { name: 'Day shift' });
  const named = (displayName, name) => ({ displayName, email: `${name}@example.com` });
  const other = await createOrg(server);
  await other.addTask({ title: 'Another firm’s flour' });
  const people = {
    admin,
    dispatcher: await org.addUser('dispatcher', named('Dana Desk', 'dana')),
    ben: await org.addDriver({ ...named('Ben Wheeler', 'ben'), groupIds: [group.id] }),
    zoe: await org.addDriver({ ...named('Zoë Łęcka', 'zoe'), groupIds: [group.id] }),
    phoneOwner: await org.addDriver(named('Pat Pocket', 'pat')),
    otherAdmin: other.admin,
  };
  return { guest, org, group, people, leaver: await org.addDriver(named('Lee Leaver', 'lee')) };
}

/** Gives what tests need to find it all again: `people`, `tasks` (ids by name), `writes`, and some tokens and keys. */
export async function playWorkingDay(server) {
  const { clock } = server;
  const { guest, org, group, people, leaver } = await hire(server);
  const { admin, dispatcher, ben, zoe, phoneOwner } = people;
  const tasks = {};
  const writes = [];
  let photoWidth = 32;

  const photo = async (person) =>
    upload(
      person,
      await doorstep((photoWidth += 4))
        .jpeg()
        .toBuffer(),
    );

  async function add(name, driver, status, fields) {
    clock.advance(MINUTE);
    const details = { title: `Deliver ${name}`, ...DEPOT, ...fields };
    const task = await (driver ? org.taskFor(driver, status, details) : org.addTask(details));
    tasks[name] = task.id;
    return task;
  }

  function act(person, { id, version }, action, body) {
    clock.advance(MINUTE);
    return person.post(`/tasks/${id}/${action}`, { version, ...body });
  }

  async function postWithKey(as, path, body) {
    const key = `key-${writes.length}`;
    const reply = await people[as].post(path, body, { 'idempotency-key': key });
    writes.push({ as, path, body, key, reply });
    return reply;
  }

  const prove = async (as, { id, attempt, version }, fields) =>
    postWithKey(as, '/pods', {
      taskId: id,
      attempt,
      version,
      capturedAt: toIso(clock.now()),
      photoKeys: fields?.photoKeys ?? [await photo(people[as])],
      ...fields,
    });

  async function drive(driver, kilometresOut, fields) {
    for (const km of kilometresOut) {
      clock.advance(30 * SECOND);
      const fix = { ...north(DEPOT, km), at: toIso(clock.now()), accuracyM: 8, batteryPct: 71, ...fields };
      await driver.post('/positions', { positions: [fix] });
    }
  }

  // A delivery with everything: a trail with a pause, an arrival, steps, a driver's cost and a signed proof.
  await ben.patch('/me', { sharingLocation: true });
  const flour = await add('flour', ben, 'in_progress', {
    ...LINES,
    priority: 'high',
    customerName: 'Crêperie Zoé',
    address: '7 Quai Inventé, Exempleville',
  });
  await drive(ben, [2, 1.75, 1.5, 1.25, 1], { speedKmh: 30 });
  await ben.patch('/me', { sharingLocation: false });
  const pausedAt = toIso(clock.now() + MINUTE);
  clock.advance(2 * MINUTE);
  await ben.patch('/me', { sharingLocation: true });
  await drive(ben, [0.75, 0.5, 0.25, 0.02, 0.01, 0.01, 0.01, 0.01]);
  await ben.put(`/tasks/${flour.id}/steps/${flour.steps[0].id}`, { done: true });
  await postWithKey('ben', `/tasks/${flour.id}/costs`, {
    label: 'Parking',
    amountMinor: 250,
    currency: 'EUR',
  });
  const photoKeys = [await photo(ben), await photo(ben)];
  const signature = sharp({ create: { width: 60, height: 20, channels: 3, background: '#eee' } }).png();
  const signed = await prove('ben', flour, {
    ...DEPOT,
    accuracyM: 6,
    photoKeys,
    photoDetails: [
      { key: photoKeys[0], ...DEPOT, accuracyM: 6, caption: 'Side door' },
      { key: photoKeys[1], quality: 'dark' },
    ],
    signatureKey: await upload(ben, await signature.toBuffer()),
    signerName: 'Søren Frick',
    note: 'Left in the porch',
    delivered: [{ stockLineId: flour.stock[0].id, deliveredQty: 3, reason: 'Split sack' }],
  });
  await ben.post(`/pods/${signed.id}/additions`, { note: 'Moved indoors', photoKey: await photo(ben) });

  // Three attempts: rejected, failed, and completed through the group.
  let oven = await act(ben, await add('oven', ben, 'assigned'), 'reject', { reason: 'out_of_area' });
  oven = await act(dispatcher, oven, 'reassign', { assigneeId: zoe.id, note: 'Nearer to you' });
  oven = await act(zoe, await act(zoe, oven, 'accept'), 'start');
  oven = await act(zoe, oven, 'fail', { reason: 'customer_absent', photoKeys: [await photo(zoe)] });
  oven = await act(dispatcher, oven, 'reassign', { groupId: group.id });
  await prove('ben', await act(ben, await act(ben, oven, 'accept'), 'start'));

  const edit = ({ id, version }, changes) => dispatcher.patch(`/tasks/${id}`, { version, ...changes });
  const review = (pod, decision) => dispatcher.post(`/pods/${pod.id}/review`, { decision });

  // Proofs that went to review: waiting, set aside and accepted.
  const sugar = await add('sugar', zoe, 'in_progress', { stock: [FLOUR] });
  await edit(sugar, { stock: [{ ...FLOUR, expectedQty: 9 }] });
  await prove('zoe', sugar);
  const salt = await add('salt', zoe, 'in_progress');
  await act(dispatcher, salt, 'withdraw', { note: 'Ordered twice' });
  await review(await prove('zoe', salt), 'set_aside');
  await review(await prove('zoe', await add('yeast', zoe, 'accepted', north(DEPOT, 12))), 'accept');

  // Tasks that need action.
  await act(zoe, await add('butter', zoe, 'assigned'), 'reject', { reason: 'other', note: 'No cold box' });
  const eggs = await add('eggs', zoe, 'in_progress', { priority: 'low', customerName: '港のパン屋' });
  await act(zoe, eggs, 'fail', { reason: 'damaged', note: 'Dropped', photoKeys: [await photo(zoe)] });
  const cream = await act(ben, await add('cream', ben, 'in_progress'), 'fail', { reason: 'wrong_address' });
  await edit(cream, { address: '14 Mill Lane' });
  const yesterday = clock.now() - DAY + 3 * MINUTE;
  await add('milk', zoe, 'assigned', { windowStart: toIso(yesterday - HOUR), windowEnd: toIso(yesterday) });
  await guest.post('/stand-in/clock', { advanceMs: 5 * MINUTE });
  await add('jam', leaver, 'accepted');
  await admin.patch(`/users/${leaver.id}`, { active: false });

  // Open work.
  await add('honey');
  await add('cocoa', null, null, { groupId: group.id });
  await zoe.post('/tasks/seen', { ids: [(await add('oats', zoe, 'assigned')).id] });
  await add('rye', zoe, 'accepted');
  const almonds = await add('almonds', ben, 'in_progress', { stock: [FLOUR], ...north(DEPOT, 5) });
  await edit(almonds, { stock: [{ ...FLOUR, expectedQty: 6 }] });
  await drive(ben, [0.25, 0.5, 0.75], { speedKmh: 30 });
  // A driver with fixes, none of them good enough for a marker.
  await zoe.patch('/me', { sharingLocation: true, pushEnabled: false });
  await drive(zoe, [3, 3.1], { accuracyM: 3000 });
  await ben.put('/me/location', { locationState: 'approximate' });

  // What app/test/releases/write.js works on.
  await phoneOwner.patch('/me', { sharingLocation: true });
  await prove('phoneOwner', await add('apples', phoneOwner, 'in_progress'));
  await add('pears', phoneOwner, 'assigned', LINES);
  await add('lemons', phoneOwner, 'in_progress', LINES);
  for (const name of ['plums', 'dates']) await add(name, phoneOwner, 'assigned');
  for (const name of ['figs', 'limes', 'grapes', 'melons']) await add(name, phoneOwner, 'in_progress');

  const say = (as, text, fields) => postWithKey(as, '/messages', { threadId: ben.id, text, ...fields });
  await say('dispatcher', 'Use the side door', { taskId: flour.id });
  await say('ben', 'Voilà: this one?', { taskId: flour.id, photoKey: await photo(ben) });
  for (const reader of [ben, dispatcher]) await reader.post(`/threads/${ben.id}/read`);
  await say('dispatcher', 'Yes, thanks');
  await say('dispatcher', 'Lemons first, please', { threadId: phoneOwner.id });

  const prospect = { name: 'Flo Fiction', company: 'Madeup Movers', fleetSize: 12, country: 'Ireland' };
  await guest.post('/demo-requests', { ...prospect, email: 'flo@example.com' });
  const invited = { email: 'ivy@example.com', displayName: 'Ivy Invited', role: 'driver' };
  const ended = await guest.post('/auth/login', { email: ben.user.email, password: PASSWORD });
  await createClient(server, ended).post('/auth/logout');

  return {
    people: Object.fromEntries(Object.entries(people).map(([as, { token, user }]) => [as, { token, user }])),
    password: PASSWORD,
    tasks,
    writes,
    pausedAt,
    inviteToken: (await admin.post('/users', invited)).inviteToken,
    endedTokens: [ended.token, leaver.token],
    unattachedKey: await photo(ben),
  };
}
