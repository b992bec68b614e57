import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { lens } from 'expo-camera';
import { receiver } from 'expo-location';
import { Linking, Platform, Vibration } from 'react-native';
import { doorstep } from '../../e2e/support/doorstep';
import { roundOfShops, SACK_CODE, sendRound, YEAST } from '../../e2e/support/roundOfShops';
import { openDirections } from '../device/otherApps/otherApps';
import { numberToDial } from '../device/otherApps/phoneNumber';
import { Steps } from '../screens/tasks/detail/TaskLines';
import { choose, press, touch, type } from './gestures';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';

async function driverWithTask(fields, ...actions) {
  const firm = await newFirm();
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const task = await firm.addTask({ assigneeId: driver.id, ...fields });
  for (const action of actions) await driver.act(task, action);
  const serverHas = (expected) =>
    waitFor(async () => expect(await firm.admin.get(`/tasks/${task.id}`)).toMatchObject(expected));
  return { firm, driver, task, serverHas };
}

test('a driver calls, accepts, starts, ticks a step and adds a cost, the last two offline', async () => {
  const { driver, serverHas } = await driverWithTask({
    customerPhone: '+377 (93) 15-00-00',
    steps: [{ text: 'Ring the bell' }],
    stock: [{ sku: 'FL-25', description: 'Flour', expectedQty: 6 }],
    costs: [{ label: 'Delivery', amountMinor: 1000, currency: 'EUR' }],
  });
  await launchApp(driver);
  fireEvent.press(await screen.findByText('Deliver flour'));
  await screen.findByText('× 6');
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('A tablet'));
  await press('Call');
  await screen.findByText('This device cannot make calls.');
  expect(openURL).toHaveBeenLastCalledWith('tel:+37793150000');
  await press('Accept');
  await press('Start');
  await serverHas({ status: 'in_progress' });

  await setOnline(false);
  await press('1. Ring the bell', 'checkbox');
  await press('Add cost');
  await type('Label', 'Parking');
  await type('Amount', '2,505');
  await press('Save cost');
  await screen.findByText(/EUR has 2 decimals/);
  await type('Amount', '2,50');
  await press('Save cost');
  await screen.findByText('12.50 EUR');
  expect(screen.getAllByLabelText('Waiting to send')).toHaveLength(3);

  await setOnline(true);
  await serverHas({ steps: [{ done: true }], costs: [{}, { amountMinor: 250, addedBy: driver.id }] });
  await waitFor(() => expect(screen.queryAllByLabelText('Waiting to send')).toHaveLength(0));
});

test('a step that was done on an earlier day says which', () => {
  const doneAt = new Date('2026-03-02T23:50').toISOString();
  render(<Steps task={{ steps: [{ id: 'ring', text: 'Ring', done: true, doneAt }] }} />);
  expect(screen.getByText('Done at 2 Mar, 23:50')).toBeOnTheScreen();
});

