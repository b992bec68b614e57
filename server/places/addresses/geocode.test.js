import assert from 'node:assert/strict';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { before, test } from 'node:test';
import { runCommand } from '../../test/command.js';
import { onBothDatabases } from '../../test/harness.js';
import { importFile } from './importFile.js';
import { openTownIndex } from './townIndex.js';
import { searchTowns } from './towns.js';

const { TEST_DATA_DIR } = process.env;

const FILE = `LON,LAT,NUMBER,STREET,CITY,POSTCODE
9.5201,47.1401,2,Mühlestraße,Vaduz,9490
9.5202,47.1402,23,Mühlestraße,Vaduz,9490
9.5203,47.1403,23a,Mühlestraße,Vaduz,9490
9.5101,47.1651,23,Mühlestraße,Schaan,9494
9.5420,47.1180,7,Bergweg,,
9.0000,46.0000,7,Bergweg,,
-73.9800,40.7600,5,5th Avenue,New York,10003
23.7300,37.9800,9,Οδός Ερμού,Αθήνα,
`;

test('the index of towns is made again when its file is spoilt, and then read from there', async (context) => {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'towns-'));
  context.after(() => rm(dataDir, { recursive: true }));
  const file = path.join(dataDir, 'towns.cache');
  await writeFile(file, 'half a file');
  const built = await openTownIndex(dataDir);
  const { ino } = await stat(file);
  const read = await openTownIndex(dataDir);
  assert.equal((await stat(file)).ino, ino);
  for (const index of [built, read])
    assert.equal(searchTowns(index, ['vaduz'])[0].address, 'Vaduz, Liechtenstein');
});

onBothDatabases('address search', (server) => {
  let org, file;
  const importCsv = () => runCommand(['import-addresses', file], server.storage.env);
  const search = async (q, client = org.admin) =>
    (await client.get(`/geocode?${new URLSearchParams({ q })}`)).items;

  before(async () => {
    org = await server.createOrg({ timeZone: 'Europe/Vaduz' });
    file = path.join(server.config.dataDir, 'addresses.csv');
    await writeFile(file, FILE);
    assert.match((await importCsv()).stdout, /^Added 8 addresses/);
  });

  test('a second import adds nothing, and a bad file nothing at all', async (context) => {
    assert.match((await importCsv()).stdout, /^Added 0 addresses; 8 were already known/);
    context.mock.method(console, 'error', () => {});
    await writeFile(file, `${FILE}9.5,47.1,1,Unwantedweg,,\n9,5,47,1,1,Lane,,\n`);
    await assert.rejects(importFile(server.config, file), /Nothing was imported.*Line 11/);
    await assert.rejects(importFile(server.config, `${file}.gone`), /no such file/);
    assert.deepEqual(await search('Unwantedweg'), []);
  });

  test('case, accents, word order and a half-typed last word do not matter', async () => {
    for (const q of [
      'Mühlestraße 23, 9490 Vaduz',
      'VADUZ muhlestrasse 23',
      '23 vaduz muhl',
      'muhlestr. 23 va',
      'Mühlestraße 23, Vaduz, Liechtenstein',
    ]) {
      const [{ address, ...place }] = await search(q);
      assert.deepEqual(place, { lat: 47.1402, lng: 9.5202, approximate: false }, q);
      assert.match(address, /^(23 Mühlestraße|Mühlestraße 23), 9490 Vaduz$/);
    }
    const firsts = {
      'muhlestrasse 23 A': 'Mühlestraße 23a, 9490 Vaduz',
      'muhlestrasse 2': 'Mühlestraße 2, 9490 Vaduz',
      '5 5th ave': '5 5th Avenue, 10003 New York',
      'οδος ερμου 9': 'Οδός Ερμού 9, Αθήνα',
    };
    for (const [q, address] of Object.entries(firsts)) assert.equal((await search(q))[0].address, address);
  });

  test('an address that the file gives no town for is found near the typed town', async () => {
    assert.equal((await search('bergweg 7')).length, 2);
    const exact = (await search('Bergweg 7, 9497 Triesenberg')).filter(({ approximate }) => !approximate);
    assert.deepEqual(
      exact.map(({ lat }) => lat),
      [47.118],
    );
  });

  test('a match on the street or the town alone is approximate', async () => {
    const firsts = {
      'Mühlestraße 99, Vaduz': 'Mühlestraße, 9490 Vaduz',
      vaduz: 'Vaduz, Liechtenstein',
      '12 Victoria Road, Limerick': 'Limerick, Munster, Ireland',
      'sao paulo': 'São Paulo, Brazil',
      lond: 'London, England, United Kingdom',
    };
    for (const [q, expected] of Object.entries(firsts)) {
      const [{ address, approximate }] = await search(q);
      assert.deepEqual([address, approximate], [expected, true]);
    }
  });

  test('earlier task addresses show to their own organisation only, with their best pin', async () => {
    const address = 'Gate 4, Quokkaberg Works';
    await org.addTask({ address, lat: 1, lng: 1, approximate: true });
    await org.addTask({ address, lat: 2, lng: 2 });
    await org.addTask({ address, lat: 3, lng: 3, approximate: true });
    assert.deepEqual(await search('gate quokkab'), [{ address, lat: 2, lng: 2, approximate: false }]);
    assert.deepEqual(await search('quokkab', (await server.createOrg()).admin), []);
    await (await org.addDriver()).refused('forbidden', 'GET', '/geocode?q=gate');
  });

  test('coordinates are taken as they are, and other text is only text', async () => {
    assert.deepEqual(await search('47.1, 9.5'), [
      { address: '47.10000, 9.50000', lat: 47.1, lng: 9.5, approximate: false },
    ]);
    for (const q of ['', '%', "_'", '🚚']) assert.deepEqual(await search(q), []);
  });

  test('real address files', { skip: !TEST_DATA_DIR && 'TEST_DATA_DIR is not set' }, async (context) => {
    for (const stream of ['log', 'error']) context.mock.method(console, stream, () => {});
    for (const place of ['liechtenstein', 'monaco']) {
      await importFile(server.config, path.join(TEST_DATA_DIR, 'places', `${place}-addresses.csv`));
    }
    assert.equal((await search('stadtle 23 vad'))[0].lat, 47.1399905);
    assert.equal((await search('6 quai antoine 1er'))[0].lat, 43.7327806);
  });
});
