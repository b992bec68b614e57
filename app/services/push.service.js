import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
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
import { useAccount } from '../stores/session';
import { createPushService } from '../sync/push/pushService';
import { isInFront, useInFront } from './appState.service';
import { useMe } from './me.service';

const BANNER_LENGTH = 120;

function alreadyReading({ kind, opens: [, params] }) {
  const route = navigator.isReady() && navigator.getCurrentRoute();
  const inThread =
    kind === 'message' && route?.name === 'Thread' && route.params.driverId === params.driverId;
  return inThread && isInFront();
}

const open = (opens) => goToWhenReady(...opens);

/** Turns the PushService's notices into banners and local notifications. Mounted once for an account. */
export function usePushNotifications() {
  const account = useAccount();
  const wanted = useMe().data?.pushEnabled;

  const announce = useEffectEvent((notice) => {
    if (wanted === false || alreadyReading(notice)) return;
    const { kind, title, body, opens } = notice;
    showToast(shorten(body, BANNER_LENGTH), {
      title,
      icon: kind === 'message' ? 'chatbubble-outline' : 'notifications-outline',
      onPress: () => open(opens),
    });
    notify(notice).catch(console.warn);
  });

  useEffect(() => {
    const push = createPushService(account);
    const stops = [
      push.register(),
      push.onReassigned((notice) => announce(notice)),
      push.onOtherNews((notice) => announce(notice)),
      onNotificationTap(open),
      // The next person on this device must not read them.
      account.onClose(clearNotifications),
      clearToasts,
    ];
    return () => stops.forEach((stop) => stop());
  }, [account]);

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
