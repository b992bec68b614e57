import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import sharp from 'sharp';
import { eventually } from '../../e2e/support/eventually';
import { PASSWORD } from '../../e2e/support/firm';
import { keepFile } from '../device/files/files';
import { signOut } from '../services/auth.service';
import { bulkChanger } from '../services/bulk.service';
import { createRoundEditor } from '../services/roundEditor.service';
import { driverActions } from '../services/taskActions.service';
import { currentAccount, renewSession, restoreSession, useSession } from '../stores/session';
import { backoffMs } from '../sync/core/backoff';
import { serverNow } from '../sync/core/clock';
import { taskWithPending } from '../sync/tasks/overlay';
import { draftEditor } from '../sync/proofs/proofDraft';
import { storedDrafts } from '../sync/proofs/storedDrafts';
import { RETRY } from '../sync/core/queue';
import { roundKeys } from '../sync/rounds/cache';
import { taskKeys } from '../sync/tasks/cache';
import { killApp, newFirm, signIn, wipePhone } from './phone';
import { radio } from './radio';

afterEach(wipePhone);

async function driverWithTask() {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id });
  const onServer = () => firm.admin.get(`/tasks/${task.id}`);
  const edit = async () =>
    firm.admin.patch(`/tasks/${task.id}`, { version: (await onServer()).version, instructions: 'Back door' });
  const signInAgain = async () =>
    signIn(await firm.anyone.post('/auth/login', { email: driver.email, password: PASSWORD }));
  return { firm, driver, task, onServer, edit, signInAgain, account: await signIn(driver) };
}

const shown = (task, { queue } = currentAccount()) => taskWithPending(task, queue.actions(), queue.kinds);
const tap = (task, action, details) => driverActions(currentAccount(), shown(task))[action](details);

async function reconnect() {
  await currentAccount().queue.flush();
  radio.setOnline(true);
  await currentAccount().queue.flush();
}

test('actions made offline survive a restart, and are resent past an edit', async () => {
  const { task, onServer, edit } = await driverWithTask();
  radio.setOnline(false);
  await tap(task, 'accept');
  await tap(task, 'start');
  await edit();
  await killApp();
  await restoreSession();
  expect(shown(task)).toMatchObject({ status: 'in_progress', pending: true });
  await reconnect();
  expect(await onServer()).toMatchObject({ status: 'in_progress', instructions: 'Back door', version: 4 });
  expect(currentAccount().queue.actions()).toEqual([]);
});

test('a driver who taps just after an edit is told, and the tap is not sent again', async () => {
  const { task, onServer, edit, account } = await driverWithTask();
  const told = jest.fn();
  account.queue.on('dropped', (_action, error) => told(error.message));
  await edit();
  await tap(task, 'accept');
  await account.queue.flush();
  expect(told.mock.calls).toEqual([['Task changed by dispatcher']]);
  expect((await onServer()).status).toBe('assigned');
});

test('a failure report written just before an edit keeps its note', async () => {
  const { driver, task, onServer, edit, account } = await driverWithTask();
  await driver.act(task, 'accept');
  const started = await driver.act(task, 'start');
  await edit();
  await tap(started, 'fail', { reason: 'other', note: 'Road closed' });
  await account.queue.flush();
  expect(await onServer()).toMatchObject({ status: 'failed', reasonNote: 'Road closed' });
});

test('an action for an earlier attempt stays visible with its reason until it is dismissed', async () => {
  const { firm, driver, task, onServer, account } = await driverWithTask();
  radio.setOnline(false);
  await tap(task, 'accept');
  await firm.admin.act(task, 'reassign', { assigneeId: driver.id });
  await reconnect();
  expect((await onServer()).status).toBe('assigned');
  const [refused] = account.queue.actions();
  expect(refused.refusal.message).toBe('Task changed by dispatcher');
  await account.queue.dismiss(refused.id);
  expect(account.queue.actions()).toEqual([]);
});

