import { scryptSync } from 'node:crypto';

export default function deriveKey({ password, salt, cost: [N, r, p] }) {
  const key = scryptSync(password.normalize('NFKC'), salt, 32, { N, r, p, maxmem: 256 * N * r });
  return key.toString('base64url');
}
