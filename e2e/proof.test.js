import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parcel } from './support/barcodes.js';
import {
  assertAccessible,
  button,
  eventually,
  field,
  launchBrowser,
  PHONE,
  sees,
  seesNo,
} from './support/browser.js';
import { doorstep, FLOUR, isInkOnWhite, startedTask } from './support/doorstep.js';
import { DEPOT, north, PASSWORD } from './support/firm.js';
import { fakeCamera, sign, submitProof, takePhotos } from './support/proof.js';
import { browserSuite } from './support/suite.js';

const camera = fakeCamera();
camera.show(await doorstep(1920).jpeg().toBuffer());
const suite = browserSuite({ browserArgs: camera.browserArgs });

const UNDER_REVIEW = 'Proof received, under review';
const clock = (page) => page.getByRole('img', { name: 'Waiting to send' }).first();
const detailOf = (task) => `tasks/${task.id}`;
const photosUploaded = (page, count) => button(page, `Photo ${count}, uploaded`).waitFor();

// A first visit announces only what comes after it has caught up.
const listening = (page) =>
  page.waitForFunction(() => Object.keys(localStorage).some((key) => key.endsWith('|announced')));

async function atTheDoor(fields, options) {
  const job = await startedTask(await suite.firm(), fields);
  const page = await suite.open(job.driver, { path: detailOf(job.task), ...options });
  await button(page, 'Complete').click();
  return { ...job, page };
}

async function submitOffline({ page }, signerName) {
  await page.context().setOffline(true);
  await takePhotos(page);
  if (signerName) await sign(page, signerName);
  await submitProof(page);
  await clock(page).waitFor();
}

const onlyPod = ({ pods }) =>
  eventually(async () => {
    const all = await pods();
    assert.equal(all.length, 1);
    return all[0];
  });

/** Each of `frames` is where the fingers are, as distances right of the middle of the page. */
async function moveFingers(page, frames) {
  const input = await page.context().newCDPSession(page);
  const { width, height } = page.viewportSize();
  for (const [index, offsets] of [...frames, []].entries()) {
    await input.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : offsets.length ? 'touchMove' : 'touchEnd',
      touchPoints: offsets.map((offset, id) => ({ id, x: width / 2 + offset, y: height / 2 })),
    });
  }
}

const STRIDES = [20, 50, 80, 110, 140, 170];
const swipeLeft = (page) =>
  moveFingers(
    page,
    STRIDES.map((stride) => [-stride]),
  );
const spreadFingers = (page) =>
  moveFingers(
    page,
    STRIDES.map((stride) => [-stride, stride]),
  );

const filesOnDevice = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(globalThis.indexedDB.open('driver-dispatch-files'));
    return result(database.transaction('unsent').objectStore('unsent').count());
  });

test('Acceptance 4: ePOD without a photo', async () => {
  const job = await atTheDoor({ requiresSignature: true, stock: [FLOUR] }, { at: north(DEPOT, 1) });
  const { page } = job;
  const desk = await suite.open(job.admin, { path: detailOf(job.task) });
  await button(page, 'Close camera').click();
  await sign(page, 'Zoë Frick');
  await button(page, 'Submit proof').click();
  await page.getByRole('alert').getByText('Take at least one photo').waitFor();
  assert.equal(await job.status(), 'in_progress');

  await button(page, 'Add photo').click();
  await assertAccessible(page);
  await takePhotos(page);
  await sees(page, '1.0 km from the address');
  await assertAccessible(page);
  await submitProof(page);
  const pod = await onlyPod(job);
  assert.equal(await job.status(), 'completed');
  assert.deepEqual([pod.signerName, pod.photos[0].width, pod.flags], ['Zoë Frick', 1600, ['far_capture']]);
  assert.ok(pod.signatureKey && pod.photos[0].lat);

  await sees(desk, 'Far from the address');
  await desk.getByRole('img', { name: 'Signature' }).first().waitFor();
  await assertAccessible(desk);
  async function downloaded(title) {
    const [file] = await Promise.all([desk.waitForEvent('download'), button(desk, title).click()]);
    return `${file.suggestedFilename()}: ${await readFile(await file.path(), 'latin1')}`;
  }
  const named = (rest) => new RegExp(`^[\\d-]{10} ${pod.task.customerName}${rest}`);
  assert.match(await downloaded('Download customer’s PDF'), named('.pdf: %PDF-'));
  await button(desk, 'All as ZIP').click();
  assert.match(await downloaded('Download ZIP'), /^Proofs [\d-]{10}\.zip: PK.*receipt\.pdf.*index\.csv/s);
  await button(desk, 'Open photo 1').click();
  assert.match(await downloaded('Download photo'), named(' photo 1.jpg: \xff\xd8'));
  await button(desk, 'Close photo').click();

  await page.goto(detailOf(job.task));
  await button(page, 'Add a photo or note').click();
  await field(page, 'Note').fill('Pallet left in the yard');
  await button(page, 'Add').click();
  await sees(desk, 'Pallet left in the yard');
  assert.deepEqual([...page.problems, ...desk.problems], []);
});

