import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { disk } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NOON_ZONE } from '../../e2e/support/clock';
import { DEPOT, north } from '../../e2e/support/firm';
import { sendRound } from '../../e2e/support/roundOfShops';
import SearchedChoice from '../components/forms/SearchedChoice';
import { choose, press, type } from './gestures';
import { launchApp, newFirm, open, radio, relaunchApp, setOnline } from './harness';

const allTasks = async (firm) => (await firm.admin.get('/tasks')).items;
const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();

function loseRepliesTo(path) {
  radio.intercept = async (request, send) => {
    const response = await send();
    if (request.method === 'POST' && path.test(request.path)) throw new Error('The reply was lost');
    return response;
  };
}

test('a save whose reply is lost keeps the form, and saving it changed makes one task', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const other = await firm.addDriver('Bea Lane');
  await launchApp(firm.admin, 'TaskEditor');
  await type('Title', 'Deliver flour');
  await type('Customer', 'Harbour Bakery');
  await type('Address', '43.7384, 7.4246');
  await type('Address', '12 Quay Street');
  await press('Keep the pin where it is');
  await choose('Window start', new Date('2058-01-07T09:00:00Z'));
  await choose('Window end', new Date('2058-01-07T08:00:00Z'));
  await choose('Driver', driver.id);
  await press('Save and assign');
  await screen.findByText('The window cannot end before it starts.');

  await choose('Window end', new Date('2058-01-07T09:00:00Z'));
  loseRepliesTo(/^\/tasks$/);
  await press('Save and assign');
  await screen.findByText(/Cannot reach the server/);
  radio.intercept = null;
  await driver.act((await allTasks(firm))[0], 'accept');
  await type('Customer', 'Quay Bakery');
  await choose('Driver', other.id);
  await press('Save and assign');
  await screen.findByText('“Deliver flour” is saved.');
  expect(await allTasks(firm)).toMatchObject([
    { address: '12 Quay Street', lat: 43.7384, customerName: 'Quay Bakery', assigneeId: other.id },
  ]);
});

test('editing a live task keeps what its driver did meanwhile, and a duplicate starts afresh', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id, steps: [{ text: 'Ring' }, { text: 'Park' }] });
  const { tasks } = await launchApp(firm.admin, 'TaskDetail', { taskId: task.id });
  await press('Edit');
  await type('Step 1', 'Ring twice');

  await driver.act(task, 'accept');
  await driver.put(`/tasks/${task.id}/steps/${task.steps[1].id}`, { done: true });
  await driver.post(`/tasks/${task.id}/costs`, { label: 'Toll', amountMinor: 300, currency: 'EUR' });
  await screen.findByText('Added by Alex Wheeler: Toll, 3.00 EUR');
  await press('Save changes');
  await screen.findByText('1. Ring twice');
  expect(tasks.find(task.id)).toMatchObject({
    steps: [{ done: false }, { done: true }],
    costs: [{ label: 'Toll' }],
  });

  await press('Duplicate');
  await type('Address', '14 Quay Street');
  await press('Save draft');
  await screen.findByText(/The pin is still at “12 Quay Street”/);
  await press('Keep the pin where it is');
  await press('Save draft');
  await waitFor(async () => expect(await allTasks(firm)).toHaveLength(2));
  const copy = (await allTasks(firm)).find(({ id }) => id !== task.id);
  expect(copy).toMatchObject({
    status: 'draft',
    steps: [{ text: 'Ring twice' }, { done: false }],
    costs: [],
  });
});

test('a task is reassigned to a group, then withdrawn, and an edit of it is discarded only after a question', async () => {
  const firm = await newFirm();
  const [driver, group] = await Promise.all([firm.addDriver(), firm.addGroup()]);
  const task = await firm.addTask({ assigneeId: driver.id });
  await launchApp(firm.admin, 'TaskDetail', { taskId: task.id });

  await press('Reassign');
  await press('Offer to a group', 'radio');
  await choose('Group', group.id);
  await screen.findByText(/This group has no drivers yet/);
  await press('Reassign task');
  await screen.findByText('Offered to');

  await press('Withdraw');
  await type('Note (optional)', 'Ordered twice');
  await press('Withdraw task');
  await screen.findByRole('button', { name: 'Send out' });
  await screen.findByText('Ordered twice');

  await press('Edit');
  await type('Title', 'Not worth keeping');
  await press('Back');
  await press('Discard');
  await screen.findByRole('button', { name: 'Send out' });
  expect(await allTasks(firm)).toMatchObject([{ title: 'Deliver flour', status: 'draft' }]);
});

