import { prepared } from '../db/queries.js';

export const toVehicle = ({ id, orgId, registration, label, active }) => ({
  id,
  orgId,
  registration,
  label,
  active: Boolean(active),
});

const vehicleById = prepared((db, $) =>
  db.selectFrom('vehicles').selectAll().where('id', '=', $.id).where('orgId', '=', $.orgId),
);

export async function findVehicle(db, orgId, id) {
  const { rows } = await vehicleById(db, { id, orgId });
  return rows.map(toVehicle)[0];
}
