import { randomBytes, randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { Refusal } from '../../domain/errors.js';
import { saveState } from '../db/serverState.js';
import { createFileStore } from '../media/files.js';
import { PUBLIC } from './access.js';

// Random, so that a file system which compresses needs the room too.
const PROBE = randomBytes(64 * 1024);

export default async function healthRoute(app) {
  const files = createFileStore(app.config.dataDir);
  let failuresOvercome = 0;
  let checking = null;

  async function check() {
    await app.db.selectFrom('migrations').select('name').limit(1).execute();
    await files
      .withScratchFile((file) => writeFile(file, PROBE))
      .catch(() => {
        throw new Refusal(
          'unavailable',
          'The server cannot store anything: its disk is full or cannot be written.',
        );
      });
    const failures = app.failedCommits();
    if (failures === failuresOvercome) return;
    if (!(await app.tryWrite((trx) => saveState(trx, 'probe', randomUUID()))))
      throw new Refusal('unavailable', 'The server cannot store anything: its database is full or locked.');
    failuresOvercome = failures;
  }

  app.get(
    '/health',
    { config: PUBLIC, schema: { summary: 'Whether the server can read and store data' } },
    async () => {
      await (checking ??= check().finally(() => (checking = null)));
      return { ok: true };
    },
  );
}
