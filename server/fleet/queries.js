import { BY_ID, page } from '../db/paging.js';
import { locked, prepared } from '../db/queries.js';

export const toVehicle = ({ id, orgId, registration, label, capacity = null, active }) => ({
  id,
  orgId,
  registration,
  label,
  capacity,
  active: Boolean(active),
});

const vehicleById = prepared((db, $) =>
  db.selectFrom('vehicles').selectAll().where('id', '=', $.id).where('orgId', '=', $.orgId),
);

export async function findVehicle(db, orgId, id) {
  const { rows } = await vehicleById(db, { id, orgId });
  return rows.map(toVehicle)[0];
}

export const toGroup = ({ id, orgId, name }) => ({ id, orgId, name });

/** The row of one of the organisation's groups, locked until the commit, or undefined. */
export const lockGroup = (trx, orgId, id) =>
  locked(
    trx,
    trx.selectFrom('groups').selectAll().where('id', '=', id).where('orgId', '=', orgId),
  ).executeTakeFirst();

const listOf = (table, toItem) => (db, orgId, query) =>
  page(db.selectFrom(table).selectAll().where('orgId', '=', orgId), query, BY_ID, toItem);

export const listGroups = listOf('groups', toGroup);
export const listVehicles = listOf('vehicles', toVehicle);
