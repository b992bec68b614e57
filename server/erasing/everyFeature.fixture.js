import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE, toIso } from '../clock.js';
import { commit, imported, rowsOf } from '../imports/imports.fixture.js';
import { planned } from '../planning/plans.fixture.js';
import { newsOfTask, tellWhenDone } from '../tasks/news.js';
import { newPhoto, proofOf, upload } from '../test/proofFixtures.js';
import { NAME, PHONE, PINS } from './traces.fixture.js';

/**
 * Takes one customer's two orders, `delivered` and `onPaper`, through every feature, with their name in every text.
 * `sent` has each write as the arguments of a repeat, and `neighbour` is another customer's task in their round.
 */
export async function useEveryFeature({ app, clock }, firm) {
  const { admin, ann, bob, org } = firm;
  const sent = [];
  async function write(client, path, body, method = 'post') {
    const headers = { 'idempotency-key': randomUUID() };
    sent.push([client, method, path, body, headers]);
    return client[method](path, body, headers);
  }
  const act = async (client, { id }, action, body) =>
    write(client, `/tasks/${id}/${action}`, { version: (await firm.task({ id })).version, ...body });
  const note = `Ask for ${NAME}`;
  const window = { windowStart: toIso(clock.now()), windowEnd: toIso(clock.now() + 8 * HOUR) };

  const order = {
    ...{
      Reference: `SO-${NAME}`,
      Title: `Flour for ${NAME}`,
      Customer: NAME,
      Phone: PHONE,
      Instructions: note,
    },
    ...{ Address: `1 ${NAME} Lane`, Latitude: PINS[0].lat, Longitude: PINS[0].lng },
    ...{ Date: window.windowStart.slice(0, 10), Window: '00:00-23:59' },
  };
  const rows = [Object.keys(order), Object.values(order)];
  const [{ taskId: id }] = await rowsOf(admin, await commit(admin, await imported(admin, { rows })));
  await imported(admin, { rows });

  const form = await admin.post('/forms', {
    name: 'Door',
    fields: [{ kind: 'text', label: 'Left with', required: true }],
  });
  const edit = async (fields) =>
    write(admin, `/tasks/${id}`, { version: (await firm.task({ id })).version, ...fields }, 'patch');
  const task = await edit({
    ...window,
    formId: form.id,
    requiresSignature: true,
    steps: [{ text: note }],
    stock: [{ sku: 'FLOUR', description: 'Sack', expectedQty: 3, barcode: NAME }],
    costs: [{ label: 'Carriage', amountMinor: 500, currency: 'EUR' }],
  });
  const [neighbour] = await firm.addTasks(1, window);

  const drivers = [{ driverId: ann.id, startAt: window.windowStart, endAt: window.windowEnd }];
  const plan = await planned(admin, { taskIds: [id, neighbour.id], drivers, seconds: 0.01 });
  const [draft] = (await write(admin, `/plans/${plan.id}/apply`, {})).rounds;
  await write(admin, `/rounds/${draft.id}/send`, { version: draft.version });
  const tasks = await Promise.all([task, neighbour].map(firm.task));
  await write(admin, '/tasks/bulk', { action: 'reassign', assigneeId: bob.id, tasks });
  await act(bob, task, 'reject', { reason: 'other', note });

  const round = await firm.sent(ann, [task, neighbour]);
  await ann.patch('/me', { sharingLocation: true });
  await act(ann, task, 'accept');
  const seenByAnn = await act(ann, task, 'start');
  await act(ann, task, 'costs', { label: 'Toll', amountMinor: 190, currency: 'EUR' });
  clock.advance(5 * MINUTE);
  const parked = (minutes) => ({
    lat: 53.3418,
    lng: -6.2918,
    accuracyM: 5,
    at: toIso(clock.now() - minutes * MINUTE),
  });
  await write(ann, '/positions', { positions: [3, 2, 1].map(parked) });
  const lateFix = parked(1.5);
  await act(ann, task, 'fail', { reason: 'refused', note, photoKeys: [await upload(ann)] });
  const report = { kind: 'failure', reason: 'other', note, photoKeys: [await upload(ann)] };
  const record = await act(ann, task, 'late-records', report);
  await act(admin, task, `late-records/${record.id}/review`, { decision: 'set_aside' });
  await write(ann, '/messages', { threadId: ann.id, taskId: id, text: note, photoKey: await upload(ann) });

  // The replies so far are packed.
  clock.advance(2 * HOUR);
  await app.runHousekeeping();

  await edit({ title: `Rye for ${NAME}`, address: `2 ${NAME} Court`, ...PINS[1] });
  await act(admin, task, 'reassign', { assigneeId: bob.id, note });
  await edit({ address: `3 ${NAME} Court` });
  await act(bob, task, 'accept');
  const atDoor = await act(bob, task, 'start');
  const signature = await newPhoto();
  // As after a lost reply.
  await upload(bob, signature);
  const atTheDoor = {
    ...{ note, signerName: NAME, scans: [{ code: NAME, scanned: true }] },
    answers: [{ fieldId: form.fields[0].id, value: NAME }],
    delivered: [{ stockLineId: task.stock[0].id, deliveredQty: 2, reason: note }],
  };
  const proof = await proofOf(bob, atDoor, { ...atTheDoor, signatureKey: await upload(bob, signature) });
  const pod = await write(bob, '/pods', {
    ...proof,
    photoDetails: [{ key: proof.photoKeys[0], caption: NAME, ...PINS[1] }],
  });
  const { photoRequest } = await write(admin, `/pods/${pod.id}/photo-requests`, { note });
  await write(bob, `/pods/${pod.id}/additions`, {
    note,
    photoKey: await upload(bob),
    requestId: photoRequest.id,
  });
  await write(admin, `/pods/${pod.id}/photo-requests`, { note });
  await write(admin, `/outcomes/${pod.id}/check`, {});
  await write(admin, `/outcomes/${id}.${seenByAnn.attempt}/check`, {});

  const onPaper = await org.taskFor(ann, 'accepted', {
    customerName: NAME,
    address: `1 ${NAME} Lane`,
    ...PINS[0],
  });
  await act(admin, onPaper, 'paper-proof', {
    photoKeys: [await upload(admin)],
    reason: note,
    signerName: NAME,
  });

  await admin.post('/downloads', { path: `/exports/proofs?q=${encodeURIComponent(NAME)}` });
  const news = [newsOfTask('edited', atDoor, atDoor.address)];
  await app.write((trx) => tellWhenDone(trx, admin.user, { id, news, done: false }));
  return {
    delivered: await firm.task(task),
    onPaper,
    neighbour,
    round,
    plan,
    pod,
    sent,
    seenByAnn,
    atTheDoor,
    lateFix,
  };
}
