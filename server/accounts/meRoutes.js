import { fieldRefusal, Refusal } from '../../domain/errors.js';
import { passwordChangeSchema, settingsSchema } from '../../domain/accounts/schemas.js';
import { MINUTE, toIso } from '../clock.js';
import { callerOf } from '../heavy/callers.js';
import { PEOPLE } from '../http/access.js';
import { commandRoutes } from '../http/commandRoutes.js';
import * as replies from '../http/replies.js';
import { changeSettings } from './commands.js';
import { endSignIns } from './signIns.js';
import { updateUser } from './users.js';

export default async function meRoutes(app) {
  const { clock, passwords } = app;
  const guesses = app.throttle({ max: 10, timeWindow: 15 * MINUTE, keyGenerator: ({ user }) => user.id });

  app.get(
    '/me',
    { config: PEOPLE, schema: { summary: 'The caller', response: { 200: replies.user } } },
    async ({ user }) => ({
      ...user,
      lastContactAt: toIso(app.contacts.lastAt(user.id)),
    }),
  );

  commandRoutes(app, { config: PEOPLE, result: replies.user })('PATCH /me', changeSettings, {
    summary: 'Change the caller’s settings',
    body: settingsSchema,
  });

  app.post(
    '/me/password',
    {
      config: PEOPLE,
      schema: { summary: 'Change password and end the other sign-ins', body: passwordChangeSchema },
    },
    async (request, reply) => {
      const { user, body, signInId } = request;
      await guesses.count(request, reply);
      const caller = callerOf(reply);
      const stored = app.db.selectFrom('users').select('passwordHash').where('id', '=', user.id);
      const isCurrent = async (password) =>
        passwords.matches(password, (await stored.executeTakeFirst()).passwordHash, caller);
      const known = await isCurrent(body.currentPassword);
      const passwordHash = known && (await passwords.hash(body.password, caller));
      if (known) await guesses.refund(request);
      let isRepeat = true;
      // Refused inside the write, so that a repeat of a change that succeeded gets its first reply.
      const result = await reply.write(async (trx) => {
        isRepeat = false;
        if (!known) throw fieldRefusal('currentPassword', 'That is not your current password.');
        await updateUser(trx, user.id, { passwordHash, inviteHash: null }, clock.now());
        await endSignIns(trx, (all) => all.where('userId', '=', user.id).where('id', '!=', signInId));
        return {};
      });
      // Nothing of a password is stored with its key, so a repeat is compared here.
      if (isRepeat && !(await isCurrent(body.password))) throw new Refusal('key_reused');
      return result;
    },
  );
}
