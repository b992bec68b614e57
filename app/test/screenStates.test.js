import { screen, waitFor } from '@testing-library/react-native';
import { press } from './gestures';
import { launchApp, newFirm, open, radio, setOnline } from './harness';

const lose = () => Promise.reject(new Error('Network Error'));

// Each is [route, its parameters, the request that it needs, what it shows once loaded].
const SCREENS = [
  ['History', () => undefined, /^\/history/, 'No finished tasks yet'],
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
