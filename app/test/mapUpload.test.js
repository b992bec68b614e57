import { screen } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { Buffer } from 'node:buffer';
import { MAP_PART_BYTES } from '../../domain/places/mapFile.js';
import { press } from './gestures';
import { launchApp, newFirm, radio } from './harness';

test('a map file leaves the phone in parts, and the server’s refusal is shown', async () => {
  const { admin } = await newFirm();
  await newFirm();
  const file = Buffer.alloc(MAP_PART_BYTES + 5, 'seven b');
  disk.picked = disk.writeToCache(file, 'osm.pbf');
  // This server holds many firms, so it is made to look like one firm's until the last request.
  radio.intercept = async ({ method, path }, send) => {
    if (method !== 'PUT' && path !== '/map/status') return send();
    const headers = [['x-dispatch-time', Date.now()]];
    return { status: 200, headers, text: async () => JSON.stringify({ canUpload: true }) };
  };
  await launchApp(admin, 'Admin', { section: 'map' });
  await press('Choose a map file');
  await screen.findByText(/Several organisations share this server’s map/);
  const parts = radio.requests.filter(({ method }) => method === 'PUT').map(({ body }) => Buffer.from(body));
  expect(parts.map(({ length }) => length)).toEqual([MAP_PART_BYTES, 5]);
  expect(Buffer.concat(parts).equals(file)).toBe(true);
});
