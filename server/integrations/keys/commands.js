import { digest } from '../../accounts/invitations.js';
import { newId } from '../../db/ids.js';
import { ADMINS, assertRole } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { keysOf, toApiKey } from './queries.js';

export async function assertOwnKey(trx, admin, id) {
  assertRole(admin, ADMINS);
  found(await keysOf(trx, admin.orgId).where('id', '=', id).executeTakeFirst());
}

/** `textOf(id)` is what the key's holder will send. */
export async function addKey(trx, admin, { name, access, textOf }) {
  assertRole(admin, ADMINS);
  const { orgId, displayName: createdByName } = admin;
  const id = newId();
  const row = { id, orgId, name, access, hash: digest(textOf(id)), createdAt: trx.now(), createdByName };
  await trx.insertInto('api_keys').values(row).execute();
  return toApiKey(row);
}

export async function revokeKey(trx, admin, { id }) {
  await assertOwnKey(trx, admin, id);
  await trx.deleteFrom('api_keys').where('id', '=', id).execute();
  return {};
}
