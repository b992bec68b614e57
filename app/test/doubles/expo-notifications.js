/** The phone's notification tray. */
export const tray = {
  /** Shows whatever has fallen due, as the system does whether or not the app runs. */
  showDue() {
    for (const { dueAt, ...request } of tray.scheduled.values()) {
      if (dueAt > Date.now()) continue;
      tray.scheduled.delete(request.identifier);
      show(request);
    }
  },
  tap(notification) {
    tray.lastResponse = { notification: { request: notification } };
    tray.listeners.forEach((listener) => listener(tray.lastResponse));
  },
};

export const resetDouble = () =>
  Object.assign(tray, {
    shown: [],
    scheduled: new Map(),
    permission: 'granted',
    lastResponse: null,
    listeners: new Set(),
  });
resetDouble();

export const AndroidImportance = { HIGH: 6 };
export const setNotificationHandler = () => {};
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({ status: tray.permission });
export const requestPermissionsAsync = getPermissionsAsync;
export const getLastNotificationResponse = () => tray.lastResponse;
export const clearLastNotificationResponse = () => void (tray.lastResponse = null);
export const dismissAllNotificationsAsync = async () => void (tray.shown = []);

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

const shownWithout = (id) => tray.shown.filter(({ identifier }) => identifier !== id);
const show = (request) => (tray.shown = [...shownWithout(request.identifier), request]);

export const dismissNotificationAsync = async (id) => void (tray.shown = shownWithout(id));
export const cancelScheduledNotificationAsync = async (id) => void tray.scheduled.delete(id);

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (trigger.type !== 'timeInterval') show(request);
  else tray.scheduled.set(identifier, { ...request, dueAt: Date.now() + trigger.seconds * 1000 });
  return identifier;
}

export function addNotificationResponseReceivedListener(listener) {
  const { listeners } = tray;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
