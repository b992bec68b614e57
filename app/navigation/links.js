import { getStateFromPath } from '@react-navigation/native';
import { Platform } from 'react-native';
import { APP_SCHEME, DRAWER_PATHS, TAB_PATHS } from '../constants/links';
import { clearFragment } from '../device/links/fragment';
import { currentAccount } from '../stores/session';

const config = {
  path: Platform.OS === 'web' ? 'app' : undefined,
  initialRouteName: 'Home',
  screens: {
    Welcome: 'welcome',
    SignIn: 'sign-in',
    Setup: 'setup',
    Invite: 'invite',
    DemoRequest: 'request-demo',
    Home: { screens: { Tabs: { screens: TAB_PATHS }, ...DRAWER_PATHS } },
    TaskDetail: { path: 'tasks/:taskId', parse: { attempt: Number } },
    TaskEditor: 'editor/:taskId?',
    Import: 'import/:importId?',
    FormEditor: 'form-builder/:formId?',
    ProofCapture: 'tasks/:taskId/capture',
    SettingsForTask: 'tasks/:returnToTask/settings',
    ProofView: 'tasks/:taskId/proof',
    PaperProof: 'tasks/:taskId/paper',
    EraseTask: 'tasks/:taskId/erase',
    PhotoAnswer: 'photo-requests/:podId',
    Round: 'rounds/:roundId',
    Plan: 'plan/:day?',
    Trail: 'drivers/:driverId/trail',
    Activity: 'activity',
    Thread: 'messages/:driverId',
  },
};

const SIGNED_OUT_ONLY = ['Welcome', 'SignIn', 'Setup', 'DemoRequest'];
const stackOf = (...routes) => ({ index: routes.length - 1, routes });
const WELCOME = { name: 'Welcome' };
const HOME = { name: 'Home' };

// The navigator starts afresh for each account, so these two live outside it.
let wantedAfterSignIn = null;
let nextStart;

function stateForLink(path, options) {
  const state = getStateFromPath(path, options);
  const target = state?.routes.at(-1);
  const forSignedOut = SIGNED_OUT_ONLY.includes(target?.name);
  if (currentAccount()) return !target || forSignedOut ? stackOf(HOME) : state;
  if (!target || target.name === 'Welcome') return stackOf(WELCOME);
  if (forSignedOut || target.name === 'Invite') return stackOf(WELCOME, target);
  wantedAfterSignIn = state;
  return stackOf(WELCOME, { name: 'SignIn' });
}

export const linking = { prefixes: [APP_SCHEME], config, getStateFromPath: stateForLink };

/** Decides where the next navigator starts, so that it does not follow the link that the last one opened with. */
export function prepareStartFor(account) {
  nextStart = account ? (wantedAfterSignIn ?? stackOf(HOME)) : stackOf(WELCOME);
  wantedAfterSignIn = null;
  clearFragment();
}

export function takeStart() {
  const start = nextStart;
  nextStart = undefined;
  return start;
}