test('a failed task stays in History as it stood, after it has gone to somebody else', async () => {
  const { firm, driver, task, serverHas } = await driverWithTask({}, 'accept', 'start');
  await launchApp(driver, 'TaskDetail', { taskId: task.id });
  await press('Mark failed');
  expect(screen.getByRole('button', { name: 'Mark task failed' })).toBeDisabled();
  await choose('Reason', 'refused');
  await type('Note (optional)', 'Wrong brand');
  await press('Cancel');
  await press('Keep editing');
  await press('Mark task failed');
  await serverHas({ status: 'failed', failReason: 'refused', reasonNote: 'Wrong brand' });
  await screen.findByText('Marked failed');
  await open('TaskDetail', { taskId: task.id });

  await firm.admin.act(task, 'reassign', { assigneeId: (await firm.addDriver('Ben Second')).id });
  await screen.findByText('This task is no longer yours');
  await open('History');
  await type('Search history', 'nothing like it');
  await screen.findByText('No tasks match');
  await type('Search history', 'bakery');
  fireEvent.press(await screen.findByText('Refused: Wrong brand'));
  await screen.findByText('Started');
  expect(screen.queryByText('Reassigned')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
});

test('accepting a group task needs a connection and is never queued', async () => {
  const firm = await newFirm();
  const { id: groupId } = await firm.addGroup();
  const driver = await firm.addDriver('Alex Wheeler', { groupIds: [groupId], sharing: true });
  await firm.addTask({ groupId });
  const { queue } = await launchApp(driver, 'GroupTasks');
  await screen.findByText('Deliver flour');

  await setOnline(false);
  await press('Accept Deliver flour');
  await screen.findByText(/needs a connection/);
  expect(queue.actions()).toEqual([]);

  await setOnline(true);
  await press('Accept Deliver flour');
  await screen.findByText('No tasks yet');
});

test('a time of day across midnight filters the list, and a wrong date range is explained', async () => {
  const at = (hour) => new Date(2058, 0, 7, hour);
  const windowAt = (hour) => ({ windowStart: at(hour).toISOString(), windowEnd: at(hour).toISOString() });
  const { firm, driver } = await driverWithTask({ title: 'Night run', ...windowAt(23) });
  await firm.addTask({ title: 'Noon run', assigneeId: driver.id, ...windowAt(12) });
  await launchApp(driver);
  await screen.findByText('Noon run');

  await press('Filter');
  await choose('Starts from', at(22));
  await choose('Starts by', at(6));
  await choose('First day', at(0));
  await choose('Last day', at(-24));
  await press('Show tasks');
  await screen.findByText('The last day cannot be before the first.');
  await choose('Last day', at(0));
  await press('Show tasks');
  await waitFor(() => expect(screen.queryByText('Noon run')).toBeNull());
  expect(screen.getByText('Night run')).toBeOnTheScreen();

  await press('Remove 22:00 – 06:00');
  await screen.findByText('Noon run');
});

test('an action that the server refuses stays beside its task until it is dismissed', async () => {
  const { firm, driver, task } = await driverWithTask({ steps: [{ text: 'Ring the bell' }] }, 'accept');
  await launchApp(driver, 'TaskDetail', { taskId: task.id });
  await screen.findByText('Created');
  await setOnline(false);
  await press('1. Ring the bell', 'checkbox');
  await firm.admin.patch(`/tasks/${task.id}`, { version: task.version + 1, steps: [] });
  await setOnline(true);

  await screen.findByText('The dispatcher removed this step.');
  await screen.findByText('Step not sent');
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText('The dispatcher removed this step.')).toBeNull());
});

test('a driver corrects a mistyped cost and its currency offline, and an error goes as it is mended', async () => {
  const { driver, task, serverHas } = await driverWithTask({}, 'accept');
  await driver.post(`/tasks/${task.id}/costs`, { label: 'Toll', amountMinor: 25_000, currency: 'USD' });
  const { queue } = await launchApp(driver, 'TaskDetail', { taskId: task.id });
  await screen.findByText('Added by you');
  await setOnline(false);
  await press('Correct Toll');
  await type('Amount', '2.50');
  jest.spyOn(queue, 'add').mockRejectedValueOnce(new Error('No room'));
  await press('Save cost');
  await screen.findByText('No room');
  await type('Currency', 'EUR');
  await waitFor(() => expect(screen.queryByText('No room')).toBeNull());
  await press('Save cost');
  await screen.findAllByText('2.50 EUR');
  await setOnline(true);
  await serverHas({ costs: [{ amountMinor: 250, currency: 'EUR' }] });

  for (const name of ['Correct Toll', 'Remove cost', 'Remove']) await press(name);
  await serverHas({ costs: [] });
});

test('History that cannot be loaded says so, and loads on another try', async () => {
  const { driver } = await driverWithTask();
  await launchApp(driver);
  radio.intercept = (request, send) =>
    request.path === '/history' ? Promise.reject(new Error('lost')) : send();
  await open('History');
  await screen.findByText('No connection');
  radio.intercept = null;
  await press('Try again');
  await screen.findByText('No finished tasks yet');
});

test('directions go to the pin, to the address when the pin is approximate, and to the web without a map app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue();
  const task = { lat: 43.7, lng: 7.4, address: 'Flat 3 & 4, Galway' };
  await openDirections(task);
  openURL.mockRejectedValueOnce(new Error('No map app'));
  await openDirections({ ...task, approximate: true });

  expect(openURL.mock.calls[0][0]).toBe(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=43.7,7.4&dirflg=d'
      : 'google.navigation:q=43.7,7.4',
  );
  expect(openURL).toHaveBeenLastCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=Flat%203%20%26%204%2C%20Galway',
  );
});

