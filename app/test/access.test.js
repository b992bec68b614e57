import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tray } from 'expo-notifications';
import { Linking, Modal, Platform } from 'react-native';
import { PASSWORD } from '../../e2e/support/firm';
import { serverAddress } from '../screens/accounts/signedOut/serverAddress';
import { currentAccount, useSession } from '../stores/session';
import { choose, press, touch, type } from './gestures';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';

const { host } = globalThis;

const postsTo = (path) => radio.requests.filter((sent) => sent.method === 'POST' && sent.path === path);

function loseNextReplyTo(path) {
  radio.intercept = async (request, send) => {
    const reply = await send();
    if (request.method !== 'POST' || request.path !== path) return reply;
    radio.intercept = null;
    throw new Error('Network Error');
  };
}

async function pressAgainAfterLostReply(path, name) {
  loseNextReplyTo(path);
  await press(name);
  await screen.findByText(/^Cannot reach the server/);
  await press(name);
}

test.each([
  [' Dispatch.Example.com/ ', 'https://dispatch.example.com'],
  ['http://192.168.1.4:3000', 'http://192.168.1.4:3000'],
  ['https://example.com/fleet/app/invite?token=abc', 'https://example.com/fleet'],
  ['https://good.example@bad.example', undefined],
  ['ftp://example.com', undefined],
  ['', undefined],
])('the server address %j reads as %s', (typed, read) => {
  expect(serverAddress.safeParse(typed).data).toBe(read);
});

test('a phone is told its server, then signs in', async () => {
  const driver = await (await newFirm()).addDriver('Alex Wheeler');
  await launchApp();
  await act(async () => useSession.setState({ serverUrl: null }));

  await setOnline(false);
  await type('Server address', `${host.serverUrl}/app/`);
  await press('Connect');
  await screen.findByText(/No Driver Dispatch server answers there/);
  await setOnline(true);
  await press('Connect');

  await press('Sign in');
  await type('E-mail', driver.email);
  await type('Password', 'not this one');
  await press('Sign in');
  await screen.findByText('Wrong e-mail or password.');
  await type('Password', PASSWORD);
  await press('Sign in');
  await screen.findByText('Hello, Alex');
});

test.each([
  ['leaves the screen', ['Welcome', 'SignIn']],
  ['hands the form over', []],
])('the late reply to someone who %s does not replace the next person', async (_how, route) => {
  const firm = await newFirm();
  const [first, next] = [await firm.addDriver('Alex Wheeler'), await firm.addDriver('Bo Second')];
  let release, late;
  const held = new Promise((resolve) => (release = resolve));
  radio.intercept = ({ body }, send) =>
    body?.includes(first.email) ? (late = send().then((reply) => held.then(() => reply))) : send();
  async function signInAs({ email }) {
    await type('E-mail', email);
    await type('Password', PASSWORD);
    await press('Sign in');
  }
  await launchApp(null, 'SignIn');
  await signInAs(first);
  await waitFor(() => expect(late).toBeDefined());
  for (const name of route) await open(name);
  await signInAs(next);
  await screen.findByText('Hello, Bo');

  const account = currentAccount();
  release();
  await late;
  await account.api.get('/me');
  expect([account.closed, currentAccount().userId]).toEqual([false, next.id]);
});

test('an invitation link sends nothing until its server is confirmed, and survives a lost reply', async () => {
  const { admin } = await newFirm();
  const { inviteToken } = await admin.post('/users', {
    email: `sam@${admin.orgId}.example`,
    displayName: 'Sam Rivers',
    role: 'driver',
  });
  Linking.getInitialURL.mockResolvedValueOnce(
    `driverdispatch://invite?token=${inviteToken}&server=${encodeURIComponent(host.serverUrl)}`,
  );
  await launchApp();
  await screen.findByText('Is this your company’s server?');
  expect(radio.requests.filter(({ path }) => path.includes('invite'))).toEqual([]);

  await press('Yes, continue');
  await type('Password', PASSWORD);
  await pressAgainAfterLostReply('/auth/invite', 'Join');
  await screen.findByText('Hello, Sam');
});

