import { jwtDecode } from 'jwt-decode';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { defaultServerUrl } from '../device/network/defaultServer';
import { deleteSecret, readSecret, writeSecret } from '../device/storage/secrets';
import { onStoredElsewhere } from '../device/storage/tabs';
import { openAccount } from '../sync/account';
import { queueRevocation } from '../sync/accounts/revocations';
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
const signInIdOf = (signIn) => signIn && jwtDecode(signIn.token).sid;
// Another browser tab may have renewed this sign-in's token, ended it, or signed somebody else in.
const isSaved = async (account) => signInIdOf(await savedSignIn()) === signInIdOf(account);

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

async function showAccount(signIn, user) {
  const account = await open(signIn);
  account.queryClient.setQueryData(ME_KEY, user);
  useSession.setState({ ready: true, account, expired: false });
}

/** `forgetToken` runs once the account has stopped sending, and before its screens go. */
async function closeAccount(account, { expired = false, forgetToken } = {}) {
  if (!account || account.closed) return;
  const closing = account.close();
  await forgetToken?.();
  await account.cache.forget();
  if (currentAccount() === account) useSession.setState({ account: null, expired });
  await closing;
}

/** Takes the `{token, user}` that a server gave. */
export async function beginSession(serverUrl, { token, user }) {
  await closeAccount(currentAccount());
  await saveSignIn({ serverUrl, token });
  await deviceStorage.set('hasSignedIn', true);
  if (serverUrl !== useSession.getState().serverUrl) await chooseServer(serverUrl);
  await showAccount({ serverUrl, token }, user);
}

/** Clears the token and the cache, and has the sign-in revoked. Unsent work stays on the device for its owner. */
export function endSession(account, { expired = false } = {}) {
  async function forgetToken() {
    if (await isSaved(account)) await deleteSecret(SECRET);
    // A full disk must not keep anyone signed in.
    if (!expired) await queueRevocation(account).catch(console.warn);
  }
  return closeAccount(account, { expired, forgetToken });
}

/** Takes a refreshed token. A new role means other screens and other data, so the account opens afresh. */
export async function renewSession(account, token) {
  if (!(await isSaved(account)) || account.closed) return;
  if (jwtDecode(token).role !== account.role) {
    return beginSession(account.serverUrl, { token, user: account.queryClient.getQueryData(ME_KEY) });
  }
  account.token = token;
  await saveSignIn(account);
}

async function adoptSavedSignIn() {
  if (await isSaved(currentAccount())) return;
  await closeAccount(currentAccount());
  const saved = await savedSignIn();
  if (saved) await showAccount(saved);
}

/** A browser's tabs share one sign-in: this one follows when another signs in or out. Gives the function that stops it. */
export function followOtherTabs() {
  let following = Promise.resolve();
  return onStoredElsewhere((key) => {
    if (key === SECRET) following = following.then(adoptSavedSignIn).catch(console.warn);
  });
}
