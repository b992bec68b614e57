// Screen tests run the whole app against a real server; only the device is doubled (doubles/, radio.js).
import { act, cleanup, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import App from '../App';
import { clearToasts } from '../stores/toasts';
import { goTo } from '../services/navigation.service';
import { chooseServer, currentAccount } from '../stores/session';
import { killApp, signIn, wipePhone } from './phone';
import { radio } from './radio';

export { newFirm } from './phone';
export { radio };

configure({ asyncUtilTimeout: 20_000 });

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

beforeEach(() => {
  // Updates come from a real socket at moments of their own, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Dimensions.set({ window: PHONE, screen: PHONE });
});

afterEach(async () => {
  cleanup();
  clearToasts();
  await wipePhone();
});

export const open = (route, params) => act(async () => goTo(route, params));
export const setOnline = (online) => act(async () => radio.setOnline(online));

// A failed `expect(element)` would print React's whole tree, which takes seconds at every try of a `waitFor`.
function describeElement() {
  const text = this.children.filter((child) => typeof child === 'string').join('');
  return `<${this.type}> ${text || this.props.accessibilityLabel}`;
}

async function mount() {
  render(<App />);
  Object.getPrototypeOf(screen.UNSAFE_root).toJSON = describeElement;
  await screen.findAllByRole('button');
  if (currentAccount() && radio.online) {
    await waitFor(() => expect(currentAccount().socket.status().state).toBe('online'));
  }
}

/** Starts the app as `person` (from `newFirm()`; none for signed out), and goes to `route`. */
export async function launchApp(person, route, params) {
  await chooseServer(globalThis.host.serverUrl);
  if (person) await signIn(person);
  await mount();
  if (route) await open(route, params);
  return currentAccount();
}

/** Kills the app and opens it again with what it had stored. */
export async function relaunchApp() {
  screen.unmount();
  await killApp();
  await mount();
  return currentAccount();
}
