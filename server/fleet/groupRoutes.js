import { groupSchema } from '../../domain/fleet/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { announceDirectory, asDuplicate, updateUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { BY_ID, page } from '../db/paging.js';
import { locked } from '../db/queries.js';
import { ADMINS } from '../http/access.js';
import { found } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { releaseTasks } from '../tasks/commands.js';
import { lockGroup, toGroup } from './groups.js';

const duplicate = asDuplicate('name', 'A group with this name already exists.');

const toColumns = ({ name }) => ({ name, uniqueKey: name.toLowerCase() });

export default async function groupRoutes(app) {
  async function removeMembers(trx, { id, orgId }) {
    const query = trx
      .selectFrom('users')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('groupIds', 'like', `%${id}%`);
    for (const member of await locked(trx, query).execute()) {
      const groupIds = JSON.parse(member.groupIds).filter((groupId) => groupId !== id);
      await updateUser(trx, member.id, { groupIds }, app.clock.now());
    }
    announceDirectory(trx, orgId, 'users');
  }

  app.get(
    '/groups',
    {
      schema: {
        summary: 'The organisation’s groups',
        querystring: pageQuery,
        response: replies.pageOf(replies.group),
      },
    },
    ({ user, query }) =>
      page(app.db.selectFrom('groups').selectAll().where('orgId', '=', user.orgId), query, BY_ID, toGroup),
  );

  app.post(
    '/groups',
    {
      config: ADMINS,
      schema: { summary: 'Add a group', body: groupSchema, response: { 201: replies.group } },
    },
    ({ user: { orgId }, body }, reply) =>
      reply.code(201).write(async (trx) => {
        const row = { id: newId(), orgId, ...toColumns(body) };
        await trx.insertInto('groups').values(row).execute().catch(duplicate);
        announceDirectory(trx, orgId, 'groups');
        return toGroup(row);
      }),
  );

  app.patch(
    '/groups/:id',
    {
      config: ADMINS,
      schema: { summary: 'Rename a group', body: groupSchema, response: { 200: replies.group } },
    },
    ({ user: { orgId }, params: { id }, body }, reply) =>
      reply.write(async (trx) => {
        const group = found(await lockGroup(trx, orgId, id));
        await trx.updateTable('groups').set(toColumns(body)).where('id', '=', id).execute().catch(duplicate);
        announceDirectory(trx, orgId, 'groups');
        return toGroup({ ...group, ...body });
      }),
  );

  app.delete(
    '/groups/:id',
    {
      config: ADMINS,
      schema: {
        summary: 'Delete a group; its offers return to Needs action',
        response: { 200: replies.group },
      },
    },
    ({ user, params: { id } }, reply) =>
      reply.write(async (trx) => {
        const group = found(await lockGroup(trx, user.orgId, id));
        await releaseTasks(trx, user, { groupId: id, note: `The group ${group.name} was deleted.` });
        await removeMembers(trx, group);
        await trx.deleteFrom('groups').where('id', '=', id).execute();
        announceDirectory(trx, user.orgId, 'groups');
        return toGroup(group);
      }),
  );
}
