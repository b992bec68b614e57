import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '../clock.js';
import { linkClient } from '../links/links.fixture.js';
import { onBothDatabases } from '../test/harness.js';
import { NEEDS_POPPLER, textOf } from '../test/poppler.js';
import { proofOf, upload, zipOf } from '../test/proofFixtures.js';

onBothDatabases('the office', (server) => {
  let org, dana, ann, bob;

  const eventsOf = async (taskId) => (await dana.get(`/tasks/${taskId}/events`)).items;
  const lastMessageTo = async ({ id }) => (await dana.get(`/threads/${id}/messages`)).items[0].text;
  const receiptOf = async ({ id }, copy) =>
    textOf(await dana.get(`/pods/${id}/pdf?copy=${copy}`)).replaceAll('\n', ' ');
  const deliver = async (driver) =>
    driver.post('/pods', await proofOf(driver, await org.taskFor(driver, 'in_progress')));
  const ask = async ({ id }, note) => (await dana.post(`/pods/${id}/photo-requests`, { note })).photoRequest;
  const answer = async ({ id }, requestId) =>
    ann.post(`/pods/${id}/additions`, { photoKey: await upload(ann), requestId });
  const paperFor = async ({ id, version }, fields) => [
    `/tasks/${id}/paper-proof`,
    { version, photoKeys: [await upload(dana)], reason: 'Flat battery', ...fields },
  ];

  before(async () => {
    org = await server.createOrg();
    [dana, ann, bob] = await Promise.all([
      org.addUser('dispatcher', { displayName: 'Dana' }),
      ...['Ann', 'Bob'].map((displayName) => org.addDriver({ displayName })),
    ]);
  });

  test('a request for a photo reaches its driver alone, and stays until it is answered', async () => {
    const pod = await deliver(ann);
    const [phone, otherPhone, desk] = await Promise.all([ann, bob, dana].map((client) => client.socket()));
    const newsMark = async () => (await ann.post('/positions?news=true', { positions: [] })).news;
    const wanted = async (driver) => (await driver.get('/photo-requests')).items;
    const markBefore = await newsMark();

    const request = await ask(pod, 'The house number');
    const { kind, podId, body } = await phone.next('push');
    assert.deepEqual([kind, podId], ['photo_request', pod.id]);
    assert.match(body, /^The house number · Corner Bakery/);
    assert.deepEqual(await wanted(ann), [(await phone.next('photo_request.updated')).request]);
    assert.deepEqual([await wanted(bob), await otherPhone.received('photo_request.updated')], [[], []]);
    assert.notEqual(await newsMark(), markBefore);
    assert.equal((await desk.next('outcome.updated')).photoAskedAt, request.askedAt);
    const twice = await org.admin.refused('invalid_transition', 'POST', `/pods/${pod.id}/photo-requests`, {});
    assert.match(twice.message, /^Dana has already asked/);

    assert.deepEqual((await answer(pod)).photoRequest, request, 'taken without knowing of the request');
    await dana.post(`/pods/${pod.id}/check`);
    assert.equal((await wanted(ann)).length, 1);
    const { additions, photoRequest, checkedAt } = await answer(pod, request.id);
    assert.deepEqual(
      [additions.map((each) => each.request), photoRequest, checkedAt],
      [[null, request], null, null],
    );
    assert.deepEqual(await phone.next('photo_request.updated'), { podId, request: null });
    assert.deepEqual(await wanted(ann), []);
    assert.equal((await desk.next('push')).kind, 'photo_answer');
  });

  test('an answer to a withdrawn request is kept, and closes no later one', async () => {
    const pod = await deliver(ann);
    const first = await ask(pod);
    const withdraw = () => dana.delete(`/pods/${pod.id}/photo-requests/${first.id}`);
    assert.equal((await withdraw()).photoRequest, null);
    const second = await ask(pod, 'The label');
    await withdraw();
    const { additions, photoRequest } = await answer(pod, first.id);
    assert.deepEqual([additions.length, photoRequest], [1, second]);
    assert.deepEqual(
      (await eventsOf(pod.taskId)).slice(-4).map(({ type }) => type),
      ['photo_requested', 'photo_request_withdrawn', 'photo_requested', 'proof_added'],
    );

    const leaver = await org.addDriver();
    const { id } = await deliver(leaver);
    await org.admin.patch(`/users/${leaver.id}`, { active: false });
    await dana.refused('invalid_transition', 'POST', `/pods/${id}/photo-requests`, {});
  });

  test('a paper note completes a task once, and the driver’s own proof is still kept', async () => {
    for (const status of ['assigned', 'in_progress']) {
      const task = await org.taskFor(ann, status, {
        requiresSignature: true,
        stock: [{ sku: 'F', description: 'Flour', expectedQty: 4 }],
      });
      server.clock.advance(MINUTE);
      const deliveredAt = toIso(server.clock.now());
      server.clock.advance(HOUR);
      const delivered = [{ stockLineId: task.stock[0].id, deliveredQty: 3 }];
      const request = await paperFor(task, { deliveredAt, delivered });
      const once = { 'idempotency-key': task.id };
      const pod = await dana.post(...request, once);
      assert.deepEqual(await dana.post(...request, once), pod);
      await dana.refused('stale_version', 'POST', ...request);
      assert.deepEqual(
        [pod.state, pod.driverId, pod.capturedAt, pod.flags, pod.paper],
        [
          'accepted',
          ann.id,
          deliveredAt,
          ['short_delivery', 'office_entry'],
          { reason: 'Flat battery', enteredBy: dana.id, enteredByName: 'Dana' },
        ],
      );

      const { stock, finishedAt, lastEvent } = await dana.get(`/tasks/${task.id}`);
      assert.deepEqual([stock[0].deliveredQty, finishedAt], [3, deliveredAt]);
      assert.deepEqual(
        [lastEvent.type, lastEvent.fromPaper, lastEvent.actorName],
        ['completed', true, 'Dana'],
      );
      assert.match(await lastMessageTo(ann), /^The office completed .* from your paper note/);

      const own = await ann.post(
        '/pods',
        await proofOf(ann, task, { signatureKey: await upload(ann), signerName: 'Pat' }),
      );
      assert.equal(own.reviewReason, 'already_completed');
      await dana.post(`/pods/${own.id}/review`, { decision: 'accept' });
      assert.equal((await dana.get(`/tasks/${task.id}/pods`)).items.length, 2);
      assert.equal((await eventsOf(task.id)).filter(({ type }) => type === 'completed').length, 1);
    }
    assert.equal((await dana.get('/outcomes?flag=office_entry')).items.length, 2);
  });

  test('a note from the driver who had the task before stops the one who has it now', async () => {
    const { id, version } = await org.taskFor(ann, 'in_progress');
    const task = await dana.post(`/tasks/${id}/reassign`, { version, assigneeId: bob.id });
    await dana.post(...(await paperFor(task, { driverId: ann.id })));
    const done = await dana.get(`/tasks/${id}`);
    assert.deepEqual([done.status, done.assigneeId, done.provenAttempt], ['completed', ann.id, 1]);
    assert.match(await lastMessageTo(bob), /already delivered by Ann. Do not deliver it again/);
  });

  test('a paper note is refused where it cannot be right, naming the field', async () => {
    const task = await org.taskFor(ann, 'in_progress');
    const wrong = [
      { reason: ' ' },
      { photoKeys: [] },
      { driverId: bob.id },
      { deliveredAt: toIso(server.clock.now() + HOUR) },
      { deliveredAt: toIso(server.clock.now() - 30 * DAY) },
      { delivered: [{ stockLineId: 'other', deliveredQty: 1 }] },
    ];
    for (const mistake of wrong) {
      const { fields } = await dana.refused('validation', 'POST', ...(await paperFor(task, mistake)));
      assert.deepEqual(Object.keys(fields), Object.keys(mistake));
    }
    await dana.refused('validation', 'POST', ...(await paperFor(await org.addTask())));
    const failed = await ann.post(`/tasks/${task.id}/fail`, { version: task.version, reason: 'refused' });
    await dana.refused('invalid_transition', 'POST', ...(await paperFor(failed)));
  });

  test('a proof that was set aside stays out of a customer’s ZIP', async () => {
    const task = await org.taskFor(ann, 'in_progress');
    const prove = async () => ann.post('/pods', await proofOf(ann, task));
    const [kept, wrong] = [await prove(), await prove()];
    await dana.post(`/pods/${wrong.id}/review`, { decision: 'set_aside' });
    const ids = `${kept.id},${wrong.id}`;
    const { index } = await zipOf(dana, `/exports/proofs?ids=${ids}&copy=customer`);
    assert.deepEqual(
      index.map(({ Id }) => Id),
      [kept.id],
    );
    assert.equal((await dana.post('/exports/proofs/preview', { ids })).count, 2);
  });

  test('receipts and the ZIP say what the office entered and asked for', NEEDS_POPPLER, async () => {
    const pod = await dana.post(...(await paperFor(await org.taskFor(ann))));
    const { additions } = await answer(pod, (await ask(pod, 'The porch')).id);
    const [full, customers] = [await receiptOf(pod, 'full'), await receiptOf(pod, 'customer')];
    for (const text of [full, customers])
      assert.match(text, /Entered by the office from a paper note.*Added /);
    assert.match(full, /Entered by Dana. Reason: Flat battery.*Asked for by Dana.*Completed in the office/);
    assert.doesNotMatch(customers, /Flat battery|The porch|Photo 1/);
    assert.match(full, /Photo 1 · Paper note/);
    const link = await linkClient(server, dana, pod.taskId);
    assert.deepEqual(await link.get('/link/photos/1'), await dana.get(`/media/${additions[0].photoKey}`));
    await link.refused('not_found', 'GET', '/link/photos/2');

    const {
      files,
      index: [row],
    } = await zipOf(dana, `/exports/proofs?ids=${pod.id}&copy=customer`);
    assert.equal(row['Entered by'], 'Office');
    assert.equal(files[`${row.Folder}/photo-1.jpg`], undefined);
    assert.ok(row['Photos added'].startsWith(additions[0].at.slice(0, 10)));
    assert.ok(
      (await dana.get(`/media/${additions[0].photoKey}`)).equals(files[`${row.Folder}/addition-1.jpg`]),
    );
  });
});
