import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { receiver } from 'expo-location';
import { keychain } from 'expo-secure-store';
import { AppState, Linking, Platform } from 'react-native';
import { DEPOT, north } from '../../e2e/support/firm';
import { signOut } from '../services/auth.service';
import { captureFix } from '../services/location.service';
import { currentAccount } from '../stores/session';
import { CAPACITY, openPositionBuffer } from '../sync/tracking/buffer';
import { createStorage } from '../sync/core/storage';
import { launchApp, newFirm, open, radio, setOnline } from './harness';
import { killApp, signIn } from './phone';

const AWAY = north(DEPOT, 5);
const realNow = Date.now;

beforeEach(() => {
  AppState.currentState = 'active';
  Date.now = realNow;
});

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const sees = (words) => screen.findAllByText(words);
const posts = () => radio.requests.filter(({ path }) => path === '/positions');

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

async function scene({ sharing = true, accepted = true } = {}) {
  const firm = await newFirm();
  const driver = await firm.addDriver('Alex Wheeler', { sharing });
  const task = await firm.addTask({ assigneeId: driver.id });
  if (accepted) await driver.act(task, 'accept');
  return {
    firm,
    driver,
    task,
    row: async () => (await firm.admin.get('/positions')).items[0],
    trail: async () => (await firm.admin.get(`/users/${driver.id}/trail?raw=true`)).items,
    /** Time passes, on the phone and on the server, and then the receiver reports. */
    async later(seconds, place) {
      await firm.anyone.post('/stand-in/clock', { advanceMs: seconds * 1000 });
      const before = Date.now;
      Date.now = () => before() + seconds * 1000;
      await receiver.moveTo(place);
    },
  };
}

const tracking = () => waitFor(() => expect(receiver.tasks.size).toBe(1));
const stopped = () => waitFor(() => expect(receiver.tasks.size).toBe(0));

/** The system ends the app; from here on only the background task starts it, with no screen. */
async function pocket() {
  await tracking();
  screen.unmount();
  await killApp();
  AppState.currentState = 'background';
  keychain.locked = true;
  radio.requests = [];
}

describe('with the app open', () => {
  test('the first accept offers sharing, which asks for permission and starts the background task', async () => {
    const { driver, task, row } = await scene({ sharing: false, accepted: false });
    receiver.permission = 'undetermined';
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await press('Accept');
    await press('Turn on sharing');
    await tracking();
    await sees('Sharing location');
    expect([...receiver.tasks.values()][0]).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: 'Sharing your location' },
    });

    await receiver.moveTo(AWAY, { speed: 10 });
    await waitFor(async () =>
      expect(await row()).toMatchObject({ speedKmh: 36, batteryPct: 81, accuracyM: 8 }),
    );
    expect(await captureFix()).toMatchObject({ lng: AWAY.lng, accuracyM: 8 });
  });

  test('off shift the position gives distances and stays on the phone', async () => {
    const { driver, trail } = await scene({ accepted: false });
    await launchApp(driver);
    await waitFor(() => expect(receiver.watchers.size).toBe(1));
    await receiver.moveTo(AWAY);
    await sees(/5\.0 km/);
    expect([receiver.tasks.size, posts(), await trail()]).toEqual([0, [], []]);
    expect(screen.queryByText('Sharing location')).toBeNull();
  });

  test('a pause stops the phone at once with no signal, and what came before it is still delivered', async () => {
    const { driver, later, row, trail } = await scene();
    await launchApp(driver, 'Settings');
    await tracking();
    await setOnline(false);
    await later(30, AWAY);
    await later(30, AWAY);
    await sees('2 positions saved to send later');
    await press('Pause location sharing');
    await stopped();
    await sees('Location not shared');
    await later(30, AWAY);

    await setOnline(true);
    await waitFor(async () => expect(await trail()).toHaveLength(2));
    expect(await row()).toMatchObject({ sharing: false, at: null });
  });

  test('tracking stops when the dispatcher takes the last task away, and at sign-out', async () => {
    const { firm, driver, task } = await scene();
    await launchApp(driver);
    await tracking();
    await setAppState('background');
    await firm.admin.act(task, 'withdraw');
    await stopped();

    await setAppState('active');
    await driver.act(await firm.addTask({ assigneeId: driver.id }), 'accept');
    await tracking();
    await act(signOut);
    await stopped();
    expect(receiver.watchers.size).toBe(0);
  });

  test('denied, approximate and switched-off location each have a banner, and the board is told', async () => {
    const { driver, task, row } = await scene();
    receiver.permission = 'denied';
    await launchApp(driver);
    for (const [settings, locationState, title] of [
      [{}, 'denied', 'Location permission is denied'],
      [{ permission: 'approximate' }, 'approximate', 'Your location is only approximate'],
      [{ switchedOn: false }, 'off', 'Location is switched off'],
    ]) {
      await setAppState('background');
      Object.assign(receiver, settings);
      await setAppState('active');
      await sees(title);
      await press('Open settings');
      await waitFor(async () => expect(await row()).toMatchObject({ locationState }));
    }
    expect(Linking.openSettings).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 3);
    expect(await captureFix()).toBeNull();

    await open('TaskDetail', { taskId: task.id });
    await press(/^Start/);
    await waitFor(async () => expect((await driver.get(`/tasks/${task.id}`)).status).toBe('in_progress'));
  });
});