test('a new server points to its set-up link, whose form shows a refusal and keeps what was typed', async () => {
  radio.intercept = async ({ path }, send) => {
    const reply = await send();
    return path === '/server-info'
      ? Object.assign(reply, { text: async () => '{"setupNeeded":true}' })
      : reply;
  };
  await launchApp();
  await screen.findByText('This server is not set up yet');
  await open('Setup', { token: 'not-the-token' });
  await type('Organisation name', 'Lee Haulage');
  await type('Your name', 'Pat Lee');
  await type('E-mail', 'pat@lee.example');
  await type('Password', PASSWORD);
  await press('Create organisation');
  await screen.findByText(/not the set-up link|already set up/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Pat Lee');
});

test('a demo request is checked, sent once and confirmed', async () => {
  await launchApp(null, 'DemoRequest');
  const entries = {
    Name: 'Pat',
    Company: 'Lee Haulage',
    'Fleet size': '1.5',
    'E-mail': 'pat@lee.example',
    Country: 'Ireland',
  };
  for (const [label, words] of Object.entries(entries)) await type(label, words);
  await press('Send request');
  await screen.findByText('Fleet size must be a whole number from 1 to 10000.');
  await type('Fleet size', '15');
  fireEvent(screen.getByLabelText('Country'), 'submitEditing');
  fireEvent(screen.getByLabelText('Country'), 'submitEditing');
  await screen.findByText('Request received');
  expect(postsTo('/demo-requests')).toHaveLength(1);
});

test('Settings picks an active vehicle, changes the password, and signs out offline for good', async () => {
  const firm = await newFirm();
  const van = await firm.addVehicle('Blue van');
  const driver = await firm.addDriver('Alex Wheeler', { vehicle: false });
  tray.permission = 'denied';
  await launchApp(driver, 'Settings');
  await screen.findByText(/This phone blocks/);

  await screen.findByText('You need one to start a task.');
  await choose('Vehicle', van.id);
  await waitFor(async () => expect((await driver.get('/me')).vehicleId).toBe(van.id));

  await press('Change password');
  await type('Current password', 'not this one');
  await type('New password', 'a longer phrase');
  await press('Save');
  await screen.findByText('That is not your current password.');

  await type('Current password', PASSWORD);
  await pressAgainAfterLostReply('/me/password', 'Save');
  await screen.findByText(/Password changed/);

  await setOnline(false);
  await choose('Notifications', false);
  await press('Sign out');
  await screen.findByText('1 item not sent yet');
  await press('Sign out anyway');
  await screen.findByText('Request a demo');
  expect(currentAccount()).toBeNull();

  await relaunchApp();
  await driver.get('/me');
  await setOnline(true);
  await waitFor(() => expect(driver.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' }));
});

test('Admin invites with a QR code, keeps the last admin, and edits groups, vehicles and retention', async () => {
  const firm = await newFirm();
  const { admin } = firm;
  await Promise.all([firm.addGroup('Day shift'), firm.addVehicle('Blue van')]);
  await launchApp(admin, 'Admin');

  await press('Invite someone');
  await type('Name', 'Sam Rivers');
  await type('E-mail', admin.email);
  await press('Create invitation');
  await screen.findByText(/already/);
  await type('E-mail', `sam@${admin.orgId}.example`);
  await pressAgainAfterLostReply('/users', 'Create invitation');
  await screen.findByLabelText('QR code of the link');
  await press('Done');

  await press(admin.displayName);
  await press('Driver', 'radio');
  await press('Save');
  await screen.findByText(/This is the last admin/);
  await press('Close');
  await press('Discard');

  await open('Admin', { section: 'groups' });
  await press('Day shift');
  await press('Delete group');
  await press('Delete');
  await screen.findByText('No groups yet');

  await open('Admin', { section: 'vehicles' });
  await press('Blue van');
  await choose('Active', false);
  await press('Save');
  await screen.findByText('Inactive');

  await open('Admin', { section: 'general' });
  await press('Position history');
  await type('Days to keep positions', '30');
  await screen.findByText('Positions older than 30 days will be deleted for good.');
  await press('Save');
  await screen.findByText('Kept for 30 days');
});

test('Welcome and Settings link to the operator’s privacy policy', async () => {
  const privacyUrl = 'https://firm.example/privacy';
  radio.intercept = async ({ path }, send) => {
    const response = await send();
    if (path !== '/server-info') return response;
    return new globalThis.host.Response(JSON.stringify({ ...(await response.json()), privacyUrl }), response);
  };
  Linking.openURL.mockClear();
  await launchApp();
  await press('Privacy policy');
  screen.unmount();
  await launchApp((await newFirm()).admin, 'Settings');
  await press('Privacy policy');
  expect(Linking.openURL.mock.calls).toEqual([[privacyUrl], [privacyUrl]]);
});

test('a group, vehicle or person that is corrected after a lost reply is added once, as corrected', async () => {
  const { admin } = await newFirm();
  await launchApp(admin, 'Admin');
  async function addAndCorrect(path, submit, label, [mistyped, corrected]) {
    await type(label, mistyped);
    loseNextReplyTo(path);
    await press(submit);
    await screen.findByText(/^Cannot reach the server/);
    await type(label, corrected);
    await press(submit);
    await waitFor(() => expect(screen.queryByText(submit)).not.toBeOnTheScreen());
    return (await admin.get(path)).items.filter(({ id }) => id !== admin.id);
  }

  await open('Admin', { section: 'groups' });
  await press('Add a group');
  expect(await addAndCorrect('/groups', 'Save', 'Group name', ['Nigth', 'Night'])).toMatchObject([
    { name: 'Night' },
  ]);

  await open('Admin', { section: 'vehicles' });
  await press('Add a vehicle');
  await type('Label', 'Blue van');
  expect(await addAndCorrect('/vehicles', 'Save', 'Registration', ['AB 12', 'AB 123'])).toMatchObject([
    { registration: 'AB 123' },
  ]);

  await open('Admin', { section: 'people' });
  await press('Invite someone');
  await type('Name', 'Sam Rivers');
  const email = `sam@${admin.orgId}.example`;
  expect(await addAndCorrect('/users', 'Create invitation', 'E-mail', [`s${email}`, email])).toMatchObject([
    { email },
  ]);
});

test('a key that is corrected after a lost reply is made once, and a webhook says why its test failed', async () => {
  const { admin } = await newFirm();
  await launchApp(admin, 'Admin', { section: 'keys' });
  await press('Add a key');
  await type('Name', 'Web shop');
  loseNextReplyTo('/api-keys');
  await press('Create key');
  await screen.findByText(/^Cannot reach the server/);
  await press('Read and write', 'radio');
  await press('Create key');
  await screen.findByDisplayValue(/^ddk_/);
  expect((await admin.get('/api-keys')).items).toMatchObject([{ name: 'Web shop', access: 'write' }]);
  await press('Done');

  await open('Admin', { section: 'webhooks' });
  await press('Add a webhook');
  await type('Address', `${host.serverUrl}/nothing-here`);
  await press('Save');
  await screen.findByDisplayValue(/^whsec_/);
  await press('Done');
  await press('Every event');
  await press('Send a test');
  await screen.findByText('The receiver answered 404.');
});

test('a double tap does not flip a switch on the next screen', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const task = await firm.addTask({ assigneeId: driver.id });
  const { queue } = await launchApp(driver, 'TaskDetail', { taskId: task.id });
  const queued = jest.spyOn(queue, 'add');
  await touch('Accept', { timestamp: 10_000 });
  await open('Settings');
  for (const timestamp of [10_200, 11_000]) {
    const toggle = await screen.findByLabelText('Notifications');
    fireEvent(toggle, 'touchStart', {
      nativeEvent: { timestamp, changedTouches: [{ pageX: 300, pageY: 800 }] },
    });
    fireEvent(toggle, 'valueChange', false);
  }
  await waitFor(() => expect(queued.mock.calls.map(([kind]) => kind)).toEqual(['accept', 'settings']));
});

test('a sheet saves only what was changed in it, whatever another admin did meanwhile', async () => {
  const firm = await newFirm();
  const { admin } = firm;
  const [day, night, van] = [
    await firm.addGroup('Day'),
    await firm.addGroup('Night'),
    await firm.addVehicle('Blue van'),
  ];
  const [dana, alex] = [await firm.addDispatcher('Dana Desk'), await firm.addDriver('Alex Wheeler')];
  await admin.patch(`/users/${dana.id}`, { role: 'admin' });
  await launchApp(admin, 'Admin');
  async function editAgainst(section, row, [path, theirChange], edit) {
    await open('Admin', { section });
    await press(row);
    await admin.patch(path, theirChange);
    await edit();
    await press('Save');
    await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
  }

  await editAgainst('people', 'Dana Desk', [`/users/${dana.id}`, { role: 'dispatcher' }], () =>
    type('Name', 'Dana Lee'),
  );
  expect(await dana.get('/me')).toMatchObject({ displayName: 'Dana Lee', role: 'dispatcher' });

  await editAgainst('people', 'Alex Wheeler', [`/users/${alex.id}`, { groupIds: [night.id] }], () =>
    press('Day', 'checkbox'),
  );
  expect((await alex.get('/me')).groupIds).toEqual([night.id, day.id]);

  await editAgainst('groups', 'Day', [`/groups/${day.id}`, { name: 'Early' }], () =>
    press('Alex Wheeler', 'checkbox'),
  );
  expect((await admin.get('/groups')).items[0].name).toBe('Early');
  expect((await alex.get('/me')).groupIds).toEqual([night.id]);

  await editAgainst('vehicles', 'Blue van', [`/vehicles/${van.id}`, { active: false }], () =>
    type('Label', 'Old van'),
  );
  expect((await admin.get('/vehicles')).items[0]).toMatchObject({ label: 'Old van', active: false });

  await editAgainst('general', 'Position history', ['/org', { timeZone: 'Asia/Tokyo' }], () =>
    type('Organisation name', 'Lee Haulage'),
  );
  expect(await admin.get('/org')).toMatchObject({ name: 'Lee Haulage', timeZone: 'Asia/Tokyo' });
});

test('a person’s sheet warns before a driver’s role changes, and makes one link that keeps what was typed', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver('Alex Wheeler');
  await launchApp(firm.admin, 'Admin');
  await press('Alex Wheeler');
  await type('Name', 'Alex Carter');
  await type('E-mail', `carter@${driver.orgId}.example`);
  const newLink = screen.getByText('New sign-in link');
  fireEvent.press(newLink);
  fireEvent.press(newLink);
  await press('Done');
  expect(postsTo(`/users/${driver.id}/invite`)).toHaveLength(1);
  expect(await driver.get('/me')).toMatchObject({
    displayName: 'Alex Carter',
    email: `carter@${driver.orgId}.example`,
  });

  await press('Alex Carter');
  await press('Dispatcher', 'radio');
  await press('Save');
  await screen.findByText(/their open tasks return to Needs action/);
  expect((await driver.get('/me')).role).toBe('driver');
  if (Platform.OS === 'android') {
    // Android's Back, which goes to the uppermost window.
    fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');
    expect(screen.queryByText('Change role')).toBeNull();
    await press('Save');
  }
  await press('Change role');
  await waitFor(async () => expect((await driver.get('/me')).role).toBe('dispatcher'));
});
