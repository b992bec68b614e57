// A page in view has the in-app banner. One in the background can notify, but leave nothing for later.
const shown = new Map();
let onTap = null;

/** A browser wants its question to follow a press. One on a phone puts hidden pages to sleep, so it is not asked. */
export const waitsToBeAsked = () =>
  window.Notification?.permission === 'default' && window.matchMedia('(pointer: fine)').matches;

export async function askToNotify({ pressed } = {}) {
  if (pressed) await Notification.requestPermission();
}

export async function notify({ topic, title, body, opens }, delayMs = 0) {
  const inView = !document.hidden && document.hasFocus();
  if (delayMs > 0 || inView || window.Notification?.permission !== 'granted') return;
  // Tabs that give the same tag show one between them.
  const notification = new Notification(title, { body, tag: topic });
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (opens) onTap?.(opens);
  };
  shown.set(topic, notification);
}

export async function dismissNotification(topic) {
  shown.get(topic)?.close();
  shown.delete(topic);
}

export function onNotificationTap(handler) {
  onTap = handler;
  return () => (onTap = null);
}

export const clearNotifications = () => Promise.all([...shown.keys()].map(dismissNotification));
export async function cancelNotification() {}
export const notificationsBlocked = async () => false;
