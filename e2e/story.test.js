// The product's main job, from an empty data folder, through the screens alone.
import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import {
  button,
  DESK,
  eventually,
  field,
  launchBrowser,
  moveTo,
  openApp,
  sees,
  text,
} from './support/browser.js';
import { DEPOT, north, PASSWORD } from './support/firm.js';
import { AMBER, drawn } from './support/map.js';
import { sign, submitProof, takePhotos } from './support/proof.js';
import { startServer } from './support/server.js';

const TITLE = 'Deliver flour';
const card = (page) => page.getByTestId('task-card').filter({ hasText: TITLE, visible: true }).first();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

// Runs in the page. Each move takes ten seconds by its clock, or the server would rightly doubt the speed.
function letMovesTakeTime() {
  const { now } = Date;
  const watch = navigator.geolocation.watchPosition.bind(navigator.geolocation);
  const visited = new Set();
  Date.now = () => now() + Math.max(0, visited.size - 1) * 10_000;
  navigator.geolocation.watchPosition = (onPosition, ...rest) =>
    watch(
      (position) => {
        visited.add(position.coords.latitude);
        onPosition(position);
      },
      ...rest,
    );
}

async function foundFirm(desk) {
  await fill(desk, {
    'Organisation name': 'Quay Deliveries',
    'Your name': 'Ada Quay',
    'E-mail': 'ada@quay.example',
    Password: PASSWORD,
  });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await desk.route('**/setup', loseReply, { times: 1 });
  await button(desk, 'Create organisation').click();
  await sees(desk, /^Cannot reach the server/);
  await button(desk, 'Create organisation').click();

  await text(desk, 'Add a vehicle').click();
  assert.match(desk.problems.splice(0, 2).join(), /ERR_FAILED.*status of 400/);
  await button(desk, 'Add a vehicle').click();
  await fill(desk, { Registration: 'VAN 1', Label: 'White van' });
  await button(desk, 'Save').click();
  await sees(desk, 'VAN 1');
  await desk.goBack();

  await text(desk, 'Invite a driver').click();
  await button(desk, 'Invite someone').click();
  await fill(desk, { Name: 'Alex Wheeler', 'E-mail': 'alex@quay.example' });
  await button(desk, 'Create invitation').click();
  const invitation = await field(desk, 'Invitation link').inputValue();
  await button(desk, 'Done').click();
  await desk.goBack();
  return invitation;
}

async function dispatchTask(desk) {
  await text(desk, 'Create a task').click();
  await fill(desk, {
    Title: TITLE,
    Customer: 'Harbour Bakery',
    Address: '12 Quay Street',
    Coordinates: `${DEPOT.lat}, ${DEPOT.lng}`,
  });
  await field(desk, 'Driver').selectOption({ label: 'Alex Wheeler' });
  await desk.getByRole('checkbox', { name: 'Signature required' }).click();
  await button(desk, 'Save and assign').click();
}

async function seesProof(desk) {
  await card(desk).getByText('Completed').click();
  await sees(desk, 'Zoë Frick');
  await button(desk, 'Open photo 1').click();
  await desk.waitForFunction(() => [...document.images].some((image) => image.naturalWidth >= 640));
}

test('a task is dispatched, followed, proved, and still there after a restart', async (t) => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'dispatch-story-'));
  let server = await startServer('serve', { DATA_DIR });
  const browser = await launchBrowser();
  t.after(async () => {
    await Promise.all([browser.close(), server.stop()]);
    await rm(DATA_DIR, { recursive: true });
  });
  const open = (options) =>
    openApp(browser, { serverUrl: server.url }, { serviceWorkers: 'allow', ...options });

  const setupLink = await eventually(() => server.output().match(/\S+\/app\/setup\S+/)[0]);
  const desk = await open({ path: setupLink, viewport: DESK });
  const phone = await open({
    path: await foundFirm(desk),
    at: north(DEPOT, 0.5),
    prepare: (page) => page.addInitScript(letMovesTakeTime),
  });
  await fill(phone, { Password: PASSWORD });
  await button(phone, 'Join').click();
  await sees(phone, 'No tasks yet');

  await dispatchTask(desk);
  await card(phone).click();
  await button(phone, 'Accept').click();
  await button(phone, 'Turn on sharing').click();
  await card(desk).getByText('Accepted').waitFor();
  await button(phone, 'Start').click();
  await button(phone, 'Open Settings').click();
  await field(phone, 'Vehicle').selectOption({ index: 1 });
  await button(phone, 'Back to the task').click();
  await button(phone, 'Start').click();
  await card(desk).getByText('In progress').waitFor();

  await card(desk)
    .getByText(/ETA about/)
    .waitFor();
  await button(desk, 'Fit all').click();
  const before = await drawn(desk, AMBER, ({ top, bottom }) => bottom - top > 200);
  await moveTo(phone, north(DEPOT, 0.25));
  await drawn(desk, AMBER, ({ top }) => top > before.top + 20);

  await button(phone, 'Complete').click();
  await takePhotos(phone);
  await sign(phone, 'Zoë Frick');
  await submitProof(phone);
  await seesProof(desk);
  assert.deepEqual([...desk.problems, ...phone.problems], []);

  await Promise.all([desk.close(), phone.close()]);
  await server.stop();
  server = await startServer('serve', { DATA_DIR, PORT: server.port });
  assert.doesNotMatch(server.output(), /setup/);
  const nextDay = await open({ path: 'sign-in', viewport: DESK });
  await fill(nextDay, { 'E-mail': ' Ada@Quay.example', Password: PASSWORD });
  await button(nextDay, 'Sign in').click();
  await seesProof(nextDay);
  assert.deepEqual(nextDay.problems, []);
});
