// Sign-ins that have ended on this device, kept until their server has ended them too.
import { jwtDecode } from 'jwt-decode';
import { deleteSecret, readSecret, writeSecret } from '../../device/storage/secrets';
import { exclusively } from '../../device/storage/tabs';
import { createApi } from '../core/api';
import { serverNow } from '../core/clock';

const SECRET = 'sign-outs';

const waiting = async () => JSON.parse(await readSecret(SECRET)) ?? [];
const keep = (signIns) =>
  signIns.length > 0 ? writeSecret(SECRET, JSON.stringify(signIns)) : deleteSecret(SECRET);

export const queueRevocation = async ({ serverUrl, token }) =>
  keep([...(await waiting()), { serverUrl, token }]);

/** Resolves to whether the token is now worthless. */
const revoke = ({ serverUrl, token }) =>
  createApi({ serverUrl, getToken: () => token })
    .post('/auth/logout')
    .then(
      () => true,
      ({ status }) => status === 401 || jwtDecode(token).exp * 1000 < serverNow(),
    );

async function revokeWaiting() {
  for (const signIn of await waiting()) {
    if (await revoke(signIn)) await keep((await waiting()).filter(({ token }) => token !== signIn.token));
  }
  return (await waiting()).length === 0;
}

let sending = Promise.resolve();

/** Resolves to whether none is left waiting. */
export function sendRevocations() {
  sending = sending.then(() => exclusively(SECRET, revokeWaiting)).catch(() => false);
  return sending;
}