test('an offer that has just slid under the thumb takes no tap', async () => {
  const firm = await newFirm();
  const { id: groupId } = await firm.addGroup();
  const driver = await firm.addDriver('Alex Wheeler', { groupIds: [groupId], sharing: true });
  await Promise.all(['First offer', 'Second offer'].map((title) => firm.addTask({ title, groupId })));
  await launchApp(driver, 'GroupTasks');
  await press('Accept First offer');
  for (const disabled of [true, false])
    await screen.findByRole('button', { name: 'Accept Second offer', disabled });
});

test('a double tap does not reach the button that takes the first one’s place, and quick ticks all count', async () => {
  const { driver, task, serverHas } = await driverWithTask({ steps: [{ text: 'Ring' }, { text: 'Unload' }] });
  const { queue } = await launchApp(driver, 'TaskDetail', { taskId: task.id });
  const queued = jest.spyOn(queue, 'add');
  await touch('Accept', { timestamp: 0 });
  await touch('Start', { timestamp: 200, pageY: 810 });
  await serverHas({ status: 'accepted' });
  await touch('Start', { timestamp: 700 });
  await touch('Complete', { timestamp: 900 });
  await touch('Pause location sharing', { timestamp: 2000 });
  await touch('Share location', { timestamp: 2200 });
  expect(queued.mock.calls.map(([kind]) => kind)).toEqual(['accept', 'start', 'settings']);
  expect(screen.queryByText('Proof of delivery')).toBeNull();

  await touch(/Ring/, { timestamp: 3000 }, 'checkbox');
  for (const timestamp of [3100, 3200, 3300]) await touch(/Unload/, { timestamp, pageY: 848 }, 'checkbox');
  expect(queued).toHaveBeenCalledTimes(7);
  await serverHas({ steps: [{ done: true }, { done: true }] });
});

test.each([
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['0044 (0)20 7946 0000', '+442079460000'],
  ['555-0100 ext. 12', '5550100'],
  ['Gate 3, 020 7946 0000 (after 5)', '02079460000'],
  ['555-0100 / 555-0101', '5550100'],
  ['030 / 23125000', '03023125000'],
  ['٥٥٥ ٠١٠٠', '5550100'],
  ['Ask at the desk', ''],
])('Call reads “%s” as “%s”', (written, dialled) => {
  expect(numberToDial(written)).toBe(dialled);
});

