import { canReadRound, isDispatcher } from '../../domain/accounts/access.js';
import { toMs } from '../clock.js';
import { narrow, page } from '../db/paging.js';
import { found } from '../http/errors.js';
import { readRound, toRound } from './rows.js';

const BY_START = { keys: { startAt: 'number', id: 'string' }, direction: 'asc' };
const ROWS_AT_ONCE = 100;

/** As `roundMatcher`, with times in epoch ms. Each side of the `or` is a range of one index. */
export function roundsWhere(db, { orgId, driverId, state, from, to, outstanding }) {
  const reachesFrom = (eb) => {
    const lasts = eb('lastsUntil', '>=', from);
    const underWay = eb('underWay', '=', 1);
    return eb.or([eb('underWay', '=', 0).and(lasts), outstanding ? underWay : underWay.and(lasts)]);
  };
  return narrow(db.selectFrom('rounds').select(['id', 'startAt', 'round']), [
    ['orgId', '=', orgId],
    driverId && ['driverId', '=', driverId],
    state && ['state', '=', state],
    from != null && [reachesFrom],
    to != null && ['startAt', '<=', to],
  ]);
}

/** The stored sent rounds of an organisation, or of one driver, that are under way or last until `from` (epoch ms). */
export async function sentRounds(db, { orgId, driverId, from }) {
  const rows = await roundsWhere(db, { orgId, driverId, from, state: 'sent', outstanding: true }).execute();
  return rows.map(toRound);
}

/** One page of the stored rounds that the user may read. */
export function listRounds(db, user, query) {
  const rounds = roundsWhere(db, { ...query, orgId: user.orgId, from: toMs(query.from), to: toMs(query.to) });
  const visible = isDispatcher(user)
    ? rounds
    : rounds.where((eb) => eb.and({ driverId: user.id, state: 'sent' }));
  return page(visible, { ...query, rowsAtOnce: Math.min(query.limit + 1, ROWS_AT_ONCE) }, BY_START, toRound);
}

export async function findRound(db, user, id) {
  const round = await readRound(db, id);
  return found(round && canReadRound(user, round) && round);
}

/** The tasks that `roundId=` can match. A draft has none for a driver. */
export async function tasksOfRound(db, user, id) {
  const round = await readRound(db, id);
  const isKnown = round?.orgId === user.orgId && (isDispatcher(user) || round.state === 'sent');
  return isKnown ? round.stops.map((stop) => stop.taskId) : [];
}