test('a task keeps its form as it was until the dispatcher asks for the edited one, or for none', async () => {
  const firm = await newFirm();
  const { admin } = firm;
  const [{ id: formId }] = (await admin.get('/forms')).items;
  const { id: taskId } = await firm.addTask({ formId });
  await admin.patch(`/forms/${formId}`, { name: 'Doorstep' });
  const saved = (form) =>
    waitFor(async () => expect(await admin.get(`/tasks/${taskId}`)).toMatchObject({ form }));
  await launchApp(admin, 'TaskEditor', { taskId });
  await press(/^Use the form as it is now/, 'checkbox');
  await press('Save draft');
  await screen.findByText(/is saved/);
  await saved({ name: 'Doorstep' });

  await open('TaskEditor', { taskId });
  await choose('Form', '');
  await press('Save draft');
  await saved(null);
});

test('an expired task gets a new window as it is sent out again', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const longAgo = '2020-01-06T09:00:00Z';
  const task = await firm.addTask({ assigneeId: driver.id, windowStart: longAgo, windowEnd: longAgo });
  await launchApp(firm.admin, 'TaskDetail', { taskId: task.id });
  await press('Reassign');
  await screen.findByText(/needs a new one/);
  await type('Note (optional)', 'Second try');
  await press('Close');
  await press('Keep editing');
  await choose('Driver', driver.id);
  await press('Reassign task');
  await screen.findByText('“Deliver flour” is assigned to Alex Wheeler.');
  await screen.findByText('Reassigned to Alex Wheeler');
  expect(await allTasks(firm)).toMatchObject([{ status: 'assigned', attempt: 2 }]);
});

test('a window that ended less than a day ago is shown, a new one is offered, and the note is on the task', async () => {
  const firm = await newFirm();
  const driver = await firm.addDriver();
  const ended = new Date(Date.now() - 23.5 * 3_600_000).toISOString();
  const task = await firm.addTask({ assigneeId: driver.id, windowStart: ended, windowEnd: ended });
  await launchApp(firm.admin, 'TaskDetail', { taskId: task.id });
  await press('Reassign');
  await screen.findByText(/^Time window: /);
  await press(/give it a new one/, 'checkbox');
  await screen.findByText(/Unless it is started, it expires/);
  await press(/give it a new one/, 'checkbox');
  await choose('Window end', new Date('2058-01-07T17:00:00Z'));
  await choose('Window start', new Date('2058-01-07T09:00:00Z'));
  await choose('Driver', driver.id);
  await type('Note (optional)', 'Ring first');
  await press('Reassign task');
  await screen.findByText('Dispatcher’s note');
  expect(await allTasks(firm)).toMatchObject([
    { windowEnd: '2058-01-07T17:00:00.000Z', dispatchNote: 'Ring first' },
  ]);
});

test('two dispatchers who edit the same lists both keep their work', async () => {
  const firm = await newFirm();
  const task = await firm.addTask({ steps: [{ text: 'Ring' }, { text: 'Park' }, { text: 'Wave' }] });
  await launchApp(firm.admin, 'TaskEditor', { taskId: task.id });
  await type('Step 1', 'Ring twice');
  await press('Remove step 3');
  await press('Add item');
  await type('Item 1 sku', 'MINE');
  await type('Item 1 quantity', '1.000');
  await press('Save draft');
  await screen.findByText(/Did you mean 1000\?/);
  await type('Item 1 quantity', '١٠٠٠');

  await firm.admin.patch(`/tasks/${task.id}`, {
    version: task.version,
    steps: [{ text: 'Phone ahead' }, task.steps[0], task.steps[2]],
    stock: [{ sku: 'THEIRS', description: '', expectedQty: 2 }],
  });
  await press('Save draft');
  await screen.findByText(/Someone changed this task meanwhile/);
  await screen.findByDisplayValue('THEIRS');
  await press('Save draft');
  await screen.findByText('“Deliver flour” is saved.');
  expect(await allTasks(firm)).toMatchObject([
    {
      steps: [{ text: 'Phone ahead' }, { id: task.steps[0].id, text: 'Ring twice' }],
      stock: [{ sku: 'THEIRS' }, { sku: 'MINE', expectedQty: 1000 }],
    },
  ]);
});

