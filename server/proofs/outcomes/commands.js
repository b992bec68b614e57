import { isFailure } from '../../../domain/proofs/outcomes.js';
import { toIso } from '../../clock.js';
import { assertRole, DISPATCHERS } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { lockTask } from '../../tasks/commands.js';
import { readRecord } from './queries.js';
import { toOutcome } from './rows.js';
import { updateFailure, updatePod } from './store.js';

/** A second check changes nothing, so the record names whoever looked first. */
async function setChecked(trx, actor, { id, checked }) {
  assertRole(actor, DISPATCHERS);
  const read = async () => found(await readRecord(trx, actor.orgId, id));
  await lockTask(trx, (await read()).taskId);
  const before = await read();
  if (Boolean(before.checkedAt) === checked) return before;
  const record = {
    ...before,
    checkedAt: checked ? toIso(trx.now()) : null,
    checkedByName: checked ? actor.displayName : null,
  };
  await (isFailure(record) ? updateFailure : updatePod)(trx, actor.orgId, record);
  return record;
}

export const checkOutcome = async (...command) => toOutcome(await setChecked(...command));

export async function checkPod(...command) {
  const record = await setChecked(...command);
  return found(!isFailure(record) && record);
}