describe('with no screen', () => {
  test('each due fix is one POST, stamped with the server’s time though the phone is minutes fast', async () => {
    const { driver, later, row, trail } = await scene();
    Date.now = () => realNow() + 45 * 60_000;
    await launchApp(driver);
    await pocket();

    await later(1, AWAY);
    for (const [seconds, km] of [
      [10, 0.1],
      [10, 0.25],
      [20, 0.25],
      [10, 0.25],
    ]) {
      await killApp();
      await later(seconds, north(AWAY, km));
    }
    expect((await trail()).map(({ lat }) => Math.round(Math.abs(lat - AWAY.lat) * 111_195))).toEqual([
      0, 250, 250,
    ]);
    expect(radio.requests).toEqual(posts());
    expect(posts()).toHaveLength(3);
    expect(currentAccount().socket.status().state).not.toBe('online');
    const { at, lastContactAt } = await row();
    expect(Math.abs(Date.parse(at) - Date.parse(lastContactAt))).toBeLessThan(60_000);
  });

  test('a shift that began offline keeps its fixes through restarts, a Wi-Fi login page and a lost reply', async () => {
    const { driver, task, later, trail } = await scene({ accepted: false });
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await screen.findByRole('button', { name: 'Accept' });
    await setOnline(false);
    await press('Accept');
    await pocket();
    await later(30, AWAY);
    await killApp();

    radio.setOnline(true);
    radio.intercept = ({ path }, send) =>
      path === '/positions' ? send() : new globalThis.host.Response('{}');
    await later(30, AWAY);
    expect(posts()).toEqual([]);

    radio.intercept = async ({ path }, send) => {
      const response = await send();
      if (path === '/positions') throw new Error('Network Error');
      return response;
    };
    await later(30, AWAY);
    await killApp();
    radio.intercept = null;
    await later(30, AWAY);
    expect(JSON.parse(posts().at(-1).body).positions).toHaveLength(4);
    expect(await trail()).toHaveLength(4);
    expect(receiver.tasks.size).toBe(1);
  });

  test('the task reports a lost permission, and ends itself once the shift has been ended', async () => {
    const { firm, driver, task, later, row, trail } = await scene();
    await launchApp(driver);
    await pocket();
    receiver.permission = 'denied';
    await receiver.runTasks({ data: null, error: { code: 1, message: 'denied' } });
    expect(await row()).toMatchObject({ locationState: 'denied' });

    receiver.permission = 'granted';
    await firm.admin.act(task, 'withdraw');
    await later(30, AWAY);
    expect([receiver.tasks.size, await trail()]).toEqual([0, []]);
  });

  test('a revoked sign-in ends the task, and the backlog waits for its owner', async () => {
    const { firm, driver, later, trail } = await scene();
    await launchApp(driver);
    await pocket();
    await firm.anyone.post('/stand-in/faults', { mode: 'unauthenticated', path: '/positions', times: 1 });
    await later(30, AWAY);
    await stopped();

    AppState.currentState = 'active';
    radio.requests = [];
    await launchApp(await firm.addDriver('Blake Next', { sharing: true }));
    expect([posts(), await trail()]).toEqual([[], []]);
    await act(() => signIn(driver));
    await waitFor(async () => expect(await trail()).toHaveLength(1));
  });
});

test('the buffer holds twelve hours at any speed in under a megabyte, and then gives up its oldest', async () => {
  const storage = createStorage('buffer');
  const fixes = Array.from({ length: CAPACITY + 10 }, (_, index) => ({
    at: 1_800_000_000_000 + index * 2880,
    lat: -43.738412,
    lng: -170.424631,
    accuracyM: 12.5,
    speedKmh: 249.9,
    batteryPct: 100,
  }));
  await (await openPositionBuffer(storage, () => {})).add(fixes);

  const kept = (await openPositionBuffer(storage, () => {})).newest(Infinity);
  expect([kept.length, kept[0], kept.at(-1)]).toEqual([CAPACITY, fixes.at(-1), fixes[10]]);
  expect(kept[0].at - kept.at(-1).at).toBeGreaterThan(11.99 * 3_600_000);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.flat().join('').length).toBeLessThan(1_000_000);
});