test('Enter after adding a flat keeps the pin, and another address after moving the pin is questioned', async () => {
  const firm = await newFirm();
  const task = await firm.addTask({ address: '9 Nowhere Row, Vaduz', lat: 47.1, lng: 9.5 });
  await firm.addTask({ address: task.address, lat: 47.11, lng: 9.51 });
  await launchApp(firm.admin, 'TaskEditor', { taskId: task.id });
  await type('Address', '9 Nowhere Row, Vaduz, Flat 2');
  await screen.findByText('9 Nowhere Row, Vaduz, Flat 2');
  fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  await screen.findByDisplayValue('47.10000, 9.50000');

  await type('Coordinates', '47.1001, 9.5001');
  await type('Address', '3 Other Street, Balzers');
  await press('Save draft');
  await screen.findByText(/The pin is still at “9 Nowhere Row, Vaduz, Flat 2”/);
});

test('in a large fleet the driver is found by typing', async () => {
  const firm = await newFirm();
  const invite = (displayName, index) =>
    firm.admin.post('/users', { displayName, role: 'driver', email: `${index}@${firm.admin.orgId}.example` });
  const [jose] = await Promise.all(['José Núñez', ...Array(50).fill('Other Driver')].map(invite));
  const task = await firm.addTask();
  await launchApp(firm.admin, 'TaskDetail', { taskId: task.id });
  await press('Send out');
  fireEvent.changeText(await screen.findByPlaceholderText('Type a name'), 'nunez jo');
  fireEvent(screen.getByPlaceholderText('Type a name'), 'submitEditing');
  fireEvent.press(await screen.findByRole('checkbox', { checked: true, name: 'José Núñez' }));
  await press('Send out task');
  await screen.findByText('“Deliver flour” is assigned to José Núñez.');
  expect(await allTasks(firm)).toMatchObject([{ assigneeId: jose.user.id }]);
});

test('matches say how sure they are, and picking one mends a slip and loses no other word', async () => {
  const firm = await newFirm();
  await firm.addTask({ address: '12 Quince Street, Galway', lat: 53.27, lng: -9.05 });
  await launchApp(firm.admin, 'TaskEditor');
  await type('Address', 'https://maps.app.goo.gl/abc');
  await screen.findByText(/If it is a short link/);
  await type('Address', 'geo:0,0?q=12+Quince+St');
  await screen.findByText('Exact match');
  await type('Address', 'Flat 3, 12 Qiunce Street, rear');
  await press('Flat 3, 12 Quince Street, Galway, Possible match');
  await screen.findByDisplayValue('Flat 3, 12 Quince Street, rear, Galway');
  await screen.findByDisplayValue('53.27000, -9.05000');
});

test('in a list that is long enough to search, a tap on the chosen name keeps it', async () => {
  const onChange = jest.fn();
  render(
    <SearchedChoice
      label="Driver"
      options={[{ value: 'ann', label: 'Ann' }]}
      value="ann"
      onChange={onChange}
    />,
  );
  await press('Ann', 'checkbox');
  await press('Clear Driver');
  expect(onChange.mock.calls).toEqual([['ann'], [null]]);
});

