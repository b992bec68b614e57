import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import { HOUR } from '../../clock.js';
import { assertCommandRefused, runCommand } from '../../test/command.js';
import { suiteServer } from '../../test/harness.js';
import { eventually } from '../../test/mixedLoad.js';
import { currentMapId, readMap } from './folders.js';
import { createAddressCollector } from './import/addressCollector.js';
import { drawStreets } from './import/streets.js';
import { writeExtract } from './osm/writeExtract.js';
import { contains } from './shapes.js';
import { tileAt } from './tiles/tileAt.fixture.js';
import { openTiles } from './tiles/tileFile.js';
import { at, testhaven } from './town.fixture.js';

const root = await mkdtemp(path.join(tmpdir(), 'dispatch-map-'));
after(() => rm(root, { recursive: true }));

async function fileOf(content) {
  const file = path.join(root, `${randomUUID()}.osm.pbf`);
  await (Array.isArray(content) ? writeExtract : writeFile)(file, content);
  return file;
}

/** The first step of an import, in this process. */
async function read(file) {
  const folder = await mkdtemp(path.join(root, 'map-'));
  const addressCollector = createAddressCollector({ scratch: folder });
  const found = await drawStreets({ file, folder, scratch: folder, progress() {}, addressCollector });
  return { found, entries: [...addressCollector.list()], tiles: openTiles({ folder }) };
}

function featuresIn(bytes, layerName, [z, x, y]) {
  const layer = new VectorTile(new Pbf(bytes)).layers[layerName];
  return Array.from({ length: layer?.length }, (_, index) => layer.feature(index).toGeoJSON(x, y, z));
}

function drawn({ tiles }, layer, point, zoom = 15) {
  const gzipped = tiles.read(...tileAt(point, zoom));
  return gzipped ? featuresIn(gunzipSync(gzipped), layer, tileAt(point, zoom)) : [];
}

const covers = (map, layer, point, zoom) =>
  drawn(map, layer, point, zoom)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .some((rings) => contains(rings, point));

const described = ({ entries }) =>
  entries
    .map(({ kind, name, number, street, postcode, city, approximate }) =>
      [kind, name, number, street, postcode, city, approximate && '~'].filter(Boolean).join(' '),
    )
    .sort();

