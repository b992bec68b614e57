import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { shorten } from '../../domain/text.js';
import { clearToasts, showToast } from '../stores/toasts';
import {
  askToNotify,
  clearNotifications,
  notificationsBlocked,
  notify,
  onNotificationTap,
} from '../device/notifications/notifications';
import { goToWhenReady, navigator } from './navigation.service';
import { knownUser } from '../sync/accounts/cache';
import { createEmitter } from '../sync/core/emitter';
import { createPushService } from '../sync/push/pushService';
import { onAccountChange } from './accountChanges';
import { isInFront, useInFront } from './appState.service';
import { useMe } from './me.service';

const BANNER_LENGTH = 120;

const pushServices = new WeakMap();
const announcements = createEmitter();

function alreadyReading({ kind, opens: [, params] }) {
  const route = navigator.isReady() && navigator.getCurrentRoute();
  const inThread =
    kind === 'message' && route?.name === 'Thread' && route.params.driverId === params.driverId;
  return inThread && isInFront();
}

const open = (opens) => goToWhenReady(...opens);

export const wantsNotices = (account) => knownUser(account)?.pushEnabled !== false;

/** Raises a local notification, and a banner too while there is a screen. */
export async function announce(account, notice) {
  if (account.closed || !wantsNotices(account) || alreadyReading(notice)) return;
  announcements.emit('notice', notice);
  await notify(notice);
}

export const announceMissed = (account) => pushServices.get(account).catchUp();

onAccountChange({
  opened(account) {
    const push = createPushService(account);
    pushServices.set(account, push);
    push.onReassigned((notice) => announce(account, notice));
    push.onOtherNews((notice) => announce(account, notice));
    account.onClose(push.register());
  },
  // The next person on this device must not read them.
  signedOut: clearNotifications,
});

const showBanner = ({ kind, title, body, opens }) =>
  showToast(shorten(body, BANNER_LENGTH), {
    title,
    icon: kind === 'message' ? 'chatbubble-outline' : 'notifications-outline',
    onPress: () => open(opens),
  });

/** The part of push that needs a screen: banners, taps and the system's question. Mounted once for an account. */
export function usePushNotifications() {
  const wanted = useMe().data?.pushEnabled;

  useEffect(() => {
    const stops = [announcements.on('notice', showBanner), onNotificationTap(open), clearToasts];
    return () => stops.forEach((stop) => stop());
  }, []);

  useEffect(() => {
    if (wanted) askToNotify().catch(console.warn);
  }, [wanted]);
}

/** Whether the system's settings forbid notifications, read again whenever the user comes back from there. */
export function useNotificationsBlocked() {
  const inFront = useInFront();
  return useQuery({
    queryKey: ['notifications-blocked'],
    queryFn: notificationsBlocked,
    staleTime: 0,
    enabled: inFront,
  }).data;
}
