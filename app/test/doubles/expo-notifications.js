/** The phone's notification tray. */
export const tray = {
  tap(notification) {
    tray.lastResponse = { notification: { request: notification } };
    tray.listeners.forEach((listener) => listener(tray.lastResponse));
  },
};

export const resetDouble = () =>
  Object.assign(tray, { shown: [], permission: 'granted', lastResponse: null, listeners: new Set() });
resetDouble();

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ status: tray.permission });
export const requestPermissionsAsync = getPermissionsAsync;
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => void (tray.lastResponse = null);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);

export async function scheduleNotificationAsync(request) {
  tray.shown = [...tray.shown.filter(({ identifier }) => identifier !== request.identifier), request];
  return request.identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  const { listeners } = tray;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