describe('reading an extract', () => {
  let map;
  before(async () => (map = await read(await fileOf(testhaven()))));

  test('addresses come from nodes, buildings, relations and lines, and take the town around them', () => {
    assert.deepEqual(described(map), [
      'business Harbour Bakery 1 Quay Street 1234 Testhaven',
      'door 1 Quay Street 1234 Testhaven',
      'door 12 The Green Farfield',
      'door 2 Mill Lane Testhaven',
      'door 3 Quay Street 1234 Testhaven',
      'door 4 Mill Lane Testhaven ~',
      'door 5 Quay Street 1234 Testhaven',
      'door 6 Mill Lane Testhaven ~',
      'door 7 Quay Street 1234 Testhaven',
      'door 8 Mill Lane Testhaven',
      'door 9 Mill Lane Testhaven',
      'place Farfield Farfield ~',
      'place Testhaven Testhaven ~',
      'street Mill Lane Testhaven ~',
      'street Quay Street 1234 Testhaven ~',
    ]);
    const door = (wanted) => map.entries.find(({ number }) => number === wanted);
    assert.equal(door('6').lat.toFixed(6), at(5.2, 3)[1].toFixed(6));
    assert.ok(covers(map, 'buildings', [door('7').lng, door('7').lat]), 'on the house, not in its yard');
    assert.ok(!covers(map, 'buildings', at(3.5, 0.6)));
  });

  test('detail grows with the zoom, and a street’s ways are one line', () => {
    const kinds = (zoom) => drawn(map, 'roads', at(5, 0), zoom).map(({ properties }) => properties.kind);
    assert.deepEqual(kinds(8), ['primary']);
    assert.deepEqual(kinds(11), ['primary', 'street', 'tertiary']);
    assert.equal(drawn(map, 'roads', at(5, 0), 8)[0].geometry.type, 'LineString');
    assert.ok(covers(map, 'ground', at(8, 5), 12));
    assert.deepEqual(drawn(map, 'doors', at(1, 0.2), 14), []);
    assert.ok(drawn(map, 'doors', at(1, 0.2)).some(({ properties }) => properties.name === '1'));
  });

  test('the sea lies off the coast, round an island and out into open water', () => {
    for (const zoom of [8, 12, 15]) {
      const wet = [at(5, -3), at(5, -150), at(5, -4.5), at(5, 1), at(5, 150)].map((point) =>
        covers(map, 'sea', point, zoom),
      );
      assert.deepEqual(wet, [true, true, false, false, false]);
    }
  });

  test('a coast drawn backwards floods nothing', async () => {
    const turned = (object) =>
      object.tags?.natural ? { ...object, refs: object.refs.toReversed() } : object;
    assert.ok(!covers(await read(await fileOf(testhaven().map(turned))), 'sea', at(5, 1)));
  });

  test('objects out of order, missing nodes and a street a continent away change nothing', async () => {
    const far = [1, 2].map((step) => ({ type: 'node', id: 2 ** 34 + step, lat: 32, lon: -86 + step / 100 }));
    const stray = {
      type: 'way',
      id: 900,
      refs: [...far.map(({ id }) => id), 999],
      tags: { highway: 'service' },
    };
    const lost = { type: 'way', id: 901, refs: [997, 998], tags: { highway: 'service', name: 'Lost Lane' } };
    const untidy = await read(await fileOf([stray, lost, ...testhaven().reverse(), ...far]));
    assert.deepEqual({ ...untidy.found, regions: untidy.found.regions.slice(0, 1) }, map.found);
    assert.deepEqual(described(untidy), described(map));
  });

  test('a file that is not a whole extract is refused, with the cause', async () => {
    const whole = await readFile(await fileOf(testhaven()));
    const nodes = testhaven().filter(({ type }) => type === 'node');
    const street = testhaven().find(({ tags }) => tags?.highway);
    const fullBlock = Array.from({ length: 8000 }, (_, index) => ({ ...street, id: index + 1 }));
    const cases = [
      ['', /is empty/],
      ['<?xml version="1.0"?><osm version="0.6"></osm>', /not an OpenStreetMap .osm.pbf/],
      [gzipSync(whole), /do not zip it/],
      ...[20, 100, whole.length - 1].map((length) => [whole.subarray(0, length), /is cut off/]),
      [Buffer.from(whole).fill(0, 200, 220), /is damaged/],
      [[...nodes, ...fullBlock], /is cut off/],
      [nodes, /holds no streets/],
    ];
    for (const [content, sentence] of cases) await assert.rejects(read(await fileOf(content)), sentence);
    const huge = await fileOf(whole);
    await truncate(huge, 2e9 + 1);
    await assert.rejects(read(huge), /over 2 GB/);
  });

  const MONACO = path.join(process.env.TEST_DATA_DIR ?? '', 'places/monaco.osm.pbf');
  test(
    'Monaco’s harbour is wet and its palace dry',
    { skip: !existsSync(MONACO) && 'TEST_DATA_DIR has no monaco.osm.pbf' },
    async () => {
      const monaco = await read(MONACO);
      assert.ok(covers(monaco, 'sea', [7.4255, 43.7355]));
      assert.ok(!covers(monaco, 'sea', [7.42, 43.7313]));
      assert.ok(monaco.entries.every(({ city }) => city));
    },
  );
});

