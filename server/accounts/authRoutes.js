import { fieldRefusal, Refusal } from '../../domain/errors.js';
import {
  acceptInviteSchema,
  invitePreviewSchema,
  setupSchema,
  signInSchema,
} from '../../domain/accounts/schemas.js';
import { MINUTE } from '../clock.js';
import { locked } from '../db/queries.js';
import { callerOf } from '../heavy/callers.js';
import { PEOPLE, PUBLIC } from '../http/access.js';
import * as replies from '../http/replies.js';
import { acceptInvitation } from './commands.js';
import { digest, invitedUser } from './invitations.js';
import { createOrg, needsSetup, orgRow } from './orgs.js';
import { endSignIns } from './signIns.js';
import { lockUser, toUser } from './users.js';

const WRONG_SIGN_IN = 'Wrong e-mail or password.';

export default async function authRoutes(app) {
  const { clock, db, passwords, signIns } = app;

  // Only failures stay counted, and they count alike whether or not the e-mail exists.
  const timeWindow = 15 * MINUTE;
  const byAddress = app.throttle({ max: 500, timeWindow });
  // Guesses count against one password, so a new one starts with none.
  const guessed = ({ body, claimed }) => `${body.email} ${claimed?.passwordHash}`;
  const signInThrottles = [
    app.throttle({ max: 10, timeWindow, keyGenerator: (request) => `${request.ip} ${guessed(request)}` }),
    byAddress,
    app.throttle({ max: 100, timeWindow, keyGenerator: guessed }),
  ];
  const guessable = (throttles, handler) => async (request, reply) => {
    for (const throttle of throttles) await throttle.count(request, reply);
    const result = await handler(request.body, reply, request);
    for (const throttle of throttles) await throttle.refund(request);
    return result;
  };

  app.decorateRequest('claimed', null);
  async function findClaimedUser(request) {
    const { email } = request.body;
    request.claimed = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  }

  app.get(
    '/server-info',
    { config: PUBLIC, schema: { summary: 'What Welcome needs to know' } },
    async () => ({
      setupNeeded: await needsSetup(db),
      demo: app.config.demo,
      privacyUrl: app.config.privacyUrl,
    }),
  );

  app.post(
    '/setup',
    {
      config: PUBLIC,
      schema: {
        summary: 'Create the first organisation',
        body: setupSchema,
        response: { 201: replies.signedIn },
      },
    },
    guessable([byAddress], async ({ setupToken, orgName, timeZone, displayName, email, password }, reply) => {
      if (digest(setupToken) !== digest(app.tokens.forSetup)) {
        throw fieldRefusal('setupToken', 'This is not the set-up link that the server printed.');
      }
      const admin = { displayName, email, passwordHash: await passwords.hash(password, callerOf(reply)) };
      reply.code(201);
      return app.write(async (trx) => {
        // With no organisation there is no other row for two servers to queue on.
        await locked(trx, trx.selectFrom('secrets').select('id')).execute();
        if (!(await needsSetup(trx)))
          throw fieldRefusal('setupToken', 'This server is already set up. Sign in.');
        return signIns.begin(trx, await createOrg(trx, { name: orgName, timeZone, admin }, clock.now()));
      });
    }),
  );

  app.post(
    '/auth/login',
    {
      config: PUBLIC,
      preHandler: findClaimedUser,
      schema: { summary: 'Sign in', body: signInSchema, response: { 200: replies.signedIn } },
    },
    guessable(signInThrottles, async ({ password }, reply, { claimed: row }) => {
      if (!(await passwords.matches(password, row?.passwordHash, callerOf(reply))))
        throw new Refusal('unauthenticated', WRONG_SIGN_IN);
      return app.write(async (trx) => {
        const current = await lockUser(trx, row.orgId, row.id);
        if (!current.active || current.passwordHash !== row.passwordHash) {
          throw new Refusal('unauthenticated', WRONG_SIGN_IN);
        }
        return signIns.begin(trx, toUser(current));
      });
    }),
  );

  app.post(
    '/auth/invite/preview',
    { config: PUBLIC, schema: { summary: 'Whom an invitation is for', body: invitePreviewSchema } },
    guessable([byAddress], async ({ inviteToken }) => {
      const { email, displayName, orgId } = await invitedUser(db, inviteToken, clock.now());
      return { email, displayName, orgName: (await orgRow(db, orgId)).name };
    }),
  );

  app.post(
    '/auth/invite',
    {
      config: PUBLIC,
      schema: {
        summary: 'Accept an invitation',
        body: acceptInviteSchema,
        response: { 200: replies.signedIn },
      },
    },
    guessable([byAddress], async ({ inviteToken, password }, reply) => {
      await invitedUser(db, inviteToken, clock.now());
      const passwordHash = await passwords.hash(password, callerOf(reply));
      return app.write(async (trx) =>
        signIns.begin(trx, await acceptInvitation(trx, { inviteToken, passwordHash })),
      );
    }),
  );

  app.post(
    '/auth/refresh',
    { config: PEOPLE, schema: { summary: 'A fresh token', response: { 200: replies.token } } },
    (request) => app.write((trx) => signIns.extend(trx, request.user, request.signInId)),
  );

  app.post('/auth/logout', { config: PEOPLE, schema: { summary: 'End this sign-in' } }, async (request) => {
    await app.write((trx) => endSignIns(trx, (all) => all.where('id', '=', request.signInId)));
    return {};
  });

  app.post(
    '/auth/socket-token',
    {
      config: PEOPLE,
      schema: { summary: 'A token that opens a socket within a minute', response: { 200: replies.token } },
    },
    async (request) => ({ token: app.tokens.forSocket(request.signInId) }),
  );
}
