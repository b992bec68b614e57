import assert from 'node:assert/strict';
import { test } from 'node:test';
import { directionsPath } from '../domain/places/legs.js';
import { moveAlong, pointsOf } from '../domain/places/lines.js';
import { NEEDS_VALHALLA } from '../server/places/roads/town.fixture.js';
import { assertAccessible, button, eventually, field, moveTo, sees, seesNo } from './support/browser.js';
import { installMovableClock, passTime } from './support/clock.js';
import { AMBER, drawn } from './support/map.js';
import { uploadBridgeford } from './support/roads.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

test('a driver follows the road to a searched address, while the board watches', NEEDS_VALHALLA, async () => {
  const firm = await suite.firm();
  const spot = await uploadBridgeford(firm.admin);
  const driver = await firm.addDriver('Alex Wheeler', { sharing: true });
  const desk = await suite.open(firm.admin, { path: 'editor' });
  await field(desk, 'Title').fill('Deliver flour');
  await field(desk, 'Customer').fill('Weir Bakery');
  await field(desk, 'Address').fill('7 north bank');
  await desk
    .getByRole('group', { name: 'Address matches' })
    .getByRole('button', { name: /North Bank/ })
    .first()
    .click();
  await field(desk, 'Driver').selectOption({ label: 'Alex Wheeler' });
  await button(desk, 'Save and add another').click();
  await sees(desk, '“Deliver flour” is saved.');
  const [task] = (await firm.admin.get('/tasks')).items;

  let place = spot(2, 0);
  const asked = [];
  async function prepare(page) {
    page.on('request', (request) => request.url().includes('/directions') && asked.push(request.url()));
    await installMovableClock(page);
  }
  const phone = await suite.open(driver, { path: `tasks/${task.id}`, at: place, prepare });
  await button(phone, 'Show the road from here').click();
  await sees(phone, 'Send your position once?');
  assert.deepEqual(asked, []);
  await button(phone, 'Send').click();
  await sees(phone, '2.0 km by road');
  await button(phone, 'Turns').click();
  await sees(phone, 'Turn left onto Long Bridge.');
  await assertAccessible(phone);
  assert.deepEqual((await firm.admin.get(`/users/${driver.id}/trail?raw=true`)).items, []);

  await button(phone, 'Accept').click();
  await button(phone, 'Start').click();
  const reported = () =>
    eventually(async () => {
      const [row] = (await firm.admin.get('/positions')).items;
      assert.ok(Math.abs(row.lat - place.lat) + Math.abs(row.lng - place.lng) < 1e-5);
    });
  await moveTo(phone, place);
  await reported();
  await desk.goto('');
  await desk
    .getByTestId('task-card')
    .getByText(/ETA about/)
    .click();
  await sees(desk, '2.0 km by road');
  // The task is due north, so only the road by the bridge is wider than it is high.
  await drawn(desk, AMBER, ({ left, right, top, bottom }) => right - left > bottom - top);

  let route = pointsOf((await driver.get(directionsPath(place, task))).line);
  while (route.length > 0) {
    ({ place, route } = moveAlong(place, route, 190));
    await passTime(firm, phone, 30_000);
    await moveTo(phone, place);
    await reported();
  }
  await sees(phone, /0\.[01] km by road/);
  await seesNo(phone, 'Long Bridge');
  await button(phone, 'Navigate').waitFor();
  const { distanceKm } = await firm.admin.get(`/users/${driver.id}/trail`);
  assert.equal(distanceKm.toFixed(1), '2.0');
  assert.deepEqual([...phone.problems, ...desk.problems], []);
});
