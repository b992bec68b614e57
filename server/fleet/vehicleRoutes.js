import { vehicleChangeSchema, vehicleSchema } from '../../domain/fleet/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { announceDirectory, asDuplicate, updateUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { BY_ID, page } from '../db/paging.js';
import { ADMINS } from '../http/access.js';
import { found } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { findVehicle, toVehicle } from './vehicles.js';

const duplicate = asDuplicate('registration', 'A vehicle with this registration already exists.');

const toColumns = ({ registration, label, active }) => ({
  registration,
  label,
  uniqueKey: registration?.toLowerCase().replace(/\s/g, ''),
  active: active === undefined ? undefined : Number(active),
});

export default async function vehicleRoutes(app) {
  async function takeFromDrivers(trx, { id, orgId }) {
    const drivers = await trx
      .selectFrom('users')
      .select('id')
      .where('orgId', '=', orgId)
      .where('vehicleId', '=', id)
      .execute();
    for (const driver of drivers) await updateUser(trx, driver.id, { vehicleId: null }, app.clock.now());
  }

  app.get(
    '/vehicles',
    {
      schema: {
        summary: 'The organisation’s vehicles',
        querystring: pageQuery,
        response: replies.pageOf(replies.vehicle),
      },
    },
    ({ user, query }) =>
      page(
        app.db.selectFrom('vehicles').selectAll().where('orgId', '=', user.orgId),
        query,
        BY_ID,
        toVehicle,
      ),
  );

  app.post(
    '/vehicles',
    {
      config: ADMINS,
      schema: { summary: 'Add a vehicle', body: vehicleSchema, response: { 201: replies.vehicle } },
    },
    ({ user: { orgId }, body }, reply) =>
      reply.code(201).write(async (trx) => {
        const row = { id: newId(), orgId, ...toColumns({ active: true, ...body }) };
        await trx.insertInto('vehicles').values(row).execute().catch(duplicate);
        announceDirectory(trx, orgId, 'vehicles');
        return toVehicle(row);
      }),
  );

  app.patch(
    '/vehicles/:id',
    {
      config: ADMINS,
      schema: {
        summary: 'Change or retire a vehicle',
        body: vehicleChangeSchema,
        response: { 200: replies.vehicle },
      },
    },
    ({ user: { orgId }, params: { id }, body }, reply) =>
      reply.write(async (trx) => {
        const vehicle = { ...found(await findVehicle(trx, orgId, id)), ...body };
        await trx
          .updateTable('vehicles')
          .set({ orgId, ...toColumns(body) })
          .where('id', '=', id)
          .execute()
          .catch(duplicate);
        if (!vehicle.active) await takeFromDrivers(trx, vehicle);
        announceDirectory(trx, orgId, 'vehicles');
        return vehicle;
      }),
  );
}
