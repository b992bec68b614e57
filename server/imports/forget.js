import { dayIn } from '../../domain/days.js';
import { keyOf } from '../../domain/imports/matching.js';
import { orgRow } from '../accounts/orgs.js';
import { DAY } from '../clock.js';
import { digestIn } from './digests.js';
import { deleteRecord, lockRecord, saveRecord } from './rows.js';

const KEPT_MS = 30 * DAY;

export async function forgetOldImports({ db, write, clock }) {
  const old = db
    .selectFrom('imports')
    .select(['id', 'orgId'])
    .where('createdAt', '<', clock.steadyNow() - KEPT_MS);
  for (const record of await old.execute()) await write((trx) => deleteRecord(trx, record));
}

/**
 * Removes what imports hold about a task's customer. Pass the task as it was before erasing. An import that still has
 * its file goes whole; a committed one loses the rows that it had left for this task.
 */
export async function forgetImportsOf(trx, task) {
  const { timeZone } = await orgRow(trx, task.orgId);
  const imported = await trx
    .deleteFrom('imported_tasks')
    .where('id', '=', task.id)
    .returning('key')
    .execute();
  const keys = [
    digestIn(task.orgId, keyOf(task, dayIn(timeZone, task.windowStart))),
    ...imported.map(({ key }) => key),
  ];
  const rows = await trx
    .deleteFrom('import_rows')
    .where((eb) => eb('key', 'in', keys).or('taskId', '=', task.id))
    .where('committed', '=', 0)
    .returning('importId')
    .execute();
  for (const id of new Set(rows.map(({ importId }) => importId))) {
    const record = await lockRecord(trx, id);
    await (record.state === 'ready' ? deleteRecord : saveRecord)(trx, record);
  }
}
