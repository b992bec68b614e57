import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertAccessible,
  button,
  eventually,
  field,
  sees,
  text,
  withoutRefetching,
} from './support/browser.js';
import { doorstep } from './support/doorstep.js';
import { browserSuite } from './support/suite.js';

const suite = browserSuite();

const ticks = (page, name) => page.getByRole('img', { name, exact: true });

async function send(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

test('Acceptance 8: message delivery', async (t) => {
  const firm = await suite.firm();
  const driver = await firm.addDriver('Alex Wheeler');
  const phone = await suite.open(driver);
  const desk = await suite.open(await firm.addDispatcher('Dana Desk'), { path: 'messages' });
  await sees(phone, 'Connected');
  await button(desk, /Alex Wheeler/).waitFor();
  await assertAccessible(desk);
  await button(desk, /Alex Wheeler/).click();

  const notice = button(phone, 'Message from Dana Desk. Use the <b>side</b> door');
  await withoutRefetching([phone], async () => {
    await send(desk, 'Use the <b>side</b> door');
    await notice.waitFor();
  });
  await button(phone, 'Messages, 1 unread').waitFor();
  await ticks(desk, 'Sent').waitFor();
  assert.equal(await ticks(desk, 'Read').count(), 0);
  await notice.click();
  await ticks(desk, 'Read').waitFor();

  const sentAt = performance.now();
  await withoutRefetching([phone], async () => {
    await send(desk, 'And ring twice');
    await sees(phone, 'And ring twice');
  });
  t.diagnostic(`From Send to the driver's open thread: ${Math.round(performance.now() - sentAt)} ms`);
  await ticks(desk, 'Read').nth(1).waitFor();
  await assertAccessible(phone);
  assert.deepEqual([...phone.problems, ...desk.problems], []);
});

test('a thread loads older pages, and sends a photo with a task link', async () => {
  const firm = await suite.firm();
  const driver = await firm.addDriver();
  const task = await firm.addTask({ assigneeId: driver.id });
  for (let n = 1; n <= 45; n++)
    await firm.admin.post('/messages', { threadId: driver.id, text: `Note ${n}.` });
  const page = await suite.open(driver, { path: `messages/${driver.id}` });

  await text(page, 'Note 45.').hover();
  await eventually(async () => {
    await page.mouse.wheel(0, -600);
    assert.ok(await text(page, 'Note 1.').isVisible());
  });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: await doorstep(800).jpeg().toBuffer() });
  await button(page, 'Remove Photo').waitFor();
  await button(page, 'Link a task').click();
  await button(page, /Deliver flour/).click();
  await send(page, 'Left it here');
  await ticks(page, 'Sent').waitFor();

  const [message] = (await firm.admin.get(`/threads/${driver.id}/messages`)).items;
  assert.deepEqual(
    [message.text, message.taskId, Boolean(message.photoKey)],
    ['Left it here', task.id, true],
  );
  await button(page, 'Deliver flour').click();
  await page.waitForURL(`**/app/tasks/${task.id}`);
  assert.deepEqual(page.problems, []);
});
