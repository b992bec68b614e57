// A browser gets the in-app banner only.
export async function askToNotify() {}
export async function notify() {}
export async function clearNotifications() {}
export const notificationsBlocked = async () => false;
export const onNotificationTap = () => () => {};
