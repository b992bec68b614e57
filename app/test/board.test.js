import { act, fireEvent, renderHook, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { tray } from 'expo-notifications';
import fc from 'fast-check';
import { Linking, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { cameraMoves } from 'react-native-maps';
import { distanceKm } from '../../domain/places/distance';
import { between } from '../../domain/places/lines';
import { project } from '../../domain/places/mercator.js';
import { DEPOT, north } from '../../e2e/support/firm';
import { boundsOf, isWellInside, splitAtMeridian, viewOf, worldSize } from '../components/places/geometry';
import { areaOf, isInArea } from '../components/places/drawnArea';
import { glideTo, placeAlong } from '../components/places/glide';
import { createScene } from '../components/places/scene';
import { useMapCamera } from '../components/places/useMapCamera';
import { drawRounds } from '../components/rounds/roundDrawing';
import { inHeldOrder } from '../components/table/steadyOrder';
import { foldEvents } from '../screens/tracking/board/activityLines';
import { taskOutlook } from '../screens/tracking/board/liveText';
import { prepareReplay, statusesAt } from '../screens/tracking/trail/replay';
import { selectDriver, setMapCentre } from '../stores/board';
import { clearFilters, setFilters } from '../stores/filters';
import { launchApp, newFirm, open, setOnline } from './harness';

const setGoogleKeys = (present) =>
  (Constants.expoConfig.extra.googleMaps = { android: present, ios: present });
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const seesNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
const inSeconds = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

async function layOutMap(label) {
  const layout = { x: 0, y: 0, width: 390, height: 400 };
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout } });
}

/** A firm whose one driver is 2 km north of an accepted task, and reports fixes by `report(km, seconds ahead)`. */
async function firmAtWork() {
  const firm = await newFirm();
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const task = await firm.addTask({ assigneeId: driver.id, steps: [{ text: 'Load' }, { text: 'Unload' }] });
  await driver.act(task, 'accept');
  const report = (km, seconds) =>
    driver.post('/positions', {
      positions: [
        { ...north(DEPOT, km), at: inSeconds(seconds), accuracyM: 8, speedKmh: 31, batteryPct: 64 },
      ],
    });
  await report(2, 1);
  return { firm, driver, task, report };
}

beforeEach(() => {
  setGoogleKeys(true);
  clearFilters('board');
});

test('the Tasks tab leads with Needs action, follows the work live, and filters by counter and search', async () => {
  const { firm, driver, task } = await firmAtWork();
  const refused = await firm.addTask({ title: 'Collect crates', assigneeId: driver.id });
  await launchApp(firm.admin);
  await screen.findByText('Not yet seen');
  await screen.findByText(/^ETA about/);

  await driver.act(refused, 'reject', { reason: 'out_of_area' });
  await driver.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
  await screen.findByText('1 of 2');
  await screen.findByText('Needs action · 1');
  await screen.findByText('Out of area');

  await press('checkbox', 'Needs action, 1');
  await seesNo('Deliver flour');
  await press('checkbox', 'Needs action, 1');
  fireEvent.changeText(screen.getByLabelText(/^Search by/), 'wheeler FLOUR');
  await screen.findByText('Deliver flour');
  expect(screen.queryByText('Collect crates')).toBeNull();
});

test('a phone calls a driver, offers their ticked tasks, names a refusal and turns to the next day', async () => {
  const { firm, driver, task } = await firmAtWork();
  await firm.admin.patch(`/users/${driver.id}`, { phone: '+44 7700 900123' });
  const group = await firm.addGroup('Night owls');
  const crates = await firm.addTask({ title: 'Collect crates', assigneeId: driver.id });
  const later = inSeconds(5 * 24 * 3600);
  await firm.addTask({ title: 'Piano', reference: 'SO-77120', windowStart: later, windowEnd: later });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await launchApp(firm.admin);
  await press('button', 'Call Alex Wheeler');
  expect(openURL).toHaveBeenLastCalledWith('tel:+447700900123');

  await press('button', 'Tick tasks');
  await press('checkbox', 'Tick all: Alex Wheeler');
  await press('button', 'Offer');
  await press('radio', /Night owls/);
  await driver.act(task, 'start');
  await press('button', 'Offer 2 tasks');
  await screen.findByText('1 task is offered to Night owls.');
  await screen.findByText('Deliver flour · Harbour Bakery');
  await press('button', 'Done');
  await screen.findByText('1 ticked');
  expect(await firm.admin.get(`/tasks/${crates.id}`)).toMatchObject({ status: 'offered', groupId: group.id });

  await press('button', 'Next day');
  await screen.findByLabelText('Tomorrow. Choose a day');
  await seesNo('1 ticked');
  fireEvent.changeText(screen.getByLabelText(/^Search by/), '77120');
  await screen.findByText('Other days · 1');
  await press('checkbox', 'Tick all: Other days');
  fireEvent.changeText(screen.getByLabelText(/^Search by/), '');
  await screen.findByText('1 not shown');
});

