import { screen } from '@testing-library/react-native';
import { press } from './gestures';
import { launchApp, newFirm, open, radio, setOnline } from './harness';

test('a screen with nothing saved says that it is offline, then loads when the connection is back', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  await launchApp(firm.admin);
  for (const [route, params, loaded] of [
    ['History', undefined, 'No finished tasks yet'],
    ['Thread', { driverId: driver.id }, 'Write the first one below.'],
  ]) {
    await setOnline(false);
    await open(route, params);
    await screen.findByText('No connection');
    await setOnline(true);
    await screen.findByText(loaded);
  }
});

test('a screen that the server refuses gives the reason and tries again', async () => {
  const { admin } = await newFirm();
  await launchApp(admin);
  const headers = { authorization: `Bearer ${admin.token}` };
  const notFound = () => globalThis.host.fetch(`${admin.serverUrl}/no-such-route`, { headers });
  radio.intercept = ({ path }, send) => (path === '/history' ? notFound() : send());
  await open('History');
  await screen.findByText('Could not load this');
  radio.intercept = null;
  await press('Try again');
  await screen.findByText('No finished tasks yet');
});