test('a form is built, becomes the default, and is filled in offline and through a reload', async (t) => {
  const firm = await suite.firm();
  const desk = await suite.open(firm.admin, { path: 'admin?section=forms' });
  await button(desk, 'New form').click();
  await field(desk, 'Name').fill('Cold drop');
  const questions = [
    ['Photo', 'Parcel'],
    ['Photo', 'Front door'],
    ['Number', 'Temperature'],
    ['Choice', 'Left with'],
    ['Barcode', 'Seal'],
  ];
  for (const [index, [kind, label]] of questions.entries()) {
    await button(desk, kind).click();
    const question = desk.getByRole('group', { name: `Question ${index + 1}` });
    await question.getByRole('textbox').first().fill(label);
    await question.getByRole('checkbox', { name: 'Required' }).click();
  }
  await field(desk, 'Question 3 unit').fill('°C');
  await field(desk, 'Question 3 highest').fill('5');
  await button(desk, 'Save form').click();
  await sees(desk, 'Give the choices to pick from.');
  await field(desk, 'Question 4 choices').fill('Customer\n\n Neighbour ');
  await desk.getByRole('group', { name: 'Preview' }).getByRole('radio', { name: 'Neighbour' }).click();
  await assertAccessible(desk);
  await button(desk, 'Save form').click();
  await field(desk, 'Default form').selectOption('Cold drop');
  await eventually(async () => assert.ok((await firm.admin.get('/org')).defaultFormId));

  const job = await startedTask(firm);
  const page = await suite.open(job.driver, { path: detailOf(job.task), serviceWorkers: 'allow' });
  await button(page, 'Complete').click();
  await sees(page, 'Parcel, 1 of 2');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await button(page, 'Take photo').click();
  await sees(page, 'Front door, 2 of 2');
  await button(page, 'Done').click();
  await field(page, 'Temperature').fill('7,5');
  await page.getByRole('radio', { name: 'Neighbour' }).click();
  await button(page, 'Submit proof').click();
  await sees(page, 'This needs an answer.');

  await page.reload();
  await sees(page, 'Take 1 more photo · Answer 1 more question');
  await assertAccessible(page);
  await button(page, 'Photograph: Front door, Required').click();
  await button(page, 'Take photo').click();
  await sees(page, 'That is every photo needed');
  await button(page, 'Done').click();
  t.after(async () => camera.show(await doorstep(1920).jpeg().toBuffer()));
  camera.show(await parcel(['Code128', 'SEAL-7']));
  await button(page, 'Scan: Seal').click();
  await sees(page, 'Ready to submit');
  await submitProof(page);
  await page.context().setOffline(false);

  const { state, answers, photoKeys } = await onlyPod(job);
  assert.deepEqual(
    [state, ...answers.map(({ value }) => value)],
    ['accepted', ...photoKeys, 7.5, 'Neighbour', 'SEAL-7'],
  );
  await desk.goto(detailOf(job.task));
  for (const words of ['Front door', 'Out of range', 'Should be at most 5 °C', 'Scanned'])
    await sees(desk, words);
  assert.deepEqual(desk.problems, []);
});

