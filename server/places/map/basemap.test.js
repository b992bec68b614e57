import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { suiteServer } from '../../test/harness.js';
import { resolveBasemap } from './source.js';

const MONACO = path.join(process.env.TEST_DATA_DIR ?? '', 'places/monaco.pmtiles');

describe('with no BASEMAP', () => {
  const server = suiteServer('SQLite');

  test('the browser gets country outlines, none of which jumps across the map', async () => {
    const { admin } = await server.createOrg();
    const { kind, url, streets } = await admin.get('/basemap');
    assert.deepEqual({ kind, streets }, { kind: 'geojson', streets: false });

    const { body, headers } = await server.guest.request('GET', url);
    const rings = body.features.flatMap(({ geometry }) => geometry.coordinates);
    assert.ok(rings.length > 1000);
    assert.ok(
      rings.every((ring) => ring.every(([lng], i) => i === 0 || Math.abs(lng - ring[i - 1][0]) < 180)),
    );
    const again = await fetch(server.url + url, { headers: { 'if-none-match': headers.get('etag') } });
    assert.equal(again.status, 304);
  });

  test('the description, which may hold a tile key, needs a sign-in', () =>
    server.guest.refused('unauthenticated', 'GET', '/basemap'));
});

describe(
  'with a PMTiles file',
  { skip: !existsSync(MONACO) && 'TEST_DATA_DIR has no monaco.pmtiles' },
  () => {
    const server = suiteServer('SQLite', { basemap: MONACO });

    test('its extent is read from it, and it is served in ranges', async () => {
      const { admin } = await server.createOrg();
      const { url, maxZoom, bounds, attribution } = await admin.get('/basemap');
      assert.equal(maxZoom, 15);
      assert.deepEqual(bounds.map(Math.floor), [7, 43, 7, 43]);
      assert.match(attribution, /OpenStreetMap/);
      const { status, body } = await server.guest.request('GET', url, undefined, { range: 'bytes=0-6' });
      assert.deepEqual([status, String(body)], [206, 'PMTiles']);
    });
  },
);

test('a tile URL is passed on with the operator’s credit', async () => {
  const basemap = 'https://tiles.example/{z}/{x}/{y}.png';
  const { description } = await resolveBasemap({ basemap, basemapAttribution: '© Us' });
  assert.deepEqual(description, { kind: 'tiles', url: basemap, streets: true, attribution: '© Us' });
});

test('a wrong BASEMAP is explained', async () => {
  await assert.rejects(resolveBasemap({ basemap: 'nowhere.pmtiles' }), /nowhere.pmtiles cannot be read/);
  await assert.rejects(resolveBasemap({ basemap: fileURLToPath(import.meta.url) }), /is not a PMTiles/);
  await assert.rejects(resolveBasemap({ basemap: 'https://tiles.example/map' }), /\{z\}, \{x\} and \{y\}/);
});