test('a day is planned, outlives a restart and a lost reply, and is sent once with what changed reported', async () => {
  const firm = await newFirm({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone });
  const { admin } = firm;
  const [ann, bob] = await Promise.all(['Ann', 'Bob', 'Cy'].map((name) => firm.addDriver(name)));
  const day = '2058-01-07';
  const at = (clock) => new Date(`${day}T${clock}`);
  const add = (title, km, load = 1) =>
    firm.addTask({ title, load, ...north(DEPOT, km), windowStart: at('06:00'), windowEnd: at('20:00') });
  const [bakery, chemist, dairy, florist] = await Promise.all(
    Object.entries({ Bakery: 2, Chemist: 3, Dairy: -2, Florist: -3 }).map((shop) => add(...shop)),
  );
  await add('Piano', 1, 50);
  await admin.patch(`/vehicles/${bob.vehicleId}`, { capacity: 2 });
  const rounds = async () => (await admin.get('/rounds')).items;
  await launchApp(admin, 'Plan', { day });

  await press('Set the depot');
  await type('Address', '1 Depot Lane');
  await type('Coordinates', `${DEPOT.lat}, ${DEPOT.lng}`);
  await press('Save');
  await waitFor(() => expect(screen.queryByText('No depot is set')).toBeNull());
  await press('Tick Cy', 'checkbox');
  await press(/^Ann/);
  await choose('Sets out', at('09:30'));
  await type('Capacity', 'two');
  await press('Use for this plan');
  await screen.findByText(/^Capacity must/);
  await type('Capacity', '2');
  await press('Use for this plan');
  await screen.findByText('09:30–17:00 · Capacity 2');
  await screen.findByText('5 tasks for 2 drivers');
  await press('Plan rounds');
  await screen.findByText('No van has room for it.');
  expect(JSON.parse(radio.requests.find(({ path }) => path === '/plans').body).balance).toBe(true);

  await relaunchApp();
  await open('Plan', { day });
  await screen.findByText('4 of 5');
  await screen.findByText(/^09:30–\d\d:\d\d · 2 stops · .* · Load 2 of 2$/);
  await press('Map and timeline', 'radio');
  expect(await screen.findAllByRole('button', { name: /^Stop [12], / })).toHaveLength(4);
  await press('List', 'radio');
  await admin.act(chemist, 'withdraw');
  await admin.patch(`/tasks/${dairy.id}`, { version: dairy.version, title: 'Creamery' });
  await screen.findByText(/^1 task has been given out or withdrawn since/);
  expect(await rounds()).toEqual([]);

  loseRepliesTo(/apply$/);
  await press('Apply and send');
  await screen.findByText('No connection');
  radio.intercept = null;
  await relaunchApp();
  await open('Plan', { day });
  await screen.findByText('2 rounds sent');
  within(await screen.findByRole('button', { name: /^Chemist/ })).getByText('It was withdrawn.');
  within(screen.getByRole('button', { name: /^Creamery/ })).getByText(/does not affect its round/);
  const sent = await rounds();
  expect(sent.map(({ driverId }) => driverId)).toEqual([bob.id, ann.id]);
  const assigned = (await allTasks(firm)).filter(
    ({ status, attempt }) => status === 'assigned' && attempt === 1,
  );
  expect(assigned.map(({ id }) => id).sort()).toEqual([bakery.id, dairy.id, florist.id].sort());

  await press('Done');
  await press('More');
  await press('Plan');
  await screen.findByText('1 task for 2 drivers');
  await press(/^09:30–17:00 · From \d\d:\d\d · Capacity 2$/);
  await type('Capacity', '');
  await press('Use for this plan');
  await screen.findByText(/^09:30–17:00 · From \d\d:\d\d$/);
  await press('Plan rounds');
  await press('Apply as drafts');
  await screen.findByRole('button', { name: 'More' });
  expect(await rounds()).toMatchObject([...sent, { driverId: ann.id, state: 'draft', load: 50 }]);
});

