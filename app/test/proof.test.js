import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { lens } from 'expo-camera';
import { Directory, disk, File, Paths, resetDouble as wipeDisk } from 'expo-file-system';
import { manipulator } from 'expo-image-manipulator';
import { library } from 'expo-image-picker';
import { tray } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import sharp from 'sharp';
import { answerLines } from '../../domain/forms/wording';
import { doorstep, FLOUR, isInkOnWhite, startedTask } from '../../e2e/support/doorstep';
import { signOut } from '../services/auth.service';
import { currentAccount } from '../stores/session';
import { choose, touch, type } from './gestures';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';

const SCRIBBLE = [20, 60, 110, 170, 240].map((x, index) => [x, index % 2 ? 50 : 120]);

const button = (name) => screen.findByRole('button', { name, disabled: false });
const press = async (name) => fireEvent.press(await button(name));
// By count: printing an element at each failed try would starve the work that is awaited.
const gone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
const firstPhotoUploaded = () => screen.findAllByLabelText('Photo 1, uploaded');
const uploads = () => radio.requests.filter(({ path }) => path === '/media');

async function atTheDoor(fields) {
  const job = await startedTask(await newFirm(), fields);
  await launchApp(job.driver, 'TaskDetail', { taskId: job.task.id });
  await press('Complete');
  return job;
}

async function shoot(count, limit = 10) {
  await press('Take photo');
  await screen.findAllByText(`${count} of ${limit}`);
}

async function photographInForm(limit) {
  await press('Add photo');
  await shoot(1, limit);
  await press('Done');
}

async function restart() {
  await currentAccount().cache.save();
  await relaunchApp();
  disk.purgeCache();
}

async function layOutPad(width) {
  fireEvent(await screen.findByLabelText('Signature pad'), 'layout', { nativeEvent: { layout: { width } } });
  return screen.findByTestId('signature-canvas');
}

async function delivered({ pods }) {
  await waitFor(() => expect(currentAccount().queue.actions()).toEqual([]));
  const [pod, ...others] = await pods();
  expect(others).toEqual([]);
  await waitFor(() => expect(disk.documents()).toEqual([]));
  return pod;
}

afterAll(wipeDisk);

beforeEach(async () => {
  lens.picture = await doorstep().jpeg().toBuffer();
});

