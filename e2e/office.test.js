import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { unzipSync } from 'fflate';
import {
  assertAccessible,
  button,
  eventually,
  field,
  PHONE,
  sees,
  seesNo,
  withoutRefetching,
} from './support/browser.js';
import { NOON_ZONE } from './support/clock.js';
import { doorstep, prove, startedTask } from './support/doorstep.js';
import { browserSuite } from './support/suite.js';

const DAY_MS = 86_400_000;
const suite = browserSuite();
const photo = await doorstep(400).jpeg().toBuffer();

async function saved(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return download;
}

test('the office checks a day by keyboard, asks for a photo, enters a paper note and downloads a selection', async () => {
  const firm = await suite.firm({ timeZone: NOON_ZONE });
  const [ann, bob] = [await firm.addDriver('Ann'), await firm.addDriver('Bob')];
  const visit = (customerName, driver) => startedTask(firm, { customerName }, driver);
  await prove(await visit('Bakery', ann), [photo], {
    capturedAt: new Date(Date.now() - DAY_MS).toISOString(),
  });
  const bakery = await prove(await visit('Bakery', ann), [photo, photo]);
  await bob.act((await visit('Mill', bob)).task, 'fail', { reason: 'customer_absent' });

  const desk = await suite.open(firm.admin, { path: 'proofs', timezoneId: NOON_ZONE });
  const tiles = desk.getByRole('group', { name: 'Proofs', exact: true }).getByRole('button', { name: ' · ' });
  const wallShows = (...names) =>
    eventually(async () =>
      assert.deepEqual(
        await tiles.evaluateAll((all) => all.map(({ innerText }) => innerText.match(/\w+/)[0])),
        names,
      ),
    );
  const viewer = desk.getByRole('dialog', { name: 'Proof', exact: true });
  async function key(name, words) {
    await desk.keyboard.press(name);
    await sees(viewer, words);
  }
  await wallShows('Mill', 'Bakery');
  await withoutRefetching([desk], async () => {
    await prove(await visit('Florist', bob), [photo]);
    await wallShows('Florist', 'Mill', 'Bakery');
  });
  await assertAccessible(desk);

  await desk.getByRole('radio', { name: 'Not yet checked' }).click();
  await key('ArrowRight', '1 of 3');
  await key('c', 'Customer absent');
  await key('ArrowLeft', '1 of 3 · Checked by');
  await key('c', '2 of 3');
  await desk.route('**/check', (route) => route.abort(), { times: 1 });
  await key('c', 'Check not saved: Mill');
  desk.problems.length = 0;
  await key('ArrowDown', 'Photo 2');
  assert.match((await saved(desk, 'Download photo')).suggestedFilename(), /Bakery photo 2.jpg$/);
  await key('c', '3 of 3 · Checked by');
  await button(viewer, 'Ask for another photo').click();
  await field(desk, 'What should it show?').pressSequentially('Our crate');
  await desk.keyboard.press('Enter');
  await sees(viewer, 'Waiting for another photo from Ann');
  await assertAccessible(desk);
  await desk.keyboard.press('Escape');
  await wallShows('Mill');

  const phone = await suite.open(ann);
  await sees(phone, 'Our crate · Bakery');
  await phone.context().setOffline(true);
  for (const name of ['Open camera', 'Take photo', 'Done', 'Send to the office'])
    await button(phone, name).click();
  await seesNo(phone, 'Our crate');
  await phone.context().setOffline(false);
  await wallShows('Mill', 'Bakery');
  await sees(tiles.last(), /^Added \d/);

  const { task } = await visit('Dairy', bob);
  const colleague = await suite.open(await firm.addDispatcher(), {
    path: `tasks/${task.id}`,
    viewport: PHONE,
  });
  await button(colleague, 'Complete from paper').click();
  await button(colleague, 'Complete task').click();
  await sees(colleague, 'Add a photo of the paper note.');
  const [chooser] = await Promise.all([
    colleague.waitForEvent('filechooser'),
    button(colleague, 'Choose a file').click(),
  ]);
  await chooser.setFiles({ name: 'note.jpg', mimeType: 'image/jpeg', buffer: photo });
  await button(colleague, 'Photo 1, uploaded').waitFor();
  await field(colleague, 'Reason').fill('Flat battery');
  await button(colleague, 'Complete task').click();
  await sees(colleague, 'Completed in the office');

  await desk.getByRole('radio', { name: 'All' }).click();
  await field(desk, 'Flag').selectOption('Entered by the office');
  await wallShows('Dairy');
  await desk.getByRole('checkbox', { name: 'Tick Dairy' }).click();
  await field(desk, 'Driver').selectOption('Ann');
  await button(desk, 'Show all of these days').click();
  await field(desk, 'Search proofs').fill('bakery');
  await wallShows('Bakery');
  await desk.getByRole('checkbox', { name: 'Tick Bakery' }).click();
  await button(desk, 'Today. Choose days').click();
  await desk.getByRole('checkbox', { name: 'Last 7 days' }).click();
  await wallShows('Bakery', 'Bakery');
  await sees(desk, '2 ticked, 1 not shown');
  await button(desk, 'Download 2').click();
  await desk.getByRole('radio', { name: 'Full record' }).click();
  const zip = unzipSync(await readFile(await (await saved(desk, 'Download ZIP')).path()));
  assert.deepEqual(
    Object.keys(zip).flatMap((name) => name.match(/\w+\/.*\.jpg$/) ?? []),
    ['Bakery/photo-1.jpg', 'Bakery/photo-2.jpg', 'Bakery/addition-1.jpg', 'Dairy/photo-1.jpg'],
  );
  assert.equal((await firm.admin.get(`/pods/${bakery.id}`)).additions[0].request.note, 'Our crate');
  assert.deepEqual([...desk.problems, ...colleague.problems], []);
});
