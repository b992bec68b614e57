import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withoutCustomer } from '../../domain/erasing/blanks.js';
import { eventually } from '../../e2e/support/eventually.js';
import { DAY, MINUTE, toIso } from '../clock.js';
import * as replies from '../http/replies.js';
import { startReceiver } from '../integrations/integrations.fixture.js';
import { claimJob } from '../jobs/commands.js';
import { isOpen, newestJob } from '../jobs/queries.js';
import { podReply } from '../proofs/podReply.js';
import { createFirm, idsOf } from '../rounds/rounds.fixture.js';
import { onBothDatabases } from '../test/harness.js';
import { textOf } from '../test/poppler.js';
import { newPhoto, proofOf, upload, zipOf } from '../test/proofFixtures.js';
import { eraseFinished, startErasure } from './commands.js';
import { useEveryFeature } from './everyFeature.fixture.js';
import {
  filesWithTraces,
  NAME,
  PINS,
  tablesOf,
  tablesWithTraces,
  tellsOfCustomer,
} from './traces.fixture.js';

const names = (text) => text.split(/\s+/);

// A new table belongs in one of these two. If in the first, `useEveryFeature` must fill it and erasing must clear it.
const HOLD_CUSTOMERS =
  names(`assignments download_links idempotency_keys import_files import_rows imports jobs media
  media_files messages place_words places pods reply_packs rounds task_edits task_events task_search tasks
  webhook_deliveries`);
const HOLD_NO_CUSTOMER = names(`api_keys attachments demo_requests driver_days ended_links exceptions
  failures forms groups houses import_layouts imported_tasks markers migrations orgs packed_keys phone_events plans
  positions positions_ahead rosters secrets server_state sharing_periods shift_ends sign_ins thread_reads users vehicles
  webhooks`);

// Likewise, a new field of a Task, an event, a Pod or a message belongs here or in domain/erasing/blanks.js.
const FIELDS_THAT_STAY =
  names(`acceptedAt actorId actorName addedBy addedByName additions amountMinor arrivedAt
  askedAt askedBy askedByName assigneeId at attempt capturedAt checkedAt checkedByName clientId cost costs createdAt
  createdBy currency delivered deliveredQty description done doneAt draftRoundId driverId driverName enteredBy
  enteredByName erasedAt erasedByName expectedQty failFlags failReason fields finishedAt flags form formId fromPaper
  groupId id kind label lastEvent lateRecords load max min name needsAction options order orgId paper position
  priority proofCount proofFlags proofsInReview provenAttempt readAt receivedAt recipientName registration
  rejectReason request required requiresSignature reviewReason reviewedAt reviewedBy reviewedByName revision roundId
  seenAt senderId senderName senderRole sentAt serviceMinutes signedAt signedQty sku startedAt state status steps
  stock stockLineId takenBack task taskId threadId type unit updatedAt vehicle vehicleId version windowEnd windowStart
  withdrawnAt writtenAt`);

function fieldsOf({ def: { shape, element, innerType } }) {
  if (!shape) return (element ?? innerType) ? fieldsOf(element ?? innerType) : [];
  const stays = (name) => withoutCustomer({ [name]: NAME }, {})[name] === NAME;
  return Object.entries(shape).flatMap(([name, field]) => (stays(name) ? [name, ...fieldsOf(field)] : []));
}

test('no field outlasts erasing by accident', () => {
  const staying = new Set([replies.task, replies.message, podReply].flatMap(fieldsOf));
  assert.deepEqual([...staying].sort(), FIELDS_THAT_STAY);
});

const erase = (admin, { id }) => admin.post(`/tasks/${id}/erase`);
const previewOf = (admin, query) => admin.get(`/erasures/preview?${new URLSearchParams(query)}`);
const theirs = { customerName: NAME, address: `1 ${NAME} Lane`, ...PINS[0] };

async function hashesOf({ app }, { org }) {
  const rows = await app.db.selectFrom('media').select('sha256').where('orgId', '=', org.id).execute();
  return rows.map(({ sha256 }) => sha256);
}

async function assertNoTrace(server, hashes) {
  assert.deepEqual(await tablesWithTraces(server, hashes), []);
  assert.deepEqual(await filesWithTraces(server, hashes), []);
}

/** Lets time pass, and waits for the erasing that is then due. */
async function later({ app, clock }, ms) {
  clock.advance(ms);
  await app.runHousekeeping();
  await app.jobs.look();
  const jobs = app.db.selectFrom('jobs').selectAll().where('kind', 'like', 'eras%');
  await eventually(async () => assert.deepEqual((await jobs.execute()).filter(isOpen), []));
}

