import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { receiver } from 'expo-location';
import { prepareReplay, whereAt } from '../screens/tracking/trail/replay';
import { launchApp, newFirm, radio, setOnline } from './harness';

beforeEach(() => {
  Constants.expoConfig.extra.googleMaps = { android: true, ios: true };
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const timesAsked = () => radio.requests.filter(({ path }) => path.startsWith('/directions')).length;
const eastmost = () =>
  Math.max(
    ...screen
      .getAllByTestId('line')
      .flatMap(({ props }) => props.coordinates.map(({ longitude }) => longitude)),
  );

test('Task Detail draws the road: off shift from a position that the driver agreed to send, on shift as they drive', async () => {
  const firm = await newFirm();
  const spot = await globalThis.host.uploadBridgeford(firm.admin);
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const task = await firm.addTask({ assigneeId: driver.id, ...spot(2, 3) });
  await launchApp(driver, 'TaskDetail', { taskId: task.id });
  await screen.findByRole('button', { name: 'Navigate' });
  await receiver.moveTo(spot(2, 0));
  await press('Show the road from here');
  await press('Cancel');
  expect(timesAsked()).toBe(0);

  await press('Show the road from here');
  await press('Send');
  await screen.findByText(/2\.0 km by road/);
  const layout = { x: 0, y: 0, width: 358, height: 240 };
  fireEvent(screen.getByLabelText(/^Map/), 'layout', { nativeEvent: { layout } });
  await waitFor(() => expect(eastmost()).toBeCloseTo(spot(10, 0).lng, 5));
  await press('Turns');
  await receiver.moveTo(spot(8, 0));
  await screen.findByRole('button', { name: 'Update the road' });
  expect(timesAsked()).toBe(1);

  await press('Accept');
  await screen.findByText(/1\.3 km by road/);
  await setOnline(false);
  await receiver.moveTo(spot(10, 2));
  expect(screen.getByText('Turn left onto North Bank.')).toBeOnTheScreen();
  await setOnline(true);
  await screen.findByText(/0\.9 km by road/);
});

test('a replay follows the roads that were found, and the fixes elsewhere', () => {
  const time = (seconds) => new Date(seconds * 1000).toISOString();
  const fix = (seconds, lat, lng) => ({ lat, lng, at: time(seconds), speedKmh: seconds });
  const trail = {
    items: [fix(10, 0.1, 0), fix(30, 1, 1), fix(50, 3, 1), fix(900, 5, 5)],
    roads: [
      {
        from: time(10),
        to: time(30),
        line: [
          [0, 0, 0],
          [0, 1, 10_000],
          [1, 1, 20_000],
        ],
      },
    ],
    gaps: [{ from: time(50), to: time(900) }],
    stops: [],
  };
  const replay = prepareReplay(trail, []);
  expect(replay.stretches.map((points) => points.length)).toEqual([4, 1]);
  expect(whereAt(replay, 15_000)).toMatchObject({ lat: 0, lng: 0.5, headingDeg: 90, speedKmh: 10 });
  expect(whereAt(replay, 40_000)).toMatchObject({ lat: 2, lng: 1, speedKmh: 30 });
  expect(whereAt(replay, 500_000)).toMatchObject({ lat: 3, lng: 1, inGap: replay.gaps[0] });
});
