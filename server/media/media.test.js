import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdir, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { before, test } from 'node:test';
import { DAY } from '../clock.js';
import { assertCommandRefused } from '../test/command.js';
import { onBothDatabases } from '../test/harness.js';
import { eventually } from '../test/mixedLoad.js';
import { formWith, newPhoto, proofOf, upload } from '../test/proofFixtures.js';
import { attachMedia } from './attachments.js';
import { createFileStore } from './files.js';
import { MAX_BYTES } from './intake.js';
import { storeUpload, sweepUploads } from './uploads.js';

const fileOf = (bytes) => ({ sha256: createHash('sha256').update(bytes).digest('hex'), format: 'jpeg' });

onBothDatabases('media', (server) => {
  let org, driver, other, files;
  before(async () => {
    org = await server.createOrg();
    [driver, other] = [await org.addDriver(), await org.addDriver()];
    files = createFileStore(server.config.dataDir);
  });

  const sweepAfter = (days) =>
    sweepUploads(
      { write: server.app.write, clock: { steadyNow: () => server.clock.now() + days * DAY } },
      files,
    );
  const statusFor = async (client, key) => (await client.request('GET', `/media/${key}`)).status;

  test('an upload comes back byte for byte, whatever it was called, and is cached privately', async () => {
    const photo = await newPhoto();
    const sent = await driver.request(
      'POST',
      '/media',
      formWith(photo, { name: '../a.exe', type: 'text/html' }),
    );
    assert.equal(sent.status, 201);
    assert.notEqual(await upload(driver, photo), sent.body.key);

    const url = `/media/${sent.body.key}`;
    const { body, headers } = await driver.request('GET', url);
    assert.ok(body.equals(photo));
    assert.equal(headers.get('content-type'), 'image/jpeg');
    assert.equal(headers.get('cache-control'), 'private, no-store');
    assert.equal((await driver.request('GET', `${url}?size=thumb`)).status, 200);
    assert.equal(
      (await driver.request('GET', url, undefined, { 'if-none-match': headers.get('etag') })).status,
      304,
    );
  });

  test('a bad upload is refused with its cause', async () => {
    const photo = await newPhoto();
    const twice = formWith(photo);
    twice.append('file', new Blob([photo]), 'again.jpg');
    const cases = [
      ['unsupported_media', formWith(Buffer.from('GIF89a')), /not a JPEG or PNG/],
      ['unsupported_media', formWith(photo.subarray(0, -9)), /truncated/],
      ['unsupported_media', { file: 'photo' }, /multipart/],
      ['validation', formWith(photo, { field: 'image' }), /“file”/],
      ['validation', twice, /one file/],
      ['validation', new FormData(), /“file”/],
      ['too_large', formWith(Buffer.concat([photo], MAX_BYTES + 1)), /15 MB/],
      ['too_large', formWith(Buffer.concat([photo], MAX_BYTES + 1e6)), /15 MB/],
    ];
    for (const [code, body, message] of cases) {
      assert.match((await driver.refused(code, 'POST', '/media', body)).message, message);
    }
    await server.guest.refused('unauthenticated', 'POST', '/media', formWith(photo));
  });

  test('a file is for its uploader, and for readers of the task or thread that holds it', async () => {
    const stranger = (await server.createOrg()).admin;
    const readers = (key) =>
      Promise.all([driver, org.admin, other, stranger].map((client) => statusFor(client, key)));
    const key = await upload(driver);
    assert.deepEqual(await readers(key), [200, 404, 404, 404]);

    const { id, version } = await org.taskFor(driver, 'in_progress');
    const failed = await driver.post(`/tasks/${id}/fail`, { version, reason: 'refused', photoKeys: [key] });
    assert.deepEqual(await readers(key), [200, 200, 404, 404]);
    await org.admin.post(`/tasks/${id}/reassign`, { version: failed.version, assigneeId: other.id });
    assert.deepEqual(await readers(key), [200, 200, 200, 404]);

    const message = { threadId: driver.id, text: 'The gate', photoKey: await upload(org.admin) };
    await driver.refused('media_missing', 'POST', '/messages', message);
    await org.admin.post('/messages', message);
    assert.deepEqual(await readers(message.photoKey), [200, 200, 404, 404]);
  });

  test('no key is given for a file that could not be written', async () => {
    const blocker = path.join(server.config.dataDir, 'not-a-folder');
    await writeFile(blocker, '');
    await assert.rejects(storeUpload(server.app, createFileStore(blocker), driver.user, await newPhoto()));
  });

  const flipped = (bytes) => bytes.map((byte, at) => (at === bytes.length - 9 ? byte ^ 1 : byte));
  const SPOILS = {
    removed: (file) => rm(file),
    emptied: (file) => writeFile(file, ''),
    'changed in one bit': (file, bytes) => writeFile(file, flipped(bytes)),
  };
  for (const [how, spoil] of Object.entries(SPOILS)) {
    test(`a file that was ${how} is neither served nor attached, until it is sent again`, async () => {
      const photo = await newPhoto();
      const key = await upload(driver, photo);
      const thumb = await driver.get(`/media/${key}?size=thumb`);
      await spoil(files.pathOf(fileOf(photo), 'thumb'), thumb);
      assert.deepEqual(await driver.get(`/media/${key}?size=thumb`), thumb);

      await spoil(files.pathOf(fileOf(photo)), photo);
      for (const size of ['full', 'thumb']) {
        const { file } = await driver.refused('not_found', 'GET', `/media/${key}?size=${size}`);
        assert.equal(file, how === 'removed' ? 'missing' : 'damaged');
      }
      const task = await org.taskFor(driver, 'in_progress');
      const proof = await proofOf(driver, task, { signatureKey: key });
      for (const [url, body] of [
        ['/pods', proof],
        ['/messages', { threadId: driver.id, text: 'The gate', photoKey: key }],
        [`/tasks/${task.id}/fail`, { version: task.version, reason: 'refused', photoKeys: [key] }],
      ]) {
        assert.deepEqual(Object.keys((await driver.refused('media_missing', 'POST', url, body)).fields), [
          key,
        ]);
      }
      const pod = await driver.post('/pods', { ...proof, signatureKey: await upload(driver, photo) });
      assert.ok((await driver.get(`/pods/${pod.id}/pdf`)).includes(photo));

      await spoil(files.pathOf(fileOf(photo)), photo);
      assert.ok(!(await driver.get(`/pods/${pod.id}/pdf`)).includes(photo.subarray(0, -9)));
      const backup = ['backup', path.join(server.config.dataDir, how)];
      await assertCommandRefused(backup, server.storage.env, new RegExp(fileOf(photo).sha256));
    });
  }

  test('a large upload waits on disk, and leaves nothing there even if it is cut off', async () => {
    const waiting = async () => (await readdir(path.join(server.config.dataDir, 'incoming'))).length;
    const photo = await newPhoto();
    const padded = Buffer.concat([photo], 3e6);
    assert.deepEqual(await driver.get(`/media/${await upload(driver, padded)}`), photo);
    assert.equal(await waiting(), 0);

    const form = new Response(formWith(padded));
    const headers = { ...Object.fromEntries(form.headers), authorization: `Bearer ${driver.token}` };
    const request = http.request(`${server.url}/media`, { method: 'POST', headers }).on('error', () => {});
    request.write(Buffer.from(await form.arrayBuffer(), 0, 2e6));
    await eventually('a file', waiting);
    request.destroy();
    await eventually('no file', async () => (await waiting()) === 0);
  });

  test('unattached uploads go after 30 days, a file only when nothing else refers to it', async () => {
    const [shared, lone] = [await newPhoto(), await newPhoto()];
    const keys = [await upload(driver, shared), await upload(driver, shared), await upload(driver, lone)];
    const statuses = () => Promise.all(keys.map((key) => statusFor(driver, key)));
    await driver.post('/messages', { threadId: driver.id, text: 'Kept', photoKey: keys[0] });

    await sweepAfter(29);
    assert.deepEqual(await statuses(), [200, 200, 200]);
    await sweepAfter(31);
    assert.deepEqual(await statuses(), [200, 404, 404]);
    assert.deepEqual([shared, lone].map(fileOf).map(files.has), [true, false]);

    const proof = await proofOf(driver, await org.taskFor(driver, 'in_progress'), { photoKeys: [keys[2]] });
    await driver.refused('media_missing', 'POST', '/pods', proof);
    await driver.post('/pods', { ...proof, photoKeys: [await upload(driver, lone)] });
  });

  test('a sweep racing an attach or a second upload never leaves a key without its file', async () => {
    // On PostgreSQL the sweep runs on another server, so that the two transactions truly overlap.
    const sweeper = server.database === 'PostgreSQL' ? await server.startPeer() : server;
    const now = () => server.clock.now() + 31 * DAY;
    const later = { now, steadyNow: now };
    try {
      for (let round = 0; round < 10; round += 1) {
        const photo = await newPhoto();
        const key = await upload(driver, photo);
        const attach = (trx) => attachMedia(trx, { actor: driver.user, keys: [key], threadId: driver.id });
        const [, raced] = await Promise.allSettled([
          sweepUploads({ write: sweeper.app.write, clock: later }, files),
          round % 2
            ? server.app.write(attach).then(() => key)
            : storeUpload({ write: server.app.write, clock: later }, files, driver.user, photo),
        ]);
        if (raced.reason) assert.equal(raced.reason.code, 'media_missing');
        else assert.ok((await driver.get(`/media/${raced.value}`)).equals(photo));
      }
    } finally {
      if (sweeper !== server) await sweeper.close();
    }
  });
});
