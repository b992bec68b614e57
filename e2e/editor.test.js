import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, button, eventually, field, sees, seesNo } from './support/browser.js';
import { AMBER, drawn } from './support/map.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const match = (page, name) =>
  page.getByRole('group', { name: 'Address matches' }).getByRole('button', { name }).first();

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function taskTitled(firm, title) {
  const { items } = await firm.admin.get(`/tasks?q=${encodeURIComponent(title)}`);
  assert.equal(items.length, 1);
  return items[0];
}

test('every field is checked and saved, and the next task of a batch needs only its own words', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const desk = await suite.open(firm.admin, { path: 'editor', timezoneId: 'Europe/Paris' });

  await button(desk, 'Save draft').click();
  await sees(desk, 'Title must be 3–80 characters.');
  await sees(desk, 'Pick a match for the address');
  await fill(desk, {
    Title: 'Deliver oak planks',
    Customer: 'Müller & Söhne',
    'Phone (optional)': '+377 93 00 00 00',
    Address: '7 Sawmill Lane',
    Coordinates: `43°44'18"N 7°25'29"E`,
    'Instructions (optional)': 'Use the side gate.',
    'Reference (optional)': 'SO-1042',
    'Minutes at the door': '7,5',
    'Load (optional)': '1,200',
    'Window start': '2058-01-07T09:00',
  });
  assert.equal(await field(desk, 'Window end').inputValue(), '2058-01-07T11:00');
  await field(desk, 'Driver').selectOption({ label: 'Alex Wheeler' });
  await desk.getByRole('radio', { name: 'High' }).click();
  await desk.getByRole('checkbox', { name: 'Signature required' }).click();
  await button(desk, 'Add step').click();
  await field(desk, 'Step 1').fill('Ring the bell');
  await desk.keyboard.press('Enter');
  await field(desk, 'Step 2').fill('Unload');
  await desk.keyboard.press('Enter');
  await button(desk, 'Add item').click();
  await button(desk, 'Add cost').click();
  await button(desk, 'Add cost').click();
  await fill(desk, {
    'Item 1 sku': 'OAK-2',
    'Item 1 quantity': '12',
    'Item 1 barcode': '5012345678900',
    'Cost 1 label': 'Delivery',
    'Cost 1 amount': '12,50',
    'Cost 1 currency': 'eur',
    'Cost 2 label': 'Stairs',
    'Cost 2 amount': '3.5',
    'Cost 2 currency': 'JPY',
  });
  await button(desk, 'Save and add another').click();
  await sees(desk, 'JPY has no decimals.');
  await sees(desk, 'All costs of a task must be in one currency.');
  await sees(desk, 'For thousands, leave the separator out.');
  await assertAccessible(desk);
  await field(desk, 'Load (optional)').fill('1200');
  await field(desk, 'Cost 1 currency').fill('JPY');
  await seesNo(desk, 'All costs of a task must be in one currency.');
  await fill(desk, { 'Cost 1 currency': 'eur', 'Cost 2 currency': 'EUR' });
  await sees(desk, 'Total 16.00 EUR');
  await seesNo(desk, 'JPY has no decimals.');
  await seesNo(desk, 'Check the marked fields.');
  await button(desk, 'Save and add another').click();
  await sees(desk, '“Deliver oak planks” is saved.');
  await sees(desk, 'Kept for the next: time window, driver, high priority, signature required.');

  const task = await taskTitled(firm, 'oak');
  const pick = (line, ...names) => names.map((name) => line[name]);
  assert.deepEqual(
    pick(
      task,
      'assigneeId',
      'address',
      'lat',
      'windowStart',
      'priority',
      'requiresSignature',
      'instructions',
    ),
    [
      driver.id,
      '7 Sawmill Lane',
      43 + 44 / 60 + 18 / 3600,
      '2058-01-07T08:00:00.000Z',
      'high',
      true,
      'Use the side gate.',
    ],
  );
  assert.deepEqual(
    task.steps.map((step) => step.text),
    ['Ring the bell', 'Unload'],
  );
  assert.deepEqual(pick(task.stock[0], 'sku', 'expectedQty', 'barcode'), ['OAK-2', 12, '5012345678900']);
  assert.deepEqual(pick(task, 'reference', 'serviceMinutes', 'load'), ['SO-1042', 7.5, 1200]);
  assert.deepEqual(
    task.costs.map((cost) => cost.amountMinor),
    [1250, 350],
  );

  await eventually(async () =>
    assert.equal(await desk.locator(':focus').getAttribute('aria-label'), 'Title'),
  );
  for (const words of ['Collect offcuts', 'Joinery', '']) {
    await desk.keyboard.type(words);
    await desk.keyboard.press('Tab');
  }
  await desk.keyboard.type('7 sawm');
  await match(desk, '7 Sawmill Lane').waitFor();
  await eventually(async () => {
    await desk.keyboard.press('Enter');
    assert.equal(await field(desk, 'Address').inputValue(), '7 Sawmill Lane');
  });
  await desk.keyboard.press('Control+Enter');
  await sees(desk, '“Collect offcuts” is saved. 2 so far.');
  const next = await taskTitled(firm, 'offcuts');
  assert.deepEqual(pick(next, 'assigneeId', 'windowStart', 'steps'), [driver.id, task.windowStart, []]);
  assert.deepEqual(desk.problems, []);
});

