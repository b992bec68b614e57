import { jwtDecode } from 'jwt-decode';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showToast } from '../stores/toasts';
import { onNetworkChange } from '../device/network/network';
import { prepareOfflineStart } from '../device/network/offlineStart';
import { useMe } from '../services/me.service';
import { usePushNotifications } from '../services/push.service';
import { useConnection, useSocketEvent } from '../services/socket.service';
import { useReportSeen } from '../services/tasks.service';
import { useTracking } from '../services/tracking.service';
import { renewSession, useAccount } from '../stores/session';
import { serverNow } from '../sync/core/clock';

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

function useStayConnected({ socket, queue }) {
  useEffect(() => {
    const wake = () => {
      socket.connect();
      queue.flush();
    };
    wake();
    const stopNetwork = onNetworkChange((connected) => (connected ? wake() : socket.drop()));
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
    return () => {
      stopNetwork();
      foreground.remove();
      socket.stop();
    };
  }, [socket, queue]);
}

// If this fails, the next heartbeat tries again.
const renew = (account) =>
  account.api
    .post('/auth/refresh')
    .then(({ token }) => renewSession(account, token))
    .catch(() => {});

/** A token in use never runs out, and always names the user's present role. */
function useFreshToken(account) {
  const role = useMe().data?.role;
  const roleChanged = role !== undefined && role !== account.role;
  useEffect(() => {
    if (roleChanged) renew(account);
  }, [account, roleChanged]);
  useSocketEvent('pong', () => {
    if (roleChanged || serverNow() - jwtDecode(account.token).iat * 1000 > RENEW_AFTER_MS) renew(account);
  });
}

function LiveAccount({ account }) {
  useStayConnected(account);
  useFreshToken(account);
  useReportSeen(useConnection().state === 'online');
  useTracking();
  usePushNotifications();
  useEffect(() => prepareOfflineStart(account.role), [account.role]);
  useEffect(() => account.queue.on('dropped', (_action, { message }) => showToast(message)), [account]);
  return null;
}

/** Owns the socket, and whatever else runs for as long as somebody is signed in. */
export default function LiveProvider({ children }) {
  const account = useAccount();
  return (
    <>
      {account && <LiveAccount account={account} />}
      {children}
    </>
  );
}
