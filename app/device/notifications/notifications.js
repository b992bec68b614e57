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

/** A phone is asked at sign-in. */
export const waitsToBeAsked = () => false;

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

let lastRequest = Promise.resolve();

// Android handles each request on a thread of its own. A notification that fails must stop nothing else.
const inTurn = (request) => (lastRequest = lastRequest.then(request).catch(console.warn));

// An interval, not a date, which a wrong clock would move.
const after = (delayMs) => ({
  type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
  seconds: Math.ceil(delayMs / 1000),
});

/** Shows it now, or has the system show it after `delayMs`. A later one with the same `topic` replaces it. */
export const notify = ({ topic, title, body, opens }, delayMs = 0) =>
  inTurn(() =>
    Notifications.scheduleNotificationAsync({
      identifier: topic,
      content: { title, body, sound: true, data: { opens } },
      trigger: { channelId: CHANNEL, ...(delayMs > 0 && after(delayMs)) },
    }),
  );

/** Cancelling is for one that is still to come, and dismissing for one that shows. */
export const cancelNotification = (topic) =>
  inTurn(() => Notifications.cancelScheduledNotificationAsync(topic));
export const dismissNotification = (topic) => inTurn(() => Notifications.dismissNotificationAsync(topic));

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

export const clearNotifications = () => inTurn(() => Notifications.dismissAllNotificationsAsync());
