import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { describe, test } from 'node:test';
import { suiteServer } from './harness.js';
import { NEEDS_POPPLER } from './poppler.js';
import { formWith, newPhoto, proofOf } from './proofFixtures.js';

const ONE_LINE = '\\) >> /JS (x) <b>&amp; "%s" http://x.test';
const MARKUP = `${ONE_LINE}\r\nX-Added: 1`;

describe('users’ text stays text', () => {
  const server = suiteServer('SQLite');

  test('in a receipt, a link and every header', NEEDS_POPPLER, async () => {
    const org = await server.createOrg();
    await org.admin.patch('/org', { name: MARKUP });
    const driver = await org.addDriver({ displayName: MARKUP });
    const task = await org.taskFor(driver, 'in_progress', { title: MARKUP, customerName: MARKUP });
    const { key } = await driver.post(
      '/media',
      formWith(await newPhoto(), { name: MARKUP, type: 'text/html' }),
    );
    const pod = await driver.post('/pods', await proofOf(driver, task, { photoKeys: [key], note: MARKUP }));
    assert.deepEqual([pod.task.title, pod.driverName, pod.note], [MARKUP, MARKUP, MARKUP]);

    const paths = [`/pods/${pod.id}/pdf`, `/media/${key}`, `/tasks/${task.id}`];
    const replies = await Promise.all(paths.map((path) => org.admin.request('GET', path)));
    assert.deepEqual(
      replies.map(({ headers }) => headers.get('content-type').split(';')[0]),
      ['application/pdf', 'image/jpeg', 'application/json'],
    );
    for (const { headers } of replies) {
      assert.equal(headers.get('x-content-type-options'), 'nosniff');
      assert.doesNotMatch([...headers].join(), /x-added|x\.test/i);
    }

    const read = (tool, ...args) => String(execFileSync(tool, args, { input: replies[0].body }));
    assert.ok(read('pdftotext', '-', '-').includes(ONE_LINE));
    assert.ok(read('pdfinfo', '-').includes(ONE_LINE));
    assert.match(read('pdfinfo', '-'), /JavaScript: +no/);
    assert.doesNotMatch(read('pdfinfo', '-url', '-'), /x\.test/);

    const { inviteUrl } = await org.admin.post(`/users/${driver.id}/invite`);
    assert.match(inviteUrl.replace(server.url, ''), /^\/app\/invite#token=[\w-]+$/);
  });
});