test('a long search shows its progress, and Stop keeps the best so far', async () => {
  const firm = await newFirm({ timeZone: 'UTC' });
  await Promise.all([firm.addDriver('Ann'), firm.addDriver('Bob')]);
  const window = { windowStart: '2058-01-07T06:00Z', windowEnd: '2058-01-07T20:00Z', serviceMinutes: 1 };
  await Promise.all(
    Array.from({ length: 120 }, (_, at) => firm.addTask({ ...window, ...north(DEPOT, at / 20) })),
  );
  const { storage } = await launchApp(firm.admin);
  const { date, taskIds, drivers } = await firm.admin.get('/plans/setup?date=2058-01-07');
  const { id } = await firm.admin.post('/plans', { taskIds, drivers, seconds: 1800 });
  await storage.set('plan', { date, id });
  await open('Plan', { day: date });
  await screen.findByRole('progressbar', { name: 'Finding shorter rounds' });
  await press('Stop');
  await screen.findByText('120 of 120');
});

test('Best order is undone, and a suggestion says whom it makes late and takes its place in the round', async () => {
  const firm = await newFirm({ timeZone: NOON_ZONE });
  const { admin } = firm;
  const ann = await firm.addDriver('Ann');
  const add = (customerName, km, fields) => firm.addTask({ customerName, ...north(DEPOT, km), ...fields });
  const [bakery, chemist, dairy] = await Promise.all([
    add('Bakery', 1, { windowEnd: inHours(0.5) }),
    add('Chemist', 5, { windowEnd: inHours(9) }),
    add('Dairy', 6, { windowEnd: inHours(9) }),
  ]);
  const { id: roundId } = await sendRound(admin, ann, [dairy, bakery, chemist]);
  const stored = () => admin.get(`/rounds/${roundId}`);
  const order = async () => (await stored()).stops.map(({ taskId }) => taskId);
  await launchApp(admin, 'Round', { roundId });
  await press('Best order');
  await screen.findByText(/\d+ min less driving\.$/);
  expect((await order())[0]).toBe(bakery.id);
  await press('Best order');
  await screen.findByText('No better order was found.');
  await press('Undo');
  await waitFor(async () => expect(await order()).toEqual([dairy.id, bakery.id, chemist.id]));

  const arrange = async (...tasks) =>
    admin.patch(`/rounds/${roundId}`, {
      version: (await stored()).version,
      taskIds: tasks.map(({ id }) => id),
    });
  await arrange(bakery, dairy, chemist);
  const { version } = await admin.get(`/tasks/${chemist.id}`);
  await admin.patch(`/tasks/${chemist.id}`, { version, windowStart: inHours(2), windowEnd: inHours(2.2) });
  const urgent = await add('Grocer', 2, { windowEnd: inHours(0.6), serviceMinutes: 150 });
  await open('TaskDetail', { taskId: urgent.id });
  await press('Send out');
  await press(/^Makes late: Chemist \(\d+ min\)\.$/, 'radio');
  await arrange(bakery, chemist, dairy);
  await press('Send out task');
  await screen.findByText(/Choose again from the new suggestions/);
  await press(/^Adds 0 min of driving · stop 2 · /, 'radio');
  loseRepliesTo(/place$/);
  await press('Send out task');
  await screen.findByText(/Cannot reach the server/);
  radio.intercept = null;
  await press('Reassign task');
  await screen.findByText('“Deliver flour” is assigned to Ann.');
  expect(await order()).toEqual([bakery.id, urgent.id, chemist.id, dairy.id]);
  expect(await admin.get(`/tasks/${urgent.id}`)).toMatchObject({ attempt: 1 });
});

