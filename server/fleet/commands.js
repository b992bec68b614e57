import { sql } from 'kysely';
import { announceDirectory, asDuplicate, duplicate, updateUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { locked } from '../db/queries.js';
import { found } from '../http/errors.js';
import { releaseTasks } from '../tasks/commands.js';
import { findVehicle, lockGroup, toGroup, toVehicle } from './queries.js';

const duplicateGroup = asDuplicate('name', 'A group with this name already exists.');

const groupColumns = ({ name }) => ({ name, uniqueKey: name.toLowerCase() });

async function removeMembers(trx, { id, orgId }) {
  const query = trx
    .selectFrom('users')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('groupIds', 'like', `%${id}%`);
  for (const member of await locked(trx, query).execute()) {
    const groupIds = JSON.parse(member.groupIds).filter((groupId) => groupId !== id);
    await updateUser(trx, member.id, { groupIds }, trx.now());
  }
  announceDirectory(trx, orgId, 'users');
}

export async function addGroup(trx, { orgId }, fields) {
  const row = { id: newId(), orgId, ...groupColumns(fields) };
  await trx.insertInto('groups').values(row).execute().catch(duplicateGroup);
  announceDirectory(trx, orgId, 'groups');
  return toGroup(row);
}

export async function renameGroup(trx, { orgId }, { id, ...fields }) {
  const group = found(await lockGroup(trx, orgId, id));
  await trx
    .updateTable('groups')
    .set(groupColumns(fields))
    .where('id', '=', id)
    .execute()
    .catch(duplicateGroup);
  announceDirectory(trx, orgId, 'groups');
  return toGroup({ ...group, ...fields });
}

export async function deleteGroup(trx, user, { id }) {
  const group = found(await lockGroup(trx, user.orgId, id));
  await releaseTasks(trx, user, { groupId: id, note: `The group ${group.name} was deleted.` });
  await removeMembers(trx, group);
  await trx.deleteFrom('groups').where('id', '=', id).execute();
  announceDirectory(trx, user.orgId, 'groups');
  return toGroup(group);
}

const REGISTRATION_TAKEN = 'A vehicle with this registration already exists.';
const SEPARATORS = ['-', '‐', '‑', '–', '—', '.', '·', '/', '_'];

const duplicateVehicle = asDuplicate('registration', REGISTRATION_TAKEN);

const keyOf = (registration) =>
  SEPARATORS.reduce((key, mark) => key.replaceAll(mark, ''), registration.toLowerCase().replace(/\s/g, ''));

/** The unique index is not enough: keys that earlier releases stored still hold their separators. */
async function freeKey(trx, orgId, registration) {
  const storedKey = SEPARATORS.reduce((key, mark) => sql`replace(${key}, ${mark}, '')`, sql.ref('uniqueKey'));
  const taken = await trx
    .selectFrom('vehicles')
    .select('uniqueKey')
    .where('orgId', '=', orgId)
    .where(storedKey, '=', keyOf(registration))
    .executeTakeFirst();
  if (taken) throw duplicate('registration', REGISTRATION_TAKEN);
  return keyOf(registration);
}

const vehicleColumns = ({ registration, label, capacity, active }) => ({
  registration,
  label,
  capacity,
  active: active === undefined ? undefined : Number(active),
});

async function takeFromDrivers(trx, { id, orgId }) {
  const drivers = await trx
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('vehicleId', '=', id)
    .execute();
  for (const driver of drivers) await updateUser(trx, driver.id, { vehicleId: null }, trx.now());
}

export async function addVehicle(trx, { orgId }, fields) {
  const uniqueKey = await freeKey(trx, orgId, fields.registration);
  const row = { id: newId(), orgId, uniqueKey, ...vehicleColumns({ active: true, ...fields }) };
  await trx.insertInto('vehicles').values(row).execute().catch(duplicateVehicle);
  announceDirectory(trx, orgId, 'vehicles');
  return toVehicle(row);
}

export async function changeVehicle(trx, { orgId }, { id, ...fields }) {
  const before = found(await findVehicle(trx, orgId, id));
  const vehicle = { ...before, ...fields };
  // Two that are already stored under one registration can both still be edited.
  const samePlate = keyOf(vehicle.registration) === keyOf(before.registration);
  const uniqueKey = samePlate ? undefined : await freeKey(trx, orgId, vehicle.registration);
  await trx
    .updateTable('vehicles')
    .set({ orgId, uniqueKey, ...vehicleColumns(fields) })
    .where('id', '=', id)
    .execute()
    .catch(duplicateVehicle);
  if (!vehicle.active) await takeFromDrivers(trx, vehicle);
  announceDirectory(trx, orgId, 'vehicles');
  return vehicle;
}