test('a draft survives a reload, and a proof submitted offline survives another', async () => {
  const job = await atTheDoor({ requiresSignature: true, stock: [FLOUR] });
  const { page } = job;
  // The page itself must still load, so only the API is cut off.
  await page.route(/\/(media|pods)$/, (route) => route.abort());
  await takePhotos(page, 2);
  await button(page, `One less ${FLOUR.description}`).click();
  await page.getByRole('checkbox', { name: 'Damaged' }).click();
  await sign(page, 'Zoë Frick');
  await page.reload();
  await sees(page, '2 of 10');
  await page.setViewportSize({ width: 844, height: 390 });

  await page.context().setOffline(true);
  await submitProof(page);
  await page.setViewportSize(PHONE);
  await clock(page).waitFor();
  await page.context().setOffline(false);
  await page.reload();
  await clock(page).waitFor();
  assert.deepEqual(await job.pods(), []);

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  const pod = await onlyPod(job);
  assert.deepEqual(
    [pod.state, pod.signerName, pod.delivered[0].reason],
    ['accepted', 'Zoë Frick', 'Damaged'],
  );
  assert.ok(await isInkOnWhite(job.admin, pod.signatureKey));
  await clock(page).waitFor({ state: 'detached' });

  const desk = await suite.open(job.admin, { path: detailOf(job.task), hasTouch: true });
  await sees(desk, '1 short');
  await button(desk, 'Open photo 1').click();
  await sees(desk, 'Photo 1 of 2');
  await desk.keyboard.press('ArrowRight');
  await sees(desk, 'Photo 2 of 2');
  await desk.keyboard.press('+');
  await sees(desk, '150%');
  await assertAccessible(desk);
  await desk.keyboard.press('0');
  await sees(desk, '100%');
  await swipeLeft(desk);
  await sees(desk, 'Photo 1 of 2');
  await spreadFingers(desk);
  await sees(desk, /^[2-6]\d\d%$/);
  // Zoomed in, a swipe moves the picture and not the page.
  await swipeLeft(desk);
  await button(desk, 'Next photo').click();
  await sees(desk, 'Photo 2 of 2');
  await desk.keyboard.press('Escape');
  await seesNo(desk, 'Photo 2 of 2');

  const damaged = { code: 'not_found', message: 'This file is damaged on the server.', file: 'damaged' };
  await desk.route(`**/media/${pod.photoKeys[0]}*`, (route) =>
    route.fulfill({ status: 404, json: damaged, headers: { 'x-dispatch-time': String(Date.now()) } }),
  );
  await desk.reload();
  await button(desk, 'Open photo 1').click();
  await sees(desk, damaged.message);
});

test('every reply dropped once gives one proof and one event', async () => {
  const job = await atTheDoor({ requiresSignature: true });
  const { page } = job;
  const tries = { '/media': 0, '/pods': 0 };
  await page.route(/\/(media|pods)$/, async (route) => {
    const { pathname } = new URL(route.request().url());
    // Uploads go one at a time, so every other request is a first try.
    if (route.request().method() !== 'POST' || tries[pathname]++ % 2) return route.continue();
    if (pathname === '/pods') return route.fetch().then(() => route.abort());
    // Playwright cannot replay a file's bytes, so here the server drops the reply.
    await job.firm.anyone.post('/stand-in/faults', { mode: 'drop-reply', path: pathname, times: 1 });
    return route.continue();
  });
  await takePhotos(page);
  await sign(page, 'Zoë Frick');
  await submitProof(page);
  await eventually(async () => {
    // Coming back online retries at once, where the backoff would take a while.
    await page.evaluate(() => globalThis.dispatchEvent(new Event('online')));
    assert.equal(await filesOnDevice(page), 0);
  });
  assert.equal(tries['/pods'], 2);
  await onlyPod(job);
  assert.equal(await job.completions(), 1);
});

