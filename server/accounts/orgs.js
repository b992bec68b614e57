import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { prepared } from '../db/queries.js';
import { insertUser } from './users.js';

export const toOrg = ({ id, name, timeZone, positionRetentionDays, depot, createdAt }) => ({
  id,
  name,
  timeZone,
  positionRetentionDays,
  depot: JSON.parse(depot),
  createdAt: toIso(createdAt),
});

const orgById = prepared((db, $) => db.selectFrom('orgs').selectAll().where('id', '=', $.id));

export const orgRow = async (db, id) => (await orgById(db, { id })).rows[0];

export const needsSetup = async (db) =>
  !(await db.selectFrom('orgs').select('id').limit(1).executeTakeFirst());

/** Creates an organisation and gives its first admin. */
export async function createOrg(trx, { name, timeZone, admin }, now) {
  const orgId = newId();
  await trx.insertInto('orgs').values({ id: orgId, name, timeZone, createdAt: now }).execute();
  return insertUser(trx, { ...admin, orgId, role: 'admin' }, now);
}