test('a Wi-Fi login page delivers nothing, and a stuck task holds up no other', async () => {
  const { firm, driver, task, account } = await driverWithTask();
  const other = await firm.addTask({ assigneeId: driver.id });
  radio.intercept = ({ path }, send) =>
    path.includes(task.id) ? new globalThis.host.Response('{}') : send();
  await tap(task, 'accept');
  await tap(other, 'accept');
  await account.queue.flush();
  expect(account.queue.actions().map(({ payload }) => payload.taskId)).toEqual([task.id]);
  expect((await firm.admin.get(`/tasks/${other.id}`)).status).toBe('accepted');
});

test('retries wait from 5 seconds, doubling to 5 minutes', () => {
  const waits = [1, 2, 7, 5000].map((failures) => backoffMs(failures, RETRY));
  expect(waits[0]).toBeGreaterThanOrEqual(5_000);
  expect(waits[0]).toBeLessThan(10_000);
  expect(waits[1]).toBeGreaterThanOrEqual(10_000);
  expect(waits.slice(2)).toEqual([300_000, 300_000]);
});

test('an action that cannot be stored is refused on the spot and never sent', async () => {
  const { task, account } = await driverWithTask();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect(tap(task, 'accept')).rejects.toThrow('no room');
  await account.queue.flush();
  expect(shown(task).status).toBe('assigned');
  expect(radio.requests).toEqual([]);
});

async function picture() {
  const grey = sharp({ create: { width: 64, height: 48, channels: 3, background: '#888' } });
  return disk.writeToCache(await grey.jpeg().toBuffer(), 'jpg').uri;
}

const TOLL = { label: 'Toll', amountMinor: 250, currency: 'EUR' };

async function failOffline(task) {
  radio.setOnline(false);
  await tap(task, 'accept');
  await tap(task, 'start');
  await tap(task, 'addCost', TOLL);
  const photos = [{ file: await keepFile(await picture(), 'jpg') }, { file: 'lost.jpg' }];
  await tap(task, 'fail', { reason: 'damaged', note: 'Split', photos });
}

const COST = { kind: 'cost', cost: TOLL, state: 'review' };
const FAILURE = { kind: 'failure', reason: 'damaged', note: 'Split', photoKeys: [expect.any(String)] };

test.each([
  [
    'it is reassigned',
    async ({ firm, task }) => firm.admin.act(task, 'reassign', { assigneeId: (await firm.addDriver()).id }),
    { status: 'assigned', costs: [], lateRecords: [COST, FAILURE] },
  ],
  [
    'its currency changes',
    ({ firm, task: { id, version } }) =>
      firm.admin.patch(`/tasks/${id}`, { version, costs: [{ ...TOLL, currency: 'GBP' }] }),
    { status: 'failed', costs: [{ currency: 'GBP' }], lateRecords: [COST] },
  ],
  [
    'the van is retired',
    ({ firm, driver }) => firm.admin.patch(`/vehicles/${driver.vehicleId}`, { active: false }),
    { status: 'accepted', costs: [TOLL], lateRecords: [FAILURE] },
  ],
])('what a driver records offline on a task reaches the office though %s', async (_, change, expected) => {
  const day = await driverWithTask();
  await failOffline(day.task);
  await change(day);
  await reconnect();
  expect(await day.onServer()).toMatchObject({ ...expected, needsAction: true });
  expect(disk.documents()).toEqual([]);
});

test('the reason for a rejection reaches the office though the task was withdrawn meanwhile', async () => {
  const { firm, task, onServer } = await driverWithTask();
  const why = { reason: 'out_of_area', note: 'The bridge is shut' };
  radio.setOnline(false);
  await tap(task, 'reject', why);
  await firm.admin.act(task, 'withdraw');
  await reconnect();
  expect(await onServer()).toMatchObject({ status: 'draft', lateRecords: [{ kind: 'rejection', ...why }] });
});

test('a failure report and a cost that were stored as refused go to review, and are not tried on the task again', async () => {
  const { driver, task, onServer, account } = await driverWithTask();
  await failOffline(task);
  await account.queue.flush();
  const refusal = { code: 'stale_version', message: 'Task changed by dispatcher' };
  for (const action of account.queue.actions())
    await account.storage.set(`action:${action.id}`, { ...action, refusal });
  await killApp();
  for (const action of ['accept', 'start']) await driver.act(task, action);
  await restoreSession();
  await reconnect();
  expect(await onServer()).toMatchObject({ status: 'in_progress', costs: [], lateRecords: [COST, FAILURE] });
});

