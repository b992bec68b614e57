import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, scheduler } from 'expo-background-task';
import { power } from 'expo-battery';
import { receiver } from 'expo-location';
import { tray } from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { AppState, Linking, Platform, Share } from 'react-native';
import { DEPOT, north } from '../../e2e/support/firm';
import App from '../App';
import { signOut } from '../services/auth.service';
import { captureFix } from '../services/location.service';
import { currentAccount } from '../stores/session';
import { CAPACITY, openPositionBuffer } from '../sync/tracking/buffer';
import { correctClock } from '../sync/core/clock';
import { createStorage } from '../sync/core/storage';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';
import { killApp, signIn } from './phone';

const AWAY = north(DEPOT, 5);
const HOUR_MS = 3_600_000;
const realNow = Date.now;

beforeEach(() => {
  AppState.currentState = 'active';
  Linking.openSettings.mockClear();
});

afterEach(() => {
  Date.now = realNow;
});

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
const sees = (words) => screen.findAllByText(words);
const posts = () => radio.requests.filter(({ path }) => path === '/positions');
const trayTitles = () => tray.shown.map(({ content }) => content.title);
const notified = (...titles) => waitFor(() => expect(trayTitles()).toEqual(titles));

function moveClock(aheadMs) {
  const before = Date.now;
  Date.now = () => before() + aheadMs;
}

async function setAppState(state) {
  AppState.currentState = state;
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(async () => listeners.forEach(([, listener]) => listener(state)));
}

/** A driver with one task, at 10:00. Hours count from that day's midnight, so 33 is 09:00 tomorrow. */
async function scene({ sharing = true, accepted = true, hours = [9, 12] } = {}) {
  const firm = await newFirm();
  const advance = (advanceMs) => firm.anyone.post('/stand-in/clock', { advanceMs });
  const now = Date.parse((await advance(1)).now);
  const midnight = new Date(now).setHours(24, 0, 0, 0);
  moveClock(Date.parse((await advance(midnight + 10 * HOUR_MS - now)).now) - Date.now());
  const time = (hour) => new Date(midnight + hour * HOUR_MS).toISOString();
  const during = ([from, to]) => ({ windowStart: time(from), windowEnd: time(to) });

  const driver = await firm.addDriver('Alex Wheeler', { sharing });
  const assign = (window) => firm.addTask({ assigneeId: driver.id, ...during(window) });
  const task = await assign(hours);
  if (accepted) await driver.act(task, 'accept');

  /** Time passes, on the phone and on the server. */
  async function pass(seconds) {
    await advance(seconds * 1000);
    moveClock(seconds * 1000);
    tray.showDue();
  }
  return {
    firm,
    driver,
    task,
    assign,
    during,
    pass,
    row: async () => (await firm.admin.get('/positions')).items[0],
    trail: async () => (await firm.admin.get(`/users/${driver.id}/trail?raw=true`)).items,
    settingsBecome: (settings) =>
      waitFor(async () => expect(await driver.get('/me')).toMatchObject(settings)),
    /** Time passes, and then the receiver reports. */
    async later(seconds, ...reading) {
      await pass(seconds);
      await receiver.moveTo(...reading);
    },
  };
}

const tracking = () => waitFor(() => expect(receiver.tasks.size).toBe(1));
const stopped = () => waitFor(() => expect(receiver.tasks.size).toBe(0));

/** Nothing is on its way, so that time may jump, and what the app knows is stored. */
async function settled() {
  const { cache, queryClient, storage } = currentAccount();
  await waitFor(async () => expect(await storage.get('announced')).not.toBeNull());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await cache.save();
}

/** As on Android: the screens are destroyed, and the process lives on for the sake of tracking. */
async function swipeAway() {
  await settled();
  await setAppState('background');
  screen.unmount();
}

function reopen() {
  AppState.currentState = 'active';
  render(<App />);
}

