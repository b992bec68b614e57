import { digest } from '../../accounts/invitations.js';
import { toIso } from '../../clock.js';
import { BY_ID, page } from '../../db/paging.js';
import { prepared } from '../../db/queries.js';

export const toApiKey = ({ id, name, access, createdAt, createdByName, lastUsedAt }) => ({
  id,
  name,
  access,
  createdAt: toIso(createdAt),
  createdByName,
  lastUsedAt: toIso(lastUsedAt),
});

export const keysOf = (db, orgId) => db.selectFrom('api_keys').selectAll().where('orgId', '=', orgId);

export const listKeys = (db, orgId, query) => page(keysOf(db, orgId), query, BY_ID, toApiKey);

const byHash = prepared((db, $) => db.selectFrom('api_keys').selectAll().where('hash', '=', $.hash));

export const keyRowOf = async (db, key) => (await byHash(db, { hash: digest(key) })).rows[0];
