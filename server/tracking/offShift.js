import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { mayKeep } from '../../domain/tracking/log.js';
import { HOUR } from '../clock.js';
import { isAmong } from '../db/bulk.js';
import { fileFixes } from './fixes.js';
import { readLog } from './log.js';
import { lockMarkers } from './markers.js';

// A resume or an accept that puts these fixes back on shift may be next in the phone's queue.
const GRACE_MS = HOUR;

async function eraseAfter(trx, { id, userId, at, receivedAt }) {
  const own = (query) => query.where('userId', '=', userId);
  const row = (await lockMarkers(trx, [userId])).get(userId);
  await fileFixes(trx, [{ row, fixes: [] }]);
  await own(trx.updateTable('markers').set({ unfiled: row.unfiled })).execute();
  const log = await readLog(trx, userId, at, receivedAt + MAX_AHEAD_MS);
  const times = log.fixes.filter((fix) => !mayKeep(log, fix)).map((fix) => fix.at);
  await own(trx.deleteFrom('positions'))
    .where((eb) => isAmong(trx, eb.ref('at'), times))
    .execute();
  await trx.deleteFrom('shift_ends').where('id', '=', id).execute();
}

/** Erases the fixes that were stored before the server heard that their shift had ended. No read shows them. */
export async function eraseOffShift(app) {
  const due = await app.db
    .selectFrom('shift_ends')
    .selectAll()
    .where('receivedAt', '<', app.clock.steadyNow() - GRACE_MS)
    .execute();
  for (const end of due) await app.write((trx) => eraseAfter(trx, end));
}
