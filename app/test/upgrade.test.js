// Today's app on a phone as an earlier release left it. releases/write.js says what the driver had done.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disk, Paths, resetDouble as wipeDisk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import sharp from 'sharp';
import { download, isInkOnWhite } from '../../e2e/support/doorstep';
import { apiClient } from '../../e2e/support/firm';
import { currentAccount } from '../stores/session';
import { serverNow } from '../sync/core/clock';
import { press } from './gestures';
import { launchApp, open, radio, relaunchApp, setOnline } from './harness';

const FOLDER = path.join(__dirname, 'releases');
const RELEASES = fs.readdirSync(FOLDER).filter((name) => /^\d/.test(name));
const { fetch } = globalThis.host;
const realNow = Date.now;

let server;

/** Today's server on the same release's database: `{url, record}`. */
function startServer(release) {
  server = fork(path.join(__dirname, '../../server/test/releases/serve.js'), [release]);
  return new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The server did not start')));
  });
}

/** Gives all that the phone held, as text. */
async function restorePhone(release, serverUrl) {
  const text = fs.readFileSync(path.join(FOLDER, release, 'device.json'), 'utf8');
  // Keys hold the server's address, whose port differs at each run.
  const { storage, secrets, stoppedAt } = JSON.parse(text.replaceAll(JSON.parse(text).serverUrl, serverUrl));
  await AsyncStorage.multiSet(Object.entries(storage));
  for (const [name, item] of Object.entries(secrets)) keychain.items.set(name, item);
  fs.cpSync(path.join(FOLDER, release, 'documents'), Paths.document.path, { recursive: true });
  const agoMs = realNow() - stoppedAt;
  Date.now = () => realNow() - agoMs;
  return text;
}

afterEach(async () => {
  Date.now = realNow;
  if (!server.connected) return;
  server.disconnect();
  await once(server, 'exit');
});
afterAll(wipeDisk);

const sees = (words) => screen.findAllByText(words);
const unsent = () => currentAccount().queue.actions();
const allSent = () => waitFor(() => expect(unsent().filter(({ refusal }) => !refusal)).toEqual([]));

