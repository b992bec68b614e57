import { jwtDecode } from 'jwt-decode';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { defaultServerUrl } from '../device/network/defaultServer';
import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { openAccount } from '../sync/account';
import { restoreClock } from '../sync/core/clock';
import { ME_KEY } from '../sync/accounts/cache';
import { deviceStorage } from '../sync/core/storage';

const SECRET = 'sign-in';

/** `ready` once the device has been read. `expired` when the server, not the user, ended the last sign-in. */
export const useSession = create(() => ({
  ready: false,
  serverUrl: defaultServerUrl,
  account: null,
  expired: false,
}));

// Screens read the account from context, so that it never turns null under one that is still mounted.
export const AccountContext = createContext(null);
export const useAccount = () => useContext(AccountContext);
export const currentAccount = () => useSession.getState().account;

const savedSignIn = async () => JSON.parse(await readSecret(SECRET));
const saveSignIn = ({ serverUrl, token }) => writeSecret(SECRET, JSON.stringify({ serverUrl, token }));

const open = (signIn) =>
  openAccount({ ...signIn, onUnauthenticated: (account) => endSession(account, { expired: true }) });

async function readDevice() {
  await restoreClock();
  const serverUrl = await deviceStorage.get('serverUrl');
  // The iOS keychain outlives a reinstall; this mark does not.
  const signIn = (await deviceStorage.get('hasSignedIn')) ? await savedSignIn() : null;
  useSession.setState({
    ready: true,
    serverUrl: signIn?.serverUrl ?? serverUrl ?? defaultServerUrl,
    account: signIn && (await open(signIn)),
  });
}

let restoring = null;

/** Gives the signed-in account or null, with or without a screen. A read error is thrown: it is no sign-out. */
export async function restoreSession() {
  if (!useSession.getState().ready) {
    restoring ??= readDevice().finally(() => (restoring = null));
    await restoring;
  }
  return currentAccount();
}

export async function chooseServer(serverUrl) {
  await deviceStorage.set('serverUrl', serverUrl);
  useSession.setState({ serverUrl });
}

/** Takes the `{token, user}` that a server gave. */
export async function beginSession(serverUrl, { token, user }) {
  if (currentAccount()) await endSession(currentAccount());
  await saveSignIn({ serverUrl, token });
  await deviceStorage.set('hasSignedIn', true);
  if (serverUrl !== useSession.getState().serverUrl) await chooseServer(serverUrl);
  const account = await open({ serverUrl, token });
  account.queryClient.setQueryData(ME_KEY, user);
  useSession.setState({ ready: true, account, expired: false });
}

/** Clears the token and the cache. Unsent work stays on the device for its owner. */
export async function endSession(account, { expired = false } = {}) {
  if (account.closed) return;
  const closing = account.close();
  // Another browser tab may have renewed this sign-in's token, or signed somebody else in.
  const saved = await savedSignIn();
  if (saved && jwtDecode(saved.token).sid === jwtDecode(account.token).sid) await deleteSecret(SECRET);
  await account.cache.forget();
  if (currentAccount() === account) useSession.setState({ account: null, expired });
  await closing;
}

/** Takes a refreshed token. A new role means other screens and other data, so the account opens afresh. */
export async function renewSession(account, token) {
  if (account.closed) return;
  if (jwtDecode(token).role !== account.role) {
    return beginSession(account.serverUrl, { token, user: account.queryClient.getQueryData(ME_KEY) });
  }
  account.token = token;
  await saveSignIn(account);
}
