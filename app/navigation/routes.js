import { createNavigationContainerRef } from '@react-navigation/native';

export const navigator = createNavigationContainerRef();

const TAB_ROUTES = ['MyTasks', 'GroupTasks', 'BoardTasks', 'BoardMap'];
const DRAWER_ROUTES = ['Tabs', 'Messages', 'History', 'Settings', 'Admin'];

export const isTabRoute = (name) => TAB_ROUTES.includes(name);
export const isDrawerRoute = (name) => DRAWER_ROUTES.includes(name);

function nested(screen, params) {
  if (isTabRoute(screen)) return nested('Tabs', { screen, params });
  return isDrawerRoute(screen) ? ['Home', { screen, params }] : [screen, params];
}

/** Opens any screen from anywhere. One that is already in the stack is returned to, not opened twice. */
export function goTo(name, params) {
  navigator.navigate(...nested(name, params), { pop: true });
}

export function goHome() {
  goTo('Tabs');
}

/** A screen opened by a link may have nothing behind it; then this goes home. */
export function goBack() {
  if (navigator.canGoBack()) navigator.goBack();
  else goHome();
}
