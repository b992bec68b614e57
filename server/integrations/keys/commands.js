import { randomBytes } from 'node:crypto';
import { digest } from '../../accounts/invitations.js';
import { newId } from '../../db/ids.js';
import { ADMINS, assertRole } from '../../http/access.js';
import { found } from '../../http/errors.js';
import { KEY_PREFIX } from './principal.js';
import { keysOf, toApiKey } from './queries.js';

async function assertOwnKey(trx, admin, id) {
  assertRole(admin, ADMINS);
  found(await keysOf(trx, admin.orgId).where('id', '=', id).executeTakeFirst());
}

export async function addKey(trx, admin, { name, access }) {
  assertRole(admin, ADMINS);
  const { orgId, displayName: createdByName } = admin;
  const row = { id: newId(), orgId, name, access, createdAt: trx.now(), createdByName };
  await trx.insertInto('api_keys').values(row).execute();
  return toApiKey(row);
}

/** The text of a key. A repeated request gets another, and both work: nobody knows which reply arrived. */
export async function issueKey(trx, admin, { id }) {
  await assertOwnKey(trx, admin, id);
  const key = KEY_PREFIX + randomBytes(24).toString('hex');
  await trx
    .insertInto('api_key_hashes')
    .values({ id: digest(key), keyId: id })
    .execute();
  return key;
}

export async function revokeKey(trx, admin, { id }) {
  await assertOwnKey(trx, admin, id);
  await trx.deleteFrom('api_keys').where('id', '=', id).execute();
  await trx.deleteFrom('api_key_hashes').where('keyId', '=', id).execute();
  return {};
}
