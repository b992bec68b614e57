import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { newUserSchema, userChangeSchema } from '../../domain/accounts/schemas.js';
import { pageQuery } from '../../domain/fields.js';
import { BY_ID, page } from '../db/paging.js';
import { locked } from '../db/queries.js';
import { ADMINS, DISPATCHERS } from '../http/access.js';
import { found } from '../http/errors.js';
import * as replies from '../http/replies.js';
import { announce } from '../realtime/hub.js';
import { releaseTasks } from '../tasks/commands.js';
import { removal } from '../tasks/frames.js';
import { offersTo, toTask } from '../tasks/rows.js';
import { invite } from './invitations.js';
import { endSignIns } from './signIns.js';
import { announceDirectory, insertUser, lockUser, recordSharing, toUser, updateUser } from './users.js';

async function checkedGroupIds(trx, orgId, given) {
  const ids = [...new Set(given)];
  if (ids.length === 0) return ids;
  const query = trx.selectFrom('groups').select('id').where('orgId', '=', orgId).where('id', 'in', ids);
  if ((await locked(trx, query).execute()).length < ids.length) {
    throw fieldRefusal('groupIds', 'Choose among your organisation’s groups.');
  }
  return ids;
}

async function assertAnotherAdmin(trx, { id, orgId }) {
  const query = trx
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .where('active', '=', 1)
    .where('id', '!=', id);
  if ((await locked(trx, query).execute()).length === 0) {
    throw new Refusal('invalid_transition', 'This is the last admin. Make someone else an admin first.');
  }
}

/** Tells a driver's sockets that the offers to the groups which they are leaving are no longer theirs to see. */
async function removeOffers(trx, row, groupIds) {
  const left = toUser(row).groupIds.filter((id) => !groupIds.includes(id));
  if (left.length === 0) return;
  for (const offer of await offersTo(trx, row.orgId, left).execute())
    announce(trx, { userId: row.id }, 'task.updated', removal(toTask(offer)));
}

export default async function userRoutes(app) {
  const { clock } = app;

  const link = (request) => ({
    now: clock.now(),
    publicUrl: app.config.publicUrl ?? `${request.protocol}://${request.host}`,
  });

  async function changeUser(trx, actor, row, changes) {
    const now = clock.now();
    const loses = (role) =>
      row.active && row.role === role && (changes.active === false || (changes.role ?? role) !== role);
    const columns = { ...changes };
    if (changes.groupIds) columns.groupIds = await checkedGroupIds(trx, row.orgId, changes.groupIds);
    if (changes.groupIds && (changes.role ?? row.role) === 'driver')
      await removeOffers(trx, row, changes.groupIds);
    if (loses('admin')) await assertAnotherAdmin(trx, row);
    if (changes.active === false) {
      columns.inviteHash = null;
      await endSignIns(trx, (all) => all.where('userId', '=', row.id));
    }
    if (loses('driver')) {
      columns.sharingLocation = false;
      await recordSharing(trx, row, false, now, now);
      const note = `${row.displayName} is no longer an active driver.`;
      await releaseTasks(trx, actor, { assigneeId: row.id, note });
    }
    announceDirectory(trx, row.orgId, 'users');
    return updateUser(trx, row.id, columns, now);
  }

  app.get(
    '/users',
    {
      config: DISPATCHERS,
      schema: {
        summary: 'The organisation’s users',
        querystring: pageQuery,
        response: replies.pageOf(replies.user),
      },
    },
    ({ user, query }) =>
      page(app.db.selectFrom('users').selectAll().where('orgId', '=', user.orgId), query, BY_ID, (row) =>
        toUser({ ...row, lastContactAt: app.contacts.lastAt(row.id, row.lastContactAt) }),
      ),
  );

  app.post(
    '/users',
    {
      config: ADMINS,
      schema: { summary: 'Invite a user', body: newUserSchema, response: { 201: replies.invitation } },
    },
    (request, reply) => {
      const { orgId } = request.user;
      reply.code(201);
      return app.write(async (trx) => {
        const groupIds = await checkedGroupIds(trx, orgId, request.body.groupIds);
        const user = await insertUser(trx, { ...request.body, orgId, groupIds }, clock.now());
        return { user, ...(await invite(trx, user.id, link(request))) };
      });
    },
  );

  app.patch(
    '/users/:id',
    {
      config: ADMINS,
      schema: {
        summary: 'Change or deactivate a user',
        body: userChangeSchema,
        response: { 200: replies.user },
      },
    },
    ({ user, params, body }, reply) =>
      reply.write(async (trx) =>
        changeUser(trx, user, found(await lockUser(trx, user.orgId, params.id)), body),
      ),
  );

  app.post(
    '/users/:id/invite',
    { config: ADMINS, schema: { summary: 'A fresh invitation', response: { 200: replies.invitation } } },
    (request) =>
      app.write(async (trx) => {
        const row = found(await lockUser(trx, request.user.orgId, request.params.id));
        if (!row.active)
          throw new Refusal('invalid_transition', 'Reactivate this user before inviting them.');
        return { user: toUser(row), ...(await invite(trx, row.id, link(request))) };
      }),
  );
}