test('the distance filter measures from the selected driver, else from the map’s centre', async () => {
  const { firm, driver } = await firmAtWork();
  await firm.addTask({ title: 'Near the driver', ...north(DEPOT, 2.2) });
  await launchApp(firm.admin);
  await screen.findByText(/^ETA about/);
  setMapCentre(DEPOT);
  setFilters('board', { maxKm: 1 });
  await seesNo('Near the driver');
  selectDriver(driver.id, 'list');
  await screen.findByText('0.2 km');
  expect(screen.queryByText('Deliver flour')).toBeNull();
});

test('a position changes the ETA and redraws no task row', async () => {
  const { firm, driver, task, report } = await firmAtWork();
  const { queryClient } = await launchApp(firm.admin);
  const before = (await screen.findByText(/^ETA about/)).props.children;
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // React gives an element new props each time that it draws it.
  const { props } = screen.getByTestId('task-card');
  const wasRedrawn = () => screen.getByTestId('task-card').props !== props;

  await report(0.3, 90);
  await seesNo(before);
  expect(screen.getByText(/^ETA/)).toBeOnTheScreen();
  expect(wasRedrawn()).toBe(false);

  await driver.put(`/tasks/${task.id}/steps/${task.steps[0].id}`, { done: true });
  await screen.findByText('1 of 2');
  expect(wasRedrawn()).toBe(true);
});

test('the Map tab moves a marker and leaves the view alone, until told to follow', async () => {
  const { firm, report } = await firmAtWork();
  await launchApp(firm.admin, 'BoardMap');
  await layOutMap('Map of drivers and tasks');
  const marker = () => screen.getByLabelText(/^Alex Wheeler ·/);
  const reaches = (km) =>
    waitFor(() => expect(marker().props.coordinate.latitude).toBe(north(DEPOT, km).lat));
  await reaches(2);
  expect(screen.getByTestId('map').props.provider).toBe('google');
  expect(within(marker()).getByText('AW')).toBeTruthy();
  expect(screen.getByLabelText('Deliver flour').props).toMatchObject({
    tracksViewChanges: false,
    [Platform.OS === 'ios' ? 'icon' : 'image']: expect.anything(),
  });

  await report(1.7, 30);
  await reaches(1.7);
  expect(cameraMoves).toHaveLength(1);

  fireEvent.press(marker());
  for (const reading of ['31 km/h', '8 m', '64%', /White van/]) await screen.findByText(reading);
  await press('button', 'Show more of the map');
  await seesNo('31 km/h');
  await press('button', 'Follow Alex Wheeler');
  await report(1.4, 60);
  await waitFor(() => expect(cameraMoves.at(-1).latitude).toBe(north(DEPOT, 1.4).lat));
});

test('a round is drawn on the map, reordered, sent and handed over, and overwrites no other dispatcher', async () => {
  const firm = await newFirm();
  const { admin } = firm;
  await admin.patch('/org', { depot: { address: '1 Depot Lane', ...DEPOT } });
  const [, sam, kim] = await Promise.all(
    ['Alex Wheeler', 'Sam Spare', 'Kim Cover'].map((name) => firm.addDriver(name)),
  );
  const windowEnd = inSeconds(7200);
  for (const [title, km] of Object.entries({ 'Flat one': 2, 'Flat two': 2, Bakery: 1, Outlier: 5 }))
    await firm.addTask({ title, windowEnd, ...north(DEPOT, km) });
  const stored = async () => (await admin.get('/rounds')).items[0];
  const showsOrder = (...titles) =>
    waitFor(() =>
      expect(
        screen
          .getAllByTestId('round-stop')
          .map((row) => titles.find((title) => within(row).queryByText(title))),
      ).toEqual(titles),
    );
  await launchApp(admin, 'BoardMap');
  await layOutMap('Map of drivers and tasks');

  fireEvent.press(await screen.findByLabelText('2 tasks'));
  await screen.findByText('2 tasks here');
  await press('button', /Flat two/);
  await press('button', 'Close detail');

  await press('button', 'Draw an area');
  const [from, to] = [
    { x: 0, y: 200 },
    { x: 390, y: 400 },
  ];
  await screen.findByText('All in view');
  fireGestureHandler(getByGestureTestId('area'), [from, to, to]);
  await press('button', 'Add to round');
  await press('radio', /Alex Wheeler/);
  await press('button', 'Make the draft');
  await showsOrder('Bakery', 'Flat one', 'Flat two');
  await screen.findByText('5.2 km');
  await layOutMap('Map of the round');
  await screen.findByLabelText('Stop 1, Bakery');

  await press('button', 'Move or take out Bakery');
  await press('radio', '2');
  await showsOrder('Flat one', 'Bakery', 'Flat two');
  await screen.findByText('7.8 km');
  await press('button', 'Undo');
  await screen.findByText('5.2 km');
  await press('button', /End: Depot/);
  await press('radio', 'Last stop');
  await press('button', 'Save');
  await screen.findByText('2.6 km');
  await press('button', 'Send to Alex Wheeler');

  await press('button', 'Hand over');
  await press('radio', /Sam Spare/);
  const { id, version } = await stored();
  await admin.patch(`/rounds/${id}`, { version, driverId: kim.id });
  await screen.findByText(/^Kim Cover has 3 open stops/);
  await press('button', 'Give to Sam Spare');
  await screen.findByText(/has just been changed/);
  expect((await stored()).driverId).toBe(kim.id);
  await press('button', 'Give to Sam Spare');
  await screen.findByText('3 stops handed over to Sam Spare.');
  expect((await stored()).driverId).toBe(sam.id);

  await open('BoardMap');
  await press('radio', 'Rounds');
  await within(await screen.findByTestId('track of Sam Spare')).findByLabelText(/^Stop 1, Bakery, Assigned/);
});

