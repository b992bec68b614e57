import { SPELLS } from '../../domain/exceptions/kinds.js';
import { DAY, toMs } from '../clock.js';
import { idList } from '../db/bulk.js';
import { newId } from '../db/ids.js';
import { announce } from '../realtime/hub.js';
import { readExceptions } from './queries.js';

// Longer than any exception that has ended could come back.
const REMEMBERED_MS = 7 * DAY;

const tellDispatchers = (trx, orgId, { raised = [], acknowledged = [], ended = [] }) =>
  announce(trx, { orgId, dispatchers: true }, 'exceptions.updated', { raised, acknowledged, ended });

function end(trx, { id, kind, driverId }) {
  const ending = SPELLS.includes(kind)
    ? trx.deleteFrom('exceptions')
    : trx.updateTable('exceptions').set({ endedAt: trx.now() });
  return ending
    .where('id', '=', id)
    .where('endedAt', 'is', null)
    .where('driverId', driverId ? '=' : 'is', driverId)
    .returning('id')
    .execute();
}

/** One that had ended comes back as it was, and one about an offer passes to the driver who accepted it. */
const raise = (trx, orgId, { at, ...finding }) =>
  trx
    .insertInto('exceptions')
    .values({ ...finding, id: newId(), orgId, at: toMs(at), raisedAt: trx.now() })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ endedAt: null, driverId: finding.driverId }),
    )
    .returning('id')
    .execute();

/** Ends the exceptions that are `over` and raises the `found` ones. Two servers that find the same make one. */
export async function settleExceptions(trx, orgId, { over, found }) {
  const [ended, raised] = [[], []];
  for (const exception of over) ended.push(...(await end(trx, exception)));
  for (const finding of found) raised.push(...(await raise(trx, orgId, finding)));
  const idsOf = (rows) => rows.map(({ id }) => id);
  tellDispatchers(trx, orgId, {
    ended: idsOf(ended),
    raised: await readExceptions(trx, orgId, idsOf(raised)),
  });
}

/** For every dispatcher. The first to acknowledge one is the one named. */
export async function acknowledgeExceptions(trx, { orgId, displayName }, { ids }) {
  await trx
    .updateTable('exceptions')
    .set({ acknowledgedAt: trx.now(), acknowledgedByName: displayName })
    .where('id', 'in', idList(trx, JSON.stringify(ids)))
    .where('orgId', '=', orgId)
    .where('acknowledgedAt', 'is', null)
    .execute();
  const items = await readExceptions(trx, orgId, ids);
  if (items.length > 0) tellDispatchers(trx, orgId, { acknowledged: items });
  return { items };
}

export const forgetEndedExceptions = (trx, steadyNow) =>
  trx
    .deleteFrom('exceptions')
    .where('endedAt', '<', steadyNow - REMEMBERED_MS)
    .execute();