/** The system ends the app; from here on only the background task starts it, with no screen. */
async function pocket() {
  await tracking();
  await swipeAway();
  await killApp();
  keychain.locked = true;
  radio.requests = [];
}

describe('with the app open', () => {
  test('a driver sends the customer’s link, and can stop sharing on hearing that it shows the van', async () => {
    const { firm, driver, task, row } = await scene();
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await press('Share link');
    await press('Send with an app');
    const { url } = await driver.post(`/tasks/${task.id}/link`);
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(url) });
    await press('Close');

    await firm.admin.patch('/org', { linksShowVan: true });
    await press('Stop sharing');
    await waitFor(async () => expect((await row()).sharing).toBe(false));
  });

  test('the first accept offers sharing, which asks for permission and starts the background task', async () => {
    const { firm, driver, task, row } = await scene({ sharing: false, accepted: false });
    await firm.admin.patch('/org', { linksShowVan: true });
    receiver.permission = 'undetermined';
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await press('Accept');
    await sees(/A customer with a link also sees where you are/);
    await press('Turn on sharing');
    await tracking();
    await sees('Sharing location');
    expect(screen.queryByText('Customers can see your van')).toBeNull();
    expect([...receiver.tasks.values()][0]).toMatchObject({
      distanceInterval: 0,
      deferredUpdatesInterval: 10_000,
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

  test('the strip says so while fixes are too rough for the board, but not for one among good ones', async () => {
    const { driver, later, row } = await scene();
    await launchApp(driver);
    await tracking();
    await settled();
    await later(1, AWAY, { accuracy: 900 });
    await sees('Dispatch cannot place you');
    expect(await row()).toMatchObject({ at: null });
    await later(30, AWAY);
    await act(() => later(5, AWAY, { accuracy: 900 }));
    expect(screen.queryByText('Dispatch cannot place you')).toBeNull();
    await later(30, AWAY, { accuracy: 900 });
    await sees('Dispatch cannot place you');
  });

  test('only Android is guided to the battery setting, and only until the guide is dismissed', async () => {
    const { driver } = await scene();
    power.optimised = true;
    await launchApp(driver);
    if (Platform.OS === 'android') {
      await press('Open app settings');
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
      await press('Dismiss');
      await relaunchApp();
    }
    await sees('Until your tasks are done');
    await settled();
    expect(screen.queryByText('Keep sharing with the screen off')).toBeNull();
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
    moveClock(45 * 60_000);
    await launchApp(driver);
    await pocket();

    await later(1, AWAY);
    radio.requests = [];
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
    expect(posts()).toHaveLength(2);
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

  test('fixes that waited offline while the server’s clock ran fast arrive at their true times', async () => {
    const { driver, later, trail } = await scene();
    await launchApp(driver);
    await pocket();
    radio.setOnline(false);
    await later(40, AWAY);
    correctClock(Date.now() + HOUR_MS, Date.now());
    await later(40, AWAY);
    await later(40, AWAY);
    radio.setOnline(true);
    await later(40, AWAY);
    await later(40, AWAY);
    const ages = (await trail()).map(({ at }) => Math.floor((Date.now() - Date.parse(at) + 5000) / 40_000));
    expect(ages).toEqual([4, 3, 2, 1, 0]);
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
    await notified('You were signed out');

    AppState.currentState = 'active';
    radio.requests = [];
    await launchApp(await firm.addDriver('Blake Next', { sharing: true }));
    expect([posts(), await trail()]).toEqual([[], []]);
    await act(() => signIn(driver));
    await waitFor(async () => expect(await trail()).toHaveLength(1));
  });
});

describe('swiped away', () => {
  test('it tracks, tells of each piece of news once, and opens again with a live socket', async () => {
    const { firm, driver, assign, later, trail } = await scene();
    const account = await launchApp(driver);
    await tracking();
    await swipeAway();
    const driveOn = async () => {
      const before = await account.storage.get('newsMark');
      await later(30, AWAY);
      await waitFor(async () => expect(await account.storage.get('newsMark')).not.toBe(before));
    };
    await assign([13, 14]);
    await driveOn();
    await notified('New task');
    tray.shown = [];
    await firm.admin.post('/messages', { threadId: driver.id, text: 'Call me' });
    await driveOn();
    await notified(`Message from ${firm.admin.displayName}`);
    tray.shown = [];

    // A fix is due while the new socket is still asking for its ticket.
    let admit;
    const admitted = new Promise((resolve) => (admit = resolve));
    radio.intercept = ({ path }, send) => (path === '/auth/socket-token' ? admitted.then(send) : send());
    reopen();
    await sees('Until your tasks are done');
    await setAppState('active');
    await receiver.moveTo(north(AWAY, 0.3));
    await waitFor(async () => expect(await trail()).toHaveLength(3));
    admit();
    await waitFor(() => expect(account.socket.status().state).toBe('online'));
    await assign([15, 16]);
    await sees('New task');
    await notified('New task');
    expect(currentAccount()).toBe(account);
  });

  test('an edit is told once, and not beside the news that its task is new', async () => {
    const { firm, driver, task, assign, later } = await scene();
    const edit = async ({ id }, details) =>
      firm.admin.patch(`/tasks/${id}`, { version: (await driver.get(`/tasks/${id}`)).version, ...details });
    await launchApp(driver);
    await settled();
    await edit(task, { address: '1 Hill Road' });
    await notified('Task changed');
    await pocket();
    tray.shown = [];
    await edit(await assign([13, 14]), { priority: 'high' });
    await later(30, AWAY);
    await notified('New task');
    await edit(task, { address: '2 Hill Road' });
    await later(30, AWAY);
    await notified('New task', 'Task changed');
  });

  test('the task returns before the network answers, and a catch-up that fails is made again', async () => {
    const { driver, assign, pass, later } = await scene();
    const { queryClient } = await launchApp(driver);
    await tracking();
    await swipeAway();
    await assign([13, 14]);
    await pass(30);
    let answered = false;
    radio.intercept = ({ path }, send) =>
      path === '/positions'
        ? send().finally(() => (answered = true))
        : Promise.reject(new Error('Network Error'));
    radio.requests = [];
    await receiver.moveTo(AWAY);
    expect(answered).toBe(false);

    await waitFor(() => expect(radio.requests.map(({ path }) => path)).toContain('/tasks'));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(trayTitles()).toEqual([]);
    radio.intercept = null;
    await later(30, AWAY);
    await notified('New task');
  });

  test('when the system ends tracking the driver is told, and never while fixes come or after a pause', async () => {
    const { driver, pass, later } = await scene();
    await launchApp(driver);
    await pocket();
    await later(240, AWAY);
    await pass(240);
    expect(trayTitles()).toEqual([]);
    await killApp();
    receiver.tasks.clear();
    await pass(61);
    expect(trayTitles()).toEqual(['Dispatch cannot see where you are']);

    for (const expected of [['Dispatch cannot see where you are'], []]) {
      tray.shown = [];
      await pass(900);
      await scheduler.wake();
      expect(trayTitles()).toEqual(expected);
    }

    reopen();
    await tracking();
    await waitFor(() => expect(tray.scheduled.size).toBe(1));
    await press('Pause location sharing');
    await waitFor(() => expect(tray.scheduled.size).toBe(0));
  });

  test('off shift a wake-up brings the news and a reminder for the day’s first task, until sign-out', async () => {
    const { firm, driver, task, assign, pass } = await scene({ accepted: false, hours: [32, 33] });
    await launchApp(driver);
    await swipeAway();
    await killApp();
    await firm.admin.act(task, 'withdraw');
    for (const start of [33, 38, 57]) await assign([start, start + 1]);
    expect(await scheduler.wake()).toEqual([BackgroundTaskResult.Success]);
    await notified('3 new tasks', `Message from ${firm.admin.displayName}`);
    await killApp();

    tray.shown = [];
    await pass(22.25 * 3600);
    expect(trayTitles()).toEqual([]);
    await pass(15 * 60 + 1);
    expect(trayTitles()).toEqual([expect.stringMatching(/^Your first task is \d\d:00–\d\d:00$/)]);
    expect([tray.scheduled.size, receiver.tasks.size, posts()]).toEqual([1, 0, []]);

    await driver.patch('/me', { pushEnabled: false });
    await assign([40, 41]);
    await scheduler.wake();
    expect([tray.shown.length, tray.scheduled.size]).toEqual([1, 0]);
    await driver.patch('/me', { pushEnabled: true });
    await scheduler.wake();
    expect(tray.scheduled.size).toBe(1);
    await signOut();
    await waitFor(() => expect([tray.shown, tray.scheduled.size, scheduler.tasks.size]).toEqual([[], 0, 0]));
  });
});

describe('when the day’s work is over', () => {
  const TOMORROW = [33, 35];

  test('accepting tomorrow’s task pauses sharing with no signal, even one just agreed to, and Start resumes it', async () => {
    const { driver, task, settingsBecome } = await scene({
      sharing: false,
      accepted: false,
      hours: TOMORROW,
    });
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await settled();
    await setOnline(false);
    await press('Accept');
    await press('Turn on sharing');
    await sees('Until you start a task');
    await notified('Location sharing paused');
    await stopped();
    await setOnline(true);
    await settingsBecome({ sharingLocation: false, pausedFor: 'later_day' });

    await setOnline(false);
    await relaunchApp();
    await open('TaskDetail', { taskId: task.id });
    await press(/^Start/);
    await tracking();
    await notified();
    await setOnline(true);
    await settingsBecome({ sharingLocation: true, pausedFor: null });
  });

  test('a driver who resumes stays resumed, and Start leaves their own pause alone', async () => {
    const { driver, task, settingsBecome } = await scene({ accepted: false, hours: TOMORROW });
    await launchApp(driver, 'TaskDetail', { taskId: task.id });
    await press('Accept');
    await settingsBecome({ pausedFor: 'later_day' });
    await press('Share location');
    await settingsBecome({ sharingLocation: true });
    const { queue } = await relaunchApp();
    await settled();
    await open('TaskDetail', { taskId: task.id });
    await press('Pause location sharing');
    await press(/^Start/);
    await screen.findByRole('button', { name: 'Complete' });
    await waitFor(() => expect(queue.actions()).toEqual([]));
    await sees('Location not shared');
    expect(await driver.get('/me')).toMatchObject({ sharingLocation: false, pausedFor: null });
  });

  test('a skipped stop pauses a closed app with no signal, and the server learns of it at a wake-up', async () => {
    const { driver, later, trail } = await scene({ hours: [9, 11] });
    await launchApp(driver);
    await pocket();
    radio.setOnline(false);
    await later(110 * 60, AWAY);
    expect(receiver.tasks.size).toBe(1);
    await killApp();
    await later(11 * 60, AWAY);
    expect([receiver.tasks.size, tray.scheduled.size, trayTitles()]).toEqual([
      0,
      0,
      ['Location sharing paused'],
    ]);

    await killApp();
    radio.setOnline(true);
    await scheduler.wake();
    expect(await driver.get('/me')).toMatchObject({ sharingLocation: false, pausedFor: 'skipped_stop' });
    expect(await trail()).toHaveLength(1);
  });

  test('a closed app pauses once the dispatcher has moved its last task to tomorrow', async () => {
    const { firm, driver, task, during, later, settingsBecome } = await scene();
    await launchApp(driver);
    await pocket();
    await later(30, AWAY);
    await firm.admin.patch(`/tasks/${task.id}`, { version: task.version + 1, ...during(TOMORROW) });
    await later(30, AWAY);
    await killApp();
    await later(10, AWAY);
    await stopped();
    await settingsBecome({ sharingLocation: false, pausedFor: 'later_day' });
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
