import { unindexed } from '../db/paging.js';
import { changeRows, lockRecord, saveRecord } from './rows.js';

/**
 * Skips the rows that earlier imports left behind for the orders of this one, unless somebody has begun to mend them.
 * So an order that is sent again needs action once, and no longer when it has been put right.
 */
export async function supersedeEarlierRows(trx, { id, orgId }) {
  const hasItsKey = (eb, table) =>
    eb.exists(
      eb
        .selectFrom(`${table} as later`)
        .select('later.key')
        .whereRef('later.key', '=', 'import_rows.key')
        .where(unindexed('later.importId'), '=', id),
    );
  const superseded = (rows) =>
    rows
      .where('committed', '=', 0)
      .where('state', 'in', ['check', 'error'])
      .where('mends', 'is', null)
      .where((eb) => eb.or([hasItsKey(eb, 'import_rows'), hasItsKey(eb, 'imported_tasks')]));
  const earlier = trx.selectFrom('imports').select('id').where('orgId', '=', orgId).where('id', '<', id);
  const rows = superseded(trx.selectFrom('import_rows')).where('importId', 'in', earlier);

  for (const { importId } of await rows.select('importId').distinct().execute()) {
    const record = await lockRecord(trx, importId);
    if (record?.state !== 'committed') continue;
    await superseded(changeRows(trx, record)).set({ state: 'skipped', skipped: 1 }).execute();
    await saveRecord(trx, record);
  }
}
