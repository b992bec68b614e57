import { act, screen, waitFor } from '@testing-library/react-native';
import { driverActions } from '../services/taskActions.service';
import { press } from './gestures';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';

const lose = () => Promise.reject(new Error('Network Error'));

// Each is [route, its parameters, the request that it needs, what it shows once loaded].
const SCREENS = [
  ['History', () => undefined, /^\/history/, 'No finished tasks yet'],
  ['Reports', () => undefined, /^\/reports/, 'Nothing in these days'],
  ['Thread', ({ driver }) => ({ driverId: driver.id }), /\/messages$/, 'Write the first one below.'],
  ['TaskDetail', ({ task }) => ({ taskId: task.id }), /^\/tasks\/./, 'Next year’s flour'],
  ['TaskEditor', ({ task }) => ({ taskId: task.id }), /^\/tasks\/./, 'Window start'],
  ['ProofView', ({ task }) => ({ taskId: task.id }), /^\/tasks\/./, 'No proof yet'],
];

async function boardWithLaterTask() {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const later = new Date(Date.now() + 365 * 86_400_000).toISOString();
  const task = await firm.addTask({ title: 'Next year’s flour', windowStart: later, windowEnd: later });
  return { admin: firm.admin, driver, task, account: await launchApp(firm.admin) };
}

describe.each(SCREENS)('%s', (route, paramsOf, needed, loaded) => {
  test('says that it is offline, then why the server refused, then loads', async () => {
    const world = await boardWithLaterTask();
    await setOnline(false);
    await open(route, paramsOf(world));
    await screen.findByText('No connection');

    const { serverUrl } = world.admin;
    const headers = { authorization: `Bearer ${world.driver.token}` };
    const refuse = () => globalThis.host.fetch(`${serverUrl}/users`, { headers });
    radio.intercept = ({ path }, send) => (needed.test(path) ? refuse() : send());
    await setOnline(true);
    await screen.findByText('Your role may not do this.');

    radio.intercept = null;
    await press('Try again');
    await screen.findAllByText(loaded);
  });
});

test('a list that gave up while the socket lived loads at the next heartbeat', async () => {
  const { account } = await boardWithLaterTask();
  radio.intercept = ({ path }, send) => (path === '/history' ? lose() : send());
  await open('History');
  await screen.findByText('No connection');
  await waitFor(() => expect(account.queryClient.isFetching()).toBe(0));
  radio.intercept = null;
  account.socket.connect();
  await screen.findByText('No finished tasks yet');
});

test('news that overtakes a first reply is not lost under it', async () => {
  const { account, admin, driver, task } = await boardWithLaterTask();
  const heldReplies = [];
  radio.intercept = async ({ path }, send) => {
    const reply = await send();
    if (/\/(messages|events)$/.test(path)) await new Promise((release) => heldReplies.push(release));
    return reply;
  };
  await open('TaskDetail', { taskId: task.id });
  await waitFor(() => expect(heldReplies).toHaveLength(1));
  await open('Thread', { driverId: driver.id });
  await waitFor(() => expect(heldReplies).toHaveLength(2));
  radio.intercept = null;

  const heard = new Promise((resolve) => account.socket.on('message.new', resolve));
  await admin.act(task, 'withdraw', { note: 'Ordered twice' });
  await driver.post('/messages', { threadId: driver.id, text: 'Gate is locked' });
  await heard;
  heldReplies.forEach((release) => release());
  await screen.findByText('Gate is locked');
  await press('Back');
  await waitFor(() => expect(screen.getByLabelText('Timeline')).toHaveTextContent(/Ordered twice/));
});

async function driverAtWork() {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ title: 'Flour', assigneeId: driver.id });
  const account = await launchApp(driver);
  await screen.findByText('Flour');
  const isAccepted = async () => expect((await driver.get(`/tasks/${task.id}`)).status).toBe('accepted');
  return { task, account, isAccepted };
}

test('a queued action of an unknown kind is kept and listed, and holds nothing up', async () => {
  const { task, account, isAccepted } = await driverAtWork();
  const stored = {
    id: 'x',
    kind: 'teleport',
    lane: `task:${task.id}`,
    order: 1,
    payload: { taskId: task.id },
  };
  await account.storage.set('action:x', stored);

  const reopened = await relaunchApp();
  await screen.findByText('Not sent: An action that this app does not know');
  await screen.findByText('Flour');
  await act(() => driverActions(reopened, task).accept());
  await waitFor(isAccepted);
  expect(await reopened.storage.get('action:x')).toEqual(stored);
});

test('a screen that cannot be drawn offers a restart, and unsent work goes on meanwhile', async () => {
  const { task, account, isAccepted } = await driverAtWork();
  await setOnline(false);
  await act(() => driverActions(account, task).accept());
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await act(async () => account.tasks.receive({ ...task, id: 'spoilt', title: { not: 'text' } }));
  await screen.findByText('Something went wrong');
  quiet.mockRestore();

  await setOnline(true);
  await waitFor(isAccepted);
  await waitFor(() => expect(account.socket.status().state).toBe('online'));
  await press('Restart');
  await screen.findByText('Flour');
});
