import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { lengthM, pointsOf } from '../../domain/places/lines.js';
import { NEEDS_VALHALLA } from '../places/roads/town.fixture.js';
import { clientFor } from './client.js';
import { startDemo } from './demo.js';

let demo;
before(async () => {
  process.env.PORT = '0';
  demo = await startDemo();
});
after(() => demo.close());

test('the demo offers a working sign-in for each role, and a fleet that has moved and delivered', async () => {
  const guest = clientFor(demo.url);
  const { signIns } = (await guest.get('/server-info')).demo;
  const people = await Promise.all(signIns.map((signIn) => guest.post('/auth/login', signIn)));
  assert.deepEqual(
    people.map(({ user }) => user.role),
    ['dispatcher', 'driver', 'admin'],
  );

  const dispatcher = clientFor(demo.url, people[0]);
  const located = (await dispatcher.get('/positions')).items.filter((row) => row.at);
  assert.ok(located.length >= 10, `${located.length} drivers are on the map`);
  const [delivered] = (await dispatcher.get('/tasks?status=completed')).items;
  assert.equal((await dispatcher.get(`/tasks/${delivered.id}/pods`)).items[0].state, 'accepted');
  assert.equal(
    (await dispatcher.get('/geocode?q=13 market st')).items[0].address,
    '13 Market Street, Larkhaven',
  );
});

test('the town is an imported map, and its fleet drives by its roads', NEEDS_VALHALLA, async () => {
  const dispatcher = clientFor(demo.url, await clientFor(demo.url).post('/auth/login', demo.signIns[0]));
  assert.equal((await dispatcher.get('/map')).roads, true);
  for (const { userId } of (await dispatcher.get('/positions')).items) {
    const { roads, distanceKm } = await dispatcher.get(`/users/${userId}/trail`);
    const onRoadsKm = roads.reduce((sum, { line }) => sum + lengthM(pointsOf(line)), 0) / 1000;
    assert.ok(onRoadsKm > 0.9 * distanceKm, `${onRoadsKm} of ${distanceKm} km are on roads`);
  }
});