async function deliverOffline(account, task, whileSubmitting) {
  radio.setOnline(false);
  await tap(task, 'accept');
  await tap(task, 'start');
  await storedDrafts(account).drafts.ready;
  const draft = draftEditor(account, task.id);
  draft.follow(shown(task));
  await draft.addPhoto(await picture(), { locating: Promise.resolve(null) });
  await Promise.all([draft.submit({ position: null }), whileSubmitting?.(draft)]);
}

test('an edit that arrives just after Submit is pressed asks nothing more of that proof', async () => {
  const { firm, task, account } = await driverWithTask();
  radio.setOnline(false);
  const fields = [{ kind: 'text', label: 'Gate code', required: true }];
  const form = await firm.admin.post('/forms', { name: 'Gate', fields });
  const changes = { version: task.version, formId: form.id, requiresSignature: true };
  const edited = await firm.admin.patch(`/tasks/${task.id}`, changes);
  await deliverOffline(account, task, (draft) => draft.follow(edited));
  await reconnect();
  expect(account.queue.actions().filter(({ kind }) => kind === 'proof')).toEqual([]);
  expect((await firm.admin.get(`/tasks/${task.id}/pods`)).items).toMatchObject([{ state: 'review' }]);
});

test('an action that arrived in other words, before the app was updated, counts as delivered', async () => {
  const { driver, account } = await driverWithTask();
  const message = { threadId: driver.id, text: 'On my way' };
  await account.api.post('/messages', message, { idempotencyKey: 'sent-before' });
  await account.queue.add('message', message, 'sent-before');
  await account.queue.flush();
  expect(account.queue.actions()).toEqual([]);
  expect((await driver.get(`/threads/${driver.id}/messages`)).items).toHaveLength(1);
});

test('a refused proof can be dismissed only when none of its photos is left', async () => {
  const { task, account } = await driverWithTask();
  await deliverOffline(account, task);
  disk.documents().forEach((file) => file.delete());
  await reconnect();

  const [proof] = account.queue.actions();
  expect(account.queue.canDismiss({ ...proof, refusal: { code: 'not_found' } })).toBe(false);
  await account.queue.dismiss(proof.id);
  expect([proof.kind, account.queue.actions()]).toEqual(['proof', []]);
});

test('on a shared phone, an unsent proof waits for its owner', async () => {
  const { firm, driver, task, onServer, signInAgain, account } = await driverWithTask();
  await deliverOffline(account, task);
  await account.cache.save();
  await signOut();
  expect(await account.storage.get('cache')).toBeNull();

  radio.setOnline(true);
  const colleague = await signIn(await firm.addDriver('Bo Second'));
  await Promise.all([colleague.queue.flush(), account.queue.flush()]);
  expect(colleague.queue.actions()).toEqual([]);
  expect(radio.requests).toEqual([]);
  await signOut();

  await (await signInAgain()).queue.flush();
  expect(await onServer()).toMatchObject({ status: 'completed', assigneeId: driver.id, proofCount: 1 });
});

test('a 401 clears the token, and the work is sent after signing in again', async () => {
  const { driver, task, onServer, signInAgain } = await driverWithTask();
  await driver.post('/auth/logout');
  await tap(task, 'accept');
  await eventually(() => expect(useSession.getState()).toMatchObject({ account: null, expired: true }));
  expect(keychain.items.size).toBe(0);
  await (await signInAgain()).queue.flush();
  expect((await onServer()).status).toBe('accepted');
});

test('a spoilt cache does not keep the app from opening with its unsent work', async () => {
  const { task, account } = await driverWithTask();
  radio.setOnline(false);
  await tap(task, 'accept');
  await killApp();
  await AsyncStorage.setItem(`v1|${account.storage.scope}|cache`, '{"queries');
  expect((await restoreSession()).queue.actions()).toHaveLength(1);
});

