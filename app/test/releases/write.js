// Run by server/test/releases/write.js: a fictional driver works through the screens and loses the signal,
// and what the phone then holds is kept. Each photo has a width of its own, by which tests know it again.
import fs from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lens } from 'expo-camera';
import { disk, Paths } from 'expo-file-system';
import { manipulator } from 'expo-image-manipulator';
import { library } from 'expo-image-picker';
import { receiver } from 'expo-location';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';
import { doorstep, FLOUR } from '../../../e2e/support/doorstep';
import { apiClient, DEPOT, north } from '../../../e2e/support/firm';
import { beginSession, currentAccount } from '../../stores/session';
import { choose, press, type } from '../gestures';
import { launchApp, open, radio, setOnline } from '../harness';

const { folder, url, offsetMs, people, tasks } = JSON.parse(process.env.WORKING_DAY);
const admin = apiClient(url, people.admin, globalThis.host.fetch);
const thread = { driverId: people.phoneOwner.user.id };

const PHONE_IS_SLOW_MS = 90_000;
const SCRIBBLE = [20, 60, 110, 170, 240].map((x, index) => [x, index % 2 ? 50 : 120]);

function passTime(ms) {
  const before = Date.now;
  Date.now = () => before() + ms;
}

async function openTask(name) {
  await open('MyTasks');
  await open('TaskDetail', { taskId: tasks[name] });
}

async function shoot(width, count = 1) {
  lens.picture = await doorstep(width).jpeg().toBuffer();
  await press('Take photo');
  await screen.findAllByText(new RegExp(`^${count} of (1|10)$`));
}

async function addPhoto(width, count) {
  await press('Add photo');
  await shoot(width, count);
  await press('Done');
}

async function beginProof(width) {
  await press('Complete');
  await shoot(width);
  await press('Done');
}

async function signForOneLess(signerName) {
  await press(`One less ${FLOUR.description}`);
  await press('Damaged', 'checkbox');
  const layout = { nativeEvent: { layout: { width: 350 } } };
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', layout);
  fireEvent(await screen.findByTestId('signature-canvas'), 'stroke', SCRIBBLE);
  await screen.findByRole('button', { name: 'Clear signature', disabled: false });
  await type('Signer’s name', signerName);
}

async function queueBy(button, role) {
  const { queue } = currentAccount();
  const before = queue.actions().length;
  await press(button, role);
  await waitFor(() => expect(queue.actions()).toHaveLength(before + 1));
}

async function fillFailForm(reason, note, width) {
  await press('Mark failed');
  await choose('Reason', reason);
  await type('Note (optional)', note);
  await addPhoto(width);
}

async function fillAddition(note, width) {
  await press('Add a photo or note');
  await type('Note', note);
  await addPhoto(width);
}

async function compose(text, task, width) {
  await open('MyTasks');
  await open('Thread', { ...thread, taskId: tasks[task] });
  await screen.findByRole('button', { name: `Remove Deliver ${task}` });
  library.picked = disk.writeToCache(await doorstep(width).jpeg().toBuffer(), 'jpg').uri;
  await press('Attach a photo');
  await screen.findByLabelText('Photo to send');
  await type('Message', text);
}

async function withSignal() {
  await openTask('melons');
  await beginProof(300);
  await admin.act({ id: tasks.melons }, 'withdraw');
  await press('Submit proof');
  await screen.findByText('Proof received, under review');

  await openTask('dates');
  await screen.findByRole('button', { name: 'Accept' });
  await setOnline(false);
  await queueBy('Accept');
  await admin.act({ id: tasks.dates }, 'withdraw');
  await open('MyTasks');
  await setOnline(true);
  await screen.findByText('Not sent: Accept “Deliver dates”');

  await openTask('apples');
  await screen.findByRole('button', { name: 'Add a photo or note' });
  await openTask('lemons');
  await beginProof(304);
  await screen.findAllByLabelText('Photo 1, uploaded');
}

async function withRepliesLost() {
  const lost = new Set();
  radio.intercept = async (request, send) => {
    const response = await send();
    if (!['/pods', '/messages'].includes(request.path)) return response;
    lost.add(request.path);
    throw new Error('Network Error');
  };
  await openTask('grapes');
  await beginProof(308);
  await queueBy('Submit proof');
  await compose('Losing the signal', 'lemons', 312);
  await queueBy('Send');
  await waitFor(() => expect(lost.size).toBe(2));
}

async function queueOneOfEach() {
  await openTask('pears');
  await queueBy('Accept');
  await queueBy('Start');
  for (const km of [2, 1.75, 1.5, 1.25, 1, 0.75, 0.5]) {
    passTime(31_000);
    await receiver.moveTo(north(DEPOT, km), { speed: 10 });
  }
  await queueBy('1. Ring the bell', 'checkbox');
  await press('Add cost');
  await type('Label', 'Toll');
  await type('Amount', '3.20');
  await queueBy('Save cost');
  await beginProof(316);
  await signForOneLess('Åsa Frick');
  await press('Submit proof');
  fireEvent(await screen.findByTestId('signature-ink'), 'load');
  await waitFor(() => expect(currentAccount().queue.actions().at(-1).kind).toBe('proof'));

  await openTask('plums');
  await press('Reject');
  await choose('Reason', 'schedule_conflict');
  await queueBy('Reject task');
  await openTask('figs');
  await fillFailForm('refused', 'Too ripe', 320);
  await queueBy('Mark task failed');
  await openTask('apples');
  await fillAddition('One box was wet', 324);
  await queueBy('Add');
  await compose('The gate is locked', 'limes', 328);
  await queueBy('Send');
  await open('Settings');
  await choose('Notifications', false);
}

async function leaveDrafts() {
  await compose('Half a thought', 'lemons', 332);
  await openTask('limes');
  await fillFailForm('damaged', 'Crushed crate', 336);
  await openTask('apples');
  await fillAddition('The other was dry', 340);
  await open('MyTasks');
  await press('Finish proof');
  await type('Note (optional)', 'Behind the counter');
  await signForOneLess('Noël Frick');
  // The app dies before it has shrunk this one.
  manipulator.paused = new Promise(() => {});
  await addPhoto(344, 2);
}

test('a phone is left with unsent work of every kind', async () => {
  passTime(offsetMs - PHONE_IS_SLOW_MS);
  AppState.currentState = 'active';
  globalThis.host.serverUrl = url;
  await beginSession(url, people.phoneOwner);
  const { queue, cache } = await launchApp();

  await withSignal();
  await withRepliesLost();
  await setOnline(false);
  await queueOneOfEach();
  await leaveDrafts();

  const queued = queue.actions();
  expect(new Set(queued.map(({ kind }) => kind))).toEqual(new Set(Object.keys(queue.kinds)));
  await cache.save();
  const device = {
    serverUrl: url,
    stoppedAt: Date.now(),
    storage: Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
    secrets: Object.fromEntries(keychain.items),
  };
  fs.cpSync(Paths.document.path, path.join(folder, 'documents'), { recursive: true });
  fs.writeFileSync(path.join(folder, 'device.json'), `${JSON.stringify(device, null, 2)}\n`);
}, 600_000);