test('reassigned while offline: everyone is told, and accepting the proof completes the task', async () => {
  const job = await startedTask(await suite.firm(), { steps: [{ text: 'Ring the bell' }] });
  job.page = await suite.open(job.driver, { path: detailOf(job.task) });
  const step = job.page.getByRole('checkbox', { name: 'Ring the bell' });
  await step.waitFor();
  await job.page.context().setOffline(true);
  await step.click();
  await button(job.page, 'Complete').click();
  await submitOffline(job);
  const bea = await job.firm.addDriver('Bea Second');
  await job.admin.act(job.task, 'reassign', { assigneeId: bea.id });
  const [desk, beasPage] = await Promise.all(
    [job.admin, bea].map((person) => suite.open(person, { path: detailOf(job.task) })),
  );
  await Promise.all([sees(desk, 'Bea Second'), listening(desk), button(beasPage, 'Accept').waitFor()]);

  await job.page.context().setOffline(false);
  await Promise.all([sees(job.page, UNDER_REVIEW), sees(desk, 'Proof to review')]);
  await sees(beasPage, 'This may already be delivered');
  await sees(beasPage, 'May be delivered');
  await button(job.page, 'View proof').click();
  await button(job.page, 'Open photo 1').waitFor();
  assert.equal(await job.status(), 'assigned');
  assert.equal((await onlyPod(job)).steps[0].done, true);

  await button(desk, 'Accept proof').click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Accept proof' }).click();
  await sees(desk, /Accepted by/);
  assert.equal(await job.status(), 'completed');
});

test('a cost and a failure recorded offline on a reassigned task are settled at the desk', async () => {
  const { firm, admin, driver, task } = await startedTask(await suite.firm());
  const page = await suite.open(driver, { path: detailOf(task) });
  await button(page, 'Add cost').click();
  await page.context().setOffline(true);
  for (const [label, typed] of Object.entries({ Label: 'Toll', Amount: '2.50', Currency: 'GBP' }))
    await field(page, label).fill(typed);
  await button(page, 'Save cost').click();
  await button(page, 'Mark failed').click();
  await field(page, 'Reason').selectOption('damaged');
  await button(page, 'Add photo').click();
  await takePhotos(page);
  await button(page, 'Mark task failed').click();
  await sees(page, 'Marked failed');
  const { version } = await admin.act(task, 'reassign', {
    assigneeId: (await firm.addDriver('Bea Second')).id,
  });
  await admin.patch(`/tasks/${task.id}`, {
    version,
    costs: [{ label: 'Carriage', amountMinor: 900, currency: 'EUR' }],
  });
  await page.context().setOffline(false);
  await sees(page, 'Sent to the office for review');

  const desk = await suite.open(admin);
  await desk.getByTestId('task-card').filter({ hasText: 'Driver’s record to review' }).click();
  await button(desk, 'Open report photo 1').waitFor();
  await button(desk, 'Accept cost').click();
  await field(desk, 'Amount').fill('29');
  await button(desk, 'Save cost').click();
  await sees(desk, 'Added by Alex Wheeler');
  await button(desk, 'Correct Toll').click();
  await field(desk, 'Amount').fill('2.90');
  await button(desk, 'Save cost').click();
  await sees(desk, '11.90 EUR');
  await button(desk, 'Set aside').click();
  await button(desk, 'Confirm').click();
  await Promise.all([sees(page, 'Accepted by the office'), sees(page, 'Set aside by the office')]);
  const { status, needsAction } = await admin.get(`/tasks/${task.id}`);
  assert.deepEqual([status, needsAction], ['assigned', false]);
});

test('a double click or tap on the camera’s Done does not submit the proof', async () => {
  const { page, ...job } = await atTheDoor({}, { hasTouch: true });
  const input = await page.context().newCDPSession(page);
  const halves = {
    async click({ x, y }, half) {
      await page.mouse.move(x, y);
      await page.mouse.down({ clickCount: half });
      await page.mouse.up({ clickCount: half });
    },
    // Dated by the test, so that a slow machine cannot part the two.
    async tap({ x, y, seconds }, half) {
      const timestamp = seconds + half / 5;
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x, y }],
        timestamp,
      });
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
    },
  };
  await takePhotos(page);
  let spot;
  for (const [name, press] of Object.entries(halves)) {
    const submit = await button(page, 'Submit proof').boundingBox();
    await button(page, 'Add photo').click();
    const done = await button(page, 'Done').boundingBox();
    spot = { x: done.x + 10, y: Math.max(done.y, submit.y) + 5, seconds: Date.now() / 1000 - 1 };
    await press(spot, 1);
    await button(page, 'Done').waitFor({ state: 'detached' });
    await press(spot, 2);
    await field(page, 'Note (optional)').fill(`After a double ${name}`);
  }
  await halves.tap({ ...spot, seconds: spot.seconds + 1 }, 1);
  assert.equal((await onlyPod(job)).note, 'After a double tap');
});