test('a driver who was offline is told of edits and sees what changed, and their tick does not count for new words', async () => {
  const { firm, driver, task, serverHas } = await driverWithTask({ steps: [{ text: 'Ring' }] }, 'accept');
  const { storage } = await launchApp(driver, 'TaskDetail', { taskId: task.id });
  await screen.findByText('12 Quay Street');
  await waitFor(async () => expect(await storage.get('announced')).not.toBeNull());
  await setOnline(false);
  await press('1. Ring', 'checkbox');
  await firm.admin.patch(`/tasks/${task.id}`, { version: 2, address: '14 Mill Lane' });
  await firm.admin.patch(`/tasks/${task.id}`, { version: 3, steps: [{ ...task.steps[0], text: 'Knock' }] });

  await setOnline(true);
  await screen.findByText('Deliver flour · Address, Steps');
  await screen.findByText('Address: 14 Mill Lane (was 12 Quay Street)\nSteps');
  await screen.findAllByText(/The dispatcher rewrote this step/);
  await serverHas({ steps: [{ text: 'Knock', done: false }] });
  await press('I have read this');
  await waitFor(() => expect(screen.queryByText('The office changed this task')).toBeNull());

  await firm.admin.patch(`/tasks/${task.id}`, {
    version: 4,
    windowStart: '2058-01-07T10:00:00Z',
    windowEnd: '2058-01-07T12:00:00Z',
  });
  await screen.findByText(/^Time window: .*2058.*\(was /);
});

test('a driver works a round offline and out of order, and their scans outlive a kill and a reassignment', async () => {
  const firm = await newFirm();
  const { admin, driver, tasks, round } = await roundOfShops(firm, 4);
  const inThreeDays = Date.now() + 72 * 3_600_000;
  const later = await firm.addTask({
    customerName: 'Later shop',
    windowEnd: new Date(inThreeDays).toISOString(),
  });
  await sendRound(admin, driver, [later], inThreeDays);
  await driver.patch('/me', { sharingLocation: false, pausedFor: 'later_day' });
  const buzz = jest.spyOn(Vibration, 'vibrate');
  const trackedOnLeaving = [];
  const openURL = jest.spyOn(Linking, 'openURL');
  openURL.mockImplementationOnce(async () => trackedOnLeaving.push(...receiver.tasks.keys()));
  const scan = async (code, verdict) => {
    await screen.findByText(/^Point at|^Move on/);
    await act(async () => lens.show(code));
    await screen.findByText(verdict);
  };
  lens.picture = await doorstep(400).jpeg().toBuffer();

  const { queue, cache } = await launchApp(driver);
  await screen.findByText('Today: 4 stops');
  await setOnline(false);
  fireEvent.press(await screen.findByText('Shop 4'));
  await press('Reject');
  await choose('Reason', 'out_of_area');
  await press('Reject task');
  await press('Accept all');
  expect(queue.actions().map(({ kind, lane }) => [kind, lane])).toEqual(
    [
      ['reject', 3],
      ['accept', 0],
      ['accept', 1],
      ['accept', 2],
    ].map(([kind, at]) => [kind, `task:${tasks[at].id}`]),
  );

  await press('Load');
  await press('Yeast, 0 of 1', 'checkbox');
  await press('Scan the load');
  await scan(SACK_CODE, 'Flour: 1 of 4');
  await scan(SACK_CODE, 'Flour: 1 of 4');
  expect(buzz).toHaveBeenCalledTimes(1);
  await press('Done');
  await press('Map');
  await press('Start stop 1');
  await waitFor(() => expect(trackedOnLeaving).toHaveLength(1));
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(`${tasks[0].lat},${tasks[0].lng}`));

  for (const tap of ['Complete', 'Take photo', 'Done', 'Scan parcels']) await press(tap);
  await scan(YEAST.sku, 'This is for stop 3, Shop 3');
  await scan(SACK_CODE, 'Flour: 1 of 3');
  await press('Type a code');
  await type('Code under the barcode', ` ${SACK_CODE}`);
  await press('Add code');
  await screen.findByText('Flour: 2 of 3');
  await cache.save();
  await relaunchApp();

  const unseen = await firm.addTask({ customerName: 'New shop' });
  const taskIds = [tasks[0], tasks[2], tasks[1], tasks[3], unseen].map(({ id }) => id);
  await admin.patch(`/rounds/${round.id}`, { version: round.version, taskIds });
  await admin.act(tasks[0], 'reassign', { assigneeId: (await firm.addDriver('Ben Second')).id });
  await press('Finish proof');
  await press('Record 2 as delivered: Flour');
  await press('Not loaded', 'checkbox');
  await press('Submit proof');
  await screen.findByText('Start stop 2');
  fireEvent.press(await screen.findByText('Shop 2'));
  await press('Start');
  await open('MyTasks');

  await setOnline(true);
  await waitFor(async () => {
    const { items } = await admin.get(`/tasks/${tasks[0].id}/pods`);
    expect(items).toMatchObject([{ state: 'review', scans: [{ scanned: true }, { scanned: false }] }]);
    const now = await Promise.all(
      [...tasks.slice(1), unseen, later].map(({ id }) => admin.get(`/tasks/${id}`)),
    );
    expect(now.map(({ status }) => status)).toEqual([
      'in_progress',
      'accepted',
      'rejected',
      'assigned',
      'assigned',
    ]);
  });
  await screen.findByText('Accept 1 new stop');
  const { stops } = await admin.get(`/rounds/${round.id}`);
  expect(stops.map(({ taskId }) => taskId)).toEqual([tasks[2].id, tasks[1].id, unseen.id]);
  await waitFor(() => {
    expect(screen.getByTestId('next-stop')).toHaveTextContent(/^2Shop 2/);
    expect(screen.getByRole('button', { name: 'Shop 3' })).toHaveTextContent(/^1Shop 3/);
    expect(screen.getByRole('button', { name: 'New shop' })).toHaveTextContent(/^3New shop/);
  });
  fireEvent.press(within(screen.getByLabelText('Other days')).getByRole('button'));
  await screen.findByText('Later shop');
});
