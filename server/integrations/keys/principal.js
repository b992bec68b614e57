import { Refusal } from '../../../domain/errors.js';
import { MINUTE } from '../../clock.js';
import { keyRowOf } from './queries.js';

export const KEY_PREFIX = 'ddk_';

/** Whom a key acts as: a dispatcher who is no user. It is read afresh each time, so revoking holds on every server at once. */
export async function principalOfKey({ db, clock, tryWrite }, key) {
  const row = await keyRowOf(db, key);
  if (!row) throw new Refusal('unauthenticated', 'This API key is unknown, or has been revoked.');
  const { id, orgId, name, access, lastUsedAt } = row;
  if (Math.abs(clock.now() - lastUsedAt) >= MINUTE)
    await tryWrite((trx) =>
      trx.updateTable('api_keys').set({ lastUsedAt: trx.now() }).where('id', '=', id).execute(),
    );
  return { id, orgId, role: 'dispatcher', displayName: name, groupIds: [], keyAccess: access };
}
