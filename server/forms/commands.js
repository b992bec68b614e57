import { Refusal } from '../../domain/errors.js';
import { announceDirectory } from '../accounts/users.js';
import { found } from '../http/errors.js';
import { lockForm } from './queries.js';
import { insertForms, newForm, toRow, withIds } from './rows.js';

export async function addForm(trx, { orgId }, details) {
  const form = newForm(orgId, details);
  await insertForms(trx, [form]);
  announceDirectory(trx, orgId, 'forms');
  return form;
}

async function endAsDefault(trx, { id, orgId }) {
  await trx
    .updateTable('orgs')
    .set({ defaultFormId: null })
    .where('id', '=', orgId)
    .where('defaultFormId', '=', id)
    .execute();
  announceDirectory(trx, orgId, 'org');
}

export async function changeForm(trx, { orgId }, { id, version, fields, ...changes }) {
  const before = found(await lockForm(trx, orgId, id));
  if (version != null && version !== before.version)
    throw new Refusal('stale_version', 'Another admin has changed this form.', { form: before });
  const form = {
    ...before,
    ...changes,
    ...(fields && { fields: withIds(fields, before.fields) }),
    version: before.version + 1,
  };
  await trx.updateTable('forms').set(toRow(form)).where('id', '=', id).execute();
  if (!form.active) await endAsDefault(trx, form);
  announceDirectory(trx, orgId, 'forms');
  return form;
}
