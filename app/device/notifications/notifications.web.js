// A browser gets the in-app banner only.
export async function askToNotify() {}
export async function notify() {}
export async function cancelNotification() {}
export async function dismissNotification() {}
export async function clearNotifications() {}
export const notificationsBlocked = async () => false;
export const onNotificationTap = () => () => {};
