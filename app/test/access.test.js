import { act, screen, waitFor } from '@testing-library/react-native';
import { tray } from 'expo-notifications';
import { Linking } from 'react-native';
import { PASSWORD } from '../../e2e/support/firm';
import { serverAddress } from '../screens/accounts/signedOut/serverAddress';
import { currentAccount, useSession } from '../stores/session';
import { choose, press, type } from './gestures';
import { launchApp, newFirm, open, radio, setOnline } from './harness';

const { serverUrl } = globalThis.host;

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
  await type('Server address', `${serverUrl}/app/`);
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

test('an invitation link sends nothing until its server is confirmed', async () => {
  const { admin } = await newFirm();
  const { inviteToken } = await admin.post('/users', {
    email: `sam@${admin.orgId}.example`,
    displayName: 'Sam Rivers',
    role: 'driver',
  });
  Linking.getInitialURL.mockResolvedValueOnce(
    `driverdispatch://invite?token=${inviteToken}&server=${encodeURIComponent(serverUrl)}`,
  );
  await launchApp();
  await screen.findByText('Is this your company’s server?');
  expect(radio.requests.filter(({ path }) => path.includes('invite'))).toEqual([]);

  await press('Yes, continue');
  await type('Password', PASSWORD);
  await press('Join');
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

test('a demo request is checked, then confirmed', async () => {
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
  await press('Send request');
  await screen.findByText('Request received');
});

test('Settings picks an active vehicle, changes the password and warns of unsent work', async () => {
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
  await press('Save');
  await screen.findByText(/Password changed/);

  await setOnline(false);
  await choose('Notifications', false);
  await press('Sign out');
  await screen.findByText('1 item not sent yet');
  await press('Sign out anyway');
  await screen.findByText('Request a demo');
  expect(currentAccount()).toBeNull();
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
  await press('Create invitation');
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
