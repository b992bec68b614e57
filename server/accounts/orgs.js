import { DEFAULT_PHOTO_RULES } from '../../domain/proofs/failurePhotos.js';
import { toIso } from '../clock.js';
import { newId } from '../db/ids.js';
import { locked, prepared } from '../db/queries.js';
import { insertForms, starterForms } from '../forms/rows.js';
import { insertUser } from './users.js';

export const toOrg = ({
  id,
  name,
  timeZone,
  contactLine,
  logoKey,
  positionRetentionDays,
  customerRetentionDays,
  depot,
  defaultFormId,
  failPhotoRules,
  linksShowVan,
  createdAt,
}) => ({
  id,
  name,
  timeZone,
  contactLine,
  logoKey,
  positionRetentionDays,
  customerRetentionDays,
  depot: JSON.parse(depot),
  defaultFormId,
  failPhotoRules: { ...DEFAULT_PHOTO_RULES, ...JSON.parse(failPhotoRules) },
  linksShowVan: Boolean(linksShowVan),
  createdAt: toIso(createdAt),
});

const byId = (db, $) => db.selectFrom('orgs').selectAll().where('id', '=', $.id);
const orgById = prepared(byId);

export const orgRow = async (db, id) => (await orgById(db, { id })).rows[0];
export const lockOrg = (trx, id) => locked(trx, byId(trx, { id })).executeTakeFirst();

export const needsSetup = async (db) =>
  !(await db.selectFrom('orgs').select('id').limit(1).executeTakeFirst());

/** Creates an organisation and gives its first admin. */
export async function createOrg(trx, { name, timeZone, admin }, now) {
  const orgId = newId();
  await trx.insertInto('orgs').values({ id: orgId, name, timeZone, createdAt: now }).execute();
  await insertForms(trx, starterForms(orgId));
  return insertUser(trx, { ...admin, orgId, role: 'admin' }, now);
}