test('after a reconnection the board equals a fresh load, removals included', async () => {
  const { firm, task } = await firmAtWork();
  await launchApp(firm.admin, 'BoardMap');
  await layOutMap('Map of drivers and tasks');
  await screen.findByLabelText(/^Alex Wheeler ·/);
  await setOnline(false);
  await screen.findAllByText(/^Offline since/);
  await firm.admin.act(task, 'withdraw');
  await setOnline(true);
  await waitFor(() => expect(screen.queryAllByTestId('marker').length).toBe(0));
});

test('with no Google key, Android shows a notice and the drivers, and iOS its own map', async () => {
  setGoogleKeys(false);
  const { firm, driver, report } = await firmAtWork();
  await report(1.5, 60);
  await launchApp(firm.admin, 'BoardMap');
  if (Platform.OS === 'ios') {
    expect((await screen.findByTestId('map')).props.provider).toBeUndefined();
  } else {
    await screen.findByText('No map in this build');
    await screen.findByText('Alex Wheeler');
  }
  await open('Trail', { driverId: driver.id, from: inSeconds(-600), to: inSeconds(600) });
  await screen.findByText('0.5 km');
  await press('button', /Accepted/);
  await screen.findByText('No positions');
});

test('a row says how late, why at risk, and only what the positions show, with the day', () => {
  const time = (clock) => new Date(`2026-03-02T${clock}`).toISOString();
  const task = { ...DEPOT, status: 'in_progress', seenAt: time('09:00'), windowEnd: time('13:52') };
  const row = { ...DEPOT, sharing: true, at: time('15:00') };
  const words = (changes, position, clock) =>
    taskOutlook({ ...task, ...changes }, position, Date.parse(time(clock))).map(({ text }) => text);
  const arrived = { arrivedAt: time('14:02') };
  expect(words(arrived, row, '15:01')).toEqual(['Late by 10 min', 'On site since 2 Mar, 14:02']);
  expect(words(arrived, row, '16:00')).toEqual(['Late by 10 min', 'Arrived 2 Mar, 14:02, no position since']);
  expect(words({ status: 'assigned' }, undefined, '13:42')[0]).toBe('At risk · Not accepted');
  expect(words({}, { ...row, locationState: 'signed_out' }, '13:42')).toEqual(['At risk · Signed out']);
});

test('a map takes the short way over the 180th meridian', () => {
  const [west, east] = [179.99, -179.99].map((lng) => ({ id: `${lng}`, lat: -16.8, lng }));
  const size = { width: 390, height: 400 };
  const view = viewOf([west, east], size);
  const scene = createScene();
  scene.setPins([west, east]);
  expect([view.zoom, isWellInside(west, view, size), isWellInside(east, view, size)]).toEqual([
    14,
    true,
    true,
  ]);
  expect(scene.frame(boundsOf(view, size), view.zoom, 0).items).toHaveLength(2);
  expect(between(west, east, 0.75).lng).toBeCloseTo(-179.995, 6);
  expect(splitAtMeridian([west, east]).map((piece) => piece.map(({ lng }) => lng))).toEqual([
    [179.99, 180],
    [-180, -179.99],
  ]);
});

