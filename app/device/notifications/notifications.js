import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';

const CHANNEL = 'dispatch';

// In the foreground the app draws its own banner, so the system only sounds and lists it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: AppState.currentState !== 'active',
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function askToNotify() {
  // Android 13 shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Tasks and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

export async function notificationsBlocked() {
  return (await Notifications.getPermissionsAsync()).status === 'denied';
}

/** A later notification with the same `topic` replaces this one. */
export function notify({ topic, title, body, opens }) {
  return Notifications.scheduleNotificationAsync({
    identifier: topic,
    content: { title, body, sound: true, data: { opens } },
    trigger: { channelId: CHANNEL },
  });
}

/** Gives `handler` the `opens` of each tapped notification, starting with the one that launched the app. */
export function onNotificationTap(handler) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { opens } = response.notification.request.content.data ?? {};
    if (opens) handler(opens);
  }
  take(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
