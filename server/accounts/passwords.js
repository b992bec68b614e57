import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const derive = (password, salt, [N, r, p]) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, { N, r, p, maxmem: 256 * N * r });

// One of OWASP's equivalent settings: 16 MB for each hash, so a burst of sign-ins stays small.
const COST = [2 ** 14, 8, 5];
// The stand-in holds nothing worth guarding, and tests make many users.
const STAND_IN_COST = [16, 8, 1];

export function createPasswords({ cheapPasswords }) {
  const cost = cheapPasswords ? STAND_IN_COST : COST;

  async function hash(password) {
    const salt = randomBytes(16).toString('base64url');
    return ['scrypt', cost.join(','), salt, (await derive(password, salt, cost)).toString('base64url')].join(
      '$',
    );
  }

  /** Takes as long with no stored hash, so that timing does not tell which e-mails exist. */
  async function matches(password, stored) {
    if (!stored) return hash(password).then(() => false);
    const [, storedCost, salt, expected] = stored.split('$');
    const actual = await derive(password, salt, storedCost.split(',').map(Number));
    return timingSafeEqual(actual, Buffer.from(expected, 'base64url'));
  }

  return { hash, matches };
}
