import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. Our own socket tells whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(connected)` with the device's link, at once and on each change. */
export const onNetworkChange = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