test('a signed proof goes from the camera to the server, comes back as a PDF, and leaves at sign-out', async () => {
  lens.picture = await doorstep().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const job = await atTheDoor({
    requiresSignature: true,
    stock: [FLOUR],
    steps: [{ text: 'Stack the sacks' }],
  });
  await press('Flash off');
  fireEvent.press(screen.getByRole('switch', { name: 'Torch' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Near' }));
  const camera = screen.getByTestId('camera').props;
  expect(camera).toMatchObject({ flash: 'auto', enableTorch: true });
  expect(camera.pictureSize).toBe({ android: '2560x1920' }[Platform.OS]);
  expect(screen.getByTestId('camera').props.zoom).toBeGreaterThan(0);
  await press('Flip camera');
  expect(screen.getByTestId('camera').props.facing).toBe('front');
  await shoot(1);
  await firstPhotoUploaded();
  await press('Done');

  const [part] = uploads()[0].body.getParts();
  expect(part).toMatchObject({
    fieldName: 'file',
    type: 'image/jpeg',
    name: expect.stringMatching(/\.jpg$/),
  });
  await waitFor(() => expect(disk.documents().map(({ uri }) => uri)).toEqual([part.uri]));
  expect(await sharp(new File(part.uri).path).metadata()).toMatchObject({ width: 1200, height: 1600 });
  expect(manipulator.held.size).toBe(0);

  fireEvent.press(screen.getByRole('checkbox', { name: 'Stack the sacks' }));
  await screen.findByText('All ticked.');
  await press(`One less ${FLOUR.description}`);
  fireEvent(await layOutPad(350), 'stroke', [[100, 100]]);
  await screen.findByText(/Say why the quantity differs.*a dot is not enough/);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Damaged' }));
  await press('Clear signature');
  fireEvent(screen.getByTestId('signature-canvas'), 'stroke', SCRIBBLE);
  await button('Clear signature');
  fireEvent.changeText(screen.getByLabelText('Signer’s name'), 'Zoë Frick');

  const rotated = await layOutPad(560);
  expect(rotated.props.groups[0].points.map(({ x }) => Math.round(x / 1.6))).toEqual(
    SCRIBBLE.map(([x]) => x),
  );

  await press('Submit proof');
  fireEvent(await screen.findByTestId('signature-ink'), 'load');
  await screen.findByText('Proof submitted');
  const pod = await delivered(job);
  expect(pod).toMatchObject({
    state: 'accepted',
    signerName: 'Zoë Frick',
    steps: [{ done: true }],
    delivered: [{ deliveredQty: 3, reason: 'Damaged' }],
    photos: [{ width: 1200, height: 1600, quality: null }],
  });
  expect(uploads().map(({ body }) => body.getParts()[0].type)).toEqual(['image/jpeg', 'image/png']);
  expect(await isInkOnWhite(job.admin, pod.signatureKey, globalThis.host.fetch)).toBe(true);

  await open('TaskDetail', { taskId: job.task.id });
  await press('Share customer’s PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(Buffer.from(await new File(shareAsync.mock.calls[0][0]).bytes()).toString('latin1', 0, 5)).toBe(
    '%PDF-',
  );

  const cached = () => new Directory(Paths.cache, 'fetched');
  await waitFor(() => expect(cached().list()).toHaveLength(3));
  await act(signOut);
  expect(cached().exists).toBe(false);
});

test('a photo outlives an app killed before it was shrunk, a purged cache and a second kill offline', async () => {
  const job = await atTheDoor();
  await setOnline(false);
  manipulator.paused = new Promise(() => {});
  await shoot(1);
  await waitFor(() => expect(manipulator.held.size).toBe(1));
  manipulator.paused = null;
  await restart();

  await press('Finish proof');
  await press('Submit proof');
  await screen.findByLabelText('Waiting to send');
  await relaunchApp();
  await screen.findByLabelText('Waiting to send');
  expect(screen.queryByText('Proof not submitted yet')).toBeNull();
  expect(disk.documents()).toHaveLength(1);

  await setOnline(true);
  expect(await delivered(job)).toMatchObject({ state: 'accepted', photos: [{ width: 1600 }] });
});

test('a retry sends only what is missing, and again what the server has cleared', async () => {
  const job = await atTheDoor();
  await shoot(1);
  await firstPhotoUploaded();
  await setOnline(false);
  lens.picture = await doorstep(800).jpeg().toBuffer();
  await shoot(2);
  await press('Done');
  await press('Submit proof');
  await screen.findByText('Proof submitted');

  let cleared = false;
  radio.intercept = (request, send) => {
    if (request.path === '/pods' && !cleared) {
      cleared = true;
      expect(uploads()).toHaveLength(2);
      const [key] = JSON.parse(request.body).photoKeys;
      const refusal = { code: 'media_missing', message: 'Gone', fields: { [key]: 'Gone' } };
      const headers = { 'x-dispatch-time': String(Date.now()) };
      return new globalThis.host.Response(JSON.stringify(refusal), { status: 409, headers });
    }
    return send();
  };
  await setOnline(true);
  expect((await delivered(job)).photos.map(({ width }) => width)).toEqual([1600, 800]);
  const [first, second, again, ...more] = uploads().map(({ body }) => body.getParts()[0].name);
  expect([again, more]).toEqual([first, []]);
  expect(second).not.toBe(first);
});

test('a spoilt file does not hold back the rest of the proof', async () => {
  const job = await atTheDoor();
  await setOnline(false);
  await shoot(1);
  await shoot(2);
  await press('Done');
  await press('Submit proof');
  await screen.findByText('Proof submitted');
  disk.documents()[0].write('not a picture');

  await setOnline(true);
  const { photos, note } = await delivered(job);
  expect(photos).toHaveLength(1);
  expect(note).toMatch(/1 of this proof’s photos could not be read/);
});

test('a proof whose required signature is lost still reaches the dispatcher, for review', async () => {
  const job = await atTheDoor({ requiresSignature: true });
  await setOnline(false);
  await shoot(1);
  await press('Done');
  fireEvent(await layOutPad(350), 'stroke', SCRIBBLE);
  await button('Clear signature');
  fireEvent.changeText(screen.getByLabelText('Signer’s name'), 'Zoë Frick');
  await press('Submit proof');
  fireEvent(await screen.findByTestId('signature-ink'), 'load');
  await screen.findByText('Proof submitted');
  disk
    .documents()
    .find(({ uri }) => uri.endsWith('.png'))
    .delete();

  await setOnline(true);
  await screen.findByText('Proof received, under review');
  expect(await delivered(job)).toMatchObject({
    reviewReason: 'signature_lost',
    signatureKey: null,
    signerName: 'Zoë Frick',
    photos: [{ width: 1600 }],
    note: expect.stringMatching(/^The signature could not be read/),
  });
});

test('a dark photo can be retaken, and a blurred one kept and captioned; an addition outlives a restart', async () => {
  const job = await atTheDoor();
  lens.picture = await doorstep().linear(0.1, 0).jpeg().toBuffer();
  await shoot(1);
  await screen.findByText('Photo 1 is too dark');
  await press('Retake');
  lens.picture = await doorstep().blur(14).jpeg().toBuffer();
  await shoot(1);
  await screen.findByText('Photo 1 looks blurred');
  await press('Keep');
  await press('Done');
  await press(/^Photo 1/);
  fireEvent.changeText(await screen.findByLabelText('Caption'), 'Behind the gate');
  await press('Close photo');
  await press('Submit proof');
  await screen.findByText('Proof submitted');

  const { photos, flags } = await delivered(job);
  expect(photos).toMatchObject([{ quality: 'blurred', caption: 'Behind the gate' }]);
  expect(flags).toContain('poor_photo');

  await open('TaskDetail', { taskId: job.task.id });
  await press('Add a photo or note');
  await press('Add');
  await screen.findByText('Write a note or take a photo.');
  await type('Note', 'A sharper one');
  await gone('Write a note or take a photo.');
  await photographInForm(1);
  await restart();
  await press('Finish');
  await press('Add');
  await gone('Add to the proof');
  expect((await delivered(job)).additions).toMatchObject([
    { note: 'A sharper one', photoKey: expect.any(String) },
  ]);
});

test('a request that was missed opens the camera from its notice, and the answer outlives kills offline', async () => {
  const ASKED = 'The office asks for another photo';
  const job = await atTheDoor();
  await shoot(1);
  await press('Done');
  await press('Submit proof');
  await screen.findByText('Proof submitted');
  const { id } = await delivered(job);
  await setOnline(false);
  const { photoRequest } = await job.admin.post(`/pods/${id}/photo-requests`, { note: 'The label' });
  await setOnline(true);
  await waitFor(() => expect(tray.shown.map(({ content }) => content.title)).toEqual([ASKED]));

  await setOnline(false);
  await restart();
  await button('Open camera');
  await act(async () => tray.tap(tray.shown[0]));
  await shoot(1, 1);
  await restart();
  await press('Open camera');
  await press('Send to the office');
  await screen.findByText('Added to the proof');
  await restart();
  await gone('Open camera');
  await setOnline(true);
  expect(await delivered(job)).toMatchObject({
    photoRequest: null,
    additions: [{ photoKey: expect.any(String), request: photoRequest }],
  });
  expect(screen.queryAllByText('Open camera').length).toBe(0);
});

test('on a phone the office photographs a paper note, finds it on the wall and checks it', async () => {
  const job = await startedTask(await newFirm(), { stock: [FLOUR] });
  await launchApp(job.admin, 'TaskDetail', { taskId: job.task.id });
  await press('Complete from paper');
  await photographInForm();
  library.picked = disk.writeToCache(await doorstep(400).jpeg().toBuffer(), 'jpg').uri;
  await press('Choose a file');
  await screen.findAllByLabelText('Photo 2, uploaded');
  await press(`One less ${FLOUR.description}`);
  await press('Complete task');
  await screen.findByText('The reason is required.');
  await type('Reason', 'Flat battery');
  await type(`Reason: ${FLOUR.description}`, 'Torn');
  await press('Complete task');
  await screen.findByText('Completed in the office');
  const pod = await delivered(job);
  expect([pod.photos.length, pod.flags]).toEqual([2, ['short_delivery', 'office_entry']]);

  await open('Proofs');
  await press(/Choose days$/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Last 7 days' }));
  await press('Entered by the office');
  await screen.findByText(/Reason: Flat battery/);
  await press('Check');
  await press('Close proof');
  await screen.findByText('1 proof · all checked');
  await waitFor(async () => expect((await job.pods())[0].checkedAt).not.toBeNull());
});

test('a full device says so and loses nothing', async () => {
  const job = await atTheDoor();
  await shoot(1);
  await firstPhotoUploaded();
  disk.full = true;
  await press('Take photo');
  await screen.findByText(/check that the device has free space/);
  await press('Done');

  const refusing = jest.spyOn(currentAccount().storage, 'set').mockRejectedValue(new Error('disk is full'));
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'In the porch');
  await screen.findByText(/This device is full/);
  await press('Submit proof');
  await screen.findByText('Not submitted');

  refusing.mockRestore();
  await press('Submit proof');
  await screen.findByText('Proof submitted');
  expect(await delivered(job)).toMatchObject({ note: 'In the porch', photos: [{ width: 1600 }] });
});

test('a denied or busy camera says why, and recovers on return from Settings', async () => {
  Object.assign(lens, { granted: false, busy: true });
  const listening = jest.spyOn(AppState, 'addEventListener');
  const comeBack = () => act(() => listening.mock.lastCall[1]('active'));
  await atTheDoor();
  await screen.findByText('Camera access is off');
  await press('Close camera');
  await waitFor(() => expect(screen.queryAllByLabelText('Take photo').length).toBe(0));
  await screen.findByText(/cannot be submitted without one. Allow the camera/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Add photo');
  await button('Try again');
  lens.granted = true;
  await comeBack();
  await screen.findByText('The camera will not start');
  lens.busy = false;
  await press('Try again');
  await shoot(1);
  await firstPhotoUploaded();
});

test('a draft outlives its task, and goes to review', async () => {
  const job = await atTheDoor();
  await shoot(1);
  await press('Done');
  await job.admin.act(job.task, 'reassign', { assigneeId: (await job.firm.addDriver('Bea')).id });
  await screen.findByText(/It is no longer assigned to you/);
  await press('Submit proof');
  await screen.findByText('Proof received, under review');
  const pod = await delivered(job);
  expect(pod).toMatchObject({ state: 'review', reviewReason: 'reassigned' });

  await job.admin.post(`/pods/${pod.id}/review`, { decision: 'set_aside' });
  await screen.findByText('Proof set aside by the dispatcher');
  await relaunchApp();
  await screen.findByText('Proof set aside by the dispatcher');
  await press('Dismiss');
  await gone('Proof set aside by the dispatcher');
});

const wordsOf = (pod) =>
  answerLines(pod).map(({ text, remark }) => [text, remark].filter(Boolean).join(' · '));

test('answers and named shots outlive an edit of the form, a kill and a reassignment, all offline', async () => {
  const firm = await newFirm();
  const chilled = (await firm.admin.get('/forms')).items[1];
  const job = await startedTask(firm, { formId: chilled.id });
  await launchApp(job.driver, 'ProofCapture', { taskId: job.task.id });
  await screen.findByText('Goods at handover, 1 of 2');
  await setOnline(false);
  await press('Take photo');
  await screen.findByText('Thermometer, 2 of 2');
  await press('Skip');
  await press('Done');
  await type('Temperature', '1,5');
  await press('Plus or minus: Temperature');
  await screen.findByText(/^Should be 0 to 5 °C/);
  await press('Scan: Batch code');
  await screen.findByText('Point at a barcode or QR code');
  lens.show('LOT-0042');
  await screen.findByText('Answer 1 more question');

  const fields = [{ kind: 'text', label: 'Gate code', required: true }];
  await job.admin.patch(`/forms/${chilled.id}`, { fields });
  await job.admin.patch(`/tasks/${job.task.id}`, { version: job.task.version, latestForm: true });
  await job.admin.act(job.task, 'reassign', { assigneeId: (await firm.addDriver('Bea')).id });
  await restart();
  await press('Finish proof');
  await screen.findByDisplayValue('-1,5');
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));
  await press('Submit proof');
  await screen.findByText('Proof submitted');

  await setOnline(true);
  const pod = await delivered(job);
  expect([pod.reviewReason, pod.flags[0]]).toEqual(['reassigned', 'out_of_range']);
  expect(wordsOf(pod)).toEqual([
    'Photo 1',
    'Not answered',
    '-1.5 °C · Should be 0 to 5 °C',
    'No',
    'LOT-0042 · Scanned',
  ]);
});

test('moving to the task’s new form drops no answer, and a lost shot holds nothing back', async () => {
  const firm = await newFirm();
  const form = (fields) =>
    firm.admin.post('/forms', {
      name: 'Door',
      fields: Object.entries(fields).map(([label, kind]) => ({ label, kind, required: true })),
    });
  const job = await startedTask(firm, {
    formId: (await form({ Porch: 'photo', Weight: 'number', Gate: 'text' })).id,
  });
  await launchApp(job.driver, 'ProofCapture', { taskId: job.task.id });
  await shoot(1);
  await press('Done');
  await type('Weight', '7');
  await type('Gate', 'x'.repeat(2000));
  const formId = (await form({ Weight: 'number', Label: 'photo' })).id;
  await job.admin.patch(`/tasks/${job.task.id}`, { version: job.task.version, formId });
  await screen.findByText('The office changed the form');
  expect(screen.queryByText('Use the new form')).toBeNull();
  await type('Gate', 'Code 1234');
  await press('Use the new form');
  await screen.findByLabelText('Photo 1, uploaded');
  await setOnline(false);
  await press('Photograph: Label, Required');
  await shoot(2);
  await press('Done');
  await press('Submit proof');
  await screen.findByText('Proof submitted');
  const { file } = currentAccount().queue.actions()[0].payload.photos[1];
  disk
    .documents()
    .find(({ uri }) => uri.endsWith(file))
    .delete();

  await setOnline(true);
  const pod = await delivered(job);
  expect(pod).toMatchObject({
    reviewReason: 'photo_lost',
    photos: [{ caption: 'Porch' }],
    note: expect.stringMatching(/^Gate: Code 1234/),
  });
  expect(wordsOf(pod)).toEqual(['7', 'No photo · Lost on the driver’s device']);
});

test('an admin builds a form on a phone, tries it, and is told of another admin’s edit', async () => {
  const { admin } = await newFirm();
  const { id, fields } = await admin.post('/forms', {
    name: 'Door',
    fields: [{ kind: 'tick', label: 'Rang' }],
  });
  await launchApp(admin, 'FormEditor', { formId: id });
  await press('Number');
  await type('Question 2 number', 'Weight');
  await type('Question 2 highest', '1,500');
  await press('Save form');
  await screen.findByText(/^For thousands, leave out the separator/);
  await type('Question 2 highest', '1500');
  await press('Move question 2 up');
  fireEvent.press(screen.getByRole('radio', { name: 'Preview' }));
  await type('Weight', '1600');
  await screen.findByText(/^Should be at most 1500/);

  await admin.patch(`/forms/${id}`, { name: 'Theirs' });
  await press('Save form');
  await screen.findByText(/changed after you opened it/);
  await press('Save form');
  await screen.findByText('“Door” is saved.');
  expect((await admin.get('/forms')).items.at(-1).fields).toMatchObject([
    { label: 'Weight', max: 1500 },
    ...fields,
  ]);
});

test('the Fail form outlives a restart, and is sent once though the app dies as it is queued', async () => {
  const job = await startedTask(await newFirm());
  await launchApp(job.driver, 'TaskDetail', { taskId: job.task.id });
  await press('Mark failed');
  await setOnline(false);
  await choose('Reason', 'damaged');
  await screen.findByText('The office asks for a photo');
  await type('Note (optional)', 'Split sack');
  await photographInForm();
  await restart();

  await press('Finish');
  jest.spyOn(currentAccount().storage, 'remove').mockResolvedValue();
  await press('Mark task failed');
  await screen.findByText(/goes when you are back online/);
  await restart();
  await setOnline(true);
  await waitFor(() => expect(disk.documents()).toEqual([]));
  expect(screen.queryByText(/Not marked failed/)).toBeNull();
  expect(await job.admin.get(`/tasks/${job.task.id}`)).toMatchObject({
    failReason: 'damaged',
    reasonNote: 'Split sack',
    failPhotoKeys: [expect.any(String)],
  });
});

test('an admin puts a logo on receipts, and shares a failed attempt as a PDF, a ZIP and a report', async () => {
  const { admin, driver, task } = await startedTask(await newFirm(), {
    reference: 'SO/7',
    customerName: 'Café 王',
  });
  await driver.act(task, 'fail', { reason: 'refused' });
  await launchApp(admin, 'Admin', { section: 'receipts' });
  library.picked = disk.writeToCache(await doorstep(64).png().toBuffer(), 'png').uri;
  await press(/Add a logo/);
  await screen.findByLabelText('Your logo');

  async function shared(title) {
    shareAsync.mockClear();
    await press(title);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const file = new File(shareAsync.mock.calls[0][0]);
    return `${file.name}: ${Buffer.from(await file.bytes()).toString('latin1', 0, 2)}`;
  }
  await open('TaskDetail', { taskId: task.id });
  expect(await shared('Full record')).toMatch(/^[\d-]{10} SO-7 Café 王 \(failed\) full record\.pdf: %P$/);

  await press('All as ZIP');
  await screen.findByText(/^1 receipt with photos/);
  disk.full = true;
  await press('Share ZIP');
  await screen.findByText(/The download stopped/);
  disk.full = false;
  expect(await shared('Share ZIP')).toMatch(/^Proofs [\d-]{10}\.zip: PK$/);

  await open('Reports');
  fireEvent.press(await screen.findByRole('radio', { name: 'Tasks' }));
  await press('Share');
  expect(await shared('Share file')).toMatch(/^Tasks [\d-]{10} to [\d-]{10}\.xlsx: PK$/);
  await press(/^Failed, \d/);
  await button('Remove Failed');
});

test('a reason that requires a photo waits for one, or for the driver’s word that none can be taken', async () => {
  const job = await startedTask(await newFirm());
  await job.admin.patch('/org', { failPhotoRules: { refused: 'require' } });
  await launchApp(job.driver, 'TaskDetail', { taskId: job.task.id });
  await press('Mark failed');
  await choose('Reason', 'refused');
  const cannot = await screen.findByRole('checkbox', { name: 'I cannot take a photo' });
  expect(screen.getByRole('button', { name: 'Mark task failed' })).toBeDisabled();
  fireEvent.press(cannot);
  await press('Mark task failed');
  await waitFor(async () =>
    expect((await job.admin.get(`/tasks/${job.task.id}`)).failFlags).toEqual(['photo_missing']),
  );
});

test('a Fail form whose task is taken away goes to the office, and the driver hears the decision', async () => {
  const job = await startedTask(await newFirm());
  await launchApp(job.driver, 'TaskDetail', { taskId: job.task.id });
  await press('Mark failed');
  await photographInForm();
  await job.admin.act(job.task, 'reassign', { assigneeId: (await job.firm.addDriver('Bea')).id });
  await press('Back to tasks');
  await press('Finish');
  await choose('Reason', 'refused');
  await press('Send report');
  await screen.findByText('Sent to the office for review');
  await waitFor(() => expect(disk.documents()).toEqual([]));
  const [record] = (await job.admin.get(`/tasks/${job.task.id}`)).lateRecords;
  expect(record).toMatchObject({ reason: 'refused', photoKeys: [expect.any(String)] });
  await job.admin.post(`/tasks/${job.task.id}/late-records/${record.id}/review`, { decision: 'accept' });
  await screen.findByText('Accepted by the office');
});

test('a new visit never inherits the proof that an earlier one began', async () => {
  const job = await atTheDoor();
  async function visitAgain() {
    await open('MyTasks');
    await job.admin.act(job.task, 'reassign', { assigneeId: job.driver.id });
    await open('TaskDetail', { taskId: job.task.id });
    for (const name of ['Accept', 'Start', 'Complete']) await press(name);
  }
  await shoot(1);
  await press('Done');
  await press('Back');
  await press('Mark failed');
  await screen.findByText(/This discards the proof that you began/);
  await choose('Reason', 'refused');
  await press('Mark task failed');
  await waitFor(async () => expect([await job.status(), disk.documents()]).toEqual(['failed', []]));
  await screen.findByText('Marked failed');

  await visitAgain();
  await shoot(1);
  await press('Done');
  await visitAgain();
  await press('Start a fresh proof');
  await press('Discard');
  await shoot(1);
  await press('Done');
  await press('Submit proof');
  await screen.findByText('Proof submitted');
  expect(await delivered(job)).toMatchObject({ state: 'accepted', attempt: 3, photos: [{}] });
});

test('the driver checks an edit to the stock, and the proof keeps who signed, when and for how many', async () => {
  const job = await atTheDoor({ stock: [FLOUR] });
  const { id, version } = job.task;
  await shoot(1);
  await touch('Done', { timestamp: 0 });
  await touch('Submit proof', { timestamp: 200 });
  await job.admin.patch(`/tasks/${id}`, { version, stock: [{ ...FLOUR, expectedQty: 6 }] });
  await screen.findByText(`${FLOUR.description}: 6 expected, was 4`);
  await screen.findByText('Check what the office changed');
  await press('I have checked');

  await press('Add a signature');
  fireEvent(await layOutPad(350), 'stroke', SCRIBBLE);
  await screen.findByText("Type the signer's name");
  await type('Signer’s name', 'Zoë Frick');
  await type(`Delivered: ${FLOUR.description}`, '1.5');
  // Beside the field, and in place of "Ready to submit".
  await waitFor(() => expect(screen.getAllByText('Whole numbers only')).toHaveLength(2));
  await type(`Delivered: ${FLOUR.description}`, '٥');
  await type(`Reason: ${FLOUR.description}`, 'Torn');
  await screen.findByText(/A quantity changed after signing/);
  fireEvent(screen.getByTestId('signature-canvas'), 'stroke', [[100, 100]]);
  await press('Add photo');
  await shoot(2);
  await press('Done');
  await press('Submit proof');
  fireEvent(await screen.findByTestId('signature-ink'), 'load');
  await screen.findByText('Proof submitted');

  const pod = await delivered(job);
  expect(pod).toMatchObject({ state: 'accepted', delivered: [{ signedQty: 6, deliveredQty: 5 }] });
  expect(pod.photos.map(({ takenAt }) => takenAt > pod.signedAt)).toEqual([false, true]);
  await open('TaskDetail', { taskId: id });
  await screen.findByText(`${FLOUR.description}: signed for 6, then changed to 5`);
});
