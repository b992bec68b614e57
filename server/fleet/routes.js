import { pageQuery } from '../../domain/fields.js';
import { groupSchema, vehicleChangeSchema, vehicleSchema } from '../../domain/fleet/schemas.js';
import { ADMINS } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { addGroup, addVehicle, changeVehicle, deleteGroup, renameGroup } from './commands.js';
import { listGroups, listVehicles } from './queries.js';

export default async function fleetRoutes(app) {
  const listRoute = (url, list, item, summary) =>
    app.get(
      url,
      { schema: { summary, querystring: pageQuery, response: replies.pageOf(item) } },
      ({ user, query }) => list(app.db, user.orgId, query),
    );

  const group = commandRoutes(app, { config: ADMINS, result: replies.group });
  listRoute('/groups', listGroups, replies.group, 'The organisation’s groups');
  group('POST /groups', addGroup, { summary: 'Add a group', body: groupSchema, status: 201 });
  group('PATCH /groups/:id', renameGroup, { summary: 'Rename a group', body: groupSchema });
  group('DELETE /groups/:id', deleteGroup, { summary: 'Delete a group; its offers return to Needs action' });

  const vehicle = commandRoutes(app, { config: ADMINS, result: replies.vehicle });
  listRoute('/vehicles', listVehicles, replies.vehicle, 'The organisation’s vehicles');
  vehicle('POST /vehicles', addVehicle, { summary: 'Add a vehicle', body: vehicleSchema, status: 201 });
  vehicle('PATCH /vehicles/:id', changeVehicle, {
    summary: 'Change or retire a vehicle',
    body: vehicleChangeSchema,
  });
}
