import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { before, test } from 'node:test';
import { HOUR, MINUTE, toIso, toMs } from '../clock.js';
import { up as numberCompletions } from '../db/migrations/020-proven-attempts.js';
import { onBothDatabases } from '../test/harness.js';
import { proofOf, upload } from '../test/proofFixtures.js';
import { podReply } from './podReply.js';
import { timelineOf } from './receipt/receipts.js';

const GOODS = {
  steps: [{ text: 'Ring' }, { text: 'Unload' }],
  stock: [
    { sku: 'FL', description: 'Flour', expectedQty: 5 },
    { sku: 'YE', description: 'Yeast', expectedQty: 2 },
  ],
  costs: [{ label: 'Delivery', amountMinor: 1250, currency: 'EUR' }],
};
const TOLL = { id: 'toll', label: 'Toll', amountMinor: 250, currency: 'EUR' };

onBothDatabases('proofs', (server) => {
  let org, admin, ann, bob;
  before(async () => {
    org = await server.createOrg();
    admin = org.admin;
    [ann, bob] = [await org.addDriver({ displayName: 'Ann' }), await org.addDriver({ displayName: 'Bob' })];
  });

  const started = (fields) => org.taskFor(ann, 'in_progress', { ...GOODS, ...fields });
  const current = (task) => admin.get(`/tasks/${task.id}`);
  const eventTypes = async (task) =>
    (await admin.get(`/tasks/${task.id}/events`)).items.map(({ type }) => type);
  const act = async (client, task, action, body) =>
    client.post(`/tasks/${task.id}/${action}`, { version: (await current(task)).version, ...body });
  const edit = async (task, body) =>
    admin.patch(`/tasks/${task.id}`, { version: (await current(task)).version, ...body });
  const decide = (pod, decision) => admin.post(`/pods/${pod.id}/review`, { decision });
  const lastMessage = async (driver) => (await driver.get(`/threads/${driver.id}/messages`)).items[0].text;

  test('scans are kept with their stock lines, and flagged where they differ from the quantities', async () => {
    const prove = async (scans) => {
      const task = await started({
        stock: [{ sku: 'FL', barcode: '0036000291452', description: 'Flour', expectedQty: 2 }],
      });
      return [
        task.stock[0].id,
        (await ann.request('POST', '/pods', await proofOf(ann, task, { scans }))).body,
      ];
    };
    const sack = { code: '036000291452', scanned: true };
    const [lineId, pod] = await prove([sack, { ...sack, scanned: false }, { code: 'STRAY', scanned: true }]);
    assert.deepEqual(podReply.parse(pod), pod);
    assert.deepEqual(
      pod.scans.map(({ scanned, stockLineId }) => [scanned, stockLineId]),
      [
        [true, lineId],
        [false, lineId],
        [true, null],
      ],
    );
    assert.deepEqual(pod.flags, []);
    assert.deepEqual((await prove([sack]))[1].flags, ['scans_differ']);
    assert.equal((await prove([{ code: 'FL' }]))[1].code, 'validation');
  });

  test('a proof completes the task and keeps its own copy of everything', async () => {
    const task = await started({ requiresSignature: true });
    await ann.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
    const proof = await proofOf(ann, task, {
      signatureKey: await upload(ann),
      signerName: ' Ελένη ',
      lat: task.lat + 0.01,
      delivered: [{ stockLineId: task.stock[0].id, deliveredQty: 3, reason: 'Torn' }],
    });
    const { status, body: pod } = await ann.request('POST', '/pods', proof);
    assert.equal(status, 201);
    assert.deepEqual(podReply.parse(pod), pod);
    assert.deepEqual(
      [pod.state, pod.signerName, pod.vehicle.registration, pod.distanceM],
      ['accepted', 'Ελένη', 'VAN 1', 1112],
    );
    assert.deepEqual(pod.flags, ['far_capture', 'short_delivery']);
    assert.deepEqual(
      pod.steps.map(({ done }) => done),
      [true, false],
    );
    const photo = await admin.get(`/media/${pod.photoKeys[0]}`);
    assert.equal(pod.photos[0].sha256, createHash('sha256').update(photo).digest('hex'));

    const done = await current(task);
    assert.deepEqual(
      [done.status, done.version, done.proofCount, done.needsAction],
      ['completed', task.version + 1, 1, false],
    );
    assert.deepEqual(
      done.stock.map((line) => line.deliveredQty),
      [3, 2],
    );
    assert.deepEqual(done.proofFlags, pod.flags);

    await admin.patch(`/vehicles/${pod.vehicle.id}`, { label: 'Renamed' });
    assert.deepEqual((await admin.get(`/tasks/${task.id}/pods`)).items, [pod]);
  });

  test('what is missing is named, and nothing changes', async () => {
    const task = await started({ requiresSignature: true });
    const proof = await proofOf(ann, task, { signatureKey: await upload(ann), signerName: 'Eva' });
    const faults = [
      ['photoKeys', { photoKeys: [] }],
      ['photoKeys', { photoKeys: [...'abcdefghijk'] }],
      ['signatureKey', { signatureKey: null }],
      ['signatureKey', { signatureKey: null, version: 1 }],
      ['signerName', { signerName: ' ' }],
      ['capturedAt', { capturedAt: 'yesterday' }],
      ['delivered', { delivered: [{ stockLineId: 'other', deliveredQty: 1 }] }],
      ['delivered.0.deliveredQty', { delivered: [{ stockLineId: task.stock[0].id, deliveredQty: -1 }] }],
    ];
    for (const [field, fault] of faults) {
      const { fields } = await ann.refused('validation', 'POST', '/pods', { ...proof, ...fault });
      assert.deepEqual(Object.keys(fields), [field]);
    }
    await ann.refused('media_missing', 'POST', '/pods', { ...proof, photoKeys: [await upload(bob)] });
    await bob.refused('not_found', 'POST', '/pods', proof);
    await admin.refused('forbidden', 'POST', '/pods', proof);
    assert.deepEqual(await current(task), task);
  });

  test('however it is retried, there is one proof and one event', async () => {
    const task = await started();
    const proof = await proofOf(ann, task);
    const headers = [{ 'idempotency-key': 'a' }, { 'idempotency-key': 'a' }, { 'idempotency-key': 'b' }, {}];
    const pods = await Promise.all(headers.map((header) => ann.post('/pods', proof, header)));
    await server.restart();
    for (const pod of pods) assert.deepEqual(pod, await ann.post('/pods', proof));
    assert.deepEqual((await eventTypes(task)).slice(-2), ['started', 'completed']);
    assert.equal((await current(task)).proofCount, 1);
  });

  test('no fix, a poor photo and a late upload are flagged; a town is never far', async () => {
    const proof = await proofOf(ann, await started(), {
      lat: 0,
      lng: 0,
      capturedAt: toIso(server.clock.now() - HOUR),
    });
    const pod = await ann.post('/pods', {
      ...proof,
      photoDetails: [{ key: proof.photoKeys[0], quality: 'dark' }],
    });
    assert.deepEqual([pod.lat, pod.lng, pod.capturedAt], [null, null, proof.capturedAt]);
    assert.deepEqual(pod.flags, ['poor_photo', 'no_location', 'late_upload']);
    const rough = await ann.post(
      '/pods',
      await proofOf(ann, await started({ approximate: true }), { lat: 50 }),
    );
    assert.deepEqual([rough.distanceM, rough.flags], [null, []]);
  });

  test('a time in the future is kept as sent, and flagged', async () => {
    const ahead = toIso(server.clock.now() + HOUR);
    const datings = [
      () => ({ capturedAt: ahead }),
      ({ photoKeys: [key] }) => ({ photoDetails: [{ key, takenAt: ahead }] }),
      (_, task) => ({ doneSteps: [{ id: task.steps[0].id, doneAt: ahead }] }),
    ];
    for (const dated of datings) {
      const task = await started();
      const proof = await proofOf(ann, task);
      const pod = await ann.post('/pods', { ...proof, ...dated(proof, task) });
      assert.ok(JSON.stringify(pod).includes(ahead));
      assert.deepEqual((await current(task)).proofFlags, ['clock_ahead']);
    }
  });

  test('after a reassignment it waits for review, everyone is told, and accepting it completes the task', async () => {
    const task = await started();
    const proof = await proofOf(ann, task, { doneSteps: [{ id: task.steps[1].id, doneAt: task.updatedAt }] });
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    await edit(task, {
      title: 'Not for Ann',
      stock: [...task.stock, { sku: 'NEW', description: '', expectedQty: 9 }],
    });
    const taken = await act(bob, task, 'accept');
    const sockets = await Promise.all([admin.socket(), bob.socket()]);

    const pod = await ann.post('/pods', proof);
    assert.deepEqual([pod.state, pod.reviewReason, pod.task.title], ['review', 'reassigned', task.title]);
    for (const socket of sockets) {
      const told = await socket.next('task.updated', (copy) => copy.proofsInReview === 1);
      assert.deepEqual([told.status, told.version, told.needsAction], ['accepted', taken.version, true]);
      assert.equal((await socket.next('push')).kind, 'proof_review');
    }
    assert.match(await lastMessage(bob), /Ann has sent a proof/);
    assert.deepEqual((await ann.get(`/tasks/${task.id}/pods`)).items, [pod]);
    await ann.refused('forbidden', 'POST', `/pods/${pod.id}/review`, { decision: 'accept' });

    assert.equal((await decide(pod, 'accept')).state, 'accepted');
    const done = await ann.get(`/tasks/${task.id}`);
    assert.deepEqual(
      [done.status, done.assigneeId, done.version, done.needsAction],
      ['completed', ann.id, taken.version + 1, false],
    );
    assert.deepEqual(
      done.stock.map((line) => line.deliveredQty),
      [5, 2, 0],
    );
    assert.deepEqual(
      done.steps.map((step) => step.done),
      [false, true],
    );
    await sockets[1].next('task.updated', (copy) => copy.removed);
    assert.match(await lastMessage(bob), /Do not deliver it again/);
    assert.ok((await ann.get('/history')).items.some(({ id }) => id === task.id));
    await admin.refused('invalid_transition', 'POST', `/pods/${pod.id}/review`, { decision: 'set_aside' });
    sockets.forEach((socket) => socket.close());
  });

  test('a group that is offered the task is warned of a proof, and sees nothing else of earlier drivers', async () => {
    const { id: groupId } = await admin.post('/groups', { name: 'Nights' });
    const member = await org.addDriver({ groupIds: [groupId] });
    const task = await started();
    const url = `/tasks/${task.id}`;
    await ann.post(`${url}/costs`, TOLL);
    const failPhoto = await upload(ann);
    await act(ann, task, 'fail', { reason: 'refused', note: 'Rude', photoKeys: [failPhoto] });
    await act(admin, task, 'reassign', { groupId });
    const socket = await member.socket();
    const pod = await ann.post(
      '/pods',
      await proofOf(ann, task, { lat: null, signatureKey: await upload(ann) }),
    );

    const media = [failPhoto, pod.signatureKey, ...pod.photoKeys].map((key) => `/media/${key}`);
    for (const path of [
      `${url}/pods`,
      `/pods/${pod.id}`,
      `/pods/${pod.id}/pdf`,
      `${url}/events?attempt=1`,
      ...media,
    ]) {
      await member.refused('not_found', 'GET', path);
      await ann.get(path);
    }
    const offer = await member.get(url);
    assert.deepEqual([offer.proofsInReview, offer.proofCount, offer.proofFlags], [1, 0, []]);
    const shown = [
      offer,
      await member.get('/tasks'),
      await member.get(`${url}/events`),
      await socket.next('task.updated', (copy) => copy.proofsInReview),
      await socket.next('push'),
    ];
    assert.doesNotMatch(JSON.stringify(shown), new RegExp(`Ann|Rude|Toll|${ann.id}`));
    socket.close();
  });

  test('an accepted late proof completes the task when it was taken, and each History entry opens as itself', async () => {
    const task = await started();
    server.clock.advance(MINUTE);
    const proof = await proofOf(ann, task, { capturedAt: toIso(server.clock.now()) });
    server.clock.advance(HOUR);
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    await act(bob, task, 'reject', { reason: 'out_of_area' });
    server.clock.advance(HOUR);
    await decide(await ann.post('/pods', proof), 'accept');
    const { finishedAt, sentAt, attempt } = await current(task);
    assert.deepEqual([finishedAt, sentAt, attempt], [proof.capturedAt, task.sentAt, 3]);

    const entries = (await admin.get('/history')).items.filter(({ id }) => id === task.id);
    const timelines = [];
    for (const entry of entries) {
      assert.deepEqual(await admin.get(`/tasks/${task.id}?attempt=${entry.attempt}`), entry);
      const { items } = await admin.get(`/tasks/${task.id}/events?attempt=${entry.attempt}`);
      timelines.push([entry.assigneeId, items.map(({ type }) => type).join(' ')]);
    }
    assert.deepEqual(timelines, [
      [bob.id, 'reassigned rejected'],
      [ann.id, 'created assigned accepted started completed proof_review proof_accepted'],
    ]);
  });

  test('a failed attempt stays in History when a proof from it is accepted after the task went out again', async () => {
    const task = await started();
    const failed = await act(ann, task, 'fail', { reason: 'damaged', photoKeys: [await upload(ann)] });
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    await decide(await ann.post('/pods', await proofOf(ann, task)), 'accept');
    assert.deepEqual(await ann.get(`/tasks/${task.id}?attempt=1`), failed);
  });

  test('History entries that release 0.2.0 stored under one attempt number are parted', async () => {
    const task = await started();
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    await act(bob, task, 'reject', { reason: 'out_of_area' });
    await decide(await ann.post('/pods', await proofOf(ann, task)), 'accept');
    const asReleased = JSON.stringify({ ...(await current(task)), attempt: 2 });
    await server.app.write(async (trx) => {
      const ofCompletion = (eb) => eb.and({ taskId: task.id, attempt: 3 });
      await trx.updateTable('tasks').set({ task: asReleased }).where('id', '=', task.id).execute();
      await trx
        .updateTable('assignments')
        .set({ id: `${task.id} 2 ${ann.id}`, attempt: 2, task: asReleased })
        .where(ofCompletion)
        .execute();
      await trx.updateTable('task_events').set({ attempt: 2 }).where(ofCompletion).execute();
      await numberCompletions(trx);
    });

    const entries = (await admin.get('/history')).items.filter(({ id }) => id === task.id);
    assert.deepEqual(entries.map(({ attempt }) => attempt).sort(), [2, 3]);
    for (const entry of entries)
      assert.deepEqual(await admin.get(`/tasks/${task.id}?attempt=${entry.attempt}`), entry);
    const { items } = await ann.get(`/tasks/${task.id}/events?attempt=3`);
    assert.match(items.map(({ type }) => type).join(' '), /accepted started completed/);
  });

  test('a second driver who has finished, or lost the task, still hears the decision', async () => {
    const endings = [
      [
        'accept',
        /delivered by Ann. Their proof was accepted.$/,
        async (task) => bob.post('/pods', await proofOf(bob, task)),
      ],
      ['set_aside', /was set aside.$/, (task) => act(admin, task, 'withdraw')],
    ];
    for (const [decision, news, end] of endings) {
      const task = await started();
      await act(admin, task, 'reassign', { assigneeId: bob.id });
      const pod = await ann.post('/pods', await proofOf(ann, task));
      await act(bob, task, 'accept');
      await end(await act(bob, task, 'start'));
      await decide(pod, decision);
      assert.match(await lastMessage(bob), news);
      assert.match(await lastMessage(ann), /^Your proof/);
    }
  });

  const sendRecord = (task, record) =>
    ann.post(`/tasks/${task.id}/late-records`, { attempt: task.attempt, ...record });
  const reviewPath = ({ taskId, id }) => `/tasks/${taskId}/late-records/${id}/review`;

  test('a failure report for a reassigned task waits for the office, once, and never changes the task', async () => {
    const task = await started();
    const moved = await act(admin, task, 'reassign', { assigneeId: bob.id });
    const report = {
      id: 'one',
      kind: 'failure',
      reason: 'damaged',
      note: 'Split',
      photoKeys: [await upload(ann)],
    };
    await ann.refused('not_found', 'POST', `/tasks/${task.id}/fail`, { ...report, version: task.version });
    const socket = await admin.socket();
    const record = await sendRecord(task, report);
    assert.deepEqual(await sendRecord(task, report), record);
    assert.deepEqual([record.state, record.reviewReason, record.note], ['review', 'reassigned', 'Split']);
    assert.equal((await socket.next('push')).kind, 'record_review');
    socket.close();
    await admin.get(`/media/${record.photoKeys[0]}`);
    assert.deepEqual((await current(task)).lateRecords, [record]);
    assert.equal((await bob.get(`/tasks/${task.id}`)).lateRecords, undefined);
    assert.deepEqual((await bob.get(`/tasks/${task.id}/late-records`)).items, []);
    await bob.refused('not_found', 'POST', `/tasks/${task.id}/late-records`, report);
    assert.equal((await current(task)).version, moved.version);
    assert.equal((await act(admin, task, 'reassign', { assigneeId: ann.id })).needsAction, true);

    const settled = await admin.post(reviewPath(record), { decision: 'accept' });
    assert.deepEqual([settled.status, settled.needsAction], ['assigned', false]);
    assert.match(await lastMessage(ann), /was accepted. Failure report · Damaged: Split/);
    await admin.refused('invalid_transition', 'POST', reviewPath(record), { decision: 'set_aside' });
  });

  test('accepting a failure report ends the attempt that its author is still on', async () => {
    for (const [decision, status] of [
      ['accept', 'failed'],
      ['set_aside', 'accepted'],
    ]) {
      const record = await sendRecord(await org.taskFor(ann, 'accepted'), {
        kind: 'failure',
        reason: 'refused',
      });
      const settled = await admin.post(reviewPath(record), { decision });
      assert.deepEqual([settled.status, settled.needsAction], [status, status === 'failed']);
    }
  });

  test('a late cost is reviewed as last corrected, and one in another currency needs converting', async () => {
    const task = await started();
    const cost = { ...TOLL, currency: 'GBP' };
    await sendRecord(task, { kind: 'cost', cost: { ...cost, amountMinor: 25_000 } });
    const record = await sendRecord(task, { kind: 'cost', cost });
    assert.equal(record.reviewReason, 'other_currency');
    await ann.post('/pods', await proofOf(ann, task));
    assert.equal((await current(task)).needsAction, true);
    await admin.refused('validation', 'POST', reviewPath(record), { decision: 'accept' });
    const settled = await admin.post(reviewPath(record), {
      decision: 'accept',
      cost: { ...TOLL, amountMinor: 290 },
    });
    assert.deepEqual(
      [settled.costs[1].amountMinor, settled.costs[1].addedByName, settled.needsAction],
      [290, 'Ann', false],
    );
    assert.deepEqual(
      settled.lateRecords.map(({ state }) => state),
      ['replaced', 'accepted'],
    );
    assert.deepEqual(settled.lateRecords[1].cost, cost);

    await ann.refused('validation', 'POST', `/tasks/${task.id}/late-records`, {
      kind: 'cost_removal',
      cost: task.costs[0],
    });
    const removal = await sendRecord(task, { kind: 'cost_removal', cost });
    assert.deepEqual((await admin.post(reviewPath(removal), { decision: 'accept' })).costs, task.costs);
  });

  test('a mistyped cost is corrected by its author or the office, on record, and stays in its author’s name', async () => {
    const task = await started({ costs: [] });
    const url = `/tasks/${task.id}/costs/${TOLL.id}`;
    await ann.post(`/tasks/${task.id}/costs`, { ...TOLL, amountMinor: 25_000, currency: 'USD' });
    assert.equal((await ann.put(url, TOLL)).version, task.version);
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    const [cost] = (await act(bob, task, 'accept')).costs;
    assert.deepEqual(cost, { ...TOLL, taskId: task.id, addedBy: ann.id, addedByName: 'Ann', attempt: 1 });
    await bob.refused('not_found', 'PUT', url, TOLL);
    const pod = await bob.post('/pods', await proofOf(bob, await act(bob, task, 'start')));
    assert.equal(pod.costs[0].addedByName, 'Ann');

    assert.deepEqual((await admin.request('DELETE', url)).body.costs, []);
    const { items } = await admin.get(`/tasks/${task.id}/events`);
    assert.deepEqual(
      items.filter(({ type }) => type.startsWith('cost_')).map(({ actorId, note }) => [actorId, note]),
      [
        [ann.id, 'Toll, 2.50 EUR (was Toll, 250.00 USD)'],
        [admin.id, 'Toll, 2.50 EUR'],
      ],
    );
  });

  async function awayAndBack(task) {
    for (const { id } of [bob, ann]) await act(admin, task, 'reassign', { assigneeId: id });
    for (const action of ['accept', 'start']) await act(ann, task, action);
  }

  const changes = [
    ['withdrawn', (task) => act(admin, task, 'withdraw')],
    ['reassigned', awayAndBack],
    ['reassigned', awayAndBack, { attempt: undefined }],
    ['stock_edited', (task) => edit(task, { stock: [{ ...task.stock[0], expectedQty: 8 }, task.stock[1]] })],
    ['stock_edited', (task) => edit(task, { stock: [] })],
    ['stock_edited', (task) => edit(task, { stock: [] }), { version: undefined, capturedAt: toIso(0) }],
    ['signature_edited', (task) => edit(task, { requiresSignature: true })],
    ['not_in_progress', (task) => act(ann, task, 'fail', { reason: 'refused' })],
  ];
  for (const [reason, change, fields = {}] of changes) {
    const unnamed = Object.keys(fields)
      .slice(0, 1)
      .map((field) => `, with no ${field}`);
    test(`${reason}${unnamed}: kept as the signer saw it, and setting it aside changes nothing`, async () => {
      const task = await started();
      const delivered = [{ stockLineId: task.stock[0].id, deliveredQty: 5 }];
      const proof = await proofOf(ann, task, { delivered, ...fields });
      await change(task);
      const { status, version, needsAction } = await current(task);

      const pod = await ann.post('/pods', proof);
      assert.deepEqual([pod.state, pod.reviewReason, pod.attempt], ['review', reason, task.attempt]);
      assert.deepEqual(
        pod.delivered.map((line) => line.expectedQty),
        [5, 2],
      );
      assert.ok((await admin.get('/tasks?needsAction=true')).items.some(({ id }) => id === task.id));

      await decide(pod, 'set_aside');
      const after = await current(task);
      assert.deepEqual([after.status, after.version, after.needsAction], [status, version, needsAction]);
      assert.equal((await ann.get(`/pods/${pod.id}`)).state, 'set_aside');
    });
  }

  test('an edit that leaves stock and signature alone does not hold a proof up', async () => {
    const task = await started();
    await edit(task, { instructions: 'Mind the dog' });
    assert.equal((await ann.post('/pods', await proofOf(ann, task))).state, 'accepted');
  });

  test('a client that is up to date must meet the present rule', async () => {
    const task = await edit(await started(), { requiresSignature: true });
    await ann.refused('validation', 'POST', '/pods', await proofOf(ann, task));
  });

  test('a required signature that was lost takes a dispatcher’s decision, and an optional one does not', async () => {
    const lost = { signatureKey: null, signatureLost: true, signerName: 'Zoë' };
    const task = await started({ requiresSignature: true });
    await ann.refused(
      'validation',
      'POST',
      '/pods',
      await proofOf(ann, task, { ...lost, signatureLost: false }),
    );
    const pod = await ann.post('/pods', await proofOf(ann, task, lost));
    assert.deepEqual([pod.state, pod.reviewReason], ['review', 'signature_lost']);
    assert.equal((await current(task)).status, 'in_progress');
    await decide(pod, 'accept');
    assert.equal((await current(task)).status, 'completed');

    assert.equal((await ann.post('/pods', await proofOf(ann, await started(), lost))).state, 'accepted');
  });

  test('a proof accepted on a completed task is only attached', async () => {
    const task = await started();
    await act(admin, task, 'reassign', { assigneeId: bob.id });
    await act(bob, task, 'accept');
    const bobs = await bob.post('/pods', await proofOf(bob, await act(bob, task, 'start')));
    const pod = await ann.post('/pods', await proofOf(ann, task));
    assert.equal(pod.reviewReason, 'already_completed');
    await decide(pod, 'accept');

    const done = await current(task);
    assert.deepEqual([done.assigneeId, done.proofCount, done.needsAction], [bob.id, 2, false]);
    assert.equal((await eventTypes(task)).filter((type) => type === 'completed').length, 1);
    assert.deepEqual(
      (await ann.get(`/tasks/${task.id}/pods`)).items.map(({ id }) => id),
      [pod.id],
    );
    const stranger = (await server.createOrg()).admin;
    await stranger.refused('not_found', 'GET', `/tasks/${task.id}/pods`);
    await stranger.refused('not_found', 'POST', `/pods/${pod.id}/review`, { decision: 'accept' });
    for (const client of [ann, stranger]) await client.refused('not_found', 'GET', `/pods/${bobs.id}/pdf`);
  });

  test('only its author adds to a proof, and what was submitted stays', async () => {
    const task = await started();
    const pod = await ann.post('/pods', await proofOf(ann, task));
    const url = `/pods/${pod.id}/additions`;
    await ann.refused('validation', 'POST', url, { note: ' ' });
    await bob.refused('not_found', 'POST', url, { note: 'Mine' });
    const added = await ann.post(url, { note: 'Gate shut', photoKey: await upload(ann), at: toIso(0) });
    assert.deepEqual({ ...added, additions: [] }, pod);
    assert.equal(added.additions[0].at, pod.capturedAt);
    await admin.get(`/media/${added.additions[0].photoKey}`);
    assert.ok((await eventTypes(task)).includes('proof_added'));

    const { headers, body } = await admin.request('GET', `/pods/${pod.id}/pdf`);
    assert.equal(headers.get('content-type'), 'application/pdf');
    assert.ok(body.includes(await admin.get(`/media/${pod.photoKeys[0]}`)), 'the very photo is embedded');
  });

  test('a driver who was made a dispatcher still sends, and adds to, an unsent proof', async () => {
    const driver = await org.addDriver();
    const task = await org.taskFor(driver, 'in_progress');
    await admin.patch(`/users/${driver.id}`, { role: 'dispatcher' });
    const pod = await driver.post('/pods', await proofOf(driver, task));
    assert.deepEqual([pod.state, pod.driverId], ['review', driver.id]);
    await driver.post(`/pods/${pod.id}/additions`, { note: 'Left with the porter' });
    await driver.refused('not_found', 'POST', '/pods', await proofOf(driver, await started()));
    await decide(pod, 'accept');
    assert.equal((await current(task)).status, 'completed');
  });

  test('a late proof and its receipt tell a former driver nothing that happened after their attempt', async () => {
    const failed = await act(ann, await started(), 'fail', { reason: 'refused' });
    server.clock.advance(1);
    await edit(failed, { title: 'Not for Ann' });
    await act(admin, failed, 'withdraw', { note: 'Not for Ann' });
    const pod = await ann.post('/pods', await proofOf(ann, failed, { version: undefined }));
    assert.equal(pod.task.title, failed.title);
    await ann.get(`/pods/${pod.id}/pdf`);
    assert.deepEqual(
      (await timelineOf(server.app.db, pod, failed)).slice(-2).map(({ type }) => type),
      ['failed', 'proof_review'],
    );
  });

  test('a task that expired meanwhile is completed by accepting its proof', async () => {
    const task = await org.taskFor(ann, 'accepted');
    const proof = await proofOf(ann, task);
    server.clock.advance(toMs(task.windowEnd) + 25 * HOUR - server.clock.now());
    const pod = await ann.post('/pods', proof);
    assert.deepEqual([pod.reviewReason, (await current(task)).status], ['expired', 'expired']);
    await decide(pod, 'accept');
    const entries = (await ann.get('/history')).items.filter(({ id }) => id === task.id);
    assert.deepEqual(
      entries.map(({ status }) => status),
      ['completed'],
    );
  });
});