describe('importing beside a running server', () => {
  const server = suiteServer('SQLite');
  let admin;
  before(async () => ({ admin } = await server.createOrg()));

  async function streetNames() {
    const tile = tileAt(at(5, 0), 8);
    const { url } = await admin.get('/basemap');
    const bytes = await server.guest.get(url.replace('{z}/{x}/{y}', tile.join('/')));
    return featuresIn(bytes, 'roads', tile).map(({ properties }) => properties.name);
  }
  async function putPart(id, body, size, offset = 0) {
    const headers = { authorization: `Bearer ${admin.token}`, 'content-type': 'application/octet-stream' };
    const url = `${server.url}/map/uploads/${id}?size=${size}&offset=${offset}`;
    return (await fetch(url, { method: 'PUT', headers, body })).json();
  }
  async function settled() {
    let status;
    await eventually(
      'the import',
      async () => (status = await admin.get('/map/status')).import?.state !== 'working',
    );
    return status;
  }
  const inMapFolder = (name = '') => readdir(path.join(server.config.dataDir, 'map', name));

  test('import-map reaches the server, and its open boards', async () => {
    assert.deepEqual(await admin.get('/map'), { bounds: null, addresses: 0, roads: false });
    const socket = await admin.socket();
    const { stdout } = await runCommand(['import-map', await fileOf(testhaven())], server.storage.env);
    assert.match(stdout, /Imported 2 named streets/);
    await socket.next('directory.changed', ({ kind }) => kind === 'basemap');
    assert.deepEqual((await admin.get('/map')).bounds, [10, 50, 10.0428571, 50.0072727]);
    assert.match((await admin.get('/basemap')).attribution, /OpenStreetMap/);
    assert.deepEqual(await streetNames(), ['Quay Street']);
  });

  test('a bad file changes nothing, from the command line or uploaded', async () => {
    const cut = (await readFile(await fileOf(testhaven({ mainStreet: 'Never Street' })))).subarray(0, -9);
    await assertCommandRefused(
      ['import-map', await fileOf(cut)],
      server.storage.env,
      /Nothing was imported.*cut off/,
    );
    const id = randomUUID();
    assert.equal((await putPart(id, cut, 2e9 + 1)).code, 'too_large');
    assert.equal((await putPart(id, 'lat,lng', 7)).code, 'unsupported_media');
    await putPart(id, cut, cut.length);
    await admin.post(`/map/uploads/${id}/import`, { name: 'cut.osm.pbf', size: cut.length });
    assert.match((await settled()).import.problem, /cut off/);
    assert.deepEqual(await streetNames(), ['Quay Street']);
    assert.deepEqual(await inMapFolder(), [server.app.maps.current().id, 'current', 'uploads']);
  });

  test('an upload survives lost replies, and its import a restart', async () => {
    const bytes = await readFile(await fileOf(testhaven({ mainStreet: 'New Quay' })));
    const [id, size] = [randomUUID(), bytes.length];
    const start = ['POST', `/map/uploads/${id}/import`, { name: 'new.osm.pbf', size }];
    const send = (offset) => putPart(id, bytes.subarray(offset, offset ? size : 300), size, offset);
    assert.equal((await send(300)).code, 'media_missing');
    await send(0);
    await admin.refused('media_missing', ...start);
    for (const offset of [300, 0, 300]) await send(offset);
    assert.equal((await admin.request(...start)).body.import.state, 'working');
    await server.restart();

    const status = await settled();
    assert.deepEqual([status.import, status.map.name, status.map.streets], [null, 'new.osm.pbf', 2]);
    assert.deepEqual((await admin.request(...start)).body, status);
    assert.deepEqual(await streetNames(), ['New Quay']);
    assert.deepEqual(await inMapFolder('uploads'), []);
  });

  test('a restored backup has its map, or none if that was damaged', async () => {
    const backup = path.join(root, 'backup');
    assert.equal((await runCommand(['backup', backup], server.storage.env)).code, 0);
    const DATA_DIR = path.join(root, 'restored');
    assert.equal((await runCommand(['restore', backup], { DATA_DIR })).code, 0);
    const [original, restored] = [
      server.app.maps.current(),
      await readMap(DATA_DIR, await currentMapId(DATA_DIR)),
    ];
    const names = ({ folder }) => readdir(folder, { recursive: true }).then((all) => all.sort());
    assert.deepEqual(await names(restored), await names(original));
    assert.equal(drawn({ tiles: openTiles(restored) }, 'roads', at(5, 0), 8)[0].properties.name, 'New Quay');

    await truncate(path.join(backup, 'map', original.id, 'tiles.db'), 100);
    const second = path.join(root, 'restored again');
    await assertCommandRefused(['restore', backup], { DATA_DIR: second }, /left out:\nthe map/);
    assert.equal(await currentMapId(second), null);
  });

  test('an abandoned upload is cleared away', async () => {
    await putPart(randomUUID(), await readFile(await fileOf(testhaven())), 1e6);
    await server.app.runHousekeeping();
    assert.equal((await inMapFolder('uploads')).length, 1);
    server.clock.advance(1.1 * HOUR);
    await server.app.runHousekeeping();
    assert.deepEqual(await inMapFolder('uploads'), []);
  });

  test('BASEMAP still decides what is drawn', async () => {
    server.config.basemap = 'https://tiles.example/{z}/{x}/{y}.png';
    await server.restart();
    assert.equal((await admin.get('/basemap')).url, server.config.basemap);
    assert.ok((await admin.get('/map')).bounds);
  });

  test('with a second organisation, no admin may replace the map', async () => {
    await server.createOrg();
    assert.equal((await admin.get('/map/status')).canUpload, false);
    assert.equal((await putPart(randomUUID(), 'x', 1)).code, 'forbidden');
    await admin.refused('forbidden', 'POST', `/map/uploads/${randomUUID()}/import`, { name: 'a', size: 1 });
  });
});
