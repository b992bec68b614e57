import { createNavigationContainerRef } from '@react-navigation/native';
import { DRAWER_PATHS, TAB_PATHS } from '../constants/links';

export const navigator = createNavigationContainerRef();

export const isTabRoute = (name) => name in TAB_PATHS;
export const isDrawerRoute = (name) => name === 'Tabs' || name in DRAWER_PATHS;

function nested(screen, params) {
  // Opened from a task, Settings lies over it, so that Back returns there.
  if (screen === 'Settings' && params?.returnToTask) return ['SettingsForTask', params];
  if (isTabRoute(screen)) return nested('Tabs', { screen, params });
  return isDrawerRoute(screen) ? ['Home', { screen, params }] : [screen, params];
}

/** Opens any screen from anywhere. One that is already in the stack is returned to, not opened twice. */
export function goTo(name, params) {
  navigator.navigate(...nested(name, params), { pop: true });
}

/** For what may come before the first screen does, such as a tap on a notification. */
export function goToWhenReady(name, params) {
  if (navigator.isReady()) return goTo(name, params);
  const stop = navigator.addListener('ready', () => {
    stop();
    goTo(name, params);
  });
}

export function goHome() {
  goTo(navigator.getRootState().routeNames.includes('Home') ? 'Tabs' : 'Welcome');
}

/** A screen opened by a link may have nothing behind it; then this goes home. */
export function goBack() {
  if (navigator.canGoBack()) navigator.goBack();
  else goHome();
}
