// Fixes that lie in the future would freeze their marker, and later turn up in another day's trail. They wait in
// `positions_ahead`: if the clock jumps forward over them they were true, and if it runs up to them they were not.
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { changeShift } from './commands.js';
import { fileFixes } from './fixes.js';
import { lockMarkers, publishChanged } from './markers.js';

const driversPassed = (trx, now) =>
  trx
    .selectFrom('positions_ahead')
    .select('userId')
    .groupBy('userId')
    .having((eb) => eb.fn.max('at'), '<=', now);

async function moveFixes(trx, from, to, which) {
  await trx
    .insertInto(to)
    .expression(which(trx.selectFrom(from).selectAll()))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await which(trx.deleteFrom(from)).execute();
}

async function redateDriver(trx, userId, { bringBack }) {
  const own = (query) => query.where('userId', '=', userId);
  const row = (await lockMarkers(trx, [userId])).get(userId);
  await fileFixes(trx, [{ row, fixes: [] }]);
  if (bringBack) await moveFixes(trx, 'positions_ahead', 'positions', own);
  if (row.newestAt > trx.now() + MAX_AHEAD_MS)
    await moveFixes(trx, 'positions', 'positions_ahead', (all) => own(all).where('at', '>', trx.now()));

  const newest = await own(trx.selectFrom('positions'))
    .select('at')
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  const newestAt = newest?.at ?? 0;
  await own(trx.updateTable('markers').set({ unfiled: '', marker: null, fixAt: 0, newestAt })).execute();
  const driver = await trx
    .selectFrom('users')
    .select(['id', 'orgId'])
    .where('id', '=', userId)
    .executeTakeFirst();
  await changeShift(trx, driver, { at: newestAt });
  publishChanged(trx, [driver]);
}

/** Clears markers and trails of the future, and has the shifts of `driverIds` read afresh. */
export async function redateTracking(trx, { after, to }, driverIds) {
  for (const column of ['heardAt', 'locationStateAt'])
    await trx
      .updateTable('markers')
      .set(column, to)
      .where(column, '>', after + MAX_AHEAD_MS)
      .execute();
  const idsOf = async (query) => (await query.execute()).map(({ userId }) => userId);
  const latest = trx.now() + MAX_AHEAD_MS;
  const ahead = await idsOf(trx.selectFrom('markers').select('userId').where('newestAt', '>', latest));
  const passed = new Set(await idsOf(driversPassed(trx, latest)));
  for (const id of new Set([...driverIds, ...ahead, ...passed].sort()))
    await redateDriver(trx, id, { bringBack: passed.has(id) });
}

/** Call when the clock has run up to `now` with no jump. */
export const forgetFixesAhead = (trx, now) =>
  trx.deleteFrom('positions_ahead').where('userId', 'in', driversPassed(trx, now)).execute();
