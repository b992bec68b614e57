// A phone with no screen: enough for the queue and for background work. harness.js adds the screens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFirm } from '../../e2e/support/firm';
import { beginSession, currentAccount, useSession } from '../stores/session';
import { restoreClock } from '../sync/core/clock';

const { host } = globalThis;

/** A new organisation on this file's server: see e2e/support/firm.js. */
export const newFirm = (options) => createFirm(host.serverUrl, { ...options, send: host.fetch });

export async function signIn(person) {
  await beginSession(host.serverUrl, person);
  return currentAccount();
}

/** Ends the app as the system would: only what was stored is left. `restoreSession()` starts it again. */
export async function killApp() {
  await currentAccount()?.close();
  useSession.setState({ ready: false, account: null, expired: false });
}

export async function wipePhone() {
  await killApp();
  await AsyncStorage.clear();
  await restoreClock();
}