test('a cluster of tasks steps out from under a driver', () => {
  const scene = createScene();
  scene.setPins(['a', 'b', 'c'].map((id) => ({ id, ...DEPOT })));
  scene.setDrivers([{ id: 'alex', ...north(DEPOT, 0.55) }], 0);
  const [cluster, driver] = scene.frame([7, 43, 8, 44], 12, 0).items.map(project);
  const [across, down] = ['x', 'y'].map((axis) => (cluster[axis] - driver[axis]) * worldSize(12));
  expect(Math.hypot(across, down - 20)).toBeGreaterThan(26);
});

test('a drawn loop holds what it goes round, also where it overshoots its start', () => {
  const loop = Array.from({ length: 15 }, (_, step) => ({
    x: 50 * Math.cos(step / 2),
    y: 50 * Math.sin(step / 2),
  }));
  const holds = ([x, y]) => isInArea({ x, y }, areaOf(loop));
  expect(
    [
      [0, 0],
      [44, 17],
      [45, 45],
      [-60, 0],
    ].map(holds),
  ).toEqual([true, true, false, false]);
});

test('a round’s line is faint up to its driver, through the stops in the order in which they were done', () => {
  const stop = (km, status, finishedAt) => ({ id: `${km} km`, ...north(DEPOT, km), status, finishedAt });
  const stops = [stop(1, 'accepted'), stop(2, 'completed', inSeconds(0)), stop(3, 'in_progress')];
  const round = { id: 'round', color: '#B388FF', start: DEPOT, stops, here: north(DEPOT, 2.5) };
  const { lines, numbered } = drawRounds([round], {}, round.id);
  const kilometres = ({ points }) => points.map((point) => Number(distanceKm(DEPOT, point).toFixed(1)));
  expect(lines.map(kilometres)).toEqual([
    [0, 2, 2.5],
    [2.5, 3, 1],
  ]);
  expect(lines[0].width).toBeLessThan(lines[1].width);
  expect(numbered.map(({ id, number }) => [id, number])).toEqual([
    ['1 km', 1],
    ['2 km', 2],
    ['3 km', 3],
  ]);
});

