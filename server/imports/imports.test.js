// Every customer and address here is fictional.
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { importAddresses } from '../places/addresses/places.js';
import { readTask } from '../tasks/rows.js';
import { createClient } from '../test/client.js';
import { onBothDatabases } from '../test/harness.js';
import { commitImport } from './commands.js';
import { forgetImportsOf } from './forget.js';
import { commit, formOf, imported, rowsOf, settled, upload } from './imports.fixture.js';

const DAY = '2090-02-15';
const DEPOT = { address: 'The yard', lat: 47.14, lng: 9.52 };
const HEADER = ['Reference', 'Customer', 'Address', 'Date', 'Window', 'Notes', 'Driver'];
const order = (number, ...rest) => [
  `A${number}`,
  `Shop ${number}`,
  `Probeweg ${number}, Vaduz`,
  DAY,
  '9-12',
  ...rest,
];
const outcomesOf = ({ created, updated, unchanged }) => [created, updated, unchanged];

onBothDatabases('imports', (server) => {
  before(() =>
    importAddresses(
      server.app,
      [1, 2, 3, 4, 5].map((at) => ({
        street: 'Probeweg',
        number: `${at}`,
        postcode: '9490',
        city: 'Vaduz',
        lat: 47.14,
        lng: 9.5 + at / 1000,
      })),
    ),
  );

  async function firm() {
    const org = await server.createOrg({ timeZone: 'Europe/Vaduz' });
    const { admin } = org;
    await admin.patch('/org', { depot: DEPOT });
    const preview = (...rows) => imported(admin, { rows: [HEADER, ...rows] });
    const tasks = async () => (await admin.get('/tasks?limit=500')).items.filter((task) => !task.withdrawnAt);
    return {
      ...org,
      preview,
      tasks,
      bring: async (...rows) => commit(admin, await preview(...rows)),
      task: async (reference) => (await tasks()).find((task) => task.reference === reference),
      mend: async ({ id }, line, body) => (await admin.patch(`/imports/${id}/rows/${line}`, body)).row,
      change: async ({ id }, body) => settled(admin, await admin.patch(`/imports/${id}`, body)),
    };
  }

  async function accept(admin, driver, { id, version }) {
    const sent = await admin.post(`/tasks/${id}/reassign`, { version, assigneeId: driver.id });
    await driver.post(`/tasks/${id}/accept`, { version: sent.version });
  }

  test('ready rows become drafts, and the rest wait to be mended, downloaded or skipped', async () => {
    const { admin, preview, tasks, task, mend } = await firm();
    const socket = await admin.socket();
    const file = await preview(
      order(1),
      ['A2', 'Shop 2', 'Probewge 2, Vaduz', DAY],
      ['A3', '=Shop 3', 'Qqqq 3', DAY],
      ['A4', 'Shop 4', 'Probeweg 4, Vaduz', DAY, 'soonish'],
      ['A5', 'Shop 5', '', DAY],
      [],
      ['Total', 5],
    );
    assert.deepEqual(await socket.next('import.updated'), { id: file.id });
    socket.close();
    assert.deepEqual(file.counts, { ready: 1, check: 1, error: 3, skipped: 2 });
    assert.deepEqual(await tasks(), []);

    assert.deepEqual(outcomesOf(await commit(admin, file)), [1, 0, 0]);
    const { title, status, address, lng, windowStart } = await task('A1');
    assert.deepEqual(
      [title, status, address, lng, windowStart],
      ['Order A1', 'draft', 'Probeweg 1, 9490 Vaduz', 9.501, `${DAY}T08:00:00.000Z`],
    );
    assert.equal((await rowsOf(admin, file))[0].task.customerName, 'Shop 1');
    await admin.refused('invalid_transition', 'PATCH', `/imports/${file.id}/rows/2`, { skipped: true });

    const rest = await admin.get(`/exports/imports/${file.id}`);
    assert.match(String(rest), /A3,'=Shop 3,Qqqq 3,.*was not found/);
    const again = await upload(admin, rest);
    assert.equal((await rowsOf(admin, again))[1].task.customerName, '=Shop 3');
    await admin.delete(`/imports/${again.id}`);

    assert.equal((await mend(file, 3, { confirmed: true })).state, 'ready');
    assert.equal((await mend(file, 4, { pin: { lat: 47.15, lng: 9.51 } })).state, 'ready');
    assert.equal((await mend(file, 5, { cells: [{ field: 'window', value: '14h-16h' }] })).state, 'ready');
    assert.deepEqual(outcomesOf(await commit(admin, file)), [4, 0, 0]);
    assert.equal((await task('A3')).lat, 47.15);
    assert.equal((await task('A4')).windowEnd, `${DAY}T15:00:00.000Z`);

    const needingAction = async () =>
      (await admin.get('/imports?needsAction=true')).items.map(({ id }) => id);
    assert.deepEqual(await needingAction(), [file.id]);
    await admin.post(`/imports/${file.id}/skip`);
    assert.deepEqual(await needingAction(), []);
  });

  test('a reader gets only the rows that changed, and confirms only what they have seen', async () => {
    const { admin, preview, mend } = await firm();
    const doubtful = (number) => [`A${number}`, 'Shop', `Probewge ${number}, Vaduz`, DAY];
    const file = await preview(['A1', 'Shop 1', 'Probeweg 1, Vaduz', '2090-02-14'], doubtful(2), doubtful(3));
    const changedSince = async ({ revision }) =>
      (await admin.get(`/imports/${file.id}/rows?since=${revision}`)).items.map(({ line }) => line);
    assert.deepEqual([file.busiestDay, await changedSince(file)], [DAY, []]);

    await mend(file, 4, { cells: [{ field: 'driver', value: 'Nobody Known' }] });
    assert.deepEqual(await changedSince(file), [4]);
    const confirmed = await admin.post(`/imports/${file.id}/confirm`, { revision: file.revision });
    assert.deepEqual([confirmed.counts.check, await changedSince(file)], [1, [3, 4]]);
    const committed = await commit(admin, file);
    assert.deepEqual([await changedSince(confirmed), await changedSince(committed)], [[2, 3], []]);
  });

  test('a question holds the commit, mends outlive an answer, and chosen columns are remembered', async () => {
    const { admin, change, mend, tasks } = await firm();
    const text = 'Klient;Gdzie;Kiedy\nShop 1;Probeweg 1, Vaduz;3/9/2090';
    const file = await imported(admin, { text });
    assert.deepEqual(
      file.questions.map(({ about }) => about),
      ['fields'],
    );
    await admin.refused('validation', 'PATCH', `/imports/${file.id}`, { fields: ['address'] });
    const fields = ['customerName', 'address', 'date'];
    assert.deepEqual(
      (await change(file, { fields })).questions.map(({ about }) => about),
      ['dateOrder'],
    );
    await admin.refused('invalid_transition', 'POST', `/imports/${file.id}/commit`);
    await mend(file, 2, { cells: [{ field: 'instructions', value: 'Ring twice' }] });
    await commit(admin, await change(file, { dateOrder: 'mdy' }));
    const [{ windowStart, instructions }] = await tasks();
    assert.deepEqual([windowStart, instructions], ['2090-03-08T23:00:00.000Z', 'Ring twice']);

    const fieldsFor = async (client) => (await upload(client, text)).columns.map(({ field }) => field);
    assert.deepEqual(await fieldsFor(admin), fields);
    assert.deepEqual(await fieldsFor((await firm()).admin), [null, null, null]);
  });

  test('a second import writes only the cells that changed, and leaves an accepted task alone', async () => {
    const { admin, addDriver, preview, bring, task, tasks, mend } = await firm();
    const unfound = ['A4', 'Shop 4', 'Qqqq 4', DAY];
    const unnumbered = ['', 'Shop 5', 'Probeweg 5, Vaduz', DAY];
    const first = await preview(order(1, 'Ring'), order(2), order(3), unfound, unnumbered);
    await mend(first, 5, { pin: { lat: 47.15, lng: 9.51 } });
    await commit(admin, first);
    const { id, version } = await task('A1');
    await admin.patch(`/tasks/${id}`, { version, lat: 47.2, customerName: 'Renamed' });
    await accept(admin, await addDriver(), await task('A2'));

    const second = await bring(order(1, 'Knock'), order(2, 'Knock'), order(3), unfound, unnumbered);
    assert.deepEqual([...outcomesOf(second), second.leftAlone, second.counts.ready], [0, 1, 4, 1, 5]);
    const { lat, customerName, instructions } = await task('A1');
    assert.deepEqual([lat, customerName, instructions], [47.2, 'Renamed', 'Knock']);
    assert.equal((await task('A2')).instructions, '');
    assert.match((await rowsOf(admin, second))[1].problems[0].message, /already accepted.*instructions/);
    assert.equal((await task('A3')).version, 1);

    await bring(['A1', 'Shop 1', 'Probeweg 2, Vaduz', DAY, '9-12']);
    const moved = await task('A1');
    assert.deepEqual([moved.lat, moved.lng, moved.instructions], [47.14, 9.502, '']);
    assert.equal((await tasks()).length, 5);
  });

  test('an order that is left behind again needs action once, and not after it is put right', async () => {
    const { admin, bring } = await firm();
    const lost = (number) => order(number).with(2, 'Nowhere');
    const waiting = async () =>
      (await admin.get('/imports?needsAction=true')).items.map(({ id, counts }) => [id, counts.error]);
    const [first, second] = [await bring(lost(1), lost(2)), await bring(lost(1))];
    assert.deepEqual(await waiting(), [
      [second.id, 1],
      [first.id, 1],
    ]);
    await bring(order(1), order(2));
    assert.deepEqual(await waiting(), []);
  });

  test('a reference is doubted on another day or with several tasks, and a withdrawn task never matches', async () => {
    const { admin, addTask, preview, task } = await firm();
    const typed = (reference, day = DAY) =>
      addTask({ reference, windowStart: `${day}T08:00:00Z`, windowEnd: `${day}T09:00:00Z` });
    await Promise.all([typed('A1', '2090-02-14'), typed('A2'), typed('A2'), typed('A4')]);
    await admin.post(`/tasks/${(await typed('A3')).id}/withdraw`, { version: 1 });
    const file = await preview(order(1), order(2), order(3), order(4));
    assert.deepEqual(
      (await rowsOf(admin, file)).map(({ state, outcome }) => `${state} ${outcome}`),
      ['check created', 'check updated', 'ready created', 'ready updated'],
    );
    await admin.post(`/imports/${file.id}/confirm`, { lines: [2] });
    assert.deepEqual(outcomesOf(await commit(admin, file)), [2, 1, 0]);
    assert.deepEqual(
      [(await task('A4')).title, (await task('A4')).customerName],
      ['Deliver flour', 'Shop 4'],
    );
  });

  test('a driver column fills draft rounds, and Undo takes back what nobody accepted', async () => {
    const { admin, addDriver, bring, task, tasks } = await firm();
    const [ada, bo] = [
      await addDriver({ displayName: 'Ada Muster' }),
      await addDriver({ displayName: 'Bo Probst' }),
    ];
    await bring(order(1, '', 'Muster, Ada'));
    const file = await bring(
      order(3, '', 'ada'),
      order(2, '', ada.user.email),
      order(4, '', 'Bo Probst'),
      order(5, '', 'Cy'),
    );
    assert.deepEqual([file.created, file.counts.check], [3, 1]);
    async function stopsOf(driver) {
      const references = new Map((await tasks()).map(({ id, reference }) => [id, reference]));
      const { items } = await admin.get(`/rounds?driverId=${driver.id}`);
      return items.map(({ state, stops }) => [state, ...stops.map(({ taskId }) => references.get(taskId))]);
    }
    assert.deepEqual(await stopsOf(ada), [['draft', 'A1', 'A3', 'A2']]);
    assert.deepEqual(await stopsOf(bo), [['draft', 'A4']]);
    assert.deepEqual((await ada.get('/tasks')).items, []);

    await accept(admin, ada, await task('A2'));
    const undone = await settled(admin, await admin.post(`/imports/${file.id}/undo`));
    assert.deepEqual(
      [undone.state, undone.withdrawn, undone.kept, undone.needsAction],
      ['undone', 2, 1, false],
    );
    assert.deepEqual([await stopsOf(ada), await stopsOf(bo)], [[['draft', 'A1', 'A2']], []]);
    await admin.refused('invalid_transition', 'POST', `/imports/${file.id}/commit`);

    await bring(order(1, '', 'Bo'));
    assert.deepEqual(await stopsOf(bo), [['draft', 'A1']]);
  });

  test('second clicks, two imports of one file and a restart half way make each task once', async () => {
    const { admin, tasks } = await firm();
    const lines = Array.from({ length: 80 }, (_, at) => `${at % 2 ? `R${at}` : ''},Shop ${at},47.1${at},9.5`);
    const csv = ['Reference,Customer,Lat,Lng', ...lines].join('\n');
    const send = (content, key) =>
      admin.request('POST', `/imports?date=${DAY}`, formOf(content), { 'idempotency-key': key });
    const [one, repeat, other] = [await send(csv, 'a'), await send(csv, 'a'), await send(csv, 'b')];
    assert.equal(repeat.body.id, one.body.id);
    assert.equal((await send(`${csv}\n`, 'a')).body.code, 'key_reused');
    const files = [await settled(admin, one.body), await settled(admin, other.body)];

    const begun = new Promise((resolve) => server.app.bus.on('task.changed', resolve));
    await server.app.write(async (trx) => {
      for (const { id } of [...files, ...files]) await commitImport(trx, admin.user, { id });
    });
    await begun;
    await server.restart();
    const done = [await settled(admin, files[0]), await settled(admin, files[1])];
    assert.deepEqual([done[0].created + done[1].created, done[0].unchanged + done[1].unchanged], [80, 80]);
    assert.deepEqual(outcomesOf(await commit(admin, files[0])), outcomesOf(done[0]));
    assert.equal((await tasks()).length, 80);
  });

  test('swapped and distant pins are marked', async () => {
    const { admin } = await firm();
    const file = await upload(admin, 'lat;lng\n47,14;9,52\n9,51;47,15\n48,86;2,33\n47,13;9,5\n47,1;9,5');
    const rows = await rowsOf(admin, file);
    assert.deepEqual(
      rows.map(({ state }) => state),
      ['ready', 'check', 'check', 'ready', 'ready'],
    );
    assert.deepEqual([rows[1].task.lat, rows[1].task.address], [47.15, '47.15000, 9.51000']);
    assert.match(rows[2].problems[0].message, /56\d km from the depot/);
  });

  test('a program imports with its key, and on UTC a phone is dialled as in its row’s country or at the depot', async () => {
    const { admin } = await server.createOrg({ timeZone: 'UTC' });
    await admin.patch('/org', { depot: { address: 'Chur', lat: 46.85, lng: 9.53 } });
    const { key } = await admin.post('/api-keys', { name: 'The shop', access: 'write' });
    const program = createClient(server, { token: key });
    const file =
      'Name,Phone,Street,Country,Lat,Lng\nAl,791234567,1 Lane,,46.851,9.531\nBo,610549758,2 Lane,Frankreich,46.852,9.532';
    assert.equal((await commit(program, await upload(program, file))).created, 2);
    const phones = (await program.get('/tasks')).items.map((task) => task.customerPhone);
    assert.deepEqual(phones.sort(), ['+33610549758', '+41791234567']);
  });

  test('a firm in Warsaw imports what Excel saves there', async () => {
    const { admin } = await server.createOrg({ timeZone: 'Europe/Warsaw' });
    const file = Buffer.from('Name;Lat;Lng\n\xa3ukasz \xafak;52,23;21,01', 'latin1');
    const [{ task }] = await rowsOf(admin, await upload(admin, file));
    assert.equal(task.customerName, 'Łukasz Żak');
  });

  test('an order takes the pin of an earlier task at its door, and none of its words', async () => {
    const { admin, addTask, preview } = await firm();
    await addTask({ address: 'Probeweg 1, back yard, 9490 Vaduz', lat: 47.1405, lng: 9.501 });
    await addTask({ address: 'Probeweg 2, 9490 Vaduz, Liechtenstein', lat: 47.1405, lng: 9.502 });
    const addresses = ['Probeweg 1, 9490 Vaduz', 'Probeweg 2, 9490 Vaduz, Liechtenstein'];
    const rows = await rowsOf(
      admin,
      await preview(...addresses.map((address, at) => [at, 'Shop', address, DAY])),
    );
    assert.deepEqual(
      rows.map(({ state, task }) => [state, task.address, task.lat]),
      addresses.map((address) => ['ready', address, 47.1405]),
    );
    assert.deepEqual((await admin.get(`/geocode?q=${addresses[1]}`)).items[0], {
      address: addresses[1],
      lat: 47.1405,
      lng: 9.502,
      approximate: false,
      sure: true,
    });
  });

  test('the template is understood whole, and what cannot be imported is refused at once', async () => {
    const { admin } = await firm();
    const template = await upload(admin, await admin.get('/exports/import-template'));
    assert.deepEqual(
      template.columns.filter(({ field }) => !field),
      [],
    );
    assert.deepEqual(
      (await rowsOf(admin, template)).map(({ task }) => task.stock.length),
      [2],
    );
    await admin.refused('too_large', 'POST', '/imports', formOf(`Address\n${'x\n'.repeat(20_001)}`));
    await admin.refused('validation', 'POST', '/imports', formOf(''));
    await admin.refused('validation', 'POST', '/imports', {});
  });

  test('imports keep nothing of a committed customer, and forget an erased one', async () => {
    const { preview, bring, task } = await firm();
    const secret = ['A1', 'Secret Shop', 'Probeweg 1, Vaduz', DAY];
    async function isHeld() {
      const read = (table) => server.app.db.selectFrom(table).selectAll().execute();
      const all = await Promise.all(
        ['imports', 'import_files', 'import_rows', 'imported_tasks', 'jobs'].map(read),
      );
      return JSON.stringify(all).includes('Secret');
    }
    await bring(secret);
    assert.equal(await isHeld(), false);
    await preview(secret);
    assert.equal(await isHeld(), true);
    const { id } = await task('A1');
    await server.app.write(async (trx) => forgetImportsOf(trx, await readTask(trx, id)));
    assert.equal(await isHeld(), false);
  });
});
