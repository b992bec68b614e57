import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { spot, writeBridgeford } from '../../server/places/roads/town.fixture.js';
import { eventually } from './eventually.js';

/** Has the admin of a server's only firm import Bridgeford. Gives `spot`, which names its places. */
export async function uploadBridgeford(admin) {
  const id = randomUUID();
  const file = await writeBridgeford(tmpdir());
  const body = await readFile(file).finally(() => rm(file));
  await fetch(`${admin.serverUrl}/map/uploads/${id}?size=${body.length}&offset=0`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${admin.token}`, 'content-type': 'application/octet-stream' },
    body,
  });
  await admin.post(`/map/uploads/${id}/import`, { name: 'bridgeford.osm.pbf', size: body.length });
  await eventually(async () => assert.ok((await admin.get('/map')).roads));
  return spot;
}