describe.each(RELEASES)('a phone left by %s', (release) => {
  let admin, tasks, driverId, stored;

  beforeEach(async () => {
    const [{ url, record }] = await Promise.all([startServer(release), launchApp()]);
    admin = apiClient(url, record.people.admin, fetch);
    tasks = record.tasks;
    driverId = record.people.phoneOwner.user.id;
    stored = await restorePhone(release, url);
    await setOnline(false);
    await relaunchApp();
  });

  const list = async (route) => (await admin.get(route)).items;
  const task = (name) => admin.get(`/tasks/${tasks[name]}`);
  const pods = (name) => list(`/tasks/${tasks[name]}/pods`);
  const widthOf = async (key) => (await sharp(await download(admin, key, fetch)).metadata()).width;
  const withWidths = (items) =>
    Promise.all(items.map(async (item) => ({ ...item, width: await widthOf(item.photoKey) })));
  const additions = async () => withWidths((await pods('apples'))[0].additions);
  const messages = async () =>
    withWidths((await list(`/threads/${driverId}/messages`)).filter(({ senderId }) => senderId === driverId));

  async function expectSignedProof(name, fields) {
    const proofs = await pods(name);
    const delivered = [{ deliveredQty: 3, reason: 'Damaged' }];
    expect(proofs).toMatchObject([{ state: 'accepted', accuracyM: 8, delivered, ...fields }]);
    expect(stored).toContain(proofs[0].capturedAt);
    expect(await isInkOnWhite(admin, proofs[0].signatureKey, fetch)).toBe(true);
  }

  test('opens with no signal, and then its queued work and fixes arrive once', async () => {
    await sees('Deliver pears');
    expect(unsent()).toHaveLength(stored.match(/\|action:/g).length);
    await sees('Not sent: Accept “Deliver dates”');
    await sees('Proof received, under review');
    const minutesSlow = (serverNow() - Date.now()) / 60_000;
    expect(minutesSlow).toBeCloseTo(1.5, 0);
    await open('Thread', { driverId });
    await sees('Lemons first, please');

    await setOnline(true);
    await allSent();
    const trail = () => list(`/users/${driverId}/trail?raw=true`);
    await waitFor(async () => expect(await trail()).toHaveLength(7));
    await relaunchApp();
    expect(unsent()).toMatchObject([{ kind: 'accept', refusal: { code: 'not_found' } }]);

    for (const { at, lat, lng, accuracyM, speedKmh } of await trail()) {
      expect(stored).toContain([Date.parse(at), lat, lng, accuracyM, speedKmh].join());
    }
    const events = (await list(`/tasks/${tasks.pears}/events`)).filter(({ actorId }) => actorId === driverId);
    expect(events.map(({ type }) => type)).toEqual(['accepted', 'started', 'completed']);
    for (const { at } of events) expect(stored).toContain(at);
    expect(await task('pears')).toMatchObject({
      steps: [{ done: true }, { done: false }],
      costs: [{ label: 'Carriage' }, { label: 'Toll', amountMinor: 320, addedBy: driverId }],
    });
    await expectSignedProof('pears', { signerName: 'Åsa Frick', photos: [{ width: 316 }] });
    expect(await task('plums')).toMatchObject({ status: 'rejected', rejectReason: 'schedule_conflict' });
    const failed = await task('figs');
    expect(failed).toMatchObject({ status: 'failed', failReason: 'refused', reasonNote: 'Too ripe' });
    expect(await Promise.all(failed.failPhotoKeys.map(widthOf))).toEqual([320]);
    expect(await additions()).toMatchObject([{ note: 'One box was wet', width: 324 }]);
    expect((await list('/users')).find(({ id }) => id === driverId).pushEnabled).toBe(false);

    // The old server had taken this proof and the earlier message, but its replies were lost.
    expect(await pods('grapes')).toMatchObject([{ state: 'accepted', photos: [{ width: 308 }] }]);
    expect(await messages()).toMatchObject([
      { text: 'The gate is locked', taskId: tasks.limes, width: 328 },
      { text: 'Losing the signal', taskId: tasks.lemons, width: 312 },
    ]);
    for (const { body } of radio.requests.filter((request) => request.path === '/media')) {
      expect(stored).not.toContain(`upload:${body.getParts()[0].name}`);
    }
  });

  test('opens its drafts, which are sent whole', async () => {
    await press('Finish proof');
    await screen.findByDisplayValue('Behind the counter');
    const layout = { nativeEvent: { layout: { width: 350 } } };
    fireEvent(await screen.findByLabelText('Signature pad'), 'layout', layout);
    await screen.findByTestId('signature-canvas');
    await press('Submit proof');
    fireEvent(await screen.findByTestId('signature-ink'), 'load');
    await sees('Proof submitted');

    for (const [name, openForm, note, send] of [
      ['limes', 'Mark failed', 'Crushed crate', 'Mark task failed'],
      ['apples', 'Add a photo or note', 'The other was dry', 'Add'],
    ]) {
      await open('TaskDetail', { taskId: tasks[name] });
      await press(openForm);
      await screen.findByDisplayValue(note);
      await press(send);
      await waitFor(() => expect(screen.queryByRole('button', { name: send })).toBeNull());
    }
    await open('Thread', { driverId });
    await screen.findByDisplayValue('Half a thought');
    await press('Send');

    await setOnline(true);
    await allSent();
    await expectSignedProof('lemons', {
      signerName: 'Noël Frick',
      note: 'Behind the counter',
      photos: [{ width: 304 }, { width: 344 }],
    });
    const failed = await task('limes');
    expect(failed).toMatchObject({ failReason: 'damaged', reasonNote: 'Crushed crate' });
    expect(await Promise.all(failed.failPhotoKeys.map(widthOf))).toEqual([336]);
    expect(await additions()).toMatchObject([{ width: 324 }, { note: 'The other was dry', width: 340 }]);
    expect((await messages())[0]).toMatchObject({ text: 'Half a thought', taskId: tasks.lemons, width: 332 });
    await waitFor(() => expect(disk.documents()).toEqual([]));
  });
});
