// Fixes that lie in the future would freeze their marker, and later turn up in another day's trail. They wait in
// `positions_ahead`: if the clock jumps forward over them they were true, and if it runs past them they were not.
import { MAX_AHEAD_MS } from '../../domain/tracking/fix.js';
import { changeShift } from './commands.js';
import { fileFixes } from './fixes.js';
import { lockMarkers, publishChanged, stampShift } from './markers.js';
import { periodStart } from './shifts.js';

const PERIODS = [
  ['sharing_periods', 'userId', 'startedAt'],
  ['assignments', 'driverId', 'acceptedAt'],
];

const idsOf = async (query) => (await query.execute()).map(({ userId }) => userId);
const lastFixAt = (eb) => eb.fn.max('at');

const driversPassed = (trx, now) =>
  trx.selectFrom('positions_ahead').select('userId').groupBy('userId').having(lastFixAt, '<=', now);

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
  if (bringBack) {
    const first = await own(trx.selectFrom('positions_ahead'))
      .select('at')
      .orderBy('at')
      .limit(1)
      .executeTakeFirst();
    await stampShift(trx, userId, first?.at);
    await moveFixes(trx, 'positions_ahead', 'positions', own);
  }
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

/** Has open periods that start in the future count from the present, until their start proves true. Gives whose. */
async function recountPeriods(trx, { after, to, trueAfter }) {
  const changed = [];
  for (const [table, owner, start] of PERIODS) {
    const open = trx
      .updateTable(table)
      .where(owner, 'in', trx.selectFrom('users').select('id'))
      .where('endedAt', 'is', null)
      .returning(`${owner} as userId`);
    const provedTrue = open
      .set({ countsFrom: null })
      .where('countsFrom', 'is not', null)
      .where(start, '>', trueAfter)
      .where(start, '<=', trx.now());
    const ahead = open.set({ countsFrom: to }).where(periodStart(start), '>', after);
    changed.push(await idsOf(provedTrue), await idsOf(ahead));
  }
  return changed.flat();
}

/** Clears markers and trails of the future, and has the shifts of `driverIds` read afresh. */
export async function redateTracking(trx, times, driverIds) {
  const { after, to, trueAfter } = times;
  const recounted = await recountPeriods(trx, times);
  for (const column of ['heardAt', 'locationStateAt'])
    await trx
      .updateTable('markers')
      .set(column, to)
      .where(column, '>', after + MAX_AHEAD_MS)
      .execute();
  const latest = trx.now() + MAX_AHEAD_MS;
  const ahead = await idsOf(trx.selectFrom('markers').select('userId').where('newestAt', '>', latest));
  const passed = new Set(await idsOf(driversPassed(trx, latest).having(lastFixAt, '>', trueAfter)));
  for (const id of new Set([...driverIds, ...recounted, ...ahead, ...passed].sort()))
    await redateDriver(trx, id, { bringBack: passed.has(id) });
}

/** Call when the clock has run past `until` with no jump. */
export const forgetFixesAhead = (trx, until) =>
  trx.deleteFrom('positions_ahead').where('userId', 'in', driversPassed(trx, until)).execute();
