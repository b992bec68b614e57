// What the write that erases a task cannot clear: media files, remembered replies and SQLite's own files. It leaves a
// job, so that a crash only delays them.
import { DateTime } from 'luxon';
import { withoutCustomers } from '../../domain/erasing/blanks.js';
import { orgRow } from '../accounts/orgs.js';
import { SECOND } from '../clock.js';
import { createWiper } from '../db/wiper.js';
import { addJob, takeJob } from '../jobs/commands.js';
import { toJob } from '../jobs/queries.js';
import { rewriteReplies } from '../http/rememberedReplies.js';
import { createFileStore } from '../media/files.js';
import { dropUploads, removeUnusedFiles } from '../media/uploads.js';
import { announce } from '../realtime/hub.js';

const LEFTOVERS_JOB = 'erased-leftovers';
const REWRITE_JOB = 'rewrite-database';
// Whoever erases clears the leftovers when they have done, for all their writes at once.
const LEFT_TO_THE_JOB_AFTER_MS = 10 * SECOND;
const QUIET_HOUR = 3;
const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export const erasureOf = ({ id, erasedAt, erasedByName }) => ({ id, erasedAt, erasedByName });

export const noteLeftovers = (trx, tasks) =>
  addJob(trx, {
    kind: LEFTOVERS_JOB,
    orgId: tasks[0].orgId,
    input: tasks.map(erasureOf),
    delayMs: LEFT_TO_THE_JOB_AFTER_MS,
  });

/** For pictures that arrive for an erased task. Their files go at once: should the write fail, a retry needs none. */
export async function discardUploads(trx, { actor, keys, task }) {
  if (keys.length === 0) return;
  await dropUploads(trx, (eb) => eb('id', 'in', keys).and('uploaderId', '=', actor.id));
  await removeUnusedFiles(trx, createFileStore(trx.dataDir));
  await noteLeftovers(trx, [task]);
}

async function rewriteAtNight(trx, orgId) {
  const now = DateTime.fromMillis(trx.now(), { zone: (await orgRow(trx, orgId)).timeZone });
  const at = now
    .plus({ days: Number(now.hour >= QUIET_HOUR) })
    .set({ hour: QUIET_HOUR })
    .startOf('hour')
    .toMillis();
  await addJob(trx, { id: `${REWRITE_JOB} ${at}`, kind: REWRITE_JOB, orgId, delayMs: at - trx.now() });
}

/** Gives `clearLeftovers(orgId)`, which does at once what that organisation's jobs are waiting to do. */
export function handleLeftovers(app) {
  const { db, jobs, write } = app;
  const files = createFileStore(app.config.dataDir);
  const wiper = createWiper(app);

  async function clearLeftovers(orgId) {
    const rows = await db
      .selectFrom('jobs')
      .selectAll()
      .where((eb) => eb.and({ orgId, kind: LEFTOVERS_JOB }))
      .execute();
    if (rows.length === 0) return;
    await write(async (trx) => {
      await removeUnusedFiles(trx, files);
      announce(trx, { orgId, everyone: true }, 'tasks.erased', {});
    });

    const erasures = new Map(rows.flatMap((row) => toJob(row).input).map((erasure) => [erasure.id, erasure]));
    await rewriteReplies(app, {
      concerns: (text) => text.match(IDS)?.some((id) => erasures.has(id)),
      rewrite: (reply) => withoutCustomers(reply, erasures),
    });

    const rewrite = wiper.isQuickToRewrite();
    await wiper.wipe({ rewrite });
    await write(async (trx) => {
      if (!rewrite) await rewriteAtNight(trx, orgId);
      for (const { id } of rows) await takeJob(trx, id);
    });
  }

  jobs.handle(LEFTOVERS_JOB, ({ orgId }) => clearLeftovers(orgId), { maxAttempts: Infinity });
  jobs.handle(REWRITE_JOB, ({ orgId }) =>
    wiper.wipe({ rewrite: true }).catch((err) => {
      app.log.error(
        { err },
        'The database could not be rewritten after erasing. It is tried again tomorrow night.',
      );
      return write((trx) => rewriteAtNight(trx, orgId));
    }),
  );
  return clearLeftovers;
}
