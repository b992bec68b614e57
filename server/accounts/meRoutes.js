import { fieldRefusal } from '../../domain/errors.js';
import { passwordChangeSchema, settingsSchema } from '../../domain/accounts/schemas.js';
import { MINUTE, toIso, toMs } from '../clock.js';
import { findVehicle } from '../fleet/vehicles.js';
import * as replies from '../http/replies.js';
import { endSignIns } from './signIns.js';
import { lockUser, recordSharing, updateUser } from './users.js';

export default async function meRoutes(app) {
  const { clock, passwords } = app;
  const guesses = app.throttle({ max: 10, timeWindow: 15 * MINUTE, keyGenerator: ({ user }) => user.id });

  app.get(
    '/me',
    { schema: { summary: 'The caller', response: { 200: replies.user } } },
    async ({ user }) => ({
      ...user,
      lastContactAt: toIso(app.contacts.lastAt(user.id)),
    }),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the caller’s settings',
        body: settingsSchema,
        response: { 200: replies.user },
      },
    },
    ({ user, body: { at, ...changes } }, reply) =>
      reply.write(async (trx) => {
        if (changes.vehicleId && !(await findVehicle(trx, user.orgId, changes.vehicleId))?.active) {
          throw fieldRefusal('vehicleId', 'Choose one of your organisation’s active vehicles.');
        }
        const row = await lockUser(trx, user.orgId, user.id);
        const sharing = changes.sharingLocation ?? Boolean(row.sharingLocation);
        const now = clock.now();
        return updateUser(
          trx,
          user.id,
          changes,
          await recordSharing(trx, row, sharing, toMs(at) ?? now, now),
        );
      }),
  );

  app.post(
    '/me/password',
    { schema: { summary: 'Change password and end the other sign-ins', body: passwordChangeSchema } },
    async (request, reply) => {
      const { user, body, signInId } = request;
      await guesses.count(request, reply);
      const row = await app.db
        .selectFrom('users')
        .select('passwordHash')
        .where('id', '=', user.id)
        .executeTakeFirst();
      const known = await passwords.matches(body.currentPassword, row.passwordHash);
      const passwordHash = known && (await passwords.hash(body.password));
      if (known) await guesses.refund(request);
      // Refused inside the write, so that a repeat of a change that succeeded gets its first reply.
      return reply.write(async (trx) => {
        if (!known) throw fieldRefusal('currentPassword', 'That is not your current password.');
        await updateUser(trx, user.id, { passwordHash, inviteHash: null }, clock.now());
        await endSignIns(trx, (all) => all.where('userId', '=', user.id).where('id', '!=', signInId));
        return {};
      });
    },
  );
}
