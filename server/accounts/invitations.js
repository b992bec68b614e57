import { createHash, randomBytes } from 'node:crypto';
import { fieldRefusal } from '../../domain/errors.js';
import { DAY } from '../clock.js';
import { locked } from '../db/queries.js';

const INVITATION_MS = 7 * DAY;

export const digest = (token) => createHash('sha256').update(token).digest('base64url');

/** A single-use link that replaces the user's earlier one. Only its hash is stored, and a fragment reaches no log. */
export async function invite(trx, userId, publicUrl) {
  const inviteToken = randomBytes(24).toString('base64url');
  await trx
    .updateTable('users')
    .set({ inviteHash: digest(inviteToken), inviteExpiresAt: trx.now() + INVITATION_MS })
    .where('id', '=', userId)
    .execute();
  return { inviteToken, inviteUrl: `${publicUrl}/app/invite#token=${inviteToken}` };
}

/** The row of the user whom a token invites. */
export async function invitedUser(db, inviteToken, now) {
  const query = db
    .selectFrom('users')
    .selectAll()
    .where('inviteHash', '=', digest(inviteToken))
    .where('inviteExpiresAt', '>', now)
    .where('active', '=', 1);
  const row = await (db.isTransaction ? locked(db, query) : query).executeTakeFirst();
  if (!row)
    throw fieldRefusal(
      'inviteToken',
      'This link has expired or was already used. If you chose a password, sign in with it. If not, ask your admin for a new link.',
    );
  return row;
}
