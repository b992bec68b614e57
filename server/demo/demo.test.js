import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { distanceM } from '../../domain/places/distance.js';
import { createChance } from './chance.js';
import { clientFor } from './client.js';
import { startDemo } from './demo.js';
import { driveAlong, generateTown, routeBetween } from './town.js';

let demo;
before(async () => {
  process.env.PORT = '0';
  demo = await startDemo();
});
after(() => demo.close());

test('a seed gives one town, in which every house can be driven to', () => {
  const town = generateTown(createChance(1));
  assert.deepEqual(generateTown(createChance(1)).geojson, town.geojson);
  assert.notDeepEqual(generateTown(createChance(2)).geojson, town.geojson);
  const [start] = town.houses;
  for (const house of town.houses) {
    assert.equal(distanceM(driveAlong(start, routeBetween(start, house), 20_000).place, house), 0);
  }
});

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