describe('on generated input', () => {
  const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3 });
  const degrees = fc.double({ min: 0, max: 0.03, noNaN: true });
  const places = fc.array(fc.record({ lat: degrees, lng: degrees }), { minLength: 1, maxLength: 60 });

  test('a marker glides from where it is to its newest fix, and never past it', () =>
    holds(places, fc.nat(3000), fc.nat(3000), (fixes, apartMs, laterMs) => {
      let glide;
      fixes.forEach((fix, index) => {
        const now = index * apartMs;
        const before = glide ? placeAlong(glide, now) : fix;
        glide = glideTo(glide, { ...fix, atMs: index * 30_000 }, now);
        const { lat } = placeAlong(glide, now + laterMs);
        expect(lat).toBeGreaterThanOrEqual(Math.min(before.lat, fix.lat) - 1e-12);
        expect(lat).toBeLessThanOrEqual(Math.max(before.lat, fix.lat) + 1e-12);
        expect(placeAlong(glide, now + 1500)).toEqual({ ...fix });
      });
    }));

  test('every driver is drawn once, alone or in a cluster, and the selected one alone', () =>
    holds(places, fc.integer({ min: 2, max: 19 }), (fixes, zoom) => {
      const scene = createScene();
      const drivers = fixes.map((fix, index) => ({ ...fix, id: `driver ${index}`, color: 'blue' }));
      scene.setDrivers(drivers, 0);
      scene.select(null, 'driver 0');
      const { items } = scene.frame([-1, -1, 1, 1], zoom, 0);
      const drawn = items.flatMap((item) => item.members ?? item).map(({ id }) => id);
      expect(drawn.sort()).toEqual(drivers.map(({ id }) => id).sort());
      expect(items.at(-1)).toMatchObject({ kind: 'driver', id: 'driver 0', selected: true });
    }));

  test('no cluster covers another, of drivers or of pins', () =>
    holds(
      fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { minLength: 60, maxLength: 90 }),
      fc.integer({ min: 10, max: 14 }),
      (spots, zoom) => {
        const scene = createScene();
        const members = spots.map(([lat, lng], id) => ({
          id,
          lat: lat / 1e4,
          lng: lng / 1e4,
          color: 'blue',
        }));
        scene.setDrivers(members, 0);
        scene.setPins(members);
        const bodies = scene
          .frame([-1, -1, 1, 1], zoom, 0)
          .items.filter((item) => item.members)
          .map((item) => {
            const { x, y } = project(item);
            return [x * worldSize(zoom), y * worldSize(zoom) - (item.of === 'pin' ? 20 : 0)];
          });
        const apart = bodies.flatMap(([x, y], index) =>
          bodies.slice(0, index).map((other) => Math.hypot(x - other[0], y - other[1])),
        );
        expect(Math.min(...apart)).toBeGreaterThan(43);
      },
    ));

  test('a fitted view leaves every place on the map and clear of its buttons', () => {
    const side = fc.integer({ min: 270, max: 900 });
    const buttons = fc.constantFrom({ width: 56, height: 200 }, { width: 104, height: 104 });
    const sizes = fc.record({ width: side, height: side, buttons });
    holds(places, sizes, (fixes, size) => {
      const view = viewOf(fixes, size);
      for (const fix of fixes) {
        const offset = (axis) => (project(fix)[axis] - project(view)[axis]) * worldSize(view.zoom);
        const leftOfButtons = size.width / 2 - offset('x') > size.buttons.width + 20;
        expect(leftOfButtons || size.height / 2 + offset('y') > size.buttons.height + 40).toBe(true);
        expect(isWellInside(fix, view, size)).toBe(true);
      }
    });
  });

  test('on a trail, a proof that was accepted later completes its task, and one set aside does not', () => {
    const events = ['accepted late', 'set aside', 'proved again'].flatMap((taskId) =>
      ['proof_review', 'started'].map((type, age) => ({ taskId, type, at: new Date(9 - age).toISOString() })),
    );
    const replay = prepareReplay({ items: [], gaps: [], stops: [] }, events);
    const tasks = [
      { id: 'accepted late', status: 'completed', proofCount: 1 },
      { id: 'set aside', status: 'in_progress', proofCount: 1 },
      { id: 'proved again', status: 'completed', proofCount: 2 },
    ];
    const statuses = (atMs) => tasks.map(({ id }) => statusesAt(replay, tasks, atMs).get(id));
    expect(statuses(8)).toEqual(['in_progress', 'in_progress', 'in_progress']);
    expect(statuses(9)).toEqual(['completed', 'in_progress', 'in_progress']);
  });

  test('held rows keep their places and take their newest content', () => {
    const rows = fc.uniqueArray(fc.record({ id: fc.nat(9), title: fc.string() }), {
      selector: ({ id }) => id,
    });
    holds(rows, rows, (held, items) => {
      const shown = inHeldOrder(held, items).rows;
      expect(shown.map(({ id }) => id)).toEqual(held.map(({ id }) => id));
      for (const row of shown) expect(row.gone ?? items.includes(row)).toBe(true);
    });
  });
});

test('an exception is announced, opens from its notification, and is acknowledged only with a signal', async () => {
  const { firm, driver, task } = await firmAtWork();
  await launchApp(firm.admin);
  await screen.findByText(/^0 of 1 done, finishing about/);
  await driver.act(task, 'start');
  await driver.act(task, 'fail', { reason: 'refused' });
  await waitFor(() => expect(tray.shown.map(({ content }) => content.title)).toEqual(['Stop failed']));
  await act(async () => tray.tap(tray.shown[0]));
  await screen.findByRole('button', { name: 'Send again' });

  await setOnline(false);
  await press('button', /^Acknowledge: Stop failed/);
  await screen.findByText('Not acknowledged');
  await setOnline(true);
  await press('button', /^Acknowledge: Stop failed/);
  await screen.findByText('1 exception not yet over');
});

test('Activity folds each round where its latest event is, and only a long run of one action', () => {
  const run = (length, type, roundId) =>
    Array.from({ length }, (_, index) => ({
      id: type + index,
      taskId: type + index,
      type,
      roundId,
      at: new Date(0).toISOString(),
    }));
  const lines = foldEvents(
    [run(1, 'started', 'a'), run(2, 'edited'), run(3, 'accepted', 'a'), run(9, 'created')].flat(),
  );
  expect(lines.map(({ id, events }) => events?.length ?? id)).toEqual([4, 'edited0', 'edited1', 9]);
});

test('a map that was hidden while its streets were imported goes to them, once, when it is back', async () => {
  const { onReady, onResize, onHome } = (await renderHook(useMapCamera)).result.current.surfaceProps;
  const [show, corners, size] = [jest.fn(), [DEPOT, north(DEPOT, 2)], { width: 600, height: 700 }];
  onReady({ show });
  onResize({ width: 0, height: 0 });
  onHome(corners);
  onResize(size);
  onResize({ ...size, width: 500 });
  expect(show.mock.calls).toEqual([[viewOf(corners, size), 0]]);
});
