import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import { DAY, MINUTE, SECOND } from '../clock.js';

export const SIGN_IN_MS = 30 * DAY;

/** JWTs name their sign-in as `sid`. One with `use: 'socket'` only opens a socket. */
export async function createTokens({ db, clock }) {
  const { value: key } = await db
    .selectFrom('secrets')
    .select('value')
    .where('id', '=', 'signing')
    .executeTakeFirst();
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is judged below, by the server's own clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache({ max: 20_000, memoMethod: (token) => verify(token) });

  function issue(claims, lifeMs) {
    const iat = Math.floor(clock.now() / SECOND);
    return sign({ ...claims, iat, exp: iat + lifeMs / SECOND });
  }

  const hasExpired = (claims) => claims.exp * SECOND <= clock.now();

  function read(token) {
    try {
      const claims = verified.memo(token);
      return hasExpired(claims) ? null : claims;
    } catch {
      return null;
    }
  }

  const seal = (text) => createHmac('sha256', key).update(text).digest();

  return {
    forSignIn: (user, sid) => issue({ sub: user.id, orgId: user.orgId, role: user.role, sid }, SIGN_IN_MS),
    forSocket: (sid) => issue({ sid, use: 'socket' }, MINUTE),
    /** The same on every server of one database, and worthless once an organisation exists. */
    forSetup: seal('setup').toString('base64url'),
    seal,
    hasExpired,
    read,
    readSignIn(token) {
      const claims = read(token);
      return claims?.use ? null : claims;
    },
  };
}
