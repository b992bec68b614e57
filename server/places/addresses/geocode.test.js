import assert from 'node:assert/strict';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { before, test } from 'node:test';
import { runCommand } from '../../test/command.js';
import { onBothDatabases } from '../../test/harness.js';
import { importMap } from '../map/import/importMap.js';
import { createSketch } from '../map/osm/sketch.js';
import { writeExtract } from '../map/osm/writeExtract.js';
import { importFile } from './importFile.js';
import { importAddresses } from './places.js';
import { openTownIndex } from './townIndex.js';
import { searchTowns } from './towns.js';
import { COMPLETED, DOORS, GUESSES, SURE } from './typedAddresses.fixture.js';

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
    await importAddresses(server.app, DOORS);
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
      const [{ address, lat, lng, approximate }] = await search(q);
      assert.deepEqual({ lat, lng, approximate }, { lat: 47.1402, lng: 9.5202, approximate: false }, q);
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
    assert.deepEqual(await search('gate quokkab'), [
      { address, lat: 2, lng: 2, approximate: false, sure: false },
    ]);
    assert.deepEqual(await search('quokkab', (await server.createOrg()).admin), []);
    await (await org.addDriver()).refused('forbidden', 'GET', '/geocode?q=gate');
  });

  test('coordinates are taken as they are, and other text is only text', async () => {
    assert.deepEqual(await search('47.1, 9.5'), [
      { address: '47.10000, 9.50000', lat: 47.1, lng: 9.5, approximate: false, sure: true },
    ]);
    for (const q of ['', '%', "_'", '🚚']) assert.deepEqual(await search(q), []);
  });

  test('a door is found, and is sure, however its address is written', async () => {
    for (const [q, expected] of Object.entries(SURE)) {
      const [first, ...others] = await search(q);
      assert.deepEqual(
        [first?.address, first?.sure, others.some(({ sure }) => sure)],
        [expected, true, false],
        q,
      );
    }
  });

  test('a guess, or one of several doors that fit as well, is offered but never sure', async () => {
    for (const [q, expected] of Object.entries(GUESSES)) {
      const items = await search(q);
      assert.match(items[0]?.address ?? '', expected, q);
      assert.ok(
        items.every(({ sure }) => sure === false),
        q,
      );
    }
  });

  test('a match loses no typed word', async () => {
    for (const [q, expected] of Object.entries(COMPLETED)) {
      const [{ address, completed = address }] = await search(q);
      assert.equal(completed, expected, q);
    }
  });

  test('an earlier task lends its pin to the same door, but not its flat', async () => {
    const firm = await server.createOrg();
    await firm.addTask({ address: 'Flat 3, 12 Quince Street, Galway', lat: 53.273, lng: -9.05 });
    const found = async (q) =>
      (await search(q, firm.admin)).map(({ address, lat, sure }) => [address, lat, sure]);
    assert.deepEqual(await found('flat 3, 12 quince st, galway'), [
      ['Flat 3, 12 Quince Street, Galway', 53.273, true],
    ]);
    assert.deepEqual(await found('Flat 5, 12 Quince St, Galway'), [
      ['Flat 5, 12 Quince Street, Galway', 53.273, true],
    ]);
    assert.deepEqual(await found('12 Quince St'), [
      ['12 Quince Street, Galway', 53.273, true],
      ['Flat 3, 12 Quince Street, Galway', 53.273, false],
    ]);
    assert.deepEqual((await found('3 Quince Street, Galway'))[0], ['3 Quince Street, Galway', 53.2701, true]);
  });

  test('a map adds doors and businesses, shows an imported door once, and goes with the next map', async () => {
    async function importMapOf(street) {
      const sketch = createSketch();
      const door = (name, number) => ({ 'addr:street': name, 'addr:housenumber': number });
      sketch.node([-9.05, 53.2705], { place: 'town', name: 'Galway' });
      sketch.node([-9.0501, 53.2701], door('Quince St', '12'));
      sketch.node([-9.052, 53.272], { ...door(street, '5'), shop: 'bakery', name: 'Crumb & Crust' });
      sketch.way(
        [
          [-9.053, 53.272],
          [-9.049, 53.27],
        ],
        { highway: 'residential', name: street },
      );
      const extract = path.join(server.config.dataDir, 'town.osm.pbf');
      await writeExtract(extract, sketch.objects());
      await importMap(server.config, extract);
      await server.app.maps.refresh();
    }
    const doors = async (q) =>
      (await search(q)).filter(({ approximate }) => !approximate).map(({ address, sure }) => [address, sure]);

    await importMapOf('Medlar Walk');
    assert.deepEqual(await doors('5 medlar walk'), [['5 Medlar Walk, Galway', true]]);
    assert.deepEqual(await doors('crumb crust'), [['Crumb & Crust, Medlar Walk 5, Galway', true]]);
    assert.deepEqual(await doors('12 Quince Street, Galway'), [['12 Quince Street, Galway', true]]);
    await importMapOf('Damson Walk');
    assert.deepEqual(await doors('5 medlar walk'), []);
    assert.deepEqual(await doors('5 damson walk'), [['5 Damson Walk, Galway', true]]);
    assert.deepEqual(await doors('3 Quince Street'), [['3 Quince Street, Galway', true]]);
  });

  test('real address files', { skip: !TEST_DATA_DIR && 'TEST_DATA_DIR is not set' }, async (context) => {
    for (const stream of ['log', 'error']) context.mock.method(console, stream, () => {});
    for (const place of ['liechtenstein', 'monaco']) {
      await importFile(server.config, path.join(TEST_DATA_DIR, 'places', `${place}-addresses.csv`));
    }
    assert.equal((await search('stadtle 23 vad'))[0].lat, 47.1399905);
    assert.equal((await search('6 quai antoine 1er'))[0].lat, 43.7327806);
    const firsts = {
      'Städtle 23, Apt 4': /^Städtle 23, Apt 4, 9490 Vaduz$/,
      'Staedtle 23': /^Städtle 23,/,
      'Dorfstarsse 24': /^Dorfstrasse 24,/,
      'Dorf Strasse 24': /^Dorfstrasse 24,/,
      'Bd des Moulins': /^Boulevard des Moulins/,
      'geo:0,0?q=Dorfstrasse+24+Triesen': /^Dorfstrasse 24, 9495 Triesen$/,
    };
    for (const [q, address] of Object.entries(firsts)) assert.match((await search(q))[0].address, address);
  });
});