test('reassigned away and back again while offline: the proof goes to review', async () => {
  const job = await atTheDoor();
  await submitOffline(job);
  await job.admin.act(job.task, 'reassign', { assigneeId: (await job.firm.addDriver('Bea Second')).id });
  await job.admin.act(job.task, 'reassign', { assigneeId: job.driver.id });
  await job.page.context().setOffline(false);
  await sees(job.page, UNDER_REVIEW);
  const { state, attempt } = await onlyPod(job);
  assert.deepEqual([state, attempt, await job.status()], ['review', job.task.attempt, 'assigned']);
});

test('stock edited while offline: the proof keeps what the signer saw', async () => {
  const job = await atTheDoor({ requiresSignature: true, stock: [FLOUR] });
  const { id, version, stock } = job.task;
  await submitOffline(job, 'Zoë Frick');
  await job.admin.patch(`/tasks/${id}`, { version, stock: [{ ...FLOUR, id: stock[0].id, expectedQty: 9 }] });
  await job.page.context().setOffline(false);
  await sees(job.page, UNDER_REVIEW);
  const { reviewReason, delivered } = await onlyPod(job);
  assert.deepEqual(
    [reviewReason, delivered[0].expectedQty, delivered[0].deliveredQty],
    ['stock_edited', 4, 4],
  );
});

test('a 401 in mid-upload: the proof waits for its driver to sign in again', async () => {
  const job = await atTheDoor({ requiresSignature: true });
  const { page } = job;
  await takePhotos(page);
  await photosUploaded(page, 1);
  await sign(page, 'Zoë Frick');
  await job.firm.anyone.post('/stand-in/faults', { mode: 'unauthenticated', path: '/media', times: 1 });
  await button(page, 'Submit proof').click();
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(job.driver.email);
  await field(page, 'Password').fill(PASSWORD);
  assert.deepEqual(await job.pods(), []);
  await button(page, 'Sign in').click();
  assert.equal((await onlyPod(job)).state, 'accepted');
});

test('camera denied, then granted', async (t) => {
  const browser = await launchBrowser(camera.browserArgs);
  t.after(() => browser.close());
  const job = await atTheDoor({}, { browser, permissions: [] });
  const { page } = job;
  await sees(page, 'Camera access is off');
  assert.ok(await button(page, 'Take photo').isDisabled());
  await page.context().grantPermissions(['camera']);
  await takePhotos(page);
  await submitProof(page);
  assert.deepEqual((await onlyPod(job)).flags, ['no_location']);
});

test('two tabs share one draft, and submit it once', async () => {
  const job = await atTheDoor();
  await takePhotos(job.page);
  const other = await job.page.context().newPage();
  await other.goto(job.page.url());
  await field(other, 'Note (optional)').fill('In the porch');
  await eventually(async () =>
    assert.equal(await field(job.page, 'Note (optional)').inputValue(), 'In the porch'),
  );
  await submitProof(job.page);
  await sees(other, 'This task is completed');
  assert.equal((await onlyPod(job)).note, 'In the porch');
});

test('on a small phone, a failed task takes photos with the same camera, and messages show over it', async () => {
  const job = await startedTask(await suite.firm());
  const page = await suite.open(job.driver, {
    path: detailOf(job.task),
    viewport: { width: 320, height: 640 },
  });
  await button(page, 'Mark failed').click();
  await field(page, 'Reason').selectOption({ label: 'Customer absent' });
  const [add, cancel] = await Promise.all(
    ['Add photo', 'Cancel'].map((name) => button(page, name).boundingBox()),
  );
  assert.ok(add.y + add.height < cancel.y);
  await button(page, 'Add photo').click();
  await listening(page);
  await job.admin.post('/messages', { threadId: job.driver.id, text: 'Try the side door' });
  await sees(page.getByRole('dialog', { name: 'Camera' }), 'Try the side door');
  await takePhotos(page);
  await button(page, 'Mark task failed').click();
  await page.getByTestId('task-card').click();
  await button(page, 'Open photo 1').waitFor();
  assert.equal(await job.status(), 'failed');
});
