import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useAccount } from '../stores/session';

/** Hears the server's frames of one type, or `open` at each reconnection. */
export function useSocketEvent(type, listener) {
  const { socket } = useAccount();
  const hear = useEffectEvent(listener);
  useEffect(() => socket.on(type, (data) => hear(data)), [socket, type]);
}

/** `{state: 'connecting' | 'online' | 'offline', since}` */
export function useConnection() {
  const { socket } = useAccount();
  const subscribe = useCallback((redraw) => socket.on('status', redraw), [socket]);
  return useSyncExternalStore(subscribe, socket.status);
}