describe('importing orders', () => {
  test('a file is asked about, mended, imported once through lost replies, sent and undone', async () => {
    const firm = await newFirm();
    await firm.addDriver('Alex Wheeler');
    const lines = [
      'Klient;Gdzie;Kiedy;Godziny;Kto',
      'Bakery;43.7384, 7.4246;3/9/2090;9-12;Alex',
      'Chemist;43.7385, 7.4247;;9-12;Zoltan',
      'Dairy;43.7386, 7.4248;;soonish;',
    ];
    disk.picked = disk.writeToCache(lines.join('\n'), 'csv');
    await launchApp(firm.admin);
    await press(/Choose a day/);
    await choose('Day', new Date(2090, 8, 5));
    await press('Show this day');
    await press('More');
    await press('Import');
    loseRepliesTo(/^\/imports$/);
    await press('Choose a file');
    await waitFor(async () => expect((await firm.admin.get('/imports')).items).toHaveLength(1));
    radio.intercept = null;

    await screen.findByText('Which column holds the address, or the coordinates?');
    await screen.findByText('Bakery · Chemist · Dairy');
    const fields = {
      Klient: 'customerName',
      Gdzie: 'coordinates',
      Kiedy: 'date',
      Godziny: 'window',
      Kto: 'driver',
    };
    for (const [header, field] of Object.entries(fields)) await choose(`${header} holds`, field);
    await press('Use these columns');
    await press(/day first/);
    await screen.findByText(/^2 orders have no date, so they are for 5 Sep 2090/);
    await press('Confirm line 3');
    await screen.findByText('2 ready');
    loseRepliesTo(/commit$/);
    await press('Import 2 orders');
    await screen.findByText('Imported: 2 new tasks');
    radio.intercept = null;
    await press('More');
    await press('Share 1 row to mend');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/mend\.csv$/)));

    await press(/^Dairy/);
    await type('Window', '14-16');
    await setOnline(false);
    await press('Save');
    await screen.findAllByText(/Cannot reach the server/);
    await setOnline(true);
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Window')).toBeNull());
    await press('Import 1 more order');
    await screen.findByText('Imported: 3 new tasks');
    expect((await firm.admin.get('/imports')).items).toHaveLength(1);
    await press('More');
    await press('Send 1 round');
    await press('Send 1 round');
    await screen.findByText('1 round sent');
    expect(
      (await allTasks(firm)).map(({ title, status, windowStart }) => [title, status, windowStart]),
    ).toEqual([
      ['Bakery', 'assigned', '2090-09-03T09:00:00.000Z'],
      ['Chemist', 'draft', '2090-09-05T09:00:00.000Z'],
      ['Dairy', 'draft', '2090-09-05T14:00:00.000Z'],
    ]);

    await press('More');
    await press('Undo import');
    await press('Undo import');
    await screen.findByText('3 tasks withdrawn');
  });

  test('a shop’s rows wait under Needs action, and two dispatchers mend them at once', async () => {
    const { admin, addDispatcher } = await newFirm();
    const rows = [
      ['Reference', 'Coordinates', 'Window'],
      ...['9-12', 'soonish', 'whenever-ish'].map((window, at) => [`A${at + 1}`, '43.7384, 7.4246', window]),
    ];
    await launchApp(await addDispatcher());
    const { id } = await admin.post('/imports', { name: 'Web shop', rows, date: '2090-09-05' });
    await screen.findByLabelText('Needs action, 1');
    await press(/Web shop: 2 wrong, 1 ready to import/);

    await press(/^Order A2/);
    await type('Window', '10-11');
    await admin.patch(`/imports/${id}/rows/3`, { cells: [{ field: 'address', value: '2 Quay Street' }] });
    await screen.findByDisplayValue('2 Quay Street');
    await press('Close');
    await press('Keep editing');
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Window')).toBeNull());

    await press(/^Order A3/);
    await type('Window', '15-16');
    await admin.patch(`/imports/${id}/rows/4`, { cells: [{ field: 'window', value: '13-14' }] });
    await admin.post(`/imports/${id}/commit`);
    await screen.findByText(/^Someone imported this row before your change was saved/);
    expect(await allTasks({ admin })).toMatchObject([
      { reference: 'A1' },
      { reference: 'A2', address: '2 Quay Street', windowStart: '2090-09-05T10:00:00.000Z' },
      { reference: 'A3', windowStart: '2090-09-05T13:00:00.000Z' },
    ]);

    await press('Close');
    await open('Import', {});
    await setStringAsync(
      rows
        .slice(0, 2)
        .map((row) => row.join('\t'))
        .join('\n'),
    );
    await press('Paste cells');
    await screen.findByText(/This reference is still to be delivered on/);
    await press('More');
    await press('Discard file');
    await press('Discard file');
    await screen.findByLabelText('Needs action, 0');
  });
});