async function completed({ org, ann }, fields, photo) {
  const task = await org.taskFor(ann, 'in_progress', fields);
  const photoKeys = [await upload(ann, photo)];
  await ann.post(
    '/pods',
    { taskId: task.id, photoKeys, capturedAt: task.updatedAt },
    { 'idempotency-key': task.id },
  );
  return { ...task, photoKeys };
}

onBothDatabases('erasing', (server) => {
  test('a customer who has been through every feature leaves no trace, and the figures stay', async (t) => {
    const firm = await createFirm(server);
    const { admin, ann, bob } = firm;
    const receiver = await startReceiver(({ data }) => (data.task.erasedAt ? 204 : 500));
    t.after(receiver.close);
    await admin.post('/webhooks', {
      url: receiver.url,
      events: ['task.completed', 'task.erased', 'task.record_review'],
    });
    const range = `from=${toIso(server.clock.now())}&to=${toIso(server.clock.now() + DAY)}`;
    const story = await useEveryFeature(server, firm);
    const { delivered, onPaper, neighbour, round, pod } = story;
    const { id } = delivered;
    const hashes = await hashesOf(server, firm);
    const [link] = await server.app.links.urlsOf(server.app.db, [delivered]);
    const linked = () => server.app.links.taskOf(link.split('#')[1]);

    async function figures() {
      const report = async (kind) => (await admin.get(`/reports/${kind}?${range}`)).items;
      const { stops, revision, ...totals } = await firm.round(round);
      return {
        reports: await Promise.all(['days', 'costs', 'stock'].map(report)),
        drivers: (await report('drivers')).map(({ shiftMinutes, ...counts }) => counts),
        lines: (await report('tasks')).map((line) => withoutCustomer(line, {})),
        round: [totals, stops.map(({ lat, lng, ...stop }) => stop)],
        neighbour: await firm.task(neighbour),
      };
    }
    const before = await figures();

    await t.test(
      'beforehand they are in every table that can hold one, and the preview says what will go',
      async () => {
        assert.deepEqual(await tablesOf(server.app.db), [...HOLD_CUSTOMERS, ...HOLD_NO_CUSTOMER].sort());
        assert.deepEqual(await tablesWithTraces(server, hashes), HOLD_CUSTOMERS);
        assert.ok((await filesWithTraces(server, hashes)).length >= 14);
        assert.ok(before.lines.some((line) => line.arrivedAt) && (await linked()));
        const { items } = await previewOf(admin, { q: NAME });
        assert.deepEqual(
          items.map((item) => [item.id, item.counts]),
          [
            [id, { proofs: 1, pictures: 6, messages: 2 }],
            [onPaper.id, { proofs: 1, pictures: 1, messages: 1 }],
          ],
        );
      },
    );

    await t.test('by the reply they are in no row and no file', async () => {
      const socket = await ann.socket();
      assert.deepEqual(await erase(admin, delivered), {});
      const places = await server.app.db
        .selectFrom('places')
        .select('name')
        .where('name', 'like', `%${NAME}%`)
        .execute();
      assert.deepEqual(places, [{ name: onPaper.address }], 'The other order still has this address');
      await erase(admin, onPaper);
      await assertNoTrace(server, hashes);
      assert.deepEqual(await figures(), before);
      assert.equal(await linked(), null);

      await socket.next('tasks.erased');
      const erasedFor = async (client, query = '') =>
        idsOf((await client.get(`/erased-tasks${query}`)).items);
      assert.deepEqual([await erasedFor(ann), await erasedFor(bob)], [[id, onPaper.id], [id]]);
      assert.deepEqual(await erasedFor(admin, `?since=${(await firm.task(delivered)).erasedAt}`), [
        onPaper.id,
      ]);
    });

    await t.test('it says who erased it, and cannot go out again', async () => {
      await erase(admin, delivered);
      const task = replies.task.parse(await firm.task(delivered));
      assert.deepEqual([task.title, task.lat, task.status], ['Erased task', null, 'completed']);
      assert.equal(task.erasedByName, admin.user.displayName);
      const { items: events } = await admin.get(`/tasks/${id}/events`);
      assert.deepEqual(
        events.flatMap(({ type, actorId }) => (type === 'erased' ? actorId : [])),
        [admin.id],
      );
      assert.equal(podReply.parse(await bob.get(`/pods/${pod.id}`)).delivered[0].deliveredQty, 2);
      assert.match(await textOf(await admin.get(`/pods/${pod.id}/pdf`)), /photos and signature were erased/);
      const { files, index } = await zipOf(admin, '/exports/proofs?kind=all');
      assert.deepEqual(
        [Object.keys(files).length, index.map((line) => line.Task)],
        [4, Array(3).fill('Erased task')],
      );
      const [{ stops }] = (await admin.get(`/plans/${story.plan.id}`)).rounds;
      assert.equal(stops.find((stop) => stop.taskId === id).lat, null);
      assert.deepEqual((await bob.get('/photo-requests')).items, []);
      assert.deepEqual((await admin.get('/history?near=0,0&maxKm=5')).items, []);
      await admin.refused('not_found', 'GET', `/media/${pod.signatureKey}`);
      await admin.refused('invalid_transition', 'POST', `/pods/${pod.id}/photo-requests`, {});
    });

    await t.test('a repeat of any earlier write does nothing, and tells nothing', async () => {
      const { revision } = await firm.task(delivered);
      for (const [client, method, path, ...rest] of story.sent)
        assert.ok(!tellsOfCustomer(await client[method](path, ...rest)), path);
      assert.equal((await firm.task(delivered)).revision, revision);
      assert.deepEqual(await figures(), before);
    });

    await t.test('whatever arrives late is acknowledged and erased', async () => {
      const socket = await admin.socket();
      const proof = await proofOf(ann, story.seenByAnn, {
        ...story.atTheDoor,
        signatureKey: await upload(ann),
      });
      const [added, reported, sent] = [await upload(bob), await upload(ann), await upload(ann)];
      const lateHashes = await hashesOf(server, firm);
      for (const [client, path, body] of [
        [ann, '/pods', proof],
        [bob, `/pods/${pod.id}/additions`, { note: NAME, photoKey: added }],
        [
          ann,
          `/tasks/${id}/late-records`,
          { kind: 'failure', reason: 'other', note: NAME, photoKeys: [reported] },
        ],
        [ann, '/messages', { threadId: ann.id, taskId: id, text: NAME, photoKey: sent }],
        [ann, '/positions', { positions: [story.lateFix] }],
      ])
        await client.post(path, body, { 'idempotency-key': 'late' });
      assert.equal(podReply.parse(await ann.post('/pods', proof)).state, 'review');
      assert.equal((await firm.task(delivered)).proofCount, 2);
      for (const type of ['task.updated', 'outcome.updated', 'message.new', 'push'])
        assert.ok(!tellsOfCustomer([await socket.next(type), await socket.received(type)]), type);
      await assertNoTrace(server);
      assert.doesNotMatch(String(await filesWithTraces(server, lateHashes)), /jpeg/);
      assert.deepEqual(await figures(), before);
      await later(server, MINUTE);
      await assertNoTrace(server, lateHashes);
      await eventually(() =>
        assert.equal(receiver.taken.filter(({ type }) => type === 'task.erased').length, 2),
      );
      assert.equal(receiver.taken.filter(({ type }) => type === 'task.completed').length, 2);
      assert.ok(!tellsOfCustomer(receiver.taken));
    });
  });

  test('a search erases only what is over, and spares a photo that another task shares', async () => {
    const firm = await createFirm(server, { timeZone: 'UTC' });
    const { org, admin, ann, act } = firm;
    const photo = await newPhoto();
    const [done, other] = [await completed(firm, theirs, photo), await completed(firm, {}, photo)];
    const ended = async () => act(ann, await org.taskFor(ann, 'in_progress', theirs), 'fail');
    const [renamed, resent] = [await ended(), await ended()];
    await admin.patch(`/tasks/${renamed.id}`, {
      version: renamed.version,
      customerName: 'Q',
      address: 'Gone',
    });
    const withdrawn = await act(admin, await org.addTask(theirs), 'withdraw');
    const [draft, open] = [await org.addTask(theirs), await org.taskFor(ann, 'accepted', theirs)];
    const round = await firm.draft(ann, [renamed, draft]);
    for (const { id } of [draft, open])
      await admin.refused('invalid_transition', 'POST', `/tasks/${id}/erase`);
    await admin.refused('validation', 'GET', '/erasures/preview?q=%20');

    const { items, unfinished } = await previewOf(admin, { q: NAME });
    const taskIds = idsOf(items);
    assert.deepEqual([taskIds.toSorted(), unfinished], [idsOf([done, renamed, resent, withdrawn]), 2]);
    await (await server.createOrg()).admin.refused('validation', 'POST', '/erasures', { taskIds });
    await act(admin, resent, 'reassign', { assigneeId: ann.id });
    const { id } = await admin.post('/erasures', { taskIds });
    await later(server, 0);
    assert.deepEqual(await admin.get(`/erasures/${id}`), {
      id,
      state: 'done',
      progress: 1,
      erased: 3,
      skipped: 1,
    });
    assert.deepEqual(await previewOf(admin, { q: NAME }), { items: [], more: false, unfinished: 3 });
    assert.ok((await admin.get(`/media/${other.photoKeys[0]}`)).length > 0);

    const { version, needsAction } = await firm.task(renamed);
    assert.deepEqual([needsAction, (await firm.round(round)).stops.length], [false, 1]);
    const path = `/tasks/${renamed.id}`;
    await admin.refused('invalid_transition', 'PATCH', path, { version, title: 'Back again' });
    await admin.refused('invalid_transition', 'POST', `${path}/reassign`, { version, assigneeId: ann.id });
    assert.equal((await firm.draft(ann, [renamed, withdrawn])).skipped.length, 2);

    const rejected = await act(ann, await org.taskFor(ann), 'reject');
    const toPlan = async () =>
      (await admin.get(`/plans/setup?date=${rejected.windowStart.slice(0, 10)}`)).taskIds;
    assert.ok((await toPlan()).includes(rejected.id));
    await erase(admin, rejected);
    assert.ok(!(await toPlan()).includes(rejected.id));

    for (const task of [resent, draft, open]) await erase(admin, await act(admin, task, 'withdraw'));
    await assertNoTrace(server);
  });

  test('an erasure that a server left halfway is finished after the restart', async () => {
    const firm = await createFirm(server);
    const taskIds = idsOf([await completed(firm, theirs), await completed(firm, theirs)]);
    const hashes = await hashesOf(server, firm);
    await server.app.write(async (trx) => {
      const { id } = await startErasure(trx, firm.admin.user, { taskIds });
      await claimJob(trx, id);
      await eraseFinished(trx, firm.admin.user, { taskIds: taskIds.slice(0, 1) });
    });
    await server.restart();
    await later(server, MINUTE);
    await assertNoTrace(server, hashes);
  });

  test('a database too large to rewrite at once is rewritten in the night', async (t) => {
    if (server.database !== 'SQLite') return t.skip('PostgreSQL’s files are its own');
    server.config.quickToRewriteBytes = 0;
    await server.restart();
    const firm = await createFirm(server, { timeZone: 'Asia/Tokyo' });
    await erase(firm.admin, await completed(firm, theirs));
    const rewrite = () => newestJob(server.app.db, { orgId: firm.org.id, kind: 'rewrite-database' });
    assert.match(toIso((await rewrite()).dueAt), /T18:00:00.000Z/);
    await later(server, DAY);
    await eventually(async () => assert.equal((await rewrite()).state, 'done'));
    await assertNoTrace(server);
  });

  test('with a period, old tasks go by themselves, but not for a clock that jumps ahead', async (t) => {
    const [firm, unset] = [await createFirm(server), await createFirm(server)];
    const { org, admin, ann, act } = firm;
    const tasks = [
      await completed(firm),
      await act(admin, await org.addTask(), 'withdraw'),
      await act(ann, await org.taskFor(ann, 'in_progress'), 'fail'),
      await org.addTask(),
    ];
    const kept = await completed(unset);
    const erased = () => Promise.all(tasks.map(async (task) => 'erasedAt' in (await firm.task(task))));
    assert.equal((await admin.get('/org')).customerRetentionDays, null);
    await admin.patch('/org', { customerRetentionDays: 3 });

    const realNow = Date.now;
    const jump = t.mock.method(Date, 'now', () => realNow() + 5 * DAY);
    await later(server, 0);
    assert.deepEqual(await erased(), [false, false, false, false]);
    jump.mock.restore();

    await later(server, 2 * DAY);
    tasks.push(await completed(firm));
    assert.deepEqual(await admin.get('/erasures/due?days=1'), { count: 2 });
    assert.deepEqual(await erased(), [false, false, false, false, false]);
    await later(server, 2 * DAY);
    assert.deepEqual(await erased(), [true, true, false, false, false]);
    assert.equal((await firm.task(tasks[0])).erasedByName, null);
    assert.equal((await unset.task(kept)).customerName, kept.customerName);
  });
});
