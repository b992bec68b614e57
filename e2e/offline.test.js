import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, eventually, sees } from './support/browser.js';
import { startedTask } from './support/doorstep.js';
import { submitProof, takePhotos } from './support/proof.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const clock = (page) => page.getByRole('img', { name: 'Waiting to send' }).first();
const stored = (page, part) =>
  page.evaluate((name) => Object.keys(localStorage).filter((key) => key.includes(name)), part);

const keptFiles = (page) =>
  page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const cache = await caches.open((await caches.keys())[0]);
    return [...(await cache.keys()), ...performance.getEntries()].map(({ url, name }) => url ?? name).join();
  });

test('the board reloads with no signal, from a script that no driver gets', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  await firm.addTask({ assigneeId: driver.id });
  const [phone, desk] = await Promise.all(
    [driver, firm.admin].map((person) => suite.open(person, { serviceWorkers: 'allow' })),
  );
  await sees(phone, 'Deliver flour');
  assert.doesNotMatch(await keptFiles(phone), /dispatcherScreens/);
  assert.match(await keptFiles(desk), /dispatcherScreens/);
  await desk.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Deliver flour')),
  );
  await desk.context().setOffline(true);
  await desk.reload();
  await sees(desk, 'Deliver flour');
});

test('with no signal the app reloads, shows its tasks and keeps a submitted proof', async () => {
  const job = await startedTask(await suite.firm());
  const page = await suite.open(job.driver, { serviceWorkers: 'allow' });
  await sees(page, job.task.title);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('Deliver flour')),
  );

  await page.context().setOffline(true);
  await page.goto(`tasks/${job.task.id}`);
  await button(page, 'Complete').click();
  await takePhotos(page);
  await submitProof(page);
  await page.reload();
  await clock(page).waitFor();
  assert.deepEqual(await job.pods(), []);

  await page.context().setOffline(false);
  await clock(page).waitFor({ state: 'detached' });
  assert.equal((await job.pods()).length, 1);
});

test('two tabs share one queue, and each action is sent once', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const steps = [{ text: 'Unload' }, { text: 'Count' }];
  const task = await driver.act(await firm.addTask({ assigneeId: driver.id, steps }), 'accept');
  const first = await suite.open(driver, { path: `tasks/${task.id}` });
  const context = first.context();
  const second = await context.newPage();
  await second.goto(`tasks/${task.id}`);
  const step = (page, name) => page.getByRole('checkbox', { name });
  await Promise.all([step(first, 'Unload').waitFor(), step(second, 'Count').waitFor()]);

  await context.setOffline(true);
  await step(first, 'Unload').click();
  await step(second, 'Count').click();
  await button(second, 'Start').click();
  await button(first, 'Complete').waitFor();
  assert.equal((await stored(first, '|action:')).length, 3);

  await context.setOffline(false);
  await eventually(async () => assert.deepEqual(await stored(first, '|action:'), []));
  const onServer = await firm.admin.get(`/tasks/${task.id}`);
  assert.deepEqual(
    [onServer.status, onServer.version, onServer.steps.map(({ done }) => done)],
    ['in_progress', 3, [true, true]],
  );
  for (const page of [first, second]) await clock(page).waitFor({ state: 'detached' });
});