test('signing out drops a token that another tab has renewed', async () => {
  const { driver, account } = await driverWithTask();
  await driver.post('/stand-in/clock', { advanceMs: 1000 });
  const { token } = await driver.post('/auth/refresh');
  expect(token).not.toBe(account.token);
  await renewSession({ ...account }, token);
  await signOut();
  expect(keychain.items.size).toBe(0);
});

test('a locked phone can read the sign-in, and a reinstalled app ignores it', async () => {
  const { driver } = await driverWithTask();
  await killApp();
  keychain.locked = true;
  expect((await restoreSession()).userId).toBe(driver.id);
  await wipePhone();
  expect(await restoreSession()).toBeNull();
});

test('a phone whose clock is off stamps actions with the server’s time, after a restart too', async () => {
  const { firm, task, account, onServer } = await driverWithTask();
  const { now } = await firm.anyone.post('/stand-in/clock', { advanceMs: 600_000 });
  await tap(task, 'accept');
  await account.queue.flush();
  await killApp();
  await restoreSession();
  expect(Math.abs(serverNow() - Date.parse(now))).toBeLessThan(60_000);
  expect((await onServer()).status).toBe('accepted');
});

test('a repeated reply that arrives during a refetch does not bring back a task that has gone', async () => {
  const { firm, task, account } = await driverWithTask();
  const { queryClient, socket, tasks } = account;
  socket.stop();
  queryClient.setQueryData(taskKeys.list({}), [task]);
  await firm.admin.act(task, 'withdraw');

  const refetching = queryClient.fetchQuery({
    queryKey: taskKeys.list({}),
    queryFn: () => tasks.fetchList({}),
    staleTime: 0,
  });
  tasks.refresh(task);
  expect(await refetching).toEqual([]);
});

test('a dispatcher’s changes to rounds and to many tasks outlast a lost reply, and are undone in turn', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const [a, b, c] = [await firm.addTask(), await firm.addTask(), await firm.addTask()];
  await signIn(firm.admin);
  const account = currentAccount();
  const [editor, changeAll] = [createRoundEditor(account), bulkChanger(account)];
  account.queryClient.setQueryData(roundKeys.list({}), []);
  const cached = () => account.queryClient.getQueryData(roundKeys.list({}));
  const shown = () => cached().map(({ stops }) => stops.map(({ taskId }) => taskId));
  async function loseReplyOf(write) {
    radio.intercept = (_request, send) => send().then(() => Promise.reject(new Error('The reply was lost')));
    await expect(write()).rejects.toMatchObject({ code: 'unreachable' });
    radio.intercept = null;
  }

  const create = () => editor.create({ driverId: driver.id, startAt: a.windowStart, taskIds: [a.id, b.id] });
  await loseReplyOf(create);
  await create();
  await editor.addStops(cached()[0], [c.id], { position: 0 });
  await editor.discard(cached()[0]);
  for (const rounds of [[[c.id, a.id, b.id]], [[a.id, b.id]], []]) {
    await editor.undo();
    expect(shown()).toEqual(rounds);
  }

  await editor.send((await create()).round);
  const { round } = await editor.removeStops(cached()[0], [a.id], { unassign: true });
  expect(await firm.admin.get(`/tasks/${a.id}`)).toMatchObject({ status: 'draft', roundId: null });
  await firm.admin.patch(`/rounds/${round.id}`, { version: round.version, taskIds: [b.id, c.id] });
  await expect(editor.undo()).rejects.toThrow('can no longer be undone');
  expect(shown()).toEqual([[b.id, c.id]]);

  const moveOn = async () =>
    changeAll({ action: 'move', days: 7, tasks: [await firm.admin.get(`/tasks/${b.id}`)] });
  await loseReplyOf(moveOn);
  const moved = await firm.admin.get(`/tasks/${b.id}`);
  expect(await moveOn()).toEqual({ results: [{ id: b.id, ok: true }] });
  expect(await firm.admin.get(`/tasks/${b.id}`)).toEqual(moved);

  const dragged = await driver.act(await driver.act(c, 'accept'), 'start');
  await driver.act(c, 'fail', { reason: 'refused' });
  const { skipped } = await editor.addStops((await create()).round, [c.id], { dragged });
  expect(skipped).toMatchObject([{ taskId: c.id, code: 'invalid_transition' }]);
});