test('a match on the town keeps the typed address and is approximate until the pin is moved', async () => {
  const firm = await suite.firm();
  const desk = await suite.open(firm.admin, { path: 'editor' });
  await fill(desk, { Title: 'Fit a lock', Customer: 'Orla', Address: 'Flat 3, 9 Nowhere Row, Galway' });
  await match(desk, /Galway|Gaillimh/).click();
  await sees(desk, 'Approximate location');
  assert.equal(await field(desk, 'Address').inputValue(), 'Flat 3, 9 Nowhere Row, Galway');
  await desk.keyboard.press('Control+Enter');
  await sees(desk, 'is saved.');
  const draft = await taskTitled(firm, 'lock');
  assert.deepEqual([draft.status, draft.approximate], ['draft', true]);

  const group = await firm.addGroup();
  await desk.goto(`editor/${draft.id}`);
  await desk.getByLabel('Map: Task location').click({ position: { x: 80, y: 60 } });
  await seesNo(desk, 'Approximate location');
  const map = await desk.getByLabel('Map: Task location').boundingBox();
  const pin = await drawn(desk, AMBER, ({ x }) => x < map.x + 100);
  const tapped = await field(desk, 'Coordinates').inputValue();
  await desk.mouse.move(pin.x, pin.top + 10);
  await desk.mouse.down();
  await desk.mouse.move(pin.x + 90, pin.top + 50, { steps: 4 });
  await desk.mouse.up();
  await drawn(desk, AMBER, ({ x, top }) => Math.hypot(x - pin.x - 90, top - pin.top - 40) < 3);
  const dragged = await field(desk, 'Coordinates').inputValue();
  assert.notEqual(dragged, tapped);
  await desk.getByRole('radio', { name: 'Offer to a group' }).click();
  await field(desk, 'Group').selectOption(group.id);
  await button(desk, 'Save and offer').click();
  await sees(desk, 'is saved.');
  const offered = await taskTitled(firm, 'lock');
  assert.deepEqual([offered.status, offered.approximate], ['offered', false]);
  assert.equal(`${offered.lat}, ${offered.lng}`, dragged);
});

test('a conflict keeps what was typed, and leaving asks first', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id });
  const desk = await suite.open(firm.admin, { path: `tasks/${task.id}` });
  await button(desk, 'Edit').click();
  await field(desk, 'Instructions (optional)').fill('Mind the dog');

  await button(desk, 'Back').click();
  await button(desk, 'Keep editing').click();
  await button(desk, 'History').click();
  await button(desk, 'Keep editing').click();
  await desk.evaluate(() => globalThis.history.back());
  await button(desk, 'Keep editing').click();

  await firm.admin.patch(`/tasks/${task.id}`, { version: task.version, customerName: 'Quay Bakery' });
  await button(desk, 'Save changes').click();
  await sees(desk, 'Someone changed this task meanwhile.');
  assert.equal(await field(desk, 'Instructions (optional)').inputValue(), 'Mind the dog');
  assert.equal(await field(desk, 'Customer').inputValue(), 'Quay Bakery');
  await button(desk, 'Save changes').click();
  await button(desk, 'Duplicate').waitFor();
  const { instructions, customerName } = await taskTitled(firm, 'flour');
  assert.deepEqual([instructions, customerName], ['Mind the dog', 'Quay Bakery']);
});
